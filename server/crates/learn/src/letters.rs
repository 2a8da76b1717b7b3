//! Letter pages: the letter to color, things that start with it, and tracing or a word search.

use crayonberry_illustration::{Facing, Habitat, Sprite, get_asset_tags};
use crayonberry_types::{DetailLevel, Outfit, Pose};
use kurbo::{Circle, Rect};
use rand::RngExt;

use crate::Result;
use crate::content::{Picture, Word, list_words};
use crate::handwriting::draw_tracing_row;
use crate::layout::{
    create_band, fit_centered, fit_into_circle, split_bottom, split_columns, split_left,
};
use crate::lettering::get_cap_area;
use crate::patterns::{BACKDROP_PATTERNS, create_rosette, draw_headline, draw_panel};
use crate::word_search::draw_word_search;
use crate::worksheet::Worksheet;

struct Parameters {
    header: Rect,
    /// The number of labeled pictures beside the letter.
    card_count: usize,
    /// The probability of preferring a word that has a scene to one that has a pattern.
    scene_probability: f64,
    picture: Rect,
    caption: Rect,
    exercise: Rect,
}

fn get_parameters(level: DetailLevel) -> Parameters {
    match level {
        DetailLevel::Simple => Parameters {
            header: create_band(10.0, 340.0),
            card_count: 1,
            scene_probability: 0.4,
            picture: create_band(370.0, 1060.0),
            caption: create_band(1094.0, 1174.0),
            exercise: create_band(1228.0, 1388.0),
        },
        DetailLevel::Medium => Parameters {
            header: create_band(10.0, 290.0),
            card_count: 2,
            scene_probability: 0.6,
            picture: create_band(316.0, 950.0),
            caption: create_band(982.0, 1054.0),
            exercise: create_band(1104.0, 1388.0),
        },
        DetailLevel::Detailed => Parameters {
            header: create_band(10.0, 270.0),
            card_count: 2,
            scene_probability: 0.9,
            picture: create_band(294.0, 810.0),
            caption: create_band(836.0, 896.0),
            exercise: create_band(936.0, 1390.0),
        },
    }
}

const CARD_GAP: f64 = 20.0;
const CARD_LABEL_HEIGHT: f64 = 62.0;
/// The space around the subject of a scene, in page units.
const SUBJECT_MARGIN: f64 = 56.0;
/// The width that a child beside the subject takes, relative to the picture's.
const CHILD_WIDTH_RATIO: f64 = 0.36;

pub fn draw_page(sheet: &mut Worksheet, letter: Option<char>) -> Result<()> {
    let parameters = get_parameters(sheet.level);
    let capital = letter
        .unwrap_or_else(|| sheet.random.random_range('A'..='Z'))
        .to_ascii_uppercase();
    let letter_pair = format!("{capital}{}", capital.to_ascii_lowercase());
    let mut words = sheet.shuffle(list_words(capital));
    if sheet.random.random_bool(parameters.scene_probability) {
        let scene_index = words.iter().position(|word| !word.backgrounds.is_empty());
        words.swap(0, scene_index.unwrap_or(0));
    }
    let main_word = words[0];

    if main_word.backgrounds.is_empty() {
        draw_still_life(sheet, main_word, parameters.picture)?;
    } else {
        draw_scene(sheet, main_word, parameters.picture)?;
    }
    draw_header(
        sheet,
        &letter_pair,
        &words[1..=parameters.card_count],
        parameters.header,
    )?;
    sheet.add_outlined_text(
        &format!("{capital} is for {}", main_word.name),
        parameters.caption.inflate(-20.0, 0.0),
    );

    match sheet.level {
        DetailLevel::Simple => sheet
            .shapes
            .extend(draw_tracing_row(&letter_pair, parameters.exercise)),
        DetailLevel::Medium => {
            // The word's row is the taller one, because a word often has a descender.
            let (letter_row, word_row) = split_bottom(parameters.exercise, 146.0);
            sheet.shapes.extend(draw_tracing_row(
                &letter_pair,
                letter_row.inset((0.0, 0.0, 0.0, -26.0)),
            ));
            sheet
                .shapes
                .extend(draw_tracing_row(&main_word.name, word_row));
        }
        DetailLevel::Detailed => draw_word_search(sheet, &words, parameters.exercise)?,
    }
    Ok(())
}

pub fn create_word_sprite(sheet: &mut Worksheet, word: &Word) -> Result<Sprite> {
    match &word.picture {
        Picture::Asset(id) => sheet.create_sprite(id),
        Picture::Outfit(outfit) => sheet.create_child(*outfit, Pose::Waving),
    }
}

