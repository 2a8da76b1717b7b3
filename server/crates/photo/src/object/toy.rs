//! A toy or any other object: its silhouette, the borders of its colors, and its eyes.

use crayonberry_types::PhotoOptions;
use kurbo::{Affine, Point, Rect};

use crate::curve::{Topology, build_ellipse, measure_signed_area, transform_points};
use crate::framing::Framing;
use crate::lines::{LineFinder, LineSettings, fit_ellipse, straighten_curve};

use crate::photo::Window;
use crate::raster::{ColorImage, Mask, Plane, compute_percentile};
use crate::sketch::Sketch;
use crate::subject::Subject;

/// The range of a dark spot's area, in pixels.
const SPOT_AREAS: std::ops::Range<f64> = 55.0..1500.0;
const MAXIMUM_SPOT_COUNT: usize = 4;

pub struct Toy {
    window: Window,
    framing: Framing,
    outlines: Vec<Vec<Point>>,
    settings: LineSettings,
    lines: LineFinder,
    /// Maps the unit circle to each small, dark, round part, which is most often an eye.
    dark_spots: Vec<Affine>,
}

impl Toy {
    /// `lab` and `mask` cover `window`.
    pub fn new(window: Window, lab: &ColorImage, mask: &Mask, settings: LineSettings) -> Self {
        Self {
            window,
            framing: Framing::from_mask(mask),
            outlines: mask.trace_outlines(2.0),
            settings,
            lines: LineFinder::new(lab, mask, settings),
            dark_spots: find_dark_spots(&lab.channels[0], mask),
        }
    }
}

fn find_dark_spots(lightness: &Plane, mask: &Mask) -> Vec<Affine> {
    let lightness = lightness.blur(1.5);
    let is_dark = lightness.zip_map(&lightness.blur(14.0), |center, surround| {
        center < 36.0 && center < surround * 0.6 && surround - center > 14.0
    });
    let spots = is_dark
        .intersect(&mask.erode(3.0))
        .close(2.0)
        .fill_holes(80)
        .open(2.0);
    let is_round = |outline: &[Point], frame: Affine| {
        let errors = transform_points(frame.inverse(), outline)
            .iter()
            .map(|point| (point.to_vec2().length() as f32 - 1.0).abs())
            .collect();
        let size = frame
            .transform_rect_bbox(Rect::new(-1.0, -1.0, 1.0, 1.0))
            .size();
        compute_percentile(errors, 0.9) < 0.16 && size.max_side() < size.min_side() * 2.0
    };
    let outlines = spots
        .trace_outlines(1.0)
        .into_iter()
        .filter(|outline| SPOT_AREAS.contains(&measure_signed_area(outline)));
    outlines
        .filter_map(|outline| {
            Some(fit_ellipse(&outline)).filter(|&frame| is_round(&outline, frame))
        })
        .take(MAXIMUM_SPOT_COUNT)
        .collect()
}

impl Subject for Toy {
    fn get_window(&self) -> Window {
        self.window
    }

    fn get_framing(&self) -> Framing {
        self.framing
    }

    fn draw(&self, sketch: &mut Sketch, _options: &PhotoOptions) {
        let [sigma, tolerance] = [
            self.settings.smoothing * 1.4,
            self.settings.straight_tolerance,
        ]
        .map(|length| sketch.to_pixels(length));
        let outlines: Vec<Vec<Point>> = self
            .outlines
            .iter()
            .map(|outline| straighten_curve(outline, Topology::Closed, sigma, tolerance))
            .collect();
        sketch.fill_silhouette(&outlines);
        self.lines.draw(sketch, &outlines);
        for &spot in &self.dark_spots {
            sketch.fill_black(&transform_points(
                spot,
                &build_ellipse(Point::ZERO, 1.15, 1.15),
            ));
            sketch.fill_white(
                &transform_points(spot, &build_ellipse((0.25, -0.35), 0.33, 0.33)),
                0.0,
            );
        }
    }
}
