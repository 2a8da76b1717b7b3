//! The state of a parse: what has been mentioned so far, and what each new noun phrase refers to.

use crayonberry_types::{PromptRejection, StoryInput};

use super::{
    phrases::NounPhrase,
    profile::{create_child, create_saved_character},
};
use crate::{ParsedPrompt, Segment};

/// An index into one of the lists of `ParsedPrompt`.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Referent {
    Cast(usize),
    Object(usize),
    Setting(usize),
}

/// A resolved noun phrase, and the words that stand for it in a clause.
#[derive(Debug, Clone, Default)]
pub struct Mention {
    pub referents: Vec<Referent>,
    pub segments: Vec<Segment>,
    pub is_plural: bool,
}

/// Where a noun phrase stands.
#[derive(Debug, Clone, Copy, PartialEq)]
pub enum Position<'a> {
    /// `is_actor`: even a thing is a character here, as in "a tractor who is shy".
    Subject { is_actor: bool },
    /// Outside any clause: "dinosaurs and trucks".
    Fragment,
    /// After this verb or preposition.
    After(&'a str),
}

pub struct Discourse<'a> {
    pub input: &'a StoryInput,
    pub parsed: ParsedPrompt,
    pub has_concern_cue: bool,
    /// A complement is being read, so its words are quoted in a clause.
    pub is_in_clause: bool,
    /// The current clause is about the parent's own life: "we are expecting twins".
    pub mentions_parent: bool,
    /// The prompt names something that a story can be about.
    pub has_topic: bool,
    /// Every mention, oldest first.
    pub history: Vec<Referent>,
    pub subject: Mention,
    /// The mentions of the current clause.
    pub clause_referents: Vec<Referent>,
    pub previous_clause_referents: Vec<Referent>,
    pub previous_subjects: Vec<Referent>,
    /// The setting where things happen, as opposed to one that is only mentioned.
    pub main_setting_index: Option<usize>,
}

impl<'a> Discourse<'a> {
    pub fn new(input: &'a StoryInput) -> Self {
        let saved_hero = input
            .characters
            .iter()
            .find(|character| Some(&character.id) == input.hero_character_id.as_ref());
        let hero = saved_hero.map_or_else(
            || create_child(input),
            |hero| create_saved_character(hero, input),
        );
        Self {
            input,
            parsed: ParsedPrompt {
                cast: vec![hero],
                ..ParsedPrompt::default()
            },
            has_concern_cue: false,
            is_in_clause: false,
            mentions_parent: false,
            has_topic: false,
            history: Vec::new(),
            subject: Mention::default(),
            clause_referents: Vec::new(),
            previous_clause_referents: Vec::new(),
            previous_subjects: Vec::new(),
            main_setting_index: None,
        }
    }

    pub fn finish(mut self) -> Result<ParsedPrompt, PromptRejection> {
        if !self.has_topic && self.parsed.concern.is_none() {
            return Err(PromptRejection::NothingUsable);
        }
        if let Some(main_index) = self.main_setting_index {
            self.parsed.settings.swap(0, main_index);
            for index in self
                .parsed
                .clauses
                .iter_mut()
                .filter_map(|clause| clause.setting_index.as_mut())
            {
                *index = match *index {
                    0 => main_index,
                    other if other == main_index => 0,
                    other => other,
                };
            }
        }
        Ok(self.parsed)
    }

    pub fn is_excluded(&self, phrase: &NounPhrase) -> bool {
        let modifiers = phrase.list_modifier_nouns();
        phrase
            .head
            .iter()
            .chain(modifiers)
            .any(|entry| self.is_excluded_word(&entry.noun.singular))
    }

    pub fn is_excluded_word(&self, word: &str) -> bool {
        let word = word.to_lowercase();
        self.parsed
            .exclusions
            .iter()
            .any(|exclusion| exclusion.terms.contains(&word))
    }

    pub fn resolve_phrase(&mut self, phrase: &NounPhrase, position: Position) -> Mention {
        let mention = match &phrase.pronoun {
            Some(pronoun) => self.resolve_pronoun(pronoun, !matches!(position, Position::After(_))),
            None if self.is_excluded(phrase) => Mention::default(),
            None => self.resolve_noun_phrase(phrase, position),
        };
        self.history.extend(&mention.referents);
        self.clause_referents.extend(&mention.referents);
        mention
    }

    /// The mention of known referents: "Mia, Leo and the crown".
    pub fn create_mention(&self, referents: Vec<Referent>) -> Mention {
        let mentions = referents.iter().map(|referent| {
            let (segment, is_plural) = match *referent {
                Referent::Cast(index) => {
                    (Segment::Cast(index), self.parsed.cast[index].is_plural())
                }
                Referent::Object(index) => {
                    let noun = &self.parsed.objects[index];
                    (Segment::Text(noun.format_definite()), noun.is_plural)
                }
                Referent::Setting(index) => (
                    Segment::Text(self.parsed.settings[index].phrase.clone()),
                    false,
                ),
            };
            Mention {
                referents: vec![*referent],
                segments: vec![segment],
                is_plural,
            }
        });
        coordinate_mentions(mentions.collect())
    }
}

/// Joins mentions with commas and "and".
pub fn coordinate_mentions(mentions: Vec<Mention>) -> Mention {
    let count = mentions.len();
    let mut group = Mention {
        is_plural: count > 1,
        ..Mention::default()
    };
    for (index, mention) in mentions.into_iter().enumerate() {
        if index > 0 {
            let separator = if index == count - 1 { "and" } else { "," };
            group.segments.push(Segment::Text(separator.to_owned()));
        }
        group.referents.extend(mention.referents);
        group.segments.extend(mention.segments);
        group.is_plural |= mention.is_plural;
    }
    group
}
