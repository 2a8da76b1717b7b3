//! An arm or a leg: a tapered tube along a curve through its joint.

use kurbo::{Affine, BezPath, ParamCurve as _, ParamCurveDeriv as _, Point, QuadBez, Vec2};

use crate::sprite::{Element, Sprite};

const SAMPLE_COUNT: u32 = 12;
/// The distance of a cubic's control points from a semicircle's ends, in radii.
const SEMICIRCLE_CONTROL_DISTANCE: f64 = 4.0 / 3.0;

pub(super) struct Limb {
    curve: QuadBez,
    /// The direction of the lower half, in degrees from straight down toward +x.
    pub end_angle: f64,
}

impl Limb {
    pub fn new(origin: Point, [upper_angle, lower_angle]: [f64; 2], length: f64) -> Self {
        let get_half = |degrees: f64| {
            Vec2::new(degrees.to_radians().sin(), degrees.to_radians().cos()) * length / 2.0
        };
        let joint = origin + get_half(upper_angle);
        Self {
            curve: QuadBez::new(origin, joint, joint + get_half(lower_angle)),
            end_angle: lower_angle,
        }
    }

    pub fn end(&self) -> Point {
        self.curve.p2
    }

    /// Maps a hand or foot, drawn hanging from the origin, to the end of the limb.
    pub fn get_end_transform(&self, degrees: f64, scale: f64, is_mirrored: bool) -> Affine {
        Affine::scale_non_uniform(if is_mirrored { -scale } else { scale }, scale)
            .then_rotate(-degrees.to_radians())
            .then_translate(self.end().to_vec2())
    }

    /// Draws the tube from the origin to the fraction `extent` of the length. Its start is round.
    pub fn draw(
        &self,
        extent: f64,
        [start_radius, end_radius]: [f64; 2],
        has_round_end: bool,
    ) -> Sprite {
        // Each sample is a center and a vector along the limb whose length is the radius.
        let samples: Vec<(Point, Vec2)> = (0..=SAMPLE_COUNT)
            .map(|index| {
                let fraction = f64::from(index) / f64::from(SAMPLE_COUNT);
                let tangent = self
                    .curve
                    .deriv()
                    .eval(extent * fraction)
                    .to_vec2()
                    .normalize();
                (
                    self.curve.eval(extent * fraction),
                    tangent * (start_radius + (end_radius - start_radius) * fraction),
                )
            })
            .collect();
        let ((start, start_tangent), (end, end_tangent)) = (samples[0], samples[samples.len() - 1]);

        let mut path = BezPath::new();
        path.move_to(start + start_tangent.turn_90());
        for &(center, tangent) in &samples[1..] {
            path.line_to(center + tangent.turn_90());
        }
        append_cap(
            &mut path,
            end,
            end_tangent,
            if has_round_end { 1.0 } else { 0.15 },
        );
        for &(center, tangent) in samples.iter().rev().skip(1) {
            path.line_to(center - tangent.turn_90());
        }
        append_cap(&mut path, start, -start_tangent, 1.0);
        path.close_path();
        [Element::from_path(path)].into_iter().collect()
    }
}

/// Joins the two sides of a tube with a curve that bulges along `outward`.
fn append_cap(path: &mut BezPath, center: Point, outward: Vec2, roundness: f64) {
    let (side, bulge) = (
        outward.turn_90(),
        outward * SEMICIRCLE_CONTROL_DISTANCE * roundness,
    );
    path.curve_to(center + side + bulge, center - side + bulge, center - side);
}
