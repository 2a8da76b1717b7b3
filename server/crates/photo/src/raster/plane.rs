use std::ops::{Index, IndexMut};

use kurbo::{Affine, Point, Rect};

/// A row-major grid of values, indexed by `(x, y)`.
#[derive(Debug, Clone, PartialEq)]
pub struct Plane<T = f32> {
    pub width: usize,
    pub height: usize,
    pub values: Vec<T>,
}

pub type Mask = Plane<bool>;

impl<T: Copy> Plane<T> {
    pub fn new(width: usize, height: usize, value: T) -> Self {
        Self::from_values(width, height, vec![value; width * height])
    }

    pub fn from_values(width: usize, height: usize, values: Vec<T>) -> Self {
        assert_eq!(
            values.len(),
            width * height,
            "values.len() must equal width * height"
        );
        Self {
            width,
            height,
            values,
        }
    }

    pub fn from_fn(
        width: usize,
        height: usize,
        mut compute: impl FnMut(usize, usize) -> T,
    ) -> Self {
        let mut values = Vec::with_capacity(width * height);
        for y in 0..height {
            values.extend((0..width).map(|x| compute(x, y)));
        }
        Self {
            width,
            height,
            values,
        }
    }

    /// Builds a plane from a function of each pixel's center.
    pub fn from_points(width: usize, height: usize, mut compute: impl FnMut(Point) -> T) -> Self {
        Self::from_fn(width, height, |x, y| {
            compute(Point::new(x as f64 + 0.5, y as f64 + 0.5))
        })
    }

    pub fn map<U: Copy>(&self, compute: impl Fn(T) -> U) -> Plane<U> {
        let values = self.values.iter().map(|&value| compute(value)).collect();
        Plane::from_values(self.width, self.height, values)
    }

    /// Combines two planes of the same size, pixel by pixel.
    pub fn zip_map<U: Copy, V: Copy>(
        &self,
        other: &Plane<U>,
        compute: impl Fn(T, U) -> V,
    ) -> Plane<V> {
        let pairs = self.values.iter().zip(&other.values);
        let values = pairs.map(|(&left, &right)| compute(left, right)).collect();
        Plane::from_values(self.width, self.height, values)
    }

    pub fn transpose(&self) -> Self {
        Self::from_fn(self.height, self.width, |x, y| self[(y, x)])
    }

    pub fn get_bounds(&self) -> Rect {
        Rect::new(0.0, 0.0, self.width as f64, self.height as f64)
    }

    /// Returns the center of the pixel at `index` in `values`.
    #[inline]
    pub fn get_pixel_center(&self, index: usize) -> Point {
        Point::new(
            (index % self.width) as f64 + 0.5,
            (index / self.width) as f64 + 0.5,
        )
    }

    /// Returns the value of the pixel under `point`, or of the nearest pixel when it is outside.
    #[inline]
    pub fn get_nearest(&self, point: Point) -> T {
        self[(
            (point.x as usize).min(self.width - 1),
            (point.y as usize).min(self.height - 1),
        )]
    }

    /// Returns the indices of the 4-connected neighbors of `index`.
    #[inline]
    pub fn list_neighbors(&self, index: usize) -> impl Iterator<Item = usize> + use<T> {
        let x = index % self.width;
        [
            (x > 0).then(|| index - 1),
            (x + 1 < self.width).then(|| index + 1),
            index.checked_sub(self.width),
            (index + self.width < self.values.len()).then(|| index + self.width),
        ]
        .into_iter()
        .flatten()
    }

    /// Writes `value` to the pixels where `mask` is set.
    pub fn paint(&mut self, mask: &Mask, value: T) {
        for (target, &is_set) in self.values.iter_mut().zip(&mask.values) {
            if is_set {
                *target = value;
            }
        }
    }

    /// Returns the values at the pixels where `mask` is set.
    pub fn select(&self, mask: &Mask) -> Vec<T> {
        let pairs = self.values.iter().zip(&mask.values);
        pairs
            .filter(|(_, is_set)| **is_set)
            .map(|(&value, _)| value)
            .collect()
    }
}

impl<T> Index<(usize, usize)> for Plane<T> {
    type Output = T;

    #[inline]
    fn index(&self, (x, y): (usize, usize)) -> &T {
        &self.values[y * self.width + x]
    }
}

