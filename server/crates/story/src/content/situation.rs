//! Situations: topics for real-life concerns, in families that share three plots.

use toml::{Table, Value};

use super::{Topic, create_error, list_files, load_file};
use crate::StoryError;

const DIRECTORY: &str = "situations/";
/// The table of a family's file whose fields every situation of the family inherits.
const DEFAULT_ID: &str = "default";

/// Returns each situation with its id. The plots of a family have its file name as their `topic`.
pub fn load_situations() -> Result<Vec<(String, Topic)>, StoryError> {
    let mut situations = Vec::new();
    for path in list_files(DIRECTORY) {
        let family = path.trim_start_matches(DIRECTORY).trim_end_matches(".toml");
        let mut tables: Table = load_file(&path)?;
        let default_fields = (tables.remove(DEFAULT_ID))
            .ok_or_else(|| create_error(&path, format!("missing table `{DEFAULT_ID}`")))?;
        for (id, fields) in tables {
            let mut topic: Topic = merge_values(default_fields.clone(), fields)
                .try_into()
                .map_err(|error| create_error(&path, format!("situation `{id}`: {error}")))?;
            topic.plots = family.to_owned();
            topic.is_situation = true;
            situations.push((id, topic));
        }
    }
    Ok(situations)
}

/// Merges two tables recursively. Any other `value` replaces `default_value`.
fn merge_values(default_value: Value, value: Value) -> Value {
    match (default_value, value) {
        (Value::Table(mut merged), Value::Table(fields)) => {
            for (key, field) in fields {
                let field = match merged.remove(&key) {
                    Some(default_field) => merge_values(default_field, field),
                    None => field,
                };
                merged.insert(key, field);
            }
            Value::Table(merged)
        }
        (_, value) => value,
    }
}
