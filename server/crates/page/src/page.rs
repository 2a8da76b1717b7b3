use image::GrayImage;
use kurbo::{Affine, BezPath, Rect};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::raster::rasterize_even_odd;

pub const PAGE_VERSION: u32 = 1;

const PRINT_PIXELS_PER_MILLIMETER: f64 = 200.0 / 25.4;
const A4_SIZE_MILLIMETERS: [f64; 2] = [210.0, 297.0];
const A4_MARGIN_MILLIMETERS: f64 = 10.0;

#[derive(Debug, thiserror::Error)]
pub enum PageError {
    #[error("the page's lineArt is not valid SVG path data: {0}")]
    InvalidLineArt(#[from] kurbo::SvgParseError),
    #[error("PNG encoding failed: {0}")]
    PngEncoding(#[from] png::EncodingError),
}

/// A coloring page. Coordinates are page units, with the origin at the top left corner.
#[derive(Debug, Clone, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page {
    pub version: u32,
    pub width: u32,
    pub height: u32,
    /// SVG path data of all ink, filled black with the even-odd rule and drawn over the coloring.
    pub line_art: String,
    /// The fillable areas. A region is identified by its index.
    pub regions: Vec<Region>,
}

#[derive(Debug, Clone, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct Region {
    /// SVG path data, filled with the even-odd rule. It extends under the surrounding lines.
    pub path: String,
}

impl Page {
    /// Returns an SVG document of the line art on white.
    pub fn to_svg(&self) -> String {
        let (width, height, line_art) = (self.width, self.height, &self.line_art);
        format!(
            "<svg xmlns=\"http://www.w3.org/2000/svg\" width=\"{width}\" height=\"{height}\" \
             viewBox=\"0 0 {width} {height}\">\
             <rect width=\"{width}\" height=\"{height}\" fill=\"#fff\"/>\
             <path fill-rule=\"evenodd\" d=\"{line_art}\"/></svg>\n"
        )
    }

    /// Renders the line art on white. The height follows from the aspect ratio.
    pub fn render_grayscale(&self, width_px: u32) -> Result<GrayImage, PageError> {
        let scale = f64::from(width_px) / f64::from(self.width);
        let height_px = (f64::from(self.height) * scale).round() as u32;
        self.rasterize(Affine::scale(scale), width_px, height_px)
    }

    pub fn render_png(&self, width_px: u32) -> Result<Vec<u8>, PageError> {
        encode_png(&self.render_grayscale(width_px)?)
    }

    /// Renders the page centered on a portrait A4 sheet at 200 dpi. A landscape page is rotated.
    pub fn render_a4_png(&self) -> Result<Vec<u8>, PageError> {
        let [sheet_width, sheet_height] =
            A4_SIZE_MILLIMETERS.map(|length| (length * PRINT_PIXELS_PER_MILLIMETER).round());
        let printable_area = Rect::new(0.0, 0.0, sheet_width, sheet_height)
            .inset(-A4_MARGIN_MILLIMETERS * PRINT_PIXELS_PER_MILLIMETER);

        let rotation = if self.width > self.height {
            Affine::rotate(-std::f64::consts::FRAC_PI_2)
        } else {
            Affine::IDENTITY
        };
        let bounds = Rect::new(0.0, 0.0, self.width.into(), self.height.into());
        let rotated_bounds = rotation.transform_rect_bbox(bounds);
        let scale = (printable_area.width() / rotated_bounds.width())
            .min(printable_area.height() / rotated_bounds.height());
        let transform = rotation
            .then_translate(-rotated_bounds.center().to_vec2())
            .then_scale(scale)
            .then_translate(printable_area.center().to_vec2());

        encode_png(&self.rasterize(transform, sheet_width as u32, sheet_height as u32)?)
    }

    fn rasterize(
        &self,
        transform: Affine,
        width_px: u32,
        height_px: u32,
    ) -> Result<GrayImage, PageError> {
        let line_art = transform * BezPath::from_svg(&self.line_art)?;
        Ok(rasterize_even_odd(&line_art, width_px, height_px))
    }
}

/// Encodes an 8-bit grayscale PNG that declares the print resolution of 200 dpi.
pub fn encode_png(image: &GrayImage) -> Result<Vec<u8>, PageError> {
    let pixels_per_meter = (PRINT_PIXELS_PER_MILLIMETER * 1000.0).round() as u32;
    let mut bytes = Vec::new();
    let mut encoder = png::Encoder::new(&mut bytes, image.width(), image.height());
    encoder.set_color(png::ColorType::Grayscale);
    encoder.set_compression(png::Compression::Fast);
    encoder.set_pixel_dims(Some(png::PixelDimensions {
        xppu: pixels_per_meter,
        yppu: pixels_per_meter,
        unit: png::Unit::Meter,
    }));
    let mut writer = encoder.write_header()?;
    writer.write_image_data(image)?;
    writer.finish()?;
    Ok(bytes)
}
