//! A land vehicle, drawn from a model of its body in the view that the photo shows.

mod model;
mod projection;

use crayonberry_types::{DetailLevel, PhotoOptions};
use kurbo::{Affine, Rect};

use self::model::get_model;
use self::projection::project_model;
use crate::border::{Motif, draw_motif};
use crate::classifier::{Classification, Kind, Trait, compute_log_odds, select_best};
use crate::framing::{CroppedSides, Framing};
use crate::layout_network::{Body, VehicleView};
use crate::marks::{Mark, compute_mark_bounds, draw_marks};
use crate::photo::Window;
use crate::sketch::Sketch;
use crate::subject::Subject;

/// In a whole photo, these kinds pass for one another.
pub const LAND_VEHICLES: [Kind; 4] = [Kind::Car, Kind::Truck, Kind::Bus, Kind::Train];
/// Each body, its model, and the kinds that the classifier gives it.
const MODELS: [(Body, &str, &[Kind]); 13] = [
    (Body::Bus, "bus", &[Kind::Bus]),
    (Body::DoubleDecker, "double-decker", &[Kind::Bus]),
    (Body::HoodedBus, "hooded-bus", &[Kind::Bus]),
    (Body::Railcar, "railcar", &[Kind::Train]),
    (Body::ExpressTrain, "express-train", &[Kind::Train]),
    (Body::DieselLocomotive, "diesel-locomotive", &[Kind::Train]),
    (Body::SteamLocomotive, "steam-locomotive", &[Kind::Train]),
    (Body::BoxTruck, "box-truck", &[Kind::Truck]),
    (Body::Van, "van", &[Kind::Truck]),
    (Body::PickupTruck, "pickup-truck", &[Kind::Truck, Kind::Car]),
    (Body::FireEngine, "fire-engine", &[Kind::Truck]),
    (Body::HoodedTruck, "hooded-truck", &[Kind::Truck]),
    (Body::Car, "car", &[Kind::Car]),
];
/// The bodies that the classifier knows too.
const VARIANTS: [(Body, Trait); 6] = [
    (Body::DoubleDecker, Trait::DoubleDecker),
    (Body::HoodedBus, Trait::SchoolBus),
    (Body::SteamLocomotive, Trait::SteamLocomotive),
    (Body::PickupTruck, Trait::PickupTruck),
    (Body::FireEngine, Trait::FireEngine),
    (Body::HoodedTruck, Trait::DumpTruck),
];
/// The weight of the classifier's log odds of a variant, and the log odds that are neutral.
const VARIANT_WEIGHT: f32 = 0.6;
const NEUTRAL_VARIANT_LOG_ODDS: f32 = -1.2;
/// The yaws of the front, oblique and side views, in radians. Each shows both the front and a side.
const VIEW_YAWS: [f64; 3] = [1.0, 0.72, 0.45];
/// The exponent of the classifier's probability of a kind, against the probability of a body.
const KIND_EXPONENT: f32 = 1.1;
/// The radius of a cloud, as a share of the vehicle's width.
const CLOUD_RADIUS_SHARE: f64 = 0.085;

/// The pixels of its window are model units.
pub struct Vehicle {
    model_name: &'static str,
    yaw: f64,
    /// Mirrors the model when the vehicle faces right.
    orientation: Affine,
}

impl Vehicle {
    pub fn new(classification: &Classification, view: &VehicleView) -> Self {
        let scores = MODELS.map(|(body, name, kinds)| {
            let kind_weight = (classification.compute_probability(kinds)).powf(KIND_EXPONENT);
            let variant = VARIANTS.into_iter().find(|variant| variant.0 == body);
            let evidence = variant.map_or(0.0, |(_, variant)| {
                compute_log_odds(classification.get_trait_probability(variant))
                    - NEUTRAL_VARIANT_LOG_ODDS
            });
            (
                name,
                view.get_body_probability(body) * kind_weight * (evidence * VARIANT_WEIGHT).exp(),
            )
        });
        let yaws = view.view_probabilities.iter().zip(VIEW_YAWS);
        Self {
            model_name: select_best(scores).unwrap_or("car"),
            yaw: yaws.map(|(&weight, yaw)| f64::from(weight) * yaw).sum(),
            orientation: view.get_orientation(),
        }
    }

    fn list_marks(&self, level: DetailLevel) -> Vec<Mark> {
        project_model(get_model(self.model_name), self.yaw, level)
    }

    /// Returns the bounds of the cloud above the far end, where perspective leaves room.
    fn locate_cloud(bounds: Rect) -> Rect {
        let radius = bounds.width() * CLOUD_RADIUS_SHARE;
        let center = (bounds.x1 - radius * 1.2, bounds.y0 - radius * 0.55);
        Rect::from_center_size(center, (radius * 2.0, radius * 1.3))
    }
}

impl Subject for Vehicle {
    fn get_window(&self) -> Window {
        Window::from_unit_bounds(self.get_framing().bounds)
    }

    fn get_framing(&self) -> Framing {
        let bounds = compute_mark_bounds(&self.list_marks(DetailLevel::Detailed));
        Framing {
            bounds: (self.orientation)
                .transform_rect_bbox(bounds.union(Self::locate_cloud(bounds))),
            cropped_sides: CroppedSides::default(),
        }
    }

    fn draw(&self, sketch: &mut Sketch, _options: &PhotoOptions) {
        let cloud =
            Self::locate_cloud(compute_mark_bounds(&self.list_marks(DetailLevel::Detailed)));
        let placement = Affine::scale(cloud.width() / 2.0).then_translate(cloud.center().to_vec2());
        draw_motif(sketch, Motif::Cloud, self.orientation * placement);
        draw_marks(
            sketch,
            &self.list_marks(sketch.style.level),
            self.orientation,
        );
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn measure_model(name: &str, yaw: f64) -> Rect {
        compute_mark_bounds(&project_model(get_model(name), yaw, DetailLevel::Detailed))
    }

    #[test]
    fn every_model_has_a_plausible_size_in_every_view() {
        for (_, name, _) in MODELS {
            for yaw in VIEW_YAWS {
                let size = measure_model(name, yaw).size();
                assert!(
                    size.min_side() > 250.0 && size.max_side() < 1500.0,
                    "{name}: {size}"
                );
            }
        }
    }

    #[test]
    fn a_bus_is_narrower_from_the_front_than_from_the_side() {
        let [front, _, side] = VIEW_YAWS.map(|yaw| measure_model("bus", yaw).width());
        assert!(front < side * 0.85, "front {front}, side {side}");
    }
}
