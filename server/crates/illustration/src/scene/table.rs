//! Tables: the one that actors gather behind, and the side table that keeps food off the floor.

use std::collections::HashSet;
use std::sync::LazyLock;

use crayonberry_types::{DetailLevel, Placement, SceneProp};
use kurbo::{Affine, Rect};
use serde::Deserialize;

use super::groups::{Remaining, is_small_ground_prop};
use super::seating::seat_in_set_piece;
use super::subject::{Kind, Subject, lay_flat};
use crate::asset::draw_asset;
use crate::error::Result;
use crate::level::get_parameters;
use crate::library::{SCENERY, load_toml_file};
use crate::rig::Stance;
use crate::sprite::Sprite;
use crate::stage::Stage;
use crate::tags::Habitat;

/// The height and the largest width of the space for one prop on a table, in artwork units.
const SLOT_HEIGHT_RANGE: (f64, f64) = (84.0, 116.0);
const MAX_SLOT_WIDTH: f64 = 170.0;
/// The fraction of its slot's width that a prop fills.
const SLOT_FILL_FRACTION: f64 = 0.88;
/// The fraction of a table's width that props may take up.
const USABLE_WIDTH_FRACTION: f64 = 0.8;
const DEFAULT_TABLEWARE_ID: &str = "scenery-fruit-bowl";
const MAX_TABLEWARE_COUNT: usize = 6;
const MAX_SIDE_TABLEWARE_COUNT: usize = 3;
/// The width of a slot on a side table, which is stretched to suit, in artwork units.
const SIDE_TABLE_SLOT_WIDTH: f64 = 144.0;
/// A side table is lowered and then enlarged, so that what is on it is larger than on a dining table.
const SIDE_TABLE_HEIGHT_SCALE: f64 = 0.72;
const SIDE_TABLE_SCALE: f64 = 1.3;

/// The schema of `assets/tableware.toml`.
#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub(super) struct Tableware {
    pub ids: HashSet<String>,
}

pub(super) static TABLEWARE: LazyLock<Tableware> =
    LazyLock::new(|| load_toml_file("tableware.toml"));

/// Seats every actor behind a table, and lays the small props on it.
pub(super) fn group_at_table(remaining: &mut Remaining, stage: &mut Stage) -> Result<Subject> {
    remaining.take_prop(|id| id == "table");
    stage.subject_ids.push("table".to_owned());
    let table = &SCENERY["scenery-dining-table"];
    let characters = std::mem::take(&mut remaining.characters);
    let seated = seat_in_set_piece(table, &characters, Stance::Inside, stage.level);

    let mut asset_ids = take_tableware(remaining, MAX_TABLEWARE_COUNT, is_small_ground_prop);
    if asset_ids.is_empty() {
        asset_ids.push(DEFAULT_TABLEWARE_ID);
    }
    let surface_y = table.tags.surface.unwrap_or_default();
    let sprite = lay_table(seated, surface_y, &asset_ids, stage.level)?;
    Ok(Subject::new(sprite, Kind::Ensemble, Habitat::Ground))
}

/// Puts the food and dishes among the props on a small table, if there are any.
pub(super) fn group_on_side_table(
    remaining: &mut Remaining,
    level: DetailLevel,
) -> Result<Option<Subject>> {
    let asset_ids = take_tableware(remaining, MAX_SIDE_TABLEWARE_COUNT, |prop| {
        prop.placement == Placement::Natural
            && prop.container_id.is_none()
            && TABLEWARE.ids.contains(&prop.asset_id)
    });
    if asset_ids.is_empty() {
        return Ok(None);
    }
    // It replaces the large table, which would stand empty beside it.
    remaining.take_prop(|id| id == "table");
    let table = &SCENERY["scenery-side-table"];
    let width = asset_ids.len() as f64 * SIDE_TABLE_SLOT_WIDTH / USABLE_WIDTH_FRACTION;
    let stretch = Affine::scale_non_uniform(width / table.bounds.width(), SIDE_TABLE_HEIGHT_SCALE);
    let surface_y = SIDE_TABLE_HEIGHT_SCALE * table.tags.surface.unwrap_or_default();
    let sprite = lay_table(
        table.draw(level).transform(stretch),
        surface_y,
        &asset_ids,
        level,
    )?;
    Ok(Some(Subject {
        // The table keeps its scale, however many props are on it.
        min_size: sprite.bounds().size().max_side()
            * get_parameters(level).actor_scale
            * SIDE_TABLE_SCALE,
        cluster_size: asset_ids.len() as u8,
        ..Subject::new(sprite, Kind::Prop, Habitat::Ground)
    }))
}

/// Removes the props that satisfy `predicate`, as far as all their copies fit in `max_count`.
/// Returns one id per copy, with the most important in the middle.
fn take_tableware<'a>(
    remaining: &mut Remaining<'a>,
    max_count: usize,
    predicate: impl Fn(&SceneProp) -> bool,
) -> Vec<&'a str> {
    let mut asset_ids: Vec<&str> = Vec::new();
    remaining.props.retain(|&(_, prop)| {
        let count = usize::from(prop.count.max(1));
        let is_taken = predicate(prop) && asset_ids.len() + count <= max_count;
        if is_taken {
            for _ in 0..count {
                let is_left = asset_ids.len().is_multiple_of(2);
                asset_ids.insert(if is_left { 0 } else { asset_ids.len() }, &prop.asset_id);
            }
        }
        !is_taken
    });
    asset_ids
}

/// Stands the assets in a row on `table`, whose middle is at x = 0.
fn lay_table(
    table: Sprite,
    surface_y: f64,
    asset_ids: &[&str],
    level: DetailLevel,
) -> Result<Sprite> {
    let count = asset_ids.len() as f64;
    let slot_width = (USABLE_WIDTH_FRACTION * table.bounds().width() / count).min(MAX_SLOT_WIDTH);
    let mut layers = vec![table];
    for (index, id) in asset_ids.iter().enumerate() {
        let center_x = (index as f64 - (count - 1.0) / 2.0) * slot_width;
        let prop = lay_flat(draw_asset(id, level)?);
        let height = prop
            .bounds()
            .size()
            .max_side()
            .clamp(SLOT_HEIGHT_RANGE.0, SLOT_HEIGHT_RANGE.1);
        let slot = Rect::from_center_size(
            (center_x, surface_y - height / 2.0),
            (SLOT_FILL_FRACTION * slot_width, height),
        );
        layers.push(prop.fit_into(slot).add_outline());
    }
    Ok(Sprite::stack(layers))
}
