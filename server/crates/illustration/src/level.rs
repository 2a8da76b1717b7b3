//! The parameters of each detail level, in page units.

use crayonberry_types::DetailLevel;

/// Stroke widths. They do not scale with the part that is drawn.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Strokes {
    /// Around characters and props, and the frame.
    pub outline: f64,
    /// Inside characters and props.
    pub inner: f64,
    pub background: f64,
}

pub(crate) struct LevelParameters {
    /// 0 for the simplest level. It indexes the per-level arrays of the data files.
    pub index: usize,
    pub strokes: Strokes,
    /// Replaces the outline width around actors, so that they stand out from a busy background.
    pub actor_outline: f64,
    /// Page units per artwork unit for the actors of an uncrowded scene.
    pub actor_scale: f64,
    /// Multiplies the minimum size of a prop.
    pub prop_scale: f64,
    /// Multiplies the size of small decoration.
    pub decoration_scale: f64,
    /// Multiplies the tile size of patterns.
    pub pattern_scale: f64,
    /// Props after this many entries of a scene's list are left out.
    pub max_prop_entries: usize,
}

const SIMPLE: LevelParameters = LevelParameters {
    index: 0,
    strokes: Strokes {
        outline: 12.5,
        inner: 8.0,
        background: 7.0,
    },
    actor_outline: 14.5,
    actor_scale: 1.62,
    prop_scale: 1.6,
    decoration_scale: 1.3,
    pattern_scale: 2.0,
    max_prop_entries: 3,
};

const MEDIUM: LevelParameters = LevelParameters {
    index: 1,
    strokes: Strokes {
        outline: 8.5,
        inner: 5.2,
        background: 4.4,
    },
    actor_outline: 12.5,
    actor_scale: 1.42,
    prop_scale: 1.35,
    decoration_scale: 1.1,
    pattern_scale: 1.5,
    max_prop_entries: 5,
};

const DETAILED: LevelParameters = LevelParameters {
    index: 2,
    strokes: Strokes {
        outline: 6.8,
        inner: 3.8,
        background: 3.0,
    },
    actor_outline: 12.0,
    actor_scale: 1.32,
    prop_scale: 1.2,
    decoration_scale: 1.0,
    pattern_scale: 1.0,
    max_prop_entries: 8,
};

pub(crate) fn get_parameters(level: DetailLevel) -> &'static LevelParameters {
    match level {
        DetailLevel::Simple => &SIMPLE,
        DetailLevel::Medium => &MEDIUM,
        DetailLevel::Detailed => &DETAILED,
    }
}

pub fn get_strokes(level: DetailLevel) -> Strokes {
    get_parameters(level).strokes
}

pub(crate) fn is_at_least(level: DetailLevel, minimum: DetailLevel) -> bool {
    get_parameters(level).index >= get_parameters(minimum).index
}
