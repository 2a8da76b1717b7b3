use std::ops::RangeInclusive;

use crate::{ApiError, ApiResult};

/// Trims `text`, replaces its control characters with spaces, and checks its length in code points.
pub fn normalize_text(
    field: &'static str,
    text: &str,
    length_range: RangeInclusive<usize>,
) -> ApiResult<String> {
    let text = text.replace(char::is_control, " ").trim().to_owned();
    if length_range.contains(&text.chars().count()) {
        return Ok(text);
    }
    let message = match length_range.into_inner() {
        (0, max) => format!("Use at most {max} characters."),
        (min, max) => format!("Use {min} to {max} characters."),
    };
    Err(ApiError::invalid_field(field, message))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn counts_code_points_after_trimming() {
        assert_eq!(normalize_text("name", "  🦊🦊 ", 1..=2).unwrap(), "🦊🦊");
        assert!(normalize_text("name", "🦊🦊🦊", 1..=2).is_err());
    }

    #[test]
    fn replaces_control_characters() {
        assert_eq!(normalize_text("name", "a\nb\0", 1..=3).unwrap(), "a b");
    }
}
