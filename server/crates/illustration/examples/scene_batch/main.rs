//! Draws pictures as PNG files for review: random scenes, or the pictures that a JSON file lists.

mod random_scene;

use std::collections::HashMap;
use std::fs;
use std::path::PathBuf;

use anyhow::{Context, Result};
use clap::Parser;
use crayonberry_illustration::{
    Sprite, draw_asset, draw_cutout_scene, draw_figure, draw_portrait, draw_scene,
};
use crayonberry_page::{Cutout, Drawing, encode_png};
use crayonberry_types::{Actor, Appearance, DetailLevel, Scene};
use kurbo::Rect;
use serde::{Deserialize, Serialize};

#[derive(Parser)]
struct Arguments {
    output_directory: PathBuf,
    #[arg(long, default_value_t = 0)]
    start_seed: u64,
    #[arg(long, default_value_t = 12)]
    count: u64,
    /// A JSON array of pictures to draw instead of random scenes, in the format of `pictures.json`.
    #[arg(long)]
    input: Option<PathBuf>,
    /// In pixels.
    #[arg(long, default_value_t = 700)]
    width: u32,
}

#[derive(Serialize, Deserialize)]
struct Picture {
    name: String,
    level: DetailLevel,
    #[serde(default)]
    seed: u64,
    content: Content,
}

#[derive(Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
enum Content {
    Scene(Scene),
    Actor(Actor),
    Asset(String),
    Portrait(Appearance),
    /// A photo page with a drawn background. The id names the cut-out, as in `create_cutout`.
    CutoutScene(String),
}

fn main() -> Result<()> {
    let arguments = Arguments::parse();
    let pictures: Vec<Picture> = match &arguments.input {
        Some(path) => serde_json::from_slice(&fs::read(path)?)?,
        None => (arguments.start_seed..arguments.start_seed + arguments.count)
            .map(create_random_picture)
            .collect(),
    };
    fs::create_dir_all(&arguments.output_directory)?;
    fs::write(
        arguments.output_directory.join("pictures.json"),
        serde_json::to_vec_pretty(&pictures)?,
    )?;
    for picture in &pictures {
        let drawing =
            draw_picture(picture).with_context(|| format!("cannot draw {}", picture.name))?;
        let path = arguments
            .output_directory
            .join(format!("{}.png", picture.name));
        fs::write(
            path,
            encode_png(&drawing.render_grayscale(arguments.width))?,
        )?;
    }
    Ok(())
}

fn create_random_picture(seed: u64) -> Picture {
    let level = [
        DetailLevel::Simple,
        DetailLevel::Medium,
        DetailLevel::Detailed,
    ][(seed % 3) as usize];
    Picture {
        name: format!("{seed:06}"),
        level,
        seed,
        content: Content::Scene(random_scene::create_random_scene(seed)),
    }
}

/// Stands in for photos: the id of a saved character names the asset that becomes its cut-out,
/// followed by `:cropped` for one that ends in a straight edge.
fn create_cutout(id: &str, level: DetailLevel) -> Result<Cutout> {
    let asset_id = id.trim_end_matches(":cropped");
    let shapes = draw_asset(asset_id, level)?
        .resize(1000.0)
        .to_background_shapes(level);
    Ok(Cutout {
        silhouette: shapes[0].path.clone(),
        shapes,
        is_cropped_at_bottom: asset_id != id,
    })
}

fn create_cutouts(scene: &Scene, level: DetailLevel) -> Result<HashMap<String, Cutout>> {
    scene
        .actors
        .iter()
        .filter_map(|actor| actor.character_id.as_ref())
        .map(|id| Ok((id.clone(), create_cutout(id, level)?)))
        .collect()
}

fn draw_picture(picture: &Picture) -> Result<Drawing> {
    let level = picture.level;
    let draw_alone = |sprite: Sprite| Drawing {
        width: 700.0,
        height: 700.0,
        shapes: sprite
            .fit_into(Rect::new(20.0, 20.0, 680.0, 680.0))
            .to_shapes(level),
    };
    Ok(match &picture.content {
        Content::Scene(scene) => {
            draw_scene(scene, level, &create_cutouts(scene, level)?, picture.seed)?
        }
        Content::Actor(actor) => draw_alone(draw_figure(actor, level)?),
        Content::Asset(id) => draw_alone(draw_asset(id, level)?),
        Content::Portrait(appearance) => draw_portrait(*appearance),
        Content::CutoutScene(id) => {
            draw_cutout_scene(&create_cutout(id, level)?, None, level, picture.seed)
        }
    })
}
