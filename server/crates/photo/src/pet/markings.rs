//! Draws the pattern of a coat: spots, stripes, and a bib of fur or a collar.

use kurbo::{Affine, Point, Vec2};

use super::body::Animal;
use super::landmarks::Species;
use crate::curve::{
    Topology, build_ellipse, cast_ray, compute_bounds, compute_tangents, interpolate_spline,
    resample_curve, split_runs, transform_points,
};
use crate::sketch::Sketch;

pub fn draw_markings(sketch: &mut Sketch, animal: &Animal) {
    let mut obstacles = animal.pose.thigh.clone();
    let bib = if animal.coat.fluffiness > 0.5 {
        draw_bib(sketch, animal)
    } else {
        None
    };
    obstacles.extend(
        bib.or_else(|| draw_collar(sketch, animal))
            .unwrap_or_default(),
    );
    if animal.is_bust {
        return;
    }
    if !animal.coat.spots.is_empty() {
        draw_spots(sketch, animal, obstacles);
    } else if animal.head.species == Species::Cat && animal.coat.is_striped {
        draw_stripes(sketch, animal, &obstacles);
    }
}

/// Draws a tabby's wedges on its forehead, and at the detailed level on any cat's.
pub fn draw_forehead_stripes(sketch: &mut Sketch, animal: &Animal) {
    let (head, landmarks) = (&animal.head, &animal.head.landmarks);
    let has_stripes = sketch.style.select([false, animal.coat.is_striped, true]);
    if head.species != Species::Cat
        || !has_stripes
        || sketch.to_millimeters(landmarks.scale) < sketch.style.fine_width * 15.0
    {
        return;
    }
    let (frame, up) = (
        landmarks.build_frame(landmarks.get_eye_center()),
        -landmarks.get_down(),
    );
    let find_hairline = |x: f64| {
        let origin = frame * Point::new(x, 0.0);
        origin + up * cast_ray(&head.face, origin, up)
    };
    for (x, tip_y) in [(-0.33, -0.56), (0.0, -0.42), (0.33, -0.56)] {
        sketch.stroke(
            &[
                find_hairline(x - 0.11),
                frame * Point::new(x * 0.8, tip_y),
                find_hairline(x + 0.11),
            ],
            Topology::Open,
            sketch.style.fine_width,
        );
    }
}

/// Returns whether `curve` keeps 3 mm from the head, the legs and `obstacles`.
fn is_clear(sketch: &Sketch, animal: &Animal, curve: &[Point], obstacles: &[Point]) -> bool {
    let gap = sketch.to_pixels(3.0);
    curve.iter().all(|&point| {
        f64::from(animal.clearance.sample(point)) > gap
            && obstacles.iter().all(|other| other.distance(point) > gap)
    })
}

/// Draws each spot as an oval, shrunk until it fits. The edge of the body may cut it.
fn draw_spots(sketch: &mut Sketch, animal: &Animal, mut obstacles: Vec<Point>) {
    let minimum_area = sketch
        .to_pixels(sketch.style.minimum_region_area.sqrt())
        .powi(2);
    for &spot in animal
        .coat
        .spots
        .iter()
        .take(sketch.style.select([2, 4, 8]))
    {
        let sizes = [1.0, 0.8, 0.6, 0.45]
            .into_iter()
            .filter(|size| spot.determinant() * size * size * std::f64::consts::PI > minimum_area);
        let mut ovals = sizes.map(|size| {
            resample_curve(
                &transform_points(spot, &build_ellipse(Point::ZERO, size, size)),
                Topology::Closed,
                0.7,
            )
        });
        let is_on_body = f64::from(animal.depth.sample(spot * Point::ZERO)) > sketch.to_pixels(4.0);
        if is_on_body
            && let Some(oval) = ovals.find(|oval| is_clear(sketch, animal, oval, &obstacles))
        {
            for run in split_runs(&oval, Topology::Closed, |point| {
                animal.depth.sample(point) > 0.8
            }) {
                sketch.stroke(&run, Topology::Open, sketch.style.fine_width);
            }
            obstacles.extend(oval.iter().step_by(4));
        }
    }
}

