//! The embedded data files, parsed once.
//!
//! The files are part of the binary and a test loads them all, so an invalid file is a programming
//! error: it panics with the file's name.

use std::collections::BTreeMap;
use std::fmt::Display;
use std::sync::LazyLock;

use rust_embed::Embed;
use serde::de::DeserializeOwned;

use crate::artwork::Artwork;

#[derive(Embed)]
#[folder = "assets"]
struct Files;

/// Files by id, which is the file name without its extension.
pub(crate) type Collection<T> = LazyLock<BTreeMap<String, T>>;

pub(crate) static PROPS: Collection<Artwork> = LazyLock::new(|| load_artwork("props"));
pub(crate) static SET_PIECES: Collection<Artwork> = LazyLock::new(|| load_artwork("set-pieces"));
pub(crate) static SCENERY: Collection<Artwork> = LazyLock::new(|| load_artwork("scenery"));
pub(crate) static BACKDROPS: Collection<Artwork> = LazyLock::new(|| load_artwork("backdrops"));
pub(crate) static PATTERNS: Collection<Artwork> = LazyLock::new(|| load_artwork("patterns"));
pub(crate) static CREATURES: Collection<Artwork> = LazyLock::new(|| load_artwork("creatures"));
/// The ids of rig parts include their subdirectory, as in `hair/afro`.
pub(crate) static RIG_PARTS: Collection<Artwork> = LazyLock::new(|| load_artwork("rig"));

/// Finds a set piece, a piece of scenery or a prop.
pub(crate) fn find_static_asset(id: &str) -> Option<&'static Artwork> {
    SET_PIECES
        .get(id)
        .or_else(|| SCENERY.get(id))
        .or_else(|| PROPS.get(id))
}

fn load_artwork(directory: &str) -> BTreeMap<String, Artwork> {
    load_directory(directory, ".svg", Artwork::parse)
}

pub(crate) fn load_toml_directory<T: DeserializeOwned>(directory: &str) -> BTreeMap<String, T> {
    load_directory(directory, ".toml", |source| toml::from_str(source))
}

pub(crate) fn load_toml_file<T: DeserializeOwned>(file_name: &str) -> T {
    load_file(file_name, |source| toml::from_str(source))
}

fn load_directory<T, E: Display>(
    directory: &str,
    extension: &str,
    parse: impl Fn(&str) -> Result<T, E>,
) -> BTreeMap<String, T> {
    let prefix = format!("{directory}/");
    Files::iter()
        .filter_map(|file_name| {
            let id = file_name.strip_prefix(&prefix)?.strip_suffix(extension)?;
            Some((id.to_owned(), load_file(&file_name, &parse)))
        })
        .collect()
}

fn load_file<T, E: Display>(file_name: &str, parse: impl Fn(&str) -> Result<T, E>) -> T {
    let file = Files::get(file_name).unwrap_or_else(|| panic!("assets/{file_name} is missing"));
    parse(&String::from_utf8_lossy(&file.data))
        .unwrap_or_else(|error| panic!("assets/{file_name}: {error}"))
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::background::{BACKGROUNDS, WEATHER};

    #[test]
    fn every_pattern_that_artwork_names_exists() {
        for collection in [
            &PROPS,
            &SET_PIECES,
            &SCENERY,
            &BACKDROPS,
            &CREATURES,
            &RIG_PARTS,
        ] {
            for (id, artwork) in collection.iter() {
                for pattern_id in artwork
                    .paths
                    .iter()
                    .filter_map(|path| path.tags.pattern.as_ref())
                {
                    assert!(PATTERNS.contains_key(pattern_id), "{id} names {pattern_id}");
                }
            }
        }
    }

    #[test]
    fn every_backdrop_that_a_background_names_exists() {
        let rules = BACKGROUNDS
            .values()
            .flat_map(|background| &background.backdrops);
        for id in rules.flat_map(|rule| &rule.ids) {
            assert!(BACKDROPS.contains_key(id), "{id}");
        }
    }

    #[test]
    fn every_decoration_that_a_background_names_exists() {
        let rules = BACKGROUNDS
            .values()
            .flat_map(|background| &background.decorations)
            .chain(&WEATHER.decorations);
        for id in rules.flat_map(|rule| &rule.ids) {
            assert!(find_static_asset(id).is_some(), "{id}");
        }
    }

    #[test]
    fn no_two_assets_share_an_id() {
        let mut ids: Vec<&String> = [&PROPS, &SET_PIECES, &SCENERY, &CREATURES]
            .into_iter()
            .flat_map(|collection| collection.keys())
            .collect();
        ids.sort();
        for pair in ids.windows(2) {
            assert_ne!(pair[0], pair[1]);
        }
    }
}
