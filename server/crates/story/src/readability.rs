//! The limits of each reading level, and the Flesch-Kincaid grade.

use std::ops::RangeInclusive;

use crayonberry_types::DetailLevel;

use crate::text::{count_words, is_sentence_end};

pub struct ReadingLimits {
    pub page_word_count: RangeInclusive<usize>,
    pub max_sentence_word_count: usize,
    pub grade: RangeInclusive<f64>,
}

impl ReadingLimits {
    /// Tells whether `edited_text` breaks no limit of a page that `text` keeps.
    pub fn allows_edit(&self, text: &str, edited_text: &str) -> bool {
        let get_longest = |text: &str| list_sentence_lengths(text).into_iter().max().unwrap_or(0);
        let (word_count, range) = (count_words(text), &self.page_word_count);
        let word_counts = word_count.min(*range.start())..=word_count.max(*range.end());
        word_counts.contains(&count_words(edited_text))
            && get_longest(edited_text) <= self.max_sentence_word_count.max(get_longest(text))
    }
}

pub fn get_reading_limits(level: DetailLevel) -> ReadingLimits {
    let (page_word_count, max_sentence_word_count, grade) = match level {
        DetailLevel::Simple => (8..=20, 10, f64::MIN..=2.0),
        DetailLevel::Medium => (25..=50, 18, 1.5..=3.5),
        DetailLevel::Detailed => (55..=110, 28, 4.0..=7.0),
    };
    ReadingLimits {
        page_word_count,
        max_sentence_word_count,
        grade,
    }
}

/// Returns the word count of each run of words that ends in `.`, `!` or `?`.
pub fn list_sentence_lengths(text: &str) -> Vec<usize> {
    let words: Vec<&str> = text.split_whitespace().collect();
    words
        .split_inclusive(|word| is_sentence_end(word))
        .map(<[_]>::len)
        .collect()
}

/// What the reading grade of a text depends on.
#[derive(Clone, Copy, Default)]
pub struct TextCounts {
    word_count: usize,
    sentence_count: usize,
    syllable_count: usize,
}

impl TextCounts {
    pub fn new(text: &str) -> Self {
        Self {
            word_count: count_words(text),
            sentence_count: list_sentence_lengths(text).len(),
            syllable_count: text.split_whitespace().map(count_syllables).sum(),
        }
    }

    pub fn sum(counts: &[Self]) -> Self {
        counts.iter().fold(Self::default(), |total, next| Self {
            word_count: total.word_count + next.word_count,
            sentence_count: total.sentence_count + next.sentence_count,
            syllable_count: total.syllable_count + next.syllable_count,
        })
    }

    /// Returns the Flesch-Kincaid grade level (Kincaid et al., 1975).
    pub fn compute_grade(self) -> f64 {
        let word_count = self.word_count.max(1) as f64;
        0.39 * word_count / self.sentence_count.max(1) as f64
            + 11.8 * self.syllable_count as f64 / word_count
            - 15.59
    }
}

pub fn compute_reading_grade(text: &str) -> f64 {
    TextCounts::new(text).compute_grade()
}

/// Counts vowel groups, less a silent final "e", "es" or "ed".
fn count_syllables(word: &str) -> usize {
    let word: String = word
        .to_lowercase()
        .chars()
        .filter(|letter| letter.is_alphabetic())
        .collect();
    let is_vowel = |letter: char| "aeiouy".contains(letter);
    let group_count = word
        .split(|letter| !is_vowel(letter))
        .filter(|group| !group.is_empty())
        .count();
    let has_silent_suffix = |suffix: &str, voicing_letters: &str| {
        word.strip_suffix(suffix).is_some_and(|stem| {
            let is_syllabic_l = stem
                .strip_suffix('l')
                .is_some_and(|rest| !rest.ends_with(is_vowel) && !rest.ends_with(['l', 'r', 'w']));
            !is_syllabic_l
                && !stem.ends_with(|letter| is_vowel(letter) || voicing_letters.contains(letter))
        })
    };
    let is_ending_silent = has_silent_suffix("e", "")
        || has_silent_suffix("ed", "td")
        || has_silent_suffix("es", "sxzcgh");
    (group_count - usize::from(is_ending_silent)).max(1)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn syllable_count_ignores_silent_endings() {
        let words = [
            "cake", "jumped", "waited", "little", "boxes", "the", "dinosaur",
        ];
        assert_eq!(words.map(count_syllables), [1, 1, 2, 2, 2, 1, 3]);
    }

    #[test]
    fn grade_matches_the_published_formula() {
        let grade = compute_reading_grade("The cat sat on the mat.");
        assert!((grade - -1.45).abs() < 0.01, "{grade}");
    }
}
