//! Antialiased rendering of paths to grayscale images.

use image::GrayImage;
use kurbo::{BezPath, PathEl};
use tiny_skia::{
    BYTES_PER_PIXEL, Color, FillRule, LineCap, LineJoin, Paint, PathBuilder, PixmapMut, Stroke,
    Transform,
};

use crate::drawing::{Fill, Shape};

/// Paints `shapes` at `scale` pixels per unit.
pub fn rasterize_shapes(shapes: &[Shape], scale: f64, width_px: u32, height_px: u32) -> GrayImage {
    let transform = Transform::from_scale(scale as f32, scale as f32);
    let (black, white) = (create_paint(Color::BLACK), create_paint(Color::WHITE));
    paint_image(width_px, height_px, |pixmap| {
        for shape in shapes {
            let Some(path) = convert_path(&shape.path) else {
                continue;
            };
            match shape.fill {
                Fill::None => {}
                Fill::White => pixmap.fill_path(&path, &white, FillRule::Winding, transform, None),
                Fill::Black => pixmap.fill_path(&path, &black, FillRule::Winding, transform, None),
            }
            if shape.stroke_width > 0.0 {
                let stroke = Stroke {
                    width: shape.stroke_width as f32,
                    line_cap: LineCap::Round,
                    line_join: LineJoin::Round,
                    ..Stroke::default()
                };
                pixmap.stroke_path(&path, &black, &stroke, transform, None);
            }
        }
    })
}

/// Fills `path`, given in pixels, in black with the even-odd rule.
pub fn rasterize_even_odd(path: &BezPath, width_px: u32, height_px: u32) -> GrayImage {
    paint_image(width_px, height_px, |pixmap| {
        if let Some(path) = convert_path(path) {
            let black = create_paint(Color::BLACK);
            pixmap.fill_path(
                &path,
                &black,
                FillRule::EvenOdd,
                Transform::identity(),
                None,
            );
        }
    })
}

fn paint_image(width_px: u32, height_px: u32, paint: impl FnOnce(&mut PixmapMut)) -> GrayImage {
    let mut image = GrayImage::new(width_px, height_px);
    let mut bytes = vec![u8::MAX; image.len() * BYTES_PER_PIXEL];
    // A pixmap cannot have a side of 0 pixels; such an image has nothing to paint.
    if let Some(mut pixmap) = PixmapMut::from_bytes(&mut bytes, width_px, height_px) {
        paint(&mut pixmap);
        let (pixels, _) = bytes.as_chunks::<BYTES_PER_PIXEL>();
        for (luma, rgba) in image.iter_mut().zip(pixels) {
            *luma = rgba[0];
        }
    }
    image
}

fn create_paint(color: Color) -> Paint<'static> {
    let mut paint = Paint::default();
    paint.set_color(color);
    paint
}

/// Returns `None` for a path that is empty or has a non-finite coordinate.
fn convert_path(path: &BezPath) -> Option<tiny_skia::Path> {
    let mut builder = PathBuilder::new();
    for element in path.elements() {
        match *element {
            PathEl::MoveTo(end) => builder.move_to(end.x as f32, end.y as f32),
            PathEl::LineTo(end) => builder.line_to(end.x as f32, end.y as f32),
            PathEl::QuadTo(control, end) => builder.quad_to(
                control.x as f32,
                control.y as f32,
                end.x as f32,
                end.y as f32,
            ),
            PathEl::CurveTo(first, second, end) => builder.cubic_to(
                first.x as f32,
                first.y as f32,
                second.x as f32,
                second.y as f32,
                end.x as f32,
                end.y as f32,
            ),
            PathEl::ClosePath => builder.close(),
        }
    }
    builder.finish()
}
