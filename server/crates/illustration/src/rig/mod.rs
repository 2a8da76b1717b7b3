//! Draws an actor: a person or creature on the rig, a prop, or the cut-out of a saved character.
//!
//! A figure faces right, in artwork units, with its origin at the hips.

mod arm;
mod biped;
mod eyes;
mod face;
mod head;
mod held_prop;
mod limb;
mod parts;
mod pose;
mod quadruped;
mod stance;
mod tail;

use crayonberry_page::Cutout;
use crayonberry_types::{
    Actor, AgeGroup, Appearance, DetailLevel, Feature, Figure, Outfit, Pose, Stature,
};
use kurbo::{Affine, Point, Vec2};

use crate::artwork::{Artwork, CHILD_HEIGHT};
use crate::asset::{draw_asset, get_asset_tags};
use crate::error::{IllustrationError, Result};
use crate::library::{CREATURES, RIG_PARTS};
use crate::sprite::Sprite;
use crate::tags::{BodyPlan, Habitat};
use eyes::add_expression;
use face::{add_face, has_face};
pub(crate) use held_prop::HANDHELD;
use held_prop::draw_held_prop;
use parts::Parts;
pub(crate) use quadruped::{Mount, draw_mount};
pub(crate) use stance::Stance;

/// The longest side of the smallest actor, such as a snail, in artwork units.
const MIN_ACTOR_SIZE: f64 = 170.0;
/// Multiply the size of an actor whose stature is `Small` or `Giant`.
const SMALL_SCALE: f64 = 0.66;
const GIANT_SCALE: f64 = 1.5;
/// A small creature on the rig keeps this fraction of a child's size, so that its face is legible.
const MIN_RIG_SCALE: f64 = 0.56;
/// The longest side of the largest small actor without a rig, such as a toy whale, in artwork units.
const MAX_SMALL_ACTOR_SIZE: f64 = 220.0;
/// The longest side of the cut-out of a pet, toy or drawing, in artwork units.
const CUTOUT_SIZE: f64 = 320.0;
/// The height of the hips of a figure without a rig, as a fraction of its height.
const STATIC_HIP_FRACTION: f64 = 0.1;
/// The gap between a figure without hands and the prop that lies beside it, in artwork units.
const STATIC_PROP_GAP: f64 = 16.0;

/// The thought bubble above a thinking figure begins this far ahead of its hips, in artwork units.
const THOUGHT_BUBBLE_X: f64 = 36.0;
const THOUGHT_BUBBLE_GAP: f64 = 14.0;

#[derive(Clone)]
enum Body {
    Rig(Parts),
    /// A prop or a cut-out, which can only be tilted.
    Static(Sprite),
}

impl Body {
    /// Adds the actor's features, and a cape if nothing else shows how it flies.
    fn from_parts(parts: Parts, actor: &Actor, id: &str) -> Self {
        let parts = parts.with_features(&actor.features, id);
        let needs_cape = actor.pose == Pose::Flying
            && parts.tags().habitat == Habitat::Ground
            && !matches!(actor.outfit, Outfit::Spacesuit | Outfit::Diver)
            && !parts.has_feature(Feature::Wings);
        Self::Rig(match needs_cape {
            true => parts.with_features(&[Feature::Cape], id),
            false => parts,
        })
    }
}

/// Finds a creature, or the rig's version of an animal whose prop cannot pose.
fn find_rig_artwork(id: &str) -> Option<&'static Artwork> {
    CREATURES
        .get(id)
        .or_else(|| RIG_PARTS.get(&format!("actors/{id}")))
}

/// The longest side of an actor without a rig whose asset has `asset_size`, in artwork units.
fn get_static_size(asset_size: f64, stature: Stature) -> f64 {
    let size = match stature {
        Stature::Normal => asset_size,
        Stature::Small => (SMALL_SCALE * asset_size).min(MAX_SMALL_ACTOR_SIZE),
        Stature::Giant => GIANT_SCALE * asset_size.max(CHILD_HEIGHT),
    };
    size.max(MIN_ACTOR_SIZE)
}

/// The size of a figure on the rig, relative to a child.
fn get_rig_scale(parts: &Parts, stature: Stature) -> f64 {
    let scale = parts.tags().scale.unwrap_or(1.0);
    match stature {
        Stature::Normal => scale,
        Stature::Small => (SMALL_SCALE * scale).max(MIN_RIG_SCALE).min(scale),
        Stature::Giant => GIANT_SCALE * scale.max(1.0),
    }
}

/// An actor with its artwork resolved.
#[derive(Clone)]
pub(crate) struct Character<'a> {
    pub actor: &'a Actor,
    pub habitat: Habitat,
    /// Set for a cut-out that ends in a straight edge, which has to be hidden.
    pub is_cropped_at_bottom: bool,
    body: Body,
    held_prop: Option<Sprite>,
    /// What the thought bubble shows.
    imagined_prop: Option<Sprite>,
}

