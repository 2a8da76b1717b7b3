//! Reads what follows a verb, keeping the parent's words.

use super::{
    discourse::{Discourse, Mention, Position, Referent},
    double_meaning::VerbObject,
    tense::{create_tensed_modal, create_tensed_verb},
    verb_group::VerbGroup,
};
use crate::{
    Segment,
    lexicon::{LEXICON, VerbForm, VerbReading},
    syntax::{NounPhrase, Part, Predicate, Tag, Word},
};

/// An antecedent and what is said of it.
pub type RelativeClause<'a> = (Mention, &'a [Predicate]);

#[derive(Default)]
pub struct Complement<'a> {
    pub segments: Vec<Segment>,
    /// The innermost verb, without and with its particle.
    pub action_verb: String,
    pub action: String,
    /// Who acts in a passive: "is chased by a goose". `segments` then has only the words after it.
    pub agent: Option<Mention>,
    pub relative_clauses: Vec<RelativeClause<'a>>,
    pub has_excluded_word: bool,
    /// An adult would read it as innuendo, so no book may print it.
    pub has_double_meaning: bool,
    /// It gives the subject a trait or a role.
    pub has_trait: bool,
    /// It has a verb or an adjective of its own: "learns to say sorry".
    pub has_content_word: bool,
    /// It has a pronoun without an antecedent.
    pub is_vague: bool,
}

impl Discourse<'_> {
    pub fn read_complement<'a>(&mut self, parts: &'a [Part], group: &VerbGroup) -> Complement<'a> {
        self.is_in_clause = true;
        let complement = self.read_modifiers(parts, None, group);
        self.is_in_clause = false;
        complement
    }

    /// Reads the parts after the noun phrase `head`, or after the verb of `group`.
    pub fn read_modifiers<'a>(
        &mut self,
        parts: &'a [Part],
        head: Option<Mention>,
        group: &VerbGroup,
    ) -> Complement<'a> {
        let mut reader = ComplementReader {
            group,
            discourse: self,
            governor: group.base.clone(),
            latest_verb: group.base.clone(),
            is_embedded: false,
            has_inner_subject: false,
            antecedents: Vec::from_iter(head.map(|mention| (mention, true))),
            complement: Complement {
                action_verb: group.base.clone(),
                action: group.base.clone(),
                ..Complement::default()
            },
        };
        let parts = reader.read_agent(parts);
        for index in 0..parts.len() {
            reader.read_part(parts, index);
        }
        reader.complement
    }
}

struct ComplementReader<'a, 'parts, 'input> {
    group: &'a VerbGroup,
    discourse: &'a mut Discourse<'input>,
    /// The latest verb or preposition.
    governor: String,
    latest_verb: String,
    /// A clause inside the complement has started: "thinks that the moon is cheese".
    is_embedded: bool,
    /// The latest verb is not the subject's: "helps the dragon be brave".
    has_inner_subject: bool,
    /// The mentions so far, each with whether it is new to the reader: "a door", unlike "the tree".
    antecedents: Vec<(Mention, bool)>,
    complement: Complement<'parts>,
}

