//! Tells a sheet of paper from what is drawn on it.

use kurbo::Rect;

use crate::curve::list_corners;
use crate::photo::{Photo, Window};
use crate::raster::{ColorImage, Mask, Plane, compute_percentile};
use crate::subject_mask::locate_mask;

const SEARCH_SIDE: usize = 384;
/// Paper under warm indoor light reaches this Lab chroma.
const MAXIMUM_PAPER_CHROMA: f32 = 26.0;
/// A brighter color at the photo's edge is part of the drawing, such as a sun in a corner.
const MAXIMUM_TABLE_CHROMA: f32 = 42.0;
const MINIMUM_PAPER_LIGHTNESS: f32 = 45.0;
const MINIMUM_PAPER_YELLOWNESS: f32 = -3.5;
const MINIMUM_PAPER_SHARE: f32 = 0.35;
/// Ink that takes less than this share of the paper's brightness is noise.
const MINIMUM_INK: f32 = 0.075;
/// Marks farther apart than this share of the photo are separate pictures.
const GROUPING_DISTANCE: f32 = 0.035;
/// Half the width of a thick marker, in pixels of the search window.
const MAXIMUM_PEN_RADIUS: f32 = 6.5;
/// An area is probed for paper with this many pixels a side, and shows it from this share.
const PROBE_SIDE: usize = 24;
const MINIMUM_BARE_SHARE: f32 = 0.15;

/// The marks on a sheet of paper.
pub struct Sheet {
    /// The bounds of the drawing, in photo pixels.
    pub bounds: Rect,
    /// Whether the photo shows little but paper and thin lines.
    pub is_line_drawing: bool,
    /// Whether it shows little but paper and flat colors, which a toy on a white table may too.
    pub is_colored_drawing: bool,
    window: Window,
    paper: Mask,
    paper_color: ColorImage,
    /// 1 near the drawing, and 0 on the table and on stray marks.
    drawing_area: Plane,
}

/// Like `find_sheet`, but returns `None` early when the photo shows too little paper for a drawing.
pub fn detect_sheet(photo: &Photo) -> Option<Sheet> {
    measure_sheet(photo, MINIMUM_PAPER_SHARE)
}

/// Returns `None` when the photo has no marks on a lighter ground.
pub fn find_sheet(photo: &Photo) -> Option<Sheet> {
    measure_sheet(photo, 0.0)
}

fn measure_sheet(photo: &Photo, minimum_paper_share: f32) -> Option<Sheet> {
    let window = Window::from_bounds(photo.get_bounds(), SEARCH_SIDE);
    let image = photo.sample(&window);
    let lab = image.to_lab();
    let paper = find_paper(&lab);
    if (paper.measure_area() as f32) < paper.values.len() as f32 * minimum_paper_share {
        return None;
    }
    let paper_color = image.map_channels(|channel| {
        let (near, far) = (
            channel.blur_within(&paper, 5.0),
            channel.blur_within(&paper, 60.0),
        );
        let nearness = paper.to_plane().blur(5.0);
        Plane::from_fn(channel.width, channel.height, |x, y| {
            if nearness[(x, y)] > 0.05 {
                near[(x, y)]
            } else {
                far[(x, y)]
            }
        })
    });
    let marks = threshold_ink(&measure_ink(&image, &paper_color));

    // Large dark areas that reach the photo's edge are the table.
    let mut edge = marks.map(|_| true);
    edge = edge.subtract(&Mask::from_polygon(
        edge.width,
        edge.height,
        &list_corners(edge.get_bounds().inset(-3.0)),
    ));
    let chroma = lab.channels[1].zip_map(&lab.channels[2], f32::hypot);
    let table = marks
        .subtract(&chroma.threshold(MAXIMUM_TABLE_CHROMA))
        .open(MAXIMUM_PEN_RADIUS)
        .retain_components(|area| is_along_edge(area.bounds, marks.get_bounds()))
        .union(&edge)
        .dilate(4.0);
    let paper_edges = marks.subtract(&table).retain_components(|mark| {
        is_along_edge(mark.bounds, marks.get_bounds()) && mark.bounds.size().min_side() < 24.0
    });
    let table = table.union(&paper_edges);
    let marks = marks
        .subtract(&table)
        .retain_components(|mark| mark.area > 3);
    let thickness = SEARCH_SIDE as f32 * GROUPING_DISTANCE;
    let groups = marks
        .dilate(thickness)
        .fill_holes(marks.values.len() / 2)
        .retain_large_components(0.15);
    let marks = marks.intersect(&groups);

    let [table_area, mark_area, thick_area] = [&table, &marks, &marks.open(MAXIMUM_PEN_RADIUS)]
        .map(|mask| mask.measure_area() as f32 / mask.values.len() as f32);
    let unexplained_area = paper
        .union(&table)
        .union(&marks)
        .dilate(5.0)
        .invert()
        .measure_area() as f32
        / marks.values.len() as f32;
    let darkest_lightness = compute_percentile(lab.channels[0].select(&marks), 0.2);
    let is_sheet = unexplained_area < 0.08 && table_area < 0.35 && mark_area > 0.003;
    let is_line_drawing = is_sheet && thick_area < mark_area * 0.5;
    // A thing on a white table has a shadow, which is neither paper nor a mark, and a pale sky is blue.
    let is_bluish =
        compute_percentile(lab.channels[2].select(&paper), 0.5) < MINIMUM_PAPER_YELLOWNESS;
    let is_flat = unexplained_area < 0.008 && table_area < 0.12 && !is_bluish;
    let is_colored_drawing =
        is_sheet && (is_flat || darkest_lightness > 40.0 && is_evenly_lit(&paper_color, &paper));
    let drawing_area = groups.subtract(&table).to_plane();
    Some(Sheet {
        bounds: locate_mask(&marks, &window, 0.04)?,
        is_line_drawing,
        is_colored_drawing,
        window,
        paper,
        paper_color,
        drawing_area,
    })
}

