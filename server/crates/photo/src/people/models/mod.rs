//! The neural networks that describe people, each behind a typed function.

pub mod attributes;
pub mod detector;
pub mod mesh;
pub mod parts;
pub mod pose;
