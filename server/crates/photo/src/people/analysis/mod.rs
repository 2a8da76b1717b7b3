//! Measures each person: the few shapes and choices that an illustrator would note before drawing.

pub mod body;
mod colors;
pub mod fabric;
pub mod hair_shape;
pub mod hair_texture;
pub mod hairline;
pub mod hairstyle;
pub mod hat;
pub mod outfit;
pub mod portrait;
mod seams;
pub mod segmentation;
pub mod skull;
mod strands;
pub mod tied_hair;
