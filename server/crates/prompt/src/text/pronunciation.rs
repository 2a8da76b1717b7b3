//! Approximates how a word sounds, so that spellings of one sound can be compared.

use strsim::osa_distance;

use super::{is_vowel, spelling::collapse_repeats};

/// From this length, a word is recognizable with one consonant misheard: "cattapiller".
const MIN_APPROXIMATE_SOUND_LENGTH: usize = 9;
/// A shorter word is close in sound to too many others.
const MIN_RESPELLED_LENGTH: usize = 6;
/// From this length, the first vowel of a word may be unstressed: "geraffe".
const MIN_UNSTRESSED_START_LENGTH: usize = 7;

/// Applied in order. A young child says "f" for "th".
const EQUIVALENT_CONSONANTS: [(&str, &str); 26] = [
    ("ph", "f"),
    ("th", "f"),
    ("ght", "t"),
    ("gh", "g"),
    ("kn", "n"),
    ("wr", "r"),
    ("wh", "w"),
    ("sch", "sk"),
    ("tch", "ch"),
    ("stle", "sle"),
    ("tion", "shun"),
    ("cian", "shun"),
    ("ture", "cher"),
    ("sure", "sher"),
    ("dg", "g"),
    ("xc", "x"),
    ("ce", "se"),
    ("ci", "si"),
    ("cy", "sy"),
    ("sque", "skue"),
    ("ngu", "ngw"),
    ("qu", "kw"),
    ("c", "k"),
    ("x", "ks"),
    ("z", "s"),
    ("j", "g"),
];

/// A capital stands for a long vowel.
const EQUIVALENT_VOWELS: [(&str, &str); 15] = [
    ("oo", "U"),
    ("ew", "U"),
    ("ee", "E"),
    ("ea", "E"),
    ("ai", "A"),
    ("ay", "A"),
    ("oa", "O"),
    ("ow", "ou"),
    ("aur", "Wr"),
    ("aw", "Wr"),
    ("or", "Wr"),
    ("ur", "er"),
    ("ir", "er"),
    ("oy", "oi"),
    ("ey", "y"),
];

pub struct Pronunciation {
    /// The word with one spelling for each sound: "brume" and "broom" agree.
    pub spelling: String,
    /// The consonants of `spelling`, and "a" for an audible final vowel: "Milo" is not "mile".
    skeleton: String,
    letter_count: usize,
}

impl Pronunciation {
    pub fn new(word: &str) -> Self {
        let spelling = respell_word(word);
        let is_consonant =
            |letter: &char| letter.is_lowercase() && !is_vowel(*letter) && *letter != 'y';
        let consonants = replace_all(&word.replace("ow", "ou"), &EQUIVALENT_CONSONANTS);
        let has_final_vowel = word.ends_with(['a', 'i', 'o', 'u', 'y'])
            || word.ends_with("ie")
            || word.ends_with("ow");
        let skeleton = collapse_repeats(&consonants)
            .into_iter()
            .filter(is_consonant)
            .chain(has_final_vowel.then_some('a'))
            .collect();
        Self {
            spelling,
            skeleton,
            letter_count: word.len(),
        }
    }

    /// The consonants agree, and few vowels differ. `letter_distance` is that of the two words.
    pub fn resembles(&self, other: &Self, letter_distance: usize) -> bool {
        let max_distance = match self.letter_count {
            ..=4 => 1,
            5..=7 => 2,
            _ => 3,
        };
        // In a short word, another first vowel makes another word: "wibble" is not "wobble".
        let has_same_stress = self.letter_count >= MIN_UNSTRESSED_START_LENGTH
            || self.find_first_vowel() == other.find_first_vowel();
        let is_respelling = || {
            self.letter_count >= MIN_RESPELLED_LENGTH
                && osa_distance(&self.spelling, &other.spelling) < max_distance
        };
        let has_same_consonants = self.skeleton == other.skeleton
            || (self.letter_count >= MIN_APPROXIMATE_SOUND_LENGTH
                && osa_distance(&self.skeleton, &other.skeleton) == 1);
        has_same_stress
            && has_same_consonants
            && (letter_distance <= max_distance || is_respelling())
    }

    fn find_first_vowel(&self) -> Option<char> {
        let mut letters = self.spelling.chars();
        let vowel =
            letters.find(|letter| is_vowel(*letter) || *letter == 'y' || letter.is_uppercase())?;
        Some(match vowel.to_ascii_lowercase() {
            'y' => 'i',
            'w' => 'o',
            other => other,
        })
    }
}

pub fn get_initial_sound(word: &str) -> u8 {
    match word.as_bytes() {
        [b'p' | b't', b'h', ..] => b'f',
        [b'k' | b'g', b'n', ..] => b'n',
        [b'w', b'r', ..] => b'r',
        [b'p', b't', ..] => b't',
        [b'c', b'e' | b'i' | b'y', ..] => b's',
        [b'c' | b'q', ..] => b'k',
        [b'j', ..] => b'g',
        [b'e' | b'i' | b'o' | b'u', ..] => b'a',
        [first, ..] => *first,
        [] => 0,
    }
}

fn replace_all(word: &str, replacements: &[(&str, &str)]) -> String {
    let applicable = replacements.iter();
    applicable.fold(word.to_owned(), |text, (from, to)| {
        match text.contains(from) {
            true => text.replace(from, to),
            false => text,
        }
    })
}

fn respell_word(word: &str) -> String {
    let stem = word
        .strip_suffix('s')
        .filter(|stem| !stem.ends_with(['u', 'i']))
        .unwrap_or(word);
    let consonants = replace_all(&stem.replace("igh", "I"), &EQUIVALENT_CONSONANTS);
    let mut letters: Vec<char> = respell_ending(&consonants).chars().collect();
    // A silent final "e" lengthens the vowel before it.
    if let [.., before, vowel, consonant, 'e'] = &mut letters[..]
        && !is_vowel(*before)
        && is_vowel(*vowel)
        && !is_vowel(*consonant)
    {
        vowel.make_ascii_uppercase();
        letters.pop();
    }
    let respelled = replace_all(&String::from_iter(letters), &EQUIVALENT_VOWELS);
    String::from_iter(collapse_repeats(&respelled)) + &word[stem.len()..]
}

/// Unstressed endings: "thunda" and "thunder", "littul" and "little".
fn respell_ending(word: &str) -> String {
    const EQUIVALENT_ENDINGS: [(&[&str], &str); 4] = [
        (&["oise", "ous", "us", "is", "ise"], "us"),
        (&["er", "or", "ar", "our", "aur"], "a"),
        (&["le", "el", "ul", "al", "il", "ol"], "l"),
        (&["ie", "ey", "ee", "i"], "y"),
    ];
    let respell = |(endings, sound): (&[&str], &str)| {
        let start = endings.iter().find_map(|end| word.strip_suffix(end))?;
        let is_unstressed = start.contains(is_vowel) && !start.ends_with(is_vowel);
        is_unstressed.then(|| format!("{start}{sound}"))
    };
    let mut endings = EQUIVALENT_ENDINGS.into_iter();
    endings.find_map(respell).unwrap_or_else(|| word.to_owned())
}
