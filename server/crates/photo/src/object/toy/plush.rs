//! Plush toys of a known species, alone or in a huddle, drawn from artwork.

use crayonberry_types::{DetailLevel, PhotoOptions};
use kurbo::{Affine, Point, Rect};

use super::ToyDetection;
use super::face::Face;
use super::outfit::list_outfit_tags;
use super::species::{Species, match_colors};
use super::zones::Zones;
use crate::artwork::{Coat, Figure, get_part};
use crate::framing::{CroppedSides, Framing};
use crate::layout_network::Head;
use crate::photo::{Photo, Window};
use crate::sketch::Sketch;
use crate::subject::Subject;

// In artwork units.
const HEAD_WIDTH: f64 = 250.0;
const NECK: Point = Point::new(0.0, 110.0);
/// The face moves this far when the eyes lie a head width from the head's center.
const FACE_SHIFT: f64 = 130.0;
const MAXIMUM_FACE_SHIFT: f64 = 24.0;
/// In a huddle, every other toy sits this much higher, behind its neighbors.
const BACK_ROW_RISE: f64 = 250.0;
/// The distance between neighbors, as a share of their mean width: in one row, and in a huddle.
const ROW_SPACING: f64 = 0.97;
const HUDDLE_SPACING: f64 = 0.6;
/// The most toys that sit in one row.
const MAXIMUM_ROW_LENGTH: usize = 3;
/// From this many toys, each has fewer details, so that the page keeps to its number of regions.
const GROUP_SIZE: usize = 3;
/// From this many at each level, they lose their inner ears, pads and bellies too.
const CROWD_SIZES: [usize; 3] = [3, 4, 6];
/// The smallest toy is at least this share of the size of the largest.
const MINIMUM_RELATIVE_SIZE: f64 = 0.72;
/// In radians.
const MAXIMUM_ROLL: f64 = 0.22;
/// In a group, a toy with lower log odds of a teddy bear gets hanging ears.
const HANGING_EARS_LOG_ODDS: f32 = -0.5;

struct PlushToy {
    species: Species,
    tags: Vec<&'static str>,
    /// The clockwise tilt of the head, in radians.
    roll: f64,
    /// How far the face is moved to the right, in artwork units.
    face_shift: f64,
}

/// The pixels of their window are artwork units.
pub struct PlushToys {
    window: Window,
    bounds: Rect,
    /// From back to front, each with the map from its artwork to the window.
    toys: Vec<(PlushToy, Affine)>,
}

impl PlushToy {
    /// Without a `species`, the toy gets the one that its colors and its head suggest.
    fn new(photo: &Photo, toys: &ToyDetection, head: &Head, species: Option<Species>) -> Self {
        let (face, zones) = (Face::new(photo, head), Zones { photo, toys, head });
        let likeliest = match head.bear_log_odds < HANGING_EARS_LOG_ODDS {
            true => Species::HangingEared,
            false => Species::Bear,
        };
        let species = species
            .or_else(|| match_colors(&zones, &face))
            .unwrap_or(likeliest);
        let mut tags = list_outfit_tags(&zones);
        // Markings pass for clothes, and long ears for a hat.
        tags.retain(|&tag| match species {
            Species::Bear | Species::HangingEared => true,
            Species::Rabbit => tag != "hat",
            _ => tag == "standing",
        });
        tags.extend(species.list_tags());
        let eye_offset = (face.to_photo.translation().x - head.center.x) / head.width;
        Self {
            species,
            tags,
            roll: face.roll.clamp(-MAXIMUM_ROLL, MAXIMUM_ROLL),
            face_shift: (eye_offset * FACE_SHIFT).clamp(-MAXIMUM_FACE_SHIFT, MAXIMUM_FACE_SHIFT),
        }
    }

    fn assemble_figure(&self, level: DetailLevel, is_in_crowd: bool) -> Figure {
        let tags = Vec::from_iter(
            self.tags
                .iter()
                .copied()
                .chain(is_in_crowd.then_some("crowd")),
        );
        let mut figure = Figure::new(level, Coat::Smooth, &tags);
        let body = match self.species {
            Species::Penguin => "plush.penguin",
            Species::Duck => "plush.duck",
            _ if self.tags.contains(&"standing") => "plush.standing",
            _ => "plush.sitting",
        };
        let tilt = Affine::rotate_about(self.roll, NECK);
        figure.add_part(get_part(body), |point| point);
        // A bird's artwork includes its head.
        if !matches!(self.species, Species::Penguin | Species::Duck) {
            figure.add_part(get_part("plush.head"), |point| tilt * point);
            figure.add_part(get_part("plush.face"), |point| {
                tilt * (point + (self.face_shift, 0.0))
            });
        }
        figure
    }
}

