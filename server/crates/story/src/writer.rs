//! Ranks the plots that suit a prompt, and writes the best three.

use crayonberry_prompt::{ParsedPrompt, check_safety};
use crayonberry_types::{Book, DetailLevel, Pronouns, StoryInput};
use rand::{RngExt, SeedableRng};
use rand_chacha::ChaCha8Rng;

use crate::{
    StoryError,
    composer::Composer,
    content::{Content, Plot, Structure, get_content},
    exclusions::Exclusions,
    normalization::normalize_prompt,
    planner::Planner,
    premise::{Premise, list_premises},
    prompt_index::PromptIndex,
    text::apply_typography,
    validator::{Fault, join_pages, list_faults},
};

// These adjust the scores of `premise`.
const TONE_BONUS: i32 = 6;
/// For each precondition of a plot, which was then written for prompts like this one.
const SPECIFIC_PLOT_BONUS: i32 = 12;
const MAX_RANDOM_BONUS: i32 = 8;
const READABILITY_FAULT_PENALTY: i32 = 3;
const FAULT_PENALTY: i32 = 150;
const UNUSABLE_PENALTY: i32 = 5000;
/// The penalty of a recently read plot grows from the first value to the second, newest.
const REUSE_PENALTY: (i32, i32) = (75, 110);

/// Fifteen books of twelve pages.
const RECENT_PASSAGE_COUNT: usize = 180;
/// A book with a fault is written again with other random choices, up to this many times in all.
const ATTEMPT_COUNT: usize = 2;

/// A book with what the planner knows about it.
#[derive(Debug, Clone)]
pub struct Draft {
    pub book: Book,
    pub plot_id: String,
    pub structure: Structure,
    pub faults: Vec<Fault>,
}

struct Candidate<'a> {
    plot: &'a Plot,
    premise: Premise,
    score: i32,
}

struct Writer<'a> {
    content: &'a Content,
    index: PromptIndex<'a>,
    exclusions: Exclusions,
    level: DetailLevel,
    seed: u64,
    rng: ChaCha8Rng,
}

/// Writes three drafts that differ in plot structure.
pub fn write_drafts(
    input: &StoryInput,
    prompt: &ParsedPrompt,
    recent_passage_ids: &[String],
    seed: u64,
) -> Result<[Draft; 3], StoryError> {
    let prompt = normalize_prompt(prompt);
    let mut writer = Writer::new(input, &prompt, seed)?;
    let mut candidates = writer.rank_candidates(recent_passage_ids);
    let first_variant = writer.rng.random_range(0..60);
    let mut write_next = |position: usize| {
        let variant = first_variant + position;
        let mut draft = writer.write_best_draft(&candidates, variant)?;
        while draft.faults.contains(&Fault::UnsafeText) {
            candidates.retain(|candidate| candidate.plot.id != draft.plot_id);
            draft = writer.write_best_draft(&candidates, variant)?;
        }
        candidates.retain(|candidate| candidate.plot.structure != draft.structure);
        Ok(draft)
    };
    Ok([write_next(0)?, write_next(1)?, write_next(2)?])
}

/// Writes every plot that suits the prompt once, without retries, so that no fault stays hidden.
pub fn write_all_drafts(
    input: &StoryInput,
    prompt: &ParsedPrompt,
    seed: u64,
) -> Result<Vec<Draft>, StoryError> {
    let prompt = normalize_prompt(prompt);
    let mut writer = Writer::new(input, &prompt, seed)?;
    let variant = writer.rng.random_range(0..60);
    let candidates = writer.rank_candidates(&[]);
    Ok(candidates
        .iter()
        .filter_map(|candidate| writer.write_draft(candidate, variant))
        .collect())
}

impl<'a> Writer<'a> {
    fn new(input: &StoryInput, prompt: &'a ParsedPrompt, seed: u64) -> Result<Self, StoryError> {
        if prompt.rejection.is_some() || prompt.cast.is_empty() {
            return Err(StoryError::PromptNotAccepted);
        }
        let content = get_content()?;
        Ok(Self {
            content,
            index: PromptIndex::new(input, prompt, content),
            exclusions: Exclusions::new(prompt),
            level: DetailLevel::from_age(input.child_age),
            seed,
            rng: ChaCha8Rng::seed_from_u64(seed),
        })
    }

