//! Reads subjects and predicates. A prompt is seldom a full sentence, so whatever fits no clause is
//! kept as a fragment.

use super::{
    classification::classify_clause,
    complement::{Complement, read_complement},
    discourse::{Discourse, Mention, Position, Referent, coordinate_mentions},
    phrases::{Chunk, NounPhrase},
    tagger::Tag,
};
use crate::{
    Clause, ClauseKind, NounClass, conjugate_verb,
    lexicon::{LEXICON, VerbForm},
};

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

/// Whether a verb group starts at the first chunk.
pub fn starts_predicate(chunks: &[Chunk]) -> bool {
    let first = chunks.iter().find(|chunk| !chunk.is(Tag::Adverb));
    first.is_some_and(|chunk| chunk.get_verb().is_some() || chunk.is(Tag::Modal))
}

/// The words between a subject and its complement.
#[derive(Default)]
pub struct VerbGroup {
    pub base: String,
    pub adverb: Option<String>,
    pub is_ability: bool,
    pub is_negated: bool,
    /// The verb had no ending, so a later base form may be its partner: "can sing and dance".
    pub is_base_after_auxiliary: bool,
    pub is_gerund: bool,
    pub is_past: bool,
}

struct StatementParser<'a, 'input> {
    chunks: &'a [Chunk],
    index: usize,
    discourse: &'a mut Discourse<'input>,
    /// The subject of the main clause, while a relative clause has another.
    main_subject: Option<Mention>,
    last_mention: Mention,
}

