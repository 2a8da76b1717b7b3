//! Rewrites speech and its tag as one sentence, which raises a text's reading grade.

use crate::text::{capitalize, count_words, is_sentence_end};

const EXCLAMATION_VERBS: [&str; 4] = ["said", "called", "cried", "whispered"];
pub const SPEECH_VERBS: [&str; 6] = ["asked", "said", "called", "cried", "whispered", "shouted"];
/// A longer tag has more than a verb and a speaker.
pub const MAX_TAG_WORD_COUNT: usize = 3;

/// `"Look!" said Mia.` becomes `"Look," said Mia.`
pub fn calm_exclamations(text: &str) -> String {
    EXCLAMATION_VERBS
        .iter()
        .fold(text.to_owned(), |text, verb| {
            text.replace(&format!("!\" {verb} "), &format!(",\" {verb} "))
        })
}

/// `"Why?" asked Mia.` becomes `Mia asked, "Why?"`, unless more speech follows without a tag.
pub fn front_speech_tags(text: &str) -> String {
    // Narration and speech alternate, so each odd part is a speech.
    let mut parts: Vec<String> = text.split('"').map(String::from).collect();
    for position in (1..parts.len().saturating_sub(1)).step_by(2) {
        let starts_sentence = parts[position - 1]
            .trim_end()
            .chars()
            .last()
            .is_none_or(|last| ".!?".contains(last));
        let Some((tag, rest)) = parts[position + 1].split_once('.') else {
            continue;
        };
        let has_next_tag = parts.get(position + 3).is_some_and(|narration| {
            let tag = narration.split(['.', ',']).next().unwrap_or_default();
            has_speech_verb(tag) && count_words(tag) <= MAX_TAG_WORD_COUNT
        });
        let is_next_speaker_clear =
            !rest.trim().is_empty() || position + 2 == parts.len() || has_next_tag;
        let Some(fronted_tag) = format_fronted_tag(tag).filter(|_| {
            starts_sentence && is_next_speaker_clear && parts[position].ends_with(['?', '!'])
        }) else {
            continue;
        };
        parts[position + 1] = rest.to_owned();
        parts[position - 1].push_str(&format!("{fronted_tag}, "));
    }
    parts.join("\"")
}

pub fn has_speech_verb(text: &str) -> bool {
    text.split(' ').any(|word| SPEECH_VERBS.contains(&word))
}

/// Returns "Mia asked" for " asked Mia" and for " Mia asked".
fn format_fronted_tag(tag: &str) -> Option<String> {
    let tag = tag.trim();
    let (first_word, rest) = tag
        .split_once(' ')
        .filter(|_| count_words(tag) <= MAX_TAG_WORD_COUNT && !tag.contains([',', '!', '?']))?;
    // The full stop of "Mr." does not end a tag.
    let is_speaker = |words: &str| {
        words.starts_with("the ")
            || words.split(' ').all(|word| {
                word.starts_with(char::is_uppercase) && is_sentence_end(&format!("{word}."))
            })
    };
    if SPEECH_VERBS.contains(&first_word) && is_speaker(rest) {
        return Some(capitalize(&format!("{rest} {first_word}")));
    }
    let (speaker, verb) = tag.rsplit_once(' ')?;
    (SPEECH_VERBS.contains(&verb) && is_speaker(speaker)).then(|| capitalize(tag))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn tag_moves_before_a_question() {
        assert_eq!(
            front_speech_tags(r#""Why?" asked Mia. Bo sat."#),
            r#"Mia asked, "Why?" Bo sat."#
        );
    }

    #[test]
    fn tag_stays_between_two_speeches_of_one_speaker() {
        let text = r#""Why?" asked Mia. "I am here.""#;
        assert_eq!(front_speech_tags(text), text);
    }
}
