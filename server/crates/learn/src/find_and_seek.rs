//! Find-and-seek pages: a scene with partly hidden things, and a legend that counts them.

use std::ops::RangeInclusive;

use crayonberry_illustration::{Facing, Habitat, Sprite, Stage, get_asset_tags};
use crayonberry_types::{DetailLevel, Pose};
use kurbo::{Circle, Point, Rect, Vec2};
use rand::RngExt;

use crate::content::{SEARCHES, SearchTheme};
use crate::layout::{create_band, split_bottom, split_columns, split_left};
use crate::worksheet::Worksheet;
use crate::{Result, Tally};

const TITLE: Rect = create_band(16.0, 88.0);
const PICTURE: Rect = create_band(122.0, 1160.0);
const INSTRUCTION: Rect = create_band(1184.0, 1214.0);
const LEGEND: Rect = create_band(1236.0, 1392.0);

const HORIZON_Y: f64 = 470.0;
/// The horizon undulates, so things on the ground stand at least this far below it.
const HORIZON_CLEARANCE: f64 = 64.0;
const FRAME_MARGIN: f64 = 26.0;
const MIN_GAP: f64 = 10.0;
const CANDIDATE_COUNT: usize = 120;
/// The part of a target's height that its cover reaches up to.
const COVERED_HEIGHT_RATIO: f64 = 0.32;
const AIR_COVER_ID: &str = "scenery-cloud";

struct Parameters {
    kind_count: usize,
    /// The number of kinds that are drawn once and are not in the legend.
    distractor_count: usize,
    count_range: RangeInclusive<usize>,
    /// The longest side of a target, in page units.
    target_size: f64,
    cover_probability: f64,
    child_height: f64,
}

fn get_parameters(level: DetailLevel) -> Parameters {
    match level {
        DetailLevel::Simple => Parameters {
            kind_count: 3,
            distractor_count: 0,
            count_range: 2..=3,
            target_size: 160.0,
            cover_probability: 0.4,
            child_height: 380.0,
        },
        DetailLevel::Medium => Parameters {
            kind_count: 4,
            distractor_count: 2,
            count_range: 2..=5,
            target_size: 118.0,
            cover_probability: 0.55,
            child_height: 320.0,
        },
        DetailLevel::Detailed => Parameters {
            kind_count: 6,
            distractor_count: 4,
            count_range: 3..=6,
            target_size: 90.0,
            cover_probability: 0.65,
            child_height: 270.0,
        },
    }
}

/// The scene under construction. No two of its `occupied` rectangles overlap.
struct Scene {
    stage: Stage,
    occupied: Vec<Rect>,
    covers: Vec<Sprite>,
}

pub fn draw_page(sheet: &mut Worksheet) -> Result<()> {
    let parameters = get_parameters(sheet.level);
    let theme = sheet.choose(&SEARCHES.themes);
    let mut scene = create_scene(sheet, theme, &parameters)?;

    let asset_ids = sheet.shuffle(&theme.targets);
    let (target_ids, other_ids) = asset_ids.split_at(parameters.kind_count);
    let mut tallies: Vec<Tally> = target_ids
        .iter()
        .map(|id| Tally {
            asset_id: id,
            count: 0,
            area: PICTURE,
        })
        .collect();
    let planned_counts: Vec<usize> = target_ids
        .iter()
        .map(|_| sheet.random.random_range(parameters.count_range.clone()))
        .collect();
    // One of each kind is placed per round, so a full scene shortens all counts alike.
    for round in 0..*parameters.count_range.end() {
        for (tally, &planned_count) in tallies.iter_mut().zip(&planned_counts) {
            if round < planned_count && hide_asset(sheet, &mut scene, theme, tally.asset_id)? {
                tally.count += 1;
            }
        }
    }
    for id in other_ids.iter().take(parameters.distractor_count) {
        hide_asset(sheet, &mut scene, theme, id)?;
    }
    tallies.retain(|tally| tally.count > 0);

    sheet.shapes.extend(scene.stage.finish());
    for cover in scene.covers {
        sheet.shapes.extend(cover.to_background_shapes(sheet.level));
    }
    sheet.add_outlined_text(&theme.title, TITLE);
    sheet.add_text("Can you find them all?", INSTRUCTION);
    for (tally, card) in tallies
        .iter()
        .zip(split_columns(LEGEND, tallies.len(), 14.0))
    {
        draw_legend_card(sheet, tally, card)?;
    }
    sheet.tallies = tallies;
    Ok(())
}

/// Sets up the background, a landmark on one side and a searching child on the other.
fn create_scene(
    sheet: &mut Worksheet,
    theme: &SearchTheme,
    parameters: &Parameters,
) -> Result<Scene> {
    let mut stage = sheet.create_stage(&theme.background, PICTURE)?;
    stage.set_horizon(HORIZON_Y);
    stage.exclude(&theme.targets);

    let (facing, side) = *sheet.choose(&[(Facing::Right, -1.0), (Facing::Left, 1.0)]);
    let center_x = PICTURE.center().x;
    let landmark_id = sheet.choose(&theme.landmarks);
    let landmark_anchor = Point::new(
        center_x - side * sheet.random.random_range(170.0..290.0),
        HORIZON_Y + HORIZON_CLEARANCE + 16.0,
    );
    let landmark = sheet
        .create_sprite(landmark_id)?
        .resize(290.0)
        .move_to(landmark_anchor);

    let pose = *sheet.choose(&[Pose::Pointing, Pose::Waving, Pose::Thinking, Pose::Walking]);
    let child_anchor = Point::new(
        center_x + side * sheet.random.random_range(170.0..280.0),
        sheet.random.random_range(700.0..900.0),
    );
    let child = sheet
        .create_child(theme.outfit, pose)?
        .face(facing)
        .resize(parameters.child_height)
        .move_to(child_anchor);

    let occupied = vec![landmark.bounds(), child.bounds()];
    stage.add(landmark);
    stage.add(child);
    Ok(Scene {
        stage,
        occupied,
        covers: Vec::new(),
    })
}

