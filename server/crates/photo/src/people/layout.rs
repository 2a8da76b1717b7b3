//! Arranges the people in a picture and crops it. Lengths are in face sizes unless noted.

use kurbo::{Point, Rect};

use super::analysis::hat::Brim;
use super::analysis::portrait::Person;
use crate::curve::{compute_bounds, normalize_vector, transform_points};
use crate::framing::{CroppedSides, Framing};

/// The range of the horizontal distance between neighboring heads at the same height.
const MINIMUM_HEAD_SPACING: f64 = 1.2;
const MAXIMUM_HEAD_SPACING: f64 = 1.4;
/// The largest difference in height between a head and the group's mean.
const MAXIMUM_HEAD_RISE: f64 = 0.5;
/// The range of the distance from the lowest head's center to the bottom of the picture.
const MINIMUM_BUST_LENGTH: f64 = 1.7;
const MAXIMUM_BUST_LENGTH: f64 = 2.3;
const PAGE_ASPECT_RATIO: f64 = 1.4;
/// A group with more people stands in two rows, so that the faces stay large.
const MAXIMUM_ROW_LENGTH: usize = 4;
const ROW_SPACING: f64 = 1.35;

/// Evens out the sizes of a group's heads and moves them close together, in the photographed order.
pub fn arrange_group(people: &mut [Person]) {
    if people.len() < 2 {
        return;
    }
    let count = people.len() as f64;
    let size = people.iter().map(|person| person.size).sum::<f64>() / count;
    let middle = people
        .iter()
        .map(|person| person.center.to_vec2() / count)
        .fold(Point::ZERO, |sum, term| sum + term);
    let mut members: Vec<&mut Person> = people.iter_mut().collect();
    members.sort_by(|left, right| left.center.y.total_cmp(&right.center.y));
    let row_length = if members.len() > MAXIMUM_ROW_LENGTH {
        members.len().div_ceil(2)
    } else {
        members.len()
    };
    let has_two_rows = row_length < members.len();
    for (row_index, row) in members.chunks_mut(row_length).enumerate() {
        row.sort_by(|left, right| left.center.x.total_cmp(&right.center.x));
        let photographed: Vec<f64> = row.iter().map(|person| person.center.x / size).collect();
        let positions = space_heads(&photographed);
        let width = positions.last().copied().unwrap_or(0.0);
        for (person, position) in row.iter_mut().zip(positions) {
            let rise =
                ((person.center.y - middle.y) / size).clamp(-MAXIMUM_HEAD_RISE, MAXIMUM_HEAD_RISE);
            let y = if has_two_rows {
                row_index as f64 * ROW_SPACING + 0.15 * rise
            } else {
                rise
            };
            person.center = middle + (size * (position - width / 2.0), size * y);
            person.size = person.size.midpoint(size).clamp(0.85 * size, 1.1 * size);
        }
    }
}

/// Returns the distance of each head from the first, for the ascending `photographed` positions.
fn space_heads(photographed: &[f64]) -> Vec<f64> {
    let gaps = photographed
        .windows(2)
        .map(|pair| (pair[1] - pair[0]).clamp(MINIMUM_HEAD_SPACING, MAXIMUM_HEAD_SPACING));
    let positions = gaps.scan(0.0, |position, gap| {
        *position += gap;
        Some(*position)
    });
    [0.0].into_iter().chain(positions).collect()
}

