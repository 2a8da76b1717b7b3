//! Changes the background to where the text is.

use crayonberry_prompt::ParsedPrompt;
use crayonberry_types::{Book, Figure, Layout, Placement, Scene, SceneProp};

use super::{is_portrait, props::is_drawn, sentence::Sentence};
use crate::content::{PlaceRules, StagingRules};

/// Moves the picture to the last place that the narration goes to, unless it names this one too.
pub fn follow_narration(scene: &mut Scene, sentences: &[Sentence], rules: &StagingRules) {
    let places = &rules.places;
    let mut background_ids = Vec::new();
    for sentence in sentences {
        let is_destination = |noun: &String| {
            let Some(index) = sentence
                .find(noun)
                .filter(|&index| sentence.is_narrated_at(index))
            else {
                return false;
            };
            // "in the garden shed" does not go to the garden.
            let is_modifier = (sentence.list_mentions(rules).iter()).any(|mention| {
                mention.start < index && mention.end > index + noun.split(' ').count()
            });
            match &sentence.words[..index] {
                _ if is_modifier => false,
                [.., link, _, possessive] if possessive == "s" => places.links.contains(link),
                [.., link, determiner] => {
                    places.links.contains(link) && places.determiners.contains(determiner)
                }
                _ => false,
            }
        };
        let by_noun =
            (places.backgrounds.iter()).filter(|(_, nouns)| nouns.iter().any(is_destination));
        let by_phrase = (places.phrases.iter())
            .filter(|(_, phrases)| sentence.find_narrated(phrases).is_some());
        background_ids.extend(
            by_noun
                .chain(by_phrase)
                .map(|(background_id, _)| background_id),
        );
    }
    if let Some(&background_id) = background_ids.last()
        && !background_ids.contains(&&scene.background_id)
        && scene.layout != Layout::Sleeping
        && !places.remote.contains(&scene.background_id)
    {
        scene.background_id.clone_from(background_id);
    }
}

/// Draws the classroom as a nursery, or the shop as a salon, in a book that names one.
pub fn use_specific_backgrounds(
    book: &mut Book,
    page_sentences: &[Vec<Sentence>],
    prompt: &ParsedPrompt,
    rules: &PlaceRules,
) {
    let is_named = |word: &String| {
        (prompt.settings.iter()).any(|setting| setting.noun.singular == *word)
            || (page_sentences.iter().flatten()).any(|sentence| sentence.find(word).is_some())
    };
    let story_pages = book.pages.iter_mut().filter(|page| !is_portrait(page));
    let variants: Vec<_> = (rules.variants.iter())
        .filter(|variant| variant.words.iter().any(is_named))
        .collect();
    for scene in story_pages
        .map(|page| &mut page.scene)
        .chain([&mut book.cover])
    {
        let mut variants = variants.iter();
        if let Some(variant) = variants.find(|variant| variant.replaces == scene.background_id) {
            scene.background_id.clone_from(&variant.id);
        }
    }
}

pub fn move_scene(scene: &mut Scene, background_id: &str, rules: &PlaceRules) {
    if rules.movable.contains(&scene.background_id) {
        background_id.clone_into(&mut scene.background_id);
    }
}

/// Takes a room's picture outdoors if it is about a car or a tree, and drops a minor one.
pub fn move_outdoor_assets(scene: &mut Scene, rules: &PlaceRules) {
    if !rules.rooms.contains(&scene.background_id) {
        return;
    }
    for prop in &mut scene.props {
        if is_life_size(prop) && rules.distant_assets.contains(&prop.asset_id) {
            prop.placement = Placement::Imagined;
        }
    }
    let containers = scene
        .actors
        .iter()
        .filter_map(|actor| actor.container_id.as_ref());
    let first_prop = (scene.props.first())
        .filter(|prop| is_life_size(prop) && scene.layout != Layout::Sleeping)
        .map(|prop| prop.container_id.as_ref().unwrap_or(&prop.asset_id));
    if containers
        .chain(first_prop)
        .any(|id| rules.outdoor_assets.contains(id))
    {
        scene.background_id.clone_from(&rules.outdoors);
    } else {
        (scene.props)
            .retain(|prop| !is_life_size(prop) || !rules.outdoor_assets.contains(&prop.asset_id));
    }
}

fn is_life_size(prop: &SceneProp) -> bool {
    !matches!(prop.placement, Placement::Imagined | Placement::Miniature)
}

/// Keeps a snowman out of a summer garden.
pub fn move_to_habitat(scene: &mut Scene, rules: &PlaceRules) {
    let habitat_id = scene.actors.iter().find_map(|actor| match &actor.figure {
        Figure::Asset { id } => rules.habitats.get(id),
        Figure::Person { .. } => None,
    });
    if let Some(habitat_id) = habitat_id.filter(|_| !rules.rooms.contains(&scene.background_id)) {
        move_scene(scene, habitat_id, rules);
    }
}

/// Takes an outdoor picture indoors if it has a bed or an oven, unless it is about a car or a tree.
pub fn move_furniture(scene: &mut Scene, rules: &PlaceRules) {
    let has_outdoor_asset =
        (scene.props.iter()).any(|prop| rules.outdoor_assets.contains(&prop.asset_id));
    let room_id = (scene.props.iter())
        .take(if has_outdoor_asset { 1 } else { usize::MAX })
        .filter(|prop| is_life_size(prop) && scene.layout == Layout::Wide)
        .find_map(|prop| rules.furniture.get(&prop.asset_id));
    if let Some(room_id) = room_id.filter(|_| !rules.rooms.contains(&scene.background_id)) {
        move_scene(scene, room_id, rules);
    }
    let mut fixtures = rules.fixtures.iter();
    if let Some((_, room_id)) = fixtures.find(|(id, _)| is_drawn(scene, id))
        && (scene.background_id == rules.default_room || !rules.is_indoors(&scene.background_id))
        && scene.props.iter().all(is_life_size)
    {
        scene.background_id.clone_from(room_id);
    }
}

/// Gives a cover the place and the time that most pages have, if no page has its own.
pub fn match_cover_to_pages(book: &mut Book, rules: &PlaceRules) {
    let story_pages = book.pages.iter().filter(|page| !is_portrait(page));
    let scenes: Vec<&Scene> = story_pages.map(|page| &page.scene).collect();
    let count_pages = |id: &String| {
        scenes
            .iter()
            .filter(|scene| scene.background_id == *id)
            .count()
    };
    let cover = &mut book.cover;
    let main_id = (scenes.iter().map(|scene| &scene.background_id))
        .filter(|id| rules.is_indoors(id) == rules.is_indoors(&cover.background_id))
        .max_by_key(|id| count_pages(id));
    if let Some(main_id) = main_id.filter(|_| count_pages(&cover.background_id) == 0)
        && !rules.remote.contains(main_id)
    {
        cover.background_id.clone_from(main_id);
    }
    cover.is_night |= 2 * scenes.iter().filter(|scene| scene.is_night).count() > scenes.len();
}
