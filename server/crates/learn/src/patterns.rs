//! Decorative fills for panels and large letters.

use std::f64::consts::{PI, TAU};

use crayonberry_page::{Drawing, Fill, Shape};
use crayonberry_types::DetailLevel;
use kurbo::{
    Affine, BezPath, Circle, Line, ParamCurve, ParamCurveArclen, Point, Rect, Shape as _, Vec2,
};
use rand::RngExt;

use crate::layout::CORNER_RADIUS;
use crate::lettering::draw_outlined_text;
use crate::worksheet::{PATH_TOLERANCE, Worksheet};

/// Motifs that fit in a circle of radius 1 about the origin.
const HEART: &str = "M0 .9C-1.7-.2-.6-1.4 0-.45C.6-1.4 1.7-.2 0 .9Z";
const STAR: &str = "M0-1L.31-.42L.95-.31L.49.16L.59.81L0 .52L-.59.81L-.49.16L-.95-.31L-.31-.42Z";
const DOT: &str = "M-.7 0A.7.7 0 0 1 .7 0A.7.7 0 0 1-.7 0Z";
/// The size of a pattern's repeat inside a letter, in page units.
const LETTER_PATTERN_PITCH: f64 = 38.0;
/// In page units. A clipped line ends this close to the boundary, under the boundary's own line.
const CLIP_STEP: f64 = 3.0;

