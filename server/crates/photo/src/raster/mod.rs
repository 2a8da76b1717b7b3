//! Pixel grids and the operations on them.
//!
//! Coordinates are continuous: the pixel at column `x` and row `y` has its center at
//! `(x + 0.5, y + 0.5)`.

mod color;
mod components;
mod contour;
mod filter;
mod morphology;
mod plane;
mod watershed;

pub use color::{ColorImage, measure_color_distance};
pub use components::{Component, label_components};
pub use contour::trace_contours;
pub use filter::apply_guided_filter;
pub use plane::{Mask, Plane, compute_percentile, compute_sigmoid};
pub use watershed::flood_labels;
