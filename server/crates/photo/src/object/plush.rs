//! A stuffed animal. Its fur hides its seams, so it is built from ovals that reach where its mask does.

use crayonberry_types::PhotoOptions;
use kurbo::{Affine, Point, Vec2};

use crate::curve::{
    Topology, build_ellipse, compute_bounds, compute_centroid, compute_convex_hull,
    interpolate_spline, normalize_vector, transform_points,
};
use crate::framing::{CroppedSides, Framing};
use crate::pet::Head;
use crate::photo::Window;
use crate::raster::Mask;
use crate::sketch::Sketch;
use crate::subject::Subject;

/// The head's least diameter, as a share of the toy's height.
const MINIMUM_HEAD_SHARE: f64 = 0.4;

/// An arm or a leg. Positions are in the pixels of the subject's window.
struct Limb {
    root: Point,
    tip: Point,
    radius: f64,
}

pub struct Plush {
    window: Window,
    head: Head,
    /// Maps the unit circle to the torso.
    torso: Affine,
    arms: [Limb; 2],
    legs: [Limb; 2],
    is_sitting: bool,
}

impl Plush {
    /// Returns `None` when `head` is not at the top of `mask`, as a teddy bear's is.
    pub fn new(window: Window, mask: &Mask, head: &Head) -> Option<Self> {
        let bounds = mask.find_bounding_box()?;
        let is_on_top = mask.get_nearest(head.get_center())
            && head.get_bounds().y0 < bounds.y0 + bounds.height() * 0.22;
        let head =
            head.enlarge((bounds.height() * MINIMUM_HEAD_SHARE / head.get_diameter()).max(1.0));
        let (diameter, chin_y) = (head.get_diameter(), compute_bounds(&head.face).y1);
        let points: Vec<Point> = mask
            .list_points()
            .into_iter()
            .filter(|point| point.y > chin_y)
            .collect();
        let lean = if points.is_empty() {
            0.0
        } else {
            (compute_centroid(&points).x - head.get_center().x)
                .clamp(-diameter * 0.12, diameter * 0.12)
        };
        let body_height = (bounds.y1 - chin_y).clamp(diameter * 1.05, diameter * 1.6);
        let is_sitting = body_height < diameter * 1.45 || bounds.width() > bounds.height() * 0.7;
        let radii = Vec2::new(
            diameter * 0.48,
            (body_height * if is_sitting { 0.5 } else { 0.38 }).min(diameter * 0.66),
        );
        let center = Point::new(
            head.get_center().x + lean,
            chin_y + radii.y - diameter * 0.12,
        );

        // Each limb points where the mask reaches farthest, within the angles that look natural.
        let build_limb = |side: f64, root: Vec2, angles: [f64; 2], length: f64, radius: f64| {
            let root = center + Vec2::new(side * root.x * radii.x, root.y * radii.y);
            let measure_angle = |point: &Point| (point.y - root.y).atan2((point.x - root.x) * side);
            let candidates = points
                .iter()
                .filter(|point| (angles[0]..angles[1]).contains(&measure_angle(point)));
            let angle = candidates
                .max_by(|left, right| left.distance(root).total_cmp(&right.distance(root)))
                .map_or(angles[0].midpoint(angles[1]), measure_angle);
            Limb {
                root,
                tip: root + Vec2::new(side * angle.cos(), angle.sin()) * length * diameter,
                radius: radius * diameter,
            }
        };
        let arms = [-1.0, 1.0]
            .map(|side| build_limb(side, Vec2::new(0.66, -0.5), [0.1, 0.75], 0.5, 0.175));
        let legs = [-1.0, 1.0].map(|side| match is_sitting {
            true => build_limb(side, Vec2::new(0.55, 0.62), [0.3, 0.7], 0.38, 0.25),
            false => build_limb(side, Vec2::new(0.48, 0.6), [1.15, 1.45], 0.55, 0.22),
        });
        let torso = Affine::scale_non_uniform(radii.x, radii.y).then_translate(center.to_vec2());
        is_on_top.then_some(Self {
            window,
            head,
            torso,
            arms,
            legs,
            is_sitting,
        })
    }

    fn draw_bow(&self, sketch: &mut Sketch) {
        const LOOP: [(f64, f64); 5] = [
            (0.0, 0.0),
            (0.0, 0.0),
            (0.2, -0.11),
            (0.26, 0.02),
            (0.19, 0.14),
        ];
        let diameter = self.head.get_diameter();
        let knot = Point::new(
            self.head
                .get_center()
                .x
                .midpoint((self.torso * Point::ZERO).x),
            compute_bounds(&self.head.face).y1 + diameter * 0.03,
        );
        let frame = Affine::scale(diameter).then_translate(knot.to_vec2());
        for flip in [Affine::IDENTITY, Affine::FLIP_X] {
            sketch.fill_white(
                &transform_points(frame * flip, &interpolate_spline(&LOOP, Topology::Closed)),
                sketch.style.inner_width,
            );
        }
        sketch.fill_white(
            &transform_points(frame, &build_ellipse(Point::ZERO, 0.055, 0.062)),
            sketch.style.inner_width,
        );
    }
}

impl Limb {
    fn build_outline(&self) -> Vec<Point> {
        compute_convex_hull(
            &[
                build_ellipse(self.root, self.radius * 0.85, self.radius * 0.85),
                build_ellipse(self.tip, self.radius, self.radius),
            ]
            .concat(),
        )
    }

    fn draw(&self, sketch: &mut Sketch) {
        sketch.fill_silhouette(&[self.build_outline()]);
        let center = self.tip + normalize_vector(self.tip - self.root) * self.radius * 0.08;
        if sketch.to_millimeters(self.radius) > sketch.style.inner_width * 7.0 {
            sketch.fill_white(
                &build_ellipse(center, self.radius * 0.56, self.radius * 0.62),
                sketch.style.inner_width,
            );
        }
    }
}

impl Subject for Plush {
    fn get_window(&self) -> Window {
        self.window
    }

    fn get_framing(&self) -> Framing {
        let limbs = self
            .arms
            .iter()
            .chain(&self.legs)
            .map(|limb| compute_bounds(&limb.build_outline()));
        Framing {
            bounds: limbs.fold(self.head.get_bounds(), |bounds, limb| bounds.union(limb)),
            cropped_sides: CroppedSides::default(),
        }
    }

    fn draw(&self, sketch: &mut Sketch, _options: &PhotoOptions) {
        self.arms
            .iter()
            .chain(self.legs.iter().filter(|_| !self.is_sitting))
            .for_each(|limb| limb.draw(sketch));
        sketch.fill_silhouette(&[transform_points(
            self.torso,
            &build_ellipse(Point::ZERO, 1.0, 1.0),
        )]);
        sketch.fill_white(
            &transform_points(self.torso, &build_ellipse((0.0, 0.14), 0.6, 0.58)),
            sketch.style.inner_width,
        );
        self.legs
            .iter()
            .filter(|_| self.is_sitting)
            .for_each(|limb| limb.draw(sketch));
        self.head.draw(sketch, 0.0);
        if sketch.style.select([false, true, true]) {
            self.draw_bow(sketch);
        }
    }
}
