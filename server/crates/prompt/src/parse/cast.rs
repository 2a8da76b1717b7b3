//! Adds characters to the cast, and recognizes later mentions of them.

use crayonberry_types::Figure;

use super::{description::describe_member, discourse::Discourse, profile::create_child};
use crate::{
    CastKind, CastMember, Noun, NounClass,
    lexicon::{LEXICON, NounEntry},
    syntax::{NounPhrase, Tag, Word},
    text::{Token, capitalize_word},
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
        let is_own_child = is_offspring(phrase)
            && phrase
                .head
                .as_ref()
                .is_some_and(|head| !head.noun.is_plural);
        let index = match self.find_cast_member(phrase) {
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
        let owner_index = owner_index.filter(|owner| *owner != index && !is_offspring(phrase));
        let owner_figure = owner_index.map(|owner| self.parsed.cast[owner].figure.clone());
        let member = &mut self.parsed.cast[index];
        member.is_in_prompt = true;
        self.has_third_person_child |= member.is_child || is_offspring(phrase);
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

    pub fn push_member(&mut self, member: CastMember) -> usize {
        self.parsed.cast.push(member);
        self.parsed.cast.len() - 1
    }

    fn find_cast_member(&mut self, phrase: &NounPhrase) -> Option<usize> {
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
            if *name == self.input.child_name {
                return Some(self.add_child());
            }
            // "Grandpa Joe" is the saved person Joe, or the saved Grandpa.
            let is_meant = |member: &CastMember| {
                member.name.as_ref().is_some_and(|own_name| {
                    let is_part = name.split(' ').any(|word| word == own_name);
                    is_named(own_name) || (is_part && member.kind == CastKind::Person)
                })
            };
            let saved_index = self.saved_members.iter().position(is_meant)?;
            return Some(self.add_saved_member(saved_index));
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
        self.parsed.cast.iter().position(is_same)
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

/// "my son", "our little girl", "my twins".
fn is_offspring(phrase: &NounPhrase) -> bool {
    matches!(phrase.get_owner_pronoun(), Some("my" | "our"))
        && phrase
            .head
            .as_ref()
            .is_some_and(|head| LEXICON.is_in_set("@offspring", &head.noun.singular))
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
        modifier.token = Token::new(&species.noun.singular);
        // A "frog prince" is a frog that keeps both words.
        if species.noun.class != NounClass::Toy && species.noun.lemma != "friend" {
            let animal = head.noun.singular.clone();
            head.noun.singular = format!("{animal} {}", species.noun.singular);
            head.noun.plural = format!("{animal} {}", species.noun.plural);
        }
    }
    phrase
}

pub fn create_noun(phrase: &NounPhrase, head: &NounEntry) -> Noun {
    let modifiers = phrase.modifiers.iter().map(|word| match &word.tag {
        Tag::Noun(entry) => entry.noun.get_head().to_owned(),
        _ if word.token.has_any(&["@nationality", "@calendar"]) => {
            capitalize_word(&word.token.word)
        }
        _ => word.token.word.clone(),
    });
    let count = phrase.count.as_deref().and_then(parse_count);
    let is_superlative = |word: &Word| {
        word.tag == Tag::Adjective
            && (word.token.has_any(&["first", "last"])
                || (word.token.word.ends_with("est") && !word.token.has_any(&["best", "honest"])))
    };
    Noun {
        is_unique: head.noun.is_unique || phrase.modifiers.iter().any(is_superlative),
        modifiers: modifiers
            .filter(|word| !head.noun.singular.ends_with(&format!(" {word}")))
            .filter(|word| word != "own" || !head.noun.class.is_animate())
            .collect(),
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
