//! The page format: paths, region extraction, SVG and PNG output.
//!
//! A generator paints a [`Drawing`]. [`Drawing::to_page`] flattens it into a [`Page`]: the outline
//! of the visible ink, and the closed regions that the app fills.

mod contour;
mod curve_fit;
mod drawing;
mod grid;
mod labeling;
mod line_art;
mod page;
mod path_data;
mod raster;
mod regions;

pub use drawing::{Cutout, Drawing, Fill, Shape};
pub use page::{Page, PageError, Region, encode_png};

/// The shorter side of a page is 1000 units long and prints 190 mm wide.
pub const UNITS_PER_MILLIMETER: f64 = 1000.0 / 190.0;
