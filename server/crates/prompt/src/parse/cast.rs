//! Adds characters to the cast, and recognizes later mentions of them.

use crayonberry_types::{AgeGroup, Appearance, Figure, HairStyle, Pronouns};

use super::{
    discourse::Discourse,
    phrases::NounPhrase,
    profile::{create_asset_figure, create_child, create_saved_character},
    tagger::Tag,
};
use crate::{
    CastKind, CastMember, Noun, NounClass,
    lexicon::{LEXICON, NounEntry},
    text::capitalize_word,
};

impl Discourse<'_> {
    /// The child's index in the cast. The child joins it here when a saved character is the hero.
    pub fn add_child(&mut self) -> usize {
        let existing = self.parsed.cast.iter().position(|member| member.is_child);
        existing.unwrap_or_else(|| self.push_member(create_child(self.input)))
    }

    /// Returns the index of the cast member that `phrase` introduces or refers to.
    pub fn add_cast_member(&mut self, phrase: &NounPhrase, owner_index: Option<usize>) -> usize {
        let phrase = &promote_species_modifier(phrase);
        let is_own_child = is_own_child(phrase);
        let index = match self.find_cast_member(phrase, owner_index) {
            Some(index) => index,
            None if is_own_child && phrase.name.is_none() => self.add_child(),
            None => {
                let name = phrase
                    .name
                    .clone()
                    .or_else(|| self.find_address(phrase, owner_index));
                self.push_member(CastMember {
                    name,
                    ..CastMember::default()
                })
            }
        };
        let owner_index = owner_index.filter(|owner| *owner != index && !is_own_child);
        let owner_figure = owner_index.map(|owner| self.parsed.cast[owner].figure.clone());
        let member = &mut self.parsed.cast[index];
        member.is_in_prompt = true;
        member.owner_index = member.owner_index.or(owner_index);
        if member.name.is_none() {
            member.name = phrase.name.clone();
        }
        describe_member(member, phrase, is_own_child);
        // The foal's mum is a horse.
        if let Some(figure @ Figure::Asset { .. }) = owner_figure
            && member.name.is_none()
            && member
                .species
                .as_ref()
                .is_some_and(|noun| noun.class == NounClass::Relative && noun.lemma != "friend")
        {
            (member.figure, member.kind) = (figure, CastKind::Animal);
        }
        index
    }

    fn push_member(&mut self, member: CastMember) -> usize {
        self.parsed.cast.push(member);
        self.parsed.cast.len() - 1
    }

    fn find_cast_member(
        &mut self,
        phrase: &NounPhrase,
        owner_index: Option<usize>,
    ) -> Option<usize> {
        let input = self.input;
        if let Some(name) = &phrase.name {
            let is_named =
                |own_name: &String| own_name == name || own_name.ends_with(&format!(" {name}"));
            let existing = self
                .parsed
                .cast
                .iter()
                .position(|member| member.name.as_ref().is_some_and(is_named));
            if existing.is_some() {
                return existing;
            }
            if *name == input.child_name {
                return Some(self.add_child());
            }
            let saved = input
                .characters
                .iter()
                .find(|character| character.name == *name)?;
            return Some(self.push_member(create_saved_character(saved, input)));
        }
        let noun = create_noun(phrase, phrase.head.as_ref()?);
        let is_new = matches!(phrase.determiner.as_deref(), Some("a" | "an" | "another"));
        let is_same = |member: &CastMember| {
            [&member.species, &member.role]
                .into_iter()
                .flatten()
                .any(|own| {
                    // "Mama" and "Mommy" are two people.
                    let is_same_word = own.singular == noun.singular
                        || (own.lemma == noun.lemma && own.class != NounClass::Relative);
                    let is_same_description = noun.modifiers.is_empty()
                        || own.modifiers.is_empty()
                        || noun.modifiers == own.modifiers;
                    is_same_word
                        && own.is_plural == noun.is_plural
                        && is_same_description
                        && !(is_new && member.name.is_some())
                        && phrase.determiner.as_deref() != Some("another")
                })
        };
        if let Some(index) = self.parsed.cast.iter().position(is_same) {
            return Some(index);
        }
        // "her dog" is the saved dog.
        let is_childs = owner_index.is_some_and(|owner| self.parsed.cast[owner].is_child);
        let mut saved_members = input
            .characters
            .iter()
            .map(|character| create_saved_character(character, input));
        let saved_member = saved_members.find(|member| is_childs && is_same(member))?;
        Some(self.push_member(saved_member))
    }

    /// "her grandma" is called Grandma, unless she is the grandma of someone else.
    fn find_address(&self, phrase: &NounPhrase, owner_index: Option<usize>) -> Option<String> {
        let noun = &phrase.head.as_ref()?.noun;
        let is_owned_by_other = owner_index.is_some_and(|owner| {
            let member = &self.parsed.cast[owner];
            let is_named_owner = phrase
                .owner
                .as_ref()
                .is_some_and(|owner| owner.pronoun.is_none());
            member.kind != CastKind::Person
                || member.name.is_none()
                || (is_named_owner && !member.is_child)
        });
        let is_address = LEXICON.is_in_set("@address", &noun.singular.to_lowercase());
        (is_address && !noun.is_plural && phrase.determiner.is_none() && !is_owned_by_other)
            .then(|| capitalize_word(&noun.singular))
    }
}

