//! Finds the antecedent of a third-person pronoun: the most salient mention that agrees with it.

use crayonberry_types::Pronouns;

use super::discourse::{Discourse, GrammaticalRole, Occurrence, Position, Referent};
use crate::{CastKind, ClauseLink, NounClass, lexicon::LEXICON};

// Salience of a mention. The weights only matter relative to each other.
const SUBJECT_SALIENCE: i32 = 6;
const OBJECT_SALIENCE: i32 = 4;
const OTHER_SALIENCE: i32 = 1;
/// Lost for each clause since the mention.
const SALIENCE_PER_CLAUSE: i32 = 2;
/// For a character who is already known as "he" or "she".
const KNOWN_GENDER_BONUS: i32 = 4;
/// For the likelier kind: a name for "he", a thing for "it".
const KIND_BONUS: i32 = 3;
/// For the character just met, when the pronoun's clause describes someone: "and he is sad".
const NEWCOMER_BONUS: i32 = 6;
/// For an object, when the pronoun is one too: "the wind takes the hat and Mia chases it".
const PARALLEL_BONUS: i32 = 3;
/// For the subject of the pronoun's own clause: "the dragon loses his hat".
const OWN_SUBJECT_BONUS: i32 = 4;
/// Against the subject as the object of its own verb, which would be "himself".
const REFLEXIVE_PENALTY: i32 = 20;
/// A plural noun from this many clauses ago can still be "they".
const RECENT_CLAUSE_COUNT: usize = 2;

