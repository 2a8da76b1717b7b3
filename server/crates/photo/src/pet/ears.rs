//! Measures an animal's ears, and gives them an illustrator's shapes.

use kurbo::{Affine, Point, Vec2};

use super::head::{Head, PartMasks};
use super::landmarks::Species;
use crate::curve::{
    Topology, cast_ray, compute_centroid, interpolate_spline, measure_signed_area,
    normalize_vector, transform_points,
};
use crate::raster::label_components;
use crate::sketch::Sketch;

/// The logit above which a pixel belongs to an ear. Ears are thin, so the network underrates them.
const EAR_LOGIT: f32 = -0.9;
/// The smallest ear, as a share of the face's area.
const MINIMUM_AREA_SHARE: f64 = 0.025;

/// The pair of ears that an animal has. Lengths are in units of the distance between the eyes.
#[derive(Debug, Clone, Copy)]
pub struct EarStyle {
    is_hanging: bool,
    length: f64,
    width: f64,
    /// The outward lean from the vertical, in radians.
    lean: f64,
}

#[derive(Debug, Clone)]
pub struct Ear {
    /// Clockwise.
    pub outline: Vec<Point>,
    /// The outline of the ear's opening. It is empty for a hanging ear.
    inner_outline: Vec<Point>,
    /// Whether the ear is drawn over the face.
    pub is_in_front: bool,
}

impl EarStyle {
    pub fn from_species(species: Species) -> Self {
        match species {
            Species::Dog => Self {
                is_hanging: true,
                length: 1.2,
                width: 0.65,
                lean: 0.4,
            },
            _ => Self {
                is_hanging: false,
                length: 0.8,
                width: 0.82,
                lean: 0.5,
            },
        }
    }

    /// Measures the larger ear in `parts`. The other is often hidden, so it gets the same shape.
    pub fn measure(head: &Head, parts: &PartMasks) -> Option<Self> {
        let logits = parts
            .hanging_ears
            .zip_map(&parts.upright_ears, |hanging, upright| {
                (hanging.exp() + upright.exp()).ln()
            });
        let is_ear = logits.zip_map(&parts.animal, |ear, animal| {
            ear > EAR_LOGIT && animal > -2.0
        });
        let (labels, components) = label_components(&is_ear);
        let largest = components.iter().max_by_key(|ear| ear.area).filter(|ear| {
            ear.area as f64 > parts.face.measure_area() as f64 * MINIMUM_AREA_SHARE
        })?;
        let to_face = head.landmarks.build_frame(head.get_center()).inverse();
        let outline = transform_points(
            to_face,
            &parts.trace(&labels.map(|label| label == largest.label)),
        );
        let middle = compute_centroid(&outline);

        let [hanging, upright] = [&parts.hanging_ears, &parts.upright_ears].map(|logits| {
            logits
                .select(&is_ear)
                .iter()
                .map(|logit| logit.exp().min(4.0))
                .sum::<f32>()
        });
        let is_high = middle.y < -0.8;
        let is_hanging =
            head.species == Species::Dog && hanging > upright * if is_high { 5.0 } else { 0.7 };
        let axis = normalize_vector(Vec2::new(
            middle.x.signum() * 0.5,
            if is_hanging { 1.0 } else { -1.0 },
        ));
        let find_extreme = |direction: Vec2| {
            outline.iter().copied().max_by(|left, right| {
                left.to_vec2()
                    .dot(direction)
                    .total_cmp(&right.to_vec2().dot(direction))
            })
        };
        let (root, tip) = (find_extreme(-axis)?, find_extreme(axis)?);
        let length = root.distance(tip);
        let width = measure_signed_area(&outline).abs() / length * 1.45;
        let lean = ((tip.x - middle.x) * middle.x.signum()).atan2((tip.y - middle.y).abs());
        Some(match is_hanging {
            true => Self {
                is_hanging,
                length: length.clamp(1.0, 2.1),
                width: width.clamp(0.62, 0.85),
                lean: lean.clamp(0.22, 0.75 - length.min(2.0) * 0.2),
            },
            false => Self {
                is_hanging,
                length: (length * 0.9).clamp(0.78, 1.55),
                width: width.clamp(0.8, 1.1),
                lean: lean.clamp(0.35, 0.8),
            },
        })
    }

