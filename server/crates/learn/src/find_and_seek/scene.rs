//! Places targets and scenery so that only a target's own cover overlaps it.

use crayonberry_illustration::{Facing, Habitat, Sprite, Stage, get_asset_tags};
use crayonberry_types::Pose;
use kurbo::{Point, Rect, Vec2};
use rand::RngExt;

use super::{PICTURE, Parameters};
use crate::Result;
use crate::content::SearchTheme;
use crate::worksheet::Worksheet;

/// In page units.
const HORIZON_Y: f64 = 450.0;
/// The horizon undulates, so things on the ground stand at least this far below it.
const HORIZON_CLEARANCE: f64 = 70.0;
const FRAME_MARGIN: f64 = 26.0;
/// Some backgrounds have a strip of grass along the bottom of the frame.
const BOTTOM_MARGIN: f64 = 50.0;
const MIN_GAP: f64 = 9.0;
const LANDMARK_SIZE: f64 = 290.0;

const CANDIDATE_COUNT: usize = 400;
/// The most isolated of this many free positions is used, which spreads things evenly.
const COMPARED_CANDIDATE_COUNT: usize = 5;
/// The part of a target's height that its cover reaches up to.
const COVERED_HEIGHT_RATIO: f64 = 0.15;
/// The horizontal distance between the centers of a target and its cover, in target widths.
const COVER_OFFSET_RATIO: f64 = 0.45;

pub struct SearchScene<'a> {
    theme: &'static SearchTheme,
    parameters: &'a Parameters,
    stage: Stage,
    /// No two of these overlap.
    occupied: Vec<Rect>,
    /// Painted over the stage, with the thin line of scenery.
    scenery: Vec<Sprite>,
}

impl<'a> SearchScene<'a> {
    /// Sets up the background, a landmark on one side and a searching child on the other.
    pub fn new(
        sheet: &mut Worksheet,
        theme: &'static SearchTheme,
        parameters: &'a Parameters,
    ) -> Result<Self> {
        let mut stage = sheet.create_stage(&theme.background, PICTURE)?;
        stage.set_horizon(HORIZON_Y);
        stage.exclude(&theme.targets);
        stage.exclude(&theme.landmarks);

        let (facing, side) = *sheet.choose(&[(Facing::Right, -1.0), (Facing::Left, 1.0)]);
        let center_x = PICTURE.center().x;
        let landmark_x = center_x - side * sheet.random.random_range(170.0..290.0);
        let landmark_id = sheet.choose(&theme.landmarks);
        let landmark = sheet.create_sprite(landmark_id)?.resize(LANDMARK_SIZE);
        let landmark = landmark.move_to(Point::new(landmark_x, HORIZON_Y + HORIZON_CLEARANCE));

        let pose = *sheet.choose(&[Pose::Pointing, Pose::Waving, Pose::Walking]);
        let child_x = center_x + side * sheet.random.random_range(170.0..280.0);
        let child_y = sheet.random.random_range(700.0..900.0);
        let child = sheet
            .create_child(theme.outfit, pose)?
            .face(facing)
            .resize(parameters.child_size);
        let child = child.move_to(Point::new(child_x, child_y));

        let occupied = vec![landmark.bounds(), child.bounds()];
        stage.add(landmark);
        stage.add(child);
        Ok(Self {
            theme,
            parameters,
            stage,
            occupied,
            scenery: Vec::new(),
        })
    }

