//! A land vehicle, drawn from a model of its body in the view that the photo shows.

mod model;
mod projection;

use crayonberry_types::{DetailLevel, PhotoOptions};
use kurbo::{Affine, Rect};

use self::model::get_model;
use self::projection::project_model;
use crate::border::{Motif, draw_motif};
use crate::classifier::{Classification, Kind, Trait, select_best};
use crate::framing::{CroppedSides, Framing};
use crate::layout_network::{Body, VehicleView};
use crate::marks::{Mark, compute_mark_bounds, draw_marks};
use crate::photo::{Photo, Window};
use crate::sketch::Sketch;
use crate::subject::Subject;

/// In a whole photo, these kinds pass for one another.
pub const LAND_VEHICLES: [Kind; 4] = [Kind::Car, Kind::Truck, Kind::Bus, Kind::Train];
/// Each body, its model, the classifier's kind for it, and a weight that offsets the network's bias.
const MODELS: [(Body, &str, Kind, f32); 13] = [
    (Body::Bus, "bus", Kind::Bus, 1.5),
    (Body::DoubleDecker, "double-decker", Kind::Bus, 1.0),
    (Body::HoodedBus, "hooded-bus", Kind::Bus, 2.0),
    (Body::Railcar, "railcar", Kind::Train, 1.2),
    (Body::ExpressTrain, "express-train", Kind::Train, 1.5),
    (
        Body::DieselLocomotive,
        "diesel-locomotive",
        Kind::Train,
        1.0,
    ),
    (Body::SteamLocomotive, "steam-locomotive", Kind::Train, 1.0),
    (Body::BoxTruck, "box-truck", Kind::Truck, 1.0),
    (Body::Van, "van", Kind::Truck, 1.8),
    (Body::PickupTruck, "pickup-truck", Kind::Truck, 0.5),
    (Body::FireEngine, "fire-engine", Kind::Truck, 1.0),
    (Body::HoodedTruck, "hooded-truck", Kind::Truck, 1.5),
    (Body::Car, "car", Kind::Car, 2.0),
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
/// A variant with a higher probability from the classifier gains weight, and one with a lower loses it.
const NEUTRAL_VARIANT_PROBABILITY: f32 = 0.3;
/// At least this share of a fire engine's bounds is red.
const FIRE_ENGINE_RED_SHARE: f32 = 0.05;
/// The yaws of the front, oblique and side views, in radians. Each shows both the front and a side.
const VIEW_YAWS: [f64; 3] = [1.0, 0.72, 0.45];
/// The radius of a cloud, as a share of the vehicle's width.
const CLOUD_RADIUS_SHARE: f64 = 0.085;

/// The pixels of its window are model units.
pub struct Vehicle {
    model_name: &'static str,
    yaw: f64,
    /// Mirrors the model when the vehicle faces right.
    orientation: Affine,
}

fn measure_red_share(photo: &Photo, bounds: Rect) -> f32 {
    let [_, a, b] = photo
        .sample(&Window::from_bounds(bounds, 32))
        .to_lab()
        .channels;
    a.zip_map(&b, |a, b| f32::from(a > 22.0 && a > b))
        .compute_mean()
}

impl Vehicle {
    /// `bounds` hold the vehicle, in photo pixels.
    pub fn new(photo: &Photo, bounds: Rect, classification: &Classification) -> Self {
        let view = VehicleView::new(photo, bounds);
        let is_red = measure_red_share(photo, bounds) > FIRE_ENGINE_RED_SHARE;
        let models = (MODELS.into_iter()).filter(|model| is_red || model.0 != Body::FireEngine);
        let scores = models.map(|(body, name, kind, weight)| {
            let variant = VARIANTS.into_iter().find(|variant| variant.0 == body);
            let variant_weight = variant.map_or(1.0, |(_, variant)| {
                (classification.get_trait_probability(variant) / NEUTRAL_VARIANT_PROBABILITY).sqrt()
            });
            let kind_weight = classification.compute_probability(&[kind]);
            (
                name,
                view.get_body_probability(body) * weight * variant_weight * kind_weight,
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
        for (_, name, ..) in MODELS {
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
