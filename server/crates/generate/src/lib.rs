//! Combines the generators. The server and the `crayonberry-generate` command both call this library.

mod photo;

pub use photo::generate_photo_page;
