//! Binds the slots of a plot for an ensemble.

use crayonberry_prompt::{NounClass, Tone, find_noun};

use super::{
    Planner,
    characters::{bind_guests, bind_party},
};
use crate::{
    bindings::Bindings,
    content::{Need, Pack, Plot, Template},
    ensemble::{Ensemble, create_member, has_fixed_size, is_at_night, is_named_by_plot},
    entity::Entity,
    text::format_list,
};

const MEMBER_SLOTS: [&str; 4] = ["noun1", "noun2", "noun3", "noun4"];
/// Nouns that go with the prompt's complete the ensemble to this size.
const MIN_MEMBER_COUNT: usize = 3;
/// The place for land and sea creatures together.
const SHORE_SETTING_ID: &str = "beach";
const DEFAULT_OCCASION: &str = "a party";

impl<'a> Planner<'a> {
    pub(super) fn bind_ensemble(&mut self, plot: &Plot) -> Bindings {
        let ensemble = Ensemble::new(self.index, self.content);
        let profiles = &self.content.profiles;
        let mut bindings = self.create_bindings();
        bindings.entities.clone_from(&ensemble.entities);
        let setting_pack = self.bind_ensemble_setting(&ensemble, &mut bindings);
        let mut member_indexes = ensemble.member_indexes.clone();
        member_indexes.truncate(MEMBER_SLOTS.len());
        for entity_index in member_indexes.iter().chain(&ensemble.occasion_index) {
            bindings.entities[*entity_index] =
                profiles.adapt_entity(&ensemble.entities[*entity_index]);
        }
        if !has_fixed_size(plot) {
            let missing_count = MIN_MEMBER_COUNT.saturating_sub(member_indexes.len());
            let company = self.list_company(&ensemble, plot, setting_pack, missing_count);
            member_indexes.extend(company.into_iter().map(|other| bindings.add_entity(other)));
        }
        self.bind_members(&member_indexes, &mut bindings);
        bindings.bind_entity("occasion", Entity::from_notation(DEFAULT_OCCASION));
        bindings.bind_optional("occasion", ensemble.occasion_index);
        self.bind_onlookers(setting_pack, &member_indexes, &mut bindings);
        let party: Vec<usize> = [0].into_iter().chain(ensemble.pal_index).collect();
        bind_party(&party, &mut bindings);
        for flag in ensemble.list_flags(self.index) {
            bindings.bind_flag(flag);
        }
        let is_nocturnal = |tone: &Tone| matches!(tone, Tone::Bedtime | Tone::Mysterious);
        if is_at_night(self.index) && plot.tones.iter().any(is_nocturnal) {
            bindings.bind_flag("is_night");
        }
        bindings
    }

