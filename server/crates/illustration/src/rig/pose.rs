//! The schema of `assets/rig/skeleton.toml`, and the pose that an actor takes in a stance.

use std::collections::HashMap;
use std::sync::LazyLock;

use crayonberry_types::{AgeGroup, Feature, Pose};
use serde::{Deserialize, Serialize};

use super::Stance;
use super::parts::{Parts, get_name};
use crate::library::load_toml_file;
use crate::tags::BodyPlan;

static SKELETON: LazyLock<Skeleton> = LazyLock::new(|| load_toml_file("rig/skeleton.toml"));

/// A shin that kicks further back than this, in degrees, would cross a tail, a cape or a wing.
const MAX_TRAILING_SHIN_ANGLE: f64 = 32.0;
/// The most that a figure with wings or without a neck leans, in degrees. More looks like a fall.
const MAX_UPRIGHT_LEAN: f64 = 14.0;

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct Skeleton {
    proportions: HashMap<AgeGroup, Proportions>,
    poses: HashMap<String, PoseDefinition>,
}

#[derive(Debug, Clone, Copy, Deserialize)]
#[serde(rename_all = "kebab-case", deny_unknown_fields)]
pub(super) struct Proportions {
    pub head_scale: f64,
    pub torso_scale: [f64; 2],
    /// Multiplies the thickness of limbs and the size of hands and feet.
    pub limb_scale: f64,
    pub arm_length: f64,
    /// The most that a pose stretches an arm. Short arms need more, to reach past the head.
    pub max_reach: f64,
    pub leg_length: f64,
}

#[derive(Debug, Default, Clone, Copy, PartialEq, Eq, Deserialize, Serialize)]
#[serde(rename_all = "kebab-case")]
pub(super) enum Hand {
    #[default]
    Relaxed,
    Open,
    Pointing,
    Closed,
}

#[derive(Debug, Clone, Copy, Deserialize)]
#[serde(rename_all = "kebab-case", deny_unknown_fields)]
pub(super) struct ArmPose {
    /// Upper arm and forearm, in degrees from straight down toward the facing direction.
    pub angles: [f64; 2],
    #[serde(default)]
    pub hand: Hand,
    /// Whether the arm is drawn over the torso and a wheelchair.
    #[serde(default)]
    pub is_in_front: bool,
    /// Multiplies the length, for an arm that is foreshortened or stretched.
    pub reach: Option<f64>,
}

#[derive(Debug, Clone, Copy, Deserialize)]
#[serde(rename_all = "kebab-case", deny_unknown_fields)]
pub(super) struct PoseDefinition {
    /// The trailing arm, then the leading arm.
    pub arms: [ArmPose; 2],
    /// Thigh and shin angles of the trailing leg, then of the leading leg.
    pub legs: [[f64; 2]; 2],
    /// Clockwise degrees.
    pub head_tilt: f64,
    #[serde(default)]
    pub lean: f64,
    /// Whether both feet point in the facing direction, instead of outward.
    #[serde(default)]
    pub is_in_profile: bool,
    /// How far ahead of the hips the legs begin.
    #[serde(default)]
    pub hip_offset: f64,
    /// Multiplies the length of the legs.
    pub leg_reach: Option<f64>,
    /// Multiplies the length by which legs exceed a child's.
    pub long_leg_factor: Option<f64>,
}

impl PoseDefinition {
    /// Shortened legs point at the viewer, who sees the soles.
    pub fn shows_soles(&self) -> bool {
        self.leg_reach.is_some_and(|reach| reach < 1.0)
    }
}

pub(super) fn get_proportions(age_group: AgeGroup) -> Proportions {
    SKELETON.proportions[&age_group]
}

