//! Makes each picture of a finished book show what its text says.
//!
//! A passage's scene line is written without knowing the prompt, and sentences move between pages
//! afterward. So this pass reads the final text, by the rules of `content/staging.toml`.

mod actions;
mod cast;
mod places;
mod sentence;
#[cfg(test)]
mod tests;
mod things;

use crayonberry_prompt::ParsedPrompt;
use crayonberry_types::{Book, Scene};

use self::{cast::Cast, sentence::parse_sentences, things::PromptThings};
use crate::content::StagingRules;

pub fn stage_book(book: &mut Book, prompt: &ParsedPrompt, rules: &StagingRules) {
    let cast = Cast::new(prompt, book);
    let cover_text = format!("{}. {}", book.title, book.summary);
    let sentences = parse_sentences(&cover_text, rules);
    PromptThings::new(prompt).add_to_cover(&mut book.cover, &sentences);
    things::enlarge_giant(&mut book.cover, &sentences, prompt, rules);
    finish_scene(&mut book.cover, &cover_text, rules);

    let mut prompt_things = PromptThings::new(prompt);
    let mut previous_actors = Vec::new();
    for page in &mut book.pages {
        let sentences = parse_sentences(&page.text, rules);
        let scene = &mut page.scene;
        places::follow_narration(scene, &sentences, &rules.places);
        cast.add_active_characters(scene, &sentences, rules);
        cast.add_absent_characters(scene, &sentences);
        prompt_things.add_to_scene(scene, &sentences);
        things::add_narrated_things(scene, &sentences, &cast, rules);
        actions::apply_actions(scene, &sentences, &cast, rules);
        actions::keep_occupants(scene, &previous_actors, &sentences, rules);
        things::enlarge_giant(scene, &sentences, prompt, rules);
        finish_scene(scene, &page.text, rules);
        previous_actors.clone_from(&scene.actors);
    }
}

fn finish_scene(scene: &mut Scene, text: &str, rules: &StagingRules) {
    places::move_furniture(scene, &rules.places);
    places::move_outdoor_assets(scene, &rules.places);
    places::move_to_habitat(scene, &rules.places);
    actions::seat_actors(scene, rules);
    actions::dress_occupants(scene, rules);
    things::select_props(scene, text, rules);
}
