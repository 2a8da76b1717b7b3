//! A child's drawing on paper. Its own lines are kept, and its colored areas are emptied.

mod paper;
mod skeleton;

use crayonberry_page::Fill;
use crayonberry_types::PhotoOptions;
use kurbo::Point;

pub use self::paper::{Sheet, detect_sheet, find_sheet};
use crate::curve::{Topology, fair_curve, measure_length, smooth_curve};
use crate::framing::{CroppedSides, Framing};
use crate::lines::{LineFinder, LineSettings, get_topology};
use crate::photo::{Photo, Window};
use crate::raster::{Component, Mask, Plane, compute_percentile};
use crate::sketch::Sketch;
use crate::subject::Subject;

const WINDOW_SIDE: usize = 640;
/// Ink that holds a disk of this radius, in pixels, is a colored area rather than a line.
const AREA_RADIUS: f32 = 11.0;
/// The thickest pen radius, in pixels, that the limits here suit.
const MAXIMUM_PEN_RADIUS: f32 = 4.5;
/// The least area of pen strokes, in squares of the radius of their thickest part. A disk has 3.
const MINIMUM_STROKE_ELONGATION: f32 = 45.0;
const MINIMUM_THICK_SHARE: f32 = 0.95;
const MAXIMUM_GAP: f64 = 13.0;
const SPUR_LENGTH: f64 = 9.0;
const CRAYON: LineSettings = LineSettings {
    texture_sigma: 4.5,
    minimum_strength: 2.4,
    region_counts: [14, 24, 44],
    ..LineSettings::SOFT
};

pub struct ChildDrawing {
    window: Window,
    framing: Framing,
    silhouette: Vec<Vec<Point>>,
    strokes: Vec<Vec<Point>>,
    /// Small solid marks, such as pupils.
    dots: Vec<Vec<Point>>,
    area_outlines: Vec<Vec<Point>>,
    area_lines: Option<LineFinder>,
}

pub fn analyze_drawing(photo: &Photo, sheet: &Sheet) -> ChildDrawing {
    let side = select_window_side(photo, sheet);
    let window = Window::from_bounds(sheet.bounds, side);
    let ink = sheet.sample_ink(photo, &window);
    let marks = paper::threshold_ink(&ink).retain_components(|mark| mark.area > 14);

    // Crayon leaves specks of paper, which are closed first.
    let filled = marks.close(2.0).fill_holes(90);
    let cores = filled
        .open(AREA_RADIUS * 1.5)
        .retain_components(|area| area.area > 2500);
    // In a drawing that is mostly colored in, thin limbs are areas too. Elsewhere they are marker lines.
    let is_colored_in = cores.measure_area() * 2 > filled.measure_area();
    let areas = if is_colored_in {
        filled
            .close(7.0)
            .fill_holes(1200)
            .open(AREA_RADIUS / 2.2)
            .retain_seeded_components(&cores)
    } else {
        filled
            .open(AREA_RADIUS)
            .intersect(&cores.dilate(AREA_RADIUS))
    };
    let lab = photo.sample(&window).to_lab();
    let far_from_areas = marks.intersect(&areas.dilate(12.0).invert());
    let bare_lines = marks
        .subtract(&areas.dilate(3.0))
        .retain_seeded_components(&far_from_areas);
    let pen_lines =
        sharpen_lines(&ink, &bare_lines).union(&find_dark_lines(&lab.channels[0], &areas));
    let blots = find_blots(&pen_lines);
    let dots = find_dots(&pen_lines, &blots);
    let patches = blots
        .subtract(&dots)
        .retain_components(|patch| patch.area > 600 && patch.bounds.size().min_side() > 34.0);
    // A line that the child traced twice becomes one.
    let lines = pen_lines.close(1.5).fill_holes(70).subtract(&patches);
    let strokes = skeleton::trace_center_lines(&lines.subtract(&dots.erode(1.0)), SPUR_LENGTH);
    let strokes: Vec<Vec<Point>> = strokes
        .into_iter()
        .filter(|stroke| measure_length(stroke) > 7.0)
        .collect();

    let silhouette = marks
        .close(MAXIMUM_GAP as f32 / 2.0)
        .dilate(1.0)
        .fill_holes(marks.values.len() / 2);
    let outer_paper = marks
        .dilate(MAXIMUM_GAP as f32 / 2.0)
        .invert()
        .retain_components(|paper| !window.get_bounds().inset(-1.0).contains_rect(paper.bounds));
    // A scene strokes the silhouette, so it must lie under the outer lines and omit the loose ones.
    let silhouette = silhouette.subtract(&outer_paper).erode(7.0).dilate(3.0);
    ChildDrawing {
        window,
        framing: Framing {
            cropped_sides: CroppedSides::default(),
            ..Framing::from_mask(&marks)
        },
        silhouette: silhouette.trace_outlines(1.5),
        strokes: skeleton::close_gaps(
            &strokes,
            MAXIMUM_GAP * (side as f64 / WINDOW_SIDE as f64).sqrt(),
        ),
        dots: dots.trace_outlines(1.5),
        area_outlines: areas.union(&patches).trace_outlines(2.5),
        area_lines: areas
            .find_bounding_box()
            .map(|_| LineFinder::new(&lab, &areas, CRAYON)),
    }
}

