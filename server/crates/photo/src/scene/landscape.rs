//! Composes an outdoor view from its surfaces, from far to near.

use crayonberry_types::{DetailLevel, PhotoOptions};
use kurbo::{Affine, Circle, Point, Rect};

use super::buildings::{Building, fit_buildings};
use super::castle::{Castle, is_castle};
use super::facade::WindowStyle;
use super::ground::Ground;
use super::lighthouse::{build_lighthouse, extract_lighthouse};
use super::mountains::Mountains;
use super::sky::decorate_sky;
use super::surfaces::{SurfaceMap, get_top};
use super::towers::{HEADROOM, Tower, extract_towers};
use super::vegetation::{build_boulder, build_tree, pack_disks};
use crate::framing::Framing;
use crate::layout_network::Surface;
use crate::marks::{Mark, draw_marks};
use crate::photo::Window;
use crate::raster::Mask;
use crate::sketch::Sketch;
use crate::subject::Subject;

// The most of each at the simple, medium and detailed levels.
const TREE_COUNTS: [usize; 3] = [5, 10, 14];
const BOULDER_COUNTS: [usize; 3] = [4, 9, 12];
const WINDOW_COUNTS: [f64; 3] = [6.0, 17.0, 26.0];
const PANED_WINDOW_COUNTS: [f64; 3] = [0.0, 9.0, 26.0];
/// The share of the bounds of a building that is not roof.
const WINDOWED_WALL_SHARE: f64 = 0.75;
// In pixels.
const MINIMUM_CELL_SIDES: [f64; 3] = [50.0, 35.0, 28.0];
const CROWN_RADII: (f64, f64) = (19.0, 52.0);
const BOULDER_RADII: (f64, f64) = (15.0, 34.0);
const MINIMUM_WALL_RADIUS: f32 = 9.0;
/// A trunk ends this far below the horizon.
const ROOT_DEPTH: f64 = 8.0;
/// Water and rocks cover this share of the picture of a lighthouse.
const SHORE_SHARE: f64 = 0.1;
/// A crown that needs a trunk of more radii is an overhanging branch, and is left out.
const MAXIMUM_TRUNK_LENGTH: f64 = 4.5;
/// A building covers at least this share of the picture.
const MINIMUM_BUILDING_SHARE: f64 = 0.008;

pub struct Landscape {
    window: Window,
    ground: Ground,
    mountains: Mountains,
    buildings: Vec<Building>,
    towers: Vec<Tower>,
    lighthouse: Option<Rect>,
    castle: Option<Castle>,
    clocks: Vec<Rect>,
    /// Largest first.
    crowns: Vec<Circle>,
    boulders: Vec<Circle>,
}

/// Returns the first `count` of `disks`, from the top of the picture to its bottom.
fn sort_by_depth(disks: &[Circle], count: usize) -> Vec<Circle> {
    let mut disks = Vec::from_iter(disks.iter().copied().take(count));
    disks.sort_by(|left, right| left.center.y.total_cmp(&right.center.y));
    disks
}

impl Landscape {
    pub fn new(map: &SurfaceMap) -> Self {
        let ground = Ground::new(map);
        let horizon = ground.get_horizon();
        let minimum_area = map.labels.get_bounds().area() * MINIMUM_BUILDING_SHARE;
        let mut walls = (map.select_mask(&[Surface::Building]).close(2.0))
            .retain_components(|component| component.area as f64 > minimum_area);
        let has_castle = is_castle(map, &walls);
        let mut towers = extract_towers(&mut walls);
        let mountains = Mountains::new(map, horizon);
        let mut boulders = pack_disks(
            &map.select_mask(&[Surface::Rock]),
            BOULDER_RADII,
            BOULDER_COUNTS[2],
        );
        boulders.retain(|disk| {
            mountains.contains(disk.center)
                || disk.center.y + disk.radius > get_top(horizon, disk.center.x)
        });
        let mut buildings = fit_buildings(&walls.open(MINIMUM_WALL_RADIUS), horizon);
        let mut crowns = pack_disks(
            &map.select_mask(&[Surface::Tree]),
            CROWN_RADII,
            TREE_COUNTS[2],
        );
        let mut castle = None;
        if has_castle {
            let parts = (buildings.drain(..).map(|building| building.bounds))
                .chain(towers.drain(..).map(|tower| tower.compute_bounds()));
            castle = Castle::new(&Vec::from_iter(parts), map.labels.get_bounds());
        }
        // Dark masonry and dark clouds pass for foliage and rocks.
        if let Some(castle) = &castle {
            crowns.retain(|&disk| !castle.is_near(disk));
            boulders.retain(|&disk| !castle.is_near(disk));
        }
        let shore_area = map
            .select_mask(&[Surface::Water, Surface::Rock])
            .measure_area() as f64;
        let is_shore = shore_area > map.labels.get_bounds().area() * SHORE_SHARE;
        let lighthouse = match is_shore && map.clocks.is_empty() {
            true => extract_lighthouse(&mut towers, &mut buildings),
            false => None,
        };
        Self {
            lighthouse,
            window: Window::from_unit_bounds(map.labels.get_bounds()),
            buildings,
            towers,
            clocks: map.clocks.clone(),
            castle,
            crowns,
            mountains,
            boulders,
            ground,
        }
    }