impl<'a> Character<'a> {
    pub fn new(actor: &'a Actor, cutout: Option<&Cutout>, level: DetailLevel) -> Result<Self> {
        let (body, habitat) = match (&actor.figure, cutout) {
            (figure, Some(cutout)) => {
                let size = if matches!(figure, Figure::Person { .. }) {
                    CHILD_HEIGHT
                } else {
                    CUTOUT_SIZE
                };
                (
                    Body::Static(Sprite::from_cutout(cutout, level).resize(size)),
                    Habitat::Ground,
                )
            }
            (
                &Figure::Person {
                    age_group,
                    appearance,
                },
                None,
            ) => (
                Body::from_parts(
                    Parts::for_person(age_group, appearance, actor.outfit, level),
                    actor,
                    "person",
                ),
                Habitat::Ground,
            ),
            (Figure::Asset { id }, None) => match find_rig_artwork(id) {
                Some(creature) => (
                    Body::from_parts(
                        Parts::for_creature(creature, actor.outfit, level),
                        actor,
                        id,
                    ),
                    creature.tags.habitat,
                ),
                None => {
                    let tags = get_asset_tags(id)
                        .ok_or_else(|| IllustrationError::UnknownAsset(id.clone()))?;
                    let sprite = draw_asset(id, level)?;
                    let sprite = match has_face(id, &sprite) {
                        true => add_expression(sprite, actor.expression, level),
                        false => add_face(sprite, actor.expression, level),
                    };
                    let size = get_static_size(tags.size * CHILD_HEIGHT, actor.stature);
                    (Body::Static(sprite.resize(size)), tags.habitat)
                }
            },
        };
        let is_cropped_at_bottom = cutout.is_some_and(|cutout| cutout.is_cropped_at_bottom);
        // A prop cannot spread its wings or move its legs, so it would only seem to hover.
        let is_prop = cutout.is_none() && matches!(body, Body::Static(_));
        let has_wheelchair = matches!(&body, Body::Rig(parts) if parts.uses_wheelchair());
        let can_fly =
            actor.pose == Pose::Flying && !is_cropped_at_bottom && !is_prop && !has_wheelchair;
        Ok(Self {
            actor,
            habitat: if can_fly && habitat == Habitat::Ground {
                Habitat::Air
            } else {
                habitat
            },
            is_cropped_at_bottom,
            body,
            held_prop: actor
                .held_prop_id
                .as_deref()
                .map(|id| draw_held_prop(id, level))
                .transpose()?,
            imagined_prop: None,
        })
    }

    /// A person who holds nothing, for whom no asset has to be looked up.
    pub fn from_person(
        actor: &'a Actor,
        age_group: AgeGroup,
        appearance: Appearance,
        level: DetailLevel,
    ) -> Self {
        let body = Body::Rig(Parts::for_person(
            age_group,
            appearance,
            actor.outfit,
            level,
        ));
        Self {
            actor,
            habitat: Habitat::Ground,
            is_cropped_at_bottom: false,
            body,
            held_prop: None,
            imagined_prop: None,
        }
    }

    /// Whether the figure stands upright and has arms to hug with.
    pub fn is_biped(&self) -> bool {
        matches!(&self.body, Body::Rig(parts) if parts.tags().body_plan != BodyPlan::Quadruped)
    }

    /// Whether the figure has shoulders below its face, where a hugging arm can rest.
    pub fn can_hug(&self) -> bool {
        match &self.body {
            Body::Rig(parts) => parts.tags().body_plan != BodyPlan::OnePiece,
            Body::Static(_) => !self.is_prop(),
        }
    }

    /// Whether the figure is a prop, whose eyes cannot close.
    pub fn is_prop(&self) -> bool {
        matches!(self.body, Body::Static(_)) && self.actor.character_id.is_none()
    }

    /// Whether the figure shows a jump with its legs. Any other would seem to hover.
    pub fn can_jump(&self) -> bool {
        match &self.body {
            Body::Rig(parts) => {
                parts.age_group != AgeGroup::Baby
                    && parts.tags().body_plan != BodyPlan::OnePiece
                    && !parts.uses_wheelchair()
                    && !parts.has_long_feet()
            }
            Body::Static(_) => !self.is_prop() && !self.is_cropped_at_bottom,
        }
    }

    /// The same character holding an asset, or `None` if it has no free hand, or wings behind it.
    pub fn give_prop(&self, asset_id: &str, level: DetailLevel) -> Result<Option<Self>> {
        let has_wings = matches!(&self.body, Body::Rig(parts) if parts.has_feature(Feature::Wings));
        if self.held_prop.is_some() || !self.is_biped() || has_wings {
            return Ok(None);
        }
        Ok(Some(Self {
            held_prop: Some(draw_held_prop(asset_id, level)?),
            ..self.clone()
        }))
    }

