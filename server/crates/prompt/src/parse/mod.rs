//! The parser. `parse_usable_prompt` lists its stages.

mod activities;
mod antecedents;
mod asides;
mod cast;
mod classification;
mod complement;
mod concern;
mod concern_classifier;
mod concern_subject;
mod correction;
mod description;
mod directives;
mod discourse;
mod double_meaning;
mod excluded_terms;
mod exclusions;
mod features;
mod identity;
mod names;
mod possessives;
mod profile;
mod profile_names;
mod pronouns;
mod quotation;
mod reference;
mod saved_characters;
mod statements;
mod subjects;
mod tense;
mod things;
mod verb_group;

pub use concern_classifier::list_concern_features;
use crayonberry_types::{PromptRejection, StoryInput};
use discourse::Discourse;
pub use profile::create_child;

use crate::{
    ParsedPrompt, check_safety,
    syntax::parse_statements,
    text::{Token, language::check_language, tokenize},
};

pub fn parse_prompt(input: &StoryInput) -> ParsedPrompt {
    parse_usable_prompt(input).unwrap_or_else(|rejection| ParsedPrompt {
        rejection: Some(rejection),
        ..ParsedPrompt::default()
    })
}

fn parse_usable_prompt(input: &StoryInput) -> Result<ParsedPrompt, PromptRejection> {
    check_safety(&input.prompt)?;
    let mut tokens = profile_names::mark_profile_names(tokenize(&input.prompt), input);
    check_language(&tokens)?;
    correction::correct_spelling(&mut tokens, input);

    let mut discourse = Discourse::new(input);
    names::mark_introduced_names(&mut tokens);
    directives::replace_franchises(&mut tokens, &mut discourse.parsed);
    directives::extract_closing_words(&mut tokens, &mut discourse.parsed);
    exclusions::extract_exclusions(&mut tokens, &mut discourse.parsed);
    let concern_cues = concern::list_concern_cues(&tokens, &discourse.parsed.exclusions);
    directives::extract_directives(&mut tokens, &mut discourse.parsed);
    asides::remove_asides(&mut tokens, &mut discourse.parsed);
    discourse.has_concern_cue = !concern_cues.is_empty();
    discourse.has_third_person_child = tokens
        .iter()
        .any(|token| token.has("@name") && token.text == input.child_name);

    let parse_part = |part: &[Token]| {
        let mut part = part.to_vec();
        directives::simplify_constructions(&mut part);
        parse_statements(&names::mark_names(part), input)
    };
    let (preamble, story) = tokens.split_at(asides::find_story_start(&tokens));
    discourse.read_prompt(&parse_part(preamble), &parse_part(story));
    concern::apply_concern(&concern_cues, &mut discourse.parsed);
    discourse.add_implied_activity();
    features::add_prompt_features(&mut discourse.parsed);
    discourse.finish()
}
