//! Fills the room that the subjects leave with the decoration of the background.

use kurbo::{Point, Rect};
use rand::RngExt;
use rand::seq::SliceRandom;

use super::mask::{CellOffset, Footprint, Mask};
use super::zone::FRAME_MARGIN;
use super::{Item, Role, Stage};
use crate::artwork::Artwork;
use crate::asset::draw_static_asset;
use crate::background::{Condition, DecorationRule, Environment, WEATHER, Zone};
use crate::level::get_parameters;
use crate::library::find_static_asset;
use crate::sprite::Sprite;
use crate::tags::Facing;

const SKY_DEPTH: f64 = -1000.0;
/// The size of each attempt to place one decoration, relative to its full size.
const ATTEMPT_SCALES: [f64; 6] = [1.0, 1.0, 0.9, 0.82, 0.75, 0.68];
/// The lines of smaller decoration on the ground run together. In page units.
const MIN_GROUND_DECORATION_SIZE: f64 = 58.0;
const CANDIDATE_COUNT: usize = 48;
/// How far the middle of an `Edge` decoration is inside the frame, as fractions of its width.
const EDGE_INSETS: [f64; 3] = [0.44, 0.36, 0.28];
/// Clearance beyond this, in page units, makes a position no better.
const MAX_USEFUL_CLEARANCE: f64 = 130.0;
/// The fraction of the smaller bounding box that a landmark and scenery behind it may share.
const MAX_LANDMARK_BOUNDS_OVERLAP: f64 = 0.12;
/// The fraction of the bounding box of a prop on the ground that scenery may stand behind.
const MAX_PROP_BOUNDS_OVERLAP: f64 = 0.12;
/// The gap between a prop and small decoration, in page units.
const PROP_MARGIN: f64 = 30.0;
/// Multiplies the amount of decoration on the ground when props lie there, so that they stand out.
const GROUND_DENSITY_WITH_PROPS: f64 = 0.6;
/// The height of the band around a base or a top in which two things seem to touch.
const STACKING_RANGE: f64 = 44.0;
/// Narrower or lower scenery cannot be recognized when it is partly hidden, in page units.
const MIN_HIDEABLE_WIDTH: f64 = 190.0;
const MIN_HIDEABLE_HEIGHT: f64 = 240.0;
/// A rule with at least this `max-hidden` is for a building or furniture, which still reads as
/// standing on the ground when a body hides the middle of its base.
const MIN_BUILDING_HIDDEN_FRACTION: f64 = 0.3;
/// The top part of an actor that a building would seem to stand on.
const HEAD_HEIGHT_FRACTION: f64 = 0.35;
/// The cost of being completely hidden, as a clearance in page units.
const OVERLAP_COST: f64 = 600.0;
/// The sizes at which the wall decoration of a scene is tried, since it matters more than the rest.
const WALL_DECORATION_SCALES: [f64; 2] = [1.0, 0.66];
const MAX_WALL_DECORATION_HIDDEN_FRACTION: f64 = 0.2;

/// What decoration has to avoid, besides the subjects.
#[derive(Default)]
pub(super) struct Obstacles {
    /// Hills and other backdrops that hide the sky.
    pub terrain: Mask,
    pub decoration: Mask,
    /// The subjects with a wide margin. Something right next to a figure seems to be part of it.
    surroundings: Mask,
}

impl Stage {
    pub(super) fn decorate(&mut self) {
        let mut obstacles = self.create_obstacles();
        self.add_wall_decoration(&mut obstacles);
        let mut rules: Vec<&DecorationRule> = self.background.decorations.iter().collect();
        if self.background.environment == Environment::Outdoor {
            // What stands on the ground comes first, then the weather, then what else is in the sky.
            let sky_start = rules
                .iter()
                .position(|rule| rule.zone == Zone::Sky)
                .unwrap_or(rules.len());
            rules.splice(sky_start..sky_start, &WEATHER.decorations);
            rules.sort_by_key(|rule| rule.zone == Zone::Anywhere);
        }
        for rule in rules {
            self.scatter(rule, &mut obstacles);
        }
    }

