//! A book's passages and the values of their slots, before any text is written.

use crayonberry_types::{Actor, Scene};

use crate::{
    bindings::{Bindings, PARTY_SLOTS, Slots},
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

impl<'a> Plan<'a> {
    /// Returns the entity index of a slot of the main story.
    pub fn get_index(&self, slot: &str) -> Option<usize> {
        (self.outline_slots.get_index(slot)).or(self.bindings.get_index(slot))
    }

    /// Returns the entity indexes of the party on the first page, the lead first.
    pub fn list_party(&self) -> Vec<usize> {
        let slots = PARTY_SLOTS.iter();
        Vec::from_iter(slots.filter_map(|slot| self.bindings.get_index(slot)))
    }

    /// Gives every part of the entity at `old_index` to the one at `new_index`.
    pub fn replace_entity(&mut self, old_index: usize, new_index: usize) {
        let entities = &self.bindings.entities;
        let section_slots = self.sections.iter_mut().map(|section| &mut section.slots);
        for slots in section_slots.chain([&mut self.outline_slots]) {
            slots.replace_entity(old_index, new_index, entities);
        }
        for actor in &mut self.cover.actors {
            if let (Some(old), Some(new)) = (&entities[old_index].actor, &entities[new_index].actor)
                && actor.figure == old.figure
            {
                *actor = Actor {
                    pose: actor.pose,
                    expression: actor.expression,
                    ..new.clone()
                };
            }
        }
        self.bindings.replace_entity(old_index, new_index);
    }

    /// Puts each section before the passage at its position. Those with one position keep their order.
    pub fn insert_sections(&mut self, mut insertions: Vec<(usize, Section<'a>)>) {
        insertions.sort_by_key(|(position, _)| *position);
        let mut insertions = insertions.into_iter().peekable();
        let mut start = 0;
        for mut section in std::mem::take(&mut self.sections) {
            let end = start + section.passages.len();
            while let Some((position, inserted)) = insertions.next_if(|(next, _)| *next < end) {
                if position > start {
                    let passages = section.passages.drain(..position - start).collect();
                    (self.sections).push(Section::new(passages, section.slots.clone()));
                    start = position;
                }
                self.sections.push(inserted);
            }
            self.sections.push(section);
            start = end;
        }
        (self.sections).extend(insertions.map(|(_, section)| section));
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum SectionKind {
    Story,
    /// A thread's sentence that comes before the characters are introduced.
    Preface,
    /// A thread's set-up or pay-off.
    Thread,
    /// A thread's line at the end of the previous page.
    Reminder,
}

/// Consecutive passages, with the slots that they add to the book's.
pub struct Section<'a> {
    pub passages: Vec<&'a Passage>,
    pub slots: Slots,
    /// Sentences of the parent's that follow the last passage.
    pub postscript: String,
    pub kind: SectionKind,
    /// A sentence that follows the book's summary.
    pub teaser: Option<&'a Template>,
}

impl<'a> Section<'a> {
    pub fn new(passages: Vec<&'a Passage>, slots: Slots) -> Self {
        Self {
            passages,
            slots,
            postscript: String::new(),
            kind: SectionKind::Story,
            teaser: None,
        }
    }

    pub fn for_thread(passage: &'a Passage, slots: Slots, kind: SectionKind) -> Self {
        Self {
            kind,
            ..Self::new(vec![passage], slots)
        }
    }
}
