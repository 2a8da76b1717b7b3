//! Splits sentences that are too long for a reading level.

use crayonberry_types::DetailLevel;

use crate::{
    readability::list_sentence_lengths,
    text::{capitalize, count_words, is_sentence_end, split_sentences},
};

/// Words beside names that start a clause.
const CLAUSE_STARTERS: [&str; 46] = [
    "a",
    "after",
    "an",
    "as",
    "before",
    "by",
    "each",
    "even",
    "every",
    "everybody",
    "everyone",
    "everything",
    "for",
    "he",
    "her",
    "his",
    "if",
    "it",
    "it's",
    "its",
    "neither",
    "next",
    "no",
    "nobody",
    "nothing",
    "now",
    "people",
    "she",
    "some",
    "somebody",
    "someone",
    "something",
    "somewhere",
    "soon",
    "that",
    "the",
    "their",
    "then",
    "there",
    "they",
    "this",
    "we",
    "we'll",
    "when",
    "whenever",
    "you",
];
/// Words that can start a sentence fragment, as books for toddlers do: "She built a robot. Out of boxes."
/// An earlier group makes a better fragment.
const FRAGMENT_OPENERS: [&[&str]; 3] = [
    &["but", "so"],
    &[
        "with", "in", "on", "at", "under", "inside", "behind", "beside", "through", "across",
        "over", "from", "for", "out", "into", "by", "like",
    ],
    &["and", "to", "after", "about", "because", "who", "where"],
];
/// The words between two clauses, each with the words that start the second as a sentence.
const CLAUSE_JOINTS: [(&str, &str); 6] = [
    (", but ", "But "),
    (", so ", "So "),
    (", and ", "And "),
    (", although ", "But "),
    (", because ", "After all, "),
    (", since ", "After all, "),
];
const DETERMINERS: [&str; 8] = ["a", "an", "the", "his", "her", "its", "their", "some"];
const MIN_STEM_WORD_COUNT: usize = 4;
const MIN_FRAGMENT_WORD_COUNT: usize = 3;

pub fn starts_clause(lowercase_word: &str) -> bool {
    CLAUSE_STARTERS.contains(&lowercase_word)
}

/// Splits between clauses or after a speech tag, and for the youngest readers before a phrase. A
/// sentence that is still too long gets an ellipsis.
pub fn shorten_sentences(text: &str, max_word_count: usize, level: DetailLevel) -> String {
    if list_sentence_lengths(text)
        .iter()
        .all(|length| *length <= max_word_count)
    {
        return text.to_owned();
    }
    let text = split_long_sentences(text, max_word_count);
    let allows_fragments = level == DetailLevel::Simple;
    let text = map_sentences(&text, |words| {
        split_sentence(words, max_word_count, allows_fragments)
    });
    // An exclamation ends before its speech tag.
    let text = map_sentences(&text, |words| match words.len() > max_word_count {
        true => words.join(" ").replacen(",\" ", "!\" ", 1),
        false => words.join(" "),
    });
    map_sentences(&text, |words| insert_ellipsis(words, max_word_count))
}

/// Splits each sentence of more than `max_word_count` words between clauses or after a speech tag.
pub fn split_at_clauses(text: &str, max_word_count: usize) -> String {
    let text = split_long_sentences(text, max_word_count);
    map_sentences(&text, |words| split_sentence(words, max_word_count, false))
}

/// Splits each sentence of more than `max_word_count` words before a phrase.
pub fn split_into_fragments(text: &str, max_word_count: usize) -> String {
    map_sentences(text, |words| split_sentence(words, max_word_count, true))
}

fn map_sentences(text: &str, rewrite: impl Fn(&[&str]) -> String) -> String {
    let words: Vec<&str> = text.split_whitespace().collect();
    let sentences = words.split_inclusive(|word| is_sentence_end(word));
    sentences.map(rewrite).collect::<Vec<_>>().join(" ")
}

/// Pauses near the middle, before a phrase if there is one: "They wanted to find... the tall tower."
fn insert_ellipsis(words: &[&str], max_word_count: usize) -> String {
    let rank_position = |position: &usize| {
        let word = words[*position];
        let starts_phrase = DETERMINERS.contains(&word)
            || (word != "so"
                && FRAGMENT_OPENERS
                    .iter()
                    .any(|openers| openers.contains(&word)));
        let is_after_comma = words[position - 1].ends_with(',');
        (
            !is_after_comma,
            !starts_phrase,
            position.abs_diff(words.len() / 2),
        )
    };
    let positions = MIN_FRAGMENT_WORD_COUNT..=words.len().saturating_sub(MIN_FRAGMENT_WORD_COUNT);
    let position = (positions.filter(|position| !words[position - 1].ends_with('"')))
        .min_by_key(rank_position);
    match position.filter(|_| words.len() > max_word_count) {
        Some(position) => format!(
            "{}... {}",
            insert_ellipsis(&words[..position], max_word_count).trim_end_matches(','),
            insert_ellipsis(&words[position..], max_word_count)
        ),
        None => words.join(" "),
    }
}

