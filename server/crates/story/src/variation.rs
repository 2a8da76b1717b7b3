//! Varies the wording of a page, so that one plot is never told the same way twice.

use std::collections::HashSet;

use crayonberry_types::DetailLevel;
use rand::RngExt;
use rand_chacha::ChaCha8Rng;

use crate::{
    content::Wording,
    readability::get_reading_limits,
    text::{count_words, find_phrase_starts, is_sentence_end, list_words, split_sentences},
};

const SPEECH_VERBS: [&str; 3] = ["said", "asked", "cried"];
const SENTENCE_BOUNDARY: &str = ". ";
const INVERSION_PROBABILITY: f64 = 0.4;
/// "The keeper" and "Grandpa Joe" are speakers. A longer tag says more than who spoke.
const MAX_SPEAKER_WORD_COUNT: usize = 2;

pub struct Variator<'a> {
    pub wording: &'a Wording,
    pub level: DetailLevel,
    /// No synonym replaces one of these.
    pub parent_words: &'a HashSet<String>,
    pub rng: ChaCha8Rng,
}

impl Variator<'_> {
    pub fn vary_text(&mut self, text: &str) -> String {
        let mut text = text.to_owned();
        for verb in SPEECH_VERBS {
            text = self.invert_speech_tags(&text, verb);
        }
        let wording = self.wording;
        text = self.apply_synonyms(&text, &wording.synonyms);
        if self.level != DetailLevel::Simple {
            return self.apply_synonyms(&text, &wording.older_synonyms);
        }
        text = self.apply_synonyms(&text, &wording.simple_synonyms);
        self.repeat_sounds(&text)
    }

    fn apply_synonyms(&mut self, text: &str, pairs: &[(String, String)]) -> String {
        let limits = get_reading_limits(self.level);
        // With this prefix, a synonym that starts a sentence can also start the page.
        let mut text = format!("{SENTENCE_BOUNDARY}{text}");
        for (phrase, synonym) in pairs {
            let is_lost =
                |word: &String| self.parent_words.contains(word) && !synonym.contains(word);
            if let Some(&position) = find_phrase_starts(&text, phrase).first()
                && !list_words(phrase).iter().any(is_lost)
                && self.rng.random()
            {
                let mut edited = text.clone();
                edited.replace_range(position..position + phrase.len(), synonym);
                let start = SENTENCE_BOUNDARY.len();
                if limits.allows_edit(&text[start..], &edited[start..]) {
                    text = edited;
                }
            }
        }
        text.split_off(SENTENCE_BOUNDARY.len())
    }

    /// Turns some of the tags `said Mia.` into `Mia said.`
    fn invert_speech_tags(&mut self, text: &str, verb: &str) -> String {
        let opening = format!("\" {verb} ");
        let mut parts = text.split(&opening);
        let mut output = parts.next().unwrap_or_default().to_owned();
        for part in parts {
            let tag = (part.find('.').into_iter().chain(part.find(", \"")).min())
                .map(|end| part.split_at(end))
                .filter(|(speaker, _)| is_speaker(speaker));
            match tag.filter(|_| self.rng.random_bool(INVERSION_PROBABILITY)) {
                Some((speaker, rest)) => output.push_str(&format!("\" {speaker} {verb}{rest}")),
                None => output.push_str(&format!("{opening}{part}")),
            }
        }
        output
    }

    /// "Splash!" can become "Splash, splash!", and "Tap, tap." can become "Tap, tap, tap."
    fn repeat_sounds(&mut self, text: &str) -> String {
        let mut sentences = split_sentences(text);
        for sentence in &mut sentences {
            let words = list_words(sentence);
            let is_repeatable = match words.as_slice() {
                [word] => self.wording.sounds.contains(word),
                [word, next] => {
                    word == next && sentence.contains(", ") && self.wording.sounds.contains(word)
                }
                _ => false,
            };
            if let Some(end) = sentence.rfind(['.', '!']).filter(|_| is_repeatable)
                && !sentence.contains("..")
                && self.rng.random()
            {
                sentence.insert_str(end, &format!(", {}", words[0]));
            }
        }
        let edited = sentences.join(" ");
        match get_reading_limits(self.level).allows_edit(text, &edited) {
            true => edited,
            false => text.to_owned(),
        }
    }
}

/// Tells whether `words` are a name, or "the" and a noun.
fn is_speaker(words: &str) -> bool {
    let is_name = words
        .split(' ')
        .all(|word| word.starts_with(char::is_uppercase));
    let is_title = is_name && !is_sentence_end(&format!("{words}."));
    (is_name || words.starts_with("the "))
        && !is_title
        && !words.contains([',', '"'])
        && count_words(words) <= MAX_SPEAKER_WORD_COUNT
}

#[cfg(test)]
mod tests {
    use rand::SeedableRng;

    use super::*;
    use crate::content::get_content;

    fn list_variants(text: &str, parent_words: &[&str]) -> HashSet<String> {
        let parent_words = parent_words.iter().map(|word| (*word).to_owned()).collect();
        let vary = |seed| {
            let mut variator = Variator {
                wording: &get_content().unwrap().wording,
                level: DetailLevel::Simple,
                parent_words: &parent_words,
                rng: ChaCha8Rng::seed_from_u64(seed),
            };
            variator.vary_text(text)
        };
        (0..20).map(vary).collect()
    }

    #[test]
    fn word_of_the_parent_is_never_replaced() {
        assert_eq!(list_variants("Mia laughed.", &["laughed"]).len(), 1);
    }

    #[test]
    fn title_stays_with_its_name_in_a_speech_tag() {
        assert_eq!(list_variants(r#""Go," said Mr. Fox."#, &[]).len(), 1);
    }

    #[test]
    fn sound_is_sometimes_repeated() {
        assert!(list_variants("Rustle.", &[]).contains("Rustle, rustle."));
    }
}
