//! Reads what follows a verb, up to the start of the next clause, keeping the parent's words.

use super::{
    cast::{create_noun, describe_member},
    discourse::{Discourse, Mention, Position, Referent},
    phrases::{Chunk, NounPhrase},
    statements::{VerbGroup, starts_predicate},
    tagger::{Tag, Word},
};
use crate::{
    NounClass, Segment, conjugate_verb,
    lexicon::{LEXICON, NounOrigin, VerbForm},
};

#[derive(Default)]
pub struct Complement {
    pub segments: Vec<Segment>,
    /// The number of chunks read.
    pub length: usize,
    /// The innermost verb, without and with its particle.
    pub action_verb: String,
    pub action: String,
    pub last_mention: Option<Mention>,
    pub has_excluded_word: bool,
    /// It gives the subject a trait or a role.
    pub has_trait: bool,
}

pub fn read_complement(
    chunks: &[Chunk],
    group: &VerbGroup,
    is_relative: bool,
    discourse: &mut Discourse,
) -> Complement {
    let mut reader = ComplementReader {
        chunks,
        group,
        is_relative,
        discourse,
        governor: group.base.clone(),
        is_embedded: false,
        has_base_verb: group.is_base_after_auxiliary,
        complement: Complement {
            action_verb: group.base.clone(),
            action: group.base.clone(),
            ..Complement::default()
        },
    };
    let length = reader.measure_complement();
    for index in 0..length {
        reader.read_chunk(index);
    }
    Complement {
        length,
        ..reader.complement
    }
}

struct ComplementReader<'a, 'input> {
    chunks: &'a [Chunk],
    group: &'a VerbGroup,
    is_relative: bool,
    discourse: &'a mut Discourse<'input>,
    /// The latest verb or preposition.
    governor: String,
    /// The complement contains a clause of its own: "thinks that the moon is cheese".
    is_embedded: bool,
    has_base_verb: bool,
    complement: Complement,
}

