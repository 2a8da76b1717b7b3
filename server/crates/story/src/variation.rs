//! Varies the wording of a page, so that one plot is never told the same way twice.

use rand::RngExt;
use rand_chacha::ChaCha8Rng;

use crate::{bindings::Bindings, content::Vocabulary};

const SPEAKER_SLOTS: [&str; 5] = ["lead", "pal", "confidant", "critter", "helper"];
const SPEECH_VERBS: [&str; 2] = ["said", "asked"];
const INVERSION_PROBABILITY: f64 = 0.35;

pub fn vary_wording(
    text: &str,
    bindings: &Bindings,
    vocabulary: &Vocabulary,
    rng: &mut ChaCha8Rng,
) -> String {
    let mut text = text.to_owned();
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
    for (phrase, synonym) in &vocabulary.synonyms {
        if text.contains(phrase) && rng.random() {
            text = text.replace(phrase, synonym);
        }
    }
    text
}
