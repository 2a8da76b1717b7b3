//! Towers, steeples and lighthouses, redrawn upright and symmetric from their silhouettes.

use kurbo::{Circle, Point, Rect};

use super::facade::{WindowStyle, build_arch, build_clock, build_door, locate_window};
use super::ground::BLEED;
use super::surfaces::list_column_tops;
use crate::curve::{Topology, find_polyline_vertices, list_corners, round_corners, smooth_curve};
use crate::marks::Mark;
use crate::raster::Mask;

const CANDIDATE_COUNT: usize = 5;
/// A tower rises at least this many times its width above its surroundings.
const MINIMUM_ASPECT_RATIO: f64 = 1.08;
/// A wall widens by less than this for each pixel of height. A roof widens by more.
const MAXIMUM_WALL_SLOPE: f64 = 0.22;
/// The roof ends where it reaches this share of the width of the first wall.
const EAVE_WIDTH_SHARE: f64 = 0.9;
// In pixels.
const MINIMUM_HEIGHT: f64 = 34.0;
const MINIMUM_HALF_WIDTH: f64 = 12.0;
const MINIMUM_TIER_HEIGHT: f64 = 18.0;
const OUTLINE_TOLERANCE: f64 = 3.0;
/// A tower ends where this many rows in a row are too wide or lopsided.
const MAXIMUM_GAP: usize = 24;
const MAXIMUM_CLOCK_RADIUS: f64 = 30.0;
const MAXIMUM_WIDTH: f64 = 150.0;
const CORNICE_HEIGHT: f64 = 7.0;
const CORNICE_OVERHANG: f64 = 4.0;
/// The frame never covers what lies this far below the top of the picture.
pub const HEADROOM: f64 = 24.0;

pub struct Tower {
    axis: f64,
    /// The right edge in each row from the top, with its x relative to the axis.
    edge: Vec<Point>,
}

/// Follows the silhouette down from its peak at `peak`, as long as it stays slim and symmetric.
fn trace_tower(mask: &Mask, peak: Point) -> Option<Tower> {
    let (mut center, mut rows, mut row_count, mut widest) = (peak.x, Vec::new(), 0, 0.0_f64);
    for y in peak.y as usize..mask.height {
        let x = center as usize;
        let left = (0..=x).rfind(|&x| !mask[(x, y)]).map_or(0, |x| x + 1) as f64;
        let right = (x..mask.width)
            .find(|&x| !mask[(x, y)])
            .unwrap_or(mask.width) as f64;
        let width = (right - left).max(0.0);
        let is_free =
            (1.0..MAXIMUM_WIDTH).contains(&width) && left > 0.0 && right < mask.width as f64;
        let is_centered = (left.midpoint(right) - center).abs() < width * 0.16 + 3.0;
        let is_top = rows.len() < MAXIMUM_GAP;
        if is_free && (is_centered || is_top) {
            center += (left.midpoint(right) - center) * if is_top { 0.5 } else { 0.12 };
        }
        let half_width = (center - left).min(right - center).max(0.0);
        rows.push((center, Point::new(half_width, y as f64)));
        widest = widest.max(half_width * 2.0);
        if is_free && is_centered && rows.len() as f64 > widest * MINIMUM_ASPECT_RATIO {
            row_count = rows.len();
        } else if width == 0.0 && !is_top
            || row_count as f64 > MINIMUM_HEIGHT && rows.len() > row_count + MAXIMUM_GAP
        {
            break;
        }
    }
    rows.truncate(row_count);
    let is_thick = rows.iter().any(|row| row.1.x > MINIMUM_HALF_WIDTH / 2.0);
    (row_count as f64 > MINIMUM_HEIGHT && is_thick).then(|| Tower {
        axis: rows.iter().map(|row| row.0).sum::<f64>() / row_count as f64,
        edge: rows.into_iter().map(|row| row.1).collect(),
    })
}

