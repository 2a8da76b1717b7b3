//! The blocking calls into the crates that draw.

use std::collections::HashMap;

use anyhow::Context;
use crayonberry_generate::{generate_illustration, generate_learn_page, generate_photo_page};
use crayonberry_illustration::{draw_asset, draw_background_sample, draw_portrait};
use crayonberry_page::{Drawing, Page, encode_png};
use crayonberry_photo::draw_cutout;
use crayonberry_types::{DetailLevel, LearnOptions, PhotoOptions};
use kurbo::Rect;

use super::analysis_cache::AnalysisCache;
use super::watermark::apply_watermark;
use crate::generator::{PagesInput, PhotoPageInput, Picture, Preview};

const PREVIEW_WIDTH_PIXELS: u32 = 900;
const PICTURE_WIDTH_PIXELS: u32 = 420;
const LEARN_SAMPLE_SEED: u64 = 1;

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

pub fn generate_pages(analyses: &AnalysisCache, input: PagesInput) -> anyhow::Result<Vec<Page>> {
    match input {
        PagesInput::Photo(PhotoPageInput {
            photo,
            level,
            options,
            seed,
        }) => {
            let analysis = analyses.get_or_analyze(&photo, options.subject)?;
            Ok(vec![generate_photo_page(&analysis, level, &options, seed)])
        }
        PagesInput::Learn { options, age, seed } => {
            Ok(vec![generate_learn_page(&options, age, seed)?])
        }
        PagesInput::Scenes {
            scenes,
            level,
            character_photos,
            seed,
        } => {
            let mut cutouts = HashMap::new();
            for character in character_photos {
                let analysis = analyses.get_or_analyze(&character.photo, character.subject)?;
                let options = PhotoOptions {
                    subject: character.subject,
                    ..PhotoOptions::default()
                };
                // A photo with no clear subject gives no cut-out, and the rig draws that character.
                if let Some(cutout) = draw_cutout(&analysis, level, &options) {
                    cutouts.insert(character.character_id.to_string(), cutout);
                }
            }
            let pages = scenes
                .iter()
                .zip(seed..)
                .map(|(scene, seed)| generate_illustration(scene, level, &cutouts, seed));
            Ok(pages.collect::<Result<_, _>>()?)
        }
    }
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
