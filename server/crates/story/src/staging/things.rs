//! Decides which props a picture has.

use crayonberry_prompt::{Noun, NounClass, ParsedPrompt};
use crayonberry_types::{Figure, Layout, Placement, Scene, SceneProp};

use super::{cast::Cast, sentence::Sentence};
use crate::{content::StagingRules, scene::MAX_PROP_COUNT, text::list_words};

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
    pub fn new(prompt: &'a ParsedPrompt) -> Self {
        let nouns =
            (prompt.objects.iter()).chain(prompt.settings.iter().map(|setting| &setting.noun));
        let things = nouns
            .filter(|noun| {
                noun.weather.is_none()
                    && !matches!(
                        noun.class,
                        NounClass::Abstract | NounClass::BodyPart | NounClass::Occasion
                    )
            })
            .filter_map(|noun| {
                Some(Thing {
                    noun,
                    asset_id: noun.asset_id.as_ref()?,
                    is_absent: false,
                    background_id: None,
                })
            })
            .collect();
        Self { things }
    }

    /// The cover shows the prompt's first thing, whether or not the title and the summary name it.
    pub fn add_to_cover(&mut self, cover: &mut Scene, sentences: &[Sentence]) {
        self.add_to_scene(cover, sentences);
        if let Some(thing) = self.things.first().filter(|thing| is_drawable(thing.noun)) {
            (cover.props).retain(|prop| is_present(prop) || prop.asset_id != thing.asset_id);
            add_prop(
                cover,
                thing.asset_id,
                get_count(thing.noun),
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
                add_prop(scene, thing.asset_id, get_count(thing.noun), placement);
            }
            if placement == Some(Placement::Natural) {
                move_to_front(scene, thing.asset_id);
                thing.background_id = Some(scene.background_id.clone());
            }
        }
    }
}

