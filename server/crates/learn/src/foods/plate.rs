//! A place setting seen from above, with labeled food on the plate.

use std::f64::consts::{FRAC_PI_2, TAU};

use crayonberry_types::DetailLevel;
use kurbo::{Affine, BezPath, Circle, Line, Point, Rect, Vec2};
use rand::RngExt;

use super::{EXERCISE, INSTRUCTION};
use crate::Result;
use crate::content::Food;
use crate::layout::{create_band, fit_into_circle, split_columns, split_left, split_rows};
use crate::patterns::{TABLECLOTH_PATTERNS, create_rosette, draw_panel};
use crate::worksheet::Worksheet;

const TITLE: Rect = create_band(20.0, 116.0);
const TABLE: Rect = create_band(156.0, 1146.0);
const PLATE_CENTER: Point = Point::new(500.0, 590.0);
const PLATE_RADIUS: f64 = 412.0;
const WELL_RADIUS: f64 = 376.0;
/// Cutlery lies below the plate, and points right from the origin.
const FORK: &str = "M0-16H190C210-16 215-42 250-42H360Q372-32 360-22H280V-10H360Q372 0 360 10H280V22H360Q372 32 360 42H250C215 42 210 16 190 16H0C-26 16-26-16 0-16Z";
const SPOON: &str =
    "M0-16H200C230-16 235-48 295-48C390-48 390 48 295 48C235 48 230 16 200 16H0C-26 16-26-16 0-16Z";
const CUTLERY_Y: f64 = 1072.0;
const CUTLERY_LINE_WIDTH: f64 = 6.5;
const SPELLING_WORD_COUNT: usize = 4;

struct Parameters {
    /// The foods around the center of the plate.
    ring_count: usize,
    has_center_food: bool,
    ring_radius: f64,
    food_radius: f64,
    label_height: f64,
}

fn get_parameters(level: DetailLevel) -> Parameters {
    match level {
        DetailLevel::Simple => Parameters {
            ring_count: 3,
            has_center_food: false,
            ring_radius: 196.0,
            food_radius: 142.0,
            label_height: 58.0,
        },
        DetailLevel::Medium => Parameters {
            ring_count: 5,
            has_center_food: false,
            ring_radius: 236.0,
            food_radius: 108.0,
            label_height: 48.0,
        },
        DetailLevel::Detailed => Parameters {
            ring_count: 6,
            has_center_food: true,
            ring_radius: 252.0,
            food_radius: 108.0,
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
    let foods = &foods[..parameters.ring_count + usize::from(parameters.has_center_food)];
    draw_panel(sheet, &TABLECLOTH_PATTERNS, TABLE);
    sheet.add_outlined_text(title, TITLE.inflate(-20.0, 0.0));
    draw_place_setting(sheet);

    let ring = (0..parameters.ring_count).map(|index| {
        let angle = TAU * index as f64 / parameters.ring_count as f64 - FRAC_PI_2;
        PLATE_CENTER + Vec2::from_angle(angle) * parameters.ring_radius
    });
    let label_height = parameters.label_height;
    for (food, center) in foods.iter().zip(ring.chain([PLATE_CENTER])) {
        let circle = Circle::new(
            center - Vec2::new(0.0, label_height * 0.42),
            parameters.food_radius,
        );
        let sprite = sheet.create_sprite(&food.asset)?;
        let sprite = fit_into_circle(sheet.vary_pose(sprite, 10.0), circle);
        sheet.add_sprite(&sprite);
        if sheet.level != DetailLevel::Detailed {
            let label_center = (center.x, sprite.bounds().y1 + label_height * 0.55);
            sheet.add_text(
                &food.name,
                Rect::from_center_size(
                    label_center,
                    (parameters.food_radius * 1.7, label_height * 0.55),
                ),
            );
        }
    }
    Ok(foods)
}

fn draw_place_setting(sheet: &mut Worksheet) {
    let rim = Circle::new(PLATE_CENTER, PLATE_RADIUS);
    if sheet.random.random() {
        sheet.add_white_shape(
            create_rosette(
                Circle {
                    radius: PLATE_RADIUS + 8.0,
                    ..rim
                },
                36,
            ),
            sheet.strokes.outline,
        );
    } else {
        sheet.add_white_shape(rim, sheet.strokes.outline);
    }
    sheet.add_line(
        Circle::new(PLATE_CENTER, WELL_RADIUS),
        sheet.strokes.background,
    );
    for (path_data, x) in [(FORK, 80.0), (SPOON, 570.0)] {
        let path = BezPath::from_svg(path_data).unwrap_or_default();
        sheet.add_white_shape(Affine::translate((x, CUTLERY_Y)) * path, CUTLERY_LINE_WIDTH);
    }
}

/// Draws four foods with their names, in which every other letter is missing.
pub fn draw_spelling_exercise(sheet: &mut Worksheet, foods: &[&Food]) -> Result<()> {
    sheet.add_text("Fill in the missing letters.", INSTRUCTION);
    let cells = split_rows(EXERCISE, 2, 14.0)
        .into_iter()
        .flat_map(|row| split_columns(row, 2, 24.0));
    for (cell, food) in cells.zip(&foods[..SPELLING_WORD_COUNT]) {
        let (icon_area, word_area) = split_left(cell, 96.0);
        sheet.add_icon(&food.asset, icon_area.inset((-4.0, 0.0, -12.0, 0.0)))?;
        let width = (56.0 * food.name.len() as f64).min(word_area.width());
        let slots = split_columns(split_left(word_area, width).0, food.name.len(), 8.0);
        for (index, (slot, letter)) in slots.into_iter().zip(food.name.chars()).enumerate() {
            if letter == ' ' {
                continue;
            }
            let baseline = slot.y1 - 10.0;
            sheet.add_line(
                Line::new((slot.x0, baseline), (slot.x1, baseline)),
                sheet.strokes.background,
            );
            if index % 2 == 0 {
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
