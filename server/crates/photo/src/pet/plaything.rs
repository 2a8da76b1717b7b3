//! Finds the ball or the flying disc that a dog holds, by its vivid color. Colors are CIELAB.

use std::ops::Range;

use super::detect::HeadDetection;
use crate::photo::{Photo, Window};
use crate::raster::{ColorImage, Mask};

const WINDOW_SIDE: usize = 64;
/// The window around the nose spans this many head sizes.
const WINDOW_EXTENT: f64 = 3.6;
/// One head size, in window pixels.
const HEAD_SIZE: f64 = WINDOW_SIDE as f64 / WINDOW_EXTENT;
const MINIMUM_LIGHTNESS: f32 = 42.0;
const MINIMUM_CHROMA: f32 = 36.0;
/// The hues, in degrees, of a tongue, of red fur and of grass, each with the chroma that it reaches.
const NATURAL_COLORS: [(Range<f32>, f32); 3] = [
    (-35.0..32.0, 56.0),
    (52.0..85.0, 66.0),
    (112.0..145.0, 66.0),
];

// Lengths are in head sizes.
const MAXIMUM_NOSE_DISTANCE: f64 = 0.45;
/// Thinner things are collars and leashes.
const MINIMUM_RADIUS: f64 = 0.11;
const MAXIMUM_BALL_LENGTH: f64 = 0.75;
/// Longer things are blankets and furniture.
const MAXIMUM_DISC_LENGTH: f64 = 2.0;
/// The least share of its bounds that a plaything fills.
const MINIMUM_FILL_SHARE: f64 = 0.55;

/// Returns the artwork tag of the plaything at the nose of `head`.
pub fn find_plaything(photo: &Photo, head: &HeadDetection) -> Option<&'static str> {
    let extent = head.get_size() * WINDOW_EXTENT;
    let window = Window::from_square(head.nose.position, extent, 0.0, WINDOW_SIDE);
    classify_plaything(&photo.sample_padded(&window).to_lab())
}

fn classify_plaything(lab: &ColorImage) -> Option<&'static str> {
    let [lightness, a, b] = &lab.channels;
    let is_vivid = a.zip_map(b, |a, b| {
        let hue = b.atan2(a).to_degrees();
        let natural = NATURAL_COLORS.iter().find(|(hues, _)| hues.contains(&hue));
        a.hypot(b) > natural.map_or(MINIMUM_CHROMA, |&(_, chroma)| chroma)
    });
    let nose = is_vivid.get_bounds().center();
    let is_near_nose = Mask::from_points(WINDOW_SIDE, WINDOW_SIDE, |point| {
        point.distance(nose) < HEAD_SIZE * MAXIMUM_NOSE_DISTANCE
    });
    let plaything = (is_vivid.intersect(&lightness.threshold(MINIMUM_LIGHTNESS)))
        .open((HEAD_SIZE * MINIMUM_RADIUS) as f32)
        .retain_seeded_components(&is_near_nose);
    let bounds = (plaything.find_bounding_box())
        .filter(|bounds| plaything.measure_area() as f64 > bounds.area() * MINIMUM_FILL_SHARE)?;
    match bounds.size().max_side() / HEAD_SIZE {
        ..MAXIMUM_BALL_LENGTH => Some("toy"),
        MAXIMUM_BALL_LENGTH..MAXIMUM_DISC_LENGTH => Some("disc"),
        _ => None,
    }
}

#[cfg(test)]
mod tests {
    use kurbo::Point;

    use super::*;
    use crate::raster::Plane;

    /// Classifies a blue circle below the nose. `radius` is in head sizes.
    fn classify_circle(radius: f64) -> Option<&'static str> {
        let center = Point::new(32.0, 34.0 + radius * HEAD_SIZE);
        let b = Plane::from_points(WINDOW_SIDE, WINDOW_SIDE, |point| {
            -60.0 * f32::from(point.distance(center) < radius * HEAD_SIZE)
        });
        classify_plaything(&ColorImage {
            channels: [b.map(|_| 60.0), b.map(|_| 0.0), b],
        })
    }

    #[test]
    fn the_size_of_a_vivid_shape_tells_a_ball_from_a_disc_and_a_blanket() {
        let tags = [0.25, 0.6, 1.6].map(classify_circle);
        assert_eq!(tags, [Some("toy"), Some("disc"), None]);
    }
}