impl Thing<'_> {
    /// Updates `is_absent`, and returns how to draw the thing if the page names it.
    fn read_page(&mut self, sentences: &[Sentence], background_id: &str) -> Option<Placement> {
        let terms = [&self.noun.singular, &self.noun.plural].map(|term| list_words(term).join(" "));
        let mut is_named = false;
        let mut is_there = self.background_id.as_deref() == Some(background_id);
        for sentence in sentences {
            let index = terms.iter().find_map(|term| sentence.find(term));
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

fn get_count(noun: &Noun) -> u8 {
    let is_pair = noun.singular == noun.plural;
    if noun.is_plural && !is_pair { 2 } else { 1 }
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
        .flat_map(|sentence| sentence.list_mentions(rules));
    for noun in mentions.map(|mention| mention.noun) {
        let held_count = scene
            .actors
            .iter()
            .filter(|actor| actor.held_prop_id.is_some())
            .count();
        if let Some(asset_id) = &noun.asset_id
            && scene.props.len() + held_count < SUFFICIENT_PROP_COUNT
            && is_drawable(noun)
            && !rules.vague_nouns.contains(&noun.singular)
            && !cast.has_name(&noun.singular)
        {
            add_prop(scene, asset_id, get_count(noun), Placement::Natural);
        }
    }
}

fn is_drawable(noun: &Noun) -> bool {
    use NounClass::{Animal, Clothing, Food, Instrument, Plant, Thing, Toy, Vehicle};
    matches!(
        noun.class,
        Animal | Clothing | Food | Instrument | Plant | Thing | Toy | Vehicle
    ) && noun.drawn_as.is_none()
        && noun
            .asset_id
            .as_ref()
            .is_some_and(|id| is_named_by(id, &list_words(&noun.lemma)))
}

/// Whether a word of `asset_id` is among `words`, as for a "kite" and unlike for a "mop" drawn as a broom.
fn is_named_by(asset_id: &str, words: &[String]) -> bool {
    let get_stem = |word: &'_ str| word.trim_end_matches('s').to_owned();
    (asset_id.split('-').map(get_stem))
        .any(|part| part.len() > 2 && words.iter().any(|word| get_stem(word) == part))
}

pub fn is_present(prop: &SceneProp) -> bool {
    prop.placement != Placement::Imagined
}

pub fn is_drawn(scene: &Scene, asset_id: &str) -> bool {
    let is_asset = |id: &Option<String>| id.as_deref() == Some(asset_id);
    (scene.props.iter()).any(|prop| prop.asset_id == asset_id || is_asset(&prop.container_id))
        || scene.actors.iter().any(|actor| {
            is_asset(&actor.held_prop_id)
                || is_asset(&actor.container_id)
                || matches!(&actor.figure, Figure::Asset { id } if id == asset_id)
        })
}

/// Adds a prop, unless the picture has it or the parent has excluded it.
pub fn add_prop(scene: &mut Scene, asset_id: &str, count: u8, placement: Placement) {
    if !is_drawn(scene, asset_id) && !scene.excluded_asset_ids.iter().any(|id| id == asset_id) {
        scene.props.push(SceneProp {
            asset_id: asset_id.to_owned(),
            count,
            placement,
            container_id: None,
        });
    }
}

/// The number of leading props whose position has a meaning: a riding scene's first is its vehicle.
fn count_fixed_props(scene: &Scene) -> usize {
    usize::from(scene.layout == Layout::Riding).min(scene.props.len())
}

/// The first prop is drawn largest.
fn move_to_front(scene: &mut Scene, asset_id: &str) {
    let fixed_count = count_fixed_props(scene);
    scene.props[fixed_count..].sort_by_key(|prop| prop.asset_id != asset_id);
}

/// Drops what the background or a hand shows already, and the surplus props, first those that `text` omits.
pub fn select_props(scene: &mut Scene, text: &str, rules: &StagingRules) {
    let mut props = scene.props.split_off(count_fixed_props(scene));
    if let Some(implied_ids) = rules.implied_assets.get(&scene.background_id) {
        props.retain(|prop| !implied_ids.contains(&prop.asset_id));
    }
    let mut drawn_ids: Vec<String> = (scene.actors.iter())
        .flat_map(|actor| actor.held_prop_id.iter().chain(&actor.container_id))
        .chain(scene.props.iter().map(|vehicle| &vehicle.asset_id))
        .cloned()
        .collect();
    props.retain(|prop| {
        // Several of a thing can lie beside the one that is held.
        let is_drawn = drawn_ids.iter().any(|id| match *id == prop.asset_id {
            true => prop.count <= 1,
            false => rules.are_equivalent(id, &prop.asset_id),
        });
        drawn_ids.push(prop.asset_id.clone());
        !is_drawn
    });
    for prop in &mut props {
        if rules.imagined_assets.contains(&prop.asset_id) && prop.placement == Placement::Natural {
            prop.placement = Placement::Imagined;
        }
    }
    let words = list_words(text);
    if let Some((_, others)) = props.split_first_mut() {
        others.sort_by_key(|prop| !is_named_by(&prop.asset_id, &words));
    }
    scene.props.append(&mut props);
    scene.props.truncate(MAX_PROP_COUNT);
    // Only a figure that stands or sits by itself has a thought bubble.
    if scene.layout == Layout::CloseUp && !scene.props.iter().all(is_present) {
        scene.layout = Layout::Wide;
    }
}

/// Enlarges the first prop that the prompt or the narration calls giant.
pub fn enlarge_giant(
    scene: &mut Scene,
    sentences: &[Sentence],
    prompt: &ParsedPrompt,
    rules: &StagingRules,
) {
    let is_giant = |word: &String| rules.giant_adjectives.contains(word);
    let narrated_nouns = sentences.iter().flat_map(|sentence| {
        (sentence.list_mentions(rules).into_iter())
            .filter(|mention| is_giant(&sentence.words[mention.start + 1]))
            .map(|mention| mention.noun)
    });
    let prompt_nouns = (prompt.objects.iter()).filter(|noun| noun.modifiers.iter().any(is_giant));
    let asset_ids: Vec<&String> = prompt_nouns
        .chain(narrated_nouns.map(|noun| noun as &Noun))
        .flat_map(|noun| &noun.asset_id)
        .collect();
    let fixed_count = count_fixed_props(scene);
    if let Some(prop) = (scene.props[fixed_count..].iter_mut()).find(|prop| {
        prop.placement == Placement::Natural
            && prop.count <= 1
            && asset_ids.contains(&&prop.asset_id)
    }) {
        prop.placement = Placement::Giant;
    }
}
