//! Reads the modal, negation, adverb and verb that start a predicate.

use super::discourse::Mention;
use crate::{
    lexicon::VerbForm,
    syntax::{Part, Tag, Word},
};

/// The words between a subject and its complement.
#[derive(Default)]
pub struct VerbGroup {
    pub base: String,
    pub adverb: Option<String>,
    pub is_ability: bool,
    pub is_negated: bool,
}

/// Returns the group and the parts after it. "is baking" and "has baked" become "bake".
/// `keeps_progressive` is for what is yet to happen in real life: "is starting school".
pub fn read_verb_group<'a>(
    parts: &'a [Part],
    subject: &Mention,
    keeps_progressive: bool,
) -> (VerbGroup, &'a [Part]) {
    let mut group = VerbGroup::default();
    let first_word = parts.first().and_then(Part::get_word);
    if keeps_progressive
        && first_word
            .is_some_and(|word| word.has_verb_form(VerbForm::Gerund) && !word.token.has("@be"))
    {
        group.base = "be".to_owned();
        return (group, parts);
    }
    let mut modal = None;
    let mut rest = parts;
    while let [Part::Word(word), following @ ..] = rest {
        rest = following;
        match &word.tag {
            Tag::Modal => modal = Some(word.token.word.as_str()),
            Tag::Verb(_) if is_auxiliary(word, rest, keeps_progressive) => {}
            Tag::Verb(verb) => {
                group.base.clone_from(&verb.base);
                break;
            }
            _ if word.token.word == "not" => group.is_negated = true,
            _ if word.token.has("@filler-adverb") => {}
            _ => group.adverb = Some(word.token.word.clone()),
        }
    }
    if group.base == "be"
        && let [negation, following @ ..] = rest
        && negation.has_any(&["not"])
    {
        (group.is_negated, rest) = (true, following);
    }
    let is_denied = group.is_negated || subject.is_negative();
    group.is_ability = modal == Some("can") || (modal == Some("could") && is_denied);
    (group, rest)
}

fn is_auxiliary(word: &Word, following: &[Part], keeps_progressive: bool) -> bool {
    let is_modifier = |part: &&Part| {
        part.has_any(&["not"]) || part.get_word().is_some_and(|word| word.tag == Tag::Adverb)
    };
    let modifier_count = following.iter().take_while(is_modifier).count();
    let (modifiers, rest) = following.split_at(modifier_count);
    let Some(next) = rest.first().and_then(Part::get_word) else {
        return false;
    };
    if word.token.has("@do") {
        next.has_verb_form(VerbForm::Base)
    } else if word.token.has("@have") {
        // "has never seen snow" is not "never saw snow", nor "has been to" "was to".
        let is_experience = modifiers
            .iter()
            .any(|part| part.has_any(&["never", "always"]))
            || matches!(rest, [been, to, ..] if been.has_any(&["been"]) && to.has_any(&["to"]));
        next.has_verb_form(VerbForm::PastParticiple) && !is_experience
    } else {
        let is_future = next.token.word == "going" && rest.get(2).is_some_and(Part::is_verb);
        word.token.has("@be")
            && next.has_verb_form(VerbForm::Gerund)
            && !keeps_progressive
            && !is_future
    }
}
