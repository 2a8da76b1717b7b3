//! The outline of an animal's head: a face shape and its ears.

use std::f64::consts::TAU;

use kurbo::{Affine, Point, Rect, Vec2};

use super::detect::HeadDetection;
use super::ears::{Ear, EarStyle};
use super::face::{Mouth, build_feature_hulls, draw_features};
use super::fur::add_tufts;
use super::landmarks::{Landmarks, Species};
use super::maps::channel;
use crate::curve::{
    Topology, build_ellipse, cast_ray, compute_bounds, compute_centroid, compute_convex_hull,
    measure_signed_area, smooth_curve, transform_points,
};
use crate::photo::Window;
use crate::raster::{ColorImage, Mask, Plane};
use crate::sketch::Sketch;

/// Heads are analyzed in their own square window of this side.
const MAP_SIDE: usize = 160;
const RADIUS_SAMPLE_COUNT: usize = 72;

/// Positions are in the pixels of the subject's window.
#[derive(Debug, Clone)]
pub struct Head {
    pub species: Species,
    pub landmarks: Landmarks,
    pub mouth: Mouth,
    /// The clockwise outline of the skull, cheeks and muzzle.
    pub face: Vec<Point>,
    ears: Vec<Ear>,
    ear_style: EarStyle,
    /// Whether a light stripe runs up the middle of the face.
    pub has_blaze: bool,
}

/// The head network's part maps, as masks in a window of their own.
pub struct PartMasks {
    /// Maps these masks' pixels to those of the subject's window.
    pub to_window: Affine,
    pub face: Mask,
    pub hanging_ears: Plane,
    pub upright_ears: Plane,
    pub open_mouth: Mask,
    pub animal: Plane,
}

impl PartMasks {
    fn new(detection: &HeadDetection, window: &Window) -> Self {
        let source = &detection.maps.window;
        let own = Window::from_square(
            detection.get_center(),
            source.get_scale() * source.width as f64,
            0.0,
            MAP_SIDE,
        );
        let project = |channel| detection.maps.project_logits(channel, &own);
        let center = Mask::from_polygon(
            MAP_SIDE,
            MAP_SIDE,
            &build_ellipse(own.get_bounds().center(), 14.0, 14.0),
        );
        Self {
            to_window: window.to_photo.inverse() * own.to_photo,
            face: project(channel::FACE)
                .threshold(-0.3)
                .union(&center)
                .retain_seeded_components(&center),
            hanging_ears: project(channel::HANGING_EAR),
            upright_ears: project(channel::UPRIGHT_EAR),
            open_mouth: project(channel::OPEN_MOUTH)
                .threshold(-0.4)
                .retain_large_components(1.0),
            animal: project(channel::MASK),
        }
    }

    /// Returns the outline of the largest component of `mask`, in the subject's window.
    pub fn trace(&self, mask: &Mask) -> Vec<Point> {
        transform_points(
            self.to_window,
            mask.trace_outlines(1.5).first().map_or(&[], Vec::as_slice),
        )
    }
}

impl Head {
    /// `lab` covers `window`.
    pub fn from_detection(
        detection: &HeadDetection,
        window: &Window,
        lab: &ColorImage,
        species: Species,
    ) -> Self {
        let parts = PartMasks::new(detection, window);
        let face = parts.trace(&parts.face);
        let landmarks = Landmarks::from_detection(
            detection,
            window.to_photo.inverse(),
            compute_centroid(&face),
            measure_diameter(&face),
        );
        let mouth = match species {
            Species::Dog => Mouth::from_outline(&parts.trace(&parts.open_mouth), &landmarks),
            _ => Mouth::Closed,
        };
        let has_blaze = has_blaze(&lab.channels[0], &landmarks);
        let head = Self {
            species,
            landmarks,
            mouth,
            face,
            ears: Vec::new(),
            ear_style: EarStyle::from_species(species),
            has_blaze,
        };
        Self {
            ear_style: EarStyle::measure(&head, &parts).unwrap_or(head.ear_style),
            ..head
        }
        .complete()
    }

    /// Returns this animal's head around three points that the parent tapped.
    pub fn replace_landmarks(&self, eyes: [Point; 2], nose: Point) -> Self {
        let tapped_diameter = eyes[0]
            .distance(eyes[1])
            .max(eyes[0].midpoint(eyes[1]).distance(nose))
            * 2.4;
        let diameter = tapped_diameter.clamp(self.get_diameter() * 0.5, self.get_diameter() * 1.5);
        let landmarks = Landmarks::from_points(eyes, nose, diameter);
        let face = transform_points(
            landmarks.build_frame(landmarks.get_eye_center()),
            &build_ellipse((0.0, 0.1), 1.1, 1.05),
        );
        Self {
            landmarks,
            face,
            ..self.clone()
        }
        .complete()
    }

    /// Returns the head enlarged by `factor` about its chin.
    pub fn enlarge(&self, factor: f64) -> Self {
        let transform = Affine::scale_about(
            factor,
            self.get_center() + (0.0, self.get_diameter() * 0.25),
        );
        let head = Self {
            landmarks: self.landmarks.transform(transform),
            face: transform_points(transform, &self.face),
            ..self.clone()
        };
        Self {
            ears: head.ear_style.build_ears(&head),
            ..head
        }
    }

