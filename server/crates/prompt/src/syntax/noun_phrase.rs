//! A noun phrase, built from the words of a `Phrase` node.

use super::{Tag, Word};
use crate::{Noun, lexicon::NounEntry};

#[derive(Debug, Clone, Default)]
pub struct NounPhrase {
    /// "the", "all the", "a few".
    pub determiner: Option<String>,
    /// A possessive pronoun, or the phrase before "'s".
    pub owner: Option<Box<NounPhrase>>,
    /// The number as it was written.
    pub count: Option<String>,
    /// Adjectives and nouns before the head.
    pub modifiers: Vec<Word>,
    pub head: Option<NounEntry>,
    pub name: Option<String>,
    pub pronoun: Option<String>,
    pub is_emoji: bool,
    /// It is the subject of a clause inside a complement: "the moon" in "thinks the moon is cheese".
    pub is_embedded_subject: bool,
}

impl NounPhrase {
    pub(super) fn from_words(words: &[&Word]) -> Self {
        let mut phrase = Self::default();
        for word in words {
            phrase.add_word(word);
        }
        phrase.select_head()
    }

    pub fn is_animate(&self) -> bool {
        self.head
            .as_ref()
            .is_none_or(|head| self.name.is_some() || head.noun.class.is_animate())
    }

    pub fn is_indefinite(&self) -> bool {
        matches!(self.determiner.as_deref(), Some("a" | "an" | "some"))
    }

    pub fn get_owner_pronoun(&self) -> Option<&str> {
        self.owner.as_ref()?.pronoun.as_deref()
    }

    pub fn list_modifier_nouns(&self) -> impl Iterator<Item = &NounEntry> {
        self.modifiers.iter().filter_map(|word| match &word.tag {
            Tag::Noun(entry) => Some(&**entry),
            _ => None,
        })
    }

    fn add_word(&mut self, word: &Word) {
        let text = &word.token.word;
        match word.tag {
            _ if text == "'s" => {
                let mut owner = std::mem::take(self).select_head();
                // In "all the dog's toys", "all" belongs to the toys.
                if let Some(("all" | "both", article)) = owner.split_determiner() {
                    let article = article.to_owned();
                    self.determiner = Some("all".to_owned());
                    owner.determiner = Some(article).filter(|article| !article.is_empty());
                }
                self.owner = Some(Box::new(owner));
            }
            // "the" of "Biscuit the dog".
            Tag::Determiner if self.name.is_some() => {}
            Tag::Determiner => append_word(&mut self.determiner, text),
            Tag::Literal
                if word
                    .token
                    .has_any(&["@degree", "@interrogative", "which", "many", "of"]) =>
            {
                append_word(&mut self.determiner, text)
            }
            Tag::Number => append_word(&mut self.count, text),
            Tag::Pronoun => append_word(&mut self.pronoun, text),
            Tag::Name => self.name = Some(word.token.text.clone()),
            Tag::Possessive => {
                self.owner = Some(Box::new(Self {
                    pronoun: Some(text.clone()),
                    ..Self::default()
                }));
            }
            _ => self.modifiers.push(word.clone()),
        }
    }

    fn split_determiner(&self) -> Option<(&str, &str)> {
        let determiner = self.determiner.as_deref()?;
        Some(determiner.split_once(' ').unwrap_or((determiner, "")))
    }

    /// Makes the last noun the head.
    fn select_head(mut self) -> Self {
        if let Some(word) = self
            .modifiers
            .pop_if(|word| matches!(word.tag, Tag::Noun(_)))
            && let Tag::Noun(entry) = word.tag
        {
            (self.head, self.is_emoji) = (Some(*entry), word.token.has("@emoji"));
            if word.token.has("@young-animal") {
                self.merge_species();
            }
        }
        self
    }

    /// A "fox cub" is a fox, although a cub alone is a bear.
    fn merge_species(&mut self) {
        let Some(head) = &mut self.head else { return };
        let species = self.modifiers.pop_if(|word| word.token.has("@animal"));
        if let Some(Tag::Noun(species)) = species.map(|word| word.tag) {
            let name = &species.noun.singular;
            head.noun = Noun {
                singular: format!("{name} {}", head.noun.singular),
                plural: format!("{name} {}", head.noun.plural),
                is_plural: head.noun.is_plural,
                ..species.noun.clone()
            };
        }
    }
}

fn append_word(text: &mut Option<String>, word: &str) {
    *text = Some(match text.take() {
        Some(start) => format!("{start} {word}"),
        None => word.to_owned(),
    });
}
