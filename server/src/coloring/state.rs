use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{ApiError, ApiResult};

const STATE_VERSION: u32 = 1;
/// In page units; a page's shorter side has 1000.
const MAX_STROKE_WIDTH: f64 = 1000.0;
/// A stroke may leave the page while the canvas is zoomed out.
const MAX_COORDINATE: f64 = 100_000.0;

/// The operations that color one page, in the order in which they are painted.
#[derive(Serialize, Deserialize, ToSchema)]
pub struct ColoringState {
    #[schema(minimum = 1, maximum = 1)]
    version: u32,
    operations: Vec<ColoringOperation>,
}

/// Colors are `#RRGGBB`. Widths and points (`[x, y, x, y, ...]`) are in page units. A region is an
/// index into the page's regions.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "camelCase")]
enum ColoringOperation {
    Fill {
        region: u32,
        color: String,
    },
    #[serde(rename_all = "camelCase")]
    Brush {
        color: String,
        width: f64,
        points: Vec<f64>,
        #[serde(skip_serializing_if = "Option::is_none")]
        #[schema(nullable = false)]
        clip_region: Option<u32>,
    },
    Erase {
        width: f64,
        points: Vec<f64>,
    },
}

impl ColoringState {
    pub fn validate(&self) -> ApiResult<()> {
        if self.version != STATE_VERSION {
            return Err(ApiError::invalid_field(
                "state",
                format!("version must be {STATE_VERSION}."),
            ));
        }
        for (index, operation) in self.operations.iter().enumerate() {
            operation.validate().map_err(|message| {
                ApiError::invalid_field("state", format!("operations[{index}].{message}"))
            })?;
        }
        Ok(())
    }
}

impl ColoringOperation {
    fn validate(&self) -> Result<(), String> {
        match self {
            Self::Fill { color, .. } => validate_color(color),
            Self::Brush {
                color,
                width,
                points,
                ..
            } => validate_color(color).and(validate_stroke(*width, points)),
            Self::Erase { width, points } => validate_stroke(*width, points),
        }
    }
}

fn validate_color(color: &str) -> Result<(), String> {
    match color.strip_prefix('#') {
        Some(digits)
            if digits.len() == 6 && digits.bytes().all(|digit| digit.is_ascii_hexdigit()) =>
        {
            Ok(())
        }
        _ => Err("color must have the form #RRGGBB.".into()),
    }
}

fn validate_stroke(width: f64, points: &[f64]) -> Result<(), String> {
    if width <= 0.0 || width > MAX_STROKE_WIDTH {
        return Err(format!(
            "width must be above 0 and at most {MAX_STROKE_WIDTH}."
        ));
    }
    if points.is_empty() || !points.len().is_multiple_of(2) {
        return Err("points must hold one or more x, y pairs.".into());
    }
    if points
        .iter()
        .any(|coordinate| coordinate.abs() > MAX_COORDINATE)
    {
        return Err(format!(
            "points must be within {MAX_COORDINATE} of the origin."
        ));
    }
    Ok(())
}
