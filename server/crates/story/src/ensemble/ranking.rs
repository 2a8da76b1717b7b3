//! Ranks the plots for an ensemble among the other candidates.

use crayonberry_prompt::Tone;
use crayonberry_types::DetailLevel;
use rand::seq::SliceRandom;
use rand_chacha::ChaCha8Rng;

use super::{Ensemble, find_tone, is_eventless};
use crate::{
    content::{Content, HELP_FORM, Plot, PremiseKind},
    premise::{Premise, find_company},
    prompt_index::PromptIndex,
    ranking::{Candidate, Source},
    storyline::Storyline,
};

// These compare with the scores of `premise` and `ranking`.
const ENSEMBLE_SCORE: i32 = 95;
/// With one noun, most of an ensemble would be invented, so a plot about that noun comes first.
const SINGLE_NOUN_SCORE: i32 = 68;
/// The most for a story that has no part for one of the nouns.
const PARTIAL_STORY_SCORE: i32 = 20;
/// For a plot that suits the prompt's tone or its occasion.
const SUITABILITY_BONUS: i32 = 15;
/// For a plot that would repeat the profile texts of a better one.
const SHARED_FORM_PENALTY: i32 = 12;

/// The profile texts that are too long to be in two books of a run.
const LONG_FORMS: [&str; 8] = [
    HELP_FORM, "habit", "travel", "fun", "mishap", "act", "wish", "tuck",
];

/// When the prompt has no event, adds the ensemble plots to `candidates`, and lowers the score of
/// each other candidate that has no part for one of the prompt's nouns.
pub fn add_ensemble_candidates<'a>(
    candidates: &mut Vec<Candidate<'a>>,
    index: &PromptIndex,
    storyline: &Storyline,
    content: &'a Content,
    rng: &mut ChaCha8Rng,
) {
    let is_concern = |candidate: &Candidate| matches!(&candidate.source, Source::Plot { premise, .. } if premise.kind.is_concern());
    if !is_eventless(index) || candidates.iter().any(is_concern) {
        return;
    }
    let ensemble = Ensemble::new(index, content);
    for candidate in candidates.iter_mut() {
        let used_indexes = match &candidate.source {
            Source::Plot { premise, .. } => list_plot_parts(premise, &ensemble, index, content),
            _ => list_telling_parts(storyline, &ensemble),
        };
        if (ensemble.list_noun_indexes()).any(|noun_index| !used_indexes.contains(&noun_index)) {
            candidate.score = candidate.score.min(PARTIAL_STORY_SCORE);
        }
    }
    let base_score = match ensemble.list_noun_indexes().count() {
        0 | 1 => SINGLE_NOUN_SCORE,
        _ => ENSEMBLE_SCORE,
    };
    let plots = score_plots(&ensemble, index, content, rng).into_iter();
    candidates.extend(plots.map(|(plot, score)| Candidate {
        source: Source::Plot {
            plot,
            premise: Premise::new(PremiseKind::Ensemble, base_score, None),
            backstory: Vec::new(),
        },
        score: base_score + score,
    }));
}

/// Returns the entity indexes of the nouns that the plots of `premise` give a part.
fn list_plot_parts(
    premise: &Premise,
    ensemble: &Ensemble,
    index: &PromptIndex,
    content: &Content,
) -> Vec<usize> {
    let mut indexes = vec![premise.subject_index];
    indexes.extend(premise.goal_index);
    let Some(topic) = premise.get_topic(content) else {
        indexes.extend(ensemble.place_index);
        return indexes;
    };
    indexes.extend(find_company(topic, premise, index));
    let list_matches = |terms| {
        (ensemble.list_noun_indexes())
            .filter(move |noun_index| index.entities[*noun_index].has_any_term(terms))
    };
    // A topic tells one noun of each word list.
    indexes.extend((topic.words.iter()).filter_map(|terms| list_matches(terms).next()));
    indexes.extend(list_matches(&topic.covers));
    indexes
}

fn list_telling_parts(storyline: &Storyline, ensemble: &Ensemble) -> Vec<usize> {
    let episode = storyline.get_main_episode();
    [episode.doer_index, episode.goal_index, ensemble.place_index]
        .into_iter()
        .flatten()
        .collect()
}

/// Returns each ensemble plot with its bonus or penalty.
fn score_plots<'a>(
    ensemble: &Ensemble,
    index: &PromptIndex,
    content: &'a Content,
    rng: &mut ChaCha8Rng,
) -> Vec<(&'a Plot, i32)> {
    let is_for_ensemble = |plot: &&Plot| plot.premises.contains(&PremiseKind::Ensemble);
    let mut plots: Vec<(&Plot, i32)> = (content.plots.iter().filter(is_for_ensemble))
        .map(|plot| (plot, compute_suitability(plot, ensemble, index)))
        .collect();
    plots.shuffle(rng);
    plots.sort_by_key(|(_, score)| -score);
    let mut used_forms = Vec::new();
    for (plot, score) in &mut plots {
        let forms = list_long_forms(plot, index.level);
        match forms.iter().any(|form| used_forms.contains(form)) {
            true => *score -= SHARED_FORM_PENALTY,
            false => used_forms.extend(forms),
        }
    }
    plots
}

fn compute_suitability(plot: &Plot, ensemble: &Ensemble, index: &PromptIndex) -> i32 {
    let has_tone = find_tone(index).is_some_and(|tone| plot.tones.contains(&tone));
    let has_occasion = ensemble.occasion_index.is_some() && plot.summary.has_slot("occasion");
    // An older child wants a lullaby only when the parent asks for one.
    let is_too_young = plot.tones.first() == Some(&Tone::Bedtime)
        && !has_tone
        && index.level != DetailLevel::Simple;
    SUITABILITY_BONUS
        * (2 * i32::from(has_tone) + i32::from(has_occasion) - i32::from(is_too_young))
}

fn list_long_forms(plot: &Plot, level: DetailLevel) -> Vec<&'static str> {
    let is_used = |form: &&str| (plot.pages.iter()).any(|page| page.get_text(level).has_form(form));
    LONG_FORMS.into_iter().filter(is_used).collect()
}
