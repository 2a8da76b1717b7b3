//! A bus or another box-shaped vehicle: a body with a side and an end, windows, wheels and lights.

use crayonberry_types::PhotoOptions;
use kurbo::{Point, Rect};

use super::chassis::{GlazedPanel, place_wheels, split_end_from_side};
use super::detect::{ObjectDetection, channel};
use super::panel::Panel;
use crate::curve::{
    Topology, build_ellipse, compute_bounds, compute_convex_hull, find_polyline_vertices,
    is_inside_polygon, measure_signed_area, resample_curve, smooth_curve, split_runs,
};
use crate::framing::{CroppedSides, Framing};
use crate::photo::Window;
use crate::raster::{Mask, compute_sigmoid};
use crate::sketch::Sketch;
use crate::subject::Subject;

/// A mask that differs from its two panels by less than this share is a box, like a bus.
const MAXIMUM_BOX_ERROR: f64 = 0.17;
/// Any other outline is a polygon within this many pixels of its mask.
const OUTLINE_TOLERANCE: f64 = 9.0;
/// Windows and lights keep this many pixels from the outline.
const INSET_MARGIN: f32 = 10.0;

pub struct Vehicle {
    window: Window,
    body: Vec<Point>,
    /// Where windows and lights may lie.
    interior: Mask,
    end: Option<GlazedPanel>,
    side: Option<GlazedPanel>,
    wheels: Vec<Rect>,
}

impl Vehicle {
    /// `mask` covers `window`. Returns `None` when the mask has no solid body.
    pub fn new(window: Window, mask: &Mask, detection: &ObjectDetection) -> Option<Self> {
        let solid = mask.open(12.0).close(18.0).retain_large_components(1.0);
        let bounds = solid.find_bounding_box()?;
        let [end_glass, side_glass, tires] =
            [channel::END_WINDOW, channel::SIDE_WINDOW, channel::WHEEL].map(|channel| {
                detection
                    .project_part(channel, &window)
                    .map(compute_sigmoid)
            });
        let [mut end, side] = split_end_from_side(bounds, &end_glass, &side_glass)
            .map(|sides| Some(Panel::fit(&solid, sides?)));
        if let Some(end) = &mut end {
            // The end is seen almost squarely, and shares its corner with the side.
            let (top, bottom) = match side {
                Some(side) if side.sides[0] == end.sides[1] => (side.top[0], side.bottom[0]),
                Some(side) => (side.top[1], side.bottom[1]),
                None => (end.locate(0.5, 0.0).y, end.locate(0.5, 1.0).y),
            };
            let inset = end.sides.map(|x| {
                f64::from(side.is_some_and(|side| !side.sides.contains(&x))) * (bottom - top) * 0.03
            });
            (end.top, end.bottom) = (
                inset.map(|inset| top + inset),
                inset.map(|inset| bottom - inset),
            );
        }

        let corners: Vec<Point> = end
            .iter()
            .chain(&side)
            .flat_map(|panel| panel.build_rectangle(0.0..1.0, 0.0..1.0))
            .collect();
        let box_outline = compute_convex_hull(&corners);
        let box_error = Mask::from_polygon(solid.width, solid.height, &box_outline)
            .zip_map(&solid, |left, right| left != right)
            .measure_area();
        let is_box = (box_error as f64) < solid.measure_area() as f64 * MAXIMUM_BOX_ERROR;
        let outline = if is_box {
            box_outline
        } else {
            simplify_polygon(solid.trace_outlines(2.0).first()?, OUTLINE_TOLERANCE)
        };
        let body = smooth_curve(&outline, Topology::Closed, 10.0);
        Some(Self {
            window,
            interior: Mask::from_polygon(solid.width, solid.height, &body).erode(INSET_MARGIN),
            wheels: place_wheels(&body, side.or(end)?, side.is_some(), &tires),
            end: end.map(|panel| GlazedPanel::new(panel, &end_glass, is_box)),
            side: side.map(|panel| GlazedPanel::new(panel, &side_glass, is_box)),
            body,
        })
    }

    /// Draws `polygon` with round corners, cut to the interior, if enough of it remains to color.
    fn draw_inset(&self, sketch: &mut Sketch, polygon: &[Point]) {
        let shape = Mask::from_polygon(self.interior.width, self.interior.height, polygon)
            .intersect(&self.interior);
        let hull = compute_convex_hull(&shape.list_points());
        let is_mostly_inside =
            shape.measure_area() as f64 > measure_signed_area(polygon).abs() * 0.4;
        if is_mostly_inside
            && compute_bounds(&hull).size().min_side()
                > sketch.to_pixels(sketch.style.inner_width * 3.0)
        {
            sketch.fill_white(
                &smooth_curve(&simplify_polygon(&hull, 0.9), Topology::Closed, 3.0),
                sketch.style.inner_width,
            );
        }
    }

