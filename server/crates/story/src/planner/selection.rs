//! Selects the pages of a storyline's episodes, and fits their number to a book.

use crate::{
    content::{Passage, Script, ScriptRole, Telling},
    storyline::{Episode, Storyline},
};

/// One page stays free for a passage that overflows.
const MAX_PAGE_COUNT: usize = 11;

/// How much of its telling an episode gets.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
enum Extent {
    /// One page of another script states the event.
    Statement,
    Start,
    /// The start and a failed attempt, for a trouble that the next episode solves.
    Open,
    /// The start and the result.
    Short,
    Full,
}

/// Consecutive pages of one episode.
pub struct Segment<'a> {
    /// The position of the episode in the storyline.
    pub position: usize,
    pub pages: Vec<&'a Passage>,
    /// Indexes of the clauses that are printed after the last of `pages`.
    pub postscript: Vec<usize>,
}

pub struct Selector<'a, 's> {
    pub storyline: &'s Storyline<'a>,
    pub main_telling: &'a Telling,
    /// The script of `Extent::Statement`.
    pub shortened_script: &'a Script,
    /// The pages of the run's other books, and then those that the child has read.
    pub avoided_ids: [&'s [String]; 2],
    pub variant: usize,
}

impl<'a> Selector<'a, '_> {
    /// Returns the pages between the main telling's setup and its ending. `other_page_count` is the
    /// number of the book's remaining pages.
    pub fn select_segments(&self, other_page_count: usize) -> Vec<Segment<'a>> {
        let episodes = &self.storyline.episodes;
        let main_script = self.storyline.get_main_episode().script;
        let is_interrupted = |position: usize| {
            (episodes.get(position + 1)).is_some_and(|next| next.script.is_trouble())
        };
        let get_extent = |(position, episode): (usize, &Episode)| {
            let script = episode.script;
            if position == self.storyline.main_position {
                Extent::Full
            } else if episode.is_resolved_later && !script.is_general {
                Extent::Open
            } else if episode.is_resolved_later
                || script.is_journey
                || (script.role == ScriptRole::Occasion && !is_interrupted(position))
            {
                Extent::Start
            } else if script.role == ScriptRole::Task
                && (script.is_general || script.id == main_script.id)
            {
                Extent::Statement
            } else {
                Extent::Short
            }
        };
        let mut extents: Vec<Extent> = episodes.iter().enumerate().map(get_extent).collect();
        let mut positions: Vec<usize> = (0..episodes.len()).collect();
        positions.sort_by_key(|position| episodes[*position].script.stakes);
        for position in positions {
            let segments = self.list_segments(&extents);
            let page_count: usize = segments.iter().map(|segment| segment.pages.len()).sum();
            if page_count + other_page_count <= MAX_PAGE_COUNT {
                return segments;
            }
            extents[position] = match (extents[position], episodes[position].script.role) {
                (Extent::Short, ScriptRole::Task) => Extent::Statement,
                (Extent::Short, ScriptRole::Occasion) | (Extent::Open, _) => Extent::Start,
                (extent, _) => extent,
            };
        }
        self.list_segments(&extents)
    }

    fn list_segments(&self, extents: &[Extent]) -> Vec<Segment<'a>> {
        let episodes = &self.storyline.episodes;
        let mut segments: Vec<Segment> = Vec::new();
        // The result of an occasion that a trouble has interrupted.
        let mut postponed = None;
        for (position, (episode, extent)) in episodes.iter().zip(extents).enumerate() {
            let telling = match extent {
                Extent::Full => self.main_telling,
                Extent::Statement => self.select_telling(self.shortened_script, &segments),
                _ => self.select_telling(episode.script, &segments),
            };
            let rest: Vec<&Passage> = match extent {
                Extent::Statement | Extent::Start => Vec::new(),
                Extent::Open => telling.complication.iter().take(1).collect(),
                Extent::Short => telling.result.iter().collect(),
                Extent::Full => telling.complication.iter().chain(&telling.result).collect(),
            };
            let mut start = Segment {
                position,
                pages: vec![&telling.start],
                postscript: episode.continuation.clone(),
            };
            if rest.is_empty() {
                start.postscript.extend(&episode.conclusion);
            }
            segments.push(start);
            let rest = (!rest.is_empty()).then(|| Segment {
                position,
                pages: rest,
                postscript: episode.conclusion.clone(),
            });
            let next_trouble = (episodes.get(position + 1)).filter(|next| next.script.is_trouble());
            match next_trouble {
                // When another episode solves the trouble, the plan has changed.
                Some(trouble)
                    if episode.script.role == ScriptRole::Occasion && *extent == Extent::Short =>
                {
                    postponed = rest.filter(|_| !trouble.is_resolved_later);
                }
                _ => segments.extend(rest.into_iter().chain(postponed.take())),
            }
        }
        segments
    }

    fn select_telling(&self, script: &'a Script, segments: &[Segment]) -> &'a Telling {
        let rank = |telling: &&Telling| {
            let id = &telling.start.id;
            let mut pages = segments.iter().flat_map(|segment| &segment.pages);
            (
                *id == self.main_telling.start.id || pages.any(|page| page.id == *id),
                self.avoided_ids.map(|ids| ids.contains(id)),
            )
        };
        let tellings = &script.tellings;
        let rotation = (tellings.iter().cycle().skip(self.variant)).take(tellings.len());
        rotation.min_by_key(rank).unwrap_or(self.main_telling)
    }
}
