//! Combines the generators. The server and the `crayonberry-generate` command both call this library.

mod learn;
mod photo;
mod story;

pub use learn::generate_learn_page;
pub use photo::generate_photo_page;
pub use story::{generate_books, generate_illustration, generate_review};
