//! A book's passages and the values of their slots, before any text is written.

use crayonberry_types::Scene;

use crate::{
    bindings::{Bindings, Slots},
    content::{Passage, PremiseKind, Structure, Template},
};

pub struct Plan<'a> {
    /// The id of the plot or the thread.
    pub id: &'a str,
    pub structure: Structure,
    /// Absent for a book of episodes.
    pub premise_kind: Option<PremiseKind>,
    pub title: &'a Template,
    pub summary: &'a Template,
    pub motif: &'a Template,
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
}
