use image::GrayImage;
use kurbo::{Affine, BezPath};

use crate::line_art::trace_line_art;
use crate::page::{PAGE_VERSION, Page, Region};
use crate::path_data::format_path_data;
use crate::raster::rasterize_shapes;
use crate::regions::extract_regions;

/// Pixels per page unit of the image that is traced: 200 dpi, refined by its antialiasing.
const TRACING_SCALE: f64 = 1.5;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Fill {
    None,
    /// Hides the shapes behind it.
    White,
    Black,
}

/// A path that is filled with the nonzero rule, then stroked in black with round caps and joins.
#[derive(Debug, Clone, PartialEq)]
pub struct Shape {
    pub path: BezPath,
    pub fill: Fill,
    /// In page units. 0 draws no stroke.
    pub stroke_width: f64,
}

impl Shape {
    pub fn new(path: BezPath, fill: Fill, stroke_width: f64) -> Self {
        Self {
            path,
            fill,
            stroke_width,
        }
    }

    /// Applies `transform` to the path. The stroke width does not change.
    #[must_use]
    pub fn apply_transform(mut self, transform: Affine) -> Self {
        self.path.apply_affine(transform);
        self
    }
}

/// Line art without a page: a subject that can be staged in a scene.
#[derive(Debug, Clone, PartialEq)]
pub struct Cutout {
    /// Filled white under `shapes`.
    pub silhouette: BezPath,
    pub shapes: Vec<Shape>,
    pub is_cropped_at_bottom: bool,
}

/// Shapes that are painted in order on a white page of `width` by `height` units.
#[derive(Debug, Clone, PartialEq)]
pub struct Drawing {
    pub width: f64,
    pub height: f64,
    pub shapes: Vec<Shape>,
}

impl Drawing {
    /// Traces the visible ink and the closed regions between the lines.
    pub fn to_page(&self) -> Page {
        let (width, height) = (self.width.round() as u32, self.height.round() as u32);
        let [width_px, height_px] =
            [width, height].map(|length| (f64::from(length) * TRACING_SCALE).ceil() as u32);
        let image = rasterize_shapes(&self.shapes, TRACING_SCALE, width_px, height_px);
        Page {
            version: PAGE_VERSION,
            width,
            height,
            line_art: format_path_data(&trace_line_art(&image, TRACING_SCALE)),
            regions: extract_regions(&image, TRACING_SCALE)
                .iter()
                .map(|path| Region {
                    path: format_path_data(path),
                })
                .collect(),
        }
    }

    /// Renders antialiased black on white. The height follows from the aspect ratio.
    pub fn render_grayscale(&self, width_px: u32) -> GrayImage {
        let scale = f64::from(width_px) / self.width;
        let height_px = (self.height * scale).round() as u32;
        rasterize_shapes(&self.shapes, scale, width_px, height_px)
    }
}
