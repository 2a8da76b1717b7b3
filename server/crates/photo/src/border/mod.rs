//! The frame around a photo page: plain, or a band of shapes to color. Lengths are in page units.

mod motifs;

use crayonberry_page::{Fill, Shape, UNITS_PER_MILLIMETER};
use crayonberry_types::PhotoSubject;
use kurbo::{Affine, BezPath, Point, Shape as _, Vec2};
use rand::{Rng, RngExt};

pub use self::motifs::Motif;
use self::motifs::Motif::*;
use crate::curve::{build_ellipse, list_corners, transform_points};
use crate::framing::Layout;
use crate::sketch::Sketch;
use crate::style::LineStyle;

/// The least distance from the frame to the edge of the page.
pub const PLAIN_MARGIN: f64 = 12.0;
pub const DECORATED_MARGIN: f64 = PLAIN_MARGIN + BAND_WIDTH;
const BAND_WIDTH: f64 = 112.0;
const CURVE_TOLERANCE: f64 = 0.1;

/// The motif of a border's corners, then two that alternate along its sides.
type Theme = [Motif; 3];

const GENERAL_THEMES: [Theme; 7] = [
    [Flower, Leaf, Flower],
    [Butterfly, Flower, Heart],
    [Sun, Cloud, Rainbow],
    [Moon, Star, Cloud],
    [Star, Balloon, Star],
    [Heart, Star, Heart],
    [Sun, Star, Dot],
];
const PET_THEMES: [Theme; 4] = [
    [Paw, Heart, Paw],
    [Heart, Bone, Paw],
    [Paw, Fish, Heart],
    [Paw, Leaf, Flower],
];
const DRAWING_THEMES: [Theme; 2] = [[Star, Crayon, Heart], [Sun, Crayon, Rainbow]];

#[derive(Clone, Copy)]
enum Pattern {
    /// Motifs all around.
    Garland,
    /// A cell for each motif, like a quilt.
    Patchwork,
    /// A lace edge, with motifs in the corners.
    Scallops,
    /// Triangles, with motifs in the corners.
    Zigzag,
}

const PATTERNS: [Pattern; 6] = [
    Pattern::Garland,
    Pattern::Garland,
    Pattern::Garland,
    Pattern::Patchwork,
    Pattern::Scallops,
    Pattern::Zigzag,
];

/// Hides everything outside the layout's frame, and outlines the frame.
pub fn draw_plain_frame(layout: &Layout, style: LineStyle, random: &mut impl Rng) -> Vec<Shape> {
    let frame = layout
        .frame
        .to_rounded_rect(random.random_range(16.0..56.0))
        .to_path(CURVE_TOLERANCE);
    vec![
        build_matte(layout, &frame),
        Shape::new(
            frame,
            Fill::None,
            style.outline_width * UNITS_PER_MILLIMETER,
        ),
    ]
}

/// Like `draw_plain_frame`, inside a band whose pattern and motifs `random` selects.
pub fn draw_decorated_border(
    layout: &Layout,
    style: LineStyle,
    subject: PhotoSubject,
    random: &mut impl Rng,
) -> Vec<Shape> {
    let own_themes: &[Theme] = match subject {
        PhotoSubject::Pet => &PET_THEMES,
        PhotoSubject::Drawing => &DRAWING_THEMES,
        _ => &[],
    };
    let themes = [own_themes, own_themes, &GENERAL_THEMES].concat();
    let [corner_motif, side_motifs @ ..] = themes[random.random_range(..themes.len())]
        .map(|motif| style.select([motif.simplify(), motif, motif]));
    let pattern = PATTERNS[random.random_range(..PATTERNS.len())];
    let spacing = style.select([190.0, 140.0, 120.0]);

    let mut sketch = Sketch::new(style, Affine::IDENTITY);
    let frame = layout.frame;
    let [inner_radius, outer_radius] = if matches!(pattern, Pattern::Garland) {
        [30.0, 70.0]
    } else {
        [0.0, 26.0]
    };
    let inner_edge = frame.to_rounded_rect(inner_radius).to_path(CURVE_TOLERANCE);
    sketch.shapes.push(build_matte(layout, &inner_edge));
    let corners = list_corners(frame.inset(BAND_WIDTH / 2.0));
    for (index, &start) in corners.iter().enumerate() {
        let side = Side::new(start, corners[(index + 1) % 4], spacing);
        match pattern {
            Pattern::Garland => side.draw_motifs(&mut sketch, side_motifs, 0.39, random),
            Pattern::Patchwork => {
                side.draw_dividers(&mut sketch, 1);
                side.draw_motifs(&mut sketch, side_motifs, 0.34, random);
            }
            Pattern::Scallops => side.draw_scallops(&mut sketch),
            Pattern::Zigzag => side.draw_zigzag(&mut sketch),
        }
    }
    for corner in corners {
        draw_motif(
            &mut sketch,
            corner_motif,
            Affine::translate(corner.to_vec2()) * Affine::scale(BAND_WIDTH * 0.37),
        );
    }
    let outer_edge = frame
        .inset(BAND_WIDTH)
        .to_rounded_rect(outer_radius)
        .to_path(CURVE_TOLERANCE);
    sketch.shapes.extend(
        [inner_edge, outer_edge]
            .map(|edge| Shape::new(edge, Fill::None, style.outline_width * UNITS_PER_MILLIMETER)),
    );
    sketch.shapes
}

