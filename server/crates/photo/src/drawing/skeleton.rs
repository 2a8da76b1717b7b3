//! The center lines of pen strokes.

use kurbo::Point;

use crate::curve::{measure_length, normalize_vector};
use crate::lines::{GridGraph, get_topology, group_ends, link_chains};
use crate::raster::Mask;

/// Clockwise from north.
const NEIGHBOR_OFFSETS: [(i32, i32); 8] = [
    (0, -1),
    (1, -1),
    (1, 0),
    (1, 1),
    (0, 1),
    (-1, 1),
    (-1, 0),
    (-1, -1),
];

/// Returns the center lines of `ink`, without the branches shorter than `spur_length` pixels.
pub fn trace_center_lines(ink: &Mask, spur_length: f64) -> Vec<Vec<Point>> {
    let skeleton = thin_mask(ink);
    let mut graph = GridGraph::default();
    for point in skeleton.list_points() {
        let (x, y) = (point.x as i32, point.y as i32);
        for (step_x, step_y) in [(1, 0), (0, 1), (1, 1), (-1, 1)] {
            // A diagonal step is redundant where two straight steps lead to the same pixel.
            let is_redundant = step_x * step_y != 0
                && (is_set(&skeleton, x + step_x, y) || is_set(&skeleton, x, y + step_y));
            if is_set(&skeleton, x + step_x, y + step_y) && !is_redundant {
                graph.connect((x, y), (x + step_x, y + step_y));
            }
        }
    }
    let chains = graph.into_chains();
    let mut free_end_counts = vec![0; chains.len()];
    for ends in group_ends(&chains).iter().filter(|ends| ends.len() == 1) {
        free_end_counts[ends[0] / 2] += 1;
    }
    let pairs = chains.into_iter().zip(free_end_counts);
    let chains: Vec<Vec<Point>> = pairs
        .filter(|(chain, free_end_count)| {
            *free_end_count != 1 || measure_length(chain) > spur_length
        })
        .map(|(chain, _)| chain)
        .collect();
    link_chains(&chains)
}

/// Extends each open stroke to a stroke that lies at most `maximum_gap` pixels ahead of its end,
/// which closes the shapes that a child's pen left open.
pub fn close_gaps(strokes: &[Vec<Point>], maximum_gap: f64) -> Vec<Vec<Point>> {
    let is_closable = |stroke: &[Point]| {
        get_topology(stroke) == crate::curve::Topology::Open
            && measure_length(stroke) > maximum_gap * 2.0
    };
    let mut closed = strokes.to_vec();
    for stroke in closed.iter_mut().filter(|stroke| is_closable(stroke)) {
        for _ in 0..2 {
            let end = stroke[stroke.len() - 1];
            let direction = normalize_vector(end - stroke[stroke.len().saturating_sub(8)]);
            let is_ahead = |point: &&Point| {
                point.distance(end) < maximum_gap
                    && normalize_vector(**point - end).dot(direction) > 0.55
            };
            let touching_count = strokes.iter().filter(|other| other.contains(&end)).count();
            let target = strokes
                .iter()
                .flatten()
                .filter(is_ahead)
                .min_by(|left, right| left.distance(end).total_cmp(&right.distance(end)));
            stroke.extend(target.filter(|_| touching_count == 1));
            stroke.reverse();
        }
    }
    closed
}

fn is_set(mask: &Mask, x: i32, y: i32) -> bool {
    (x as usize) < mask.width && (y as usize) < mask.height && mask[(x as usize, y as usize)]
}

/// Thins `mask` to lines one pixel wide (Guo and Hall, 1989).
fn thin_mask(mask: &Mask) -> Mask {
    let mut skeleton = mask.clone();
    let mut pixels: Vec<(i32, i32)> = mask
        .list_points()
        .iter()
        .map(|point| (point.x as i32, point.y as i32))
        .collect();
    loop {
        let previous_count = pixels.len();
        for rotation in [0, 4] {
            let removed: Vec<(i32, i32)>;
            (removed, pixels) = pixels.into_iter().partition(|&(x, y)| {
                let ring = NEIGHBOR_OFFSETS
                    .map(|(step_x, step_y)| is_set(&skeleton, x + step_x, y + step_y));
                is_removable(|index| ring[(index + rotation) % 8])
            });
            for (x, y) in removed {
                skeleton[(x as usize, y as usize)] = false;
            }
        }
        if pixels.len() == previous_count {
            return skeleton;
        }
    }
}

/// `is_ink` tells whether the neighbor with an index in `NEIGHBOR_OFFSETS` is set.
fn is_removable(is_ink: impl Fn(usize) -> bool) -> bool {
    let count_sides =
        |test: &dyn Fn(usize) -> bool| [0, 2, 4, 6].into_iter().filter(|&side| test(side)).count();
    let crossing_count =
        count_sides(&|side| !is_ink(side) && (is_ink(side + 1) || is_ink(side + 2)));
    let pair_count = count_sides(&|side| is_ink(side) || is_ink(side + 7))
        .min(count_sides(&|side| is_ink(side) || is_ink(side + 1)));
    let is_facing_away = (is_ink(4) || is_ink(5) || !is_ink(7)) && is_ink(6);
    crossing_count == 1 && (2..=3).contains(&pair_count) && !is_facing_away
}
