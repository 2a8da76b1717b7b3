//! A large animal, an aircraft, a boat or a two-wheeler, drawn from artwork.
//! Its edges in a photo are too busy to trace.

use crayonberry_types::{DetailLevel, PhotoOptions};
use kurbo::{Affine, Point};

use crate::artwork::{Coat, Figure, get_part};
use crate::classifier::{Classification, Kind, Trait, select_best};
use crate::curve::{compute_bounds, compute_centroid};
use crate::framing::{CroppedSides, Framing};
use crate::layout_network::{Body, VehicleView};
use crate::photo::Window;
use crate::sketch::Sketch;
use crate::subject::Subject;

/// This share of a mask's height, from its top, tells which end is the taller one.
const TOP_SHARE: f64 = 0.25;
const VARIANT_PROBABILITY: f32 = 0.5;
/// The second animal of a herd has this relative size, and stands under the head of the first.
const COMPANION_SCALE: f64 = 0.62;
/// The share of the first animal's length that the two overlap.
const COMPANION_OVERLAP: f64 = 0.24;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
enum Family {
    /// An animal that is drawn with a second one when the photo shows a herd.
    Grazer,
    Animal,
    /// A vehicle whose front looks taller than its rear, if only by perspective.
    TallFronted,
    LowFronted,
}

/// The artwork of one kind of object. It faces left.
#[derive(Debug, Clone, Copy)]
struct Template {
    kind: Kind,
    part: &'static str,
    family: Family,
    /// The parts that replace `part` when the object has their trait.
    variants: &'static [(Trait, &'static str)],
}

const fn define_template(kind: Kind, part: &'static str, family: Family) -> Template {
    Template {
        kind,
        part,
        family,
        variants: &[],
    }
}

impl Template {
    const fn with_variants(self, variants: &'static [(Trait, &'static str)]) -> Self {
        Self { variants, ..self }
    }
}

const TEMPLATES: [Template; 11] = [
    define_template(Kind::Horse, "horse", Family::Grazer),
    define_template(Kind::Zebra, "zebra", Family::Grazer),
    define_template(Kind::Elephant, "elephant", Family::Grazer),
    define_template(Kind::Giraffe, "giraffe", Family::Animal),
    define_template(Kind::Sheep, "sheep", Family::Grazer),
    define_template(Kind::Cow, "cow", Family::Grazer),
    define_template(Kind::Bear, "bear", Family::Animal),
    define_template(Kind::Bird, "bird", Family::Animal).with_variants(&[
        (Trait::Duck, "duck"),
        (Trait::Parrot, "parrot"),
        (Trait::Heron, "heron"),
    ]),
    define_template(Kind::Boat, "boat", Family::LowFronted)
        .with_variants(&[(Trait::Sailboat, "sailboat")]),
    define_template(Kind::Motorcycle, "motorcycle", Family::TallFronted)
        .with_variants(&[(Trait::Scooter, "scooter")]),
    define_template(Kind::Bicycle, "bicycle", Family::TallFronted),
];

/// The network learned from very few fighter jets.
const FIGHTER_JET_WEIGHT: f32 = 9.0;
const AIRCRAFT: [(Body, &str); 3] = [
    (Body::Airliner, "airplane"),
    (Body::PropellerPlane, "propeller-plane"),
    (Body::FighterJet, "fighter-jet"),
];

/// Returns the kinds that `Illustration::new` has artwork for.
pub fn list_template_kinds() -> impl Iterator<Item = Kind> {
    TEMPLATES.into_iter().map(|template| template.kind)
}

/// The pixels of its window are artwork units.
pub struct Illustration {
    part: &'static str,
    /// The fur marks of the artwork are a mane, or else wool and clouds.
    coat: Coat,
    /// Mirrors the artwork when the object faces right.
    orientation: Affine,
    has_companion: bool,
}

impl Illustration {
    /// Returns `None` when `kind` has no artwork. `mask_points` are the object's pixels.
    pub fn new(
        kind: Kind,
        classification: &Classification,
        mask_points: &[Point],
        are_several: bool,
    ) -> Option<Self> {
        let template = (TEMPLATES.into_iter()).find(|template| template.kind == kind)?;
        let variants = (template.variants.iter())
            .map(|&(variant, part)| (part, classification.get_trait_probability(variant)))
            .filter(|&(_, probability)| probability > VARIANT_PROBABILITY);
        let is_front_taller = template.family != Family::LowFronted;
        // Only a sail makes a boat taller than it is long.
        let size = compute_bounds(mask_points).size();
        let usual_part = match kind == Kind::Boat && size.height > size.width {
            true => "sailboat",
            false => template.part,
        };
        Some(Self {
            part: select_best(variants).unwrap_or(usual_part),
            coat: match kind {
                Kind::Horse | Kind::Bear => Coat::Shaggy,
                _ => Coat::Curly,
            },
            orientation: match is_left_end_taller(mask_points) == is_front_taller {
                true => Affine::IDENTITY,
                false => Affine::FLIP_X,
            },
            has_companion: are_several && template.family == Family::Grazer,
        })
    }