/// Adds one picture of an asset, perhaps behind a cover. Returns false if the scene has no room.
fn hide_asset(
    sheet: &mut Worksheet,
    scene: &mut Scene,
    theme: &SearchTheme,
    asset_id: &str,
) -> Result<bool> {
    let parameters = get_parameters(sheet.level);
    let habitat = get_asset_tags(asset_id).map_or(Habitat::Ground, |tags| tags.habitat);
    let size = parameters.target_size * sheet.random.random_range(0.92..1.08);
    let sprite = sheet.create_sprite(asset_id)?.resize(size);
    let target = sheet.vary_pose(sprite, 10.0).move_to(Point::ZERO);

    let cover_id = match habitat {
        Habitat::Ground | Habitat::Surface => Some(sheet.choose(&theme.covers).as_str()),
        Habitat::Air => theme.has_clouds.then_some(AIR_COVER_ID),
        Habitat::Water => None,
    };
    let cover = match cover_id {
        Some(id) if sheet.random.random_bool(parameters.cover_probability) => {
            Some(create_cover(sheet, id, target.bounds())?)
        }
        _ => None,
    };
    let bounds = cover.iter().fold(target.bounds(), |bounds, cover| {
        bounds.union(cover.bounds())
    });

    let mut area = PICTURE.inflate(-FRAME_MARGIN, -FRAME_MARGIN);
    match habitat {
        Habitat::Ground | Habitat::Surface => {
            area.y0 = HORIZON_Y + HORIZON_CLEARANCE - target.bounds().height()
        }
        Habitat::Air => area.y1 = HORIZON_Y - HORIZON_CLEARANCE / 2.0,
        Habitat::Water => area.y1 = PICTURE.center().y + 100.0,
    }
    let Some(offset) = find_free_offset(sheet, &scene.occupied, bounds, area) else {
        return Ok(false);
    };
    scene.occupied.push(bounds + offset);
    scene.stage.add(target.translate(offset));
    if let Some(cover) = cover {
        let cover = cover.translate(offset);
        scene.stage.reserve(cover.bounds());
        scene.covers.push(cover);
    }
    Ok(true)
}

/// Creates scenery that stands in front of the lower part of `target`, toward one side.
fn create_cover(sheet: &mut Worksheet, asset_id: &str, target: Rect) -> Result<Sprite> {
    let width = target.size().max_side() * sheet.random.random_range(0.95..1.15);
    let sprite = sheet.create_sprite(asset_id)?;
    let cover = sheet
        .vary_pose(sprite, 0.0)
        .fit_into(Rect::new(0.0, 0.0, width, width * 0.56));
    let x = target.center().x + target.width() * sheet.random.random_range(-0.22..0.22);
    let top = target.y1 - target.height() * COVERED_HEIGHT_RATIO;
    let bottom = (top + cover.bounds().height()).max(target.y1 + 6.0);
    Ok(cover.move_to(Point::new(x, bottom)))
}

/// Finds a random offset that moves `bounds` into `area` and clear of every `occupied` rectangle.
fn find_free_offset(
    sheet: &mut Worksheet,
    occupied: &[Rect],
    bounds: Rect,
    area: Rect,
) -> Option<Vec2> {
    (0..CANDIDATE_COUNT)
        .map(|_| {
            let slack = area.size() - bounds.size();
            let position = Vec2::new(
                slack.width * sheet.random.random::<f64>(),
                slack.height * sheet.random.random::<f64>(),
            );
            area.origin() + position - bounds.origin()
        })
        .find(|&offset| {
            let padded_bounds = (bounds + offset).inflate(MIN_GAP, MIN_GAP);
            occupied.iter().all(|other| !other.overlaps(padded_bounds))
        })
}

/// Draws the target, its count, and one circle to color for each one that is found.
fn draw_legend_card(sheet: &mut Worksheet, tally: &Tally, card: Rect) -> Result<()> {
    sheet.add_card(card);
    let (upper_area, circles_area) = split_bottom(card.inflate(-12.0, -12.0), 32.0);
    let content = Rect::from_center_size(
        upper_area.center(),
        (upper_area.width().min(200.0), upper_area.height() - 10.0),
    );
    let (icon_area, count_area) = split_left(content, content.width() * 0.64);
    sheet.add_icon(tally.asset_id, icon_area)?;
    sheet.add_text(
        &tally.count.to_string(),
        Rect::from_center_size(count_area.center(), (count_area.width() - 10.0, 54.0)),
    );

    let pitch = (circles_area.width() / tally.count as f64).min(38.0);
    let row = Rect::from_center_size(circles_area.center(), (pitch * tally.count as f64, pitch));
    for cell in split_columns(row, tally.count, 0.0) {
        sheet.add_white_shape(
            Circle::new(cell.center(), pitch * 0.37),
            sheet.strokes.background.min(4.0),
        );
    }
    Ok(())
}
