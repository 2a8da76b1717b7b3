//! Labels each pixel of a photo with the surface that it shows.

use kurbo::{Affine, Rect};

use crate::classifier::{compute_log_odds, select_best};
use crate::layout_network::{LayoutMaps, Surface};
use crate::photo::{Photo, Window};
use crate::raster::{ColorImage, Mask, Plane, compute_percentile, label_components};
use crate::subject_mask::{ColorWeights, refine_mask};

/// The longer side of a scene's window. All lengths of a landscape are in its pixels.
const WINDOW_SIDE: usize = 400;
/// A photo with an aspect ratio in this range is stretched to the page's, so that the frame cuts
/// off no roof. A longer one is cropped first.
const STRETCHED_ASPECT_RATIOS: (f64, f64) = (1.2, 1.8);
const PAGE_ASPECT_RATIO: f64 = 1.42;
const SHARE_SAMPLE_SIDE: usize = 24;
/// A color that the sky lacks reveals a spire or a mast that the network overlooks.
const SKY_COLOR_WEIGHTS: ColorWeights = ColorWeights {
    subject: 1.05,
    background: 1.3,
};
const MAXIMUM_SKY_LOGIT: f32 = 2.4;
const NEARBY_SKY_LOGIT: f32 = 1.4;
/// The network learned from many more walls than cliffs.
const NATURAL_STONE_WEIGHT: f32 = 1.4;
/// A photo is an outdoor view when objects cover less than this share, or less than
/// `OBJECT_SHARE_UNDER_SKY` under a sky of `CLEAR_SKY_SHARE`.
const MAXIMUM_OBJECT_SHARE: f32 = 0.3;
const OBJECT_SHARE_UNDER_SKY: f32 = 0.45;
const CLEAR_SKY_SHARE: f32 = 0.12;
/// An outdoor view also has this share of sky, mountains, trees and water.
const MINIMUM_OPEN_SHARE: f32 = 0.09;
/// The probability of a clock at its edge and at its peak. Patches of masonry reach only the first.
const CLOCK_PROBABILITIES: [f32; 2] = [0.45, 0.72];
/// Gray or brown masonry has a median Lab chroma below this.
const MAXIMUM_STONE_CHROMA: f32 = 24.0;
/// The least median gradients of dressed and of rough stone, in Lab units a pixel.
const DRESSED_STONE_GRADIENT: f32 = 3.0;
const ROUGH_STONE_GRADIENT: f32 = 7.0;
/// Snowy trees and glass facades are as uneven as rough stone, but have a lower Lab b.
const ROUGH_STONE_YELLOWNESS: f32 = 5.0;
/// In pixels.
const MINIMUM_CLOCK_AREA: usize = 60;
const MAXIMUM_SPIRE_RADIUS: f32 = 9.0;
const TOWER_SPILL: f32 = 16.0;
const STONE_SIGMA: f32 = 22.0;

/// The mean probability of each surface in a part of a photo.
pub struct SurfaceShares([f32; Surface::ALL.len()]);

impl SurfaceShares {
    /// `bounds` are in photo pixels.
    pub fn new(maps: &LayoutMaps, bounds: Rect) -> Self {
        let window = Window::from_bounds(bounds, SHARE_SAMPLE_SIDE);
        Self((maps.project_surfaces(&window)).map(|probability| probability.compute_mean()))
    }

    pub fn compute_share(&self, surfaces: &[Surface]) -> f32 {
        (surfaces.iter().map(|&surface| self.0[surface as usize])).sum()
    }

