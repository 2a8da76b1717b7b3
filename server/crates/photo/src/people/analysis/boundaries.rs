//! Traces the lines between regions, each exactly once.

use std::collections::BTreeMap;

use kurbo::Point;

use super::regions::{Region, RegionMap};
use crate::curve::Topology;

/// A pixel corner.
type Vertex = (u32, u32);

/// The line between two regions, from one junction to the next.
#[derive(Debug, Clone)]
pub struct Boundary {
    pub regions: [Region; 2],
    pub points: Vec<Point>,
    pub topology: Topology,
}

impl Boundary {
    pub fn is_between_people(&self) -> bool {
        self.regions[0].person != self.regions[1].person
    }
}

/// Returns the boundaries between the regions of `map`, without those to the background.
pub fn trace_boundaries(map: &RegionMap) -> Vec<Boundary> {
    let mut graphs: BTreeMap<[Region; 2], BTreeMap<Vertex, Vec<Vertex>>> = BTreeMap::new();
    let mut add_edge =
        |first: Option<Region>, second: Option<Region>, start: Vertex, end: Vertex| {
            if let (Some(first), Some(second)) = (first, second)
                && first != second
            {
                let graph = graphs
                    .entry([first.min(second), first.max(second)])
                    .or_default();
                graph.entry(start).or_default().push(end);
                graph.entry(end).or_default().push(start);
            }
        };
    for y in 0..map.height {
        for x in 0..map.width {
            let (right, bottom) = (x as u32 + 1, y as u32 + 1);
            if x + 1 < map.width {
                add_edge(
                    map[(x, y)],
                    map[(x + 1, y)],
                    (right, bottom - 1),
                    (right, bottom),
                );
            }
            if y + 1 < map.height {
                add_edge(
                    map[(x, y)],
                    map[(x, y + 1)],
                    (right - 1, bottom),
                    (right, bottom),
                );
            }
        }
    }

    let mut boundaries = Vec::new();
    for (regions, mut graph) in graphs {
        // Open chains start at their ends. Whatever remains after them is a loop.
        let (ends, others): (Vec<Vertex>, Vec<Vertex>) = graph
            .keys()
            .partition(|vertex| graph[vertex].len() % 2 == 1);
        for start in ends.into_iter().chain(others) {
            let mut chain = take_chain(&mut graph, start);
            if chain.len() < 2 {
                continue;
            }
            let topology = if chain.first() == chain.last() {
                Topology::Closed
            } else {
                Topology::Open
            };
            if topology == Topology::Closed {
                chain.pop();
            }
            let points = chain
                .into_iter()
                .map(|(x, y)| Point::new(x.into(), y.into()))
                .collect();
            boundaries.push(Boundary {
                regions,
                points,
                topology,
            });
        }
    }
    boundaries
}

/// Follows unused edges from `start` as far as they go, and removes them from `graph`.
fn take_chain(graph: &mut BTreeMap<Vertex, Vec<Vertex>>, start: Vertex) -> Vec<Vertex> {
    let mut chain = vec![start];
    let mut current = start;
    while let Some(next) = graph.get_mut(&current).and_then(Vec::pop) {
        graph
            .entry(next)
            .or_default()
            .retain(|&neighbor| neighbor != current);
        chain.push(next);
        current = next;
    }
    chain
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::people::analysis::regions::Part;

    #[test]
    fn enclosed_region_has_one_closed_boundary() {
        let map = RegionMap::from_fn(8, 8, |x, y| {
            if (2..5).contains(&x) && (2..5).contains(&y) {
                Part::Face.of(0)
            } else {
                Part::Hair.of(0)
            }
        });
        let boundaries = trace_boundaries(&map);
        assert_eq!(
            boundaries
                .iter()
                .map(|boundary| boundary.topology)
                .collect::<Vec<_>>(),
            [Topology::Closed]
        );
    }

    #[test]
    fn background_has_no_boundary() {
        let map = RegionMap::from_fn(8, 8, |x, _| if x < 4 { Part::Face.of(0) } else { None });
        assert!(trace_boundaries(&map).is_empty());
    }

    proptest! {
        #[test]
        fn every_pixel_edge_between_people_is_traced_once(people in prop::collection::vec(0_u8..3, 36)) {
            let map = RegionMap::from_values(6, 6, people.iter().map(|&person| Part::Skin.of(person)).collect());
            let differing_neighbor_count: usize =
                (0..36).map(|index| map.list_neighbors(index).filter(|&other| people[other] != people[index]).count()).sum();
            let edge_count: usize = trace_boundaries(&map)
                .iter()
                .map(|boundary| boundary.points.len() - usize::from(boundary.topology == Topology::Open))
                .sum();
            prop_assert_eq!(edge_count, differing_neighbor_count / 2);
        }
    }
}
