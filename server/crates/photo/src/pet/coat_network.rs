//! Names a pet's markings by their colors, which the classifier mostly ignores.
//! `server/training/coat_samples.py` defines the input.

use kurbo::{Affine, Point, Rect};

use super::landmarks::Landmarks;
use super::sighting::Sighting;
use crate::classifier::{Trait, compute_log_odds};
use crate::curve::{build_ellipse, compute_bounds, transform_points};
use crate::network::Network;
use crate::photo::{Photo, Window};
use crate::raster::{Mask, Plane, compute_sigmoid};

static NETWORK: Network = Network::new(include_bytes!("../../models/coat.onnx"));

const INPUT_SIDE: usize = 40;
/// Both crops are sampled at this size, and then reduced.
const SAMPLE_SIDE: usize = 2 * INPUT_SIDE;
/// In eye distances, from the point between the eyes.
const FACE_BOUNDS: Rect = Rect::new(-1.5, -1.25, 1.5, 1.75);

/// The network's outputs in order, each with its weight against the classifier's log odds.
const OUTPUT_WEIGHTS: [(Trait, f32); 11] = [
    (Trait::OpenMouth, 0.5),
    (Trait::ClosedEyes, 0.5),
    (Trait::Blaze, 0.65),
    (Trait::Mask, 0.6),
    (Trait::TanPoints, 0.6),
    (Trait::EyePatch, 0.6),
    (Trait::Tabby, 0.35),
    (Trait::Tortoiseshell, 0.5),
    (Trait::Spots, 0.25),
    (Trait::Patches, 0.65),
    (Trait::Bib, 0.65),
];
/// The classifier's crop of the head does not show these.
const BODY_TRAITS: [Trait; 3] = [Trait::Spots, Trait::Patches, Trait::Bib];

/// The probabilities of the traits that both this network and the classifier know.
#[derive(Debug, Default, Clone)]
pub struct ColorTraits(pub Vec<(Trait, f32)>);

impl ColorTraits {
    pub fn new(photo: &Photo, sighting: &Sighting, landmarks: Option<Landmarks>) -> Self {
        let mut planes = sample_face(photo, landmarks);
        planes.extend(sample_body(photo, sighting));
        let planes = Vec::from_iter(
            planes
                .iter()
                .map(|plane| plane.resize(INPUT_SIDE, INPUT_SIDE)),
        );
        let logits = NETWORK.run_planes(&planes).swap_remove(0).values;
        let traits = OUTPUT_WEIGHTS
            .into_iter()
            .zip(logits)
            .map(|((name, weight), logit)| {
                let view = match BODY_TRAITS.contains(&name) {
                    true => &sighting.body_view,
                    false => &sighting.combined_view,
                };
                let classifier_logit = compute_log_odds(view.get_trait_probability(name));
                (
                    name,
                    compute_sigmoid(logit * weight + classifier_logit * (1.0 - weight)),
                )
            });
        Self(traits.collect())
    }

    pub fn get_probability(&self, name: Trait) -> f32 {
        let entry = self.0.iter().find(|(other, _)| *other == name);
        entry.map_or(0.0, |&(_, probability)| probability)
    }
}

/// Returns the window that stretches `bounds` to a square. `frame` maps them to the photo.
fn stretch_window(frame: Affine, bounds: Rect) -> Window {
    let scale = bounds.size() / SAMPLE_SIDE as f64;
    Window {
        to_photo: frame
            * Affine::translate(bounds.origin().to_vec2())
            * Affine::scale_non_uniform(scale.width, scale.height),
        width: SAMPLE_SIDE,
        height: SAMPLE_SIDE,
    }
}

/// Returns the colors of the aligned face, or black planes when its eyes do not show.
fn sample_face(photo: &Photo, landmarks: Option<Landmarks>) -> Vec<Plane> {
    landmarks.map_or_else(
        || vec![Plane::new(SAMPLE_SIDE, SAMPLE_SIDE, 0.0); 3],
        |landmarks| {
            photo
                .sample_padded(&stretch_window(landmarks.frame, FACE_BOUNDS))
                .channels
                .into()
        },
    )
}

/// Returns the masked colors of the body, its mask, and the head's mask.
fn sample_body(photo: &Photo, sighting: &Sighting) -> Vec<Plane> {
    let window = stretch_window(Affine::IDENTITY, compute_bounds(&sighting.body).inset(1.0));
    let to_window = |points: &[Point]| transform_points(window.to_photo.inverse(), points);
    let mut mask = Mask::new(SAMPLE_SIDE, SAMPLE_SIDE, false);
    mask.set_points(&to_window(&sighting.body));
    let mask = mask.close(1.5).to_plane();
    let radius = sighting.head.get_size() / 2.0;
    let head = to_window(&build_ellipse(sighting.head.get_center(), radius, radius));
    let head = Mask::from_polygon(SAMPLE_SIDE, SAMPLE_SIDE, &head).to_plane();
    let colors = (photo.sample_padded(&window))
        .map_channels(|channel| channel.zip_map(&mask, |value, weight| value * weight));
    colors.channels.into_iter().chain([mask, head]).collect()
}
