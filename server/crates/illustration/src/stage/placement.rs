//! Finds free positions for subjects.

use std::ops::RangeInclusive;

use kurbo::{Point, Rect, Vec2};
use rand::RngExt;

use super::mask::{CELL_SIZE, CellOffset, Footprint};
use super::{Role, Stage, Viewpoint};
use crate::background::Environment;
use crate::sprite::Sprite;
use crate::tags::Habitat;

/// The gap between a subject and the frame.
const FRAME_MARGIN: f64 = 24.0;
/// The horizon undulates, so only what stands this far below it is certainly on the ground.
const HORIZON_CLEARANCE: f64 = 64.0;
/// Vertical distance from the target costs more, because it reads as a change of depth.
const VERTICAL_COST_FACTOR: f64 = 2.2;
/// The area around the bottom middle of a landmark or of scenery that no subject may cover.
const BASE_WIDTH_FRACTION: f64 = 0.4;
const BASE_HEIGHT: f64 = 60.0;
/// The least vertical gap between two props on the ground.
const STACKING_GAP: f64 = 44.0;
/// The most room under a vehicle, in page units.
const MAX_WHEEL_GAP: f64 = 90.0;
const RANDOM_TARGET_COUNT: usize = 24;

/// Where a subject may stand. Positions are those of the middle of its bottom edge.
pub(crate) struct Request {
    pub role: Role,
    pub y_range: RangeInclusive<f64>,
    pub target: Point,
}

impl Stage {
    /// Moves a subject to a free position in its habitat, far from the others, and returns its
    /// bounds. Returns `None` when there is no room.
    pub fn place(&mut self, sprite: Sprite, habitat: Habitat) -> Option<Rect> {
        let height = sprite.bounds().height();
        let y_range = self.get_y_range(habitat, height);
        let target = self
            .sample_points(&y_range, RANDOM_TARGET_COUNT)
            .into_iter()
            .max_by(|&first, &second| {
                let get_clearance = |point: Point| self.get_clearance(point - (0.0, height / 2.0));
                get_clearance(first).total_cmp(&get_clearance(second))
            })?;
        self.place_near(
            sprite,
            &Request {
                role: Role::Prop,
                y_range,
                target,
            },
        )
    }

    /// Moves a subject to the free position nearest to the target, and returns its bounds.
    pub(crate) fn place_near(&mut self, sprite: Sprite, request: &Request) -> Option<Rect> {
        let footprint = Footprint::new(sprite);
        let allowed_area = self.frame.inflate(-FRAME_MARGIN, -FRAME_MARGIN);
        let first = footprint.get_offset(
            allowed_area.x0 + footprint.bounds.width() / 2.0,
            *request.y_range.start(),
        );
        let last = footprint.get_offset(
            allowed_area.x1 - footprint.bounds.width() / 2.0,
            *request.y_range.end(),
        );
        let first_row = first.rows.max((allowed_area.y0 / CELL_SIZE).ceil() as i32);

        let subjects = self.foreground_mask.union(&self.landmark_mask);
        let mut covered_row = 0;
        let mut best: Option<(f64, CellOffset)> = None;
        for rows in first_row..=last.rows {
            for columns in first.columns..=last.columns {
                let offset = CellOffset { columns, rows };
                let bounds = footprint.get_bounds_at(offset);
                let squared_distance = Vec2::new(
                    bounds.center().x - request.target.x,
                    VERTICAL_COST_FACTOR * (bounds.y1 - request.target.y),
                )
                .length_squared();
                if best.is_some_and(|(best_distance, _)| squared_distance >= best_distance) {
                    continue;
                }
                match footprint.find_covered_row(&subjects, offset, covered_row) {
                    Some(row) => covered_row = row,
                    None if self.seems_stacked_with_a_subject(bounds, request.role) => {}
                    None => best = Some((squared_distance, offset)),
                }
            }
        }
        let (_, offset) = best?;
        let silhouette = footprint.get_mask_at(offset);
        Some(self.add_with_silhouette(footprint.into_sprite(offset), &silhouette, request.role))
    }

    /// Whether a subject at `bounds` would seem to stand on another, or to carry it.
    fn seems_stacked_with_a_subject(&self, bounds: Rect, role: Role) -> bool {
        match role {
            Role::Landmark => {
                let surroundings = bounds.inflate(0.0, HORIZON_CLEARANCE);
                let has_neighbor = (self.items.iter())
                    .any(|item| item.role == Role::Landmark && item.bounds.overlaps(surroundings));
                has_neighbor || !self.is_base_visible(bounds)
            }
            Role::Prop => self.is_stacked_on_a_prop(bounds) || self.is_under_an_actor(bounds),
            Role::Actor => self.is_stacked_on_a_head(bounds),
            Role::Scenery => false,
        }
    }

