//! Computes the edge map that the ridge tracer follows.

use kurbo::{Point, Vec2};

use super::flatten::flatten_texture;
use crate::raster::{ColorImage, Plane};

/// The strength of `flatten_texture` per pixel of its sigma.
const FLATTENING_STRENGTH: f32 = 9.0;
/// This share of the original image is mixed back in, which keeps soft edges.
const ORIGINAL_SHARE: f32 = 0.15;
/// The tangent offsets, in pixels, over which the ridge response is averaged.
const FLOW_OFFSETS: [f64; 5] = [-4.0, -2.0, 0.0, 2.0, 4.0];

pub struct EdgeMap {
    /// The logarithm of the color gradient: 0 where the image is flat, about 2 on a strong edge.
    pub strength: Plane,
    /// The flow-based difference of Gaussians of `strength`, which peaks on each edge's centerline.
    pub response: Plane,
    /// The cosine and sine of twice the gradient's angle, scaled by its magnitude.
    orientation: [Plane; 2],
}

impl EdgeMap {
    /// Patterns of `lab` that are finer than `texture_sigma` pixels give no edges.
    pub fn new(lab: &ColorImage, texture_sigma: f32) -> Self {
        let mut weighted = lab.clone();
        // The square root raises the contrast of shadows, where wheels and limbs are.
        weighted.channels[0] =
            lab.channels[0].map(|lightness| (lightness.max(0.0) + 6.0).sqrt() * 10.0);
        let flat = flatten_texture(
            &weighted,
            texture_sigma,
            FLATTENING_STRENGTH * texture_sigma,
        );
        let flat = ColorImage {
            channels: [0, 1, 2].map(|index| {
                flat.channels[index].zip_map(&weighted.channels[index], |flat, raw| {
                    flat + (raw - flat) * ORIGINAL_SHARE
                })
            }),
        };
        let [xx, xy, yy] = compute_structure_tensor(&flat.blur(0.8));
        let strength = xx
            .zip_map(&yy, |xx, yy| xx + yy)
            .blur(0.9)
            .map(|energy| (energy.max(0.0).sqrt() / 1.2).ln_1p());
        let orientation = [
            xx.zip_map(&yy, |xx, yy| xx - yy).blur(2.0),
            xy.map(|xy| 2.0 * xy).blur(2.0),
        ];
        let ridges = strength.zip_map(&strength.blur(3.5), |center, surround| center - surround);
        let mut edges = Self {
            strength,
            response: ridges,
            orientation,
        };
        edges.response = Plane::from_points(lab.width(), lab.height(), |point| {
            if edges.response.get_nearest(point) < -0.1 {
                return edges.response.get_nearest(point);
            }
            let tangent = edges.get_tangent(point);
            edges
                .response
                .sample_mean(&FLOW_OFFSETS.map(|offset| point + tangent * offset))
        });
        edges
    }

    /// Returns the unit vector along the edge at `point`. Its sign is arbitrary.
    pub fn get_tangent(&self, point: Point) -> Vec2 {
        let [cosine, sine] = self
            .orientation
            .each_ref()
            .map(|plane| plane.get_nearest(point));
        Vec2::from_angle(f64::from(sine.atan2(cosine)) / 2.0).turn_90()
    }
}

/// Returns the products xx, xy and yy of the derivatives, summed over the channels of `image`.
fn compute_structure_tensor(image: &ColorImage) -> [Plane; 3] {
    let gradients = image.channels.each_ref().map(Plane::compute_gradient);
    [(0, 0), (0, 1), (1, 1)].map(|(first, second)| {
        Plane::from_fn(image.width(), image.height(), |x, y| {
            gradients
                .iter()
                .map(|gradient| gradient[first][(x, y)] * gradient[second][(x, y)])
                .sum()
        })
    })
}
