//! A background inside a frame, on which subjects are placed without overlapping.

mod backdrop;
mod decoration;
pub(crate) mod mask;
mod placement;
mod zone;

use crayonberry_page::{Fill, Shape};
use crayonberry_types::{DetailLevel, Weather};
use kurbo::{Line, Rect, Shape as _};
use rand::SeedableRng;
use rand_chacha::ChaCha8Rng;

use crate::background::{BACKGROUNDS, Background};
use crate::error::{IllustrationError, Result};
use crate::geometry::find_extent;
use crate::level::{get_parameters, get_strokes};
use crate::sprite::{Element, Sprite};
use mask::Mask;
pub(crate) use placement::Request;

/// How far a ground line is above the lowest point of its subject, and extends on either side.
const GROUND_LINE_RISE: f64 = 9.0;
const GROUND_LINE_OVERHANG: f64 = 30.0;
/// The most that it rises, as a fraction of the subject's height. It would seem to pierce a crayon.
const MAX_GROUND_LINE_RISE_FRACTION: f64 = 0.05;
const FRAME_CORNER_RADIUS: f64 = 30.0;
/// How far beyond the frame scenery is painted over, in page units.
const FRAME_MATTE_WIDTH: f64 = 2000.0;
/// The ground that remains in view from the air, as a fraction of the frame's height.
const AERIAL_GROUND_FRACTION: f64 = 0.2;

/// Where the subjects are, relative to the background.
#[derive(Debug, Default, Clone, Copy, PartialEq, Eq)]
pub(crate) enum Viewpoint {
    #[default]
    Ground,
    /// Open water replaces the foreground.
    Afloat,
    /// The horizon is low and the scenery is small.
    Aerial,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub(crate) enum Role {
    /// One actor or several. Nothing covers it.
    Actor,
    /// A small prop. Nothing covers it.
    Prop,
    /// A large prop behind the actors.
    Landmark,
    Scenery,
}

#[derive(Debug, Clone)]
pub(crate) struct Item {
    pub sprite: Sprite,
    pub role: Role,
    pub bounds: Rect,
    /// Items are painted in increasing order of depth.
    depth: f64,
}

#[derive(Debug, Clone)]
pub struct Stage {
    pub(crate) background: &'static Background,
    pub(crate) frame: Rect,
    pub(crate) level: DetailLevel,
    pub(crate) viewpoint: Viewpoint,
    pub(crate) is_night: bool,
    pub(crate) weather: Weather,
    pub(crate) random: ChaCha8Rng,
    pub(crate) items: Vec<Item>,
    /// Assets that are subjects, so decoration does not repeat them.
    pub(crate) subject_ids: Vec<String>,
    /// Assets that hang on the wall of a room, before its own decoration is placed.
    pub(crate) wall_decoration_ids: Vec<String>,
    custom_horizon: Option<f64>,
    excluded_ids: Vec<String>,
    foreground_mask: Mask,
    landmark_mask: Mask,
}

impl Stage {
    /// `frame` must lie within a page that is 1000 units wide.
    pub fn new(background_id: &str, frame: Rect, level: DetailLevel, seed: u64) -> Result<Self> {
        let background = BACKGROUNDS
            .get(background_id)
            .ok_or_else(|| IllustrationError::UnknownBackground(background_id.to_owned()))?;
        Ok(Self::from_background(background, frame, level, seed))
    }

    pub(crate) fn from_background(
        background: &'static Background,
        frame: Rect,
        level: DetailLevel,
        seed: u64,
    ) -> Self {
        Self {
            background,
            frame,
            level,
            viewpoint: Viewpoint::default(),
            is_night: false,
            weather: Weather::default(),
            random: ChaCha8Rng::seed_from_u64(seed),
            items: Vec::new(),
            subject_ids: Vec::new(),
            wall_decoration_ids: Vec::new(),
            custom_horizon: None,
            excluded_ids: Vec::new(),
            foreground_mask: Mask::default(),
            landmark_mask: Mask::default(),
        }
    }

    /// The y coordinate at which the ground begins.
    pub fn horizon(&self) -> f64 {
        let ground_fraction = match self.viewpoint {
            Viewpoint::Aerial => self.background.ground_fraction.min(AERIAL_GROUND_FRACTION),
            Viewpoint::Ground | Viewpoint::Afloat => self.background.ground_fraction,
        };
        self.custom_horizon
            .unwrap_or(self.frame.y1 - ground_fraction * self.frame.height())
    }

