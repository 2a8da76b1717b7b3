//! Runs the object network. `server/training/train_object.py` defines its channels.

use kurbo::{Affine, Point, Rect};

use crate::curve::transform_points;
use crate::network::{Network, NetworkOutput};
use crate::photo::{Photo, Window};
use crate::raster::Plane;
use crate::subject_mask::{fit_network_window, locate_mask};

static OBJECT_NETWORK: Network = Network::new(include_bytes!("../../models/object.onnx"));

/// The other channels only help the training.
const MASK_CHANNEL: usize = 0;
/// An object's bounds have this margin, as a share of their longer side.
const MARGIN_SHARE: f64 = 0.1;
const SEARCH_SIDE: usize = 160;
const CLOSE_SIDE: usize = 192;
/// An object below this share of the photo is part of a scene.
const SMALL_OBJECT_SHARE: f32 = 0.04;

/// The output of one network pass over `window`.
struct ObjectMaps {
    window: Window,
    output: NetworkOutput,
}

/// The main object of a photo, as the network saw it from afar and then up close.
pub struct ObjectDetection {
    /// In photo pixels.
    pub bounds: Rect,
    /// From 0 to 1: how clearly one object stands out.
    pub confidence: f32,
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

    fn project_logits(&self, target: &Window) -> Plane {
        target.project_logits(&self.output.get_plane(MASK_CHANNEL), &self.window)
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
            .get_plane(MASK_CHANNEL)
            .threshold(-0.6)
            .retain_large_components(0.5);
        let bounds = locate_mask(&distant_mask, &distant.window, MARGIN_SHARE)?;
        let close = ObjectMaps::new(photo, fit_network_window(bounds, CLOSE_SIDE));

        let logits = close.output.get_plane(MASK_CHANNEL);
        let core = logits.threshold(1.2);
        let sharpness =
            core.measure_area() as f32 / logits.threshold(-1.2).measure_area().max(1) as f32;
        let share = distant_mask.measure_area() as f32 / distant_mask.values.len() as f32;
        Some(Self {
            bounds,
            confidence: sharpness * (share / SMALL_OBJECT_SHARE).min(1.0),
            distant,
            close,
        })
    }

    /// Returns `bounds` with half of their margin.
    pub fn get_tight_bounds(&self) -> Rect {
        let margin = self.bounds.size().max_side() * MARGIN_SHARE / (1.0 + 2.0 * MARGIN_SHARE);
        self.bounds.inset(-margin / 2.0)
    }

    /// Returns the photo positions of the output cells that show the object.
    pub fn list_mask_points(&self) -> Vec<Point> {
        let mask = self.close.output.get_plane(MASK_CHANNEL).threshold(0.0);
        let window = &self.close.window;
        let to_photo = window.to_photo * Affine::scale(window.width as f64 / mask.width as f64);
        transform_points(to_photo, &mask.retain_large_components(1.0).list_points())
    }

    /// Returns the mask logits in `window`, averaged over both passes and a mirrored one.
    pub fn project_mask(&self, photo: &Photo, window: &Window) -> Plane {
        let mirrored = ObjectMaps::new(photo, self.close.window.mirror());
        let [close, mirrored, distant] =
            [&self.close, &mirrored, &self.distant].map(|maps| maps.project_logits(window));
        close
            .zip_map(&mirrored, |close, mirrored| close + mirrored)
            .zip_map(&distant, |close, distant| close * 0.4 + distant * 0.2)
    }
}
