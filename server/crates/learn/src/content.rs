//! The embedded data files.

use std::collections::HashMap;
use std::sync::LazyLock;

use crayonberry_types::Outfit;
use kurbo::BezPath;
use serde::de::{DeserializeOwned, Error};
use serde::{Deserialize, Deserializer};

pub static GLYPHS: LazyLock<HashMap<char, Glyph>> =
    LazyLock::new(|| parse_data(include_str!("../data/glyphs.toml")));
pub static PEN_STROKES: LazyLock<HashMap<char, SvgPath>> =
    LazyLock::new(|| parse_data(include_str!("../data/handwriting.toml")));
pub static LETTERS: LazyLock<LetterContent> =
    LazyLock::new(|| parse_data(include_str!("../data/letters.toml")));
pub static NUMBERS: LazyLock<NumberContent> =
    LazyLock::new(|| parse_data(include_str!("../data/numbers.toml")));
pub static FOODS: LazyLock<Themes<FoodTheme>> =
    LazyLock::new(|| parse_data(include_str!("../data/foods.toml")));
pub static SEARCHES: LazyLock<Themes<SearchTheme>> =
    LazyLock::new(|| parse_data(include_str!("../data/find-and-seek.toml")));

fn parse_data<T: DeserializeOwned>(text: &str) -> T {
    toml::from_str(text).expect("the tests of this module parse every embedded data file")
}

pub struct SvgPath(pub BezPath);

impl<'de> Deserialize<'de> for SvgPath {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let path_data = String::deserialize(deserializer)?;
        BezPath::from_svg(&path_data)
            .map(Self)
            .map_err(D::Error::custom)
    }
}

#[derive(Deserialize)]
pub struct Glyph {
    pub advance: f64,
    pub path: SvgPath,
}

#[derive(Deserialize)]
pub struct LetterContent {
    pub words: Vec<Word>,
    pub blocked_words: Vec<String>,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Word {
    pub name: String,
    pub picture: Picture,
    #[serde(default)]
    pub backgrounds: Vec<String>,
}

#[derive(Deserialize)]
#[serde(rename_all = "lowercase")]
pub enum Picture {
    Asset(String),
    /// A child in this outfit.
    Outfit(Outfit),
}

#[derive(Deserialize)]
pub struct NumberContent {
    pub number_names: [String; 20],
    pub subjects: Vec<CountingSubject>,
}

#[derive(Deserialize)]
pub struct CountingSubject {
    pub singular: String,
    pub plural: String,
    pub asset: String,
    pub backgrounds: Vec<String>,
}

#[derive(Deserialize)]
pub struct Themes<T> {
    pub themes: Vec<T>,
}

#[derive(Deserialize)]
pub struct FoodTheme {
    pub title: String,
    pub layout: FoodLayout,
    pub foods: Vec<Food>,
}

#[derive(Deserialize, Clone, Copy)]
#[serde(rename_all = "lowercase")]
pub enum FoodLayout {
    Market,
    Plate,
}

#[derive(Deserialize)]
pub struct Food {
    pub name: String,
    pub asset: String,
    /// Round enough for a pile of three at a market.
    #[serde(default)]
    pub is_stackable: bool,
}

#[derive(Deserialize)]
pub struct SearchTheme {
    pub title: String,
    pub background: String,
    pub outfit: Outfit,
    pub landmarks: Vec<String>,
    pub covers: Vec<String>,
    pub large_scenery: Vec<String>,
    pub small_scenery: Vec<String>,
    pub targets: Vec<String>,
}

/// Lists the words that start with `letter`, in either case.
pub fn list_words(letter: char) -> Vec<&'static Word> {
    let is_letter = |first: char| first.eq_ignore_ascii_case(&letter);
    LETTERS
        .words
        .iter()
        .filter(|word| word.name.starts_with(is_letter))
        .collect()
}

#[cfg(test)]
mod tests {
    use crayonberry_illustration::{has_asset, has_background};

    use super::*;

    fn list_foods() -> impl Iterator<Item = &'static Food> {
        FOODS.themes.iter().flat_map(|theme| &theme.foods)
    }

    #[test]
    fn every_asset_exists() {
        let word_assets = LETTERS.words.iter().filter_map(|word| match &word.picture {
            Picture::Asset(id) => Some(id),
            Picture::Outfit(_) => None,
        });
        let search_assets = SEARCHES.themes.iter().flat_map(|theme| {
            [
                &theme.landmarks,
                &theme.covers,
                &theme.large_scenery,
                &theme.small_scenery,
                &theme.targets,
            ]
        });
        let missing_ids: Vec<&String> = word_assets
            .chain(NUMBERS.subjects.iter().map(|subject| &subject.asset))
            .chain(list_foods().map(|food| &food.asset))
            .chain(search_assets.flatten())
            .filter(|id| !has_asset(id))
            .collect();
        assert!(missing_ids.is_empty(), "{missing_ids:?}");
    }

    #[test]
    fn every_background_exists() {
        let missing_ids: Vec<&String> = (LETTERS.words.iter().flat_map(|word| &word.backgrounds))
            .chain(
                NUMBERS
                    .subjects
                    .iter()
                    .flat_map(|subject| &subject.backgrounds),
            )
            .chain(SEARCHES.themes.iter().map(|theme| &theme.background))
            .filter(|id| !has_background(id))
            .collect();
        assert!(missing_ids.is_empty(), "{missing_ids:?}");
    }

    #[test]
    fn every_character_of_a_traced_word_has_a_glyph_and_pen_strokes() {
        let names = (LETTERS.words.iter().map(|word| &word.name))
            .chain(&NUMBERS.number_names)
            .chain(list_foods().map(|food| &food.name));
        let characters = names
            .flat_map(|name| name.chars())
            .chain('A'..='Z')
            .chain('0'..='9');
        for character in characters.filter(|&character| character != ' ') {
            assert!(GLYPHS.contains_key(&character), "{character}");
            assert!(PEN_STROKES.contains_key(&character), "{character}");
        }
    }

    #[test]
    fn every_letter_has_at_least_three_words() {
        for letter in 'A'..='Z' {
            assert!(list_words(letter).len() >= 3, "{letter}");
        }
    }

    #[test]
    fn every_theme_fills_the_most_detailed_page() {
        for theme in &FOODS.themes {
            let min_food_count = match theme.layout {
                FoodLayout::Market => 9,
                FoodLayout::Plate => 7,
            };
            assert!(theme.foods.len() >= min_food_count, "{}", theme.title);
        }
        for theme in &SEARCHES.themes {
            assert!(theme.targets.len() >= 9, "{}", theme.title);
        }
    }
}