    pub fn from_aircraft(classification: &Classification, view: &VehicleView) -> Self {
        let propeller_probability = classification.get_trait_probability(Trait::PropellerPlane);
        let scores = AIRCRAFT.map(|(body, part)| {
            let weight = match body {
                Body::PropellerPlane => propeller_probability,
                Body::FighterJet => (1.0 - propeller_probability) * FIGHTER_JET_WEIGHT,
                _ => 1.0 - propeller_probability,
            };
            (part, view.get_body_probability(body) * weight.sqrt())
        });
        Self {
            part: select_best(scores).unwrap_or(AIRCRAFT[0].1),
            coat: Coat::Curly,
            orientation: view.get_orientation(),
            has_companion: false,
        }
    }

    /// Returns the level and the placement of each figure, from back to front.
    fn list_figures(&self, level: DetailLevel) -> Vec<(DetailLevel, Affine)> {
        let bounds = self.assemble_figure(DetailLevel::Detailed).compute_bounds();
        let placement = Affine::translate((-bounds.x1, -bounds.y1))
            .then_scale(COMPANION_SCALE)
            .then_translate((bounds.x0 + bounds.width() * COMPANION_OVERLAP, bounds.y1).into());
        let companion_level = match level {
            DetailLevel::Detailed => DetailLevel::Medium,
            DetailLevel::Medium | DetailLevel::Simple => DetailLevel::Simple,
        };
        let companion =
            (self.has_companion).then_some((companion_level, self.orientation * placement));
        companion
            .into_iter()
            .chain([(level, self.orientation)])
            .collect()
    }

    fn assemble_figure(&self, level: DetailLevel) -> Figure {
        let tags = Vec::from_iter(self.has_companion.then_some("herd"));
        let mut figure = Figure::new(level, self.coat, &tags);
        figure.add_part(get_part(self.part), |point| point);
        figure
    }
}

fn is_left_end_taller(points: &[Point]) -> bool {
    let bounds = compute_bounds(points);
    let is_top = |point: &Point| point.y < bounds.y0 + bounds.height() * TOP_SHARE;
    let top: Vec<Point> = points.iter().copied().filter(is_top).collect();
    compute_centroid(&top).x < bounds.center().x
}

impl Subject for Illustration {
    fn get_window(&self) -> Window {
        Window::from_unit_bounds(self.get_framing().bounds)
    }

    fn get_framing(&self) -> Framing {
        let bounds = self.assemble_figure(DetailLevel::Detailed).compute_bounds();
        let placed_bounds = (self.list_figures(DetailLevel::Detailed).into_iter())
            .map(|(_, placement)| placement.transform_rect_bbox(bounds));
        Framing {
            bounds: (placed_bounds.reduce(|bounds, next| bounds.union(next))).unwrap_or(bounds),
            cropped_sides: CroppedSides::default(),
        }
    }

    fn draw(&self, sketch: &mut Sketch, _options: &PhotoOptions) {
        for (level, placement) in self.list_figures(sketch.style.level) {
            self.assemble_figure(level).draw(sketch, placement);
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn every_template_and_variant_has_artwork() {
        for template in TEMPLATES {
            let variant_parts = template.variants.iter().map(|&(_, part)| part);
            for part in variant_parts.chain([template.part]) {
                assert!(!get_part(part).is_empty(), "part {part}");
            }
        }
    }

    #[test]
    fn every_aircraft_has_artwork() {
        assert!(AIRCRAFT.iter().all(|(_, part)| !get_part(part).is_empty()));
    }

    #[test]
    fn a_raised_head_marks_the_taller_end() {
        let points = [(0.0, 0.0), (10.0, 50.0), (100.0, 50.0), (100.0, 100.0)].map(Point::from);
        assert!(is_left_end_taller(&points));
    }

    #[test]
    fn a_companion_stands_before_the_first_animal_on_the_same_ground() {
        let herd = Illustration {
            part: "zebra",
            coat: Coat::Curly,
            orientation: Affine::IDENTITY,
            has_companion: true,
        };
        let first = herd.assemble_figure(DetailLevel::Detailed).compute_bounds();
        let second = herd.list_figures(DetailLevel::Medium)[0]
            .1
            .transform_rect_bbox(first);
        assert!(second.x0 < first.x0 && (second.y1 - first.y1).abs() < 1e-6);
    }
}
