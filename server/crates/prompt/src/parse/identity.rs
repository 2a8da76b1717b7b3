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
        let mut head = phrase.head.clone().filter(|_| phrase.name.is_none())?;
        if head.origin == NounOrigin::Unknown {
            head.noun.class = NounClass::Creature;
        }
        let subject_indexes = self.subject.list_cast_indexes();
        if !head.noun.class.is_animate() || subject_indexes.is_empty() {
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
}