impl Discourse<'_> {
    /// Without a mention that agrees, the hero or else the child.
    pub fn find_gendered_antecedent(&mut self, pronouns: Pronouns, position: Position) -> usize {
        let cast = &self.parsed.cast;
        let agrees = |index: usize| cast[index].pronouns.is_none_or(|own| own == pronouns);
        let get_bonus = |occurrence: &Occurrence| {
            let Referent::Cast(index) = occurrence.referent else {
                return None;
            };
            let member = &cast[index];
            let is_individual = member.name.is_some() || member.kind == CastKind::Person;
            let bonus = KNOWN_GENDER_BONUS * i32::from(member.pronouns.is_some())
                + KIND_BONUS * i32::from(is_individual)
                + self.get_newcomer_bonus(occurrence, position);
            // In "first time at the dentist and he is scared", the dentist is only the occasion.
            let is_occasion = self.has_concern_cue
                && member.name.is_none()
                && occurrence.role == GrammaticalRole::Other;
            let is_collective = (member.species.as_ref()).is_some_and(|noun| {
                LEXICON.is_in_set(
                    "@collective",
                    noun.singular.rsplit(' ').next().unwrap_or_default(),
                )
            });
            (agrees(index) && !member.is_plural() && !is_occasion && !is_collective)
                .then_some(bonus)
        };
        let is_reflexive = |index| self.is_reflexive(Referent::Cast(index), position);
        match self.find_most_salient(position, get_bonus) {
            Some(Referent::Cast(index)) if !is_reflexive(index) => index,
            _ if agrees(0) && !is_reflexive(0) => 0,
            Some(Referent::Cast(index)) if cast[index].is_child || !cast[0].is_child => index,
            _ => self.add_child(),
        }
    }

    /// A thing, a place or an animal. With none mentioned, a hero who is not a person.
    pub fn find_neuter_antecedent(&self, position: Position) -> Option<Referent> {
        // "does it" is an idiom.
        if position.get_governor() == Some("do") {
            return None;
        }
        let get_bonus = |occurrence: &Occurrence| {
            let bonus = match occurrence.referent {
                Referent::Cast(index) => {
                    let member = &self.parsed.cast[index];
                    if member.kind == CastKind::Person || member.pronouns.is_some() {
                        return None;
                    }
                    KIND_BONUS
                        * (i32::from(member.kind == CastKind::Object)
                            - i32::from(member.name.is_some()))
                        + self.get_newcomer_bonus(occurrence, position)
                }
                Referent::Object(index) => match self.parsed.objects[index].class {
                    NounClass::Pastime
                    | NounClass::Material
                    | NounClass::Occasion
                    | NounClass::Abstract => 0,
                    // The sun is scenery more often than a thing that is handled.
                    _ => KIND_BONUS - i32::from(self.parsed.objects[index].is_unique),
                },
                Referent::Setting(_) if occurrence.role == GrammaticalRole::Object => {
                    1 - KIND_BONUS
                }
                Referent::Incidental(_) if occurrence.role != GrammaticalRole::Other => 0,
                Referent::Setting(_) | Referent::Incidental(_) => -KIND_BONUS,
            };
            (!self.is_plural(occurrence.referent)).then_some(bonus)
        };
        let is_hero_neuter = self.parsed.cast[0].kind != CastKind::Person;
        self.find_most_salient(position, get_bonus)
            .or(is_hero_neuter.then_some(Referent::Cast(0)))
            .filter(|referent| !self.is_reflexive(*referent, position))
    }

    /// A plural noun, a joint subject, or else the characters so far.
    pub fn find_plural_antecedents(&mut self, position: Position) -> Vec<Referent> {
        let plural = self.find_plural_noun(position);
        if let Position::After(_) = position {
            return plural.map_or_else(|| self.list_other_referents(), |referent| vec![referent]);
        }
        let subject = match self.subject.referents.is_empty() {
            true => &self.main_subject,
            false => &self.subject,
        };
        let is_subject_they = matches!(subject.list_cast_indexes()[..], [index] if self.parsed.cast[index].pronouns == Some(Pronouns::They));
        let recent_plural = plural.filter(|referent| self.is_recent(*referent));
        let characters = self.list_characters();
        match recent_plural {
            _ if is_subject_they
                && characters
                    .iter()
                    .all(|other| subject.referents.contains(other) || self.is_plural(*other)) =>
            {
                subject.referents.clone()
            }
            Some(referent) if self.explains_previous_clause(position) => vec![referent],
            _ if subject.is_plural => subject.referents.clone(),
            Some(referent @ Referent::Cast(_)) if characters.len() <= 2 => vec![referent],
            _ if characters.len() > 1 => characters,
            _ if is_subject_they => subject.referents.clone(),
            _ => match plural {
                None | Some(Referent::Incidental(_)) => self.list_default_group(),
                Some(referent) => vec![referent],
            },
        }
    }

    pub fn find_plural_noun(&self, position: Position) -> Option<Referent> {
        self.find_most_salient(position, |occurrence| {
            let referent = occurrence.referent;
            (self.is_plural(referent) && !self.is_reflexive(referent, position)).then_some(0)
        })
    }

    /// The characters who have been mentioned in a role of their own.
    pub fn list_characters(&self) -> Vec<Referent> {
        let is_only_owner = |referent: &Referent| {
            let occurrences = self
                .history
                .iter()
                .filter(|occurrence| occurrence.referent == *referent);
            let roles: Vec<GrammaticalRole> =
                occurrences.map(|occurrence| occurrence.role).collect();
            !roles.is_empty() && roles.iter().all(|role| *role == GrammaticalRole::Owner)
        };
        let cast = self.parsed.cast.iter().enumerate();
        cast.filter(|(_, member)| member.is_in_prompt)
            .map(|(index, _)| Referent::Cast(index))
            .filter(|referent| !is_only_owner(referent))
            .collect()
    }

    /// "they" with at most one character mentioned: that one and the hero, or the hero and the child.
    fn list_default_group(&mut self) -> Vec<Referent> {
        let mut group = vec![Referent::Cast(0)];
        group.extend(self.list_characters());
        group.dedup();
        if group.len() == 1 && !self.parsed.cast[0].is_child {
            group.push(Referent::Cast(self.add_child()));
        }
        group
    }

    /// "them" without a plural noun: the previous clause's objects, or the other characters.
    fn list_other_referents(&self) -> Vec<Referent> {
        let is_previous_object = |occurrence: &&Occurrence| {
            occurrence.role == GrammaticalRole::Object
                && occurrence.clause_number + 1 == self.clause_number
        };
        let occurrences = self.history.iter().filter(is_previous_object);
        let objects = occurrences.map(|occurrence| occurrence.referent).collect();
        let is_other = |referent: &Referent| !self.subject.referents.contains(referent);
        let candidates = [objects, self.list_characters()].map(|referents: Vec<Referent>| {
            referents.into_iter().filter(is_other).collect::<Vec<_>>()
        });
        let [objects, characters] = candidates;
        // "bakes 🍪 but the dog eats them" has a singular noun for several things.
        if objects.len() > 1 || matches!(objects[..], [Referent::Object(_)]) {
            objects
        } else {
            characters
        }
    }

    fn find_most_salient(
        &self,
        position: Position,
        get_bonus: impl Fn(&Occurrence) -> Option<i32>,
    ) -> Option<Referent> {
        let score_occurrence = |occurrence: &Occurrence| {
            let salience = match occurrence.role {
                GrammaticalRole::Subject => SUBJECT_SALIENCE,
                GrammaticalRole::Object => OBJECT_SALIENCE,
                GrammaticalRole::Other | GrammaticalRole::Owner => OTHER_SALIENCE,
            };
            let age = (self.clause_number - occurrence.clause_number) as i32;
            let is_reflexive = self.is_reflexive(occurrence.referent, position);
            let is_parallel = occurrence.role == GrammaticalRole::Object
                && (position.get_governor().is_some()
                    || position == Position::EmbeddedSubject("where"));
            let actors = match position == Position::Owner && !self.inner_subject.is_empty() {
                true => &self.inner_subject,
                false => &self.subject.referents,
            };
            let is_own_subject = self.is_in_clause && actors.contains(&occurrence.referent);
            let score = salience
                + OWN_SUBJECT_BONUS
                    * i32::from(
                        is_own_subject
                            && matches!(
                                position,
                                Position::Owner | Position::Inner("to" | "with" | "for")
                            ),
                    )
                + PARALLEL_BONUS * i32::from(is_parallel)
                + get_bonus(occurrence)?
                - SALIENCE_PER_CLAUSE * age
                - REFLEXIVE_PENALTY * i32::from(is_reflexive);
            Some((score, occurrence.referent))
        };
        // In reverse, so that the earlier of two mentions wins a tie.
        let scores = self.history.iter().rev().filter_map(score_occurrence);
        let (_, referent) = scores.max_by_key(|(score, _)| *score)?;
        Some(referent)
    }

    /// Whether the pronoun would be the subject's own object: "helps him", unlike "behind him".
    fn is_reflexive(&self, referent: Referent, position: Position) -> bool {
        let has_object = self.clause_referents.len() > self.subject.referents.len();
        let is_exclusive = match position {
            Position::After("with") => !has_object,
            Position::After(_) => !position.follows_set("@spatial"),
            Position::EmbeddedSubject(word) => word == "where" && self.list_characters().len() > 1,
            _ => false,
        };
        let is_inner_object =
            matches!(position, Position::Inner(_)) && !position.follows_set("@spatial");
        (is_inner_object && self.inner_subject.contains(&referent))
            || (is_exclusive && self.subject.referents.contains(&referent))
    }

    fn get_newcomer_bonus(&self, occurrence: &Occurrence, position: Position) -> i32 {
        let mut occurrences = self.history.iter();
        let is_newcomer = occurrence.role != GrammaticalRole::Subject
            && occurrence.clause_number + 1 == self.clause_number
            && occurrences.all(|other| {
                other.referent != occurrence.referent
                    || other.clause_number == occurrence.clause_number
            });
        let is_described = matches!(position, Position::Subject { .. })
            && self.is_stative
            && matches!(
                self.link,
                None | Some(ClauseLink::And | ClauseLink::But | ClauseLink::SoThat)
            )
            && occurrence.role == GrammaticalRole::Object;
        NEWCOMER_BONUS * i32::from(is_newcomer && is_described)
    }

    /// "builds a bridge for the mice so that they can cross", "bakes buns but they are flat".
    fn explains_previous_clause(&self, position: Position) -> bool {
        matches!(position, Position::Subject { .. })
            && self.is_stative
            && !self.main_subject.is_plural
    }

    fn is_recent(&self, referent: Referent) -> bool {
        self.history.iter().any(|occurrence| {
            occurrence.referent == referent
                && occurrence.clause_number + RECENT_CLAUSE_COUNT >= self.clause_number
        })
    }
}
