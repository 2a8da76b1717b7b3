//! Ranks the plots for an ensemble among the other candidates.

use crayonberry_types::DetailLevel;
use rand::seq::SliceRandom;
use rand_chacha::ChaCha8Rng;

use super::{
    Ensemble, SIMPLE_LEVEL_FLAG,
    cues::{find_structure, find_tone, is_eventless},
    has_fixed_size,
    parts::{is_named_by_plot, is_partial},
};
use crate::{
    content::{Content, HELP_FORM, Plot, PremiseKind, Structure},
    premise::Premise,
    prompt_index::PromptIndex,
    ranking::{Candidate, Source},
    storyline::Storyline,
};

// These compare with the scores of `premise` and `ranking`.
const ENSEMBLE_SCORE: i32 = 78;
/// With one noun, a plot for its kind (a ride, a job, a sport) comes first.
const SINGLE_NOUN_SCORE: i32 = 68;
/// The most for a story that has no part for one of the nouns.
const PARTIAL_STORY_SCORE: i32 = 20;

const TONE_BONUS: i32 = 27;
/// For the plot's first tone: a night of noises can end in bed, but it is no lullaby.
const MAIN_TONE_BONUS: i32 = 9;
/// For a plot that prepares for the prompt's occasion.
const OCCASION_BONUS: i32 = 30;
/// When the prompt names a trip or a race, such a plot gains this much and any other loses it.
const STRUCTURE_BONUS: i32 = 22;
/// For a plot that adds no nouns to the prompt's one or two.
const FIXED_SIZE_BONUS: i32 = 18;
/// For a plot that also requires certain kinds of nouns.
const SPECIFIC_PLOT_BONUS: i32 = 5;
/// For ages 8 to 12, when the plot is too hard for the youngest readers.
const OLDER_READER_BONUS: i32 = 4;
/// For a plot that happens at night, when the parent did not ask for one.
const NIGHT_PENALTY: i32 = 15;
/// For a plot with a hat of its own, when one of the members is a hat.
const NAMESAKE_PENALTY: i32 = 40;
/// For a plot that would repeat the profile texts of a better one.
const SHARED_FORM_PENALTY: i32 = 12;

/// The profile texts that are too long to be in two books of a run.
const LONG_FORMS: [&str; 9] = [
    HELP_FORM, "clue", "habit", "travel", "fun", "mishap", "act", "wish", "tuck",
];

/// When the prompt has no event, adds the ensemble plots to `candidates`, and lowers the score of
/// each other candidate that tells only part of the prompt.
pub fn add_ensemble_candidates<'a>(
    candidates: &mut Vec<Candidate<'a>>,
    index: &PromptIndex,
    storyline: &Storyline,
    content: &'a Content,
    rng: &mut ChaCha8Rng,
) {
    let is_concern = |candidate: &Candidate| match &candidate.source {
        Source::Plot { premise, .. } => premise.kind.is_concern(),
        Source::Telling(..) => false,
    };
    if !is_eventless(index, storyline) || candidates.iter().any(is_concern) {
        return;
    }
    let ensemble = Ensemble::new(index, content);
    // The race of a single runner is an event, which the contest stories tell.
    if find_structure(index) == Some(Structure::Contest) && ensemble.member_indexes.len() < 2 {
        return;
    }
    for candidate in candidates.iter_mut() {
        if is_partial(candidate, &ensemble, index, storyline, content) {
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

/// Returns each ensemble plot with its bonus or penalty.
fn score_plots<'a>(
    ensemble: &Ensemble,
    index: &PromptIndex,
    content: &'a Content,
    rng: &mut ChaCha8Rng,
) -> Vec<(&'a Plot, i32)> {
    let flags = ensemble.list_flags(index);
    let holds = |flag: &String| flags.contains(&flag.as_str());
    let is_for_ensemble = |plot: &&Plot| {
        plot.premises.contains(&PremiseKind::Ensemble)
            && plot.requires.iter().all(holds)
            && !plot.forbids.iter().any(holds)
    };
    let mut plots: Vec<(&Plot, i32)> = (content.plots.iter().filter(is_for_ensemble))
        .map(|plot| (plot, compute_suitability(plot, ensemble, index)))
        .collect();
    plots.shuffle(rng);
    plots.sort_by_key(|(_, score)| -score);
    let mut used_forms = Vec::new();
    for (plot, score) in &mut plots {
        let forms = list_long_forms(plot);
        match forms.iter().any(|form| used_forms.contains(form)) {
            true => *score -= SHARED_FORM_PENALTY,
            false => used_forms.extend(forms),
        }
    }
    plots
}

fn compute_suitability(plot: &Plot, ensemble: &Ensemble, index: &PromptIndex) -> i32 {
    let tone = find_tone(index);
    let has_tone = tone.is_some_and(|tone| plot.tones.contains(&tone));
    let has_main_tone = tone.is_some_and(|tone| plot.tones.first() == Some(&tone));
    let has_occasion = ensemble.occasion_index.is_some() && plot.summary.has_slot("occasion");
    let is_for_older_reader = index.level == DetailLevel::Detailed
        && plot.forbids.iter().any(|flag| flag == SIMPLE_LEVEL_FLAG);
    let structure = find_structure(index);
    let has_namesake = (ensemble.member_indexes.iter())
        .any(|member| is_named_by_plot(&ensemble.entities[*member], plot, index.level));
    let terms = [
        (has_tone, TONE_BONUS),
        (has_main_tone, MAIN_TONE_BONUS),
        (has_occasion, OCCASION_BONUS),
        (has_namesake, -NAMESAKE_PENALTY),
        (structure == Some(plot.structure), STRUCTURE_BONUS),
        (
            structure.is_some_and(|other| other != plot.structure),
            -STRUCTURE_BONUS,
        ),
        (plot.requires.len() > 1, SPECIFIC_PLOT_BONUS),
        (has_fixed_size(plot), FIXED_SIZE_BONUS),
        (is_for_older_reader, OLDER_READER_BONUS),
        (plot.cover.is_night && !has_tone, -NIGHT_PENALTY),
    ];
    (terms.into_iter())
        .filter_map(|(applies, score)| applies.then_some(score))
        .sum()
}

fn list_long_forms(plot: &Plot) -> Vec<&'static str> {
    let is_used = |form: &&str| {
        (plot.pages.iter()).any(|page| page.get_text(DetailLevel::Medium).has_form(form))
    };
    LONG_FORMS.into_iter().filter(is_used).collect()
}
