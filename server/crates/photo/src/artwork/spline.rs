//! Joins knots with spans that are close to circular arcs.

use kurbo::{CubicBez, Vec2};

use super::Knot;
use crate::curve::normalize_vector;

/// Returns the span from each knot to the next.
pub fn build_spans(knots: &[Knot], is_closed: bool) -> Vec<CubicBez> {
    let count = knots.len();
    // The tangent of the circle through a knot and its neighbors. Corners and ends have none.
    let compute_tangent = |index: usize| {
        let is_end = !is_closed && (index == 0 || index == count - 1);
        let position = knots[index].position;
        let incoming = position - knots[(index + count - 1) % count].position;
        let outgoing = knots[(index + 1) % count].position - position;
        (!is_end && !knots[index].is_corner).then(|| {
            normalize_vector(
                normalize_vector(incoming) * outgoing.length().sqrt()
                    + normalize_vector(outgoing) * incoming.length().sqrt(),
            )
        })
    };
    (0..count - usize::from(!is_closed))
        .map(|index| {
            let next_index = (index + 1) % count;
            let (start, end) = (knots[index].position, knots[next_index].position);
            let chord = normalize_vector(end - start);
            let reflect = |tangent: Vec2| chord * 2.0 * tangent.dot(chord) - tangent;
            let tangents = match (compute_tangent(index), compute_tangent(next_index)) {
                (Some(first), Some(second)) => [first, second],
                (Some(first), None) => [first, reflect(first)],
                (None, Some(second)) => [reflect(second), second],
                (None, None) => [chord, chord],
            };
            // This handle length is exact for the middle of a circular arc.
            let [start_handle, end_handle] = tangents.map(|tangent| {
                tangent * start.distance(end) / (1.5 * (1.0 + tangent.dot(chord).max(0.0)))
            });
            CubicBez::new(start, start + start_handle, end - end_handle, end)
        })
        .collect()
}
