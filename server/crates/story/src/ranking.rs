//! Ranks the plots and the tellings that are about a prompt.

use rand::RngExt;
use rand_chacha::ChaCha8Rng;

use crate::{
    content::{Content, Passage, Plot, PremiseKind, Structure, Telling},
    eligibility::PlotCheck,
    ensemble::add_ensemble_candidates,
    premise::{Premise, list_premises},
    prompt_index::PromptIndex,
    storyline::Storyline,
};

// These compare with, or adjust, the scores of `premise`.
/// For a frame, which tells the one clause that sets the prompt apart. Only a topic scores more.
const FRAME_SCORE: i32 = 138;
const EVENT_SCRIPT_SCORE: i32 = 98;
/// For a main episode that comes from a bare noun.
const NOUN_SCRIPT_SCORE: i32 = 72;
/// For a main episode whose script fits any verb.
const GENERAL_SCRIPT_SCORE: i32 = 70;
const RESERVE_SCORE: i32 = -2000;
/// A premise that scores this much less than the best one is about something else.
const MAX_PREMISE_SCORE_GAP: i32 = 25;
/// For each precondition of a plot, which was then written for prompts like this one.
const SPECIFIC_PLOT_BONUS: i32 = 12;
const TONE_BONUS: i32 = 6;
const MAX_RANDOM_BONUS: i32 = 8;
/// The penalty of a recently read story grows from the first value to the second, newest.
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
    /// A telling of the storyline's main episode.
    Telling(&'a Telling, Structure),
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
            Source::Telling(telling, _) => telling.get_id(),
        }
    }

    pub fn get_structure(&self) -> Structure {
        match self.source {
            Source::Plot { plot, .. } => plot.structure,
            Source::Telling(_, structure) => structure,
        }
    }

    fn get_first_passage(&self) -> Option<&Passage> {
        match self.source {
            Source::Plot { plot, .. } => plot.pages.iter().find(|page| page.requires.is_none()),
            Source::Telling(telling, _) => Some(&telling.start),
        }
    }
}

/// Returns the best candidate first.
pub fn rank_candidates<'a>(
    index: &PromptIndex,
    storyline: &Storyline<'a>,
    content: &'a Content,
    recent_passage_ids: &[String],
    rng: &mut ChaCha8Rng,
) -> Vec<Candidate<'a>> {
    let mut candidates = list_plot_candidates(index, storyline, content);
    candidates.extend(list_telling_candidates(storyline));
    add_ensemble_candidates(&mut candidates, index, storyline, content, rng);
    candidates.extend(list_reserve_candidates(content));
    for candidate in &mut candidates {
        candidate.score += rng.random_range(0..=MAX_RANDOM_BONUS)
            - compute_reuse_penalty(candidate, recent_passage_ids);
    }
    candidates.sort_by_key(|candidate| -candidate.score);
    candidates
}

/// Returns the premise of the best plot, unless the tellings of the main episode score more.
pub fn find_best_premise(
    index: &PromptIndex,
    storyline: &Storyline,
    content: &Content,
) -> Option<Premise> {
    let candidates = list_plot_candidates(index, storyline, content).into_iter();
    let best = (candidates.chain(list_telling_candidates(storyline)))
        .max_by_key(|candidate| candidate.score)?;
    match best.source {
        Source::Plot { premise, .. } => Some(premise),
        Source::Telling(..) => None,
    }
}

fn list_plot_candidates<'a>(
    index: &PromptIndex,
    storyline: &Storyline,
    content: &'a Content,
) -> Vec<Candidate<'a>> {
    let lacks_cue = |slot: &String| {
        content.cues.contains_key(slot) && !index.cue_flags.contains(&slot.as_str())
    };
    let mut premises = list_premises(index, content);
    premises.sort_by_key(|premise| -premise.score);
    let mut candidates = Vec::new();
    let mut best_score = None;
    for premise in premises {
        if best_score.is_some_and(|best: i32| best - premise.score > MAX_PREMISE_SCORE_GAP) {
            break;
        }
        let check = PlotCheck {
            premise: &premise,
            storyline,
            index,
            content,
        };
        let has_premise = |plot: &&Plot| match premise.get_topic(content) {
            Some(topic) => plot.topic.as_ref() == Some(&topic.plots),
            None => plot.premises.contains(&premise.kind),
        };
        let plots = content.plots.iter().filter(has_premise);
        for plot in plots.filter(|plot| !plot.requires.iter().any(lacks_cue)) {
            let Some(backstory) = check.list_backstory(plot) else {
                continue;
            };
            best_score.get_or_insert(premise.score);
            let has_tone = (index.prompt.tone).is_some_and(|tone| plot.tones.contains(&tone));
            candidates.push(Candidate {
                score: premise.score
                    + SPECIFIC_PLOT_BONUS * plot.requires.len() as i32
                    + TONE_BONUS * i32::from(has_tone),
                source: Source::Plot {
                    plot,
                    premise,
                    backstory,
                },
            });
        }
    }
    candidates
}

fn list_telling_candidates<'a>(storyline: &Storyline<'a>) -> impl Iterator<Item = Candidate<'a>> {
    let episode = storyline.get_main_episode();
    let score = if episode.clause_indexes.is_empty() {
        NOUN_SCRIPT_SCORE
    } else if episode.script.is_general {
        GENERAL_SCRIPT_SCORE
    } else if episode.script.is_frame {
        FRAME_SCORE
    } else {
        EVENT_SCRIPT_SCORE
    };
    episode.script.tellings.iter().filter_map(move |telling| {
        Some(Candidate {
            source: Source::Telling(telling, telling.outline.as_ref()?.structure),
            score,
        })
    })
}

/// These plots need nothing of the prompt, so that a run still has three books when the safety
/// check rejects the better ones.
fn list_reserve_candidates(content: &Content) -> impl Iterator<Item = Candidate<'_>> {
    let premise = Premise::new(PremiseKind::Explore, RESERVE_SCORE, None);
    let is_reserve =
        move |plot: &&Plot| plot.premises == [premise.kind] && plot.requires.is_empty();
    content
        .plots
        .iter()
        .filter(is_reserve)
        .map(move |plot| Candidate {
            source: Source::Plot {
                plot,
                premise,
                backstory: Vec::new(),
            },
            score: premise.score,
        })
}

fn compute_reuse_penalty(candidate: &Candidate, recent_passage_ids: &[String]) -> i32 {
    let (oldest_penalty, newest_penalty) = REUSE_PENALTY;
    let distance = candidate
        .get_first_passage()
        .and_then(|passage| (recent_passage_ids.iter().rev()).position(|id| *id == passage.id));
    distance.map_or(0, |distance| {
        newest_penalty
            - (newest_penalty - oldest_penalty) * distance as i32 / RECENT_PASSAGE_COUNT as i32
    })
}
