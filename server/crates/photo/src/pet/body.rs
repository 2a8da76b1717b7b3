//! Assembles one animal from its trunk, legs, tail and head, and draws it.

use kurbo::{Affine, Point, Rect, Vec2};

use super::fur::{Coat, add_tufts};
use super::head::Head;
use super::landmarks::Species;
use super::legs::{Leg, VisibleLimbs};
use super::markings::{draw_forehead_stripes, draw_markings};
use super::pose::Pose;
use super::trunk::{Trunk, build_raised_tail, find_tail, shape_tail};
use crate::curve::{
    Topology, build_ellipse, compute_bounds, compute_convex_hull, compute_tangents,
    interpolate_spline, is_inside_polygon, measure_length, measure_signed_area, measure_turn,
    resample_curve, smooth_curve, split_runs, transform_points,
};
use crate::raster::{Mask, Plane};
use crate::sketch::{Sketch, Taper};

/// What the photo shows of one animal. Positions are in the pixels of the subject's window.
pub struct Sighting {
    pub mask: Mask,
    pub limbs: VisibleLimbs,
    pub coat: Coat,
    /// Whether the photo ends just below the head.
    pub is_portrait: bool,
}

pub struct Animal {
    pub head: Head,
    /// Whether only the head and shoulders are drawn.
    pub is_bust: bool,
    pub(super) coat: Coat,
    pub(super) trunk: Trunk,
    pub(super) pose: Pose,
    tail: Vec<Point>,
    /// The silhouette of the trunk and the near legs.
    outlines: Vec<Vec<Point>>,
    /// Each pixel's distance from the outside of `outlines`.
    pub(super) depth: Plane,
    /// Each pixel's distance from the head and the near legs.
    pub(super) clearance: Plane,
}

impl Animal {
    pub fn new(sighting: &Sighting, head: Head) -> Self {
        let mask = &sighting.mask;
        let mut outstretched_legs = mask.map(|_| false);
        for leg in sighting
            .limbs
            .front_legs
            .iter()
            .filter(|leg| leg.get_direction().y < 0.7)
        {
            let lower_leg = Leg {
                top_width: leg.width * 2.0,
                ..Leg::from_ends(
                    leg.knee,
                    leg.paw + leg.get_direction() * leg.width,
                    leg.width * 2.0,
                )
            };
            outstretched_legs.fill_polygon(&lower_leg.build_outline());
        }
        let trunk = Trunk::from_mask(&mask.subtract(&outstretched_legs), &head)
            .filter(|_| !sighting.is_portrait);
        let is_bust = trunk.is_none();
        // A large head looks young, and leaves room for the face.
        let head = head.enlarge(trunk.as_ref().map_or(1.0, |trunk| {
            (trunk.radius * 1.7 / head.get_diameter()).clamp(1.06, 1.42)
        }));
        let pose = trunk
            .as_ref()
            .map(|trunk| Pose::new(&sighting.limbs, trunk, &head))
            .unwrap_or_default();
        let tail = trunk.as_ref().map_or_else(Vec::new, |trunk| {
            let paws: Vec<Point> = sighting
                .limbs
                .front_legs
                .iter()
                .map(|leg| leg.paw)
                .chain(sighting.limbs.hind_paws.iter().copied())
                .collect();
            let knots = find_tail(mask, trunk, &head, &paws)
                .unwrap_or_else(|| build_raised_tail(trunk, &head, pose.is_standing));
            shape_tail(&knots, &head, sighting.coat.fluffiness)
        });
        let trunk = trunk.unwrap_or_else(|| Trunk::from_head(mask, &head));

        let mut legs = mask.map(|_| false);
        pose.near_legs
            .iter()
            .for_each(|leg| legs.fill_polygon(&leg.build_outline()));
        let diameter = head.get_diameter();
        let mut torso = Mask::from_polygon(mask.width, mask.height, &trunk.outline);
        let shoulders = pose
            .near_legs
            .iter()
            .rev()
            .take(2)
            .flat_map(|leg| build_ellipse(leg.top, leg.top_width / 2.0, leg.top_width / 2.0));
        let chest: Vec<Point> = build_ellipse(head.get_center(), diameter * 0.3, diameter * 0.3)
            .into_iter()
            .chain(shoulders)
            .collect();
        torso.fill_polygon(&compute_convex_hull(&chest));
        for leg in &pose.near_legs {
            torso.fill_polygon(&build_ellipse(
                leg.top,
                leg.top_width * 0.55,
                leg.top_width * 0.55,
            ));
        }
        let silhouette = torso
            .close(diameter as f32 * 0.15)
            .union(&legs)
            .close(diameter as f32 * 0.03)
            .fill_holes((diameter * diameter * 0.1) as usize);
        Self {
            outlines: silhouette
                .trace_outlines(1.2)
                .iter()
                .map(|outline| smooth_curve(outline, Topology::Closed, 2.2))
                .collect(),
            depth: silhouette.invert().compute_distance(),
            clearance: head
                .rasterize(mask.width, mask.height)
                .union(&legs)
                .compute_distance(),
            coat: sighting.coat.clone(),
            head,
            is_bust,
            trunk,
            pose,
            tail,
        }
    }

