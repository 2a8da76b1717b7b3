//! Hair, skin and clothes maps from our own segmentation network.

use kurbo::{Affine, Point, Rect};

use crate::raster::{Plane, label_components};
use crate::{Photo, network::Network, photo::Window};

static SEGMENTER: Network = Network::new(include_bytes!("../../../models/person_parts.onnx"));

/// The network's input sides are multiples of its largest stride.
const STRIDE: usize = 32;
const CLASS_COUNT: usize = 7;
/// In output pixels.
const MINIMUM_FACE_AREA: usize = 12;
const FACE_SIZE_PER_ROOT_AREA: f64 = 1.25;

/// The network's classes, in channel order.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Class {
    Background,
    Hair,
    Face,
    Skin,
    UpperClothes,
    LowerClothes,
    /// Hats, shoes, bags and held objects.
    Accessory,
}

pub const WORN: [Class; 3] = [Class::Accessory, Class::UpperClothes, Class::LowerClothes];

pub const PERSON_CLASSES: [Class; 6] = [
    Class::Hair,
    Class::Face,
    Class::Skin,
    Class::UpperClothes,
    Class::LowerClothes,
    Class::Accessory,
];

/// The result of one run of the network.
pub struct PartPrediction {
    window: Window,
    /// A logit plane for each class.
    logits: Vec<Plane>,
}

/// Probabilities for each pixel of a window.
pub struct PartMaps {
    classes: Vec<Plane>,
}

/// Returns a window of a size that the network accepts, centered on `bounds` and covering them,
/// with about `longest_side` pixels along the longer side.
pub fn fit_window(bounds: Rect, longest_side: f64) -> Window {
    let longest_side = (longest_side as usize).next_multiple_of(STRIDE);
    let scale = bounds.size().max_side() / longest_side as f64;
    let [width, height] = [bounds.width(), bounds.height()].map(|length| {
        ((length / scale).round() as usize)
            .max(1)
            .next_multiple_of(STRIDE) as f64
            * scale
    });
    Window::from_bounds(
        Rect::from_center_size(bounds.center(), (width, height)),
        longest_side,
    )
}

pub fn predict_parts(photo: &Photo, window: Window) -> PartPrediction {
    let outputs = SEGMENTER.run(&photo.sample(&window));
    PartPrediction {
        window,
        logits: (0..CLASS_COUNT)
            .map(|channel| outputs[0].get_plane(channel))
            .collect(),
    }
}

impl PartMaps {
    /// Averages `predictions` over `window`. Each counts more the finer its pixels are, and fades
    /// toward its edges, where it lacks context.
    pub fn from_predictions(predictions: &[&PartPrediction], window: &Window) -> Self {
        let empty = Plane::new(window.width, window.height, 0.0_f32);
        let mut sums = vec![empty.clone(); CLASS_COUNT];
        let mut total_weights = empty;
        for prediction in predictions {
            prediction.accumulate(window, &mut sums, &mut total_weights);
        }
        for (index, &weight) in total_weights.values.iter().enumerate() {
            let weight = weight.max(f32::MIN_POSITIVE);
            let exponentials: [f32; CLASS_COUNT] =
                std::array::from_fn(|class| (sums[class].values[index] / weight).exp());
            let total: f32 = exponentials.iter().sum();
            for (plane, exponential) in sums.iter_mut().zip(exponentials) {
                plane.values[index] = exponential / total;
            }
        }
        Self { classes: sums }
    }

    pub fn get(&self, class: Class) -> &Plane {
        &self.classes[class as usize]
    }

    /// Multiplies the probability of `class` by `factors`. Call `normalize` after the last factor.
    pub fn weight_class(&mut self, class: Class, factors: &Plane) {
        self.classes[class as usize] = self
            .get(class)
            .zip_map(factors, |probability, factor| probability * factor);
    }

    pub fn normalize(&mut self) {
        let totals = self
            .classes
            .iter()
            .cloned()
            .reduce(|sum, plane| sum.zip_map(&plane, |left, right| left + right));
        for (plane, totals) in self.classes.iter_mut().zip(totals.iter().cycle()) {
            *plane = plane.zip_map(totals, |probability, total| probability / total);
        }
    }

    /// Returns each pixel's most probable class. A pixel is background only when that is more
    /// probable than all other classes together.
    pub fn classify_pixels(&self) -> Plane<Class> {
        let background = self.get(Class::Background);
        Plane::from_fn(background.width, background.height, |x, y| {
            if background[(x, y)] >= 0.5 {
                return Class::Background;
            }
            let compare = |left: &Class, right: &Class| {
                self.get(*left)[(x, y)].total_cmp(&self.get(*right)[(x, y)])
            };
            PERSON_CLASSES
                .into_iter()
                .max_by(compare)
                .unwrap_or(Class::Background)
        })
    }
}

impl PartPrediction {
    /// Returns the center and the size, in photo pixels, of the largest patch of face skin
    /// among the points that are not `is_excluded`.
    pub fn find_face(&self, is_excluded: impl Fn(Point) -> bool) -> Option<(Point, f64)> {
        let plane = &self.logits[0];
        let window = Window {
            to_photo: self.window.to_photo * Affine::scale(2.0),
            width: plane.width,
            height: plane.height,
        };
        let maps = PartMaps::from_predictions(&[self], &window);
        let excluded = Plane::from_points(window.width, window.height, |point| {
            is_excluded(window.to_photo * point)
        });
        let patches = label_components(&maps.get(Class::Face).threshold(0.6).subtract(&excluded)).1;
        let largest = patches
            .into_iter()
            .filter(|patch| patch.area >= MINIMUM_FACE_AREA)
            .max_by_key(|patch| patch.area)?;
        Some((
            window.to_photo * largest.centroid,
            (largest.area as f64).sqrt() * FACE_SIZE_PER_ROOT_AREA * window.get_scale(),
        ))
    }

    fn accumulate(&self, window: &Window, sums: &mut [Plane], total_weights: &mut Plane) {
        let bounds = self.logits[0].get_bounds();
        let to_logits = Affine::scale(bounds.width() / self.window.width as f64)
            * self.window.to_photo.inverse()
            * window.to_photo;
        let fade_width = 0.15 * bounds.size().min_side();
        let peak_weight = 1.0 / self.window.get_scale();
        for index in 0..total_weights.values.len() {
            let point = to_logits * total_weights.get_pixel_center(index);
            let margin = point
                .x
                .min(point.y)
                .min(bounds.x1 - point.x)
                .min(bounds.y1 - point.y);
            if margin > -1.0 {
                let weight = (peak_weight * (margin / fade_width).clamp(0.01, 1.0)) as f32;
                total_weights.values[index] += weight;
                for (sum, logits) in sums.iter_mut().zip(&self.logits) {
                    sum.values[index] += weight * logits.sample(point);
                }
            }
        }
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    proptest! {
        #[test]
        fn fitted_window_has_sides_that_the_network_accepts(width in 1.0..2000.0, height in 1.0..2000.0, side in 64.0..420.0) {
            let window = fit_window(Rect::new(0.0, 0.0, width, height), side);
            prop_assert_eq!((window.width % STRIDE, window.height % STRIDE), (0, 0));
        }
    }
}