/// Draws a tabby's wedges, hanging from the line of its back.
fn draw_stripes(sketch: &mut Sketch, animal: &Animal, obstacles: &[Point]) {
    let spacing = sketch
        .to_pixels(sketch.style.select([34.0, 22.0, 16.0]))
        .max(animal.trunk.radius * 0.36);
    let samples = resample_curve(&animal.trunk.outline, Topology::Closed, spacing / 4.0);
    let tangents = compute_tangents(&samples, Topology::Closed);
    let back = Vec2::new(animal.trunk.rear_side * 0.6, -0.8);
    for index in (0..samples.len().saturating_sub(2)).step_by(4) {
        let (start, end, inward) = (
            samples[index],
            samples[index + 2],
            tangents[index + 1].turn_90(),
        );
        let build_wedge = |length: f64| {
            let tip = samples[index + 1] + inward * length;
            let [first, second] =
                [start, end].map(|base| base.midpoint(tip) + (base - samples[index + 1]) * 0.22);
            interpolate_spline(&[start, first, tip, tip, second, end], Topology::Open)
        };
        let mut wedges = [0.55, 0.38]
            .into_iter()
            .map(|share| build_wedge(animal.trunk.radius * share));
        if inward.dot(back) < -0.55
            && let Some(wedge) = wedges.find(|wedge| is_clear(sketch, animal, wedge, obstacles))
        {
            sketch.stroke(&wedge, Topology::Open, sketch.style.fine_width);
        }
    }
}

/// Returns the longest part of a symmetric curve that shows on the chest. `knots` are its right
/// half, in head diameters from the chin. Returns `None` when the curve would touch a leg or miss the chest.
fn fit_to_chest(animal: &Animal, knots: &[(f64, f64)]) -> Option<Vec<Point>> {
    let head = &animal.head;
    let chin = Point::new(head.get_center().x, compute_bounds(&head.face).y1);
    let frame = Affine::scale(head.get_diameter()).then_translate(chin.to_vec2());
    let knots: Vec<(f64, f64)> = knots
        .iter()
        .rev()
        .map(|&(x, y)| (-x, y))
        .chain(knots[1..].iter().copied())
        .collect();
    let curve = resample_curve(
        &transform_points(frame, &interpolate_spline(&knots, Topology::Open)),
        Topology::Open,
        0.7,
    );
    let run = split_runs(&curve, Topology::Open, |point| {
        animal.depth.sample(point) > 0.8
    })
    .into_iter()
    .max_by_key(Vec::len)?;
    let lowest = frame * Point::from(knots[knots.len() / 2]);
    let is_near_leg = |point: &Point| {
        animal.pose.near_legs.iter().any(|leg| {
            point.y > leg.top.y - leg.width * 0.15
                && (point.x - leg.top.x).abs() < leg.top_width * 0.7
        })
    };
    (f64::from(animal.depth.sample(lowest)) > head.get_diameter() * 0.1
        && !run.iter().any(is_near_leg))
    .then_some(run)
}

/// Draws and returns a closed bib of long fur, where there is room for it.
fn draw_bib(sketch: &mut Sketch, animal: &Animal) -> Option<Vec<Point>> {
    const RIGHT_HALF: [(f64, f64); 10] = [
        (0.0, 0.46),
        (0.0, 0.46),
        (0.12, 0.28),
        (0.12, 0.28),
        (0.19, 0.35),
        (0.19, 0.35),
        (0.25, 0.14),
        (0.25, 0.14),
        (0.31, 0.17),
        (0.31, 0.17),
    ];
    let bib = [1.0, 0.7].into_iter().find_map(|length| {
        fit_to_chest(
            animal,
            &[
                &RIGHT_HALF.map(|(x, y)| (x, y * length))[..],
                &[(0.33, -0.1), (0.28, -0.4)],
            ]
            .concat(),
        )
    })?;
    sketch.stroke(&bib, Topology::Open, sketch.style.inner_width);
    Some(bib)
}

/// Draws and returns a collar, where there is room for it. Above the simple level it has a tag.
fn draw_collar(sketch: &mut Sketch, animal: &Animal) -> Option<Vec<Point>> {
    let diameter = animal.head.get_diameter();
    let drop = (sketch.to_pixels(sketch.style.outline_width * 3.0) / diameter).max(0.1);
    let mut collar = fit_to_chest(
        animal,
        &[
            (0.0, drop),
            (0.25, drop - 0.05),
            (0.45, drop - 0.2),
            (0.48, -0.3),
            (0.3, -0.5),
        ],
    )?;
    sketch.stroke(&collar, Topology::Open, sketch.style.inner_width);
    let radius = diameter * 0.075;
    let tag = build_ellipse(
        (
            animal.head.get_center().x,
            compute_bounds(&collar).y1 + radius * 0.7,
        ),
        radius,
        radius,
    );
    if sketch.to_millimeters(radius) > sketch.style.inner_width * 2.2
        && is_clear(sketch, animal, &tag, &[])
    {
        sketch.fill_white(&tag, sketch.style.inner_width);
        collar.extend(tag);
    }
    Some(collar)
}
