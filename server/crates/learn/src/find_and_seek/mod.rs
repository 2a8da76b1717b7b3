//! Find-and-seek pages: a scene with partly hidden things, and a legend that counts them.

mod scene;

use std::ops::RangeInclusive;

use crayonberry_types::DetailLevel;
use kurbo::{Circle, Rect};
use rand::RngExt;

use crate::content::SEARCHES;
use crate::layout::{create_band, split_bottom, split_columns, split_left};
use crate::worksheet::Worksheet;
use crate::{Result, Tally};
use scene::SearchScene;

const TITLE: Rect = create_band(16.0, 88.0);
const PICTURE: Rect = create_band(122.0, 1160.0);
const INSTRUCTION: Rect = create_band(1184.0, 1214.0);
const LEGEND: Rect = create_band(1236.0, 1392.0);
/// The space between an icon of the legend and its count, in page units.
const LEGEND_ICON_GAP: f64 = 12.0;

/// Sizes are longest sides, in page units.
struct Parameters {
    kind_count: usize,
    /// The number of kinds that are drawn once and are not in the legend.
    distractor_count: usize,
    count_range: RangeInclusive<usize>,
    target_size: f64,
    cover_probability: f64,
    child_size: f64,
    large_scenery_count: usize,
    large_scenery_size: f64,
    /// An upper limit: small scenery goes wherever room is left.
    small_scenery_count: usize,
}

fn get_parameters(level: DetailLevel) -> Parameters {
    match level {
        DetailLevel::Simple => Parameters {
            kind_count: 3,
            distractor_count: 0,
            count_range: 2..=3,
            target_size: 150.0,
            cover_probability: 0.4,
            child_size: 370.0,
            large_scenery_count: 0,
            large_scenery_size: 230.0,
            small_scenery_count: 6,
        },
        DetailLevel::Medium => Parameters {
            kind_count: 4,
            distractor_count: 2,
            count_range: 2..=5,
            target_size: 116.0,
            cover_probability: 0.5,
            child_size: 310.0,
            large_scenery_count: 2,
            large_scenery_size: 200.0,
            small_scenery_count: 12,
        },
        DetailLevel::Detailed => Parameters {
            kind_count: 6,
            distractor_count: 4,
            count_range: 3..=6,
            target_size: 88.0,
            cover_probability: 0.55,
            child_size: 260.0,
            large_scenery_count: 3,
            large_scenery_size: 175.0,
            small_scenery_count: 24,
        },
    }
}

pub fn draw_page(sheet: &mut Worksheet) -> Result<()> {
    let parameters = get_parameters(sheet.level);
    let theme = sheet.choose(&SEARCHES.themes);
    let mut scene = SearchScene::new(sheet, theme, &parameters)?;
    let large_ids = sheet.shuffle(&theme.large_scenery);
    for id in large_ids.iter().take(parameters.large_scenery_count) {
        scene.add_scenery(sheet, id, parameters.large_scenery_size)?;
    }

    let asset_ids = sheet.shuffle(&theme.targets);
    let (target_ids, other_ids) = asset_ids.split_at(parameters.kind_count);
    let tallies = hide_targets(sheet, &mut scene, target_ids, &parameters.count_range)?;
    for id in other_ids.iter().take(parameters.distractor_count) {
        scene.hide_asset(sheet, id)?;
    }
    for _ in 0..parameters.small_scenery_count {
        let id = sheet.choose(&theme.small_scenery);
        let size = parameters.target_size * sheet.random.random_range(0.5..0.8);
        scene.add_scenery(sheet, id, size)?;
    }
    scene.paint(sheet);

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

/// Counts what found room, not what was planned. One of each kind is placed per round, so a full
/// scene lowers all counts alike.
fn hide_targets(
    sheet: &mut Worksheet,
    scene: &mut SearchScene,
    asset_ids: &[&'static String],
    count_range: &RangeInclusive<usize>,
) -> Result<Vec<Tally>> {
    let mut tallies: Vec<Tally> = asset_ids
        .iter()
        .map(|id| Tally {
            asset_id: id,
            count: 0,
            area: PICTURE,
        })
        .collect();
    let planned_counts: Vec<usize> = asset_ids
        .iter()
        .map(|_| sheet.random.random_range(count_range.clone()))
        .collect();
    for round in 0..*count_range.end() {
        for (tally, &planned_count) in tallies.iter_mut().zip(&planned_counts) {
            if round < planned_count && scene.hide_asset(sheet, tally.asset_id)? {
                tally.count += 1;
            }
        }
    }
    tallies.retain(|tally| tally.count > 0);
    Ok(tallies)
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
    sheet.add_icon(
        tally.asset_id,
        icon_area.inset((0.0, 0.0, -LEGEND_ICON_GAP, 0.0)),
    )?;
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