/// "my son", "our little girl", "my 4 year old".
fn is_own_child(phrase: &NounPhrase) -> bool {
    let owner = phrase
        .owner
        .as_ref()
        .and_then(|owner| owner.pronoun.as_deref());
    matches!(owner, Some("my" | "our"))
        && phrase.head.as_ref().is_some_and(|head| {
            !head.noun.is_plural && LEXICON.is_in_set("@offspring", &head.noun.singular)
        })
}

/// In "dolphin friend" and "dragon teacher", the modifier is the species.
fn promote_species_modifier(phrase: &NounPhrase) -> NounPhrase {
    let mut phrase = phrase.clone();
    let is_species =
        |entry: &NounEntry| matches!(entry.noun.class, NounClass::Animal | NounClass::Creature);
    if let Some(head) = &mut phrase.head
        && (matches!(head.noun.class, NounClass::Person | NounClass::Relative)
            || head.noun.lemma == "toy")
        && let Some(modifier) = phrase.modifiers.last_mut()
        && let Tag::Noun(species) = &mut modifier.tag
        && is_species(species)
    {
        species.noun.is_plural = std::mem::take(&mut head.noun.is_plural);
        std::mem::swap(&mut **species, head);
        modifier.token = crate::text::Token::new(&species.noun.singular);
    }
    phrase
}

pub fn create_noun(phrase: &NounPhrase, head: &NounEntry) -> Noun {
    let modifiers = phrase.modifiers.iter().map(|word| match &word.tag {
        Tag::Noun(entry) => entry.noun.get_head().to_owned(),
        _ if word.token.has("@nationality") => capitalize_word(&word.token.word),
        _ => word.token.word.clone(),
    });
    let count = phrase.count.as_deref().and_then(parse_count);
    Noun {
        modifiers: modifiers.collect(),
        count,
        ..head.noun.clone()
    }
}

fn parse_count(number: &str) -> Option<u32> {
    const NUMERALS: [&str; 12] = [
        "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten", "eleven",
        "twelve",
    ];
    let spelled = NUMERALS
        .iter()
        .zip(1..)
        .find(|(numeral, _)| **numeral == number);
    spelled
        .map(|(_, count)| count)
        .or_else(|| number.replace(',', "").parse().ok())
}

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
            noun.modifiers.retain(|word| *word != modifier.singular);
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

fn find_gender(word: &str) -> Option<Pronouns> {
    let word = word.to_lowercase();
    if LEXICON.is_in_set("@feminine", &word) {
        Some(Pronouns::She)
    } else {
        LEXICON
            .is_in_set("@masculine", &word)
            .then_some(Pronouns::He)
    }
}

fn create_person_figure(age_group: AgeGroup, pronouns: Option<Pronouns>) -> Figure {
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
