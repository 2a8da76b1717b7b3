//! Corrects the regions of a head with the face mesh, which knows the jaw better than the pixels do.

use kurbo::{Point, Vec2};

use super::figure::Figure;
use super::regions::{Part, Region, RegionMap};
use crate::curve::{
    Topology, build_ellipse, compute_centroid, compute_convex_hull, interpolate_spline,
    smooth_curve, transform_points,
};
use crate::people::landmarks::{
    CHEEKS, EYES, FACE_SIDES, FaceLandmarks, LIPS, MIDLINE, NOSE_BASE, TEMPLES,
};
use crate::raster::Mask;

// Lengths are in face sizes.
/// The mesh decides the outline below this y, and the segmentation above it.
const JAW_START_Y: f64 = -0.02;
const FEATURE_CLEARANCE: f64 = 0.075;
const EAR_RADII: Vec2 = Vec2::new(0.085, 0.125);
const MINIMUM_EAR_AREA: f64 = 0.004;

/// An ear in face coordinates.
#[derive(Debug, Clone, Copy)]
pub struct Ear {
    pub center: Point,
    /// -1 on the viewer's left, 1 on the right.
    pub direction: f64,
}

/// Returns the outline of the face from the forehead to the chin, in face coordinates.
pub fn build_face_outline(face: &FaceLandmarks) -> Vec<Point> {
    let near_side = face.get_near_side();
    if face.is_profile() {
        let mut knots = face.select_points(&MIDLINE);
        knots.extend(
            face.select_points(&FACE_SIDES[near_side][1..18])
                .iter()
                .rev(),
        );
        return interpolate_spline(&knots, Topology::Closed);
    }
    let indices = [&FACE_SIDES.concat()[..], &CHEEKS[1 - near_side]].concat();
    smooth_curve(
        &compute_convex_hull(&face.select_points(&indices)),
        Topology::Closed,
        0.05,
    )
}

/// Gives the face its jaw line and keeps its features free of hair and objects.
pub fn paint_face(regions: &mut RegionMap, person: u8, figure: &Figure) {
    let face = &figure.face;
    let (width, height) = (regions.width, regions.height);
    let fill = |polygon: &[Point]| {
        Mask::from_polygon(width, height, &transform_points(face.to_image, polygon))
    };
    let outline = fill(&build_face_outline(face));
    let to_face = face.to_image.inverse();
    let is_low = Mask::from_points(width, height, |point| (to_face * point).y > JAW_START_Y);
    let skull = Mask::from_polygon(width, height, &figure.build_head_ellipse(0.75, 0.95));

    // Face pixels beyond the jaw are neck or ear; a profile's own outline is kept in front.
    let mut excess = regions
        .select_parts(person, |part| part == Part::Face)
        .subtract(&outline)
        .intersect(&is_low.union(&skull.invert()));
    if face.is_profile() {
        let nose_x = face.points[NOSE_BASE].x;
        let is_front =
            |point: Point| point.y < 0.6 && (point.x - nose_x) * face.yaw.signum() > -0.15;
        excess = excess.subtract(&Mask::from_points(width, height, |point| {
            is_front(to_face * point)
        }));
    }
    *regions = regions.inpaint_excluding(
        &excess,
        &regions.select_parts(person, |part| part == Part::Face),
    );

    let is_covering = |region: Region| match region.part {
        Part::Hair | Part::Hat => region.person == person,
        Part::Face => region.person != person,
        _ => false,
    };
    let mut covered = regions.map(|region| region.is_some_and(is_covering));
    if figure.attributes.has_beard {
        covered = covered.subtract(&Mask::from_points(width, height, |point| {
            (to_face * point).y > 0.15
        }));
    }
    regions.paint(&outline.subtract(&covered), Part::Face.of(person));
    regions.paint(
        &fill(&build_feature_zone(face)).intersect(&outline),
        Part::Face.of(person),
    );
    // Skin on top of the skull is a bald head.
    let scalp =
        Mask::from_points(width, height, |point| (to_face * point).y < -0.16).intersect(&skull);
    regions.paint(
        &regions
            .select_parts(person, |part| part == Part::Skin)
            .intersect(&scalp),
        Part::Face.of(person),
    );
}

/// Returns the outline of the eyes, nose and mouth together, in face coordinates.
pub fn build_feature_zone(face: &FaceLandmarks) -> Vec<Point> {
    let indices = [
        &EYES[0].upper_lid[..],
        &EYES[1].upper_lid,
        &LIPS.outer_lower,
        &[199],
    ]
    .concat();
    let disks = face
        .select_points(&indices)
        .into_iter()
        .flat_map(|point| build_ellipse(point, FEATURE_CLEARANCE * 0.8, FEATURE_CLEARANCE));
    compute_convex_hull(&disks.collect::<Vec<_>>())
}

/// Replaces the skin beside the face with ears of a regular shape, and returns them.
pub fn paint_ears(regions: &mut RegionMap, person: u8, figure: &Figure, skin: &Mask) -> Vec<Ear> {
    let face = &figure.face;
    let (width, height) = (regions.width, regions.height);
    let fill = |polygon: &[Point]| {
        Mask::from_polygon(width, height, &transform_points(face.to_image, polygon))
    };
    let mut ears = Vec::new();
    for (side, direction) in [(0, -1.0), (1, 1.0)] {
        let turn = -direction * face.yaw.sin();
        let face_mask = regions.select_parts(person, |part| part == Part::Face);
        let root = face.points[TEMPLES[side]] + (0.0, 0.03);
        let zone = fill(&build_ellipse(
            root + (direction * 0.06, 0.0),
            0.15 + 0.08 * turn.max(0.0),
            0.18,
        ))
        .subtract(&face_mask);
        let points = transform_points(
            face.to_image.inverse(),
            &skin.intersect(&zone).list_points(),
        );
        let is_visible =
            turn > -0.3 && points.len() as f64 > MINIMUM_EAR_AREA * figure.get_size().powi(2);
        let to_face = face.to_image.inverse();
        let above_neck =
            Mask::from_points(width, height, |point| (to_face * point).y < root.y + 0.1);
        let stray_skin = regions
            .select_parts(person, |part| part == Part::Skin)
            .intersect(&zone);
        *regions = regions.inpaint_excluding(
            &stray_skin.intersect(&above_neck),
            &face_mask.union(&stray_skin),
        );
        if is_visible {
            let center_y = compute_centroid(&points)
                .y
                .clamp(root.y - 0.06, root.y + 0.03);
            let center = Point::new(
                root.x + direction * (0.025 + 0.06 * turn.max(0.0)),
                center_y,
            );
            let faces =
                regions.map(|region| region.is_some_and(|region| region.part == Part::Face));
            regions.paint(
                &fill(&build_ellipse(center, EAR_RADII.x, EAR_RADII.y)).subtract(&faces),
                Part::Ear.of(person),
            );
            ears.push(Ear { center, direction });
        }
    }
    ears
}
