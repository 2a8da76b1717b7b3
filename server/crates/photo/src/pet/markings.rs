//! Selects the drawn face markings that agree best with the colored and white fur of a face.

use kurbo::{Affine, Point, Rect, Vec2};

use super::appearance::Species;
use super::coat::{compute_whiteness, find_cluster_means};
use super::landmarks::Landmarks;
use crate::artwork::get_part;
use crate::classifier::select_best;
use crate::curve::is_inside_polygon;
use crate::photo::{Photo, Window};
use crate::raster::Plane;

/// The face is sampled in a square of this many pixels and eye distances.
const FACE_SIDE: usize = 64;
const FACE_EXTENT: f64 = 3.2;

// Lengths are in artwork units.
const EYE_DISTANCE: f64 = 100.0;
/// The compared part of the right half of a face lies in this ellipse, which is all fur.
const COMPARED_BOUNDS: Rect = Rect::new(-84.0, -78.0, 84.0, 56.0);
const SAMPLE_SPACING: f64 = 6.0;
const EYE: Point = Point::new(50.0, 0.0);
const EYE_RADIUS: f64 = 19.0;
const NOSE_RADIUS: f64 = 30.0;
const DOG_NOSE: Point = Point::new(0.0, 60.0);
const CAT_NOSE: Point = Point::new(0.0, 42.0);

/// White fur has at least this whiteness, and colored fur has this much less.
const MINIMUM_WHITENESS: f32 = 48.0;
const MINIMUM_CONTRAST: f32 = 26.0;
/// Added to the agreement of two equal halves, because light from one side darkens the other. It
/// is far less for a face that probably has a patch.
const SYMMETRY_BONUS: f32 = 0.7;
const PATCHED_SYMMETRY_BONUS: f32 = 0.1;

/// A part of `artwork/face-markings.txt`.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Marking {
    pub part: &'static str,
    /// The artwork tags of a face with this marking. With `browless`, it passes where a brow would be.
    pub tags: &'static [&'static str],
}

/// The first marking of each species is its commonest.
const DOG_MARKINGS: [Marking; 8] = [
    Marking::new("dog-marking.narrow-blaze", &["blaze"]),
    Marking::new("dog-marking.wide-blaze", &["blaze"]),
    Marking::new("dog-marking.short-blaze", &["blaze"]),
    Marking::new("dog-marking.patch", &["patched-face"]),
    DOG_RING,
    Marking::new("dog-marking.cap", &["patched-face", "browless"]),
    Marking::new("dog-marking.white-cheeks", &[]),
    Marking::new("dog-marking.widows-peak", &["browless"]),
];
const CAT_MARKINGS: [Marking; 5] = [
    Marking::new("cat-marking.narrow-blaze", &["blaze"]),
    Marking::new("cat-marking.wide-blaze", &["blaze"]),
    Marking::new("cat-marking.white-muzzle", &[]),
    CAT_PATCH,
    Marking::new("cat-marking.cap", &["patched-face", "browless"]),
];
const DOG_RING: Marking = Marking::new("dog-marking.ring", &["patched-face", "browless"]);
const CAT_PATCH: Marking = Marking::new("cat-marking.patch", &["patched-face"]);
/// The face of a tortoiseshell cat, whose two colors are both dark.
pub const SPLIT_FACE: FaceMarkings = [None, Some(CAT_PATCH)];

/// The markings of the left and the right half of a face in the picture.
pub type FaceMarkings = [Option<Marking>; 2];

/// The fur of a two-colored face.
pub struct FaceFur {
    /// Points of the artwork's right half, each with how colored the fur is there on the left and
    /// on the right half, from -1 for white to 1.
    pub samples: Vec<(Point, [f32; 2])>,
}

impl Marking {
    const fn new(part: &'static str, tags: &'static [&'static str]) -> Self {
        Self { part, tags }
    }

    /// Returns whether it meets its mirror image, and so cannot mark one half alone.
    fn is_joined(self) -> bool {
        get_part(self.part).area.iter().any(|point| point.x == 0.0)
    }
}

pub fn list_markings(species: Species) -> &'static [Marking] {
    match species {
        Species::Cat => &CAT_MARKINGS,
        Species::Dog => &DOG_MARKINGS,
    }
}

/// Returns the markings of a face that has a blaze of unknown shape.
pub fn get_usual_blaze(species: Species) -> FaceMarkings {
    [Some(list_markings(species)[0]); 2]
}

