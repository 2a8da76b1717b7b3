//! Assigns a part of speech to each word, from left to right.

use crayonberry_types::StoryInput;

use crate::{
    NounClass,
    lexicon::{LEXICON, NounEntry, NounOrigin, VerbForm, VerbReading},
    text::{Token, capitalize_word},
};

const MAX_NOUN_WORD_COUNT: usize = 4;

#[derive(Debug, Clone, PartialEq)]
pub enum Tag {
    Determiner,
    /// "her", "our".
    Possessive,
    /// "'s".
    PossessiveMarker,
    Pronoun,
    Number,
    Adjective,
    Noun(Box<NounEntry>),
    Name,
    Verb(VerbReading),
    Modal,
    Negation,
    /// "to" before a verb.
    Infinitive,
    Preposition,
    Adverb,
    /// "and", "or" and the comma.
    Conjunction,
    /// Starts a new clause: "because", "but", "then".
    Subordinator,
    /// "who", "that", "which".
    Relative,
    /// "where", "how".
    Interrogative,
    Stop,
}

#[derive(Debug, Clone)]
pub struct Word {
    pub token: Token,
    pub tag: Tag,
}

impl Word {
    pub fn get_verb(&self) -> Option<&VerbReading> {
        match &self.tag {
            Tag::Verb(reading) => Some(reading),
            _ => None,
        }
    }
}

pub fn tag_words(tokens: &[Token], input: &StoryInput) -> Vec<Word> {
    let tokens = join_compound_nouns(tokens);
    let mut words: Vec<Word> = Vec::new();
    for (index, token) in tokens.iter().enumerate() {
        let context = TagContext {
            preceding: &words,
            token,
            following: &tokens[index + 1..],
        };
        let mut word = match context.is_contracted_be() {
            true => Word {
                token: Token::new("is"),
                tag: create_verb_tag("is"),
            },
            false => Word {
                token: token.clone(),
                tag: context.select_tag(),
            },
        };
        if let Tag::Noun(entry) = &mut word.tag {
            refine_unknown_noun(entry, token, words.last(), input);
        }
        words.push(word);
    }
    words
}

fn join_compound_nouns(tokens: &[Token]) -> Vec<Token> {
    let mut joined_tokens = Vec::new();
    let mut index = 0;
    while index < tokens.len() {
        let compound = (2..=MAX_NOUN_WORD_COUNT).rev().find_map(|length| {
            let span = tokens.get(index..index + length)?;
            let words: Vec<&str> = span.iter().map(|token| token.word.as_str()).collect();
            let head = LEXICON.nouns.find(&words.join(" "))?.noun.get_head();
            // "sand castle" is a sandcastle, but "a dragon flies" has no dragonflies.
            let is_respelling = !head.contains([' ', '-']);
            let is_clause = span.iter().any(|token| token.has_any(&["@function", "'s"]))
                || (span[length - 1].has("@verb")
                    && span[0].has("@animate")
                    && !span[length - 1].has("fish"));
            let is_joinable = span
                .iter()
                .all(|token| token.has_any(&["@word", "'s"]) && !token.has("@name"));
            (is_joinable && !(is_respelling && is_clause)).then(|| (Token::new(head), length))
        });
        let (token, length) = compound.unwrap_or_else(|| (tokens[index].clone(), 1));
        joined_tokens.push(token);
        index += length;
    }
    joined_tokens
}

/// Classifies a noun outside the lexicon by the parent's answer, or else by its position.
fn refine_unknown_noun(
    entry: &mut NounEntry,
    token: &Token,
    previous: Option<&Word>,
    input: &StoryInput,
) {
    let mut definitions = input.word_definitions.iter();
    let definition =
        definitions.find(|definition| definition.word.eq_ignore_ascii_case(&entry.noun.singular));
    let follows_locative =
        previous.is_some_and(|word| word.token.has_any(&["in", "at", "to", "on", "planet"]));
    if let Some(definition) = definition.filter(|_| entry.origin != NounOrigin::Curated) {
        entry.define_as(definition.category);
    } else if entry.origin == NounOrigin::Unknown && follows_locative {
        entry.noun.class = NounClass::Place;
    }
    if entry.origin != NounOrigin::Curated
        && follows_locative
        && (token.is_capitalized() || token.has("@unknown"))
    {
        *entry = NounEntry {
            background_id: entry.background_id.take(),
            ..NounEntry::new(
                &capitalize_word(&token.word),
                NounClass::Place,
                NounOrigin::Inferred,
            )
        };
        entry.noun.is_proper = true;
    }
}

