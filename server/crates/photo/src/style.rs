//! The line weights and size limits of each detail level.

use crayonberry_types::DetailLevel;

/// Lengths are in printed millimeters.
#[derive(Debug, Clone, Copy)]
pub struct LineStyle {
    pub level: DetailLevel,
    /// The width of silhouettes and of the frame.
    pub outline_width: f64,
    /// The width of the lines between parts.
    pub inner_width: f64,
    /// The width of facial features and texture strokes.
    pub fine_width: f64,
    /// The width of a tapered stroke's tip.
    pub minimum_width: f64,
    /// The smallest region worth coloring, in square millimeters.
    pub minimum_region_area: f64,
}

impl LineStyle {
    pub const fn from_level(level: DetailLevel) -> Self {
        match level {
            DetailLevel::Simple => Self {
                level,
                outline_width: 3.0,
                inner_width: 2.35,
                fine_width: 2.15,
                minimum_width: 1.9,
                minimum_region_area: 300.0,
            },
            DetailLevel::Medium => Self {
                level,
                outline_width: 2.0,
                inner_width: 1.5,
                fine_width: 1.32,
                minimum_width: 1.12,
                minimum_region_area: 120.0,
            },
            DetailLevel::Detailed => Self {
                level,
                outline_width: 1.4,
                inner_width: 1.0,
                fine_width: 0.8,
                minimum_width: 0.62,
                minimum_region_area: 50.0,
            },
        }
    }

    /// Returns the element of `values` (simple, medium, detailed) for this level.
    pub fn select<T: Copy>(&self, values: [T; 3]) -> T {
        values[self.level as usize]
    }
}
