//! Measures the engine on the test corpus: faults in 10,000 books, variety, reuse and speed.
//! With `--all-plots`, it lists the faults of every suitable plot before any retry. With `--repeats`,
//! it counts the identical books among ten runs of each prompt.

#[path = "../tests/books/corpus.rs"]
mod corpus;

use std::{
    collections::{BTreeMap, HashSet},
    error::Error,
    time::Instant,
};

use corpus::{AGES, create_input, list_prompts};
use crayonberry_prompt::parse_prompt;
use crayonberry_story::{
    Draft, Fault, compute_shared_sequence_ratio, write_all_drafts, write_books, write_drafts,
};
use crayonberry_types::StoryInput;
use rand::{RngExt, SeedableRng, seq::IndexedRandom};
use rand_chacha::ChaCha8Rng;

const RUN_COUNT: usize = 3334;
/// With `--sample`, one run and one child in this many are measured.
const SAMPLE_STEP: usize = 7;
const REPEAT_COUNT: u64 = 10;
const CHILD_COUNT: u64 = 30;
const BOOKS_PER_CHILD: usize = 30;
const REMEMBERED_BOOK_COUNT: usize = 15;

type Result<T> = std::result::Result<T, Box<dyn Error>>;

fn main() -> Result<()> {
    if std::env::args().any(|argument| argument == "--all-plots") {
        return report_plot_faults();
    }
    let step = if std::env::args().any(|argument| argument == "--sample") {
        SAMPLE_STEP
    } else {
        1
    };
    if std::env::args().any(|argument| argument == "--repeats") {
        return report_repeats(step);
    }
    report_runs(step)?;
    report_reuse(step)
}

fn list_inputs() -> impl Iterator<Item = StoryInput> {
    let prompts = list_prompts();
    (0..).map(move |run_index: usize| {
        let (round, prompt_index) = (run_index / prompts.len(), run_index % prompts.len());
        create_input(
            prompts[prompt_index],
            AGES[round % AGES.len()],
            round / AGES.len() + prompt_index,
        )
    })
}

fn report_runs(step: usize) -> Result<()> {
    let mut fault_counts: BTreeMap<&str, usize> = BTreeMap::new();
    let (mut ratios, mut milliseconds) = (Vec::new(), Vec::new());
    for (input, seed) in list_inputs().take(RUN_COUNT).zip(0..).step_by(step) {
        let start = Instant::now();
        let drafts = write_drafts(&input, &parse_prompt(&input), &[], seed)
            .map_err(|error| format!("{}: {error}", input.prompt))?;
        milliseconds.push(start.elapsed().as_secs_f64() * 1000.0);
        for draft in &drafts {
            for fault in &draft.faults {
                println!(
                    "{} at age {}, `{}`: {fault:.2?}",
                    draft.plot_id, input.child_age, input.prompt
                );
                *fault_counts.entry(fault.into()).or_default() += 1;
            }
        }
        ratios.push(compute_shared_sequence_ratio(
            &drafts.map(|draft| draft.book),
        ));
    }
    println!("faults in {} books: {fault_counts:?}", ratios.len() * 3);
    println!(
        "runs with over 5% shared sequences: {}",
        ratios.iter().filter(|ratio| **ratio > 0.05).count()
    );
    print_distribution("shared four-word sequences", ratios);
    print_distribution("milliseconds per run", milliseconds);
    Ok(())
}

fn report_repeats(step: usize) -> Result<()> {
    let (mut input_count, mut repeat_count) = (0, 0);
    for input in list_inputs()
        .take(list_prompts().len() * AGES.len())
        .step_by(step)
    {
        let prompt = parse_prompt(&input);
        let mut texts = HashSet::new();
        for seed in 0..REPEAT_COUNT {
            for draft in write_drafts(&input, &prompt, &[], seed)? {
                if !texts.insert(Vec::from_iter(
                    draft.book.pages.into_iter().map(|page| page.text),
                )) {
                    println!(
                        "{} at age {}, `{}`",
                        draft.plot_id, input.child_age, input.prompt
                    );
                    repeat_count += 1;
                }
            }
        }
        input_count += 1;
    }
    println!("identical books in {REPEAT_COUNT} runs of {input_count} inputs: {repeat_count}");
    Ok(())
}

fn print_distribution(label: &str, mut values: Vec<f64>) {
    values.sort_by(f64::total_cmp);
    let [median, p99, max] =
        [50, 99, 100].map(|percentile| values[(values.len() - 1) * percentile / 100]);
    println!("{label}: median {median:.3}, 99th percentile {p99:.3}, maximum {max:.3}");
}

/// Simulates children who choose a random outline for each of a series of random prompts.
fn report_reuse(step: usize) -> Result<()> {
    let prompts = list_prompts();
    let (mut page_count, mut reused_count) = (0, 0);
    for seed in (0..CHILD_COUNT).step_by(step) {
        let mut rng = ChaCha8Rng::seed_from_u64(seed);
        let mut history: Vec<Vec<String>> = Vec::new();
        for prompt in prompts.sample(&mut rng, BOOKS_PER_CHILD) {
            let input = create_input(prompt, AGES[seed as usize % AGES.len()], 0);
            let recent_ids =
                history[history.len().saturating_sub(REMEMBERED_BOOK_COUNT)..].concat();
            let books = write_books(&input, &parse_prompt(&input), &recent_ids, rng.random())?;
            let ids: Vec<String> = books[rng.random_range(0..3)]
                .pages
                .iter()
                .map(|page| page.passage_id.clone())
                .collect();
            page_count += ids.len();
            reused_count += ids.iter().filter(|id| recent_ids.contains(id)).count();
            history.push(ids);
        }
    }
    println!(
        "pages that reuse a passage of the last {REMEMBERED_BOOK_COUNT} books: {reused_count} of {page_count}"
    );
    Ok(())
}

fn report_plot_faults() -> Result<()> {
    let mut drafts_by_plot: BTreeMap<(String, u8), Vec<Draft>> = BTreeMap::new();
    for (input, seed) in list_inputs()
        .take(list_prompts().len() * AGES.len())
        .zip(0..)
    {
        for draft in write_all_drafts(&input, &parse_prompt(&input), seed)? {
            drafts_by_plot
                .entry((draft.plot_id.clone(), input.child_age))
                .or_default()
                .push(draft);
        }
    }
    for ((plot_id, age), drafts) in drafts_by_plot {
        let mut faults_by_kind: BTreeMap<&str, Vec<&Fault>> = BTreeMap::new();
        for fault in drafts.iter().flat_map(|draft| &draft.faults) {
            faults_by_kind.entry(fault.into()).or_default().push(fault);
        }
        for faults in faults_by_kind.values() {
            println!(
                "{plot_id} age {age}: {} in {} books, such as {:.1?}",
                faults.len(),
                drafts.len(),
                faults[faults.len() / 2]
            );
        }
    }
    Ok(())
}
