//! Rewrites speech and its tag, or a sound and its cause, as one sentence, which raises a text's reading grade.

use crate::text::{capitalize, count_words, is_sentence_end, list_words, split_sentences};

const EXCLAMATION_VERBS: [&str; 4] = ["said", "called", "cried", "whispered"];
pub const SPEECH_VERBS: [&str; 6] = ["asked", "said", "called", "cried", "whispered", "shouted"];
/// A longer tag has more than a verb and a speaker.
const MAX_TAG_WORD_COUNT: usize = 3;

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
            has_speech_verb(narration.split('.').next().unwrap_or_default())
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

/// Adds `adverb` to a speech tag of the first of `names` that `text` mentions.
pub fn add_adverb(text: &str, names: &[&str], adverb: &str) -> String {
    let first_mention = names
        .iter()
        .filter_map(|name| Some((text.find(name)?, name)))
        .min();
    let tags = first_mention.into_iter().flat_map(|(_, name)| {
        ["said", "asked"].map(|verb| [format!("\" {verb} {name}."), format!("\" {name} {verb}.")])
    });
    match tags.flatten().find(|tag| text.contains(tag)) {
        Some(tag) => text.replacen(&tag, &format!("{} {adverb}.", tag.trim_end_matches('.')), 1),
        None => text.to_owned(),
    }
}

/// Joins each exclamation of single words, such as "Splish, splash!", to the narration before it.
pub fn join_sounds(text: &str, names: &[&str]) -> String {
    let mut sentences: Vec<String> = Vec::new();
    let mut quote_count = 0;
    for sentence in split_sentences(text) {
        let words = list_words(&sentence);
        let is_sound = quote_count % 2 == 0
            && sentence.ends_with('!')
            && words.len() <= sentence.matches(", ").count() + 1
            && !sentence.contains('"')
            && !names.iter().any(|name| sentence.contains(name));
        quote_count += sentence.matches('"').count();
        let previous = (sentences.last_mut()).filter(|previous| {
            is_sound && previous.ends_with(['.', '!']) && !previous.contains('"')
        });
        match previous {
            Some(previous) => {
                previous.pop();
                let is_also_sound = count_words(previous) <= previous.matches(", ").count() + 1;
                let joint = if is_also_sound || previous.contains(':') {
                    ","
                } else {
                    ":"
                };
                let is_shout = !sentence.contains(char::is_lowercase);
                let sound = if is_shout {
                    sentence
                } else {
                    sentence.to_lowercase()
                };
                previous.push_str(&format!("{joint} {sound}"));
            }
            None => sentences.push(sentence),
        }
    }
    sentences.join(" ")
}

fn has_speech_verb(text: &str) -> bool {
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
    fn sound_joins_the_narration_before_it() {
        assert_eq!(
            join_sounds("They tried a stick. Snap! Bo sat.", &["Bo"]),
            "They tried a stick: snap! Bo sat."
        );
    }

    #[test]
    fn tag_stays_between_two_speeches_of_one_speaker() {
        let text = r#""Why?" asked Mia. "I am here.""#;
        assert_eq!(front_speech_tags(text), text);
    }
}
