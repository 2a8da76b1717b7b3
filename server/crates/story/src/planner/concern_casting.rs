//! Casts the plot of a concern: the lead has the worry, and the pal helps with it.

use crayonberry_prompt::{CastKind, ConcernKind};
use crayonberry_types::DetailLevel;

use super::{Planner, casting::Casting};
use crate::{
    bindings::Bindings,
    content::{PremiseKind, Situation},
    entity::Entity,
    premise::is_named_in_prompt,
    text::{capitalize, list_words},
};

const PROFESSIONAL_TITLES: [&str; 8] =
    ["Doctor", "Dr", "Miss", "Mr", "Mrs", "Ms", "Nurse", "Coach"];

impl<'a> Planner<'a> {
    /// Binds the family's slots, and returns the lead and the pal when the prompt supplies one.
    pub(super) fn cast_concern(&self, bindings: &mut Bindings) -> Casting {
        let (index, premise) = (self.index, self.premise);
        let others: Vec<usize> = (0..index.prompt.cast.len())
            .filter(|other| *other != premise.subject_index && Some(*other) != premise.goal_index)
            .collect();
        let professional_index = (others.iter().copied()).find(|one| self.is_professional(*one));
        bindings.bind_optional("helper", professional_index);
        // The grown-up who leaves for work is still there to comfort, unlike one who has died.
        let absent_index = premise.goal_index.filter(|_| {
            matches!(premise.kind, PremiseKind::Concern(kind) if kind != ConcernKind::Bereavement)
        });
        let grownups: Vec<usize> = (absent_index.into_iter().chain(others.iter().copied()))
            .filter(|cast_index| self.is_family_grownup(*cast_index))
            .collect();
        for (slot, cast_index) in ["grownup", "second_grownup"].into_iter().zip(&grownups) {
            bindings.bind_index(slot, *cast_index);
        }
        let mut pal_index = self.find_pal(&others);
        if self.get_situation().is_some() {
            pal_index = pal_index.or(grownups.first().copied());
        }
        let parent_index = grownups.into_iter().find(|one| Some(*one) != pal_index);
        bindings.bind_optional("parent", parent_index);
        Casting {
            party: [premise.subject_index]
                .into_iter()
                .chain(pal_index)
                .collect(),
            guests: Vec::new(),
        }
    }

    /// Binds the slots that depend on who the pal is, and those of a situation's other people.
    pub(super) fn bind_concern_roles(&mut self, bindings: &mut Bindings) {
        let pal_index = bindings.get_index("pal");
        if pal_index == Some(0) && self.index.child_index != 0 {
            bindings.bind_flag("pal_is_hero");
        }
        let is_portable = bindings.is_bound("pal.toy") || bindings.is_bound("pal.drawing");
        if bindings.is_bound("lead.person") && bindings.is_bound("pal.person") && !is_portable {
            bindings.bind_flag("pal_is_relative");
        }
        let Some(situation) = self.get_situation() else {
            return;
        };
        let escort_terms = &self.content.concern_vocabulary.escort_terms;
        let is_host = (bindings.get_entity("pal")).is_some_and(|pal| {
            (self.index).has_phrase(&[format!("at {}", list_words(&pal.name).join(" "))])
        });
        let is_escort = !situation.is_unaccompanied
            || (is_portable && self.index.level != DetailLevel::Detailed)
            || !bindings.is_bound("lead.person")
            || self.index.has_phrase(escort_terms)
            || is_host;
        bindings.bind_optional("escort", pal_index.filter(|_| is_escort));
        let collector_index = self.find_collector().or(bindings.get_index("grownup"));
        bindings.bind_optional("collector", collector_index);
        if collector_index == pal_index {
            bindings.bind_flag("pal_collects");
        }
        let figure_index = self.premise.goal_index.or(bindings.get_index("stand_in"));
        bindings.bind_optional("figure", figure_index);
        self.bind_peer(bindings);
        for (slot, source_slots) in &situation.aliases {
            let entity_index = (source_slots.iter()).find_map(|source| bindings.get_index(source));
            bindings.bind_optional(slot, entity_index);
        }
    }