/// Returns the towers of the buildings in `mask`, and erases them from it.
pub fn extract_towers(mask: &mut Mask) -> Vec<Tower> {
    let mut tops = list_column_tops(mask);
    let mut towers = Vec::new();
    for _ in 0..CANDIDATE_COUNT {
        let peaks = (0..)
            .map(f64::from)
            .zip(&tops)
            .map(|(x, &y)| Point::new(x, y));
        let Some(peak) = peaks.min_by(|left, right| left.y.total_cmp(&right.y)) else {
            break;
        };
        let tower = trace_tower(mask, peak);
        let bounds = (tower.as_ref()).map_or(Rect::from_points(peak, peak), Tower::compute_bounds);
        let searched = bounds.inflate(MINIMUM_HEIGHT / 2.0, 0.0);
        let columns = searched.x0 as usize..(searched.x1 as usize).min(mask.width);
        tops[columns].fill(mask.height as f64);
        if let Some(tower) = tower {
            let erased = list_corners(bounds.inflate(CORNICE_OVERHANG * 2.0, 1.0));
            *mask = mask.subtract(&Mask::from_polygon(mask.width, mask.height, &erased));
            // An earlier tower on top of this one was only its spire.
            towers.retain(|spire: &Tower| !(bounds.x0..bounds.x1).contains(&spire.axis));
            towers.push(tower);
        }
    }
    towers
}

impl Tower {
    pub fn compute_bounds(&self) -> Rect {
        let half_width = self.edge.iter().map(|point| point.x).fold(0.0, f64::max);
        let (top, bottom) = (self.edge[0].y, self.edge[self.edge.len() - 1].y);
        Rect::new(self.axis - half_width, top, self.axis + half_width, bottom)
    }

    /// Returns the clockwise outline whose right half is `edge`.
    fn mirror_edge(&self, edge: &[Point]) -> Vec<Point> {
        let right = edge
            .iter()
            .map(|point| Point::new(self.axis + point.x, point.y));
        let left = (edge.iter().rev()).map(|point| Point::new(self.axis - point.x, point.y));
        right.chain(left).collect()
    }

    /// Returns the top and the bottom of the right edge of each upright wall, down to `base`.
    fn list_tiers(&self, base: f64) -> Vec<[Point; 2]> {
        let bounds = self.compute_bounds();
        let vertices = find_polyline_vertices(&self.edge, OUTLINE_TOLERANCE);
        let spans = (vertices.windows(2)).map(|pair| [self.edge[pair[0]], self.edge[pair[1]]]);
        let mut tiers = Vec::from_iter(spans.filter(|[top, bottom]| {
            let height = bottom.y - top.y;
            height > MINIMUM_TIER_HEIGHT
                && (bottom.x - top.x).abs() < height * MAXIMUM_WALL_SLOPE
                && top.x > bounds.width() * 0.2
        }));
        if tiers.is_empty() {
            tiers.push([
                self.edge[self.edge.len() / 3],
                self.edge[self.edge.len() - 1],
            ]);
        }
        let eave = self
            .edge
            .iter()
            .find(|point| point.x > tiers[0][0].x * EAVE_WIDTH_SHARE);
        tiers[0][0].y = eave.map_or(bounds.y1, |eave| eave.y).min(tiers[0][0].y);
        let roof_bottom = bounds.y0.max(HEADROOM) + tiers[0][0].x.max(MINIMUM_HALF_WIDTH) * 0.8;
        let mut bottom_y = base.max(roof_bottom + MINIMUM_TIER_HEIGHT);
        for [top, bottom] in tiers.iter_mut().rev() {
            let is_upright = bottom.x - top.x < OUTLINE_TOLERANCE * 1.5;
            top.x = if is_upright {
                top.x.midpoint(bottom.x)
            } else {
                top.x
            }
            .max(MINIMUM_HALF_WIDTH);
            *bottom = Point::new(
                if is_upright {
                    top.x
                } else {
                    bottom.x.max(top.x)
                },
                bottom_y,
            );
            top.y = top.y.max(roof_bottom).min(bottom_y);
            bottom_y = top.y;
        }
        let lowest = tiers[tiers.len() - 1];
        tiers.retain(|[top, bottom]| bottom.y > top.y);
        if tiers.is_empty() {
            tiers.push([lowest[0] - (0.0, MINIMUM_TIER_HEIGHT), lowest[1]]);
        }
        tiers
    }

