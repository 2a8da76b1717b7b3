use image::codecs::jpeg::JpegEncoder;
use image::{Rgb, RgbImage};

/// Draws a JPEG of an orange ball on grass under a blue sky.
pub fn create_photo_jpeg(width: u32, height: u32) -> Vec<u8> {
    let image = RgbImage::from_fn(width, height, |x, y| {
        let (x, y) = (
            f64::from(x) / f64::from(width),
            f64::from(y) / f64::from(height),
        );
        if (x - 0.5).hypot(y - 0.55) < 0.25 {
            Rgb([235, 120, 30])
        } else if y > 0.65 {
            Rgb([60, 150, 70])
        } else {
            Rgb([150, 200, 245])
        }
    });
    let mut jpeg = Vec::new();
    JpegEncoder::new(&mut jpeg).encode_image(&image).unwrap();
    jpeg
}
