//! Fits a row of straight-edged buildings to the skyline.

use kurbo::{Circle, Point, Rect};

use super::facade::{WindowStyle, build_clock, build_door, build_window};
use super::ground::BLEED;
use super::surfaces::{get_top, list_column_tops};
use super::towers::HEADROOM;
use crate::curve::list_corners;
use crate::marks::Mark;
use crate::raster::Mask;

// In pixels.
const COLUMN_STEP: usize = 4;
const WIDTHS: (usize, usize) = (40, 240);
/// Only a building this close to a side of the picture recedes along a street.
const STREET_MARGIN: usize = 24;
const MINIMUM_MEASURED_HEIGHT: f64 = 12.0;
/// A lower building is raised to this height, so that it has room for windows.
const MINIMUM_HEIGHT: f64 = 46.0;
const EAVE_WIDTH: f64 = 8.0;
/// A building costs as much as this area between the skyline and the roofs, in pixels.
const BUILDING_COST: f64 = 480.0;
/// A gable or a slope is drawn when it leaves less than this share of a level roof's error.
const SLOPED_ERROR_SHARE: f64 = 0.7;
const GABLE_SLOPES: (f64, f64) = (0.3, 1.3);
const MAXIMUM_PERSPECTIVE_SLOPE: f64 = 0.6;
/// A level building that is lower than this multiple of its width is a house, and has a pitched roof.
const HOUSE_ASPECT_RATIO: f64 = 1.05;

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum Roof {
    Level,
    /// A level roof that perspective tilts, with its slope.
    Receding(f64),
    /// The slope of both halves.
    Gable(f64),
}

#[derive(Debug, Clone, Copy)]
pub struct Building {
    /// From the middle of the roof's outline to the ground.
    pub bounds: Rect,
    pub roof: Roof,
}

/// Fits `tops` as `offset + slope * compute_basis(x)`, with x from their middle. Returns the
/// offset, the slope within `slopes`, and the sum of the absolute errors.
fn fit_line(tops: &[f64], slopes: (f64, f64), compute_basis: fn(f64) -> f64) -> (f64, f64, f64) {
    let count = tops.len() as f64;
    let samples = || {
        let positions = (0..).map(|x| compute_basis(f64::from(x) + 0.5 - count / 2.0));
        positions.zip(tops)
    };
    let mean_x = samples().map(|(x, _)| x).sum::<f64>() / count;
    let covariance: f64 = samples().map(|(x, y)| (x - mean_x) * y).sum();
    let variance: f64 = samples().map(|(x, _)| (x - mean_x).powi(2)).sum();
    let slope = (covariance / variance).clamp(slopes.0, slopes.1);
    let offset = tops.iter().sum::<f64>() / count - slope * mean_x;
    let error = samples().map(|(x, y)| (offset + slope * x - y).abs()).sum();
    (offset, slope, error)
}

/// Returns the roof that fits `tops` best, the y of its middle, and its error.
fn fit_roof(tops: &[f64], may_recede: bool) -> (Roof, f64, f64) {
    let limit = if may_recede {
        MAXIMUM_PERSPECTIVE_SLOPE
    } else {
        0.0
    };
    let (level_y, _, level_error) = fit_line(tops, (0.0, 0.0), |x| x);
    let (middle_y, slope, receding_error) = fit_line(tops, (-limit, limit), |x| x);
    let (peak_y, pitch, gable_error) = fit_line(tops, GABLE_SLOPES, f64::abs);
    match gable_error.min(receding_error) {
        error if error >= level_error * SLOPED_ERROR_SHARE => (Roof::Level, level_y, level_error),
        error if gable_error < receding_error => (Roof::Gable(pitch), peak_y, error),
        error if slope.abs() < 0.2 => (Roof::Level, level_y, error),
        error => (Roof::Receding(slope), middle_y, error),
    }
}

/// Splits the skyline of `mask` into the buildings, and gaps, that explain it at the least cost.
pub fn fit_buildings(mask: &Mask, horizon: &[f64]) -> Vec<Building> {
    let tops = list_column_tops(mask).into_iter().zip(horizon);
    let tops = Vec::from_iter(tops.map(|(top, &ground)| top.max(HEADROOM).min(ground)));
    // The least cost of the columns before each step, and the buildings that have it.
    let mut solutions: Vec<(f64, Vec<Building>)> = vec![(0.0, Vec::new())];
    for end in (COLUMN_STEP..=tops.len()).step_by(COLUMN_STEP) {
        let (mut cost, mut buildings) = solutions[solutions.len() - 1].clone();
        cost += (end - COLUMN_STEP..end)
            .map(|x| horizon[x] - tops[x])
            .sum::<f64>();
        for width in (WIDTHS.0..=WIDTHS.1.min(end)).step_by(COLUMN_STEP) {
            let start = end - width;
            let (earlier_cost, earlier) = &solutions[start / COLUMN_STEP];
            let (roof, top, error) = fit_roof(
                &tops[start..end],
                start < STREET_MARGIN || end + STREET_MARGIN > tops.len(),
            );
            let base = get_top(horizon, start.midpoint(end) as f64);
            if earlier_cost + error + BUILDING_COST < cost && base - top > MINIMUM_MEASURED_HEIGHT {
                let top = top.max(HEADROOM).min(base - MINIMUM_HEIGHT);
                let bounds = Rect::new(start as f64, top, end as f64, base);
                cost = earlier_cost + error + BUILDING_COST;
                buildings = [earlier.as_slice(), &[Building { bounds, roof }]].concat();
            }
        }
        solutions.push((cost, buildings));
    }
    solutions.pop().map_or(Vec::new(), |solution| solution.1)
}

