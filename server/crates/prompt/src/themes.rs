use std::sync::LazyLock;

use crayonberry_types::Theme;
use serde::Deserialize;

use crate::data;

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct ThemeFile {
    themes: Vec<Theme>,
}

static THEME_FILE: LazyLock<ThemeFile> = LazyLock::new(|| data::read_toml("themes.toml"));

/// The ready-made themes, in the order of the app's grid.
pub fn list_themes() -> &'static [Theme] {
    &THEME_FILE.themes
}
