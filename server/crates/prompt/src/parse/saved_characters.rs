//! Recognizes a saved character in a description: "our dog", "her teddy", "Grandpa".

use super::discourse::{Discourse, Position, Referent};
use crate::{
    CastKind, CastMember, Noun, NounClass,
    lexicon::LEXICON,
    syntax::{NounPhrase, Word},
};

impl Discourse<'_> {
    /// The cast index of the saved character, who joins the cast here if necessary.
    pub fn add_saved_member(&mut self, saved_index: usize) -> usize {
        let member = self.saved_members[saved_index].clone();
        self.find_cast_index(&member)
            .unwrap_or_else(|| self.push_member(member))
    }

    /// The cast index of the saved character whom a phrase without a name describes.
    pub fn find_described_character(
        &mut self,
        phrase: &NounPhrase,
        position: Position,
    ) -> Option<usize> {
        let noun = &phrase.head.as_ref()?.noun;
        let is_other = |word: &Word| word.token.has_any(&["other", "new", "baby"]);
        if phrase.name.is_some() || noun.is_plural || phrase.modifiers.iter().any(is_other) {
            return None;
        }
        let is_meant = |member: &CastMember| {
            let cast_index = self.find_cast_index(member);
            let is_subject = cast_index
                .is_some_and(|index| self.subject.referents.contains(&Referent::Cast(index)));
            let is_hero = cast_index == Some(0);
            !is_subject
                && match &phrase.owner {
                    Some(owner) => {
                        self.is_child_owner(owner)
                            && (is_kind_of(member, noun)
                                || is_general_word(member, noun)
                                || (owner.pronoun.as_deref() == Some("my")
                                    && is_hero
                                    && is_parents_parent(member, noun)))
                    }
                    None if noun.class == NounClass::Relative => {
                        phrase.determiner.is_none() && is_kind_of(member, noun)
                    }
                    None => {
                        is_hero
                            && is_kind_of(member, noun)
                            && self.can_be_hero(phrase, noun, position)
                    }
                }
        };
        let candidates = self.saved_members.iter().enumerate();
        let (saved_index, _) = candidates
            .filter(|(_, member)| is_meant(member))
            .min_by_key(|(_, member)| self.find_cast_index(member).unwrap_or(usize::MAX))?;
        Some(self.add_saved_member(saved_index))
    }

    fn find_cast_index(&self, saved_member: &CastMember) -> Option<usize> {
        let mut cast = self.parsed.cast.iter();
        cast.position(|member| member.character_id == saved_member.character_id)
    }

    fn is_child_owner(&self, owner: &NounPhrase) -> bool {
        match owner.pronoun.as_deref() {
            Some("my" | "our") => true,
            Some("his" | "her" | "their") => {
                let is_present = |member: &CastMember| member.is_child && member.is_in_prompt;
                self.is_cast_empty() || self.parsed.cast.iter().any(is_present)
            }
            _ => {
                let head = owner.head.as_ref();
                owner.name.as_ref() == Some(&self.input.child_name)
                    || head.is_some_and(|head| LEXICON.is_in_set("@offspring", &head.noun.singular))
                        && owner.owner.is_some()
            }
        }
    }

    /// "the dog" is the hero unless the prompt has another dog, and "a dog" if it opens the prompt.
    fn can_be_hero(&self, phrase: &NounPhrase, noun: &Noun, position: Position) -> bool {
        let has_other = self.parsed.cast[1..]
            .iter()
            .any(|member| is_kind_of(member, noun));
        match phrase.determiner.as_deref() {
            Some("the") => !has_other,
            None | Some("a" | "an") => self.is_cast_empty() && position.get_governor().is_none(),
            _ => false,
        }
    }
}

/// "puppy" for a dog, and "Grandpa" for a grandfather.
fn is_kind_of(member: &CastMember, noun: &Noun) -> bool {
    member.species.as_ref().is_some_and(|species| {
        let has_same_picture = noun.asset_id.is_some()
            && noun.asset_id == species.asset_id
            && noun.drawn_as.is_none()
            && species.drawn_as.is_none()
            && !["animal", "pet"].contains(&noun.lemma.as_str());
        species.lemma == noun.lemma || has_same_picture
    })
}

/// The parent's "my dad" is the child's grandfather.
fn is_parents_parent(member: &CastMember, noun: &Noun) -> bool {
    let species = member.species.as_ref();
    species.is_some_and(|species| species.lemma.strip_prefix("grand") == Some(&noun.lemma))
}

/// "pet" for any pet, "teddy" for any toy, "picture" for any drawing.
fn is_general_word(member: &CastMember, noun: &Noun) -> bool {
    match member.kind {
        CastKind::Animal => noun.lemma == "pet",
        CastKind::Toy => noun.lemma == "toy" || LEXICON.is_in_set("@companion-toy", &noun.lemma),
        CastKind::Drawing => ["picture", "creature", "character"].contains(&noun.lemma.as_str()),
        _ => false,
    }
}
