//! Resolves pronouns to earlier mentions.

use crayonberry_types::Pronouns;

use super::discourse::{Discourse, Mention, Referent};
use crate::{CastKind, Segment};

impl Discourse<'_> {
    pub fn resolve_pronoun(&mut self, pronoun: &str, is_subject: bool) -> Mention {
        let is_parent = self.has_concern_cue && self.has_third_person_child();
        self.mentions_parent |= (is_parent && pronoun == "my")
            || (self.has_concern_cue && matches!(pronoun, "we" | "us"));
        let is_after_verb = !is_subject || (self.is_in_clause && matches!(pronoun, "he" | "she"));
        let referents = match pronoun {
            "i" | "me" if is_parent => return Mention::default(),
            "i" | "me" | "my" | "our" | "you" | "your" => vec![Referent::Cast(self.add_child())],
            "we" | "us" => self.list_group(true),
            "he" | "him" | "his" => {
                vec![self.find_gendered(Pronouns::He, pronoun == "him", is_after_verb)]
            }
            "she" | "her" => {
                vec![self.find_gendered(
                    Pronouns::She,
                    pronoun == "her" && !is_subject,
                    is_after_verb,
                )]
            }
            "they" | "their" => self.list_group(false),
            "them" => self.find_plural().into_iter().collect(),
            "it" | "its" => self.find_neuter(is_subject).into_iter().collect(),
            _ => Vec::new(),
        };
        for referent in &referents {
            if let Referent::Cast(index) = referent {
                self.parsed.cast[*index].is_in_prompt = true;
            }
        }
        let is_repeated = !is_subject
            && referents
                .iter()
                .all(|referent| self.clause_referents.contains(referent));
        if referents.is_empty()
            || (is_repeated && !["i", "me", "we", "us", "you"].contains(&pronoun))
        {
            let is_plural = matches!(pronoun, "they" | "them");
            return Mention {
                referents,
                segments: vec![Segment::Text(pronoun.to_owned())],
                is_plural,
            };
        }
        self.create_mention(referents)
    }

    /// The child has been spoken of, so "I" is not the child.
    fn has_third_person_child(&self) -> bool {
        self.parsed.cast.iter().any(|member| {
            member.is_in_prompt && member.kind == CastKind::Person && member.species.is_none()
        })
    }

    /// A subject or possessive prefers the current subject. An object ("helps him") is someone else.
    fn find_gendered(
        &mut self,
        pronouns: Pronouns,
        is_object: bool,
        is_after_verb: bool,
    ) -> Referent {
        let cast = &self.parsed.cast;
        let subjects = &self.subject.referents;
        let first_choices = self.list_antecedents(is_object);
        let candidates = || {
            first_choices
                .iter()
                .chain(subjects)
                .filter_map(|referent| match referent {
                    Referent::Cast(index) if !cast[*index].is_plural() => Some(*index),
                    _ => None,
                })
        };
        let is_compatible = |index: &usize| cast[*index].pronouns.is_none_or(|own| own == pronouns);
        let is_hero_compatible = self.parsed.cast[0]
            .pronouns
            .is_none_or(|own| own == pronouns);
        // Someone already known by these pronouns is likelier than an animal of unknown gender.
        let is_known = |index: &usize| cast[*index].pronouns == Some(pronouns);
        let is_person = |index: &usize| cast[*index].kind == CastKind::Person;
        let first_compatible = candidates().find(is_compatible);
        let known = candidates().find(is_known).filter(|_| !is_object);
        let found = first_compatible
            .filter(is_person)
            .or(known)
            .or(first_compatible);
        let index = found
            .or(is_hero_compatible.then_some(0))
            .unwrap_or_else(|| self.add_child());
        // After a verb ("asks where he is"), several candidates leave the antecedent too uncertain.
        if !is_after_verb
            || self
                .parsed
                .cast
                .iter()
                .filter(|member| member.is_in_prompt)
                .count()
                <= 1
        {
            self.parsed.cast[index].pronouns.get_or_insert(pronouns);
        }
        Referent::Cast(index)
    }

    /// Earlier mentions, most likely antecedent first.
    fn list_antecedents(&self, is_object: bool) -> Vec<Referent> {
        let subjects = &self.subject.referents;
        let others = self
            .history
            .iter()
            .rev()
            .filter(|referent| !subjects.contains(referent));
        if is_object {
            return others.copied().collect();
        }
        // The last subject can be a bystander ("Dad") while an earlier one is the topic.
        subjects.iter().chain(others).copied().collect()
    }

    /// The latest plural that is not the current subject.
    fn find_plural(&self) -> Option<Referent> {
        self.list_antecedents(true)
            .into_iter()
            .find(|referent| self.create_mention(vec![*referent]).is_plural)
    }

    /// The latest thing, animal or creature.
    fn find_neuter(&self, is_subject: bool) -> Option<Referent> {
        let is_neuter = |referent: &Referent| match *referent {
            Referent::Cast(index) => {
                let member = &self.parsed.cast[index];
                member.kind != CastKind::Person && member.pronouns.is_none() && !member.is_plural()
            }
            Referent::Object(index) => {
                let noun = &self.parsed.objects[index];
                !noun.is_plural
                    && noun.weather.is_none()
                    && (!noun.is_mass || self.parsed.objects.len() == 1)
            }
            Referent::Setting(_) => false,
        };
        // The direct object of the previous clause is likelier than a later noun of that clause.
        let previous_objects = self
            .previous_clause_referents
            .iter()
            .filter(|referent| !self.previous_subjects.contains(referent));
        let recent = self.history.iter().rev();
        previous_objects
            .chain(recent)
            .filter(|referent| is_subject || !self.subject.referents.contains(referent))
            .chain(&self.subject.referents)
            .copied()
            .find(is_neuter)
    }

    /// Who "they" or "we" are: the current plural subject, or else everyone mentioned so far.
    fn list_group(&mut self, includes_child: bool) -> Vec<Referent> {
        if self.subject.is_plural && !includes_child {
            return self.subject.referents.clone();
        }
        let child_index = includes_child.then(|| self.add_child());
        let cast = self.parsed.cast.iter().enumerate();
        let members = cast.filter(|(index, member)| {
            Some(*index) == child_index || (member.is_in_prompt && !includes_child)
        });
        let group: Vec<Referent> = members.map(|(index, _)| Referent::Cast(index)).collect();
        if group.is_empty() {
            vec![Referent::Cast(0)]
        } else {
            group
        }
    }
}
