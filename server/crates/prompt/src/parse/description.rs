//! Derives the species, role, pronouns and figure of a cast member from the words for it.

use crayonberry_types::{AgeGroup, Appearance, Figure, HairStyle, Pronouns};

use super::{cast::create_noun, profile::create_asset_figure};
use crate::{
    CastKind, CastMember, Noun, NounClass,
    lexicon::{LEXICON, NounEntry},
    syntax::NounPhrase,
};

/// Records what `phrase` says that the member is.
pub fn describe_member(member: &mut CastMember, phrase: &NounPhrase, is_own_child: bool) {
    let title = member
        .name
        .as_ref()
        .and_then(|name| name.split_once(' '))
        .map(|(title, _)| title.to_lowercase());
    // "Uncle Rafe" is an uncle, and "Fox" is a fox, but "Robin" is a child.
    let first_word = title
        .clone()
        .or(member.name.as_ref().map(|name| name.to_lowercase()))
        .filter(|word| !LEXICON.is_in_set("@given-name", word));
    let title_entry = first_word
        .and_then(|word| LEXICON.nouns.find(&word))
        .filter(|entry| {
            entry.noun.class.is_animate() && !member.is_child && member.character_id.is_none()
        });
    if let Some(title) = title.as_deref().filter(|_| member.pronouns.is_none()) {
        member.pronouns = find_gender(title);
    }
    let Some(head) = phrase
        .head
        .as_ref()
        .or(title_entry.filter(|_| member.species.is_none()))
    else {
        member
            .traits
            .extend(phrase.modifiers.iter().map(|word| word.token.word.clone()));
        if member.species.is_none()
            && title.is_some_and(|title| LEXICON.is_in_set("@abbreviation", &title))
        {
            member.figure = create_person_figure(AgeGroup::Adult, member.pronouns);
        }
        return;
    };
    let mut noun = create_noun(phrase, head);
    if is_own_child {
        member.pronouns = member.pronouns.or(find_gender(&noun.singular));
        return;
    }
    for modifier in phrase.list_modifier_nouns().map(|entry| &entry.noun) {
        if modifier.class == NounClass::Person
            && !LEXICON.is_in_set("@offspring", &modifier.singular)
        {
            member.outfit = modifier.outfit;
            member.role = Some(modifier.clone());
        } else if modifier.lemma == "friend" {
            noun.modifiers
                .retain(|word| *word != modifier.singular && word != "best");
            member.relation = Some(modifier.singular.clone());
        }
    }
    let has_identity = member.is_child
        || member.character_id.is_some()
        || member
            .species
            .as_ref()
            .is_some_and(|own| own.lemma != "friend");
    let is_job =
        noun.class == NounClass::Person && !LEXICON.is_in_set("@offspring", &noun.singular);
    if is_job
        && (has_identity
            || (member.name.is_some() && phrase.head.is_some() && head.age_group.is_none()))
        && member
            .species
            .as_ref()
            .is_none_or(|own| own.lemma != noun.lemma)
    {
        member.outfit = noun.outfit.or(member.outfit);
        member.role = Some(noun);
    } else if !has_identity || (member.character_id.is_some() && member.species.is_none()) {
        if noun.class == NounClass::Relative || member.owner_index.is_some() {
            member.relation.get_or_insert(noun.format_bare());
        }
        apply_species(member, head, noun);
    }
}

/// Sets the member's species, and the kind, pronouns and figure that follow from it.
pub fn apply_species(member: &mut CastMember, entry: &NounEntry, mut noun: Noun) {
    let is_toy = LEXICON.is_in_set("@companion-toy", &noun.lemma)
        || noun
            .modifiers
            .iter()
            .any(|word| LEXICON.is_in_set("@toy-marker", word));
    member.kind = match noun.class {
        _ if is_toy => CastKind::Toy,
        NounClass::Person | NounClass::Relative => CastKind::Person,
        NounClass::Animal => CastKind::Animal,
        NounClass::Creature => CastKind::Creature,
        NounClass::Toy => CastKind::Toy,
        _ => CastKind::Object,
    };
    member.pronouns = member
        .pronouns
        .or(find_gender(&noun.singular).filter(|_| !noun.is_plural));
    member.outfit = member.outfit.or(noun.outfit);
    member.figure = match (&noun.asset_id, member.kind) {
        (Some(asset_id), _) => create_asset_figure(asset_id),
        (None, CastKind::Person) => {
            let is_baby = noun.modifiers.iter().any(|word| word == "baby");
            let age_group = if is_baby {
                AgeGroup::Baby
            } else {
                entry.age_group.unwrap_or(AgeGroup::Adult)
            };
            create_person_figure(age_group, member.pronouns)
        }
        (None, _) if member.character_id.is_some() => member.figure.clone(),
        (None, _) => {
            noun.drawn_as = Some("a friendly made-up creature".to_owned());
            create_asset_figure("alien")
        }
    };
    member.species = Some(noun);
}

pub fn find_gender(word: &str) -> Option<Pronouns> {
    let word = word.to_lowercase();
    if LEXICON.is_in_set("@feminine", &word) {
        Some(Pronouns::She)
    } else {
        LEXICON
            .is_in_set("@masculine", &word)
            .then_some(Pronouns::He)
    }
}

pub fn create_person_figure(age_group: AgeGroup, pronouns: Option<Pronouns>) -> Figure {
    let hair_style = match (age_group, pronouns) {
        (AgeGroup::Senior, Some(Pronouns::She)) => HairStyle::Bun,
        (AgeGroup::Adult, Some(Pronouns::She)) => HairStyle::Long,
        (AgeGroup::Child, Some(Pronouns::She)) => HairStyle::Pigtails,
        _ => HairStyle::Short,
    };
    let appearance = Appearance {
        hair_style,
        has_glasses: age_group == AgeGroup::Senior,
        ..Appearance::default()
    };
    Figure::Person {
        age_group,
        appearance,
    }
}

pub fn is_grown_up(member: &CastMember) -> bool {
    matches!(
        member.figure,
        Figure::Person {
            age_group: AgeGroup::Adult | AgeGroup::Senior,
            ..
        }
    )
}
