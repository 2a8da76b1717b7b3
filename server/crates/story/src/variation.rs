//! Varies the wording of a page, so that one plot is never told the same way twice.

use rand::RngExt;
use rand_chacha::ChaCha8Rng;

use crate::{
    bindings::Bindings,
    content::Vocabulary,
    entity::Entity,
    text::{capitalize, split_sentences},
};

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
/// Words that can stand before the subject of a sentence.
const CONNECTIVES: [&str; 5] = ["", "So ", "Then ", "But ", "Now "];
const INVERSION_PROBABILITY: f64 = 0.4;

pub fn vary_wording(
    text: &str,
    bindings: &Bindings,
    vocabulary: &Vocabulary,
    rng: &mut ChaCha8Rng,
) -> String {
    let mut text = text.to_owned();
    for character in SPEAKER_SLOTS
        .iter()
        .filter_map(|slot| bindings.get_entity(slot))
    {
        text = substitute_pronouns(&text, character);
    }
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

/// "Mia sat. Mia thought." becomes "Mia sat. She thought.", in narration only.
fn substitute_pronouns(text: &str, character: &Entity) -> String {
    let is_unnamed_creature =
        character.name != character.reference && character.get_age_group().is_none();
    let pronoun = match character.format("he") {
        Some(pronoun) if pronoun != character.reference => pronoun,
        _ if is_unnamed_creature => "it".to_owned(),
        _ => return text.to_owned(),
    };
    let subjects =
        CONNECTIVES.map(|connective| capitalize(&format!("{connective}{} ", character.reference)));
    let speech_tag = format!("said {}.", character.reference);
    let (mut quote_count, mut is_topic) = (0, false);
    let substitute = |sentence: String| {
        let split_subject = |(connective, subject): (&'static str, &String)| {
            Some((connective, sentence.strip_prefix(subject)?))
        };
        let is_narrated = |(_, predicate): &(&str, &str)| {
            quote_count % 2 == 0 && !predicate.starts_with("and ") && !predicate.starts_with("the ")
        };
        let parts = CONNECTIVES
            .into_iter()
            .zip(&subjects)
            .find_map(split_subject)
            .filter(is_narrated);
        let result = parts.filter(|_| is_topic).map(|(connective, predicate)| {
            capitalize(&format!("{connective}{pronoun} {predicate}"))
        });
        is_topic = parts.is_some() || sentence.ends_with(&speech_tag);
        quote_count += sentence.matches('"').count();
        result.unwrap_or(sentence)
    };
    split_sentences(text)
        .into_iter()
        .map(substitute)
        .collect::<Vec<_>>()
        .join(" ")
}
