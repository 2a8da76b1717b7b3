use super::{Mask, Plane};

/// Above this standard deviation, in pixels, a blur runs at half resolution.
const MAXIMUM_DIRECT_SIGMA: f32 = 4.0;

impl Plane {
    /// Applies a Gaussian blur of standard deviation `sigma` pixels, repeating the edge.
    pub fn blur(&self, sigma: f32) -> Self {
        if sigma > MAXIMUM_DIRECT_SIGMA && self.width.min(self.height) >= 8 {
            let half = self.resize(self.width / 2, self.height / 2);
            return half.blur(sigma / 2.0).resize(self.width, self.height);
        }
        let kernel = build_gaussian_kernel(sigma);
        let radius = kernel.len() / 2;
        let mut blurred = Self::new(self.width, self.height, 0.0);
        let mut padded_row = vec![0.0; self.width + 2 * radius];
        for (y, output_row) in blurred.values.chunks_exact_mut(self.width).enumerate() {
            padded_row.fill(0.0);
            for (offset, &weight) in kernel.iter().enumerate() {
                let start = (y + offset).saturating_sub(radius).min(self.height - 1) * self.width;
                add_weighted(
                    &mut padded_row[radius..],
                    &self.values[start..start + self.width],
                    weight,
                );
            }
            let (first, last) = (padded_row[radius], padded_row[radius + self.width - 1]);
            padded_row[..radius].fill(first);
            padded_row[radius + self.width..].fill(last);
            for (offset, &weight) in kernel.iter().enumerate() {
                add_weighted(output_row, &padded_row[offset..], weight);
            }
        }
        blurred
    }

    /// Blurs the values inside `mask` only, and extrapolates them a few `sigma` beyond it.
    pub fn blur_within(&self, mask: &Mask, sigma: f32) -> Self {
        let sums = self
            .zip_map(mask, |value, is_set| if is_set { value } else { 0.0 })
            .blur(sigma);
        sums.zip_map(&mask.to_plane().blur(sigma), |sum, weight| {
            sum / weight.max(1e-6)
        })
    }

    /// Returns the x and y derivatives by central differences.
    pub fn compute_gradient(&self) -> [Self; 2] {
        let (width, height) = (self.width, self.height);
        [
            Self::from_fn(width, height, |x, y| {
                (self[((x + 1).min(width - 1), y)] - self[(x.saturating_sub(1), y)]) / 2.0
            }),
            Self::from_fn(width, height, |x, y| {
                (self[(x, (y + 1).min(height - 1))] - self[(x, y.saturating_sub(1))]) / 2.0
            }),
        ]
    }
}

fn build_gaussian_kernel(sigma: f32) -> Vec<f32> {
    let radius = (sigma * 2.5).ceil() as i32;
    let weights: Vec<f32> = (-radius..=radius)
        .map(|offset| (-0.5 * (offset as f32 / sigma.max(1e-3)).powi(2)).exp())
        .collect();
    let total: f32 = weights.iter().sum();
    weights.iter().map(|weight| weight / total).collect()
}

#[inline]
fn add_weighted(output: &mut [f32], input: &[f32], weight: f32) {
    for (sum, value) in output.iter_mut().zip(input) {
        *sum += value * weight;
    }
}

/// Smooths `input` while following the edges of `guide` (He, Sun and Tang, 2013).
/// Edges of `guide` with a variance below `epsilon` are smoothed over.
pub fn apply_guided_filter(input: &Plane, guide: &Plane, sigma: f32, epsilon: f32) -> Plane {
    let (input_mean, guide_mean) = (input.blur(sigma), guide.blur(sigma));
    let product_mean = input.zip_map(guide, |left, right| left * right).blur(sigma);
    let square_mean = guide.map(|value| value * value).blur(sigma);
    let slope = Plane::from_fn(input.width, input.height, |x, y| {
        let covariance = product_mean[(x, y)] - input_mean[(x, y)] * guide_mean[(x, y)];
        covariance / (square_mean[(x, y)] - guide_mean[(x, y)].powi(2) + epsilon)
    });
    let intercept = Plane::from_fn(input.width, input.height, |x, y| {
        input_mean[(x, y)] - slope[(x, y)] * guide_mean[(x, y)]
    });
    let scaled_guide = slope
        .blur(sigma)
        .zip_map(guide, |slope, value| slope * value);
    scaled_guide.zip_map(&intercept.blur(sigma), |left, right| left + right)
}
