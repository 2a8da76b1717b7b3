//! Story prompt parser, safety check and themes.

mod model;

use crayonberry_types::{AgeGroup, Figure, PromptRejection, PromptReview, StoryInput, Theme};
pub use model::*;

pub fn parse_prompt(input: &StoryInput) -> ParsedPrompt {
    let hero = CastMember {
        name: Some(input.child_name.clone()),
        pronouns: input.child_pronouns,
        is_child: true,
        figure: Figure::Person {
            age_group: AgeGroup::Child,
            appearance: input.child_appearance,
        },
        ..CastMember::default()
    };
    ParsedPrompt {
        cast: vec![hero],
        unused_phrases: vec![input.prompt.clone()],
        ..ParsedPrompt::default()
    }
}

pub fn check_safety(_text: &str) -> Result<(), PromptRejection> {
    Ok(())
}

pub fn list_themes() -> &'static [Theme] {
    &[]
}

impl ParsedPrompt {
    pub fn to_review(&self) -> PromptReview {
        PromptReview {
            status: self.get_status(),
            rejection: self.rejection,
            topics: Vec::new(),
            exclusions: Vec::new(),
            unknown_words: self.unknown_words.clone(),
            approximations: Vec::new(),
            unused_phrases: self.unused_phrases.clone(),
        }
    }
}
