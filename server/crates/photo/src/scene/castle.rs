//! A castle: a wall with a gate between towers, all with battlements.

use kurbo::{Circle, Point, Rect};

use super::facade::{build_arch, build_door};
use super::ground::BLEED;
use super::surfaces::{SurfaceMap, WallMaterial, list_column_tops};
use super::towers::HEADROOM;
use crate::curve::list_corners;
use crate::layout_network::Surface;
use crate::marks::Mark;
use crate::raster::Mask;

/// The least shares of the picture that the walls, and the grass and water around them, cover.
const MINIMUM_WALL_SHARE: f32 = 0.12;
const MINIMUM_GROUNDS_SHARE: f32 = 0.06;

// Lengths are in pixels.
/// The gaps between the merlons of a photographed battlement.
const CRENEL_WIDTHS: std::ops::RangeInclusive<usize> = 2..=18;
const CRENEL_DEPTHS: std::ops::RangeInclusive<f64> = 3.0..=18.0;
const MINIMUM_CRENEL_COUNT: usize = 3;
const MERLON_WIDTH: f64 = 14.0;
const MERLON_HEIGHT: f64 = 13.0;
const PARAPET_HEIGHT: f64 = 27.0;
const PARAPET_OVERHANG: f64 = 7.0;
const TOWER_WIDTHS: (f64, f64) = (52.0, 72.0);
/// The least width of the wall between two towers.
const MINIMUM_TOWER_GAP: f64 = 52.0;
const MINIMUM_SIZE: (f64, f64) = (190.0, 110.0);
/// The frame covers no parapet this far from the sides of the picture.
const SIDE_MARGIN: f64 = 36.0;
const GATE_WIDTH: f64 = 52.0;
const WINDOW_SIZE: (f64, f64) = (17.0, 28.0);
const STORY_HEIGHT: f64 = 54.0;
const FLAG_SIZE: (f64, f64) = (28.0, 30.0);
/// The height of the wall, and the least height of a tower, as shares of the castle's.
const WALL_HEIGHT_SHARE: f64 = 0.52;
const MINIMUM_TOWER_HEIGHT_SHARE: f64 = 0.8;

pub struct Castle {
    bounds: Rect,
    /// From left to right. There are at least two.
    towers: Vec<Rect>,
}

/// Returns whether the skyline `tops`, the y in each column, has the notches of a battlement.
pub fn has_battlements(tops: &[f64]) -> bool {
    let steps = Vec::from_iter(tops.windows(3).map(|columns| columns[2] - columns[0]));
    let (mut crenel_count, mut descent_index) = (0, None);
    for (index, &step) in steps.iter().enumerate() {
        if CRENEL_DEPTHS.contains(&step) {
            descent_index = Some(index);
        } else if CRENEL_DEPTHS.contains(&-step)
            && let Some(start) = descent_index.take()
        {
            crenel_count += usize::from(CRENEL_WIDTHS.contains(&(index - start)));
        }
    }
    crenel_count >= MINIMUM_CRENEL_COUNT
}

/// Returns whether `walls` are those of a castle. A street also has stone walls and a notched
/// skyline, but no lawn or moat.
pub fn is_castle(map: &SurfaceMap, walls: &Mask) -> bool {
    let measure_share = |mask: &Mask| mask.to_plane().compute_mean();
    let is_fortified = match map.wall_material {
        WallMaterial::Other => false,
        WallMaterial::DressedStone => has_battlements(&list_column_tops(walls)),
        WallMaterial::RoughStone => true,
    };
    is_fortified
        && map.clocks.is_empty()
        && measure_share(walls) > MINIMUM_WALL_SHARE
        && measure_share(&map.select_mask(&[Surface::Grass, Surface::Water]))
            > MINIMUM_GROUNDS_SHARE
}

/// Returns the outline of `bounds` with merlons along its top.
fn build_battlement(bounds: Rect) -> Mark {
    let merlon_count = (bounds.width() / MERLON_WIDTH / 2.0).ceil().max(2.0) as u32;
    let segment_count = merlon_count * 2 - 1;
    let top = (0..segment_count).flat_map(|index| {
        let y = bounds.y0 + f64::from(index % 2) * MERLON_HEIGHT;
        [index, index + 1].map(|end| {
            let share = f64::from(end) / f64::from(segment_count);
            Point::new(bounds.x0 + bounds.width() * share, y)
        })
    });
    let bottom = [bounds.x1, bounds.x0].map(|x| Point::new(x, bounds.y1));
    Mark::Shape(top.chain(bottom).collect())
}

