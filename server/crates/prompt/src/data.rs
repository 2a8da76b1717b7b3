//! The embedded data files. A malformed file is a programming error, which the tests detect.

use rust_embed::Embed;
use serde::de::DeserializeOwned;

#[derive(Embed)]
#[folder = "data"]
struct DataFiles;

pub fn read_text(path: &str) -> String {
    let file = DataFiles::get(path).unwrap_or_else(|| panic!("data file {path} is missing"));
    String::from_utf8_lossy(&file.data).into_owned()
}

pub fn read_toml<T: DeserializeOwned>(path: &str) -> T {
    toml::from_str(&read_text(path))
        .unwrap_or_else(|error| panic!("data file {path} is invalid: {error}"))
}

/// Reads every file of `directory`, in the order of their names.
pub fn read_toml_directory<T: DeserializeOwned>(directory: &str) -> Vec<T> {
    let mut paths: Vec<_> = DataFiles::iter()
        .filter(|path| path.starts_with(directory))
        .collect();
    paths.sort();
    paths.iter().map(|path| read_toml(path)).collect()
}
