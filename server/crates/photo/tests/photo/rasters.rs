use crayonberry_photo::curve::{build_ellipse, measure_signed_area};
use crayonberry_photo::raster::{ColorImage, Mask, Plane, flood_labels, label_components};
use kurbo::Point;
use proptest::prelude::*;

fn build_disk(radius: f64) -> Mask {
    Mask::from_polygon(64, 64, &build_ellipse((32.0, 32.0), radius, radius))
}

#[test]
fn blur_keeps_a_constant_plane() {
    for sigma in [0.7, 3.0, 12.0] {
        assert!(
            Plane::new(40, 30, 5.0)
                .blur(sigma)
                .values
                .iter()
                .all(|value| (value - 5.0).abs() < 1e-3)
        );
    }
}

#[test]
fn srgb_red_converts_to_its_lab_reference() {
    let red = ColorImage {
        channels: [1.0, 0.0, 0.0].map(|value| Plane::new(1, 1, value)),
    };
    assert_eq!(
        red.to_lab().get_color(0).map(f32::round),
        [53.0, 80.0, 67.0]
    );
}

#[test]
fn a_ring_has_a_clockwise_outline_and_a_counterclockwise_hole() {
    let outlines = build_disk(25.0)
        .subtract(&build_disk(12.0))
        .trace_outlines(0.8);
    let radii: Vec<f64> = outlines
        .iter()
        .map(|outline| measure_signed_area(outline) / std::f64::consts::PI)
        .map(|square| square.abs().sqrt().round().copysign(square))
        .collect();
    assert_eq!(radii, [25.0, -12.0]);
}

#[test]
fn opening_splits_two_squares_at_their_thin_bridge() {
    let mask = Mask::from_fn(60, 30, |x, y| {
        (5..25).contains(&y) && (!(20..40).contains(&x) || y == 15)
    });
    assert_eq!(
        [&mask, &mask.open(3.0)].map(|mask| label_components(mask).1.len()),
        [1, 2]
    );
}

#[test]
fn flooded_labels_meet_on_the_ridge() {
    let seeds = Plane::from_fn(20, 1, |x, _| u32::from(x == 0) + 2 * u32::from(x == 19));
    let labels = flood_labels(&seeds, &Plane::from_fn(20, 1, |x, _| f32::from(x == 4)));
    assert_eq!([labels[(3, 0)], labels[(5, 0)]], [1, 2]);
}

#[test]
fn a_peak_is_located_between_pixels() {
    let expected = Point::new(10.2, 6.7);
    let peaks = Plane::from_points(20, 12, |point| -point.distance_squared(expected) as f32)
        .find_peaks(1, 2.0);
    assert!(peaks[0].0.distance(expected) < 0.01);
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 32, rng_seed: proptest::test_runner::RngSeed::Fixed(1), ..ProptestConfig::default() })]

    #[test]
    fn distances_match_a_brute_force_search(pixels in prop::collection::vec((0..24_usize, 0..16_usize), 1..12)) {
        let mask = Mask::from_fn(24, 16, |x, y| pixels.contains(&(x, y)));
        let expected = Plane::from_points(24, 16, |point| mask.list_points().iter().map(|other| other.distance(point) as f32).fold(f32::MAX, f32::min));
        let errors = mask.compute_distance().zip_map(&expected, |actual, expected| (actual - expected).abs());
        prop_assert!(errors.values.iter().all(|&error| error < 1e-3));
    }
}
