//! Finds the heads and the rough mask of the toys in a part of a photo.

use kurbo::Rect;

use crate::layout_network::{Head, LayoutMaps, OBJECT_SIDE};
use crate::photo::{Photo, Window};
use crate::raster::Plane;
use crate::subject_mask::locate_mask;

/// The searched square has this margin, as a share of its side.
const MARGIN_SHARE: f64 = 0.03;
/// The first head needs this mean score over both passes, and a further one this.
const MINIMUM_SCORE: f32 = 0.2;
const FURTHER_HEAD_SCORE: f32 = 0.25;
/// A further head has at least this share of the first one's width.
const MINIMUM_RELATIVE_WIDTH: f64 = 0.5;
/// Two heads are the same when they are closer than this many widths.
const SAME_HEAD_DISTANCE: f64 = 0.6;
const MAXIMUM_TOY_COUNT: usize = 5;
/// The side of the input that finds the smaller heads of a group, in pixels.
const GROUP_SIDE: usize = 288;
const MASK_SIDE: usize = 48;

pub struct ToyDetection {
    /// Best first.
    pub heads: Vec<Head>,
    /// The searched square and its mirror image.
    passes: [LayoutMaps; 2],
}

fn is_same_head(first: &Head, second: &Head) -> bool {
    first.center.distance(second.center) < first.width.max(second.width) * SAME_HEAD_DISTANCE
}

/// Averages the heads that both passes found. One that a pass missed keeps half of its score.
fn merge_heads([upright, mirrored]: [Vec<Head>; 2]) -> Vec<Head> {
    let sightings = [(&upright, &mirrored), (&mirrored, &upright)].into_iter();
    let mut candidates = Vec::from_iter(sightings.flat_map(|(heads, others)| {
        heads.iter().map(move |head| {
            let other = others.iter().find(|other| is_same_head(head, other));
            let other = other.copied().unwrap_or(Head {
                score: 0.0,
                ..*head
            });
            let weight = other.score / (head.score + other.score);
            Head {
                center: head.center.lerp(other.center, weight.into()),
                width: head.width + (other.width - head.width) * f64::from(weight),
                score: head.score.midpoint(other.score),
                bear_log_odds: head.bear_log_odds.midpoint(other.bear_log_odds),
            }
        })
    }));
    candidates.sort_by(|left, right| right.score.total_cmp(&left.score));
    let mut heads: Vec<Head> = Vec::new();
    for candidate in candidates {
        let is_believable = heads
            .first()
            .map_or(candidate.score > MINIMUM_SCORE, |first| {
                candidate.score > FURTHER_HEAD_SCORE
                    && candidate.width > first.width * MINIMUM_RELATIVE_WIDTH
            });
        if is_believable && !heads.iter().any(|head| is_same_head(head, &candidate)) {
            heads.push(candidate);
        }
    }
    heads.truncate(MAXIMUM_TOY_COUNT);
    heads
}

impl ToyDetection {
    /// Searches `bounds`, which are in photo pixels.
    pub fn new(photo: &Photo, bounds: Rect) -> Self {
        Self::search(photo, bounds, OBJECT_SIDE)
    }

    /// Searches the whole photo at a higher resolution, and returns the search that found more heads.
    pub fn search_closely(self, photo: &Photo) -> Self {
        let close = Self::search(photo, photo.get_bounds(), GROUP_SIDE);
        if close.heads.len() > self.heads.len() {
            close
        } else {
            self
        }
    }

    fn search(photo: &Photo, bounds: Rect, side: usize) -> Self {
        let upright = LayoutMaps::from_square(
            photo,
            bounds.inset(bounds.size().max_side() * MARGIN_SHARE),
            side,
        );
        let passes = [upright.mirror(photo), upright];
        Self {
            heads: merge_heads(passes.each_ref().map(LayoutMaps::list_heads)),
            passes,
        }
    }

    /// Adds a head in the upper part of `bounds`, for a toy whose face is hidden.
    pub fn assume_head(&mut self, bounds: Rect) {
        self.heads.push(Head {
            center: bounds.center() - (0.0, bounds.height() / 4.0),
            width: bounds.size().min_side() / 2.0,
            score: 0.0,
            bear_log_odds: 0.0,
        });
    }

    /// Returns the score of the best head, or 0 when there is none.
    pub fn get_head_score(&self) -> f32 {
        self.heads.first().map_or(0.0, |head| head.score)
    }

    /// Returns the mean log odds that a head is a teddy bear's.
    pub fn compute_bear_log_odds(&self) -> f32 {
        let log_odds = self.heads.iter().map(|head| head.bear_log_odds);
        log_odds.sum::<f32>() / self.heads.len().max(1) as f32
    }

    /// Returns the mask logits in `window`.
    pub fn project_mask(&self, window: &Window) -> Plane {
        let [first, second] = self.passes.each_ref().map(|maps| maps.project_mask(window));
        first.zip_map(&second, f32::midpoint)
    }

    /// Returns the bounds of the largest toy in photo pixels.
    pub fn locate_toy(&self, photo: &Photo) -> Option<Rect> {
        let window = Window::from_bounds(photo.get_bounds(), MASK_SIDE);
        let mask = self.project_mask(&window).threshold(0.5);
        locate_mask(&mask.retain_large_components(1.0), &window, MARGIN_SHARE)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_head(x: f64, score: f32) -> Head {
        Head {
            center: (x, 0.0).into(),
            width: 100.0,
            score,
            bear_log_odds: 0.0,
        }
    }

    #[test]
    fn a_head_that_both_passes_find_counts_once() {
        let heads = merge_heads([vec![build_head(0.0, 0.8)], vec![build_head(20.0, 0.8)]]);
        assert_eq!(
            Vec::from_iter(heads.iter().map(|head| head.center.x)),
            [10.0]
        );
    }

    #[test]
    fn two_toys_keep_two_heads() {
        let pass = vec![build_head(0.0, 0.8), build_head(110.0, 0.5)];
        assert_eq!(merge_heads([pass.clone(), pass]).len(), 2);
    }

    #[test]
    fn a_faint_head_that_only_one_pass_finds_is_dropped() {
        let first = build_head(0.0, 0.8);
        assert_eq!(
            merge_heads([vec![first, build_head(110.0, 0.4)], vec![first]]).len(),
            1
        );
    }
}
