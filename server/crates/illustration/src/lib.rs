//! Characters, backgrounds, props and the scene composer.
//!
//! All artwork is data under `assets/`; `docs/artwork.md` describes the formats. [`draw_scene`]
//! composes a story page. [`Sprite`] and [`Stage`] are its building blocks, for other kinds of page.

mod artwork;
mod asset;
mod background;
mod error;
mod geometry;
mod level;
mod library;
mod pattern;
mod portrait;
mod rig;
mod scene;
mod sprite;
mod stage;
mod tags;

pub use asset::{
    AssetTags, draw_asset, draw_figure, get_asset_tags, has_asset, is_rideable, list_asset_ids,
};
pub use background::{has_background, list_background_ids};
pub use error::{IllustrationError, Result};
pub use level::{Strokes, get_strokes};
pub use portrait::{
    PhotoBackground, draw_background_sample, draw_cutout_scene, draw_portrait,
    list_photo_backgrounds,
};
pub use scene::draw_scene;
pub use sprite::Sprite;
pub use stage::Stage;
pub use tags::{Facing, Habitat};
