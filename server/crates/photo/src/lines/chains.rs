//! Turns a graph of pixels into chains between its junctions, and links chains into strokes.

use std::collections::BTreeMap;

use kurbo::Point;

use super::regions::OUTSIDE;
use crate::curve::{Topology, normalize_vector};
use crate::raster::Plane;

/// Two chains continue each other when they turn by less than about 50 degrees at a junction.
const MINIMUM_CONTINUATION_COSINE: f64 = 0.62;
const TANGENT_POINT_COUNT: usize = 14;

pub type Vertex = (i32, i32);

/// An undirected graph on the pixel grid.
#[derive(Default)]
pub struct GridGraph {
    neighbors: BTreeMap<Vertex, Vec<Vertex>>,
}

impl GridGraph {
    /// Connects the pixel corners along the borders between regions, except those of the outside.
    pub fn from_borders(labels: &Plane<u32>) -> Self {
        let mut graph = Self::default();
        let is_border =
            |first: u32, second: u32| first != second && first != OUTSIDE && second != OUTSIDE;
        for y in 0..labels.height {
            for x in 0..labels.width {
                let corner = (x as i32, y as i32);
                if x > 0 && is_border(labels[(x - 1, y)], labels[(x, y)]) {
                    graph.connect(corner, (corner.0, corner.1 + 1));
                }
                if y > 0 && is_border(labels[(x, y - 1)], labels[(x, y)]) {
                    graph.connect(corner, (corner.0 + 1, corner.1));
                }
            }
        }
        graph
    }

    pub fn connect(&mut self, first: Vertex, second: Vertex) {
        self.neighbors.entry(first).or_default().push(second);
        self.neighbors.entry(second).or_default().push(first);
    }

    /// Returns the paths between junctions and ends, then the loops. A loop repeats its first point.
    pub fn into_chains(mut self) -> Vec<Vec<Point>> {
        let (junctions, others): (Vec<Vertex>, Vec<Vertex>) = self
            .neighbors
            .keys()
            .partition(|vertex| self.neighbors[vertex].len() != 2);
        let mut chains = Vec::new();
        for &start in junctions.iter().chain(&others) {
            while let Some(mut current) = self.take_edge(start) {
                let mut chain = vec![start, current];
                while junctions.binary_search(&current).is_err()
                    && let Some(next) = self.take_edge(current)
                {
                    chain.push(next);
                    current = next;
                }
                chains.push(
                    chain
                        .into_iter()
                        .map(|(x, y)| Point::new(x.into(), y.into()))
                        .collect(),
                );
            }
        }
        chains
    }

    /// Removes one edge of `vertex`, and returns its other end.
    fn take_edge(&mut self, vertex: Vertex) -> Option<Vertex> {
        let neighbor = self.neighbors.get_mut(&vertex)?.pop()?;
        self.neighbors
            .get_mut(&neighbor)?
            .retain(|&other| other != vertex);
        Some(neighbor)
    }
}

/// Returns the topology of a chain, which repeats its first point when it is closed.
pub fn get_topology(chain: &[Point]) -> Topology {
    if chain.len() > 3 && chain.first() == chain.last() {
        Topology::Closed
    } else {
        Topology::Open
    }
}

/// Groups the ends of `chains` by position. The start of chain `i` is end `2 * i`, and its last
/// point is end `2 * i + 1`.
pub fn group_ends(chains: &[Vec<Point>]) -> Vec<Vec<usize>> {
    let mut junctions: BTreeMap<Vertex, Vec<usize>> = BTreeMap::new();
    for (index, chain) in chains.iter().enumerate() {
        for (side, point) in [chain[0], chain[chain.len() - 1]].into_iter().enumerate() {
            junctions
                .entry((point.x as i32, point.y as i32))
                .or_default()
                .push(2 * index + side);
        }
    }
    junctions.into_values().collect()
}

/// Joins chains through each junction where one continues another, as a pen would.
pub fn link_chains(chains: &[Vec<Point>]) -> Vec<Vec<Point>> {
    let get_direction = |end: usize| {
        let chain = &chains[end / 2];
        let (last, reach) = (chain.len() - 1, TANGENT_POINT_COUNT.min(chain.len() - 1));
        normalize_vector(if end.is_multiple_of(2) {
            chain[reach] - chain[0]
        } else {
            chain[last - reach] - chain[last]
        })
    };
    let mut partners: Vec<Option<usize>> = vec![None; chains.len() * 2];
    for ends in group_ends(chains) {
        let mut pairs: Vec<(f64, usize, usize)> = Vec::new();
        for (index, &first) in ends.iter().enumerate() {
            pairs.extend(ends[..index].iter().map(|&second| {
                (
                    -get_direction(first).dot(get_direction(second)),
                    first,
                    second,
                )
            }));
        }
        pairs.sort_by(|left, right| right.0.total_cmp(&left.0));
        for (cosine, first, second) in pairs {
            if (cosine > MINIMUM_CONTINUATION_COSINE || ends.len() == 2)
                && partners[first].is_none()
                && partners[second].is_none()
            {
                (partners[first], partners[second]) = (Some(second), Some(first));
            }
        }
    }

    let (free_ends, linked_ends): (Vec<usize>, Vec<usize>) =
        (0..partners.len()).partition(|&end| partners[end].is_none());
    let mut is_used = vec![false; chains.len()];
    let mut strokes = Vec::new();
    for start in free_ends.into_iter().chain(linked_ends) {
        let mut stroke: Vec<Point> = Vec::new();
        let mut next_end = Some(start);
        while let Some(end) = next_end.filter(|end| !is_used[end / 2]) {
            is_used[end / 2] = true;
            stroke.pop();
            match end % 2 {
                0 => stroke.extend(&chains[end / 2]),
                _ => stroke.extend(chains[end / 2].iter().rev()),
            }
            next_end = partners[end ^ 1];
        }
        if !stroke.is_empty() {
            strokes.push(stroke);
        }
    }
    strokes
}
