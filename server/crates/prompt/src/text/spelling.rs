//! Spelling correction. It only ever corrects toward the curated lexicon, and is cautious enough to
//! leave invented words ("snorgle") alone.

use strsim::osa_distance;

use super::is_vowel;
use crate::lexicon::LEXICON;

const MIN_CORRECTED_LENGTH: usize = 4;
/// From this length, one wrong letter is more likely a slip than an invented word.
const MIN_SUBSTITUTION_LENGTH: usize = 6;
/// From this length, a word is recognizable with one consonant misheard: "cattapiller".
const MIN_APPROXIMATE_SOUND_LENGTH: usize = 10;
/// Two spellings of one vowel differ by this many edits at most: "brume" and "broom".
const MAX_RESPELLING_DISTANCE: usize = 3;
/// Letters that only one of two words has. The limit spares most edit-distance computations.
const MAX_DIFFERENT_LETTER_COUNT: u32 = 4;

/// The curated word that the unknown lower-case `word` most likely stands for.
pub fn find_correction(word: &str) -> Option<&'static str> {
    find_ranked_correction(word, false)
}

/// Like `find_correction`, where a noun is expected: "a rase" is a race, and not a raise.
pub fn find_noun_correction(word: &str) -> Option<&'static str> {
    find_ranked_correction(word, true)
}

fn find_ranked_correction(word: &str, prefers_noun: bool) -> Option<&'static str> {
    if word.len() < MIN_CORRECTED_LENGTH || !word.chars().all(|c| c.is_ascii_lowercase()) {
        return None;
    }
    let respelled_word = respell_vowels(word);
    let sound = encode_sound(word);
    let letter_set = get_letter_set(word);
    let score_candidate = |candidate: &'static String| {
        let distance = osa_distance(word, candidate);
        let max_sound_distance = match word.len() {
            ..=4 => 1,
            5..=7 => 2,
            _ => 3,
        };
        let max_sound_error_count = usize::from(word.len() >= MIN_APPROXIMATE_SOUND_LENGTH);
        let is_same_sound = (distance <= max_sound_distance
            && osa_distance(&encode_sound(candidate), &sound) <= max_sound_error_count)
            || (distance <= MAX_RESPELLING_DISTANCE && respell_vowels(candidate) == respelled_word);
        let is_slip = distance == 1 && is_typing_slip(word, candidate);
        let is_noun = LEXICON.nouns.find(candidate).is_some();
        let is_doubling = collapse_repeats(candidate) == collapse_repeats(word);
        let rank = (
            !is_doubling,
            !is_same_sound,
            distance,
            prefers_noun && !is_noun,
            // A letter is left out more often than it is replaced or added.
            candidate.len() <= word.len(),
            !is_noun,
        );
        (is_same_sound || is_slip || is_doubling).then_some((rank, candidate.as_str()))
    };
    LEXICON
        .spelling_targets
        .iter()
        .filter(|candidate| candidate.len().abs_diff(word.len()) <= 2)
        .filter(|candidate| get_initial_sound(candidate) == get_initial_sound(word))
        .filter(|candidate| {
            (get_letter_set(candidate) ^ letter_set).count_ones() <= MAX_DIFFERENT_LETTER_COUNT
        })
        .filter_map(score_candidate)
        .min()
        .map(|(_, candidate)| candidate)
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
    const KEYBOARD_ROWS: [&str; 3] = ["qwertyuiop", "asdfghjkl", "zxcvbnm"];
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
    let sort_letters = |text: &str| {
        let mut letters: Vec<char> = text.chars().collect();
        letters.sort_unstable();
        letters
    };
    let is_omission = candidate.len() > word.len();
    let is_transposition = sort_letters(word) == sort_letters(candidate);
    is_omission || is_transposition || word.len() >= MIN_SUBSTITUTION_LENGTH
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

fn get_initial_sound(word: &str) -> u8 {
    match word.as_bytes() {
        [b'p', b'h', ..] => b'f',
        [b'k', b'n', ..] => b'n',
        [b'w', b'r', ..] => b'r',
        [b'c', b'e' | b'i' | b'y', ..] => b's',
        [b'c' | b'q', ..] => b'k',
        [b'j', ..] => b'g',
        [first, ..] => *first,
        [] => 0,
    }
}

/// `word` with one spelling for each long vowel and for a final "uh": "brume" and "broom" agree.
fn respell_vowels(word: &str) -> String {
    const EQUIVALENT_VOWELS: [(&str, &str); 11] = [
        ("oo", "U"),
        ("ew", "U"),
        ("ee", "E"),
        ("ea", "E"),
        ("ai", "A"),
        ("ay", "A"),
        ("oa", "O"),
        ("igh", "I"),
        ("aur", "W"),
        ("aw", "W"),
        ("or", "W"),
    ];
    let stem = word.trim_end_matches('s');
    let mut letters: Vec<char> = stem
        .strip_suffix("er")
        .map_or(stem.to_owned(), |start| format!("{start}a"))
        .chars()
        .collect();
    // A silent final "e" lengthens the vowel before it.
    if let [.., before, vowel, consonant, 'e'] = &mut letters[..]
        && !is_vowel(*before)
        && is_vowel(*vowel)
        && !is_vowel(*consonant)
    {
        vowel.make_ascii_uppercase();
        letters.pop();
    }
    let respelled_stem = EQUIVALENT_VOWELS
        .iter()
        .fold(String::from_iter(letters), |text, (from, to)| {
            text.replace(from, to)
        });
    respelled_stem + &word[stem.len()..]
}

/// The consonant skeleton of a word, in which spellings of one sound are equal.
fn encode_sound(word: &str) -> String {
    const EQUIVALENT_SPELLINGS: [(&str, &str); 19] = [
        ("ph", "f"),
        ("ght", "t"),
        ("gh", "g"),
        ("kn", "n"),
        ("wr", "r"),
        ("wh", "w"),
        ("tch", "ch"),
        ("stle", "sle"),
        ("tion", "shn"),
        ("ture", "cher"),
        ("dg", "g"),
        ("ce", "se"),
        ("ci", "si"),
        ("cy", "sy"),
        ("qu", "kw"),
        ("c", "k"),
        ("x", "ks"),
        ("z", "s"),
        ("j", "g"),
    ];
    let respelled = EQUIVALENT_SPELLINGS
        .iter()
        .fold(word.to_owned(), |text, (from, to)| text.replace(from, to));
    let mut letters = collapse_repeats(&respelled);
    letters.retain(|letter| !is_vowel(*letter) && *letter != 'y');
    // An audible final vowel is part of the sound: "Milo" is not "mile".
    let final_vowel = word.ends_with(['a', 'i', 'o', 'u', 'y']) || word.ends_with("ie");
    letters
        .into_iter()
        .chain(final_vowel.then_some('a'))
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_phonetic_spelling_is_corrected() {
        assert_eq!(find_correction("dinasour"), Some("dinosaur"));
        assert_eq!(find_correction("elefant"), Some("elephant"));
    }

    #[test]
    fn an_invented_word_is_not_corrected() {
        assert_eq!(find_correction("snorgle"), None);
        assert_eq!(find_correction("wuzzle"), None);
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