    pub(super) fn get_situation(&self) -> Option<&'a Situation> {
        self.premise.get_topic(self.content)?.situation.as_ref()
    }

    /// The saved hero comes first, then a pet or a toy that the prompt names.
    fn find_pal(&self, others: &[usize]) -> Option<usize> {
        let index = self.index;
        let lead = &index.entities[self.premise.subject_index];
        if lead.has_any_property(&["creature", "toy", "drawing"]) {
            return Some(index.child_index);
        }
        others.iter().copied().find(|cast_index| {
            let entity = &index.entities[*cast_index];
            let is_own_creature = entity.has_property("creature") && entity.has_property("named");
            match cast_index {
                0 => !self.is_peer(0),
                _ => is_own_creature,
            }
        })
    }

    /// A child whom the prompt names is the other party of the worry, unless only there to help.
    fn is_peer(&self, cast_index: usize) -> bool {
        let index = self.index;
        let is_helping = index.prompt.clauses.iter().any(|clause| {
            clause.list_subject_indexes() == [cast_index]
                && (clause.verb.base == "help"
                    || index
                        .has_clause_phrase(clause, &self.content.concern_vocabulary.escort_terms))
        });
        index.entities[cast_index].has_any_property(&["child", "baby"])
            && index.entities[cast_index].has_any_property(&["named", "relative"])
            && index.prompt.cast[cast_index].kind == CastKind::Person
            && cast_index != self.premise.subject_index
            && cast_index != index.child_index
            && is_named_in_prompt(cast_index, index)
            && !index.prompt.cast[cast_index].is_plural()
            && !is_helping
    }

    fn is_professional(&self, cast_index: usize) -> bool {
        let member = &self.index.prompt.cast[cast_index];
        let title = (member.name.as_ref()).and_then(|name| name.split([' ', '.']).next());
        cast_index > 0
            && member.relation.is_none()
            && title.is_some_and(|title| PROFESSIONAL_TITLES.contains(&title))
    }

    fn is_family_grownup(&self, cast_index: usize) -> bool {
        let (member, entity) = (
            &self.index.prompt.cast[cast_index],
            &self.index.entities[cast_index],
        );
        entity.has_property("grownup")
            && member.kind == CastKind::Person
            && !self.is_professional(cast_index)
            && !member.is_plural()
            && (member.name.is_some() || entity.has_property("relative"))
    }

    fn find_collector(&self) -> Option<usize> {
        let (index, vocabulary) = (self.index, &self.content.concern_vocabulary);
        let clauses = index.prompt.clauses.iter();
        (clauses.filter(|clause| index.has_clause_term(clause, &vocabulary.collection_terms)))
            .flat_map(|clause| clause.list_subject_indexes())
            .find(|cast_index| self.is_family_grownup(*cast_index))
    }

    /// Returns a toy for a young lead to confide in, or a cousin for an older one. The plots of a
    /// farewell need neither.
    pub(super) fn add_guide(&mut self, bindings: &mut Bindings) -> Option<usize> {
        if self.premise.kind == PremiseKind::Farewell {
            return None;
        }
        let lead_name = &self.index.entities[self.premise.subject_index].reference;
        if self.index.level == DetailLevel::Detailed {
            let name = self.select_unused_name(bindings)?;
            let cousin = Entity {
                introduction: format!("{lead_name}'s big cousin {name}"),
                ..Entity::create_friend(name)
            };
            bindings.bind_entity("cousin", cousin);
            return bindings.get_index("cousin");
        }
        let toy = bindings.get_entity("toy")?;
        let mut words = toy.noun.singular.split(' ');
        let name = capitalize(words.find(|word| *word != "toy")?);
        Some(bindings.add_entity(Entity {
            introduction: format!("{lead_name}'s {}", name.to_lowercase()),
            kind: Some(CastKind::Toy),
            ..toy.with_name(&name)
        }))
    }

    /// Binds `peer` to the prompt's other child, or gives a name to the situation's own.
    fn bind_peer(&mut self, bindings: &mut Bindings) {
        let cast_indexes = 0..self.index.prompt.cast.len();
        if let Some(peer_index) = cast_indexes.into_iter().find(|one| self.is_peer(*one)) {
            bindings.bind_index("peer", peer_index);
            return bindings.bind_index("named_peer", peer_index);
        }
        let topic = self.premise.get_topic(self.content);
        let Some(notation) = topic.and_then(|topic| topic.nouns.get("peer")) else {
            return;
        };
        let mut peer = Entity::from_notation(notation);
        if let Some(name) = (self.select_unused_name(bindings)).filter(|_| !peer.noun.is_unique) {
            peer = Entity {
                introduction: format!("{} called {name}", peer.introduction),
                ..peer.with_name(name)
            };
        }
        bindings.bind_entity("peer", peer);
    }
}
