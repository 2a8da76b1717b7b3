use crayonberry_page::{Drawing, Fill, Shape};
use image::GrayImage;
use kurbo::{Affine, BezPath};

/// The center lines of the word PREVIEW, 496 units wide and 70 high.
const WORD_PATH: &str = "M0 70V0H26a20 20 0 0 1 0 40H0 M72 70V0H98a20 20 0 0 1 0 40H72M98 40L118 70 \
    M186 0H144V70H186M144 35H178 M208 0L235 70L262 0 M288 0V70 M360 0H318V70H360M318 35H352 \
    M384 0L408 70L440 14L472 70L496 0";
const WORD_CENTER: (f64, f64) = (248.0, 35.0);
const STROKE_WIDTH: f64 = 13.0;
const ANGLE_DEGREES: f64 = -24.0;
/// The center of each copy of the word, in fractions of the page's width and height. They avoid
/// the middle, where the parent looks for the face.
const WORD_POSITIONS: [(f64, f64); 3] = [(0.36, 0.17), (0.36, 0.72), (0.64, 0.86)];
/// The share of black in the watermark's gray.
const OPACITY: f32 = 0.14;

/// Darkens `image`, a rendering of a page of the given size in page units, with the watermark.
pub fn apply_watermark(image: &mut GrayImage, width: f64, height: f64) -> anyhow::Result<()> {
    let word = Affine::rotate(ANGLE_DEGREES.to_radians())
        * Affine::translate(WORD_CENTER).inverse()
        * BezPath::from_svg(WORD_PATH)?;
    let shapes = WORD_POSITIONS
        .iter()
        .map(|(x, y)| {
            Shape::new(
                Affine::translate((x * width, y * height)) * &word,
                Fill::None,
                STROKE_WIDTH,
            )
        })
        .collect();
    let watermark = Drawing {
        width,
        height,
        shapes,
    }
    .render_grayscale(image.width());
    for (pixel, &mark) in image.iter_mut().zip(watermark.iter()) {
        if mark < u8::MAX {
            let coverage = 1.0 - f32::from(mark) / 255.0;
            *pixel = (f32::from(*pixel) * (1.0 - OPACITY * coverage)) as u8;
        }
    }
    Ok(())
}
