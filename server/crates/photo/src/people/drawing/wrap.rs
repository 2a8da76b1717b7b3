//! A headscarf or a raised hood, behind the face. Positions are in face coordinates.

use kurbo::Point;

use super::pen::Pen;
use crate::curve::{Topology, interpolate_spline};
use crate::people::landmarks::CHIN;

/// Returns a shape from `half`, its right edge from top to bottom, in which x counts skull radii.
fn build_symmetric_shape(pen: &Pen, half: &[(f64, f64)]) -> Vec<Point> {
    let skull = &pen.person.skull;
    let locate =
        |&(x, y): &(f64, f64), sign: f64| Point::new(skull.center.x + sign * x * skull.radii.x, y);
    let right = half.iter().map(|knot| locate(knot, 1.0));
    let left = half[1..half.len() - 1]
        .iter()
        .rev()
        .map(|knot| locate(knot, -1.0));
    interpolate_spline(&right.chain(left).collect::<Vec<_>>(), Topology::Closed)
}

pub fn draw_headscarf(pen: &mut Pen) {
    let chin = pen.face.points[CHIN];
    let half = [
        (0.0, -0.72),
        (0.85, -0.52),
        (1.22, -0.05),
        (1.2, chin.y - 0.15),
        (1.3, chin.y + 0.25),
        (0.75, chin.y + 0.58),
        (0.0, chin.y + 0.7),
    ];
    pen.fill_silhouette(&[build_symmetric_shape(pen, &half)]);
    let throat = Point::new(pen.person.skull.center.x, chin.y);
    let folds = [
        [(-0.42, 0.05), (-0.1, 0.28), (0.3, 0.22), (0.44, 0.0)],
        [(-0.45, 0.32), (-0.2, 0.48), (0.15, 0.5), (0.4, 0.38)],
    ];
    for fold in &folds[..pen.select([1, 2, 2])] {
        pen.stroke_spline(&fold.map(|offset| throat + offset), pen.fine_width);
    }
}

pub fn draw_raised_hood(pen: &mut Pen) {
    let chin_y = pen.face.points[CHIN].y;
    let hood = [
        (0.0, -0.86),
        (0.5, -0.77),
        (1.12, -0.42),
        (1.36, 0.1),
        (1.25, chin_y - 0.05),
        (0.7, chin_y + 0.15),
        (0.0, chin_y + 0.24),
    ];
    pen.fill_silhouette(&[build_symmetric_shape(pen, &hood)]);
    let opening = [
        (0.0, -0.56),
        (0.75, -0.42),
        (1.08, 0.0),
        (0.85, chin_y - 0.14),
        (0.0, chin_y + 0.02),
    ];
    pen.fill_part(&build_symmetric_shape(pen, &opening));
    let throat = Point::new(pen.person.skull.center.x, chin_y);
    let seams = [
        [throat, throat + (0.0, 0.24)],
        [(throat.x, -0.56).into(), (throat.x, -0.86).into()],
    ];
    for seam in seams {
        pen.stroke(&seam, Topology::Open, pen.line_width);
    }
}
