//! The artwork that the content refers to, so that a test can check that all of it exists.

use std::collections::BTreeSet;

use super::{Content, SceneTemplate, Script, get_content};
use crate::{StoryError, entity::Entity};

/// The phrase slots whose values are background ids.
const BACKGROUND_SLOTS: [&str; 5] = [
    "background",
    "room",
    "origin",
    "scenery",
    "wilds_background",
];

#[derive(Debug, Default)]
pub struct ArtworkIds {
    pub asset_ids: BTreeSet<String>,
    pub background_ids: BTreeSet<String>,
}

pub fn list_artwork_ids() -> Result<ArtworkIds, StoryError> {
    let content = get_content()?;
    let mut ids = ArtworkIds::default();
    for scene in list_scenes(content) {
        let subjects = scene.items.iter().flat_map(|item| {
            (item.held_subject.iter())
                .chain(&item.container_subject)
                .chain([&item.subject])
        });
        ids.asset_ids.extend(
            subjects
                .filter_map(|subject| subject.strip_prefix('@'))
                .map(String::from),
        );
        ids.background_ids.extend(
            scene
                .background
                .clone()
                .filter(|id| !BACKGROUND_SLOTS.contains(&id.as_str())),
        );
    }
    (ids.asset_ids).extend(content.staging.list_asset_ids().cloned());
    (ids.background_ids).extend(content.staging.list_background_ids().cloned());
    let tables = [
        &content.settings,
        &content.creatures,
        &content.crafts,
        &content.skills,
        &content.vehicles,
        &content.roles,
        &content.businesses,
        &content.occasions,
        &content.concerns,
        &content.fears,
        &content.chores,
        &content.contests,
    ];
    let cases = content.scripts.values().flat_map(|script| &script.cases);
    let packs = (tables.iter().flat_map(|table| table.packs.values()))
        .chain(content.topics.iter().map(|topic| &topic.pack))
        .chain(cases.map(|case| &case.pack));
    for pack in packs {
        let notations = pack
            .nouns
            .values()
            .flat_map(|alternatives| alternatives.split('|'));
        ids.asset_ids
            .extend(notations.filter_map(|notation| Entity::from_notation(notation).noun.asset_id));
        ids.background_ids.extend(
            BACKGROUND_SLOTS
                .iter()
                .filter_map(|slot| pack.phrases.get(*slot).cloned()),
        );
    }
    Ok(ids)
}

fn list_scenes(content: &Content) -> impl Iterator<Item = &SceneTemplate> {
    let plot_passages = content.plots.iter().flat_map(|plot| &plot.pages);
    let script_passages = content.scripts.values().flat_map(Script::list_passages);
    let passages = plot_passages
        .chain(script_passages)
        .chain(content.portraits.list_passages())
        .chain(content.threads.list_passages());
    passages
        .map(|passage| &passage.scene)
        .chain(content.plots.iter().map(|plot| &plot.cover))
}

#[cfg(test)]
mod tests {
    use std::collections::HashSet;

    use strum::VariantArray;

    use super::*;
    use crate::Structure;

    #[test]
    fn every_plot_structure_has_a_plot() {
        let structures: HashSet<_> = get_content()
            .unwrap()
            .plots
            .iter()
            .map(|plot| plot.structure)
            .collect();
        assert_eq!(structures.len(), Structure::VARIANTS.len());
    }

    #[test]
    fn every_script_has_three_tellings_that_differ_in_structure() {
        let scripts = get_content().unwrap().scripts.values();
        for script in scripts.filter(|script| !script.is_minor()) {
            let outlines = script.tellings.iter().flat_map(|telling| &telling.outline);
            let structures: HashSet<_> = outlines.map(|outline| outline.structure).collect();
            assert!(structures.len() >= 3, "{}", script.id);
        }
    }

    #[test]
    fn there_are_at_least_360_passages() {
        let passages = get_content()
            .unwrap()
            .plots
            .iter()
            .flat_map(|plot| &plot.pages);
        assert!(
            passages
                .map(|passage| &passage.id)
                .collect::<HashSet<_>>()
                .len()
                >= 360
        );
    }

    #[test]
    fn every_background_of_the_lexicon_has_a_setting_pack() {
        let settings = &get_content().unwrap().settings;
        for background_id in crayonberry_prompt::list_background_ids() {
            assert!(
                settings.packs.contains_key(background_id),
                "{background_id}"
            );
        }
    }
}
