//! The state of a parse: what has been mentioned so far, and what each new noun phrase refers to.

use crayonberry_types::{PromptRejection, StoryInput};

use super::profile::{create_child, create_saved_character};
use crate::{
    CastMember, ClauseLink, Noun, ParsedPrompt, Segment, lexicon::LEXICON, syntax::NounPhrase,
};

/// An index into one of the lists of `ParsedPrompt`, or into `Discourse::incidental_nouns`.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Referent {
    Cast(usize),
    Object(usize),
    Setting(usize),
    Incidental(usize),
}

/// A resolved noun phrase, and the words that stand for it in a clause.
#[derive(Debug, Clone, Default)]
pub struct Mention {
    pub referents: Vec<Referent>,
    pub segments: Vec<Segment>,
    pub is_plural: bool,
    /// A character other than the parent and the app, who are "I" and "you".
    pub is_third_person: bool,
    /// "I" or "we", which "he" and "she" cannot refer to.
    pub is_first_person: bool,
    /// A pronoun without an antecedent.
    pub is_vague: bool,
}

impl Mention {
    pub fn from_text(text: &str, is_plural: bool) -> Self {
        Self {
            segments: vec![Segment::Text(text.to_owned())],
            is_plural,
            ..Self::default()
        }
    }

    /// "nobody", "no dragon".
    pub fn is_negative(&self) -> bool {
        matches!(self.segments.first(), Some(Segment::Text(text)) if ["nobody", "none"].contains(&text.as_str()) || text.starts_with("no "))
    }

    pub fn list_cast_indexes(&self) -> Vec<usize> {
        let get_index = |referent: &Referent| match referent {
            Referent::Cast(index) => Some(*index),
            _ => None,
        };
        self.referents.iter().filter_map(get_index).collect()
    }
}

/// Where a noun phrase stands.
#[derive(Debug, Clone, Copy, PartialEq)]
pub enum Position<'a> {
    /// `is_actor`: even a thing is a character here, as in "a tractor who is shy".
    Subject { is_actor: bool },
    /// The subject of a clause that follows this word: "thinks", "where".
    EmbeddedSubject(&'a str),
    /// Outside any clause: "dinosaurs and trucks".
    Fragment,
    /// Before the noun that it owns.
    Owner,
    /// After this verb or preposition.
    After(&'a str),
    /// Likewise, where someone other than the subject acts: "asks the fox to help him".
    Inner(&'a str),
}

impl<'a> Position<'a> {
    /// The verb or preposition that the phrase is the object of.
    pub fn get_governor(self) -> Option<&'a str> {
        match self {
            Self::After(word) | Self::Inner(word) => Some(word),
            _ => None,
        }
    }

    pub fn follows_set(self, set_name: &str) -> bool {
        self.get_governor()
            .is_some_and(|word| LEXICON.is_in_set(set_name, word))
    }
}

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum GrammaticalRole {
    Subject,
    Object,
    /// After a preposition.
    Other,
    /// The owner of an object: "Mum" in "borrows Mum's shoes".
    Owner,
}

/// One mention of a referent, as a candidate antecedent.
pub struct Occurrence {
    pub referent: Referent,
    pub role: GrammaticalRole,
    pub clause_number: usize,
}

pub struct Discourse<'a> {
    pub input: &'a StoryInput,
    pub parsed: ParsedPrompt,
    /// The saved characters of `input`, whether or not they are in the cast.
    pub saved_members: Vec<CastMember>,
    pub has_concern_cue: bool,
    /// The prompt speaks of the child by name or as "he" or "she", so the parent is its "I".
    pub has_third_person_child: bool,
    /// Some statement is about "he", "she" or a name, so "we" may be the family and not the story.
    pub has_third_person_subject: bool,
    /// The statements that are being read precede the request for the story.
    pub is_in_preamble: bool,
    /// The prompt is one noun phrase: "a cloud".
    pub has_single_phrase: bool,
    /// The prompt names something that a story can be about.
    pub has_topic: bool,
    /// The setting where things happen, as opposed to one that is only mentioned.
    pub main_setting_index: Option<usize>,
    /// The first place that only modifies another noun: "jungle trip".
    pub implied_setting: Option<NounPhrase>,
    /// Nouns that are no topic but can be an antecedent: "forgets her lines".
    pub incidental_nouns: Vec<Noun>,
    /// Oldest first.
    pub history: Vec<Occurrence>,
    pub previous_clause_referents: Vec<Referent>,
    /// The subject of the latest main clause, which a predicate without a subject continues.
    pub main_subject: Mention,
    /// The latest statement or predicate gave a clause, which the next one can be linked to.
    pub follows_clause: bool,

    // The current clause.
    pub clause_number: usize,
    pub link: Option<ClauseLink>,
    /// No one was mentioned and nothing happened before its statement.
    pub is_opening_statement: bool,
    pub subject: Mention,
    /// Who acts in the infinitive or the embedded clause: the fox in "asks the fox to help".
    pub inner_subject: Vec<Referent>,
    pub clause_referents: Vec<Referent>,
    /// Its predicate describes the subject: "is sad".
    pub is_stative: bool,
    /// Its complement is being read, so the words are quoted.
    pub is_in_clause: bool,
    /// It has "anyone" or "someone", which "them" can refer to.
    pub has_indefinite_person: bool,
    /// It is about the parent's own life: "we are expecting twins".
    pub mentions_parent: bool,
}

