//! Cast members for the child and the saved characters.

use crayonberry_types::{
    AgeGroup, Appearance, CharacterKind, Figure, Pronouns, SavedCharacter, StoryInput,
};

use super::{
    cast::create_noun,
    description::{apply_species, create_person_figure, find_gender},
    features::{find_hair_style, list_features},
};
use crate::{
    CastKind, CastMember, NounClass,
    lexicon::NounOrigin,
    syntax::{NounPhrase, Statement, Tag, parse_statements},
    text::{Token, tokenize},
};

/// The child of `input` as a cast member.
pub fn create_child(input: &StoryInput) -> CastMember {
    let figure = match input.child_appearance == Appearance::default() {
        // No appearance was chosen, so the pronouns select the hair.
        true => create_person_figure(AgeGroup::Child, input.child_pronouns),
        false => Figure::Person {
            age_group: AgeGroup::Child,
            appearance: input.child_appearance,
        },
    };
    CastMember {
        name: Some(input.child_name.clone()),
        pronouns: input.child_pronouns,
        is_child: true,
        figure,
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
    let name = tokenize(&character.name);
    let title_pronouns = name.first().and_then(|title| find_gender(&title.word));
    let mut member = CastMember {
        name: Some(character.name.clone()),
        character_id: Some(character.id.clone()),
        pronouns: description
            .iter()
            .find_map(find_pronouns)
            .or(title_pronouns),
        figure,
        features: list_features(&description),
        ..CastMember::default()
    };
    let mut phrases = list_species_phrases(&description, character.kind, input);
    phrases.extend(list_species_phrases(&name, character.kind, input));
    // The title of "Grandpa Joe" is no noun phrase until it stands alone.
    let title = name.get(..1).unwrap_or_default();
    phrases.extend(list_species_phrases(title, character.kind, input));
    // Grandpa, "a retired teacher", is a grandfather first.
    let is_relative = |phrase: &&NounPhrase| {
        let head = phrase.head.as_ref();
        head.is_some_and(|head| {
            head.noun.class == NounClass::Relative && head.noun.lemma != "friend"
        })
    };
    if let Some(phrase) = phrases.iter().find(is_relative).or(phrases.first())
        && let Some(head) = &phrase.head
    {
        let noun = create_noun(phrase, head);
        member.relation = (noun.class == NounClass::Relative).then(|| noun.format_bare());
        apply_species(&mut member, head, noun);
    }
    if let Figure::Person { appearance, .. } = &mut member.figure {
        appearance.hair_style = find_hair_style(&description).unwrap_or(appearance.hair_style);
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

/// The phrases of `tokens` that can say what a character of this kind is.
fn list_species_phrases(
    tokens: &[Token],
    kind: CharacterKind,
    input: &StoryInput,
) -> Vec<NounPhrase> {
    let statements = parse_statements(tokens, input);
    let phrases = statements.iter().flat_map(Statement::list_phrases);
    let mut phrases: Vec<NounPhrase> = phrases.cloned().collect();
    for phrase in &mut phrases {
        // "a dinosaur toy" is a dinosaur.
        let is_generic = phrase.head.as_ref().is_some_and(|head| {
            ["toy", "picture", "plush", "plushie"].contains(&head.noun.lemma.as_str())
        });
        let modifier_noun = phrase.list_modifier_nouns().last().cloned();
        if is_generic && modifier_noun.is_some() {
            phrase.head = modifier_noun;
            phrase.modifiers.pop();
        }
        phrase.modifiers.retain(|word| {
            (matches!(word.tag, Tag::Adjective | Tag::Noun(_)) || word.token.has("and"))
                && !word.token.has_any(&["favorite", "favourite"])
        });
    }
    phrases.retain(|phrase| {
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
    });
    phrases
}
