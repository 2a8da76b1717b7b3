//! Spelling correction. It only ever corrects toward the curated lexicon, and is cautious enough to
//! leave invented words ("snorgle") alone.

use std::{collections::HashMap, sync::LazyLock};

use strsim::osa_distance;

use super::{
    Token, is_vowel,
    pronunciation::{Pronunciation, get_initial_sound},
};
use crate::lexicon::LEXICON;

const KEYBOARD_ROWS: [&str; 3] = ["qwertyuiop", "asdfghjkl", "zxcvbnm"];
/// A word of this length is only corrected by a silent letter: "cak", "ful".
const MIN_CORRECTED_LENGTH: usize = 3;
/// From this length, one wrong letter is more likely a slip than an invented word.
const MIN_SUBSTITUTION_LENGTH: usize = 7;
/// From this length, so is a letter from the next key.
const MIN_STRAY_KEY_LENGTH: usize = 5;
/// Two spellings of one sound differ by this many edits at most: "skwirl" and "squirrel".
const MAX_RESPELLING_DISTANCE: usize = 4;
const MAX_LENGTH_DIFFERENCE: usize = 3;
/// Letters that only one of two words has.
const MAX_DIFFERENT_LETTER_COUNT: u32 = 2;
/// The same for their pronunciations, in which the vowels may differ.
const MAX_DIFFERENT_SOUND_COUNT: u32 = 3;

static TARGETS_BY_INITIAL_SOUND: LazyLock<HashMap<u8, Vec<Spelling>>> = LazyLock::new(|| {
    let mut targets: HashMap<u8, Vec<Spelling>> = HashMap::new();
    for word in &LEXICON.spelling_targets {
        targets
            .entry(get_initial_sound(word))
            .or_default()
            .push(Spelling::new(word));
    }
    targets
});

/// The part of speech that the preceding words call for.
#[derive(Clone, Copy, PartialEq)]
pub enum ExpectedWord {
    Any,
    /// "a rase" is a race, and not a raise.
    Noun,
    /// "who wonts" is "wants".
    Verb,
}

/// A word with what the comparison of spellings needs.
struct Spelling<'a> {
    word: &'a str,
    pronunciation: Pronunciation,
    letter_set: u32,
    sound_set: u32,
}

impl<'a> Spelling<'a> {
    fn new(word: &'a str) -> Self {
        let pronunciation = Pronunciation::new(word);
        Self {
            word,
            letter_set: get_letter_set(word),
            sound_set: get_letter_set(&pronunciation.spelling),
            pronunciation,
        }
    }

    /// A cheap test that spares most edit-distance computations.
    fn may_resemble(&self, other: &Self) -> bool {
        self.word.len().abs_diff(other.word.len()) <= MAX_LENGTH_DIFFERENCE
            && ((self.letter_set ^ other.letter_set).count_ones() <= MAX_DIFFERENT_LETTER_COUNT
                || (self.sound_set ^ other.sound_set).count_ones() <= MAX_DIFFERENT_SOUND_COUNT)
    }
}

/// The curated word that the unknown lower-case `word` most likely stands for.
pub fn find_correction(word: &str, expected: ExpectedWord) -> Option<&'static str> {
    if word.len() < MIN_CORRECTED_LENGTH || !word.chars().all(|c| c.is_ascii_lowercase()) {
        return None;
    }
    let typed = Spelling::new(word);
    let targets = TARGETS_BY_INITIAL_SOUND.get(&get_initial_sound(word))?;
    let candidates = targets.iter().filter(|target| typed.may_resemble(target));
    candidates
        .filter_map(|target| Some((rank_correction(&typed, target, expected)?, target.word)))
        .min()
        .map(|(_, correction)| correction)
}

/// Lower is likelier. Nothing if `typed` is no misspelling of `target`.
fn rank_correction(
    typed: &Spelling,
    target: &Spelling,
    expected: ExpectedWord,
) -> Option<impl Ord + use<>> {
    let (word, candidate) = (typed.word, target.word);
    let distance = osa_distance(word, candidate);
    if !(1..=MAX_RESPELLING_DISTANCE).contains(&distance) {
        return None;
    }
    let is_doubling = is_same_but_for_doubling(word, candidate);
    let is_homophone = typed.pronunciation.spelling == target.pronunciation.spelling;
    let is_same_sound = is_homophone
        || typed
            .pronunciation
            .resembles(&target.pronunciation, distance);
    let is_misspelling = match word.len() {
        MIN_CORRECTED_LENGTH => {
            is_doubling
                || candidate.strip_suffix('e') == Some(word)
                || (is_homophone && distance == 1)
        }
        _ => is_doubling || is_same_sound || (distance == 1 && is_typing_slip(word, candidate)),
    };
    if !is_misspelling {
        return None;
    }
    let is_noun = LEXICON.nouns.find(candidate).is_some();
    let is_adjective = LEXICON.is_in_set("@adjective", candidate);
    let is_unexpected = match expected {
        ExpectedWord::Any => false,
        ExpectedWord::Noun => !is_adjective && !LEXICON.get_parts_of_speech(candidate).is_noun,
        ExpectedWord::Verb => !Token::new(candidate).has_any(&["@verb", "@function"]),
    };
    let is_obvious =
        is_homophone || is_doubling || (distance == 1 && expected != ExpectedWord::Noun);
    let is_swap = is_transposition(word, candidate);
    (!is_unexpected || is_obvious).then_some((
        !is_doubling,
        is_unexpected,
        expected == ExpectedWord::Noun && !is_noun && !is_adjective,
        !(is_homophone || (distance == 1 && is_swap)),
        !is_homophone,
        distance > 1,
        !is_swap,
        !is_same_sound,
        distance,
        // A letter is left out more often than it is replaced or added.
        candidate.len() <= word.len(),
        !is_noun,
    ))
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
                || (is_curated(first)
                    && is_joinable(second)
                    && (second.len() > 2 || *second == "me"))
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
