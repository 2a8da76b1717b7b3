//! Number pages: the numeral to color, that many things in a scene, and tracing or sums.

use std::ops::RangeInclusive;

use crayonberry_illustration::{Habitat, Sprite, get_asset_tags};
use crayonberry_types::DetailLevel;
use kurbo::{Circle, Rect, Vec2};
use rand::RngExt;

use crate::content::{CountingSubject, NUMBERS};
use crate::handwriting::draw_tracing_row;
use crate::layout::{
    arrange_cells, create_band, fit_centered, split_bottom, split_columns, split_left,
};
use crate::patterns::draw_headline;
use crate::sums::draw_equations;
use crate::worksheet::Worksheet;
use crate::{Result, Tally};

const HEADER: Rect = create_band(10.0, 270.0);
const PICTURE: Rect = create_band(294.0, 1050.0);
const COUNTERS: Rect = create_band(1074.0, 1204.0);
const TRACING_ROW: Rect = create_band(1238.0, 1388.0);
const EQUATIONS_INSTRUCTION: Rect = create_band(1078.0, 1106.0);
const EQUATIONS: Rect = create_band(1132.0, 1390.0);

/// The part of the picture's height that is left to the sky above things on the ground, or to the
/// ground below things that fly or swim.
const SCENERY_HEIGHT_RATIO: f64 = 0.23;
/// The horizon undulates, so things on the ground stand at least this far below it.
const HORIZON_CLEARANCE: f64 = 70.0;
/// The part of a thing's height that may rise above the horizon.
const SKYLINE_OVERLAP_RATIO: f64 = 0.3;
/// Decoration that a child might count along with things that swim.
const SEA_ANIMAL_IDS: [&str; 3] = ["fish", "jellyfish", "seahorse"];
/// Keeps things that swim below the water's surface, which is near the top of the picture.
const SURFACE_CLEARANCE: f64 = 44.0;
/// The size of a thing relative to its cell.
const CELL_FILL_RATIO: f64 = 0.84;

/// The numbers that a seed selects from.
fn get_number_range(level: DetailLevel) -> RangeInclusive<u8> {
    match level {
        DetailLevel::Simple => 1..=5,
        DetailLevel::Medium => 4..=10,
        DetailLevel::Detailed => 11..=20,
    }
}

pub fn draw_page(sheet: &mut Worksheet, number: Option<u8>) -> Result<()> {
    let number = number.unwrap_or_else(|| sheet.random.random_range(get_number_range(sheet.level)));
    let count = usize::from(number);
    let number_name = &NUMBERS.number_names[count - 1];
    let subject = sheet.choose(&NUMBERS.subjects);

    draw_scene(sheet, subject, count)?;
    sheet.tallies.push(Tally {
        asset_id: &subject.asset,
        count,
        area: PICTURE,
    });

    let (numeral_area, name_area) = split_left(HEADER, if count < 10 { 300.0 } else { 420.0 });
    draw_headline(
        sheet,
        &number.to_string(),
        numeral_area.inflate(-20.0, -16.0),
    );
    let (upper_area, lower_area) = split_bottom(name_area, 116.0);
    sheet.add_outlined_text(number_name, upper_area.inset((-24.0, -18.0, -16.0, -20.0)));
    let noun = if count == 1 {
        &subject.singular
    } else {
        &subject.plural
    };
    sheet.add_outlined_text(noun, lower_area.inset((-24.0, -18.0, -16.0, -26.0)));

    match sheet.level {
        DetailLevel::Simple => {
            draw_counters(sheet, count);
            sheet
                .shapes
                .extend(draw_tracing_row(&number.to_string(), TRACING_ROW));
        }
        DetailLevel::Medium => {
            draw_counters(sheet, count);
            let (numeral_row, name_row) = split_left(TRACING_ROW.inflate(0.0, -14.0), 380.0);
            sheet
                .shapes
                .extend(draw_tracing_row(&number.to_string(), numeral_row));
            sheet.shapes.extend(draw_tracing_row(
                number_name,
                name_row.inset((-30.0, 0.0, 0.0, 0.0)),
            ));
        }
        DetailLevel::Detailed => {
            sheet.add_text(
                &format!("Fill in the boxes to make {number}."),
                EQUATIONS_INSTRUCTION,
            );
            draw_equations(sheet, number, EQUATIONS.inflate(-20.0, 0.0));
        }
    }
    Ok(())
}

