//! Turns the spans of a curve into tufts or curls.

use kurbo::{CubicBez, ParamCurve, ParamCurveDeriv, Point, QuadBez, Vec2};

use super::{FurZone, Knot};
use crate::curve::normalize_vector;

const SPAN_SAMPLE_COUNT: u32 = 16;
const TUFT_SAMPLE_COUNT: u32 = 8;
/// The relative lengths of successive tufts. Equal ones look like a saw.
const TUFT_LENGTHS: [f64; 5] = [1.25, 0.8, 1.0, 1.35, 0.75];

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Coat {
    Smooth,
    /// Dense and short. It has no tufts but those of elements with its tag.
    Thick,
    Fluffy,
    Shaggy,
    Curly,
}

/// The fur along one curve.
pub struct Fur {
    pub coat: Coat,
    /// The mean length of a tuft.
    pub period: f64,
    /// 1 on a clockwise curve, and -1 on a counterclockwise one.
    pub winding: f64,
}

impl Fur {
    /// Returns the points of the span with `index` in its curve, both ends included.
    pub fn trace_span(&self, span: CubicBez, [start, end]: [Knot; 2], index: usize) -> Vec<Point> {
        match (self.coat, start.fur) {
            (_, FurZone::Bare)
            | (Coat::Smooth | Coat::Thick, FurZone::Sparse | FurZone::Dense)
            | (Coat::Fluffy, FurZone::Sparse) => sample_curve(span, SPAN_SAMPLE_COUNT).collect(),
            (Coat::Curly, _) => self.trace_curls(span),
            // Fur lies downward, and away from the middle of the figure.
            _ if (span.p3 - span.p0).dot(Vec2::new(span.p0.x.signum() * 0.4, 1.0)) > 0.0 => {
                self.trace_tufts(span, self.winding, index, end.is_corner)
            }
            _ => {
                let reversed = CubicBez::new(span.p3, span.p2, span.p1, span.p0);
                let mut points = self.trace_tufts(reversed, -self.winding, index, start.is_corner);
                points.reverse();
                points
            }
        }
    }

    /// When the span `ends_in_corner`, that corner is the tip of its last tuft.
    fn trace_tufts(
        &self,
        span: CubicBez,
        winding: f64,
        index: usize,
        ends_in_corner: bool,
    ) -> Vec<Point> {
        let height = self.period
            * if self.coat == Coat::Shaggy {
                0.26
            } else {
                0.19
            };
        let mut points = Vec::new();
        let mut tufts = divide_span(span, self.period, index);
        let bare_end = tufts.pop_if(|_| ends_in_corner);
        for tuft in tufts {
            let tangent = normalize_vector(tuft.deriv().eval(0.8).to_vec2());
            let outward = tangent.turn_90() * -winding;
            let rise = height.min(tuft.p0.distance(tuft.p3) * 0.28);
            let tip = tuft.p3 + outward * rise + tangent * rise * 0.55;
            let top = QuadBez::new(tuft.p0, tuft.eval(0.6) + outward * rise * 0.75, tip);
            let underside =
                QuadBez::new(tip, tip.midpoint(tuft.p3) + tangent * rise * 0.1, tuft.p3);
            points.extend(sample_curve(top, TUFT_SAMPLE_COUNT));
            points.extend(sample_curve(underside, TUFT_SAMPLE_COUNT / 2));
        }
        points.extend(
            bare_end
                .into_iter()
                .flat_map(|end| sample_curve(end, TUFT_SAMPLE_COUNT)),
        );
        points
    }

    fn trace_curls(&self, span: CubicBez) -> Vec<Point> {
        let curls = divide_span(span, self.period * 0.72, 0).into_iter();
        curls
            .flat_map(|curl| {
                let bulge = (curl.p3 - curl.p0).turn_90() * -self.winding * 0.34;
                let [first, second] = [0.15, 0.85].map(|position| curl.eval(position) + bulge);
                sample_curve(
                    CubicBez::new(curl.p0, first, second, curl.p3),
                    TUFT_SAMPLE_COUNT,
                )
            })
            .collect()
    }
}

/// Splits `span` into pieces about `period` long, sized by `TUFT_LENGTHS` from `first_index` on.
fn divide_span(span: CubicBez, period: f64, first_index: usize) -> Vec<CubicBez> {
    let count = (span.p0.distance(span.p3) / period).round().max(1.0) as usize;
    let lengths = TUFT_LENGTHS.iter().cycle().skip(first_index).take(count);
    let total_length: f64 = lengths.clone().sum();
    lengths
        .scan(0.0, |end, length| {
            let start = std::mem::replace(end, *end + length / total_length);
            Some(span.subsegment(start..*end))
        })
        .collect()
}

fn sample_curve(curve: impl ParamCurve, step_count: u32) -> impl Iterator<Item = Point> {
    (0..=step_count).map(move |step| curve.eval(f64::from(step) / f64::from(step_count)))
}
