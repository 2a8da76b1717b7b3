//! Paints a black stroke with round caps and joins, as the union of one capsule per line segment.

use image::GrayImage;
use kurbo::Point;

/// The pixels of a row are shaded in blocks of this length, which the compiler vectorizes.
const BLOCK_LENGTH: usize = 16;
/// Adding 2^23 leaves the rounded integer in the low bits of an `f32`. A cast is not vectorized.
const ROUNDING_BIAS: f32 = 8_388_608.0;
/// A segment with less vertical extent than this, in pixels, counts as horizontal.
const MIN_SEGMENT_HEIGHT: f32 = 1e-3;

/// The points within `radius` of the segment from `start` to `start + direction`.
struct Capsule {
    start: [f32; 2],
    direction: [f32; 2],
    inverse_squared_length: f32,
    radius: f32,
}

pub fn stroke_polyline(image: &mut GrayImage, polyline: &[Point], width_px: f64) {
    for segment in polyline.windows(2) {
        let direction = segment[1] - segment[0];
        let capsule = Capsule {
            // The center of a pixel is half a pixel from its index.
            start: [segment[0].x as f32 - 0.5, segment[0].y as f32 - 0.5],
            direction: [direction.x as f32, direction.y as f32],
            inverse_squared_length: (direction.hypot2() as f32).max(f32::EPSILON).recip(),
            radius: width_px as f32 / 2.0,
        };
        paint_capsule(image, &capsule);
    }
}

fn paint_capsule(image: &mut GrayImage, capsule: &Capsule) {
    let (width, height) = (image.width() as usize, image.height() as usize);
    let ([start_x, start_y], [delta_x, delta_y]) = (capsule.start, capsule.direction);
    let reach = capsule.radius + 0.5;
    let left = (start_x + delta_x.min(0.0) - reach).max(0.0);
    let right = (start_x + delta_x.max(0.0) + reach).min(width as f32 - 1.0);
    if left > right {
        return;
    }
    let first_row = (start_y + delta_y.min(0.0) - reach + 1.0) as usize;
    let end_row = ((start_y + delta_y.max(0.0) + reach + 1.0) as usize).min(height);
    // Each row is shaded only where it crosses the band around the segment's line.
    let (slope, band_radius) = if delta_y.abs() < MIN_SEGMENT_HEIGHT {
        (0.0, f32::INFINITY)
    } else {
        let slope = delta_x / delta_y;
        (slope, reach * (1.0 + slope * slope).sqrt())
    };

    for (row, y) in (image.chunks_exact_mut(width).zip(0..end_row as i32)).skip(first_row) {
        let y = y as f32;
        let center_x = start_x + (y - start_y) * slope;
        let first_column = (center_x - band_radius).max(left) as i32;
        let last_column = (center_x + band_radius).min(right) as i32;
        for x in (first_column..last_column + 1).step_by(BLOCK_LENGTH) {
            let pixels = &mut row[x as usize..];
            match pixels.first_chunk_mut::<BLOCK_LENGTH>() {
                Some(block) => capsule.shade_pixels(block, x as f32, y),
                None => capsule.shade_pixels(pixels, x as f32, y),
            }
        }
    }
}

impl Capsule {
    /// Darkens `pixels`, the first of which is at (`x`, `y`). The luma rises from black to white
    /// over the one pixel around the capsule's boundary, linearly in the squared distance.
    #[inline(always)]
    fn shade_pixels(&self, pixels: &mut [u8], x: f32, y: f32) {
        let [delta_x, delta_y] = self.direction;
        let (first_offset_x, offset_y) = (x - self.start[0], y - self.start[1]);
        let squared_black_distance = (self.radius - 0.5).powi(2);
        let gradient = 0.5 / self.radius;
        for (pixel, column) in pixels.iter_mut().zip(0..BLOCK_LENGTH as i32) {
            let offset_x = first_offset_x + column as f32;
            let projection = offset_x * delta_x + offset_y * delta_y;
            let t = saturate(projection * self.inverse_squared_length);
            let (normal_x, normal_y) = (offset_x - t * delta_x, offset_y - t * delta_y);
            let squared_distance = normal_x * normal_x + normal_y * normal_y;
            let lightness = saturate((squared_distance - squared_black_distance) * gradient);
            *pixel = ((lightness * 255.0 + ROUNDING_BIAS).to_bits() as u8).min(*pixel);
        }
    }
}

/// Clamps `value` to 0..=1 without the comparisons of `f32::clamp`, which compile to branches here.
fn saturate(value: f32) -> f32 {
    (value.abs() - (value - 1.0).abs() + 1.0) * 0.5
}
