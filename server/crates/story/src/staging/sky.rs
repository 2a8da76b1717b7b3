//! Follows the time of day and the weather through a book, and shows them in a room's window.

use crayonberry_types::{Layout, Placement, Scene, Weather};

use super::{props::add_prop, sentence::Sentence};
use crate::content::SkyRules;

/// The last time that the narration names decides. Without one, a night lasts while the place does.
pub fn set_time(scene: &mut Scene, previous: &Scene, sentences: &[Sentence], rules: &SkyRules) {
    let is_narrated_night = sentences.iter().rev().find_map(|sentence| {
        let night_index = sentence.find_narrated(&rules.night_phrases);
        let day_index = sentence.find_narrated(&rules.day_phrases);
        night_index.or(day_index).map(|_| night_index > day_index)
    });
    let is_continued = previous.is_night
        && previous.layout != Layout::Sleeping
        && previous.background_id == scene.background_id;
    scene.is_night = match is_narrated_night {
        Some(is_night) => is_night || scene.is_night && scene.layout == Layout::Sleeping,
        None => scene.is_night || is_continued,
    };
}

/// Whether the narration says that the rain is over.
pub fn has_clearing(sentences: &[Sentence], rules: &SkyRules) -> bool {
    (sentences.iter()).any(|sentence| sentence.find_narrated(&rules.clearing_phrases).is_some())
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

/// Ends the rain that the prompt gives every page of a book.
pub fn clear_rain(scene: &mut Scene) {
    if scene.weather == Weather::Rain {
        scene.weather = Weather::Clear;
    }
}
