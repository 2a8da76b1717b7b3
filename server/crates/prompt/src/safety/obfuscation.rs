//! Restores blocked words that were disguised with digits, symbols, look-alike letters or spacing.

use std::sync::LazyLock;

use regex::{Captures, Regex};

use crate::{
    lexicon::LEXICON,
    text::{remove_accents, spelling::collapse_repeats},
};

/// Three or more single characters with separators between them: "v o d k a", "k.i.l.l".
static SPACED_LETTERS_REGEX: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?-u)\b[A-Za-z0-9](?:[ ._*-]{1,2}[A-Za-z0-9]\b){2,}")
        .expect("the pattern is valid")
});
/// A word with the symbols that stand in for letters.
static DISGUISED_WORD_REGEX: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"[A-Za-z0-9@$]+(?:[!*#%_.-]+[A-Za-z0-9@$]+)*[*#]*").expect("the pattern is valid")
});

/// "f**k", "sh#t".
static CENSORED_WORD_REGEX: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?i-u)[a-z][*#]+[a-z]|(?:^|\s)[a-z]+\*{2,}").expect("the pattern is valid")
});

const WILDCARD: char = '*';
const MIN_BLOCKED_LENGTH: usize = 3;

/// Only swearing is written with letters starred out, whatever the word.
pub fn contains_censored_word(text: &str) -> bool {
    // "**very big**" is emphasis.
    !text.contains(" **") && !text.starts_with("**") && CENSORED_WORD_REGEX.is_match(text)
}

pub fn restore_text(text: &str) -> String {
    let latin_text: String = remove_accents(text)
        .chars()
        .map(replace_homoglyph)
        .collect();
    let joined_text = SPACED_LETTERS_REGEX.replace_all(&latin_text, |captures: &Captures| {
        restore_spaced_letters(&captures[0]).unwrap_or_else(|| captures[0].to_owned())
    });
    let restored_text = DISGUISED_WORD_REGEX.replace_all(&joined_text, |captures: &Captures| {
        restore_word(&captures[0]).unwrap_or_else(|| captures[0].to_owned())
    });
    restored_text.into_owned()
}

/// Maps Cyrillic and Greek letters to the Latin letters that they look like.
fn replace_homoglyph(character: char) -> char {
    const HOMOGLYPHS: &str = "аеорсухіѕкαεορικυ";
    const LATIN_LETTERS: &str = "aeopcyxiskaeopiku";
    let mut pairs = HOMOGLYPHS.chars().zip(LATIN_LETTERS.chars());
    pairs
        .find(|(homoglyph, _)| *homoglyph == character)
        .map_or(character, |(_, latin)| latin)
}

/// The run may begin or end with a real one-letter word: "a g u n".
fn restore_spaced_letters(run: &str) -> Option<String> {
    let letters: String = run.chars().filter(char::is_ascii_alphanumeric).collect();
    let length = letters.len();
    [(0, length), (1, length), (0, length - 1)]
        .into_iter()
        .find_map(|(start, end)| {
            let word = find_blocked_word(&letters[start..end])?;
            Some(format!("{} {word} {}", &letters[..start], &letters[end..]))
        })
}

fn restore_word(typed_word: &str) -> Option<String> {
    let is_plain = typed_word
        .chars()
        .all(|letter| letter.is_ascii_alphabetic());
    if is_plain && LEXICON.is_known(&typed_word.to_lowercase()) {
        return None;
    }
    find_blocked_word(typed_word)
}

fn find_blocked_word(typed_word: &str) -> Option<String> {
    if typed_word.len() < MIN_BLOCKED_LENGTH || !typed_word.contains(char::is_alphabetic) {
        return None;
    }
    let letters: Vec<char> = typed_word
        .to_lowercase()
        .chars()
        .filter_map(decode_symbol)
        .collect();
    let blocked_form = LEXICON
        .blocked_forms
        .iter()
        .find(|form| is_disguise_of(&letters, form));
    // A rule can also depend on an ordinary word: "f1reworks".
    let decoded_word = String::from_iter(&letters).replace(WILDCARD, "i");
    let has_substitution = typed_word
        .contains(|character: char| character.is_ascii_digit() || "@$".contains(character));
    blocked_form
        .cloned()
        .or((has_substitution && LEXICON.is_known(&decoded_word)).then_some(decoded_word))
}

fn decode_symbol(character: char) -> Option<char> {
    match character {
        '0' => Some('o'),
        // A "1" or a "!" stands for "i" or "l".
        '1' | '!' | '*' | '#' | '%' => Some(WILDCARD),
        '3' => Some('e'),
        '4' | '@' => Some('a'),
        '5' | '$' => Some('s'),
        '7' => Some('t'),
        '8' => Some('b'),
        '9' => Some('g'),
        '.' | '-' | '_' => None,
        _ => Some(character),
    }
}

/// Equal but for wildcards, or but for letters stretched to three or more ("kiiill").
fn is_disguise_of(letters: &[char], form: &str) -> bool {
    let is_masked_form = letters.len() == form.len()
        && letters[0] != WILDCARD
        && form
            .chars()
            .zip(letters)
            .all(|(own, typed)| own == *typed || *typed == WILDCARD);
    let is_stretched = letters
        .windows(3)
        .any(|run| run[0] == run[1] && run[1] == run[2])
        && letters.iter().any(|letter| *letter != letters[0]);

    is_masked_form
        || (is_stretched && collapse_repeats(&String::from_iter(letters)) == collapse_repeats(form))
}
