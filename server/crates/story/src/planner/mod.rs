//! Binds every slot of a plot from the prompt and from the packs that the prompt selects.

mod casting;
mod characters;
mod nouns;
mod packs;
mod setting;
mod task;

use crayonberry_prompt::{Clause, Noun, NounClass};
use rand_chacha::ChaCha8Rng;

pub use self::task::bind_illustration;
use self::{casting::cast_characters, characters::dress_party, task::bind_clauses};
use crate::{
    bindings::Bindings,
    content::{Content, PremiseKind},
    entity::Entity,
    exclusions::Exclusions,
    premise::{Premise, get_job},
    prompt_index::PromptIndex,
};

pub struct Planner<'a> {
    pub index: &'a PromptIndex<'a>,
    pub content: &'a Content,
    pub exclusions: &'a Exclusions,
    pub premise: &'a Premise,
    /// Selects among a pack slot's alternatives. It differs between the books of a run.
    pub variant: usize,
    /// The seed of the whole run.
    pub seed: u64,
    pub rng: &'a mut ChaCha8Rng,
}

impl<'a> Planner<'a> {
    pub fn bind_slots(mut self) -> Bindings {
        let mut bindings = Bindings::new(self.index.entities.clone());
        bindings.bind_index("hero", 0);
        bindings.bind_index("child", self.index.child_index);
        for flag in &self.index.cue_flags {
            bindings.bind_flag(flag);
        }
        let casting = cast_characters(self.index, self.premise, &mut bindings);
        let packs = self.select_packs(&casting);
        let setting_pack = self.bind_setting(&packs.relevant, &mut bindings);
        for pack in packs.all.iter().chain([&setting_pack]) {
            self.bind_pack(pack, &mut bindings);
        }
        self.bind_prompt_nouns(&mut bindings);
        let party = self.bind_characters(casting, setting_pack, &mut bindings);
        bind_clauses(self.index, self.premise, &party, &mut bindings);
        let activity_outfit = packs.relevant.iter().find_map(|pack| pack.outfit);
        dress_party(&party, setting_pack.outfit, activity_outfit, &mut bindings);
        self.bind_pack_properties(&mut bindings);
        bindings
    }

    fn is_concern(&self) -> bool {
        matches!(self.premise.kind, PremiseKind::Concern(_))
    }

    fn get_clause(&self) -> Option<&'a Clause> {
        let clause_index = self.premise.clause_index?;
        Some(&self.index.prompt.clauses[clause_index])
    }

    fn get_goal(&self) -> Option<&'a Entity> {
        Some(&self.index.entities[self.premise.goal_index?])
    }

    fn get_role(&self) -> Option<&'a Noun> {
        if !matches!(self.premise.kind, PremiseKind::Role | PremiseKind::Mystery) {
            return None;
        }
        let cast = &self.index.prompt.cast;
        let own_role = cast.get(self.premise.subject_index)?.role.as_ref();
        own_role.or(cast.iter().find_map(get_job))
    }

    /// Returns the entity index of the first suitable object that is not the goal.
    fn find_spare_object(&self, accepts: impl Fn(&Noun) -> bool) -> Option<usize> {
        let mut object_indexes = self.index.list_object_indexes();
        object_indexes.find(|index| {
            Some(*index) != self.premise.goal_index && accepts(&self.index.entities[*index].noun)
        })
    }

    fn find_vehicle(&self) -> Option<usize> {
        match self.premise.kind {
            PremiseKind::Ride => self.premise.goal_index,
            _ => self.find_spare_object(|noun| noun.class == NounClass::Vehicle),
        }
    }

    /// Tells whether a pack's noun would be confused with a character or the goal of the prompt.
    fn is_in_cast(&self, noun: &Noun) -> bool {
        let is_same = |other: &Entity| {
            let has_same_asset = noun.asset_id.is_some() && other.noun.asset_id == noun.asset_id;
            has_same_asset || other.noun.singular == noun.singular
        };
        let cast = &self.index.entities[..self.index.prompt.cast.len()];
        cast.iter().chain(self.get_goal()).any(is_same)
    }
}