/// Returns a smaller side for a drawing in thick marker, whose strokes would pass for colored areas.
fn select_window_side(photo: &Photo, sheet: &Sheet) -> usize {
    let window = Window::from_bounds(sheet.bounds, WINDOW_SIDE / 2);
    let marks = paper::threshold_ink(&sheet.sample_ink(photo, &window)).close(2.0);
    let depths = marks.invert().compute_distance().select(&marks);
    let [pen_radius, thickest_radius] =
        [0.85, 0.995].map(|fraction| compute_percentile(depths.clone(), fraction));
    // Pencil lines beside colored areas would vanish at a smaller side.
    let thick_area = marks
        .open(0.4 * pen_radius)
        .dilate(1.5)
        .intersect(&marks)
        .measure_area();
    let has_one_pen = thick_area as f32 > MINIMUM_THICK_SHARE * depths.len() as f32;
    if has_one_pen && depths.len() as f32 > MINIMUM_STROKE_ELONGATION * thickest_radius.powi(2) {
        WINDOW_SIDE
            .min((MAXIMUM_PEN_RADIUS / pen_radius.max(1.0) * (WINDOW_SIDE / 2) as f32) as usize)
    } else {
        WINDOW_SIDE
    }
}

/// Keeps the darker middle of each line, which separates lines that lie close together.
fn sharpen_lines(ink: &Plane, marks: &Mask) -> Mask {
    marks.intersect(
        &ink.zip_map(&ink.blur_within(marks, 3.0), |ink, local_mean| {
            ink > local_mean * 0.72
        }),
    )
}

/// Returns what is drawn in a dark pen on top of the colored `areas`, such as a face.
fn find_dark_lines(lightness: &Plane, areas: &Mask) -> Mask {
    let contrast = lightness
        .blur(1.2)
        .zip_map(&lightness.blur_within(areas, 22.0), |center, surround| {
            1.0 - center / surround.max(1.0)
        });
    let lines = contrast
        .threshold(0.2)
        .retain_seeded_components(&contrast.threshold(0.3));
    lines
        .intersect(&areas.erode(8.0))
        .close(2.0)
        .retain_components(|line| line.area > 60)
}

/// Returns the marks that are much thicker than the pen.
fn find_blots(lines: &Mask) -> Mask {
    let pen_radius = compute_percentile(lines.invert().compute_distance().select(lines), 0.5);
    lines.open((pen_radius * 3.2).max(4.5))
}

/// Returns the round `blots` that are no part of a long line, and the marks that are a mere dot.
fn find_dots(lines: &Mask, blots: &Mask) -> Mask {
    let is_round =
        |mark: &Component| mark.area as f64 > mark.bounds.size().max_side().powi(2) * 0.42;
    let small_marks = lines.retain_components(|mark| mark.bounds.size().max_side() < 110.0);
    let points =
        lines.retain_components(|mark| mark.bounds.size().max_side() < 20.0 && is_round(mark));
    blots
        .intersect(&small_marks)
        .retain_components(|blot| is_round(blot) && blot.bounds.size().max_side() < 70.0)
        .union(&points.dilate(1.5))
}

impl Subject for ChildDrawing {
    fn get_window(&self) -> Window {
        self.window
    }

    fn get_framing(&self) -> Framing {
        self.framing
    }

    fn draw(&self, sketch: &mut Sketch, _options: &PhotoOptions) {
        sketch.add_silhouette(&self.silhouette);
        let width = (sketch.style.outline_width + sketch.style.inner_width) / 2.0;
        let sigma = sketch.to_pixels(sketch.style.select([1.6, 1.3, 0.9]));
        let outlines: Vec<Vec<Point>> = self
            .area_outlines
            .iter()
            .map(|outline| fair_curve(outline, Topology::Closed, sigma * 1.8))
            .collect();
        sketch.fill_contours(&outlines, Fill::White, width);
        if let Some(lines) = &self.area_lines {
            lines.draw(sketch, &outlines);
        }
        for stroke in &self.strokes {
            let topology = get_topology(stroke);
            sketch.stroke(
                &fair_curve(&smooth_curve(stroke, topology, 1.5), topology, sigma),
                topology,
                width,
            );
        }
        sketch.fill_contours(&self.dots, Fill::Black, sketch.style.minimum_width);
    }
}
