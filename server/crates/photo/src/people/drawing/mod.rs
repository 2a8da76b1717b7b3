//! Draws measured people at a detail level, from back to front.

mod body;
mod clothes;
mod eyes;
mod facial_hair;
mod glasses;
mod hair;
mod hairline;
mod hat;
mod head;
mod limbs;
mod mouth;
mod nose;
mod patterns;
mod pen;
mod tied_hair;
mod tufts;
mod wrap;

use self::pen::Pen;
use super::analysis::portrait::Person;
use super::models::head_classifier::Eyewear;
use crate::sketch::Sketch;

/// Draws `people` down to `bottom_y`, in photo pixels. `has_glasses` adds glasses to the largest face.
pub fn draw_people(sketch: &mut Sketch, people: &[Person], bottom_y: f64, has_glasses: bool) {
    // A lower head is nearer: a child in front of a parent, or the front row.
    let mut order: Vec<usize> = (0..people.len()).collect();
    order.sort_by(|&left, &right| people[left].center.y.total_cmp(&people[right].center.y));
    let largest_size = people.iter().map(|person| person.size).fold(0.0, f64::max);
    for index in order {
        let person = &people[index];
        let (to_body, to_face) = (person.get_body_transform(), person.get_face_transform());
        body::draw_body(
            &mut Pen::new(sketch, person, to_body, bottom_y),
            (bottom_y - person.center.y) / person.size,
        );
        hair::draw_hair(&mut Pen::new(sketch, person, to_face, bottom_y));
        if !person.attributes.is_wrapped() {
            let to_chest = to_body * person.body.from_chest;
            clothes::draw_neck(&mut Pen::new(sketch, person, to_chest, bottom_y));
        }
        head::draw_head(
            &mut Pen::new(sketch, person, to_face, bottom_y),
            person.attributes.eyewear != Eyewear::None
                || (has_glasses && person.size == largest_size),
        );
        body::draw_raised_forearms(&mut Pen::new(sketch, person, to_body, bottom_y));
    }
}
