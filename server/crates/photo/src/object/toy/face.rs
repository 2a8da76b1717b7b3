//! Finds a toy's eyes as two dark spots in its head, and the colors around them.

use kurbo::{Affine, Point, Rect, Vec2};

use crate::classifier::select_best;
use crate::curve::{build_ellipse, transform_points};
use crate::layout_network::Head;
use crate::photo::{Photo, Window};
use crate::raster::{ColorImage, Mask, Plane, label_components};

/// The head is sampled in a square of `SAMPLE_SIDE` pixels and `SAMPLE_EXTENT` head widths.
const SAMPLE_SIDE: usize = 72;
const SAMPLE_EXTENT: f64 = 1.2;
const HEAD_WIDTH: f64 = SAMPLE_SIDE as f64 / SAMPLE_EXTENT;
const CENTER: Point = Point::new(SAMPLE_SIDE as f64 / 2.0, SAMPLE_SIDE as f64 / 2.0);
/// The distance between the eyes of the artwork.
const ARTWORK_EYE_DISTANCE: f64 = 100.0;
/// The distance between the eyes, in head widths: the usual one, and its range.
const USUAL_EYE_DISTANCE: f64 = 0.42;
const EYE_DISTANCES: (f64, f64) = (0.26, 0.68);
/// The eyes usually lie this many head widths above the head's center.
const USUAL_EYE_RISE: f64 = 0.04;
/// In radians.
const MAXIMUM_TILT: f64 = 0.5;
/// A pair needs this contrast in Lab lightness, after the penalties for an unusual position.
const MINIMUM_PAIR_SCORE: f32 = 3.5;
const EYE_PATCH_CONTRAST: f32 = 20.0;
/// A beak has at least this Lab chroma, and differs this much in a and b from the forehead.
const BEAK_CHROMA: f32 = 30.0;
const BEAK_CONTRAST: f32 = 22.0;
/// A face with a darker spot below its eyes has a nose.
const NOSE_LIGHTNESS: f32 = 20.0;
/// A darker orange is brown.
const BEAK_LIGHTNESS: f32 = 46.0;
/// In artwork units.
const BEAK_ZONE: Rect = Rect::new(-95.0, 10.0, 95.0, 110.0);
/// In sample pixels.
const BEAK_AREAS: std::ops::Range<usize> = 30..700;

#[derive(Debug, Clone, Copy)]
pub struct Face {
    pub head: Head,
    /// Maps the artwork of a face to photo pixels.
    pub to_photo: Affine,
    /// The clockwise tilt, in radians.
    pub roll: f64,
    /// Whether dark patches surround both eyes, as on a panda.
    pub has_eye_patches: bool,
    /// Whether the head has an orange or yellow spot.
    pub has_orange_spot: bool,
    /// Whether that spot lies below the eyes, and no dark nose does.
    pub has_beak: bool,
}

/// Returns the left and the right eye in the pixels of `lightness`, when two spots suit them.
fn find_eyes(lightness: &Plane) -> Option<[Point; 2]> {
    let darkness =
        (lightness.blur(5.0)).zip_map(&lightness.blur(1.4), |surround, spot| surround - spot);
    let mut spots = darkness.find_peaks(12, 5.0);
    // A spot on the head's edge has a light side only.
    for (spot, contrast) in &mut spots {
        let ring = build_ellipse(*spot, HEAD_WIDTH * 0.12, HEAD_WIDTH * 0.12);
        let inner = lightness.sample(*spot);
        let lighter = ring
            .iter()
            .filter(|&&point| lightness.sample(point) > inner + 6.0);
        *contrast *= (lighter.count() as f32 / ring.len() as f32).powi(2);
    }
    let pairs = spots
        .iter()
        .flat_map(|left| spots.iter().map(move |right| (left, right)));
    let scores = pairs.filter_map(|(&(left, left_contrast), &(right, right_contrast))| {
        let (span, middle) = (
            (right - left) / HEAD_WIDTH,
            (left.midpoint(right) - CENTER) / HEAD_WIDTH,
        );
        let penalty = (span.atan2() / 0.45).powi(2)
            + ((span.length() - USUAL_EYE_DISTANCE) / 0.22).powi(2)
            + ((middle + Vec2::new(0.0, USUAL_EYE_RISE)).length() / 0.26).powi(2);
        let score = left_contrast.min(right_contrast) * (-penalty / 2.0).exp() as f32;
        let is_plausible = (EYE_DISTANCES.0..EYE_DISTANCES.1).contains(&span.length())
            && span.atan2().abs() < MAXIMUM_TILT;
        (is_plausible && score > MINIMUM_PAIR_SCORE).then_some(([left, right], score))
    });
    select_best(scores)
}

