//! Measures each person: the few shapes and choices that an illustrator would note before drawing.

pub mod body;
mod colors;
mod hair_shape;
pub mod hairstyle;
pub mod hat;
pub mod outfit;
pub mod portrait;
pub mod segmentation;
pub mod skull;
mod strands;
