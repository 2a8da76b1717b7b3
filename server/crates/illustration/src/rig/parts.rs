//! Chooses the artwork files of one figure, and looks layers up in them.

use crayonberry_types::{
    AgeGroup, Appearance, DetailLevel, Expression, Feature, HairStyle, Outfit,
};
use serde::Serialize;

use crate::artwork::Artwork;
use crate::library::RIG_PARTS;
use crate::sprite::Sprite;
use crate::tags::{BodyPlan, Coverage, Tags};

/// The layers of an outfit that a creature with a body of its own can wear.
const ACCESSORY_LAYERS: [&str; 4] = ["hat", "helmet", "collar", "cape"];

#[derive(Clone)]
pub(super) struct Parts {
    /// The hair style of a person, or the creature.
    identity: &'static Artwork,
    outfit: Option<&'static Artwork>,
    /// The files that supply the layers that the outfit lacks, the most specific first.
    fallbacks: Vec<&'static Artwork>,
    /// The features that the hair style or the creature lacks. A file, if any, adds its layers.
    features: Vec<(Feature, Option<&'static Artwork>)>,
    pub age_group: AgeGroup,
    /// `None` for a creature.
    pub appearance: Option<Appearance>,
    pub level: DetailLevel,
}

impl Parts {
    pub fn for_person(
        age_group: AgeGroup,
        appearance: Appearance,
        outfit: Outfit,
        level: DetailLevel,
    ) -> Self {
        // A file such as `hair/short-senior` replaces `hair/short` for one age group.
        let get_age_variant = |id: String| {
            RIG_PARTS
                .get(&format!("{id}-{}", get_name(age_group)))
                .unwrap_or_else(|| &RIG_PARTS[&id])
        };
        let identity = match age_group {
            AgeGroup::Baby => &RIG_PARTS["hair/baby"],
            _ => get_age_variant(format!("hair/{}", get_name(appearance.hair_style))),
        };
        let age_features = RIG_PARTS.get(&format!("base/{}", get_name(age_group)));
        Self {
            identity,
            outfit: Some(get_age_variant(format!("outfits/{}", get_name(outfit)))),
            fallbacks: [
                Some(identity),
                age_features,
                Some(&RIG_PARTS["base/person"]),
            ]
            .into_iter()
            .flatten()
            .collect(),
            features: Vec::new(),
            age_group,
            appearance: Some(appearance),
            level,
        }
    }

    pub fn for_creature(creature: &'static Artwork, outfit: Outfit, level: DetailLevel) -> Self {
        let base_id = if creature.tags.body_plan == BodyPlan::Humanoid {
            "base/person"
        } else {
            "base/animal"
        };
        Self {
            identity: creature,
            outfit: (outfit != Outfit::Everyday)
                .then(|| &RIG_PARTS[&format!("outfits/{}", get_name(outfit))]),
            fallbacks: vec![creature, &RIG_PARTS[base_id]],
            features: Vec::new(),
            age_group: AgeGroup::Child,
            appearance: None,
            level,
        }
    }

    /// Adds `features`. A file such as `features/floppy-ears-bunny` is for the creature with `id`.
    pub fn with_features(mut self, features: &[Feature], id: &str) -> Self {
        for &feature in features {
            if !self.has_feature(feature) {
                let file_id = format!("features/{}", get_name(feature));
                let artwork =
                    (RIG_PARTS.get(&format!("{file_id}-{id}"))).or(RIG_PARTS.get(&file_id));
                self.features.push((feature, artwork));
            }
        }
        self
    }

    pub fn has_feature(&self, feature: Feature) -> bool {
        self.tags().features.contains(&feature)
            || self.features.iter().any(|&(other, _)| other == feature)
    }

    fn list_feature_artwork(&self) -> impl DoubleEndedIterator<Item = &'static Artwork> {
        self.features.iter().filter_map(|&(_, artwork)| artwork)
    }

