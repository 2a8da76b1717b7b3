//! Value types that the generators and the server share.

mod book;
mod character;
mod detail_level;
mod learn;
mod photo;
mod prompt;
mod scene;

pub use book::*;
pub use character::*;
pub use detail_level::*;
pub use learn::*;
pub use photo::*;
pub use prompt::*;
pub use scene::*;
