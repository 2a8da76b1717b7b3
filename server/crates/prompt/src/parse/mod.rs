//! The parser. `parse_usable_prompt` lists its stages.

mod apposition;
mod cast;
mod classification;
mod clause_boundary;
mod complement;
mod compound_adjectives;
mod concern;
mod correction;
mod description;
mod directives;
mod discourse;
mod exclusions;
mod names;
mod noun_detection;
mod phrases;
mod profile;
mod pronouns;
mod quotation;
mod reference;
mod statements;
mod subjects;
mod tagger;
mod things;
mod verb_detection;
mod verb_group;

use crayonberry_types::{PromptRejection, StoryInput};
use discourse::Discourse;
pub use profile::create_child;

use crate::{
    ParsedPrompt, check_safety,
    text::{language::check_language, tokenize},
};

pub fn parse_prompt(input: &StoryInput) -> ParsedPrompt {
    parse_usable_prompt(input).unwrap_or_else(|rejection| ParsedPrompt {
        rejection: Some(rejection),
        ..ParsedPrompt::default()
    })
}

fn parse_usable_prompt(input: &StoryInput) -> Result<ParsedPrompt, PromptRejection> {
    check_safety(&input.prompt)?;
    let tokens = names::mark_profile_names(tokenize(&input.prompt), input);
    check_language(&tokens)?;
    let mut tokens = correction::correct_spelling(tokens, input);

    let mut discourse = Discourse::new(input);
    directives::replace_franchises(&mut tokens, &mut discourse.parsed);
    exclusions::extract_exclusions(&mut tokens, &mut discourse.parsed);
    let concern_cue = concern::find_concern_cue(&tokens);
    directives::extract_directives(&mut tokens, &mut discourse.parsed);
    discourse.has_concern_cue = concern_cue.is_some();

    let words = tagger::tag_words(&names::mark_names(tokens), input);
    statements::parse_statements(&phrases::group_phrases(words), &mut discourse);
    if let Some(cue) = concern_cue {
        concern::apply_concern(&cue, &mut discourse.parsed);
    }
    discourse.finish()
}
