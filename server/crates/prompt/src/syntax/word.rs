//! A word with the part of speech that the grammar chose for it.

use crate::{
    lexicon::{LEXICON, NounEntry, VerbForm, VerbReading},
    text::{Token, capitalize_word},
};

#[derive(Debug, Clone, PartialEq)]
pub enum Tag {
    Determiner,
    /// "her", "our".
    Possessive,
    Pronoun,
    Number,
    Adjective,
    Adverb,
    Noun(Box<NounEntry>),
    Name,
    Verb(VerbReading),
    Modal,
    Preposition,
    /// A word that a rule of the grammar spells out: "to", "not", "and".
    Literal,
}

#[derive(Debug, Clone)]
pub struct Word {
    pub token: Token,
    pub tag: Tag,
}

impl Word {
    /// A word that the parent left out: "is" in "a dragon afraid of heights".
    pub fn new_implied(text: &str) -> Self {
        let token = Token::new(text);
        let is_verb = token.has_any(&["@verb", "@auxiliary"]);
        let verb = LEXICON.find_verb(text).filter(|_| is_verb);
        let tag = match verb {
            Some(verb) => Tag::Verb(verb),
            None if token.has("@pronoun") => Tag::Pronoun,
            None => Tag::Literal,
        };
        Self { token, tag }
    }

    /// The word as a book prints it: "next door" for the token "next-door", "Tuesdays".
    pub fn format_text(&self) -> String {
        match &self.token {
            token if token.has("@calendar") => capitalize_word(&token.word),
            token if token.has_any(&["@function", "@utterance"]) => token.word.replace('-', " "),
            token => token.word.clone(),
        }
    }

    pub fn get_verb(&self) -> Option<&VerbReading> {
        match &self.tag {
            Tag::Verb(reading) => Some(reading),
            _ => None,
        }
    }

    pub fn has_verb_form(&self, form: VerbForm) -> bool {
        self.get_verb().is_some_and(|verb| verb.form == form)
    }
}
