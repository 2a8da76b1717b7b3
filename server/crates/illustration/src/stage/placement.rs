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
const FRAME_MARGIN: f64 = 18.0;
/// The horizon undulates, so only what stands this far below it is certainly on the ground.
const HORIZON_CLEARANCE: f64 = 64.0;
/// The fraction of a landmark that actors may hide.
const MAX_HIDDEN_LANDMARK_FRACTION: f64 = 0.05;
/// A smaller landmark behind a head looks like a hat.
const MIN_HIDEABLE_LANDMARK_SIZE: f64 = 230.0;
/// The cost of overlapping completely, as a distance from the target in page units.
const OVERLAP_COST: f64 = 1200.0;
/// Vertical distance from the target costs more, because it reads as a change of depth.
const VERTICAL_COST_FACTOR: f64 = 2.2;
/// The area around the bottom middle of a landmark or of scenery that no subject may cover.
const BASE_WIDTH_FRACTION: f64 = 0.4;
const BASE_HEIGHT: f64 = 60.0;
/// The least vertical gap between two props on the ground.
const STACKING_GAP: f64 = 44.0;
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

        let mut best: Option<(f64, CellOffset)> = None;
        for rows in first_row..=last.rows {
            for columns in first.columns..=last.columns {
                let offset = CellOffset { columns, rows };
                let bounds = footprint.get_bounds_at(offset);
                let distance = Vec2::new(
                    bounds.center().x - request.target.x,
                    VERTICAL_COST_FACTOR * (bounds.y1 - request.target.y),
                )
                .length();
                let best_cost = best.map_or(f64::INFINITY, |(cost, _)| cost);
                if distance < best_cost
                    && let Some(overlap) =
                        self.get_permitted_overlap(&footprint, offset, request.role)
                    && distance + overlap * OVERLAP_COST < best_cost
                {
                    best = Some((distance + overlap * OVERLAP_COST, offset));
                }
            }
        }
        let (_, offset) = best?;
        Some(self.add_subject(footprint.into_sprite(offset), request.role))
    }

    /// The fraction of a subject at `offset` that overlaps others, or `None` if that is not allowed.
    fn get_permitted_overlap(
        &self,
        footprint: &Footprint,
        offset: CellOffset,
        role: Role,
    ) -> Option<f64> {
        let bounds = footprint.get_bounds_at(offset);
        let get_neighbors = |role: Role| {
            self.items
                .iter()
                .filter(move |item| item.role == role && item.bounds.overlaps(bounds))
        };
        let foreground_overlap = footprint.get_covered_fraction(&self.foreground_mask, offset);
        if role == Role::Landmark {
            let is_behind = get_neighbors(Role::Actor)
                .all(|item| item.bounds.y1 > bounds.y1 + HORIZON_CLEARANCE / 2.0);
            let is_large = bounds.size().max_side() >= MIN_HIDEABLE_LANDMARK_SIZE;
            let max_overlap = if is_behind && is_large {
                MAX_HIDDEN_LANDMARK_FRACTION
            } else {
                0.0
            };
            // One landmark right above another would seem to stand on it.
            let surroundings = bounds.inflate(0.0, HORIZON_CLEARANCE);
            let is_alone = !self
                .items
                .iter()
                .any(|item| item.role == Role::Landmark && item.bounds.overlaps(surroundings));
            let is_allowed =
                is_alone && foreground_overlap <= max_overlap && self.is_base_visible(bounds);
            return is_allowed.then_some(foreground_overlap);
        }
        if foreground_overlap > 0.0 || role == Role::Prop && self.is_stacked_on_a_prop(bounds) {
            return None;
        }
        if get_neighbors(Role::Landmark).next().is_none() {
            return Some(0.0);
        }
        let landmark_overlap = footprint.get_covered_fraction(&self.landmark_mask, offset);
        let is_in_front = get_neighbors(Role::Landmark)
            .all(|item| bounds.y1 > item.bounds.y1 + HORIZON_CLEARANCE);
        let max_overlap = if is_in_front {
            MAX_HIDDEN_LANDMARK_FRACTION
        } else {
            0.0
        };
        (landmark_overlap <= max_overlap).then_some(landmark_overlap / 2.0)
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
        let top = self.frame.y0 + FRAME_MARGIN + height;
        let bottom = self.frame.y1 - FRAME_MARGIN;
        let water_bottom = self
            .background
            .water
            .map_or(0.0, |[_, bottom]| bottom.max(0.0));
        let ground = (self.horizon() + water_bottom + HORIZON_CLEARANCE).min(bottom)..=bottom;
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
