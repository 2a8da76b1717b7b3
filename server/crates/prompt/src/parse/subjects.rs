//! Resolves the subjects of a statement, and the phrases of a fragment.

use super::{
    discourse::{Discourse, Mention, Position, Referent, coordinate_mentions},
    verb_group::VerbGroup,
};
use crate::{
    Noun, NounClass, Segment,
    lexicon::{LEXICON, NounOrigin, VerbForm},
    syntax::{NounPhrase, Part, Predicate, Statement, Tag},
};

impl Discourse<'_> {
    /// For a fragment, returns its first character.
    pub fn read_subjects(&mut self, statement: &Statement) -> Mention {
        if statement.subjects.is_empty() {
            return self.find_implied_subject(&statement.predicates);
        }
        self.start_clause(&Mention::default());
        if has_dummy_subject(statement) {
            self.add_weather(&statement.predicates[0]);
            return Mention::from_text("it", false);
        }
        self.is_stative = statement.predicates.first().is_some_and(is_stative);
        let mut mentions: Vec<Mention> = Vec::new();
        self.is_opening_statement = self.is_cast_empty();
        for parts in &statement.subjects {
            self.read_conjunct(parts, statement, &mut mentions);
        }
        // "me and Mia make a kite" is the story, although the parent is in it.
        self.mentions_parent &= mentions.len() == 1 || self.has_concern_cue;
        let follows_topic = self.clause_number > 0 && self.parsed.clauses.is_empty();
        self.mentions_parent |=
            (self.has_third_person_subject || follows_topic) && is_family_news(statement);
        if statement.predicates.is_empty() {
            self.finish_clause();
            let is_character =
                |mention: &Mention| matches!(mention.referents[..], [Referent::Cast(_)]);
            return mentions.into_iter().find(is_character).unwrap_or_default();
        }
        mentions.retain(|mention| !mention.segments.is_empty());
        coordinate_mentions(mentions)
    }

    /// Appends the conjunct to `mentions`, and reads its relative clauses.
    fn read_conjunct(
        &mut self,
        parts: &[Part],
        statement: &Statement,
        mentions: &mut Vec<Mention>,
    ) {
        let (mut mention, modifiers) = match parts {
            [Part::Phrase(phrase)]
                if phrase.pronoun.as_deref() == Some("one")
                    && phrase.determiner.is_none()
                    && phrase.owner.is_none() =>
            {
                return mentions.push(self.resolve_one());
            }
            [Part::Word(focus), rest @ ..]
                if focus.token.has("only") && !statement.predicates.is_empty() =>
            {
                self.read_conjunct(rest, statement, mentions);
                let only = Segment::Text(focus.token.word.clone());
                return mentions
                    .last_mut()
                    .into_iter()
                    .for_each(|mention| mention.segments.insert(0, only.clone()));
            }
            [Part::Phrase(phrase), modifiers @ ..] => {
                let position = self.select_position(phrase, modifiers, statement);
                (self.resolve_phrase(phrase, position), modifiers)
            }
            [there] if there.has_any(&["there"]) && !statement.predicates.is_empty() => {
                let is_plural = has_verb_form(&statement.predicates, VerbForm::PluralPresent);
                return mentions.push(Mention::from_text("there", is_plural));
            }
            _ => (Mention::default(), parts),
        };
        let is_fragment = statement.predicates.is_empty();
        if is_fragment {
            self.add_descriptors(modifiers);
        }
        let head = Some(mention.clone()).filter(|mention| !mention.referents.is_empty());
        let mut complement = self.read_modifiers(modifiers, head, &VerbGroup::default());
        // A character is known by its name alone, except "the king of the frogs".
        let is_character = matches!(mention.referents[..], [Referent::Cast(_)]);
        if !is_fragment
            && (!is_character || modifiers.first().is_some_and(|part| part.has_any(&["of"])))
        {
            mention.segments.append(&mut complement.segments);
        }
        mentions.push(mention);
        // In "a cat and a dog who are friends", the verb shows that both are meant.
        for (antecedent, predicates) in &mut complement.relative_clauses {
            if mentions.len() > 1
                && !antecedent.is_plural
                && has_verb_form(predicates, VerbForm::PluralPresent)
            {
                *antecedent = coordinate_mentions(mentions.clone());
            }
        }
        self.read_relative_clauses(complement.relative_clauses);
    }

    fn select_position(
        &self,
        phrase: &NounPhrase,
        modifiers: &[Part],
        statement: &Statement,
    ) -> Position<'static> {
        let relative = modifiers.iter().find_map(get_relative);
        // In "a pencil and an eraser who are friends", the last conjunct has the clause of both.
        let shared_relative = statement
            .subjects
            .last()
            .into_iter()
            .flatten()
            .find_map(get_relative);
        let relative = relative.or(shared_relative
            .filter(|(_, predicates)| has_verb_form(predicates, VerbForm::PluralPresent)));
        let predicates = relative.map_or(&statement.predicates, |(_, predicates)| predicates);
        let Some(verb) = predicates.first().and_then(Predicate::get_first_verb) else {
            return match self.is_title_character(phrase) {
                true => Position::Subject { is_actor: true },
                false => Position::Fragment,
            };
        };
        let has_feelings = predicates[0]
            .parts
            .iter()
            .take(3)
            .any(|part| part.has_any(&["@personality"]));
        let is_personified = relative.is_some_and(|(is_personal, _)| is_personal)
            || verb.token.has("@mental-verb")
            || has_feelings;
        let is_actor = phrase.head.as_ref().is_some_and(|head| {
            let is_scenery = head.noun.is_mass || LEXICON.is_in_set("@scenery", &head.noun.lemma);
            let opens_story = self.is_opening_statement
                && phrase.owner.is_none()
                && (phrase.is_indefinite() || !self.has_concern_cue);
            (head.origin == NounOrigin::Unknown && phrase.owner.is_none())
                || (opens_story && !is_scenery)
        });
        Position::Subject {
            is_actor: is_personified || is_actor,
        }
    }

    /// "a story about a cloud" and "a flibberjib from Mars" name their main character.
    fn is_title_character(&self, phrase: &NounPhrase) -> bool {
        phrase.determiner.is_some()
            && self.is_cast_empty()
            && phrase.head.as_ref().is_some_and(|head| {
                head.origin == NounOrigin::Unknown
                    || (self.has_single_phrase && can_be_personified(&head.noun))
            })
    }

    /// No one has been mentioned and nothing has happened yet.
    pub fn is_cast_empty(&self) -> bool {
        let parsed = &self.parsed;
        parsed.clauses.is_empty() && parsed.cast.iter().all(|member| !member.is_in_prompt)
    }

    /// The previous subject if the verb agrees with it, or else the hero.
    fn find_implied_subject(&mut self, predicates: &[Predicate]) -> Mention {
        if predicates.is_empty() {
            return Mention::default();
        }
        let previous = &self.main_subject;
        let is_character = matches!(previous.referents[..], [Referent::Cast(_), ..]);
        let disagrees = previous.is_plural && has_verb_form(predicates, VerbForm::ThirdPerson);
        if (is_character || (self.link.is_some() && !previous.referents.is_empty())) && !disagrees {
            return self.repeat_subject(previous);
        }
        self.parsed.cast[0].is_in_prompt = true;
        Mention {
            is_third_person: has_verb_form(predicates, VerbForm::ThirdPerson),
            ..self.create_mention(vec![Referent::Cast(0)])
        }
    }

    /// "it starts to snow" puts snow in the pictures.
    fn add_weather(&mut self, predicate: &Predicate) {
        let verbs = predicate
            .parts
            .iter()
            .filter_map(|part| part.get_word()?.get_verb());
        for entry in verbs.filter_map(|verb| LEXICON.nouns.find(&verb.base)) {
            if entry.noun.weather.is_some() {
                let phrase = NounPhrase {
                    head: Some(entry.clone()),
                    ..NounPhrase::default()
                };
                self.resolve_noun_phrase(&phrase, Position::Fragment);
            }
        }
    }

    fn add_descriptors(&mut self, parts: &[Part]) {
        for word in parts.iter().filter_map(Part::get_word) {
            let token = &word.token;
            if matches!(word.tag, Tag::Adjective | Tag::Adverb)
                && !token.has_any(&["@vague-adjective", "@function"])
                && !self.is_excluded_word(&token.word)
            {
                self.has_topic |= LEXICON.is_in_set("@color", &token.word);
                match token.has("@adjective") {
                    true => self.add_descriptor(&token.word),
                    false => self.parsed.unused_phrases.push(token.word.clone()),
                }
            }
        }
    }
}

