//! What the parent asked to leave out.

use crayonberry_prompt::ParsedPrompt;

use crate::text::{pad_words, split_sentences};

pub struct Exclusions {
    /// Each term as lower-case words between spaces.
    padded_terms: Vec<String>,
    pub asset_ids: Vec<String>,
}

impl Exclusions {
    pub fn new(prompt: &ParsedPrompt) -> Self {
        let exclusions = prompt.exclusions.iter();
        Self {
            padded_terms: exclusions
                .clone()
                .flat_map(|exclusion| &exclusion.terms)
                .map(|term| pad_words(term))
                .collect(),
            asset_ids: exclusions
                .flat_map(|exclusion| exclusion.asset_ids.clone())
                .collect(),
        }
    }

    pub fn matches_text(&self, text: &str) -> bool {
        if self.padded_terms.is_empty() {
            return false;
        }
        let padded_text = pad_words(text);
        self.padded_terms
            .iter()
            .any(|term| padded_text.contains(term))
    }

    /// The last resort, for a word so common that every suitable plot has it.
    pub fn remove_sentences(&self, text: &str) -> String {
        let keep_sentence = |sentence: String| match self.matches_text(&sentence) {
            false => Some(sentence),
            true if sentence.matches('"').count() % 2 == 1 => Some("\"".to_owned()),
            true => None,
        };
        let sentences: Vec<String> = split_sentences(text)
            .into_iter()
            .filter_map(keep_sentence)
            .collect();
        close_quotes(&sentences.join(" "))
    }
}

/// Attaches each free-standing quotation mark to the speech that it opens or closes.
fn close_quotes(text: &str) -> String {
    let format_part = |(index, part): (usize, &str)| match index % 2 {
        0 => part.to_owned(),
        _ if part.trim().is_empty() => String::new(),
        _ => format!("\"{}\"", part.trim()),
    };
    text.split('"')
        .enumerate()
        .map(format_part)
        .collect::<String>()
        .trim()
        .to_owned()
}
