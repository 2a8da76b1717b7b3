//! What the wording of a prompt says about the kind of story, beside its nouns.

use crayonberry_prompt::{Clause, ClauseKind, Tone};

use crate::{content::Structure, prompt_index::PromptIndex, storyline::Storyline};

/// Words that imply an event without being the verb of a clause.
const EVENT_WORDS: [&str; 14] = [
    "lost",
    "missing",
    "runaway",
    "stolen",
    "broken",
    "stuck",
    "vs",
    "versus",
    "chase",
    "rescue",
    "contest",
    "case of",
    "mystery",
    "party for",
];
/// Verbs that only put the hero next to a noun.
const CONTACT_VERBS: [&str; 10] = [
    "wear",
    "hug",
    "cuddle",
    "hold",
    "stroke",
    "pat",
    "tickle",
    "own",
    "play with",
    "look at",
];
const HAVE_FORMS: [&str; 5] = ["has", "have", "had", "having", "got"];
const BEDTIME_WORDS: [&str; 7] = [
    "bedtime",
    "sleepy",
    "sleep",
    "goodnight",
    "good night",
    "night night",
    "lullaby",
];
const NIGHT_WORDS: [&str; 6] = [
    "haunted",
    "night",
    "midnight",
    "nighttime",
    "spooky",
    "moonlight",
];
const RACE_WORDS: [&str; 2] = ["race", "races"];
const JOURNEY_WORDS: [&str; 5] = ["trip", "journey", "voyage", "expedition", "quest"];

/// Tells whether the prompt only names nouns, says who likes or touches them, or says what a
/// character is.
pub fn is_eventless(index: &PromptIndex, storyline: &Storyline) -> bool {
    let prompt = index.prompt;
    let is_definition = |clause: &Clause| {
        let subject = (clause.list_subject_indexes().first()).map(|index| &prompt.cast[*index]);
        let species = subject.and_then(|member| member.name.as_ref().and(member.species.as_ref()));
        clause.action == "be"
            && species.is_some_and(|noun| index.has_clause_term(clause, [&noun.singular]))
    };
    let is_static = |clause: &Clause| {
        let is_liking = clause.kind == ClauseKind::Liking && clause.action == clause.verb.base;
        // The parser reads "Zara with a kite" as "Zara has a kite".
        let is_ownership = clause.action == "have" && !index.has_phrase(&HAVE_FORMS);
        let is_contact = CONTACT_VERBS.contains(&clause.action.as_str())
            && clause.kind == ClauseKind::Event
            && clause.list_subject_indexes() == [0]
            && storyline.get_main_episode().script.is_general;
        !clause.is_negated && (is_liking || is_ownership || is_contact || is_definition(clause))
    };
    prompt.concern.is_none()
        && prompt.fictional_concern.is_none()
        && !index.has_phrase(&EVENT_WORDS)
        && (prompt.is_activity_implied || prompt.clauses.iter().all(is_static))
}

/// Returns the prompt's tone, or the one that its words suggest.
pub fn find_tone(index: &PromptIndex) -> Option<Tone> {
    (index.prompt.tone)
        .or_else(|| index.has_phrase(&BEDTIME_WORDS).then_some(Tone::Bedtime))
        .or_else(|| index.has_phrase(&NIGHT_WORDS).then_some(Tone::Mysterious))
}

pub fn is_at_night(index: &PromptIndex) -> bool {
    find_tone(index) == Some(Tone::Bedtime) || index.has_phrase(&NIGHT_WORDS)
}

/// Returns the structure of a trip or a race, when the prompt names one.
pub fn find_structure(index: &PromptIndex) -> Option<Structure> {
    (index.has_phrase(&RACE_WORDS).then_some(Structure::Contest)).or_else(|| {
        index
            .has_phrase(&JOURNEY_WORDS)
            .then_some(Structure::ThereAndBack)
    })
}
