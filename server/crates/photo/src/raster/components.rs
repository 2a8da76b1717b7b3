use kurbo::{Point, Rect};

use super::{Mask, Plane};

/// A 4-connected group of set pixels.
#[derive(Debug, Clone)]
pub struct Component {
    /// The component's value in the label plane, from 1.
    pub label: u32,
    pub area: usize,
    pub bounds: Rect,
    pub centroid: Point,
}

/// Returns each pixel's label, 0 where `mask` is not set, and the components in label order.
pub fn label_components(mask: &Mask) -> (Plane<u32>, Vec<Component>) {
    let mut labels = Plane::new(mask.width, mask.height, 0);
    let mut components = Vec::new();
    let mut pending_indices = Vec::new();
    for seed_index in 0..mask.values.len() {
        if !mask.values[seed_index] || labels.values[seed_index] != 0 {
            continue;
        }
        let label = components.len() as u32 + 1;
        let mut bounds = Rect::from_center_size(mask.get_pixel_center(seed_index), (0.0, 0.0));
        let (mut area, mut position_sum) = (0, kurbo::Vec2::ZERO);
        labels.values[seed_index] = label;
        pending_indices.push(seed_index);
        while let Some(index) = pending_indices.pop() {
            let center = mask.get_pixel_center(index);
            area += 1;
            position_sum += center.to_vec2();
            bounds = bounds.union_pt(center);
            for neighbor in mask.list_neighbors(index) {
                if mask.values[neighbor] && labels.values[neighbor] == 0 {
                    labels.values[neighbor] = label;
                    pending_indices.push(neighbor);
                }
            }
        }
        let centroid = (position_sum / area as f64).to_point();
        components.push(Component {
            label,
            area,
            bounds: bounds.inflate(0.5, 0.5),
            centroid,
        });
    }
    (labels, components)
}

impl Mask {
    pub fn retain_components(&self, is_retained: impl Fn(&Component) -> bool) -> Self {
        let (labels, components) = label_components(self);
        let retained: Vec<bool> = components.iter().map(is_retained).collect();
        labels.map(|label| label > 0 && retained[label as usize - 1])
    }

    /// Keeps the components with at least `share` (0 to 1) of the largest one's area.
    pub fn retain_large_components(&self, share: f32) -> Self {
        let (labels, components) = label_components(self);
        let largest_area = components
            .iter()
            .map(|component| component.area)
            .max()
            .unwrap_or(0);
        labels.map(|label| {
            label > 0 && components[label as usize - 1].area as f32 >= share * largest_area as f32
        })
    }

    /// Keeps the components that overlap `seeds`.
    pub fn retain_seeded_components(&self, seeds: &Self) -> Self {
        let (labels, components) = label_components(self);
        let mut is_seeded = vec![false; components.len() + 1];
        for label in labels.select(seeds) {
            is_seeded[label as usize] = label > 0;
        }
        labels.map(|label| is_seeded[label as usize])
    }

    /// Sets every unset component of fewer than `maximum_area` pixels.
    pub fn fill_holes(&self, maximum_area: usize) -> Self {
        self.invert()
            .retain_components(|hole| hole.area >= maximum_area)
            .invert()
    }
}