/// `to_sample` maps the artwork of a face to the pixels of `lab`.
fn sample_zone(lab: &ColorImage, to_sample: Affine, center: (f64, f64)) -> [f32; 3] {
    lab.sample_mean(&transform_points(
        to_sample,
        &build_ellipse(center, 7.0, 7.0),
    ))
}

fn has_eye_patches(lab: &ColorImage, to_sample: Affine) -> bool {
    let measure = |center| sample_zone(lab, to_sample, center)[0];
    let patches = [(-66.0, 14.0), (66.0, 14.0)].map(measure);
    let surround = [
        (0.0, 0.0),
        (0.0, -45.0),
        (-45.0, -55.0),
        (45.0, -55.0),
        (-50.0, 62.0),
        (50.0, 62.0),
    ];
    let surround = surround.map(measure).iter().sum::<f32>() / surround.len() as f32;
    let patch = patches[0].max(patches[1]);
    surround - patch > EYE_PATCH_CONTRAST.min(surround * 0.5).max(10.0)
}

/// Returns the centers of the orange and yellow spots of the head, in the pixels of `lab`.
fn list_orange_spots(lab: &ColorImage, to_sample: Affine) -> Vec<Point> {
    let forehead = sample_zone(lab, to_sample, (0.0, -40.0));
    let is_orange = Mask::from_points(lab.width(), lab.height(), |point| {
        let [lightness, a, b] = lab.sample(point);
        lightness > BEAK_LIGHTNESS
            && a > 8.0
            && b > a * 0.7
            && a.hypot(b) > BEAK_CHROMA
            && (a - forehead[1]).hypot(b - forehead[2]) > BEAK_CONTRAST
    });
    let (_, spots) = label_components(&is_orange.open(1.5));
    let spots = (spots.iter()).filter(|spot| {
        BEAK_AREAS.contains(&spot.area) && spot.centroid.distance(CENTER) < HEAD_WIDTH * 0.55
    });
    spots.map(|spot| spot.centroid).collect()
}

fn has_dark_nose(lab: &ColorImage, to_sample: Affine) -> bool {
    [45.0, 65.0]
        .into_iter()
        .any(|y| sample_zone(lab, to_sample, (0.0, y))[0] < NOSE_LIGHTNESS)
}

impl Face {
    /// A head without visible eyes gets a face in its middle.
    pub fn new(photo: &Photo, head: &Head) -> Self {
        let window = Window::from_square(head.center, head.width * SAMPLE_EXTENT, 0.0, SAMPLE_SIDE);
        let lab = photo.sample(&window).to_lab();
        let eyes = find_eyes(&lab.channels[0]);
        let [left, right] = eyes.unwrap_or([-0.5, 0.5].map(|side| {
            CENTER + Vec2::new(side * USUAL_EYE_DISTANCE, -USUAL_EYE_RISE) * HEAD_WIDTH
        }));
        let roll = (right - left).atan2();
        let to_sample = Affine::rotate(roll)
            .then_scale(left.distance(right) / ARTWORK_EYE_DISTANCE)
            .then_translate(left.midpoint(right).to_vec2());
        let orange_spots = list_orange_spots(&lab, to_sample);
        Self {
            head: *head,
            to_photo: window.to_photo * to_sample,
            roll,
            has_eye_patches: eyes.is_some() && has_eye_patches(&lab, to_sample),
            has_orange_spot: !orange_spots.is_empty(),
            has_beak: !has_dark_nose(&lab, to_sample)
                && (orange_spots.iter())
                    .any(|&spot| BEAK_ZONE.contains(to_sample.inverse() * spot)),
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn paint_spots(spots: &[(f64, f64)]) -> Plane {
        Plane::from_points(SAMPLE_SIDE, SAMPLE_SIDE, |point| {
            let is_dark = spots.iter().any(|&spot| point.distance(spot.into()) < 3.0);
            if is_dark { 10.0 } else { 70.0 }
        })
    }

    #[test]
    fn the_eyes_are_the_level_pair_of_three_dark_spots() {
        let eyes = find_eyes(&paint_spots(&[(24.0, 32.0), (48.0, 32.0), (36.0, 48.0)]));
        assert_eq!(
            eyes.map(|eyes| eyes.map(Point::round)),
            Some([(24.0, 32.0).into(), (48.0, 32.0).into()])
        );
    }

    #[test]
    fn one_dark_spot_is_not_a_pair_of_eyes() {
        assert_eq!(find_eyes(&paint_spots(&[(36.0, 48.0)])), None);
    }
}
