//! Turns a photo into line art.
//!
//! `decode_photo` checks and decodes a file, `analyze_photo` does the slow work once, and
//! `draw_photo` and `draw_cutout` draw the result at any detail level.

mod analysis;
mod compose;
pub mod curve;
mod decode;
pub mod framing;
pub mod network;
pub mod people;
pub mod photo;
pub mod raster;
pub mod sketch;
pub mod style;
pub mod subject;

pub use analysis::{PhotoAnalysis, analyze_photo};
pub use compose::{draw_cutout, draw_photo};
pub use decode::{MAXIMUM_FILE_BYTES, PhotoError, decode_photo};
pub use photo::Photo;
