//! Binds the phrases that come from the prompt's clauses.

use crayonberry_prompt::{
    Clause, ClauseKind, ClauseLink, NounClass, Segment, VerbForms, conjugate_verb,
};

use crate::{
    bindings::Bindings, content::PremiseKind, premise::Premise, prompt_index::PromptIndex,
};

const LOCATION_PREPOSITIONS: [&str; 10] = [
    "in", "on", "at", "up", "down", "under", "inside", "behind", "outside", "between",
];
/// Verbs that take a skill as their object without saying how it is practiced.
const VAGUE_VERBS: [&str; 10] = [
    "join", "learn", "love", "like", "enjoy", "want", "try", "start", "have", "be",
];

pub fn bind_clauses(
    index: &PromptIndex,
    premise: &Premise,
    party: &[usize],
    bindings: &mut Bindings,
) {
    if premise.kind.is_concern() {
        return;
    }
    // Leaving the page is the plot itself, and not a task within it.
    let clause = premise
        .clause_index
        .filter(|_| premise.kind != PremiseKind::OffThePage)
        .map(|clause_index| &index.prompt.clauses[clause_index]);
    let mut task = None;
    if let Some(clause) = clause {
        let suffixes = list_redundant_suffixes(index, premise, clause, party, bindings);
        task = Some(strip_suffixes(
            index.format_task(
                clause,
                premise
                    .goal_index
                    .filter(|_| premise.kind != PremiseKind::Collect),
            ),
            &suffixes,
        ));
        bindings.bind_phrase(
            "habit",
            strip_suffixes(index.format_predicate(clause), &suffixes),
        );
        // "They became friends" is how a friendship story ends, and not how it opens.
        if premise.kind != PremiseKind::Friendship || clause.kind != ClauseKind::Event {
            let later_clauses = index.prompt.clauses.iter().skip(
                premise
                    .clause_index
                    .map_or(0, |clause_index| clause_index + 1),
            );
            let dependents = later_clauses.take_while(|later| {
                later.is_well_formed && later.link.is_some_and(ClauseLink::is_dependent)
            });
            let clauses: Vec<&Clause> = [clause].into_iter().chain(dependents).collect();
            bindings.bind_phrase("statement", index.format_sentences(&clauses));
        }
        let complement = index.format_complement(clause);
        if clause.kind == ClauseKind::Lack {
            bindings.bind_flag("task_is_inability");
        }
        if ["lose", "misplace"].contains(&clause.action.as_str())
            || clause
                .complement
                .iter()
                .any(|segment| matches!(segment, Segment::Possessive(_)))
        {
            bindings.bind_flag("goal_is_owned");
        }
        let has_location = matches!(
            premise.kind,
            PremiseKind::Stuck | PremiseKind::Dwelling | PremiseKind::LeftBehind
        );
        if let Some(location) = find_location(&complement).filter(|_| has_location) {
            bindings.bind_phrase("location", location);
        }
        let first_thing = index
            .list_mentions(clause)
            .find(|mention| index.entities[*mention].actor.is_none());
        if let Some(thing_index) = first_thing.filter(|_| !bindings.is_bound("target")) {
            bindings.bind_index("target", thing_index);
        }
        if premise.kind == PremiseKind::Fear {
            let fear = if clause.kind == ClauseKind::Fear {
                format_fear(&complement)
            } else {
                complement.clone()
            };
            bindings.bind_phrase("fear", fear);
        }
    }
    let is_vague = |task: &String| {
        task.split(' ')
            .next()
            .is_some_and(|verb| VAGUE_VERBS.contains(&verb))
    };
    let task = match premise.kind {
        PremiseKind::Learn | PremiseKind::Lesson | PremiseKind::Perform | PremiseKind::Sport
            if task.as_ref().is_none_or(is_vague) =>
        {
            format_skill_task(bindings).or(task)
        }
        PremiseKind::Chase
            if clause.is_some_and(|clause| clause.list_subject_indexes().is_empty()) =>
        {
            bindings
                .get_entity("goal")
                .map(|goal| format!("catch {}", goal.reference))
        }
        _ => task,
    };
    if let Some(task) = task {
        bind_task(&task, bindings);
    }
}

pub fn conjugate_phrase(task: &str, select_form: impl Fn(VerbForms) -> String) -> String {
    let (verb, complement) = task.split_once(' ').unwrap_or((task, ""));
    format!("{} {complement}", select_form(conjugate_verb(verb)))
        .trim_end()
        .to_owned()
}

