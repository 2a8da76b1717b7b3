use std::{fs, path::Path};

use anyhow::{Context, bail};
use crayonberry_page::Page;

/// Writes `page` in the format that the extension of `path` names. A PNG is an A4 sheet at 200 dpi.
pub fn write_page(page: &Page, path: &Path) -> anyhow::Result<()> {
    let extension = path.extension().unwrap_or_default().to_string_lossy();
    let bytes = match extension.to_lowercase().as_str() {
        "png" => page.render_a4_png()?,
        "svg" => page.to_svg().into_bytes(),
        "json" => serde_json::to_vec(page)?,
        _ => bail!("output {} must end in .png, .svg or .json", path.display()),
    };
    fs::write(path, bytes).with_context(|| format!("cannot write {}", path.display()))
}
