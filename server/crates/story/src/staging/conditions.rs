//! Shows the condition that a thing is in: giant, a toy, broken or gone.

use crayonberry_prompt::{Noun, ParsedPrompt};
use crayonberry_types::{BookPage, Figure, Layout, Placement, Scene, Stature};

use super::{
    props::{count_fixed_props, is_named_by},
    sentence::Sentence,
};
use crate::content::StagingRules;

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
        .filter_map(|noun| rules.find_asset_id(noun))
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

/// Lists the assets that the prompt or any page calls a toy: "a toy whale".
pub fn list_toy_ids(
    page_sentences: &[Vec<Sentence>],
    prompt: &ParsedPrompt,
    rules: &StagingRules,
) -> Vec<String> {
    let is_toy = |word: &String| rules.toy_adjectives.contains(word);
    let narrated_nouns = (page_sentences.iter().flatten())
        .filter(|sentence| sentence.words.iter().any(is_toy))
        .flat_map(|sentence| {
            (sentence.list_mentions(rules).into_iter())
                .filter(|mention| {
                    sentence.words[mention.start..mention.end - 1]
                        .iter()
                        .any(is_toy)
                })
                .map(|mention| mention.noun)
        });
    let prompt_nouns = (prompt.objects.iter()).filter(|noun| noun.modifiers.iter().any(is_toy));
    prompt_nouns
        .chain(narrated_nouns.map(|noun| noun as &Noun))
        .filter_map(|noun| rules.find_asset_id(noun).cloned())
        .collect()
}

/// A saved toy is a character of the story, and keeps its size.
pub fn shrink_toys(scene: &mut Scene, toy_ids: &[String]) {
    let fixed_count = count_fixed_props(scene);
    for prop in &mut scene.props[fixed_count..] {
        if prop.placement == Placement::Natural && toy_ids.contains(&prop.asset_id) {
            prop.placement = Placement::Miniature;
        }
    }
    for actor in &mut scene.actors {
        let is_toy = matches!(&actor.figure, Figure::Asset { id } if toy_ids.contains(id));
        if is_toy && actor.character_id.is_none() {
            actor.stature = Stature::Small;
        }
    }
}

/// Moves a prop into a thought bubble when the last sentence that names it says that it is gone.
pub fn imagine_gone_things(scene: &mut Scene, sentences: &[Sentence], rules: &StagingRules) {
    if !matches!(scene.layout, Layout::Wide | Layout::CloseUp) {
        return;
    }
    for prop in &mut scene.props {
        let last_mention = sentences.iter().rev().find_map(|sentence| {
            let mut words = sentence.words.chunks(1);
            let index = words.rposition(|word| is_named_by(&prop.asset_id, word))?;
            Some((sentence, index))
        });
        let is_gone = last_mention.is_some_and(|(sentence, index)| {
            let is_before = |phrase: &String| {
                // A determiner stands between the phrase and the noun.
                index > 0 && sentence.has_phrase_before(index - 1, phrase)
            };
            (rules.gone_predicates.iter()).any(|phrase| sentence.find(phrase) == Some(index + 1))
                || rules.gone_verbs.iter().any(is_before)
        });
        if is_gone {
            prop.placement = Placement::Imagined;
        }
    }
}

/// Leaves a thing broken until the page that repairs it. Without such a page it is left as drawn.
pub fn keep_damage(pages: &mut [BookPage], page_sentences: &[Vec<Sentence>], rules: &StagingRules) {
    let has_repair = |sentences: &Vec<Sentence>| {
        (sentences.iter()).any(|sentence| sentence.find_narrated(&rules.repair_phrases).is_some())
    };
    for index in 1..pages.len() {
        let repair_offset = page_sentences[index..].iter().position(has_repair);
        if repair_offset.is_none_or(|offset| offset == 0) {
            continue;
        }
        let (earlier_pages, later_pages) = pages.split_at_mut(index);
        let is_broken = |asset_id: &String| {
            let props = earlier_pages.iter().flat_map(|page| &page.scene.props);
            let last_prop = props.rev().find(|prop| prop.asset_id == *asset_id);
            last_prop.is_some_and(|prop| prop.placement == Placement::Broken)
        };
        for prop in &mut later_pages[0].scene.props {
            if prop.placement == Placement::Natural && is_broken(&prop.asset_id) {
                prop.placement = Placement::Broken;
            }
        }
    }
}