fn draw_header(
    sheet: &mut Worksheet,
    letter_pair: &str,
    words: &[&Word],
    area: Rect,
) -> Result<()> {
    let cards_width = (area.height() * 0.92 + CARD_GAP) * words.len() as f64 - CARD_GAP;
    let (letter_area, cards_area) = split_left(area, area.width() - cards_width);
    draw_headline(
        sheet,
        letter_pair,
        get_cap_area(letter_pair, letter_area.inflate(-30.0, -24.0)),
    );

    for (word, card) in words
        .iter()
        .zip(split_columns(cards_area, words.len(), CARD_GAP))
    {
        sheet.add_card(card);
        let (picture_area, label_area) = split_bottom(card, CARD_LABEL_HEIGHT);
        let sprite = create_word_sprite(sheet, word)?;
        sheet.add_sprite(&fit_centered(
            sprite,
            picture_area.inset((-24.0, -22.0, -24.0, -14.0)),
        ));
        sheet.add_text(&word.name, label_area.inset((-18.0, -4.0, -18.0, -26.0)));
    }
    Ok(())
}

/// Draws an object on a rosette, over a pattern.
fn draw_still_life(sheet: &mut Worksheet, word: &Word, frame: Rect) -> Result<()> {
    draw_panel(sheet, &BACKDROP_PATTERNS, frame);
    let radius = frame.height() / 2.0 - 20.0;
    let lobe_count = sheet.random.random_range(16..=22);
    sheet.add_white_shape(
        create_rosette(Circle::new(frame.center(), radius), lobe_count),
        sheet.strokes.inner,
    );
    let sprite = create_word_sprite(sheet, word)?;
    let sprite = sheet.vary_pose(sprite, 8.0);
    sheet.add_sprite(&fit_into_circle(
        sprite,
        Circle::new(frame.center(), radius * 0.8),
    ));
    Ok(())
}

/// Draws the word's subject in its habitat. From the medium level up, a child may stand beside it.
fn draw_scene(sheet: &mut Worksheet, word: &Word, frame: Rect) -> Result<()> {
    let background_id = sheet.choose(&word.backgrounds);
    let mut stage = sheet.create_stage(background_id, frame)?;
    let mut is_grounded = true;
    let mut has_child = false;
    if let Picture::Asset(id) = &word.picture {
        stage.exclude(std::slice::from_ref(id));
        let tags = get_asset_tags(id);
        is_grounded = tags.is_none_or(|tags| tags.habitat == Habitat::Ground);
        let is_child_sized = tags.is_some_and(|tags| tags.size >= 0.55);
        has_child = is_grounded && is_child_sized && sheet.level != DetailLevel::Simple;
    }

    let mut area = frame.inflate(-SUBJECT_MARGIN, -SUBJECT_MARGIN);
    let subject = create_word_sprite(sheet, word)?;
    if has_child {
        let (child_area, subject_area) = split_left(area, frame.width() * CHILD_WIDTH_RATIO);
        let pose = *sheet.choose(&[Pose::Waving, Pose::Pointing, Pose::Cheering]);
        let child = sheet.create_child(get_outfit(background_id), pose)?;
        stage.add(child.fit_into(child_area.inset((-20.0, -area.height() * 0.24, -20.0, 0.0))));
        stage.add(subject.face(Facing::Left).fit_into(subject_area.inset((
            -10.0,
            -area.height() * 0.1,
            0.0,
            0.0,
        ))));
    } else {
        let shift = sheet.random.random_range(-70.0..70.0);
        area = area.inset((-130.0 - shift, -24.0, -130.0 + shift, 0.0));
        stage.add(if is_grounded {
            sheet.vary_pose(subject, 0.0).fit_into(area)
        } else {
            fit_centered(
                sheet.vary_pose(subject, 8.0),
                area.inset((0.0, 0.0, 0.0, -area.height() * 0.16)),
            )
        });
    }
    sheet.shapes.extend(stage.finish());
    Ok(())
}

fn get_outfit(background_id: &str) -> Outfit {
    match background_id {
        "underwater" => Outfit::Diver,
        "moon" | "space" => Outfit::Spacesuit,
        "snow" => Outfit::Winter,
        "farm" | "garden" => Outfit::Overalls,
        "jungle" | "savanna" | "desert" | "volcano" | "cave" => Outfit::Explorer,
        _ => Outfit::Everyday,
    }
}
