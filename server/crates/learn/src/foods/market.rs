//! A market stall with a striped awning and shelves of labeled food.

use crayonberry_types::DetailLevel;
use kurbo::{BezPath, Circle, Rect, Vec2};
use rand::RngExt;

use super::{EXERCISE, INSTRUCTION};
use crate::Result;
use crate::content::Food;
use crate::layout::{split_bottom, split_columns, split_rows};
use crate::sums::{draw_answer_box, draw_symbol};
use crate::worksheet::Worksheet;

const SIGN: Rect = Rect::new(170.0, 12.0, 830.0, 140.0);
const AWNING_TOP: Rect = Rect::new(80.0, 100.0, 920.0, 100.0);
const AWNING_EDGE: Rect = Rect::new(12.0, 226.0, 988.0, 226.0);
const POSTS: [Rect; 2] = [
    Rect::new(34.0, 230.0, 70.0, 1142.0),
    Rect::new(930.0, 230.0, 966.0, 1142.0),
];
const SHELVES: Rect = Rect::new(70.0, 304.0, 930.0, 1116.0);
const BOARD_HEIGHT: f64 = 26.0;
/// In coins. No two foods on a page have the same price.
const PRICE_RANGE: std::ops::RangeInclusive<u8> = 3..=19;

struct Parameters {
    row_count: usize,
    column_count: usize,
    stripe_count: usize,
    crate_height: f64,
    /// The number of pieces of a stackable food in its crate.
    pile_count: usize,
}

fn get_parameters(level: DetailLevel) -> Parameters {
    match level {
        DetailLevel::Simple => Parameters {
            row_count: 2,
            column_count: 2,
            stripe_count: 6,
            crate_height: 104.0,
            pile_count: 1,
        },
        DetailLevel::Medium => Parameters {
            row_count: 2,
            column_count: 3,
            stripe_count: 8,
            crate_height: 124.0,
            pile_count: 3,
        },
        DetailLevel::Detailed => Parameters {
            row_count: 3,
            column_count: 3,
            stripe_count: 12,
            crate_height: 84.0,
            pile_count: 3,
        },
    }
}

/// Returns the foods that are on the shelves.
pub fn draw_stall<'a, 'b>(
    sheet: &mut Worksheet,
    title: &str,
    foods: &'a [&'b Food],
) -> Result<&'a [&'b Food]> {
    let parameters = get_parameters(sheet.level);
    let foods = &foods[..parameters.row_count * parameters.column_count];
    for post in POSTS {
        sheet.add_white_shape(post.to_rounded_rect(8.0), sheet.strokes.inner);
    }
    let stripe_count = parameters.stripe_count + sheet.random.random_range(0..=1);
    draw_awning(sheet, stripe_count);
    sheet.add_white_shape(SIGN.to_rounded_rect(40.0), sheet.strokes.outline);
    sheet.add_outlined_text(title, SIGN.inset((-40.0, -27.0, -40.0, -35.0)));

    let mut stock = foods.iter().zip(sheet.shuffle(PRICE_RANGE));
    for shelf in split_rows(SHELVES, parameters.row_count, 0.0) {
        let (display, board) = split_bottom(shelf, BOARD_HEIGHT);
        let cells = split_columns(display, parameters.column_count, 0.0);
        sheet.add_white_shape(
            board.inflate(52.0, 0.0).to_rounded_rect(10.0),
            sheet.strokes.inner,
        );
        for (cell, (food, price)) in cells.into_iter().zip(&mut stock) {
            let (pile_area, crate_area) =
                split_bottom(cell.inflate(-14.0, 0.0), parameters.crate_height);
            let pile_count = if food.is_stackable {
                parameters.pile_count
            } else {
                1
            };
            draw_pile(sheet, food, pile_count, pile_area)?;
            draw_crate(sheet, food, price, crate_area);
        }
    }
    Ok(foods)
}

