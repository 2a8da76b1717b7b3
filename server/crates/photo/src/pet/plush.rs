//! The traits of a stuffed animal, which has no breed.

use kurbo::Rect;

use super::appearance::{Build, Ears, Pose, Posture, select_tags};
use super::detect::HeadDetection;
use super::ears::EarMeasurement;
use super::posture::BodyExtent;
use crate::artwork::Coat;
use crate::photo::{Photo, Window};
use crate::raster::{ColorImage, compute_percentile};

/// A rabbit's ears are at least this many face diameters long.
const RABBIT_EAR_LENGTH: f64 = 0.95;

/// The distance from the center of the artwork's head to its feet, in head sizes.
const USUAL_DROP: f64 = 1.7;
const BODY_SIZE_RANGE: (f64, f64) = (0.86, 1.08);
/// A toy stands when its body reaches this many times farther down than sideways.
const STANDING_DROP_RATIO: f64 = 2.2;

// Zones of a toy, in head sizes from the center of its head.
const FUR_ZONE: Rect = Rect::new(-0.36, -0.25, 0.36, 0.15);
const NECK_ZONE: Rect = Rect::new(-0.32, 0.42, 0.32, 0.75);
const CHEST_ZONE: Rect = Rect::new(-0.4, 0.7, 0.4, 1.15);
const ZONE_SIDE: usize = 20;
/// Cloth differs from fur by this Lab distance, in which lightness counts less, because of shadows.
const CLOTH_DISTANCE: f32 = 22.0;
const LIGHTNESS_WEIGHT: f32 = 0.45;
/// The shares of their zones that a shirt and a bow cover.
const SHIRT_SHARE: f32 = 0.55;
const BOW_SHARE: f32 = 0.22;

const PLUSH_BUILD: Build = Build {
    skull: "skull.plush",
    muzzle: "muzzle.plush",
    hanging_ears: "ears.none",
    upright_ears: "ears.round",
    tail: "",
    coat: Coat::Smooth,
    body_size: 1.0,
    girth: 1.0,
    leg_length: 1.0,
    muzzle_length: 1.0,
    upright_ear_share: 1.0,
};

/// Returns the build and the pose of a toy whose body covers `body`.
pub fn fit_plush_body(body: BodyExtent) -> (Build, Pose) {
    let drop = body.bounds.y1;
    let is_standing = drop > USUAL_DROP && drop > body.get_reach() * STANDING_DROP_RATIO;
    let build = Build {
        body_size: (drop / USUAL_DROP).clamp(BODY_SIZE_RANGE.0, BODY_SIZE_RANGE.1),
        ..PLUSH_BUILD
    };
    let pose = Pose {
        posture: if is_standing {
            Posture::StandingFront
        } else {
            Posture::SittingFront
        },
        rear_side: 1.0,
        trunk_length: 0.0,
    };
    (build, pose)
}

/// A toy with `has_eye_rings` is a panda when it has ears, and a sloth when it has none.
pub fn select_plush_ears(measurement: EarMeasurement, has_eye_rings: bool) -> Ears {
    let is_long = (measurement.length).is_some_and(|length| length > RABBIT_EAR_LENGTH);
    let is_upright = measurement.upright_log_odds > 0.0;
    let part = match (is_long, is_upright) {
        (true, true) => "ears.rabbit",
        _ if has_eye_rings && !is_upright => "ears.none",
        _ => PLUSH_BUILD.upright_ears,
    };
    Ears {
        part,
        is_hanging: false,
        size: 1.0,
    }
}

/// Returns the artwork tags of what a toy wears.
pub fn list_outfit_tags(photo: &Photo, head: &HeadDetection) -> Vec<&'static str> {
    let [fur, neck, chest] = [FUR_ZONE, NECK_ZONE, CHEST_ZONE].map(|zone| {
        let bounds = zone.scale_from_origin(head.get_size()) + head.get_center().to_vec2();
        photo
            .sample(&Window::from_bounds(bounds, ZONE_SIDE))
            .to_lab()
    });
    let fur_color = fur
        .channels
        .map(|channel| compute_percentile(channel.values, 0.5));
    let has_shirt = measure_cloth_share(&chest, fur_color) > SHIRT_SHARE;
    select_tags([
        ("shirt", has_shirt),
        (
            "bow",
            !has_shirt && measure_cloth_share(&neck, fur_color) > BOW_SHARE,
        ),
    ])
}

/// Returns the share of `lab` that differs clearly from `fur_color`.
fn measure_cloth_share(lab: &ColorImage, fur_color: [f32; 3]) -> f32 {
    let pixel_count = lab.width() * lab.height();
    let cloth = (0..pixel_count).filter(|&index| {
        let color = lab.get_color(index);
        let [lightness, a, b] = std::array::from_fn(|axis| color[axis] - fur_color[axis]);
        (lightness * LIGHTNESS_WEIGHT).hypot(a.hypot(b)) > CLOTH_DISTANCE
    });
    cloth.count() as f32 / pixel_count as f32
}
