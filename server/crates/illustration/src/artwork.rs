//! Parses and validates one artwork file: an SVG document of `<path>` elements with `data-*` tags.

use crayonberry_page::Fill;
use crayonberry_types::DetailLevel;
use kurbo::{BezPath, Rect, Shape as _};
use roxmltree::{Document, Node};
use serde::{Deserialize, de::DeserializeOwned};
use serde_json::Value;

use crate::level::is_at_least;
use crate::sprite::{Element, Sprite};
use crate::tags::Tags;

/// The height of a standing child in artwork units.
pub(crate) const CHILD_HEIGHT: f64 = 400.0;
/// The default of the `min-size` tag.
pub(crate) const DEFAULT_MIN_SIZE: f64 = 90.0;
/// The widest line, in artwork units, that does not blot artwork drawn in those units.
pub(crate) const MAX_LINE_WIDTH: f64 = 6.5;
/// Large artwork has large parts, and tolerates lines of this fraction of its longest side.
const MAX_LINE_WIDTH_FRACTION: f64 = 0.014;
/// The line width, in page units, at which an asset of its minimum size is legible.
const LINE_WIDTH_AT_MIN_SIZE: f64 = 2.6;

#[derive(Debug, thiserror::Error)]
pub(crate) enum ArtworkError {
    #[error("invalid XML: {0}")]
    Xml(#[from] roxmltree::Error),
    #[error("invalid data attribute: {0}")]
    Tag(#[from] serde_json::Error),
    #[error("invalid path data: {0}")]
    PathData(#[from] kurbo::SvgParseError),
    #[error("unsupported {0}")]
    Unsupported(String),
    #[error("the file has no path, or a path without data")]
    Empty,
}

#[derive(Debug, Default, Deserialize)]
#[serde(default, rename_all = "kebab-case", deny_unknown_fields)]
pub(crate) struct PathTags {
    pub layer: String,
    level: Option<DetailLevel>,
    max_level: Option<DetailLevel>,
    weight: Option<f64>,
    pub pattern: Option<String>,
    pattern_level: Option<DetailLevel>,
}

#[derive(Debug)]
pub(crate) struct ArtworkPath {
    pub path: BezPath,
    fill: Fill,
    is_stroked: bool,
    pub tags: PathTags,
}

#[derive(Debug)]
pub(crate) struct Artwork {
    pub tags: Tags,
    pub paths: Vec<ArtworkPath>,
    pub bounds: Rect,
}

impl Artwork {
    pub fn parse(source: &str) -> Result<Self, ArtworkError> {
        let document = Document::parse(source)?;
        let root = document.root_element();
        let paths = root
            .children()
            .filter(Node::is_element)
            .map(parse_path)
            .collect::<Result<Vec<_>, _>>()?;
        let bounds = paths
            .iter()
            .map(|path| path.path.bounding_box())
            .reduce(|first, second| first.union(second))
            .ok_or(ArtworkError::Empty)?;
        Ok(Self {
            tags: parse_tags(root)?,
            paths,
            bounds,
        })
    }

    pub fn has_layer(&self, layer: &str) -> bool {
        self.paths.iter().any(|path| path.tags.layer == layer)
    }

    /// Draws every layer, in the file's coordinates.
    pub fn draw(&'static self, level: DetailLevel) -> Sprite {
        self.draw_paths(level, &self.paths)
    }

    /// Draws one layer, in the file's coordinates. Paths without a layer tag are in layer `""`.
    pub fn draw_layer(&'static self, layer: &str, level: DetailLevel) -> Sprite {
        self.draw_paths(
            level,
            self.paths.iter().filter(|path| path.tags.layer == layer),
        )
    }

    /// Draws each run of consecutive paths in one layer, and pairs it with the name of that layer.
    pub fn draw_layers(
        &'static self,
        level: DetailLevel,
    ) -> impl Iterator<Item = (&'static str, Sprite)> {
        self.paths
            .chunk_by(|first, second| first.tags.layer == second.tags.layer)
            .map(move |paths| (paths[0].tags.layer.as_str(), self.draw_paths(level, paths)))
    }

    fn draw_paths(
        &self,
        level: DetailLevel,
        paths: impl IntoIterator<Item = &'static ArtworkPath>,
    ) -> Sprite {
        let max_line_width = match self.tags.size {
            Some(_) => {
                let min_size = self.tags.min_size.unwrap_or(DEFAULT_MIN_SIZE);
                self.bounds.size().max_side() * LINE_WIDTH_AT_MIN_SIZE / min_size
            }
            None => MAX_LINE_WIDTH.max(self.bounds.size().max_side() * MAX_LINE_WIDTH_FRACTION),
        };
        paths
            .into_iter()
            .filter(|path| path.is_visible(level))
            .map(|path| path.to_element(level, max_line_width))
            .collect()
    }
}

impl ArtworkPath {
    fn is_visible(&self, level: DetailLevel) -> bool {
        self.tags
            .level
            .is_none_or(|minimum| is_at_least(level, minimum))
            && self
                .tags
                .max_level
                .is_none_or(|maximum| is_at_least(maximum, level))
    }

    fn to_element(&'static self, level: DetailLevel, max_line_width: f64) -> Element {
        let pattern_level = self.tags.pattern_level.unwrap_or(DetailLevel::Detailed);
        Element {
            path: self.path.clone(),
            fill: self.fill,
            weight: if self.is_stroked {
                self.tags.weight.unwrap_or(1.0)
            } else {
                0.0
            },
            max_line_width,
            pattern_id: self
                .tags
                .pattern
                .as_deref()
                .filter(|_| is_at_least(level, pattern_level)),
        }
    }
}

fn parse_path(node: Node) -> Result<ArtworkPath, ArtworkError> {
    if !node.has_tag_name("path") {
        return Err(ArtworkError::Unsupported(format!(
            "element <{}>",
            node.tag_name().name()
        )));
    }
    if node.has_attribute("transform") {
        return Err(ArtworkError::Unsupported("attribute transform".into()));
    }
    let fill = match node.attribute("fill") {
        None | Some("#fff") => Fill::White,
        Some("#000") => Fill::Black,
        Some("none") => Fill::None,
        Some(color) => return Err(ArtworkError::Unsupported(format!("fill {color:?}"))),
    };
    let path = BezPath::from_svg(node.attribute("d").unwrap_or_default())?;
    if path.is_empty() {
        return Err(ArtworkError::Empty);
    }
    Ok(ArtworkPath {
        path,
        fill,
        is_stroked: node.attribute("stroke") != Some("none"),
        tags: parse_tags(node)?,
    })
}

/// Reads the `data-*` attributes of `node`. A value is JSON when it parses as such, else a string.
fn parse_tags<T: DeserializeOwned>(node: Node) -> Result<T, serde_json::Error> {
    let fields = node.attributes().filter_map(|attribute| {
        let name = attribute.name().strip_prefix("data-")?;
        let value = serde_json::from_str(attribute.value())
            .unwrap_or_else(|_| Value::from(attribute.value()));
        Some((name.to_owned(), value))
    });
    serde_json::from_value(Value::Object(fields.collect()))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_error_message(source: &str) -> String {
        Artwork::parse(source).unwrap_err().to_string()
    }

    #[test]
    fn rejects_an_unknown_tag() {
        let message = get_error_message(r#"<svg data-habitta="air"><path d="M0 0H9"/></svg>"#);
        assert!(message.contains("habitta"), "{message}");
    }

    #[test]
    fn rejects_elements_other_than_paths() {
        assert_eq!(
            get_error_message(r#"<svg><circle r="4"/></svg>"#),
            "unsupported element <circle>"
        );
    }

    #[test]
    fn rejects_a_colored_fill() {
        assert_eq!(
            get_error_message(r#"<svg><path d="M0 0H9" fill="red"/></svg>"#),
            r#"unsupported fill "red""#
        );
    }

    #[test]
    fn draws_a_path_only_from_its_level_up() {
        let source = r#"<svg><path d="M0 0H9"/><path d="M0 5H9" data-level="medium"/></svg>"#;
        let artwork: &Artwork = Box::leak(Box::new(Artwork::parse(source).unwrap()));
        assert_eq!(artwork.draw(DetailLevel::Simple).elements().len(), 1);
        assert_eq!(artwork.draw(DetailLevel::Detailed).elements().len(), 2);
    }
}