fn draw_awning(sheet: &mut Worksheet, stripe_count: usize) {
    let edges = split_columns(AWNING_EDGE, stripe_count, 0.0);
    for (top, edge) in split_columns(AWNING_TOP, stripe_count, 0.0)
        .into_iter()
        .zip(edges)
    {
        let mut stripe = BezPath::new();
        stripe.move_to((edge.x0, edge.y0));
        stripe.line_to((top.x0, top.y0));
        stripe.line_to((top.x1, top.y0));
        stripe.line_to((edge.x1, edge.y0));
        stripe.close_path();
        sheet.add_white_shape(stripe, sheet.strokes.inner);

        let control_y = edge.y0 + (edge.width() * 0.72).min(92.0);
        let mut scallop = BezPath::new();
        scallop.move_to((edge.x0, edge.y0));
        scallop.curve_to(
            (edge.x0, control_y),
            (edge.x1, control_y),
            (edge.x1, edge.y0),
        );
        scallop.close_path();
        sheet.add_white_shape(scallop, sheet.strokes.inner);
    }
}

/// Draws one piece, or two side by side and a third behind them. The crate hides their bottom edge.
fn draw_pile(sheet: &mut Worksheet, food: &Food, count: usize, area: Rect) -> Result<()> {
    let area = area.inset((-6.0, -18.0, -6.0, 0.0));
    let side = if count == 1 {
        area.size().min_side()
    } else {
        (area.width() * 0.54).min(area.height() * 0.86)
    };
    let sink_depth = side * 0.08;
    let spread = (area.width() - side) / 2.0;
    let rise = (area.height() - side).min(side * 0.62) + sink_depth;
    let offsets = if count == 1 {
        vec![(0.0, 0.0)]
    } else {
        vec![(0.0, -rise), (-spread, 0.0), (spread, 0.0)]
    };
    let square = Rect::from_center_size(
        (area.center().x, area.y1 + sink_depth - side / 2.0),
        (side, side),
    );
    let sprite = sheet.create_sprite(&food.asset)?;
    for (x, y) in offsets {
        let piece = sheet.vary_pose(sprite.clone(), 6.0).fit_into(square);
        // A flat food rises less, so that the third piece still rests on the other two.
        let y = y.max(-piece.bounds().height() * 0.62);
        sheet.add_sprite(&piece.translate(Vec2::new(x, y)));
    }
    Ok(())
}

/// Draws a slatted crate with the food's name and, at the detailed level, its price on a coin.
fn draw_crate(sheet: &mut Worksheet, food: &Food, price: u8, area: Rect) {
    for slat in split_rows(area, 2, 0.0) {
        sheet.add_white_shape(slat.to_rounded_rect(8.0), sheet.strokes.inner);
    }
    let mut label = Rect::from_center_size(
        area.center(),
        (area.width() * 0.84, (area.height() * 0.62).min(62.0)),
    );
    if sheet.level == DetailLevel::Detailed {
        let coin = Circle::new((area.x1 - 40.0, area.center().y), 31.0);
        sheet.add_white_shape(coin, sheet.strokes.inner);
        sheet.add_text(
            &price.to_string(),
            Rect::from_center_size(coin.center, (42.0, 28.0)),
        );
        label = Rect {
            x0: area.x0 + 10.0,
            x1: area.x1 - 80.0,
            ..label
        };
    }
    sheet.add_label(&food.name, label);
}

/// Draws two sums, each of three of `foods`, to solve with the prices on the shelves.
pub fn draw_shopping_sums(sheet: &mut Worksheet, foods: &[&Food]) -> Result<()> {
    sheet.add_text("How many coins do you need?", INSTRUCTION);
    let foods = sheet.shuffle(foods);
    for (row, basket) in split_rows(EXERCISE.inflate(-90.0, 0.0), 2, 14.0)
        .into_iter()
        .zip(foods.chunks(3))
    {
        let cells = split_columns(row, 7, 0.0);
        for ((pair, food), operator) in cells.chunks(2).zip(basket).zip(["+", "+", "="]) {
            sheet.add_icon(&food.asset, pair[0])?;
            draw_symbol(sheet, operator, pair[1]);
        }
        draw_answer_box(sheet, cells[6]);
    }
    Ok(())
}
