//! A large animal or a vehicle, drawn from artwork. Its edges in a photo are too busy to trace.

use crayonberry_types::{DetailLevel, PhotoOptions};
use kurbo::{Affine, Point};

use super::ObjectDetection;
use crate::artwork::{Coat, Figure, get_part};
use crate::classifier::{Classification, Kind, select_best};
use crate::curve::{compute_bounds, compute_centroid, transform_points};
use crate::framing::{CroppedSides, Framing};
use crate::photo::{Photo, Window};
use crate::sketch::Sketch;
use crate::subject::Subject;

/// This share of a mask's height, from its top, tells which end is the taller one.
const TOP_SHARE: f64 = 0.25;
const LIGHTNESS_WINDOW_SIDE: usize = 96;
/// A train that is darker than this, in Lab lightness, is a steam locomotive.
const STEAM_LOCOMOTIVE_LIGHTNESS: f32 = 30.0;
/// From this probability, the classifier needs no support from the object network.
const CERTAIN_PROBABILITY: f32 = 0.65;
/// From this animal or vehicle score, the object network supports the classifier.
const SUPPORTING_SCORE: f32 = 0.6;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
enum Family {
    Animal,
    Vehicle,
}

/// The artwork of one kind of object. It faces left.
#[derive(Debug, Clone, Copy)]
struct Template {
    kind: Kind,
    part: &'static str,
    family: Family,
    /// The classifier overrates some kinds and underrates others, so each has its own threshold.
    minimum_probability: f32,
}

const fn define_template(
    kind: Kind,
    part: &'static str,
    family: Family,
    minimum_probability: f32,
) -> Template {
    Template {
        kind,
        part,
        family,
        minimum_probability,
    }
}

const TEMPLATES: [Template; 14] = [
    define_template(Kind::Horse, "horse", Family::Animal, 0.2),
    define_template(Kind::Zebra, "zebra", Family::Animal, 0.5),
    define_template(Kind::Elephant, "elephant", Family::Animal, 0.5),
    define_template(Kind::Giraffe, "giraffe", Family::Animal, 0.35),
    define_template(Kind::Sheep, "sheep", Family::Animal, 0.45),
    define_template(Kind::Cow, "cow", Family::Animal, 0.38),
    define_template(Kind::Bird, "bird", Family::Animal, 0.45),
    define_template(Kind::Car, "car", Family::Vehicle, 0.4),
    define_template(Kind::Truck, "truck", Family::Vehicle, 0.25),
    define_template(Kind::Bus, "bus", Family::Vehicle, 0.35),
    define_template(Kind::Train, "train", Family::Vehicle, 0.42),
    define_template(Kind::Airplane, "airplane", Family::Vehicle, 0.5),
    define_template(Kind::Boat, "boat", Family::Vehicle, 0.5),
    define_template(Kind::Motorcycle, "motorcycle", Family::Vehicle, 0.55),
];

/// The pixels of its window are artwork units.
pub struct Illustration {
    pub kind: Kind,
    part: &'static str,
    /// Mirrors the artwork when the object faces right.
    orientation: Affine,
}

impl Illustration {
    /// Returns `None` unless `object` is likely of a kind that has artwork.
    pub fn new(photo: &Photo, object: &ObjectDetection) -> Option<Self> {
        // The object's mask can miss a thin or pale subject, which the whole photo still shows.
        let whole_photo = Classification::new(photo, photo.get_bounds());
        let template = select_template(&object.classification.combine(&whole_photo), object)?;
        if template.family == Family::Animal && object.classification.may_be_person() {
            return None;
        }
        let points = object.list_mask_points();
        let is_steam_locomotive = template.kind == Kind::Train
            && measure_lightness(photo, &points) < STEAM_LOCOMOTIVE_LIGHTNESS;
        // An animal's head is its taller end. Perspective does the same for the front of a train.
        let is_front_taller = template.family == Family::Animal
            || matches!(template.kind, Kind::Bus | Kind::Train | Kind::Motorcycle);
        Some(Self {
            kind: template.kind,
            part: if is_steam_locomotive {
                "steam-locomotive"
            } else {
                template.part
            },
            orientation: match is_left_end_taller(&points) == is_front_taller {
                true => Affine::IDENTITY,
                false => Affine::FLIP_X,
            },
        })
    }

    fn assemble_figure(&self, level: DetailLevel) -> Figure {
        // The fur marks of the artwork are a horse's mane, or else wool and clouds.
        let coat = if self.kind == Kind::Horse {
            Coat::Shaggy
        } else {
            Coat::Curly
        };
        let mut figure = Figure::new(level, coat, &[]);
        figure.add_part(get_part(self.part), |point| self.orientation * point);
        figure
    }
}

fn select_template(classification: &Classification, object: &ObjectDetection) -> Option<Template> {
    select_best(TEMPLATES.into_iter().filter_map(|template| {
        let probability = classification.compute_probability(&[template.kind]);
        let support = match template.family {
            Family::Animal => object.animal_score,
            Family::Vehicle => object.vehicle_score,
        };
        let is_likely = probability > CERTAIN_PROBABILITY
            || support > SUPPORTING_SCORE && probability > template.minimum_probability;
        is_likely.then_some((template, probability / template.minimum_probability))
    }))
}

fn is_left_end_taller(points: &[Point]) -> bool {
    let bounds = compute_bounds(points);
    let is_top = |point: &Point| point.y < bounds.y0 + bounds.height() * TOP_SHARE;
    let top: Vec<Point> = points.iter().copied().filter(is_top).collect();
    compute_centroid(&top).x < bounds.center().x
}

/// Returns the mean Lab lightness at `points`, which are in photo pixels.
fn measure_lightness(photo: &Photo, points: &[Point]) -> f32 {
    let window = Window::from_bounds(photo.get_bounds(), LIGHTNESS_WINDOW_SIDE);
    let [lightness, ..] = photo.sample(&window).to_lab().channels;
    lightness.sample_mean(&transform_points(window.to_photo.inverse(), points))
}

impl Subject for Illustration {
    fn get_window(&self) -> Window {
        let size = self.get_framing().bounds.size();
        Window::from_bounds(size.to_rect(), size.max_side() as usize)
    }

    fn get_framing(&self) -> Framing {
        Framing {
            bounds: self.assemble_figure(DetailLevel::Detailed).compute_bounds(),
            cropped_sides: CroppedSides::default(),
        }
    }

    fn draw(&self, sketch: &mut Sketch, _options: &PhotoOptions) {
        self.assemble_figure(sketch.style.level)
            .draw(sketch, Affine::IDENTITY);
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn every_template_has_artwork() {
        for template in TEMPLATES {
            assert!(!get_part(template.part).is_empty(), "{template:?}");
        }
    }

    #[test]
    fn a_raised_head_marks_the_taller_end() {
        let points = [(0.0, 0.0), (10.0, 50.0), (100.0, 50.0), (100.0, 100.0)].map(Point::from);
        assert!(is_left_end_taller(&points));
    }
}
