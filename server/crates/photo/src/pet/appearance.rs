//! Everything that decides how one pet is drawn.

use crate::artwork::{Coat, CoatPatch};

/// Part names are those of the artwork files.
#[derive(Debug, Clone)]
pub struct Appearance {
    pub species: Species,
    pub build: Build,
    pub ears: Ears,
    pub gaze: Gaze,
    pub pose: Pose,
    /// The artwork tags of the coat's markings, of the expression, and of what the pet wears.
    pub tags: Vec<&'static str>,
    /// The parts that mark the left and the right half of the face.
    pub face_markings: [Option<&'static str>; 2],
    pub patches: Vec<CoatPatch>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Species {
    Cat,
    Dog,
}

/// The traits that a pet shares with its breed. Lengths are relative to those of the artwork.
#[derive(Debug, Clone, Copy)]
pub struct Build {
    pub skull: &'static str,
    pub muzzle: &'static str,
    pub hanging_ears: &'static str,
    pub upright_ears: &'static str,
    pub tail: &'static str,
    /// An artwork tag that only some breeds have.
    pub feature: &'static str,
    pub coat: Coat,
    pub body_size: f64,
    pub girth: f64,
    pub leg_length: f64,
    pub muzzle_length: f64,
    pub eye_size: f64,
}

#[derive(Debug, Clone, Copy)]
pub struct Ears {
    pub part: &'static str,
    pub is_hanging: bool,
}

/// The direction of the head.
#[derive(Debug, Clone, Copy, Default)]
pub struct Gaze {
    /// The clockwise tilt, in radians.
    pub roll: f64,
    /// From -1, turned far to the left of the picture, to 1.
    pub yaw: f64,
    /// Whether the head is seen from the side.
    pub is_profile: bool,
}

#[derive(Debug, Clone, Copy)]
pub struct Pose {
    pub posture: Posture,
    /// 1 when the hindquarters lie to the right of the head, and -1 when to the left.
    pub rear_side: f64,
    /// From -1 for a trunk that points at the camera to 1 for the longest one.
    pub trunk_length: f64,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Posture {
    Bust,
    SittingFront,
    Sitting,
    StandingFront,
    Standing,
    Lying,
    LyingFront,
    Curled,
    Running,
}

impl Build {
    /// Returns whether long fur covers the muzzle and the brows.
    pub fn is_bearded(&self) -> bool {
        matches!(self.muzzle, "muzzle.bearded" | "muzzle.button")
    }
}

impl Appearance {
    /// Returns whether only the head and shoulders are drawn.
    pub fn is_bust(&self) -> bool {
        self.pose.posture == Posture::Bust
    }

    /// Returns the part that holds the collar and the ruff.
    pub fn get_neck_part_name(&self) -> &'static str {
        match self.pose.posture {
            Posture::Curled => "neck.hidden",
            Posture::Bust | Posture::SittingFront | Posture::StandingFront => "neck.front",
            _ => "neck.side",
        }
    }

    pub fn get_body_part_name(&self) -> &'static str {
        match self.pose.posture {
            Posture::Bust => "body.bust",
            Posture::SittingFront => "body.sitting-front",
            Posture::Sitting => "body.sitting",
            Posture::StandingFront => "body.standing-front",
            Posture::Standing => "body.standing",
            Posture::LyingFront => "body.lying-front",
            Posture::Lying => "body.lying",
            Posture::Curled => "body.curled",
            Posture::Running => "body.running",
        }
    }
}

/// Returns the tags that are marked as present.
pub fn select_tags(tags: impl IntoIterator<Item = (&'static str, bool)>) -> Vec<&'static str> {
    let present_tags = tags.into_iter().filter(|&(_, is_present)| is_present);
    present_tags.map(|(tag, _)| tag).collect()
}
