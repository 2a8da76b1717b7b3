//! The class of each pixel in one area of the photo.

use kurbo::{Affine, Point, Rect, Vec2};

use super::colors::apply_color_evidence;
use crate::people::models::parts::{Class, PartMaps, PartPrediction};
use crate::raster::{ColorImage, Plane};
use crate::{Photo, photo::Window};

/// Takes points in the coordinates that `to_grid` maps from: the photo's pixels, until `view_from`.
#[derive(Clone)]
pub struct Segmentation {
    pub to_grid: Affine,
    pub lab: ColorImage,
    /// `None` outside the photo.
    classes: Plane<Option<Class>>,
}

impl Segmentation {
    pub fn new(photo: &Photo, window: &Window, predictions: &[&PartPrediction]) -> Self {
        let lab = photo.sample(window).to_lab();
        let mut maps = PartMaps::from_predictions(predictions, window);
        apply_color_evidence(&mut maps, &lab.blur(1.0), 1.0);
        let classes = maps.classify_pixels();
        let bounds: Rect = photo.get_bounds();
        Self {
            to_grid: window.to_photo.inverse(),
            lab,
            classes: Plane::from_points(window.width, window.height, |point| {
                bounds
                    .contains(window.to_photo * point)
                    .then(|| classes.get_nearest(point))
            }),
        }
    }

    #[cfg(test)]
    pub fn from_fn(
        get_class: impl Fn(Point) -> Option<Class>,
        get_lightness: impl Fn(Point) -> f32,
    ) -> Self {
        const SIDE: usize = 300;
        let to_grid = Affine::translate((150.0, 100.0)) * Affine::scale(75.0);
        let lightness =
            Plane::from_points(SIDE, SIDE, |point| get_lightness(to_grid.inverse() * point));
        let chroma = Plane::new(SIDE, SIDE, 0.0);
        let classes = Plane::from_points(SIDE, SIDE, |point| get_class(to_grid.inverse() * point));
        Self {
            to_grid,
            lab: ColorImage {
                channels: [lightness, chroma.clone(), chroma],
            },
            classes,
        }
    }

    /// Returns the same segmentation in the coordinates that `transform` maps to the current ones.
    pub fn view_from(&self, transform: Affine) -> Self {
        Self {
            to_grid: self.to_grid * transform,
            ..self.clone()
        }
    }

    /// Returns the segmentation in which each point has what lies `displace` of it away in this one.
    pub fn warp(&self, displace: impl Fn(Point) -> Vec2) -> Self {
        // The displacement is smooth and slow to compute, so it is interpolated from a coarse grid.
        const CELL_SIDE: usize = 8;
        let (width, height) = (self.classes.width, self.classes.height);
        let from_cells = self.to_grid.inverse() * Affine::scale(CELL_SIDE as f64);
        let offsets = Plane::from_points(
            width.div_ceil(CELL_SIDE),
            height.div_ceil(CELL_SIDE),
            |cell| {
                let point = from_cells * cell;
                self.to_grid * (point + displace(point)) - self.to_grid * point
            },
        );
        let offsets = [
            offsets.map(|offset| offset.x as f32),
            offsets.map(|offset| offset.y as f32),
        ];
        let sources = Plane::from_points(width, height, |point| {
            let cell = (point.to_vec2() / CELL_SIDE as f64).to_point();
            point
                + Vec2::new(
                    offsets[0].sample(cell).into(),
                    offsets[1].sample(cell).into(),
                )
        });
        Self {
            to_grid: self.to_grid,
            lab: self
                .lab
                .map_channels(|channel| sources.map(|source| channel.sample(source))),
            classes: sources.map(|source| self.classes.get_nearest(source)),
        }
    }

    /// Makes the class of the points that satisfy `is_erased` unknown.
    pub fn erase(&mut self, is_erased: impl Fn(Point) -> bool) {
        let from_grid = self.to_grid.inverse();
        let erased = Plane::from_points(self.classes.width, self.classes.height, |point| {
            is_erased(from_grid * point)
        });
        self.classes.paint(&erased, None);
    }

    /// Returns `None` outside the photo or the segmented area.
    pub fn get_class(&self, point: Point) -> Option<Class> {
        let point = self.to_grid * point;
        self.classes
            .get_bounds()
            .contains(point)
            .then(|| self.classes.get_nearest(point))
            .flatten()
    }

    pub fn has_class(&self, point: impl Into<Point>, classes: &[Class]) -> bool {
        self.get_class(point.into())
            .is_some_and(|class| classes.contains(&class))
    }

    /// Returns the mean CIELAB color at `points`.
    pub fn measure_color(&self, points: &[Point]) -> [f32; 3] {
        self.lab
            .sample_mean(&crate::curve::transform_points(self.to_grid, points))
    }

    /// Returns the share of the known `points` that have one of `classes`, or 0 when none is known.
    pub fn measure_share(&self, points: impl IntoIterator<Item = Point>, classes: &[Class]) -> f64 {
        let known: Vec<Class> = points
            .into_iter()
            .filter_map(|point| self.get_class(point))
            .collect();
        known.iter().filter(|class| classes.contains(class)).count() as f64
            / known.len().max(1) as f64
    }
}

/// Returns `count` evenly spaced values from `start` to `end`, both included.
pub fn list_steps(start: f64, end: f64, count: usize) -> impl Iterator<Item = f64> + Clone {
    (0..count).map(move |index| start + (end - start) * index as f64 / (count - 1) as f64)
}

/// Returns a grid of points that covers `area`.
pub fn list_grid(area: Rect) -> impl Iterator<Item = Point> {
    const SIDE: usize = 12;
    list_steps(area.y0, area.y1, SIDE)
        .flat_map(move |y| list_steps(area.x0, area.x1, SIDE).map(move |x| Point::new(x, y)))
}
