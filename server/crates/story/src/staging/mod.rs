//! Makes each picture of a finished book show what its text says.
//!
//! A passage's scene line is written without knowing the prompt, and sentences move between pages
//! afterward. So this pass reads the final text, by the rules of `content/staging.toml`.

mod actions;
mod cast;
mod clothing;
mod conditions;
mod containers;
mod drawings;
mod looks;
mod places;
mod props;
mod sentence;
mod sky;
#[cfg(test)]
mod tests;
mod things;
mod variety;

use crayonberry_prompt::ParsedPrompt;
use crayonberry_types::{Book, BookPage, Scene, StoryInput};

use self::{actions::Subject, cast::Cast, sky::Sky, things::PromptThings};
pub use self::{
    props::add_prop,
    sentence::{Sentence, parse_sentences},
};
use crate::content::StagingRules;

pub fn stage_book(
    book: &mut Book,
    input: &StoryInput,
    prompt: &ParsedPrompt,
    rules: &StagingRules,
) {
    let cover_text = format!("{}. {}", book.title, book.summary);
    let cover_sentences = parse_sentences(&cover_text, rules);
    let page_sentences: Vec<Vec<Sentence>> = (book.pages.iter())
        .map(|page| parse_sentences(&page.text, rules))
        .collect();
    drawings::use_specific_drawings(book, &page_sentences, prompt, rules);
    cast::identify_cover_actors(book);
    looks::assign_looks(book, input, prompt, &rules.looks);
    let cast = Cast::new(book);
    let toy_ids = conditions::list_toy_ids(&page_sentences, prompt, rules);

    let cover = &mut book.cover;
    PromptThings::new(prompt, rules).add_to_cover(cover, &cover_sentences, rules);
    conditions::enlarge_giant(cover, &cover_sentences, prompt, rules);
    conditions::shrink_toys(cover, &toy_ids);
    containers::board_vehicle(cover, &Subject::Unknown, rules);
    finish_scene(cover, &cover_sentences, rules);

    let mut prompt_things = PromptThings::new(prompt, rules);
    let mut previous = Scene::default();
    let mut sky = Sky::default();
    for (page, sentences) in book.pages.iter_mut().zip(&page_sentences) {
        let scene = &mut page.scene;
        sky.end_rain(scene, &previous, sentences, &rules.sky);
        places::follow_narration(scene, sentences, rules);
        cast.add_active_characters(scene, sentences, rules);
        cast.add_absent_characters(scene, sentences);
        prompt_things.add_to_scene(scene, sentences);
        things::add_narrated_things(scene, sentences, &cast, rules);
        conditions::shrink_toys(scene, &toy_ids);
        conditions::imagine_gone_things(scene, sentences, rules);
        actions::apply_actions(scene, sentences, &cast, rules);
        containers::keep_occupants(scene, &previous.actors, sentences, rules);
        actions::apply_hug(scene, sentences, &cast, rules);
        conditions::enlarge_giant(scene, sentences, prompt, rules);
        sky.set_time(scene, &previous, sentences, &rules.sky);
        finish_scene(scene, sentences, rules);
        variety::vary_repeated_scene(scene, &previous);
        previous.clone_from(scene);
    }
    conditions::keep_damage(&mut book.pages, &page_sentences, rules);
    places::use_specific_backgrounds(book, &page_sentences, prompt, &rules.places);
    places::match_cover_to_pages(book, &rules.places);
}

fn finish_scene(scene: &mut Scene, sentences: &[Sentence], rules: &StagingRules) {
    cast::remove_duplicates(scene, sentences);
    props::put_down_fixed_assets(scene, rules);
    places::move_furniture(scene, &rules.places);
    places::move_outdoor_assets(scene, &rules.places);
    places::move_to_habitat(scene, &rules.places);
    sky::hide_absent_moon(scene, sentences, &rules.sky);
    if rules.places.is_indoors(&scene.background_id) {
        sky::show_in_window(scene, sentences, &rules.sky);
    } else {
        sky::darken_for_moon(scene, &rules.sky);
    }
    containers::seat_actors(scene, rules);
    clothing::dress_for_scene(scene, rules);
    props::select_props(scene, sentences, rules);
}

fn list_scenes(book: &mut Book) -> impl Iterator<Item = &mut Scene> {
    let page_scenes = book.pages.iter_mut().map(|page| &mut page.scene);
    page_scenes.chain([&mut book.cover])
}

/// Whether `page` shows a saved hero at home, before or after the story.
fn is_portrait(page: &BookPage) -> bool {
    page.passage_id.starts_with("portrait/")
}