    /// Adds one picture of an asset, perhaps behind a cover. Returns false if there is no room.
    pub fn hide_asset(&mut self, sheet: &mut Worksheet, asset_id: &str) -> Result<bool> {
        let size = self.parameters.target_size * sheet.random.random_range(0.92..1.08);
        let sprite = sheet.create_sprite(asset_id)?.resize(size);
        let target = sheet.vary_pose(sprite, 10.0);
        let is_grounded =
            get_asset_tags(asset_id).is_none_or(|tags| tags.habitat == Habitat::Ground);

        let top = if is_grounded {
            HORIZON_Y + HORIZON_CLEARANCE - target.bounds().height()
        } else {
            PICTURE.y0 + FRAME_MARGIN
        };

        if is_grounded && sheet.random.random_bool(self.parameters.cover_probability) {
            let cover = self.create_cover(sheet, target.bounds())?;
            if let Some(offset) =
                self.allocate_space(sheet, target.bounds().union(cover.bounds()), top)
            {
                self.stage.add(target.translate(offset));
                self.push_scenery(cover.translate(offset));
                return Ok(true);
            }
        }
        let offset = self.allocate_space(sheet, target.bounds(), top);
        if let Some(offset) = offset {
            self.stage.add(target.translate(offset));
        }
        Ok(offset.is_some())
    }

    /// Adds a piece of scenery below the horizon, if there is room.
    pub fn add_scenery(&mut self, sheet: &mut Worksheet, asset_id: &str, size: f64) -> Result<()> {
        let sprite = sheet.create_sprite(asset_id)?.resize(size);
        let sprite = sheet.vary_pose(sprite, 0.0);
        if let Some(offset) =
            self.allocate_space(sheet, sprite.bounds(), HORIZON_Y + HORIZON_CLEARANCE)
        {
            self.push_scenery(sprite.translate(offset));
        }
        Ok(())
    }

    pub fn paint(self, sheet: &mut Worksheet) {
        sheet.shapes.extend(self.stage.finish());
        for sprite in self.scenery {
            sheet
                .shapes
                .extend(sprite.to_background_shapes(sheet.level));
        }
    }

    fn push_scenery(&mut self, sprite: Sprite) {
        self.stage.reserve(sprite.bounds());
        self.scenery.push(sprite);
    }

    /// Creates scenery that stands in front of the lower part of `target`, toward one side.
    fn create_cover(&self, sheet: &mut Worksheet, target: Rect) -> Result<Sprite> {
        let width = target.size().max_side() * sheet.random.random_range(0.8..1.0);
        let asset_id = sheet.choose(&self.theme.covers);
        let sprite = sheet.create_sprite(asset_id)?;
        let cover = sheet
            .vary_pose(sprite, 0.0)
            .fit_into(Rect::new(0.0, 0.0, width, width * 0.6));
        let side = if sheet.random.random_bool(0.5) {
            1.0
        } else {
            -1.0
        };
        let x = target.center().x + side * target.width() * COVER_OFFSET_RATIO;
        let top = target.y1 - target.height() * COVERED_HEIGHT_RATIO;
        let bottom = (top + cover.bounds().height()).max(target.y1 + 6.0);
        Ok(cover.move_to(Point::new(x, bottom)))
    }

    /// Finds an offset that moves `bounds` to a free position below `top`, and occupies it.
    fn allocate_space(&mut self, sheet: &mut Worksheet, bounds: Rect, top: f64) -> Option<Vec2> {
        let area = Rect {
            y0: top,
            y1: PICTURE.y1 - BOTTOM_MARGIN,
            ..PICTURE.inflate(-FRAME_MARGIN, -FRAME_MARGIN)
        };
        let slack = area.size() - bounds.size();
        let get_clearance = |candidate: &Rect| {
            let distances = self
                .occupied
                .iter()
                .map(|other| other.center().distance(candidate.center()));
            distances.fold(f64::INFINITY, f64::min)
        };
        let position = (0..CANDIDATE_COUNT)
            .map(|_| {
                let (x, y): (f64, f64) = sheet.random.random();
                bounds.with_origin(area.origin() + (slack.width * x, slack.height * y))
            })
            .filter(|candidate| {
                !self
                    .occupied
                    .iter()
                    .any(|other| other.overlaps(candidate.inflate(MIN_GAP, MIN_GAP)))
            })
            .take(COMPARED_CANDIDATE_COUNT)
            .max_by(|first, second| get_clearance(first).total_cmp(&get_clearance(second)))?;
        self.occupied.push(position);
        Some(position.origin() - bounds.origin())
    }
}
