//! The pages that introduce a saved character as what it is, and that take it home again.

use crayonberry_prompt::{CastKind, conjugate_verb};

use crate::{
    bindings::Bindings,
    content::{Content, Portrait, Portraits, PremiseKind},
    plan::Plan,
    prompt_index::PromptIndex,
    storyline::Storyline,
    text::count_words,
};

/// A longer phrase of a character's note does not fit a first page.
const MAX_NOTE_PHRASE_WORD_COUNT: usize = 7;
/// Words that start another phrase of a note.
const NOTE_BOUNDARIES: [&str; 7] = ["who", "that", "which", "but", "he", "she", "it"];
/// Words that are only true when the parent says them.
const PERSONAL_WORDS: [&str; 9] = ["i", "me", "my", "we", "us", "our", "is", "are", "when"];

/// Returns `None` when the child is the hero.
pub fn select_portrait<'a>(
    index: &PromptIndex,
    portraits: &'a Portraits,
    plan: &Plan,
    recent_passage_ids: &[String],
    variant: usize,
) -> Option<&'a Portrait> {
    let hero = &index.prompt.cast[0];
    let is_goal = plan.bindings.get_index("goal") == Some(0);
    let awakens = match plan.premise_kind {
        Some(PremiseKind::Alive) => is_goal,
        Some(PremiseKind::OffThePage) => true,
        _ => false,
    };
    let candidates = match hero.kind {
        _ if hero.is_child
            || (is_goal && plan.premise_kind.is_some_and(PremiseKind::is_concern)) =>
        {
            return None;
        }
        _ if awakens => &portraits.lifeless,
        CastKind::Toy => &portraits.toy,
        CastKind::Drawing => &portraits.drawing,
        CastKind::Person if index.entities[0].has_property("grownup") => &portraits.grownup,
        CastKind::Person => &portraits.child,
        CastKind::Animal | CastKind::Creature | CastKind::Object => &portraits.pet,
    };
    let rotation = candidates
        .iter()
        .cycle()
        .skip(variant)
        .take(candidates.len());
    rotation.min_by_key(|portrait| recent_passage_ids.contains(&portrait.introduction.id))
}

/// Returns `bindings` with `hero_species`, `hero_feature` and `hero_habit` from the hero's note.
pub fn bind_portrait(
    index: &PromptIndex,
    storyline: &Storyline,
    content: &Content,
    bindings: &Bindings,
) -> Bindings {
    let mut bindings = bindings.clone();
    let awakening = storyline
        .awakening_index
        .map(|clause_index| &index.prompt.clauses[clause_index]);
    if let Some(clause) = awakening.filter(|clause| clause.is_well_formed) {
        bindings.bind_phrase("awakening", index.format_statement(clause));
    }
    let hero = &index.prompt.cast[0];
    if let Some(species) = hero
        .species
        .as_ref()
        .map(|species| species.format_bare())
        .or(hero.relation.clone())
        // "Grandma Rose, her grandma" would say it twice.
        .filter(|species| {
            hero.kind != CastKind::Person
                || !index.entities[0].name.to_lowercase().contains(species)
        })
    {
        bindings.bind_phrase("hero_species", species);
    }
    for (slot, phrase) in read_note(index.hero_note, &content.vocabulary.habit_verbs) {
        if !bindings.is_bound(slot) {
            bindings.bind_phrase(slot, phrase);
        }
    }
    bindings
}

/// Reads "a dog with one ear who loves socks" as the feature "one ear" and the habit "loved socks".
fn read_note(note: &str, habit_verbs: &[String]) -> Vec<(&'static str, String)> {
    let find_habit = |word: &str| {
        let mut forms = habit_verbs
            .iter()
            .filter(|verb| word.get(..2) == verb.get(..2))
            .map(|verb| conjugate_verb(verb));
        forms
            .find(|forms| forms.third_person == word)
            .map(|forms| forms.past)
    };
    let mut phrases = Vec::new();
    for part in note.split([',', '.', ';', '!', '(', ')']) {
        let words: Vec<&str> = part.split_whitespace().collect();
        let lowercase: Vec<String> = words.iter().map(|word| word.to_lowercase()).collect();
        let is_boundary = |position: &usize| {
            NOTE_BOUNDARIES.contains(&lowercase[*position].as_str())
                || find_habit(&lowercase[*position]).is_some()
        };
        for (start, word) in lowercase.iter().enumerate() {
            let end = (start + 1..words.len())
                .find(is_boundary)
                .unwrap_or(words.len());
            let rest = words[start + 1..end].join(" ");
            let rest = rest.trim_end_matches(" always").trim_end_matches(" and");
            let is_usable = (1..=MAX_NOTE_PHRASE_WORD_COUNT).contains(&count_words(rest))
                && rest
                    .chars()
                    .all(|character| character.is_alphanumeric() || " -'".contains(character))
                && !lowercase[start + 1..end]
                    .iter()
                    .any(|word| PERSONAL_WORDS.contains(&word.as_str()));
            let follows_verb = lowercase[..start]
                .iter()
                .any(|earlier| find_habit(earlier).is_some());
            match find_habit(word) {
                Some(past) if is_usable && !lowercase[..start].contains(&"never".to_owned()) => {
                    phrases.push(("hero_habit", format!("{past} {rest}")))
                }
                None if is_usable && word == "with" && !follows_verb => {
                    phrases.push(("hero_feature", rest.to_owned()))
                }
                _ => {}
            }
        }
    }
    phrases
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn note_gives_a_feature_and_a_habit() {
        let phrases = read_note("a dog with one ear who loves socks", &["love".to_owned()]);
        assert_eq!(
            phrases,
            [
                ("hero_feature", "one ear".to_owned()),
                ("hero_habit", "loved socks".to_owned())
            ]
        );
    }

    #[test]
    fn phrase_in_the_first_person_is_left_out() {
        assert_eq!(read_note("loves our garden", &["love".to_owned()]), []);
    }
}
