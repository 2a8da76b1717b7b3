//! Varies the wording of a page, so that one plot is never told the same way twice.

use std::collections::HashSet;

use rand::RngExt;
use rand_chacha::ChaCha8Rng;

use crate::{
    bindings::Bindings, content::Wording, pronouns::substitute_pronouns, text::list_words,
};

const SPEECH_VERBS: [&str; 2] = ["said", "asked"];
const SENTENCE_BOUNDARY: &str = ". ";
const INVERSION_PROBABILITY: f64 = 0.4;

/// A synonym never replaces one of `parent_words`.
pub fn vary_wording(
    text: &str,
    bindings: &Bindings,
    wording: &Wording,
    parent_words: &HashSet<String>,
    rng: &mut ChaCha8Rng,
) -> String {
    let mut text = substitute_pronouns(text, bindings);
    for verb in SPEECH_VERBS {
        text = invert_speech_tags(&text, verb, bindings, rng);
    }
    // With this prefix, a synonym that starts a sentence can also start the page.
    text.insert_str(0, SENTENCE_BOUNDARY);
    for (phrase, synonym) in &wording.synonyms {
        let is_lost = |word: &String| parent_words.contains(word) && !synonym.contains(word);
        if text.contains(phrase) && rng.random() && !list_words(phrase).iter().any(is_lost) {
            text = text.replace(phrase, synonym);
        }
    }
    text.split_off(SENTENCE_BOUNDARY.len())
}

/// Turns some of the tags `said Mia.` into `Mia said.`
fn invert_speech_tags(text: &str, verb: &str, bindings: &Bindings, rng: &mut ChaCha8Rng) -> String {
    let opening = format!("\" {verb} ");
    let mut parts = text.split(&opening);
    let mut output = parts.next().unwrap_or_default().to_owned();
    for part in parts {
        let mut names = bindings
            .entities
            .iter()
            .map(|entity| entity.reference.as_str());
        let tag = names.find_map(|name| Some((name, part.strip_prefix(name)?.strip_prefix('.')?)));
        match tag.filter(|_| rng.random_bool(INVERSION_PROBABILITY)) {
            Some((name, rest)) => output.push_str(&format!("\" {name} {verb}.{rest}")),
            None => output.push_str(&format!("{opening}{part}")),
        }
    }
    output
}
