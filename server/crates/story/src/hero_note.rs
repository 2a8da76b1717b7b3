//! Reads a saved character's note as phrases that a book can print.

use crayonberry_prompt::{NounClass, conjugate_verb, find_noun, select_indefinite_article};

/// A longer phrase does not fit a first page.
const MAX_PHRASE_WORD_COUNT: usize = 7;
/// Words that start another phrase.
const BOUNDARY_WORDS: [&str; 7] = ["who", "that", "which", "but", "he", "she", "it"];
/// Words that are only true when the parent says them.
const PERSONAL_WORDS: [&str; 9] = ["i", "me", "my", "we", "us", "our", "is", "are", "when"];
/// Words that start a description of character: "always late", "very greedy".
const TRAIT_OPENERS: [&str; 5] = ["always", "very", "really", "super", "rather"];
/// Words of a feature that already have, or need no, determiner.
const DETERMINERS: [&str; 8] = ["a", "an", "the", "one", "two", "three", "no", "lots"];

/// "A dog with one ear who loves socks, very greedy" has all three.
#[derive(Debug, Default, PartialEq)]
pub struct HeroNote {
    /// "one ear".
    pub feature: Option<String>,
    /// "loved socks".
    pub habit: Option<String>,
    /// "very greedy".
    pub character_trait: Option<String>,
}

pub fn read_note(note: &str, habit_verbs: &[String]) -> HeroNote {
    let mut result = HeroNote::default();
    for part in note.split([',', '.', ';', '!', '(', ')']) {
        let words: Vec<&str> = part.split_whitespace().collect();
        let phrase = NotePhrase { words, habit_verbs };
        result.feature = result.feature.or_else(|| phrase.find_feature());
        result.habit = result.habit.or_else(|| phrase.find_habit());
        result.character_trait = result.character_trait.or_else(|| phrase.find_trait());
    }
    result
}

/// The words between two punctuation marks.
struct NotePhrase<'a> {
    words: Vec<&'a str>,
    habit_verbs: &'a [String],
}

impl NotePhrase<'_> {
    fn find_feature(&self) -> Option<String> {
        let verb_position = self.find_verb_position().unwrap_or(self.words.len());
        match (self.words[..verb_position].iter()).position(|word| *word == "with") {
            Some(position) => self.format_words_from(position + 1),
            // The head of "her grandad in overalls" is the person, not the clothing.
            None if self.words.contains(&"in") => None,
            None if verb_position == self.words.len() => self.format_bare_features(),
            None => None,
        }
    }

    /// "White beard and glasses" gives "a white beard and glasses".
    fn format_bare_features(&self) -> Option<String> {
        let format_feature = |text: &str| {
            let words: Vec<&str> = text.split(' ').collect();
            let head = words.last()?;
            let noun = find_noun(head)
                .filter(|noun| matches!(noun.class, NounClass::BodyPart | NounClass::Clothing))?;
            let needs_article = !noun.is_mass
                && *head != noun.plural
                && !head.ends_with('s')
                && !DETERMINERS.contains(words.first()?);
            Some(match needs_article {
                true => format!("{} {text}", select_indefinite_article(text)),
                false => text.to_owned(),
            })
        };
        let text = self.format_words_from(0)?.to_lowercase();
        let features: Option<Vec<String>> = text.split(" and ").map(format_feature).collect();
        Some(features?.join(" and "))
    }

    fn find_habit(&self) -> Option<String> {
        let position = self.find_verb_position()?;
        let past = self.find_past_form(self.words[position])?;
        let complement = self.format_words_from(position + 1)?;
        (!self.words[..position].contains(&"never")).then(|| format!("{past} {complement}"))
    }

    fn find_trait(&self) -> Option<String> {
        let opener = self.words.first()?.to_lowercase();
        let is_trait = TRAIT_OPENERS.contains(&opener.as_str())
            && self.words.len() == 2
            && !self.words[1].ends_with('s')
            && find_noun(self.words[1]).is_none_or(|_| self.words[1].ends_with("ing"));
        self.format_words_from(0)
            .filter(|_| is_trait)
            .map(|text| text.to_lowercase())
    }

    fn find_verb_position(&self) -> Option<usize> {
        (self.words.iter()).position(|word| self.find_past_form(word).is_some())
    }

    /// Returns "loved" for "loves", when it is one of `habit_verbs`.
    fn find_past_form(&self, word: &str) -> Option<String> {
        let word = word.to_lowercase();
        let verbs = (self.habit_verbs.iter()).filter(|verb| word.get(..2) == verb.get(..2));
        (verbs.map(|verb| conjugate_verb(verb)))
            .find(|forms| forms.third_person == word)
            .map(|forms| forms.past)
    }

    /// Returns the words from `start` to the next verb or boundary, if a book can print them.
    fn format_words_from(&self, start: usize) -> Option<String> {
        let is_inside = |word: &&&str| {
            !BOUNDARY_WORDS.contains(&word.to_lowercase().as_str())
                && self.find_past_form(word).is_none()
        };
        let mut words: Vec<&str> = self.words[start..]
            .iter()
            .take_while(is_inside)
            .copied()
            .collect();
        while words
            .pop_if(|word| ["always", "and"].contains(word))
            .is_some()
        {}
        let is_printable = |word: &&str| {
            word.chars()
                .all(|one| one.is_alphanumeric() || "-'".contains(one))
                && !PERSONAL_WORDS.contains(&word.to_lowercase().as_str())
        };
        ((1..=MAX_PHRASE_WORD_COUNT).contains(&words.len()) && words.iter().all(is_printable))
            .then(|| words.join(" "))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn read(note: &str) -> HeroNote {
        read_note(note, &["love".to_owned()])
    }

    #[test]
    fn note_gives_a_feature_and_a_habit() {
        let note = read("a dog with one ear who loves socks");
        assert_eq!(note.feature.as_deref(), Some("one ear"));
        assert_eq!(note.habit.as_deref(), Some("loved socks"));
    }

    #[test]
    fn listed_features_get_their_articles() {
        let note = read("my grandpa, white beard and glasses");
        assert_eq!(note.feature.as_deref(), Some("a white beard and glasses"));
    }

    #[test]
    fn person_in_clothing_is_not_a_feature() {
        assert_eq!(read("her grandad in overalls").feature, None);
    }

    #[test]
    fn adverb_and_adjective_are_a_trait() {
        let note = read("Hana's aunt, always late");
        assert_eq!(note.character_trait.as_deref(), Some("always late"));
    }

    #[test]
    fn phrase_in_the_first_person_is_left_out() {
        assert_eq!(read("loves our garden"), HeroNote::default());
    }
}
