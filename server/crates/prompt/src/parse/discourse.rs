//! The state of a parse: what has been mentioned so far, and what each new noun phrase refers to.

use crayonberry_types::{PromptRejection, Pronouns, StoryInput};

use super::{
    cast::create_noun,
    phrases::NounPhrase,
    profile::{create_child, create_saved_character},
};
use crate::{
    Noun, NounClass, ParsedPrompt, Segment, Setting,
    lexicon::{LEXICON, NounEntry, NounOrigin},
    select_indefinite_article,
    text::spelling::is_pronounceable,
};

/// The background of a place that the lexicon does not know.
const DEFAULT_BACKGROUND_ID: &str = "meadow";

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
    main_setting_index: Option<usize>,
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

    fn resolve_noun_phrase(&mut self, phrase: &NounPhrase, position: Position) -> Mention {
        let owner = phrase
            .owner
            .as_ref()
            .map(|owner| self.resolve_phrase(owner, Position::Subject { is_actor: false }));
        let owner_index = owner.as_ref().and_then(|owner| match owner.referents[..] {
            [Referent::Cast(index), ..] => Some(index),
            _ => None,
        });
        let Some(mut head) = phrase.head.clone() else {
            let index = self.add_cast_member(phrase, owner_index);
            self.has_topic |= index > 0 && self.parsed.cast[index].character_id.is_some();
            return self.create_mention(vec![Referent::Cast(index)]);
        };
        let is_liked =
            matches!(position, Position::After(verb) if LEXICON.is_in_set("@liking", verb));
        if is_liked && phrase.is_emoji && !head.noun.is_mass && !head.noun.is_unique {
            head.noun.is_plural = true;
        }
        let is_character = is_character(phrase, &head, position);
        if is_character && !head.noun.class.is_animate() && head.origin == NounOrigin::Unknown {
            head.noun.class = NounClass::Creature;
        }
        let phrase = &NounPhrase {
            head: Some(head.clone()),
            ..phrase.clone()
        };
        let noun = create_noun(phrase, &head);
        self.record_noun(phrase, &head);
        let segments = self.format_phrase(phrase, &noun, owner.as_ref(), position);
        let is_bare_plural =
            noun.is_plural && owner.is_none() && phrase.determiner.as_deref() != Some("the");
        let is_generic = (phrase.determiner.as_deref() == Some("no") && noun.class.is_animate())
            || LEXICON.is_in_set("@generic-noun", &noun.singular)
            || (is_bare_plural
                && noun.lemma == "friend"
                && noun.modifiers.is_empty()
                && matches!(position, Position::After(_)));
        let is_plural = noun.is_plural;
        let referent = if is_generic && phrase.name.is_none() {
            self.add_modifier_topics(phrase, &head, position);
            None
        } else if is_character {
            let index = self.add_cast_member(phrase, owner_index);
            self.add_modifier_topics(phrase, &head, position);
            // "loves horses" and "helps his sister" read best in the parent's own words.
            let is_quoted =
                is_bare_plural || (owner.is_some() && self.parsed.cast[index].name.is_none());
            if !(is_quoted && matches!(position, Position::After(_))) {
                return self.create_mention(vec![Referent::Cast(index)]);
            }
            Some(Referent::Cast(index))
        } else {
            let referent = self.add_thing(phrase, &head, noun, position, owner_index);
            self.add_modifier_topics(phrase, &head, position);
            Some(referent)
        };
        Mention {
            referents: referent.into_iter().collect(),
            segments,
            is_plural,
        }
    }

    /// Notes whether the noun can carry a story, and whether to ask the parent about it.
    pub fn record_noun(&mut self, phrase: &NounPhrase, head: &NounEntry) {
        let word = &head.noun.singular;
        let is_own_child = LEXICON.is_in_set("@offspring", word) && phrase.owner.is_some();
        self.has_topic |= match head.origin {
            _ if LEXICON.is_in_set("@generic-noun", word) || is_own_child => false,
            NounOrigin::Curated => true,
            NounOrigin::Dictionary => head.noun.class != NounClass::Abstract,
            NounOrigin::Inferred => is_pronounceable(word),
            NounOrigin::Unknown => is_pronounceable(word) && phrase.determiner.is_some(),
        };
        let unknown_entries = phrase
            .list_modifier_nouns()
            .chain([head])
            .filter(|entry| entry.origin == NounOrigin::Unknown);
        for word in unknown_entries.map(|entry| &entry.noun.singular) {
            if !self.parsed.unknown_words.contains(word) {
                self.parsed.unknown_words.push(word.clone());
            }
        }
    }

    /// "jungle trip" happens in the jungle, and a "dinosaur party" has dinosaurs.
    fn add_modifier_topics(&mut self, phrase: &NounPhrase, head: &NounEntry, position: Position) {
        let is_generic = LEXICON.is_in_set("@generic-noun", &head.noun.singular);
        let is_gathering = is_generic
            || matches!(
                head.noun.class,
                NounClass::Occasion
                    | NounClass::Place
                    | NounClass::Building
                    | NounClass::Pastime
                    | NounClass::Abstract
            );
        for modifier in phrase.list_modifier_nouns() {
            let mut entry = modifier.clone();
            let is_place = matches!(entry.noun.class, NounClass::Place | NounClass::Building);
            let is_guest = entry.noun.class.is_animate()
                && !LEXICON.is_in_set("@offspring", &entry.noun.singular)
                && entry.noun.lemma != "baby";
            entry.noun.is_plural =
                is_guest && !entry.noun.is_unique && entry.noun.class != NounClass::Relative;
            let modifier_phrase = NounPhrase {
                head: Some(entry),
                ..NounPhrase::default()
            };
            let is_new_place = is_place
                && self.parsed.settings.is_empty()
                && (is_gathering || head.noun.class.is_animate() || position == Position::Fragment);
            if is_new_place || (is_gathering && is_guest) || is_generic {
                self.resolve_noun_phrase(&modifier_phrase, Position::Fragment);
            }
        }
    }

    fn add_thing(
        &mut self,
        phrase: &NounPhrase,
        head: &NounEntry,
        noun: Noun,
        position: Position,
        owner_index: Option<usize>,
    ) -> Referent {
        let is_locative =
            matches!(position, Position::After(word) if LEXICON.is_in_set("@locative", word));
        let is_made =
            matches!(position, Position::After(word) if LEXICON.is_in_set("@making", word));
        let is_place = matches!(noun.class, NounClass::Place | NounClass::Building);
        // "on the moon" and "on a pirate ship" are settings, although neither noun is only a place.
        let is_setting = (is_place && !is_made) || (is_locative && head.background_id.is_some());
        if !is_setting {
            let existing = self
                .parsed
                .objects
                .iter()
                .position(|own| own.singular == noun.singular);
            let index = existing.unwrap_or_else(|| {
                self.parsed.objects.push(noun);
                self.parsed.objects.len() - 1
            });
            return Referent::Object(index);
        }
        let existing = self
            .parsed
            .settings
            .iter()
            .position(|own| own.noun.singular == noun.singular);
        let index = existing.unwrap_or_else(|| {
            let owner_name = owner_index.and_then(|index| self.parsed.cast[index].name.clone());
            self.parsed
                .settings
                .push(create_setting(phrase, head, noun, owner_name));
            self.parsed.settings.len() - 1
        });
        if is_locative {
            self.main_setting_index.get_or_insert(index);
        }
        Referent::Setting(index)
    }

    /// The phrase as a clause quotes it, with an article added where the parent left it out.
    pub fn format_phrase(
        &self,
        phrase: &NounPhrase,
        noun: &Noun,
        owner: Option<&Mention>,
        position: Position,
    ) -> Vec<Segment> {
        let bare: Vec<String> = phrase
            .count
            .iter()
            .cloned()
            .chain([noun.format_bare()])
            .collect();
        let bare = bare.join(" ");
        let is_listed = phrase.head.as_ref().is_some_and(|head| {
            head.origin != NounOrigin::Dictionary || head.noun.class != NounClass::Abstract
        });
        let is_bare_idiom = position == Position::After("by")
            || (noun.modifiers.is_empty() && LEXICON.is_in_set("@bare-noun", &noun.singular));
        let needs_article =
            !noun.is_plural && !noun.is_mass && !noun.is_proper && phrase.count.is_none();
        let text = match phrase.determiner.as_deref() {
            _ if let Some(owner) = owner => {
                return [self.format_owner(phrase, owner), vec![Segment::Text(bare)]].concat();
            }
            Some("a" | "an") if !noun.is_plural => {
                format!("{} {bare}", select_indefinite_article(&bare))
            }
            Some("a" | "an") => bare,
            Some(determiner) => format!("{determiner} {bare}"),
            None if needs_article && is_listed && !is_bare_idiom => match noun.class {
                NounClass::Place if matches!(position, Position::After(word) if LEXICON.is_in_set("@locative", word)) =>
                {
                    format!("the {bare}")
                }
                _ => noun.format_indefinite(),
            },
            None => bare,
        };
        vec![Segment::Text(text)]
    }

    /// A subject's own things take a pronoun, to avoid "Mia lost Mia's hat".
    fn format_owner(&self, phrase: &NounPhrase, owner: &Mention) -> Vec<Segment> {
        let pronoun = phrase
            .owner
            .as_ref()
            .and_then(|owner| owner.pronoun.as_deref());
        let is_subject = !owner.referents.is_empty() && owner.referents == self.subject.referents;
        let text = match (&owner.referents[..], pronoun) {
            (_, Some("our")) => "the".to_owned(),
            (_, Some(pronoun @ ("its" | "their"))) => pronoun.to_owned(),
            ([Referent::Cast(index)], Some(pronoun @ ("his" | "her")))
                if !is_subject
                    && self
                        .clause_referents
                        .iter()
                        .filter(|referent| **referent == Referent::Cast(*index))
                        .count()
                        > 1 =>
            {
                pronoun.to_owned()
            }
            ([Referent::Cast(index)], Some(_)) if is_subject => {
                match self.parsed.cast[*index].pronouns {
                    Some(Pronouns::She) => "her".to_owned(),
                    Some(Pronouns::He) => "his".to_owned(),
                    Some(Pronouns::They) => "their".to_owned(),
                    None => "the".to_owned(),
                }
            }
            ([Referent::Cast(index)], _) => return vec![Segment::Possessive(*index)],
            _ => match owner.segments.last() {
                Some(Segment::Text(owner_text)) => format!("{owner_text}'s"),
                _ => "the".to_owned(),
            },
        };
        vec![Segment::Text(text)]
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

fn is_character(phrase: &NounPhrase, head: &NounEntry, position: Position) -> bool {
    let noun = &head.noun;
    let has_personality = phrase
        .modifiers
        .iter()
        .any(|word| word.token.has("@personality"));
    let is_drawable = noun.asset_id.is_some()
        && !matches!(
            noun.class,
            NounClass::Occasion | NounClass::Abstract | NounClass::Pastime
        );
    let can_act = is_drawable || head.origin == NounOrigin::Unknown || noun.class == NounClass::Toy;
    let is_eaten =
        matches!(position, Position::After("eat" | "cook")) && phrase.determiner.is_none();
    (noun.class.is_animate() && !is_eaten)
        || phrase.name.is_some()
        || LEXICON.is_in_set("@companion-toy", &noun.lemma)
        || (can_act && (has_personality || position == Position::Subject { is_actor: true }))
        || (head.origin == NounOrigin::Unknown
            && matches!(
                position,
                Position::After("meet" | "with" | "befriend" | "help")
            ))
}

fn create_setting(
    phrase: &NounPhrase,
    head: &NounEntry,
    noun: Noun,
    owner_name: Option<String>,
) -> Setting {
    let bare = noun.format_bare();
    let is_bare =
        noun.is_proper || (phrase.determiner.is_none() && LEXICON.is_in_set("@bare-noun", &bare));
    let is_explicitly_owned = phrase
        .owner
        .as_ref()
        .is_some_and(|owner| owner.pronoun.is_none());
    let text = match owner_name {
        Some(name) if is_explicitly_owned => format!("{name}'s {bare}"),
        _ if is_bare => bare,
        _ => format!("the {bare}"),
    };
    Setting {
        noun,
        preposition: head.preposition.clone().unwrap_or_else(|| "in".to_owned()),
        phrase: text,
        background_id: head
            .background_id
            .clone()
            .unwrap_or_else(|| DEFAULT_BACKGROUND_ID.to_owned()),
    }
}
