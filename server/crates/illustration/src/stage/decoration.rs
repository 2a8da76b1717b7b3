//! Fills the room that the subjects leave with the backdrops and decoration of the background.

use std::ops::RangeInclusive;

use kurbo::{Affine, Rect, Vec2};
use rand::RngExt;
use rand::seq::{IndexedRandom, SliceRandom};

use super::mask::{CellOffset, Footprint, Mask};
use super::{Stage, Viewpoint};
use crate::asset::draw_static_asset;
use crate::background::{
    BackdropAnchor, BackdropRule, Condition, DecorationRule, Environment, WEATHER, Zone,
};
use crate::level::{get_parameters, is_at_least};
use crate::library::{BACKDROPS, find_static_asset};
use crate::sprite::Sprite;
use crate::tags::{Facing, Habitat};

/// Backdrops are 1400 units wide, so this much panning keeps the frame covered.
const MAX_BACKDROP_PAN: f64 = 180.0;
const BACKDROP_DEPTH: f64 = -2000.0;
const SKY_DEPTH: f64 = -1000.0;
const OPEN_WATER_BACKDROP_ID: &str = "open-water";
/// The strip of land that stays visible beyond open water, in page units.
const SHORE_HEIGHT: f64 = 52.0;
const AERIAL_SCENERY_SCALE: f64 = 0.55;
/// The size of each attempt to place one decoration, relative to its full size.
const ATTEMPT_SCALES: [f64; 6] = [1.0, 1.0, 0.92, 0.85, 0.78, 0.7];
const CANDIDATE_COUNT: usize = 28;
const FRAME_MARGIN: f64 = 14.0;

/// What decoration has to avoid, besides the subjects.
#[derive(Default)]
struct Obstacles {
    /// Hills and other backdrops that hide the sky.
    terrain: Mask,
    decoration: Mask,
}

struct ZoneLimits {
    /// The fraction of a decoration that subjects may hide.
    max_hidden: f64,
    /// The fraction of a decoration that may overlap other decoration.
    max_shared: f64,
    /// The fraction of a decoration's width that may be outside the frame.
    max_cropped: f64,
}

fn get_zone_limits(zone: Zone, environment: Environment) -> ZoneLimits {
    let (max_hidden, max_shared, max_cropped) = match zone {
        Zone::Skyline if environment == Environment::Indoor => (0.45, 0.0, 0.22),
        Zone::Skyline => (0.45, 0.14, 0.35),
        Zone::Edge => (0.3, 0.04, 0.62),
        Zone::Corner => (0.0, 0.0, 1.0),
        Zone::Ceiling => (0.0, 0.0, 0.2),
        Zone::Sky | Zone::Water | Zone::Ground | Zone::Anywhere => (0.0, 0.0, 0.0),
    };
    ZoneLimits {
        max_hidden,
        max_shared,
        max_cropped,
    }
}

