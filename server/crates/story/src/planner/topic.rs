//! Binds the slots that a topic or a concern adds to a plot.

use std::collections::BTreeMap;

use super::Planner;
use crate::{bindings::Bindings, content::LeveledText};

impl Planner<'_> {
    pub(super) fn bind_topic(&mut self, bindings: &mut Bindings) {
        if let Some(topic) = self.premise.get_topic(self.content) {
            self.bind_lines(&topic.lines, bindings);
            for (slot, properties) in &topic.prompt_nouns {
                let mut object_indexes = self.index.list_object_indexes();
                let fits = |index: &usize| self.index.entities[*index].has_any_property(properties);
                bindings.bind_optional(slot, object_indexes.find(fits));
            }
        }
        if self.premise.kind.is_concern() {
            self.bind_concern(bindings);
        }
    }

    pub(super) fn bind_lines(
        &self,
        lines: &BTreeMap<String, LeveledText>,
        bindings: &mut Bindings,
    ) {
        for (slot, line) in lines {
            bindings.bind_template(slot, line.get(self.index.level).clone());
        }
    }
}