/// Combines the arms of the actor's pose with the legs that the stance and the figure call for.
/// `holding_side` is the sign of x of the hand that holds a prop.
pub(super) fn resolve_pose(
    parts: &Parts,
    pose: Pose,
    stance: Stance,
    holding_side: Option<f64>,
    has_wheelchair: bool,
) -> PoseDefinition {
    let poses = &SKELETON.poses;
    // Spread arms and legs would cross a tail.
    let ground_pose_name = if parts.has_own_layer("tail") {
        "perching"
    } else {
        "sitting"
    };
    let seated_pose_name = match stance {
        _ if has_wheelchair => Some("wheeling"),
        Stance::Astride | Stance::Inside | Stance::Passenger => Some("riding"),
        Stance::Balancing => Some("balancing"),
        Stance::OnTop | Stance::PassengerOnTop => Some("perching"),
        Stance::Sitting
        | Stance::Hugging {
            is_seated: true, ..
        } => Some(ground_pose_name),
        Stance::Free if pose == Pose::Sitting => Some(ground_pose_name),
        _ if parts.age_group == AgeGroup::Baby && pose != Pose::Flying => Some("sitting"),
        _ => None,
    };
    let has_gesture = !matches!(
        pose,
        Pose::Standing | Pose::Walking | Pose::Running | Pose::Sitting
    );
    let mut resolved = match (stance, seated_pose_name) {
        (Stance::Asleep, _) => poses["sleeping"],
        (Stance::Hugging { .. }, _) => poses["hugging"],
        (Stance::Passenger, _) => poses["resting"],
        (Stance::PassengerOnTop, _) => poses["perching"],
        (_, Some(name)) if !has_gesture || stance.is_fitted_to_vehicle() => poses[name],
        (_, Some(_)) if matches!(pose, Pose::Flying | Pose::Dancing) => poses["cheering"],
        _ => poses[&get_name(pose)],
    };
    if let Some(name) = seated_pose_name {
        // A hanging hand would be hidden behind a raised sole.
        let select_arm = |index: usize| {
            let (arm, seated_arm) = (resolved.arms[index], poses[name].arms[index]);
            let is_hanging = arm.angles[1].abs() < seated_arm.angles[1].abs();
            if is_hanging && poses[name].shows_soles() {
                seated_arm
            } else {
                arm
            }
        };
        resolved = PoseDefinition {
            arms: [0, 1].map(select_arm),
            head_tilt: resolved.head_tilt,
            ..poses[name]
        };
    }
    if has_wheelchair {
        resolved.arms[0] = poses["wheeling"].arms[0];
    }
    if seated_pose_name.is_none() {
        limit_stride(&mut resolved, parts);
    }
    if parts.has_own_layer("wings") && stance.shows_legs() {
        resolved.arms = poses["winged"].arms;
    }
    if let Some(side) = holding_side {
        // A table, a vehicle or the frame would hide a prop at the height of the hips.
        let holding_pose = poses[if stance.shows_legs() {
            "offering"
        } else {
            "offering-raised"
        }];
        let arm = holding_pose.arms[1];
        let angles = arm.angles.map(|angle| side * angle);
        resolved.arms[usize::from(side > 0.0)] = ArmPose { angles, ..arm };
        // The head tilts away from the prop.
        resolved.head_tilt = side * holding_pose.head_tilt;
    }
    resolved
}

/// Keeps the legs of a figure that is on its feet from crossing each other or what is behind them.
fn limit_stride(pose: &mut PoseDefinition, parts: &Parts) {
    let is_one_piece = parts.tags().body_plan == BodyPlan::OnePiece;
    let has_wings = parts.has_feature(Feature::Wings);
    if is_one_piece || parts.has_long_feet() {
        pose.legs = SKELETON.poses[if is_one_piece { "standing" } else { "cheering" }].legs;
        pose.is_in_profile = false;
    } else if has_wings || parts.has_cape() || parts.has_own_layer("tail") {
        // A hand that swings back would lie on them too.
        if pose.arms[0].hand == Hand::Closed {
            pose.arms[0] = SKELETON.poses["standing"].arms[0];
        }
        pose.legs[0][1] = pose.legs[0][1].max(-MAX_TRAILING_SHIN_ANGLE);
    }
    if (is_one_piece || has_wings) && pose.lean > MAX_UPRIGHT_LEAN {
        pose.head_tilt *= MAX_UPRIGHT_LEAN / pose.lean;
        pose.lean = MAX_UPRIGHT_LEAN;
    }
}
