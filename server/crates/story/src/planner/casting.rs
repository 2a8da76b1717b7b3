//! Gives the prompt's characters their parts in a plot.

use crayonberry_prompt::{CastKind, ConcernKind};
use crayonberry_types::AgeGroup;

use crate::{
    bindings::Bindings,
    content::PremiseKind,
    premise::{Premise, list_story_clauses},
    prompt_index::PromptIndex,
};

/// The lead, the pal and one buddy. More travel along only when the parent named them.
const PARTY_SIZE: usize = 3;

/// Entity indexes of the characters.
pub struct Casting {
    /// The lead first, then the pal when the prompt supplies one.
    pub party: Vec<usize>,
    /// Characters whom the party meets on the way.
    pub guests: Vec<usize>,
}

pub fn cast_characters(index: &PromptIndex, premise: &Premise, bindings: &mut Bindings) -> Casting {
    let cast = &index.prompt.cast;
    let outsider_index = find_outsider(index, premise);
    if let Some((slot, entity_index)) = outsider_index {
        bindings.bind_index(slot, entity_index);
    }
    let is_available = |cast_index: &usize| {
        Some(*cast_index) != premise.goal_index
            && outsider_index.is_none_or(|(_, outsider)| outsider != *cast_index)
    };
    let mut party = vec![if is_personal(premise.kind)
        || (premise.kind == PremiseKind::Mystery && is_available(&premise.subject_index))
    {
        premise.subject_index
    } else {
        0
    }];
    // When the hero comes alive or gets lost, the child is the one who sees it or searches.
    if premise.goal_index == Some(0) && !matches!(premise.kind, PremiseKind::Concern(_)) {
        party = vec![index.child_index];
    }
    let mut join = |entity_index: usize| {
        if !party.contains(&entity_index) {
            party.push(entity_index);
        }
    };
    if matches!(
        premise.kind,
        PremiseKind::Alive | PremiseKind::Farewell | PremiseKind::Meet
    ) {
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
    if let PremiseKind::Concern(concern) = premise.kind {
        return cast_concern(index, concern, party, is_available, bindings);
    }
    let mut others: Vec<usize> = (1..cast.len())
        .filter(|cast_index| {
            is_available(cast_index)
                && !party.contains(cast_index)
                && !is_only_quoted(index, premise, *cast_index)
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
    let mut guests = Vec::new();
    for cast_index in others {
        let member = &cast[cast_index];
        let size_limit = if member.is_plural() { 2 } else { PARTY_SIZE };
        let is_family = member.name.is_some() || member.owner_index.is_some();
        if is_family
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

/// In a concern's arc the pal is a toy or a pet, and the family stays in its own slots.
fn cast_concern(
    index: &PromptIndex,
    concern: ConcernKind,
    mut party: Vec<usize>,
    is_available: impl Fn(&usize) -> bool,
    bindings: &mut Bindings,
) -> Casting {
    let cast = &index.prompt.cast;
    // A hero who is not the one with the concern gives the arc's advice. Only a pet or a toy can
    // also share the child's pillow.
    if party.get(1) == Some(&0) {
        bindings.bind_index("critter", 0);
        bindings.bind_flag("hero_advises");
        party.truncate(
            if cast[0].kind == CastKind::Person && concern != ConcernKind::Bereavement {
                1
            } else {
                2
            },
        );
    }
    let mut grownup_slots = ["grownup", "second_grownup"].into_iter();
    for cast_index in (1..cast.len()).chain([0]).filter(is_available) {
        let member = &cast[cast_index];
        let is_grownup = matches!(
            index.entities[cast_index].get_age_group(),
            Some(AgeGroup::Adult | AgeGroup::Senior)
        );
        if is_grownup && (member.name.is_some() || member.relation.is_some()) {
            if let Some(slot) = grownup_slots.next() {
                bindings.bind_index(slot, cast_index);
            }
        } else if member.name.is_some()
            && member.kind != CastKind::Person
            && party.len() == 1
            && concern != ConcernKind::Bereavement
        {
            party.push(cast_index);
        }
    }
    Casting {
        party,
        guests: Vec::new(),
    }
}

/// Tells whether the plot is about its subject's own wish or trouble, with the hero as helper.
fn is_personal(kind: PremiseKind) -> bool {
    use PremiseKind::{
        Concern, Dwelling, Fear, Fix, Friendship, Habit, Learn, Liking, Mischief, Mission, Perform,
        Play, Role, Sleep, Sport,
    };
    matches!(
        kind,
        Concern(_)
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

/// Returns the slot and index of a character who must stay outside the party.
fn find_outsider(index: &PromptIndex, premise: &Premise) -> Option<(&'static str, usize)> {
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
    let is_outside_plot = match premise.kind {
        PremiseKind::Events => true,
        _ => is_incidental && premise.clause_index.is_some() && !is_in_main_clause,
    };
    is_outside_plot && !is_first_subject && mentions().next().is_some()
}
