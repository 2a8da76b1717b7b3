//! Finds people and draws them as an illustrator would: from measured parts, not by tracing.
//!
//! `models` wraps the networks, `faces` finds the people with them, `analysis` measures each one,
//! `layout` arranges the picture, and `drawing` draws it at a detail level.

mod analysis;
mod drawing;
mod faces;
mod landmarks;
mod layout;
mod models;
#[cfg(test)]
mod tests;

use crayonberry_types::PhotoOptions;
use kurbo::Affine;

use self::analysis::portrait::{Person, measure_people};
use self::faces::select_faces;
pub use self::faces::{Face, detect_faces};
use crate::{Photo, framing::Framing, photo::Window, sketch::Sketch, subject::Subject};

pub struct People {
    /// From left to right.
    people: Vec<Person>,
    window: Window,
    framing: Framing,
}

/// Analyzes the people that `faces` belong to. Returns `None` when there is nobody to draw.
pub fn analyze_people(photo: &Photo, faces: Vec<Face>) -> Option<People> {
    let faces = select_faces(photo, &faces);
    if faces.is_empty() {
        return None;
    }
    let mut people = measure_people(photo, &faces);
    if people.is_empty() {
        return None;
    }
    layout::arrange_group(&mut people);
    let image = photo.as_image();
    let window = Window {
        to_photo: Affine::IDENTITY,
        width: image.width() as usize,
        height: image.height() as usize,
    };
    Some(People {
        framing: layout::frame_people(&people),
        people,
        window,
    })
}

impl Subject for People {
    fn get_window(&self) -> Window {
        self.window
    }

    fn get_framing(&self) -> Framing {
        self.framing
    }

    fn draw(&self, sketch: &mut Sketch, options: &PhotoOptions) {
        drawing::draw_people(
            sketch,
            &self.people,
            self.framing.bounds.y1,
            options.has_glasses,
        );
    }
}
