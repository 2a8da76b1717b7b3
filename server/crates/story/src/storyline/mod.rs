//! Reads a prompt as a chain of episodes, one for each of its events.

mod classification;
mod completion;
mod party;

use crayonberry_prompt::{Clause, ClauseKind, ClauseLink};

use self::{classification::classify_clause, completion::complete_storyline, party::select_party};
use crate::{
    content::{Content, EpisodeKind},
    prompt_index::PromptIndex,
};

/// Verbs that state a wish, which the story can only fulfill later.
const WISH_VERBS: [&str; 4] = ["want", "wish", "dream", "hope"];

#[derive(Debug, Clone)]
pub struct Episode {
    pub kind: EpisodeKind,
    /// The kind that the episode had before it was shortened to one page.
    pub full_kind: EpisodeKind,
    /// The clause that the episode tells, then the clauses that depend on it.
    pub clause_indexes: Vec<usize>,
    /// The member of the party who acts, when it is not the lead.
    pub doer_index: Option<usize>,
    pub goal_index: Option<usize>,
    /// The episode resolves an earlier one, whose goal the reader already knows.
    pub is_remedy: bool,
}

impl Episode {
    pub fn new(kind: EpisodeKind, goal_index: Option<usize>) -> Self {
        Self {
            kind,
            full_kind: kind,
            clause_indexes: Vec::new(),
            doer_index: None,
            goal_index,
            is_remedy: false,
        }
    }

    fn change_kind(&mut self, kind: EpisodeKind) {
        (self.kind, self.full_kind) = (kind, kind);
    }
}

#[derive(Debug, Default)]
pub struct Storyline {
    /// Entity indexes, the lead first.
    pub party: Vec<usize>,
    /// Indexes of the clauses that the first page states.
    pub backstory: Vec<usize>,
    /// Each event of the prompt, as it was read.
    pub events: Vec<Episode>,
    /// The events, with episodes for the prompt's other nouns and a remedy for each trouble.
    pub episodes: Vec<Episode>,
    /// The clause in which the hero, a toy or a drawing, comes alive.
    pub awakening_index: Option<usize>,
    /// The stranger who helps a lost lead home.
    pub guide_index: Option<usize>,
}

pub fn build_storyline(index: &PromptIndex, content: &Content) -> Storyline {
    let rules = &content.episode_rules;
    let mut storyline = Storyline {
        party: select_party(index),
        ..Storyline::default()
    };
    let clauses = &index.prompt.clauses;
    // Wishes and fears of the backstory, which the last episode answers.
    let mut deferred = Vec::new();
    for (clause_index, clause) in clauses.iter().enumerate() {
        if clause.kind == ClauseKind::Background {
            continue;
        }
        if clause.link.is_some_and(ClauseLink::is_dependent) || is_reason(clause) {
            let host = storyline
                .events
                .last_mut()
                .map(|event| &mut event.clause_indexes);
            host.unwrap_or(&mut storyline.backstory).push(clause_index);
            continue;
        }
        let is_opening = storyline.events.is_empty();
        let episode = classify_clause(clause, index, &storyline.party, rules, is_opening);
        let Some(episode) = episode.map(|episode| Episode {
            clause_indexes: vec![clause_index],
            ..episode
        }) else {
            storyline.backstory.push(clause_index);
            continue;
        };
        let has_sequel = clauses[clause_index + 1..]
            .iter()
            .any(|later| later.kind == ClauseKind::Event || later.link == Some(ClauseLink::But));
        if is_opening && has_sequel && is_standing_need(clause) {
            storyline.backstory.push(clause_index);
            deferred.push(episode);
        } else if episode.kind == EpisodeKind::Alive && episode.goal_index == Some(0) {
            storyline.awakening_index = Some(clause_index);
            storyline
                .events
                .retain(|event| event.kind != EpisodeKind::Make);
        } else if clause.link == Some(ClauseLink::Relative) && episode.kind == EpisodeKind::Escape {
            // In "catches the ducks that escaped", the escape comes first.
            storyline
                .events
                .insert(storyline.events.len().saturating_sub(1), episode);
        } else {
            storyline.events.push(episode);
        }
    }
    complete_storyline(&mut storyline, deferred, index, content);
    storyline
}

/// A purpose ("goes to the moon to find cheese") is also linked by "because", but is an event to come.
fn is_reason(clause: &Clause) -> bool {
    clause.link == Some(ClauseLink::Because) && clause.kind != ClauseKind::Goal
}

fn is_standing_need(clause: &Clause) -> bool {
    clause.kind == ClauseKind::Fear
        || (clause.kind == ClauseKind::Lack && clause.is_ability)
        || WISH_VERBS.contains(&clause.verb.base.as_str())
}
