//! Recognizes the pattern of a top from the density and the direction of its edges.

use kurbo::{Affine, Rect};

use super::segmentation::Segmentation;
use crate::people::models::parts::Class;
use crate::raster::{ColorImage, Mask, Plane, compute_percentile};
use crate::{Photo, photo::Window};

/// In face sizes from the chin.
const CHEST: Rect = Rect::new(-0.9, -0.05, 0.9, 1.4);
/// The chest's width in pixels, for a fine and for a bold pattern.
const GRID_SIDES: [usize; 2] = [116, 48];
/// In shares of the chest's width: the seam that is left out, and the sigma of the local averages.
const SEAM_WIDTH: f32 = 0.028;
const NEIGHBORHOOD_SIGMA: f32 = 0.06;
/// A top that covers less of the chest is too hidden to judge.
const MINIMUM_VISIBLE_SHARE: f32 = 0.12;
/// The squared change of CIELAB color per pixel that counts as half an edge, at each grid side.
const HALF_EDGE_ENERGIES: [f32; 2] = [16.0, 60.0];
/// The weights of lightness and the two chroma channels in that change.
const CHANNEL_WEIGHTS: [f32; 3] = [1.0, 0.5, 0.5];
const MINIMUM_STRIPE_DENSITY: f32 = 0.31;
/// Stripes that are clearly level need only this density.
const MINIMUM_LEVEL_STRIPE_DENSITY: f32 = 0.25;
const MINIMUM_PRINT_DENSITY: f32 = 0.3;
const MINIMUM_PICTURE_DENSITY: f32 = 0.56;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Pattern {
    Plain,
    /// One picture or some lettering on the chest.
    Picture,
    Stripes,
    Pinstripes,
    Checks,
    /// Flowers, dots or any other print all over.
    Print,
}

/// Densities are local shares of edge pixels, from 0 to 1.
struct Texture {
    /// The typical density of the edges that are parallel to their neighbors, and of the others.
    parallel_density: f32,
    irregular_density: f32,
    /// The density in the busiest part.
    peak_density: f32,
    /// From -1 when the parallel edges are upright to 1 when they are level.
    levelness: f32,
}

impl Texture {
    fn exceeds(&self, parallel_density: f32, levelness: f32) -> bool {
        self.parallel_density > parallel_density && self.levelness > levelness
    }
}

/// `from_chin` maps face sizes from the chin to photo pixels, which `parts` is in.
pub fn recognize_pattern(photo: &Photo, from_chin: Affine, parts: &Segmentation) -> Pattern {
    let [fine, bold] = [0, 1].map(|index| {
        let grid = Window::from_bounds(CHEST, GRID_SIDES[index]);
        let window = Window {
            to_photo: from_chin * grid.to_photo,
            ..grid
        };
        let top = Mask::from_points(window.width, window.height, |point| {
            parts.has_class(
                window.to_photo * point,
                &[Class::UpperClothes, Class::LowerClothes],
            )
        });
        measure_texture(
            &photo.sample(&window).to_lab(),
            &top,
            HALF_EDGE_ENERGIES[index],
        )
    });
    fine.zip(bold).map_or(Pattern::Plain, |(fine, bold)| {
        classify_textures(&fine, &bold)
    })
}

fn classify_textures(fine: &Texture, bold: &Texture) -> Pattern {
    let has_stripes = fine.exceeds(MINIMUM_STRIPE_DENSITY, 0.3)
        || fine.exceeds(MINIMUM_LEVEL_STRIPE_DENSITY, 0.65)
        || bold.exceeds(MINIMUM_STRIPE_DENSITY, 0.7);
    if has_stripes {
        Pattern::Stripes
    } else if fine.irregular_density > MINIMUM_PRINT_DENSITY {
        Pattern::Print
    } else if fine.parallel_density > MINIMUM_STRIPE_DENSITY {
        Pattern::Pinstripes
    } else if fine.peak_density > MINIMUM_PICTURE_DENSITY {
        Pattern::Picture
    } else {
        Pattern::Plain
    }
}

/// Returns `None` when too little of `top` shows.
fn measure_texture(lab: &ColorImage, top: &Mask, half_edge_energy: f32) -> Option<Texture> {
    let fabric = top.erode(SEAM_WIDTH * top.width as f32);
    if (fabric.measure_area() as f32) < MINIMUM_VISIBLE_SHARE * fabric.values.len() as f32 {
        return None;
    }
    let gradients = (lab.channels.each_ref()).map(|channel| channel.blur(0.6).compute_gradient());
    // Each pixel's structure tensor: its trace, then the cosine and sine of its doubled direction.
    let tensors = Plane::from_fn(top.width, top.height, |x, y| {
        let mut tensor = [0.0; 3];
        for (gradient, weight) in gradients.iter().zip(CHANNEL_WEIGHTS) {
            let [dx, dy] = gradient.each_ref().map(|plane| plane[(x, y)]);
            tensor[0] += weight * (dy * dy + dx * dx);
            tensor[1] += weight * (dy * dy - dx * dx);
            tensor[2] += weight * 2.0 * dx * dy;
        }
        tensor.map(|value| value / (tensor[0] + half_edge_energy))
    });
    let [densities, cosines, sines] = [0, 1, 2].map(|index| {
        (tensors.map(|tensor| tensor[index]))
            .blur_within(&fabric, NEIGHBORHOOD_SIGMA * top.width as f32)
    });
    let parallel = cosines.zip_map(&sines, f32::hypot);
    let irregular = densities.zip_map(&parallel, |density, parallel| density - parallel);
    let sum = |plane: &Plane| plane.select(&fabric).iter().sum::<f32>();
    Some(Texture {
        parallel_density: compute_percentile(parallel.select(&fabric), 0.55),
        irregular_density: compute_percentile(irregular.select(&fabric), 0.4),
        peak_density: compute_percentile(densities.select(&fabric), 0.88),
        levelness: sum(&cosines) / sum(&parallel).max(f32::EPSILON),
    })
}

#[cfg(test)]
mod tests {
    use image::{Rgb, RgbImage};
    use kurbo::Point;

    use super::*;

    /// Recognizes a top whose gray level `get_gray` gives for each point, in face sizes from the chin.
    fn recognize(get_gray: impl Fn(Point) -> f64) -> Pattern {
        let from_chin = Affine::translate((128.0, 20.0)) * Affine::scale(128.0);
        let photo = Photo::new(RgbImage::from_fn(256, 256, |x, y| {
            Rgb([get_gray(from_chin.inverse() * Point::new(x.into(), y.into())) as u8; 3])
        }));
        let parts = Segmentation::from_fn(|_| Some(Class::UpperClothes), |_| 50.0);
        recognize_pattern(&photo, from_chin, &parts.view_from(from_chin.inverse()))
    }

    #[test]
    fn horizontal_bands_are_stripes() {
        let pattern = recognize(|point| 128.0 + 70.0 * (point.y * 40.0).sin());
        assert_eq!(pattern, Pattern::Stripes);
    }

    #[test]
    fn vertical_bands_are_pinstripes() {
        let pattern = recognize(|point| 128.0 + 70.0 * (point.x * 40.0).sin());
        assert_eq!(pattern, Pattern::Pinstripes);
    }

    #[test]
    fn dots_are_a_print() {
        let pattern =
            recognize(|point| 128.0 + 90.0 * (point.x * 40.0).sin() * (point.y * 40.0).sin());
        assert_eq!(pattern, Pattern::Print);
    }

    #[test]
    fn gradual_shading_is_plain() {
        assert_eq!(recognize(|point| 128.0 + 70.0 * point.x), Pattern::Plain);
    }
}