impl<'a> StatementParser<'a, '_> {
    fn get_rest(&self) -> &'a [Chunk] {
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
            self.discourse.parsed.descriptors.push(word.to_owned());
        }
    }

    /// Reads a list of noun phrases, of which the last ones may be the subject of a predicate.
    fn read_subjects(&mut self) {
        let mut phrases: Vec<&NounPhrase> = Vec::new();
        let mut subject_start = 0;
        let mut follows_and = false;
        while let Some(phrase) = self.get_rest().first().and_then(Chunk::get_phrase) {
            // A thing, or a list that "and" has closed, is not part of a joint subject.
            if phrases
                .last()
                .is_some_and(|previous| !previous.is_animate() && phrase.is_animate())
            {
                subject_start = phrases.len();
            }
            phrases.push(phrase);
            self.index += 1;
            let rest = self.get_rest();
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
            follows_and = rest[conjunction_count - 1].has_any(&["and"]);
            self.index += conjunction_count;
        }
        let rest = self.get_rest();
        let is_relative = rest.first().is_some_and(|chunk| chunk.is(Tag::Relative))
            && starts_predicate(&rest[1..]);
        let has_implied_be = matches!(rest, [adjective, next, ..] if adjective.is(Tag::Adjective) && (next.is(Tag::Preposition) || next.is(Tag::Infinitive)));
        let has_predicate = is_relative || has_implied_be || starts_predicate(rest);
        let verb = rest.iter().find_map(Chunk::get_verb);
        let is_singular_verb =
            verb.is_some_and(|verb| verb.form == VerbForm::ThirdPerson && verb.base != "be");
        if !has_predicate {
            subject_start = phrases.len();
        } else if !follows_and
            || (is_singular_verb && is_relative)
            || phrases.last().is_some_and(|last| {
                last.pronoun
                    .as_deref()
                    .is_some_and(|pronoun| pronoun != "i")
            })
        {
            subject_start = phrases.len() - 1;
        }

        let is_first_actor = self.discourse.parsed.clauses.is_empty()
            && self
                .discourse
                .parsed
                .cast
                .iter()
                .all(|member| !member.is_in_prompt);
        let is_personified = rest.first().is_some_and(|chunk| chunk.has_any(&["who"]))
            || verb.is_some_and(|verb| LEXICON.is_in_set("@mental-verb", &verb.base));
        let subject_position = Position::Subject {
            is_actor: is_personified || (is_first_actor && !self.discourse.has_concern_cue),
        };
        // In "a story about a cloud", the cloud is the main character.
        let is_sole_topic = self.chunks.iter().filter_map(Chunk::get_phrase).count() == 1
            && phrases[0].determiner.is_some()
            && phrases[0].head.as_ref().is_some_and(|head| {
                !head.noun.is_mass
                    && head.noun.weather.is_none()
                    && matches!(
                        head.noun.class,
                        NounClass::Nature | NounClass::Vehicle | NounClass::Plant
                    )
            });
        let mut subjects = Vec::new();
        for (index, phrase) in phrases.iter().enumerate() {
            let is_subject = index >= subject_start;
            self.discourse.clause_referents.clear();
            let position = if is_subject || is_sole_topic {
                subject_position
            } else {
                Position::Fragment
            };
            self.last_mention = self.discourse.resolve_phrase(phrase, position);
            // In "Teodor and his sister", the first phrase is the antecedent of the second.
            if index == subject_start
                || (index == 0
                    && phrase.is_animate()
                    && phrase.head.is_some() | phrase.name.is_some())
            {
                self.discourse.subject = self.last_mention.clone();
            }
            subjects.extend(is_subject.then(|| self.last_mention.clone()));
        }
        if !has_predicate {
            return self.read_possession();
        }
        self.discourse.subject = coordinate_mentions(subjects);
        self.main_subject = None;
        self.index += usize::from(is_relative);
        if has_implied_be {
            let group = VerbGroup {
                base: "be".to_owned(),
                ..VerbGroup::default()
            };
            self.finish_clause(group, false, true);
        } else {
            let group = self.read_verb_group();
            self.finish_clause(group, is_relative, true);
        }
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
        if with.has_any(&["with"])
            && is_character
            && is_feature
            && rest.first().is_none_or(|next| next.is(Tag::Stop))
        {
            self.index += 1;
            self.discourse.subject = self.last_mention.clone();
            self.finish_clause(
                VerbGroup {
                    base: "have".to_owned(),
                    ..VerbGroup::default()
                },
                false,
                true,
            );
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

    fn read_verb_group(&mut self) -> VerbGroup {
        let mut group = VerbGroup::default();
        let mut modal = None;
        while let Some(word) = self.get_rest().first().and_then(Chunk::get_word) {
            let rest = &self.get_rest()[1..];
            let next = rest
                .iter()
                .find(|chunk| !chunk.is(Tag::Adverb) && !chunk.is(Tag::Negation));
            let next_verb = next.and_then(Chunk::get_verb);
            let is_negation_next = rest.first().is_some_and(|chunk| chunk.is(Tag::Negation));
            match &word.tag {
                Tag::Adverb if word.token.has("@filler-adverb") => {}
                Tag::Adverb => group.adverb = Some(word.token.word.clone()),
                Tag::Negation => group.is_negated = true,
                Tag::Modal => modal = Some(word.token.word.as_str()),
                Tag::Verb(verb)
                    if verb.base == "do"
                        && (next_verb.is_some() || is_negation_next)
                        && modal.is_none() =>
                {
                    modal = Some("do")
                }
                // "is baking" is told as "baked", except where it is yet to happen in real life.
                Tag::Verb(verb)
                    if verb.base == "be"
                        && !self.discourse.has_concern_cue
                        && next_verb.is_some_and(|next| next.form == VerbForm::Gerund)
                        && !is_going_to(rest) => {}
                Tag::Verb(verb) => {
                    group.base = verb.base.clone();
                    group.is_gerund = verb.form == VerbForm::Gerund;
                    group.is_past = verb.form == VerbForm::Past;
                    let is_passive = word.token.has("@passive-participle")
                        || verb.form == VerbForm::PastParticiple;
                    if is_passive
                        && verb.base != "be"
                        && next.is_none_or(|next| next.get_phrase().is_none())
                    {
                        group.base = "be".to_owned();
                        break;
                    }
                    self.index += 1;
                    if verb.base == "be" && is_negation_next {
                        group.is_negated = true;
                        self.index += 1;
                    }
                    break;
                }
                _ => break,
            }
            self.index += 1;
        }
        let is_denied = group.is_negated || self.has_negative_subject();
        group.is_ability = modal == Some("can") || (modal == Some("could") && is_denied);
        group.is_base_after_auxiliary = modal.is_some();
        group
    }

    fn has_negative_subject(&self) -> bool {
        matches!(&self.discourse.subject.segments[..], [crate::Segment::Text(text)] if text == "nobody" || text.starts_with("no "))
    }

    fn finish_clause(&mut self, group: VerbGroup, is_relative: bool, has_own_subject: bool) {
        if group.base.is_empty() {
            return;
        }
        let subject = self.discourse.subject.clone();
        self.discourse.clause_referents = subject.referents.clone();
        let complement = read_complement(self.get_rest(), &group, is_relative, self.discourse);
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
        if is_empty || has_excluded_part || is_impersonal {
            if !is_light_verb && !has_excluded_part {
                self.discourse.parsed.unused_phrases.push(complement.action);
            }
            return;
        }
        let has_named_subject = has_own_subject
            && subject
                .referents
                .iter()
                .any(|referent| matches!(referent, Referent::Cast(_)));
        let is_story_verb = LEXICON.is_in_set("@verb", &complement.action_verb)
            && !is_light_verb
            && !LEXICON.is_in_set("@conversation-verb", &complement.action_verb);
        self.discourse.has_topic |= is_story_verb || (has_named_subject && complement.has_trait);
        let mut clause = create_clause(subject, group, complement, &referents);
        clause.kind = if self.has_negative_subject() {
            ClauseKind::Lack
        } else {
            classify_clause(&clause)
        };
        self.discourse.parsed.clauses.push(clause);
    }
}

/// "going to be", which is a future and not a journey.
fn is_going_to(chunks: &[Chunk]) -> bool {
    matches!(chunks, [verb, to, ..] if verb.has_any(&["going"]) && to.is(Tag::Infinitive))
}

fn create_clause(
    subject: Mention,
    group: VerbGroup,
    complement: Complement,
    referents: &[Referent],
) -> Clause {
    let mut clause = Clause {
        kind: ClauseKind::Event,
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
