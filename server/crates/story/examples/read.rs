//! Prints books for proofreading. Each line of standard input is `AGE HERO PROMPT`.
//! `HERO` is an index of the corpus, or `KIND:NAME:NOTE` with underscores for spaces.
//! `--outlines` prints only the summaries, and `--one` the pages of only one book of each run.
//! `--all` writes every plot that suits the prompt, best first and without retries.
//! `--ids` prints each page's passage id.

#[allow(dead_code, reason = "the example needs only part of the shared module")]
#[path = "../tests/books/corpus.rs"]
mod corpus;

use std::{error::Error, io::stdin};

use crayonberry_prompt::{Tense, parse_prompt};
use crayonberry_story::{write_all_drafts, write_drafts};

fn main() -> Result<(), Box<dyn Error>> {
    let has_option = |option: &str| std::env::args().any(|argument| argument == option);
    for (line, line_index) in stdin().lines().zip(0..) {
        let line = line?;
        let [age, hero, prompt] = line.splitn(3, ' ').collect::<Vec<_>>()[..] else {
            return Err(format!("expected `AGE HERO PROMPT`, found `{line}`").into());
        };
        let input = match hero.split(':').collect::<Vec<_>>()[..] {
            [kind, name, note] => corpus::create_saved_hero_input(
                prompt,
                age.parse()?,
                (
                    &name.replace('_', " "),
                    kind.parse()?,
                    &note.replace('_', " "),
                ),
            ),
            _ => corpus::create_input(prompt, age.parse()?, hero.parse()?),
        };
        let prompt = parse_prompt(&input);
        println!("# {line}");
        for clause in &prompt.clauses {
            let text = clause.realize(Tense::Past, &mut |index| {
                prompt.cast[index].format_reference(&prompt.cast)
            });
            let mark = if clause.is_well_formed {
                ""
            } else {
                ", uncertain"
            };
            println!("  > {text} ({:?}, {}{mark})", clause.kind, clause.action);
        }
        let drafts = match has_option("--all") {
            true => write_all_drafts(&input, &prompt, line_index),
            false => write_drafts(&input, &prompt, &[], line_index).map(Vec::from),
        };
        let drafts = match drafts {
            Ok(drafts) => drafts,
            Err(error) => {
                println!("{error}");
                continue;
            }
        };
        for (draft, position) in drafts.iter().zip(0..) {
            let book = &draft.book;
            let mut kinds: Vec<&str> = (book.pages.iter())
                .filter_map(|page| page.passage_id.strip_prefix("script/")?.split('/').next())
                .collect();
            kinds.dedup();
            println!(
                "## {} | {} | {} {} {:?}",
                book.title,
                book.summary,
                draft.plot_id,
                kinds.join(" "),
                draft.faults
            );
            if !has_option("--outlines") && (!has_option("--one") || position == line_index % 3) {
                for page in &book.pages {
                    match has_option("--ids") {
                        true => println!("- [{}] {}", page.passage_id, page.text),
                        false => println!("- {}", page.text),
                    }
                }
            }
        }
    }
    Ok(())
}
