//! The things that a scene has to show, each as one sprite that is placed as a whole.

use crayonberry_types::{Placement, Pose, SceneProp};
use kurbo::{Affine, Point, Rect, Vec2};

use super::seating::put_in_container;
use crate::artwork::CHILD_HEIGHT;
use crate::asset::{draw_asset, get_asset_tags};
use crate::background::Environment;
use crate::error::{IllustrationError, Result};
use crate::geometry::find_body_circle;
use crate::level::get_parameters;
use crate::library::{CREATURES, RIG_PARTS, SCENERY, find_static_asset};
use crate::rig::{Character, Stance};
use crate::sprite::Sprite;
use crate::stage::{Stage, Viewpoint};
use crate::tags::Habitat;

/// The entries of a scene's prop list that are drawn at every level.
const REQUIRED_PROP_COUNT: usize = 3;
/// The most copies of one prop that are drawn.
const MAX_COPY_COUNT: u8 = 10;
/// A prop at least this many child heights long stands behind the actors.
const MIN_LANDMARK_SIZE: f64 = 0.85;
/// The longest side of a giant prop, in child heights.
const GIANT_SIZE: f64 = 1.4;
/// The longest side of the largest miniature prop, in child heights.
const MINIATURE_SIZE: f64 = 0.42;
const BROKEN_TILT_DEGREES: f64 = 9.0;
/// Something small and upright, such as a vase, falls over when it breaks.
const FALLEN_TILT_DEGREES: f64 = 72.0;
/// The length of a crack, as a multiple of the radius of the shape that it is on.
const CRACK_LENGTH_FACTOR: f64 = 2.0;
/// The first prop is what the page is about, so its minimum size is this much larger.
const FOCUS_SCALE: f64 = 1.45;
/// In page units, before the level's factor. A smaller prop is taken for decoration.
const MIN_PROP_SIZE: f64 = 100.0;
/// A prop is turned when that lowers it to this fraction of its height.
const MAX_FLAT_HEIGHT_FRACTION: f64 = 0.56;
/// More copies than this stay diagonal, or their row would be too long.
const MAX_FLAT_COPY_COUNT: u8 = 3;
/// The gap between copies of a prop, as a fraction of its size.
const CLUSTER_GAP_FRACTION: f64 = 0.2;
/// The fraction of a swimmer's height that is under the surface.
const SUBMERGED_FRACTION: f64 = 0.16;
/// The largest animal that is shown in a bowl indoors, in artwork units.
const MAX_BOWL_ANIMAL_SIZE: f64 = 190.0;
/// The distance from the feet of a jumping actor to its shadow, in artwork units.
const JUMP_HEIGHT: f64 = 44.0;
/// The gap between a mermaid and the end of her tail, in artwork units.
const TAIL_FIN_GAP: f64 = 14.0;
/// An upright figure in space would seem to stand on nothing.
const WEIGHTLESS_TILT_DEGREES: f64 = 12.0;
/// The width of the support sprites that goes under a subject of the same width.
const SUPPORT_WIDTH: f64 = 200.0;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub(super) enum Kind {
    Actor,
    /// An actor that the bottom of the frame cuts off at the hips.
    CloseUpActor,
    /// Actors in a vehicle or at a table.
    Ensemble,
    /// Actors asleep.
    Bed,
    Landmark,
    Prop,
}

impl Kind {
    pub fn has_actors(self) -> bool {
        !matches!(self, Self::Landmark | Self::Prop)
    }
}

#[derive(Debug, Clone)]
pub(super) struct Subject {
    /// In artwork units, facing right.
    pub sprite: Sprite,
    pub kind: Kind,
    pub habitat: Habitat,
    /// The smallest longest side on an uncrowded page, in page units.
    pub min_size: f64,
    /// How many times the sprite is placed.
    pub copy_count: u8,
    /// How many of one prop stand side by side in the sprite.
    pub cluster_size: u8,
    pub has_ground_line: bool,
    /// How far above the floor it is in the back wall of a room, in page units.
    pub wall_height: Option<f64>,
    /// An optional subject is left out when there is no room for it.
    pub is_required: bool,
}

