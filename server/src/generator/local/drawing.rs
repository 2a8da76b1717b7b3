//! The blocking calls into the crates that draw.

use std::collections::HashMap;

use anyhow::Context;
use crayonberry_generate::{generate_illustration, generate_learn_page, generate_photo_page};
use crayonberry_illustration::{draw_asset, draw_background_sample, draw_portrait, draw_scene};
use crayonberry_page::{Cutout, Drawing, encode_png};
use crayonberry_photo::draw_cutout;
use crayonberry_types::{DetailLevel, LearnOptions, PhotoOptions, Scene};
use kurbo::Rect;

use super::analysis_cache::AnalysisCache;
use super::watermark::apply_watermark;
use crate::generator::{
    CharacterPhoto, DrawnPage, PhotoPageInput, Picture, Preview, THUMBNAIL_WIDTH_PIXELS,
};

const PREVIEW_WIDTH_PIXELS: u32 = 900;
const PICTURE_WIDTH_PIXELS: u32 = 420;
const LEARN_SAMPLE_SEED: u64 = 1;

/// The line art of saved characters, by character id.
pub type Cutouts = HashMap<String, Cutout>;

pub fn draw_preview(analyses: &AnalysisCache, input: &PhotoPageInput) -> anyhow::Result<Preview> {
    let analysis = analyses.get_or_analyze(&input.photo, input.options.subject)?;
    let page = generate_photo_page(&analysis, input.level, &input.options, input.seed);
    let mut image = page.render_grayscale(PREVIEW_WIDTH_PIXELS)?;
    apply_watermark(&mut image, page.width.into(), page.height.into())?;
    Ok(Preview {
        png: encode_png(&image)?,
        width: image.width(),
        height: image.height(),
        subject: analysis.subject,
        warnings: analysis.warnings.clone(),
    })
}

pub fn draw_photo_page(
    analyses: &AnalysisCache,
    input: &PhotoPageInput,
) -> anyhow::Result<DrawnPage> {
    let analysis = analyses.get_or_analyze(&input.photo, input.options.subject)?;
    DrawnPage::from_page(&generate_photo_page(
        &analysis,
        input.level,
        &input.options,
        input.seed,
    ))
}

pub fn draw_learn_page(options: &LearnOptions, age: u8, seed: u64) -> anyhow::Result<DrawnPage> {
    DrawnPage::from_page(&generate_learn_page(options, age, seed)?)
}

/// A photo with no clear subject gives no cut-out, and the rig draws that character.
pub fn draw_cutouts(
    analyses: &AnalysisCache,
    characters: &[CharacterPhoto],
    level: DetailLevel,
) -> anyhow::Result<Cutouts> {
    let mut cutouts = HashMap::new();
    for character in characters {
        let analysis = analyses.get_or_analyze(&character.photo, character.subject)?;
        let options = PhotoOptions {
            subject: character.subject,
            ..PhotoOptions::default()
        };
        if let Some(cutout) = draw_cutout(&analysis, level, &options) {
            cutouts.insert(character.character_id.to_string(), cutout);
        }
    }
    Ok(cutouts)
}

pub fn draw_book_page(
    scene: &Scene,
    level: DetailLevel,
    cutouts: &Cutouts,
    seed: u64,
) -> anyhow::Result<DrawnPage> {
    DrawnPage::from_page(&generate_illustration(scene, level, cutouts, seed)?)
}

/// Renders the scene directly, since tracing its lines and regions takes most of a page's time.
pub fn draw_cover(
    scene: &Scene,
    level: DetailLevel,
    cutouts: &Cutouts,
    seed: u64,
) -> anyhow::Result<Vec<u8>> {
    let drawing = draw_scene(scene, level, cutouts, seed)?;
    Ok(encode_png(
        &drawing.render_grayscale(THUMBNAIL_WIDTH_PIXELS),
    )?)
}

pub fn render_picture(picture: Picture) -> anyhow::Result<Vec<u8>> {
    let drawing = match picture {
        Picture::Portrait(appearance) => draw_portrait(appearance),
        Picture::Background { id } => {
            draw_background_sample(&id).context("unknown background id")?
        }
        Picture::Prop { id } => {
            // A small page keeps the lines bold at the size of a theme card.
            let bounds = Rect::new(0.0, 0.0, 500.0, 500.0);
            let sprite = draw_asset(&id, DetailLevel::Medium)?.fit_into(bounds.inset(-30.0));
            let centering = bounds.center() - sprite.bounds().center();
            let shapes = sprite.translate(centering).to_shapes(DetailLevel::Medium);
            Drawing {
                width: bounds.width(),
                height: bounds.height(),
                shapes,
            }
        }
        Picture::LearnSample { category, age } => {
            let options = LearnOptions {
                category,
                letter: None,
                number: None,
            };
            let page = generate_learn_page(&options, age, LEARN_SAMPLE_SEED)?;
            return Ok(page.render_png(PICTURE_WIDTH_PIXELS)?);
        }
    };
    Ok(encode_png(&drawing.render_grayscale(PICTURE_WIDTH_PIXELS))?)
}
