//! Turns templates into text, and tracks which entities the reader has met.

use std::collections::HashSet;

use crayonberry_prompt::select_indefinite_article;
use crayonberry_types::DetailLevel;
use rand::seq::IndexedRandom;
use rand_chacha::ChaCha8Rng;

use crate::{
    bindings::{Bindings, Value},
    content::{Content, LONG_FORM_SUFFIX, LetterCase, Node, Template},
    text::capitalize,
};

/// The creature pack values that a toy or a drawing shares with the animal that it depicts.
const BODY_FORMS: [&str; 6] = ["sound", "trick", "tricked", "hands", "feet", "feature"];
const RELATIVE_OPENERS: [&str; 3] = ["who ", "which ", "that "];

#[derive(Clone)]
pub struct Realizer<'a> {
    content: &'a Content,
    level: DetailLevel,
    rng: ChaCha8Rng,
    introduced_indexes: HashSet<usize>,
}

impl<'a> Realizer<'a> {
    pub fn new(content: &'a Content, level: DetailLevel, rng: ChaCha8Rng) -> Self {
        Self {
            content,
            level,
            rng,
            introduced_indexes: HashSet::new(),
        }
    }

    /// An unbound slot stays in the text as `{name}`, where the validator finds it.
    pub fn realize(&mut self, template: &Template, bindings: &Bindings) -> String {
        let text = self.realize_nodes(template, bindings);
        let mut words: Vec<&str> = text.split_whitespace().collect();
        // A template writes "a {goal.one} hat" without knowing the sound that follows.
        for index in 1..words.len() {
            if words[index - 1] == "a" {
                words[index - 1] = select_indefinite_article(words[index].trim_start_matches('"'));
            }
        }
        words.join(" ")
    }

    pub fn is_introduced(&self, entity_index: usize) -> bool {
        self.introduced_indexes.contains(&entity_index)
    }

    pub fn mark_introduced(&mut self, entity_indexes: impl IntoIterator<Item = usize>) {
        self.introduced_indexes.extend(entity_indexes);
    }

    /// Replaces the reference to each new character in `text` with its introduction.
    pub fn introduce_characters(&mut self, text: &str, bindings: &Bindings) -> String {
        let mut text = text.to_owned();
        for (index, entity) in bindings.entities.iter().enumerate() {
            if self.introduced_indexes.contains(&index) {
                continue;
            }
            let find_phrase = |phrase: &str| {
                let is_whole = |(start, _): &(usize, &str)| {
                    !text[start + phrase.len()..]
                        .starts_with(|next: char| next.is_alphanumeric() || next == '\'')
                };
                text.match_indices(phrase)
                    .find(is_whole)
                    .map(|(start, _)| start..start + phrase.len())
            };
            let is_thing_named =
                entity.actor.is_none() && find_phrase(entity.noun.get_head()).is_some();
            if is_thing_named || find_phrase(&entity.introduction).is_some() {
                self.introduced_indexes.insert(index);
            } else if let Some(range) = find_phrase(&entity.reference) {
                self.introduced_indexes.insert(index);
                let is_described = entity.name == entity.reference
                    && !entity.noun.singular.is_empty()
                    && text.contains(&entity.noun.singular);
                if entity.actor.is_some() && !is_described {
                    text.replace_range(range, &entity.introduction);
                }
            }
        }
        text
    }

    fn realize_nodes(&mut self, template: &Template, bindings: &Bindings) -> String {
        template
            .nodes
            .iter()
            .map(|node| self.realize_node(node, bindings))
            .collect()
    }

    fn realize_node(&mut self, node: &Node, bindings: &Bindings) -> String {
        match node {
            Node::Text(text) => text.clone(),
            Node::Slot {
                name,
                form,
                letter_case,
            } => {
                let text = self
                    .realize_slot(name, form.as_deref(), bindings)
                    .unwrap_or_else(|| format!("{{{name}}}"));
                match letter_case {
                    LetterCase::Unchanged => text,
                    LetterCase::Capitalized => capitalize(&text),
                    LetterCase::Upper => text.to_uppercase(),
                }
            }
            Node::Agreement {
                name,
                singular,
                plural,
            } => match bindings.get_entity(name) {
                Some(entity) if entity.noun.is_plural => plural.clone(),
                Some(_) => singular.clone(),
                None => format!("{{{name}}}"),
            },
            Node::Choice(branches) => match branches.choose(&mut self.rng) {
                Some(branch) => self.realize_nodes(branch, bindings),
                None => String::new(),
            },
            Node::Condition {
                name,
                when_bound,
                when_unbound,
            } => {
                let branch = if bindings.is_bound(name) {
                    when_bound
                } else {
                    when_unbound
                };
                self.realize_nodes(branch, bindings)
            }
        }
    }

