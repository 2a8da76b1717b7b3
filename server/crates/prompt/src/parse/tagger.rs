//! Assigns a part of speech to each word, from left to right.

use crayonberry_types::StoryInput;

use super::{
    compound_adjectives::{is_compound_adjective, join_compound_adjectives},
    noun_detection::{join_compound_nouns, refine_unknown_noun},
};
use crate::{
    lexicon::{LEXICON, NounEntry, VerbForm, VerbReading},
    text::Token,
};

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
    let tokens = join_compound_nouns(&join_compound_adjectives(tokens));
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

pub struct TagContext<'a> {
    pub preceding: &'a [Word],
    pub token: &'a Token,
    pub following: &'a [Token],
}

impl TagContext<'_> {
    pub fn precedes(&self, labels: &[&str]) -> bool {
        self.following
            .first()
            .is_some_and(|next| next.has_any(labels))
    }

    pub fn precedes_nominal(&self) -> bool {
        self.following.first().is_some_and(is_nominal)
    }

    pub fn precedes_object(&self) -> bool {
        self.precedes(&["@determiner", "@possessive", "@object-pronoun", "@number"])
            && !self.precedes(&["that"])
    }

    /// The previous word that is not an adverb.
    pub fn get_previous(&self) -> Option<&Word> {
        self.preceding.iter().rfind(|word| word.tag != Tag::Adverb)
    }

    /// The last verb since the start of the sentence or of its latest clause.
    pub fn get_clause_verb(&self) -> Option<&VerbReading> {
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

    /// "and one rolls away", unlike "and one pancake".
    fn is_pronominal_one(&self) -> bool {
        let follows_conjunction = self
            .get_previous()
            .is_some_and(|word| matches!(word.tag, Tag::Conjunction | Tag::Subordinator));
        let is_finite_verb = |next: &Token| {
            next.has_any(&["@verb", "@auxiliary"])
                && !next.has("@adjective")
                && LEXICON
                    .find_verb(&next.word)
                    .is_some_and(|verb| matches!(verb.form, VerbForm::ThirdPerson | VerbForm::Past))
        };
        self.token.word == "one"
            && follows_conjunction
            && self.following.first().is_some_and(is_finite_verb)
    }

    fn select_tag(&self) -> Tag {
        let token = self.token;
        if token.has("@name") {
            Tag::Name
        } else if self.is_pronominal_one() {
            Tag::Pronoun
        } else if token.has("@number") {
            Tag::Number
        } else if is_compound_adjective(token) {
            Tag::Adjective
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
            self.precedes_nominal() || self.precedes(&["@number", "@degree", "own", "first"]);
        let is_verb_next =
            self.precedes(&["@verb", "@auxiliary", "@modal"]) && !self.precedes(&["@noun"]);
        match token.word.as_str() {
            "'s" => Tag::PossessiveMarker,
            "," | "and" | "or" => Tag::Conjunction,
            "not" => Tag::Negation,
            "there" if self.precedes(&["@be"]) => Tag::Pronoun,
            "who" | "which" if matches!(previous_tag, Some(Tag::Verb(_) | Tag::Preposition)) => {
                Tag::Interrogative
            }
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
        let follows_catenative = self.get_previous().is_some_and(|word| {
            word.token.has_any(&["@catenative", "how"]) && !word.token.has("go")
        });
        let is_other_word =
            next.has_any(&["@noun", "@name"]) || (next.has("@function") && !next.has("like"));
        next.has_any(&["be", "do", "have"])
            || (is_base_form
                && !next.has_any(&["@name", "@place", "@building", "bed"])
                && (next.has("@verb")
                    || !is_other_word
                    || (follows_catenative && !next.has("@function"))))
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
        let follows_noun = previous.is_some_and(|word| matches!(word.tag, Tag::Noun(_)));
        let is_gerund_head = follows_noun
            && token.word.ends_with("ing")
            && !modifies_next
            && !token.has("@adjective");
        let is_adjective = if is_gerund_head || (token.has("@noun") && !token.has("@adjective")) {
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