    /// Whether the subjects leave room for the first scenery on the skyline, which is what makes a
    /// background recognizable, and for the wall decoration of the scene.
    pub(crate) fn has_room_for_key_scenery(&self) -> bool {
        let mut trial = self.clone();
        let mut obstacles = trial.create_obstacles();
        if !trial.add_wall_decoration(&mut obstacles) {
            return false;
        }
        for rule in &self.background.decorations {
            let item_count = trial.items.len();
            trial.scatter(rule, &mut obstacles);
            if rule.zone == Zone::Skyline {
                return trial.items.len() > item_count;
            }
        }
        true
    }

    /// Returns whether there was room for all of `wall_decoration_ids`.
    fn add_wall_decoration(&mut self, obstacles: &mut Obstacles) -> bool {
        let artworks: Vec<_> = (self.wall_decoration_ids.iter())
            .filter_map(|id| find_static_asset(id))
            .collect();
        artworks.into_iter().all(|artwork| {
            WALL_DECORATION_SCALES.into_iter().any(|scale| {
                let rule = DecorationRule {
                    ids: Vec::new(),
                    zone: Zone::Sky,
                    counts: [1; 3],
                    scale: Some(scale),
                    max_hidden: Some(MAX_WALL_DECORATION_HIDDEN_FRACTION),
                    max_shared: None,
                    max_rotation: 0.0,
                    when: None,
                };
                self.add_decoration(artwork, &rule, obstacles)
            })
        })
    }

    /// Adds the backdrops, and returns what decoration has to avoid.
    fn create_obstacles(&mut self) -> Obstacles {
        let mut obstacles = Obstacles::default();
        self.add_backdrops(&mut obstacles);
        for mask in [&self.foreground_mask, &self.landmark_mask] {
            obstacles.surroundings.insert_padded(mask);
        }
        obstacles
    }

    fn is_met(&self, condition: Option<Condition>) -> bool {
        condition.is_none_or(|condition| condition.is_met(self.is_night, self.weather))
    }

    fn is_allowed(&self, asset_id: &str) -> bool {
        let noun = asset_id.rsplit('-').next();
        let name = asset_id.trim_start_matches("scenery-");
        let same_ids = find_static_asset(asset_id).map_or(&[][..], |artwork| &artwork.tags.same_as);
        !self
            .excluded_ids
            .iter()
            .any(|id| id.rsplit('-').next() == noun)
            && !self
                .subject_ids
                .iter()
                .any(|id| id.trim_start_matches("scenery-") == name || same_ids.contains(id))
    }

    fn scatter(&mut self, rule: &DecorationRule, obstacles: &mut Obstacles) {
        if self.is_out_of_view(rule.zone) || !self.is_met(rule.when) {
            return;
        }
        let mut ids: Vec<&String> = rule.ids.iter().filter(|id| self.is_allowed(id)).collect();
        ids.shuffle(&mut self.random);
        let mut count = f64::from(rule.counts[get_parameters(self.level).index]);
        let is_filler = count > rule.ids.len() as f64;
        if is_filler && matches!(rule.zone, Zone::Sky | Zone::Ground | Zone::Anywhere) {
            count *= self.frame.height() / self.frame.width();
        }
        let is_ground_prop =
            |item: &Item| item.role == Role::Prop && item.bounds.y1 > self.horizon();
        if matches!(rule.zone, Zone::Ground | Zone::Foreground)
            && self.items.iter().any(is_ground_prop)
        {
            count *= GROUND_DENSITY_WITH_PROPS;
        }
        for artwork in ids
            .into_iter()
            .cycle()
            .take(count.round() as usize)
            .filter_map(|id| find_static_asset(id))
        {
            self.add_decoration(artwork, rule, obstacles);
        }
    }

    /// Tries `artwork` at decreasing sizes. Returns whether there was room for it.
    fn add_decoration(
        &mut self,
        artwork: &'static Artwork,
        rule: &DecorationRule,
        obstacles: &mut Obstacles,
    ) -> bool {
        let sprite = draw_static_asset(artwork, self.level);
        (ATTEMPT_SCALES.into_iter())
            .any(|scale| self.try_decoration(sprite.clone().scale(scale), rule, obstacles))
    }

