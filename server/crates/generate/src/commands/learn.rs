use std::path::PathBuf;

use crayonberry_generate::generate_learn_page;
use crayonberry_types::{LearnCategory, LearnOptions};

use super::output::write_page;

#[derive(clap::Args)]
pub struct Arguments {
    /// letters, numbers, foods or find-and-seek.
    #[arg(long)]
    category: LearnCategory,
    /// The child's age in years.
    #[arg(long, value_parser = clap::value_parser!(u8).range(2..=12))]
    age: u8,
    /// A .png, .svg or .json file.
    #[arg(long)]
    output: PathBuf,
    /// A to Z, for the letters category. The seed selects one by default.
    #[arg(long)]
    letter: Option<char>,
    /// 1 to 20, for the numbers category. The seed selects one by default.
    #[arg(long)]
    number: Option<u8>,
    #[arg(long, default_value_t = 0)]
    seed: u64,
}

pub fn run(arguments: Arguments) -> anyhow::Result<()> {
    let options = LearnOptions {
        category: arguments.category,
        letter: arguments.letter,
        number: arguments.number,
    };
    let page = generate_learn_page(&options, arguments.age, arguments.seed)?;
    write_page(&page, &arguments.output)
}
