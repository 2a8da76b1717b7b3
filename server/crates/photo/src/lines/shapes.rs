//! Recognizes regions that are ellipses or quadrilaterals, such as wheels and windows.

use std::collections::BTreeMap;

use kurbo::{Affine, Line, Point, Vec2};

use super::regions::OUTSIDE;
use crate::curve::{
    build_ellipse, compute_centroid, compute_convex_hull, measure_signed_area, transform_points,
};
use crate::raster::{Mask, Plane};

/// A region must fill this share of its convex hull.
const MINIMUM_SOLIDITY: f64 = 0.8;
/// The hull's area may differ from the ideal shape's by this share.
const MAXIMUM_AREA_ERROR: f64 = 0.13;
/// Larger regions, as a share of the image, are bodies rather than parts.
const MAXIMUM_AREA_SHARE: f64 = 0.08;

/// Repaints each nearly regular region of `labels` as its ideal shape. Only ellipses count
/// unless `has_corners` is set.
pub fn regularize_regions(labels: &mut Plane<u32>, has_corners: bool) {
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
            && let Some(outline) = fit_shape(&hull, has_corners)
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

/// Returns the ellipse or quadrilateral that matches the convex `hull`.
fn fit_shape(hull: &[Point], has_corners: bool) -> Option<Vec<Point>> {
    let area = measure_signed_area(hull);
    let quadrilateral = circumscribe_quadrilateral(hull);
    let excess = measure_signed_area(&quadrilateral) / area - 1.0;
    let ellipse_frame = fit_ellipse(hull);
    let outline = crate::curve::resample_curve(hull, crate::curve::Topology::Closed, 2.0);
    let radii = transform_points(ellipse_frame.inverse(), &outline);
    let radial_error = radii
        .iter()
        .map(|point| (point.to_vec2().length() - 1.0).abs())
        .sum::<f64>()
        / radii.len() as f64;
    if excess < MAXIMUM_AREA_ERROR && quadrilateral.len() == 4 {
        return has_corners.then_some(quadrilateral);
    }
    (radial_error < MAXIMUM_AREA_ERROR / 2.0)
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

/// Removes edges of the convex `hull`, by extending their neighbors, until four remain.
fn circumscribe_quadrilateral(hull: &[Point]) -> Vec<Point> {
    let mut polygon = hull.to_vec();
    while polygon.len() > 4 {
        let count = polygon.len();
        let removals = (0..count).filter_map(|index| {
            let [before, start, end, after] =
                [count - 1, 0, 1, 2].map(|offset| polygon[(index + offset) % count]);
            let corner = Line::new(before, start).crossing_point(Line::new(end, after))?;
            ((start - before).cross(after - end) > 0.0)
                .then(|| ((corner - start).cross(end - start).abs(), index, corner))
        });
        let Some((_, index, corner)) = removals.min_by(|left, right| left.0.total_cmp(&right.0))
        else {
            break;
        };
        polygon[index] = corner;
        polygon.remove((index + 1) % count);
    }
    polygon
}