    /// Tries random positions, and adds `sprite` at the best one. Returns whether any was free.
    fn try_decoration(
        &mut self,
        sprite: Sprite,
        rule: &DecorationRule,
        obstacles: &mut Obstacles,
    ) -> bool {
        let mut sprite = sprite
            .scale(
                rule.scale.unwrap_or(1.0)
                    * self.get_zone_scale(rule.zone)
                    * self.random.random_range(0.92..1.08),
            )
            .rotate(
                self.random
                    .random_range(-rule.max_rotation..=rule.max_rotation),
            );
        let Some(mut y_range) = self.get_zone_range(rule.zone, sprite.bounds().height()) else {
            return false;
        };
        let y = self.random.random_range(y_range.clone());
        if rule.zone == Zone::Ground {
            sprite = sprite.scale(self.get_perspective_scale(y));
            y_range = y..=y;
            if sprite.bounds().size().max_side() < MIN_GROUND_DECORATION_SIZE {
                return false;
            }
        }
        let facing = if self.random.random() {
            Facing::Left
        } else {
            Facing::Right
        };
        let footprint = Footprint::new(sprite.face(facing));

        // Decoration at a side of the frame faces into the picture.
        let (side_x, inward) = if facing == Facing::Right {
            (self.frame.x0, 1.0)
        } else {
            (self.frame.x1, -1.0)
        };
        let width = footprint.bounds.width();
        let offsets: Vec<CellOffset> = match rule.zone {
            Zone::Corner => {
                vec![footprint.get_offset(side_x + inward * (width / 2.0 - 1.5 * FRAME_MARGIN), y)]
            }
            Zone::Edge => EDGE_INSETS
                .map(|inset| footprint.get_offset(side_x + inward * inset * width, y))
                .to_vec(),
            _ => self
                .sample_points(&y_range, CANDIDATE_COUNT)
                .iter()
                .map(|point| footprint.get_offset(point.x, point.y))
                .collect(),
        };
        let best = offsets
            .into_iter()
            .filter_map(|offset| {
                Some((
                    self.score_position(&footprint, offset, rule, obstacles)?,
                    offset,
                ))
            })
            .max_by(|first, second| first.0.total_cmp(&second.0));
        let Some((_, offset)) = best else {
            return false;
        };

        let is_in_sky = matches!(rule.zone, Zone::Zenith | Zone::Sky | Zone::Ceiling);
        let depth = if is_in_sky {
            SKY_DEPTH
        } else {
            footprint.get_bounds_at(offset).y1
        };
        (obstacles.decoration).insert_padded(&footprint.get_mask_at(offset).pad());
        self.add_scenery(footprint.into_sprite(offset), depth);
        true
    }

    /// Returns a score that favors visible, isolated positions, or `None` if the position is taken.
    fn score_position(
        &self,
        footprint: &Footprint,
        offset: CellOffset,
        rule: &DecorationRule,
        obstacles: &Obstacles,
    ) -> Option<f64> {
        let limits = self.get_zone_limits(rule);
        let bounds = footprint.get_bounds_at(offset);
        let inner = self.frame.inflate(-FRAME_MARGIN, 0.0);
        let cropped = (inner.x0 - bounds.x0).max(bounds.x1 - inner.x1).max(0.0) / bounds.width();
        // Scenery behind a landmark is easily taken for a part of it, so that overlap counts more.
        let hidden = footprint.get_covered_fraction(&self.foreground_mask, offset)
            + 3.0 * footprint.get_covered_fraction(&self.landmark_mask, offset);
        let shared = footprint.get_covered_fraction(&obstacles.decoration, offset);
        let needs_sky = match rule.zone {
            Zone::Zenith | Zone::Sky => true,
            Zone::Anywhere => self.background.environment == Environment::Outdoor,
            _ => false,
        };
        // A leg of a desk or an easel that touches a held prop seems to continue it.
        let is_small_furniture = self.background.environment == Environment::Indoor
            && rule.zone == Zone::Skyline
            && limits.max_hidden < MIN_BUILDING_HIDDEN_FRACTION;
        // So does a rock that touches a rabbit's ears.
        let is_low_scenery = rule.zone == Zone::Skyline
            && limits.max_hidden < MIN_BUILDING_HIDDEN_FRACTION
            && bounds.height() < MIN_HIDEABLE_HEIGHT;
        let needs_margin = is_small_furniture
            || is_low_scenery
            || limits.max_hidden == 0.0
            || bounds.width() < MIN_HIDEABLE_WIDTH;
        let is_free = cropped <= limits.max_cropped
            && hidden <= limits.max_hidden
            && shared <= limits.max_shared
            && !(needs_sky && footprint.get_covered_fraction(&obstacles.terrain, offset) > 0.0)
            && !(needs_margin
                && footprint.get_covered_fraction(&obstacles.surroundings, offset) > 0.0)
            && !self.crowds_a_subject(bounds, rule.zone)
            && !self.seems_stacked(bounds, rule, obstacles)
            && !(hidden > 0.0 && rule.zone == Zone::Edge && self.is_in_front_of_a_subject(bounds));
        is_free.then(|| {
            let clearance = self
                .get_clearance(bounds.center())
                .min(bounds.width() / 2.0 + MAX_USEFUL_CLEARANCE);
            clearance - OVERLAP_COST * (hidden + shared + cropped / 2.0)
        })
    }

