//! A place setting seen from above, with labeled food on the plate.

use std::f64::consts::TAU;

use crayonberry_types::DetailLevel;
use kurbo::{Affine, BezPath, Circle, Line, Point, Rect, Size, Vec2};
use rand::RngExt;

use super::{EXERCISE, INSTRUCTION};
use crate::Result;
use crate::content::Food;
use crate::layout::{
    create_band, fit_centered, split_bottom, split_columns, split_left, split_rows,
};
use crate::patterns::{TABLECLOTH_PATTERNS, draw_panel};
use crate::worksheet::Worksheet;

const TITLE: Rect = create_band(20.0, 108.0);
const TABLE: Rect = create_band(150.0, 1050.0);
const PLATE_CENTER: Point = Point::new(500.0, 600.0);
const PLATE_RADIUS: f64 = 428.0;
const WELL_RADIUS: f64 = 394.0;
/// Cutlery lies below the tablecloth, and points right from the origin.
const FORK: &str = "M0-14H190C210-14 215-40 250-40H360Q372-32 360-24H280Q270-16 280-8H360Q372 0 360 8H280Q270 16 280 24H360Q372 32 360 40H250C215 40 210 14 190 14H0C-24 14-24-14 0-14Z";
const SPOON: &str =
    "M0-14H200C230-14 235-40 295-40C385-40 385 40 295 40C235 40 230 14 200 14H0C-24 14-24-14 0-14Z";
const CUTLERY_Y: f64 = 1108.0;
const CUTLERY_LINE_WIDTH: f64 = 5.0;
const VOWELS: &str = "aeiou";
const SPELLING_WORD_COUNT: usize = 4;

struct Parameters {
    /// The number of foods in each row on the plate, from the top.
    row_lengths: &'static [usize],
    cell_size: Size,
    /// 0 for no labels.
    label_height: f64,
}

fn get_parameters(level: DetailLevel) -> Parameters {
    match level {
        DetailLevel::Simple => Parameters {
            row_lengths: &[2, 2],
            cell_size: Size::new(304.0, 298.0),
            label_height: 56.0,
        },
        DetailLevel::Medium => Parameters {
            row_lengths: &[2, 3, 2],
            cell_size: Size::new(246.0, 222.0),
            label_height: 42.0,
        },
        DetailLevel::Detailed => Parameters {
            row_lengths: &[2, 3, 2],
            cell_size: Size::new(248.0, 220.0),
            label_height: 0.0,
        },
    }
}

/// Returns the foods that are on the plate. The detailed level has no labels: it asks for the names.
pub fn draw_table<'a, 'b>(
    sheet: &mut Worksheet,
    title: &str,
    foods: &'a [&'b Food],
) -> Result<&'a [&'b Food]> {
    let parameters = get_parameters(sheet.level);
    let foods = &foods[..parameters.row_lengths.iter().sum()];
    draw_panel(sheet, &TABLECLOTH_PATTERNS, TABLE);
    sheet.add_outlined_text(title, TITLE.inflate(-20.0, 0.0));
    draw_place_setting(sheet);

    let Size { width, height } = parameters.cell_size;
    let row_count = parameters.row_lengths.len();
    let column = Rect::from_center_size(PLATE_CENTER, (width, height * row_count as f64));
    let cells = (split_rows(column, row_count, 0.0).into_iter())
        .zip(parameters.row_lengths)
        .flat_map(|(row, &length)| {
            split_columns(
                row.inflate(width * (length - 1) as f64 / 2.0, 0.0),
                length,
                0.0,
            )
        });
    for (food, cell) in foods.iter().zip(cells) {
        let (picture_area, label_area) = split_bottom(cell, parameters.label_height);
        let sprite = sheet.create_sprite(&food.asset)?;
        let sprite = sheet.vary_pose(sprite, 10.0);
        sheet.add_sprite(&fit_centered(sprite, picture_area.inflate(-10.0, -6.0)));
        if parameters.label_height > 0.0 {
            sheet.add_text(
                &food.name,
                label_area.inset((-44.0, -4.0, -44.0, -parameters.label_height * 0.38)),
            );
        }
    }
    Ok(foods)
}

fn draw_place_setting(sheet: &mut Worksheet) {
    let rim = Circle::new(PLATE_CENTER, PLATE_RADIUS);
    sheet.add_white_shape(rim, sheet.strokes.inner);
    sheet.add_line(
        Circle::new(PLATE_CENTER, WELL_RADIUS),
        sheet.strokes.background,
    );
    if sheet.level != DetailLevel::Simple {
        let dot_count = sheet.random.random_range(28..=40);
        for angle in (0..dot_count).map(|index| TAU * f64::from(index) / f64::from(dot_count)) {
            let center =
                PLATE_CENTER + Vec2::from_angle(angle) * f64::midpoint(PLATE_RADIUS, WELL_RADIUS);
            sheet.add_line(Circle::new(center, 10.0), sheet.strokes.background);
        }
    }
    for (path_data, x) in [(FORK, 52.0), (SPOON, 596.0)] {
        let path = BezPath::from_svg(path_data).unwrap_or_default();
        sheet.add_white_shape(Affine::translate((x, CUTLERY_Y)) * path, CUTLERY_LINE_WIDTH);
    }
}

/// Draws four foods with their names, in which the vowels are missing.
pub fn draw_spelling_exercise(sheet: &mut Worksheet, foods: &[&Food]) -> Result<()> {
    sheet.add_text("Fill in the missing vowels: a, e, i, o or u.", INSTRUCTION);
    let cells = split_rows(EXERCISE, 2, 14.0)
        .into_iter()
        .flat_map(|row| split_columns(row, 2, 24.0));
    for (cell, food) in cells.zip(&foods[..SPELLING_WORD_COUNT]) {
        let (icon_area, word_area) = split_left(cell, 96.0);
        sheet.add_icon(&food.asset, icon_area.inset((-4.0, 0.0, -12.0, 0.0)))?;
        let width = (56.0 * food.name.len() as f64).min(word_area.width());
        let slots = split_columns(split_left(word_area, width).0, food.name.len(), 8.0);
        for (slot, letter) in slots.into_iter().zip(food.name.chars()) {
            if letter == ' ' {
                continue;
            }
            let baseline = slot.y1 - 10.0;
            sheet.add_line(
                Line::new((slot.x0, baseline), (slot.x1, baseline)),
                sheet.strokes.background,
            );
            if !VOWELS.contains(letter) {
                let letter_area = Rect::new(
                    slot.x0 - 6.0,
                    baseline - 48.0,
                    slot.x1 + 6.0,
                    baseline - 13.0,
                );
                sheet.add_text(&letter.to_string(), letter_area);
            }
        }
    }
    Ok(())
}
