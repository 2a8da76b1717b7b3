//! Runs the two pet networks. `server/training/pet_samples.py` defines their channels.

use kurbo::{Point, Rect};

use crate::network::{Network, NetworkOutput};
use crate::photo::{Photo, Window};
use crate::raster::{Plane, compute_sigmoid};
use crate::subject_mask::fit_network_window;

static BODY_NETWORK: Network = Network::new(include_bytes!("../../models/pet.onnx"));
static HEAD_NETWORK: Network = Network::new(include_bytes!("../../models/pet_face.onnx"));

/// The output channels of both networks.
pub mod channel {
    pub const MASK: usize = 0;
    pub const CAT_HEAD: usize = 1;
    pub const DOG_HEAD: usize = 2;
    pub const EYE: usize = 3;
    pub const NOSE: usize = 4;
    // The head network only. Channel 5, the face, is not read.
    pub const HANGING_EAR: usize = 6;
    pub const UPRIGHT_EAR: usize = 7;
    pub const OPEN_MOUTH: usize = 8;
}

/// Input pixels per output cell.
pub const STRIDE: f64 = 4.0;
const SEARCH_SIDE: usize = 224;
/// The smallest head, as a radius in output cells.
const MINIMUM_HEAD_RADIUS: f32 = 1.9;

/// The output of one network pass over `window`.
pub struct PetMaps {
    pub window: Window,
    output: NetworkOutput,
}

/// A point in photo pixels, and the network's confidence in it from 0 to 1.
#[derive(Debug, Clone, Copy)]
pub struct Peak {
    pub position: Point,
    pub score: f32,
}

impl PetMaps {
    /// Searches `bounds`, which are in photo pixels, for pets.
    pub fn from_bounds(photo: &Photo, bounds: Rect) -> Self {
        Self::new(
            &BODY_NETWORK,
            photo,
            fit_network_window(bounds, SEARCH_SIDE),
        )
    }

    pub(super) fn from_head(photo: &Photo, window: Window) -> Self {
        Self::new(&HEAD_NETWORK, photo, window)
    }

    fn new(network: &Network, photo: &Photo, window: Window) -> Self {
        let output = network.run(&photo.sample_padded(&window)).swap_remove(0);
        Self { window, output }
    }

    pub fn get_probability(&self, channel: usize) -> Plane {
        self.output.get_plane(channel).map(compute_sigmoid)
    }

    /// Resamples the logits of `channel` onto `target`.
    pub fn project_logits(&self, channel: usize, target: &Window) -> Plane {
        target.project_logits(&self.output.get_plane(channel), &self.window)
    }

    /// Returns the `count` best peaks of `channel` that lie `spacing` output cells apart.
    pub fn find_peaks(&self, channel: usize, count: usize, spacing: f64) -> Vec<Peak> {
        let peaks = self
            .output
            .get_plane(channel)
            .find_peaks(count, spacing)
            .into_iter();
        peaks
            .map(|(cell, logit)| Peak {
                position: self.to_photo(cell),
                score: compute_sigmoid(logit),
            })
            .collect()
    }

    fn get_head_probability(&self) -> Plane {
        self.get_probability(channel::CAT_HEAD)
            .zip_map(&self.get_probability(channel::DOG_HEAD), |cat, dog| {
                cat + dog
            })
    }

    fn to_photo(&self, cell: Point) -> Point {
        self.window.to_photo * (cell.to_vec2() * STRIDE).to_point()
    }

    /// Returns the center and diameter, in photo pixels, of the largest circles in the head map.
    pub(super) fn list_head_circles(&self, threshold: f32) -> Vec<(Point, f64)> {
        let heads = self.get_head_probability().threshold(threshold);
        let bounds = heads.get_bounds();
        let depth = heads.invert().compute_distance();
        // A head that the photo cuts may reach a little past the edge.
        let depth = Plane::from_points(depth.width, depth.height, |cell| {
            let edge_distance = cell
                .x
                .min(cell.y)
                .min(bounds.x1 - cell.x)
                .min(bounds.y1 - cell.y);
            depth.get_nearest(cell).min(edge_distance as f32 * 1.3)
        });
        let mut circles: Vec<(Point, f64)> = Vec::new();
        for (cell, radius) in depth.blur(0.7).find_peaks(12, 3.0) {
            let (center, diameter) = (
                self.to_photo(cell),
                f64::from(radius) * 2.2 * STRIDE * self.window.get_scale(),
            );
            if radius > MINIMUM_HEAD_RADIUS
                && circles
                    .iter()
                    .all(|(other, size)| other.distance(center) > size * 0.7)
            {
                circles.push((center, diameter));
            }
        }
        circles
    }
}
