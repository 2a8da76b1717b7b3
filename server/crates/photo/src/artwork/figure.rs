//! Assembles parts into the curves of one figure, and paints them.

use crayonberry_page::Fill;
use crayonberry_types::DetailLevel;
use kurbo::{Affine, Point, Rect};

use super::fur::{Coat, Fur};
use super::patches::{CoatPatch, build_patches};
use super::spline::build_spans;
use super::{Element, Knot, Part, Role};
use crate::curve::{
    Topology, compute_bounds, is_inside_polygon, measure_signed_area, resample_curve, split_runs,
    transform_points,
};
use crate::sketch::{Sketch, Taper};

/// The length of a tuft at the simple, medium and detailed levels, in artwork units.
const TUFT_PERIODS: [f64; 3] = [76.0, 56.0, 44.0];
/// A marking is clipped to within this many artwork units.
const CLIP_TOLERANCE: f64 = 1.2;
/// The least size of 100 artwork units, in fine line widths, that has room for a level's details.
const MINIMUM_DETAILED_SIZE: f64 = 24.0;
const MINIMUM_MEDIUM_SIZE: f64 = 15.0;

struct Mark {
    role: Role,
    points: Vec<Point>,
    topology: Topology,
}

/// Curves in artwork units, in painting order.
pub struct Figure {
    /// The coat of the parts that are added next.
    pub coat: Coat,
    /// The patches that a spine in those parts paints.
    pub patches: Vec<CoatPatch>,
    level: DetailLevel,
    tags: Vec<&'static str>,
    marks: Vec<Mark>,
    /// The outlines that markings are clipped to.
    clip_outlines: Vec<Vec<Point>>,
}

impl Figure {
    /// Starts a figure that shows the elements whose conditions `level` and `tags` meet.
    pub fn new(level: DetailLevel, coat: Coat, tags: &[&'static str]) -> Self {
        let level_tags: &[&str] = match level {
            DetailLevel::Simple => &[],
            DetailLevel::Medium => &["medium"],
            DetailLevel::Detailed => &["medium", "detailed"],
        };
        let coat_tags: &[&str] = match coat {
            Coat::Smooth => &["smooth"],
            Coat::Thick => &["thick"],
            Coat::Fluffy | Coat::Shaggy => &["long"],
            Coat::Curly => &["curly"],
        };
        Self {
            coat,
            patches: Vec::new(),
            level,
            tags: [level_tags, coat_tags, tags].concat(),
            marks: Vec::new(),
            clip_outlines: Vec::new(),
        }
    }

    /// Returns the level of `sketch`, or a simpler one when the figure is too small for it.
    /// `scale` is the number of the sketch's pixels per artwork unit.
    pub fn select_level(sketch: &Sketch, scale: f64) -> DetailLevel {
        let size = sketch.to_millimeters(100.0 * scale) / sketch.style.fine_width;
        match sketch.style.level {
            DetailLevel::Detailed if size > MINIMUM_DETAILED_SIZE => DetailLevel::Detailed,
            DetailLevel::Detailed | DetailLevel::Medium if size > MINIMUM_MEDIUM_SIZE => {
                DetailLevel::Medium
            }
            _ => DetailLevel::Simple,
        }
    }

    /// Adds `part` in front of the others, with each of its knots moved by `deform`.
    pub fn add_part(&mut self, part: &Part, deform: impl Fn(Point) -> Point) {
        for element in &part.elements {
            let mut conditions = element.conditions.iter();
            if !conditions.all(|(tag, is_required)| self.tags.contains(tag) == *is_required) {
                continue;
            }
            match element.role {
                Role::Spine => (build_patches(element, &self.patches).iter())
                    .for_each(|patch| self.add_element(patch, &deform)),
                _ => self.add_element(element, &deform),
            }
        }
    }

    fn add_element(&mut self, element: &Element, deform: impl Fn(Point) -> Point) {
        let deform_knot = |knot: &Knot| Knot {
            position: deform(knot.position),
            ..*knot
        };
        let knots: Vec<Knot> = element.knots.iter().map(deform_knot).collect();
        let positions: Vec<Point> = knots.iter().map(|knot| knot.position).collect();
        let fur = Fur {
            coat: self.coat,
            period: TUFT_PERIODS[self.level as usize],
            winding: measure_signed_area(&positions).signum(),
        };
        let spans = build_spans(&knots, element.is_closed).into_iter();
        let mut points: Vec<Point> = (spans.enumerate())
            .flat_map(|(index, span)| {
                fur.trace_span(
                    span,
                    [knots[index], knots[(index + 1) % knots.len()]],
                    index,
                )
            })
            .collect();
        points.dedup_by(|point, previous| point.distance(*previous) < 1e-6);
        let topology = match element.is_closed {
            true => Topology::Closed,
            false => Topology::Open,
        };
        if element.role == Role::Shape {
            self.clip_outlines
                .truncate(usize::from(element.is_mirror_image));
            self.clip_outlines.push(points.clone());
        }
        match element.role {
            Role::Marking => self.add_marking(&points, topology),
            role => self.marks.push(Mark {
                role,
                points,
                topology,
            }),
        }
    }

    fn add_marking(&mut self, points: &[Point], topology: Topology) {
        let samples = resample_curve(points, topology, CLIP_TOLERANCE);
        let runs = split_runs(&samples, topology, |point| {
            (self.clip_outlines.iter()).any(|outline| is_inside_polygon(outline, point))
        });
        self.marks.extend(runs.into_iter().map(|points| Mark {
            role: Role::Marking,
            points,
            topology: Topology::Open,
        }));
    }

    pub fn compute_bounds(&self) -> Rect {
        let bounds = self.marks.iter().map(|mark| compute_bounds(&mark.points));
        bounds
            .reduce(|bounds, next| bounds.union(next))
            .unwrap_or_default()
    }

    /// `placement` maps artwork units to the pixels of `sketch`.
    pub fn draw(&self, sketch: &mut Sketch, placement: Affine) {
        let style = sketch.style;
        for mark in &self.marks {
            let mut points = transform_points(placement, &mark.points);
            match (mark.role, mark.topology) {
                (Role::Shape, Topology::Closed) => {
                    // A counterclockwise contour would be a hole in the silhouette.
                    if measure_signed_area(&points) < 0.0 {
                        points.reverse();
                    }
                    sketch.fill_silhouette(&[points]);
                }
                (Role::Patch, Topology::Closed) => sketch.fill_white(&points, style.inner_width),
                (Role::Shape | Role::Patch, Topology::Open) => {
                    sketch.fill_contours(std::slice::from_ref(&points), Fill::White, 0.0);
                    let width = style.inner_width.midpoint(style.outline_width);
                    sketch.stroke_tapered(&points, width, Taper::Both);
                }
                (Role::Marking | Role::Spine, topology) => {
                    sketch.stroke(&points, topology, style.fine_width)
                }
                (Role::Seam, topology) => sketch.stroke(&points, topology, style.inner_width),
                (Role::Crease, _) => {
                    sketch.stroke_tapered(&points, style.outline_width, Taper::End)
                }
                (Role::Line, _) => sketch.stroke_tapered(&points, style.inner_width, Taper::Both),
                (Role::Ink, _) => sketch.fill_black(&points),
                (Role::Highlight, _) => sketch.fill_white(&points, 0.0),
            }
        }
    }
}
