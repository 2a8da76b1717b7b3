//! Reads the modal, negation, adverb and verb that start a predicate.

use super::{phrases::Chunk, statements::StatementParser, tagger::Tag};
use crate::lexicon::VerbForm;

impl StatementParser<'_, '_> {
    pub fn read_verb_group(&mut self) -> VerbGroup {
        let mut group = VerbGroup::default();
        let mut modal = None;
        while let Some(word) = self.get_rest().first().and_then(Chunk::get_word) {
            let rest = &self.get_rest()[1..];
            let next = rest
                .iter()
                .find(|chunk| !chunk.is(Tag::Adverb) && !chunk.is(Tag::Negation));
            let next_verb = next.and_then(Chunk::get_verb);
            let is_negation_next = rest.first().is_some_and(|chunk| chunk.is(Tag::Negation));
            match &word.tag {
                Tag::Adverb if word.token.has("@filler-adverb") => {}
                Tag::Adverb => group.adverb = Some(word.token.word.clone()),
                Tag::Negation => group.is_negated = true,
                Tag::Modal => modal = Some(word.token.word.as_str()),
                Tag::Verb(verb)
                    if verb.base == "do"
                        && (next_verb.is_some() || is_negation_next)
                        && modal.is_none() =>
                {
                    modal = Some("do")
                }
                // "is baking" is told as "baked", except where it is yet to happen in real life.
                Tag::Verb(verb)
                    if verb.base == "be"
                        && !self.discourse.has_concern_cue
                        && next_verb.is_some_and(|next| next.form == VerbForm::Gerund)
                        && !is_going_to(rest) => {}
                Tag::Verb(verb) => {
                    group.base = verb.base.clone();
                    group.is_gerund = verb.form == VerbForm::Gerund;
                    group.is_past = verb.form == VerbForm::Past;
                    let is_passive = word.token.has("@passive-participle")
                        || verb.form == VerbForm::PastParticiple;
                    if is_passive
                        && verb.base != "be"
                        && next.is_none_or(|next| next.get_phrase().is_none())
                    {
                        group.base = "be".to_owned();
                        break;
                    }
                    self.index += 1;
                    if verb.base == "be" && is_negation_next {
                        group.is_negated = true;
                        self.index += 1;
                    }
                    break;
                }
                _ => break,
            }
            self.index += 1;
        }
        let is_denied = group.is_negated || self.has_negative_subject();
        group.is_ability = modal == Some("can") || (modal == Some("could") && is_denied);
        group.is_base_after_auxiliary = modal.is_some();
        group
    }
}

/// The words between a subject and its complement.
#[derive(Default)]
pub struct VerbGroup {
    pub base: String,
    pub adverb: Option<String>,
    pub is_ability: bool,
    pub is_negated: bool,
    /// The verb had no ending, so a later base form may be its partner: "can sing and dance".
    pub is_base_after_auxiliary: bool,
    pub is_gerund: bool,
    pub is_past: bool,
}

/// Whether a verb group starts at the first chunk.
pub fn starts_predicate(chunks: &[Chunk]) -> bool {
    let first = chunks.iter().find(|chunk| !chunk.is(Tag::Adverb));
    first.is_some_and(|chunk| chunk.get_verb().is_some() || chunk.is(Tag::Modal))
}

/// "going to be", which is a future and not a journey.
fn is_going_to(chunks: &[Chunk]) -> bool {
    matches!(chunks, [verb, to, ..] if verb.has_any(&["going"]) && to.is(Tag::Infinitive))
}
