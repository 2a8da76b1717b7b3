//! Ranks the plots for an ensemble among the other candidates.

use crayonberry_prompt::{Noun, NounClass, Tone};
use crayonberry_types::DetailLevel;
use rand::seq::SliceRandom;
use rand_chacha::ChaCha8Rng;

use super::{
    Ensemble, SIMPLE_LEVEL_FLAG, find_tone, has_fixed_size, is_at_night, is_eventless, is_family,
};
use crate::{
    content::{Content, HELP_FORM, Node, Plot, PremiseKind},
    premise::{Premise, find_company},
    prompt_index::PromptIndex,
    ranking::{Candidate, Source},
    storyline::Storyline,
    text::contains_term,
};

// These compare with the scores of `premise` and `ranking`.
const ENSEMBLE_SCORE: i32 = 78;
/// With one noun, a plot for its kind (a ride, a job, a sport) comes first.
const SINGLE_NOUN_SCORE: i32 = 68;
/// The most for a story that has no part for one of the nouns.
const PARTIAL_STORY_SCORE: i32 = 20;

const TONE_BONUS: i32 = 30;
/// For a plot that prepares for the prompt's occasion.
const OCCASION_BONUS: i32 = 30;
/// For a plot that adds no nouns to the prompt's one or two.
const FIXED_SIZE_BONUS: i32 = 18;
/// For a plot that also requires certain kinds of nouns.
const SPECIFIC_PLOT_BONUS: i32 = 5;
/// For ages 8 to 12, when the plot is too hard for the youngest readers.
const OLDER_READER_BONUS: i32 = 4;
/// For a plot that happens at night, when the parent did not ask for one.
const NIGHT_PENALTY: i32 = 15;
/// For a plot that would repeat the profile texts of a better one.
const SHARED_FORM_PENALTY: i32 = 12;

/// A noun that fewer pages name has no part.
const MIN_NAMING_PAGE_COUNT: usize = 2;

/// The profile texts that are too long to be in two books of a run.
const LONG_FORMS: [&str; 9] = [
    HELP_FORM, "clue", "habit", "travel", "fun", "mishap", "act", "wish", "tuck",
];

/// When the prompt has no event, adds the ensemble plots to `candidates`, and lowers the score of
/// each other candidate that has no part for one of the prompt's nouns, or for its night.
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
    if !is_eventless(index) || candidates.iter().any(is_concern) {
        return;
    }
    let ensemble = Ensemble::new(index, content);
    // Every story takes the family along.
    let noun_indexes: Vec<usize> = (ensemble.list_noun_indexes())
        .filter(|noun_index| !is_family(&index.entities[*noun_index]))
        .collect();
    for candidate in candidates.iter_mut() {
        let part_indexes = match &candidate.source {
            Source::Plot { plot, premise, .. } => {
                list_plot_parts(plot, premise, &ensemble, index, content)
            }
            Source::Telling(..) => list_telling_parts(storyline, &ensemble, index),
        };
        let lacks_part = noun_indexes.iter().any(|noun| !part_indexes.contains(noun));
        if lacks_part || lacks_night(candidate, index) || lacks_hero(candidate, storyline, index) {
            candidate.score = candidate.score.min(PARTIAL_STORY_SCORE);
        }
    }
    let base_score = match noun_indexes.len() {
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

/// Tells whether the hero would only watch a creature do what the parser has guessed from its nouns.
/// A pastime or an instrument is no guess, and a topic is written for its own cast.
fn lacks_hero(candidate: &Candidate, storyline: &Storyline, index: &PromptIndex) -> bool {
    let lead_index = match &candidate.source {
        Source::Plot { premise, .. } if premise.topic_index.is_some() => return false,
        Source::Plot { premise, .. } => Some(premise.subject_index),
        Source::Telling(..) => storyline.get_main_episode().doer_index,
    };
    let is_skill = |noun: &Noun| matches!(noun.class, NounClass::Pastime | NounClass::Instrument);
    index.prompt.is_activity_implied
        && lead_index.is_some_and(|lead_index| lead_index > 0)
        && index.find_object(is_skill).is_none()
}

/// Tells whether the prompt asks for a mysterious night, and the candidate is an ordinary day.
fn lacks_night(candidate: &Candidate, index: &PromptIndex) -> bool {
    let is_mysterious = match &candidate.source {
        Source::Plot { plot, .. } => plot.tones.contains(&Tone::Mysterious),
        Source::Telling(..) => false,
    };
    is_at_night(index) && find_tone(index) == Some(Tone::Mysterious) && !is_mysterious
}

/// Returns the entity indexes of the nouns that `plot` gives a part.
fn list_plot_parts(
    plot: &Plot,
    premise: &Premise,
    ensemble: &Ensemble,
    index: &PromptIndex,
    content: &Content,
) -> Vec<usize> {
    let mut indexes = vec![premise.subject_index];
    indexes.extend(premise.goal_index);
    let Some(topic) = premise.get_topic(content) else {
        indexes.extend(ensemble.place_index);
        indexes.extend(list_activity_parts(premise.clause_index, index));
        return indexes;
    };
    indexes.extend(find_company(topic, premise, index));
    // A topic conveys its place or occasion without naming it. A member has to be named.
    let terms: Vec<&String> = topic.list_words().chain(&topic.covers).collect();
    let circumstances = (ensemble.place_index.iter()).chain(&ensemble.occasion_index);
    indexes.extend(circumstances.filter(|other| index.entities[**other].has_any_term(&terms)));
    let is_named = |member_index: &&usize| {
        let word = &index.entities[**member_index].noun.singular;
        count_naming_pages(plot, word, index.level) >= MIN_NAMING_PAGE_COUNT
    };
    indexes.extend(ensemble.member_indexes.iter().filter(is_named));
    indexes
}

/// Counts the pages whose authored text has `word`.
fn count_naming_pages(plot: &Plot, word: &str, level: DetailLevel) -> usize {
    let has_word = |node: &Node| matches!(node, Node::Text(text) if contains_term(text, word));
    let pages = plot.pages.iter();
    pages
        .filter(|page| page.get_text(level).nodes.iter().any(has_word))
        .count()
}

fn list_telling_parts(
    storyline: &Storyline,
    ensemble: &Ensemble,
    index: &PromptIndex,
) -> Vec<usize> {
    let episode = storyline.get_main_episode();
    [episode.doer_index, episode.goal_index, ensemble.place_index]
        .into_iter()
        .flatten()
        .chain(list_activity_parts(
            episode.clause_indexes.first().copied(),
            index,
        ))
        .collect()
}

/// Returns the nouns of an implied activity: "ballet and crocodiles" is about dancing crocodiles.
fn list_activity_parts(clause_index: Option<usize>, index: &PromptIndex) -> Vec<usize> {
    let clause_index = clause_index.filter(|_| index.prompt.is_activity_implied);
    let clauses = clause_index
        .iter()
        .map(|position| &index.prompt.clauses[*position]);
    clauses
        .flat_map(|clause| index.list_mentions(clause))
        .collect()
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
    let has_tone = find_tone(index).is_some_and(|tone| plot.tones.contains(&tone));
    let has_occasion = ensemble.occasion_index.is_some() && plot.summary.has_slot("occasion");
    let is_for_older_reader = index.level == DetailLevel::Detailed
        && plot.forbids.iter().any(|flag| flag == SIMPLE_LEVEL_FLAG);
    let terms = [
        (has_tone, TONE_BONUS),
        (has_occasion, OCCASION_BONUS),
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