    /// Returns the pixels that the closed outlines of `marks` cover.
    fn rasterize(&self, marks: &[Mark]) -> Mask {
        let mut covered = Mask::new(self.window.width, self.window.height, false);
        for mark in marks {
            if let Mark::Shape(outline) | Mark::Patch(outline) = mark {
                covered.fill_polygon(outline);
            }
        }
        covered
    }

    fn list_wall_bounds(&self) -> impl Iterator<Item = Rect> {
        (self.buildings.iter().map(|building| building.bounds))
            .chain(self.towers.iter().map(Tower::compute_bounds))
            .chain(self.castle.iter().map(Castle::get_bounds))
    }

    fn build_architecture(&self, level: DetailLevel) -> Vec<Mark> {
        let style = self.select_window_style(level);
        let buildings =
            (self.buildings.iter()).flat_map(|building| building.list_marks(&self.clocks, style));
        let find_base = |bounds: Rect| get_top(self.ground.get_horizon(), bounds.center().x);
        let towers = (self.towers.iter()).flat_map(|tower| {
            tower.list_marks(find_base(tower.compute_bounds()), &self.clocks, style)
        });
        let lighthouse = self.lighthouse.into_iter().flat_map(|bounds| {
            build_lighthouse(
                Point::new(bounds.center().x, bounds.y0.max(HEADROOM)),
                find_base(bounds),
            )
        });
        let castle = self.castle.iter().flat_map(Castle::list_marks);
        (buildings.chain(towers).chain(lighthouse).chain(castle)).collect()
    }

    /// The windows grow until the walls hold about as many as the level allows.
    fn select_window_style(&self, level: DetailLevel) -> WindowStyle {
        let area = self
            .list_wall_bounds()
            .map(|bounds| bounds.area())
            .sum::<f64>()
            * WINDOWED_WALL_SHARE;
        let index = level as usize;
        let cell_side = (area / WINDOW_COUNTS[index])
            .sqrt()
            .max(MINIMUM_CELL_SIDES[index]);
        WindowStyle {
            cell_side,
            has_cornices: level != DetailLevel::Simple,
            has_panes: area / cell_side.powi(2) <= PANED_WINDOW_COUNTS[index],
        }
    }

    /// A crown above another has no trunk, one on a mountain a short one, and any other a trunk to the ground.
    fn build_trees(&self, crowns: &[Circle]) -> Vec<Mark> {
        let trees = crowns.iter().flat_map(|&crown| {
            let ground_y = get_top(self.ground.get_horizon(), crown.center.x) + ROOT_DEPTH;
            let foot = crown.center + (0.0, crown.radius * 1.7);
            let is_on_slope = self.mountains.contains(foot) && foot.y < ground_y;
            let is_on_tree = (crowns.iter()).any(|other| {
                other.center.y > crown.center.y && other.center.distance(foot) < other.radius * 1.3
            });
            let root_y = match (is_on_tree, is_on_slope) {
                (true, _) => crown.center.y,
                (false, true) => foot.y,
                (false, false) => ground_y,
            };
            match root_y - crown.center.y < crown.radius * MAXIMUM_TRUNK_LENGTH {
                true => build_tree(crown, root_y),
                false => Vec::new(),
            }
        });
        trees.collect()
    }

    fn list_marks(&self, level: DetailLevel) -> Vec<Mark> {
        let horizon = self.ground.get_horizon();
        let crowns = sort_by_depth(&self.crowns, TREE_COUNTS[level as usize]);
        let (far_crowns, near_crowns): (Vec<Circle>, Vec<Circle>) =
            crowns.iter().partition(|crown| {
                let is_high =
                    crown.center.y + crown.radius * 1.3 < get_top(horizon, crown.center.x);
                let mut walls = self
                    .list_wall_bounds()
                    .map(|bounds| bounds.inflate(crown.radius * 0.5, 0.0));
                is_high && walls.any(|bounds| (bounds.x0..bounds.x1).contains(&crown.center.x))
            });
        let mut marks = self.mountains.list_marks(level);
        marks.extend(self.build_trees(&far_crowns));
        marks.extend(self.build_architecture(level));
        marks.extend(self.ground.list_marks(level));
        marks.extend(self.build_trees(&near_crowns));
        let boulders = sort_by_depth(&self.boulders, BOULDER_COUNTS[level as usize]).into_iter();
        marks.extend((boulders.enumerate()).map(|(index, disk)| build_boulder(disk, index)));
        marks
    }
}

impl Subject for Landscape {
    fn get_window(&self) -> Window {
        self.window
    }

    fn get_framing(&self) -> Framing {
        Framing::fill_page(self.window.get_bounds())
    }

    fn draw(&self, sketch: &mut Sketch, _options: &PhotoOptions) {
        let marks = self.list_marks(sketch.style.level);
        let uncovered = self.rasterize(&marks).invert();
        let top_row = Mask::from_fn(uncovered.width, uncovered.height, |_, y| y == 0);
        decorate_sky(sketch, &uncovered.retain_seeded_components(&top_row));
        draw_marks(sketch, &marks, Affine::IDENTITY);
    }
}