fn build_flag(foot: Point) -> [Mark; 2] {
    let (width, height) = FLAG_SIZE;
    let tip = foot - (0.0, height);
    let cloth = [(0.0, 0.0), (width, height * 0.3), (0.0, height * 0.6)];
    [
        Mark::Seam(vec![foot + (0.0, MERLON_HEIGHT), tip]),
        Mark::Shape(cloth.map(|offset| tip + offset).to_vec()),
    ]
}

fn build_tower(bounds: Rect) -> Vec<Mark> {
    let Rect { x0, y0, x1, y1 } = bounds;
    let (middle, parapet_bottom) = (bounds.center().x, y0 + PARAPET_HEIGHT);
    let shaft = Rect::new(x0, parapet_bottom, x1, y1 + BLEED * 2.0);
    let parapet = Rect::new(x0, y0, x1, parapet_bottom).inflate(PARAPET_OVERHANG, 0.0);
    let mut marks = build_flag(Point::new(middle, y0)).to_vec();
    marks.push(Mark::Shape(list_corners(shaft).to_vec()));
    marks.push(build_battlement(parapet));
    let story_count = ((y1 - parapet_bottom) / STORY_HEIGHT) as u32;
    marks.extend((0..story_count).map(|story| {
        let y = parapet_bottom + STORY_HEIGHT * (f64::from(story) + 0.5);
        Mark::Patch(build_arch(Rect::from_center_size((middle, y), WINDOW_SIZE)))
    }));
    marks
}

impl Castle {
    /// Fits a castle to the bounds of its `parts` inside `picture`. Returns `None` without `parts`.
    pub fn new(parts: &[Rect], picture: Rect) -> Option<Self> {
        let union = parts.iter().copied().reduce(|all, part| all.union(part))?;
        let area = picture.inflate(-SIDE_MARGIN, -HEADROOM);
        let width = union.width().max(MINIMUM_SIZE.0).min(area.width());
        let left = (union.center().x - width / 2.0).min(area.x1 - width);
        let top = (union.y0.min(union.y1 - MINIMUM_SIZE.1)).max(area.y0 + FLAG_SIZE.1);
        let bottom = union.y1.max(top + MINIMUM_SIZE.1);
        let bounds = Rect::from_origin_size((left.max(area.x0), top), (width, bottom - top));
        let tower_width = (bounds.height() / 3.0).clamp(TOWER_WIDTHS.0, TOWER_WIDTHS.1);
        let lowest_top = bottom - bounds.height() * MINIMUM_TOWER_HEIGHT_SHARE;
        let gap_count = ((width - tower_width) / (tower_width + MINIMUM_TOWER_GAP)).max(1.0) as u32;
        let towers = (0..=gap_count).map(|index| {
            let x0 = bounds.x0 + (width - tower_width) * f64::from(index) / f64::from(gap_count);
            let x1 = x0 + tower_width;
            let covered = parts.iter().filter(|part| part.x0 < x1 && part.x1 > x0);
            let y0 = covered.map(|part| part.y0).fold(lowest_top, f64::min);
            Rect::new(x0, y0.max(top), x1, bottom)
        });
        let towers = towers.collect();
        Some(Self { bounds, towers })
    }

    pub fn get_bounds(&self) -> Rect {
        self.bounds
    }

    /// Returns whether `disk` lies on the castle, above it, or close beside it.
    pub fn is_near(&self, disk: Circle) -> bool {
        let bounds = self.bounds.inflate(disk.radius + PARAPET_OVERHANG, 0.0);
        (bounds.x0..bounds.x1).contains(&disk.center.x) && disk.center.y < bounds.y1
    }

    pub fn list_marks(&self) -> Vec<Mark> {
        let base = self.bounds.y1;
        let wall_top = base - self.bounds.height() * WALL_HEIGHT_SHARE;
        let mut marks = Vec::new();
        for pair in self.towers.windows(2) {
            let wall = Rect::new(pair[0].x1, wall_top, pair[1].x0, base);
            marks.push(build_battlement(
                wall.with_size((wall.width(), wall.height() + BLEED * 2.0)),
            ));
            // A door is half as wide as its cell.
            let margin = (wall.width() / 2.0 - GATE_WIDTH).max(0.0);
            let cell = Rect::new(wall.x0, wall_top + MERLON_HEIGHT, wall.x1, base);
            marks.push(build_door(cell.inflate(-margin, 0.0)));
        }
        marks.extend(self.towers.iter().copied().flat_map(build_tower));
        marks
    }
}