/// Returns a white sheet with `opening` cut out of it.
fn build_matte(layout: &Layout, opening: &BezPath) -> Shape {
    let mut matte = layout
        .page_size
        .to_rect()
        .inset(PLAIN_MARGIN)
        .to_path(CURVE_TOLERANCE);
    matte.extend(opening.reverse_subpaths());
    Shape::new(matte, Fill::White, 0.0)
}

/// `to_page` maps the square from -1 to 1 to the pixels of `sketch`.
pub fn draw_motif(sketch: &mut Sketch, motif: Motif, to_page: Affine) {
    for outline in motif.build_outlines() {
        sketch.fill_white(
            &transform_points(to_page, &outline),
            sketch.style.fine_width,
        );
    }
}

/// One side of the band between two corner squares, divided into an odd number of equal cells.
struct Side {
    /// Maps x, in cells along the side, and y, from 0 at the outer edge to 1 at the inner one.
    to_page: Affine,
    cell_count: u32,
}

impl Side {
    /// `start` and `end` are the centers of the corner squares.
    fn new(start: Point, end: Point, spacing: f64) -> Self {
        let along = (end - start).normalize();
        let length = (start.distance(end) - BAND_WIDTH).max(1.0);
        let cell_count = (length / spacing / 2.0) as u32 * 2 + 1;
        let origin = start + (along - along.turn_90()) * BAND_WIDTH / 2.0;
        let to_page = Affine::translate(origin.to_vec2())
            * Affine::rotate(along.atan2())
            * Affine::scale_non_uniform(length / f64::from(cell_count), BAND_WIDTH);
        Self {
            to_page,
            cell_count,
        }
    }

    fn stroke(&self, sketch: &mut Sketch, points: &[Point]) {
        sketch.stroke(
            &transform_points(self.to_page, points),
            crate::curve::Topology::Open,
            sketch.style.inner_width,
        );
    }

    /// Draws a line across the band at every `step` cells.
    fn draw_dividers(&self, sketch: &mut Sketch, step: u32) {
        for x in (0..=self.cell_count).step_by(step as usize).map(f64::from) {
            self.stroke(sketch, &[Point::new(x, 0.0), Point::new(x, 1.0)]);
        }
    }

    /// `radius` is a share of the band's width.
    fn draw_motifs(
        &self,
        sketch: &mut Sketch,
        motifs: [Motif; 2],
        radius: f64,
        random: &mut impl Rng,
    ) {
        for cell in 0..self.cell_count {
            let center = self.to_page * Point::new(f64::from(cell) + 0.5, 0.5);
            let placement = Affine::rotate(random.random_range(-0.25..0.25))
                .then_scale(BAND_WIDTH * radius)
                .then_translate(center.to_vec2());
            draw_motif(sketch, motifs[cell as usize % 2], placement);
        }
    }

    fn draw_scallops(&self, sketch: &mut Sketch) {
        self.draw_dividers(sketch, self.cell_count);
        let radii: &[f64] = sketch
            .style
            .select([&[1.0], &[1.0, 0.52], &[1.0, 0.68, 0.36]]);
        for cell in 0..self.cell_count {
            for &radius in radii {
                let ellipse =
                    build_ellipse((f64::from(cell) + 0.5, 1.0), 0.5 * radius, 0.72 * radius);
                self.stroke(
                    sketch,
                    &[&ellipse[ellipse.len() / 2..], &ellipse[..1]].concat(),
                );
            }
        }
    }

    fn draw_zigzag(&self, sketch: &mut Sketch) {
        self.draw_dividers(sketch, self.cell_count);
        let corners: Vec<Point> = (0..=self.cell_count * 2)
            .map(|index| Point::new(f64::from(index) / 2.0, f64::from(1 - index % 2)))
            .collect();
        self.stroke(sketch, &corners);
        let has_dots = sketch.style.select([false, true, true]);
        for peak in corners.iter().skip(1).step_by(2).filter(|_| has_dots) {
            let center = self.to_page * (*peak + Vec2::new(0.0, 0.66));
            draw_motif(
                sketch,
                Dot,
                Affine::scale(BAND_WIDTH * 0.28).then_translate(center.to_vec2()),
            );
        }
    }
}
