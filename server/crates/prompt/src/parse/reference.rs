//! Decides whether a noun phrase is a character, a thing, or only words.

use crayonberry_types::{AgeGroup, Pronouns};

use super::{
    cast::create_noun,
    description::is_grown_up,
    discourse::{Discourse, Mention, Position, Referent},
};
use crate::{
    NounClass,
    lexicon::{LEXICON, NounEntry, NounOrigin},
    syntax::NounPhrase,
    text::spelling::is_pronounceable,
};

impl Discourse<'_> {
    pub fn resolve_noun_phrase(&mut self, phrase: &NounPhrase, position: Position) -> Mention {
        if let Some(index) = self.find_described_character(phrase, position) {
            self.parsed.cast[index].is_in_prompt = true;
            self.has_topic = true;
            return self.create_mention(vec![Referent::Cast(index)]);
        }
        let owner = phrase
            .owner
            .as_ref()
            .map(|owner| match self.find_young_owner(phrase) {
                Some(index) => self.create_mention(vec![Referent::Cast(index)]),
                None => self.resolve_phrase(owner, Position::Owner),
            });
        let owner_index = owner.as_ref().and_then(|owner| match owner.referents[..] {
            [Referent::Cast(index), ..] => Some(index),
            _ => None,
        });
        let Some(mut head) = phrase.head.clone() else {
            let index = self.add_cast_member(phrase, owner_index);
            let is_with_hero = self.parsed.cast[0].is_in_prompt && phrase.name.is_some();
            self.has_topic |=
                self.parsed.cast[index].character_id.is_some() || (index > 0 && is_with_hero);
            return self.create_mention(vec![Referent::Cast(index)]);
        };
        let is_liked = position.follows_set("@liking");
        // "loves 🚂" and "is horse mad" mean trains and horses.
        head.noun.is_plural |= is_liked
            && (phrase.is_emoji
                || (head.noun.asset_id.is_some()
                    && position.get_governor() == Some("love")
                    && matches!(
                        head.noun.class,
                        NounClass::Animal | NounClass::Creature | NounClass::Vehicle
                    )))
            && phrase.owner.is_none()
            && phrase.name.is_none()
            && phrase.determiner.is_none()
            && !head.noun.is_mass
            && !head.noun.is_unique;
        // An unlisted noun that the parent wrote without an article takes none: "makes gnocchi".
        let is_bare = phrase.determiner.is_none() && phrase.count.is_none() && owner.is_none();
        head.noun.is_mass |= is_bare
            && head.origin == NounOrigin::Dictionary
            && !head.noun.is_plural
            && !head.noun.class.is_animate();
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
        // "Chaos!" cannot be found, carried or drawn.
        let is_stray_idea = position == Position::Fragment
            && is_unlisted_idea(&head)
            && (is_bare || !LEXICON.is_in_set("@verb", &noun.singular));
        if is_stray_idea && !LEXICON.is_in_set("@generic-noun", &noun.singular) {
            self.parsed.unused_phrases.push(noun.get_head().to_owned());
        }
        let is_generic = (phrase.determiner.as_deref() == Some("no") && noun.class.is_animate())
            || LEXICON.is_in_set("@generic-noun", &noun.singular)
            || (self.is_in_clause && is_incidental(&head))
            || is_stray_idea
            || (is_bare_plural
                && noun.lemma == "friend"
                && noun.modifiers.is_empty()
                && position.get_governor().is_some());
        let is_plural = noun.is_plural;
        let referent = if is_generic && phrase.name.is_none() {
            self.add_modifier_topics(phrase, &head, position);
            is_incidental(&head).then(|| {
                self.incidental_nouns.push(noun);
                Referent::Incidental(self.incidental_nouns.len() - 1)
            })
        } else if is_character {
            let index = self.add_cast_member(phrase, owner_index);
            self.add_modifier_topics(phrase, &head, position);
            if self.parsed.cast[index].name.is_some()
                || !is_quoted(phrase, is_bare_plural, position)
            {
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
            ..Mention::default()
        }
    }

    /// In "Nana takes Mia and her brother", the brother is the child's and not the grown-up's.
    fn find_young_owner(&self, phrase: &NounPhrase) -> Option<usize> {
        let pronouns = match phrase.get_owner_pronoun()? {
            "his" => Pronouns::He,
            "her" => Pronouns::She,
            _ => return None,
        };
        let cast = &self.parsed.cast;
        let (&Referent::Cast(index), [subject_index]) = (
            self.clause_referents.last()?,
            &self.subject.list_cast_indexes()[..],
        ) else {
            return None;
        };
        let is_young_relative = phrase.head.as_ref()?.age_group == Some(AgeGroup::Child);
        let agrees = cast[index].pronouns.is_none_or(|own| own == pronouns);
        (is_young_relative && cast[index].is_child && agrees && is_grown_up(&cast[*subject_index]))
            .then_some(index)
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

    /// A "jungle trip" happens in the jungle, unless the prompt names another place.
    pub fn add_implied_setting(&mut self) {
        if let Some(phrase) = self
            .implied_setting
            .take()
            .filter(|_| self.parsed.settings.is_empty())
        {
            self.resolve_noun_phrase(&phrase, Position::Fragment);
        }
    }

    /// A "dinosaur party" has dinosaurs.
    fn add_modifier_topics(&mut self, phrase: &NounPhrase, head: &NounEntry, position: Position) {
        let is_generic = LEXICON.is_in_set("@generic-noun", &head.noun.singular);
        let is_gathering = is_generic
            || (self.has_single_phrase
                && position == Position::Fragment
                && phrase.determiner.is_none()
                && !head.noun.class.is_animate())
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
                && entry.noun.lemma != "baby"
                && !self.parsed.cast.iter().any(|member| {
                    member
                        .species
                        .as_ref()
                        .is_some_and(|own| own.lemma == entry.noun.lemma)
                });
            entry.noun.is_plural =
                is_guest && !entry.noun.is_unique && entry.noun.class != NounClass::Relative;
            let modifier_phrase = NounPhrase {
                head: Some(entry),
                ..NounPhrase::default()
            };
            let suggests_place = is_gathering
                || is_incidental(head)
                || head.noun.class.is_animate()
                || position == Position::Fragment;
            let is_only_topic = is_incidental(head)
                && (position == Position::Fragment
                    || modifier.noun.asset_id.is_some() && !is_guest);
            if is_place && suggests_place {
                self.implied_setting.get_or_insert(modifier_phrase);
            } else if (is_gathering && is_guest) || is_generic || is_only_topic {
                self.resolve_noun_phrase(&modifier_phrase, Position::Fragment);
            }
        }
    }
}

