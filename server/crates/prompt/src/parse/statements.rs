//! Reads subjects and predicates. A prompt is seldom a full sentence, so whatever fits no clause is
//! kept as a fragment.

use super::{
    classification::classify_clause,
    complement::{Complement, read_complement},
    discourse::{Discourse, Mention, Position, Referent},
    phrases::Chunk,
    tagger::Tag,
    verb_group::{VerbGroup, starts_predicate},
};
use crate::{Clause, ClauseKind, Segment, conjugate_verb, lexicon::LEXICON};

pub fn parse_statements(chunks: &[Chunk], discourse: &mut Discourse) {
    let mut parser = StatementParser {
        chunks,
        index: 0,
        discourse,
        main_subject: None,
        last_mention: Mention::default(),
    };
    while parser.index < chunks.len() {
        parser.read_next();
    }
}

pub struct StatementParser<'a, 'input> {
    pub chunks: &'a [Chunk],
    pub index: usize,
    pub discourse: &'a mut Discourse<'input>,
    /// The subject of the main clause, while a relative clause has another.
    pub main_subject: Option<Mention>,
    pub last_mention: Mention,
}

impl<'a> StatementParser<'a, '_> {
    pub fn get_rest(&self) -> &'a [Chunk] {
        &self.chunks[self.index..]
    }

    fn read_next(&mut self) {
        let rest = self.get_rest();
        let Chunk::Word(word) = &rest[0] else {
            return self.read_subjects();
        };
        if starts_predicate(rest) {
            return self.read_predicate(false);
        }
        self.index += 1;
        match word.tag {
            Tag::Relative
                if starts_predicate(&rest[1..]) && !self.last_mention.referents.is_empty() =>
            {
                let subject = self
                    .discourse
                    .create_mention(self.last_mention.referents.clone());
                self.main_subject = Some(std::mem::replace(&mut self.discourse.subject, subject));
                self.read_predicate(true);
            }
            Tag::Preposition => {
                if let Some(phrase) = rest.get(1).and_then(Chunk::get_phrase)
                    && !rest.get(2).is_some_and(|next| {
                        next.is_finite_verb() && word.token.has("@subordinator")
                    })
                {
                    self.last_mention = self
                        .discourse
                        .resolve_phrase(phrase, Position::After(&word.token.word));
                    self.index += 1;
                }
            }
            Tag::Adjective => self.add_descriptor(&word.token.word),
            Tag::Adverb if !word.token.has("@function") => self.add_descriptor(&word.token.word),
            Tag::Stop => self.main_subject = None,
            _ => {}
        }
    }

    fn add_descriptor(&mut self, word: &str) {
        if !LEXICON.is_in_set("@vague-adjective", word) && !self.discourse.is_excluded_word(word) {
            self.discourse.has_topic |= LEXICON.is_in_set("@color", word);
            self.discourse.parsed.descriptors.push(word.to_owned());
        }
    }

    /// Reads a predicate whose subject is that of an earlier clause, or else the hero.
    fn read_predicate(&mut self, is_relative: bool) {
        let follows_conjunction =
            self.index > 0 && self.chunks[self.index - 1].has_any(&["and", "but", "then", "or"]);
        let follows_phrase = self.index > 0 && self.chunks[self.index - 1].get_phrase().is_some();
        let group = self.read_verb_group();
        let has_object_pronoun = self
            .get_rest()
            .first()
            .and_then(Chunk::get_phrase)
            .is_some_and(|phrase| phrase.pronoun.is_some());
        // "meets a dragon who is lost and helps him": the helper is the main subject again.
        if !is_relative
            && (has_object_pronoun || follows_phrase)
            && let Some(subject) = self.main_subject.take()
        {
            self.discourse.subject = subject;
        }
        let referents = self.discourse.subject.referents.clone();
        let is_cast = referents
            .iter()
            .any(|referent| matches!(referent, Referent::Cast(_)));
        if is_cast || is_relative || (follows_conjunction && !referents.is_empty()) {
            self.discourse.subject = self.discourse.create_mention(referents);
        } else if !follows_conjunction || self.discourse.subject.segments.is_empty() {
            self.discourse.parsed.cast[0].is_in_prompt = true;
            self.discourse.subject = self.discourse.create_mention(vec![Referent::Cast(0)]);
        }
        self.finish_clause(group, is_relative, false);
    }

    pub fn has_negative_subject(&self) -> bool {
        matches!(&self.discourse.subject.segments[..], [Segment::Text(text)] if text == "nobody" || text.starts_with("no "))
    }

    pub fn finish_clause(&mut self, group: VerbGroup, is_relative: bool, has_named_subject: bool) {
        if group.base.is_empty() {
            return;
        }
        let subject = self.discourse.subject.clone();
        self.discourse.clause_referents = subject.referents.clone();
        self.discourse.is_in_clause = true;
        let complement = read_complement(self.get_rest(), &group, is_relative, self.discourse);
        self.discourse.is_in_clause = false;
        let mentions_parent = std::mem::take(&mut self.discourse.mentions_parent);
        self.index += complement.length;
        if let Some(mention) = &complement.last_mention {
            self.last_mention = mention.clone();
        }
        let referents = std::mem::take(&mut self.discourse.clause_referents);
        self.discourse.previous_subjects = subject.referents.clone();
        self.discourse.previous_clause_referents = referents.clone();

        let is_light_verb = LEXICON.is_in_set("@light-verb", &complement.action_verb);
        let is_empty = complement.segments.is_empty()
            && (is_light_verb || LEXICON.is_in_set("@transitive", &group.base));
        let has_excluded_part = complement.has_excluded_word
            || subject.segments.is_empty()
            || self.discourse.is_excluded_word(&group.base);
        let is_impersonal = subject.referents.is_empty() && referents.is_empty() && is_light_verb;
        // "has a cat called Marmalade" only introduces the cat.
        if let ("have", [Segment::Cast(owner)], [Segment::Cast(index)]) = (
            group.base.as_str(),
            &subject.segments[..],
            &complement.segments[..],
        ) && self.discourse.parsed.cast[*index].name.is_some()
        {
            self.discourse.parsed.cast[*index]
                .owner_index
                .get_or_insert(*owner);
            return;
        }
        if is_empty || has_excluded_part || is_impersonal {
            if !is_light_verb && !has_excluded_part {
                self.discourse.parsed.unused_phrases.push(complement.action);
            }
            return;
        }

        let is_story_verb = LEXICON.is_in_set("@verb", &complement.action_verb)
            && !is_light_verb
            && !LEXICON.is_in_set("@conversation-verb", &complement.action_verb);
        self.discourse.has_topic |= is_story_verb
            || complement.has_trait
            || (has_named_subject && (!is_light_verb || complement.has_content_word));
        let mut clause = create_clause(subject, group, complement, &referents);
        clause.kind = match (mentions_parent, self.has_negative_subject()) {
            (true, _) => ClauseKind::Background,
            (_, true) => ClauseKind::Lack,
            _ => classify_clause(&clause),
        };
        // "No wolves, she is terrified of them" gives the reason for an exclusion.
        let is_reason = clause.kind == ClauseKind::Fear
            && referents.len() <= 1
            && !self.discourse.parsed.exclusions.is_empty();
        if !is_reason {
            self.discourse.parsed.clauses.push(clause);
        }
    }
}

fn create_clause(
    subject: Mention,
    group: VerbGroup,
    complement: Complement,
    referents: &[Referent],
) -> Clause {
    let mut clause = Clause {
        kind: ClauseKind::Event,
        link: None,
        is_well_formed: true,
        subject: subject.segments,
        is_subject_plural: subject.is_plural,
        adverb: group.adverb,
        is_ability: group.is_ability,
        is_negated: group.is_negated,
        verb: conjugate_verb(&group.base),
        action: complement.action,
        complement: complement.segments,
        cast_indexes: Vec::new(),
        object_indexes: Vec::new(),
        setting_index: None,
    };
    for referent in referents {
        match *referent {
            Referent::Cast(index) if !clause.cast_indexes.contains(&index) => {
                clause.cast_indexes.push(index)
            }
            Referent::Object(index) if !clause.object_indexes.contains(&index) => {
                clause.object_indexes.push(index)
            }
            Referent::Setting(index) => clause.setting_index = Some(index),
            _ => {}
        }
    }
    clause
}
