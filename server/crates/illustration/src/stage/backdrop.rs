//! Adds the panoramas of a background: hills, ground, water, walls and floors.

use kurbo::{Affine, Rect, Vec2};
use rand::RngExt;
use rand::seq::IndexedRandom;

use super::decoration::Obstacles;
use super::mask::{CellOffset, Mask};
use super::{Stage, Viewpoint};
use crate::background::{BackdropAnchor, BackdropRule, Environment};
use crate::level::is_at_least;
use crate::library::BACKDROPS;
use crate::sprite::Sprite;

/// Backdrops are 1400 units wide, so this much panning keeps the frame covered.
const MAX_PAN: f64 = 180.0;
const BACKDROP_DEPTH: f64 = -2000.0;
const OPEN_WATER_ID: &str = "open-water";
/// The strip of land that stays visible beyond open water, in page units.
const SHORE_HEIGHT: f64 = 52.0;
/// A named layer of a backdrop is omitted when subjects hide more than this fraction of it.
const MAX_HIDDEN_LAYER_FRACTION: f64 = 0.5;
/// The height of the area around the top of a named layer that subjects must leave free, in page units.
const TIP_SIZE: f64 = 130.0;

impl Stage {
    pub(super) fn add_backdrops(&mut self, obstacles: &mut Obstacles) {
        for rule in &self.background.backdrops {
            self.add_backdrop(rule, obstacles);
        }
        if self.viewpoint == Viewpoint::Afloat {
            let shoreline = self.get_shoreline();
            let water = BACKDROPS[OPEN_WATER_ID].draw(self.level);
            self.add_scenery(
                water.translate(Vec2::new(self.frame.center().x, shoreline)),
                shoreline,
            );
        }
    }

    /// The y coordinate at which open water begins when the subjects are afloat.
    pub(super) fn get_shoreline(&self) -> f64 {
        self.horizon()
            + self
                .background
                .water
                .map_or(SHORE_HEIGHT, |[top, _]| top - SHORE_HEIGHT / 2.0)
    }

    fn add_backdrop(&mut self, rule: &BackdropRule, obstacles: &mut Obstacles) {
        // A fence or a skyline behind something in flight would seem to carry it.
        let is_aerial = self.viewpoint == Viewpoint::Aerial;
        if (rule.level).is_some_and(|minimum| is_aerial || !is_at_least(self.level, minimum)) {
            return;
        }
        let Some(id) = rule.ids.choose(&mut self.random) else {
            return;
        };
        let anchor = match rule.anchor {
            BackdropAnchor::Horizon => {
                Vec2::new(self.random.random_range(-MAX_PAN..=MAX_PAN), self.horizon())
            }
            BackdropAnchor::Top => Vec2::new(0.0, self.frame.y0),
            BackdropAnchor::Bottom => Vec2::new(0.0, self.frame.y1),
        };
        let origin = anchor + Vec2::new(self.frame.center().x, rule.offset);
        let mirror = if self.random.random() {
            Affine::FLIP_X
        } else {
            Affine::IDENTITY
        };
        let transform = mirror.then_translate(origin);
        let mut obstacle_mask = if rule.is_kept_clear {
            Some(&mut obstacles.decoration)
        } else {
            (self.background.environment != Environment::Indoor).then_some(&mut obstacles.terrain)
        };
        let mut visible_layers = Vec::new();
        for (layer, sprite) in BACKDROPS[id].draw_layers(self.level) {
            let sprite = sprite.transform(transform);
            if let Some(obstacle_mask) = &mut obstacle_mask {
                let mask = Mask::from_sprite(&sprite);
                if !layer.is_empty()
                    && (self.is_mostly_hidden(&mask) || self.is_tip_at_a_subject(sprite.bounds()))
                {
                    continue;
                }
                obstacle_mask.insert_padded(&mask);
            }
            visible_layers.push(sprite);
        }
        self.add_scenery(Sprite::stack(visible_layers), BACKDROP_DEPTH);
    }

    /// Whether the top of a peak or a tree would poke out from behind a subject, like a hat.
    fn is_tip_at_a_subject(&self, bounds: Rect) -> bool {
        let tip = Rect::from_center_size(
            (bounds.center().x, bounds.y0 + TIP_SIZE / 3.0),
            (TIP_SIZE / 2.0, TIP_SIZE),
        );
        self.background.environment == Environment::Outdoor && self.foreground_mask.intersects(tip)
    }

    fn is_mostly_hidden(&self, mask: &Mask) -> bool {
        let hidden_cell_count: u32 = [&self.foreground_mask, &self.landmark_mask]
            .iter()
            .map(|subjects| subjects.count_overlap(mask, CellOffset::default()))
            .sum();
        f64::from(hidden_cell_count) > MAX_HIDDEN_LAYER_FRACTION * f64::from(mask.count_cells())
    }
}
