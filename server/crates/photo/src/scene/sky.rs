//! Gives an open sky something to color.

use kurbo::Affine;

use crate::border::{Motif, draw_motif};
use crate::raster::Mask;
use crate::sketch::Sketch;

/// In millimeters.
const MOTIF_RADIUS: f64 = 21.0;
/// A motif shrinks to at most this share of its radius to fit.
const MINIMUM_SCALE: f64 = 0.6;
/// The frame may hide this share of the picture on each side.
const HIDDEN_MARGIN_SHARE: f64 = 0.035;

/// Draws a sun and clouds where `sky`, which covers the window of `sketch`, has room.
pub fn decorate_sky(sketch: &mut Sketch, sky: &Mask) {
    let bounds = sky.get_bounds();
    let visible = bounds.inset(-bounds.size().max_side() * HIDDEN_MARGIN_SHARE);
    let occupied = Mask::from_points(sky.width, sky.height, |point| {
        !sky.get_nearest(point) || !visible.contains(point)
    });
    let radius = sketch.to_pixels(MOTIF_RADIUS);
    let motif_count = sketch.style.select([2, 3, 4]);
    let positions = (occupied.compute_distance()).find_peaks(motif_count, radius * 3.0);
    // The rays of a sun are too small for the simple level.
    let first = sketch.style.select([Motif::Cloud, Motif::Sun, Motif::Sun]);
    let motifs = std::iter::once(first).chain(std::iter::repeat(Motif::Cloud));
    for ((center, clearance), motif) in positions.into_iter().zip(motifs) {
        let scale = (f64::from(clearance) * 0.9 / radius).min(1.0);
        if scale > MINIMUM_SCALE {
            let placement = Affine::scale(radius * scale).then_translate(center.to_vec2());
            draw_motif(sketch, motif, placement);
        }
    }
}
