//! Measures each person: the few shapes and choices that an illustrator would note before drawing.

pub mod attributes;
pub mod body;
mod calibration;
mod colors;
pub mod fabric;
pub mod hair_shape;
mod haircut;
pub mod hairline;
pub mod hairstyle;
mod headwear;
pub mod outfit;
pub mod portrait;
pub mod segmentation;
pub mod skull;
mod strands;
mod tie;
