//! Draws many photos, for reviewing a change on a contact sheet.

use std::{fs, path::PathBuf};

use clap::Parser;
use crayonberry_photo::{analyze_photo, decode_photo, draw_photo};
use crayonberry_types::{DetailLevel, PhotoBackground, PhotoOptions, PhotoSubject};

/// Writes OUTPUT_DIRECTORY/NAME.LEVEL.png for each input, and prints what was detected.
#[derive(Parser)]
struct Arguments {
    /// Photos, or directories of photos.
    #[arg(required = true)]
    inputs: Vec<PathBuf>,
    #[arg(short, long)]
    output_directory: PathBuf,
    #[arg(long, value_delimiter = ',', default_value = "medium")]
    levels: Vec<DetailLevel>,
    #[arg(long, default_value = "auto")]
    subject: PhotoSubject,
    /// Draws a decorated border in place of the plain frame.
    #[arg(long)]
    border: bool,
    /// Draws the photo's own background.
    #[arg(long, conflicts_with = "border")]
    original: bool,
    #[arg(long)]
    glasses: bool,
    /// The seed of the first photo; each further photo takes the next.
    #[arg(long, default_value_t = 0)]
    seed: u64,
    #[arg(long, default_value_t = 700)]
    width: u32,
    /// Writes A4 sheets at 200 dpi, as they print.
    #[arg(long, conflicts_with = "width")]
    a4: bool,
}

fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    let background = match (arguments.border, arguments.original) {
        (true, _) => PhotoBackground::Auto,
        (_, true) => PhotoBackground::Original,
        _ => PhotoBackground::None,
    };
    let options = PhotoOptions {
        background,
        has_glasses: arguments.glasses,
        ..PhotoOptions::default()
    };
    fs::create_dir_all(&arguments.output_directory)?;
    for (path, seed) in list_files(&arguments.inputs)?.iter().zip(arguments.seed..) {
        let name = path.file_stem().unwrap_or_default().to_string_lossy();
        let photo = match decode_photo(&fs::read(path)?) {
            Ok(photo) => photo,
            Err(error) => {
                eprintln!("{name}: {error}");
                continue;
            }
        };
        let analysis = analyze_photo(&photo, arguments.subject);
        println!("{name}: {} {:?}", analysis.subject, analysis.warnings);
        for &level in &arguments.levels {
            let drawing = draw_photo(&analysis, level, &options, seed);
            let output_path = arguments
                .output_directory
                .join(format!("{name}.{level}.png"));
            match arguments.a4 {
                true => fs::write(output_path, drawing.to_page().render_a4_png()?)?,
                false => drawing
                    .render_grayscale(arguments.width)
                    .save(output_path)?,
            }
        }
    }
    Ok(())
}

fn list_files(inputs: &[PathBuf]) -> std::io::Result<Vec<PathBuf>> {
    let mut paths = Vec::new();
    for input in inputs {
        if input.is_dir() {
            for entry in fs::read_dir(input)? {
                paths.push(entry?.path());
            }
        } else {
            paths.push(input.clone());
        }
    }
    paths.sort();
    Ok(paths)
}
