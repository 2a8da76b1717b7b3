//! Runs the network that labels a scene's surfaces, finds toys and their heads, and tells how a
//! vehicle is seen. `server/training/layout_network.py` defines its outputs.

use kurbo::{Affine, Point, Rect};

use crate::network::{Network, NetworkOutput};
use crate::photo::{Photo, Window};
use crate::raster::{Plane, compute_sigmoid};
use crate::subject_mask::fit_network_window;

static NETWORK: Network = Network::new(include_bytes!("../models/layout.onnx"));

const SCENE_SIDE: usize = 320;
/// The side of the crops that the toy and vehicle outputs were trained on, in pixels.
pub const OBJECT_SIDE: usize = 192;
// The indices of the outputs.
const SURFACE_OUTPUT: usize = 0;
const TOY_OUTPUT: usize = 1;
const BODY_OUTPUT: usize = 2;
const DIRECTION_OUTPUT: usize = 3;
const VIEW_OUTPUT: usize = 4;
// The channels of the toy output.
const MASK_CHANNEL: usize = 0;
const HEAD_CHANNEL: usize = 1;
const HEAD_SIZE_CHANNEL: usize = 2;
const BEAR_CHANNEL: usize = 3;
const MAXIMUM_HEAD_COUNT: usize = 6;
/// In output cells.
const MINIMUM_PEAK_DISTANCE: f64 = 2.5;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Surface {
    Sky,
    Mountain,
    Tree,
    Building,
    Water,
    Grass,
    /// Sand, snow, soil or pavement.
    Earth,
    Rock,
    Clock,
    /// Anything in the foreground, or indoors.
    Object,
}

impl Surface {
    /// In the order of the network's channels.
    pub const ALL: [Self; 10] = [
        Self::Sky,
        Self::Mountain,
        Self::Tree,
        Self::Building,
        Self::Water,
        Self::Grass,
        Self::Earth,
        Self::Rock,
        Self::Clock,
        Self::Object,
    ];
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Body {
    Bus,
    DoubleDecker,
    HoodedBus,
    Railcar,
    ExpressTrain,
    DieselLocomotive,
    SteamLocomotive,
    BoxTruck,
    Van,
    PickupTruck,
    FireEngine,
    HoodedTruck,
    Car,
    Airliner,
    PropellerPlane,
    FighterJet,
}

/// The head of a toy or an animal. Lengths are in photo pixels.
#[derive(Debug, Clone, Copy)]
pub struct Head {
    pub center: Point,
    pub width: f64,
    /// From 0 to 1.
    pub score: f32,
    /// The log odds that this is the head of a teddy bear.
    pub bear_log_odds: f32,
}

/// What a crop shows if it shows a vehicle.
pub struct VehicleView {
    /// Indexed by `Body`.
    body_probabilities: Vec<f32>,
    /// Of the front, oblique and side views.
    pub view_probabilities: Vec<f32>,
    faces_right: bool,
}

/// The outputs of one pass over `window`.
pub struct LayoutMaps {
    window: Window,
    outputs: Vec<NetworkOutput>,
}

impl LayoutMaps {
    fn new(photo: &Photo, window: Window) -> Self {
        let outputs = NETWORK.run(&photo.sample_padded(&window));
        Self { window, outputs }
    }

    pub fn from_photo(photo: &Photo) -> Self {
        Self::new(photo, fit_network_window(photo.get_bounds(), SCENE_SIDE))
    }

    /// Analyzes the smallest square around `bounds`, which are in photo pixels, at `side` pixels.
    pub fn from_square(photo: &Photo, bounds: Rect, side: usize) -> Self {
        let extent = bounds.size().max_side();
        Self::new(
            photo,
            Window::from_square(bounds.center(), extent, 0.0, side),
        )
    }

    /// Analyzes the mirror image of the same area.
    pub fn mirror(&self, photo: &Photo) -> Self {
        Self::new(photo, self.window.mirror())
    }

    /// Returns the probability of each of `Surface::ALL` in the pixels of `target`.
    pub fn project_surfaces(&self, target: &Window) -> [Plane; Surface::ALL.len()] {
        let weights = Surface::ALL.map(|surface| {
            (self.outputs[SURFACE_OUTPUT].get_plane(surface as usize)).map(f32::exp)
        });
        let total = weights[0].map(|_| 0.0);
        let total = (weights.iter()).fold(total, |total, weight| {
            total.zip_map(weight, |total, weight| total + weight)
        });
        weights.map(|weight| {
            let probability = weight.zip_map(&total, |weight, total| weight / total);
            target.project(&probability, &self.window, 0.0)
        })
    }

    /// Returns the logits of the main object's mask in the pixels of `target`.
    pub fn project_mask(&self, target: &Window) -> Plane {
        let logits = self.outputs[TOY_OUTPUT].get_plane(MASK_CHANNEL);
        target.project_logits(&logits, &self.window)
    }

    /// Returns the likeliest heads, however low their scores are, best first.
    pub fn list_heads(&self) -> Vec<Head> {
        let [scores, log_sizes, bear_log_odds] = [HEAD_CHANNEL, HEAD_SIZE_CHANNEL, BEAR_CHANNEL]
            .map(|channel| self.outputs[TOY_OUTPUT].get_plane(channel));
        let stride = self.window.width as f64 / scores.width as f64;
        let peaks = scores.find_peaks(MAXIMUM_HEAD_COUNT, MINIMUM_PEAK_DISTANCE);
        let heads = peaks.into_iter().map(|(cell, logit)| Head {
            center: self.window.to_photo * Affine::scale(stride) * cell,
            width: f64::from(log_sizes.sample(cell).exp())
                * OBJECT_SIDE as f64
                * self.window.get_scale(),
            score: compute_sigmoid(logit),
            bear_log_odds: bear_log_odds.sample(cell),
        });
        heads.collect()
    }
}

impl VehicleView {
    /// Averages the crop around `bounds`, which are in photo pixels, and its mirror image.
    pub fn new(photo: &Photo, bounds: Rect) -> Self {
        let upright = LayoutMaps::from_square(photo, bounds, OBJECT_SIDE);
        let passes = [&upright, &upright.mirror(photo)];
        let average = |output: usize| {
            let [first, second] = passes.map(|maps| &maps.outputs[output].values);
            let logits = first.iter().zip(second);
            let weights = logits.map(|(first, second)| first.midpoint(*second).exp());
            let total: f32 = weights.clone().sum();
            Vec::from_iter(weights.map(|weight| weight / total))
        };
        let [right_lead, mirrored_right_lead] = passes.map(|maps| {
            let logits = &maps.outputs[DIRECTION_OUTPUT].values;
            logits[1] - logits[0]
        });
        Self {
            body_probabilities: average(BODY_OUTPUT),
            view_probabilities: average(VIEW_OUTPUT),
            faces_right: right_lead > mirrored_right_lead,
        }
    }

    pub fn get_body_probability(&self, body: Body) -> f32 {
        self.body_probabilities[body as usize]
    }

    /// Returns the transform that turns artwork, which faces left, in the vehicle's direction.
    pub fn get_orientation(&self) -> Affine {
        match self.faces_right {
            true => Affine::FLIP_X,
            false => Affine::IDENTITY,
        }
    }
}
