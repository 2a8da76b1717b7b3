//! Turns the networks' outputs into clean regions and curves.

pub mod boundaries;
pub mod clothes;
pub mod crop;
pub mod figure;
pub mod hair;
pub mod hands;
pub mod head;
pub mod owners;
pub mod portrait;
pub mod regions;