impl Stage {
    pub(super) fn decorate(&mut self) {
        let background = self.background;
        let mut backdrops: Vec<&BackdropRule> = background.backdrops.iter().collect();
        let mut decorations: Vec<&DecorationRule> = background.decorations.iter().collect();
        if background.environment == Environment::Outdoor {
            backdrops.splice(0..0, &WEATHER.backdrops);
            // The sun or moon is placed before the background can fill the sky; the rest comes last.
            let (first, last): (Vec<_>, Vec<_>) = WEATHER
                .decorations
                .iter()
                .partition(|rule| rule.max_hidden.is_some());
            decorations.splice(0..0, first);
            decorations.extend(last);
        }

        let mut obstacles = Obstacles::default();
        for rule in backdrops {
            self.add_backdrop(rule, &mut obstacles);
        }
        if self.viewpoint == Viewpoint::Afloat {
            let shoreline = self.get_shoreline();
            let water = BACKDROPS[OPEN_WATER_BACKDROP_ID].draw(self.level);
            self.add_scenery(
                water.translate(Vec2::new(self.frame.center().x, shoreline)),
                shoreline,
            );
        }
        for rule in decorations {
            self.scatter(rule, &mut obstacles);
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

    fn is_met(&self, condition: Option<Condition>) -> bool {
        condition.is_none_or(|condition| condition.is_met(self.is_night, self.weather))
    }

    fn is_allowed(&self, asset_id: &str) -> bool {
        let noun = asset_id.rsplit('-').next();
        let name = asset_id.trim_start_matches("scenery-");
        !self
            .excluded_ids
            .iter()
            .any(|id| id.rsplit('-').next() == noun)
            && !self.subject_ids.iter().any(|id| id == name)
    }

    fn add_backdrop(&mut self, rule: &BackdropRule, obstacles: &mut Obstacles) {
        if !self.is_met(rule.when)
            || rule
                .level
                .is_some_and(|minimum| !is_at_least(self.level, minimum))
        {
            return;
        }
        let Some(id) = rule.ids.choose(&mut self.random) else {
            return;
        };
        let origin = match rule.anchor {
            BackdropAnchor::Horizon => Vec2::new(
                self.random
                    .random_range(-MAX_BACKDROP_PAN..=MAX_BACKDROP_PAN),
                self.horizon(),
            ),
            BackdropAnchor::Top => Vec2::new(0.0, self.frame.y0),
        } + Vec2::new(self.frame.center().x, rule.offset);
        let mirror = if self.random.random() {
            Affine::FLIP_X
        } else {
            Affine::IDENTITY
        };
        let sprite = BACKDROPS[id]
            .draw(self.level)
            .transform(mirror.then_translate(origin));
        if rule.anchor == BackdropAnchor::Top {
            obstacles
                .decoration
                .insert_padded(&Mask::from_sprite(&sprite));
        } else if self.background.environment != Environment::Indoor {
            obstacles.terrain.insert_padded(&Mask::from_sprite(&sprite));
        }
        self.add_scenery(sprite, BACKDROP_DEPTH);
    }

    fn scatter(&mut self, rule: &DecorationRule, obstacles: &mut Obstacles) {
        let is_submerged = self.viewpoint == Viewpoint::Afloat
            && (matches!(rule.zone, Zone::Ground | Zone::Edge | Zone::Corner)
                || rule.zone == Zone::Skyline && self.get_shoreline() < self.horizon());
        if is_submerged || !self.is_met(rule.when) {
            return;
        }
        let mut ids: Vec<&String> = rule.ids.iter().filter(|id| self.is_allowed(id)).collect();
        ids.shuffle(&mut self.random);
        let mut count = f64::from(rule.counts[get_parameters(self.level).index]);
        if count > 2.0 && matches!(rule.zone, Zone::Sky | Zone::Ground | Zone::Anywhere) {
            count *= self.frame.height() / self.frame.width();
        }
        for artwork in ids
            .into_iter()
            .cycle()
            .take(count.round() as usize)
            .filter_map(|id| find_static_asset(id))
        {
            let sprite = draw_static_asset(artwork, self.level);
            for attempt_scale in ATTEMPT_SCALES {
                if self.try_decoration(sprite.clone().scale(attempt_scale), rule, obstacles) {
                    break;
                }
            }
        }
    }

    /// Tries random positions at one random height, and adds `sprite` at the best, if any is free.
    fn try_decoration(
        &mut self,
        sprite: Sprite,
        rule: &DecorationRule,
        obstacles: &mut Obstacles,
    ) -> bool {
        let sprite = sprite
            .scale(
                rule.scale.unwrap_or(1.0)
                    * self.get_zone_scale(rule.zone)
                    * self.random.random_range(0.92..1.08),
            )
            .rotate(
                self.random
                    .random_range(-rule.max_rotation..=rule.max_rotation),
            );
        let Some(y_range) = self
            .get_zone_range(rule.zone, sprite.bounds().height())
            .filter(|range| !range.is_empty())
        else {
            return false;
        };
        let y = self.random.random_range(y_range);
        let facing = if self.random.random() {
            Facing::Left
        } else {
            Facing::Right
        };
        let perspective_scale = if rule.zone == Zone::Ground {
            self.get_perspective_scale(y)
        } else {
            1.0
        };
        let footprint = Footprint::new(sprite.scale(perspective_scale).face(facing));

        // Decoration at a side of the frame faces into the picture.
        let (side_x, inward) = if facing == Facing::Right {
            (self.frame.x0, 1.0)
        } else {
            (self.frame.x1, -1.0)
        };
        let width = footprint.bounds.width();
        let offsets: Vec<CellOffset> = match rule.zone {
            Zone::Corner => {
                vec![footprint.get_offset(side_x + inward * (width / 2.0 - 2.0 * FRAME_MARGIN), y)]
            }
            Zone::Edge => [0.2, 0.1, 0.0]
                .map(|inset| footprint.get_offset(side_x + inward * inset * width, y))
                .to_vec(),
            _ => self
                .sample_points(&(y..=y), CANDIDATE_COUNT)
                .iter()
                .map(|point| footprint.get_offset(point.x, y))
                .collect(),
        };
        let best = offsets
            .into_iter()
            .filter_map(|offset| {
                Some((
                    self.score_decoration(&footprint, offset, rule, obstacles)?,
                    offset,
                ))
            })
            .max_by(|first, second| first.0.total_cmp(&second.0));
        let Some((_, offset)) = best else {
            return false;
        };

        let sprite = footprint.into_sprite(offset);
        obstacles
            .decoration
            .insert_padded(&Mask::from_sprite(&sprite));
        self.add_scenery(
            sprite,
            if matches!(rule.zone, Zone::Sky | Zone::Ceiling) {
                SKY_DEPTH
            } else {
                y
            },
        );
        true
    }

    /// Returns a score that favors visible, isolated positions, or `None` if the position is taken.
    fn score_decoration(
        &self,
        footprint: &Footprint,
        offset: CellOffset,
        rule: &DecorationRule,
        obstacles: &Obstacles,
    ) -> Option<f64> {
        let limits = get_zone_limits(rule.zone, self.background.environment);
        let bounds = footprint.get_bounds_at(offset);
        let inner = self.frame.inflate(-FRAME_MARGIN, 0.0);
        let cropped = (inner.x0 - bounds.x0).max(bounds.x1 - inner.x1).max(0.0) / bounds.width();
        if cropped > limits.max_cropped {
            return None;
        }
        // Scenery behind a landmark is easily taken for a part of it, so that overlap counts double.
        let hidden = footprint.get_covered_fraction(&self.foreground_mask, offset)
            + 2.0 * footprint.get_covered_fraction(&self.landmark_mask, offset);
        let shared = footprint.get_covered_fraction(&obstacles.decoration, offset);
        let is_free = hidden <= rule.max_hidden.unwrap_or(limits.max_hidden)
            && shared <= limits.max_shared
            && (rule.zone != Zone::Sky
                || footprint.get_covered_fraction(&obstacles.terrain, offset) == 0.0)
            && (hidden == 0.0 || !self.is_in_front_of_a_subject(bounds, rule.zone));
        is_free.then(|| {
            self.get_clearance(bounds.center())
                .min(bounds.width() + 100.0)
                - 600.0 * (hidden + shared + cropped / 2.0)
        })
    }

    /// Whether something standing at `bounds` would be nearer than a subject that it overlaps.
    fn is_in_front_of_a_subject(&self, bounds: Rect, zone: Zone) -> bool {
        zone == Zone::Edge
            && self.items.iter().any(|item| {
                item.role != super::Role::Scenery
                    && item.bounds.overlaps(bounds)
                    && (self.horizon()..bounds.y1).contains(&item.bounds.y1)
            })
    }

    fn get_zone_scale(&self, zone: Zone) -> f64 {
        match zone {
            Zone::Skyline | Zone::Edge | Zone::Ground | Zone::Corner | Zone::Water
                if self.viewpoint == Viewpoint::Aerial =>
            {
                AERIAL_SCENERY_SCALE
            }
            Zone::Skyline | Zone::Edge => (self.frame.height() / self.frame.width()).powf(0.7),
            _ => get_parameters(self.level).decoration_scale,
        }
    }

    /// Grows from 0.6 at the horizon to 1.1 at the bottom of the frame.
    fn get_perspective_scale(&self, y: f64) -> f64 {
        0.6 + 0.5 * (y - self.horizon()) / (self.frame.y1 - self.horizon())
    }

    /// The y coordinates at which the bottom edge of a decoration of this height can be.
    fn get_zone_range(&self, zone: Zone, height: f64) -> Option<RangeInclusive<f64>> {
        let (horizon, top) = (self.horizon(), self.frame.y0 + FRAME_MARGIN + height);
        let ground = self.get_y_range(Habitat::Ground, height);
        Some(match zone {
            Zone::Ceiling => top - 1.5 * FRAME_MARGIN..=top - 1.5 * FRAME_MARGIN,
            Zone::Sky => top..=(horizon - 150.0).min(top + 0.55 * (horizon - self.frame.y0)),
            Zone::Skyline => horizon + 24.0..=horizon + 44.0,
            Zone::Edge => ground.start() + 16.0..=ground.start() + 60.0,
            Zone::Water => self.get_water_range()?,
            Zone::Ground => ground.start() + 0.4 * height..=*ground.end(),
            Zone::Corner => self.frame.y1 + FRAME_MARGIN..=self.frame.y1 + FRAME_MARGIN,
            Zone::Anywhere => top..=*ground.end(),
        })
    }
}