    /// Fits the face's outline to its features, and attaches the ears.
    fn complete(mut self) -> Self {
        self.landmarks = self.landmarks.limit_muzzle(self.species);
        self.fit_face();
        self.ears = self.ear_style.build_ears(&self);
        self
    }

    pub fn get_center(&self) -> Point {
        compute_centroid(&self.face)
    }

    pub fn get_diameter(&self) -> f64 {
        measure_diameter(&self.face)
    }

    /// Returns the outlines of the face and the ears.
    pub fn list_outlines(&self) -> impl Iterator<Item = &Vec<Point>> {
        self.ears.iter().map(|ear| &ear.outline).chain([&self.face])
    }

    pub fn get_bounds(&self) -> Rect {
        let whisker_tips = [-1.4, 1.4]
            .map(|x| self.landmarks.build_frame(self.landmarks.nose) * Point::new(x, 0.2));
        let whisker_tips = whisker_tips.iter().filter(|_| self.species == Species::Cat);
        compute_bounds(
            &self
                .list_outlines()
                .flatten()
                .chain(whisker_tips)
                .copied()
                .collect::<Vec<Point>>(),
        )
    }

    /// Returns the pixels of the face and the ears.
    pub fn rasterize(&self, width: usize, height: usize) -> Mask {
        let mut mask = Mask::new(width, height, false);
        self.list_outlines()
            .for_each(|outline| mask.fill_polygon(outline));
        mask
    }

    /// Makes the face a smooth, convex outline with room for all of its features.
    fn fit_face(&mut self) {
        let center = self
            .landmarks
            .get_eye_center()
            .lerp(self.landmarks.nose, 0.3);
        let outlines = build_feature_hulls(self);
        // Only dogs differ much in the shape of the head.
        let maximum_excess = if self.species == Species::Dog {
            1.22
        } else {
            1.1
        };
        let outline: Vec<Point> = (0..RADIUS_SAMPLE_COUNT)
            .map(|step| Vec2::from_angle(step as f64 * TAU / RADIUS_SAMPLE_COUNT as f64))
            .map(|direction| {
                let required = outlines
                    .iter()
                    .map(|outline| cast_ray(outline, center, direction))
                    .fold(0.0, f64::max);
                center
                    + direction
                        * cast_ray(&self.face, center, direction)
                            .clamp(required, required * maximum_excess)
            })
            .collect();
        self.face = smooth_curve(
            &compute_convex_hull(&outline),
            Topology::Closed,
            self.landmarks.scale * 0.36,
        );
    }

    /// `fluffiness`, from 0 to 1, decides whether the cheeks get tufts.
    pub fn draw(&self, sketch: &mut Sketch, fluffiness: f64) {
        for ear in self.ears.iter().filter(|ear| !ear.is_in_front) {
            ear.draw(sketch);
        }
        let has_tufts = self.species == Species::Dog && fluffiness > 0.5;
        let face = if has_tufts {
            self.build_tufted_face(sketch)
        } else {
            self.face.clone()
        };
        sketch.fill_silhouette(&[face]);
        draw_features(sketch, self);
        for ear in self.ears.iter().filter(|ear| ear.is_in_front) {
            ear.draw(sketch);
        }
    }

    fn build_tufted_face(&self, sketch: &Sketch) -> Vec<Point> {
        let landmarks = &self.landmarks;
        let period = landmarks.scale * 0.33;
        if sketch.to_millimeters(period) < sketch.style.outline_width * 2.4 {
            return self.face.clone();
        }
        let frame = landmarks.build_frame(landmarks.get_eye_center());
        let yaw = landmarks.get_nose_offset().x;
        let cheeks = [-1.0, 1.0]
            .into_iter()
            .filter(|side| side * yaw < 0.3)
            .map(|side| {
                let direction = crate::curve::normalize_vector(
                    frame * Point::new(side, 0.42) - landmarks.get_eye_center(),
                );
                landmarks.get_eye_center()
                    + direction * cast_ray(&self.face, landmarks.get_eye_center(), direction)
            });
        let is_uncovered = |cheek: &Point| {
            !self
                .ears
                .iter()
                .any(|ear| ear.is_in_front && crate::curve::is_inside_polygon(&ear.outline, *cheek))
        };
        add_tufts(
            &self.face,
            &cheeks.filter(is_uncovered).collect::<Vec<Point>>(),
            period,
            landmarks.get_down(),
        )
    }
}

fn has_blaze(lightness: &Plane, landmarks: &Landmarks) -> bool {
    /// In Lab lightness.
    const MINIMUM_CONTRAST: f32 = 17.0;
    let frame = landmarks.build_frame(landmarks.get_eye_center());
    let [left, middle, right] = [(-0.55, -0.33), (0.0, -0.12), (0.55, -0.33)].map(|center| {
        lightness.sample_mean(&transform_points(frame, &build_ellipse(center, 0.05, 0.13)))
    });
    middle > 55.0 && middle - left.max(right) > MINIMUM_CONTRAST
}

fn measure_diameter(outline: &[Point]) -> f64 {
    2.0 * (measure_signed_area(outline).abs() / std::f64::consts::PI).sqrt()
}
