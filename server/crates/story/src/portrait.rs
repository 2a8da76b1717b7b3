//! The pages that introduce a saved character as what it is, and that take it home again.

use crayonberry_prompt::{CastKind, NounClass, find_noun};
use crayonberry_types::DetailLevel;

use crate::{
    bindings::Bindings,
    content::{Content, Portrait, Portraits, PremiseKind},
    hero_note::{HeroNote, read_note},
    plan::Plan,
    prompt_index::PromptIndex,
    storyline::Storyline,
    text::{count_words, format_list},
};

/// The most words of the note that a first page has in one sentence, at each reading level.
const MAX_DESCRIPTION_WORD_COUNTS: [usize; 3] = [6, 12, 20];
/// At the simplest level, a longer species loses its first adjectives.
const MAX_SIMPLE_SPECIES_WORD_COUNT: usize = 2;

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
    // A hero who has died, is away or is ill gets no cheerful first page.
    let is_peer = index.entities[0].has_property("child");
    let awakens = match plan.premise_kind {
        Some(PremiseKind::Alive) => is_goal,
        Some(PremiseKind::OffThePage) => true,
        _ => false,
    };
    let candidates = match hero.kind {
        _ if hero.is_child
            || (is_goal && !is_peer && plan.premise_kind.is_some_and(PremiseKind::is_concern)) =>
        {
            return None;
        }
        _ if awakens => &portraits.lifeless,
        _ if plan.bindings.is_bound("pal_is_hero") => &portraits.helper,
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

/// Returns `bindings` with the slots that `portraits.toml` lists.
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
    let mut note = read_note(index.hero_note, &content.vocabulary.habit_verbs);
    let is_person = index.prompt.cast[0].kind == CastKind::Person;
    // "A dog with one ear" is natural, but "her aunt with red hair" is not.
    let feature = (note.feature).take_if(|_| !is_person && index.level != DetailLevel::Simple);
    let species = match is_person {
        true => find_relation(index),
        false => format_species(index),
    };
    for (slot, phrase) in [
        ("hero_species", species),
        ("hero_feature", feature),
        ("hero_note", format_description(note, index)),
    ] {
        if let Some(phrase) = phrase {
            bindings.bind_phrase(slot, phrase);
        }
    }
    bindings
}

fn format_species(index: &PromptIndex) -> Option<String> {
    let mut species = index.prompt.cast[0].species.clone()?;
    while index.level == DetailLevel::Simple
        && count_words(&species.format_bare()) > MAX_SIMPLE_SPECIES_WORD_COUNT
        && !species.modifiers.is_empty()
    {
        species.modifiers.remove(0);
    }
    Some(species.format_bare())
}

/// Returns what a person is to the child, unless the name says so, as "Auntie Bo" does.
fn find_relation(index: &PromptIndex) -> Option<String> {
    let is_relative =
        |word: &str| find_noun(word).is_some_and(|noun| noun.class == NounClass::Relative);
    let species = (index.prompt.cast[0].species.as_ref())
        .filter(|species| species.class == NounClass::Relative)?;
    let is_young = !index.entities[0].has_property("grownup");
    // "Big brother" is one relation, but "tall grandpa" is a description.
    let relation = match is_young {
        true => species.format_bare(),
        false => species.singular.clone(),
    };
    (is_young || !index.entities[0].name.split(' ').any(is_relative)).then_some(relation)
}

/// Returns as much of "had a beard, told bad jokes and was always late" as the level allows.
fn format_description(note: HeroNote, index: &PromptIndex) -> Option<String> {
    let hero = &index.prompt.cast[0];
    // The introduction of a toy or a drawing already names its species.
    let species = hero
        .species
        .as_ref()
        .filter(|_| hero.kind == CastKind::Person);
    let job = species.filter(|noun| noun.class == NounClass::Person && noun.outfit.is_some());
    let predicates = [
        job.map(|job| format!("was {}", job.format_indefinite())),
        note.feature.map(|feature| format!("had {feature}")),
        note.habit,
        (note.character_trait).map(|adjective| format!("was {adjective}")),
    ];
    let max_word_count = MAX_DESCRIPTION_WORD_COUNTS[index.level as usize];
    let mut selected: Vec<String> = Vec::new();
    for predicate in predicates.into_iter().flatten() {
        if count_words(&selected.join(" and ")) + count_words(&predicate) <= max_word_count {
            selected.push(predicate);
        }
    }
    match selected.as_slice() {
        [] => None,
        // "Had a beard and glasses, and told jokes".
        [first, second] if first.contains(" and ") => Some(format!("{first}, and {second}")),
        _ => Some(format_list(&selected)),
    }
}