/// Returns whether `bounds` hug a side of `image`, as a table or the edge of the sheet does.
fn is_along_edge(bounds: Rect, image: Rect) -> bool {
    let gaps = [
        bounds.x0,
        bounds.y0,
        image.x1 - bounds.x1,
        image.y1 - bounds.y1,
    ];
    let touching_count = gaps.iter().filter(|&&gap| gap < 2.0).count();
    let is_long = bounds.size().max_side() > image.size().min_side() * 0.3;
    touching_count >= 2
        || gaps.iter().any(|&gap| gap < 10.0) && is_long && !bounds.contains(image.center())
}

/// Returns whether the paper's brightness is even, as it is without a horizon or a cast shadow.
fn is_evenly_lit(paper_color: &ColorImage, paper: &Mask) -> bool {
    let values = paper_color.channels[1].select(paper);
    compute_percentile(values.clone(), 0.05) > compute_percentile(values, 0.95) * 0.8
}

/// Returns the smooth, light pixels of the commonest pale hue.
fn find_paper(lab: &ColorImage) -> Mask {
    let [lightness, a, b] = &lab.channels;
    let is_smooth = lab
        .blur(0.8)
        .compute_gradient_magnitude()
        .map(|gradient| gradient < 1.3);
    let is_pale = a
        .zip_map(b, |a, b| a.hypot(b) < MAXIMUM_PAPER_CHROMA)
        .intersect(&lightness.threshold(MINIMUM_PAPER_LIGHTNESS));
    let candidates = is_smooth.intersect(&is_pale).erode(1.0);
    let [paper_lightness, paper_a, paper_b] = lab
        .channels
        .each_ref()
        .map(|channel| compute_percentile(channel.select(&candidates), 0.5));
    let has_paper_hue = a.zip_map(b, |a, b| (a - paper_a).hypot(b - paper_b) < 9.0);
    candidates
        .intersect(&has_paper_hue)
        .intersect(&lightness.threshold(paper_lightness * 0.72))
}

/// Returns the share of the paper's brightness that each pixel lacks, in its darkest channel.
fn measure_ink(image: &ColorImage, paper_color: &ColorImage) -> Plane {
    let values = (0..image.width() * image.height()).map(|index| {
        let (color, paper) = (image.get_color(index), paper_color.get_color(index));
        (0..3)
            .map(|axis| 1.0 - color[axis] / paper[axis].max(0.05))
            .fold(0.0, f32::max)
    });
    Plane::from_values(image.width(), image.height(), values.collect())
}

/// Keeps faint ink only where it continues strong ink.
pub fn threshold_ink(ink: &Plane) -> Mask {
    let peak = compute_percentile(ink.select(&ink.threshold(MINIMUM_INK)), 0.75).min(0.5);
    ink.threshold(MINIMUM_INK.max(peak * 0.35))
        .retain_seeded_components(&ink.threshold(MINIMUM_INK.max(peak * 0.6)))
}

impl Sheet {
    /// Returns whether bare paper shows in `bounds`, as it does in a drawn face and not in a real one.
    pub fn shows_paper(&self, bounds: Rect) -> bool {
        let window = Window::from_bounds(bounds, PROBE_SIDE);
        let coverage = window.project(&self.paper.to_plane(), &self.window, 0.0);
        coverage.compute_mean() > MINIMUM_BARE_SHARE
    }

    /// Returns the ink of the drawing in `window`, from 0 (paper) to 1 (black).
    pub fn sample_ink(&self, photo: &Photo, window: &Window) -> Plane {
        let paper_color = self
            .paper_color
            .map_channels(|channel| window.project(channel, &self.window, 0.0));
        let ink = measure_ink(&photo.sample(window), &paper_color).blur(0.9);
        ink.zip_map(
            &window.project(&self.drawing_area, &self.window, 0.0),
            |ink, weight| ink * weight,
        )
    }
}
