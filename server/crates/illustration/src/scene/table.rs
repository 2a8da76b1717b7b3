//! Actors gathered behind a table.

use kurbo::Rect;

use super::groups::{Remaining, is_small_ground_prop};
use super::seating::seat_in_set_piece;
use super::subject::{Kind, Subject, lay_flat};
use crate::asset::draw_asset;
use crate::error::Result;
use crate::library::SET_PIECES;
use crate::rig::Stance;
use crate::sprite::Sprite;
use crate::stage::Stage;
use crate::tags::Habitat;

/// The size of the space that one prop takes on a table, in artwork units.
const TABLEWARE_SLOT_SIZE: f64 = 128.0;
const DEFAULT_TABLEWARE_ID: &str = "scenery-fruit-bowl";
const MAX_TABLEWARE_COUNT: usize = 6;

/// Seats every actor behind a table, and lays the small props on it.
pub(super) fn group_at_table(remaining: &mut Remaining, stage: &mut Stage) -> Result<Subject> {
    remaining.take_prop(|id| id == "table");
    stage.subject_ids.push("table".to_owned());
    let table = &SET_PIECES["table"];
    let seated = seat_in_set_piece(
        table,
        &std::mem::take(&mut remaining.characters),
        Stance::Inside,
        stage.level,
    );

    let mut tableware_ids: Vec<&str> = Vec::new();
    remaining.props.retain(|(_, prop)| {
        let count = usize::from(prop.count.max(1));
        let is_tableware =
            is_small_ground_prop(prop) && tableware_ids.len() + count <= MAX_TABLEWARE_COUNT;
        if is_tableware {
            // Each goes to alternate ends, which keeps the most important in the middle.
            for _ in 0..count {
                tableware_ids.insert(
                    if tableware_ids.len().is_multiple_of(2) {
                        0
                    } else {
                        tableware_ids.len()
                    },
                    &prop.asset_id,
                );
            }
        }
        !is_tableware
    });

    if tableware_ids.is_empty() {
        tableware_ids.push(DEFAULT_TABLEWARE_ID);
    }

    let surface_y = table.tags.surface.unwrap_or_default();
    let slot_width =
        (0.8 * seated.bounds().width() / tableware_ids.len() as f64).min(1.5 * TABLEWARE_SLOT_SIZE);
    let mut layers = vec![seated];
    for (index, id) in tableware_ids.iter().enumerate() {
        let center_x = (index as f64 - (tableware_ids.len() - 1) as f64 / 2.0) * slot_width;
        let half_width = 0.46 * slot_width.min(1.3 * TABLEWARE_SLOT_SIZE);
        let slot = Rect::new(
            center_x - half_width,
            surface_y - TABLEWARE_SLOT_SIZE,
            center_x + half_width,
            surface_y,
        );
        layers.push(
            lay_flat(draw_asset(id, stage.level)?)
                .fit_into(slot)
                .add_outline(),
        );
    }
    Ok(Subject::new(
        Sprite::stack(layers),
        Kind::Ensemble,
        Habitat::Ground,
    ))
}
