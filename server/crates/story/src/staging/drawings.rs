//! Replaces the asset that a noun shares with its group, such as the seal, by the noun's own
//! drawing, such as the walrus.

use crayonberry_prompt::{Noun, ParsedPrompt};
use crayonberry_types::{Actor, Book, Figure, Scene};

use super::{
    list_scenes,
    sentence::{Sentence, split_words},
};
use crate::content::StagingRules;

/// The id of a shared asset, and that of the drawing that replaces it.
type Replacement<'a> = (&'a String, &'a String);

pub fn use_specific_drawings(
    book: &mut Book,
    page_sentences: &[Vec<Sentence>],
    prompt: &ParsedPrompt,
    rules: &StagingRules,
) {
    let settings = prompt.settings.iter().map(|setting| &setting.noun);
    let species = prompt.cast.iter().flat_map(|member| &member.species);
    let prompt_nouns = prompt.objects.iter().chain(settings).chain(species);
    let replacements = list_replacements(prompt_nouns.collect(), rules);
    for (page, sentences) in book.pages.iter_mut().zip(page_sentences) {
        let mentions = (sentences.iter()).flat_map(|sentence| sentence.list_mentions(rules));
        let nouns = mentions.map(|mention| mention.noun).collect();
        replace_props(&mut page.scene, &list_replacements(nouns, rules));
    }
    for scene in list_scenes(book) {
        replace_props(scene, &replacements);
        for actor in &mut scene.actors {
            replace_figure(actor, rules);
        }
    }
}

/// An asset that another of `nouns` needs is not replaced: "a walrus and a seal".
fn list_replacements<'a>(nouns: Vec<&'a Noun>, rules: &'a StagingRules) -> Vec<Replacement<'a>> {
    let is_needed = |id: &String| (nouns.iter()).any(|noun| rules.find_asset_id(noun) == Some(id));
    (nouns.iter())
        .filter_map(|noun| noun.asset_id.as_ref().zip(rules.find_drawing(noun)))
        .filter(|(shared_id, _)| !is_needed(shared_id))
        .collect()
}

fn replace_props(scene: &mut Scene, replacements: &[Replacement]) {
    let prop_ids = (scene.props.iter_mut())
        .flat_map(|prop| prop.container_id.iter_mut().chain([&mut prop.asset_id]));
    let actor_ids = (scene.actors.iter_mut())
        .flat_map(|actor| actor.held_prop_id.iter_mut().chain(&mut actor.container_id));
    for id in prop_ids.chain(actor_ids) {
        if let Some((_, drawing_id)) = replacements.iter().find(|(shared_id, _)| *shared_id == id) {
            id.clone_from(drawing_id);
        }
    }
}

/// Looks up each ending of the description, the longest first: "little blob monster", "blob monster".
fn replace_figure(actor: &mut Actor, rules: &StagingRules) {
    let words = split_words(&actor.identity.description);
    let drawing_id =
        (0..words.len()).find_map(|start| rules.drawings.get(&words[start..].join(" ")));
    if let (Figure::Asset { id }, Some(drawing_id)) = (&mut actor.figure, drawing_id) {
        id.clone_from(drawing_id);
    }
}