impl<'parts> ComplementReader<'_, 'parts, '_> {
    /// Reads "chased by a goose" after "is". Returns the remaining parts.
    fn read_agent(&mut self, parts: &'parts [Part]) -> &'parts [Part] {
        let [Part::Word(word), by, Part::Phrase(agent), rest @ ..] = parts else {
            return parts;
        };
        let is_passive = ["be", "get"].contains(&self.group.base.as_str())
            && word.has_verb_form(VerbForm::PastParticiple)
            && by.has_any(&["by"])
            && (agent.is_animate() || agent.is_indefinite())
            && !rest
                .first()
                .is_some_and(|next| next.has_any(&["and", ",", "of"]));
        let Some(verb) = word.get_verb().filter(|_| is_passive) else {
            return parts;
        };
        self.set_action(&verb.base);
        let mention = self.resolve_phrase(agent, Position::Subject { is_actor: false });
        self.complement.agent = Some(mention);
        rest
    }

    fn read_part(&mut self, parts: &'parts [Part], index: usize) {
        match &parts[index] {
            Part::Phrase(phrase) => {
                self.read_phrase(phrase);
                let object = VerbObject {
                    verb: &self.latest_verb,
                    governor: &self.governor,
                    phrase,
                    mention: self.antecedents.last().map(|(mention, _)| mention),
                    following: &parts[index + 1..],
                };
                self.complement.has_double_meaning |=
                    object.has_double_meaning(&self.discourse.parsed.cast);
            }
            Part::Word(word) => self.read_word(word, &parts[..index], parts.get(index + 1)),
            Part::Relative {
                is_personal,
                predicates,
            } => {
                let antecedent = self.find_antecedent(*is_personal, predicates);
                self.complement
                    .relative_clauses
                    .push((antecedent, predicates));
            }
        }
    }

    /// "who" is the latest character. "that" is the latest new mention: "a door in the tree that".
    fn find_antecedent(&self, is_personal: bool, predicates: &[Predicate]) -> Mention {
        let verb = predicates.first().and_then(Predicate::get_first_verb);
        let rank_antecedent = |(mention, is_new): &&(Mention, bool)| {
            let wrong_form = match mention.is_plural {
                true => VerbForm::ThirdPerson,
                false => VerbForm::PluralPresent,
            };
            let agrees = !verb.is_some_and(|verb| verb.has_verb_form(wrong_form));
            let is_likely = match is_personal {
                true => matches!(mention.referents[..], [Referent::Cast(_), ..]),
                false => *is_new,
            };
            (!mention.referents.is_empty(), agrees, is_likely)
        };
        let antecedent = self.antecedents.iter().max_by_key(rank_antecedent);
        let antecedent = antecedent
            .map(|(mention, _)| mention.clone())
            .unwrap_or_default();
        // "meets Ava and Isla, who live on a boat".
        let is_plural_verb = verb.is_some_and(|verb| verb.has_verb_form(VerbForm::PluralPresent));
        let referents = self
            .antecedents
            .iter()
            .flat_map(|(mention, _)| mention.list_cast_indexes());
        let characters: Vec<Referent> = referents.map(Referent::Cast).collect();
        match is_plural_verb && !antecedent.is_plural && characters.len() > 1 {
            true => self.discourse.create_mention(characters),
            false => antecedent,
        }
    }

    fn read_phrase(&mut self, phrase: &NounPhrase) {
        self.complement.has_excluded_word |= self.discourse.is_excluded(phrase);
        self.is_embedded |= phrase.is_embedded_subject;
        if self.read_identity(phrase) {
            return;
        }
        let governor = self.governor.clone();
        let position = match phrase.is_embedded_subject {
            true => Position::EmbeddedSubject(&governor),
            false if self.has_inner_subject || self.is_embedded => Position::Inner(&governor),
            false => Position::After(&governor),
        };
        let mention = self.resolve_phrase(phrase, position);
        self.complement.segments.extend(mention.segments);
    }

    fn resolve_phrase(&mut self, phrase: &NounPhrase, position: Position) -> Mention {
        let mention = self.discourse.resolve_phrase(phrase, position);
        self.complement.has_excluded_word |= mention.segments.is_empty();
        // "fixes something" leaves the thing to the story.
        let is_unspecified = phrase.pronoun.as_deref() == Some("something")
            && LEXICON.is_in_set("@producing", &self.governor);
        self.complement.is_vague |= mention.is_vague || is_unspecified;
        let is_material = self.governor == "of" && phrase.determiner.is_none();
        let is_known = phrase.determiner.as_deref() == Some("the") || phrase.owner.is_some();
        self.antecedents
            .push((mention.clone(), !is_known && !is_material));
        mention
    }

    /// "is a detective" and "turns into a frog" describe the subject, and add no one to the cast.
    fn read_identity(&mut self, phrase: &NounPhrase) -> bool {
        let is_transformation = self.governor == "into"
            && ["turn", "change", "transform"].contains(&self.latest_verb.as_str())
            && self.antecedents.is_empty();
        // In "dresses the dog as a lion", the costume is not the subject's.
        let mut mentions = self.antecedents.iter();
        let is_costume = self.governor == "as"
            && mentions.all(|(mention, _)| mention.list_cast_indexes().is_empty());
        let is_identity =
            is_transformation || ["be", "become"].contains(&self.governor.as_str()) || is_costume;
        let is_about_subject = match self.has_inner_subject {
            true => self.discourse.inner_subject == self.discourse.subject.referents,
            false => !self.is_embedded,
        };
        if !is_identity {
            return false;
        }
        if !is_about_subject {
            let segments = self
                .discourse
                .quote_role(phrase)
                .filter(|_| self.governor == "be");
            let is_role = segments.is_some();
            self.complement
                .segments
                .extend(segments.into_iter().flatten());
            return is_role;
        }
        let Some(segments) = self.discourse.describe_subject(phrase, self.group) else {
            return false;
        };
        self.complement.segments.extend(segments);
        self.complement.has_trait = true;
        self.antecedents
            .push((self.discourse.subject.clone(), true));
        true
    }

    fn read_word(&mut self, word: &Word, preceding: &[Part], next: Option<&Part>) {
        let token = &word.token;
        self.complement.has_excluded_word |= self.discourse.is_excluded_word(&token.word);
        self.complement.has_content_word |=
            token.has_any(&["@verb", "@adjective", "upside", "backwards", "backward"])
                && !token.has_any(&["@vague-adjective", "@conversation-verb"]);
        let mut tensed = None;
        match &word.tag {
            Tag::Modal => {
                self.is_embedded = true;
                tensed = Some(create_tensed_modal(&token.word));
            }
            Tag::Verb(verb) => tensed = self.read_verb(verb, &token.word, preceding),
            Tag::Preposition | Tag::Adverb => self.read_particle(word, preceding, next),
            Tag::Adjective => self.read_adjective(word),
            _ if token.has_any(&["@interrogative", "@preposition"]) => {
                self.governor.clone_from(&token.word)
            }
            _ => {}
        }
        if !token.has("@filler-adverb") {
            let segment = tensed.unwrap_or_else(|| Segment::Text(word.format_text()));
            self.complement.segments.push(segment);
        }
    }

    /// Returns the segment for a verb in the present tense.
    fn read_verb(&mut self, verb: &VerbReading, text: &str, preceding: &[Part]) -> Option<Segment> {
        self.governor.clone_from(&verb.base);
        self.latest_verb.clone_from(&verb.base);
        // The "does" of a question has been dropped before a base form.
        let subject = preceding.last().and_then(Part::get_phrase);
        let is_present = matches!(verb.form, VerbForm::ThirdPerson | VerbForm::PluralPresent)
            || (verb.form == VerbForm::Base
                && subject.is_some_and(|phrase| phrase.is_embedded_subject));
        self.is_embedded |= is_present || verb.form == VerbForm::Past;
        let previous = preceding
            .iter()
            .rfind(|part| !part.has_any(&["to", "how", "not", "@modal"]));
        let follows_phrase = previous.and_then(Part::get_phrase);
        if follows_phrase.is_some_and(|phrase| phrase.is_animate() || phrase.is_embedded_subject)
            && let Some((mention, _)) = self.antecedents.last()
        {
            self.has_inner_subject = true;
            self.discourse.inner_subject.clone_from(&mention.referents);
        }

        let is_leading = ["@catenative", "@light-verb"]
            .iter()
            .any(|set| LEXICON.is_in_set(set, &self.complement.action_verb));
        // "makes a robot to tidy up" gives a purpose, unlike "makes a robot tidy up".
        let is_purpose = self.complement.action_verb == "make"
            && preceding.last().is_some_and(|part| part.has_any(&["to"]));
        // In "makes a hat covered in stars" and "learns to sing and dance", the action is the first.
        let is_secondary = previous.is_some_and(|part| {
            part.has_any(&[
                "and", "or", ",", "without", "by", "while", "before", "after",
            ])
        }) || (follows_phrase.is_some() && verb.form != VerbForm::Base)
            || is_purpose;
        if is_leading && !self.is_embedded && !is_secondary {
            self.set_action(&verb.base);
        }
        let latest_mention = self.antecedents.last().filter(|_| subject.is_some());
        let is_singular = latest_mention
            .is_some_and(|(mention, _)| mention.referents.len() == 1 && !mention.is_plural)
            && !preceding
                .iter()
                .rev()
                .nth(1)
                .is_some_and(|part| part.has_any(&["and"]));
        is_present.then(|| create_tensed_verb(verb, text, is_singular))
    }

    fn set_action(&mut self, verb: &str) {
        verb.clone_into(&mut self.complement.action_verb);
        verb.clone_into(&mut self.complement.action);
    }

    /// Adds the particle of "wakes up", "wakes it up" and "looks for" to the action.
    fn read_particle(&mut self, word: &Word, preceding: &[Part], next: Option<&Part>) {
        let text = &word.token.word;
        let action = &mut self.complement.action;
        let follows_action = self.governor == *action;
        let is_adjacent = preceding
            .last()
            .is_none_or(|part| part.get_phrase().is_none());
        let is_search = text == "for" && LEXICON.is_in_set("@searching", action) && is_adjacent;
        let is_separated =
            word.tag == Tag::Adverb && !next.is_some_and(|next| next.has_any(&["of"]));
        let is_on_particle = text == "on" && LEXICON.is_in_set("@on-particle-verb", action);
        let is_particle =
            (word.token.has("@verb-particle") || is_on_particle) && (is_adjacent || is_separated);
        let is_takeover = text == "over" && action == "take" && is_adjacent;
        if follows_action && (is_search || is_particle || is_takeover) {
            action.push_str(&format!(" {text}"));
        }
        if word.tag == Tag::Preposition {
            // "wishes for a puppy" is told like "wants a puppy".
            let is_request = text == "for" && LEXICON.is_in_set("@requesting", &self.governor);
            self.governor = if is_request { "want" } else { text }.to_owned();
        }
    }

    fn read_adjective(&mut self, word: &Word) {
        let text = &word.token.word;
        let is_linked = self.governor == "be" || LEXICON.is_in_set("@linking", &self.governor);
        let is_about_subject = is_linked && !self.is_embedded && !self.has_inner_subject;
        if !is_about_subject || self.group.is_negated {
            if word.token.has("@color") {
                self.discourse.add_descriptor(text);
            }
            return;
        }
        self.complement.has_trait |= !word.token.has("@vague-adjective");
        // Whoever "wants to be tall" is not tall.
        if self.governor == self.group.base {
            for index in self.discourse.subject.list_cast_indexes() {
                self.discourse.parsed.cast[index].traits.push(text.clone());
            }
        }
    }
}
