use std::path::{Path, PathBuf};
use std::process::{Command, Output};

use crayonberry_page::Page;

const CAT_PHOTO: &str = "../../../docs/images/cat-photo.jpg";

fn run_photo_command(input: &str, output_name: &str, seed: &str) -> (Output, PathBuf) {
    let output_path = Path::new(env!("CARGO_TARGET_TMPDIR")).join(output_name);
    let output = Command::new(env!("CARGO_BIN_EXE_crayonberry-generate"))
        .args(["photo", input, "--level", "medium", "--seed", seed])
        .arg("--output")
        .arg(&output_path)
        .output()
        .unwrap();
    (output, output_path)
}

fn generate_page(seed: &str) -> Page {
    let (output, path) = run_photo_command(CAT_PHOTO, &format!("cat-{seed}.json"), seed);
    assert!(output.status.success());
    serde_json::from_slice(&std::fs::read(path).unwrap()).unwrap()
}

#[test]
fn a_photo_becomes_a_page_with_regions_to_color() {
    assert!(generate_page("0").regions.len() > 10);
}

#[test]
fn another_seed_gives_another_drawn_scene() {
    assert_ne!(generate_page("2").line_art, generate_page("3").line_art);
}

#[test]
fn a_file_that_is_no_image_fails_with_one_line() {
    let (output, _) = run_photo_command("Cargo.toml", "unused.png", "0");
    assert!(!output.status.success());
    assert_eq!(
        String::from_utf8_lossy(&output.stderr),
        "error: cannot read Cargo.toml: the file is not an image; use JPEG, PNG or WebP\n"
    );
}