/// Returns the placement of each of the figures with `bounds` and a relative size, from left to right.
fn arrange_figures(figures: &[(Rect, f64)]) -> Vec<Affine> {
    let is_huddle = figures.len() > MAXIMUM_ROW_LENGTH;
    let spacing = if is_huddle {
        HUDDLE_SPACING
    } else {
        ROW_SPACING
    };
    let mut x = 0.0;
    let placements = figures.iter().enumerate().map(|(index, &(bounds, size))| {
        let half_step = bounds.width() * size * spacing / 2.0;
        let rise = if is_huddle && index % 2 == 1 {
            BACK_ROW_RISE
        } else {
            0.0
        };
        x += 2.0 * half_step;
        Affine::translate((0.0, -bounds.y1))
            .then_scale(size)
            .then_translate((x - half_step, -rise).into())
    });
    placements.collect()
}

impl PlushToys {
    /// `detection` has at least one head. `species` is that of a lone toy, when it is known.
    pub fn new(photo: &Photo, detection: &ToyDetection, species: Option<Species>) -> Self {
        let mut heads = detection.heads.clone();
        heads.sort_by(|left, right| left.center.x.total_cmp(&right.center.x));
        let head_width = heads.iter().map(|head| head.width).fold(0.0, f64::max);
        let toys = Vec::from_iter(
            heads
                .iter()
                .map(|head| PlushToy::new(photo, detection, head, species)),
        );
        let figures = Vec::from_iter(toys.iter().zip(&heads).map(|(toy, head)| {
            let bounds = toy
                .assemble_figure(DetailLevel::Detailed, false)
                .compute_bounds();
            (bounds, (head.width / head_width).max(MINIMUM_RELATIVE_SIZE))
        }));
        let placements = arrange_figures(&figures);
        let bounds = (placements.iter().zip(&figures))
            .map(|(placement, (bounds, _))| placement.transform_rect_bbox(*bounds))
            .reduce(|bounds, next| bounds.union(next))
            .unwrap_or_default();
        let mut toys = Vec::from_iter(toys.into_iter().zip(placements));
        toys.sort_by(|left, right| left.1.translation().y.total_cmp(&right.1.translation().y));
        let to_photo = Affine::translate(-bounds.center().to_vec2())
            .then_scale(head_width / HEAD_WIDTH)
            .then_translate(detection.heads[0].center.to_vec2());
        Self {
            window: Window {
                to_photo,
                ..Window::from_unit_bounds(bounds)
            },
            bounds,
            toys,
        }
    }
}

impl Subject for PlushToys {
    fn get_window(&self) -> Window {
        self.window
    }

    fn get_framing(&self) -> Framing {
        Framing {
            bounds: self.bounds,
            cropped_sides: CroppedSides::default(),
        }
    }

    fn draw(&self, sketch: &mut Sketch, _options: &PhotoOptions) {
        for (toy, placement) in &self.toys {
            let level = match (
                self.toys.len(),
                Figure::select_level(sketch, placement.determinant().sqrt()),
            ) {
                (GROUP_SIZE.., DetailLevel::Medium) => DetailLevel::Simple,
                (_, level) => level,
            };
            let is_in_crowd = self.toys.len() >= sketch.style.select(CROWD_SIZES);
            toy.assemble_figure(level, is_in_crowd)
                .draw(sketch, *placement);
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const FIGURE: (Rect, f64) = (Rect::new(-200.0, -100.0, 200.0, 400.0), 1.0);

    fn list_ground_heights(count: usize) -> Vec<f64> {
        let placements = arrange_figures(&vec![FIGURE; count]).into_iter();
        Vec::from_iter(placements.map(|placement| placement.transform_rect_bbox(FIGURE.0).y1))
    }

    #[test]
    fn two_toys_sit_on_one_ground_line() {
        assert_eq!(list_ground_heights(2), [0.0, 0.0]);
    }

    #[test]
    fn four_toys_sit_in_two_rows() {
        assert_eq!(
            list_ground_heights(4),
            [0.0, -BACK_ROW_RISE, 0.0, -BACK_ROW_RISE]
        );
    }
}
