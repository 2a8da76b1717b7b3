//! The legs that the body network sees, and the shape of one leg.

use kurbo::{Affine, Point, Vec2};

use super::maps::{Peak, PetMaps, channel};
use crate::curve::{Topology, interpolate_spline, normalize_vector};
use crate::photo::Window;
use crate::raster::Mask;

const MINIMUM_FRONT_PAW_SCORE: f32 = 0.2;
const MINIMUM_HIND_PAW_SCORE: f32 = 0.16;
const MINIMUM_THIGH_SCORE: f32 = 0.3;

/// Positions and lengths are in the pixels of the subject's window.
#[derive(Debug, Clone, Copy)]
pub struct Leg {
    /// The shoulder or the hip.
    pub top: Point,
    pub knee: Point,
    pub paw: Point,
    pub width: f64,
    pub top_width: f64,
}

/// What the network saw, each list best first. Fur, shadow and the pose hide the rest.
#[derive(Debug, Clone)]
pub struct VisibleLimbs {
    pub front_legs: Vec<Leg>,
    pub hind_paws: Vec<Point>,
    /// The center and the radius of the nearer thigh.
    pub thigh: Option<(Point, f64)>,
}

impl VisibleLimbs {
    /// Finds the limbs that lie on `mask`, which covers `window`.
    pub fn new(maps: &PetMaps, window: &Window, mask: &Mask) -> Self {
        let to_window = window.to_photo.inverse();
        let read_length =
            |channel, peak: &Peak| maps.read_length(channel, peak.position) / window.get_scale();
        let near_mask = mask.dilate(6.0);
        let find_peaks = |channel, spacing, minimum_score| {
            let peaks = maps.find_peaks(channel, 6, spacing).into_iter();
            peaks
                .filter(|peak| {
                    peak.score > minimum_score && near_mask.get_nearest(to_window * peak.position)
                })
                .collect::<Vec<Peak>>()
        };
        let build_leg = |peak: &Peak| {
            let paw = to_window * peak.position;
            let [knee, top] = [
                [channel::KNEE_X, channel::KNEE_Y],
                [channel::SHOULDER_X, channel::SHOULDER_Y],
            ]
            .map(|[x, y]| paw + (read_length(x, peak), read_length(y, peak)));
            let width = read_length(channel::LEG_WIDTH, peak);
            Leg {
                top,
                knee,
                paw,
                width,
                top_width: width,
            }
        };
        Self {
            front_legs: find_peaks(channel::FRONT_PAW, 2.5, MINIMUM_FRONT_PAW_SCORE)
                .iter()
                .map(build_leg)
                .collect(),
            hind_paws: find_peaks(channel::HIND_PAW, 3.0, MINIMUM_HIND_PAW_SCORE)
                .iter()
                .map(|peak| to_window * peak.position)
                .collect(),
            thigh: find_peaks(channel::THIGH, 10.0, MINIMUM_THIGH_SCORE)
                .first()
                .map(|peak| {
                    (
                        to_window * peak.position,
                        read_length(channel::THIGH_RADIUS, peak),
                    )
                }),
        }
    }
}

impl Leg {
    pub fn from_ends(top: Point, paw: Point, width: f64) -> Self {
        Self {
            top,
            knee: top.midpoint(paw),
            paw,
            width,
            top_width: width * 1.2,
        }
    }

    pub fn translate(self, offset: Vec2) -> Self {
        Self {
            top: self.top + offset,
            knee: self.knee + offset,
            paw: self.paw + offset,
            ..self
        }
    }

    /// Returns the unit vector from the top to the paw.
    pub fn get_direction(&self) -> Vec2 {
        normalize_vector(self.paw - self.top)
    }

    /// Maps paw coordinates (y toward the toes, 1 is the leg's width) to pixels.
    pub fn build_paw_frame(&self) -> Affine {
        let direction = normalize_vector(self.paw - self.knee) + self.get_direction();
        Affine::translate(self.paw.to_vec2())
            * Affine::rotate(direction.atan2() - std::f64::consts::FRAC_PI_2)
            * Affine::scale(self.width)
    }

    /// Returns the clockwise curve from the top down one side, around the paw and up the other side.
    pub fn build_outline(&self) -> Vec<Point> {
        let (across, paw_frame) = (self.get_direction().turn_90(), self.build_paw_frame());
        let build_side = |side: f64| {
            let mut knots = vec![self.top - across * side * self.top_width / 2.0];
            if self.knee.distance(self.paw) > self.width * 1.1 {
                knots.push(
                    self.knee - across * side * (self.width * 0.75 + self.top_width * 0.2) / 2.0,
                );
            }
            knots.extend(
                [(0.47, -0.52), (0.57, 0.0), (0.4, 0.38)]
                    .map(|(x, y)| paw_frame * Point::new(side * x, y)),
            );
            knots
        };
        let mut knots = build_side(1.0);
        knots.push(paw_frame * Point::new(0.0, 0.5));
        knots.extend(build_side(-1.0).into_iter().rev());
        interpolate_spline(&knots, Topology::Open)
    }
}
