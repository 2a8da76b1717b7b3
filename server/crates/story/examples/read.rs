//! Prints books for proofreading. Each line of standard input is `AGE HERO_INDEX PROMPT`.

#[allow(dead_code, reason = "the example needs only part of the shared module")]
#[path = "../tests/books/corpus.rs"]
mod corpus;

use std::{error::Error, io::stdin};

use crayonberry_prompt::parse_prompt;
use crayonberry_story::write_drafts;

fn main() -> Result<(), Box<dyn Error>> {
    for (line, seed) in stdin().lines().zip(0..) {
        let line = line?;
        let [age, hero_index, prompt] = line.splitn(3, ' ').collect::<Vec<_>>()[..] else {
            return Err(format!("expected `AGE HERO_INDEX PROMPT`, found `{line}`").into());
        };
        let input = corpus::create_input(prompt, age.parse()?, hero_index.parse()?);
        println!("# {line}");
        match write_drafts(&input, &parse_prompt(&input), &[], seed) {
            Err(error) => println!("{error}"),
            Ok(drafts) => {
                for draft in drafts {
                    println!(
                        "## {} | {} | {} {:?}",
                        draft.book.title, draft.book.summary, draft.plot_id, draft.faults
                    );
                    draft
                        .book
                        .pages
                        .iter()
                        .for_each(|page| println!("- {}", page.text));
                }
            }
        }
    }
    Ok(())
}
