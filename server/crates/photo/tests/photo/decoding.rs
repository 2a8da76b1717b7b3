use crayonberry_photo::{MAXIMUM_FILE_BYTES, PhotoError, decode_photo};
use image::metadata::Orientation;
use image::{
    DynamicImage, ImageEncoder, ImageFormat, Rgb, RgbImage, Rgba, RgbaImage,
    codecs::jpeg::JpegEncoder,
};
use proptest::prelude::*;

use crate::support::encode_image;

/// Red at the top left, green at the top right, and blue below.
fn build_quadrants() -> RgbImage {
    RgbImage::from_fn(320, 256, |x, y| match (x, y) {
        (..160, ..128) => Rgb([220, 30, 30]),
        (_, ..128) => Rgb([30, 220, 30]),
        _ => Rgb([30, 30, 220]),
    })
}

fn measure_mean_difference(first: &RgbImage, second: &RgbImage) -> usize {
    assert_eq!(first.dimensions(), second.dimensions());
    first
        .iter()
        .zip(second.iter())
        .map(|(&first, &second)| usize::from(first.abs_diff(second)))
        .sum::<usize>()
        / first.len()
}

fn encode_jpeg_with_orientation(image: &RgbImage, orientation: u8) -> Vec<u8> {
    // A little-endian TIFF header, then one directory whose only entry is the orientation tag.
    let exif = [
        b"II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0".as_slice(),
        &[orientation, 0, 0, 0, 0, 0, 0, 0],
    ]
    .concat();
    let mut bytes = Vec::new();
    let mut encoder = JpegEncoder::new_with_quality(&mut bytes, 95);
    encoder.set_exif_metadata(exif).unwrap();
    encoder.encode_image(image).unwrap();
    bytes
}

#[test]
fn all_eight_exif_orientations_decode_upright() {
    for (orientation, inverse) in [
        (1, 1),
        (2, 2),
        (3, 3),
        (4, 4),
        (5, 5),
        (6, 8),
        (7, 7),
        (8, 6),
    ] {
        let mut stored = DynamicImage::from(build_quadrants());
        stored.apply_orientation(Orientation::from_exif(inverse).unwrap());
        let photo = decode_photo(&encode_jpeg_with_orientation(
            &stored.into_rgb8(),
            orientation,
        ))
        .unwrap();
        assert!(
            measure_mean_difference(photo.as_image(), &build_quadrants()) < 4,
            "orientation {orientation}"
        );
    }
}

#[test]
fn reencoding_drops_exif_data() {
    let has_exif = |bytes: &[u8]| bytes.windows(4).any(|window| window == b"Exif");
    let original = encode_jpeg_with_orientation(&build_quadrants(), 6);
    assert!(has_exif(&original));
    assert!(!has_exif(
        &decode_photo(&original).unwrap().encode_jpeg().unwrap()
    ));
}

#[test]
fn webp_and_16_bit_png_decode_to_the_same_pixels() {
    let deep = DynamicImage::from(build_quadrants()).into_rgb16();
    for bytes in [
        encode_image(build_quadrants(), ImageFormat::WebP),
        encode_image(deep, ImageFormat::Png),
    ] {
        assert_eq!(decode_photo(&bytes).unwrap().as_image(), &build_quadrants());
    }
}

/// The fixtures show `build_quadrants` in encodings that the `image` crate cannot write.
#[test]
fn cmyk_progressive_and_palette_files_decode_to_the_same_picture() {
    let fixtures: [&[u8]; 3] = [
        include_bytes!("fixtures/quadrants_cmyk.jpg"),
        include_bytes!("fixtures/quadrants_progressive.jpg"),
        include_bytes!("fixtures/quadrants_palette.png"),
    ];
    for bytes in fixtures {
        let photo = decode_photo(bytes).unwrap();
        assert!(measure_mean_difference(photo.as_image(), &build_quadrants()) < 3);
    }
}

#[test]
fn grayscale_jpeg_decodes_to_gray() {
    let gray = DynamicImage::from(build_quadrants()).grayscale();
    let photo = decode_photo(&encode_image(gray.clone(), ImageFormat::Jpeg)).unwrap();
    assert!(measure_mean_difference(photo.as_image(), &gray.into_rgb8()) < 3);
}

#[test]
fn transparent_black_becomes_white() {
    let image = RgbaImage::from_fn(256, 256, |x, _| {
        Rgba([0, 0, 0, if x < 10 { 255 } else { 0 }])
    });
    let photo = decode_photo(&encode_image(image, ImageFormat::Png)).unwrap();
    assert_eq!(
        [photo.as_image()[(5, 5)], photo.as_image()[(100, 5)]],
        [Rgb([0; 3]), Rgb([255; 3])]
    );
}

#[test]
fn a_side_of_255_pixels_is_refused_and_one_of_256_accepted() {
    let decode = |height| decode_photo(&encode_image(RgbImage::new(400, height), ImageFormat::Png));
    assert!(matches!(
        decode(255),
        Err(PhotoError::TooSmall {
            width: 400,
            height: 255
        })
    ));
    assert!(decode(256).is_ok());
}

#[test]
fn a_large_photo_is_reduced_to_1536_pixels() {
    let photo = decode_photo(&encode_image(RgbImage::new(3072, 512), ImageFormat::Png)).unwrap();
    assert_eq!(photo.as_image().dimensions(), (1536, 256));
}

#[test]
fn a_header_over_100_megapixels_is_refused_without_its_pixels() {
    let mut bytes = encode_image(build_quadrants(), ImageFormat::Jpeg);
    let frame_header = bytes
        .windows(2)
        .position(|marker| marker == [0xFF, 0xC0])
        .unwrap();
    bytes[frame_header + 5..frame_header + 9]
        .copy_from_slice(&[10_001_u16.to_be_bytes(), 10_000_u16.to_be_bytes()].concat());
    assert!(matches!(
        decode_photo(&bytes),
        Err(PhotoError::TooManyPixels {
            width: 10_000,
            height: 10_001
        })
    ));
}

#[test]
fn a_file_over_20_megabytes_is_refused() {
    assert!(matches!(
        decode_photo(&vec![0; MAXIMUM_FILE_BYTES + 1]),
        Err(PhotoError::FileTooLarge { .. })
    ));
}

#[test]
fn heic_is_refused_by_name() {
    let error = decode_photo(b"\0\0\0\x18ftypheic\0\0\0\0mif1heic").unwrap_err();
    assert_eq!(
        error.to_string(),
        "the format HEIC is not supported; use JPEG, PNG or WebP"
    );
}

#[test]
fn text_is_not_an_image() {
    assert!(matches!(
        decode_photo(b"shopping list"),
        Err(PhotoError::NotAnImage)
    ));
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 24, rng_seed: proptest::test_runner::RngSeed::Fixed(1), ..ProptestConfig::default() })]

    #[test]
    fn a_png_that_is_cut_short_is_an_error(kept_share in 0.0..0.9_f64) {
        let bytes = encode_image(build_quadrants(), ImageFormat::Png);
        prop_assert!(decode_photo(&bytes[..(bytes.len() as f64 * kept_share) as usize]).is_err());
    }
}
