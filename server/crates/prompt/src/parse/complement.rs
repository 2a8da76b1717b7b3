//! Reads what follows a verb, up to the start of the next clause, keeping the parent's words.

use super::{
    cast::create_noun,
    clause_boundary::measure_complement,
    description::describe_member,
    discourse::{Discourse, Mention, Position, Referent},
    phrases::{Chunk, NounPhrase},
    tagger::{Tag, Word},
    verb_group::{VerbGroup, starts_predicate},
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
    /// It has a verb or an adjective of its own: "learns to say sorry".
    pub has_content_word: bool,
}

pub fn read_complement(
    chunks: &[Chunk],
    group: &VerbGroup,
    is_relative: bool,
    discourse: &mut Discourse,
) -> Complement {
    let span = measure_complement(chunks, group, is_relative);
    let mut reader = ComplementReader {
        chunks,
        group,
        discourse,
        governor: group.base.clone(),
        is_embedded: span.has_embedded_clause,
        complement: Complement {
            action_verb: group.base.clone(),
            action: group.base.clone(),
            ..Complement::default()
        },
    };
    let length = span.chunk_count;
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
    discourse: &'a mut Discourse<'input>,
    /// The latest verb or preposition.
    governor: String,
    /// The complement contains a clause of its own: "thinks that the moon is cheese".
    is_embedded: bool,
    complement: Complement,
}

impl ComplementReader<'_, '_> {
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
        // In "wants someone to read to him", "him" is the subject.
        let follows_indefinite = self.chunks[..index]
            .iter()
            .filter_map(Chunk::get_phrase)
            .any(|earlier| {
                earlier
                    .pronoun
                    .as_ref()
                    .is_some_and(|word| LEXICON.is_in_set("@indefinite-pronoun", word))
            });
        if let Some(pronoun @ ("him" | "her" | "them")) = phrase.pronoun.as_deref()
            && follows_indefinite
        {
            return self.push_text(pronoun);
        }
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
        self.complement.has_content_word |= word.token.has_any(&["@verb", "@adjective"])
            && !word
                .token
                .has_any(&["@vague-adjective", "@conversation-verb"]);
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

fn get_past_modal(modal: &str) -> &str {
    match modal {
        "can" => "could",
        "will" => "would",
        "may" => "might",
        other => other,
    }
}
