//! Toys. Plush toys of a few species, and groups of them, are drawn from artwork, and any other toy or object
//! keeps its own shape.

mod face;
mod heads;
mod outfit;
mod plush;
mod pupils;
mod species;
mod traced;
mod zones;

use kurbo::Rect;

use self::face::Face;
pub use self::heads::ToyDetection;
use self::plush::PlushToys;
use self::species::{Species, match_colors, match_shape};
use self::traced::TracedToy;
use self::zones::Zones;
use super::ObjectDetection;
use crate::classifier::{Classification, Kind};
use crate::curve::build_ellipse;
use crate::layout_network::Head;
use crate::photo::{Photo, Window};
use crate::raster::{ColorImage, Mask};
use crate::subject::Subject;
use crate::subject_mask::{ColorWeights, refine_mask};

const WINDOW_SIDE: usize = 500;
/// The networks miss thin arms and legs, so color may overrule their surest background.
const LOWEST_LOGIT: f32 = -1.8;
/// Neither network may overrule the other with more than this.
const MAXIMUM_LOGIT: f32 = 2.8;
/// A toy has a few colors of its own.
const COLOR_WEIGHTS: ColorWeights = ColorWeights {
    subject: 1.2,
    background: 1.1,
};
/// The weight of the layout network's mask against the object network's. It reaches every limb,
/// but spills into the background.
const LAYOUT_MASK_WEIGHT: f32 = 0.38;
const LAYOUT_MASK_BIAS: f32 = 0.5;
/// Several heads are a group of plush toys from these mean log odds of a teddy bear, or from
/// this probability of a plush toy. Otherwise the second head is a tail or a fin.
const GROUP_BEAR_LOG_ODDS: f32 = 0.5;
const CLEAR_PLUSH_PROBABILITY: f32 = 0.65;
/// With that probability, a lone toy with these log odds is a teddy bear without a look at its silhouette.
const CLEAR_BEAR_LOG_ODDS: f32 = 7.0;
/// From this probability, a plush toy that hides its face is drawn as a teddy bear, not left blank.
const FACELESS_PLUSH_PROBABILITY: f32 = 0.35;
/// From this probability of a furry kind, a toy is a plush one.
const PLUSH_PROBABILITY: f32 = 0.42;
/// From the side or from behind, a plush toy passes for any of these.
const FURRY_KINDS: [Kind; 9] = [
    Kind::Plush,
    Kind::Cat,
    Kind::Dog,
    Kind::Bear,
    Kind::Sheep,
    Kind::Cow,
    Kind::Horse,
    Kind::Elephant,
    Kind::Giraffe,
];
/// A toy beside people is searched with this margin, as a share of the longer side of its box.
const COMPANION_MARGIN_SHARE: f64 = 0.1;

/// The pixels around an object, and which of them show it.
struct Silhouette {
    window: Window,
    lab: ColorImage,
    mask: Mask,
}

/// Returns `None` when nothing remains of the object's mask.
fn find_silhouette(
    photo: &Photo,
    toys: &ToyDetection,
    object: &ObjectDetection,
) -> Option<Silhouette> {
    // A square window has room for the outstretched arms that the networks miss.
    let bounds = toys
        .locate_toy(photo)
        .map_or(object.bounds, |bounds| bounds.union(object.bounds));
    let side = bounds.size().max_side() * 1.05;
    let square = Rect::from_center_size(bounds.center(), (side, side));
    let window = Window::from_bounds(square.intersect(photo.get_bounds()), WINDOW_SIDE);
    let lab = photo.sample(&window).to_lab();
    let logits = (object.project_mask(photo, &window)).zip_map(
        &toys.project_mask(&window),
        |tight, wide| {
            (tight.max(-MAXIMUM_LOGIT) * (1.0 - LAYOUT_MASK_WEIGHT)
                + (wide - LAYOUT_MASK_BIAS).min(MAXIMUM_LOGIT) * LAYOUT_MASK_WEIGHT)
                .max(LOWEST_LOGIT)
        },
    );
    let mask = refine_mask(&logits, &lab, COLOR_WEIGHTS)
        .close(2.0)
        .open(2.5);
    let mask = mask.retain_large_components(1.0);
    let mask = mask.fill_holes(mask.measure_area() / 12);
    mask.find_bounding_box()?;
    Some(Silhouette { window, lab, mask })
}