    pub fn get_bounds(&self) -> Rect {
        let far_legs = self.pose.far_legs.iter().flat_map(Leg::build_outline);
        let points: Vec<Point> = self
            .outlines
            .iter()
            .flatten()
            .chain(&self.tail)
            .copied()
            .chain(far_legs)
            .collect();
        let bounds = compute_bounds(&points).union(self.head.get_bounds());
        // The frame cuts a bust above the curve that closes it.
        Rect {
            y1: bounds.y1 - f64::from(self.is_bust) * self.head.get_diameter() * 0.16,
            ..bounds
        }
    }

    pub fn draw(&self, sketch: &mut Sketch) {
        self.draw_tail(sketch);
        for leg in &self.pose.far_legs {
            sketch.fill_silhouette(&[leg.build_outline()]);
            draw_toes(sketch, leg, |_| true);
        }
        let outlines: Vec<Vec<Point>> = self
            .outlines
            .iter()
            .map(|outline| self.add_body_tufts(sketch, outline))
            .collect();
        sketch.fill_silhouette(&outlines);
        draw_markings(sketch, self);
        self.draw_thigh(sketch);
        let leg_outlines: Vec<Vec<Point>> =
            self.pose.near_legs.iter().map(Leg::build_outline).collect();
        for (index, leg) in self.pose.near_legs.iter().enumerate() {
            let is_visible = |point| {
                !leg_outlines[index + 1..]
                    .iter()
                    .any(|nearer| is_inside_polygon(nearer, point))
            };
            self.draw_leg_outline(sketch, &leg_outlines[index], is_visible);
            draw_toes(sketch, leg, is_visible);
        }
        self.head.draw(sketch, self.coat.fluffiness);
        draw_forehead_stripes(sketch, self);
    }

    /// Above the simple level, a tail has a tip of its own to color, and a striped one has rings.
    fn draw_tail(&self, sketch: &mut Sketch) {
        if self.tail.is_empty() {
            return;
        }
        sketch.fill_silhouette(std::slice::from_ref(&self.tail));
        let is_ringed = self.head.species == Species::Cat && self.coat.is_striped;
        let positions: &[f64] = sketch.style.select(if is_ringed {
            [&[], &[0.5, 0.66, 0.82], &[0.34, 0.46, 0.58, 0.7, 0.82]]
        } else {
            [&[], &[], &[0.68]]
        });
        for position in positions {
            let index = (self.tail.len() as f64 * position / 2.0) as usize;
            let (left, right) = (self.tail[index], self.tail[self.tail.len() - 1 - index]);
            let ring = interpolate_spline(
                &[
                    left,
                    left.midpoint(right) - (right - left).turn_90() * 0.14,
                    right,
                ],
                Topology::Open,
            );
            sketch.stroke(&ring, Topology::Open, sketch.style.fine_width);
        }
    }

