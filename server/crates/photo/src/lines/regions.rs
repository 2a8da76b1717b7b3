//! Splits an image into regions by merging watershed basins across their weakest borders.

use std::cmp::Reverse;
use std::collections::{BTreeMap, BinaryHeap};

use crate::raster::{ColorImage, Mask, Plane, flood_labels, measure_color_distance};

/// The label of the pixels outside the mask.
pub const OUTSIDE: u32 = 0;
/// Basins are seeded at the flattest pixel of each cell of this side.
const SEED_CELL_SIDE: usize = 6;
/// A steeper edge, in Lab units per pixel, is no more convincing than this.
const MAXIMUM_EDGE_STRENGTH: f32 = 14.0;
const SPARSE_STRENGTH_SHARE: f32 = 0.65;

#[derive(Debug, Clone, Copy, Default)]
struct Border {
    length: f32,
    strength_sum: f32,
}

#[derive(Debug, Clone, Default)]
struct Region {
    area: f32,
    perimeter: f32,
    color_sum: [f32; 3],
    borders: BTreeMap<u32, Border>,
}

/// When merging stops. Lengths are in pixels.
#[derive(Debug, Clone, Copy)]
pub struct MergeLimits {
    /// In Lab units per pixel.
    pub minimum_strength: f32,
    /// A smaller or thinner region needs proportionally stronger borders.
    pub comfortable_area: f32,
    pub comfortable_thickness: f32,
    pub maximum_region_count: usize,
}

/// An oversegmentation, and the borders between its basins.
pub struct Basins {
    labels: Plane<u32>,
    regions: Vec<Region>,
}

impl Basins {
    pub fn new(lab: &ColorImage, edge_strength: &Plane, mask: &Mask) -> Self {
        let mut seeds = mask.map(|_| OUTSIDE);
        let mut count = 0;
        for top in (0..mask.height).step_by(SEED_CELL_SIDE) {
            for left in (0..mask.width).step_by(SEED_CELL_SIDE) {
                let columns = left..(left + SEED_CELL_SIDE).min(mask.width);
                let cell = (top..(top + SEED_CELL_SIDE).min(mask.height))
                    .flat_map(|y| columns.clone().map(move |x| (x, y)));
                if let Some(position) = cell
                    .filter(|&position| mask[position])
                    .min_by(|&left, &right| edge_strength[left].total_cmp(&edge_strength[right]))
                {
                    count += 1;
                    seeds[position] = count;
                }
            }
        }
        let cost = edge_strength.zip_map(mask, |strength, is_inside| {
            if is_inside {
                (strength / 40.0).sqrt()
            } else {
                1.0
            }
        });
        let labels =
            flood_labels(&seeds, &cost).zip_map(
                mask,
                |label, is_inside| if is_inside { label } else { OUTSIDE },
            );

        let mut regions = vec![Region::default(); count as usize + 1];
        for (index, &label) in labels
            .values
            .iter()
            .enumerate()
            .filter(|(_, label)| **label != OUTSIDE)
        {
            let region = &mut regions[label as usize];
            region.area += 1.0;
            region.color_sum = add_colors(region.color_sum, lab.get_color(index));
            for neighbor in labels
                .list_neighbors(index)
                .filter(|&neighbor| labels.values[neighbor] != label)
            {
                region.perimeter += 1.0;
                if labels.values[neighbor] != OUTSIDE {
                    let border = region.borders.entry(labels.values[neighbor]).or_default();
                    border.length += 1.0;
                    border.strength_sum += edge_strength.values[index]
                        .max(edge_strength.values[neighbor])
                        .min(MAXIMUM_EDGE_STRENGTH);
                }
            }
        }
        Self { labels, regions }
    }

