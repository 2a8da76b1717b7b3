//! A parsed prompt as a list of entities.

mod grammar;
mod phrases;
mod terms;

use std::{collections::HashSet, ops::Range};

use crayonberry_prompt::{Noun, NounClass, ParsedPrompt, create_child};
use crayonberry_types::{AgeGroup, DetailLevel, StoryInput};

pub use self::grammar::PREPOSITIONS;
use crate::{
    content::{Content, EpisodeRules, Vocabulary},
    entity::Entity,
    text::pad_words,
};

pub struct PromptIndex<'a> {
    pub prompt: &'a ParsedPrompt,
    /// The cast, then the objects, then the settings, then the creatures that a cast member wants
    /// to be, then the child if the cast omits the child.
    pub entities: Vec<Entity>,
    pub child_index: usize,
    pub level: DetailLevel,
    /// The description of a saved character who is the hero.
    pub hero_note: &'a str,
    /// The lower-case words that the prompt and the hero's note can put into a book, without
    /// names and function words.
    pub parent_words: HashSet<String>,
    /// The flags of `cues.toml` whose words the prompt has.
    pub cue_flags: Vec<&'a str>,
    vocabulary: &'a Vocabulary,
    episode_rules: &'a EpisodeRules,
    /// The words that the parent typed and their corrected nouns, as from `pad_words`.
    padded_words: String,
    /// As `padded_words` without names, and with the lemmas of the nouns and the clauses' actions.
    padded_subject_words: String,
}

impl<'a> PromptIndex<'a> {
    pub fn new(input: &'a StoryInput, prompt: &'a ParsedPrompt, content: &'a Content) -> Self {
        let cast = prompt.cast.iter().map(|member| {
            Entity::from_cast_member(member, &prompt.cast).with_pack_properties(&content.creatures)
        });
        let objects = prompt.objects.iter().map(Entity::from_noun);
        let settings = prompt
            .settings
            .iter()
            .map(|setting| Entity::from_noun(&setting.noun));
        let mut entities: Vec<Entity> = cast.chain(objects).chain(settings).collect();
        let is_shape = |role: &&Noun| matches!(role.class, NounClass::Animal | NounClass::Creature);
        let shapes = prompt
            .cast
            .iter()
            .filter_map(|member| member.role.as_ref())
            .filter(is_shape);
        entities.extend(shapes.map(|role| Entity::from_noun(role).into_character()));
        let child_index = prompt
            .cast
            .iter()
            .position(|member| member.is_child)
            .unwrap_or_else(|| {
                entities.push(Entity::from_cast_member(&create_child(input), &[]));
                entities.len() - 1
            });
        let nouns = entities.iter().map(|entity| entity.noun.format_definite());
        let texts: Vec<String> = [input.prompt.clone()]
            .into_iter()
            .chain(nouns.skip(prompt.cast.len()))
            .collect();
        let hero = input
            .characters
            .iter()
            .find(|character| input.hero_character_id.as_ref() == Some(&character.id));
        let mut index = Self {
            hero_note: hero.map_or("", |character| &character.description),
            cue_flags: Vec::new(),
            parent_words: HashSet::new(),
            padded_words: pad_words(&texts.join(" ")),
            padded_subject_words: String::new(),
            prompt,
            entities,
            child_index,
            level: DetailLevel::from_age(input.child_age),
            vocabulary: &content.vocabulary,
            episode_rules: &content.episode_rules,
        };
        let has_term = |term: &String| index.has_term_in(&index.padded_words, term);
        let cues = content
            .cues
            .iter()
            .filter(|(_, terms)| terms.iter().any(has_term));
        index.cue_flags = cues.map(|(flag, _)| flag.as_str()).collect();
        index.padded_subject_words = index.format_subject_words();
        index.parent_words = index.list_parent_words();
        index
    }

    /// Returns the entity indexes of the cast, the objects and the settings.
    pub fn list_prompt_indexes(&self) -> Range<usize> {
        0..self.list_setting_indexes().end
    }

    pub fn list_object_indexes(&self) -> Range<usize> {
        self.prompt.cast.len()..self.prompt.cast.len() + self.prompt.objects.len()
    }

    pub fn list_setting_indexes(&self) -> Range<usize> {
        let start = self.list_object_indexes().end;
        start..start + self.prompt.settings.len()
    }

    pub fn find_object(&self, accepts: impl Fn(&Noun) -> bool) -> Option<usize> {
        self.list_object_indexes()
            .find(|index| accepts(&self.entities[*index].noun))
    }

    pub fn is_young_person(&self, entity_index: usize) -> bool {
        self.entities[entity_index].get_age_group() == Some(AgeGroup::Child)
    }
}
