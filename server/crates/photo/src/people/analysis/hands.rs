//! Replaces the blob of skin where a hand is with a palm and five fingers.

use kurbo::{Point, Rect};

use super::boundaries::Boundary;
use super::figure::Figure;
use super::regions::{Part, RegionMap};
use crate::Photo;
use crate::curve::{
    Topology, build_ellipse, compute_centroid, compute_convex_hull, normalize_vector, split_runs,
};
use crate::people::models::hands::{FINGERS, Hand, HandRegion, WRIST, detect_palms, fit_hand};
use crate::people::models::pose::Joint;
use crate::raster::Mask;

const MAXIMUM_CANDIDATE_COUNT: usize = 6;
/// In palm lengths.
const FINGER_RADIUS: f64 = 0.125;
const WRIST_RADIUS: f64 = 0.27;
/// The range of a plausible palm length, in face sizes.
const PALM_LENGTHS: std::ops::Range<f64> = 0.25..1.1;
const MINIMUM_SKIN_SHARE: f32 = 0.5;

/// The disk at the root of a finger, within which no line separates it from the palm.
pub struct FingerRoot {
    part: Part,
    center: Point,
    radius: f64,
}

/// Returns the hands within `bounds`. All positions are in photo pixels.
pub fn find_hands(photo: &Photo, figures: &[Figure], bounds: Rect) -> Vec<Hand> {
    let wrists = figures
        .iter()
        .flat_map(|figure| (0..2).filter_map(|side| locate_hand(figure, side)));
    let mut tried: Vec<HandRegion> = Vec::new();
    let mut hands: Vec<Hand> = Vec::new();
    for region in detect_palms(photo, bounds).into_iter().chain(wrists) {
        let is_new = tried
            .iter()
            .all(|other| other.center.distance(region.center) > 0.25 * region.extent);
        if !is_new || !bounds.contains(region.center) || tried.len() == MAXIMUM_CANDIDATE_COUNT {
            continue;
        }
        tried.push(region);
        let is_distinct = |hand: &Hand| {
            hands.iter().all(|other| {
                compute_centroid(&other.joints).distance(compute_centroid(&hand.joints))
                    > 0.5 * hand.measure_palm()
            })
        };
        hands.extend(fit_hand(photo, &region).filter(is_distinct));
    }
    hands
}

fn locate_hand(figure: &Figure, side: usize) -> Option<HandRegion> {
    let skeleton = figure.skeleton.as_ref()?;
    let wrist = skeleton.find_visible(Joint::Wrist, side)?;
    let center = skeleton
        .locate(Joint::IndexFinger, side)
        .midpoint(skeleton.locate(Joint::LittleFinger, side));
    Some(HandRegion {
        center,
        extent: 1.7 * figure.get_size(),
        direction: center - wrist,
    })
}

