//! Gives the prompt's characters their parts in a plot.

use crayonberry_types::AgeGroup;

use crate::{
    bindings::Bindings,
    content::{Content, PremiseKind},
    premise::{Premise, find_company, list_story_clauses},
    prompt_index::PromptIndex,
};

/// The lead, the pal and one buddy. More travel along only when the parent named them.
const PARTY_SIZE: usize = 3;
const BUILDING_VERBS: [&str; 2] = ["build", "make"];
const SIGHT_VERBS: [&str; 4] = ["see", "watch", "look at", "spot"];

/// Entity indexes of the characters.
#[derive(Default)]
pub struct Casting {
    /// The lead first, then the pal when the prompt supplies one.
    pub party: Vec<usize>,
    /// Characters whom the party meets on the way.
    pub guests: Vec<usize>,
}

pub fn cast_characters(
    index: &PromptIndex,
    content: &Content,
    premise: &Premise,
    bindings: &mut Bindings,
) -> Casting {
    let cast = &index.prompt.cast;
    let outsider_index = find_outsider(index, premise);
    if let Some((slot, entity_index)) = outsider_index {
        bindings.bind_index(slot, entity_index);
    }
    let is_available = |cast_index: &usize| {
        Some(*cast_index) != premise.goal_index
            && outsider_index.is_none_or(|(_, outsider)| outsider != *cast_index)
    };
    // A character whom the prompt is about leads, unless the hero is in the prompt too.
    let is_subject_lead =
        is_personal(premise.kind) || premise.kind == PremiseKind::Mystery || !cast[0].is_in_prompt;
    let mut party = vec![if is_subject_lead && is_available(&premise.subject_index) {
        premise.subject_index
    } else {
        0
    }];
    // When the hero comes alive or gets lost, the child is the one who sees it or searches.
    if !is_available(&party[0]) {
        party = vec![index.child_index];
    }
    let mut join = |entity_index: usize| {
        if !party.contains(&entity_index) {
            party.push(entity_index);
        }
    };
    let topic = premise.get_topic(content);
    (topic.and_then(|topic| find_company(topic, premise, index)))
        .filter(|company_index| *company_index < cast.len())
        .into_iter()
        .for_each(&mut join);
    let has_owner = index.entities[premise.subject_index]
        .has_any_property(&["pet", "toy", "drawing", "grownup"]);
    if is_with_owner(premise.kind) || (topic.is_some() && has_owner) {
        let owner_index = cast[premise.subject_index].owner_index;
        join(
            owner_index
                .filter(|owner| index.is_young_person(*owner))
                .unwrap_or(index.child_index),
        );
    }
    if premise.kind == PremiseKind::Lesson {
        (0..cast.len())
            .find(|cast_index| index.entities[*cast_index].has_property("grownup"))
            .into_iter()
            .for_each(&mut join);
    }
    if matches!(premise.kind, PremiseKind::Alive | PremiseKind::Meet) {
        premise.goal_index.into_iter().for_each(&mut join);
    }
    if let Some(clause_index) = premise
        .clause_index
        .filter(|_| premise.kind == PremiseKind::Friendship)
    {
        index.prompt.clauses[clause_index]
            .cast_indexes
            .iter()
            .copied()
            .filter(|cast_index| !cast[*cast_index].is_plural())
            .for_each(&mut join);
    }
    if is_available(&0) {
        join(0);
    }
    let mut others: Vec<usize> = (1..cast.len())
        .filter(|cast_index| {
            is_available(cast_index)
                && !party.contains(cast_index)
                && !is_only_quoted(index, premise, *cast_index)
                && (topic.is_none() || !is_only_built(index, *cast_index))
        })
        .collect();
    // A creature or a grown-up makes a livelier pal than a second child, and a baby cannot talk.
    others.sort_by_key(
        |cast_index| match index.entities[*cast_index].get_age_group() {
            _ if cast[*cast_index].is_plural() => 2,
            Some(AgeGroup::Baby) => 3,
            Some(AgeGroup::Child) => 1,
            _ => 0,
        },
    );
    // A saved hero's own child is a better pal than a stranger.
    let has_named_companion = others
        .iter()
        .any(|cast_index| cast[*cast_index].name.is_some());
    if party == [0]
        && index.child_index != 0
        && !has_named_companion
        && is_available(&index.child_index)
    {
        party.push(index.child_index);
    }
    let mut guests = Vec::new();
    for cast_index in others {
        let member = &cast[cast_index];
        let size_limit = if member.is_plural() { 2 } else { PARTY_SIZE };
        let is_family = member.name.is_some() || member.owner_index.is_some();
        let is_seen = list_story_clauses(index.prompt).any(|clause| {
            SIGHT_VERBS.contains(&clause.action.as_str())
                && clause.cast_indexes.contains(&cast_index)
        });
        if is_seen && !is_family {
            guests.push(cast_index);
        } else if is_family
            || (party.len() < size_limit
                && !(member.is_plural() && premise.kind == PremiseKind::Business))
        {
            party.push(cast_index);
        } else {
            guests.push(cast_index);
        }
    }
    if party.len() == 1 && party[0] != index.child_index && is_available(&index.child_index) {
        party.push(index.child_index);
    }
    Casting { party, guests }
}