impl<'a> Discourse<'a> {
    pub fn new(input: &'a StoryInput) -> Self {
        let characters = input.characters.iter();
        let saved_members: Vec<CastMember> = characters
            .map(|character| create_saved_character(character, input))
            .collect();
        let saved_hero = saved_members
            .iter()
            .find(|member| member.character_id == input.hero_character_id);
        Self {
            input,
            parsed: ParsedPrompt {
                cast: vec![saved_hero.cloned().unwrap_or_else(|| create_child(input))],
                ..ParsedPrompt::default()
            },
            saved_members,
            has_concern_cue: false,
            has_third_person_child: false,
            has_third_person_subject: false,
            is_in_preamble: false,
            has_single_phrase: false,
            has_topic: false,
            main_setting_index: None,
            implied_setting: None,
            incidental_nouns: Vec::new(),
            history: Vec::new(),
            previous_clause_referents: Vec::new(),
            main_subject: Mention::default(),
            follows_clause: false,
            clause_number: 0,
            link: None,
            is_opening_statement: true,
            subject: Mention::default(),
            inner_subject: Vec::new(),
            clause_referents: Vec::new(),
            is_stative: false,
            is_in_clause: false,
            has_indefinite_person: false,
            mentions_parent: false,
        }
    }

    pub fn finish(mut self) -> Result<ParsedPrompt, PromptRejection> {
        // "a bedtime story, no monsters" is specific enough.
        let is_specific = self.parsed.tone.is_some() && !self.parsed.exclusions.is_empty();
        if !self.has_topic && !is_specific && self.parsed.concern.is_none() {
            return Err(PromptRejection::NothingUsable);
        }
        if let Some(main_index) = self.main_setting_index {
            self.parsed.settings.swap(0, main_index);
            let clauses = self.parsed.clauses.iter_mut();
            for index in clauses.filter_map(|clause| clause.setting_index.as_mut()) {
                *index = match *index {
                    0 => main_index,
                    other if other == main_index => 0,
                    other => other,
                };
            }
        }
        Ok(self.parsed)
    }

    pub fn start_clause(&mut self, subject: &Mention) {
        self.subject = subject.clone();
        self.inner_subject.clear();
        self.clause_referents.clear();
        self.record_occurrences(subject, GrammaticalRole::Subject);
    }

    pub fn finish_clause(&mut self) {
        self.clause_number += 1;
        self.previous_clause_referents = std::mem::take(&mut self.clause_referents);
        self.has_indefinite_person = false;
        self.mentions_parent = false;
    }

