//! Line art that can be moved and resized before its stroke widths are decided.

use crayonberry_page::{Cutout, Fill, Shape};
use crayonberry_types::DetailLevel;
use kurbo::{Affine, BezPath, Point, Rect, Shape as _, Vec2};

use crate::artwork::MAX_LINE_WIDTH;
use crate::level::{get_parameters, get_strokes};
use crate::pattern::fill_with_pattern;
use crate::tags::Facing;

/// The thinnest line that prints well, in page units (0.4 mm).
const MIN_LINE_WIDTH: f64 = 2.1;
/// The width of pattern lines relative to the outline of the patterned shape.
const PATTERN_WEIGHT: f64 = 0.7;
const INNER_OUTLINE_WEIGHT: f64 = 1.6;
/// The widest outline relative to the widest legible line. More would clog a small figure's hands.
const MAX_OUTLINE_WEIGHT: f64 = 1.7;
/// A cut-out is drawn to fill a page. Its lines get thinner once it has shrunk by these factors.
const CUTOUT_DETAIL_SHRINK_TOLERANCE: f64 = 1.8;
const CUTOUT_OUTLINE_SHRINK_TOLERANCE: f64 = 3.0;

#[derive(Debug, Clone)]
pub(crate) struct Element {
    pub path: BezPath,
    pub fill: Fill,
    /// The line width relative to the other lines of the sprite; 0 for no line.
    pub weight: f64,
    /// The widest line that leaves the element legible. It scales with the element.
    pub max_line_width: f64,
    pub pattern_id: Option<&'static str>,
}

impl Element {
    /// A white shape with a normal line, in artwork units.
    pub fn from_path(path: BezPath) -> Self {
        Self {
            path,
            fill: Fill::White,
            weight: 1.0,
            max_line_width: MAX_LINE_WIDTH,
            pattern_id: None,
        }
    }

    fn is_outlined(&self) -> bool {
        self.fill == Fill::White && self.weight >= 1.0
    }

    fn get_line_width(&self, pen_width: f64) -> f64 {
        if self.weight == 0.0 {
            return 0.0;
        }
        (pen_width.min(self.max_line_width) * self.weight).max(MIN_LINE_WIDTH)
    }
}

/// A figure, a prop or a piece of scenery. It faces right until it is mirrored.
#[derive(Debug, Default, Clone)]
pub struct Sprite {
    elements: Vec<Element>,
    /// Set for artwork such as digits, which `face` leaves as it is.
    pub(crate) is_front_facing: bool,
}

impl FromIterator<Element> for Sprite {
    fn from_iter<I: IntoIterator<Item = Element>>(elements: I) -> Self {
        Self {
            elements: elements.into_iter().collect(),
            is_front_facing: false,
        }
    }
}

impl Sprite {
    /// Converts a cut-out whose stroke widths were chosen for `level`.
    pub(crate) fn from_cutout(cutout: &Cutout, level: DetailLevel) -> Self {
        let inner_width = get_strokes(level).inner;
        let max_line_width = inner_width * CUTOUT_DETAIL_SHRINK_TOLERANCE;
        let silhouette = Element {
            max_line_width: inner_width * CUTOUT_OUTLINE_SHRINK_TOLERANCE,
            ..Element::from_path(cutout.silhouette.clone())
        };
        let details = cutout.shapes.iter().map(|shape| Element {
            path: shape.path.clone(),
            fill: shape.fill,
            weight: shape.stroke_width / inner_width,
            max_line_width,
            pattern_id: None,
        });
        std::iter::once(silhouette).chain(details).collect()
    }

    /// Combines `layers`, the first at the back.
    pub(crate) fn stack(layers: impl IntoIterator<Item = Sprite>) -> Self {
        layers
            .into_iter()
            .flat_map(|layer| layer.elements)
            .collect()
    }

    pub(crate) fn elements(&self) -> &[Element] {
        &self.elements
    }

    /// The bounding box of the paths, without their line width.
    pub fn bounds(&self) -> Rect {
        self.elements
            .iter()
            .map(|element| element.path.bounding_box())
            .reduce(|first, second| first.union(second))
            .unwrap_or_default()
    }

    pub(crate) fn transform(mut self, affine: Affine) -> Self {
        let line_scale = affine.determinant().abs().sqrt();
        for element in &mut self.elements {
            element.path.apply_affine(affine);
            element.max_line_width *= line_scale;
        }
        self
    }

    pub fn translate(self, offset: Vec2) -> Self {
        self.transform(Affine::translate(offset))
    }

    /// Scales about the origin.
    pub fn scale(self, factor: f64) -> Self {
        self.transform(Affine::scale(factor))
    }

    /// Rotates clockwise about the center of the bounds.
    pub fn rotate(self, degrees: f64) -> Self {
        let center = self.bounds().center();
        self.transform(Affine::rotate_about(degrees.to_radians(), center))
    }