/// Tells whether the plot is about its subject's own wish or trouble, with the hero as helper.
fn is_personal(kind: PremiseKind) -> bool {
    use PremiseKind::{
        Become, Contest, Dwelling, Fear, Fix, Friendship, Gift, Habit, Learn, Lesson, Liking,
        Mischief, Mission, Perform, Play, Role, Sleep, Sport, Tooth, Topic, Transform,
    };
    is_with_owner(kind)
        || matches!(
            kind,
            Become
                | Contest
                | Gift
                | Lesson
                | Tooth
                | Topic
                | Transform
                | Dwelling
                | Fix
                | Play
                | Fear
                | Friendship
                | Habit
                | Learn
                | Liking
                | Mischief
                | Mission
                | Perform
                | Role
                | Sleep
                | Sport
        )
}

/// Tells whether the plot is about a pet, a toy, a drawing or a relative, with its child as the pal.
fn is_with_owner(kind: PremiseKind) -> bool {
    use PremiseKind::{
        Accompany, Bath, Checkup, Childhood, HomeAlone, Laundry, LeftBehind, OffThePage, Outing,
        Torn,
    };
    matches!(
        kind,
        Accompany
            | Bath
            | Checkup
            | Childhood
            | HomeAlone
            | Laundry
            | LeftBehind
            | OffThePage
            | Outing
            | Torn
    )
}

/// Returns the slot and index of a character who must stay outside the party.
fn find_outsider(index: &PromptIndex, premise: &Premise) -> Option<(&'static str, usize)> {
    let find_other = |property: &str| {
        (0..index.prompt.cast.len()).rfind(|cast_index| {
            *cast_index != premise.subject_index
                && index.entities[*cast_index].has_property(property)
        })
    };
    match premise.kind {
        PremiseKind::Gift => return Some(("recipient", find_other("person")?)),
        PremiseKind::Celebrate => {
            let honoree_index = index.find_honoree(premise.goal_index?)?;
            return (honoree_index != index.child_index).then_some(("honoree", honoree_index));
        }
        PremiseKind::Torn => return Some(("grownup", find_other("grownup")?)),
        _ => {}
    }
    let clause = &index.prompt.clauses[premise.clause_index?];
    let subject_indexes = clause.list_subject_indexes();
    let is_thief = !["be", "become", "solve", "investigate"].contains(&clause.action.as_str());
    let is_guarding = clause.action == "stop" || clause.action == "catch";
    match premise.kind {
        PremiseKind::Mystery if is_guarding => {
            let is_suspect = |cast_index: &&usize| {
                !subject_indexes.contains(cast_index)
                    && !index.prompt.cast[**cast_index].is_plural()
            };
            clause
                .cast_indexes
                .iter()
                .rfind(is_suspect)
                .map(|suspect| ("culprit", *suspect))
        }
        PremiseKind::Mystery if is_thief && premise.subject_index > 0 => {
            Some(("culprit", premise.subject_index))
        }
        PremiseKind::Deliver => {
            let is_recipient =
                |cast_index: &usize| *cast_index > 0 && !subject_indexes.contains(cast_index);
            clause
                .cast_indexes
                .iter()
                .copied()
                .find(is_recipient)
                .map(|recipient| ("recipient", recipient))
        }
        PremiseKind::Mission | PremiseKind::Play => {
            let target = index
                .find_direct_object(clause)
                .filter(|target| *target > 0)?;
            Some(("target", target))
        }
        _ => None,
    }
}

/// Tells whether an unnamed character belongs to a quoted clause, as "horses" does to "loves horses".
fn is_only_quoted(index: &PromptIndex, premise: &Premise, cast_index: usize) -> bool {
    let prompt = index.prompt;
    let is_in_main_clause = premise
        .clause_index
        .is_some_and(|main| prompt.clauses[main].cast_indexes.contains(&cast_index));
    let mentions = || {
        list_story_clauses(prompt).filter(|clause| {
            clause.cast_indexes.contains(&cast_index) && !index.is_implicit(clause)
        })
    };
    let is_first_subject = prompt
        .clauses
        .first()
        .is_some_and(|clause| clause.list_subject_indexes().contains(&cast_index));
    let member = &prompt.cast[cast_index];
    let is_incidental = member.is_plural()
        || member
            .owner_index
            .is_some_and(|owner| prompt.cast[owner].name.is_none());
    let is_outside_plot = is_incidental && premise.clause_index.is_some() && !is_in_main_clause;
    is_outside_plot && !is_first_subject && mentions().next().is_some()
}

/// Tells whether the character appears only as what someone builds, as in "builds a snowman".
fn is_only_built(index: &PromptIndex, cast_index: usize) -> bool {
    let clauses = index.prompt.clauses.iter();
    let mut mentions = (clauses.filter(|one| one.cast_indexes.contains(&cast_index))).peekable();
    mentions.peek().is_some()
        && mentions.all(|clause| {
            BUILDING_VERBS.contains(&clause.action.as_str())
                && index.find_direct_object(clause) == Some(cast_index)
        })
}
