//! The values of a book's slots.

use std::collections::{BTreeSet, HashMap};

use crayonberry_types::Outfit;

use crate::{content::Template, entity::Entity};

pub const PARTY_SLOTS: [&str; 4] = ["lead", "pal", "follower", "second_follower"];

#[derive(Debug, Clone)]
pub enum Value {
    /// An index into `Bindings::entities`.
    Entity(usize),
    Phrase(String),
    /// Authored words with slots of their own.
    Template(Template),
    /// Hides the value of the slots that these are added to.
    Unbound,
}

#[derive(Debug, Clone, Default)]
pub struct Slots {
    values: HashMap<String, Value>,
    /// What people wear in the current place, such as a spacesuit.
    outfit: Option<Outfit>,
}

impl Slots {
    pub fn get_index(&self, slot: &str) -> Option<usize> {
        match self.values.get(slot)? {
            Value::Entity(index) => Some(*index),
            _ => None,
        }
    }

    /// Returns these slots, with `other`'s values in place of their own.
    pub fn with_slots(&self, other: &Self) -> Self {
        let mut slots = self.clone();
        slots.extend(other);
        slots
    }

    /// Gives the slots of the entity at `old_index` to the one at `new_index`.
    pub fn replace_entity(&mut self, old_index: usize, new_index: usize, entities: &[Entity]) {
        for (slot, value) in &mut self.values {
            match value {
                Value::Entity(index) if *index == old_index => *index = new_index,
                Value::Phrase(names) if slot == "party" => {
                    let [old, new] = [old_index, new_index].map(|index| &entities[index].reference);
                    *names = names.replace(old, new);
                }
                _ => {}
            }
        }
    }

    fn extend(&mut self, other: &Self) {
        self.values.extend(other.values.clone());
        self.outfit = other.outfit.or(self.outfit);
    }

    pub fn get_phrase(&self, slot: &str) -> Option<&str> {
        match self.values.get(slot)? {
            Value::Phrase(phrase) => Some(phrase),
            _ => None,
        }
    }
}

#[derive(Debug, Clone, Default)]
pub struct Bindings {
    /// The prompt's cast, then its objects, then its settings, then everything that packs add.
    pub entities: Vec<Entity>,
    slots: Slots,
}

impl Bindings {
    pub fn new(entities: Vec<Entity>) -> Self {
        Self {
            entities,
            slots: Slots::default(),
        }
    }

    pub fn add_entity(&mut self, entity: Entity) -> usize {
        self.entities.push(entity);
        self.entities.len() - 1
    }

    pub fn bind_index(&mut self, slot: &str, entity_index: usize) {
        self.slots
            .values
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
        self.slots
            .values
            .insert(slot.to_owned(), Value::Phrase(phrase.into()));
    }

    pub fn bind_template(&mut self, slot: &str, template: Template) {
        (self.slots.values).insert(slot.to_owned(), Value::Template(template));
    }

    /// Binds a slot that templates only test.
    pub fn bind_flag(&mut self, slot: &str) {
        self.bind_phrase(slot, "");
    }

    pub fn get(&self, slot: &str) -> Option<&Value> {
        self.slots
            .values
            .get(slot)
            .filter(|value| !matches!(value, Value::Unbound))
    }

    /// `slot` can also name a property of a slot's entity: `lead.pet`.
    pub fn is_bound(&self, slot: &str) -> bool {
        match slot.split_once('.') {
            Some((slot, property)) => self
                .get_entity(slot)
                .is_some_and(|entity| entity.has_property(property)),
            None => self.get(slot).is_some(),
        }
    }

    pub fn get_index(&self, slot: &str) -> Option<usize> {
        self.slots.get_index(slot)
    }

    pub fn get_entity(&self, slot: &str) -> Option<&Entity> {
        self.get_index(slot).map(|index| &self.entities[index])
    }

    pub fn get_phrase(&self, slot: &str) -> Option<&str> {
        self.slots.get_phrase(slot)
    }

    pub fn bind_outfit(&mut self, outfit: Option<Outfit>) {
        self.slots.outfit = outfit;
    }

    pub fn get_outfit(&self) -> Option<Outfit> {
        self.slots.outfit
    }

    pub fn unbind(&mut self, slot: &str) {
        self.slots.values.insert(slot.to_owned(), Value::Unbound);
    }

    /// Unbinds every slot, and keeps the entities.
    pub fn take_slots(&mut self) -> Slots {
        std::mem::take(&mut self.slots)
    }

    pub fn add_slots(&mut self, slots: &Slots) {
        self.slots.extend(slots);
    }

    pub fn replace_entity(&mut self, old_index: usize, new_index: usize) {
        (self.slots).replace_entity(old_index, new_index, &self.entities);
    }

    /// Adds those of `slots` that have no value yet.
    pub fn add_missing_slots(&mut self, slots: &Slots) {
        let own_slots = std::mem::replace(&mut self.slots, slots.clone());
        self.add_slots(&own_slots);
    }

    pub fn with_slots(&self, slots: &Slots) -> Self {
        let mut bindings = self.clone();
        bindings.add_slots(slots);
        bindings
    }

    pub fn list_entity_indexes(&self) -> BTreeSet<usize> {
        let get_index = |value: &Value| match value {
            Value::Entity(index) => Some(*index),
            _ => None,
        };
        self.slots.values.values().filter_map(get_index).collect()
    }
}
