//! Names the pattern of a coat by its artwork tags. Colors are those of CIELAB.

use kurbo::Point;

use super::appearance::{Build, Species};
use crate::curve::{compute_bounds, transform_points};
use crate::photo::{Photo, Window};
use crate::raster::{Mask, compute_percentile};

const WINDOW_SIDE: usize = 96;
/// The mask is rough, so colors count only this many window pixels inside it.
const EDGE_MARGIN: f32 = 3.0;
/// Chroma lowers a color's whiteness by this much per unit, so that ginger differs from white.
const CHROMA_PENALTY: f32 = 0.8;
/// Two colors differ by at least this much whiteness, and the lighter has at least this much.
const MINIMUM_CONTRAST: f32 = 32.0;
const MINIMUM_WHITENESS: f32 = 40.0;
/// With less than this share of the coat between them, two colors are patches and not shading.
const SHARP_TRANSITION_SHARE: f32 = 0.2;
/// From this probability of a bib or patches, the classifier confirms a softer transition.
const TWO_COLOR_PROBABILITY: f32 = 0.45;
/// Nearly all ginger cats are tabbies. Their coat is at least this yellow, and adds to the score.
const GINGER_YELLOWNESS: f32 = 24.0;
const GINGER_TABBY_SCORE: f32 = 0.15;
/// A two-colored coat with more white than this has patches, and one with less has a bib.
const PATCHED_WHITE_SHARE: f32 = 0.42;
/// A coat that is darker than this shows no stripes.
const MINIMUM_TABBY_LIGHTNESS: f32 = 24.0;
/// Stripes spread the whiteness of a coat at least this much, except on a ginger cat.
const MINIMUM_TABBY_CONTRAST: f32 = 23.0;
const MINIMUM_TABBY_SCORE: f32 = 0.26;
/// From this probability, the classifier alone decides on spots or a bib.
const CERTAIN_PATTERN_PROBABILITY: f32 = 0.7;

/// Black fur is darker and grayer than this, and tan fur is lighter and yellower.
const BLACK_LIGHTNESS: f32 = 36.0;
const BLACK_YELLOWNESS: f32 = 11.0;
const TAN_LIGHTNESS: f32 = 40.0;
const TAN_YELLOWNESS: f32 = 17.0;
/// A black and tan coat has at least these shares of its two colors.
const MINIMUM_BLACK_SHARE: f32 = 0.25;
const MINIMUM_TAN_SHARE: f32 = 0.1;

/// The spread of colors in a coat.
#[derive(Debug, Clone, Copy)]
pub struct CoatTones {
    pub median_lightness: f32,
    pub median_yellowness: f32,
    /// The difference in whiteness between the lighter and the darker part of the coat.
    pub contrast: f32,
    /// Whether it is that of a tortoiseshell cat, or of a dog with tan points.
    pub is_black_and_tan: bool,
    /// Set when the coat has a white and a darker color.
    pub white_area: Option<WhiteArea>,
}

/// Shares of a coat's area.
#[derive(Debug, Clone, Copy)]
pub struct WhiteArea {
    pub share: f32,
    /// The share that is neither clearly white nor clearly darker.
    pub transition_share: f32,
}

impl CoatTones {
    /// `body` holds the photo positions of the animal's pixels.
    pub fn new(photo: &Photo, body: &[Point]) -> Self {
        let bounds = compute_bounds(body);
        let window = Window::from_bounds(
            bounds.inset(bounds.size().max_side() * 0.05 + 1.0),
            WINDOW_SIDE,
        );
        let mut mask = Mask::new(window.width, window.height, false);
        mask.set_points(&transform_points(window.to_photo.inverse(), body));
        let mask = mask.close(2.0).erode(EDGE_MARGIN);
        let [lightness, a, b] = photo.sample(&window).to_lab().blur(0.8).channels;
        let whiteness = lightness.zip_map(&a.zip_map(&b, f32::hypot), |lightness, chroma| {
            lightness - chroma * CHROMA_PENALTY
        });
        let measure_share = |is_counted: fn(f32, f32) -> bool| {
            let area = lightness
                .zip_map(&b, is_counted)
                .intersect(&mask)
                .measure_area();
            area as f32 / mask.measure_area().max(1) as f32
        };
        let black_share =
            measure_share(|lightness, b| lightness < BLACK_LIGHTNESS && b < BLACK_YELLOWNESS);
        let tan_share =
            measure_share(|lightness, b| lightness > TAN_LIGHTNESS && b > TAN_YELLOWNESS);
        let samples = whiteness.select(&mask);
        let means = find_cluster_means(&samples);
        Self {
            contrast: means[1] - means[0],
            is_black_and_tan: black_share > MINIMUM_BLACK_SHARE && tan_share > MINIMUM_TAN_SHARE,
            median_lightness: compute_percentile(lightness.select(&mask), 0.5),
            median_yellowness: compute_percentile(b.select(&mask), 0.5),
            white_area: measure_white_area(&samples, means),
        }
    }

