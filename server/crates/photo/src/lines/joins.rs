//! Closes the gaps between strokes, so that they enclose regions.

use kurbo::{ParamCurve, Point, QuadBez};

use super::get_topology;
use crate::curve::{Topology, normalize_vector};

/// An end's direction is measured over this many points.
const TANGENT_POINT_COUNT: usize = 8;
/// An end within this many pixels of a line touches it.
const CONTACT_DISTANCE: f64 = 2.5;

pub struct JoinedStroke {
    pub points: Vec<Point>,
    /// Whether the first and the last point lie on a line.
    pub is_attached: [bool; 2],
}

/// Extends each end of `strokes` to a stroke or an outline that is at most `maximum_gap` pixels
/// ahead of it. All curves have points about a pixel apart.
pub fn join_strokes(
    mut strokes: Vec<Vec<Point>>,
    outlines: &[Vec<Point>],
    maximum_gap: f64,
) -> Vec<JoinedStroke> {
    let mut attachments = vec![[true; 2]; strokes.len()];
    for (index, is_attached) in attachments.iter_mut().enumerate() {
        if get_topology(&strokes[index]) == Topology::Closed {
            continue;
        }
        let mut stroke = std::mem::take(&mut strokes[index]);
        for is_end_attached in is_attached {
            stroke.reverse();
            let own_points = &stroke[..stroke.len().saturating_sub((maximum_gap * 2.0) as usize)];
            let targets = strokes.iter().chain(outlines).flatten().chain(own_points);
            let bridge = build_bridge(&stroke, targets, maximum_gap);
            *is_end_attached = bridge.is_some();
            stroke.extend(bridge.into_iter().flatten());
        }
        strokes[index] = stroke;
    }
    strokes
        .into_iter()
        .zip(attachments)
        .map(|(points, is_attached)| JoinedStroke {
            points,
            is_attached,
        })
        .collect()
}

/// Returns the curve from the last point of `stroke` to the best of `targets`.
fn build_bridge<'a>(
    stroke: &[Point],
    targets: impl Iterator<Item = &'a Point>,
    maximum_gap: f64,
) -> Option<Vec<Point>> {
    let end = *stroke.last()?;
    let tangent = normalize_vector(end - stroke[stroke.len().saturating_sub(TANGENT_POINT_COUNT)]);
    // A target to the side costs three times its distance, and one behind five times.
    let measure_cost = |target: Point| match end.distance(target) {
        distance @ ..CONTACT_DISTANCE => distance,
        distance => 3.0 * distance - 2.0 * tangent.dot(target - end),
    };
    let nearby_targets =
        targets.filter(|target| target.distance_squared(end) < maximum_gap * maximum_gap);
    let (_, target) = nearby_targets
        .map(|&target| (measure_cost(target), target))
        .filter(|&(cost, _)| cost < maximum_gap * 1.3)
        .min_by(|left, right| left.0.total_cmp(&right.0))?;
    let bridge = QuadBez::new(
        end,
        end + tangent * tangent.dot(target - end).max(0.0) * 0.5,
        target,
    );
    let step_count = end.distance(target).ceil() as usize;
    Some(
        (1..=step_count)
            .map(|step| bridge.eval(step as f64 / step_count as f64))
            .collect(),
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    /// Joins a horizontal stroke that ends `gap` pixels before a vertical outline.
    fn join_across_gap(gap: i32) -> JoinedStroke {
        let stroke = (0..=100 - gap)
            .map(|x| Point::new(x.into(), 50.0))
            .collect();
        let outline = (0..100).map(|y| Point::new(100.0, y.into())).collect();
        join_strokes(vec![stroke], &[outline], 10.0).remove(0)
    }

    #[test]
    fn a_short_gap_is_closed() {
        let stroke = join_across_gap(8);
        assert_eq!(stroke.is_attached, [false, true]);
        assert_eq!(stroke.points.last(), Some(&Point::new(100.0, 50.0)));
    }

    #[test]
    fn a_long_gap_stays_open() {
        assert_eq!(join_across_gap(20).is_attached, [false, false]);
    }
}
