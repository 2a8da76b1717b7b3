//! A decoded photo, and windows into it.

use std::sync::OnceLock;

use image::{RgbImage, codecs::jpeg::JpegEncoder};
use kurbo::{Affine, Point, Rect};

use crate::raster::{ColorImage, Plane};

const JPEG_QUALITY: u8 = 90;
/// A darker photo is brightened toward this mean value, with a gamma of at least `MINIMUM_GAMMA`.
const TARGET_MEAN_VALUE: f32 = 0.42;
const MINIMUM_GAMMA: f32 = 0.55;
const PYRAMID_LEVEL_COUNT: usize = 5;

/// An upright, opaque photo.
#[derive(Debug, Clone)]
pub struct Photo {
    image: RgbImage,
    /// The photo with its exposure lifted, at full size and then halved repeatedly.
    pyramid: OnceLock<Vec<ColorImage>>,
}

/// A grid of `width` x `height` pixels placed on a photo.
#[derive(Debug, Clone, Copy)]
pub struct Window {
    /// Maps the window's pixel coordinates to the photo's.
    pub to_photo: Affine,
    pub width: usize,
    pub height: usize,
}

impl Window {
    /// Covers a square of side `extent` photo pixels, turned clockwise by `angle` radians.
    pub fn from_square(center: Point, extent: f64, angle: f64, side: usize) -> Self {
        let half_side = side as f64 / 2.0;
        let to_photo = Affine::translate(center.to_vec2())
            * Affine::rotate(angle)
            * Affine::scale(extent / side as f64)
            * Affine::translate((-half_side, -half_side));
        Self {
            to_photo,
            width: side,
            height: side,
        }
    }

    /// Covers `bounds` with square pixels, `longest_side` of them along its longer side.
    pub fn from_bounds(bounds: Rect, longest_side: usize) -> Self {
        let scale = bounds.size().max_side() / longest_side as f64;
        Self {
            to_photo: Affine::translate(bounds.origin().to_vec2()) * Affine::scale(scale),
            width: ((bounds.width() / scale).round() as usize).max(1),
            height: ((bounds.height() / scale).round() as usize).max(1),
        }
    }

    /// Has the size of `bounds`, and photo pixels as its own. It suits a subject that is all artwork.
    pub fn from_unit_bounds(bounds: Rect) -> Self {
        Self {
            to_photo: Affine::IDENTITY,
            width: bounds.width() as usize,
            height: bounds.height() as usize,
        }
    }

    /// Returns the same area, flipped left to right.
    pub fn mirror(&self) -> Self {
        let flip = Affine::new([-1.0, 0.0, 0.0, 1.0, self.width as f64, 0.0]);
        Self {
            to_photo: self.to_photo * flip,
            ..*self
        }
    }

    /// Returns the number of photo pixels per window pixel.
    pub fn get_scale(&self) -> f64 {
        self.to_photo.determinant().abs().sqrt()
    }

    /// Returns the window's extent in its own pixel coordinates.
    pub fn get_bounds(&self) -> Rect {
        Rect::new(0.0, 0.0, self.width as f64, self.height as f64)
    }

    /// Resamples `plane`, which covers `source` at any resolution, onto this window.
    /// The result is `outside_value` beyond `source`.
    pub fn project(&self, plane: &Plane, source: &Window, outside_value: f32) -> Plane {
        let to_plane = Affine::scale(plane.width as f64 / source.width as f64)
            * source.to_photo.inverse()
            * self.to_photo;
        let bounds = plane.get_bounds();
        Plane::from_points(self.width, self.height, |point| {
            let point = to_plane * point;
            if bounds.contains(point) {
                plane.sample(point)
            } else {
                outside_value
            }
        })
    }

    /// Like `project`, for the coarse logits of a network whose input was `source`.
    pub fn project_logits(&self, logits: &Plane, source: &Window) -> Plane {
        const ABSENT_LOGIT: f32 = -5.0;
        let clamped = logits.map(|logit| logit.clamp(ABSENT_LOGIT, -ABSENT_LOGIT));
        self.project(
            &clamped.resize(source.width, source.height).blur(1.5),
            source,
            ABSENT_LOGIT,
        )
    }
}

impl Photo {
    pub fn new(image: RgbImage) -> Self {
        Self {
            image,
            pyramid: OnceLock::new(),
        }
    }

    pub fn as_image(&self) -> &RgbImage {
        &self.image
    }

    pub fn get_bounds(&self) -> Rect {
        Rect::new(
            0.0,
            0.0,
            self.image.width().into(),
            self.image.height().into(),
        )
    }

    /// Encodes the pixels alone, so the file carries no EXIF data.
    pub fn encode_jpeg(&self) -> Result<Vec<u8>, image::ImageError> {
        let mut bytes = Vec::new();
        JpegEncoder::new_with_quality(&mut bytes, JPEG_QUALITY).encode_image(&self.image)?;
        Ok(bytes)
    }

    /// Returns the mean channel value as photographed, from 0 to 1.
    pub fn measure_brightness(&self) -> f32 {
        self.image
            .iter()
            .map(|&value| u64::from(value))
            .sum::<u64>() as f32
            / self.image.len() as f32
            / 255.0
    }

    /// Returns the sRGB pixels of `window` with the exposure lifted. The photo's edge is repeated.
    pub fn sample(&self, window: &Window) -> ColorImage {
        let pyramid = self.pyramid.get_or_init(|| self.build_pyramid());
        let level = ((window.get_scale() * 1.25).log2() as usize).min(PYRAMID_LEVEL_COUNT - 1);
        let to_level = Affine::scale(0.5_f64.powi(level as i32)) * window.to_photo;
        pyramid[level].map_channels(|channel| channel.warp(to_level, window.width, window.height))
    }

    /// Like `sample`, but black outside the photo.
    pub fn sample_padded(&self, window: &Window) -> ColorImage {
        let bounds = self.get_bounds();
        let coverage = Plane::from_points(window.width, window.height, |point| {
            f32::from(bounds.contains(window.to_photo * point))
        });
        self.sample(window)
            .map_channels(|channel| channel.zip_map(&coverage, |value, weight| value * weight))
    }

    fn build_pyramid(&self) -> Vec<ColorImage> {
        let gamma = (TARGET_MEAN_VALUE.ln() / self.measure_brightness().clamp(0.02, 0.98).ln())
            .clamp(MINIMUM_GAMMA, 1.0);
        let lifted_values: [f32; 256] =
            std::array::from_fn(|value| (value as f32 / 255.0).powf(gamma));
        let (width, height) = (self.image.width() as usize, self.image.height() as usize);
        let channels = [0, 1, 2].map(|channel| {
            let values = self
                .image
                .chunks_exact(3)
                .map(|pixel| lifted_values[usize::from(pixel[channel])]);
            Plane::from_values(width, height, values.collect())
        });
        let levels = std::iter::successors(Some(ColorImage { channels }), |level| {
            Some(level.map_channels(halve_plane))
        });
        levels.take(PYRAMID_LEVEL_COUNT).collect()
    }
}

fn halve_plane(plane: &Plane) -> Plane {
    Plane::from_fn(plane.width.div_ceil(2), plane.height.div_ceil(2), |x, y| {
        let (right, bottom) = (
            (2 * x + 1).min(plane.width - 1),
            (2 * y + 1).min(plane.height - 1),
        );
        (plane[(2 * x, 2 * y)]
            + plane[(right, 2 * y)]
            + plane[(2 * x, bottom)]
            + plane[(right, bottom)])
            / 4.0
    })
}