pub fn bind_task(task: &str, bindings: &mut Bindings) {
    bindings.bind_phrase("tasking", conjugate_phrase(task, |forms| forms.gerund));
    bindings.bind_phrase("tasked", conjugate_phrase(task, |forms| forms.past));
    bindings.bind_phrase("task", task);
}

/// The plot itself says who comes along and where they are.
fn list_redundant_suffixes(
    index: &PromptIndex,
    premise: &Premise,
    clause: &Clause,
    party: &[usize],
    bindings: &Bindings,
) -> Vec<String> {
    let mut suffixes = list_company_suffixes(index, party, bindings);
    let is_location = |setting_index: &usize| {
        !matches!(premise.kind, PremiseKind::Habit | PremiseKind::Dwelling)
            && bindings.get_index("setting")
                == Some(index.list_setting_indexes().start + setting_index)
    };
    if let Some(setting_index) = clause.setting_index.filter(is_location) {
        let setting = &index.prompt.settings[setting_index];
        let phrases = [setting.phrase.clone(), setting.noun.format_indefinite()];
        suffixes.extend(phrases.iter().flat_map(|phrase| {
            ["in", "on", "at"].map(|preposition| format!(" {preposition} {phrase}"))
        }));
    }
    suffixes
}

pub fn list_company_suffixes(
    index: &PromptIndex,
    party: &[usize],
    bindings: &Bindings,
) -> Vec<String> {
    let list_company = |entity_index: &usize| {
        ["with", "and"]
            .map(|word| format!(" {word} {}", bindings.entities[*entity_index].reference))
    };
    let mut suffixes: Vec<String> = party.iter().flat_map(list_company).collect();
    for entity_index in party
        .iter()
        .filter(|entity_index| **entity_index < index.prompt.cast.len())
    {
        let noun = index.entities[*entity_index].noun.format_bare();
        let mentions = ["the", "her", "his"].map(|determiner| format!("{determiner} {noun}"));
        for mention in mentions
            .into_iter()
            .chain([index.format_mention(*entity_index)])
        {
            suffixes.extend(["with", "and"].map(|word| format!(" {word} {mention}")));
        }
    }
    suffixes
}

/// "in the mud" for "stuck in the mud".
pub fn find_location(complement: &str) -> Option<String> {
    let words: Vec<&str> = complement.split(' ').collect();
    let is_start = |position: &usize| {
        let is_left_behind =
            words[*position] == "behind" && words[..*position].ends_with(&["left"]);
        LOCATION_PREPOSITIONS.contains(&words[*position]) && !is_left_behind
    };
    let start = (0..words.len().saturating_sub(1)).find(is_start)?;
    Some(words[start..].join(" "))
}

pub fn strip_suffixes(mut phrase: String, suffixes: &[String]) -> String {
    for company in suffixes
        .iter()
        .filter(|suffix| suffix.starts_with(" with "))
    {
        for preposition in [" in ", " on ", " at ", " to "] {
            phrase = phrase.replace(&format!("{company}{preposition}"), preposition);
        }
    }
    while let Some(rest) = suffixes
        .iter()
        .find_map(|suffix| phrase.strip_suffix(suffix))
    {
        phrase = rest.to_owned();
    }
    phrase
}

/// "thunder" for "scared of thunder", and "swimming" for "afraid to swim".
pub fn format_fear(complement: &str) -> String {
    let split_after = |word: &str| complement.split_once(word).map(|(_, rest)| rest);
    if let Some(noun_phrase) = split_after(" of ")
        .or(split_after(" about "))
        .or(split_after(" by "))
    {
        return noun_phrase.to_owned();
    }
    match split_after(" to ") {
        Some(infinitive) => {
            let (verb, rest) = infinitive.split_once(' ').unwrap_or((infinitive, ""));
            format!("{} {rest}", conjugate_verb(verb).gerund)
                .trim_end()
                .to_owned()
        }
        None => complement.to_owned(),
    }
}

/// "play the ukulele", "dance ballet", "go skating".
pub fn format_skill_task(bindings: &Bindings) -> Option<String> {
    let noun = &bindings.get_entity("goal")?.noun;
    let verb = bindings.get_phrase("verb")?;
    Some(match noun.class {
        NounClass::Instrument => format!("play {}", noun.format_definite()),
        _ if verb == "sing" => verb.to_owned(),
        NounClass::Pastime if noun.singular.ends_with("ing") => format!("go {}", noun.singular),
        NounClass::Pastime if noun.singular == verb => verb.to_owned(),
        NounClass::Pastime if verb == "go" => format!("play {}", noun.format_indefinite()),
        NounClass::Pastime => format!("{verb} {}", noun.format_indefinite()),
        _ => return None,
    })
}
