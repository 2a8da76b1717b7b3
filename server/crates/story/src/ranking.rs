//! Ranks the plots and the threads that could tell a prompt.

use rand::RngExt;
use rand_chacha::ChaCha8Rng;

use crate::{
    content::{Content, Plot, Structure, Thread},
    coverage::measure_clause_coverage,
    premise::{Premise, list_premises},
    prompt_index::PromptIndex,
    storyline::{Episode, Storyline},
};

// These compare with, or adjust, the scores of `premise`.
const EVENT_CHAIN_SCORE: i32 = 108;
/// For one main event and a minor one.
const SHORT_CHAIN_SCORE: i32 = 76;
const SINGLE_EVENT_SCORE: i32 = 52;
/// For episodes that come from bare nouns.
const NOUN_CHAIN_SCORE: i32 = 30;
const GENERAL_EPISODE_PENALTY: i32 = 22;
/// For each precondition of a plot, which was then written for prompts like this one.
const SPECIFIC_PLOT_BONUS: i32 = 12;
const TONE_BONUS: i32 = 6;
const MAX_RANDOM_BONUS: i32 = 8;
/// The penalty of a recently read plot grows from the first value to the second, newest.
const REUSE_PENALTY: (i32, i32) = (75, 110);

/// Fifteen books of twelve pages.
pub const RECENT_PASSAGE_COUNT: usize = 180;

pub enum Source<'a> {
    Plot {
        plot: &'a Plot,
        premise: Premise,
        /// Indexes of the clauses that the plot does not tell, and that the first page states.
        backstory: Vec<usize>,
    },
    Thread(&'a Thread),
}

pub struct Candidate<'a> {
    pub source: Source<'a>,
    /// The most that the book can score.
    pub score: i32,
}

impl Candidate<'_> {
    pub fn get_id(&self) -> &str {
        match self.source {
            Source::Plot { plot, .. } => &plot.id,
            Source::Thread(thread) => &thread.id,
        }
    }

    pub fn get_structure(&self) -> Structure {
        match self.source {
            Source::Plot { plot, .. } => plot.structure,
            Source::Thread(thread) => thread.structure,
        }
    }
}

/// Returns the best candidate first.
pub fn rank_candidates<'a>(
    index: &PromptIndex,
    storyline: &Storyline,
    content: &'a Content,
    recent_passage_ids: &[String],
    rng: &mut ChaCha8Rng,
) -> Vec<Candidate<'a>> {
    let mut candidates = Vec::new();
    let lacks_cue = |slot: &String| {
        content.cues.contains_key(slot) && !index.cue_flags.contains(&slot.as_str())
    };
    for premise in list_premises(index, content) {
        let coverage = measure_clause_coverage(&premise, storyline, index, content);
        let is_suitable = |plot: &&Plot| {
            let has_premise = match premise.get_topic(content) {
                Some(topic) => plot.topic.as_ref() == Some(&topic.plots),
                None => plot.premises.contains(&premise.kind),
            };
            has_premise && !plot.requires.iter().any(lacks_cue)
        };
        for plot in content.plots.iter().filter(is_suitable) {
            let has_tone = index
                .prompt
                .tone
                .is_some_and(|tone| plot.tones.contains(&tone));
            let is_general = content
                .episode_rules
                .suited_to_general_plots
                .contains_key(&premise.kind);
            let specific_count = if is_general { 0 } else { plot.requires.len() };
            let bonus =
                SPECIFIC_PLOT_BONUS * specific_count as i32 + TONE_BONUS * i32::from(has_tone);
            candidates.push(Candidate {
                score: premise.score + bonus
                    - coverage.penalty
                    - compute_reuse_penalty(plot, recent_passage_ids),
                source: Source::Plot {
                    plot,
                    premise,
                    backstory: coverage.backstory.clone(),
                },
            });
        }
    }
    let is_major = |event: &&Episode| !content.episode_rules.get_role(event.kind).is_minor;
    let thread_score = match (
        storyline.events.iter().filter(is_major).count()
            + usize::from(storyline.awakening_index.is_some()),
        storyline.events.len(),
    ) {
        (2.., _) | (_, 3..) => EVENT_CHAIN_SCORE,
        (_, 2) => SHORT_CHAIN_SCORE,
        (_, 1) => SINGLE_EVENT_SCORE,
        _ => NOUN_CHAIN_SCORE,
    };
    let is_general = |episode: &&Episode| content.episode_rules.get_role(episode.kind).is_general;
    let thread_score = thread_score
        - GENERAL_EPISODE_PENALTY * storyline.episodes.iter().filter(is_general).count() as i32;
    candidates.extend(content.threads.iter().map(|thread| Candidate {
        source: Source::Thread(thread),
        score: thread_score,
    }));
    for candidate in &mut candidates {
        candidate.score += rng.random_range(0..=MAX_RANDOM_BONUS);
    }
    candidates.sort_by_key(|candidate| -candidate.score);
    candidates
}

fn compute_reuse_penalty(plot: &Plot, recent_passage_ids: &[String]) -> i32 {
    let is_in_plot = |id: &String| plot.pages.iter().any(|passage| passage.id == *id);
    let (oldest_penalty, newest_penalty) = REUSE_PENALTY;
    let distance = recent_passage_ids.iter().rev().position(is_in_plot);
    distance.map_or(0, |distance| {
        newest_penalty
            - (newest_penalty - oldest_penalty) * distance as i32 / RECENT_PASSAGE_COUNT as i32
    })
}
