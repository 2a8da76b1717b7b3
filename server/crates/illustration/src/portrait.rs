//! Pictures outside stories: the appearance portrait, and photo cut-outs in a drawn scene.

use crayonberry_page::{Cutout, Drawing};
use crayonberry_types::{Actor, AgeGroup, Appearance, DetailLevel, Figure, Pose};
use kurbo::{Point, Rect};
use rand::SeedableRng;
use rand::seq::IndexedRandom;
use rand_chacha::ChaCha8Rng;

use crate::background::{BACKGROUNDS, Environment};
use crate::rig::{Character, Stance};
use crate::scene::{PAGE_WIDTH, get_frame};
use crate::sprite::Sprite;
use crate::stage::{Role, Stage};

const PORTRAIT_PAGE_HEIGHT: f64 = 1400.0;
/// Page units per artwork unit in the appearance portrait. The widest hair style just fits.
const PORTRAIT_SCALE: f64 = 2.55;
/// A portrait is shown as a small icon, so its lines are this much wider than a page's.
const PORTRAIT_STROKE_SCALE: f64 = 2.0;
const HORIZON_BELOW_SUBJECT_TOP: f64 = 290.0;
/// The space for a whole cut-out, which stands on the ground.
const STANDING_CUTOUT_AREA: Rect = Rect::new(110.0, 340.0, 890.0, 1290.0);
/// The space for a cut-out that ends in a straight edge, which the frame hides.
const CROPPED_CUTOUT_AREA: Rect = Rect::new(50.0, 320.0, 950.0, 1396.0);

/// Backgrounds in which any person, pet or toy looks at home.
const DEFAULT_BACKGROUND_IDS: [&str; 8] = [
    "meadow",
    "garden",
    "park",
    "forest",
    "enchanted-forest",
    "beach",
    "farm",
    "castle",
];

/// A background that a parent can choose for a photo page.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct PhotoBackground {
    pub id: &'static str,
    pub name: &'static str,
}

pub fn list_photo_backgrounds() -> Vec<PhotoBackground> {
    BACKGROUNDS
        .iter()
        .filter_map(|(id, background)| {
            Some(PhotoBackground {
                id,
                name: background.name.as_deref()?,
            })
        })
        .collect()
}

/// Draws a child from the waist up on a square page without a frame, or whole in a wheelchair.
pub fn draw_portrait(appearance: Appearance) -> Drawing {
    let level = DetailLevel::Medium;
    let actor = Actor {
        figure: Figure::Person {
            age_group: AgeGroup::Child,
            appearance,
        },
        pose: Pose::Waving,
        ..Actor::default()
    };
    let character = Character::from_person(&actor, AgeGroup::Child, appearance, level);
    let sprite = if appearance.uses_wheelchair {
        character
            .draw(Stance::Free)
            .fit_into(Rect::new(0.0, 0.0, PAGE_WIDTH, PAGE_WIDTH).inset(-40.0))
    } else {
        let hips = Point::new(PAGE_WIDTH / 2.0, PAGE_WIDTH + 10.0);
        character
            .draw(Stance::Inside)
            .scale(PORTRAIT_SCALE)
            .translate(hips.to_vec2())
    };
    let mut shapes = sprite.to_shapes(level);
    for shape in &mut shapes {
        shape.stroke_width *= PORTRAIT_STROKE_SCALE;
    }
    Drawing {
        width: PAGE_WIDTH,
        height: PAGE_WIDTH,
        shapes,
    }
}

/// Draws a portrait page with `cutout` in a background. The seed picks the background when
/// `background_id` is `None` or unknown.
pub fn draw_cutout_scene(
    cutout: &Cutout,
    background_id: Option<&str>,
    level: DetailLevel,
    seed: u64,
) -> Drawing {
    let background = background_id
        .and_then(|id| BACKGROUNDS.get(id))
        .unwrap_or_else(|| {
            let id = DEFAULT_BACKGROUND_IDS
                .choose(&mut ChaCha8Rng::seed_from_u64(seed))
                .unwrap_or(&DEFAULT_BACKGROUND_IDS[0]);
            &BACKGROUNDS[*id]
        });
    let mut stage =
        Stage::from_background(background, get_frame(PORTRAIT_PAGE_HEIGHT), level, seed);
    let area = if cutout.is_cropped_at_bottom {
        CROPPED_CUTOUT_AREA
    } else {
        STANDING_CUTOUT_AREA
    };
    let bounds = stage.add_subject(
        Sprite::from_cutout(cutout, level).fit_into(area),
        Role::Actor,
    );
    // A subject is narrowest at its head, so that is where the scenery can be seen.
    if background.ground_fraction > 0.0 {
        stage.set_horizon(stage.horizon().min(bounds.y0 + HORIZON_BELOW_SUBJECT_TOP));
    }
    if !cutout.is_cropped_at_bottom && background.environment == Environment::Outdoor {
        stage.add_ground_line();
    }
    Drawing {
        width: PAGE_WIDTH,
        height: PORTRAIT_PAGE_HEIGHT,
        shapes: stage.finish(),
    }
}

/// Draws a background without subjects on a square page.
pub fn draw_background_sample(id: &str) -> Option<Drawing> {
    let stage = Stage::new(id, get_frame(PAGE_WIDTH), DetailLevel::Medium, 0).ok()?;
    Some(Drawing {
        width: PAGE_WIDTH,
        height: PAGE_WIDTH,
        shapes: stage.finish(),
    })
}
