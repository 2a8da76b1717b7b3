//! Turns a photo into line art.
//!
//! `decode_photo` checks and decodes a file, `analyze_photo` does the slow work once, and
//! `draw_photo` and `draw_cutout` draw the result at any detail level.

mod analysis;
mod artwork;
mod border;
mod classifier;
mod compose;
pub mod curve;
mod decode;
mod detection;
mod detector;
mod drawing;
pub mod framing;
mod layout_network;
pub mod lines;
mod marks;
pub mod network;
mod object;
pub mod people;
mod pet;
pub mod photo;
pub mod raster;
mod scene;
pub mod sketch;
pub mod style;
pub mod subject;
pub mod subject_mask;
mod warnings;

pub use analysis::{PhotoAnalysis, analyze_photo};
pub use compose::{draw_cutout, draw_photo};
pub use decode::{MAXIMUM_FILE_BYTES, PhotoError, decode_photo};
pub use photo::Photo;