fn split_sentence(words: &[&str], max_word_count: usize, allows_fragments: bool) -> String {
    let sentence = words.join(" ");
    if count_words(&sentence) <= max_word_count {
        return sentence;
    }
    let rank_position = |position: usize| {
        let (previous, word) = (words[position - 1], words[position]);
        let is_after_speech_tag = previous.ends_with(',')
            && word.starts_with('"')
            && words[..position]
                .iter()
                .any(|earlier| earlier.ends_with('"'));
        let group = FRAGMENT_OPENERS
            .iter()
            .position(|openers| openers.contains(&word));
        let is_attached = FRAGMENT_OPENERS
            .iter()
            .any(|openers| openers.contains(&previous))
            || previous.ends_with('"');
        // A phrase that follows a verb or an adjective completes it, and cannot stand alone.
        let follows_noun = previous.ends_with(',')
            || previous.starts_with(char::is_uppercase)
            || words[..position - 1]
                .iter()
                .rev()
                .take(2)
                .any(|word| DETERMINERS.contains(word) || word.ends_with("'s"));
        let is_purpose = previous == "off" && word == "to";
        // Without a comma, "so" is usually an adverb: "so busy".
        let is_adverb = word == "so" && !previous.ends_with(',');
        let is_attached =
            is_attached || is_adverb || (group != Some(0) && !follows_noun && !is_purpose);
        let rank = if is_after_speech_tag || previous.ends_with([';', ':']) {
            0
        } else {
            group.filter(|_| allows_fragments && !is_attached)? + 1
        };
        Some((
            !previous.ends_with(','),
            rank,
            position > max_word_count,
            words.len() - position,
            position,
        ))
    };
    let positions = MIN_STEM_WORD_COUNT..=words.len().saturating_sub(MIN_FRAGMENT_WORD_COUNT);
    let Some((.., position)) = positions.filter_map(rank_position).min() else {
        return sentence;
    };
    let stem = split_sentence(&words[..position], max_word_count, allows_fragments);
    let fragment = split_sentence(&words[position..], max_word_count, allows_fragments);
    let (quote, fragment) = fragment.split_at(usize::from(fragment.starts_with('"')));
    format!(
        "{}. {quote}{}",
        stem.trim_end_matches([',', ';', ':']),
        capitalize(fragment)
    )
}

pub fn split_long_sentences(text: &str, max_word_count: usize) -> String {
    let sentences: Vec<String> = split_sentences(text)
        .iter()
        .map(|sentence| split_between_clauses(sentence, max_word_count))
        .collect();
    sentences.join(" ")
}

fn split_between_clauses(sentence: &str, max_word_count: usize) -> String {
    let lengths = list_sentence_lengths(sentence);
    if lengths.into_iter().all(|length| length <= max_word_count) {
        return sentence.to_owned();
    }
    let breaks = CLAUSE_JOINTS.iter().flat_map(|(joint, opener)| {
        let starts = sentence.match_indices(joint).map(|(start, _)| start);
        starts.map(move |start| (start, &sentence[start + joint.len()..], *opener))
    });
    // ", and ran" continues a predicate, and would become a fragment.
    let has_clause = |(_, rest, opener): &(usize, &str, &str)| {
        let word = rest.split([' ', ',']).next().unwrap_or_default();
        let is_adverb = ["then", "now", "soon"].contains(&word)
            && rest
                .split(' ')
                .nth(1)
                .is_some_and(|next| next.ends_with("ed"));
        word.starts_with(char::is_uppercase)
            || (starts_clause(word) && !is_adverb)
            || *opener == "So "
    };
    let middle = sentence.len() / 2;
    let best_break = (breaks.filter(has_clause)).min_by_key(|(start, ..)| start.abs_diff(middle));
    let Some((start, rest, opener)) = best_break else {
        return sentence.to_owned();
    };
    // "So that they fell" cannot stand alone, but "So they fell" can.
    let rest = (rest.strip_prefix("that ").filter(|_| opener == "So ")).unwrap_or(rest);
    format!(
        "{} {}",
        split_between_clauses(&format!("{}.", &sentence[..start]), max_word_count),
        split_between_clauses(&capitalize(&format!("{opener}{rest}")), max_word_count)
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn long_sentence_without_a_conjunction_ends_in_a_fragment() {
        assert_eq!(
            shorten_sentences(
                "Mia built a tall robot out of old boxes.",
                8,
                DetailLevel::Simple
            ),
            "Mia built a tall robot. Out of old boxes."
        );
    }

    #[test]
    fn long_sentence_is_split_at_its_conjunction() {
        assert_eq!(
            split_long_sentences("Mia ran fast, but Bo won.", 4),
            "Mia ran fast. But Bo won."
        );
    }

    #[test]
    fn long_sentence_without_a_break_gets_an_ellipsis() {
        assert_eq!(
            shorten_sentences("Mia gave Bo the tall green robot.", 5, DetailLevel::Simple),
            "Mia gave Bo... the tall green robot."
        );
    }
}
