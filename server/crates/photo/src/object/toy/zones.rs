//! Samples rectangles that are placed around a toy's head, in head widths from its center.

use kurbo::Rect;

use super::ToyDetection;
use crate::layout_network::Head;
use crate::photo::{Photo, Window};
use crate::raster::compute_percentile;

const ZONE_SIDE: usize = 14;

pub struct Zones<'a> {
    pub photo: &'a Photo,
    pub toys: &'a ToyDetection,
    pub head: &'a Head,
}

/// Returns `zone` and its mirror image.
pub const fn mirror_zone(zone: Rect) -> [Rect; 2] {
    [Rect::new(-zone.x1, zone.y0, -zone.x0, zone.y1), zone]
}

impl Zones<'_> {
    /// Returns the Lab colors of the pixels of `zone` that show a toy, and the number of all its pixels.
    pub fn sample_colors(&self, zone: Rect) -> (Vec<[f32; 3]>, usize) {
        let bounds = zone.scale_from_origin(self.head.width) + self.head.center.to_vec2();
        let window = Window::from_bounds(bounds, ZONE_SIDE);
        let lab = self.photo.sample(&window).to_lab();
        let logits = self.toys.project_mask(&window).values;
        let indices = (0..logits.len()).filter(|&index| logits[index] > 0.0);
        (
            indices.map(|index| lab.get_color(index)).collect(),
            logits.len(),
        )
    }

    /// Returns the share of `zone` that shows a toy in a color that satisfies `is_counted`.
    pub fn measure_share(&self, zone: Rect, is_counted: impl Fn([f32; 3]) -> bool) -> f32 {
        let (colors, pixel_count) = self.sample_colors(zone);
        colors
            .into_iter()
            .filter(|&color| is_counted(color))
            .count() as f32
            / pixel_count as f32
    }

    /// Returns the median Lab color of the toy in `zone`.
    pub fn measure_color(&self, zone: Rect) -> [f32; 3] {
        let (colors, _) = self.sample_colors(zone);
        [0, 1, 2]
            .map(|axis| compute_percentile(colors.iter().map(|color| color[axis]).collect(), 0.5))
    }
}
