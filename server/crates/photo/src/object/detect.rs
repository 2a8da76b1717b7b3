//! Runs the object network. `server/training/train_object.py` defines its channels.

use kurbo::{Affine, Point, Rect};

use crate::classifier::Classification;
use crate::curve::transform_points;
use crate::network::{Network, NetworkOutput};
use crate::photo::{Photo, Window};
use crate::raster::{Plane, compute_sigmoid};
use crate::subject_mask::{fit_network_window, locate_mask};

static OBJECT_NETWORK: Network = Network::new(include_bytes!("../../models/object.onnx"));

pub mod channel {
    pub const MASK: usize = 0;
    pub const IS_VEHICLE: usize = 5;
    pub const IS_PLUSH: usize = 6;
    pub const IS_ANIMAL: usize = 7;
    pub const END_WINDOW: usize = 8;
    pub const SIDE_WINDOW: usize = 9;
    pub const WHEEL: usize = 10;
}

/// The classifier sees the object's bounds less this share of their longer side on each side.
const CLASSIFIER_INSET_SHARE: f64 = 0.03;
const SEARCH_SIDE: usize = 160;
const CLOSE_SIDE: usize = 192;
/// An object below this share of the photo is part of a scene.
const SMALL_OBJECT_SHARE: f32 = 0.04;

/// The output of one network pass over `window`.
pub struct ObjectMaps {
    window: Window,
    output: NetworkOutput,
}

/// The main object of a photo, as the network saw it from afar and then up close.
pub struct ObjectDetection {
    /// In photo pixels.
    pub bounds: Rect,
    /// From 0 to 1: how clearly one object stands out.
    pub confidence: f32,
    pub vehicle_score: f32,
    pub plush_score: f32,
    pub animal_score: f32,
    pub classification: Classification,
    distant: ObjectMaps,
    close: ObjectMaps,
}

impl ObjectMaps {
    fn new(photo: &Photo, window: Window) -> Self {
        Self {
            window,
            output: OBJECT_NETWORK
                .run(&photo.sample_padded(&window))
                .swap_remove(0),
        }
    }

    fn project_logits(&self, channel: usize, target: &Window) -> Plane {
        target.project_logits(&self.output.get_plane(channel), &self.window)
    }
}

impl ObjectDetection {
    /// Returns `None` when the network sees no object at all.
    pub fn new(photo: &Photo) -> Option<Self> {
        let margin = photo.get_bounds().size().max_side() * 0.06;
        let distant = ObjectMaps::new(
            photo,
            fit_network_window(photo.get_bounds().inset(margin), SEARCH_SIDE),
        );
        let distant_mask = distant
            .output
            .get_plane(channel::MASK)
            .threshold(-0.6)
            .retain_large_components(0.5);
        let bounds = locate_mask(&distant_mask, &distant.window, 0.1)?;
        let close = ObjectMaps::new(photo, fit_network_window(bounds, CLOSE_SIDE));

        let logits = close.output.get_plane(channel::MASK);
        let core = logits.threshold(1.2);
        let sharpness =
            core.measure_area() as f32 / logits.threshold(-1.2).measure_area().max(1) as f32;
        let share = distant_mask.measure_area() as f32 / distant_mask.values.len() as f32;
        let [vehicle_score, plush_score, animal_score] =
            [channel::IS_VEHICLE, channel::IS_PLUSH, channel::IS_ANIMAL].map(|channel| {
                close
                    .output
                    .get_plane(channel)
                    .map(compute_sigmoid)
                    .sample_mean(&core.list_points())
            });
        Some(Self {
            bounds,
            confidence: sharpness * (share / SMALL_OBJECT_SHARE).min(1.0),
            vehicle_score,
            plush_score,
            animal_score,
            classification: Classification::new(
                photo,
                bounds.inset(-bounds.size().max_side() * CLASSIFIER_INSET_SHARE),
            ),
            distant,
            close,
        })
    }

    /// Returns the photo positions of the output cells that show the object.
    pub fn list_mask_points(&self) -> Vec<Point> {
        let mask = self.close.output.get_plane(channel::MASK).threshold(0.0);
        let window = &self.close.window;
        let to_photo = window.to_photo * Affine::scale(window.width as f64 / mask.width as f64);
        transform_points(to_photo, &mask.retain_large_components(1.0).list_points())
    }

    /// Returns the mask logits in `window`, averaged over both passes and a mirrored one.
    pub fn project_mask(&self, photo: &Photo, window: &Window) -> Plane {
        let mirrored = ObjectMaps::new(photo, self.close.window.mirror());
        let [close, mirrored, distant] = [&self.close, &mirrored, &self.distant]
            .map(|maps| maps.project_logits(channel::MASK, window));
        close
            .zip_map(&mirrored, |close, mirrored| close + mirrored)
            .zip_map(&distant, |close, distant| close * 0.4 + distant * 0.2)
    }

    pub fn project_part(&self, channel: usize, window: &Window) -> Plane {
        self.close.project_logits(channel, window)
    }
}
