//! Finds the actors that a sentence is about.

use crayonberry_prompt::{ParsedPrompt, find_noun};
use crayonberry_types::{Actor, Book, Figure, Layout, Placement, Pose, Scene};

use super::{sentence::Sentence, things::add_prop};
use crate::{content::StagingRules, entity::Entity, scene::MAX_ACTOR_COUNT, text::list_words};

/// More riders than this would be too small.
const MAX_RIDER_COUNT: usize = 2;

/// The prompt's characters that the book draws on at least one page.
pub struct Cast {
    members: Vec<Member>,
}

struct Member {
    /// The last word of the name or of the species, in lower case.
    word: String,
    actor: Actor,
}

impl Member {
    fn is_drawn_as(&self, actor: &Actor) -> bool {
        self.actor.figure == actor.figure && self.actor.character_id == actor.character_id
    }
}

impl Cast {
    pub fn new(prompt: &ParsedPrompt, book: &Book) -> Self {
        let members = (prompt.cast.iter())
            .map(|member| Entity::from_cast_member(member, &prompt.cast))
            .filter_map(|entity| {
                Some(Member {
                    word: list_words(&entity.name).pop()?,
                    actor: entity.actor?,
                })
            })
            .filter_map(|member| {
                let mut actors = book.pages.iter().flat_map(|page| &page.scene.actors);
                let drawn = actors.find(|actor| member.is_drawn_as(actor))?;
                let actor = Actor {
                    outfit: if drawn.container_id.is_none() {
                        drawn.outfit
                    } else {
                        member.actor.outfit
                    },
                    features: drawn.features.clone(),
                    ..member.actor
                };
                Some(Member { actor, ..member })
            })
            .collect();
        Self { members }
    }

    pub fn has_name(&self, word: &str) -> bool {
        self.members
            .iter()
            .any(|member| member.word.eq_ignore_ascii_case(word))
    }

    /// The index of the actor of `scene` whose name or species is `word`.
    pub fn find_actor(&self, scene: &Scene, word: &str) -> Option<usize> {
        if let Some(member) = self.members.iter().find(|member| member.word == word) {
            return scene
                .actors
                .iter()
                .position(|actor| member.is_drawn_as(actor));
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
            let is_drawn = scene.actors.iter().any(|actor| member.is_drawn_as(actor));
            let has_room = scene.actors.len() < max_actor_count;
            if !is_drawn && has_room && sentences.iter().any(is_active) {
                scene.actors.push(Actor {
                    pose: Pose::Standing,
                    ..member.actor.clone()
                });
            }
        }
    }
}