    /// Returns each pixel's region label.
    pub fn merge(&self, limits: MergeLimits) -> Plane<u32> {
        let mut regions = self.regions.clone();
        let mut parents: Vec<u32> = (0..regions.len() as u32).collect();
        // Costs are not negative, so their bit patterns sort as the numbers do.
        let build_entry = |regions: &[Region], first: u32, second: u32| {
            Reverse((
                compute_cost(regions, first, second, limits).to_bits(),
                first,
                second,
            ))
        };
        let mut queue = BinaryHeap::new();
        for (first, region) in (0..).zip(&regions) {
            queue.extend(
                region
                    .borders
                    .range(first..)
                    .map(|(&second, _)| build_entry(&regions, first, second)),
            );
        }
        let mut region_count = regions.len() - 1;
        while let Some(entry) = queue.pop() {
            let Reverse((cost_bits, first, second)) = entry;
            if !regions[first as usize].borders.contains_key(&second) {
                continue;
            }
            let current_entry = build_entry(&regions, first, second);
            if current_entry < entry {
                queue.push(current_entry);
                continue;
            }
            // A picture of low contrast keeps its weaker borders rather than end up nearly empty.
            let is_sparse = region_count <= limits.maximum_region_count / 3;
            let minimum_strength = limits.minimum_strength
                * if is_sparse {
                    SPARSE_STRENGTH_SHARE
                } else {
                    1.0
                };
            if f32::from_bits(cost_bits) > minimum_strength
                && region_count <= limits.maximum_region_count
            {
                break;
            }
            let (kept, removed) = if regions[first as usize].area > regions[second as usize].area {
                (first, second)
            } else {
                (second, first)
            };
            for neighbor in merge_regions(&mut regions, kept, removed) {
                queue.push(build_entry(&regions, kept, neighbor));
            }
            parents[removed as usize] = kept;
            region_count -= 1;
        }
        let find_root = |label: u32| {
            std::iter::successors(Some(label), |&label| {
                Some(parents[label as usize]).filter(|&parent| parent != label)
            })
            .last()
        };
        let roots: Vec<u32> = (0..parents.len() as u32).filter_map(find_root).collect();
        self.labels.map(|label| roots[label as usize])
    }
}

fn add_colors(left: [f32; 3], right: [f32; 3]) -> [f32; 3] {
    [0, 1, 2].map(|axis| left[axis] + right[axis])
}

/// Returns how much the border between two regions deserves a line.
fn compute_cost(regions: &[Region], first: u32, second: u32, limits: MergeLimits) -> f32 {
    let pair = [&regions[first as usize], &regions[second as usize]];
    let border = pair[0].borders[&second];
    let strength = border.strength_sum / border.length;
    let [first_color, second_color] =
        pair.map(|region| region.color_sum.map(|sum| sum / region.area));
    let contrast = (measure_color_distance(first_color, second_color) / 4.0).min(strength * 2.0);
    let [first_comfort, second_comfort] = pair.map(|region| {
        let thickness = 2.0 * region.area / region.perimeter.max(1.0);
        let [size, width] = [
            region.area / limits.comfortable_area,
            thickness / limits.comfortable_thickness,
        ];
        // A border between large regions counts a little more than its strength says.
        size.sqrt().min(size.powf(0.12)).min(width * width)
    });
    (0.7 * strength + 0.3 * contrast) * first_comfort.min(second_comfort)
}

/// Moves the region `removed` into `kept`, and returns the neighbors whose border changed.
fn merge_regions(regions: &mut [Region], kept: u32, removed: u32) -> Vec<u32> {
    let mut source = std::mem::take(&mut regions[removed as usize]);
    let shared_length = source
        .borders
        .remove(&kept)
        .map_or(0.0, |border| border.length);
    let target = &mut regions[kept as usize];
    target.borders.remove(&removed);
    target.area += source.area;
    target.perimeter += source.perimeter - 2.0 * shared_length;
    target.color_sum = add_colors(target.color_sum, source.color_sum);
    for (&neighbor, border) in &source.borders {
        let joined = regions[kept as usize].borders.entry(neighbor).or_default();
        joined.length += border.length;
        joined.strength_sum += border.strength_sum;
        let joined = *joined;
        regions[neighbor as usize].borders.remove(&removed);
        regions[neighbor as usize].borders.insert(kept, joined);
    }
    source.borders.into_keys().collect()
}
