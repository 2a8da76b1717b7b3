//! Runs the generators from the command line, with no database.

mod commands;

use std::process::ExitCode;

use clap::Parser;

#[derive(Parser)]
#[command(version, about = "Generates Crayonberry pages and stories")]
enum Command {
    /// Turns a photo into a coloring page.
    Photo(commands::photo::Arguments),
    /// Writes three storybooks for a prompt or a theme, and prints them as JSON.
    Story(commands::story::Arguments),
    /// Prints the story themes as JSON.
    ListThemes,
    /// Draws a learning page.
    Learn(commands::learn::Arguments),
}

fn main() -> ExitCode {
    let result = match Command::parse() {
        Command::Photo(arguments) => commands::photo::run(arguments),
        Command::Story(arguments) => commands::story::run(arguments),
        Command::ListThemes => commands::story::run_list_themes(),
        Command::Learn(arguments) => commands::learn::run(arguments),
    };
    match result {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}
