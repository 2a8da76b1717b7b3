//! A book's passages and the values of their slots, before any text is written.

use crayonberry_types::Scene;

use crate::{
    bindings::{Bindings, Slots},
    content::{Passage, PremiseKind, Structure, Template},
};

pub struct Plan<'a> {
    /// The id of the plot, or of the main episode's telling.
    pub id: &'a str,
    pub structure: Structure,
    /// Absent for a book of episodes.
    pub premise_kind: Option<PremiseKind>,
    pub title: &'a Template,
    /// The prompt's events, which come before `summary`. It is empty for a plot.
    pub synopsis: String,
    pub summary: &'a Template,
    pub motif: &'a Template,
    /// What `title`, `summary` and `motif` add to the book's slots.
    pub outline_slots: Slots,
    pub cover: Scene,
    /// Indexes of the prompt's clauses that the first page states.
    pub backstory: Vec<usize>,
    /// Every entity, and the slots that hold for the whole book.
    pub bindings: Bindings,
    pub sections: Vec<Section<'a>>,
}

/// Consecutive passages, with the slots that they add to the book's.
pub struct Section<'a> {
    pub passages: Vec<&'a Passage>,
    pub slots: Slots,
    /// Sentences of the parent's that follow the last passage.
    pub postscript: String,
}

impl<'a> Section<'a> {
    pub fn new(passages: Vec<&'a Passage>, slots: Slots) -> Self {
        Self {
            passages,
            slots,
            postscript: String::new(),
        }
    }
}
