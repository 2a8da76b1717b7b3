//! The parser. `parse_usable_prompt` lists its stages.

mod antecedents;
mod cast;
mod classification;
mod complement;
mod concern;
mod correction;
mod description;
mod directives;
mod discourse;
mod exclusions;
mod identity;
mod names;
mod profile;
mod pronouns;
mod quotation;
mod reference;
mod saved_characters;
mod statements;
mod subjects;
mod things;
mod verb_group;

use crayonberry_types::{PromptRejection, StoryInput};
use discourse::Discourse;
pub use profile::create_child;

use crate::{
    ParsedPrompt, check_safety,
    syntax::parse_statements,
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

    let statements = parse_statements(&names::mark_names(tokens), input);
    discourse.read_statements(&statements);
    if let Some(cue) = concern_cue {
        concern::apply_concern(&cue, &mut discourse.parsed);
    }
    discourse.finish()
}