#[derive(Clone, Copy)]
pub enum Pattern {
    Rays,
    Checks,
    Waves,
    Scales,
    Motif(&'static str),
}

pub const BACKDROP_PATTERNS: [Pattern; 6] = [
    Pattern::Rays,
    Pattern::Rays,
    Pattern::Waves,
    Pattern::Motif(HEART),
    Pattern::Motif(STAR),
    Pattern::Motif(DOT),
];
pub const TABLECLOTH_PATTERNS: [Pattern; 4] = [
    Pattern::Checks,
    Pattern::Checks,
    Pattern::Waves,
    Pattern::Motif(DOT),
];
const LETTER_PATTERNS: [Pattern; 4] = [
    Pattern::Checks,
    Pattern::Waves,
    Pattern::Scales,
    Pattern::Motif(DOT),
];

/// Draws a framed panel filled with one of `patterns`. It paints over the rest of the page.
pub fn draw_panel(sheet: &mut Worksheet, patterns: &[Pattern], frame: Rect) {
    let pitch = match sheet.level {
        DetailLevel::Simple => 165.0,
        DetailLevel::Medium => 125.0,
        DetailLevel::Detailed => 88.0,
    };
    let outline = frame.to_rounded_rect(CORNER_RADIUS).to_path(PATH_TOLERANCE);
    let pattern = *sheet.choose(patterns);
    let lines = create_pattern(sheet, pattern, frame, pitch);
    sheet.add_line(lines.clone(), sheet.strokes.background);
    sheet
        .shapes
        .push(create_matte(&outline, lines.bounding_box().union(frame)));
    sheet.add_line(outline, sheet.strokes.outline);
}

/// Draws large hollow text, with a pattern inside it at the detailed level.
pub fn draw_headline(sheet: &mut Worksheet, text: &str, area: Rect) {
    let [outline, interior] = draw_outlined_text(text, area, sheet.strokes.outline);
    let boundary = interior.path.clone();
    sheet.shapes.extend([outline, interior]);
    if sheet.level != DetailLevel::Detailed {
        return;
    }
    let pattern = *sheet.choose(&LETTER_PATTERNS);
    let lines = create_pattern(
        sheet,
        pattern,
        boundary.bounding_box(),
        LETTER_PATTERN_PITCH,
    );
    sheet.add_line(clip_lines(&lines, &boundary), sheet.strokes.background);
}

/// Returns the parts of `lines` that are inside `boundary`, to within `CLIP_STEP`.
fn clip_lines(lines: &BezPath, boundary: &BezPath) -> BezPath {
    let bounds = boundary.bounding_box();
    // One pixel per page unit. A lookup is much faster than a winding test on the curves.
    let silhouette = Drawing {
        width: bounds.x1.ceil(),
        height: bounds.y1.ceil(),
        shapes: vec![Shape::new(boundary.clone(), Fill::Black, 0.0)],
    }
    .render_grayscale(bounds.x1.ceil() as u32);
    let is_inside = |point: Point| {
        let pixel = silhouette.get_pixel_checked(point.x as u32, point.y as u32);
        bounds.contains(point) && pixel.is_some_and(|luma| luma.0[0] < u8::MAX / 2)
    };
    let mut clipped = BezPath::new();
    for segment in lines.segments() {
        let step_count = (segment.arclen(CLIP_STEP) / CLIP_STEP).ceil();
        let (mut previous, mut was_drawing) = (segment.start(), false);
        for point in (1..=step_count as u32).map(|step| segment.eval(f64::from(step) / step_count))
        {
            let is_drawing = is_inside(previous.midpoint(point));
            if is_drawing && !was_drawing {
                clipped.move_to(previous);
            }
            if is_drawing {
                clipped.line_to(point);
            }
            (previous, was_drawing) = (point, is_drawing);
        }
    }
    clipped
}

/// A white shape that covers `area`, with a margin, except for the inside of `opening`.
fn create_matte(opening: &BezPath, area: Rect) -> Shape {
    let mut path = area.inflate(10.0, 10.0).to_path(PATH_TOLERANCE);
    path.extend(opening.reverse_subpaths());
    Shape::new(path, Fill::White, 0.0)
}

/// A disc whose edge is a ring of `lobe_count` arcs.
pub fn create_rosette(circle: Circle, lobe_count: u32) -> BezPath {
    let step = TAU / f64::from(lobe_count);
    let get_point = |angle: f64, radius: f64| circle.center + Vec2::from_angle(angle) * radius;
    let valley_radius = circle.radius * (1.0 - 0.3 * step);
    let control_radius = circle.radius * (1.0 + 0.12 * step);
    let mut path = BezPath::new();
    path.move_to(get_point(0.0, valley_radius));
    for angle in (0..lobe_count).map(|index| step * f64::from(index)) {
        path.curve_to(
            get_point(angle + 0.14 * step, control_radius),
            get_point(angle + 0.86 * step, control_radius),
            get_point(angle + step, valley_radius),
        );
    }
    path.close_path();
    path
}

/// Returns lines that cover `area` and extend beyond it.
fn create_pattern(sheet: &mut Worksheet, pattern: Pattern, area: Rect, pitch: f64) -> BezPath {
    let pitch = pitch * sheet.random.random_range(0.92..1.1);
    let half = pitch / 2.0;
    let mut path = BezPath::new();
    match pattern {
        Pattern::Rays => {
            let radius = area.size().to_vec2().length() / 2.0;
            let ray_count = 2.0 * (radius * PI / (1.6 * pitch)).round();
            for index in 0..ray_count as u32 {
                let direction = Vec2::from_angle(TAU * (f64::from(index) + 0.5) / ray_count);
                path.extend(
                    Line::new(area.center(), area.center() + direction * radius).path_elements(0.0),
                );
            }
        }
        Pattern::Checks => {
            for center in list_lattice_points(area, pitch, pitch) {
                path.move_to(center + (-half, half));
                path.line_to(center + (half, half));
                path.line_to(center + (half, -half));
            }
        }
        Pattern::Waves => {
            for center in list_lattice_points(area, 2.0 * pitch, 0.8 * pitch) {
                path.move_to(center + (-pitch, 0.0));
                path.quad_to(center + (-half, -0.4 * pitch), center);
                path.quad_to(center + (half, 0.4 * pitch), center + (pitch, 0.0));
            }
        }
        Pattern::Scales => {
            for center in list_staggered_points(area, pitch, half) {
                path.move_to(center + (-half, 0.0));
                path.curve_to(
                    center + (-half, pitch / 1.5),
                    center + (half, pitch / 1.5),
                    center + (half, 0.0),
                );
            }
        }
        Pattern::Motif(path_data) => {
            let motif = BezPath::from_svg(path_data).unwrap_or_default();
            for center in list_staggered_points(area, pitch, 0.87 * pitch) {
                let rotation = Affine::rotate(sheet.random.random_range(-0.4..0.4));
                path.extend(
                    rotation
                        .then_scale(0.34 * pitch)
                        .then_translate(center.to_vec2())
                        * &motif,
                );
            }
        }
    }
    path
}

/// Lists the points of a lattice that is centered on `area` and covers it.
fn list_lattice_points(area: Rect, column_pitch: f64, row_pitch: f64) -> Vec<Point> {
    let column_radius = (area.width() / 2.0 / column_pitch).ceil() as i32;
    let row_radius = (area.height() / 2.0 / row_pitch).ceil() as i32;
    (-row_radius..=row_radius)
        .flat_map(|row| (-column_radius..=column_radius).map(move |column| (column, row)))
        .map(|(column, row)| {
            area.center() + (f64::from(column) * column_pitch, f64::from(row) * row_pitch)
        })
        .collect()
}

/// Like [`list_lattice_points`], with every other row shifted by half a column.
fn list_staggered_points(area: Rect, column_pitch: f64, row_pitch: f64) -> Vec<Point> {
    list_lattice_points(area, column_pitch, 2.0 * row_pitch)
        .into_iter()
        .flat_map(|point| [point, point + (column_pitch / 2.0, row_pitch)])
        .collect()
}
