//! Word-level processing that the safety check and the parser share.

mod emoji;
pub mod language;
mod pattern;
mod pronunciation;
pub mod spelling;
mod token;

pub use pattern::{IndexedTokens, Pattern, PatternMatch};
pub use token::{Token, join_tokens, normalize_text, tokenize};

use unicode_normalization::{UnicodeNormalization, char::is_combining_mark};

pub fn capitalize_word(word: &str) -> String {
    let mut characters = word.chars();
    let initial = characters.next().into_iter().flat_map(char::to_uppercase);
    initial.chain(characters).collect()
}

pub fn remove_accents(text: &str) -> String {
    if text.is_ascii() {
        return text.to_owned();
    }
    text.nfd()
        .filter(|character| !is_combining_mark(*character))
        .collect()
}

pub fn is_vowel(character: char) -> bool {
    matches!(character, 'a' | 'e' | 'i' | 'o' | 'u')
}
