//! Parses artwork files.

use std::collections::HashMap;
use std::f64::consts::TAU;

use kurbo::{Point, Vec2};

use super::{Element, FurZone, Knot, Part, Role};

const ELLIPSE_KNOT_COUNT: u32 = 8;
/// The relative radius at each knot of a blob.
const BLOB_RADII: [f64; ELLIPSE_KNOT_COUNT as usize] =
    [1.25, 1.1, 0.74, 1.05, 1.2, 0.95, 1.0, 0.86];
/// In artwork units.
const FLECK_RADII: Point = Point::new(5.5, 7.0);
/// The width of a stripe's base, as a share of its length.
const STRIPE_WIDTH_SHARE: f64 = 0.36;

type Parts = HashMap<&'static str, Part>;

/// Returns the parts of all `sources` by name, or a message that quotes the first invalid line.
pub fn parse_parts(sources: &[&'static str]) -> Result<Parts, String> {
    let mut parts = Parts::new();
    let mut part_name = "";
    for line in sources.iter().flat_map(|source| source.lines()) {
        if line.is_empty() || line.starts_with('#') {
            continue;
        }
        if let Some(name) = line.strip_prefix('[') {
            part_name = name.trim_end_matches(']');
            continue;
        }
        let addition = parse_line(line, &parts)
            .ok_or_else(|| format!("invalid line in part {part_name:?}: {line:?}"))?;
        let part = parts.entry(part_name).or_default();
        part.elements.extend(addition.elements);
        part.guides.extend(addition.guides);
        part.area.extend(addition.area);
    }
    Ok(parts)
}

fn parse_line(line: &'static str, parts: &Parts) -> Option<Part> {
    if let Some(name) = line.strip_prefix("use ") {
        return parts.get(name).cloned();
    }
    let (header, knots) = line.split_once(':')?;
    let knots = parse_knots(knots)?;
    let words: Vec<&str> = header.split_whitespace().collect();
    match (&words[..], &knots[..]) {
        (["guide", name], [start, end]) => Some(Part {
            guides: vec![(*name, [start.position, end.position])],
            ..Part::default()
        }),
        (["area"], [_, _, _, ..]) => Some(Part {
            area: knots.iter().map(|knot| knot.position).collect(),
            ..Part::default()
        }),
        (["flecks", options @ ..], _) => {
            let options = [&["blob"], options].concat();
            let flecks = knots.iter().map(|&center| {
                build_elements(
                    Role::Ink,
                    &options,
                    vec![center, build_knot(FLECK_RADII, false)],
                )
            });
            Some(Part {
                elements: flecks.collect::<Option<Vec<_>>>()?.concat(),
                ..Part::default()
            })
        }
        ([role, options @ ..], [_, _, ..]) => Some(Part {
            elements: build_elements(parse_role(role)?, options, knots)?,
            ..Part::default()
        }),
        _ => None,
    }
}

fn parse_role(word: &str) -> Option<Role> {
    Some(match word {
        "shape" => Role::Shape,
        "patch" => Role::Patch,
        "marking" => Role::Marking,
        "spine" => Role::Spine,
        "crease" => Role::Crease,
        "seam" => Role::Seam,
        "line" => Role::Line,
        "ink" => Role::Ink,
        "highlight" => Role::Highlight,
        _ => return None,
    })
}

fn parse_knots(text: &str) -> Option<Vec<Knot>> {
    let mut knots: Vec<Knot> = Vec::new();
    for token in text.split_whitespace() {
        match token {
            "^" => knots.last_mut()?.fur = FurZone::Sparse,
            "~" => knots.last_mut()?.fur = FurZone::Dense,
            "*" => knots.last_mut()?.fur = FurZone::Tufted,
            _ => {
                let (x, y) = token.trim_start_matches('!').split_once(',')?;
                let position = Point::new(x.parse().ok()?, y.parse().ok()?);
                knots.push(build_knot(position, token.starts_with('!')));
            }
        }
    }
    Some(knots)
}

fn build_knot(position: Point, is_corner: bool) -> Knot {
    Knot {
        position,
        is_corner,
        fur: FurZone::Bare,
    }
}

/// Applies `options` from left to right. Returns two elements for a mirrored curve.
fn build_elements(role: Role, options: &[&'static str], knots: Vec<Knot>) -> Option<Vec<Element>> {
    let mut element = Element {
        role,
        knots,
        is_closed: matches!(
            role,
            Role::Shape | Role::Patch | Role::Ink | Role::Highlight
        ),
        is_mirror_image: false,
        conditions: Vec::new(),
    };
    for &option in options {
        match option {
            "open" => element.is_closed = false,
            "closed" => element.is_closed = true,
            "symmetric" => element.knots = complete_symmetric_curve(&element),
            "stripe" => element.knots = build_stripe(&element.knots),
            "polygon" => (element.knots.iter_mut()).for_each(|knot| knot.is_corner = true),
            "ellipse" => (element.knots, element.is_closed) = (build_ellipse(&element.knots), true),
            "blob" => (element.knots, element.is_closed) = (build_blob(&element.knots), true),
            "mirror" => {}
            _ => element.conditions.push(match option.split_at_checked(1)? {
                ("+", tag) => (tag, true),
                ("-", tag) => (tag, false),
                _ => return None,
            }),
        }
    }
    let mirrored = options.contains(&"mirror").then(|| Element {
        knots: element.knots.iter().map(mirror_knot).collect(),
        is_mirror_image: true,
        ..element.clone()
    });
    Some(std::iter::once(element).chain(mirrored).collect())
}

fn mirror_knot(knot: &Knot) -> Knot {
    Knot {
        position: Point::new(-knot.position.x, knot.position.y),
        ..*knot
    }
}

/// Prepends the left half to the right half of a curve whose first knot lies on the y axis.
fn complete_symmetric_curve(element: &Element) -> Vec<Knot> {
    let left_half = element.knots.windows(2).rev().map(|span| Knot {
        fur: span[0].fur,
        ..mirror_knot(&span[1])
    });
    let mut knots: Vec<Knot> = left_half.chain(element.knots.iter().copied()).collect();
    if element.is_closed && knots[0].position.x == 0.0 {
        knots.pop();
    }
    knots
}

/// `knots` are the center, whose fur the whole ellipse takes, and the two radii.
fn build_ellipse(knots: &[Knot]) -> Vec<Knot> {
    let (center, radii) = (knots[0], knots[1].position);
    (0..ELLIPSE_KNOT_COUNT)
        .map(|index| Vec2::from_angle(TAU * f64::from(index) / f64::from(ELLIPSE_KNOT_COUNT)))
        .map(|direction| Knot {
            position: center.position + (direction.x * radii.x, direction.y * radii.y),
            ..center
        })
        .collect()
}

/// Like `build_ellipse`, with an uneven outline that depends on the center.
fn build_blob(knots: &[Knot]) -> Vec<Knot> {
    let center = knots[0].position;
    let first_index = (center.x.abs() + center.y.abs()) as usize / 2;
    let radii = BLOB_RADII
        .iter()
        .cycle()
        .skip(first_index % BLOB_RADII.len());
    (build_ellipse(knots).into_iter().zip(radii))
        .map(|(knot, &radius)| Knot {
            position: center.lerp(knot.position, radius),
            ..knot
        })
        .collect()
}

/// `knots` are the middle of the stripe's base, and its tip.
fn build_stripe(knots: &[Knot]) -> Vec<Knot> {
    let (base, tip) = (knots[0].position, knots[1].position);
    let half_width = (tip - base).turn_90() * STRIPE_WIDTH_SHARE / 2.0;
    vec![
        build_knot(base + half_width, false),
        build_knot(base.midpoint(tip) + half_width * 0.8, false),
        build_knot(tip, true),
        build_knot(base.midpoint(tip) - half_width * 0.8, false),
        build_knot(base - half_width, false),
    ]
}
