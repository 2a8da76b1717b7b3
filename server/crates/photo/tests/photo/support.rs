use std::io::Cursor;
use std::sync::LazyLock;

use crayonberry_page::Drawing;
use crayonberry_photo::{Photo, PhotoAnalysis, analyze_photo, decode_photo};
use crayonberry_types::{PhotoBackground, PhotoOptions, PhotoSubject};
use image::{DynamicImage, ImageFormat, Rgb, RgbImage};

/// The example in docs/photo-pages.md.
pub fn load_cat_photo() -> Photo {
    decode_photo(include_bytes!("../../../../../docs/images/cat-photo.jpg")).unwrap()
}

pub static CAT: LazyLock<PhotoAnalysis> =
    LazyLock::new(|| analyze_photo(&load_cat_photo(), PhotoSubject::Auto));

/// A snowman in blue pen on cream paper: two rings, one above the other.
pub fn build_pen_drawing() -> Photo {
    Photo::new(RgbImage::from_fn(480, 640, |x, y| {
        let is_on_ring = |center_y: f32, radius: f32| {
            ((x as f32 - 240.0).hypot(y as f32 - center_y) - radius).abs() < 2.5
        };
        if is_on_ring(190.0, 80.0) || is_on_ring(400.0, 130.0) {
            Rgb([40, 50, 140])
        } else {
            Rgb([232, 226, 210])
        }
    }))
}

/// A red house with nine windows, between a blue sky and a green lawn.
pub fn build_house_photo() -> Photo {
    Photo::new(RgbImage::from_fn(640, 480, |x, y| match (x, y) {
        (190..460, 130..370) if (x - 190) % 90 < 55 && (y - 130) % 80 < 50 => Rgb([250, 230, 120]),
        (160..460, 100..380) => Rgb([170, 50, 40]),
        (_, ..330) => Rgb([120, 170, 235]),
        _ => Rgb([60, 130, 50]),
    }))
}

pub fn encode_image(image: impl Into<DynamicImage>, format: ImageFormat) -> Vec<u8> {
    let mut bytes = Cursor::new(Vec::new());
    image.into().write_to(&mut bytes, format).unwrap();
    bytes.into_inner()
}

pub fn build_options(background: PhotoBackground) -> PhotoOptions {
    PhotoOptions {
        background,
        ..PhotoOptions::default()
    }
}

pub fn count_ink_pixels(drawing: &Drawing) -> usize {
    drawing
        .render_grayscale(400)
        .iter()
        .filter(|&&value| value < 128)
        .count()
}

/// Returns the pixels that are ink in only one of two drawings, as a share of those that are in either.
pub fn measure_ink_difference(first: &Drawing, second: &Drawing) -> f64 {
    let [first, second] = [first, second].map(|drawing| drawing.render_grayscale(400));
    let pairs = || {
        first
            .iter()
            .zip(second.iter())
            .map(|(&first, &second)| (first < 128, second < 128))
    };
    pairs().filter(|(first, second)| first != second).count() as f64
        / pairs().filter(|&(first, second)| first || second).count() as f64
}
