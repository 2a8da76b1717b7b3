//! Decides whether it is night in a picture.

use crayonberry_types::{Layout, Scene};

use super::sentence::Sentence;
use crate::content::StagingRules;

/// The last time that the narration names decides. Without one, a night lasts while the place does.
pub fn follow_narration(
    scene: &mut Scene,
    previous: &Scene,
    sentences: &[Sentence],
    rules: &StagingRules,
) {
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
