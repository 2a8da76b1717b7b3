//! How far up the page each kind of subject stands, which reads as its distance from the viewer.

use kurbo::{Point, Rect};

use super::subject::{Kind, Subject};
use crate::background::Environment;
use crate::stage::{Request, Role, Stage, Viewpoint};
use crate::tags::Habitat;

/// The distance from the bottom of the frame to the baseline.
const BASELINE_MARGIN: f64 = 62.0;
/// Props stay above the fringe of grass or pebbles at the bottom of the frame.
const MIN_PROP_MARGIN: f64 = 38.0;
/// How far from their line actors may stand on an uncrowded page.
const ACTOR_DEPTH_RANGE: f64 = 44.0;
/// How far behind the baseline a small prop may float. On land it is half of this, or a prop
/// beside an actor would seem to hover at its waist.
const PROP_DEPTH_RANGE: f64 = 110.0;
/// How far the horizon would rise at a `shrink` of 0.
const MAX_CROWDING_DEPTH: f64 = 420.0;
/// The highest horizon of a crowded page, as a fraction of the frame's height from the top.
const HIGHEST_HORIZON_FRACTION: f64 = 0.45;
/// The middle of an airborne prop, as a fraction of the frame's height from the top: above the trees.
const AIRBORNE_PROP_FRACTION: f64 = 0.17;
/// How far a close-up actor's hips are below the frame.
const CLOSE_UP_OVERHANG: f64 = 8.0;
/// How far below the horizon something in the back wall ends, which covers the skirting board.
const WALL_BASE_DEPTH: f64 = 12.0;
/// How far a floor covering reaches behind the actors, and how close it comes to the frame.
const FLOOR_COVERING_DEPTH: f64 = 150.0;
const FLOOR_COVERING_MARGIN: f64 = 20.0;

pub(super) struct Depths {
    frame: Rect,
    /// The y coordinate at which small props stand.
    baseline: f64,
    /// The y coordinate at which actors stand.
    actor_line: f64,
    /// The extra ground that a crowded page gets.
    crowding_depth: f64,
}

impl Depths {
    pub fn new(frame: Rect, shrink: f64, front_row_depth: f64, has_floor_covering: bool) -> Self {
        let baseline = frame.y1 - BASELINE_MARGIN * if has_floor_covering { 1.6 } else { 1.0 };
        let crowding_depth = MAX_CROWDING_DEPTH * (1.0 - shrink);
        // Smaller actors stand further back, so that they stay near the middle of the page.
        let actor_line = baseline - crowding_depth / 10.0 - front_row_depth;
        Self {
            frame,
            baseline,
            actor_line,
            crowding_depth,
        }
    }

    /// Gives a crowded page more ground, which also lifts the scenery above the actors' heads.
    pub fn raise_horizon(&self, stage: &mut Stage) {
        if stage.viewpoint != Viewpoint::Aerial {
            let highest = self.frame.y0 + HIGHEST_HORIZON_FRACTION * self.frame.height();
            let rise = self.crowding_depth + (self.baseline - self.actor_line) / 2.0;
            stage.set_horizon((stage.horizon() - rise).max(highest).min(stage.horizon()));
        }
    }

    pub fn get_floor_area(&self) -> Rect {
        Rect {
            y0: self.actor_line - FLOOR_COVERING_DEPTH,
            ..self.frame.inset(-FLOOR_COVERING_MARGIN)
        }
    }

    /// `bounds` are those of the subject's sprite at its size on the page, before it is moved.
    pub fn create_request(
        &self,
        stage: &Stage,
        subject: &Subject,
        bounds: Rect,
        target_x: f64,
    ) -> Request {
        let Subject { kind, habitat, .. } = *subject;
        let height = bounds.height();
        let (mut top, mut bottom) = stage.get_y_range(habitat, height).into_inner();
        let is_airborne = match stage.background.environment {
            Environment::Space => true,
            Environment::Underwater => habitat != Habitat::Ground,
            _ => habitat == Habitat::Air,
        };
        let target_y = match kind {
            Kind::CloseUpActor => {
                top = self.frame.y1 + bounds.y1 + CLOSE_UP_OVERHANG;
                bottom = top;
                top
            }
            Kind::Landmark if is_airborne => self.frame.y0 + BASELINE_MARGIN + height,
            Kind::Prop if is_airborne => {
                self.frame.y0 + AIRBORNE_PROP_FRACTION * self.frame.height() + height / 2.0
            }
            _ if is_airborne => {
                bottom = bottom.max(self.baseline - 2.0 * BASELINE_MARGIN);
                let centered_y = self.frame.center().y + height / 2.0 - BASELINE_MARGIN / 2.0;
                if stage.background.environment == Environment::Outdoor {
                    centered_y.min(stage.horizon() - BASELINE_MARGIN)
                } else {
                    centered_y
                }
            }
            Kind::Landmark if subject.wall_height.is_some() => {
                top = stage.horizon() + stage.background.obstacle_depth + WALL_BASE_DEPTH
                    - subject.wall_height.unwrap_or_default();
                bottom = top;
                top
            }
            Kind::Landmark => {
                bottom = bottom.min(self.actor_line.max(top + BASELINE_MARGIN));
                top + BASELINE_MARGIN
            }
            // Behind a boat, a prop would seem to hover over its deck.
            Kind::Prop if stage.viewpoint == Viewpoint::Afloat => {
                top = top.max(self.baseline - PROP_DEPTH_RANGE);
                self.baseline
            }
            _ if habitat != Habitat::Ground => self.actor_line - BASELINE_MARGIN / 2.0,
            Kind::Prop => {
                top = top.max(self.baseline - PROP_DEPTH_RANGE / 2.0 - self.crowding_depth / 4.0);
                bottom = bottom.min(self.frame.y1 - MIN_PROP_MARGIN).max(top);
                self.baseline
            }
            Kind::Actor | Kind::Ensemble | Kind::Bed => {
                let range = ACTOR_DEPTH_RANGE + self.crowding_depth / 4.0;
                top = top.max(self.actor_line - range);
                bottom = bottom.min(self.actor_line + range).max(top);
                self.actor_line
            }
        };
        let role = match kind {
            Kind::Landmark => Role::Landmark,
            Kind::Prop => Role::Prop,
            _ => Role::Actor,
        };
        Request {
            role,
            y_range: top..=bottom,
            target: Point::new(target_x, target_y),
        }
    }
}