    fn realize_slot(
        &mut self,
        name: &str,
        form: Option<&str>,
        bindings: &Bindings,
    ) -> Option<String> {
        let index = match bindings.get(name)? {
            Value::Phrase(phrase) if form.is_none() => {
                return Some(self.introduce_characters(phrase, bindings));
            }
            Value::Template(template) if form.is_none() => {
                return Some(self.realize_nodes(template, bindings));
            }
            Value::Phrase(_) | Value::Template(_) | Value::Unbound => return None,
            Value::Entity(index) => *index,
        };
        let entity = &bindings.entities[index];
        match form {
            None if self.introduced_indexes.insert(index) => Some(entity.introduction.clone()),
            None => Some(entity.reference.clone()),
            Some("s")
                if entity.name != entity.reference && self.introduced_indexes.insert(index) =>
            {
                Some(format!("{}'s", entity.introduction))
            }
            Some(form) => {
                if ["a", "the", "full"].contains(&form) {
                    self.introduced_indexes.insert(index);
                }
                let text = entity.format(form).or_else(|| {
                    let nature_key = entity
                        .get_nature_key()
                        .filter(|_| !BODY_FORMS.contains(&form));
                    let keys = nature_key
                        .map_or_else(|| entity.list_pack_keys(), |key| vec![key.to_owned()]);
                    let pack = self.content.creatures.find_or_default(&keys);
                    pack.phrases.get(form).cloned()
                });
                text.or_else(|| self.realize_profile_text(name, form, bindings))
            }
        }
    }

    /// A profile's text calls its own noun `it`.
    fn realize_profile_text(
        &mut self,
        slot: &str,
        form: &str,
        bindings: &Bindings,
    ) -> Option<String> {
        let long_form = form.strip_suffix(LONG_FORM_SUFFIX);
        let form = long_form.unwrap_or(form);
        let need_id = bindings.get_phrase(&format!("{slot}_need"));
        let text = (self.content.profiles).find_text(bindings.get_entity(slot)?, form, need_id)?;
        let mut bindings = bindings.clone();
        bindings.bind_optional("it", bindings.get_index(slot));
        let phrase = self.realize_nodes(text.get(self.level), &bindings);
        if long_form.is_none() || self.level != DetailLevel::Simple {
            return Some(phrase);
        }
        let long_phrase = self.realize_nodes(text.get(DetailLevel::Medium), &bindings);
        Some(split_long_phrase(&phrase, &long_phrase))
    }
}

/// Makes a sentence of what `long_phrase` adds to `phrase`. A relative clause cannot stand alone,
/// and is left out.
fn split_long_phrase(phrase: &str, long_phrase: &str) -> String {
    let addition = (long_phrase.strip_prefix(phrase)).and_then(|rest| rest.strip_prefix(", "));
    let is_relative = |words: &&str| RELATIVE_OPENERS.iter().any(|word| words.starts_with(word));
    match addition.filter(|words| !is_relative(words)) {
        Some(words) => format!("{phrase}. {}", capitalize(words)),
        None => phrase.to_owned(),
    }
}

#[cfg(test)]
mod tests {
    use rand::SeedableRng;

    use super::*;
    use crate::{content::get_content, entity::Entity};

    fn realize(source: &str, notation: &str) -> String {
        let mut bindings = Bindings::default();
        bindings.bind_entity("goal", Entity::from_notation(notation));
        let template = Template::try_from(source.to_owned()).unwrap();
        Realizer::new(
            get_content().unwrap(),
            DetailLevel::Simple,
            ChaCha8Rng::seed_from_u64(0),
        )
        .realize(&template, &bindings)
    }

    #[test]
    fn addition_of_a_long_phrase_becomes_a_sentence() {
        assert_eq!(split_long_phrase("ran", "ran, and hid"), "ran. And hid");
    }

    #[test]
    fn relative_clause_of_a_long_phrase_is_left_out() {
        assert_eq!(split_long_phrase("met Bo", "met Bo, who hid"), "met Bo");
    }

    #[test]
    fn first_mention_is_indefinite_and_the_next_is_definite() {
        assert_eq!(
            realize("{Goal}! I see {goal}.", "an egg"),
            "An egg! I see the egg."
        );
    }

    #[test]
    fn verb_agrees_with_a_plural_slot() {
        assert_eq!(
            realize("{Goal.they} {goal:was/were} here.", "many socks"),
            "They were here."
        );
    }

    #[test]
    fn condition_takes_the_second_branch_for_an_unbound_slot() {
        assert_eq!(
            realize("They [?vehicle rode|walked].", "an egg"),
            "They walked."
        );
    }
}
