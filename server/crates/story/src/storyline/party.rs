//! Decides who goes through a storyline together. Everyone else is a stranger whom they meet.

use crayonberry_prompt::{Clause, ClauseKind, Segment};

use super::{Storyline, classification::classify_clause, is_rival};
use crate::{content::Content, premise::list_story_clauses, prompt_index::PromptIndex};

/// Verbs whose object is new to the story, and to whom nothing has happened yet.
const MEETING_VERBS: [&str; 9] = [
    "adopt", "discover", "find", "get", "help", "meet", "see", "spot", "visit",
];

/// Returns entity indexes, the lead first.
pub fn select_party(index: &PromptIndex) -> Vec<usize> {
    let prompt = index.prompt;
    // What the child likes does not make the child the lead of someone else's story.
    let has_event = list_story_clauses(prompt).any(|clause| clause.kind != ClauseKind::Liking);
    let list_clauses = || {
        list_story_clauses(prompt).filter(|clause| !has_event || clause.kind != ClauseKind::Liking)
    };
    let first_subjects = list_clauses()
        .map(Clause::list_subject_indexes)
        .find(|subjects| !subjects.is_empty())
        .unwrap_or_default();
    let is_family = |cast_index: &usize| {
        let member = &prompt.cast[*cast_index];
        member.name.is_some() || member.owner_index.is_some() || member.relation.is_some()
    };
    // "Mia's wagon breaks" happens to Mia.
    let is_about_hero_thing = |clause: &Clause| {
        clause.list_subject_indexes().is_empty() && clause.subject.contains(&Segment::Possessive(0))
    };
    // In "a peacock loses his feathers and Mia helps", the story is the peacock's.
    let is_hero_involved = list_clauses()
        .filter(|clause| clause.action != "help" || !clause.complement.is_empty())
        .any(|clause| clause.cast_indexes.contains(&0) || is_about_hero_thing(clause));
    let mut party = if is_hero_involved {
        vec![0]
    } else {
        Vec::new()
    };
    let mut join = |entity_index: usize| {
        if !party.contains(&entity_index) {
            party.push(entity_index);
        }
    };
    for subject_index in &first_subjects {
        if !is_hero_involved || first_subjects.contains(&0) || is_family(subject_index) {
            join(*subject_index);
        }
    }
    join(0);
    for cast_index in 1..prompt.cast.len() {
        let first_clause = list_clauses().find(|clause| clause.cast_indexes.contains(&cast_index));
        // With no event to meet a creature in, the first one is the pal.
        let is_only_friend = cast_index == 1 && first_subjects.is_empty();
        let is_companion =
            first_clause.map_or(is_family(&cast_index) || is_only_friend, |clause| {
                let subjects = clause.list_subject_indexes();
                (subjects.contains(&cast_index) && subjects.contains(&0))
                    || (follows_with(clause, cast_index)
                        && !index.has_clause_phrase(clause, &["friends", "share", "shares"])
                        && (is_family(&cast_index) || !prompt.cast[cast_index].is_plural()))
                    || (subjects.contains(&cast_index)
                        && is_family(&cast_index)
                        && index.entities[cast_index].has_property("person"))
                    || (clause.action == "take" && is_family(&cast_index))
                    || (subjects.contains(&cast_index)
                        && clause.action == "help"
                        && clause.complement.is_empty())
            });
        if (is_companion && !is_rival(&prompt.cast[cast_index])) || cast_index == index.child_index
        {
            join(cast_index);
        }
    }
    if party == [0] && index.child_index != 0 {
        party.push(index.child_index);
    }
    party
}

/// Returns the character in "meets a giant who has lost his glasses", whose own event has a script
/// only as an event of the party. The story is then that character's, and the hero helps.
pub fn find_stranger_lead(
    storyline: &Storyline,
    index: &PromptIndex,
    content: &Content,
) -> Option<usize> {
    let has_specific_event = |clause_index: usize| {
        let mut events = storyline.events.iter();
        events.any(|event| event.clause_indexes[0] == clause_index && !event.script.is_general)
    };
    let clauses = &index.prompt.clauses;
    (1..clauses.len()).find_map(|clause_index| {
        let clause = &clauses[clause_index];
        let [stranger_index] = clause.list_subject_indexes()[..] else {
            return None;
        };
        if storyline.party.contains(&stranger_index)
            || has_specific_event(clause_index)
            || find_met_character(&clauses[clause_index - 1], index) != Some(stranger_index)
        {
            return None;
        }
        let script = classify_clause(clause, index, &[stranger_index], content, None)?.script;
        (!script.is_minor() && !script.is_scenic).then_some(stranger_index)
    })
}

/// Tells whether the clause only says how the hero came to know the party's lead.
pub fn is_introduction(clause: &Clause, party: &[usize], index: &PromptIndex) -> bool {
    party[0] != 0 && find_met_character(clause, index) == Some(party[0])
}

fn find_met_character(clause: &Clause, index: &PromptIndex) -> Option<usize> {
    let is_character = |object: &usize| index.entities[*object].has_property("character");
    (index.find_direct_object(clause).filter(is_character))
        .filter(|_| MEETING_VERBS.contains(&clause.action.as_str()))
}

/// In "a duckling cannot find her mother", the duckling is whom the party helps, and not its lead.
pub fn remove_patients(storyline: &mut Storyline, index: &PromptIndex) {
    for event in &mut storyline.events {
        let is_patient = |goal: &usize| {
            event.script.has_character_goal
                && event.doer_index == Some(*goal)
                && ![0, index.child_index].contains(goal)
        };
        if let Some(patient_index) = event.goal_index.filter(is_patient) {
            storyline.party.retain(|member| *member != patient_index);
            event.doer_index = None;
        }
    }
}

/// "And Maren helps her" says who comes along, and not what happens.
pub fn is_bare_help(clause: &Clause, party: &[usize]) -> bool {
    let is_member =
        |segment: &Segment| matches!(segment, Segment::Cast(index) if party.contains(index));
    clause.action == "help" && (clause.subject.iter().chain(&clause.complement)).all(is_member)
}

/// Tells whether the cast member is among the names after "with".
fn follows_with(clause: &Clause, cast_index: usize) -> bool {
    let is_with = |segment: &Segment| matches!(segment, Segment::Text(text) if text.split(' ').any(|word| word == "with"));
    let mut segments = clause
        .complement
        .iter()
        .skip_while(|segment| !is_with(segment));
    segments.any(|segment| *segment == Segment::Cast(cast_index))
}
