//! Measures each person: the few shapes and choices that an illustrator would note before drawing.

pub mod body;
mod colors;
pub mod hairstyle;
pub mod hat;
pub mod outfit;
pub mod portrait;
mod segmentation;
pub mod skull;
mod strands;
