//! Turns a tail about its base, so that it stays off the ground and clear of the limbs.

use std::ops::RangeInclusive;

use kurbo::Affine;

use crate::sprite::Sprite;

/// The rotations that are tried, in clockwise degrees and in order of preference.
const ROTATIONS: [f64; 11] = [
    0.0, -10.0, 10.0, -20.0, 20.0, -30.0, 30.0, -40.0, 40.0, 50.0, 60.0,
];

/// Returns the rotation of `tail`, whose base is the origin, that leaves `y_range` least.
pub(super) fn fit_tail(tail: &Sprite, y_range: RangeInclusive<f64>) -> Sprite {
    ROTATIONS
        .into_iter()
        .map(|degrees| tail.clone().transform(Affine::rotate(degrees.to_radians())))
        .min_by_key(|tail| {
            let bounds = tail.bounds();
            ((y_range.start() - bounds.y0).max(0.0) + (bounds.y1 - y_range.end()).max(0.0)) as u32
        })
        .unwrap_or_default()
}

#[cfg(test)]
mod tests {
    use kurbo::{Line, Shape as _};

    use super::*;
    use crate::sprite::Element;

    #[test]
    fn a_tail_that_hangs_below_the_ground_is_raised() {
        let path = Line::new((0.0, 0.0), (-60.0, 80.0)).to_path(0.1);
        let tail = fit_tail(
            &Sprite::from_iter([Element::from_path(path)]),
            -100.0..=40.0,
        );
        assert!(tail.bounds().y1 <= 41.0);
    }
}
