//! The premises that one clause of a prompt suggests.

use crayonberry_prompt::{CastKind, Clause, ClauseKind, Noun, NounClass};

use super::{
    ALTERNATIVE_SCORE, CLAUSE_SCORE, GENERAL_CLAUSE_SCORE, Premise, URGENT_CLAUSE_SCORE,
    get_role_kind, get_skill_kind, is_portable,
};
use crate::{
    content::{Content, PremiseKind as Kind},
    entity::{Entity, list_pack_keys},
    prompt_index::PromptIndex,
    text::{count_words, list_words},
};

const MAX_REFRAIN_WORD_COUNT: usize = 9;

/// A premise's kind and its goal.
type Reading = (Kind, Option<usize>);

struct Classifier<'a> {
    clause: &'a Clause,
    index: &'a PromptIndex<'a>,
    content: &'a Content,
    subject_index: Option<usize>,
    object_index: Option<usize>,
    /// The words of the complement, and the direct object's adjectives.
    words: Vec<String>,
}

pub fn classify_clause(clause: &Clause, index: &PromptIndex, content: &Content) -> Vec<Premise> {
    if clause.kind == ClauseKind::Background {
        return Vec::new();
    }
    let object_index = index
        .find_direct_object(clause)
        .filter(|object_index| *object_index > 0);
    let mut words = list_words(&index.format_complement(clause));
    words.extend(
        object_index
            .into_iter()
            .flat_map(|object_index| index.entities[object_index].noun.modifiers.clone()),
    );
    let subject_index = clause.list_subject_indexes().first().copied();
    let classifier = Classifier {
        clause,
        index,
        content,
        subject_index,
        object_index,
        words,
    };
    let specific = classifier
        .read_situation()
        .or_else(|| classifier.read_verb())
        .or_else(|| classifier.read_nouns());
    let mut premises: Vec<Premise> = specific
        .iter()
        .map(|(kind, goal_index)| Premise::new(*kind, get_score(*kind), *goal_index))
        .collect();
    if let Some((Kind::Mystery, goal_index @ Some(_))) = specific {
        premises.push(Premise::new(Kind::Seek, GENERAL_CLAUSE_SCORE, goal_index));
    }
    for (position, kind) in classifier.list_general_kinds().into_iter().enumerate() {
        let score = match specific {
            // A cow who surfs is as much about the cow as about the sport.
            Some((Kind::Sport | Kind::Perform, _)) if kind == Kind::Habit => CLAUSE_SCORE,
            None if position == 0 => GENERAL_CLAUSE_SCORE,
            _ => ALTERNATIVE_SCORE,
        };
        premises.push(Premise::new(kind, score, None));
    }
    premises
}

/// When a prompt has several clauses, the one with the most at stake becomes the plot.
fn get_score(kind: Kind) -> i32 {
    match kind {
        Kind::Alive | Kind::Mystery => URGENT_CLAUSE_SCORE + 25,
        Kind::Fear | Kind::Lost | Kind::Rescue | Kind::Sleep | Kind::Stuck | Kind::Wake => {
            URGENT_CLAUSE_SCORE
        }
        Kind::Business | Kind::Chase | Kind::Explore => CLAUSE_SCORE + 12,
        Kind::Discover | Kind::Learn | Kind::Make | Kind::Seek => CLAUSE_SCORE + 3,
        Kind::Dwelling | Kind::Journey | Kind::Liking | Kind::Ride => GENERAL_CLAUSE_SCORE + 3,
        _ => CLAUSE_SCORE,
    }
}