    /// Adds groups of tufts on the steep, straight parts of the outline.
    fn add_body_tufts(&self, sketch: &Sketch, outline: &[Point]) -> Vec<Point> {
        if self.coat.fluffiness < 0.35 || measure_signed_area(outline) < 0.0 {
            return outline.to_vec();
        }
        let period = sketch.to_pixels(sketch.style.select([15.0, 12.0, 10.0]));
        let samples = resample_curve(outline, Topology::Closed, period / 2.0);
        let spacing = period * (11.0 - 4.0 * self.coat.fluffiness);
        let mut centers: Vec<Point> = Vec::new();
        for (index, (&point, tangent)) in samples
            .iter()
            .zip(compute_tangents(&samples, Topology::Closed))
            .enumerate()
        {
            let is_straight = [2, 4]
                .iter()
                .all(|&span| measure_turn(&samples, Topology::Closed, index, span).abs() < 0.5);
            let is_clear = f64::from(self.clearance.sample(point)) > period * 1.6
                && !(self.coat.is_striped && self.head.species == Species::Cat)
                && self
                    .tail
                    .iter()
                    .all(|other| other.distance(point) > period * 2.0);
            if tangent.y.abs() > 0.5
                && is_straight
                && is_clear
                && centers
                    .iter()
                    .all(|center| center.distance(point) > spacing)
            {
                centers.push(point);
            }
        }
        add_tufts(outline, &centers, period, Vec2::new(0.0, 1.0))
    }

    /// Draws the parts of a leg's outline that the silhouette does not show.
    fn draw_leg_outline(
        &self,
        sketch: &mut Sketch,
        outline: &[Point],
        is_visible: impl Fn(Point) -> bool,
    ) {
        let outline = resample_curve(outline, Topology::Open, 0.7);
        let sliver_width = sketch.to_pixels(sketch.style.outline_width * 2.0) as f32;
        for run in split_runs(&outline, Topology::Open, |point| {
            self.depth.sample(point) > 1.2 && is_visible(point)
        }) {
            let is_long = sketch.to_millimeters(measure_length(&run))
                > if run.first() == outline.first() || run.last() == outline.last() {
                    8.0
                } else {
                    3.0
                };
            if is_long
                && run
                    .iter()
                    .any(|&point| self.depth.sample(point) > sliver_width)
            {
                let taper =
                    Taper::from_ends(run.first() == outline.first(), run.last() == outline.last());
                sketch.stroke_tapered(&run, sketch.style.outline_width * 0.9, taper);
            }
        }
    }

    fn draw_thigh(&self, sketch: &mut Sketch) {
        let arc = resample_curve(&self.pose.thigh, Topology::Open, 0.7);
        let gap = sketch.to_pixels(4.0) as f32;
        let is_free =
            |point: Point| self.depth.sample(point) > gap && self.clearance.sample(point) > 0.3;
        let longest_run = split_runs(&arc, Topology::Open, is_free)
            .into_iter()
            .max_by_key(Vec::len)
            .unwrap_or_default();
        if longest_run.len() * 5 > arc.len() * 2 {
            sketch.stroke_tapered(&longest_run, sketch.style.outline_width * 0.9, Taper::Start);
        }
    }
}

fn draw_toes(sketch: &mut Sketch, leg: &Leg, is_visible: impl Fn(Point) -> bool) {
    if sketch.to_millimeters(leg.width) < sketch.style.fine_width * 7.0 {
        return;
    }
    let toe = interpolate_spline(&[(0.17, 0.14), (0.2, 0.3), (0.19, 0.46)], Topology::Open);
    for flip in [Affine::IDENTITY, Affine::FLIP_X] {
        for run in split_runs(
            &transform_points(leg.build_paw_frame() * flip, &toe),
            Topology::Open,
            &is_visible,
        ) {
            sketch.stroke_tapered(&run, sketch.style.fine_width, Taper::Start);
        }
    }
}
