use crayonberry_types::DetailLevel;
use kurbo::Rect;

use super::parse::parse_parts;
use super::patches::build_patches;
use super::{Coat, CoatPatch, Figure, PARTS};

fn measure_part(source: &'static str, coat: Coat, tags: &[&'static str]) -> Rect {
    let parts = parse_parts(&[source]).unwrap();
    let mut figure = Figure::new(DetailLevel::Medium, coat, tags);
    figure.add_part(&parts["part"], |point| point);
    figure.compute_bounds().round()
}

#[test]
fn every_embedded_part_has_finite_bounds() {
    for (name, part) in PARTS.iter() {
        let mut figure = Figure::new(DetailLevel::Detailed, Coat::Shaggy, &[]);
        figure.add_part(part, |point| point);
        assert!(figure.compute_bounds().is_finite(), "part {name}");
    }
}

#[test]
fn a_syntax_error_quotes_its_line() {
    let error = parse_parts(&["[part]\nshape: 0,0 10"]).unwrap_err();
    assert!(error.contains("shape: 0,0 10"), "{error}");
}

#[test]
fn a_symmetric_curve_gets_its_left_half() {
    let source = "[part]\nshape symmetric polygon: 0,0 30,10 0,50";
    assert_eq!(
        measure_part(source, Coat::Smooth, &[]),
        Rect::new(-30.0, 0.0, 30.0, 50.0)
    );
}

#[test]
fn an_element_shows_only_with_its_tag() {
    let source = "[part]\nink ellipse: 0,0 10,10\nink ellipse +bib: 0,0 20,20";
    let widths = [&[][..], &["bib"]].map(|tags| measure_part(source, Coat::Smooth, tags).width());
    assert_eq!(widths, [20.0, 40.0]);
}

#[test]
fn a_marking_is_clipped_to_its_shape() {
    let source = "[part]\nshape ellipse: 0,0 50,50\nmarking: -200,0 200,0";
    assert_eq!(measure_part(source, Coat::Smooth, &[]).width(), 100.0);
}

#[test]
fn fur_grows_outward_on_both_halves_of_a_mirrored_shape() {
    let source = "[part]\nshape mirror polygon: 10,0 100,0 ~ 100,200 10,200";
    let bounds = measure_part(source, Coat::Shaggy, &[]);
    assert!(bounds.x0 < -105.0 && bounds.x1 > 105.0, "{bounds:?}");
}

#[test]
fn each_knot_of_a_flecks_line_becomes_a_small_mark() {
    let bounds = measure_part("[part]\nflecks: 0,0 100,0", Coat::Smooth, &[]);
    assert!(
        bounds.width() > 105.0 && bounds.height() < 20.0,
        "{bounds:?}"
    );
}

#[test]
fn an_area_is_not_drawn() {
    let source = "[part]\narea: 0,0 90,0 0,90\nink ellipse: 0,0 10,10";
    assert_eq!(measure_part(source, Coat::Smooth, &[]).width(), 20.0);
}

fn count_patches(patches: &[CoatPatch]) -> usize {
    let parts = parse_parts(&["[part]\nspine: 0,0 600,0"]).unwrap();
    build_patches(&parts["part"].elements[0], patches).len()
}

fn build_patch(position: f64) -> CoatPatch {
    CoatPatch {
        position,
        depth: 0.5,
        radius: 0.1,
    }
}

#[test]
fn a_patch_that_overlaps_an_earlier_one_is_left_out() {
    assert_eq!(
        count_patches(&[0.0, 0.02, 0.3, 0.6, 0.9].map(build_patch)),
        4
    );
}

#[test]
fn a_patched_coat_has_patches_even_when_none_was_measured() {
    assert_eq!(count_patches(&[]), 3);
}
