//! Applies what a predicate says that its subject is: "is a detective", "turns into a frog".

use super::{
    cast::create_noun,
    description::describe_member,
    discourse::{Discourse, Position},
    verb_group::VerbGroup,
};
use crate::{NounClass, Segment, lexicon::NounOrigin, syntax::NounPhrase};

impl Discourse<'_> {
    /// Returns the words for `phrase`, or nothing if it is no description of a character.
    pub fn describe_subject(
        &mut self,
        phrase: &NounPhrase,
        group: &VerbGroup,
    ) -> Option<Vec<Segment>> {
        if phrase.name.is_some() {
            return self.name_subject(phrase);
        }
        let mut head = phrase.head.clone()?;
        if head.origin == NounOrigin::Unknown {
            head.noun.class = NounClass::Creature;
        }
        let subject_indexes = self.subject.list_cast_indexes();
        // "Puff is a cloud" repeats what the saved character is.
        let is_own_species = subject_indexes.iter().any(|index| {
            let species = self.parsed.cast[*index].species.as_ref();
            species.is_some_and(|own| own.lemma == head.noun.lemma)
        });
        if !(head.noun.class.is_animate() || is_own_species) || subject_indexes.is_empty() {
            return None;
        }
        self.record_noun(phrase, &head);
        let noun = create_noun(phrase, &head);
        let owner = phrase.owner.as_ref();
        let owner = owner.map(|owner| self.resolve_phrase(owner, Position::After("of")));
        let segments = self.format_phrase(phrase, &noun, owner.as_ref(), Position::After("be"));
        if group.is_negated || noun.class == NounClass::Relative {
            return Some(segments);
        }
        head.noun.is_plural = false;
        let phrase = NounPhrase {
            head: Some(head.clone()),
            ..phrase.clone()
        };
        for index in subject_indexes {
            let member = &mut self.parsed.cast[index];
            let species = member.species.as_ref();
            let is_undescribed =
                species.is_none_or(|own| own.lemma == "friend") && !member.is_child;
            if noun.class == NounClass::Person || (is_undescribed && group.base == "be") {
                describe_member(member, &phrase, false);
            } else {
                member.role = Some(create_noun(&phrase, &head));
            }
        }
        Some(segments)
    }

    /// The words for "the king" in "everyone thinks he is the king", who is no further character.
    pub fn quote_role(&self, phrase: &NounPhrase) -> Option<Vec<Segment>> {
        let head = phrase
            .head
            .as_ref()
            .filter(|head| head.noun.class == NounClass::Person)?;
        let is_role =
            phrase.name.is_none() && phrase.owner.is_none() && !self.inner_subject.is_empty();
        is_role.then(|| {
            self.format_phrase(
                phrase,
                &create_noun(phrase, head),
                None,
                Position::After("be"),
            )
        })
    }

    /// "her friend is a seahorse called Pickle" is one character, and leaves nothing to tell.
    fn name_subject(&mut self, phrase: &NounPhrase) -> Option<Vec<Segment>> {
        let [index] = self.subject.list_cast_indexes()[..] else {
            return None;
        };
        let is_new_name = self
            .parsed
            .cast
            .iter()
            .all(|member| member.name != phrase.name);
        let member = &mut self.parsed.cast[index];
        if member.name.is_some() || !is_new_name || phrase.head.is_none() {
            return None;
        }
        member.name.clone_from(&phrase.name);
        describe_member(member, phrase, false);
        Some(Vec::new())
    }
}