impl FaceFur {
    /// Returns `None` unless the face has both white and colored fur.
    pub fn measure(photo: &Photo, species: Species, landmarks: &Landmarks) -> Option<Self> {
        let to_face = Affine::scale(FACE_EXTENT / FACE_SIDE as f64)
            .then_translate((-FACE_EXTENT / 2.0, -FACE_EXTENT / 2.0).into());
        let window = Window {
            to_photo: landmarks.frame * to_face,
            width: FACE_SIDE,
            height: FACE_SIDE,
        };
        let whiteness: Plane = compute_whiteness(&photo.sample(&window).to_lab());
        let nose = match species {
            Species::Cat => CAT_NOSE,
            Species::Dog => DOG_NOSE,
        };
        let nose_shift = landmarks.nose.to_vec2() - nose.to_vec2() / EYE_DISTANCE;
        let sample = |point: Point| {
            let protrusion = (point.y / nose.y).clamp(0.0, 1.0);
            let position = point.to_vec2() / EYE_DISTANCE + nose_shift * protrusion;
            whiteness.sample(to_face.inverse() * position.to_point())
        };
        let samples: Vec<(Point, [f32; 2])> = list_compared_points(nose)
            .map(|point| {
                (
                    point,
                    [-1.0, 1.0].map(|side| sample(Point::new(point.x * side, point.y))),
                )
            })
            .collect();
        let values: Vec<f32> = samples.iter().flat_map(|(_, values)| *values).collect();
        let [colored, white] = find_cluster_means(&values);
        let normalize = |value: f32| {
            ((colored.midpoint(white) - value) / (white - colored) * 2.0).clamp(-1.0, 1.0)
        };
        (white > MINIMUM_WHITENESS && white - colored > MINIMUM_CONTRAST).then(|| Self {
            samples: (samples.into_iter())
                .map(|(point, values)| (point, values.map(normalize)))
                .collect(),
        })
    }

    /// Returns the markings that agree best with the fur. An unmarked half is all white.
    pub fn match_markings(&self, species: Species, may_have_patch: bool) -> FaceMarkings {
        let symmetry_bonus = match may_have_patch {
            true => PATCHED_SYMMETRY_BONUS,
            false => SYMMETRY_BONUS,
        };
        let markings = list_markings(species).iter().copied().map(Some);
        let halves: Vec<(Option<Marking>, [f32; 2])> = (markings.chain([None]))
            .map(|marking| {
                (
                    marking,
                    [0, 1].map(|side| self.measure_agreement(marking, side)),
                )
            })
            .collect();
        let pairs = halves.iter().flat_map(|&(left, [left_agreement, _])| {
            (halves.iter())
                .filter(move |&&(right, _)| can_draw_together([left, right]))
                .map(move |&(right, [_, right_agreement])| {
                    let bonus = symmetry_bonus * f32::from(left == right);
                    ([left, right], left_agreement + right_agreement + bonus)
                })
        });
        select_best(pairs).unwrap_or_default()
    }

    /// Returns how well `marking` describes the half with the index `side`, from -1 to 1.
    fn measure_agreement(&self, marking: Option<Marking>, side: usize) -> f32 {
        let area = marking.map_or(&[][..], |marking| &get_part(marking.part).area);
        let terms = self.samples.iter().map(|&(point, values)| {
            match !area.is_empty() && is_inside_polygon(area, point) {
                true => values[side],
                false => -values[side],
            }
        });
        terms.sum::<f32>() / self.samples.len() as f32
    }
}

/// A blaze needs both of its edges, and two rings would look like glasses.
fn can_draw_together(markings: FaceMarkings) -> bool {
    let [left, right] = markings;
    let are_blazes = markings.map(|half| half.is_some_and(|half| half.tags.contains(&"blaze")));
    match left == right {
        true => left != Some(DOG_RING),
        false => {
            are_blazes[0] == are_blazes[1]
                && !markings.into_iter().flatten().any(Marking::is_joined)
        }
    }
}

/// Returns a grid over the fur of the artwork's right half.
pub fn list_compared_points(nose: Point) -> impl Iterator<Item = Point> {
    let radii = COMPARED_BOUNDS.size() / 2.0;
    let count = (COMPARED_BOUNDS.height() / SAMPLE_SPACING) as u32;
    (0..count * count)
        .map(move |index| {
            let cell = Vec2::new(
                f64::from(index % count) + 0.5,
                f64::from(index / count) + 0.5,
            );
            Point::new(0.0, COMPARED_BOUNDS.y0) + cell * SAMPLE_SPACING
        })
        .filter(move |&point| {
            let offset = point - COMPARED_BOUNDS.center();
            (offset.x / radii.width).hypot(offset.y / radii.height) < 1.0
                && point.distance(EYE) > EYE_RADIUS
                && point.distance(nose) > NOSE_RADIUS
        })
}