    fn rank_candidates(&mut self, recent_passage_ids: &[String]) -> Vec<Candidate<'a>> {
        let mut candidates = Vec::new();
        for premise in list_premises(&self.index, self.content) {
            for plot in self
                .content
                .plots
                .iter()
                .filter(|plot| plot.premises.contains(&premise.kind))
            {
                if plot.requires.iter().any(|slot| {
                    self.content.cues.contains_key(slot)
                        && !self.index.cue_flags.contains(&slot.as_str())
                }) {
                    continue;
                }
                let has_tone = self
                    .index
                    .prompt
                    .tone
                    .is_some_and(|tone| plot.tones.contains(&tone));
                let score = premise.score
                    + SPECIFIC_PLOT_BONUS * plot.requires.len() as i32
                    + TONE_BONUS * i32::from(has_tone)
                    + self.rng.random_range(0..=MAX_RANDOM_BONUS)
                    - compute_reuse_penalty(plot, recent_passage_ids);
                candidates.push(Candidate {
                    plot,
                    premise,
                    score,
                });
            }
        }
        candidates.sort_by_key(|candidate| -candidate.score);
        candidates
    }

    fn write_best_draft(
        &mut self,
        candidates: &[Candidate],
        variant: usize,
    ) -> Result<Draft, StoryError> {
        let mut best: Option<(i32, Draft)> = None;
        for candidate in candidates {
            for attempt in 0..ATTEMPT_COUNT {
                if best
                    .as_ref()
                    .is_some_and(|(best_score, _)| *best_score >= candidate.score)
                {
                    break;
                }
                let Some(draft) = self.write_draft(candidate, variant + 3 * attempt) else {
                    break;
                };
                let score = candidate.score - draft.faults.iter().map(get_penalty).sum::<i32>();
                if best
                    .as_ref()
                    .is_none_or(|(best_score, _)| score > *best_score)
                {
                    best = Some((score, draft));
                }
            }
        }
        let (_, mut draft) = best.ok_or(StoryError::NoSuitablePlot)?;
        // The safety check costs more than writing a book, so only the chosen book gets it.
        // Its rules match words anywhere in a text, so each page is checked on its own.
        if draft
            .book
            .pages
            .iter()
            .any(|page| check_safety(&page.text).is_err())
        {
            draft.faults.push(Fault::UnsafeText);
        }
        self.finish_text(&mut draft);
        Ok(draft)
    }

    /// Returns `None` when the plot's preconditions do not hold.
    fn write_draft(&mut self, candidate: &Candidate, variant: usize) -> Option<Draft> {
        let Candidate { plot, premise, .. } = candidate;
        let (index, content, exclusions, level) =
            (&self.index, self.content, &self.exclusions, self.level);
        let mut rng = ChaCha8Rng::seed_from_u64(self.rng.random());
        let planner = Planner {
            index,
            content,
            exclusions,
            premise,
            variant,
            seed: self.seed,
            rng: &mut rng,
        };
        let bindings = planner.bind_slots();
        if !plot.requires.iter().all(|slot| bindings.is_bound(slot))
            || plot.forbids.iter().any(|slot| bindings.is_bound(slot))
        {
            return None;
        }
        let composer = Composer {
            index,
            content,
            exclusions,
            premise,
            plot,
            bindings,
            level,
            variant,
        };
        let (book, motif) = composer.compose_book(&rng);
        let mut faults = list_faults(&book, level, &motif, &self.list_pronouns());
        let text = format!("{}. {} {}", book.title, book.summary, join_pages(&book));
        if exclusions.matches_text(&text) {
            faults.push(Fault::ExcludedWord);
        }

        Some(Draft {
            book,
            plot_id: plot.id.clone(),
            structure: plot.structure,
            faults,
        })
    }

    fn list_pronouns(&self) -> Vec<&'static str> {
        let list_forms = |pronouns| match pronouns {
            Pronouns::She => ["she", "her", "hers", "herself"].as_slice(),
            Pronouns::He => &["he", "him", "his", "himself"],
            Pronouns::They => &[],
        };
        self.index
            .entities
            .iter()
            .filter_map(|entity| entity.pronouns)
            .flat_map(list_forms)
            .copied()
            .collect()
    }

    fn finish_text(&self, draft: &mut Draft) {
        let book = &mut draft.book;
        if self.exclusions.matches_text(&book.title) {
            book.title = format!("A Story for {}", self.index.entities[0].name);
        }
        let page_texts = book.pages.iter_mut().map(|page| &mut page.text);
        for text in page_texts.chain([&mut book.title, &mut book.summary]) {
            if draft.faults.contains(&Fault::ExcludedWord) {
                *text = self.exclusions.remove_sentences(text);
            }
            *text = apply_typography(text);
        }
    }
}

fn get_penalty(fault: &Fault) -> i32 {
    match fault {
        Fault::UnfilledSlot(_) => UNUSABLE_PENALTY,
        _ if fault.is_readability() => READABILITY_FAULT_PENALTY,
        _ => FAULT_PENALTY,
    }
}

fn compute_reuse_penalty(plot: &Plot, recent_passage_ids: &[String]) -> i32 {
    let is_in_plot = |id: &String| plot.pages.iter().any(|passage| passage.id == *id);
    let (oldest_penalty, newest_penalty) = REUSE_PENALTY;
    let mut recent_ids = recent_passage_ids.iter().rev().take(RECENT_PASSAGE_COUNT);
    recent_ids.position(is_in_plot).map_or(0, |distance| {
        newest_penalty
            - (newest_penalty - oldest_penalty) * distance as i32 / RECENT_PASSAGE_COUNT as i32
    })
}
