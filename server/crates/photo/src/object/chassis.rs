//! Decides where a vehicle's end, side, windows and wheels lie.

use std::ops::Range;

use kurbo::{Point, Rect, Vec2};

use super::panel::Panel;
use crate::curve::cast_ray;
use crate::raster::Plane;

/// An end or a side that takes less than this share of the vehicle's width is out of view.
const MINIMUM_PANEL_SHARE: f64 = 0.15;
/// A side that is longer than this many heights has four wheels in view.
const TRAIN_LENGTH: f64 = 3.8;

/// A panel and the extent of its windows, in panel coordinates.
pub struct GlazedPanel {
    pub panel: Panel,
    /// Top first. A double-decker has two.
    pub rows: Vec<Range<f64>>,
    pub span: Range<f64>,
}

impl GlazedPanel {
    pub fn new(panel: Panel, glass: &Plane, is_box: bool) -> Self {
        let mut rows = panel.find_rows(glass);
        rows.retain(|row| row.start < 0.55);
        rows = match rows[..] {
            [ref upper, ref lower] if is_box && upper.end < 0.35 && lower.end > 0.5 => {
                vec![0.08..0.27, 0.38..0.6]
            }
            [ref first, ..] => {
                Vec::from([first.start.clamp(0.08, 0.2)..first.end.clamp(0.44, 0.58)])
            }
            [] => Vec::from([0.14..0.48]),
        };
        let columns = panel.find_columns(glass);
        let found_span = columns
            .first()
            .zip(columns.last())
            .map(|(first, last)| first.start.max(0.04)..last.end.min(0.96));
        Self {
            panel,
            rows,
            span: found_span.filter(|_| !is_box).unwrap_or(0.04..0.96),
        }
    }

    pub fn get_sill(&self) -> f64 {
        self.rows.iter().map(|row| row.end).fold(0.0, f64::max)
    }
}

/// Returns the x range of the vehicle's end and of its side, by the windows that each column shows.
pub fn split_end_from_side(
    bounds: Rect,
    end_glass: &Plane,
    side_glass: &Plane,
) -> [Option<[f64; 2]>; 2] {
    let columns = bounds.x0 as usize..bounds.x1 as usize;
    let leads: Vec<f32> = columns
        .map(|x| {
            (bounds.y0 as usize..bounds.y1 as usize)
                .map(|y| end_glass[(x, y)] - side_glass[(x, y)] * 0.8)
                .sum()
        })
        .collect();
    let find_best_length = |leads: &mut dyn Iterator<Item = &f32>| {
        let sums = leads.scan(0.0, |sum, lead| {
            *sum += lead;
            Some(*sum)
        });
        sums.zip(1..).fold((0.0, 0.0), |best, (sum, length)| {
            if sum > best.0 {
                (sum, f64::from(length))
            } else {
                best
            }
        })
    };
    let (from_left, from_right) = (
        find_best_length(&mut leads.iter()),
        find_best_length(&mut leads.iter().rev()),
    );
    let whole = Some([bounds.x0, bounds.x1]);
    let is_end_left = from_left.0 > from_right.0;
    match if is_end_left {
        from_left.1
    } else {
        from_right.1
    } {
        length if length < bounds.width() * MINIMUM_PANEL_SHARE => [None, whole],
        length if length > bounds.width() * (1.0 - MINIMUM_PANEL_SHARE) => {
            if bounds.width() < bounds.height() * 1.5 {
                [whole, None]
            } else {
                [None, whole]
            }
        }
        length if is_end_left => [
            Some([bounds.x0, bounds.x0 + length]),
            Some([bounds.x0 + length, bounds.x1]),
        ],
        length => [
            Some([bounds.x1 - length, bounds.x1]),
            Some([bounds.x0, bounds.x1 - length]),
        ],
    }
}

/// Returns the wheels under `panel`, smallest first. Each moves to a tire in `tires` that is near it.
pub fn place_wheels(body: &[Point], panel: Panel, is_side: bool, tires: &Plane) -> Vec<Rect> {
    let length = panel.get_width() / panel.get_height(0.5);
    let positions = if length > TRAIN_LENGTH {
        vec![0.12, 0.26, 0.74, 0.88]
    } else {
        let found: Vec<f64> = panel
            .find_columns(tires)
            .iter()
            .map(|range| range.start.midpoint(range.end))
            .collect();
        [0.21, 0.79]
            .map(|usual: f64| {
                found
                    .iter()
                    .copied()
                    .find(|x| is_side && (x - usual).abs() < 0.09)
                    .unwrap_or(usual)
            })
            .into()
    };
    let (height_share, aspect_ratio) = if is_side {
        (0.36, (length * 0.62).clamp(0.5, 1.0))
    } else {
        (0.24, 0.65)
    };
    let mut wheels: Vec<Rect> = positions
        .into_iter()
        .map(|x| {
            let (middle, height) = (panel.locate(x, 0.5), panel.get_height(x) * height_share);
            let floor = middle + (0.0, cast_ray(body, middle, Vec2::new(0.0, 1.0)));
            Rect::from_center_size(
                floor - (0.0, height * 0.06),
                (height * aspect_ratio, height),
            )
        })
        .collect();
    wheels.sort_by(|left, right| left.area().total_cmp(&right.area()));
    wheels
}
