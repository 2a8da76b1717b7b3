//! Writes the best three books for a prompt.

use std::collections::HashMap;

use crayonberry_prompt::{ParsedPrompt, check_book_safety};
use crayonberry_types::{Book, DetailLevel, Pronouns, StoryInput};
use rand::{RngExt, SeedableRng};
use rand_chacha::ChaCha8Rng;

use crate::{
    StoryError,
    composer::{Composer, Composition, PageSource, complete_scenes},
    content::{Content, PremiseKind, Structure, get_content},
    coverage::compute_noun_penalty,
    exclusions::Exclusions,
    hero_presence::compute_hero_penalty,
    normalization::normalize_prompt,
    overlap::{MAX_SHARED_SEQUENCE_RATIO, SequenceCounts},
    planner::Planner,
    premise::Premise,
    prompt_index::PromptIndex,
    purpose::{Purpose, Separation, separate_purpose},
    ranking::{Candidate, RECENT_PASSAGE_COUNT, Source, rank_candidates},
    readability::get_reading_limits,
    storyline::{Storyline, build_storyline},
    text::{apply_typography, list_words, split_sentences},
    validator::{Fault, join_pages, list_faults},
};

// These are subtracted from a candidate's score.
const FAULT_PENALTY: i32 = 150;
const UNUSABLE_PENALTY: i32 = 5000;

/// A book with a fault is written again with other random choices, up to this many times in all.
const ATTEMPT_COUNT: usize = 3;
/// The search for one book ends after this many drafts, once one of them is usable.
const MAX_DRAFT_COUNT: usize = 6;
/// A multiple of every usual number of alternatives, so that each is equally likely to be first.
const VARIANT_COUNT: usize = 60;

/// A book with what the planner knows about it.
#[derive(Debug, Clone)]
pub struct Draft {
    pub book: Book,
    /// The id of the plot, or of the main telling of a book of episodes.
    pub plot_id: String,
    pub structure: Structure,
    pub faults: Vec<Fault>,
    /// The score that the book loses for the prompt's nouns that it neglects.
    noun_penalty: i32,
    sources: Vec<PageSource>,
}

struct Writer<'a> {
    content: &'a Content,
    index: PromptIndex<'a>,
    storyline: Storyline<'a>,
    exclusions: Exclusions,
    purpose: Option<&'a Purpose>,
    level: DetailLevel,
    recent_passage_ids: &'a [String],
    seed: u64,
    rng: ChaCha8Rng,
    /// The passages of the books of the run that are already chosen.
    chosen_ids: Vec<String>,
    chosen_sequences: SequenceCounts,
    /// The `noun_penalty` of each candidate that has been written, by its id.
    known_penalties: HashMap<String, i32>,
}

/// Writes three drafts that differ in plot structure.
pub fn write_drafts(
    input: &StoryInput,
    prompt: &ParsedPrompt,
    recent_passage_ids: &[String],
    seed: u64,
) -> Result<[Draft; 3], StoryError> {
    let separation = prepare_prompt(input, prompt)?;
    let mut writer = Writer::new(&separation, recent_passage_ids, seed)?;
    let mut candidates = writer.rank_candidates();
    let first_variant = writer.rng.random_range(0..VARIANT_COUNT);
    let mut write_next = |position: usize| loop {
        let mut draft = writer.write_best_draft(&candidates, first_variant + position)?;
        // The safety check costs more than writing a book, so only the best book gets it.
        if writer.is_safe(&draft.book) {
            candidates.retain(|candidate| candidate.get_structure() != draft.structure);
            complete_scenes(
                &mut draft.book,
                &draft.sources,
                &writer.index,
                writer.content,
            );
            writer.finish_text(&mut draft);
            writer.chosen_sequences.add_book(&draft.book);
            (writer.chosen_ids).extend(draft.book.pages.iter().map(|page| page.passage_id.clone()));
            return Ok(draft);
        }
        candidates.retain(|candidate| candidate.get_id() != draft.plot_id);
    };
    Ok([write_next(0)?, write_next(1)?, write_next(2)?])
}

