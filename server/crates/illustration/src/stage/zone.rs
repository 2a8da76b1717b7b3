//! Where each zone of decoration lies on a stage, and how large and how crowded it may be.

use std::ops::RangeInclusive;

use super::{Stage, Viewpoint};
use crate::background::{DecorationRule, Environment, Zone};
use crate::level::get_parameters;
use crate::tags::Habitat;

/// The gap between decoration and the frame.
pub(super) const FRAME_MARGIN: f64 = 18.0;
const AERIAL_SCENERY_SCALE: f64 = 0.62;
/// The height of the band at the top of the frame in which the sun or the moon may be.
const ZENITH_HEIGHT: f64 = 70.0;
/// The height of the band of distant water in which decoration floats.
const DISTANT_WATER_HEIGHT: f64 = 70.0;

pub(super) struct ZoneLimits {
    /// The fraction of a decoration that subjects may hide.
    pub max_hidden: f64,
    /// The fraction of a decoration that may overlap other decoration.
    pub max_shared: f64,
    /// The fraction of a decoration's width that may be outside the frame.
    pub max_cropped: f64,
}

impl Stage {
    pub(super) fn get_zone_limits(&self, rule: &DecorationRule) -> ZoneLimits {
        let (max_hidden, max_shared, max_cropped) = match rule.zone {
            Zone::Skyline if self.background.environment == Environment::Indoor => (0.08, 0.0, 0.0),
            Zone::Skyline => (0.06, 0.02, 0.0),
            Zone::Edge => (0.08, 0.02, 0.3),
            Zone::Corner => (0.0, 0.0, 1.0),
            _ => (0.0, 0.0, 0.0),
        };
        ZoneLimits {
            // Scenery that touches something in flight seems to be attached to it.
            max_hidden: match self.viewpoint {
                Viewpoint::Aerial => 0.0,
                _ => rule.max_hidden.unwrap_or(max_hidden),
            },
            max_shared: rule.max_shared.unwrap_or(max_shared),
            max_cropped,
        }
    }

    /// Whether open water has replaced the zone, or it is too near to be seen from the air.
    pub(super) fn is_out_of_view(&self, zone: Zone) -> bool {
        match (self.viewpoint, zone) {
            (Viewpoint::Ground, _) => false,
            (_, Zone::Edge | Zone::Corner | Zone::Foreground)
            | (Viewpoint::Afloat, Zone::Ground) => true,
            (Viewpoint::Afloat, Zone::Skyline) => self.get_shoreline() < self.horizon(),
            _ => false,
        }
    }

    pub(super) fn get_zone_scale(&self, zone: Zone) -> f64 {
        let is_on_land = matches!(zone, Zone::Skyline | Zone::Ground | Zone::Water);
        match zone {
            _ if is_on_land && self.viewpoint == Viewpoint::Aerial => AERIAL_SCENERY_SCALE,
            // Scenery on the horizon grows with the height of the sky, which is 600 units on most pages.
            Zone::Skyline | Zone::Edge => ((self.horizon() - self.frame.y0) / 600.0)
                .powf(0.6)
                .min(1.3),
            _ => get_parameters(self.level).decoration_scale,
        }
    }

    /// Grows from 0.7 at the horizon to 1.1 at the bottom of the frame.
    pub(super) fn get_perspective_scale(&self, y: f64) -> f64 {
        0.7 + 0.4 * (y - self.horizon()) / (self.frame.y1 - self.horizon())
    }

    /// The y coordinates at which the bottom edge of a decoration of this height can be.
    pub(super) fn get_zone_range(&self, zone: Zone, height: f64) -> Option<RangeInclusive<f64>> {
        let (horizon, top) = (self.horizon(), self.frame.y0 + FRAME_MARGIN + height);
        let ground = self.get_y_range(Habitat::Ground, height);
        let at = |y: f64| y..=y;
        let range = match zone {
            Zone::Ceiling => at(self.frame.y0 + height - 4.0),
            Zone::Zenith => top..=top + ZENITH_HEIGHT,
            Zone::Sky if self.background.environment == Environment::Indoor => {
                top + FRAME_MARGIN..=horizon - 200.0
            }
            Zone::Sky => top..=horizon - 110.0,
            Zone::Skyline => horizon + 40.0..=horizon + 56.0,
            Zone::Edge => ground.start() + 16.0..=ground.start() + 60.0,
            Zone::Water => {
                let water = self.get_water_range()?;
                *water.start()..=water.end().min(water.start() + DISTANT_WATER_HEIGHT)
            }
            Zone::Ground => ground.start() + 0.4 * height..=*ground.end(),
            Zone::Corner => at(self.frame.y1 + FRAME_MARGIN),
            Zone::Foreground => at(self.frame.y1 + 6.0),
            // Rain or snow that is drawn on the ground would seem to lie there.
            Zone::Anywhere if self.background.environment == Environment::Outdoor => {
                top..=*ground.start()
            }
            Zone::Anywhere => top..=*ground.end(),
        };
        (!range.is_empty()).then_some(range)
    }
}
