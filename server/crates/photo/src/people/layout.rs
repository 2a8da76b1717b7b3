//! Arranges the people in a picture and crops it. Lengths are in face sizes unless noted.

use kurbo::{Point, Rect, Vec2};

use super::analysis::portrait::Person;
use super::models::head_classifier::{Haircut, Headwear};
use crate::curve::{build_ellipse, compute_bounds, normalize_vector, transform_points};
use crate::framing::{CroppedSides, Framing};

/// The half axes of the ellipse around a head that holds no other head's center.
const HEAD_CLEARANCE: Vec2 = Vec2::new(1.22, 1.4);
/// The range of the horizontal distance between neighboring heads.
const MINIMUM_HEAD_SPACING: f64 = 0.6;
const MAXIMUM_HEAD_SPACING: f64 = 1.3;
/// A head keeps this share of its height above the group's mean, up to the maximum.
const HEAD_RISE_SHARE: f64 = 0.7;
const MAXIMUM_HEAD_RISE: f64 = 0.36;
/// A pair stays more level, which leaves larger faces on the page.
const MAXIMUM_PAIR_RISE: f64 = 0.2;
/// The range of the distance from the lowest head's center to the bottom of the picture.
const MINIMUM_BUST_LENGTH: f64 = 1.62;
const MAXIMUM_BUST_LENGTH: f64 = 2.3;
/// A baby's head is drawn wide, which beside an adult's would make it look older.
const BABY_SHRINKAGE: f64 = 0.1;
/// A baby is held in front, so its head is drawn lower than the photo shows it.
const BABY_DROP: f64 = 0.9;
const PAGE_ASPECT_RATIO: f64 = 1.4;
/// A group with more people stands in two rows, so that the faces stay large.
const MAXIMUM_ROW_LENGTH: usize = 4;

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
    people.sort_by(|left, right| left.center.x.total_cmp(&right.center.x));
    let has_adult = people.iter().any(|person| person.attributes.youth < 0.5);
    let get_held_share = |person: &Person| f64::from(has_adult) * person.attributes.infancy;
    let photographed: Vec<Vec2> = people
        .iter()
        .map(|person| {
            (person.center - middle) / size + Vec2::new(0.0, BABY_DROP * get_held_share(person))
        })
        .collect();
    let offsets = if people.len() > MAXIMUM_ROW_LENGTH {
        stack_heads(&photographed)
    } else {
        space_heads(&photographed)
    };
    let width = offsets.last().map_or(0.0, |offset| offset.x);
    for (person, offset) in people.iter_mut().zip(offsets) {
        person.center = middle + (offset - Vec2::new(width / 2.0, 0.0)) * size;
        person.size = person.size.midpoint(size).clamp(0.85 * size, 1.1 * size)
            * (1.0 - BABY_SHRINKAGE * get_held_share(person));
        person.typical_size = size;
        person.ponytail_side = usize::from(offset.x > width / 2.0);
    }
}

/// Moves heads, given from left to right, until they are close but do not overlap. The first is at x = 0.
fn space_heads(photographed: &[Vec2]) -> Vec<Vec2> {
    let maximum_rise = if photographed.len() == 2 {
        MAXIMUM_PAIR_RISE
    } else {
        MAXIMUM_HEAD_RISE
    };
    let mut spaced: Vec<Vec2> = Vec::new();
    for (index, head) in photographed.iter().enumerate() {
        let y = (HEAD_RISE_SHARE * head.y).clamp(-maximum_rise, maximum_rise);
        let beside_previous = spaced.last().map_or(0.0, |previous| {
            let gap = head.x - photographed[index - 1].x;
            previous.x + gap.clamp(MINIMUM_HEAD_SPACING, MAXIMUM_HEAD_SPACING)
        });
        let clear_positions = spaced.iter().map(|other| {
            let rise = (y - other.y) / HEAD_CLEARANCE.y;
            other.x + HEAD_CLEARANCE.x * (1.0 - rise * rise).max(0.0).sqrt()
        });
        spaced.push(Vec2::new(
            clear_positions.fold(beside_previous, f64::max),
            y,
        ));
    }
    spaced
}

/// Puts the upper half of the heads, given from left to right, in a row behind the others.
fn stack_heads(photographed: &[Vec2]) -> Vec<Vec2> {
    let mut indices: Vec<usize> = (0..photographed.len()).collect();
    indices.sort_by(|&left, &right| photographed[left].y.total_cmp(&photographed[right].y));
    let mut stacked = photographed.to_vec();
    for (row, row_index) in indices
        .chunks_mut(photographed.len().div_ceil(2))
        .zip([0.0, 1.0])
    {
        row.sort_unstable();
        for (column, &index) in row.iter().enumerate() {
            let x = (column as f64 + row_index / 2.0) * MAXIMUM_HEAD_SPACING;
            stacked[index] = Vec2::new(x, row_index * HEAD_CLEARANCE.y);
        }
    }
    stacked
}

/// Returns the framing of the busts, in photo pixels.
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
    let find_bottom = |length: f64| {
        people
            .iter()
            .map(|person| person.center.y + (length - 0.2 * person.attributes.youth) * person.size)
            .fold(f64::MIN, f64::max)
    };
    let minimum_bottom = find_bottom(MINIMUM_BUST_LENGTH);
    let bounds = enclose(find_bottom(MINIMUM_BUST_LENGTH + 0.3));
    let is_landscape =
        bounds.width() > if people.len() > 1 { 0.75 } else { 1.5 } * (minimum_bottom - bounds.y0);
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
    let bottom = (bounds.y0 + page_height)
        .min(find_bottom(MAXIMUM_BUST_LENGTH))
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

/// Returns points around the head and the arms, in photo pixels.
fn list_extremes(person: &Person) -> Vec<Point> {
    let hair = compute_bounds(&person.hairstyle.contour);
    let tied_hair = match person.attributes.haircut {
        Haircut::Ponytail | Haircut::Pigtails => hair.inflate(0.34, 0.14),
        Haircut::Bun => hair.inflate(0.0, 0.24),
        Haircut::Shaggy | Haircut::Braids => hair.inflate(0.08, 0.0),
        _ => hair,
    };
    let headwear = match person.attributes.headwear {
        Headwear::Brimmed => hair.inflate(0.36, 0.2),
        Headwear::Beanie => hair.inflate(0.08, 0.22),
        Headwear::Cap | Headwear::Helmet | Headwear::Hood | Headwear::Bucket => {
            hair.inflate(0.2, 0.22)
        }
        Headwear::Headscarf => hair.inflate(0.12, 0.1),
        Headwear::None | Headwear::Headband => hair,
    };
    let bounds = tied_hair.union(headwear);
    let head = build_ellipse(bounds.center(), bounds.width() / 2.0, bounds.height() / 2.0);
    let joints = person.body.arms.iter().flat_map(|arm| {
        let [root, middle, end] = arm.joints;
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
        fn spaced_heads_do_not_overlap(heads in prop::collection::vec((0.0..20.0, -1.0..1.0), 2..8)) {
            let mut heads: Vec<Vec2> = heads.into_iter().map(Vec2::from).collect();
            heads.sort_by(|left, right| left.x.total_cmp(&right.x));
            let spaced = space_heads(&heads);
            for (index, head) in spaced.iter().enumerate() {
                for other in &spaced[..index] {
                    let offset = *head - *other;
                    prop_assert!((offset.x / HEAD_CLEARANCE.x).hypot(offset.y / HEAD_CLEARANCE.y) > 0.999);
                }
            }
        }
    }
}