    pub fn is_outdoors(&self) -> bool {
        let limit = match self.compute_share(&[Surface::Sky]) > CLEAR_SKY_SHARE {
            true => OBJECT_SHARE_UNDER_SKY,
            false => MAXIMUM_OBJECT_SHARE,
        };
        let open_surfaces = [
            Surface::Sky,
            Surface::Mountain,
            Surface::Tree,
            Surface::Water,
        ];
        self.compute_share(&[Surface::Object]) < limit
            && self.compute_share(&open_surfaces) > MINIMUM_OPEN_SHARE
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum WallMaterial {
    /// Paint, plaster, glass or red brick.
    Other,
    DressedStone,
    RoughStone,
}

pub struct SurfaceMap {
    /// An object has the label of the likeliest other surface, and a clock that of a building.
    pub labels: Plane<Surface>,
    pub clocks: Vec<Rect>,
    pub wall_material: WallMaterial,
}

fn fit_page_window(photo_bounds: Rect) -> Window {
    let longest = photo_bounds.size().min_side() * STRETCHED_ASPECT_RATIOS.1;
    let size = photo_bounds.size().min((longest, longest).into());
    let bounds = Rect::from_center_size(photo_bounds.center(), size);
    if size.max_side() < size.min_side() * STRETCHED_ASPECT_RATIOS.0 {
        return Window::from_bounds(bounds, WINDOW_SIDE);
    }
    let shorter_side = (WINDOW_SIDE as f64 / PAGE_ASPECT_RATIO) as usize;
    let (width, height) = match size.width > size.height {
        true => (WINDOW_SIDE, shorter_side),
        false => (shorter_side, WINDOW_SIDE),
    };
    let to_photo =
        Affine::scale_non_uniform(size.width / width as f64, size.height / height as f64)
            .then_translate(bounds.origin().to_vec2());
    Window {
        to_photo,
        width,
        height,
    }
}

/// Moves the edge of the network's coarse sky onto the edges of `lab`.
fn find_sky(probability: &Plane, lab: &ColorImage) -> Mask {
    // The network widens towers, so near the sky it is never sure that a pixel is not sky.
    let distance = probability.threshold(0.5).compute_distance();
    let logits = probability.zip_map(&distance, |probability, distance| {
        let lowest = -NEARBY_SKY_LOGIT - (distance - TOWER_SPILL).max(0.0) / 4.0;
        compute_log_odds(probability).clamp(lowest, MAXIMUM_SKY_LOGIT)
    });
    let sky = refine_mask(&logits, lab, SKY_COLOR_WEIGHTS);
    let sky = sky.retain_seeded_components(&probability.threshold(0.5));
    // A wide area that only its color excludes is a dark cloud or a vignette.
    let dark_sky = probability
        .threshold(0.35)
        .subtract(&sky)
        .open(MAXIMUM_SPIRE_RADIUS);
    // What does not reach the ground is a kite, a bird or a cloud.
    let bottom_row = Mask::from_fn(sky.width, sky.height, |_, y| y + 1 == sky.height);
    let solid = sky.union(&dark_sky.dilate(2.0)).invert();
    solid.retain_seeded_components(&bottom_row).invert()
}

/// Walls and cliffs look alike up close, so each pixel of stone goes with its surroundings.
fn reassign_stone(probabilities: &mut [Plane]) {
    let indices =
        [Surface::Building, Surface::Mountain, Surface::Rock].map(|surface| surface as usize);
    let [walls, mountains, rocks] = indices.map(|index| probabilities[index].blur(STONE_SIGMA));
    for pixel in 0..walls.values.len() {
        let natural = mountains.values[pixel] + rocks.values[pixel];
        let own = indices.map(|index| probabilities[index].values[pixel]);
        if own[0] * walls.values[pixel] < (own[1] + own[2]) * natural * NATURAL_STONE_WEIGHT {
            let target = if mountains.values[pixel] > rocks.values[pixel] {
                1
            } else {
                2
            };
            probabilities[indices[0]].values[pixel] = 0.0;
            probabilities[indices[target]].values[pixel] = own.iter().sum();
        }
    }
}

/// Classifies the pixels of `lab` in `walls` by their color and texture.
fn classify_walls(lab: &ColorImage, walls: &Mask) -> WallMaterial {
    let chroma = lab.channels[1].zip_map(&lab.channels[2], f32::hypot);
    let [chroma, yellowness, gradient] =
        [&chroma, &lab.channels[2], &lab.compute_gradient_magnitude()]
            .map(|plane| compute_percentile(plane.select(walls), 0.5));
    match (chroma < MAXIMUM_STONE_CHROMA, gradient) {
        (true, ROUGH_STONE_GRADIENT..) if yellowness > ROUGH_STONE_YELLOWNESS => {
            WallMaterial::RoughStone
        }
        (true, DRESSED_STONE_GRADIENT..) => WallMaterial::DressedStone,
        _ => WallMaterial::Other,
    }
}

impl SurfaceMap {
    pub fn new(photo: &Photo, maps: &LayoutMaps) -> Self {
        let window = fit_page_window(photo.get_bounds());
        let mut probabilities = maps.project_surfaces(&window);
        let lab = photo.sample(&window).to_lab();
        let sky = find_sky(&probabilities[Surface::Sky as usize], &lab);
        reassign_stone(&mut probabilities);
        let solid_surfaces = &Surface::ALL[Surface::Mountain as usize..Surface::Object as usize];
        let labels = Plane::from_fn(window.width, window.height, |x, y| {
            let scores = (solid_surfaces.iter())
                .map(|&surface| (surface, probabilities[surface as usize][(x, y)]));
            match select_best(scores).filter(|_| !sky[(x, y)]) {
                Some(Surface::Clock) => Surface::Building,
                surface => surface.unwrap_or(Surface::Sky),
            }
        });
        let [clock_areas, clock_peaks] = CLOCK_PROBABILITIES
            .map(|limit| probabilities[Surface::Clock as usize].threshold(limit));
        let (_, clocks) = label_components(&clock_areas.retain_seeded_components(&clock_peaks));
        let clocks = (clocks.iter()).filter(|clock| clock.area > MINIMUM_CLOCK_AREA);
        Self {
            wall_material: classify_walls(&lab, &labels.map(|label| label == Surface::Building)),
            labels,
            clocks: clocks.map(|clock| clock.bounds).collect(),
        }
    }

    pub fn select_mask(&self, surfaces: &[Surface]) -> Mask {
        self.labels.map(|label| surfaces.contains(&label))
    }
}

/// Returns the y of the first set pixel in each column of `mask`, or its height when there is none.
pub fn list_column_tops(mask: &Mask) -> Vec<f64> {
    let find_top = |x| {
        (0..mask.height)
            .find(|&y| mask[(x, y)])
            .unwrap_or(mask.height)
    };
    (0..mask.width).map(|x| find_top(x) as f64).collect()
}

/// Raises `tops` so that they fall by at most `slope` from one column to the next.
pub fn limit_slope(tops: &[f64], slope: f64) -> Vec<f64> {
    let mut limited = tops.to_vec();
    for _ in 0..2 {
        for index in 1..limited.len() {
            limited[index] = limited[index].min(limited[index - 1] + slope);
        }
        limited.reverse();
    }
    limited
}

/// Applies a Gaussian blur of `sigma` columns to `tops`.
pub fn smooth_tops(tops: &[f64], sigma: f32) -> Vec<f64> {
    let row = Plane::from_fn(tops.len(), 1, |x, _| tops[x] as f32).blur(sigma);
    row.values.into_iter().map(f64::from).collect()
}

/// Returns the element of `tops` at `x`, or the nearest one.
pub fn get_top(tops: &[f64], x: f64) -> f64 {
    tops[(x as usize).min(tops.len() - 1)]
}