impl Classifier<'_> {
    fn has_word(&self, candidates: &[&str]) -> bool {
        self.words
            .iter()
            .any(|word| candidates.contains(&word.as_str()))
    }

    fn has_action(&self, candidates: &[&str]) -> bool {
        candidates.contains(&self.clause.action.as_str())
    }

    fn get_object(&self) -> Option<&Entity> {
        self.object_index
            .map(|object_index| &self.index.entities[object_index])
    }

    fn find_mention(&self, accepts: impl Fn(&Noun) -> bool) -> Option<usize> {
        let is_accepted = |entity: &Entity| entity.actor.is_none() && accepts(&entity.noun);
        self.index
            .list_mentions(self.clause)
            .find(|mention| is_accepted(&self.index.entities[*mention]))
    }

    fn find_skill(&self) -> Option<usize> {
        self.find_mention(|noun| {
            let is_joined = self.has_action(&["join"])
                && self.content.skills.find(&list_pack_keys(noun)).is_some();
            is_joined || matches!(noun.class, NounClass::Pastime | NounClass::Instrument)
        })
    }

    fn is_learning(&self) -> bool {
        let clause = self.clause;
        let has_own_plots = self
            .content
            .vocabulary
            .find_premise(&clause.action)
            .is_some_and(|kind| kind != Kind::Ride);
        let wants_skill = clause.kind == ClauseKind::Goal
            && !has_own_plots
            && self.content.skills.find(&[&clause.action]).is_some();
        let is_attempt = wants_skill
            || clause.kind == ClauseKind::Lack
            || clause.verb.base == "learn"
            || self.has_word(&["learn"]);
        is_attempt && self.subject_index.is_some() && !self.has_action(&["have", "be", "find"])
    }

    /// Reads the state that a character is in, whatever the verb.
    fn read_situation(&self) -> Option<Reading> {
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
        if kind == ClauseKind::Fear {
            self.has_word(&["of", "about", "by", "to"])
                .then_some((Kind::Fear, self.object_index))
        } else if self.has_action(&["hate", "dislike"])
            || (self.has_action(&["like"]) && self.clause.is_negated)
        {
            self.object_index
                .map(|object_index| (Kind::Fear, Some(object_index)))
        } else if seeks_friend || self.has_word(&["lonely"]) {
            Some((Kind::Friendship, None))
        } else if is_other_in_state(&["stuck", "trapped"]) {
            Some((Kind::Stuck, other_subject_index))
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
            || (other_subject_index.is_some()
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
            role.filter(|_| self.has_action(&["be", "become"]))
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

    fn read_verb(&self) -> Option<Reading> {
        let find_vehicle = || self.find_mention(|noun| noun.class == NounClass::Vehicle);
        match self.content.vocabulary.find_premise(&self.clause.action) {
            Some(kind @ (Kind::Sleep | Kind::Explore)) => Some((kind, None)),
            _ if self.is_learning() => Some((Kind::Learn, self.find_skill().or(self.object_index))),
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
                find_vehicle().map(|vehicle_index| (Kind::Ride, Some(vehicle_index)))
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
            Kind::Journey => (!is_character && !is_portable(&object.noun)).then_some(Kind::Journey),
            Kind::Business => is_place.then_some(Kind::Business),
            Kind::Collect | Kind::Chase if is_many => Some(Kind::Collect),
            Kind::Collect | Kind::Meet => None,
            Kind::Make
                if object.noun.class == NounClass::Abstract
                    || self.has_word(&["friend", "friends"]) =>
            {
                None
            }
            _ => Some(verb_kind),
        }
    }

    fn read_nouns(&self) -> Option<Reading> {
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
        let is_collectible =
            is_portable(noun) || matches!(noun.class, NounClass::Vehicle | NounClass::Material);
        ((self.clause.kind == ClauseKind::Liking || self.has_action(&["eat"])) && is_collectible)
            .then_some((Kind::Liking, self.object_index))
    }

    /// Returns the kinds of plot that can take the clause's whole verb phrase, best first.
    fn list_general_kinds(&self) -> Vec<Kind> {
        let clause = self.clause;
        if self.index.is_implicit(clause)
            || self
                .content
                .vocabulary
                .stative_verbs
                .contains(&clause.action)
        {
            return Vec::new();
        }
        let Some(subject_index) = self.subject_index else {
            return if clause.is_ability {
                vec![Kind::Mission]
            } else {
                Vec::new()
            };
        };
        let is_person =
            subject_index == 0 || self.index.prompt.cast[subject_index].kind == CastKind::Person;
        match clause.kind {
            // These plots repeat the task on most pages, which only a short one can bear.
            ClauseKind::Goal | ClauseKind::Event
                if is_person
                    && count_words(&self.index.format_task(clause, None))
                        > MAX_REFRAIN_WORD_COUNT =>
            {
                vec![Kind::Mission]
            }
            ClauseKind::Goal => vec![Kind::Mission, Kind::Play],
            _ if clause.is_negated => Vec::new(),
            ClauseKind::Event | ClauseKind::Liking if is_person => vec![Kind::Play, Kind::Mission],
            ClauseKind::Event | ClauseKind::Liking | ClauseKind::State if !is_person => {
                vec![Kind::Habit, Kind::Play]
            }
            _ => Vec::new(),
        }
    }
}
