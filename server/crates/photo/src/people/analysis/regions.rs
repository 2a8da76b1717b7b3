//! The map of closed regions that the people are drawn from.

use std::collections::BTreeSet;

use crate::raster::{Mask, Plane, flood_labels, label_components};

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum Part {
    Hair,
    Hat,
    Face,
    Ear,
    Skin,
    Finger(u8),
    /// A piece of the clothes on the trunk, such as a jacket or the shirt under it.
    Top(u8),
    /// The sleeve on side 0 or 1.
    Sleeve(u8),
    Bottom,
    Shoe,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub struct Region {
    pub person: u8,
    pub part: Part,
}

/// The region of each pixel, or `None` for the background.
pub type RegionMap = Plane<Option<Region>>;

impl Part {
    pub fn is_clothing(self) -> bool {
        matches!(self, Self::Top(_) | Self::Sleeve(_) | Self::Bottom)
    }

    pub fn of(self, person: u8) -> Option<Region> {
        Some(Region { person, part: self })
    }
}

impl RegionMap {
    /// Returns the pixels of `person` whose part satisfies `is_selected`.
    pub fn select_parts(&self, person: u8, is_selected: impl Fn(Part) -> bool) -> Mask {
        self.map(|region| {
            region.is_some_and(|region| region.person == person && is_selected(region.part))
        })
    }

    pub fn list_regions(&self) -> Vec<Option<Region>> {
        let run_values = self
            .values
            .chunk_by(|left, right| left == right)
            .map(|run| run[0]);
        run_values.collect::<BTreeSet<_>>().into_iter().collect()
    }

    /// Gives each pixel of `unknown` the region of the nearest other pixel.
    pub fn inpaint(&self, unknown: &Mask) -> Self {
        let labels = (1..)
            .zip(&unknown.values)
            .map(|(label, &is_unknown)| if is_unknown { 0 } else { label });
        let seeds = Plane::from_values(self.width, self.height, labels.collect());
        let sources = flood_labels(&seeds, &Plane::new(self.width, self.height, 0.0));
        sources.map(|label| {
            label
                .checked_sub(1)
                .and_then(|index| self.values[index as usize])
        })
    }

    /// Like `inpaint`, but takes no region from the pixels of `excluded`, which stay as they are.
    pub fn inpaint_excluding(&self, unknown: &Mask, excluded: &Mask) -> Self {
        let inpainted = self.inpaint(&unknown.union(excluded));
        Plane::from_fn(self.width, self.height, |x, y| {
            if unknown[(x, y)] {
                inpainted[(x, y)]
            } else {
                self[(x, y)]
            }
        })
    }

    /// Gives each pixel the most common region within about `sigma` pixels.
    pub fn smooth(&self, sigma: f32) -> Self {
        let mut smoothed = self.clone();
        let mut best_shares = Plane::new(self.width, self.height, 0.0_f32);
        for region in self.list_regions() {
            let (mask, left, top) = self.cut_out(region, 2.0 * f64::from(sigma));
            let shares = mask.to_plane().blur(sigma);
            for (index, &share) in shares.values.iter().enumerate() {
                let position = (left + index % mask.width, top + index / mask.width);
                if share > best_shares[position] {
                    best_shares[position] = share;
                    smoothed[position] = region;
                }
            }
        }
        smoothed
    }

    /// Merges into its neighbors each connected piece that is smaller than `get_minimum_area` of
    /// its region, or nowhere as wide as `minimum_width`.
    pub fn remove_fragments(
        &self,
        minimum_width: f32,
        get_minimum_area: impl Fn(Option<Region>) -> f64,
    ) -> Self {
        let mut fragments = Mask::new(self.width, self.height, false);
        for region in self.list_regions() {
            let (mask, left, top) = self.cut_out(region, 1.0);
            let (labels, components) = label_components(&mask);
            let mut is_retained = vec![false; components.len()];
            for label in labels.select(&mask.erode(minimum_width / 2.0)) {
                is_retained[label as usize - 1] =
                    components[label as usize - 1].area as f64 >= get_minimum_area(region);
            }
            for (index, &label) in labels.values.iter().enumerate() {
                if label != 0 && !is_retained[label as usize - 1] {
                    fragments[(left + index % mask.width, top + index / mask.width)] = true;
                }
            }
        }
        self.inpaint(&fragments)
    }

    /// Returns the mask of `region` within its bounding box and a `margin`, with the box's left and top.
    fn cut_out(&self, region: Option<Region>, margin: f64) -> (Mask, usize, usize) {
        let mask = self.map(|value| value == region);
        let bounds = mask
            .find_bounding_box()
            .unwrap_or_default()
            .inflate(margin, margin)
            .expand()
            .intersect(self.get_bounds());
        let (left, top) = (bounds.x0 as usize, bounds.y0 as usize);
        (
            Mask::from_fn(bounds.width() as usize, bounds.height() as usize, |x, y| {
                mask[(left + x, top + y)]
            }),
            left,
            top,
        )
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_shirt_with_spot(spot_side: usize) -> RegionMap {
        let spot = 10..10 + spot_side;
        Plane::from_fn(40, 40, |x, y| {
            if spot.contains(&x) && spot.contains(&y) {
                Part::Skin.of(0)
            } else {
                Part::Top(0).of(0)
            }
        })
    }

    #[test]
    fn small_piece_merges_into_its_surroundings() {
        let regions = build_shirt_with_spot(4).remove_fragments(2.0, |_| 50.0);
        assert_eq!(regions.list_regions(), [Part::Top(0).of(0)]);
    }

    #[test]
    fn large_piece_is_retained() {
        let regions = build_shirt_with_spot(10);
        assert_eq!(
            regions.remove_fragments(2.0, |_| 50.0).values,
            regions.values
        );
    }
}
