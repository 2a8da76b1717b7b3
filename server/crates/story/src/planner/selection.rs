//! Selects a thread's pages for a storyline, and fits their number to a book.

use std::ops::RangeInclusive;

use crate::{
    content::{EpisodeKind as Kind, EpisodeRules, EpisodeVariant, Passage, Thread},
    prompt_index::PromptIndex,
    storyline::{Episode, Storyline},
};

/// The pages between a book's opening and its closing.
const EPISODE_PAGE_COUNT: RangeInclusive<usize> = 6..=9;
/// The episodes that lengthen a short storyline, in the order in which they are added.
const PADDING_KINDS: [Kind; 6] = [
    Kind::Arrive,
    Kind::Prepare,
    Kind::Recount,
    Kind::Return,
    Kind::Explore,
    Kind::Feast,
];
const HOMECOMING_KINDS: [Kind; 4] = [Kind::Homing, Kind::Reunite, Kind::Return, Kind::Rest];
/// The episodes that a party decides on, and so can get ready for.
const VOLUNTARY_KINDS: [Kind; 9] = [
    Kind::Travel,
    Kind::Ride,
    Kind::Make,
    Kind::Fishing,
    Kind::Play,
    Kind::Give,
    Kind::Perform,
    Kind::Compete,
    Kind::Celebrate,
];

pub struct SelectedEpisode<'a> {
    pub episode: Episode,
    pub pages: &'a [Passage],
}

/// Returns `None` when the storyline has no episode.
pub fn select_episodes<'a>(
    index: &PromptIndex,
    rules: &EpisodeRules,
    thread: &'a Thread,
    storyline: &Storyline,
    recent_passage_ids: &[String],
    variant: usize,
) -> Option<Vec<SelectedEpisode<'a>>> {
    let list_variants = |kind: Kind| thread.episodes.get(&kind).map_or(&[][..], Vec::as_slice);
    let count_pages = |episodes: &[Episode]| -> usize {
        let variants = episodes
            .iter()
            .filter_map(|episode| list_variants(episode.kind).first());
        variants.map(|variant| variant.pages.len()).sum()
    };
    let mut episodes = storyline.episodes.clone();
    episodes.first()?;
    for position in 0..episodes.len() {
        let kind = episodes[position].kind;
        let earlier_count = episodes[..position]
            .iter()
            .filter(|other| other.kind == kind)
            .count();
        if earlier_count >= list_variants(kind).len() {
            episodes[position].kind = get_short_kind(&episodes[position]);
        }
    }
    while count_pages(&episodes) > *EPISODE_PAGE_COUNT.end() {
        let is_shortenable = |position: &usize| {
            let episode = &episodes[*position];
            !episode.is_remedy
                && count_pages(std::slice::from_ref(episode)) > 1
                && ![Kind::Separate, Kind::Reunite, Kind::Free].contains(&episode.kind)
        };
        let get_stakes = |position: &usize| rules.get_role(episodes[*position].kind).stakes;
        match (0..episodes.len())
            .filter(is_shortenable)
            .min_by_key(get_stakes)
        {
            Some(position) => episodes[position].kind = get_short_kind(&episodes[position]),
            None => {
                let position = (0..episodes.len()).min_by_key(get_stakes)?;
                episodes.remove(position);
            }
        }
    }
    // A saved hero has a page of introduction and, unless it is a child, a coda.
    let portrait_page_count = usize::from(index.child_index != 0)
        * (1 + usize::from(!index.entities[0].has_any_property(&["child", "baby"])));
    let min_page_count = EPISODE_PAGE_COUNT.start() - portrait_page_count;
    for kind in PADDING_KINDS {
        if count_pages(&episodes) < min_page_count {
            add_padding(&mut episodes, kind);
        }
    }
    let mut selected: Vec<SelectedEpisode> = Vec::new();
    for episode in episodes {
        let variants = list_variants(episode.kind);
        let rank = |candidate: &&EpisodeVariant| {
            let id = &candidate.pages[0].id;
            (
                selected.iter().any(|other| other.pages[0].id == *id),
                recent_passage_ids.contains(id),
            )
        };
        let pages = &variants
            .iter()
            .cycle()
            .skip(variant)
            .take(variants.len())
            .min_by_key(rank)?
            .pages;
        selected.push(SelectedEpisode { episode, pages });
    }
    Some(selected)
}

/// Adds an episode of `kind` where it belongs, unless the storyline has no use for one.
fn add_padding(episodes: &mut Vec<Episode>, kind: Kind) {
    let find_position = |kinds: &[Kind]| {
        episodes
            .iter()
            .position(|episode| kinds.contains(&episode.kind))
    };
    let journey_position = find_position(&[Kind::Travel, Kind::Portal, Kind::Trail]);
    let ending_position = find_position(&[Kind::Return, Kind::Rest]).unwrap_or(episodes.len());
    let position = match kind {
        _ if find_position(&[kind]).is_some() => None,
        Kind::Arrive => {
            (journey_position.is_none() && find_position(&[Kind::Explore]).is_none()).then_some(0)
        }
        Kind::Prepare => find_position(&VOLUNTARY_KINDS).filter(|position| *position == 0),
        Kind::Return => find_position(&HOMECOMING_KINDS)
            .is_none()
            .then_some(ending_position),
        Kind::Explore => journey_position.map(|position| position + 1),
        _ => Some(ending_position),
    };
    if let Some(position) = position {
        let episode = match kind {
            Kind::Prepare => Episode {
                kind,
                ..episodes[position].clone()
            },
            _ => Episode::new(kind, None),
        };
        episodes.insert(position, episode);
    }
}

fn get_short_kind(episode: &Episode) -> Kind {
    match episode.doer_index {
        None if !episode.clause_indexes.is_empty() => Kind::News,
        _ => Kind::Brief,
    }
}
