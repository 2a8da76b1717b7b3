//! The neural networks that describe people, each behind a typed function.

mod crop;
pub mod detector;
pub mod distribution;
pub mod face_classifier;
pub mod head_classifier;
pub mod mesh;
pub mod parts;
pub mod pose;
