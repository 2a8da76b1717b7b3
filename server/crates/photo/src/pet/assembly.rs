//! Deforms the artwork to a pet's appearance. Lengths are in artwork units.

use crayonberry_types::DetailLevel;
use kurbo::{Affine, Point};

use super::appearance::{Appearance, Posture, Species, select_tags};
use crate::artwork::{Coat, Figure, get_part};

/// The head tilts about this point, and the body is scaled about it.
const NECK: Point = Point::new(0.0, 70.0);
/// The base of the right ear.
const EAR_ROOT: Point = Point::new(72.0, -70.0);
/// The y of a dog's chin.
const CHIN_HEIGHT: f64 = 138.0;
/// An open mouth lowers the chin by this much.
const OPEN_MOUTH_DROP: f64 = 14.0;
/// So does a beard.
const BEARD_DROP: f64 = 24.0;
/// A lower collar lies on wider shoulders: its relative width grows by this much per unit.
const NECK_WIDENING: f64 = 0.005;
/// The jaw of a head in profile is this much higher than the chin.
const PROFILE_COLLAR_LIFT: f64 = 10.0;
/// A cat's chin is higher than a dog's, so its body moves up by this much.
const CAT_BODY_LIFT: f64 = 26.0;
/// The change of the trunk's length at a `trunk_length` of 1, as a share of the stretch band.
const TRUNK_STRETCH_SHARE: f64 = 0.36;
/// The sideways shifts at a yaw of 1: of the eyes, and further of a dog's and of a cat's nose.
const FACE_SHIFT: f64 = 28.0;
const DOG_MUZZLE_SHIFT: f64 = 30.0;
const CAT_MUZZLE_SHIFT: f64 = 6.0;
/// At a yaw of 1, the near ear moves this far inward, and the far one narrows by this share.
const NEAR_EAR_SHIFT: f64 = 12.0;
const FAR_EAR_NARROWING: f64 = 0.08;
/// A cat that sits facing the viewer has a body of this relative size, so that its face is large.
const SEATED_CAT_SCALE: f64 = 0.86;
/// Shorter legs would flatten the haunches.
const MINIMUM_SEATED_LEG_LENGTH: f64 = 0.55;
const HIDDEN_EAR_YAW: f64 = 0.3;
const EYE_OFFSET: f64 = 50.0;
const FACE_RADIUS: f64 = 125.0;
/// The distance from the eyes to the top of a dog's nose.
const BRIDGE_LENGTH: f64 = 44.0;
/// The fluffy coat of a spitz or a Persian is so full that it gets the tufts of a shaggy one.
const FULL_COATED_SKULLS: [&str; 2] = ["skull.ruff", "skull.cat-round"];
/// The dog muzzles that are drawn in profile, from this `muzzle_length`. Others turn to the viewer.
const PROFILE_MUZZLES: [&str; 2] = ["muzzle.square", "muzzle.pointed"];
const MINIMUM_PROFILE_MUZZLE_LENGTH: f64 = 1.14;
/// The x at which the profile's muzzle starts, and the `muzzle_length` that it has.
const PROFILE_MUZZLE_START: f64 = -100.0;
const PROFILE_MUZZLE_LENGTH: f64 = 1.3;
/// From the side, a hanging ear shows its whole width.
const PROFILE_EAR_WIDENING: f64 = 1.4;

pub fn assemble_pet(appearance: &Appearance, level: DetailLevel) -> Figure {
    let mut tags = appearance.tags.clone();
    if level == DetailLevel::Detailed {
        tags.extend(list_decoration_tags(appearance));
    }
    let coat = match appearance.build.coat {
        Coat::Fluffy if FULL_COATED_SKULLS.contains(&appearance.build.skull) => Coat::Shaggy,
        coat => coat,
    };
    let mut figure = Figure::new(level, coat, &tags);
    figure.patches.clone_from(&appearance.patches);
    add_body(&mut figure, appearance);
    match is_drawn_in_profile(appearance) {
        true => add_profile_head(&mut figure, appearance),
        false => add_head(&mut figure, appearance),
    }
    figure
}

fn is_drawn_in_profile(appearance: &Appearance) -> bool {
    let build = appearance.build;
    let has_profile_artwork = appearance.species == Species::Cat
        || PROFILE_MUZZLES.contains(&build.muzzle)
            && build.muzzle_length > MINIMUM_PROFILE_MUZZLE_LENGTH;
    appearance.gaze.is_profile && appearance.pose.posture != Posture::Curled && has_profile_artwork
}