/// Whether an unnamed character keeps the parent's words: "loves horses", "helps his sister",
/// "every dragon", "turns him into a frog".
fn is_quoted(phrase: &NounPhrase, is_bare_plural: bool, position: Position) -> bool {
    let determiner = phrase.determiner.as_deref();
    let is_quantified = !phrase.is_indefinite()
        && !matches!(
            determiner,
            None | Some("the" | "this" | "that" | "these" | "those")
        );
    let is_new_relation = phrase
        .head
        .as_ref()
        .is_some_and(|head| head.noun.class == NounClass::Relative)
        && phrase.is_indefinite();
    match position.get_governor() {
        Some("for" | "by") if determiner.is_none() => true,
        Some(
            "be" | "become" | "into" | "like" | "as" | "than" | "of" | "want" | "need" | "have",
        ) => true,
        Some(_) => is_quantified || is_bare_plural || is_new_relation || phrase.owner.is_some(),
        None => {
            is_quantified
                || (phrase.owner.is_some()
                    && matches!(position, Position::Owner | Position::EmbeddedSubject(_)))
        }
    }
}

/// A noun that only makes sense inside its clause: "size" in "the size of an ant".
fn is_incidental(head: &NounEntry) -> bool {
    is_unlisted_idea(head) || LEXICON.is_in_set("@incidental-noun", &head.noun.singular)
}

fn is_unlisted_idea(head: &NounEntry) -> bool {
    head.origin == NounOrigin::Dictionary && head.noun.class == NounClass::Abstract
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
        matches!(position.get_governor(), Some("eat" | "cook")) && phrase.determiner.is_none();
    (noun.class.is_animate() && !is_eaten)
        || phrase.name.is_some()
        || [&noun.lemma, &noun.singular]
            .iter()
            .any(|word| LEXICON.is_in_set("@companion-toy", word))
        || (can_act && (has_personality || position == Position::Subject { is_actor: true }))
        || (head.origin == NounOrigin::Unknown
            && matches!(
                position.get_governor(),
                Some("meet" | "with" | "befriend" | "help")
            ))
}
