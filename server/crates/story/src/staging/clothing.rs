//! Changes what people wear on one page.

use crayonberry_types::{Expression, Layout, Outfit, Scene};

use super::looks::{add_feature, is_grown_up, is_person};
use crate::content::StagingRules;

/// Dresses people for a bath, a bicycle, bed, the place and the weather.
pub fn dress_for_scene(scene: &mut Scene, rules: &StagingRules) {
    let vehicle_id = (scene.props.first())
        .filter(|_| scene.layout == Layout::Riding)
        .map(|prop| &prop.asset_id);
    let places = &rules.places;
    let is_bedtime =
        scene.layout == Layout::Sleeping && places.rooms.contains(&scene.background_id);
    let weather_outfit = (places.weather_outfits.get(&scene.weather))
        .filter(|_| !places.is_indoors(&scene.background_id));
    let place_outfit = (places.outfits.get(&scene.background_id)).or(weather_outfit);
    let people = (scene.actors.iter_mut().enumerate()).filter(|(_, actor)| is_person(actor));
    for (index, actor) in people {
        let container = (actor.container_id.as_ref().or(vehicle_id)).and_then(|id| {
            rules
                .containers
                .iter()
                .find(|rule| rule.assets.contains(id))
        });
        let is_asleep = is_bedtime && (index == 0 || actor.expression == Expression::Sleepy);
        // A grown-up at the pool is usually watching.
        let place_outfit = place_outfit.copied().filter(|&outfit| {
            rules.looks.casual_outfits.contains(&actor.outfit)
                && !(outfit == Outfit::Swimsuit && is_grown_up(actor))
        });
        actor.outfit = (container.and_then(|rule| rule.outfit))
            .or(is_asleep.then_some(Outfit::Pajamas))
            .or(place_outfit)
            .unwrap_or(actor.outfit);
        if let Some(feature) = container.and_then(|rule| rule.feature)
            && (index == 0 || actor.container_id.is_some())
        {
            add_feature(actor, feature);
        }
    }
}
