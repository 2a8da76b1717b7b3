//! Reads a prompt as a chain of episodes, one for each of its events.

mod classification;
mod completion;
mod frame;
mod party;

use crayonberry_prompt::{Clause, ClauseKind, ClauseLink};

use self::{
    classification::classify_clause,
    completion::complete_storyline,
    party::{find_stranger_lead, is_introduction, remove_patients, select_party},
};
pub use self::{classification::is_passive, frame::is_rival, party::is_bare_help};
use crate::{
    content::{Content, Script},
    prompt_index::PromptIndex,
};

const DESCRIPTIVE_VERBS: [&str; 8] = [
    "be", "have", "love", "like", "enjoy", "live", "hate", "feel",
];
const AWAKENING_SCRIPT_ID: &str = "alive";

#[derive(Debug, Clone)]
pub struct Episode<'a> {
    pub script: &'a Script,
    /// The clause that the episode tells, then the clauses that depend on it.
    pub clause_indexes: Vec<usize>,
    /// The member of the party who acts.
    pub doer_index: Option<usize>,
    pub goal_index: Option<usize>,
    /// A character from a later clause that the episode tells too.
    pub stranger_index: Option<usize>,
    /// Earlier clauses that are printed before the episode's own.
    pub preamble: Vec<usize>,
    /// Later clauses that are printed after the episode's first page.
    pub continuation: Vec<usize>,
    /// Later clauses that are printed after its result.
    pub conclusion: Vec<usize>,
    /// The next episode solves this one's trouble.
    pub is_resolved_later: bool,
    /// The first page has stated the episode as a wish.
    pub is_deferred: bool,
    /// None of the script's `plots` tells the episode.
    pub is_script_only: bool,
}

impl<'a> Episode<'a> {
    pub fn new(script: &'a Script, goal_index: Option<usize>) -> Self {
        Self {
            script,
            clause_indexes: Vec::new(),
            doer_index: None,
            goal_index,
            stranger_index: None,
            preamble: Vec::new(),
            continuation: Vec::new(),
            conclusion: Vec::new(),
            is_resolved_later: false,
            is_deferred: false,
            is_script_only: false,
        }
    }

    pub fn get_clause<'p>(&self, index: &PromptIndex<'p>) -> Option<&'p Clause> {
        Some(&index.prompt.clauses[*self.clause_indexes.first()?])
    }

    /// Tells whether the episode can be the one that a book tells in full.
    pub fn can_be_main(&self) -> bool {
        !self.script.is_minor() && !self.is_resolved_later
    }
}

#[derive(Debug, Default)]
pub struct Storyline<'a> {
    /// Entity indexes, the lead first.
    pub party: Vec<usize>,
    /// Indexes of the clauses that the first page states.
    pub backstory: Vec<usize>,
    /// Indexes of the clauses that no script tells and no page states.
    pub omissions: Vec<usize>,
    /// Each event of the prompt, as it was read.
    pub events: Vec<Episode<'a>>,
    /// The events, joined where one script tells several, and episodes for the prompt's other nouns.
    pub episodes: Vec<Episode<'a>>,
    /// The position in `episodes` of the one that a book tells in full.
    pub main_position: usize,
    /// The clause in which the hero, a toy or a drawing, comes alive.
    pub awakening_index: Option<usize>,
}

impl<'a> Storyline<'a> {
    pub fn get_main_episode(&self) -> &Episode<'a> {
        &self.episodes[self.main_position]
    }
}

pub fn build_storyline<'a>(index: &PromptIndex, content: &'a Content) -> Storyline<'a> {
    let party = select_party(index);
    let mut storyline = read_clauses(party.clone(), index, content);
    if let Some(lead_index) = find_stranger_lead(&storyline, index, content) {
        storyline = read_clauses([vec![lead_index], party].concat(), index, content);
    }
    remove_patients(&mut storyline, index);
    complete_storyline(&mut storyline, index, content);
    storyline
}

fn read_clauses<'a>(party: Vec<usize>, index: &PromptIndex, content: &'a Content) -> Storyline<'a> {
    let mut storyline = Storyline {
        party,
        ..Storyline::default()
    };
    for (clause_index, clause) in index.prompt.clauses.iter().enumerate() {
        if clause.kind == ClauseKind::Background || is_bare_help(clause, &storyline.party) {
            continue;
        }
        if clause.link.is_some_and(ClauseLink::is_dependent) || is_reason(clause) {
            let host = (storyline.events.last_mut()).map(|event| &mut event.clause_indexes);
            let host = host.unwrap_or(&mut storyline.backstory);
            // The clause that it qualifies may have been left out.
            match host.last().is_some_and(|last| last + 1 == clause_index) {
                true => host.push(clause_index),
                false => storyline.omissions.push(clause_index),
            }
            continue;
        }
        let is_sequel = !storyline.events.is_empty();
        match classify_clause(
            clause,
            index,
            &storyline.party,
            content,
            storyline.events.last(),
        ) {
            None if is_description(clause, index)
                && (!is_sequel || is_about_party(clause, &storyline.party)) =>
            {
                storyline.backstory.push(clause_index)
            }
            // An event that no script tells would be a stray sentence. Its nouns are still used.
            None => storyline.omissions.push(clause_index),
            Some(_) if is_introduction(clause, &storyline.party, index) => {
                storyline.backstory.push(clause_index)
            }
            Some(event)
                if event.script.id == AWAKENING_SCRIPT_ID && event.goal_index == Some(0) =>
            {
                storyline.awakening_index = Some(clause_index);
                // The hero's own page says who made the hero.
                storyline.events.clear();
            }
            Some(event) => storyline.events.push(Episode {
                clause_indexes: vec![clause_index],
                ..event
            }),
        }
    }
    storyline
}

/// A first page can state a lasting fact about the party, wherever the prompt has it.
fn is_about_party(clause: &Clause, party: &[usize]) -> bool {
    let subject_indexes = clause.list_subject_indexes();
    matches!(clause.kind, ClauseKind::State | ClauseKind::Liking)
        && DESCRIPTIVE_VERBS.contains(&clause.action.as_str())
        && matches!(
            clause.link,
            None | Some(ClauseLink::And | ClauseLink::Relative)
        )
        && clause.object_indexes.is_empty()
        && !subject_indexes.is_empty()
        && subject_indexes
            .iter()
            .all(|subject| party.contains(subject))
}

/// Tells whether a first page can state the clause as what a character is like.
fn is_description(clause: &Clause, index: &PromptIndex) -> bool {
    let is_history = clause.verb.base == "use";
    let is_fact = !matches!(clause.kind, ClauseKind::Event | ClauseKind::Goal)
        && DESCRIPTIVE_VERBS.contains(&clause.action.as_str());
    is_fact
        || (index.is_harmless(clause)
            && (is_history
                || clause.kind != ClauseKind::Event
                || clause.link == Some(ClauseLink::Relative)))
}

/// A purpose ("goes to the moon to find cheese") is also linked by "because", but is an event to come.
fn is_reason(clause: &Clause) -> bool {
    clause.link == Some(ClauseLink::Because) && clause.kind != ClauseKind::Goal
}