    /// Returns the left and the right ear of `head`.
    pub fn build_ears(self, head: &Head) -> Vec<Ear> {
        let (landmarks, center) = (&head.landmarks, head.get_center());
        let yaw = landmarks.get_nose_offset().x.clamp(-0.6, 0.6);
        let skull_center = center.midpoint(landmarks.get_eye_center());
        [-1.0, 1.0]
            .map(|side: f64| {
                // The ears of a turned head shift away from the nose.
                let angle =
                    side * if self.is_hanging {
                        0.66
                    } else {
                        0.58 + self.lean * 0.25
                    } - yaw * 0.22;
                let direction = landmarks.right * angle.sin() - landmarks.get_down() * angle.cos();
                let root = skull_center + direction * cast_ray(&head.face, skull_center, direction);
                let frame = landmarks.build_frame(root) * Affine::scale_non_uniform(side, 1.0);
                let clears_eyes = |ear: &Ear| {
                    ear.outline.iter().all(|point| {
                        landmarks
                            .eyes
                            .iter()
                            .all(|eye| eye.distance(*point) > landmarks.scale * 0.3)
                    })
                };
                let mut ear = match self.is_hanging {
                    true => (0..5)
                        .map(|step| {
                            self.build_hanging_ear(
                                frame * Affine::translate((0.06 * f64::from(step), 0.0)),
                            )
                        })
                        .find(clears_eyes)
                        .unwrap_or(Ear {
                            is_in_front: false,
                            ..self.build_hanging_ear(frame)
                        }),
                    false => self.build_upright_ear(frame, head.species),
                };
                ear.is_in_front &= side * yaw < 0.3;
                if measure_signed_area(&ear.outline) < 0.0 {
                    ear.outline.reverse();
                }
                ear
            })
            .into()
    }

    /// `frame` has its origin at the ear's root, with x pointing outward and y down.
    fn build_hanging_ear(self, frame: Affine) -> Ear {
        const LOBE: [(f64, f64); 7] = [
            (-0.12, -0.06),
            (0.32, -0.02),
            (0.68, 0.36),
            (0.66, 0.8),
            (0.24, 1.0),
            (-0.16, 0.76),
            (-0.16, 0.34),
        ];
        let frame = frame
            * Affine::rotate(-self.lean)
            * Affine::scale_non_uniform(self.width / 0.85, self.length);
        Ear {
            outline: transform_points(frame, &interpolate_spline(&LOBE, Topology::Closed)),
            inner_outline: Vec::new(),
            is_in_front: true,
        }
    }

    fn build_upright_ear(self, frame: Affine, species: Species) -> Ear {
        // y runs from the ear's base to its tip. Below 0 it is hidden by the face.
        const POINTED: [(f64, f64); 9] = [
            (-0.45, -0.45),
            (-0.52, -0.05),
            (-0.37, 0.5),
            (-0.1, 0.95),
            (0.0, 1.0),
            (0.1, 0.95),
            (0.37, 0.5),
            (0.52, -0.05),
            (0.45, -0.45),
        ];
        const ROUND: [(f64, f64); 7] = [
            (-0.35, -0.4),
            (-0.55, 0.12),
            (-0.4, 0.6),
            (0.0, 0.78),
            (0.4, 0.6),
            (0.55, 0.12),
            (0.35, -0.4),
        ];
        let (knots, length): (&[(f64, f64)], f64) = if species == Species::Plush {
            (&ROUND, self.width)
        } else {
            (&POINTED, self.length)
        };
        let frame =
            frame * Affine::rotate(self.lean) * Affine::scale_non_uniform(self.width, -length);
        let outline = interpolate_spline(knots, Topology::Closed);
        let inner_outline =
            transform_points(frame * Affine::scale_non_uniform(0.52, 0.62), &outline);
        Ear {
            outline: transform_points(frame, &outline),
            inner_outline,
            is_in_front: false,
        }
    }
}

impl Ear {
    pub fn draw(&self, sketch: &mut Sketch) {
        sketch.fill_silhouette(std::slice::from_ref(&self.outline));
        let inner_size = measure_signed_area(&self.inner_outline).abs().sqrt();
        if sketch.to_millimeters(inner_size) > sketch.style.inner_width * 6.0 {
            sketch.stroke(
                &self.inner_outline,
                Topology::Closed,
                sketch.style.fine_width,
            );
        }
    }
}
