//! Finds where a complement ends and the next clause starts.

use super::{
    phrases::Chunk,
    tagger::{Tag, Word},
    verb_group::{VerbGroup, starts_predicate},
};
use crate::lexicon::{LEXICON, VerbForm};

/// The extent of a complement.
pub struct ComplementSpan {
    pub chunk_count: usize,
    /// It contains a clause of its own: "thinks that the moon is cheese".
    pub has_embedded_clause: bool,
}

/// Measures the complement that starts at the first chunk. `is_relative` is true after "who".
pub fn measure_complement(
    chunks: &[Chunk],
    group: &VerbGroup,
    is_relative: bool,
) -> ComplementSpan {
    let mut finder = BoundaryFinder {
        chunks,
        group,
        is_relative,
        is_embedded: false,
        has_base_verb: group.is_base_after_auxiliary,
    };
    ComplementSpan {
        chunk_count: finder.count_chunks(),
        has_embedded_clause: finder.is_embedded,
    }
}

struct BoundaryFinder<'a> {
    chunks: &'a [Chunk],
    group: &'a VerbGroup,
    is_relative: bool,
    is_embedded: bool,
    /// A verb without an ending has occurred, so "and" may join another: "wants to sing and dance".
    has_base_verb: bool,
}

impl BoundaryFinder<'_> {
    /// The number of chunks before the next clause, without dangling function words.
    fn count_chunks(&mut self) -> usize {
        let mut length = 0;
        while length < self.chunks.len() && !self.ends_before(length) {
            length += 1;
        }
        let is_dangling = |chunk: &Chunk| {
            let tags = [
                Tag::Conjunction,
                Tag::Determiner,
                Tag::Possessive,
                Tag::Infinitive,
                Tag::Relative,
                Tag::Interrogative,
                Tag::PossessiveMarker,
            ];
            tags.into_iter().any(|tag| chunk.is(tag))
                || (chunk.is(Tag::Preposition) && !chunk.has_any(&["@particle"]))
        };
        while length > 0 && is_dangling(&self.chunks[length - 1]) {
            length -= 1;
        }
        length
    }

    fn ends_before(&mut self, index: usize) -> bool {
        let rest = &self.chunks[index + 1..];
        let previous = index.checked_sub(1).map(|index| &self.chunks[index]);
        let Chunk::Word(word) = &self.chunks[index] else {
            let is_reported = previous.map_or(
                LEXICON.is_in_set("@reporting", &self.group.base),
                |previous| {
                    previous.has_any(&["@reporting"])
                        || previous.is(Tag::Interrogative)
                        || previous.is(Tag::Relative)
                },
            );
            if is_reported && starts_predicate(rest) {
                self.is_embedded = true;
                return false;
            }
            // In "a girl who loves trucks builds a rocket", the trucks do not build.
            let is_object_of_relative = self.is_relative
                && self.chunks[index]
                    .get_phrase()
                    .is_some_and(|phrase| phrase.pronoun.is_none());
            return self.starts_clause(&self.chunks[index..])
                && !is_object_of_relative
                && index > 0;
        };
        match &word.tag {
            Tag::Stop | Tag::Subordinator => true,
            Tag::Relative => starts_predicate(rest),
            Tag::Interrogative => {
                self.is_embedded |= starts_predicate(rest);
                previous.is_some_and(|previous| {
                    previous
                        .get_phrase()
                        .is_some_and(|phrase| phrase.head.is_some() && !phrase.is_animate())
                }) && word.token.has("where")
            }
            Tag::Conjunction => self.ends_at_conjunction(word, rest),
            Tag::Infinitive => {
                self.has_base_verb = true;
                false
            }
            Tag::Preposition => word.token.has("@subordinator") && self.starts_clause(rest),
            _ => {
                self.is_main_verb(&self.chunks[index])
                    && !self.is_embedded
                    && previous.is_some_and(|previous| {
                        previous.get_phrase().is_some() || !self.is_past_form(index)
                    })
            }
        }
    }

    fn is_past_form(&self, index: usize) -> bool {
        self.chunks[index]
            .get_verb()
            .is_some_and(|verb| verb.form == VerbForm::Past)
    }

    /// In a present-tense clause a past form is a participle: "gets her face painted".
    fn is_main_verb(&self, chunk: &Chunk) -> bool {
        let is_participle = chunk
            .get_verb()
            .is_some_and(|verb| verb.form == VerbForm::Past && verb.base != "be")
            && (!self.group.is_past || chunk.has_any(&["@passive-participle"]));
        chunk.is_finite_verb() && !is_participle
    }

    /// A noun phrase and its own verb.
    fn starts_clause(&self, chunks: &[Chunk]) -> bool {
        let Some((Chunk::Phrase(phrase), rest)) = chunks.split_first() else {
            return false;
        };
        let next = rest.iter().find(|chunk| !chunk.is(Tag::Adverb));
        let is_subject_pronoun = phrase
            .pronoun
            .as_deref()
            .is_some_and(|pronoun| ["i", "he", "she", "we", "they"].contains(&pronoun));
        next.is_some_and(|next| {
            self.is_main_verb(next) || (is_subject_pronoun && next.get_verb().is_some())
        })
    }

    fn ends_at_conjunction(&self, conjunction: &Word, rest: &[Chunk]) -> bool {
        let next_index = rest
            .iter()
            .position(|chunk| !chunk.is(Tag::Adverb) && !chunk.is(Tag::Conjunction));
        let Some(rest) = next_index.map(|index| &rest[index..]) else {
            return true;
        };
        if let Some(verb) = rest[0].get_verb() {
            return match verb.form {
                VerbForm::Base => {
                    !self.has_base_verb
                        || self.group.is_base_after_auxiliary && !self.group.is_ability
                }
                VerbForm::Gerund => {
                    self.group.is_gerund
                        || (conjunction.token.word == "," && !has_final_conjunction(rest))
                }
                _ => true,
            };
        }
        let starts_joint_subject = matches!(rest, [Chunk::Phrase(first), and, Chunk::Phrase(_), verb, ..] if first.is_animate() && and.has_any(&["and"]) && verb.get_verb().is_some());
        let starts_plural_clause = matches!(rest, [Chunk::Phrase(phrase), verb, ..] if verb.get_verb().is_some_and(|verb| verb.form == VerbForm::Past || (verb.form == VerbForm::Base && phrase.is_plural())));
        // "a pirate who is scared of water and a mermaid who helps".
        if self.is_relative
            && matches!(rest, [Chunk::Phrase(_), next, ..] if next.is(Tag::Relative))
        {
            return true;
        }
        let is_list_item =
            rest[0].get_phrase().is_some() || rest[0].is(Tag::Adjective) || rest[0].is(Tag::Number);
        if rest[0].is(Tag::Modal)
            || rest[0].is(Tag::Subordinator)
            || self.starts_clause(rest)
            || starts_joint_subject
            || starts_plural_clause
        {
            return true;
        }
        conjunction.token.word == "," && !(is_list_item && has_final_conjunction(rest))
    }
}

/// Whether "and" or "or" closes the list that a comma continues.
fn has_final_conjunction(chunks: &[Chunk]) -> bool {
    let mut list = chunks
        .iter()
        .take_while(|chunk| !chunk.is(Tag::Stop) && !chunk.is_finite_verb());
    list.any(|chunk| chunk.has_any(&["and", "or"]))
}
