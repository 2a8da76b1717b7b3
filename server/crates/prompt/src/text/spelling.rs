//! Spelling correction. It only ever corrects toward the curated lexicon, and is cautious enough to
//! leave invented words ("snorgle") alone.

use strsim::osa_distance;

use super::{
    Token, is_vowel,
    pronunciation::{Pronunciation, get_initial_sound},
};
use crate::lexicon::LEXICON;

const KEYBOARD_ROWS: [&str; 3] = ["qwertyuiop", "asdfghjkl", "zxcvbnm"];
const MIN_CORRECTED_LENGTH: usize = 4;
/// From this length, one wrong letter is more likely a slip than an invented word.
const MIN_SUBSTITUTION_LENGTH: usize = 7;
/// From this length, so is a letter from the next key.
const MIN_STRAY_KEY_LENGTH: usize = 5;
/// Two spellings of one sound differ by this many edits at most: "skwirl" and "squirrel".
const MAX_RESPELLING_DISTANCE: usize = 4;
const MAX_LENGTH_DIFFERENCE: usize = 3;
/// Letters that only one of two words has.
const MAX_DIFFERENT_LETTER_COUNT: u32 = 4;

/// The part of speech that the preceding words call for.
#[derive(Clone, Copy, PartialEq)]
pub enum ExpectedWord {
    Any,
    /// "a rase" is a race, and not a raise.
    Noun,
    /// "who wonts" is "wants".
    Verb,
}

/// The curated word that the unknown lower-case `word` most likely stands for.
pub fn find_correction(word: &str, expected: ExpectedWord) -> Option<&'static str> {
    if word.len() < MIN_CORRECTED_LENGTH || !word.chars().all(|c| c.is_ascii_lowercase()) {
        return None;
    }
    let typed = Pronunciation::new(word);
    let letter_set = get_letter_set(&typed.spelling);
    let rank_candidate = |candidate: &'static String| {
        let distance = osa_distance(word, candidate);
        if distance > MAX_RESPELLING_DISTANCE {
            return None;
        }
        let own = Pronunciation::new(candidate);
        let is_homophone = own.spelling == typed.spelling;
        let is_same_sound = is_homophone
            || (typed.resembles(&own, distance)
                && (get_letter_set(&own.spelling) ^ letter_set).count_ones()
                    <= MAX_DIFFERENT_LETTER_COUNT);
        let is_slip = distance == 1 && is_typing_slip(word, candidate);
        let is_doubling = is_same_but_for_doubling(word, candidate);
        if !(is_same_sound || is_slip || is_doubling) {
            return None;
        }
        let is_noun = LEXICON.nouns.find(candidate).is_some();
        let is_unexpected = match expected {
            ExpectedWord::Any => false,
            ExpectedWord::Noun => {
                !LEXICON.get_parts_of_speech(candidate).is_noun
                    && !LEXICON.is_in_set("@adjective", candidate)
            }
            ExpectedWord::Verb => !Token::new(candidate).has_any(&["@verb", "@function"]),
        };
        if is_unexpected
            && !is_homophone
            && !is_doubling
            && (distance > 1 || expected == ExpectedWord::Noun)
        {
            return None;
        }
        let rank = (
            !is_doubling,
            is_unexpected,
            !(is_homophone || (distance == 1 && is_transposition(word, candidate))),
            !is_homophone,
            distance > 1,
            !is_transposition(word, candidate),
            !is_same_sound,
            distance,
            expected == ExpectedWord::Noun && !is_noun,
            // A letter is left out more often than it is replaced or added.
            candidate.len() <= word.len(),
            !is_noun,
        );
        Some((rank, candidate.as_str()))
    };
    let candidates = LEXICON.spelling_targets.iter();
    candidates
        .filter(|candidate| candidate.len().abs_diff(word.len()) <= MAX_LENGTH_DIFFERENCE)
        .filter(|candidate| get_initial_sound(candidate) == get_initial_sound(word))
        .filter_map(rank_candidate)
        .min()
        .map(|(_, candidate)| candidate)
}

/// The curated word that sounds exactly like the real word `word`: "steals" for "steels".
pub fn find_homophone(word: &str, expected: ExpectedWord) -> Option<&'static str> {
    let correction = find_correction(word, expected)?;
    let has_expected_part = match expected {
        ExpectedWord::Verb => Token::new(correction).has("@verb"),
        _ => LEXICON.nouns.find(correction).is_some(),
    };
    (has_expected_part
        && Pronunciation::new(correction).spelling == Pronunciation::new(word).spelling)
        .then_some(correction)
}

