//! Binds the phrases that come from the prompt's clauses.

use crayonberry_prompt::{
    Clause, ClauseKind, ConcernKind, NounClass, Segment, VerbForms, conjugate_verb,
};

use crate::{
    bindings::Bindings,
    content::PremiseKind,
    premise::{Premise, list_story_clauses},
    prompt_index::PromptIndex,
};

const MOURNING_WORDS: [&str; 9] = [
    "dies", "die", "passes", "misses", "miss", "asking", "asks", "cries", "crying",
];
const EVENT_SLOT_COUNT: usize = 5;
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
    if premise.kind == PremiseKind::Events {
        return bind_events(index, bindings);
    }
    if matches!(premise.kind, PremiseKind::Concern(_)) {
        return bind_concern_clauses(index, premise, bindings);
    }
    let clause = premise
        .clause_index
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
            bindings.bind_phrase("statement", index.format_statement(clause));
        }
        let complement = index.format_complement(clause);
        let location = complement
            .trim_start_matches("stuck ")
            .trim_start_matches("trapped ")
            .trim_start_matches("lost")
            .trim_start_matches("left ")
            .trim_start_matches("behind")
            .trim_start();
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
        if matches!(
            premise.kind,
            PremiseKind::Stuck | PremiseKind::Dwelling | PremiseKind::LeftBehind
        ) && location.contains(' ')
        {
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

/// Binds `detail` to the parent's sentences about the worry, or `pastime` to what the lead used to
/// do with someone who has died.
fn bind_concern_clauses(index: &PromptIndex, premise: &Premise, bindings: &mut Bindings) {
    let mut clauses = index
        .prompt
        .clauses
        .iter()
        .filter(|clause| clause.is_well_formed);
    if premise.kind == PremiseKind::Concern(ConcernKind::Bereavement) {
        let is_pastime = |clause: &&Clause| {
            clause.kind != ClauseKind::Background
                && !clause.is_negated
                && index.is_activity(clause)
                && !index.has_clause_phrase(clause, &MOURNING_WORDS)
        };
        if let Some(clause) = clauses.find(is_pastime) {
            let company: Vec<String> = (0..index.prompt.cast.len())
                .map(|cast_index| format!(" with {}", index.format_mention(cast_index)))
                .chain([" together".to_owned()])
                .collect();
            let task = strip_suffixes(index.format_task(clause, None), &company);
            bindings.bind_phrase("pastime", conjugate_phrase(&task, |forms| forms.past));
        }
        return;
    }
    // A concern without a subject is the child's, although the parser gives it to the hero.
    let is_misattributed =
        |clause: &Clause| premise.subject_index != 0 && clause.list_subject_indexes() == [0];
    let quoted = clauses.filter(|clause| {
        clause.kind != ClauseKind::Background
            && !index.is_implicit(clause)
            && !is_misattributed(clause)
    });
    let detail = index.format_sentences(&quoted.collect::<Vec<_>>());
    if !detail.is_empty() {
        bindings.bind_phrase("detail", detail);
    }
}

fn conjugate_phrase(task: &str, select_form: impl Fn(VerbForms) -> String) -> String {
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
    let list_company = |entity_index: &usize| {
        ["with", "and"]
            .map(|word| format!(" {word} {}", bindings.entities[*entity_index].reference))
    };
    let mut suffixes: Vec<String> = party.iter().flat_map(list_company).collect();
    for entity_index in party
        .iter()
        .filter(|entity_index| **entity_index < index.prompt.cast.len())
    {
        suffixes.push(format!(" with {}", index.format_mention(*entity_index)));
        suffixes.push(format!(
            " with the {}",
            index.entities[*entity_index].noun.format_bare()
        ));
    }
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

fn strip_suffixes(mut phrase: String, suffixes: &[String]) -> String {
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
fn format_fear(complement: &str) -> String {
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
fn format_skill_task(bindings: &Bindings) -> Option<String> {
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

/// Binds `event1` to `event5`, and `actor1`, `other1`, `thing1` and so on for their pictures.
fn bind_events(index: &PromptIndex, bindings: &mut Bindings) {
    let clauses: Vec<&Clause> = list_story_clauses(index.prompt).collect();
    let slot_count = clauses.len().min(EVENT_SLOT_COUNT);
    for slot_index in 0..slot_count {
        let group = &clauses[(slot_index * clauses.len()).div_ceil(slot_count)
            ..((slot_index + 1) * clauses.len()).div_ceil(slot_count)];
        let statements: Vec<String> = group
            .iter()
            .map(|clause| index.format_statement(clause))
            .collect();
        let number = slot_index + 1;
        bindings.bind_phrase(&format!("event{number}"), statements.join(". And "));
        bind_illustration(index, group, &number.to_string(), bindings);
    }
}

/// Binds `actor`, `other` and `thing`, each with `suffix`, to what `clauses` mention.
pub fn bind_illustration(
    index: &PromptIndex,
    clauses: &[&Clause],
    suffix: &str,
    bindings: &mut Bindings,
) {
    let mentions = clauses
        .iter()
        .flat_map(|clause| index.list_mentions(clause));
    let (characters, things): (Vec<usize>, Vec<usize>) =
        mentions.partition(|mention| index.entities[*mention].actor.is_some());
    let assignments = ["actor", "other"]
        .into_iter()
        .zip(characters)
        .chain(["thing"].into_iter().zip(things));
    for (slot, entity_index) in assignments {
        bindings.bind_index(&format!("{slot}{suffix}"), entity_index);
    }
}