    /// Draws the part of the line from `start` to `end` that lies on the body.
    fn draw_seam(&self, sketch: &mut Sketch, start: Point, end: Point) {
        let line = resample_curve(&[start, end], Topology::Open, 1.0);
        for run in split_runs(&line, Topology::Open, |point| {
            is_inside_polygon(&self.body, point)
        }) {
            if run
                .iter()
                .filter(|&&point| self.interior.get_nearest(point))
                .count()
                * 2
                > run.len()
            {
                sketch.stroke(&run, Topology::Open, sketch.style.inner_width);
            }
        }
    }

    fn draw_side(&self, sketch: &mut Sketch, side: &GlazedPanel) {
        let GlazedPanel { panel, rows, span } = side;
        for share in sketch
            .style
            .select::<&[f64]>([&[0.3], &[0.2, 0.42], &[0.16, 0.34, 0.7]])
        {
            let y = side.get_sill() + (1.0 - side.get_sill()) * share;
            self.draw_seam(sketch, panel.locate(0.0, y), panel.locate(1.0, y));
        }
        let gap = sketch.to_pixels(sketch.style.inner_width * 1.6) / panel.get_width();
        let pane_width = (panel.get_height(0.5) * 0.25)
            .max(sketch.to_pixels(sketch.style.select([34.0, 23.0, 17.0])));
        let pane_count = (panel.get_width() * (span.end - span.start) / pane_width)
            .round()
            .max(1.0);
        for row in rows {
            for pane in 0..pane_count as u32 {
                let [left, right] = [pane, pane + 1].map(|edge| {
                    span.start + (span.end - span.start) * f64::from(edge) / pane_count
                });
                self.draw_inset(
                    sketch,
                    &panel.build_rectangle(left + gap..right - gap, row.clone()),
                );
            }
        }
    }

    fn draw_end(&self, sketch: &mut Sketch, end: &GlazedPanel) {
        let panel = &end.panel;
        for x in [0.0, 1.0] {
            self.draw_seam(sketch, panel.locate(x, -0.5), panel.locate(x, 1.5));
        }
        let panes = if sketch.to_millimeters(panel.get_width()) > 110.0 {
            vec![0.08..0.485, 0.515..0.92]
        } else {
            Vec::from([0.1..0.9])
        };
        for row in &end.rows {
            panes.iter().for_each(|pane| {
                self.draw_inset(sketch, &panel.build_rectangle(pane.clone(), row.clone()))
            });
        }
        let (sill, bumper) = (end.get_sill(), 0.87);
        let level = sill.midpoint(bumper);
        self.draw_seam(sketch, panel.locate(0.0, bumper), panel.locate(1.0, bumper));
        let radius = (panel.get_width() * 0.085).min(panel.get_height(0.5) * (bumper - sill) * 0.3);
        for x in [0.19, 0.81] {
            self.draw_inset(
                sketch,
                &build_ellipse(panel.locate(x, level), radius, radius * 1.05),
            );
        }
        let half_height = radius / panel.get_height(0.5);
        self.draw_inset(
            sketch,
            &panel.build_rectangle(0.35..0.65, level - half_height..level + half_height),
        );
        if sketch.to_millimeters(radius) > sketch.style.inner_width * 4.0 {
            self.draw_seam(sketch, panel.locate(0.35, level), panel.locate(0.65, level));
        }
    }
}

fn simplify_polygon(polygon: &[Point], tolerance: f64) -> Vec<Point> {
    let closed: Vec<Point> = polygon.iter().chain(polygon.first()).copied().collect();
    find_polyline_vertices(&closed, tolerance)
        .into_iter()
        .skip(1)
        .map(|index| closed[index])
        .collect()
}

impl Subject for Vehicle {
    fn get_window(&self) -> Window {
        self.window
    }

    fn get_framing(&self) -> Framing {
        Framing {
            bounds: self
                .wheels
                .iter()
                .fold(compute_bounds(&self.body), |bounds, &wheel| {
                    bounds.union(wheel)
                }),
            cropped_sides: CroppedSides::default(),
        }
    }

    fn draw(&self, sketch: &mut Sketch, _options: &PhotoOptions) {
        // Seen from straight ahead, only the tires show, from behind the body.
        for wheel in self.wheels.iter().filter(|_| self.side.is_none()) {
            sketch.fill_silhouette(&[smooth_curve(
                &crate::curve::list_corners(*wheel),
                Topology::Closed,
                9.0,
            )]);
        }
        sketch.fill_silhouette(std::slice::from_ref(&self.body));
        if let Some(end) = &self.end {
            self.draw_end(sketch, end);
        }
        if let Some(side) = &self.side {
            self.draw_side(sketch, side);
            self.wheels
                .iter()
                .for_each(|&wheel| draw_wheel(sketch, wheel));
        }
    }
}

fn draw_wheel(sketch: &mut Sketch, wheel: Rect) {
    let build_ring = |share: f64| {
        build_ellipse(
            wheel.center(),
            wheel.width() * share / 2.0,
            wheel.height() * share / 2.0,
        )
    };
    sketch.fill_silhouette(&[build_ring(1.0)]);
    for share in [0.55, 0.2] {
        if sketch.to_millimeters(wheel.width() * share) > sketch.style.inner_width * 3.2 {
            sketch.fill_white(&build_ring(share), sketch.style.inner_width);
        }
    }
}
