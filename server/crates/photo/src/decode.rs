//! Checks and decodes an uploaded image file.

use std::io::Cursor;

use image::{DynamicImage, ImageDecoder, ImageFormat, ImageReader, Limits, Rgb, RgbImage};

use crate::Photo;

pub const MAXIMUM_FILE_BYTES: usize = 20 * 1024 * 1024;
pub const MAXIMUM_PIXEL_COUNT: u64 = 100_000_000;
pub const MINIMUM_SIDE_PIXELS: u32 = 256;
/// A larger photo is reduced to this size.
const MAXIMUM_SIDE_PIXELS: u32 = 1536;

#[derive(Debug, thiserror::Error)]
pub enum PhotoError {
    #[error("the file has {byte_count} bytes; the limit is 20 MB")]
    FileTooLarge { byte_count: usize },
    #[error("the photo is {width}x{height} pixels; the limit is 100 megapixels")]
    TooManyPixels { width: u32, height: u32 },
    #[error(
        "the photo is {width}x{height} pixels; each side must be at least {MINIMUM_SIDE_PIXELS}"
    )]
    TooSmall { width: u32, height: u32 },
    #[error("the format {format} is not supported; use JPEG, PNG or WebP")]
    UnsupportedFormat { format: String },
    #[error("the file is not an image; use JPEG, PNG or WebP")]
    NotAnImage,
    #[error("the image data is damaged")]
    Damaged(#[from] image::ImageError),
}

/// Decodes a JPEG, PNG or WebP file to an upright, opaque photo of at most 1536 pixels a side.
/// The format is taken from the content, and the limits are checked before any pixel is decoded.
pub fn decode_photo(bytes: &[u8]) -> Result<Photo, PhotoError> {
    if bytes.len() > MAXIMUM_FILE_BYTES {
        return Err(PhotoError::FileTooLarge {
            byte_count: bytes.len(),
        });
    }
    let mut reader = ImageReader::with_format(Cursor::new(bytes), detect_format(bytes)?);
    reader.limits(Limits::default());
    let mut decoder = reader.into_decoder()?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAXIMUM_PIXEL_COUNT {
        return Err(PhotoError::TooManyPixels { width, height });
    }
    if width.min(height) < MINIMUM_SIDE_PIXELS {
        return Err(PhotoError::TooSmall { width, height });
    }
    let orientation = decoder.orientation()?;
    let mut image = DynamicImage::from(composite_on_white(DynamicImage::from_decoder(decoder)?));
    if width.max(height) > MAXIMUM_SIDE_PIXELS {
        image = image.thumbnail(MAXIMUM_SIDE_PIXELS, MAXIMUM_SIDE_PIXELS);
    }
    image.apply_orientation(orientation);
    Ok(Photo::new(image.into_rgb8()))
}

fn detect_format(bytes: &[u8]) -> Result<ImageFormat, PhotoError> {
    // An ISO base media file names its brand after "ftyp", at offset 4.
    if let Some(
        b"ftypheic" | b"ftypheix" | b"ftyphevc" | b"ftypheim" | b"ftypheis" | b"ftypmif1"
        | b"ftypmsf1",
    ) = bytes.get(4..12)
    {
        return Err(PhotoError::UnsupportedFormat {
            format: "HEIC".to_owned(),
        });
    }
    match image::guess_format(bytes) {
        Ok(format @ (ImageFormat::Jpeg | ImageFormat::Png | ImageFormat::WebP)) => Ok(format),
        Ok(format) => Err(PhotoError::UnsupportedFormat {
            format: format!("{format:?}").to_uppercase(),
        }),
        Err(_) => Err(PhotoError::NotAnImage),
    }
}

fn composite_on_white(image: DynamicImage) -> RgbImage {
    if !image.color().has_alpha() {
        return image.into_rgb8();
    }
    let rgba = image.into_rgba8();
    RgbImage::from_fn(rgba.width(), rgba.height(), |x, y| {
        let [red, green, blue, alpha] = rgba.get_pixel(x, y).0;
        Rgb([red, green, blue]
            .map(|value| 255 - (u16::from(255 - value) * u16::from(alpha) / 255) as u8))
    })
}
