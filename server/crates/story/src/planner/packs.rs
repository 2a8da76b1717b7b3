//! Selects the packs that suit a prompt, and binds their slots.

use std::hash::{BuildHasher, BuildHasherDefault, DefaultHasher};

use super::{Planner, casting::Casting};
use crate::{
    bindings::Bindings,
    content::{Pack, PackTable, PremiseKind},
    entity::{Entity, list_pack_keys},
    text::list_words,
};

/// These verbs leave the craft to their object: making a cake is baking, but drawing one is not.
const NEUTRAL_VERBS: [&str; 3] = ["make", "build", "create"];
/// The number of a noun's pack keys that are its own words, before its asset and its class.
const WORD_KEY_COUNT: usize = 3;

pub struct Packs<'a> {
    /// One pack of each table, so that every slot has a value.
    pub all: Vec<&'a Pack>,
    /// The packs that may choose the story's setting and outfit, most important first.
    pub relevant: Vec<&'a Pack>,
}

impl<'a> Planner<'a> {
    pub(super) fn select_packs(&self, casting: &Casting) -> Packs<'a> {
        use PremiseKind as Kind;
        let (content, kind) = (self.content, self.premise.kind);
        let vehicle = self.find_vehicle().map(|index| &self.index.entities[index]);
        let list_keys = |entity: Option<&Entity>| {
            entity.map_or(Vec::new(), |entity| list_pack_keys(&entity.noun))
        };
        let goal_keys = list_keys(self.get_goal());
        let activity_keys = self.list_activity_keys(&goal_keys);
        let role_keys = self.get_role().map(list_pack_keys).unwrap_or_default();
        let concern_keys = match kind {
            Kind::Concern(concern) => vec![concern.to_string()],
            Kind::Checkup => vec!["checkup".to_owned()],
            _ => Vec::new(),
        };
        let is_skill = matches!(
            kind,
            Kind::Learn | Kind::Lesson | Kind::Perform | Kind::Sport
        );

