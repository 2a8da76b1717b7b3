//! Adjusts a book's sentences and words to its reading level.
//!
//! Short names lower a book's grade and long phrases lengthen its sentences, so authored passages
//! cannot be in range for every prompt.

use crayonberry_types::{BookPage, DetailLevel};

use crate::{
    content::Vocabulary,
    readability::{compute_reading_grade, get_reading_limits, list_sentence_lengths},
    text::{capitalize, count_words, split_sentences},
};

/// Syllable counters disagree a little, so the grade is raised this far above its minimum.
const GRADE_MARGIN: f64 = 0.3;
/// A joined sentence stays this many words below the level's maximum.
const JOIN_MARGIN: usize = 2;

/// The first word of a sentence, and the words that join that sentence to the previous one.
type Joint = (&'static str, &'static str);

const CONJUNCTIONS: [Joint; 4] = [
    ("But", ", but"),
    ("And", ", and"),
    ("So", ", so"),
    ("Then", ", and then"),
];
const OPENERS: [Joint; 12] = [
    ("It", ", and it"),
    ("It's", ", and it's"),
    ("They", ", and they"),
    ("There", ", and there"),
    ("I", ", and I"),
    ("I'll", ", and I'll"),
    ("We", ", and we"),
    ("Soon", ", and soon"),
    ("Now", ", and now"),
    ("That", ", and that"),
    ("This", ", and this"),
    ("The", ", and the"),
];

#[derive(Clone, Copy)]
enum Step {
    JoinAtConjunctions,
    EnrichWords,
    CalmExclamations,
    JoinAtOpener,
}

/// The steps that change the prose least come first.
const STEPS: [Step; 6] = [
    Step::EnrichWords,
    Step::JoinAtConjunctions,
    Step::CalmExclamations,
    Step::JoinAtOpener,
    Step::JoinAtOpener,
    Step::JoinAtOpener,
];

pub fn fit_reading_level(pages: &mut [BookPage], level: DetailLevel, vocabulary: &Vocabulary) {
    let limits = get_reading_limits(level);
    for page in pages.iter_mut() {
        page.text = split_long_sentences(&page.text, limits.max_sentence_word_count);
    }
    let max_word_count = limits.max_sentence_word_count - JOIN_MARGIN;
    for step in STEPS {
        let texts: Vec<&str> = pages.iter().map(|page| page.text.as_str()).collect();
        if compute_reading_grade(&texts.join(" ")) >= limits.grade.start() + GRADE_MARGIN {
            return;
        }
        for page in pages.iter_mut() {
            let text = match step {
                Step::EnrichWords => (vocabulary.richer_words.iter())
                    .fold(page.text.clone(), |text, (plain, richer)| {
                        text.replace(plain, richer)
                    }),
                Step::JoinAtConjunctions => {
                    join_sentences(&page.text, &CONJUNCTIONS, max_word_count, usize::MAX)
                }
                Step::CalmExclamations => page.text.replace("!\" said ", ",\" said "),
                Step::JoinAtOpener => join_sentences(&page.text, &OPENERS, max_word_count, 1),
            };
            let is_short_enough = list_sentence_lengths(&text)
                .into_iter()
                .all(|length| length <= limits.max_sentence_word_count);
            if is_short_enough
                && count_words(&text)
                    >= count_words(&page.text).min(*limits.page_word_count.start())
            {
                page.text = text;
            }
        }
    }
}

fn join_sentences(
    text: &str,
    joints: &[Joint],
    max_word_count: usize,
    mut remaining_count: usize,
) -> String {
    let mut sentences: Vec<String> = Vec::new();
    for sentence in split_sentences(text) {
        let joined = sentences
            .last()
            .filter(|_| remaining_count > 0)
            .and_then(|previous| join_pair(previous, &sentence, joints));
        match (
            joined.filter(|joined| count_words(joined) <= max_word_count),
            sentences.last_mut(),
        ) {
            (Some(joined), Some(previous)) => {
                *previous = joined;
                remaining_count -= 1;
            }
            _ => sentences.push(sentence),
        }
    }
    sentences.join(" ")
}

/// Joins two plain statements. A speech tag, a question or a second conjunction prevents it.
fn join_pair(previous: &str, next: &str, joints: &[Joint]) -> Option<String> {
    const MIN_CLAUSE_WORD_COUNT: usize = 3;
    let clause = previous
        .strip_suffix('.')
        .filter(|clause| !clause.ends_with('.'))?;
    let (first_word, rest) = next.split_once(' ')?;
    let (_, joint) = joints.iter().find(|(word, _)| *word == first_word)?;
    let conjunction: String = joint.split_inclusive(' ').take(2).collect();
    let is_compound = |sentence: &str| sentence.contains(conjunction.trim_end());
    let is_plain = !clause.contains("\" ")
        && !next.contains('?')
        && count_words(clause) >= MIN_CLAUSE_WORD_COUNT;
    (is_plain && !is_compound(clause) && !is_compound(next))
        .then(|| format!("{clause}{joint} {rest}"))
}

fn split_long_sentences(text: &str, max_word_count: usize) -> String {
    let split = |sentence: String| {
        if list_sentence_lengths(&sentence)
            .into_iter()
            .all(|length| length <= max_word_count)
        {
            return sentence;
        }
        let breaks = [", but ", ", so ", ", and "]
            .into_iter()
            .flat_map(|joint| sentence.match_indices(joint));
        match breaks
            .map(|(index, _)| index)
            .min_by_key(|index| index.abs_diff(sentence.len() / 2))
        {
            Some(index) => format!(
                "{}. {}",
                &sentence[..index],
                capitalize(&sentence[index + ", ".len()..])
            ),
            None => sentence,
        }
    };
    split_sentences(text)
        .into_iter()
        .map(split)
        .collect::<Vec<_>>()
        .join(" ")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn sentence_that_starts_with_a_conjunction_joins_the_previous_one() {
        assert_eq!(
            join_sentences("Mia ran fast. But Bo won.", &CONJUNCTIONS, 16, 1),
            "Mia ran fast, but Bo won."
        );
    }

    #[test]
    fn sentence_is_not_joined_to_a_speech_tag() {
        let text = r#""Run," said Mia. But Bo sat."#;
        assert_eq!(join_sentences(text, &CONJUNCTIONS, 16, 1), text);
    }

    #[test]
    fn long_sentence_is_split_at_its_conjunction() {
        assert_eq!(
            split_long_sentences("Mia ran fast, but Bo won.", 4),
            "Mia ran fast. But Bo won."
        );
    }
}
