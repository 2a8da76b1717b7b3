//! Food pages: named foods at a market stall or on a plate, and an exercise about them.

mod market;
mod plate;

use crayonberry_types::DetailLevel;
use kurbo::Rect;

use crate::Result;
use crate::content::{FOODS, Food, FoodLayout};
use crate::handwriting::draw_tracing_row;
use crate::layout::{create_band, split_left};
use crate::worksheet::Worksheet;

const INSTRUCTION: Rect = create_band(1172.0, 1200.0);
const EXERCISE: Rect = create_band(1222.0, 1390.0);
const TRACING_EXERCISE: Rect = create_band(1196.0, 1380.0);

pub fn draw_page(sheet: &mut Worksheet) -> Result<()> {
    let theme = sheet.choose(&FOODS.themes);
    let foods = sheet.shuffle(&theme.foods);
    let shown_foods = match theme.layout {
        FoodLayout::Market => market::draw_stall(sheet, &theme.title, &foods)?,
        FoodLayout::Plate => plate::draw_table(sheet, &theme.title, &foods)?,
    };
    match (sheet.level, theme.layout) {
        (DetailLevel::Detailed, FoodLayout::Market) => {
            market::draw_shopping_sums(sheet, shown_foods)
        }
        (DetailLevel::Detailed, FoodLayout::Plate) => {
            plate::draw_spelling_exercise(sheet, shown_foods)
        }
        _ => draw_tracing_exercise(sheet, shown_foods),
    }
}

/// Offers one name to trace: the shortest one at the simple level.
fn draw_tracing_exercise(sheet: &mut Worksheet, foods: &[&Food]) -> Result<()> {
    let shortest = foods.iter().min_by_key(|food| food.name.len());
    let food = match shortest {
        Some(food) if sheet.level == DetailLevel::Simple => food,
        _ => sheet.choose(foods),
    };
    let (icon_area, row) = split_left(TRACING_EXERCISE, 190.0);
    sheet.add_icon(&food.asset, icon_area.inset((-6.0, -12.0, -26.0, -12.0)))?;
    sheet
        .shapes
        .extend(draw_tracing_row(&food.name, row.inflate(0.0, -10.0)));
    Ok(())
}
