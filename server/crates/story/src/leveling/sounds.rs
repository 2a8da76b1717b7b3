//! Rewrites sound effects and interjections: "Splish, splash!"

use crate::text::{capitalize, count_words, list_words, split_sentences};

/// A longer exclamation is not repeated.
const MAX_ECHO_WORD_COUNT: usize = 3;

/// Tells whether `sentence` is an exclamation of single words, none of them one of `names`.
pub fn is_sound(sentence: &str, names: &[&str]) -> bool {
    let is_list = count_words(sentence) == sentence.matches(", ").count() + 1;
    let is_exclamation =
        sentence.ends_with('!') || (sentence.ends_with('.') && sentence.contains(','));
    is_list
        && is_exclamation
        && !sentence.contains('"')
        && !names.iter().any(|name| sentence.contains(name))
}

/// Gives each word of a sound its own sentence.
pub fn split_sounds(text: &str, names: &[&str]) -> String {
    let split = |sentence: String| {
        // "Oh, no!" is one interjection.
        if !is_sound(&sentence, names) || sentence.starts_with("Oh") {
            return sentence;
        }
        let (words, mark) = sentence.split_at(sentence.len() - 1);
        let parts = words.split(", ").map(|word| capitalize(word) + mark);
        parts.collect::<Vec<_>>().join(" ")
    };
    let sentences: Vec<String> = split_sentences(text).into_iter().map(split).collect();
    sentences.join(" ")
}

/// Repeats the text's shortest exclamation that has not been repeated.
pub fn echo_exclamation(text: &str) -> String {
    let mut sentences = split_sentences(text);
    let find_echo = |(position, sentence): (usize, &String)| {
        let exclamation = sentence.trim_matches('"');
        let words = list_words(exclamation);
        let is_single = sentences
            .iter()
            .filter(|other| list_words(other) == words)
            .count()
            == 1;
        let is_short = count_words(exclamation) <= MAX_ECHO_WORD_COUNT;
        (exclamation.ends_with('!') && !exclamation.contains('"') && is_short && is_single).then(
            || {
                let echoed = sentence.replace(exclamation, &format!("{exclamation} {exclamation}"));
                (exclamation.len(), position, echoed)
            },
        )
    };
    if let Some((_, position, echoed)) = sentences.iter().enumerate().filter_map(find_echo).min() {
        sentences[position] = echoed;
    }
    sentences.join(" ")
}

/// Removes the last sound that follows a sentence of narration.
pub fn remove_sound(text: &str, names: &[&str]) -> String {
    let mut sentences = split_sentences(text);
    let is_removable = |position: &usize| {
        let mut earlier = sentences[..*position].iter();
        is_sound(&sentences[*position], names)
            && sentences[position - 1].ends_with('.')
            && !earlier.any(|sentence| sentence.contains('"'))
    };
    if let Some(position) = (1..sentences.len()).rfind(is_removable) {
        sentences.remove(position);
    }
    sentences.join(" ")
}

/// Removes those of `exclamations` that are in the narration, while `min_word_count` words remain.
pub fn remove_exclamations(text: &str, exclamations: &[String], min_word_count: usize) -> String {
    if !text.contains('!') {
        return text.to_owned();
    }
    let mut spare_count = count_words(text).saturating_sub(min_word_count);
    let mut quote_count = 0;
    let mut sentences = split_sentences(text);
    sentences.retain(|sentence| {
        quote_count += sentence.matches('"').count();
        let is_removed = quote_count % 2 == 0
            && exclamations.contains(sentence)
            && count_words(sentence) <= spare_count;
        spare_count -= count_words(sentence) * usize::from(is_removed);
        !is_removed
    });
    sentences.join(" ")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn each_word_of_a_sound_becomes_a_sentence() {
        assert_eq!(
            split_sounds("Tap, tap! Bo sat.", &["Bo"]),
            "Tap! Tap! Bo sat."
        );
    }

    #[test]
    fn echo_stays_inside_its_speech() {
        assert_eq!(
            echo_exclamation(r#"Bo ran. "Stop!""#),
            r#"Bo ran. "Stop! Stop!""#
        );
    }

    #[test]
    fn exclamation_stays_when_the_page_needs_its_words() {
        let exclamations = ["Hooray!".to_owned()];
        let texts =
            [2, 3].map(|count| remove_exclamations("Bo won. Hooray!", &exclamations, count));
        assert_eq!(texts, ["Bo won.", "Bo won. Hooray!"]);
    }
}