    pub fn add_descriptor(&mut self, word: &str) {
        if self.parsed.descriptors.iter().all(|own| own != word) {
            self.parsed.descriptors.push(word.to_owned());
        }
    }

    pub fn is_excluded(&self, phrase: &NounPhrase) -> bool {
        let mut entries = phrase.head.iter().chain(phrase.list_modifier_nouns());
        entries.any(|entry| self.is_excluded_word(&entry.noun.singular))
    }

    pub fn is_excluded_word(&self, word: &str) -> bool {
        let word = word.to_lowercase();
        let mut exclusions = self.parsed.exclusions.iter();
        exclusions.any(|exclusion| exclusion.terms.contains(&word))
    }

    pub fn resolve_phrase(&mut self, phrase: &NounPhrase, position: Position) -> Mention {
        let mut mention = match &phrase.pronoun {
            Some(_) if phrase.determiner.is_some() || phrase.owner.is_some() => {
                self.resolve_substitute(phrase, position)
            }
            Some(pronoun) => self.resolve_pronoun(pronoun, position),
            None if self.is_excluded(phrase) => Mention::default(),
            None => self.resolve_noun_phrase(phrase, position),
        };
        mention.is_third_person = match phrase.pronoun.as_deref() {
            Some(pronoun) => ["he", "she"].contains(&pronoun),
            None => phrase.is_animate(),
        };
        let role = match position {
            Position::Subject { .. } | Position::Fragment => GrammaticalRole::Subject,
            Position::Owner if self.is_in_clause => GrammaticalRole::Owner,
            Position::Owner => GrammaticalRole::Object,
            // "looks for the key" has the key as its object.
            Position::After("for") if self.clause_referents == self.subject.referents => {
                GrammaticalRole::Object
            }
            _ if position.follows_set("@preposition") => GrammaticalRole::Other,
            _ => GrammaticalRole::Object,
        };
        self.record_occurrences(&mention, role);
        mention
    }

    fn record_occurrences(&mut self, mention: &Mention, role: GrammaticalRole) {
        self.clause_referents.extend(&mention.referents);
        if mention.is_first_person {
            return;
        }
        self.history
            .extend(mention.referents.iter().map(|referent| Occurrence {
                referent: *referent,
                role,
                clause_number: self.clause_number,
            }));
    }

    /// The subject as a later clause words it: "the hat" for "a hat".
    pub fn repeat_subject(&self, subject: &Mention) -> Mention {
        match subject.referents.is_empty() {
            true => subject.clone(),
            false => Mention {
                is_third_person: subject.is_third_person,
                is_first_person: subject.is_first_person,
                ..self.create_mention(subject.referents.clone())
            },
        }
    }

    /// The mention of known referents: "Mia, Leo and the crown".
    pub fn create_mention(&self, referents: Vec<Referent>) -> Mention {
        let mentions = referents.into_iter().map(|referent| {
            let segment = match referent {
                Referent::Cast(index) => Segment::Cast(index),
                Referent::Object(index) => {
                    Segment::Text(self.parsed.objects[index].format_definite())
                }
                Referent::Incidental(index) => {
                    Segment::Text(self.incidental_nouns[index].format_definite())
                }
                Referent::Setting(index) => {
                    Segment::Text(self.parsed.settings[index].phrase.clone())
                }
            };
            Mention {
                referents: vec![referent],
                segments: vec![segment],
                is_plural: self.is_plural(referent),
                ..Mention::default()
            }
        });
        coordinate_mentions(mentions.collect())
    }

    pub fn is_plural(&self, referent: Referent) -> bool {
        match referent {
            Referent::Cast(index) => self.parsed.cast[index].is_plural(),
            Referent::Object(index) => self.parsed.objects[index].is_plural,
            Referent::Setting(index) => self.parsed.settings[index].noun.is_plural,
            Referent::Incidental(index) => self.incidental_nouns[index].is_plural,
        }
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
        group.is_third_person |= mention.is_third_person;
        group.is_first_person |= mention.is_first_person && count == 1;
        group.is_vague |= mention.is_vague;
    }
    group
}
