//! Follows the time of day and the weather through a book, and shows them in a room's window.

use crayonberry_types::{Layout, Placement, Scene, Weather};

use super::{
    props::{add_prop, is_present},
    sentence::Sentence,
};
use crate::content::SkyRules;

/// What earlier pages have said about the sky.
#[derive(Default)]
pub struct Sky {
    /// Whether the narration has named a night that has not ended.
    is_night: bool,
    /// Whether it has ended the rain, which a rainy prompt gives every page.
    has_cleared: bool,
}

impl Sky {
    /// The last time that the narration names decides, and its night lasts while the place does.
    pub fn set_time(
        &mut self,
        scene: &mut Scene,
        previous: &Scene,
        sentences: &[Sentence],
        rules: &SkyRules,
    ) {
        let is_narrated_night = sentences.iter().rev().find_map(|sentence| {
            let night_index = sentence.find_narrated(&rules.night_phrases);
            let day_index = sentence.find_narrated(&rules.day_phrases);
            night_index.or(day_index).map(|_| night_index > day_index)
        });
        let is_same_night =
            previous.layout != Layout::Sleeping && previous.background_id == scene.background_id;
        self.is_night = is_narrated_night.unwrap_or(self.is_night && is_same_night);
        let is_narrated_day = is_narrated_night == Some(false) && scene.layout != Layout::Sleeping;
        scene.is_night = self.is_night || scene.is_night && !is_narrated_day;
    }

    pub fn end_rain(
        &mut self,
        scene: &mut Scene,
        previous: &Scene,
        sentences: &[Sentence],
        rules: &SkyRules,
    ) {
        let is_clearing =
            |sentence: &Sentence| sentence.find_narrated(&rules.clearing_phrases).is_some();
        self.has_cleared |= previous.weather == Weather::Rain && sentences.iter().any(is_clearing);
        if self.has_cleared && scene.weather == Weather::Rain {
            scene.weather = Weather::Clear;
        }
    }
}

/// Keeps the sun out of an outdoor picture of the moon.
pub fn darken_for_moon(scene: &mut Scene, rules: &SkyRules) {
    scene.is_night |= (scene.props.iter())
        .any(|prop| is_present(prop) && rules.night_assets.contains(&prop.asset_id));
}

/// Removes the moon from the props and the background of a page that says that there is none.
pub fn hide_absent_moon(scene: &mut Scene, sentences: &[Sentence], rules: &SkyRules) {
    let is_stated = |phrase: &String| {
        sentences
            .iter()
            .any(|sentence| sentence.find(phrase).is_some())
    };
    if rules.moonless_phrases.iter().any(is_stated) {
        (scene.props).retain(|prop| !rules.moon_assets.contains(&prop.asset_id));
        scene
            .excluded_asset_ids
            .extend_from_slice(&rules.moon_assets);
    }
}

/// Replaces the clouds, the stars and the plain window of a room by a window with that view.
pub fn show_in_window(scene: &mut Scene, sentences: &[Sentence], rules: &SkyRules) {
    let has_word = |word: &String| {
        sentences
            .iter()
            .any(|sentence| sentence.find(word).is_some())
    };
    let view = rules.views.iter().find(|view| {
        let is_in_view = |id: &String| {
            (scene.props.iter()).any(|prop| prop.asset_id == *id && prop.container_id.is_none())
        };
        let has_weather = view.weather == Some(scene.weather)
            && (view.words.is_empty() || view.words.iter().any(has_word));
        (scene.is_night || !view.is_night) && (has_weather || view.assets.iter().any(is_in_view))
    });
    let Some(view) = view else {
        return;
    };
    scene.props.retain(|prop| {
        let is_outside = (rules.views.iter()).any(|view| view.assets.contains(&prop.asset_id));
        !is_outside && !rules.replaced_assets.contains(&prop.asset_id)
    });
    add_prop(scene, &view.id, 1, Placement::Natural);
}