/// Writes every plot that suits the prompt once, without retries, so that no fault stays hidden.
pub fn write_all_drafts(
    input: &StoryInput,
    prompt: &ParsedPrompt,
    seed: u64,
) -> Result<Vec<Draft>, StoryError> {
    let separation = prepare_prompt(input, prompt)?;
    let mut writer = Writer::new(&separation, &[], seed)?;
    let variant = writer.rng.random_range(0..VARIANT_COUNT);
    let candidates = writer.rank_candidates();
    Ok(candidates
        .iter()
        .filter_map(|candidate| writer.write_draft(candidate, variant))
        .collect())
}

fn prepare_prompt(input: &StoryInput, prompt: &ParsedPrompt) -> Result<Separation, StoryError> {
    if prompt.rejection.is_some() || prompt.cast.is_empty() {
        return Err(StoryError::PromptNotAccepted);
    }
    Ok(separate_purpose(
        input,
        normalize_prompt(prompt),
        get_content()?,
    ))
}

impl<'a> Writer<'a> {
    fn new(
        separation: &'a Separation,
        recent_passage_ids: &'a [String],
        seed: u64,
    ) -> Result<Self, StoryError> {
        let Separation {
            input,
            prompt,
            purpose,
        } = separation;
        let content = get_content()?;
        let mut index = PromptIndex::new(input, prompt, content);
        let cut_words = (purpose.iter()).flat_map(|purpose| list_words(&purpose.padded_words));
        let function_words = &content.vocabulary.function_words;
        (index.parent_words).extend(cut_words.filter(|word| !function_words.contains(word)));
        Ok(Self {
            content,
            storyline: build_storyline(&index, content),
            index,
            exclusions: Exclusions::new(prompt),
            purpose: purpose.as_ref(),
            level: DetailLevel::from_age(input.child_age),
            recent_passage_ids: &recent_passage_ids[recent_passage_ids
                .len()
                .saturating_sub(RECENT_PASSAGE_COUNT)..],
            seed,
            rng: ChaCha8Rng::seed_from_u64(seed),
            chosen_ids: Vec::new(),
            chosen_sequences: SequenceCounts::default(),
            known_penalties: HashMap::new(),
        })
    }