        let topic_pack = self.premise.get_topic(content).map(|topic| &topic.pack);
        let mut packs = Packs {
            all: Vec::from_iter(topic_pack),
            relevant: Vec::from_iter(topic_pack),
        };
        let mut add = |table: &'a PackTable, keys: &[String], is_relevant: bool| {
            let pack = table.find_or_default(keys);
            packs.all.push(pack);
            packs.relevant.extend(is_relevant.then_some(pack));
        };
        add(
            &content.concerns,
            &concern_keys,
            self.premise.kind.is_concern(),
        );
        add(&content.roles, &role_keys, kind == Kind::Role);
        add(&content.vehicles, &list_keys(vehicle), vehicle.is_some());
        add(&content.crafts, &activity_keys, kind == Kind::Make);
        add(&content.businesses, &goal_keys, kind == Kind::Business);
        add(&content.creatures, &self.list_creature_keys(casting), true);
        add(&content.skills, &activity_keys, is_skill);
        add(&content.occasions, &goal_keys, kind == Kind::Celebrate);
        let clause_words = self.get_clause().map_or(Vec::new(), |clause| {
            let mut words = list_words(&self.index.format_complement(clause));
            words.extend(
                self.get_goal()
                    .into_iter()
                    .flat_map(|goal| goal.noun.modifiers.clone()),
            );
            words.push(clause.action.clone());
            words
        });
        let fear_keys = [goal_keys, clause_words.clone()].concat();
        add(
            &content.fears,
            if kind == Kind::Fear { &fear_keys } else { &[] },
            kind == Kind::Fear,
        );
        let chore_keys = match kind {
            Kind::Bath => vec!["bath".to_owned()],
            Kind::Care => clause_words,
            _ => Vec::new(),
        };
        add(&content.chores, &chore_keys, false);
        add(
            &content.contests,
            &self.list_contest_keys(),
            kind == Kind::Contest,
        );
        packs
    }

    fn list_activity_keys(&self, goal_keys: &[String]) -> Vec<String> {
        let mut keys = goal_keys.to_vec();
        if let Some(clause) = self.get_clause() {
            if keys.is_empty() {
                let mut mentions = self
                    .index
                    .list_mentions(clause)
                    .map(|index| &self.index.entities[index]);
                let target = mentions
                    .find(|entity| entity.has_any_property(&["portable", "vehicle", "pastime"]));
                keys = target.map_or(Vec::new(), |target| list_pack_keys(&target.noun));
            }
            let crafts = &self.content.crafts;
            let is_object_refinement = crafts
                .find(&keys)
                .zip(crafts.find(&[&clause.action]))
                .is_some_and(|(object_pack, verb_pack)| {
                    object_pack.lineage.contains(&verb_pack.lineage[0])
                });
            let is_verb_decisive = self.premise.kind == PremiseKind::Make
                && !NEUTRAL_VERBS.contains(&clause.action.as_str())
                && !is_object_refinement;
            let position = if is_verb_decisive {
                0
            } else {
                keys.len().min(WORD_KEY_COUNT)
            };
            keys.insert(position, clause.action.clone());
        }
        keys
    }

    /// Returns the words of the contest's name, and then the prompt's verbs and other nouns.
    pub(super) fn list_contest_keys(&self) -> Vec<String> {
        if self.premise.kind != PremiseKind::Contest {
            return Vec::new();
        }
        let prompt = self.index.prompt;
        let names = self
            .get_goal()
            .into_iter()
            .map(|contest| &contest.noun)
            .chain(&prompt.objects);
        let words = names.flat_map(|noun| {
            list_words(&noun.format_bare())
                .into_iter()
                .chain([noun.singular.clone()])
        });
        words
            .chain(prompt.clauses.iter().map(|clause| clause.action.clone()))
            .collect()
    }

    /// Returns the keys of the prompt's known creatures. "A dragon egg" has the key "dragon".
    fn list_creature_keys(&self, casting: &Casting) -> Vec<String> {
        let unknown_words = &self.index.prompt.unknown_words;
        let indexes = casting.party.iter().chain(&casting.guests);
        let characters = indexes
            .filter(|index| **index > 0)
            .map(|index| &self.index.entities[*index]);
        (self.get_goal().into_iter().chain(characters))
            .filter(|entity| {
                entity.get_age_group().is_none() && !unknown_words.contains(&entity.noun.singular)
            })
            .flat_map(|entity| {
                [list_pack_keys(&entity.noun), entity.noun.modifiers.clone()].concat()
            })
            .filter(|key| !key.starts_with("class:"))
            .collect()
    }

    /// Binds the pack's slots that are still unbound.
    pub(super) fn bind_pack(&self, pack: &Pack, bindings: &mut Bindings) {
        for property in &pack.properties {
            bindings.bind_flag(property);
        }
        for (slot, alternatives) in &pack.phrases {
            if !bindings.is_bound(slot) {
                bindings.bind_phrase(slot, self.select_alternative(slot, alternatives, |_| true));
            }
        }
        for (slot, alternatives) in &pack.nouns {
            if !bindings.is_bound(slot) {
                let is_distinct =
                    |notation: &str| !self.is_in_cast(&Entity::from_notation(notation).noun);
                let notation = self.select_alternative(slot, alternatives, is_distinct);
                bindings.bind_entity(slot, Entity::from_notation(notation));
            }
        }
    }

    fn select_alternative<'s>(
        &self,
        slot: &str,
        source: &'s str,
        accepts: impl Fn(&str) -> bool,
    ) -> &'s str {
        if !source.contains('|') {
            return source;
        }
        let mut alternatives: Vec<&str> = source.split('|').collect();
        // Each slot starts at its own offset, and the books of a run take consecutive alternatives.
        let hash = BuildHasherDefault::<DefaultHasher>::default().hash_one((self.seed, slot));
        let offset = (usize::from(hash as u16) + self.variant) % alternatives.len();
        alternatives.rotate_left(offset);
        let is_allowed =
            |alternative: &&str| !self.exclusions.matches_text(alternative) && accepts(alternative);
        alternatives
            .iter()
            .copied()
            .find(is_allowed)
            .unwrap_or(alternatives[0])
    }
}
