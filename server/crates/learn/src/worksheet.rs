//! The page under construction, with the drawing operations that all categories share.

use crayonberry_illustration::{
    Facing, Sprite, Stage, Strokes, draw_asset, draw_figure, get_strokes,
};
use crayonberry_page::{Drawing, Fill, Shape};
use crayonberry_types::{
    Actor, AgeGroup, Appearance, DetailLevel, Expression, Figure, HairStyle, Outfit, Pose,
};
use kurbo::Rect;
use rand::seq::SliceRandom;
use rand::{RngExt, SeedableRng};
use rand_chacha::ChaCha8Rng;
use strum::VariantArray;

use crate::layout::{CORNER_RADIUS, PAGE_HEIGHT, PAGE_WIDTH, fit_centered};
use crate::lettering::{draw_outlined_text, draw_solid_text};
use crate::{LearnPage, Result, Tally};

/// The accuracy with which circles and arcs become curves, in page units.
pub const PATH_TOLERANCE: f64 = 0.05;
const GLASSES_PROBABILITY: f64 = 0.2;
/// Children in a royal outfit illustrate the word "queen".
const QUEEN_HAIR_STYLES: [HairStyle; 4] = [
    HairStyle::Long,
    HairStyle::Braids,
    HairStyle::Bob,
    HairStyle::Pigtails,
];

pub struct Worksheet {
    pub level: DetailLevel,
    pub strokes: Strokes,
    pub random: ChaCha8Rng,
    pub shapes: Vec<Shape>,
    pub tallies: Vec<Tally>,
}

impl Worksheet {
    pub fn new(level: DetailLevel, seed: u64) -> Self {
        Self {
            level,
            strokes: get_strokes(level),
            random: ChaCha8Rng::seed_from_u64(seed),
            shapes: Vec::new(),
            tallies: Vec::new(),
        }
    }

    pub fn finish(self) -> LearnPage {
        let drawing = Drawing {
            width: PAGE_WIDTH,
            height: PAGE_HEIGHT,
            shapes: self.shapes,
        };
        LearnPage {
            drawing,
            tallies: self.tallies,
        }
    }

    /// Selects one of `items`, which must not be empty.
    pub fn choose<'a, T>(&mut self, items: &'a [T]) -> &'a T {
        &items[self.random.random_range(0..items.len())]
    }

    pub fn shuffle<T>(&mut self, items: impl IntoIterator<Item = T>) -> Vec<T> {
        let mut items: Vec<T> = items.into_iter().collect();
        items.shuffle(&mut self.random);
        items
    }

    /// Mirrors `sprite` at random, and rotates it by up to `max_degrees` either way.
    pub fn vary_pose(&mut self, sprite: Sprite, max_degrees: f64) -> Sprite {
        let facing = *self.choose(&[Facing::Left, Facing::Right]);
        sprite
            .face(facing)
            .rotate(self.random.random_range(-max_degrees..=max_degrees))
    }

    /// A finished stage paints over everything outside its frame, so it must be painted first.
    pub fn create_stage(&mut self, background_id: &str, frame: Rect) -> Result<Stage> {
        Ok(Stage::new(
            background_id,
            frame,
            self.level,
            self.random.random(),
        )?)
    }

    pub fn create_sprite(&self, asset_id: &str) -> Result<Sprite> {
        Ok(draw_asset(asset_id, self.level)?)
    }

    /// Creates a child of random appearance, facing right.
    pub fn create_child(&mut self, outfit: Outfit, pose: Pose) -> Result<Sprite> {
        let hair_styles = if outfit == Outfit::Royal {
            &QUEEN_HAIR_STYLES
        } else {
            HairStyle::VARIANTS
        };
        let appearance = Appearance {
            hair_style: *self.choose(hair_styles),
            has_glasses: self.random.random_bool(GLASSES_PROBABILITY),
            uses_wheelchair: false,
        };
        let actor = Actor {
            figure: Figure::Person {
                age_group: AgeGroup::Child,
                appearance,
            },
            outfit,
            pose,
            expression: *self.choose(&[Expression::Happy, Expression::Laughing]),
            ..Actor::default()
        };
        Ok(draw_figure(&actor, self.level)?)
    }

    pub fn add_sprite(&mut self, sprite: &Sprite) {
        self.shapes.extend(sprite.to_shapes(self.level));
    }

    /// Adds an asset at the largest size that fits in `area`.
    pub fn add_icon(&mut self, asset_id: &str, area: Rect) -> Result<()> {
        self.add_sprite(&fit_centered(self.create_sprite(asset_id)?, area));
        Ok(())
    }

    pub fn add_white_shape(&mut self, shape: impl kurbo::Shape, line_width: f64) {
        self.shapes.push(Shape::new(
            shape.to_path(PATH_TOLERANCE),
            Fill::White,
            line_width,
        ));
    }

    pub fn add_line(&mut self, shape: impl kurbo::Shape, line_width: f64) {
        self.shapes.push(Shape::new(
            shape.to_path(PATH_TOLERANCE),
            Fill::None,
            line_width,
        ));
    }

    pub fn add_card(&mut self, area: Rect) {
        self.add_white_shape(area.to_rounded_rect(CORNER_RADIUS), self.strokes.background);
    }

    pub fn add_text(&mut self, text: &str, area: Rect) {
        self.shapes.push(draw_solid_text(text, area));
    }

    pub fn add_outlined_text(&mut self, text: &str, area: Rect) {
        self.shapes
            .extend(draw_outlined_text(text, area, self.strokes.outline));
    }

    /// Adds `text` on a white tag that fills `area`.
    pub fn add_label(&mut self, text: &str, area: Rect) {
        let height = area.height();
        self.add_white_shape(area.to_rounded_rect(height * 0.3), self.strokes.background);
        self.add_text(
            text,
            area.inflate(-height * 0.25, -height * 0.26) - kurbo::Vec2::new(0.0, height * 0.03),
        );
    }
}