/// Whether a relative clause starts with "who", and its predicates.
fn get_relative(part: &Part) -> Option<(bool, &Vec<Predicate>)> {
    match part {
        Part::Relative {
            is_personal,
            predicates,
        } => Some((*is_personal, predicates)),
        _ => None,
    }
}

fn has_verb_form(predicates: &[Predicate], form: VerbForm) -> bool {
    let verb = predicates.first().and_then(Predicate::get_first_verb);
    verb.is_some_and(|verb| verb.has_verb_form(form))
}

/// "we just got back from the seaside", "we have been reading about bees".
fn is_family_news(statement: &Statement) -> bool {
    let first_phrase = statement.list_phrases().next();
    let is_we =
        first_phrase.is_some_and(|phrase| matches!(phrase.pronoun.as_deref(), Some("we" | "i")));
    let mut parts = statement
        .predicates
        .iter()
        .flat_map(|predicate| predicate.parts.iter().take(2));
    is_we
        && (has_verb_form(&statement.predicates, VerbForm::Past)
            || parts.any(|part| part.has_any(&["just", "@be", "going", "always", "try"])))
}

/// "it snows", "it is her birthday", "it turns out that".
fn has_dummy_subject(statement: &Statement) -> bool {
    let ([subject], [predicate, ..]) = (&statement.subjects[..], &statement.predicates[..]) else {
        return false;
    };
    let is_it = |part: &Part| {
        part.get_phrase()
            .is_some_and(|phrase| phrase.pronoun.as_deref() == Some("it"))
    };
    let is_time = |phrase: &NounPhrase| {
        phrase.head.as_ref().is_some_and(|head| {
            head.noun.class == NounClass::Occasion
                || LEXICON.is_in_set("@time-noun", &head.noun.singular)
        })
    };
    subject.iter().any(is_it)
        && match &predicate.parts[..] {
            [verb, Part::Phrase(phrase), ..] if verb.has_any(&["@be"]) => {
                is_time(phrase) || phrase.is_animate()
            }
            [verb, opinion, ..]
                if verb.has_any(&["@be"]) && opinion.has_any(&["@vague-adjective"]) =>
            {
                true
            }
            [verb, Part::Phrase(phrase), ..] if verb.has_any(&["stay", "become", "get"]) => {
                is_time(phrase)
            }
            [verb, particle, ..] if verb.has_any(&["turn"]) => particle.has_any(&["out"]),
            parts => parts.iter().any(|part| part.has_any(&["@weather-word"])),
        }
}

/// The predicate describes its subject: "is sad", "cannot fly".
fn is_stative(predicate: &Predicate) -> bool {
    let is_cue = |part: &Part| part.has_any(&["@be", "can", "not", "@stative"]);
    let is_lack = |part: &Part| {
        part.get_phrase()
            .is_some_and(|phrase| phrase.determiner.as_deref() == Some("no"))
    };
    predicate
        .parts
        .iter()
        .take(2)
        .any(|part| is_cue(part) || is_lack(part))
}

fn can_be_personified(noun: &Noun) -> bool {
    let is_personifiable_class = matches!(
        noun.class,
        NounClass::Nature | NounClass::Vehicle | NounClass::Plant | NounClass::Food
    );
    is_personifiable_class && !noun.is_mass && noun.weather.is_none()
}