/// Paints `hand` if it lies on `skin` that belongs to one of `figures`. `faces` stay uncovered.
pub fn paint_hand(
    regions: &mut RegionMap,
    hand: &Hand,
    hand_index: u8,
    figures: &[Figure],
    skin: &Mask,
    faces: &Mask,
) -> Vec<FingerRoot> {
    let (width, height) = (regions.width, regions.height);
    let length = hand.measure_palm();
    let palm_center = hand.joints[WRIST].midpoint(hand.joints[FINGERS[2][0]]);
    let owner = [hand.joints[WRIST], palm_center]
        .into_iter()
        .chain(hand.joints.iter().copied())
        .find_map(|point| regions.get_nearest(point));
    let skin_share = skin.to_plane().sample_mean(&hand.joints);
    let is_plausible = |person: &u8| {
        PALM_LENGTHS.contains(&(length / figures[usize::from(*person)].get_size()))
            && skin_share > MINIMUM_SKIN_SHARE
    };
    let Some(person) = owner.map(|region| region.person).filter(is_plausible) else {
        return Vec::new();
    };

    let radius =
        FINGER_RADIUS * length * (1.0 + 0.12 * figures[usize::from(person)].attributes.youth);
    let build_hull = |disks: &[(Point, f64)]| {
        compute_convex_hull(
            &disks
                .iter()
                .flat_map(|&(center, radius)| build_ellipse(center, radius, radius))
                .collect::<Vec<_>>(),
        )
    };
    let axis = normalize_vector(palm_center - hand.joints[WRIST]);
    let mut palm_disks = FINGERS
        .map(|joints| (hand.joints[joints[0]], 1.1 * radius))
        .to_vec();
    palm_disks.extend([
        (hand.joints[WRIST], WRIST_RADIUS * length),
        (hand.joints[FINGERS[0][1]], 1.1 * radius),
    ]);
    let palm = Mask::from_polygon(width, height, &build_hull(&palm_disks));

    let surroundings = build_hull(
        &hand
            .joints
            .iter()
            .map(|&joint| (joint, 3.0 * radius))
            .collect::<Vec<_>>(),
    );
    let beyond_wrist = Mask::from_points(width, height, |point| {
        (point - hand.joints[WRIST]).dot(axis) > 0.15 * length
    });
    let old_skin = regions.map(|region| region.is_some_and(|region| region.part == Part::Skin));
    let blob = Mask::from_polygon(width, height, &surroundings)
        .intersect(&beyond_wrist)
        .intersect(&old_skin);
    let wrist = Mask::from_polygon(
        width,
        height,
        &build_ellipse(hand.joints[WRIST], 0.9 * length, 0.9 * length),
    );
    *regions = regions.inpaint_excluding(&blob, &old_skin.intersect(&wrist));
    regions.paint(&palm.subtract(faces), Part::Skin.of(person));

    let measure_depth = |joints: &[usize]| {
        joints.iter().map(|&joint| hand.depths[joint]).sum::<f64>() / joints.len() as f64
    };
    let mut fingers: Vec<([usize; 4], u8)> = FINGERS.into_iter().zip(0..).collect();
    fingers.sort_by(|left, right| measure_depth(&right.0).total_cmp(&measure_depth(&left.0)));
    let mut roots = Vec::new();
    for (joints, finger_index) in fingers {
        // The thumb's first bone is part of the palm.
        let joints = if finger_index == 0 {
            &joints[1..]
        } else {
            &joints[..]
        };
        let mut finger = Mask::new(width, height, false);
        for (bone, taper) in joints.windows(2).zip([1.0, 0.95, 0.9]) {
            finger.fill_polygon(&build_hull(&[
                (hand.joints[bone[0]], radius * taper),
                (hand.joints[bone[1]], radius * (taper - 0.05)),
            ]));
        }
        if measure_depth(&joints[1..]) > hand.depths[joints[0]] {
            finger = finger.subtract(&palm);
        }
        let part = Part::Finger(hand_index * 5 + finger_index);
        regions.paint(&finger.subtract(faces), part.of(person));
        roots.push(FingerRoot {
            part,
            center: hand.joints[joints[0]],
            radius: 1.7 * radius,
        });
    }
    roots
}

/// Removes the lines across the roots of the fingers.
pub fn open_finger_roots(boundaries: Vec<Boundary>, roots: &[FingerRoot]) -> Vec<Boundary> {
    let split = |boundary: Boundary| {
        let parts = boundary.regions.map(|region| region.part);
        let is_within_hand = parts
            .iter()
            .all(|part| matches!(part, Part::Skin | Part::Finger(_)));
        let own_roots: Vec<&FingerRoot> = roots
            .iter()
            .filter(|root| is_within_hand && parts.contains(&root.part))
            .collect();
        if own_roots.is_empty() {
            return vec![boundary];
        }
        let runs = split_runs(&boundary.points, boundary.topology, |point| {
            own_roots
                .iter()
                .all(|root| root.center.distance(point) > root.radius)
        });
        let long_runs = runs
            .into_iter()
            .filter(|run| run.len() as f64 > 0.6 * own_roots[0].radius);
        long_runs
            .map(|points| Boundary {
                regions: boundary.regions,
                points,
                topology: Topology::Open,
            })
            .collect()
    };
    boundaries.into_iter().flat_map(split).collect()
}
