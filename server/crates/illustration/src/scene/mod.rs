//! Composes the picture of a story page.

mod arrangement;
mod depth;
mod groups;
mod hug;
mod riders;
mod seating;
mod sizing;
mod subject;
mod table;
#[cfg(test)]
mod tests;

use std::collections::HashMap;

use crayonberry_page::{Cutout, Drawing};
use crayonberry_types::{DetailLevel, Figure, Layout, Placement, Scene};
use kurbo::Rect;

use crate::asset::draw_asset;
use crate::error::Result;
use crate::rig::Character;
use crate::stage::{Role, Stage};

pub(crate) use seating::find_vehicle;

pub(crate) const PAGE_WIDTH: f64 = 1000.0;
/// The distance from the edge of the page to the frame.
const PAGE_MARGIN: f64 = 16.0;
/// A close-up whose tallest actor shows less than this, in page units, is drawn as a wide picture.
const MIN_CLOSE_UP_HEIGHT: f64 = 500.0;

pub(crate) fn get_frame(page_height: f64) -> Rect {
    Rect::new(0.0, 0.0, PAGE_WIDTH, page_height).inset(-PAGE_MARGIN)
}

/// Draws a square picture with every actor and at least the first three props of `scene`.
/// `cutouts` holds the line art of saved characters, by character id.
pub fn draw_scene(
    scene: &Scene,
    level: DetailLevel,
    cutouts: &HashMap<String, Cutout>,
    seed: u64,
) -> Result<Drawing> {
    let shapes = stage_scene(scene, level, cutouts, seed)?.finish();
    Ok(Drawing {
        width: PAGE_WIDTH,
        height: PAGE_WIDTH,
        shapes,
    })
}

fn stage_scene(
    scene: &Scene,
    level: DetailLevel,
    cutouts: &HashMap<String, Cutout>,
    seed: u64,
) -> Result<Stage> {
    let mut stage = Stage::new(&scene.background_id, get_frame(PAGE_WIDTH), level, seed)?;
    stage.is_night = scene.is_night;
    stage.weather = scene.weather;
    stage.exclude(&scene.excluded_asset_ids);
    stage
        .subject_ids
        .extend(scene.props.iter().map(|prop| prop.asset_id.clone()));
    for actor in &scene.actors {
        if let Figure::Asset { id } = &actor.figure {
            stage.subject_ids.push(id.clone());
        }
    }

    let mut characters = scene
        .actors
        .iter()
        .map(|actor| {
            Character::new(
                actor,
                actor.character_id.as_ref().and_then(|id| cutouts.get(id)),
                level,
            )
        })
        .collect::<Result<Vec<_>>>()?;
    let imagined_prop = (scene.props.iter()).find(|prop| prop.placement == Placement::Imagined);
    if let Some((character, prop)) = characters.first_mut().zip(imagined_prop) {
        character.imagine(draw_asset(&prop.asset_id, level)?);
    }
    let cast = groups::create_cast(scene, &characters, &mut stage)?;
    let stage = arrangement::arrange(stage, &cast)?;
    if scene.layout == Layout::CloseUp && has_small_close_up(&stage) {
        let wide_scene = Scene {
            layout: Layout::Wide,
            ..scene.clone()
        };
        return stage_scene(&wide_scene, level, cutouts, seed);
    }
    Ok(stage)
}

/// Whether the frame cuts off actors that are all too small to read as a close-up.
fn has_small_close_up(stage: &Stage) -> bool {
    stage
        .items
        .iter()
        .filter(|item| item.role == Role::Actor && item.bounds.y1 > stage.frame.y1)
        .map(|item| stage.frame.y1 - item.bounds.y0)
        .reduce(f64::max)
        .is_some_and(|height| height < MIN_CLOSE_UP_HEIGHT)
}
