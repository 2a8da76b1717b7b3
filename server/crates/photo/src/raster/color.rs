use kurbo::Point;

use super::Plane;

/// Three planes of one size: sRGB from 0 to 1, or CIELAB.
#[derive(Debug, Clone)]
pub struct ColorImage {
    pub channels: [Plane; 3],
}

impl ColorImage {
    pub fn width(&self) -> usize {
        self.channels[0].width
    }

    pub fn height(&self) -> usize {
        self.channels[0].height
    }

    #[inline]
    pub fn get_color(&self, index: usize) -> [f32; 3] {
        self.channels
            .each_ref()
            .map(|channel| channel.values[index])
    }

    pub fn sample(&self, point: Point) -> [f32; 3] {
        self.channels
            .each_ref()
            .map(|channel| channel.sample(point))
    }

    pub fn sample_mean(&self, points: &[Point]) -> [f32; 3] {
        self.channels
            .each_ref()
            .map(|channel| channel.sample_mean(points))
    }

    pub fn map_channels(&self, transform: impl FnMut(&Plane) -> Plane) -> Self {
        Self {
            channels: self.channels.each_ref().map(transform),
        }
    }

    pub fn blur(&self, sigma: f32) -> Self {
        self.map_channels(|channel| channel.blur(sigma))
    }

    /// Returns the length of the color gradient, in channel units per pixel.
    pub fn compute_gradient_magnitude(&self) -> Plane {
        let mut sum = Plane::new(self.width(), self.height(), 0.0);
        for derivative in self.channels.iter().flat_map(Plane::compute_gradient) {
            sum = sum.zip_map(&derivative, |sum, slope| sum + slope * slope);
        }
        sum.map(f32::sqrt)
    }

    /// Converts sRGB to CIELAB: lightness from 0 to 100, then a and b.
    pub fn to_lab(&self) -> Self {
        let linearize = LookupTable::new(|value| match value {
            ..0.04045 => value / 12.92,
            _ => ((value + 0.055) / 1.055).powf(2.4),
        });
        let compress = LookupTable::new(|value| match value {
            ..0.008856 => 7.787 * value + 16.0 / 116.0,
            _ => value.cbrt(),
        });
        let mut lab = self.clone();
        for index in 0..self.width() * self.height() {
            let [red, green, blue] = self.get_color(index).map(|value| linearize.evaluate(value));
            let x = compress.evaluate(0.4339 * red + 0.3762 * green + 0.1899 * blue);
            let y = compress.evaluate(0.2126 * red + 0.7152 * green + 0.0722 * blue);
            let z = compress.evaluate(0.0177 * red + 0.1095 * green + 0.8728 * blue);
            lab.channels[0].values[index] = 116.0 * y - 16.0;
            lab.channels[1].values[index] = 500.0 * (x - y);
            lab.channels[2].values[index] = 200.0 * (y - z);
        }
        lab
    }
}

/// Returns the Euclidean distance between two colors.
#[inline]
pub fn measure_color_distance(left: [f32; 3], right: [f32; 3]) -> f32 {
    ((left[0] - right[0]).powi(2) + (left[1] - right[1]).powi(2) + (left[2] - right[2]).powi(2))
        .sqrt()
}

/// A function on the range 0 to 1, interpolated linearly between precomputed values.
struct LookupTable(Vec<f32>);

impl LookupTable {
    const STEP_COUNT: usize = 1024;

    fn new(function: impl Fn(f32) -> f32) -> Self {
        Self(
            (0..Self::STEP_COUNT + 2)
                .map(|step| function(step as f32 / Self::STEP_COUNT as f32))
                .collect(),
        )
    }

    #[inline]
    fn evaluate(&self, value: f32) -> f32 {
        let position = value.clamp(0.0, 1.0) * Self::STEP_COUNT as f32;
        let index = position as u32 as usize;
        self.0[index] + (self.0[index + 1] - self.0[index]) * (position - index as f32)
    }
}
