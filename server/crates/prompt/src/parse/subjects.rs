//! Reads the noun phrases that start a statement.

use super::{
    discourse::{Position, Referent, coordinate_mentions},
    phrases::{Chunk, NounPhrase},
    statements::StatementParser,
    tagger::Tag,
    verb_group::{VerbGroup, starts_predicate},
};
use crate::{
    Noun, NounClass,
    lexicon::{LEXICON, NounOrigin, VerbForm},
};

impl<'a> StatementParser<'a, '_> {
    /// Reads a list of noun phrases, of which the last ones may be the subject of a predicate.
    pub fn read_subjects(&mut self) {
        let (phrases, ends_with_and) = self.read_phrase_list();
        let rest = self.get_rest();
        let is_relative = rest.first().is_some_and(|chunk| chunk.is(Tag::Relative))
            && starts_predicate(&rest[1..]);
        // "a dragon afraid of heights".
        let has_implied_be = matches!(rest, [adjective, next, ..] if adjective.is(Tag::Adjective) && (next.is(Tag::Preposition) || next.is(Tag::Infinitive)));
        if !(is_relative || has_implied_be || starts_predicate(rest)) {
            self.resolve_fragments(&phrases);
            return self.read_possession();
        }
        let verb = rest.iter().find_map(Chunk::get_verb);
        let is_singular_relative = is_relative
            && verb.is_some_and(|verb| verb.form == VerbForm::ThirdPerson && verb.base != "be");
        let (fragments, subjects) = phrases.split_at(find_subject_start(
            &phrases,
            ends_with_and && !is_singular_relative,
        ));
        let is_personified = rest[0].has_any(&["who"])
            || verb.is_some_and(|verb| LEXICON.is_in_set("@mental-verb", &verb.base));
        let is_actor = is_personified || (self.is_cast_empty() && !self.discourse.has_concern_cue);
        self.resolve_fragments(fragments);
        self.resolve_subjects(subjects, Position::Subject { is_actor });

        self.index += usize::from(is_relative);
        let group = match has_implied_be {
            true => VerbGroup {
                base: "be".to_owned(),
                ..VerbGroup::default()
            },
            false => self.read_verb_group(),
        };
        self.finish_clause(
            group,
            is_relative,
            subjects.iter().any(|phrase| is_third_person(phrase)),
        );
    }

    /// Returns the phrases, and whether "and" precedes the last of them.
    fn read_phrase_list(&mut self) -> (Vec<&'a NounPhrase>, bool) {
        let mut phrases: Vec<&NounPhrase> = Vec::new();
        let mut ends_with_and = false;
        while let [Chunk::Phrase(phrase), rest @ ..] = self.get_rest() {
            phrases.push(phrase);
            self.index += 1;
            let conjunction_count = rest
                .iter()
                .take_while(|chunk| chunk.is(Tag::Conjunction))
                .count();
            if conjunction_count == 0
                || rest
                    .get(conjunction_count)
                    .and_then(Chunk::get_phrase)
                    .is_none()
            {
                break;
            }
            ends_with_and = rest[conjunction_count - 1].has_any(&["and"]);
            self.index += conjunction_count;
        }
        (phrases, ends_with_and)
    }

    /// No one has been mentioned and nothing has happened yet.
    fn is_cast_empty(&self) -> bool {
        let parsed = &self.discourse.parsed;
        parsed.clauses.is_empty() && parsed.cast.iter().all(|member| !member.is_in_prompt)
    }

    fn resolve_fragments(&mut self, phrases: &[&NounPhrase]) {
        let is_only_phrase = self.chunks.iter().filter_map(Chunk::get_phrase).count() == 1;
        for (index, phrase) in phrases.iter().enumerate() {
            // "a story about a cloud" and "a flibberjib from Mars" name their main character.
            let is_main_character = phrase.determiner.is_some()
                && self.is_cast_empty()
                && phrase.head.as_ref().is_some_and(|head| {
                    head.origin == NounOrigin::Unknown
                        || (is_only_phrase && can_be_personified(&head.noun))
                });
            let position = match is_main_character {
                true => Position::Subject { is_actor: true },
                false => Position::Fragment,
            };
            self.discourse.clause_referents.clear();
            self.last_mention = self.discourse.resolve_phrase(phrase, position);
            if index == 0 && phrase.is_animate() && phrase.pronoun.is_none() {
                self.discourse.subject = self.last_mention.clone();
            }
        }
    }

    fn resolve_subjects(&mut self, phrases: &[&NounPhrase], position: Position) {
        let mut mentions = Vec::new();
        for phrase in phrases {
            self.discourse.clause_referents.clear();
            self.last_mention = self.discourse.resolve_phrase(phrase, position);
            mentions.push(self.last_mention.clone());
            // In "Teodor and his sister", the first phrase is the antecedent of the second.
            self.discourse.subject = mentions[0].clone();
        }
        self.discourse.subject = coordinate_mentions(mentions);
        self.main_subject = None;
    }

    /// "a zebra with no stripes" says that the zebra has no stripes.
    fn read_possession(&mut self) {
        let [with, Chunk::Phrase(phrase), rest @ ..] = self.get_rest() else {
            return;
        };
        let is_character = matches!(self.last_mention.referents[..], [Referent::Cast(_)]);
        let is_feature = phrase.determiner.as_deref() == Some("no")
            || phrase.head.as_ref().is_some_and(|head| {
                matches!(head.noun.class, NounClass::BodyPart | NounClass::Clothing)
            });
        let is_negated = with.has_any(&["without"]);
        if (is_negated || (with.has_any(&["with"]) && is_feature))
            && is_character
            && rest.first().is_none_or(|next| next.is(Tag::Stop))
        {
            self.index += 1;
            self.discourse.subject = self.last_mention.clone();
            self.finish_clause(
                VerbGroup {
                    base: "have".to_owned(),
                    is_negated,
                    ..VerbGroup::default()
                },
                false,
                true,
            );
        }
    }
}

/// The index of the first phrase of the subject. Characters after a thing start a new subject.
fn find_subject_start(phrases: &[&NounPhrase], is_coordinated: bool) -> usize {
    let last_index = phrases.len() - 1;
    let is_lone_pronoun = phrases[last_index]
        .pronoun
        .as_ref()
        .is_some_and(|pronoun| pronoun != "i");
    if !is_coordinated || is_lone_pronoun {
        return last_index;
    }
    let starts_characters = |pair: &[&NounPhrase]| !pair[0].is_animate() && pair[1].is_animate();
    phrases
        .windows(2)
        .rposition(starts_characters)
        .map_or(0, |index| index + 1)
}

/// A character other than the parent and the app, who are "I" and "you".
fn is_third_person(phrase: &NounPhrase) -> bool {
    match phrase.pronoun.as_deref() {
        Some(pronoun) => pronoun == "he" || pronoun == "she",
        None => phrase.is_animate(),
    }
}

fn can_be_personified(noun: &Noun) -> bool {
    let is_personifiable_class = matches!(
        noun.class,
        NounClass::Nature | NounClass::Vehicle | NounClass::Plant | NounClass::Food
    );
    is_personifiable_class && !noun.is_mass && noun.weather.is_none()
}
