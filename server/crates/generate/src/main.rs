//! Runs the generators from the command line, with no database.

mod commands;

use std::process::ExitCode;

use clap::Parser;

#[derive(Parser)]
#[command(version, about = "Generates Crayonberry pages and stories")]
enum Command {
    /// Turns a photo into a coloring page.
    Photo(commands::photo::Arguments),
}

fn main() -> ExitCode {
    let result = match Command::parse() {
        Command::Photo(arguments) => commands::photo::run(arguments),
    };
    match result {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}
