//! Adds a thread for each element of the prompt that the main story has no part for.
//!
//! A thread is a set-up before the first event and a pay-off after the result. Those two positions
//! suit any story.

mod budget;
mod elements;
mod entity_filter;
mod insertion;
mod placement;
mod recasting;
mod selection;
mod slots;
mod usage;

use self::{elements::ElementFinder, placement::Placement, usage::Usage};
use super::Planner;
use crate::{
    content::{PremiseKind, Structure, ThreadKind},
    plan::Plan,
    realizer::Realizer,
    storyline::Storyline,
};

/// The slot of the show or match that a plot about a skill ends in.
const SHOWCASE_SLOT: &str = "showcase";
/// Bound when the main story is a frame, so that a variant can forbid it.
const FRAME_FLAG: &str = "is_frame";

impl<'a> Planner<'a> {
    /// `avoided_ids` lists the passages of the run's other books, and then those that the child has read.
    pub fn add_threads(
        self,
        mut plan: Plan<'a>,
        storyline: &Storyline<'a>,
        avoided_ids: [&[String]; 2],
    ) -> Plan<'a> {
        if let Some(occasion) = self.purpose.and_then(|purpose| purpose.occasion.as_ref()) {
            (plan.bindings).bind_phrase(SHOWCASE_SLOT, occasion.format_bare());
        }
        let mut usage = Usage::new(&plan, self.index, self.create_realizer());
        let is_concern = plan.premise_kind.is_some_and(PremiseKind::is_concern);
        if !is_concern && self.recast_characters(&mut plan, &usage) {
            usage = Usage::new(&plan, self.index, self.create_realizer());
        }
        let finder = ElementFinder {
            planner: &self,
            storyline,
            plan: &plan,
            usage: &usage,
        };
        let mut elements = finder.list_elements();
        let is_frame = plan.premise_kind.is_none() && storyline.get_main_episode().script.is_frame;
        // A frame is about one thing, and takes only the threads that a parent would miss.
        elements.retain(|element| {
            let focus = element
                .focus_index
                .map(|index| &plan.bindings.entities[index]);
            let is_named_companion = element.kind == ThreadKind::Companion
                && focus.is_some_and(|focus| focus.has_property("named"));
            !is_frame || !element.is_mentioned || is_named_companion
        });
        if is_frame {
            plan.bindings.bind_flag(FRAME_FLAG);
        }
        let is_winding_down = self.is_winding_down(&plan, storyline, &usage);
        if is_winding_down {
            plan.bindings.bind_flag(selection::WINDING_DOWN_FLAG);
        }
        let selections = self.select_threads(elements, &mut plan, &usage, avoided_ids);
        let placement = Placement {
            plan: &plan,
            usage: &usage,
            rules: &self.content.threads.rules,
            is_winding_down,
            is_frame,
        };
        let insertions = placement.list_insertions(&selections, self.index.level);
        for selection in &selections {
            (selection.thread.flags.iter()).for_each(|flag| plan.bindings.bind_flag(flag));
            (plan.backstory)
                .retain(|clause_index| !selection.states_clause(*clause_index, self.index));
        }
        plan.insert_sections(insertions);
        plan
    }

    fn create_realizer(&self) -> Realizer<'a> {
        Realizer::new(self.content, self.index.level, self.rng.clone())
    }

    fn is_winding_down(&self, plan: &Plan, storyline: &Storyline, usage: &Usage) -> bool {
        let mut last_pages = usage.pages.iter().rev().take(2);
        match plan.premise_kind {
            None => {
                storyline.get_main_episode().script.id == self.content.episode_rules.defaults.calm
            }
            Some(PremiseKind::Sleep) => true,
            Some(_) => {
                plan.structure == Structure::WindDown
                    && last_pages.all(|page| page.passage.scene.is_night)
            }
        }
    }
}