/// Returns `None` when no object is found.
pub fn analyze_toys(
    photo: &Photo,
    mut toys: ToyDetection,
    object: Option<&ObjectDetection>,
    classification: &Classification,
) -> Option<Box<dyn Subject>> {
    let is_plush = classification.compute_probability(&FURRY_KINDS) > PLUSH_PROBABILITY;
    let plush_probability = classification.compute_probability(&[Kind::Plush]);
    let is_clear_bear = toys.compute_bear_log_odds() > CLEAR_BEAR_LOG_ODDS
        && plush_probability > CLEAR_PLUSH_PROBABILITY;
    if is_clear_bear && toys.heads.len() == 1 {
        return Some(Box::new(PlushToys::new(photo, &toys, None)));
    }
    let is_group = toys.heads.len() > 1
        && (toys.compute_bear_log_odds() > GROUP_BEAR_LOG_ODDS
            || plush_probability > CLEAR_PLUSH_PROBABILITY);
    if is_plush && (is_group || object.is_none() && !toys.heads.is_empty()) {
        return Some(Box::new(PlushToys::new(
            photo,
            &toys.search_closely(photo),
            None,
        )));
    }
    if toys.heads.is_empty() && plush_probability > FACELESS_PLUSH_PROBABILITY {
        toys.assume_head(object?.bounds);
        return Some(Box::new(PlushToys::new(photo, &toys, Some(Species::Bear))));
    }
    toys.heads.truncate(1);
    let silhouette = find_silhouette(photo, &toys, object?)?;
    let face = toys.heads.first().map(|head| Face::new(photo, head));
    let species = face.and_then(|face| {
        let zones = Zones {
            photo,
            toys: &toys,
            head: &face.head,
        };
        let by_colors = match_colors(&zones, &face).filter(|_| is_plush || face.has_beak);
        by_colors.or_else(|| {
            match_shape(&silhouette, &zones, &face, plush_probability).filter(|_| is_plush)
        })
    });
    Some(match species {
        Some(_) => Box::new(PlushToys::new(photo, &toys, species)),
        None => Box::new(TracedToy::new(&silhouette, face.filter(|_| is_plush))),
    })
}

/// Analyzes the figurine whose painted face has `face_bounds`, in photo pixels. One with a beak is
/// a rubber duck, and any other is traced. Returns `None` when no object is found.
pub fn analyze_figurine(photo: &Photo, face_bounds: Rect) -> Option<Box<dyn Subject>> {
    let head = Head {
        center: face_bounds.center(),
        width: face_bounds.size().max_side(),
        score: 0.0,
        bear_log_odds: 0.0,
    };
    let face = Face::new(photo, &head);
    let mut toys = ToyDetection::new(photo, photo.get_bounds());
    toys.heads = vec![head];
    if face.has_beak {
        return Some(Box::new(PlushToys::new(photo, &toys, Some(Species::Duck))));
    }
    let mut silhouette = find_silhouette(photo, &toys, &ObjectDetection::new(photo)?)?;
    // The mask follows the colors of the body, and can omit the face.
    let bounds = (silhouette.window.to_photo.inverse()).transform_rect_bbox(face_bounds);
    let face_outline = build_ellipse(bounds.center(), bounds.width() / 2.0, bounds.height() / 2.0);
    silhouette.mask.fill_polygon(&face_outline);
    silhouette.mask = silhouette.mask.retain_large_components(1.0);
    Some(Box::new(TracedToy::new(&silhouette, Some(face))))
}

/// Analyzes the plush toy in `bounds`, which are in photo pixels. Returns `None` without a head.
pub fn analyze_companion_toy(photo: &Photo, bounds: Rect) -> Option<Box<dyn Subject>> {
    let mut toys = ToyDetection::new(
        photo,
        bounds.inset(bounds.size().max_side() * COMPANION_MARGIN_SHARE),
    );
    toys.heads.truncate(1);
    (!toys.heads.is_empty())
        .then(|| Box::new(PlushToys::new(photo, &toys, None)) as Box<dyn Subject>)
}