/// Returns the tags of the accessories that give the detailed level more to color.
fn list_decoration_tags(appearance: &Appearance) -> Vec<&'static str> {
    let has_tag = |tag| appearance.tags.contains(&tag);
    let is_neck_bare = !has_tag("collar") && !has_tag("ruff");
    let has_bandana = is_neck_bare
        && appearance.species == Species::Dog
        && appearance.get_neck_part_name() == "neck.front"
        && !has_tag("bib");
    select_tags([
        ("toy", true),
        ("bandana", has_bandana),
        ("collar", is_neck_bare && !has_bandana),
    ])
}

fn add_body(figure: &mut Figure, appearance: &Appearance) {
    let (build, pose) = (appearance.build, appearance.pose);
    let body = get_part(appearance.get_body_part_name());
    let lift = match (appearance.species, pose.posture) {
        (Species::Dog, _) => 0.0,
        (Species::Cat, Posture::Curled) => CAT_BODY_LIFT / 2.0,
        (Species::Cat, _) => CAT_BODY_LIFT,
    };
    let size = match (appearance.species, pose.posture) {
        (_, Posture::Bust | Posture::Curled) => 1.0,
        (Species::Cat, Posture::SittingFront) => build.body_size * SEATED_CAT_SCALE,
        _ => build.body_size,
    };
    let placement = Affine::translate((NECK.x, NECK.y - lift))
        * Affine::scale_non_uniform(size * build.girth * pose.rear_side, size)
        * Affine::translate(-NECK.to_vec2());
    let leg_length = match pose.posture {
        Posture::SittingFront | Posture::Sitting => build.leg_length.max(MINIMUM_SEATED_LEG_LENGTH),
        _ => build.leg_length,
    };
    let band = body.find_guide("stretch");
    let stretch = |point: Point| {
        band.map_or(point, |[start, end]| {
            let trunk_change = (end.x - start.x) * TRUNK_STRETCH_SHARE * pose.trunk_length;
            let leg_change = (end.y - start.y) * (leg_length - 1.0);
            let leg_progress = ((point.y - start.y) / (end.y - start.y)).clamp(0.0, 1.0);
            point
                + (
                    trunk_change * compute_smoothstep(start.x, end.x, point.x),
                    leg_change * leg_progress,
                )
        })
    };
    if let Some([root, axis]) = body.find_guide("tail") {
        let tail_placement = placement
            * Affine::translate(stretch(root).to_vec2())
            * Affine::rotate((axis - root).atan2());
        figure.add_part(get_part(build.tail), |point| tail_placement * point);
    }
    figure.add_part(body, |point| placement * stretch(point));
    add_neck(figure, appearance, size, lift);
    if let Some([floor, _]) = body.find_guide("plaything") {
        let position = (placement * stretch(floor)).to_vec2();
        figure.add_part(get_part("plaything"), |point| point + position);
    }
}

/// A collar lies below the chin, however small the body and however long the muzzle is.
/// `size` and `lift` are those of the body.
fn add_neck(figure: &mut Figure, appearance: &Appearance, size: f64, lift: f64) {
    let (build, pose) = (appearance.build, appearance.pose);
    let chin_drop = match is_drawn_in_profile(appearance) {
        true => -PROFILE_COLLAR_LIFT,
        false => {
            let is_mouth_open = appearance.tags.contains(&"open-mouth");
            BRIDGE_LENGTH * (build.muzzle_length - 1.0).max(0.0) * 0.6
                + OPEN_MOUTH_DROP * f64::from(is_mouth_open)
                + BEARD_DROP * f64::from(build.is_bearded() && build.coat != Coat::Curly)
        }
    };
    let neck_width = size * build.girth + chin_drop.max(0.0) * NECK_WIDENING;
    let neck_placement = Affine::translate((0.0, -CHIN_HEIGHT))
        .then_scale_non_uniform(neck_width * pose.rear_side, size)
        .then_translate((0.0, CHIN_HEIGHT + chin_drop - lift).into());
    figure.add_part(get_part(appearance.get_neck_part_name()), |point| {
        neck_placement * point
    });
}

