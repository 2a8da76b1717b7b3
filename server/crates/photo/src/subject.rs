//! What every kind of subject provides to the page.

use crayonberry_types::PhotoOptions;

use crate::{framing::Framing, photo::Window, sketch::Sketch};

/// The analysis of one kind of subject. It holds all the work that no detail level changes.
pub trait Subject: Send + Sync {
    /// The axis-aligned part of the photo whose pixel coordinates the other methods use.
    fn get_window(&self) -> Window;

    fn get_framing(&self) -> Framing;

    /// Draws the subject at the level of `sketch.style`.
    fn draw(&self, sketch: &mut Sketch, options: &PhotoOptions);
}
