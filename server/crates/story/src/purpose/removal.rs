//! Removes nouns and characters from a parsed prompt, and renumbers the references to the rest.

use crayonberry_prompt::{Noun, ParsedPrompt, Segment};

use super::format_padded_words;
use crate::{
    entity::Entity,
    text::{contains_phrase, pad_words},
};

/// Removes the objects and settings that `cut_words` name and no clause does. Returns the objects.
pub fn remove_nouns(prompt: &mut ParsedPrompt, cut_words: &str) -> Vec<Noun> {
    let remaining_words = format_padded_words(&prompt.clauses, prompt);
    let is_cut = |noun: &Noun| {
        let head = pad_words(noun.get_head());
        contains_phrase(cut_words, &[head.trim()])
            && !contains_phrase(&remaining_words, &[head.trim()])
    };
    while let Some(removed) = (prompt.settings.iter()).position(|setting| is_cut(&setting.noun)) {
        prompt.settings.remove(removed);
        for clause in &mut prompt.clauses {
            clause.setting_index = (clause.setting_index).and_then(|i| renumber(i, removed));
        }
    }
    let mut nouns = Vec::new();
    while let Some(removed) = prompt.objects.iter().position(is_cut) {
        nouns.push(prompt.objects.remove(removed));
        for clause in &mut prompt.clauses {
            renumber_all(&mut clause.object_indexes, removed);
        }
    }
    nouns
}

/// Returns `None` when the story needs the member: the hero, the child, an owner, or someone whom a
/// clause still mentions.
pub fn remove_cast_member(prompt: &mut ParsedPrompt, removed: usize) -> Option<Entity> {
    let member = &prompt.cast[removed];
    let is_needed = removed == 0
        || member.is_child
        || prompt.fictional_concern.is_some()
        || (prompt.cast.iter()).any(|other| other.owner_index == Some(removed))
        || (prompt.clauses.iter()).any(|clause| clause.cast_indexes.contains(&removed));
    if is_needed {
        return None;
    }
    let entity = match member.species.as_ref().filter(|_| member.is_plural()) {
        Some(group) => Entity {
            actor: Entity::from_cast_member(member, &prompt.cast).actor,
            introduction: group.format_definite(),
            ..Entity::from_noun(group)
        },
        None => Entity::from_cast_member(member, &prompt.cast),
    };
    prompt.cast.remove(removed);
    for member in &mut prompt.cast {
        member.owner_index = (member.owner_index).and_then(|owner| renumber(owner, removed));
    }
    for clause in &mut prompt.clauses {
        renumber_all(&mut clause.cast_indexes, removed);
        for segment in clause.subject.iter_mut().chain(&mut clause.complement) {
            if let Segment::Cast(index) | Segment::Possessive(index) = segment {
                *index = renumber(*index, removed)?;
            }
        }
    }
    Some(entity)
}

/// Returns what `index` becomes when the item at `removed` leaves its list.
fn renumber(index: usize, removed: usize) -> Option<usize> {
    (index != removed).then(|| index - usize::from(index > removed))
}

fn renumber_all(indexes: &mut Vec<usize>, removed: usize) {
    *indexes = (indexes.iter())
        .filter_map(|index| renumber(*index, removed))
        .collect();
}