fn add_head(figure: &mut Figure, appearance: &Appearance) {
    let Appearance {
        build, ears, gaze, ..
    } = *appearance;
    let (face, eyes, muzzle_shift) = match appearance.species {
        Species::Cat => ("cat-face", "cat-eyes", CAT_MUZZLE_SHIFT),
        Species::Dog => ("dog-face", "dog-eyes", DOG_MUZZLE_SHIFT),
    };
    let tilt = Affine::rotate_about(gaze.roll, NECK);
    let muzzle_shift = muzzle_shift * build.muzzle_length * gaze.yaw;
    let muzzle_drop = BRIDGE_LENGTH * (build.muzzle_length - 1.0);
    // The face is a dome, so a turn moves its middle the most.
    let turn_face = |point: Point| {
        let height = (1.0 - (point.x / FACE_RADIUS).powi(2)).max(0.0);
        point + (FACE_SHIFT * gaze.yaw * height, 0.0)
    };
    let deform_face = |point: Point| {
        let protrusion = compute_smoothstep(5.0, BRIDGE_LENGTH, point.y);
        tilt * (turn_face(point) + (muzzle_shift * protrusion, muzzle_drop * protrusion))
    };
    let deform_skull = |point: Point| {
        let jaw_share = compute_smoothstep(10.0, 120.0, point.y);
        let jaw_shift = (FACE_SHIFT * gaze.yaw + muzzle_shift) * 0.6;
        tilt * (point + (jaw_shift * jaw_share, muzzle_drop * jaw_share))
    };
    let turn_ear = |farness: f64| match farness > 0.0 {
        true => Affine::scale_non_uniform(1.0 - FAR_EAR_NARROWING * farness, 1.0),
        false => Affine::translate((NEAR_EAR_SHIFT * farness, 0.0)),
    };
    // The far ear of a turned head hangs behind the skull.
    let add_ears = |figure: &mut Figure, is_in_front: bool| {
        for side in [-1.0, 1.0] {
            let placement = tilt * Affine::scale_non_uniform(side, 1.0) * turn_ear(side * gaze.yaw);
            if is_in_front == (ears.is_hanging && side * gaze.yaw < HIDDEN_EAR_YAW) {
                figure.add_part(get_part(ears.part), |point| placement * point);
            }
        }
    };

    add_ears(figure, false);
    figure.add_part(get_part(build.skull), deform_skull);
    for (side, marking) in [-1.0, 1.0].into_iter().zip(appearance.face_markings) {
        figure.add_part(get_part(marking.unwrap_or_default()), |point| {
            deform_face(Point::new(point.x * side, point.y))
        });
    }
    figure.add_part(get_part(face), deform_face);
    add_ears(figure, true);
    figure.add_part(get_part(build.muzzle), deform_face);
    figure.add_part(get_part(eyes), |point| {
        let eye = Point::new(EYE_OFFSET.copysign(point.x), 0.0);
        tilt * turn_face(eye.lerp(point, build.eye_size))
    });
    figure.add_part(get_part("hat"), |point| tilt * point);
}

fn add_profile_head(figure: &mut Figure, appearance: &Appearance) {
    let ears = appearance.ears;
    let profile = get_part(match appearance.species {
        Species::Cat => "cat-profile",
        Species::Dog => "dog-profile",
    });
    let orientation = Affine::scale_non_uniform(-appearance.gaze.yaw.signum(), 1.0);
    let ear_widening = if ears.is_hanging {
        PROFILE_EAR_WIDENING
    } else {
        1.0
    };
    let add_ear = |figure: &mut Figure, guide_name| {
        let [start, end] = profile.find_guide(guide_name).unwrap_or_default();
        let placement = orientation
            * Affine::translate(EAR_ROOT.to_vec2() + (end - start))
            * Affine::scale_non_uniform(ear_widening, 1.0)
            * Affine::translate(-EAR_ROOT.to_vec2());
        figure.add_part(get_part(ears.part), |point| placement * point);
    };
    let extension = match appearance.species {
        Species::Cat => 0.0,
        Species::Dog => appearance.build.muzzle_length / PROFILE_MUZZLE_LENGTH - 1.0,
    };
    if !ears.is_hanging {
        add_ear(figure, "far-ear");
        add_ear(figure, "upright-ear");
    }
    figure.add_part(profile, |point| {
        orientation * (point + ((point.x - PROFILE_MUZZLE_START).min(0.0) * extension, 0.0))
    });
    if ears.is_hanging {
        add_ear(figure, "near-ear");
    }
    figure.add_part(get_part("hat"), |point| orientation * point);
}

/// Rises smoothly from 0 at `start` to 1 at `end`.
fn compute_smoothstep(start: f64, end: f64, value: f64) -> f64 {
    let progress = ((value - start) / (end - start)).clamp(0.0, 1.0);
    progress * progress * (3.0 - 2.0 * progress)
}
