//! Recognizes regions that are ellipses, such as eyes and wheels.

use std::collections::BTreeMap;

use kurbo::{Affine, Point, Vec2};

use super::regions::OUTSIDE;
use crate::curve::{
    Topology, build_ellipse, compute_centroid, compute_convex_hull, measure_signed_area,
    resample_curve, transform_points,
};
use crate::raster::{Mask, Plane};

/// A region must fill this share of its convex hull.
const MINIMUM_SOLIDITY: f64 = 0.8;
/// An outline's mean distance from its ellipse may be this share of the radius.
const MAXIMUM_RADIAL_ERROR: f64 = 0.07;
/// Larger regions, as a share of the image, are bodies rather than parts.
const MAXIMUM_AREA_SHARE: f64 = 0.08;

/// Repaints each nearly elliptical region of `labels` as its ellipse.
pub fn regularize_regions(labels: &mut Plane<u32>) {
    let mut regions: BTreeMap<u32, (usize, Vec<Point>)> = BTreeMap::new();
    for (y, row) in labels.values.chunks_exact(labels.width).enumerate() {
        let mut x = 0;
        for run in row.chunk_by(|left, right| left == right) {
            let (area, run_ends) = regions.entry(run[0]).or_default();
            *area += run.len();
            run_ends.extend([x, x + run.len()].map(|x| Point::new(x as f64, y as f64 + 0.5)));
            x += run.len();
        }
    }
    regions.remove(&OUTSIDE);
    let mut regions: Vec<_> = regions.into_iter().collect();
    regions.sort_by_key(|(_, (area, _))| std::cmp::Reverse(*area));
    for (label, (area, run_ends)) in regions {
        let hull = compute_convex_hull(&run_ends);
        let solidity = area as f64 / measure_signed_area(&hull);
        if hull.len() >= 4
            && solidity > MINIMUM_SOLIDITY
            && (area as f64) < labels.values.len() as f64 * MAXIMUM_AREA_SHARE
            && let Some(outline) = match_ellipse(&hull)
        {
            let inset = Affine::scale_about(solidity.min(1.0).powf(0.25), compute_centroid(&hull));
            let shape = Mask::from_polygon(
                labels.width,
                labels.height,
                &transform_points(inset, &outline),
            );
            *labels = labels.zip_map(&shape, |other, is_inside| {
                if is_inside && other != OUTSIDE {
                    label
                } else {
                    other
                }
            });
        }
    }
}

/// Returns the ellipse that matches the closed `polygon`, when there is one.
pub fn match_ellipse(polygon: &[Point]) -> Option<Vec<Point>> {
    let ellipse_frame = fit_ellipse(polygon);
    let outline = resample_curve(polygon, Topology::Closed, 2.0);
    let radii = transform_points(ellipse_frame.inverse(), &outline);
    let radial_error = radii
        .iter()
        .map(|point| (point.to_vec2().length() - 1.0).abs())
        .sum::<f64>()
        / radii.len() as f64;
    (radial_error < MAXIMUM_RADIAL_ERROR)
        .then(|| transform_points(ellipse_frame, &build_ellipse(Point::ZERO, 1.0, 1.0)))
}

/// Returns the map from the unit circle to the ellipse with the area and moments of `polygon`.
pub fn fit_ellipse(polygon: &[Point]) -> Affine {
    let origin = compute_centroid(polygon);
    let (mut area, mut first, mut second) = (0.0, Vec2::ZERO, [0.0; 3]);
    for (start, end) in polygon.iter().zip(polygon.iter().cycle().skip(1)) {
        let (start, end) = (*start - origin, *end - origin);
        let (triangle_area, sum) = (start.cross(end) / 2.0, start + end);
        area += triangle_area;
        first += sum * triangle_area / 3.0;
        for vector in [start, end, sum] {
            second[0] += vector.x * vector.x * triangle_area / 12.0;
            second[1] += vector.x * vector.y * triangle_area / 12.0;
            second[2] += vector.y * vector.y * triangle_area / 12.0;
        }
    }
    let mean = first / area;
    let (xx, xy, yy) = (
        second[0] / area - mean.x * mean.x,
        second[1] / area - mean.x * mean.y,
        second[2] / area - mean.y * mean.y,
    );
    // The Cholesky factor of the covariance, doubled because a unit disk has variance 1/4.
    let (a, b) = (xx.sqrt(), xy / xx.sqrt());
    Affine::new([
        2.0 * a,
        2.0 * b,
        0.0,
        2.0 * (yy - b * b).sqrt(),
        origin.x + mean.x,
        origin.y + mean.y,
    ])
}
