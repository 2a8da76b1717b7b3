//! Parses `artwork/vehicle-models.txt`.
//!
//! A line is a `Form`, its options, a colon and points, and `use NAME` inserts an earlier model.
//! Lines are painted in order. In a side's points, x runs from the front to the rear; in a front's,
//! from the middle to the near side. y is the height above the ground. Two points of a closed
//! outline are opposite corners of a rectangle.

use std::collections::HashMap;
use std::sync::LazyLock;

use crayonberry_types::DetailLevel;
use kurbo::Point;

type Models = HashMap<&'static str, Vec<Element>>;

/// The file is part of the binary, so a syntax error is a defect of the build, and panics.
static MODELS: LazyLock<Models> = LazyLock::new(|| {
    parse_models(include_str!("../../../artwork/vehicle-models.txt"))
        .expect("the embedded vehicle models parse")
});

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Form {
    /// A convex side outline, extruded to `width` on both sides.
    Prism,
    /// A lying cylinder of `radius`, from its first point to its second.
    Barrel,
    /// A standing cylinder of `radius`, from its first point to its second.
    Column,
    /// An outline on the near side of the last solid.
    Side,
    /// An outline on the front of the last solid.
    Front,
    /// A line across the front of the last prism, at the height of its point.
    Edge,
    /// An edge that continues along the side.
    Band,
    /// Wheels of `radius` at the x of each point, `width` from the middle.
    Axle,
    /// The ground, up to the x of its point.
    Road,
    Rails,
    /// Clouds that rise from its point.
    Smoke,
}

#[derive(Debug, Clone)]
pub struct Element {
    pub form: Form,
    pub points: Vec<Point>,
    /// `width=`: the distance from the middle to each side.
    pub half_width: f64,
    /// `radius=`, or `round=` for the radius of an outline's corners.
    pub radius: f64,
    /// `panes=` and `slats=`: the columns and rows into which an outline of four corners is divided.
    pub column_count: u32,
    pub row_count: u32,
    /// `mirror`
    pub is_mirrored: bool,
    /// `open`
    pub is_open: bool,
    /// `+medium` or `+detailed`
    pub minimum_level: DetailLevel,
}

/// Returns the elements of the model called `name`. An unknown name gives none.
pub fn get_model(name: &str) -> &'static [Element] {
    MODELS.get(name).map_or(&[], Vec::as_slice)
}

/// Returns the models of `source` by name, or a message that quotes the first invalid line.
fn parse_models(source: &'static str) -> Result<Models, String> {
    let mut models = Models::new();
    let mut name = "";
    for line in (source.lines()).filter(|line| !line.is_empty() && !line.starts_with('#')) {
        if let Some(header) = line.strip_prefix('[') {
            name = header.trim_end_matches(']');
            continue;
        }
        let elements = match line.strip_prefix("use ") {
            Some(other_name) => models.get(other_name).cloned(),
            None => parse_element(line).map(|element| vec![element]),
        };
        let elements = elements.ok_or_else(|| format!("invalid line in {name:?}: {line:?}"))?;
        models.entry(name).or_default().extend(elements);
    }
    Ok(models)
}

fn parse_element(line: &str) -> Option<Element> {
    let (header, points) = line.split_once(": ")?;
    let points = points.split_whitespace().map(|point| {
        let (x, y) = point.split_once(',')?;
        Some(Point::new(x.parse().ok()?, y.parse().ok()?))
    });
    let mut words = header.split_whitespace();
    let mut element = Element {
        form: parse_form(words.next()?)?,
        points: points.collect::<Option<_>>()?,
        half_width: 0.0,
        radius: 0.0,
        column_count: 1,
        row_count: 1,
        is_mirrored: false,
        is_open: false,
        minimum_level: DetailLevel::Simple,
    };
    for option in words {
        match option.split_once('=').unwrap_or((option, "")) {
            ("width", value) => element.half_width = value.parse().ok()?,
            ("radius" | "round", value) => element.radius = value.parse().ok()?,
            ("panes", value) => element.column_count = value.parse().ok()?,
            ("slats", value) => element.row_count = value.parse().ok()?,
            ("mirror", "") => element.is_mirrored = true,
            ("open", "") => element.is_open = true,
            ("+medium", "") => element.minimum_level = DetailLevel::Medium,
            ("+detailed", "") => element.minimum_level = DetailLevel::Detailed,
            _ => return None,
        }
    }
    Some(element)
}

fn parse_form(word: &str) -> Option<Form> {
    Some(match word {
        "prism" => Form::Prism,
        "barrel" => Form::Barrel,
        "column" => Form::Column,
        "side" => Form::Side,
        "front" => Form::Front,
        "edge" => Form::Edge,
        "band" => Form::Band,
        "axle" => Form::Axle,
        "road" => Form::Road,
        "rails" => Form::Rails,
        "smoke" => Form::Smoke,
        _ => return None,
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_syntax_error_quotes_its_line() {
        let error = parse_models("[bus]\nprism height=3: 0,0 1,1").unwrap_err();
        assert!(error.contains("prism height=3"), "{error}");
    }

    #[test]
    fn a_model_includes_the_elements_of_one_that_it_uses() {
        let models = parse_models("[cab]\nprism: 0,0 9,9\n[truck]\nroad: 9,0\nuse cab").unwrap();
        let forms = Vec::from_iter(models["truck"].iter().map(|element| element.form));
        assert_eq!(forms, [Form::Road, Form::Prism]);
    }
}