/// Returns the framing in photo pixels: the whole of a standing figure, and otherwise a bust.
pub fn frame_people(people: &[Person]) -> Framing {
    let enclose = |maximum_y: f64| {
        compute_bounds(
            &people
                .iter()
                .flat_map(list_extremes)
                .filter(|point| point.y < maximum_y)
                .collect::<Vec<_>>(),
        )
    };
    if people.iter().all(|person| person.body.legs.is_some()) {
        return Framing {
            bounds: enclose(f64::INFINITY),
            cropped_sides: CroppedSides::default(),
        };
    }
    let find_bottom = |length: f64| {
        people
            .iter()
            .map(|person| person.center.y + (length - 0.2 * person.attributes.youth) * person.size)
            .fold(f64::MIN, f64::max)
    };
    let raised_elbows = people.iter().flat_map(|person| {
        let raised_arms = person
            .body
            .arms
            .iter()
            .filter(|arm| arm.joints[2].y < arm.joints[1].y + 0.3);
        raised_arms.map(|arm| {
            person.center.y + (arm.joints[1].y.max(arm.joints[2].y) + 0.55) * person.size
        })
    });
    let minimum_bottom = raised_elbows.fold(find_bottom(MINIMUM_BUST_LENGTH), f64::max);
    let bounds = enclose(find_bottom(MINIMUM_BUST_LENGTH + 0.3).max(minimum_bottom));
    let is_landscape = bounds.width() > 0.92 * (minimum_bottom - bounds.y0);
    // A nearly square group gets larger faces on a landscape page, so it is widened into one.
    let padding = if is_landscape {
        (1.22 * (minimum_bottom - bounds.y0) - bounds.width()).max(0.0) / 2.0
    } else {
        0.0
    };
    let bounds = bounds.inflate(padding, 0.0);
    let page_height = bounds.width()
        * if is_landscape {
            1.0 / PAGE_ASPECT_RATIO
        } else {
            1.05 * PAGE_ASPECT_RATIO
        };
    let maximum_length = MAXIMUM_BUST_LENGTH + if people.len() > 2 { 0.4 } else { 0.0 };
    let bottom = (bounds.y0 + page_height)
        .min(find_bottom(maximum_length))
        .max(minimum_bottom);
    Framing {
        bounds: Rect {
            y1: bottom,
            ..bounds
        },
        cropped_sides: CroppedSides {
            bottom: true,
            ..CroppedSides::default()
        },
    }
}

/// Returns points around the head and the limbs, in photo pixels.
fn list_extremes(person: &Person) -> Vec<Point> {
    let mut head = person.hairstyle.crown.clone();
    if person.hairstyle.is_tied_back {
        let (top, left, right) = (head[head.len() / 2], head[0], head[head.len() - 1]);
        head.extend([top - (0.0, 0.22), left - (0.22, 0.0), right + (0.22, 0.0)]);
    }
    head.extend((0..2).flat_map(|side| person.hairstyle.build_side_edge(&person.skull, side)));
    if let Some(hat) = person.hat {
        let half_width = if let Brim::Full(half_width) = hat.brim {
            half_width
        } else {
            0.7
        };
        head.extend([
            Point::new(0.0, hat.top_y - 0.12),
            Point::new(-half_width, hat.edge_y),
            Point::new(half_width, hat.edge_y),
        ]);
    }
    let limbs = person
        .body
        .arms
        .iter()
        .chain(person.body.legs.iter().flatten());
    let joints = limbs.flat_map(|limb| {
        let [root, middle, end] = limb.joints;
        [
            root,
            root.midpoint(middle),
            middle,
            end,
            end + normalize_vector(end - middle) * 0.4,
        ]
    });
    let margin = person.body.arm_radius;
    let body: Vec<Point> = joints
        .flat_map(|joint| [joint - (margin, margin), joint + (margin, margin)])
        .collect();
    [
        transform_points(person.get_face_transform(), &head),
        transform_points(person.get_body_transform(), &body),
    ]
    .concat()
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    proptest! {
        #[test]
        fn spaced_heads_neither_overlap_nor_drift_apart(mut photographed in prop::collection::vec(0.0..20.0, 2..6)) {
            photographed.sort_by(f64::total_cmp);
            let allowed = MINIMUM_HEAD_SPACING - 1e-9..MAXIMUM_HEAD_SPACING + 1e-9;
            prop_assert!(space_heads(&photographed).windows(2).all(|pair| allowed.contains(&(pair[1] - pair[0]))));
        }
    }
}