impl Subject {
    pub fn new(sprite: Sprite, kind: Kind, habitat: Habitat) -> Self {
        Self {
            sprite,
            kind,
            habitat,
            min_size: 0.0,
            copy_count: 1,
            cluster_size: 1,
            has_ground_line: kind != Kind::CloseUpActor,
            wall_height: None,
            is_required: true,
        }
    }

    pub fn from_character(character: &Character, stance: Stance, stage: &Stage) -> Self {
        // A figure that sits in the air would seem to hover.
        let stance = if character.habitat == Habitat::Air {
            Stance::Free
        } else {
            stance
        };
        let mut sprite = character.draw_with_thought(stance, stage.level);
        if character.is_cropped_at_bottom {
            sprite = hide_bottom_edge(sprite, stage);
        }
        if stage.background.environment == Environment::Space && !character.is_cropped_at_bottom {
            sprite = sprite.rotate(WEIGHTLESS_TILT_DEGREES);
        }
        let has_ground = stage.background.environment != Environment::Space
            && stage.viewpoint != Viewpoint::Afloat;
        let is_jumping = stance == Stance::Free
            && character.actor.pose == Pose::Jumping
            && has_ground
            && character.habitat == Habitat::Ground
            && character.can_jump();
        if is_jumping {
            let shadow = SCENERY["scenery-jump-shadow"].draw(stage.level);
            let ground = Point::new(0.0, sprite.bounds().y1 + JUMP_HEIGHT);
            sprite = Sprite::stack([shadow.move_to(ground), sprite]);
        }
        // With her whole tail above the waves, a mermaid would seem to stand on them.
        let is_above_water = stage.background.environment == Environment::Outdoor;
        if is_above_water && character.habitat == Habitat::Water && character.is_biped() {
            let fin = SCENERY["scenery-tail-fin"].draw(stage.level);
            let body = character.draw(Stance::Inside);
            let offset = body.bounds().x0 - fin.bounds().x1 - TAIL_FIN_GAP;
            sprite = Sprite::stack([fin.translate(Vec2::new(offset, 0.0)), body]);
        }
        Self {
            has_ground_line: !is_jumping,
            ..Self::new(sprite, Kind::Actor, character.habitat)
        }
        .adapt_to(stage)
    }

    pub fn is_resting_prop(&self) -> bool {
        self.kind == Kind::Prop && matches!(self.habitat, Habitat::Ground | Habitat::Surface)
    }

    /// `index` is the position of `prop` in the scene's list.
    pub fn from_prop(prop: &SceneProp, index: usize, stage: &Stage) -> Result<Self> {
        let id = &prop.asset_id;
        if let Some(container_id) = &prop.container_id {
            let sprite = put_in_container(container_id, draw_asset(id, stage.level)?, stage.level)?;
            return Ok(Self::new(sprite, Kind::Landmark, Habitat::Ground).adapt_to(stage));
        }
        let tags = get_asset_tags(id).ok_or_else(|| IllustrationError::UnknownAsset(id.clone()))?;
        let copy_count = prop.count.clamp(1, MAX_COPY_COUNT);
        let is_giant = prop.placement == Placement::Giant;
        let is_miniature = prop.placement == Placement::Miniature;
        let is_landmark = is_giant
            || !is_miniature && tags.size >= MIN_LANDMARK_SIZE && !CREATURES.contains_key(id);
        let focus_scale = if index == 0 && copy_count == 1 {
            FOCUS_SCALE
        } else {
            1.0
        };
        let wall = find_static_asset(id)
            .and_then(|artwork| Some((artwork.tags.wall.as_ref()?, artwork.tags.wall_height)));
        let is_indoors = stage.background.environment == Environment::Indoor;
        let sprite = draw_asset(id, stage.level)?;
        let mut sprite = match prop.placement {
            Placement::Giant => sprite.resize(GIANT_SIZE.max(tags.size) * CHILD_HEIGHT),
            Placement::Miniature => sprite.resize(MINIATURE_SIZE.min(tags.size) * CHILD_HEIGHT),
            Placement::Broken => draw_broken(sprite, stage),
            Placement::Natural | Placement::Floating | Placement::Imagined => sprite,
        };
        if let Some((wall_id, height)) = wall.filter(|_| !is_indoors) {
            let opening = sprite.move_to(Point::new(0.0, -height));
            sprite = Sprite::stack([draw_asset(wall_id, stage.level)?, opening]);
        }
        let wall_height = wall.filter(|_| is_indoors).map(|(_, height)| height);
        let subject = Self {
            sprite,
            kind: if is_landmark || wall.is_some() {
                Kind::Landmark
            } else {
                Kind::Prop
            },
            habitat: match prop.placement {
                Placement::Floating => Habitat::Air,
                Placement::Miniature => Habitat::Ground,
                _ => tags.habitat,
            },
            min_size: tags.min_size.max(MIN_PROP_SIZE)
                * get_parameters(stage.level).prop_scale
                * focus_scale,
            copy_count,
            cluster_size: 1,
            has_ground_line: wall_height.is_none(),
            wall_height,
            is_required: index < REQUIRED_PROP_COUNT,
        };
        let is_resting = subject.kind == Kind::Prop
            && subject.habitat == Habitat::Ground
            && stage.background.environment != Environment::Space;
        Ok(if is_resting {
            subject.into_cluster()
        } else {
            subject
        }
        .adapt_to(stage))
    }

