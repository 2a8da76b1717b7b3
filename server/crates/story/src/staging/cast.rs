//! Identifies the characters of a book, and finds the actors that a sentence is about.

use crayonberry_prompt::find_noun;
use crayonberry_types::{Actor, Book, Expression, Figure, Layout, Placement, Pose, Scene};

use super::{
    props::{add_prop, count_fixed_props},
    sentence::{Sentence, split_words},
};
use crate::{content::StagingRules, scene::MAX_ACTOR_COUNT};

/// More riders than this would be too small.
pub const MAX_RIDER_COUNT: usize = 2;

/// The characters that the book draws on at least one page.
pub struct Cast {
    members: Vec<Member>,
}

struct Member {
    /// The last word of the name, in lower case. "The shy dinosaur" shares it with its group.
    word: String,
    actor: Actor,
}

/// Whether both are the same character of the book.
pub fn is_same_character(first: &Actor, second: &Actor) -> bool {
    match (&first.character_id, &second.character_id) {
        (Some(first_id), Some(second_id)) => first_id == second_id,
        _ => first.identity.name == second.identity.name,
    }
}

/// Lists the first actor of each character of `book`.
pub fn list_characters(book: &Book) -> Vec<Actor> {
    let scenes = book
        .pages
        .iter()
        .map(|page| &page.scene)
        .chain([&book.cover]);
    let mut characters: Vec<Actor> = Vec::new();
    for actor in scenes.flat_map(|scene| &scene.actors) {
        if !characters
            .iter()
            .any(|other| is_same_character(actor, other))
        {
            characters.push(actor.clone());
        }
    }
    characters
}

/// A cover is planned before the pages, which may shorten a name: "the lead actor", "the actor".
pub fn identify_cover_actors(book: &mut Book) {
    let page_actors = book.pages.iter().flat_map(|page| &page.scene.actors);
    for actor in &mut book.cover.actors {
        let is_on_a_page = page_actors
            .clone()
            .any(|other| is_same_character(actor, other));
        let get_head = |actor: &Actor| split_words(&actor.identity.name).pop();
        let namesake = (page_actors.clone()).find(|other| get_head(other) == get_head(actor));
        if let Some(namesake) = namesake.filter(|_| !is_on_a_page) {
            actor.identity.clone_from(&namesake.identity);
            actor.figure.clone_from(&namesake.figure);
        }
    }
}

/// Drops a character's second actor, and a prop that repeats an actor unless the text has several.
pub fn remove_duplicates(scene: &mut Scene, sentences: &[Sentence]) {
    for actor in std::mem::take(&mut scene.actors) {
        if !scene
            .actors
            .iter()
            .any(|other| is_same_character(&actor, other))
        {
            scene.actors.push(actor);
        }
    }
    let has_plural = |asset_id: &str| {
        find_noun(asset_id).is_some_and(|noun| {
            (sentences.iter()).any(|sentence| sentence.find(&noun.plural).is_some())
        })
    };
    let mut props = scene.props.split_off(count_fixed_props(scene));
    props.retain(|prop| {
        let is_actor =
            |actor: &Actor| matches!(&actor.figure, Figure::Asset { id } if *id == prop.asset_id);
        !scene.actors.iter().any(is_actor) || prop.count > 1 || has_plural(&prop.asset_id)
    });
    scene.props.append(&mut props);
}

impl Cast {
    pub fn new(book: &Book) -> Self {
        let create_member = |actor: Actor| {
            Some(Member {
                word: split_words(&actor.identity.name).pop()?,
                actor: Actor {
                    pose: Pose::Standing,
                    expression: Expression::default(),
                    held_prop_id: None,
                    container_id: None,
                    ..actor
                },
            })
        };
        Self {
            members: (list_characters(book).into_iter())
                .filter_map(create_member)
                .collect(),
        }
    }

    pub fn has_name(&self, word: &str) -> bool {
        self.members
            .iter()
            .any(|member| member.word.eq_ignore_ascii_case(word))
    }

    /// The index of the actor of `scene` whose name or species is `word`.
    pub fn find_actor(&self, scene: &Scene, word: &str) -> Option<usize> {
        if self.has_name(word) {
            let members = self.members.iter().filter(|member| member.word == word);
            return scene.actors.iter().position(|actor| {
                (members.clone()).any(|member| is_same_character(&member.actor, actor))
            });
        }
        let noun = find_noun(word).filter(|noun| noun.class.is_animate())?;
        let figure = Figure::Asset {
            id: noun.asset_id.clone()?,
        };
        scene.actors.iter().position(|actor| actor.figure == figure)
    }

    /// Draws a lost toy or pet in a thought bubble.
    pub fn add_absent_characters(&self, scene: &mut Scene, sentences: &[Sentence]) {
        for member in &self.members {
            let is_absent =
                |sentence: &Sentence| sentence.has_absence && sentence.find(&member.word).is_some();
            if let Figure::Asset { id } = &member.actor.figure
                && sentences.iter().any(is_absent)
            {
                add_prop(scene, id, 1, Placement::Imagined);
            }
        }
    }

    /// Adds the characters who speak or act in the narration and are not in the picture.
    pub fn add_active_characters(
        &self,
        scene: &mut Scene,
        sentences: &[Sentence],
        rules: &StagingRules,
    ) {
        let max_actor_count = match scene.layout {
            Layout::Riding => MAX_RIDER_COUNT,
            _ => MAX_ACTOR_COUNT,
        };
        for member in &self.members {
            let is_active = |sentence: &Sentence| {
                sentence.find(&member.word).is_some_and(|index| {
                    // A speech tag begins with its verb: "said Mia".
                    let tag_verb = sentence.words.first().filter(|_| index <= 2);
                    let mut verbs = sentence.words.get(index + 1).into_iter().chain(tag_verb);
                    sentence.is_narrated_at(index)
                        && verbs.any(|word| rules.visible_verbs.contains(word))
                })
            };
            let is_drawn = self.find_actor(scene, &member.word).is_some();
            let has_room = scene.actors.len() < max_actor_count;
            if !is_drawn && has_room && sentences.iter().any(is_active) {
                scene.actors.push(member.actor.clone());
            }
        }
    }
}
