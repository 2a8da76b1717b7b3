//! Adds the things that the prompt and the text name to a picture.

use crayonberry_prompt::{Noun, NounClass, ParsedPrompt};
use crayonberry_types::{Layout, Placement, Scene};

use super::{
    cast::Cast,
    props::{add_prop, is_drawn, is_named_by, is_present, move_to_front},
    sentence::{Mention, Sentence},
};
use crate::{content::StagingRules, scene::get_copy_count, text::list_words};

/// A noun later than this many narrated sentences is usually an aside.
const LEADING_SENTENCE_COUNT: usize = 2;
/// A picture with this many props or held things gets no more that are not the prompt's.
const SUFFICIENT_PROP_COUNT: usize = 2;

/// The things and landmarks of the prompt, followed through the pages of a book.
pub struct PromptThings<'a> {
    things: Vec<Thing<'a>>,
}

struct Thing<'a> {
    noun: &'a Noun,
    asset_id: &'a str,
    /// Whether an earlier page said that it is lost or wished for, and none that it is found.
    is_absent: bool,
    /// The background of the last picture that had the thing.
    background_id: Option<String>,
}

impl<'a> PromptThings<'a> {
    pub fn new(prompt: &'a ParsedPrompt, rules: &'a StagingRules) -> Self {
        let settings = prompt.settings.iter().map(|setting| &setting.noun);
        let things = (prompt.objects.iter().chain(settings))
            .filter(|noun| {
                let is_intangible = matches!(
                    noun.class,
                    NounClass::Abstract | NounClass::BodyPart | NounClass::Occasion
                );
                noun.weather.is_none() && (!is_intangible || rules.find_drawing(noun).is_some())
            })
            .filter_map(|noun| {
                Some(Thing {
                    noun,
                    asset_id: rules.find_asset_id(noun)?,
                    is_absent: false,
                    background_id: None,
                })
            })
            .collect();
        Self { things }
    }

    /// The cover shows the prompt's first thing, whether or not the title and the summary name it.
    pub fn add_to_cover(
        &mut self,
        cover: &mut Scene,
        sentences: &[Sentence],
        rules: &StagingRules,
    ) {
        self.add_to_scene(cover, sentences);
        if let Some(thing) = self
            .things
            .first()
            .filter(|thing| is_drawable(thing.noun, rules))
        {
            (cover.props).retain(|prop| is_present(prop) || prop.asset_id != thing.asset_id);
            add_prop(
                cover,
                thing.asset_id,
                get_copy_count(thing.noun),
                Placement::Natural,
            );
            move_to_front(cover, thing.asset_id);
        }
    }

    /// Draws each thing that the text names: in the scene if it is there, or else in a thought bubble.
    pub fn add_to_scene(&mut self, scene: &mut Scene, sentences: &[Sentence]) {
        for thing in self.things.iter_mut().rev() {
            let placement = thing.read_page(sentences, &scene.background_id);
            if is_drawn(scene, thing.asset_id) {
                thing.is_absent = false;
            } else if let Some(placement) = placement {
                add_prop(scene, thing.asset_id, get_copy_count(thing.noun), placement);
            }
            if placement == Some(Placement::Natural) {
                move_to_front(scene, thing.asset_id);
                thing.background_id = Some(scene.background_id.clone());
            }
        }
        let is_empty = scene.layout == Layout::Wide && count_things(scene) == 0;
        let mut things = self.things.iter().filter(|_| is_empty);
        if let Some(thing) = things.find(|thing| thing.is_implied(sentences, &scene.background_id))
        {
            add_prop(
                scene,
                thing.asset_id,
                get_copy_count(thing.noun),
                Placement::Natural,
            );
        }
    }
}

impl Thing<'_> {
    /// Whether the thing is still where it was last seen, on a page that does not name it. Food may
    /// have been eaten.
    fn is_implied(&self, sentences: &[Sentence], background_id: &str) -> bool {
        !self.is_absent
            && self.background_id.as_deref() == Some(background_id)
            && !sentences.iter().any(|sentence| sentence.has_absence)
            && self.noun.class != NounClass::Food
    }

    /// Updates `is_absent`, and returns how to draw the thing if the page names it.
    fn read_page(&mut self, sentences: &[Sentence], background_id: &str) -> Option<Placement> {
        let mut is_named = false;
        let mut is_there = self.background_id.as_deref() == Some(background_id);
        for sentence in sentences {
            let index = sentence.find_noun(self.noun);
            is_named |= index.is_some();
            if is_named && sentence.has_discovery {
                (self.is_absent, is_there) = (false, true);
            }
            if let Some(index) = index {
                self.is_absent |= sentence.has_absence;
                is_there |= sentence.is_narrated_at(index);
            }
        }
        is_named.then_some(match is_there && !self.is_absent {
            true => Placement::Natural,
            false => Placement::Imagined,
        })
    }
}

/// Adds the first things that the narration names, to a picture that has few.
pub fn add_narrated_things(
    scene: &mut Scene,
    sentences: &[Sentence],
    cast: &Cast,
    rules: &StagingRules,
) {
    let mentions = (sentences.iter())
        .filter(|sentence| !sentence.is_speech)
        .take(LEADING_SENTENCE_COUNT)
        .filter(|sentence| !sentence.has_absence)
        .flat_map(|sentence| {
            // "an uncle with a woolly jumper" wears it.
            let is_worn = |mention: &Mention| {
                mention.noun.class == NounClass::Clothing
                    && sentence.words[..mention.start]
                        .iter()
                        .any(|word| word == "with")
            };
            (sentence.list_mentions(rules).into_iter()).filter(move |mention| !is_worn(mention))
        });
    for noun in mentions.map(|mention| mention.noun) {
        if let Some(asset_id) = rules.find_asset_id(noun)
            && count_things(scene) < SUFFICIENT_PROP_COUNT
            && is_drawable(noun, rules)
            && !rules.vague_nouns.contains(&noun.singular)
            && !cast.has_name(&noun.singular)
        {
            add_prop(scene, asset_id, get_copy_count(noun), Placement::Natural);
        }
    }
}

fn count_things(scene: &Scene) -> usize {
    let actors = scene.actors.iter();
    let used_ids = actors.flat_map(|actor| actor.held_prop_id.iter().chain(&actor.container_id));
    scene.props.len() + used_ids.count()
}

/// Whether `noun` is a thing whose artwork shows it, and not merely something like it.
fn is_drawable(noun: &Noun, rules: &StagingRules) -> bool {
    use NounClass::{Animal, Clothing, Food, Instrument, Plant, Thing, Toy, Vehicle};
    let is_tangible = matches!(
        noun.class,
        Animal | Clothing | Food | Instrument | Plant | Thing | Toy | Vehicle
    );
    let is_own_asset = |id: &String| is_named_by(id, &list_words(&noun.lemma));
    rules.find_drawing(noun).is_some()
        || is_tangible
            && noun.drawn_as.is_none()
            && noun.asset_id.as_ref().is_some_and(is_own_asset)
}
