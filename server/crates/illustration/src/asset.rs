//! Props, set pieces, scenery and rig creatures, by id.

use crayonberry_types::{Actor, DetailLevel, Figure};
use kurbo::Affine;

use crate::artwork::{Artwork, CHILD_HEIGHT, DEFAULT_MIN_SIZE};
use crate::error::{IllustrationError, Result};
use crate::library::{CREATURES, PROPS, SET_PIECES, find_static_asset};
use crate::rig::{Character, Stance};
use crate::scene::find_vehicle;
use crate::sprite::Sprite;
use crate::tags::{Facing, Habitat};

/// The smallest size at which the face of a rig creature is legible, in page units.
const CREATURE_MIN_SIZE: f64 = 150.0;

#[derive(Debug, Clone, Copy, PartialEq)]
pub struct AssetTags {
    pub facing: Facing,
    pub habitat: Habitat,
    /// The longest side in a scene, in child heights.
    pub size: f64,
    /// The smallest legible longest side, in page units.
    pub min_size: f64,
}

pub fn has_asset(id: &str) -> bool {
    CREATURES.contains_key(id) || find_static_asset(id).is_some()
}

/// Whether the asset has seats. Riders sit on top of any other asset.
pub fn is_rideable(id: &str) -> bool {
    find_vehicle(id).is_some()
}

/// Lists the rig creatures, set pieces and props, in that order.
pub fn list_asset_ids() -> Vec<&'static str> {
    CREATURES
        .keys()
        .chain(SET_PIECES.keys())
        .chain(PROPS.keys())
        .map(String::as_str)
        .collect()
}

pub fn get_asset_tags(id: &str) -> Option<AssetTags> {
    let size = draw_asset(id, DetailLevel::Simple)
        .ok()?
        .bounds()
        .size()
        .max_side()
        / CHILD_HEIGHT;
    if let Some(creature) = CREATURES.get(id) {
        let habitat = creature.tags.habitat;
        return Some(AssetTags {
            facing: Facing::Right,
            habitat,
            size,
            min_size: CREATURE_MIN_SIZE,
        });
    }
    let tags = &find_static_asset(id)?.tags;
    Some(AssetTags {
        facing: tags.facing,
        habitat: tags.habitat,
        size,
        min_size: tags.min_size.unwrap_or(DEFAULT_MIN_SIZE),
    })
}

/// Draws an asset facing right, at the scale at which a child is 400 units tall.
pub fn draw_asset(id: &str, level: DetailLevel) -> Result<Sprite> {
    if CREATURES.contains_key(id) {
        let actor = Actor {
            figure: Figure::Asset { id: id.to_owned() },
            ..Actor::default()
        };
        return draw_figure(&actor, level);
    }
    let artwork =
        find_static_asset(id).ok_or_else(|| IllustrationError::UnknownAsset(id.to_owned()))?;
    Ok(draw_static_asset(artwork, level))
}

/// Draws an actor facing right, at the scale at which a child is 400 units tall.
pub fn draw_figure(actor: &Actor, level: DetailLevel) -> Result<Sprite> {
    Ok(Character::new(actor, None, level)?.draw_with_thought(Stance::Free, level))
}

pub(crate) fn draw_static_asset(artwork: &'static Artwork, level: DetailLevel) -> Sprite {
    let mut sprite = artwork.draw(level);
    if let Some(size) = artwork.tags.size {
        sprite = sprite.resize(size * CHILD_HEIGHT);
    }
    if artwork.tags.facing == Facing::Left {
        sprite = sprite.transform(Affine::FLIP_X);
    }
    sprite.is_front_facing = artwork.tags.facing == Facing::Front;
    sprite
}
