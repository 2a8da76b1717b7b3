use std::{
    fs::File,
    io::Read,
    path::{Path, PathBuf},
};

use anyhow::{Context, anyhow};
use crayonberry_generate::generate_photo_page;
use crayonberry_photo::{MAXIMUM_FILE_BYTES, Photo, PhotoError, analyze_photo, decode_photo};
use crayonberry_types::{DetailLevel, PhotoBackground, PhotoOptions, PhotoSubject};

use super::output::write_page;

#[derive(clap::Args)]
pub struct Arguments {
    /// A JPEG, PNG or WebP file.
    input: PathBuf,
    /// simple, medium or detailed.
    #[arg(long)]
    level: DetailLevel,
    /// A .png, .svg or .json file.
    #[arg(long)]
    output: PathBuf,
    /// auto, person, pet, toy, drawing or scene.
    #[arg(long, default_value = "auto")]
    subject: PhotoSubject,
    #[arg(long, default_value = "auto")]
    background: Background,
    #[arg(long, default_value_t = 0)]
    seed: u64,
}

#[derive(Clone, Copy, clap::ValueEnum)]
enum Background {
    /// A drawn scene or a decorated border, selected by the seed.
    Auto,
    /// The plain frame.
    None,
    /// The photo's own background.
    Original,
}

pub fn run(arguments: Arguments) -> anyhow::Result<()> {
    let photo = read_photo(&arguments.input)
        .with_context(|| format!("cannot read {}", arguments.input.display()))?;
    let background = match arguments.background {
        Background::Auto => PhotoBackground::Auto,
        Background::None => PhotoBackground::None,
        Background::Original => PhotoBackground::Original,
    };
    let options = PhotoOptions {
        subject: arguments.subject,
        background,
        ..PhotoOptions::default()
    };
    let analysis = analyze_photo(&photo, options.subject);
    let page = generate_photo_page(&analysis, arguments.level, &options, arguments.seed);
    write_page(&page, &arguments.output)
}

fn read_photo(path: &Path) -> anyhow::Result<Photo> {
    let mut file = File::open(path)?;
    let byte_count = usize::try_from(file.metadata()?.len())?;
    if byte_count > MAXIMUM_FILE_BYTES {
        return Err(anyhow!(PhotoError::FileTooLarge { byte_count }));
    }
    let mut bytes = Vec::new();
    file.read_to_end(&mut bytes)?;
    Ok(decode_photo(&bytes)?)
}
