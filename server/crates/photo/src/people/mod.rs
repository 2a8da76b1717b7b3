//! Finds and draws people.

use crayonberry_types::PhotoOptions;
use kurbo::Rect;

use crate::{Photo, framing::Framing, photo::Window, sketch::Sketch, subject::Subject};

pub struct Face {
    /// In photo pixels.
    pub bounds: Rect,
    pub score: f32,
}

pub struct People {
    window: Window,
    framing: Framing,
}

pub fn detect_faces(_photo: &Photo) -> Vec<Face> {
    Vec::new()
}

pub fn analyze_people(_photo: &Photo, _faces: Vec<Face>) -> Option<People> {
    None
}

impl Subject for People {
    fn get_window(&self) -> Window {
        self.window
    }

    fn get_framing(&self) -> Framing {
        self.framing
    }

    fn draw(&self, _sketch: &mut Sketch, _options: &PhotoOptions) {}
}
