//! Equations with a missing operand.

use kurbo::Rect;
use rand::seq::SliceRandom;
use rand_chacha::ChaCha8Rng;

use crate::NUMBER_RANGE;
use crate::layout::{split_columns, split_left, split_rows};
use crate::worksheet::Worksheet;

const EQUATION_COUNT: usize = 6;
/// A page has this many subtractions, unless its number leaves too few of one operation.
const SUBTRACTION_COUNT: usize = 2;
const TEXT_HEIGHT: f64 = 44.0;

/// `operand operator ☐ = result`
#[derive(Debug, Clone, Copy, PartialEq)]
struct Equation {
    operand: u8,
    operator: char,
    result: u8,
}

/// Draws six different equations whose result is `result`.
pub fn draw_equations(sheet: &mut Worksheet, result: u8, area: Rect) {
    let cells = split_rows(area, EQUATION_COUNT / 2, 18.0)
        .into_iter()
        .flat_map(|row| split_columns(row, 2, 70.0));
    for (equation, cell) in create_equations(result, &mut sheet.random)
        .into_iter()
        .zip(cells)
    {
        let (operand_area, rest) = split_left(cell, cell.width() * 0.22);
        let (operator_area, rest) = split_left(rest, cell.width() * 0.16);
        let (answer_area, rest) = split_left(rest, cell.width() * 0.24);
        let (equals_area, result_area) = split_left(rest, cell.width() * 0.16);
        draw_answer_box(sheet, answer_area);
        draw_symbol(sheet, &equation.operand.to_string(), operand_area);
        draw_symbol(sheet, &equation.operator.to_string(), operator_area);
        draw_symbol(sheet, "=", equals_area);
        draw_symbol(sheet, &equation.result.to_string(), result_area);
    }
}

pub fn draw_answer_box(sheet: &mut Worksheet, area: Rect) {
    sheet.add_white_shape(area.to_rounded_rect(16.0), sheet.strokes.inner);
}

/// Draws a number or an operator in the middle of `area`.
pub fn draw_symbol(sheet: &mut Worksheet, text: &str, area: Rect) {
    sheet.add_text(
        text,
        Rect::from_center_size(area.center(), (area.width(), TEXT_HEIGHT)),
    );
}

fn create_equations(result: u8, random: &mut ChaCha8Rng) -> Vec<Equation> {
    let mut equations: Vec<Equation> = (1..result)
        .map(|operand| Equation {
            operand,
            operator: '+',
            result,
        })
        .collect();
    let mut subtractions: Vec<Equation> = (result + 1..=*NUMBER_RANGE.end())
        .map(|operand| Equation {
            operand,
            operator: '−',
            result,
        })
        .collect();
    equations.shuffle(random);
    subtractions.shuffle(random);
    equations.truncate(EQUATION_COUNT - subtractions.len().min(SUBTRACTION_COUNT));
    equations.extend(subtractions);
    equations.truncate(EQUATION_COUNT);
    equations
}

#[cfg(test)]
mod tests {
    use rand::SeedableRng;

    use super::*;

    #[test]
    fn every_number_has_six_equations_within_1_to_20() {
        for result in NUMBER_RANGE {
            let equations = create_equations(result, &mut ChaCha8Rng::seed_from_u64(result.into()));
            let solvable_equations = equations.iter().filter(|equation| match equation.operator {
                '+' => equation.operand < result,
                _ => (result + 1..=20).contains(&equation.operand),
            });
            assert_eq!(
                solvable_equations.count(),
                EQUATION_COUNT,
                "result {result}"
            );
        }
    }
}
