//! A flat, upright side of a vehicle, seen in perspective.

use std::ops::Range;

use kurbo::Point;

use crate::raster::{Mask, Plane, compute_percentile};

/// The far end of a panel has at least this share of the near end's height.
const MINIMUM_HEIGHT_RATIO: f64 = 0.5;
const PROFILE_STEP_COUNT: usize = 40;

/// A quadrilateral with vertical sides. Panel coordinates run from (0, 0) at its top left corner to
/// (1, 1) at its bottom right one.
#[derive(Debug, Clone, Copy)]
pub struct Panel {
    /// The x of the left and the right side. The other two fields hold the y at each.
    pub sides: [f64; 2],
    pub top: [f64; 2],
    pub bottom: [f64; 2],
}

impl Panel {
    /// Fits straight edges to the top and the bottom of `mask` between the x of `sides`.
    pub fn fit(mask: &Mask, sides: [f64; 2]) -> Self {
        let (mut tops, mut bottoms) = (Vec::new(), Vec::new());
        // The rounded ends of the mask say little about the slopes.
        let trim = (sides[1] - sides[0]) * 0.08;
        for x in (sides[0] + trim) as usize..((sides[1] - trim) as usize).min(mask.width) {
            let mut rows = (0..mask.height)
                .filter(|&y| mask[(x, y)])
                .map(|y| Point::new(x as f64, y as f64));
            tops.extend(rows.next());
            bottoms.extend(rows.next_back());
        }
        let [top, bottom] = [tops, bottoms].map(|edge| fit_edge(&edge, sides));
        let minimum_height =
            (bottom[0] - top[0]).max(bottom[1] - top[1]).max(8.0) * MINIMUM_HEIGHT_RATIO;
        Self {
            sides,
            top: [0, 1].map(|side| top[side].min(bottom[side] - minimum_height)),
            bottom,
        }
    }

    pub fn get_width(&self) -> f64 {
        self.sides[1] - self.sides[0]
    }

    pub fn get_height(&self, x: f64) -> f64 {
        self.locate(x, 1.0).y - self.locate(x, 0.0).y
    }

    /// Maps panel coordinates to pixels, with the foreshortening of perspective.
    pub fn locate(&self, x: f64, y: f64) -> Point {
        let heights = [0, 1].map(|side| self.bottom[side] - self.top[side]);
        let [left, right] =
            [0, 1].map(|side| Point::new(self.sides[side], self.top[side] + heights[side] * y));
        left.lerp(
            right,
            x * heights[0] / (x * heights[0] + (1.0 - x) * heights[1]),
        )
    }

    /// Returns the clockwise corners of a rectangle in panel coordinates.
    pub fn build_rectangle(&self, x: Range<f64>, y: Range<f64>) -> Vec<Point> {
        [
            (x.start, y.start),
            (x.end, y.start),
            (x.end, y.end),
            (x.start, y.end),
        ]
        .map(|(x, y)| self.locate(x, y))
        .into()
    }

    /// Returns the ranges of y, top first, in which `probability` is high across the panel.
    pub fn find_rows(&self, probability: &Plane) -> Vec<Range<f64>> {
        find_high_ranges(|y, x| probability.sample(self.locate(x, y)))
    }

    /// Like `find_rows`, for the ranges of x.
    pub fn find_columns(&self, probability: &Plane) -> Vec<Range<f64>> {
        find_high_ranges(|x, y| probability.sample(self.locate(x, y)))
    }
}

/// Sums `sample` over its second argument, and returns where the sum exceeds half of its maximum.
fn find_high_ranges(sample: impl Fn(f64, f64) -> f32) -> Vec<Range<f64>> {
    let to_position = |step: usize| step as f64 / PROFILE_STEP_COUNT as f64;
    let sums: Vec<f32> = (0..PROFILE_STEP_COUNT)
        .map(|step| {
            (0..PROFILE_STEP_COUNT)
                .map(|other| sample(to_position(step), to_position(other)))
                .sum()
        })
        .collect();
    let threshold = sums.iter().copied().fold(0.0, f32::max) / 2.0;
    let steps: Vec<usize> = (0..PROFILE_STEP_COUNT)
        .filter(|&step| sums[step] > threshold)
        .collect();
    let runs = steps
        .chunk_by(|previous, next| next - previous == 1)
        .filter(|run| run.len() > 2);
    runs.map(|run| to_position(run[0])..to_position(run[run.len() - 1] + 1))
        .collect()
}

/// Returns the y at both `sides` of a line through `points`, by median slope and median offset.
fn fit_edge(points: &[Point], sides: [f64; 2]) -> [f64; 2] {
    let pairs = points.iter().zip(&points[points.len() / 2..]);
    let slope = f64::from(compute_percentile(
        pairs
            .map(|(near, far)| ((far.y - near.y) / (far.x - near.x).max(1.0)) as f32)
            .collect(),
        0.5,
    ));
    let offset = f64::from(compute_percentile(
        points
            .iter()
            .map(|point| (point.y - slope * point.x) as f32)
            .collect(),
        0.5,
    ));
    sides.map(|x| offset + slope * x)
}
