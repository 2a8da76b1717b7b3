//! The `data-*` attributes of an artwork file's root element.

use crayonberry_types::Feature;
use kurbo::Rect;
use serde::Deserialize;

#[derive(Debug, Default, Clone, Copy, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub enum Facing {
    Left,
    Right,
    /// Never mirrored.
    #[default]
    Front,
}

#[derive(Debug, Default, Clone, Copy, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub enum Habitat {
    #[default]
    Ground,
    Air,
    /// Swims under water.
    Water,
    /// Floats on water.
    Surface,
}

/// How much of a limb a garment covers.
#[derive(Debug, Default, Clone, Copy, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub(crate) enum Coverage {
    #[default]
    None,
    Short,
    Long,
}

#[derive(Debug, Default, Clone, Copy, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub(crate) enum BodyPlan {
    /// An upright animal that can wear a whole outfit.
    #[default]
    Biped,
    /// An upright figure with a person's face and hands, and clothes of its own.
    Humanoid,
    /// An upright figure whose `torso` layer includes the outline of its head.
    OnePiece,
    Quadruped,
}

#[derive(Debug, Default, Clone, Copy, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub(crate) enum Seating {
    /// The `front` layer hides the riders from the hips down.
    #[default]
    Inside,
    /// The riders' legs show.
    OnTop,
    /// One rider, with the hips at the bottom middle of the cabin and a hand on the handlebar.
    Astride,
    /// The riders' feet are on the bottom of the cabin, as on a skateboard.
    Standing,
}

/// Every tag. `docs/artwork.md` says which kinds of file use which.
#[derive(Debug, Default, Clone, Deserialize)]
#[serde(default, rename_all = "kebab-case", deny_unknown_fields)]
pub(crate) struct Tags {
    pub facing: Facing,
    pub habitat: Habitat,
    /// The longest side in child heights. Without it, coordinates are artwork units.
    pub size: Option<f64>,
    /// The smallest legible longest side, in page units.
    pub min_size: Option<f64>,
    /// The assets that show the same thing, such as the moon. A scene with one omits this scenery.
    pub same_as: Vec<String>,
    /// The scenery that a door or a window is set in outdoors. In a room it is in the back wall.
    pub wall: Option<String>,
    /// How far above the ground it is in that wall.
    pub wall_height: f64,
    /// Whether a room has the asset on its wall, where the subjects leave space, and not as a subject.
    pub is_wall_decoration: bool,

    /// The box that riders are fitted into, from the hips up.
    cabin: Option<[f64; 4]>,
    /// How far below the bottom of the cabin the hips of a full-size rider are.
    pub sink: f64,
    pub seating: Seating,
    /// The most riders. Without it, any number are scaled to fit.
    pub seat_count: Option<usize>,
    /// Whether the asset is stretched horizontally to suit the number of riders.
    pub is_stretchable: bool,
    /// Whether the asset is a body of water, which the background's own water replaces.
    pub is_water: bool,
    /// The y coordinate of a table top.
    pub surface: Option<f64>,

    /// The width and height of a pattern's tile.
    pub tile: Option<[f64; 2]>,

    pub body_plan: BodyPlan,
    /// A creature's size relative to a child on the same rig.
    pub scale: Option<f64>,
    /// Layers that the files later in a figure's lookup order must not supply.
    pub omit: Vec<String>,
    /// The features that a creature has without being given them.
    pub features: Vec<Feature>,
    /// Whether an outfit's feet, such as flippers, would cross in a stride.
    pub has_long_feet: bool,
    /// Whether an outfit's torso ends in a skirt, which lies over the lap in a wheelchair.
    pub has_skirt: bool,
    pub sleeves: Coverage,
    pub trousers: Coverage,
    pub arm_radii: Option<[f64; 2]>,
    pub leg_radii: Option<[f64; 2]>,
    /// 0 for a creature without legs.
    pub leg_length: Option<f64>,
    /// How far the head is above where a child's is. The `collar` layer draws the neck.
    pub neck_length: f64,
    pub shoulder_width: Option<f64>,
    /// Whether an outfit's hat covers the scalp, so that `hair-under-hat` replaces `hair-back`.
    pub covers_hair: bool,
    pub hat_offset: f64,
    pub eye_offset: f64,
    pub mouth_offset: f64,
    pub mouth_scale: Option<f64>,
    pub helmet_scale: Option<f64>,
    /// The layer of a four-legged body that holds this creature's markings.
    pub coat: Option<String>,
    /// Attachment points of a four-legged body.
    pub head_anchor: [f64; 2],
    pub tail_anchor: [f64; 2],
    /// Clockwise degrees.
    pub tail_rotation: f64,
    pub back_anchor: [f64; 2],
}

impl Tags {
    pub fn omits_layer(&self, layer: &str) -> bool {
        self.omit.iter().any(|omitted| omitted == layer)
    }

    pub fn cabin(&self) -> Option<Rect> {
        self.cabin.map(|[x0, y0, x1, y1]| Rect::new(x0, y0, x1, y1))
    }
}