/// Splits "storyabout" into "story" and "about". One part must be a function word, because two
/// content words ("dragonbunny") are an invented noun.
pub fn split_joined_words(word: &str) -> Option<(&str, &str)> {
    let is_joinable = |part: &str| LEXICON.is_in_set("@joinable", part);
    let is_curated = |part: &str| part.len() > 2 && LEXICON.is_curated(part);
    (1..word.len())
        .filter_map(|index| word.split_at_checked(index))
        .find(|(first, second)| {
            (is_joinable(first) && (is_curated(second) || is_joinable(second)))
                || (is_curated(first) && is_joinable(second) && second.len() > 2)
        })
}

/// Whether `word` looks like a word at all, and not like a run of keys.
pub fn is_pronounceable(word: &str) -> bool {
    let letters: Vec<char> = super::remove_accents(word).chars().collect();
    let is_consonant =
        |letter: &char| letter.is_alphabetic() && !is_vowel(*letter) && *letter != 'y';
    let is_key_run = |run: &[char]| {
        let run: String = run.iter().collect();
        KEYBOARD_ROWS.iter().any(|row| row.contains(&run))
    };
    letters
        .iter()
        .any(|letter| is_vowel(*letter) || *letter == 'y')
        && !letters.iter().any(char::is_ascii_digit)
        && !letters.windows(5).any(|run| run.iter().all(is_consonant))
        && !letters.windows(4).any(is_key_run)
        && !letters
            .windows(4)
            .any(|run| run.iter().all(|letter| *letter == run[0]))
}

/// For two words one edit apart: whether that edit is a common slip.
fn is_typing_slip(word: &str, candidate: &str) -> bool {
    let is_omission = candidate.len() > word.len();
    is_omission
        || is_transposition(word, candidate)
        || word.len().min(candidate.len()) >= MIN_SUBSTITUTION_LENGTH
        || (word.len() >= MIN_STRAY_KEY_LENGTH && is_stray_key(word, candidate))
}

/// The wrong or extra letter of `word` is beside the intended one on the keyboard.
fn is_stray_key(word: &str, candidate: &str) -> bool {
    let common_length = word
        .bytes()
        .zip(candidate.bytes())
        .take_while(|(a, b)| a == b)
        .count();
    let stray = word.as_bytes()[common_length];
    let first_index = common_length.saturating_sub(word.len() - candidate.len());
    let mut intended = candidate.bytes().take(common_length + 1).skip(first_index);
    intended.any(|letter| {
        let mut pairs = KEYBOARD_ROWS
            .iter()
            .flat_map(|row| row.as_bytes().windows(2));
        !is_vowel(letter.into())
            && pairs.any(|pair| pair == [letter, stray] || pair == [stray, letter])
    })
}

/// "socer" and "soccer". A doubled vowel is another sound: "weel" is not "well".
fn is_same_but_for_doubling(word: &str, candidate: &str) -> bool {
    let list_consonant_runs = |text: &str| {
        let mut letters: Vec<char> = text.chars().collect();
        letters.dedup_by(|next, previous| next == previous && !is_vowel(*next));
        letters
    };
    let is_stretched = word
        .as_bytes()
        .windows(3)
        .any(|run| run[0] == run[1] && run[1] == run[2]);
    match is_stretched {
        true => collapse_repeats(word) == collapse_repeats(candidate),
        false => list_consonant_runs(word) == list_consonant_runs(candidate),
    }
}

fn is_transposition(word: &str, candidate: &str) -> bool {
    let sort_letters = |text: &str| {
        let mut letters: Vec<char> = text.chars().collect();
        letters.sort_unstable();
        letters
    };
    sort_letters(word) == sort_letters(candidate)
}

/// The letters of `word`, with each run of one letter reduced to a single letter.
pub fn collapse_repeats(word: &str) -> Vec<char> {
    let mut letters: Vec<char> = word.chars().collect();
    letters.dedup();
    letters
}

/// One bit for each letter of the alphabet that `word` contains.
fn get_letter_set(word: &str) -> u32 {
    word.bytes()
        .filter(u8::is_ascii_lowercase)
        .fold(0, |set, letter| set | 1 << (letter - b'a'))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_phonetic_spelling_is_corrected() {
        assert_eq!(
            find_correction("dinasour", ExpectedWord::Any),
            Some("dinosaur")
        );
        assert_eq!(
            find_correction("elefant", ExpectedWord::Any),
            Some("elephant")
        );
    }

    #[test]
    fn an_invented_word_is_not_corrected() {
        assert_eq!(find_correction("snorgle", ExpectedWord::Any), None);
        assert_eq!(find_correction("wuzzle", ExpectedWord::Any), None);
    }

    #[test]
    fn a_missing_space_is_restored() {
        assert_eq!(split_joined_words("storyabout"), Some(("story", "about")));
    }

    #[test]
    fn a_run_of_keys_is_not_pronounceable() {
        assert!(!is_pronounceable("asdfgh"));
    }
}