    /// `probabilities` are the classifier's. `face_marking` is the tag of the face's marking.
    pub fn list_pattern_tags(
        self,
        species: Species,
        build: &Build,
        probabilities: [f32; 5],
        face_marking: Option<&str>,
    ) -> Vec<&'static str> {
        let [_, tabby, bib, patches, spots] = probabilities;
        // A dark face on a light coat is no patch.
        let white_area = self
            .white_area
            .filter(|_| face_marking != Some("mask"))
            .filter(|area| {
                area.transition_share < SHARP_TRANSITION_SHARE
                    || bib + patches > TWO_COLOR_PROBABILITY
            });
        let is_patched = white_area.is_some_and(|area| area.share > PATCHED_WHITE_SHARE);
        let (is_cat, is_ginger) = (
            species == Species::Cat,
            self.median_yellowness > GINGER_YELLOWNESS,
        );
        let tabby_score = (tabby + spots).midpoint(build.tabby_share as f32)
            + GINGER_TABBY_SCORE * f32::from(is_ginger);
        let is_pointed = is_cat && face_marking == Some("mask");
        let is_tabby = is_cat
            && !is_patched
            && !is_pointed
            && self.median_lightness > MINIMUM_TABBY_LIGHTNESS
            && (self.contrast > MINIMUM_TABBY_CONTRAST || is_ginger)
            && tabby_score > MINIMUM_TABBY_SCORE;
        let is_spotted = spots > CERTAIN_PATTERN_PROBABILITY;
        let is_tortoiseshell = is_cat && self.is_black_and_tan && !is_tabby && !is_pointed;
        let has_tan_points = !is_cat && self.is_black_and_tan && !is_patched;
        // A pet with a white blaze nearly always has a white chest too.
        let has_bib = !is_patched
            && (face_marking == Some("blaze")
                || white_area.is_some()
                || bib > CERTAIN_PATTERN_PROBABILITY
                || has_tan_points);
        let tags = [
            ("tabby", is_tabby),
            ("stripes", is_tabby && !is_spotted),
            ("spots", is_spotted),
            ("patches", (is_patched || is_tortoiseshell) && !is_spotted),
            (
                "right-patch",
                is_cat && (is_patched || is_tortoiseshell) && face_marking.is_none(),
            ),
            ("tan-points", has_tan_points && face_marking.is_none()),
            ("bib", has_bib && !is_spotted),
            ("socks", has_bib && !is_tabby || is_pointed),
            (
                "tail-tip",
                has_bib && !has_tan_points || is_patched || is_pointed,
            ),
        ];
        let present_tags = tags.into_iter().filter(|&(_, is_present)| is_present);
        present_tags.map(|(tag, _)| tag).collect()
    }
}

/// Splits `samples` in two clusters, and returns their means, lower first.
fn find_cluster_means(samples: &[f32]) -> [f32; 2] {
    let mut means = [0.08, 0.92].map(|fraction| compute_percentile(samples.to_vec(), fraction));
    for _ in 0..4 {
        let middle = means[0].midpoint(means[1]);
        means = [false, true].map(|is_white| {
            let members = samples
                .iter()
                .filter(|&&sample| (sample > middle) == is_white);
            members.clone().sum::<f32>() / members.count().max(1) as f32
        });
    }
    means
}

/// Returns `None` unless the two cluster means of the whiteness `samples` are distinct colors.
fn measure_white_area(samples: &[f32], [colored, white]: [f32; 2]) -> Option<WhiteArea> {
    let measure_share_above = |position: f32| {
        let limit = colored + (white - colored) * position;
        samples.iter().filter(|&&sample| sample > limit).count() as f32 / samples.len() as f32
    };
    let transition_share = measure_share_above(0.25) - measure_share_above(0.75);
    (white - colored > MINIMUM_CONTRAST && white > MINIMUM_WHITENESS).then(|| WhiteArea {
        share: measure_share_above(0.5),
        transition_share,
    })
}
