//! Tells a child's real concern from a plot with the same words.

use super::{
    concern::{ConcernCue, ConcernSubject},
    description::is_grown_up,
};
use crate::{CastKind, CastMember, Clause, ClauseKind, ConcernKind, ParsedPrompt, Tense};

/// "Ines is scared of the dark" is a concern. "A ghost who is scared of the dark", "Granny gets new
/// glasses" and "a mermaid teaches Mia to swim" are plots.
pub fn is_real_concern(cue: &ConcernCue, parsed: &ParsedPrompt) -> bool {
    let rule = cue.rule;
    if rule.subject == ConcernSubject::Anyone {
        return cue.is_direct || !parsed.cast.iter().any(is_fictional);
    }
    let clause = find_cue_clause(cue, parsed);
    if rule.kind == ConcernKind::Fear && clause.is_none_or(|clause| clause.kind != ClauseKind::Fear)
    {
        return false;
    }
    let is_fantasy = |member: &CastMember| is_fictional(member) && !is_expected(member, cue);
    let has_fantasy = parsed.cast.iter().any(is_fantasy);
    if has_fantasy && !cue.is_direct {
        return false;
    }
    let Some(subject) = find_subject(clause, cue, parsed) else {
        return cue.has_worry || !has_fantasy;
    };
    match subject.kind {
        _ if is_fictional(subject) => false,
        CastKind::Person if is_grown_up(subject) => {
            // "Dad takes Mia to the dentist for the first time".
            let mut participants = clause.iter().flat_map(|clause| &clause.cast_indexes);
            let is_with_child = participants.any(|index| parsed.cast[*index].is_child);
            let is_allowed = match rule.subject {
                ConcernSubject::Household => has_lemma(subject, &["mother", "father", "parent"]),
                other => other == ConcernSubject::Person,
            };
            is_allowed || is_expected(subject, cue) || (is_with_child && cue.has_worry)
        }
        CastKind::Person => cue.has_worry || !has_fantasy,
        _ => cue.has_worry && cue.is_direct,
    }
}

/// The cast index of the fictional character who has the cue's worry.
pub fn find_worried_character(cue: &ConcernCue, parsed: &ParsedPrompt) -> Option<usize> {
    let index = *find_cue_clause(cue, parsed)?
        .list_subject_indexes()
        .first()?;
    (cue.has_worry && cue.is_direct && is_fictional(&parsed.cast[index])).then_some(index)
}

/// The clause that has most of the cue's words.
fn find_cue_clause<'a>(cue: &ConcernCue, parsed: &'a ParsedPrompt) -> Option<&'a Clause> {
    let count_cue_words = |clause: &Clause| {
        let mut format_mention = |index: usize| parsed.cast[index].format_reference(&parsed.cast);
        let text = clause
            .realize(Tense::Present, &mut format_mention)
            .to_lowercase();
        let verb = &clause.verb;
        let verb_forms = [&verb.base, &verb.past, &verb.gerund, &verb.third_person];
        let is_in_clause =
            |word: &&String| verb_forms.contains(word) || text.split(' ').any(|own| own == *word);
        cue.words.iter().filter(is_in_clause).count()
    };
    // In reverse, so that the earlier of two clauses wins a tie.
    let counts = parsed
        .clauses
        .iter()
        .rev()
        .map(|clause| (count_cue_words(clause), clause));
    let (_, clause) = counts
        .filter(|(count, _)| *count > 0)
        .max_by_key(|(count, _)| *count)?;
    Some(clause)
}

/// The subject of the cue's clause, the child first. In a fragment, the first character.
fn find_subject<'a>(
    clause: Option<&Clause>,
    cue: &ConcernCue,
    parsed: &'a ParsedPrompt,
) -> Option<&'a CastMember> {
    let subject_indexes = clause.map(Clause::list_subject_indexes).unwrap_or_default();
    let subjects = subject_indexes.iter().map(|index| &parsed.cast[*index]);
    let is_first_character = |member: &&CastMember| {
        member.is_in_prompt && !member.is_plural() && !is_expected(member, cue)
    };
    subjects
        .min_by_key(|member| !member.is_child)
        .or_else(|| parsed.cast.iter().find(is_first_character))
}

/// An animal, a creature or a storybook person who is neither saved nor a real pet or toy.
fn is_fictional(member: &CastMember) -> bool {
    let is_storybook_person = member.name.is_none() && member.outfit.is_some();
    (member.kind != CastKind::Person || is_storybook_person)
        && member.character_id.is_none()
        && (member.owner_index.is_none() || member.kind == CastKind::Creature)
}

/// The member is part of the concern: the dentist, the fairy who takes the pacifier.
fn is_expected(member: &CastMember, cue: &ConcernCue) -> bool {
    has_lemma(member, &cue.rule.cast) && member.character_id.is_none()
}

fn has_lemma(member: &CastMember, lemmas: &[impl AsRef<str>]) -> bool {
    let species = member.species.as_ref();
    species.is_some_and(|noun| lemmas.iter().any(|lemma| lemma.as_ref() == noun.lemma))
}
