//! Cast members for the child and the saved characters.

use crayonberry_types::{AgeGroup, CharacterKind, Figure, Pronouns, SavedCharacter, StoryInput};

use super::{
    cast::create_noun,
    description::apply_species,
    phrases::{Chunk, NounPhrase, group_phrases},
    tagger::tag_words,
};
use crate::{
    CastKind, CastMember, NounClass,
    lexicon::NounOrigin,
    text::{Token, tokenize},
};

/// The child of `input` as a cast member.
pub fn create_child(input: &StoryInput) -> CastMember {
    CastMember {
        name: Some(input.child_name.clone()),
        pronouns: input.child_pronouns,
        is_child: true,
        figure: Figure::Person {
            age_group: AgeGroup::Child,
            appearance: input.child_appearance,
        },
        ..CastMember::default()
    }
}

/// Reads what the character is from its description, or else from its name ("Teddy", "Grandpa").
pub fn create_saved_character(character: &SavedCharacter, input: &StoryInput) -> CastMember {
    let (kind, figure) = match character.kind {
        CharacterKind::Toy => (CastKind::Toy, create_asset_figure("bear")),
        CharacterKind::Pet => (CastKind::Animal, create_asset_figure("dog")),
        CharacterKind::Drawing => (CastKind::Drawing, create_asset_figure("monster")),
        CharacterKind::Person => (CastKind::Person, Figure::default()),
    };
    let description = tokenize(&character.description);
    let mut member = CastMember {
        name: Some(character.name.clone()),
        character_id: Some(character.id.clone()),
        pronouns: description.iter().find_map(find_pronouns),
        figure,
        ..CastMember::default()
    };
    let species_phrase = [description, tokenize(&character.name)]
        .iter()
        .find_map(|tokens| find_species_phrase(tokens, character.kind, input));
    if let Some(phrase) = species_phrase
        && let Some(head) = &phrase.head
    {
        apply_species(&mut member, head, create_noun(&phrase, head));
    }
    member.kind = kind;
    member
}

pub fn create_asset_figure(asset_id: &str) -> Figure {
    Figure::Asset {
        id: asset_id.to_owned(),
    }
}

fn find_pronouns(token: &Token) -> Option<Pronouns> {
    match token.word.as_str() {
        "she" => Some(Pronouns::She),
        "he" => Some(Pronouns::He),
        _ => None,
    }
}

fn find_species_phrase(
    tokens: &[Token],
    kind: CharacterKind,
    input: &StoryInput,
) -> Option<NounPhrase> {
    let chunks = group_phrases(tag_words(tokens, input));
    let mut phrases: Vec<NounPhrase> = chunks
        .iter()
        .filter_map(Chunk::get_phrase)
        .cloned()
        .collect();
    for phrase in &mut phrases {
        // "a dinosaur toy" is a dinosaur.
        let is_generic = phrase
            .head
            .as_ref()
            .is_some_and(|head| ["toy", "picture"].contains(&head.noun.lemma.as_str()));
        let modifier_noun = phrase.list_modifier_nouns().last().cloned();
        if is_generic && modifier_noun.is_some() {
            phrase.head = modifier_noun;
            phrase.modifiers.pop();
        }
        phrase.modifiers.retain(|word| {
            word.token.has_any(&["@adjective", "@noun"])
                && !word.token.has_any(&["favorite", "favourite"])
        });
    }
    phrases.into_iter().find(|phrase| {
        phrase.head.as_ref().is_some_and(|head| {
            let class = head.noun.class;
            let is_person = matches!(class, NounClass::Person | NounClass::Relative);
            let is_drawable = head.origin == NounOrigin::Curated && head.noun.asset_id.is_some();
            match kind {
                CharacterKind::Person => is_person,
                CharacterKind::Pet => matches!(class, NounClass::Animal | NounClass::Creature),
                CharacterKind::Toy | CharacterKind::Drawing => {
                    (class == NounClass::Person || is_drawable)
                        && head.noun.lemma != "picture"
                        && !head.noun.is_plural
                }
            }
        })
    })
}