impl Building {
    /// The building shows a clock under its roof when one of `clocks` lies on it.
    pub fn list_marks(&self, clocks: &[Rect], style: WindowStyle) -> Vec<Mark> {
        let Rect { x0, y0, x1, y1 } = self.bounds;
        let (half_width, height) = (self.bounds.width() / 2.0, self.bounds.height());
        let middle = x0 + half_width;
        let build =
            |points: &[(f64, f64)]| Mark::Shape(points.iter().map(|&at| at.into()).collect());
        let (left, right, bottom) = (
            x0 - EAVE_WIDTH / 2.0,
            x1 + EAVE_WIDTH / 2.0,
            y1 + BLEED * 2.0,
        );
        let (mut marks, eave_y, slope) = match self.roof {
            Roof::Gable(pitch) => {
                let eave_y = y0 + (pitch * half_width).min(height * 0.5);
                let wall = [
                    (middle, y0),
                    (x1, eave_y),
                    (x1, bottom),
                    (x0, bottom),
                    (x0, eave_y),
                ];
                let upper = [
                    (left, eave_y),
                    (middle, y0 - EAVE_WIDTH / 2.0),
                    (right, eave_y),
                ];
                let lower =
                    [2, 1, 0].map(|index| (upper[index].0, upper[index].1 + EAVE_WIDTH * 1.3));
                let mut marks = vec![build(&wall), build(&[upper, lower].concat())];
                let attic_side = (eave_y - y0 - EAVE_WIDTH).min(half_width);
                if attic_side > style.cell_side * 0.7 {
                    let attic = Rect::from_center_size(
                        (middle, eave_y - attic_side * 0.3),
                        (attic_side * 0.8, attic_side * 0.8),
                    );
                    marks.extend(build_window(attic, 0.0, style));
                }
                (marks, eave_y, 0.0)
            }
            Roof::Level if height < half_width * 2.0 * HOUSE_ASPECT_RATIO => {
                let eave_y = y0 + (height * 0.36).min(half_width * 0.7);
                let hip = (eave_y - y0) * 0.6;
                let wall = Mark::Shape(list_corners(Rect::new(x0, eave_y, x1, bottom)).to_vec());
                let roof = [
                    (x0 + hip, y0),
                    (x1 - hip, y0),
                    (right, eave_y),
                    (left, eave_y),
                ];
                (vec![wall, build(&roof)], eave_y, 0.0)
            }
            roof => {
                let limit = (height - MINIMUM_HEIGHT * 0.7) / half_width;
                let slope = match roof {
                    Roof::Receding(slope) => slope.clamp(-limit, limit),
                    _ => 0.0,
                };
                let at = |x: f64, drop: f64| (x, y0 + (x - middle) * slope + drop);
                let wall = [at(x0, 0.0), at(x1, 0.0), (x1, bottom), (x0, bottom)];
                let cornice = [
                    at(left, 0.0),
                    at(right, 0.0),
                    at(right, EAVE_WIDTH),
                    at(left, EAVE_WIDTH),
                ];
                (vec![build(&wall), build(&cornice)], y0 + EAVE_WIDTH, slope)
            }
        };
        let mut wall = Rect::new(x0, eave_y, x1, y1);
        if slope == 0.0
            && clocks
                .iter()
                .any(|clock| self.bounds.contains(clock.center()))
        {
            let side = wall.width().min(wall.height() / 2.0);
            marks.extend(build_clock(Circle::new(
                (middle, eave_y + side * 0.55),
                side * 0.4,
            )));
            wall.y0 += side;
        }
        marks.extend(build_facade(wall, slope, style));
        marks
    }
}

/// Returns a grid of windows and a door on `wall`, whose top edge has `slope`.
fn build_facade(wall: Rect, slope: f64, style: WindowStyle) -> Vec<Mark> {
    let wall = Rect::new(wall.x0 + 4.0, wall.y0, wall.x1 - 4.0, wall.y1);
    let column_count = (wall.width() / style.cell_side).round().max(1.0);
    let row_count = (wall.height() / style.cell_side / 1.15).round().max(1.0);
    let mut marks = Vec::new();
    for column in (0..column_count as u32).map(f64::from) {
        let width = wall.width() / column_count;
        let left = wall.x0 + width * column;
        let top = wall.y0 + (left + width / 2.0 - wall.center().x) * slope;
        let height = (wall.y1 - top) / row_count;
        for row in (0..row_count as u32).map(f64::from) {
            let cell =
                Rect::from_origin_size(Point::new(left, top + height * row), (width, height));
            if row + 1.0 == row_count && column == (column_count / 2.0).floor() {
                marks.push(build_door(cell));
            } else {
                marks.extend(build_window(
                    cell,
                    slope * (1.0 - (row + 0.5) / row_count),
                    style,
                ));
            }
        }
    }
    marks
}