    fn bind_ensemble_setting(&mut self, ensemble: &Ensemble, bindings: &mut Bindings) -> &'a Pack {
        let has_sea_creature = (ensemble.member_indexes.iter())
            .any(|member_index| ensemble.entities[*member_index].has_property("aquatic"));
        let setting_pack = match ensemble.place_index {
            Some(place_index) => self.bind_location(place_index, has_sea_creature, bindings),
            None if has_sea_creature => self.content.settings.find_or_default(&[SHORE_SETTING_ID]),
            None => (self.find_home_pack(ensemble)).unwrap_or_else(|| self.infer_setting(&[])),
        };
        bind_single_building(bindings);
        self.bind_setting_pack(setting_pack, bindings);
        setting_pack
    }

    /// Prefers an outdoor home, since a washing machine fits on a farm better than a tractor fits
    /// in a kitchen. At night, the story is indoors when most of the nouns live there.
    fn find_home_pack(&self, ensemble: &Ensemble) -> Option<&'a Pack> {
        let content = self.content;
        let noun_indexes = (ensemble.occasion_index.iter()).chain(&ensemble.member_indexes);
        let (indoors, outdoors): (Vec<&Pack>, Vec<&Pack>) = noun_indexes
            .filter_map(|index| content.profiles.find_home(&ensemble.entities[*index]))
            .filter(|home| !self.exclusions.matches_text(home))
            .filter_map(|home| content.settings.find(&[home]))
            .partition(|pack| pack.properties.iter().any(|property| property == "indoors"));
        let is_indoors = is_at_night(self.index) && indoors.len() > outdoors.len();
        let outdoor_pack = outdoors.first().filter(|_| !is_indoors);
        outdoor_pack.or(indoors.first()).copied()
    }

    /// Returns `count` nouns that go with the prompt's own. They differ between the books of a run.
    fn list_company(
        &self,
        ensemble: &Ensemble,
        plot: &Plot,
        setting_pack: &Pack,
        count: usize,
    ) -> Vec<Entity> {
        let profiles = &self.content.profiles;
        let host_indexes = (ensemble.occasion_index.iter())
            .chain(&ensemble.place_index)
            .chain(&ensemble.member_indexes);
        let hosts = (host_indexes.map(|index| ensemble.entities[*index].clone())).chain(
            (setting_pack.lineage.iter()).map(|id| Entity::from_notation(&format!("the {id}"))),
        );
        let mut company: Vec<Entity> = Vec::new();
        for host in hosts {
            let words = profiles.list_company(&host);
            let rotation = words.iter().cycle().skip(self.variant).take(words.len());
            for other in rotation.filter_map(|word| self.create_company_member(word, ensemble)) {
                if company.len() < count
                    && !is_among(&other, &company)
                    && !is_named_by_plot(&other, plot, self.index.level)
                {
                    company.push(other);
                }
            }
        }
        company
    }

    /// Returns `None` when the prompt excludes the noun, or already has one like it.
    fn create_company_member(&self, word: &str, ensemble: &Ensemble) -> Option<Entity> {
        let noun = find_noun(word).filter(|_| !self.exclusions.matches_text(word))?;
        let member = create_member(noun, self.content);
        (!is_among(&member, &ensemble.entities))
            .then(|| self.content.profiles.adapt_entity(&member))
    }

    /// Binds each member with its pronoun, a need of its own and that need's scenery, and then the
    /// list `nouns`.
    fn bind_members(&self, member_indexes: &[usize], bindings: &mut Bindings) {
        let mut used_need_ids = Vec::new();
        for (slot, member_index) in MEMBER_SLOTS.into_iter().zip(member_indexes) {
            bindings.bind_index(slot, *member_index);
            let subject = format_subject(&bindings.entities[*member_index]);
            bindings.bind_phrase(&format!("{slot}_subject"), subject);
            let member = &bindings.entities[*member_index];
            let needs = self.content.profiles.list_needs(member, self.variant);
            let is_possible = |(id, need): &(&String, &Need)| {
                !used_need_ids.contains(id)
                    && !need.forbids.iter().any(|flag| bindings.is_bound(flag))
            };
            if let Some((id, need)) = needs.into_iter().find(is_possible) {
                used_need_ids.push(id);
                bindings.bind_phrase(&format!("{slot}_need"), id);
                bind_scenery(&format!("{slot}_scenery"), need, bindings);
            }
        }
        let slots = MEMBER_SLOTS.iter().take(member_indexes.len());
        let mentions: Vec<String> = slots.map(|slot| format!("{{{slot}}}")).collect();
        if let Ok(template) = Template::try_from(format_list(&mentions)) {
            bindings.bind_template("nouns", template);
        }
    }

    /// Binds those of the setting's residents who cannot be mistaken for a member.
    fn bind_onlookers(&mut self, setting_pack: &Pack, members: &[usize], bindings: &mut Bindings) {
        let members: Vec<Entity> = (members
            .iter()
            .map(|index| bindings.entities[*index].clone()))
        .collect();
        let mut onlooker_indexes = self.add_neighbors(setting_pack, bindings);
        onlooker_indexes.extend(self.add_residents(setting_pack, bindings));
        onlooker_indexes.sort_by_key(|index| is_among(&bindings.entities[*index], &members));
        bind_guests(onlooker_indexes, bindings);
    }
}

/// A child who loves castles has a story at one of them.
fn bind_single_building(bindings: &mut Bindings) {
    let setting = bindings
        .get_entity("setting")
        .map(|entity| entity.noun.clone());
    if let Some(noun) = setting.filter(|noun| noun.is_plural && noun.class == NounClass::Building) {
        bindings.bind_phrase("place", format!("the {}", noun.singular));
        bindings.bind_phrase("in_place", format!("at the {}", noun.singular));
    }
}

/// Returns the subject of a sentence that follows a mention of `member`. A person is never "it".
fn format_subject(member: &Entity) -> String {
    let is_someone = member.pronouns.is_some() || member.has_property("person");
    let form = if is_someone { "he" } else { "they" };
    member.format(form).unwrap_or_default()
}

fn bind_scenery(slot: &str, need: &Need, bindings: &mut Bindings) {
    let Some(scenery) = &need.scenery else {
        return;
    };
    match bindings.get_index(scenery) {
        Some(entity_index) => bindings.bind_index(slot, entity_index),
        None => bindings.bind_entity(slot, Entity::from_notation(scenery)),
    }
}

/// Tells whether one of `others` has the word or the picture of `entity`.
fn is_among(entity: &Entity, others: &[Entity]) -> bool {
    others.iter().any(|other| {
        other.noun.singular == entity.noun.singular
            || (other.noun.asset_id.is_some() && other.noun.asset_id == entity.noun.asset_id)
    })
}