fn create_verb_tag(word: &str) -> Tag {
    let base_reading = || VerbReading {
        base: word.to_owned(),
        form: VerbForm::Base,
    };
    Tag::Verb(LEXICON.find_verb(word).unwrap_or_else(base_reading))
}

/// Whether the token can continue a noun phrase.
fn is_nominal(token: &Token) -> bool {
    if token.has("@function") || !token.has("@word") {
        return false;
    }
    let parts = LEXICON.get_parts_of_speech(&token.word);
    token.has_any(&["@noun", "@adjective", "@unknown", "@name"])
        || (!token.has("@verb") && (parts.is_noun || parts.is_adjective))
}

struct TagContext<'a> {
    preceding: &'a [Word],
    token: &'a Token,
    following: &'a [Token],
}

impl TagContext<'_> {
    fn precedes(&self, labels: &[&str]) -> bool {
        self.following
            .first()
            .is_some_and(|next| next.has_any(labels))
    }

    fn precedes_nominal(&self) -> bool {
        self.following.first().is_some_and(is_nominal)
    }

    fn precedes_object(&self) -> bool {
        self.precedes(&["@determiner", "@possessive", "@object-pronoun", "@number"])
            && !self.precedes(&["that"])
    }

    /// The previous word that is not an adverb.
    fn get_previous(&self) -> Option<&Word> {
        self.preceding.iter().rfind(|word| word.tag != Tag::Adverb)
    }

    /// The last verb since the start of the sentence or of its latest clause.
    fn get_clause_verb(&self) -> Option<&VerbReading> {
        let is_clause_start =
            |word: &&Word| matches!(word.tag, Tag::Stop | Tag::Subordinator | Tag::Relative);
        self.preceding
            .iter()
            .rev()
            .take_while(|word| !is_clause_start(word))
            .find_map(Word::get_verb)
    }

    /// "the dog's hungry", unlike "the dog's bone".
    fn is_contracted_be(&self) -> bool {
        let is_predicative = |next: &Token| {
            (next.has("@adjective")
                || (next.has("@verb") && next.word.ends_with("ing") && !next.has("@noun")))
                && !self.following.get(1).is_some_and(is_nominal)
        };
        self.token.word == "'s"
            && (self.precedes(&["@article", "not", "@degree"])
                || self.following.first().is_some_and(is_predicative))
    }

    fn select_tag(&self) -> Tag {
        let token = self.token;
        if token.has("@name") {
            Tag::Name
        } else if token.has("@number") {
            Tag::Number
        } else if token.has("@function") || !token.has("@word") {
            self.select_function_tag()
        } else if self.is_verb() {
            create_verb_tag(&token.word)
        } else {
            self.select_nominal_tag()
        }
    }

    fn select_function_tag(&self) -> Tag {
        let token = self.token;
        let previous_tag = self.get_previous().map(|word| &word.tag);
        let follows_noun = matches!(
            previous_tag,
            Some(Tag::Noun(_) | Tag::Name | Tag::Conjunction)
        );
        let follows_determiner = matches!(previous_tag, Some(Tag::Determiner | Tag::Possessive));
        let starts_phrase =
            self.precedes_nominal() || self.precedes(&["@number", "@degree", "own"]);
        let is_verb_next =
            self.precedes(&["@verb", "@auxiliary", "@modal"]) && !self.precedes(&["@noun"]);
        match token.word.as_str() {
            "'s" => Tag::PossessiveMarker,
            "," | "and" | "or" => Tag::Conjunction,
            "not" => Tag::Negation,
            "to" if self.is_infinitive_next() => Tag::Infinitive,
            "that" if follows_noun && !self.precedes(&["."]) => Tag::Relative,
            "that" if !starts_phrase => Tag::Interrogative,
            "her" if !starts_phrase || (is_verb_next && !self.precedes(&["@adjective"])) => {
                Tag::Pronoun
            }
            "so" if self.precedes(&["@adjective", "much", "many"]) => Tag::Adverb,
            "like"
                if matches!(
                    previous_tag,
                    Some(
                        Tag::Pronoun | Tag::Negation | Tag::Modal | Tag::Relative | Tag::Infinitive
                    )
                ) =>
            {
                create_verb_tag("like")
            }
            "like" if follows_noun && self.get_clause_verb().is_none() => create_verb_tag("like"),
            "can" | "back" if follows_determiner => self.select_nominal_tag(),
            "first" | "last" | "only" | "super"
                if follows_determiner && self.precedes_nominal() =>
            {
                Tag::Adjective
            }
            _ if token.has("@auxiliary") => create_verb_tag(&token.word),
            _ if token.has("@modal") => Tag::Modal,
            _ if token.has("@possessive") => Tag::Possessive,
            _ if token.has("@determiner") => Tag::Determiner,
            _ if token.has_any(&["@pronoun", "@object-pronoun", "@indefinite-pronoun"]) => {
                Tag::Pronoun
            }
            _ if token.has("@relative-pronoun") => Tag::Relative,
            _ if token.has("@interrogative") => Tag::Interrogative,
            _ if token.has("@preposition") => Tag::Preposition,
            _ if token.has("@subordinator") => Tag::Subordinator,
            _ if token.has("@word") => Tag::Adverb,
            _ => Tag::Stop,
        }
    }

    /// "wants to fish", unlike "goes to school".
    fn is_infinitive_next(&self) -> bool {
        let Some(next) = self
            .following
            .iter()
            .find(|next| !next.has_any(&["@adverb", "not"]))
        else {
            return false;
        };
        let is_base_form = LEXICON
            .find_verb(&next.word)
            .is_some_and(|reading| reading.form == VerbForm::Base);
        let follows_catenative = self
            .get_previous()
            .is_some_and(|word| word.token.has_any(&["@catenative", "how"]));
        let is_other_word =
            next.has_any(&["@noun", "@name"]) || (next.has("@function") && !next.has("like"));
        next.has_any(&["be", "do", "have"])
            || (is_base_form
                && !next.has("@name")
                && (next.has("@verb")
                    || !is_other_word
                    || (follows_catenative && !next.has("@function"))))
    }

    fn is_verb(&self) -> bool {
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
            Tag::Pronoun if previous.token.has("@pronoun") && self.get_clause_verb().is_none() => {
                true
            }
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
            .is_some_and(|verb| LEXICON.is_in_set("@causative", &verb.base))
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
                self.precedes(&["@preposition"]) && !token.has_any(&["@animate", "@vehicle"])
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
                is_after_actor || !(token.has("@noun") || self.precedes(&["@event-noun"]))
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

    fn select_nominal_tag(&self) -> Tag {
        let token = self.token;
        let parts = LEXICON.get_parts_of_speech(&token.word);
        let previous = self.get_previous();
        let follows_link = previous.is_some_and(|word| {
            word.token.has("@linking")
                || word
                    .token
                    .has_any(&["am", "is", "are", "was", "were", "be", "being"])
        });
        let follows_determiner = previous.is_some_and(|word| {
            matches!(
                word.tag,
                Tag::Determiner | Tag::Possessive | Tag::PossessiveMarker | Tag::Adjective
            )
        });
        let is_participle = LEXICON
            .find_verb(&token.word)
            .is_some_and(|reading| !matches!(reading.form, VerbForm::Base | VerbForm::ThirdPerson));
        let has_adjective_ending =
            token.has("@unknown") && (token.word.ends_with('y') || token.word.contains('-'));
        let can_modify = parts.is_adjective
            || is_participle
            || has_adjective_ending
            || token.has("@nationality");
        let precedes_verb = self.precedes(&["@verb"]) && !self.precedes(&["@noun", "@adjective"]);
        let modifies_next = (self.precedes_nominal() && !precedes_verb)
            || (self.precedes(&["and", ","]) && token.has("@adjective") && !token.has("@noun"));
        let is_adjective = if token.has("@noun") && !token.has("@adjective") {
            false
        } else if modifies_next || follows_link {
            can_modify
        } else {
            (token.has("@adjective")
                && !token.has("@noun")
                && !(follows_determiner && token.has("@nominal-adjective")))
                || (can_modify && !parts.is_noun && !token.has("@unknown"))
        };
        if is_adjective {
            Tag::Adjective
        } else if parts.is_adverb && !token.has("@noun") && (!parts.is_noun || !follows_determiner)
        {
            Tag::Adverb
        } else {
            Tag::Noun(Box::new(LEXICON.describe_noun(&token.word)))
        }
    }
}