    /// Shows `prop` in a thought bubble, as long as the character stands or sits on the ground.
    pub fn imagine(&mut self, prop: Sprite) {
        self.imagined_prop = Some(prop);
    }

    /// Draws the figure with its thought bubble, if it has one.
    pub fn draw_with_thought(&self, stance: Stance, level: DetailLevel) -> Sprite {
        let figure = self.draw(stance);
        let bubble = match &self.imagined_prop {
            Some(prop) => {
                let bubble = &RIG_PARTS["base/imagination-bubble"];
                let interior = bubble.tags.cabin().unwrap_or(bubble.bounds);
                Sprite::stack([bubble.draw(level), prop.clone().fit_into(interior)])
            }
            None if self.actor.pose == Pose::Thinking && !self.is_prop() => {
                RIG_PARTS["base/thought-bubble"].draw(level)
            }
            None => return figure,
        };
        let x = THOUGHT_BUBBLE_X + bubble.bounds().width() / 2.0;
        let anchor = Point::new(x, figure.bounds().y0 - THOUGHT_BUBBLE_GAP);
        Sprite::stack([figure, bubble.move_to(anchor)])
    }

    pub fn draw(&self, stance: Stance) -> Sprite {
        let parts = match &self.body {
            Body::Rig(parts) => parts,
            Body::Static(sprite) => return self.draw_static(sprite.clone(), stance),
        };
        // A creature is drawn at a child's size and then scaled. What it holds shrinks less.
        let is_fitted = stance.is_fitted_to_vehicle();
        let scale = match is_fitted {
            true => 1.0,
            false => get_rig_scale(parts, self.actor.stature),
        };
        let held_prop = self
            .held_prop
            .clone()
            .map(|prop| prop.scale(scale.sqrt().recip()));
        let stance = match stance {
            Stance::Hugging {
                is_seated,
                hand_target,
            } => Stance::Hugging {
                is_seated,
                hand_target: hand_target.map(|target| Affine::scale(scale.recip()) * target),
            },
            other => other,
        };
        // A four-legged creature gets up on its hind legs to use its forelegs or a cape.
        let is_upright = match (stance, self.actor.pose) {
            (Stance::Asleep | Stance::Hugging { .. }, _) => false,
            _ if is_fitted || held_prop.is_some() => true,
            (Stance::Free, Pose::Cheering | Pose::Dancing) => true,
            (Stance::Free, Pose::Flying) => parts.has_cape(),
            _ => false,
        };
        let mut figure = match parts.tags().body_plan {
            BodyPlan::Quadruped if !is_upright => {
                quadruped::draw_quadruped(parts, self.actor, stance)
            }
            _ => biped::draw_biped(parts, self.actor, stance, held_prop),
        };
        let is_flying = self.actor.pose == Pose::Flying && self.habitat == Habitat::Air;
        if stance == Stance::Free && is_flying && self.actor.outfit != Outfit::Diver {
            let bounds = figure.bounds();
            let lines = RIG_PARTS["base/motion-lines"].draw(parts.level);
            let anchor = Point::new(bounds.x0 - lines.bounds().width() / 2.0, bounds.y1);
            figure = Sprite::stack([lines.move_to(anchor), figure]);
        }
        figure.scale(scale)
    }

    fn draw_static(&self, sprite: Sprite, stance: Stance) -> Sprite {
        let tilt = match (stance, self.actor.pose) {
            _ if self.is_cropped_at_bottom => 0.0,
            (Stance::Asleep, _) => -10.0,
            _ if self.is_prop() && self.habitat == Habitat::Ground => 0.0,
            (Stance::Free, Pose::Jumping | Pose::Flying) => -12.0,
            (Stance::Free, Pose::Dancing | Pose::Cheering) => -6.0,
            (Stance::Free, Pose::Running) | (Stance::Hugging { .. }, _) => 5.0,
            _ => 0.0,
        };
        let sprite = sprite.rotate(tilt);
        let hip_height = STATIC_HIP_FRACTION * sprite.bounds().height();
        let sprite = sprite.move_to(Point::new(0.0, hip_height));
        let Some(prop) = self.held_prop.clone() else {
            return sprite;
        };
        let bounds = sprite.bounds();
        let prop_bottom = if stance == Stance::Free {
            bounds.y1
        } else {
            0.0
        };
        let prop = prop.move_to(Point::new(bounds.x1, prop_bottom));
        let overhang = prop.bounds().width() / 2.0 + STATIC_PROP_GAP;
        Sprite::stack([sprite, prop.translate(Vec2::new(overhang, 0.0))])
    }
}
