use std::collections::VecDeque;

use super::Plane;

const LEVEL_COUNT: usize = 256;

/// Grows the nonzero labels of `seeds` over the pixels labelled 0, lowest `cost` first, so that
/// labels meet on the ridges of `cost` (a seeded watershed). Costs are clamped to 0 to 1.
pub fn flood_labels(seeds: &Plane<u32>, cost: &Plane) -> Plane<u32> {
    let get_level =
        |index: usize| (cost.values[index].clamp(0.0, 1.0) * (LEVEL_COUNT - 1) as f32) as usize;
    let mut labels = seeds.clone();
    let mut queues = vec![VecDeque::new(); LEVEL_COUNT];
    for index in (0..seeds.values.len()).filter(|&index| seeds.values[index] != 0) {
        if seeds
            .list_neighbors(index)
            .any(|neighbor| seeds.values[neighbor] == 0)
        {
            queues[get_level(index)].push_back(index);
        }
    }
    for level in 0..LEVEL_COUNT {
        while let Some(index) = queues[level].pop_front() {
            for neighbor in seeds.list_neighbors(index) {
                if labels.values[neighbor] == 0 {
                    labels.values[neighbor] = labels.values[index];
                    queues[get_level(neighbor).max(level)].push_back(neighbor);
                }
            }
        }
    }
    labels
}