    /// Whether an actor at `bounds` would seem to sit on a head, or to carry an actor or a landmark.
    fn is_stacked_on_a_head(&self, bounds: Rect) -> bool {
        let is_on_head = |upper: Rect, actor: Rect| {
            (upper.y1 - actor.y0).abs() < STACKING_GAP
                && (upper.x0..upper.x1).contains(&actor.center().x)
        };
        self.items.iter().any(|item| match item.role {
            Role::Actor => is_on_head(item.bounds, bounds) || is_on_head(bounds, item.bounds),
            Role::Landmark => is_on_head(item.bounds, bounds),
            Role::Prop | Role::Scenery => false,
        })
    }

    /// Whether a prop on the ground at `bounds` would be between wheels, or under a held prop.
    fn is_under_an_actor(&self, bounds: Rect) -> bool {
        let top = Point::new(bounds.center().x, bounds.y0);
        let headroom = Rect::from_center_size(top, (bounds.width() / 2.0, STACKING_GAP));
        bounds.y1 > self.horizon()
            && self.items.iter().any(|item| {
                item.role == Role::Actor
                    && item.bounds.contains(top)
                    && (bounds.center().y < item.bounds.y1
                        && top.y > item.bounds.y1 - MAX_WHEEL_GAP
                        || self.foreground_mask.intersects(headroom))
            })
    }

    /// Whether a prop on the ground at `bounds` would seem to balance on another, or to carry it.
    fn is_stacked_on_a_prop(&self, bounds: Rect) -> bool {
        let column = bounds.inflate(0.0, STACKING_GAP);
        bounds.y1 > self.horizon()
            && self.items.iter().any(|item| {
                item.role == Role::Prop
                    && item.bounds.y1 > self.horizon()
                    && item.bounds.overlaps(column)
            })
    }

    /// Whether the ground under the middle of `bounds` is in view. Otherwise whatever stands there
    /// seems to grow from a head or to balance on it.
    pub(super) fn is_base_visible(&self, bounds: Rect) -> bool {
        let center = (bounds.center().x, bounds.y1);
        let base =
            Rect::from_center_size(center, (BASE_WIDTH_FRACTION * bounds.width(), BASE_HEIGHT));
        !self.foreground_mask.intersects(base)
    }

    /// The y coordinates of open water, if the stage shows any.
    pub(crate) fn get_water_range(&self) -> Option<RangeInclusive<f64>> {
        if self.viewpoint == Viewpoint::Afloat {
            return Some(self.get_shoreline() + HORIZON_CLEARANCE..=self.frame.y1 - FRAME_MARGIN);
        }
        self.background
            .water
            .map(|[top, bottom]| self.horizon() + top..=self.horizon() + bottom)
    }

    /// The y coordinates at which the bottom edge of a subject of this height can be.
    pub(crate) fn get_y_range(&self, habitat: Habitat, height: f64) -> RangeInclusive<f64> {
        let top = self.frame.y0 + FRAME_MARGIN + self.background.ceiling_depth + height;
        let bottom = self.frame.y1 - FRAME_MARGIN;
        let obstacle_depth = (self.background.water)
            .map_or(self.background.obstacle_depth, |[_, bottom]| {
                bottom.max(0.0)
            });
        let ground = (self.horizon() + obstacle_depth + HORIZON_CLEARANCE).min(bottom)..=bottom;
        match (self.background.environment, habitat) {
            (Environment::Space, _) => top..=bottom,
            (_, Habitat::Ground) => ground,
            // Anything whose middle is above the horizon reads as airborne.
            (Environment::Underwater, _) | (_, Habitat::Air) => {
                top..=(self.horizon() + 0.2 * height).max(top).min(bottom)
            }
            (_, Habitat::Water | Habitat::Surface) => self.get_water_range().unwrap_or(ground),
        }
    }

    pub(super) fn sample_points(
        &mut self,
        y_range: &RangeInclusive<f64>,
        count: usize,
    ) -> Vec<Point> {
        if y_range.is_empty() {
            return Vec::new();
        }
        let x_range = self.frame.x0..=self.frame.x1;
        (0..count)
            .map(|_| {
                Point::new(
                    self.random.random_range(x_range.clone()),
                    self.random.random_range(y_range.clone()),
                )
            })
            .collect()
    }

    /// The distance from `point` to the nearest side of the frame or item that is not a backdrop.
    pub(super) fn get_clearance(&self, point: Point) -> f64 {
        let side_distance = (point.x - self.frame.x0)
            .min(self.frame.x1 - point.x)
            .min(point.y - self.frame.y0);
        self.items
            .iter()
            .filter(|item| item.bounds.width() < self.frame.width())
            .map(|item| {
                let Rect { x0, y0, x1, y1 } = item.bounds;
                point.distance(Point::new(point.x.clamp(x0, x1), point.y.clamp(y0, y1)))
            })
            .fold(2.0 * side_distance, f64::min)
    }
}
