//! The specific premises that a clause's situation, verb or nouns suggest.

use crayonberry_prompt::{CastKind, ClauseKind, NounClass};

use super::{Classifier, Reading};
use crate::{
    content::PremiseKind as Kind,
    entity::{Entity, is_portable},
    premise::{get_role_kind, get_skill_kind},
};

impl Classifier<'_> {
    /// Reads the state that a character is in, whatever the verb.
    pub(super) fn read_situation(&self) -> Option<Reading> {
        let kind = self.clause.kind;
        // The child can do the rescuing when the hero is a pet, a toy or a drawing.
        let can_need_help = |subject_index: &usize| {
            *subject_index > 0 || self.index.prompt.cast[0].kind != CastKind::Person
        };
        let other_subject_index = self.subject_index.filter(can_need_help);
        let is_other_in_state = |states: &[&str]| {
            other_subject_index.is_some()
                && self.has_action(&["be", "get", "go"])
                && self.has_word(states)
        };
        let is_wanted = matches!(kind, ClauseKind::Lack | ClauseKind::Goal)
            || self.has_action(&["make", "become", "find"]);
        let seeks_friend = is_wanted && self.has_word(&["friend", "friends"]);
        let role = self
            .subject_index
            .and_then(|subject_index| self.index.prompt.cast[subject_index].role.as_ref());
        if kind == ClauseKind::Fear && self.subject_index.is_none() {
            None
        } else if kind == ClauseKind::Fear {
            self.has_word(&["of", "about", "by", "to"])
                .then_some((Kind::Fear, self.object_index))
        } else if ["hate", "dislike"].contains(&self.clause.verb.base.as_str())
            || (self.has_action(&["like"]) && self.clause.is_negated)
        {
            Some((
                Kind::Fear,
                self.object_index.filter(|_| {
                    self.words
                        .first()
                        .is_some_and(|word| !word.ends_with("ing"))
                }),
            ))
        } else if self.has_action(&["cheer up", "cheer", "comfort"])
            && self
                .get_object()
                .is_some_and(|object| object.actor.is_some())
        {
            Some((Kind::Unwell, self.object_index))
        } else if other_subject_index.is_some()
            && self.has_action(&["be", "get", "feel", "have", "catch"])
            && self.has_word(&[
                "sick",
                "ill",
                "poorly",
                "unwell",
                "sad",
                "flu",
                "chickenpox",
            ])
        {
            Some((Kind::Unwell, other_subject_index))
        } else if seeks_friend || self.has_word(&["lonely"]) {
            Some((Kind::Friendship, None))
        } else if is_other_in_state(&["stuck", "trapped"]) {
            Some((Kind::Stuck, other_subject_index))
        } else if let Some(host_index) = self.find_host() {
            Some((Kind::Visit, Some(host_index)))
        } else if let Some(reading) = self.read_wonder() {
            Some(reading)
        } else if is_other_in_state(&["lost"])
            && other_subject_index.is_some_and(|subject_index| {
                self.index.entities[subject_index].get_age_group().is_some()
            })
        {
            // A lost person is on the journey, and is not hiding behind a bush.
            let destination_index = self.find_mention(|noun| !is_portable(noun));
            Some(destination_index.map_or((Kind::Explore, None), |_| {
                (Kind::Journey, destination_index)
            }))
        } else if is_other_in_state(&["lost", "left", "missing"])
            || (other_subject_index.is_some_and(|subject_index| subject_index > 0)
                && self.has_action(&["run away", "go missing", "escape"]))
        {
            Some((Kind::Lost, other_subject_index))
        } else if self.has_action(&["fall", "go", "get"])
            && self.has_word(&["asleep", "bed", "sleep"])
        {
            Some((Kind::Sleep, None))
        } else if self.has_action(&["oversleep"]) && other_subject_index.is_some() {
            Some((Kind::Wake, other_subject_index))
        } else if self.has_action(&["live"])
            && other_subject_index.is_some()
            && self.has_word(&["in", "on", "under", "inside", "at"])
        {
            Some((Kind::Dwelling, None))
        } else {
            role.filter(|role| {
                role.class != NounClass::Animal && self.has_action(&["be", "become"])
            })
            .map(|role| {
                (
                    get_role_kind(role),
                    self.index
                        .find_object(is_portable)
                        .filter(|_| get_role_kind(role) == Kind::Mystery),
                )
            })
        }
    }

    /// Returns the person in "flies on a plane to visit Nana".
    fn find_host(&self) -> Option<usize> {
        let subject_indexes = self.clause.list_subject_indexes();
        let is_host = |cast_index: &usize| {
            *cast_index > 0
                && !subject_indexes.contains(cast_index)
                && self.index.entities[*cast_index].get_age_group().is_some()
        };
        self.clause
            .cast_indexes
            .iter()
            .copied()
            .find(is_host)
            .filter(|_| self.has_word(&["visit"]))
    }

    /// Reads a thing that comes alive, runs away or is stolen.
    fn read_wonder(&self) -> Option<Reading> {
        let is_alive = self.has_action(&["come alive", "come to life"])
            || (self.has_action(&["come"]) && self.has_word(&["alive", "life"]));
        let has_run_away = self.subject_index.is_none()
            && (self.clause.action.ends_with(" away") || self.has_word(&["away"]));
        let leaves_picture =
            self.has_action(&["escape", "jump out", "climb out", "step out", "come out"])
                && self.has_word(&["drawing", "picture", "page", "paper"]);
        if is_alive || leaves_picture {
            // In "he comes to life", the pronoun can resolve to the child, who is alive already.
            let cast = &self.index.prompt.cast;
            let mut candidates = self.subject_index.into_iter().chain(0..cast.len());
            candidates
                .find(|cast_index| cast[*cast_index].kind != CastKind::Person)
                .map(|cast_index| (Kind::Alive, Some(cast_index)))
        } else if has_run_away {
            self.find_mention(is_portable)
                .map(|thing_index| (Kind::Chase, Some(thing_index)))
        } else {
            (self.has_word(&["stealing"])
                || (self.subject_index.is_none() && self.has_word(&["missing"])))
            .then(|| (Kind::Mystery, self.find_mention(is_portable)))
        }
    }

    pub(super) fn read_verb(&self) -> Option<Reading> {
        let find_vehicle = || self.find_mention(|noun| noun.class == NounClass::Vehicle);
        let vocabulary = &self.content.vocabulary;
        let bare_verb = self
            .clause
            .action
            .strip_suffix(" up")
            .or(self.clause.action.strip_suffix(" back"));
        match vocabulary
            .find_premise(&self.clause.action)
            .or_else(|| vocabulary.find_premise(bare_verb?))
        {
            Some(kind @ (Kind::Sleep | Kind::Explore)) => Some((kind, None)),
            _ if self.is_learning() => Some((Kind::Learn, self.find_skill().or(self.object_index))),
            Some(Kind::Mystery)
                if self.has_action(&["steal", "swipe"]) && self.subject_index.is_some() =>
            {
                self.find_mention(is_portable)
                    .map(|loot_index| (Kind::Mischief, Some(loot_index)))
            }
            Some(Kind::Sport)
                if self.has_word(&["contest", "competition"]) && self.find_skill().is_none() =>
            {
                Some((Kind::Mission, None))
            }
            Some(Kind::Mystery) if self.has_action(&["take"]) && self.subject_index.is_some() => {
                None
            }
            Some(Kind::Mystery) => Some((
                Kind::Mystery,
                self.find_mention(is_portable)
                    .or(self.index.find_object(is_portable)),
            )),
            Some(Kind::Deliver) => self
                .find_mention(|noun| is_portable(noun) || noun.class == NounClass::Abstract)
                .map(|parcel_index| (Kind::Deliver, Some(parcel_index))),
            Some(Kind::Ride) if self.has_action(&["race"]) => {
                let vehicle_index = self
                    .index
                    .find_object(|noun| noun.class == NounClass::Vehicle);
                Some((
                    if vehicle_index.is_some() {
                        Kind::Ride
                    } else {
                        Kind::Sport
                    },
                    vehicle_index,
                ))
            }
            Some(Kind::Ride)
                if self.has_action(&["ride"])
                    && self.get_object().is_some_and(|mount| mount.actor.is_some()) =>
            {
                Some((Kind::Explore, None))
            }
            Some(Kind::Ride) => {
                // A bathtub that is sailed is a vehicle.
                let is_ridden = |_: &usize| {
                    self.has_action(&["sail", "row", "paddle", "drive"])
                        && self
                            .get_object()
                            .is_some_and(|object| object.has_any_property(&["portable", "thing"]))
                };
                let vehicle_index = find_vehicle().or(self.object_index.filter(is_ridden));
                vehicle_index.map(|vehicle_index| (Kind::Ride, Some(vehicle_index)))
            }
            Some(kind @ (Kind::Perform | Kind::Sport)) => {
                self.subject_index.map(|_| (kind, self.find_skill()))
            }
            Some(kind) => self
                .refine_by_object(kind, self.get_object()?)
                .map(|kind| (kind, self.object_index)),
            None => None,
        }
    }

    /// The same verb means different stories with a character, a place or a thing as its object.
    fn refine_by_object(&self, verb_kind: Kind, object: &Entity) -> Option<Kind> {
        let is_character = object.actor.is_some();
        let is_place = matches!(object.noun.class, NounClass::Place | NounClass::Building);
        let is_group = self
            .object_index
            .and_then(|object_index| self.index.prompt.cast.get(object_index))
            .is_some_and(|member| member.is_plural());
        let is_many = is_group || object.noun.is_plural || object.noun.is_mass;
        let is_missing = self.has_word(&["lost", "missing"]) || self.has_action(&["lose"]);
        match verb_kind {
            Kind::Seek | Kind::Discover | Kind::Rescue if is_character && is_missing => {
                Some(Kind::Lost)
            }
            Kind::Seek | Kind::Discover | Kind::Meet if is_character => Some(Kind::Meet),
            Kind::Rescue if is_character && self.has_action(&["help"]) => Some(Kind::Care),
            Kind::Rescue | Kind::Care | Kind::Wake => is_character.then_some(verb_kind),
            Kind::Seek | Kind::Discover if is_place => Some(Kind::Journey),
            Kind::Discover
                if is_missing
                    || self.clause.kind != ClauseKind::Event
                    || !is_portable(&object.noun)
                    || self.has_word(&["treasure"]) =>
            {
                Some(Kind::Seek)
            }
            Kind::Journey => {
                (!is_character && !is_portable(&object.noun) && !object.has_property("weather"))
                    .then_some(Kind::Journey)
            }
            Kind::Business => is_place.then_some(Kind::Business),
            Kind::Collect if is_many => Some(Kind::Collect),
            Kind::Chase
                if !is_character
                    && !matches!(
                        object.noun.class,
                        NounClass::Nature | NounClass::Toy | NounClass::Vehicle
                    ) =>
            {
                None
            }
            Kind::Visit if object.get_age_group().is_some() => Some(Kind::Visit),
            Kind::Collect if !is_character && self.has_action(&["pick"]) => Some(Kind::Seek),
            Kind::Collect | Kind::Meet | Kind::Visit => None,
            Kind::Make
                if object.noun.class == NounClass::Abstract
                    || self.has_word(&["friend", "friends"]) =>
            {
                None
            }
            _ => Some(verb_kind),
        }
    }

    pub(super) fn read_nouns(&self) -> Option<Reading> {
        if let Some(skill_index) = self.find_skill() {
            return Some((
                get_skill_kind(&self.index.entities[skill_index].noun, self.content),
                Some(skill_index),
            ));
        }
        let noun = &self
            .get_object()
            .filter(|object| object.actor.is_none())?
            .noun;
        if self.has_action(&["play"]) && noun.class == NounClass::Building {
            return Some((Kind::Business, self.object_index));
        }
        // An elevator is a thing too, but cannot be put in a bag.
        let is_collectible = (is_portable(noun) && noun.class != NounClass::Thing)
            || noun.class == NounClass::Material;
        let is_meal = self.has_action(&["eat"]) && noun.class == NounClass::Food;
        ((self.clause.kind == ClauseKind::Liking || is_meal) && is_collectible)
            .then_some((Kind::Liking, self.object_index))
    }
}