    /// The layers of a four-legged body that hold the creature's markings.
    pub fn list_coats(&self) -> impl Iterator<Item = &'static str> {
        let feature_coats =
            (self.list_feature_artwork()).filter_map(|artwork| artwork.tags.coat.as_deref());
        std::iter::once(self.tags().coat.as_deref().unwrap_or("toes")).chain(feature_coats)
    }

    /// The tags of the hair style or the creature.
    pub fn tags(&self) -> &'static Tags {
        &self.identity.tags
    }

    /// The outfit, if the figure wears all of it.
    pub fn get_full_outfit(&self) -> Option<&'static Artwork> {
        self.outfit
            .filter(|_| self.tags().body_plan == BodyPlan::Biped)
    }

    /// How much of the arms and of the legs is clothed.
    pub fn get_coverage(&self) -> (Coverage, Coverage) {
        if self
            .appearance
            .is_some_and(|appearance| appearance.hair_style == HairStyle::Hijab)
        {
            return (Coverage::Long, Coverage::Long);
        }
        let tags = &self.get_full_outfit().unwrap_or(self.identity).tags;
        (tags.sleeves, tags.trousers)
    }

    pub fn has_cape(&self) -> bool {
        !self.draw_layer("cape").elements().is_empty()
    }

    pub fn uses_wheelchair(&self) -> bool {
        self.appearance
            .is_some_and(|appearance| appearance.uses_wheelchair)
    }

    pub fn has_long_feet(&self) -> bool {
        self.get_full_outfit()
            .is_some_and(|outfit| outfit.tags.has_long_feet)
    }

    pub fn has_skirt(&self) -> bool {
        self.get_full_outfit()
            .is_some_and(|outfit| outfit.tags.has_skirt)
    }

    pub fn is_legless(&self) -> bool {
        self.tags().leg_length == Some(0.0)
    }

    /// Whether the hat covers the scalp.
    pub fn has_covering_hat(&self) -> bool {
        (self.list_feature_artwork().rev())
            .chain(self.outfit)
            .find(|artwork| artwork.has_layer("hat"))
            .is_some_and(|artwork| artwork.tags.covers_hair)
    }

    /// Whether the file of the hair style or the creature has `layer`.
    pub fn has_own_layer(&self, layer: &str) -> bool {
        self.identity.has_layer(layer)
    }

    /// Draws `layer` of the figure and then that of each feature. A feature that omits the layer
    /// replaces what comes before it, so that a helmet is worn instead of a cap.
    pub fn draw_layer(&self, layer: &str) -> Sprite {
        let features: Vec<&Artwork> = self.list_feature_artwork().collect();
        let replacing_index =
            (features.iter()).rposition(|artwork| artwork.tags.omits_layer(layer));
        let additions = (features.into_iter().skip(replacing_index.unwrap_or(0)))
            .filter(|_| !self.tags().omits_layer(layer))
            .map(|artwork| artwork.draw_layer(layer, self.level));
        let base = replacing_index
            .is_none()
            .then(|| self.draw_base_layer(layer));
        Sprite::stack(base.into_iter().chain(additions))
    }

    /// Draws `layer` from the first file that has or omits it.
    fn draw_base_layer(&self, layer: &str) -> Sprite {
        let outfit = if ACCESSORY_LAYERS.contains(&layer) {
            self.outfit.filter(|_| !self.tags().omits_layer(layer))
        } else {
            self.get_full_outfit()
        };
        outfit
            .iter()
            .chain(&self.fallbacks)
            .find(|artwork| artwork.has_layer(layer) || artwork.tags.omits_layer(layer))
            .map(|artwork| artwork.draw_layer(layer, self.level))
            .unwrap_or_default()
    }

    /// Draws a layer of an expression, unless the figure omits that layer.
    pub fn draw_expression_layer(&self, expression: Expression, layer: &str) -> Sprite {
        if self.tags().omits_layer(layer) {
            return Sprite::default();
        }
        RIG_PARTS[&format!("expressions/{}", get_name(expression))].draw_layer(layer, self.level)
    }
}

/// The name under which a unit variant is serialized, which is also its name in the data files.
pub(super) fn get_name(variant: impl Serialize) -> String {
    serde_json::to_value(variant)
        .ok()
        .and_then(|value| value.as_str().map(str::to_owned))
        .unwrap_or_default()
}
