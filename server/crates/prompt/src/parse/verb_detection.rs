//! Decides whether a word that can be a verb is one: "the dragon flies", but "paper cranes".

use super::tagger::{Tag, TagContext, Word};
use crate::{
    lexicon::{LEXICON, VerbForm, VerbReading},
    text::Token,
};

impl TagContext<'_> {
    pub fn is_verb(&self) -> bool {
        let Some(reading) = LEXICON
            .find_verb(&self.token.word)
            .filter(|_| !self.token.is_emoji)
        else {
            return false;
        };
        let token = self.token;
        let is_curated_verb = token.has("@verb");
        let is_plain_verb = !token.has_any(&["@noun", "@adjective"])
            && (is_curated_verb
                || reading.form != VerbForm::Base && reading.form != VerbForm::ThirdPerson);
        let is_participle = matches!(
            reading.form,
            VerbForm::Gerund | VerbForm::Past | VerbForm::PastParticiple
        );
        let Some(previous) = self.get_previous() else {
            return self.is_initial_verb(&reading);
        };
        match &previous.tag {
            Tag::Determiner | Tag::Possessive | Tag::PossessiveMarker | Tag::Number => false,
            // "a guitar playing goat" is a goat.
            Tag::Noun(entry)
                if reading.form == VerbForm::Gerund
                    && !entry.noun.class.is_animate()
                    && self.precedes(&["@animate"])
                    && !self.precedes(&["@plural"]) =>
            {
                false
            }
            Tag::Infinitive | Tag::Modal => true,
            Tag::Negation => {
                !token.has("@adjective") || reading.form == VerbForm::Base && is_curated_verb
            }
            Tag::Relative | Tag::Interrogative => is_curated_verb || !token.has("@noun"),
            Tag::Pronoun if previous.token.has("@pronoun") && self.is_subject_pronoun() => true,
            Tag::Pronoun => {
                is_curated_verb
                    && !token.has("@adjective")
                    && (!token.has("@noun")
                        || self.follows_causative()
                        || reading.form != VerbForm::Base)
            }
            Tag::Name | Tag::Noun(_) => self.is_verb_after_noun(&reading, previous),
            Tag::Verb(verb) if verb.base == "be" => {
                is_participle
                    && !token.has("@adjective")
                    && !(self.precedes_nominal() && reading.form != VerbForm::Gerund)
            }
            Tag::Verb(_) if reading.form == VerbForm::Base => {
                is_plain_verb && previous.token.has("@causative")
            }
            Tag::Verb(verb) if verb.base == "have" => {
                is_participle && (self.precedes_object() || !self.precedes_nominal())
            }
            Tag::Verb(_) | Tag::Preposition | Tag::Adjective => {
                let is_predicative = previous.tag != Tag::Adjective || self.precedes_object();
                reading.form == VerbForm::Gerund && is_predicative && self.is_gerund_clause()
            }
            Tag::Conjunction | Tag::Subordinator if self.has_sentence_verb() => {
                let is_parallel = self
                    .get_clause_verb()
                    .is_some_and(|verb| verb.form == reading.form);
                let is_ambiguous_verb = is_curated_verb
                    && !token.has("@adjective")
                    && (self.precedes(&["@preposition", "@adverb"])
                        || (is_parallel && !self.follows_noun_list()));
                (is_plain_verb
                    && !(is_participle
                        && self.precedes(&["@animate"])
                        && !self.precedes(&["@plural", "@address"])))
                    || is_ambiguous_verb
                    || self.precedes_object()
            }
            _ => self.is_initial_verb(&reading),
        }
    }

    /// "it" in "where it ends", unlike "gives it flowers".
    fn is_subject_pronoun(&self) -> bool {
        let before_pronoun = self
            .preceding
            .iter()
            .rev()
            .filter(|word| word.tag != Tag::Adverb)
            .nth(1);
        before_pronoun.is_none_or(|word| {
            !matches!(word.tag, Tag::Verb(_) | Tag::Preposition)
                || word.token.has_any(&["@subordinator", "@reporting"])
        })
    }

    fn has_sentence_verb(&self) -> bool {
        self.preceding
            .iter()
            .rev()
            .take_while(|word| word.tag != Tag::Stop)
            .any(|word| word.get_verb().is_some())
    }

    /// "loves cars and trains": the word after the conjunction continues a list of plurals.
    fn follows_noun_list(&self) -> bool {
        let item = self
            .preceding
            .iter()
            .rev()
            .find(|word| word.tag != Tag::Conjunction);
        item.is_some_and(|word| word.token.has("@plural")) && !self.precedes_nominal()
    }

    /// "helps the dragon fly".
    fn follows_causative(&self) -> bool {
        self.get_clause_verb()
            .is_some_and(|verb| LEXICON.is_in_set("@causative", &verb.base) && verb.base != "go")
    }

    /// "baking cookies", unlike "flying pigs" and "swimming lesson".
    fn is_gerund_clause(&self) -> bool {
        let modifies_next = self.precedes(&["@animate", "@occasion"])
            && !self.precedes(&["@address"])
            && self.token.has("@intransitive");
        let is_compound = self.precedes(&["@event-noun"]);
        let is_noun = self.token.has_any(&["@noun", "@adjective"])
            && !self.precedes_object()
            && !self.precedes_nominal();
        !modifies_next
            && !is_compound
            && !is_noun
            && (self.token.has("@verb") || !self.token.has("@noun"))
    }

    /// A verb with no subject before it: "Bake a cake", "hates getting wet", "dancing in the rain".
    fn is_initial_verb(&self, reading: &VerbReading) -> bool {
        let token = self.token;
        match reading.form {
            VerbForm::Gerund => self.is_gerund_clause(),
            _ if self.precedes_object() => true,
            _ if !token.has("@verb") || token.has("@adjective") => false,
            VerbForm::Past | VerbForm::PastParticiple => !self.precedes_nominal(),
            VerbForm::Base if token.has("@noun") => {
                self.precedes(&["@preposition", "@pastime", "@plural"])
                    && !token.has_any(&["@animate", "@vehicle", "@nature"])
            }
            _ => !token.has("@noun") && !self.precedes(&["@event-noun"]),
        }
    }

    /// "the dragon flies", unlike "paper cranes".
    fn is_verb_after_noun(&self, reading: &VerbReading, previous: &Word) -> bool {
        let token = self.token;
        let is_after_actor = previous.tag == Tag::Name
            || previous
                .token
                .has_any(&["@animate", "@unknown", "@companion-toy"]);
        let is_new_subject = self.get_clause_verb().is_none() || self.starts_second_clause();
        let is_noun = token.has("@noun")
            || (!token.has("@verb") && LEXICON.get_parts_of_speech(&token.word).is_noun);
        if self.precedes_object() {
            return !token.has("@noun") || token.has("@verb") || (is_after_actor && is_new_subject);
        }
        match reading.form {
            VerbForm::Gerund => {
                is_after_actor
                    || !(token.has("@noun")
                        || self.precedes(&["@event-noun"])
                        || self.ends_bare_compound())
            }
            VerbForm::Past | VerbForm::PastParticiple => {
                !token.has("@noun")
                    && (!token.has("@adjective") || self.precedes_nominal() && is_new_subject)
            }
            VerbForm::ThirdPerson if !is_noun => {
                is_after_actor || is_new_subject || !token.has("@nominal-verb")
            }
            VerbForm::ThirdPerson => {
                let is_last_word = self.following.first().is_none_or(Token::is_boundary);
                is_new_subject
                    && (is_after_actor || (token.has("@verb") && !is_last_word))
                    && (token.has("@verb") || !is_last_word || previous.tag == Tag::Name)
            }
            VerbForm::Base => {
                let is_plural_subject =
                    previous.token.has("@plural") || self.follows_coordination();
                let can_take_base = (is_plural_subject && is_new_subject)
                    || (self.follows_causative() && is_after_actor);
                match token.has("@verb") {
                    true if token.has("@adjective") => can_take_base,
                    true if !is_noun => can_take_base || !token.has("@nominal-verb"),
                    true => can_take_base || (previous.tag == Tag::Name && is_new_subject),
                    false => {
                        can_take_base && is_after_actor && !token.has_any(&["@noun", "@adjective"])
                    }
                }
            }
        }
    }

    /// "rock climbing" and "potty training" have no article and nothing after them.
    fn ends_bare_compound(&self) -> bool {
        let before_noun = self.preceding.iter().rev().nth(1);
        let is_singular = self
            .preceding
            .last()
            .is_some_and(|word| !word.token.has("@plural"));
        is_singular
            && before_noun.is_none_or(|word| {
                !matches!(word.tag, Tag::Determiner | Tag::Possessive | Tag::Adjective)
            })
            && self
                .following
                .first()
                .is_none_or(|next| next.is_boundary() || next.has_any(&["with", "and"]))
    }

    /// The noun phrase before this word follows a conjunction: "... and the hat blows away".
    fn starts_second_clause(&self) -> bool {
        self.get_word_before_phrase().is_some_and(|word| {
            matches!(word.tag, Tag::Conjunction | Tag::Interrogative)
                || word.token.has("@subordinator")
        })
    }

    fn follows_coordination(&self) -> bool {
        self.get_word_before_phrase()
            .is_some_and(|word| word.token.has("and"))
    }

    fn get_word_before_phrase(&self) -> Option<&Word> {
        use Tag::*;
        self.preceding.iter().rfind(|word| {
            !matches!(
                word.tag,
                Determiner
                    | Possessive
                    | PossessiveMarker
                    | Number
                    | Adjective
                    | Noun(_)
                    | Name
                    | Adverb
            )
        })
    }
}
