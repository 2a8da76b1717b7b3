//! Varies the wording of a page, so that one plot is never told the same way twice.

use rand::RngExt;
use rand_chacha::ChaCha8Rng;

use crate::{bindings::Bindings, content::Vocabulary, pronouns::substitute_pronouns};

const SPEAKER_SLOTS: [&str; 9] = [
    "first",
    "second",
    "third",
    "goal",
    "lead",
    "pal",
    "confidant",
    "critter",
    "helper",
];
const SPEECH_VERBS: [&str; 2] = ["said", "asked"];
const SENTENCE_BOUNDARY: &str = ". ";
const INVERSION_PROBABILITY: f64 = 0.4;

pub fn vary_wording(
    text: &str,
    bindings: &Bindings,
    vocabulary: &Vocabulary,
    rng: &mut ChaCha8Rng,
) -> String {
    let mut text = substitute_pronouns(text, bindings);
    for speaker in SPEAKER_SLOTS
        .iter()
        .filter_map(|slot| bindings.get_entity(slot))
    {
        for verb in SPEECH_VERBS {
            if rng.random_bool(INVERSION_PROBABILITY) {
                let name = &speaker.reference;
                text = text.replacen(
                    &format!("\" {verb} {name}."),
                    &format!("\" {name} {verb}."),
                    1,
                );
            }
        }
    }
    // With this prefix, a synonym that starts a sentence can also start the page.
    text.insert_str(0, SENTENCE_BOUNDARY);
    for (phrase, synonym) in &vocabulary.synonyms {
        if text.contains(phrase) && rng.random() {
            text = text.replace(phrase, synonym);
        }
    }
    text.split_off(SENTENCE_BOUNDARY.len())
}