impl<T> IndexMut<(usize, usize)> for Plane<T> {
    #[inline]
    fn index_mut(&mut self, (x, y): (usize, usize)) -> &mut T {
        &mut self.values[y * self.width + x]
    }
}

impl Plane {
    /// Interpolates bilinearly, and repeats the edge outside the plane.
    #[inline]
    pub fn sample(&self, point: Point) -> f32 {
        let x = (point.x as f32 - 0.5).clamp(0.0, (self.width - 1) as f32);
        let y = (point.y as f32 - 0.5).clamp(0.0, (self.height - 1) as f32);
        let (left, top) = (x as u32 as usize, y as u32 as usize);
        let (right, bottom) = (
            (left + 1).min(self.width - 1),
            (top + 1).min(self.height - 1),
        );
        let (x_weight, y_weight) = (x - left as f32, y - top as f32);
        let upper = self[(left, top)] + (self[(right, top)] - self[(left, top)]) * x_weight;
        let lower =
            self[(left, bottom)] + (self[(right, bottom)] - self[(left, bottom)]) * x_weight;
        upper + (lower - upper) * y_weight
    }

    /// Returns the mean of the samples at `points`, or 0 when there are none.
    pub fn sample_mean(&self, points: &[Point]) -> f32 {
        points.iter().map(|&point| self.sample(point)).sum::<f32>() / points.len().max(1) as f32
    }

    /// Resamples to `width` x `height`. `to_source` maps output coordinates to this plane's.
    /// It does not filter, so blur first to reduce by more than half.
    pub fn warp(&self, to_source: Affine, width: usize, height: usize) -> Self {
        Self::from_points(width, height, |point| self.sample(to_source * point))
    }

    pub fn resize(&self, width: usize, height: usize) -> Self {
        let scale_x = self.width as f64 / width as f64;
        let scale_y = self.height as f64 / height as f64;
        self.warp(Affine::scale_non_uniform(scale_x, scale_y), width, height)
    }

    pub fn threshold(&self, limit: f32) -> Mask {
        self.map(|value| value > limit)
    }

    pub fn compute_mean(&self) -> f32 {
        (self
            .values
            .iter()
            .map(|&value| f64::from(value))
            .sum::<f64>()
            / self.values.len() as f64) as f32
    }

    /// Returns the `count` highest peaks that lie at least `radius` apart, highest first,
    /// each as its subpixel position and its value.
    pub fn find_peaks(&self, count: usize, radius: f64) -> Vec<(Point, f32)> {
        let mut indices: Vec<usize> = (0..self.values.len())
            .filter(|&index| {
                self.list_neighbors(index)
                    .all(|other| self.values[other] <= self.values[index])
            })
            .collect();
        indices.sort_by(|&left, &right| self.values[right].total_cmp(&self.values[left]));
        let mut peaks: Vec<(Point, f32)> = Vec::new();
        for index in indices {
            if peaks.len() == count {
                break;
            }
            let center = self.get_pixel_center(index);
            if peaks
                .iter()
                .all(|(peak, _)| peak.distance(center) >= radius)
            {
                peaks.push((self.refine_peak(center), self.values[index]));
            }
        }
        peaks
    }

    /// Returns the vertex of the parabola through a peak and its neighbors, on each axis.
    fn refine_peak(&self, center: Point) -> Point {
        let compute_offset = |step: (f64, f64)| {
            let (before, after) = (self.sample(center - step), self.sample(center + step));
            let curvature = 2.0 * self.sample(center) - before - after;
            f64::from((after - before) / (2.0 * curvature).max(1e-6)).clamp(-0.5, 0.5)
        };
        center + (compute_offset((1.0, 0.0)), compute_offset((0.0, 1.0)))
    }
}

#[inline]
pub fn compute_sigmoid(logit: f32) -> f32 {
    1.0 / (1.0 + (-logit).exp())
}

/// Returns the value below which `fraction` (0 to 1) of `values` lie, or 0 when there are none.
pub fn compute_percentile(mut values: Vec<f32>, fraction: f32) -> f32 {
    if values.is_empty() {
        return 0.0;
    }
    let index = ((values.len() - 1) as f32 * fraction).round() as usize;
    *values.select_nth_unstable_by(index, f32::total_cmp).1
}
