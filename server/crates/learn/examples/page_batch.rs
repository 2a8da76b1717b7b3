//! Writes learning pages as PNG files for review.
//!
//! `cargo run -p crayonberry-learn --example page_batch -- OUTPUT_DIRECTORY FIRST_SEED COUNT [CATEGORY] [AGE]`

use std::path::PathBuf;
use std::{env, fs};

use anyhow::bail;
use crayonberry_learn::draw_learn_page;
use crayonberry_types::{LearnCategory, LearnOptions};
use strum::VariantArray;

/// One age for each detail level.
const AGES: [u8; 3] = [3, 6, 9];
const IMAGE_WIDTH_PX: u32 = 1000;

fn main() -> anyhow::Result<()> {
    let arguments: Vec<String> = env::args().skip(1).collect();
    let [output_directory, first_seed, count, filters @ ..] = &arguments[..] else {
        bail!("expected OUTPUT_DIRECTORY FIRST_SEED COUNT [CATEGORY] [AGE]");
    };
    let output_directory = PathBuf::from(output_directory);
    let categories = match filters.first() {
        Some(category) => vec![category.parse()?],
        None => LearnCategory::VARIANTS.to_vec(),
    };
    let ages = match filters.get(1) {
        Some(age) => vec![age.parse()?],
        None => AGES.to_vec(),
    };
    fs::create_dir_all(&output_directory)?;

    let combinations = ages
        .iter()
        .flat_map(|&age| categories.iter().map(move |&category| (category, age)));
    for (seed, (category, age)) in (first_seed.parse::<u64>()?..)
        .zip(combinations.cycle())
        .take(count.parse()?)
    {
        let options = LearnOptions {
            category,
            letter: None,
            number: None,
        };
        let page = draw_learn_page(&options, age, seed)?.drawing.to_page();
        let name = format!("{seed}-{category}-age-{age}");
        fs::write(
            output_directory.join(format!("{name}.png")),
            page.render_png(IMAGE_WIDTH_PX)?,
        )?;
    }
    Ok(())
}