    /// Puts all copies side by side. Placed one by one, they could seem to be stacked in the air.
    fn into_cluster(self) -> Self {
        let copy = if self.copy_count <= MAX_FLAT_COPY_COUNT {
            lay_flat(self.sprite)
        } else {
            self.sprite
        };
        let size = copy.bounds().size();
        let step = size.width + CLUSTER_GAP_FRACTION * size.max_side();
        let mut sprite = Sprite::stack((0..self.copy_count).map(|index| {
            copy.clone()
                .translate(Vec2::new(step * f64::from(index), 0.0))
        }));
        sprite.is_front_facing = copy.is_front_facing;
        let min_size = self.min_size * sprite.bounds().size().max_side() / size.max_side();
        Self {
            sprite,
            min_size,
            copy_count: 1,
            cluster_size: self.copy_count,
            ..self
        }
    }

    /// Gives the subject what it needs to be on this stage: water for a swimmer, land for the rest.
    pub fn adapt_to(mut self, stage: &Stage) -> Self {
        let environment = stage.background.environment;
        let needs_asteroid = environment == Environment::Space
            && self.habitat == Habitat::Ground
            && matches!(self.kind, Kind::Landmark | Kind::Bed);
        if matches!(environment, Environment::Underwater | Environment::Space) && !needs_asteroid {
            // A boat under water is a wreck on the sea floor.
            if self.habitat == Habitat::Surface && self.kind != Kind::Ensemble {
                self.habitat = Habitat::Ground;
            }
            return self;
        }
        let is_small = self.sprite.bounds().size().max_side() <= MAX_BOWL_ANIMAL_SIZE;
        let (support_id, habitat) = match self.habitat {
            Habitat::Air => return self,
            _ if needs_asteroid => ("scenery-asteroid", Habitat::Ground),
            Habitat::Ground if stage.viewpoint == Viewpoint::Afloat => {
                ("scenery-island", Habitat::Surface)
            }
            Habitat::Ground => return self,
            Habitat::Surface if environment == Environment::Indoor => {
                return Self {
                    habitat: Habitat::Ground,
                    ..self
                };
            }
            Habitat::Water if environment == Environment::Indoor && is_small => {
                return Self {
                    sprite: put_in_bowl(self.sprite, stage),
                    habitat: Habitat::Ground,
                    min_size: 1.5 * self.min_size,
                    ..self
                };
            }
            _ if stage.get_water_range().is_some() => ("scenery-splash", Habitat::Surface),
            _ => ("scenery-pool", Habitat::Ground),
        };
        let submerged_fraction = if self.habitat == Habitat::Ground {
            0.0
        } else {
            SUBMERGED_FRACTION
        };
        let original_size = self.sprite.bounds().size().max_side();
        self.sprite = add_support(self.sprite, support_id, submerged_fraction, stage);
        self.min_size *= self.sprite.bounds().size().max_side() / original_size;
        Self {
            habitat,
            has_ground_line: false,
            ..self
        }
    }
}

