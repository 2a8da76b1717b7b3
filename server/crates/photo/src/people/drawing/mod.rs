//! Draws analyzed people at a detail level.

mod body;
mod eyes;
mod facial_hair;
mod glasses;
mod hair;
mod mouth;
mod nose;
mod pen;

use self::pen::FacePen;
use super::analysis::portrait::{Person, Portrait};
use super::analysis::regions::Part;
use crate::curve::Topology;
use crate::sketch::Sketch;

/// Draws every person. `has_glasses` adds glasses to the first one, who has the largest face.
pub fn draw_portrait(sketch: &mut Sketch, portrait: &Portrait, has_glasses: bool) {
    body::draw_bodies(sketch, portrait);
    for (person, index) in portrait.people.iter().zip(0..) {
        hair::draw_strands(sketch, person);
        let is_on_face = |point| portrait.regions.get_nearest(point) == Part::Face.of(index);
        let mut pen = FacePen::new(sketch, &person.figure, &is_on_face);
        draw_face(
            &mut pen,
            person,
            person.figure.attributes.has_glasses || (has_glasses && index == 0),
        );
    }
}

fn draw_face(pen: &mut FacePen, person: &Person, has_glasses: bool) {
    let attributes = person.figure.attributes;
    if pen.has_room_for_detail() {
        for ear in &person.ears {
            let knots = [
                (0.015, -0.045),
                (0.04, -0.055),
                (0.05, -0.01),
                (0.02, 0.045),
            ]
            .map(|(x, y)| ear.center + (x * ear.direction, y));
            pen.stroke(
                &crate::curve::interpolate_spline(&knots, Topology::Open),
                Topology::Open,
                pen.fine_width,
            );
        }
    }
    let mouth = mouth::Mouth::from_landmarks(pen.face, attributes.youth);
    if attributes.has_beard {
        facial_hair::draw_beard(pen, &mouth);
    }
    mouth.draw(pen, person.hair.is_long);
    if attributes.has_mustache {
        facial_hair::draw_mustache(pen, &mouth);
    }
    nose::draw_nose(pen, has_glasses);
    eyes::draw_eyes(
        pen,
        person.hair.is_long && !attributes.has_mustache,
        has_glasses,
    );
    if has_glasses {
        glasses::draw_glasses(pen);
    }
}
