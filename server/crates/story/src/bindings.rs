//! The values of a book's slots.

use std::collections::HashMap;

use crate::entity::Entity;

#[derive(Debug, Clone)]
pub enum Value {
    /// An index into `Bindings::entities`.
    Entity(usize),
    Phrase(String),
}

#[derive(Debug, Clone, Default)]
pub struct Bindings {
    /// The prompt's cast, then its objects, then its settings, then everything that packs add.
    pub entities: Vec<Entity>,
    values: HashMap<String, Value>,
}

impl Bindings {
    pub fn new(entities: Vec<Entity>) -> Self {
        Self {
            entities,
            values: HashMap::new(),
        }
    }

    pub fn add_entity(&mut self, entity: Entity) -> usize {
        self.entities.push(entity);
        self.entities.len() - 1
    }

    pub fn bind_index(&mut self, slot: &str, entity_index: usize) {
        self.values
            .insert(slot.to_owned(), Value::Entity(entity_index));
    }

    /// Leaves the slot as it is when `entity_index` is `None`.
    pub fn bind_optional(&mut self, slot: &str, entity_index: Option<usize>) {
        if let Some(entity_index) = entity_index {
            self.bind_index(slot, entity_index);
        }
    }

    pub fn bind_entity(&mut self, slot: &str, entity: Entity) {
        let entity_index = self.add_entity(entity);
        self.bind_index(slot, entity_index);
    }

    pub fn bind_phrase(&mut self, slot: &str, phrase: impl Into<String>) {
        self.values
            .insert(slot.to_owned(), Value::Phrase(phrase.into()));
    }

    /// Binds a slot that templates only test.
    pub fn bind_flag(&mut self, slot: &str) {
        self.bind_phrase(slot, "");
    }

    pub fn get(&self, slot: &str) -> Option<&Value> {
        self.values.get(slot)
    }

    /// `slot` can also name a property of a slot's entity: `lead.pet`.
    pub fn is_bound(&self, slot: &str) -> bool {
        match slot.split_once('.') {
            Some((slot, property)) => self
                .get_entity(slot)
                .is_some_and(|entity| entity.has_property(property)),
            None => self.values.contains_key(slot),
        }
    }

    pub fn get_index(&self, slot: &str) -> Option<usize> {
        match self.get(slot)? {
            Value::Entity(index) => Some(*index),
            Value::Phrase(_) => None,
        }
    }

    pub fn get_entity(&self, slot: &str) -> Option<&Entity> {
        self.get_index(slot).map(|index| &self.entities[index])
    }

    pub fn get_phrase(&self, slot: &str) -> Option<&str> {
        match self.get(slot)? {
            Value::Phrase(phrase) => Some(phrase),
            Value::Entity(_) => None,
        }
    }
}