/// Cracks and tilts `sprite`, and leaves shards beside it.
fn draw_broken(mut sprite: Sprite, stage: &Stage) -> Sprite {
    let damage = &RIG_PARTS["base/damage"];
    if let Some(circle) = find_body_circle(&sprite) {
        let crack = damage.draw_layer("crack", stage.level);
        let crack = crack.resize(CRACK_LENGTH_FACTOR * circle.radius);
        sprite = Sprite::stack([sprite, crack.translate(circle.center.to_vec2())]);
    }
    let size = sprite.bounds().size();
    let sprite = sprite.rotate(
        match size.height > size.width && size.height < CHILD_HEIGHT / 2.0 {
            true => FALLEN_TILT_DEGREES,
            false => BROKEN_TILT_DEGREES,
        },
    );
    let bounds = sprite.bounds();
    let shards = damage.draw_layer("shards", stage.level);
    let anchor = Point::new(bounds.x1 + shards.bounds().width() / 2.0, bounds.y1);
    Sprite::stack([sprite, shards.move_to(anchor)])
}

/// Turns something long that is drawn on a diagonal, such as a crayon, so that it lies flat.
pub(super) fn lay_flat(sprite: Sprite) -> Sprite {
    let max_height = MAX_FLAT_HEIGHT_FRACTION * sprite.bounds().height();
    let get_height = |degrees: f64| sprite.clone().rotate(degrees).bounds().height();
    // Something upright, such as a candle, is lowest at a right angle, and stays upright.
    let (degrees, height) = [-70.0, -58.0, -45.0, 45.0, 58.0, 70.0]
        .map(|degrees| (degrees, get_height(degrees)))
        .into_iter()
        .fold((0.0, get_height(90.0)), |best, other| {
            if other.1 < best.1 { other } else { best }
        });
    if height < max_height {
        sprite.rotate(degrees)
    } else {
        sprite
    }
}

/// Puts `sprite` between the two layers of a piece of scenery whose origin is on its surface.
fn add_support(sprite: Sprite, support_id: &str, submerged_fraction: f64, stage: &Stage) -> Sprite {
    let bounds = sprite.bounds();
    let scale = bounds.width().max(0.6 * bounds.height()) / SUPPORT_WIDTH;
    // A large subject needs a wide support, not a deep one.
    let vertical_scale = if scale > 1.0 { scale.powf(0.6) } else { scale };
    let sunk_depth = (submerged_fraction * bounds.height()).min(14.0 * vertical_scale);
    let transform = Affine::scale_non_uniform(scale, vertical_scale)
        .then_translate(Vec2::new(bounds.center().x, bounds.y1 - sunk_depth));
    let draw_layer = |layer: &str| {
        SCENERY[support_id]
            .draw_layer(layer, stage.level)
            .transform(transform)
    };
    let is_front_facing = sprite.is_front_facing;
    let mut supported = Sprite::stack([draw_layer(""), sprite, draw_layer("front")]);
    supported.is_front_facing = is_front_facing;
    supported
}

fn put_in_bowl(sprite: Sprite, stage: &Stage) -> Sprite {
    let bowl = &SCENERY["scenery-fishbowl"];
    let interior = bowl.tags.cabin().unwrap_or(bowl.bounds);
    Sprite::stack([bowl.draw(stage.level), sprite.fit_into(interior)])
}

/// Puts a cut-out that ends in a straight edge behind a shrub, or indoors in a basket.
pub(super) fn hide_bottom_edge(sprite: Sprite, stage: &Stage) -> Sprite {
    let cover_id = match stage.background.environment {
        Environment::Outdoor => "scenery-hedge",
        Environment::Indoor => "scenery-pet-basket",
        _ => "scenery-rock-pile",
    };
    let bounds = sprite.bounds();
    let cover = SCENERY[cover_id].draw(stage.level);
    let target = Rect::from_center_size(
        Point::new(bounds.center().x, bounds.y1 + 0.04 * CHILD_HEIGHT),
        (1.25 * bounds.width(), 0.3 * CHILD_HEIGHT),
    );
    let cover_bounds = cover.bounds();
    let stretch = Affine::scale_non_uniform(
        target.width() / cover_bounds.width(),
        target.height() / cover_bounds.height(),
    );
    Sprite::stack([
        sprite,
        cover
            .transform(stretch)
            .move_to(Point::new(target.center().x, target.y1)),
    ])
}
