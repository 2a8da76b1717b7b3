use crayonberry_photo::curve::*;
use crayonberry_photo::lines::{GridGraph, link_chains, straighten_curve};
use kurbo::Point;

#[test]
fn smoothing_does_not_shrink_a_circle() {
    let smoothed = smooth_curve(
        &build_ellipse(Point::ZERO, 50.0, 50.0),
        Topology::Closed,
        10.0,
    );
    assert!(
        smoothed
            .iter()
            .all(|point| (point.distance(Point::ZERO) - 50.0).abs() < 0.3)
    );
}

#[test]
fn fairing_keeps_the_corners_of_a_square() {
    let square = [(0.0, 0.0), (100.0, 0.0), (100.0, 100.0), (0.0, 100.0)].map(Point::from);
    let faired = fair_curve(&square, Topology::Closed, 8.0);
    assert!(
        square
            .iter()
            .all(|&corner| faired.iter().any(|point| point.distance(corner) < 1.5))
    );
}

#[test]
fn straightening_removes_the_wobble_of_a_straight_edge() {
    let wobbly: Vec<Point> = (0..=200)
        .map(|x| {
            Point::new(
                x.into(),
                (f64::from(x) * std::f64::consts::PI / 20.0).sin() * 1.5,
            )
        })
        .collect();
    assert!(
        straighten_curve(&wobbly, Topology::Open, 3.0, 2.5)
            .iter()
            .all(|point| point.y.abs() < 0.1)
    );
}

#[test]
fn a_spline_passes_through_its_knots() {
    let knots = [(0.0, 0.0), (10.0, 20.0), (40.0, 5.0)].map(Point::from);
    let spline = interpolate_spline(&knots, Topology::Open);
    assert!(knots.iter().all(|knot| spline.contains(knot)));
}

#[test]
fn a_convex_hull_omits_inner_points() {
    let points = [(0.0, 0.0), (4.0, 0.0), (2.0, 1.0), (4.0, 4.0), (0.0, 4.0)].map(Point::from);
    assert_eq!(measure_signed_area(&compute_convex_hull(&points)), 16.0);
}

#[test]
fn a_stroke_continues_straight_through_a_junction() {
    let mut graph = GridGraph::default();
    (0..40).for_each(|x| graph.connect((x, 0), (x + 1, 0)));
    (0..15).for_each(|y| graph.connect((20, y), (20, y + 1)));
    let mut lengths: Vec<f64> = link_chains(&graph.into_chains())
        .iter()
        .map(|stroke| measure_length(stroke))
        .collect();
    lengths.sort_by(f64::total_cmp);
    assert_eq!(lengths, [15.0, 40.0]);
}