/// Draws exactly `count` pictures of `subject`, in loose rows that are easy to count.
fn draw_scene(sheet: &mut Worksheet, subject: &CountingSubject, count: usize) -> Result<()> {
    let background_id = sheet.choose(&subject.backgrounds);
    let mut stage = sheet.create_stage(background_id, PICTURE)?;
    stage.exclude(&[subject.asset.clone(), subject.singular.clone()]);
    stage.exclude(&SEA_ANIMAL_IDS.map(String::from));
    let is_grounded =
        get_asset_tags(&subject.asset).is_none_or(|tags| tags.habitat == Habitat::Ground);

    let scenery_height = PICTURE.height() * SCENERY_HEIGHT_RATIO;
    let mut area = PICTURE.inflate(-30.0, -24.0);
    if is_grounded {
        area.y0 += scenery_height;
    } else {
        area.y0 += SURFACE_CLEARANCE;
        area.y1 -= scenery_height * 0.8;
    }
    let sprite = sheet.create_sprite(&subject.asset)?;
    let sprites: Vec<Sprite> = (arrange_cells(area, count).into_iter())
        .map(|cell| place_in_cell(sheet, sprite.clone(), cell, is_grounded))
        .collect();

    stage.set_horizon(if is_grounded {
        // The top row stands almost wholly below the horizon, clear of the buildings and trees on it.
        let get_horizon = |bounds: Rect| {
            (bounds.y0 + bounds.height() * SKYLINE_OVERLAP_RATIO).min(bounds.y1 - HORIZON_CLEARANCE)
        };
        sprites
            .iter()
            .map(|sprite| get_horizon(sprite.bounds()))
            .fold(stage.horizon(), f64::min)
    } else {
        stage.horizon().max(PICTURE.y1 - scenery_height)
    });
    for sprite in sprites {
        stage.add(sprite);
    }
    sheet.shapes.extend(stage.finish());
    Ok(())
}

/// Fits `sprite` into `cell` at a random offset. Every cell of one size gives the same scale.
fn place_in_cell(sheet: &mut Worksheet, sprite: Sprite, cell: Rect, is_grounded: bool) -> Sprite {
    let sprite = fit_centered(
        sprite,
        Rect::from_center_size(cell.center(), cell.size() * CELL_FILL_RATIO),
    );
    let sprite = sheet.vary_pose(sprite, if is_grounded { 0.0 } else { 9.0 });
    let slack = (cell.size() - sprite.bounds().size()).to_vec2() * 0.3;
    let mut get_jitter = || sheet.random.random_range(-1.0..1.0);
    let offset = Vec2::new(slack.x * get_jitter(), slack.y * get_jitter());
    sprite.translate(offset)
}

/// Draws the numbers from 1 to `count` in circles, to color while counting.
fn draw_counters(sheet: &mut Worksheet, count: usize) {
    let row_width = (COUNTERS.height() * 1.2 * count as f64).min(COUNTERS.width());
    let row = Rect::from_center_size(COUNTERS.center(), (row_width, COUNTERS.height()));
    let cells = if count <= 10 {
        split_columns(row, count, 0.0)
    } else {
        arrange_cells(COUNTERS.inflate(-80.0, 8.0), count)
    };
    for (cell, number) in cells.into_iter().zip(1..) {
        let radius = cell.size().min_side() * 0.44;
        sheet.add_white_shape(
            Circle::new(cell.center(), radius),
            sheet.strokes.background.min(radius * 0.14),
        );
        sheet.add_text(
            &format!("{number}"),
            Rect::from_center_size(cell.center(), (radius * 1.35, radius * 0.9)),
        );
    }
}