impl ComplementReader<'_, '_> {
    /// The number of chunks before the next clause, without dangling function words.
    fn measure_complement(&mut self) -> usize {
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

    fn read_chunk(&mut self, index: usize) {
        match &self.chunks[index] {
            Chunk::Phrase(phrase) => self.read_phrase(phrase, index),
            Chunk::Word(word) => self.read_word(word, index),
        }
    }

    fn read_phrase(&mut self, phrase: &NounPhrase, index: usize) {
        self.complement.has_excluded_word |= self.discourse.is_excluded(phrase);
        if self.read_identity(phrase) {
            return;
        }
        let is_embedded_subject = self.is_embedded && starts_predicate(&self.chunks[index + 1..]);
        let position = match is_embedded_subject {
            true => Position::Subject { is_actor: false },
            false => Position::After(&self.governor),
        };
        let mention = self.discourse.resolve_phrase(phrase, position);
        // "thinks she can fly" keeps its pronoun.
        match &phrase.pronoun {
            Some(pronoun)
                if mention.referents == self.discourse.subject.referents
                    && ["he", "she", "they", "it"].contains(&pronoun.as_str()) =>
            {
                self.push_text(pronoun)
            }
            _ => self
                .complement
                .segments
                .extend(mention.segments.iter().cloned()),
        }
        self.complement.has_excluded_word |= mention.segments.is_empty();
        self.complement.last_mention = Some(mention);
    }

    /// "is a detective" and "turns into a frog" describe the subject, and add no one to the cast.
    fn read_identity(&mut self, phrase: &NounPhrase) -> bool {
        let is_transformation = self.governor == "into"
            && ["turn", "change", "transform"].contains(&self.complement.action_verb.as_str())
            && self.complement.last_mention.is_none();
        let is_identity =
            is_transformation || ["be", "become", "as"].contains(&self.governor.as_str());
        let Some(mut head) = phrase
            .head
            .clone()
            .filter(|_| is_identity && phrase.name.is_none() && phrase.owner.is_none())
        else {
            return false;
        };
        if head.origin == NounOrigin::Unknown {
            head.noun.class = NounClass::Creature;
        }
        let subject_indexes = self.list_subject_indexes();
        if !head.noun.class.is_animate() || subject_indexes.is_empty() || self.is_embedded {
            return false;
        }
        self.discourse.record_noun(phrase, &head);
        let noun = create_noun(phrase, &head);
        let segments = self
            .discourse
            .format_phrase(phrase, &noun, None, Position::After("be"));
        self.complement.segments.extend(segments);
        self.complement.last_mention = Some(self.discourse.subject.clone());
        if self.group.is_negated || noun.class == NounClass::Relative {
            return true;
        }
        head.noun.is_plural = false;
        let phrase = NounPhrase {
            head: Some(head.clone()),
            ..phrase.clone()
        };
        for index in subject_indexes {
            let member = &mut self.discourse.parsed.cast[index];
            let is_undescribed = member
                .species
                .as_ref()
                .is_none_or(|own| own.lemma == "friend")
                && !member.is_child;
            if noun.class == NounClass::Person || (is_undescribed && self.group.base == "be") {
                describe_member(member, &phrase, false);
            } else {
                member.role = Some(create_noun(&phrase, &head));
            }
        }
        self.complement.has_trait = true;
        true
    }

    fn list_subject_indexes(&self) -> Vec<usize> {
        let get_index = |referent: &Referent| match referent {
            Referent::Cast(index) => Some(*index),
            _ => None,
        };
        self.discourse
            .subject
            .referents
            .iter()
            .filter_map(get_index)
            .collect()
    }

    fn read_word(&mut self, word: &Word, index: usize) {
        let text = &word.token.word;
        let previous = self.chunks[..index]
            .iter()
            .rfind(|chunk| !chunk.is(Tag::Adverb));
        self.complement.has_excluded_word |= self.discourse.is_excluded_word(text);
        match &word.tag {
            Tag::Modal if self.is_embedded => return self.push_tensed(text, get_past_modal(text)),
            Tag::Verb(verb) => {
                let follows_subject = previous.is_some_and(|chunk| {
                    chunk.get_phrase().is_some() || chunk.is(Tag::Interrogative)
                });
                self.governor = verb.base.clone();
                if self.is_embedded
                    && follows_subject
                    && matches!(verb.form, VerbForm::Base | VerbForm::ThirdPerson)
                {
                    let past = if text == "are" {
                        "were".to_owned()
                    } else {
                        conjugate_verb(&verb.base).past
                    };
                    return self.push_tensed(text, &past);
                }
                let is_leading = LEXICON.is_in_set("@catenative", &self.complement.action_verb)
                    || LEXICON.is_in_set("@light-verb", &self.complement.action_verb);
                if is_leading
                    && !self.is_embedded
                    && !previous.is_some_and(|chunk| chunk.is(Tag::Conjunction))
                {
                    (self.complement.action_verb, self.complement.action) =
                        (verb.base.clone(), verb.base.clone());
                }
            }
            Tag::Preposition | Tag::Adverb => {
                let follows_action = previous.is_none_or(|chunk| {
                    chunk
                        .get_verb()
                        .is_some_and(|verb| verb.base == self.complement.action)
                });
                let is_search =
                    text == "for" && LEXICON.is_in_set("@searching", &self.complement.action);
                if follows_action
                    && (is_search || word.token.has("@verb-particle"))
                    && !self.complement.action.contains(' ')
                {
                    self.complement.action.push_str(&format!(" {text}"));
                }
                if word.tag == Tag::Preposition {
                    self.governor = text.clone();
                }
            }
            Tag::Adjective => self.read_adjective(word),
            _ => {}
        }
        if !word.token.has("@filler-adverb") {
            self.push_text(text);
        }
    }

    fn read_adjective(&mut self, word: &Word) {
        let text = &word.token.word;
        let is_linked = self.governor == "be" || LEXICON.is_in_set("@linking", &self.governor);
        if is_linked && !self.group.is_negated && !self.is_embedded {
            self.complement.has_trait |= !word.token.has("@vague-adjective");
            for index in self.list_subject_indexes() {
                self.discourse.parsed.cast[index].traits.push(text.clone());
            }
        } else if word.token.has("@color") {
            self.discourse.parsed.descriptors.push(text.clone());
        }
    }

    fn push_text(&mut self, text: &str) {
        self.complement
            .segments
            .push(Segment::Text(text.to_owned()));
    }

    fn push_tensed(&mut self, present: &str, past: &str) {
        self.complement.segments.push(Segment::Tensed {
            present: present.to_owned(),
            past: past.to_owned(),
        });
    }
}

/// Whether "and" or "or" closes the list that a comma continues.
fn has_final_conjunction(chunks: &[Chunk]) -> bool {
    let mut list = chunks
        .iter()
        .take_while(|chunk| !chunk.is(Tag::Stop) && !chunk.is_finite_verb());
    list.any(|chunk| chunk.has_any(&["and", "or"]))
}

fn get_past_modal(modal: &str) -> &str {
    match modal {
        "can" => "could",
        "will" => "would",
        "may" => "might",
        other => other,
    }
}