    /// Mirrors the sprite within its bounds when `facing` is `Left`.
    pub fn face(self, facing: Facing) -> Self {
        if facing != Facing::Left || self.is_front_facing {
            return self;
        }
        let center_x = self.bounds().center().x;
        self.transform(Affine::FLIP_X.then_translate(Vec2::new(2.0 * center_x, 0.0)))
    }

    /// Moves the middle of the bottom edge to `anchor`.
    pub fn move_to(self, anchor: Point) -> Self {
        let bounds = self.bounds();
        self.translate(anchor - Point::new(bounds.center().x, bounds.y1))
    }

    /// Scales to the largest size that fits in `target`, centered on its bottom edge.
    pub fn fit_into(self, target: Rect) -> Self {
        let bounds = self.bounds();
        let factor = (target.width() / bounds.width()).min(target.height() / bounds.height());
        self.scale(factor)
            .move_to(Point::new(target.center().x, target.y1))
    }

    /// Scales about the origin so that the longest side is `length`.
    pub fn resize(self, length: f64) -> Self {
        let factor = length / self.bounds().size().max_side();
        self.scale(factor)
    }

    /// Gives the sprite a heavier line around it, which sets it off inside a larger subject.
    pub(crate) fn add_outline(mut self) -> Self {
        let outlines: Vec<Element> = self
            .elements
            .iter()
            .filter(|element| element.is_outlined())
            .map(|element| Element {
                fill: Fill::None,
                weight: INNER_OUTLINE_WEIGHT,
                pattern_id: None,
                ..element.clone()
            })
            .collect();
        self.elements.splice(0..0, outlines);
        self
    }

    /// Paints the sprite as a subject, with a heavier line around it than inside it.
    pub fn to_shapes(&self, level: DetailLevel) -> Vec<Shape> {
        self.to_outlined_shapes(get_strokes(level).outline, level)
    }

    pub(crate) fn to_outlined_shapes(&self, outline_width: f64, level: DetailLevel) -> Vec<Shape> {
        let strokes = get_strokes(level);
        let outline_ratio = outline_width / strokes.inner;
        // The second pass covers all of the first except the outer half of the outermost lines.
        let outlines = self
            .elements
            .iter()
            .filter(|element| element.is_outlined())
            .map(|element| Shape {
                path: element.path.clone(),
                fill: Fill::None,
                stroke_width: (element.get_line_width(strokes.inner) / element.weight
                    * outline_ratio)
                    .min(MAX_OUTLINE_WEIGHT * element.max_line_width),
            });
        outlines.chain(self.paint(strokes.inner, level)).collect()
    }

    /// Paints the sprite as scenery, with one thin line.
    pub fn to_background_shapes(&self, level: DetailLevel) -> Vec<Shape> {
        self.paint(get_strokes(level).background, level)
    }

    fn paint(&self, pen_width: f64, level: DetailLevel) -> Vec<Shape> {
        let mut shapes = Vec::with_capacity(self.elements.len());
        for element in &self.elements {
            let stroke_width = element.get_line_width(pen_width);
            shapes.push(Shape {
                path: element.path.clone(),
                fill: element.fill,
                stroke_width,
            });
            if let Some(pattern_id) = element.pattern_id {
                let path = fill_with_pattern(
                    &element.path,
                    pattern_id,
                    get_parameters(level).pattern_scale,
                );
                let stroke_width = (stroke_width * PATTERN_WEIGHT).max(MIN_LINE_WIDTH);
                shapes.push(Shape {
                    path,
                    fill: Fill::None,
                    stroke_width,
                });
            }
        }
        shapes.retain(|shape| !shape.path.is_empty());
        shapes
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_rectangle(width: f64, height: f64) -> Sprite {
        [Element::from_path(
            Rect::new(0.0, 0.0, width, height).to_path(0.1),
        )]
        .into_iter()
        .collect()
    }

    #[test]
    fn fit_into_keeps_the_aspect_ratio_and_aligns_to_the_bottom_edge() {
        let sprite = create_rectangle(40.0, 20.0).fit_into(Rect::new(100.0, 100.0, 300.0, 300.0));
        assert_eq!(sprite.bounds(), Rect::new(100.0, 200.0, 300.0, 300.0));
    }

    #[test]
    fn enlarging_does_not_widen_lines() {
        let shapes = create_rectangle(100.0, 100.0)
            .scale(5.0)
            .to_background_shapes(DetailLevel::Medium);
        assert_eq!(
            shapes[0].stroke_width,
            get_strokes(DetailLevel::Medium).background
        );
    }

    #[test]
    fn shrinking_thins_lines_that_would_blot() {
        let shapes = create_rectangle(100.0, 100.0)
            .scale(0.5)
            .to_background_shapes(DetailLevel::Simple);
        assert_eq!(shapes[0].stroke_width, MAX_LINE_WIDTH * 0.5);
    }
}