    /// Replaces the background's own horizon. Call it before `place`.
    pub fn set_horizon(&mut self, y: f64) {
        self.custom_horizon = Some(y);
    }

    /// Keeps these assets out of the decoration, with any scenery whose id ends in the same word:
    /// `tropical-fish` excludes `scenery-fish`.
    pub fn exclude(&mut self, asset_ids: &[String]) {
        self.excluded_ids.extend_from_slice(asset_ids);
    }

    /// Keeps later subjects and small decoration out of `area`.
    pub fn reserve(&mut self, area: Rect) {
        self.foreground_mask.fill_rectangle(area);
    }

    /// Adds a subject where it is. Later subjects avoid it.
    pub fn add(&mut self, sprite: Sprite) {
        self.add_subject(sprite, Role::Prop);
    }

    pub(crate) fn add_subject(&mut self, sprite: Sprite, role: Role) -> Rect {
        let silhouette = Mask::from_sprite(&sprite);
        self.add_with_silhouette(sprite, &silhouette, role)
    }

    fn add_with_silhouette(&mut self, sprite: Sprite, silhouette: &Mask, role: Role) -> Rect {
        let mask = if role == Role::Landmark {
            &mut self.landmark_mask
        } else {
            &mut self.foreground_mask
        };
        // The outlines of two subjects take up one cell of the gap between them.
        let silhouette = silhouette.pad();
        // An actor's outline is the heaviest.
        mask.insert_padded(&match role {
            Role::Actor => silhouette.pad(),
            _ => silhouette,
        });
        let bounds = sprite.bounds();
        self.items.push(Item {
            sprite,
            role,
            bounds,
            depth: bounds.y1,
        });
        bounds
    }

    /// Draws a short line behind the base of the last subject, which shows that it is on the ground.
    pub(crate) fn add_ground_line(&mut self) {
        let Some(subject) = self.items.last() else {
            return;
        };
        let bounds = subject.bounds;
        let y = bounds.y1 - GROUND_LINE_RISE.min(MAX_GROUND_LINE_RISE_FRACTION * bounds.height());
        let (left, right) = find_extent(&subject.sprite, y - GROUND_LINE_RISE, bounds.y1);
        let path = Line::new(
            (left - GROUND_LINE_OVERHANG, y),
            (right + GROUND_LINE_OVERHANG, y),
        )
        .to_path(0.1);
        let line = Element {
            fill: Fill::None,
            weight: 0.8,
            ..Element::from_path(path)
        };
        self.add_scenery([line].into_iter().collect(), y);
    }

    /// Adds something flat, such as a rug, that subjects stand on and decoration avoids.
    pub(crate) fn add_floor_covering(&mut self, sprite: Sprite) {
        self.landmark_mask
            .insert_padded(&Mask::from_sprite(&sprite));
        let depth = sprite.bounds().y0;
        self.add_scenery(sprite, depth);
    }

    fn add_scenery(&mut self, sprite: Sprite, depth: f64) {
        self.items.push(Item {
            bounds: sprite.bounds(),
            sprite,
            role: Role::Scenery,
            depth,
        });
    }

    /// Decorates the stage and paints it. Everything outside the frame is painted white, so shapes
    /// that belong there go after these.
    pub fn finish(mut self) -> Vec<Shape> {
        self.decorate();
        // Scenery never covers a subject.
        self.items.sort_by(|first, second| {
            let is_subject = |item: &Item| item.role != Role::Scenery;
            is_subject(first)
                .cmp(&is_subject(second))
                .then(first.depth.total_cmp(&second.depth))
        });
        let mut shapes: Vec<Shape> = self
            .items
            .iter()
            .flat_map(|item| match item.role {
                Role::Scenery => item.sprite.to_background_shapes(self.level),
                Role::Prop | Role::Landmark => item.sprite.to_shapes(self.level),
                Role::Actor => item
                    .sprite
                    .to_outlined_shapes(get_parameters(self.level).actor_outline, self.level),
            })
            .collect();

        let border = self.frame.to_rounded_rect(FRAME_CORNER_RADIUS).to_path(0.1);
        let mut matte = self
            .frame
            .inflate(FRAME_MATTE_WIDTH, FRAME_MATTE_WIDTH)
            .to_path(0.1);
        matte.extend(border.reverse_subpaths());
        shapes.push(Shape {
            path: matte,
            fill: Fill::White,
            stroke_width: 0.0,
        });
        shapes.push(Shape {
            path: border,
            fill: Fill::None,
            stroke_width: get_strokes(self.level).outline,
        });
        shapes
    }
}