    /// Returns the roof or dome above `eave`, the top of the first wall.
    fn build_roof(&self, eave: Point) -> Vec<Point> {
        let peak_y = self.edge[0].y.max(HEADROOM).min(eave.y - eave.x * 0.8);
        let rows =
            (self.edge.iter()).filter(|point| (peak_y + 6.0..eave.y - 6.0).contains(&point.y));
        let widening = rows.scan(0.0, |half_width: &mut f64, point| {
            *half_width = half_width.max(point.x).min(eave.x);
            Some(Point::new(*half_width, point.y))
        });
        let edge = [
            vec![Point::new(0.0, peak_y)],
            widening.collect(),
            vec![eave],
        ]
        .concat();
        self.mirror_edge(&smooth_curve(&edge, Topology::Open, 9.0))
    }

    /// The tower stands on the ground at `base`. It shows one of `clocks` when that lies on it.
    pub fn list_marks(&self, base: f64, clocks: &[Rect], style: WindowStyle) -> Vec<Mark> {
        let tiers = self.list_tiers(base);
        let bounds = self.compute_bounds();
        let mut clock_y = (clocks.iter().map(Rect::center))
            .find(|&center| bounds.contains(center))
            .map(|center| center.y);
        let mut marks = vec![Mark::Shape(self.build_roof(tiers[0][0]))];
        for (index, &[top, bottom]) in tiers.iter().enumerate() {
            let wall = [
                top,
                bottom + (0.0, if index + 1 == tiers.len() { BLEED } else { 0.0 }),
            ];
            marks.push(Mark::Shape(self.mirror_edge(&wall)));
            let story_height = (top.x * 1.8).clamp(style.cell_side * 1.5, style.cell_side * 1.9);
            let story_count = ((bottom.y - top.y) / story_height).round().max(1.0);
            for story in (0..story_count as u32).map(f64::from) {
                let [start, end] =
                    [story, story + 1.0].map(|at| top.lerp(bottom, at / story_count));
                let overhang = start.x + CORNICE_OVERHANG;
                let cornice =
                    Rect::from_center_size((self.axis, start.y), (overhang * 2.0, CORNICE_HEIGHT));
                if style.has_cornices {
                    marks.push(Mark::Patch(round_corners(&list_corners(cornice), 2.0)));
                }
                let area = Rect::new(self.axis - start.x, cornice.y1, self.axis + start.x, end.y);
                if area.height() < MINIMUM_TIER_HEIGHT {
                    continue;
                }
                if clock_y.take_if(|y| *y < end.y).is_some() {
                    let radius = (area.size().min_side() * 0.36).min(MAXIMUM_CLOCK_RADIUS);
                    marks.extend(build_clock(Circle::new(area.center(), radius)));
                } else if end.y >= base - 1.0 && end.y - tiers[0][0].y > story_height * 1.5 {
                    marks.push(build_door(area.inflate(
                        -(area.width() / 2.0 - style.cell_side * 0.7).max(0.0),
                        0.0,
                    )));
                } else {
                    marks.extend(build_arches(area, style));
                }
            }
        }
        marks
    }
}

fn build_arches(story: Rect, style: WindowStyle) -> impl Iterator<Item = Mark> {
    let count = (story.width() / style.cell_side).round().clamp(1.0, 3.0);
    (0..count as u32).map(move |index| {
        let left = story.x0 + story.width() * f64::from(index) / count;
        let cell = Rect::new(left, story.y0, left + story.width() / count, story.y1);
        Mark::Patch(build_arch(locate_window(cell)))
    })
}