    /// Whether decoration at `bounds` would be taken for a part of a subject: it would show between
    /// legs or through the frame of a swing, or lie right beside or behind a prop.
    fn crowds_a_subject(&self, bounds: Rect, zone: Zone) -> bool {
        let is_on_ground = matches!(zone, Zone::Ground | Zone::Corner | Zone::Foreground);
        self.items.iter().any(|item| match item.role {
            Role::Scenery => false,
            Role::Actor => is_on_ground && item.bounds.contains((bounds.center().x, bounds.y0)),
            Role::Prop if is_on_ground => item
                .bounds
                .inflate(PROP_MARGIN, PROP_MARGIN)
                .overlaps(bounds),
            Role::Prop if item.bounds.y1 < self.horizon() => item.bounds.overlaps(bounds),
            Role::Prop => {
                item.bounds.intersect(bounds).area() > MAX_PROP_BOUNDS_OVERLAP * item.bounds.area()
            }
            Role::Landmark => {
                item.bounds.intersect(bounds).area()
                    > MAX_LANDMARK_BOUNDS_OVERLAP * bounds.area().min(item.bounds.area())
            }
        })
    }

    /// Whether something at `bounds` would seem to grow from a subject, or to balance on or
    /// under other decoration.
    fn seems_stacked(&self, bounds: Rect, rule: &DecorationRule, obstacles: &Obstacles) -> bool {
        let is_building = rule.max_hidden >= Some(MIN_BUILDING_HIDDEN_FRACTION);
        let get_area_around = |y: f64| {
            Rect::from_center_size(
                (bounds.center().x, y),
                (bounds.width() / 2.0, STACKING_RANGE),
            )
        };
        let (base, top) = (get_area_around(bounds.y1), get_area_around(bounds.y0));
        match rule.zone {
            Zone::Skyline => {
                !self.is_base_visible(bounds)
                    && (!is_building || self.is_behind_a_head(base.center()))
            }
            Zone::Edge => {
                let trunk = Rect::new(
                    base.center().x,
                    bounds.center().y,
                    base.center().x,
                    bounds.y1,
                );
                !self.is_base_visible(bounds) || self.foreground_mask.intersects(trunk)
            }
            Zone::Ground => {
                obstacles.decoration.intersects(base) || obstacles.decoration.intersects(top)
            }
            _ => false,
        }
    }

    fn is_behind_a_head(&self, point: Point) -> bool {
        self.items.iter().any(|item| {
            let y1 = item.bounds.y0 + HEAD_HEIGHT_FRACTION * item.bounds.height();
            item.role == Role::Actor && Rect { y1, ..item.bounds }.contains(point)
        })
    }

    /// Whether something standing at `bounds` would be nearer than a subject that it overlaps.
    fn is_in_front_of_a_subject(&self, bounds: Rect) -> bool {
        self.items
            .iter()
            .filter(|item| item.role != Role::Scenery && item.bounds.overlaps(bounds))
            .any(|item| (self.horizon()..bounds.y1).contains(&item.bounds.y1))
    }
}