    fn rank_candidates(&mut self) -> Vec<Candidate<'a>> {
        rank_candidates(
            &self.index,
            &self.storyline,
            self.content,
            self.recent_passage_ids,
            &mut self.rng,
        )
    }

    fn write_best_draft(
        &mut self,
        candidates: &[Candidate<'a>],
        variant: usize,
    ) -> Result<Draft, StoryError> {
        let mut best: Option<(i32, Draft)> = None;
        let mut draft_count = 0;
        for candidate in candidates {
            let has_usable_draft =
                (best.as_ref()).is_some_and(|(_, draft)| !draft.faults.iter().any(is_unusable));
            if draft_count >= MAX_DRAFT_COUNT && has_usable_draft {
                break;
            }
            let known_penalty = self.known_penalties.get(candidate.get_id());
            let mut score_limit = candidate.score - known_penalty.unwrap_or(&0);
            for attempt in 0..ATTEMPT_COUNT {
                if best
                    .as_ref()
                    .is_some_and(|(best_score, _)| *best_score >= score_limit)
                {
                    break;
                }
                // The other books of the run have the next two variants.
                let Some(draft) = self.write_draft(candidate, variant + 3 * attempt) else {
                    break;
                };
                draft_count += 1;
                (self.known_penalties).insert(draft.plot_id.clone(), draft.noun_penalty);
                score_limit = candidate.score - draft.noun_penalty;
                let score = score_limit - draft.faults.iter().map(get_penalty).sum::<i32>();
                if best
                    .as_ref()
                    .is_none_or(|(best_score, _)| score > *best_score)
                {
                    best = Some((score, draft));
                }
            }
        }
        best.map(|(_, draft)| draft)
            .ok_or(StoryError::NoSuitablePlot)
    }

    /// Returns `None` when the candidate's preconditions do not hold.
    fn write_draft(&mut self, candidate: &Candidate<'a>, variant: usize) -> Option<Draft> {
        let (index, content, exclusions) = (&self.index, self.content, &self.exclusions);
        let mut rng = ChaCha8Rng::seed_from_u64(self.rng.random());
        let premise = match &candidate.source {
            Source::Plot { premise, .. } => *premise,
            Source::Telling(..) => Premise::new(PremiseKind::Explore, 0, None),
        };
        let create_planner = || Planner {
            index,
            content,
            exclusions,
            purpose: self.purpose,
            premise,
            variant,
            seed: self.seed,
            rng: rng.clone(),
        };
        let avoided_ids = [&self.chosen_ids, self.recent_passage_ids];
        let plan = match &candidate.source {
            Source::Plot {
                plot, backstory, ..
            } => create_planner().plan_plot(plot, backstory),
            Source::Telling(telling, _) => {
                create_planner().plan_episodes(&self.storyline, telling, avoided_ids)
            }
        }?;
        let plan = create_planner().add_threads(plan, &self.storyline, avoided_ids);
        let composer = Composer {
            index,
            storyline: &self.storyline,
            content,
            exclusions,
            plan: &plan,
            level: self.level,
            recent_passage_ids: self.recent_passage_ids,
            variant,
        };
        let Composition {
            mut book,
            motif,
            sources,
        } = composer.compose_book(&ChaCha8Rng::seed_from_u64(rng.random()));
        let wording = &content.wording;
        let pairs = wording
            .distinct_phrases
            .iter()
            .chain(&wording.fuller_phrases);
        (self.chosen_sequences).reword_book(&mut book, pairs, &get_reading_limits(self.level));
        let mut faults = list_faults(&book, self.level, &motif, &self.list_pronouns());
        if exclusions.matches_text(&format!(
            "{}. {} {}",
            book.title,
            book.summary,
            join_pages(&book)
        )) {
            faults.push(Fault::ExcludedWord);
        }
        let shared_ratio = self.chosen_sequences.compute_ratio_with(&book);
        if shared_ratio > MAX_SHARED_SEQUENCE_RATIO {
            faults.push(Fault::SharedWording(shared_ratio));
        }
        Some(Draft {
            noun_penalty: compute_noun_penalty(&book, index, premise.get_topic(content))
                + compute_hero_penalty(&book, index, &premise),
            book,
            plot_id: plan.id.to_owned(),
            structure: plan.structure,
            faults,
            sources,
        })
    }

    /// Checks the sentences that have a word of the parent's, since all others are authored. The
    /// safety rules match words anywhere in a text, so each page is checked on its own.
    fn is_safe(&self, book: &Book) -> bool {
        book.pages.iter().all(|page| {
            let mut sentences = split_sentences(&page.text);
            sentences.retain(|sentence| {
                list_words(sentence)
                    .iter()
                    .any(|word| self.index.parent_words.contains(word))
            });
            // A rule that also matches without the parent's words has matched authored text.
            let is_safe = |text: &String| {
                check_book_safety(text).is_ok()
                    || check_book_safety(&self.index.mask_parent_words(text)).is_err()
            };
            // Words of two authored sentences can look like one unsafe phrase.
            check_book_safety(&sentences.join(" ")).is_ok() || sentences.iter().all(is_safe)
        })
    }

    fn list_pronouns(&self) -> Vec<&'static str> {
        let list_forms = |pronouns| match pronouns {
            Pronouns::She => ["she", "her", "hers", "herself"].as_slice(),
            Pronouns::He => &["he", "him", "his", "himself"],
            Pronouns::They => &[],
        };
        let recipient = self.purpose.and_then(|purpose| purpose.recipient.as_ref());
        let pronouns =
            (self.index.entities.iter().chain(recipient)).filter_map(|entity| entity.pronouns);
        let mut forms: Vec<&str> = pronouns.flat_map(list_forms).copied().collect();
        // The parent's own clause can have a pronoun: "goes there by himself".
        let all_forms = [Pronouns::She, Pronouns::He]
            .into_iter()
            .flat_map(list_forms);
        forms.extend(all_forms.filter(|form| self.index.has_phrase(&[form])));
        forms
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

fn is_unusable(fault: &Fault) -> bool {
    matches!(fault, Fault::UnfilledSlot(_))
}

fn get_penalty(fault: &Fault) -> i32 {
    match is_unusable(fault) {
        true => UNUSABLE_PENALTY,
        false => FAULT_PENALTY,
    }
}
