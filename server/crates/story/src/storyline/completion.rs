//! Joins, orders and adds to a prompt's events, so that they make a whole story.

use crayonberry_prompt::{ClauseKind, ClauseLink, Tone};

use super::{Episode, Storyline, frame::fold_into_frame};
use crate::{
    content::{Content, GOAL_PLACEHOLDER},
    prompt_index::PromptIndex,
};

/// Verbs that state a wish, which the story can only fulfill later.
const WISH_VERBS: [&str; 4] = ["want", "wish", "dream", "hope"];
/// "Is nice" and "is very old" are shorter than this, and set no one apart.
const MIN_PECULIARITY_SEGMENT_COUNT: usize = 4;

/// Leaves at least one episode that can be the main one.
pub fn complete_storyline<'a>(
    storyline: &mut Storyline<'a>,
    index: &PromptIndex,
    content: &'a Content,
) {
    promote_peculiarity(storyline, index, content);
    storyline.episodes = fold_into_frame(&storyline.events, index).map_or_else(
        || join_events(&storyline.events, index),
        |frame| vec![frame],
    );
    remove_optional_episodes(&mut storyline.episodes, index);
    move_opening_to_backstory(storyline, index);
    add_noun_episodes(storyline, index, content);
    mark_resolved_troubles(&mut storyline.episodes, index);
    let (episodes, defaults) = (&mut storyline.episodes, &content.episode_rules.defaults);
    let is_calm = matches!(index.prompt.tone, Some(Tone::Calm | Tone::Bedtime))
        && !episodes.iter().any(|episode| episode.script.is_trouble());
    if is_calm
        && !episodes
            .iter()
            .any(|other| other.script.id == defaults.calm)
    {
        // The thing that a calm story is only "about" goes to sleep too.
        let sleeper = episodes
            .iter()
            .find(|episode| episode.clause_indexes.is_empty());
        let sleeper_index = sleeper.and_then(|episode| episode.goal_index);
        episodes.push(Episode::new(
            &content.scripts[&defaults.calm],
            sleeper_index,
        ));
    }
    promote_sequel(episodes, index, content);
    if !episodes.iter().any(Episode::can_be_main) {
        promote_minor_episode(episodes, content);
    }
    let rank = |position: &usize| {
        let episode = &episodes[*position];
        let is_preliminary = defaults.preliminaries.contains(&episode.script.id)
            && episodes[position + 1..].iter().any(Episode::can_be_main);
        (
            episode.script.is_frame,
            is_calm && episode.script.id == defaults.calm,
            !episode.clause_indexes.is_empty(),
            !is_preliminary,
            episode.script.stakes,
        )
    };
    storyline.main_position = (0..episodes.len())
        .filter(|position| episodes[*position].can_be_main())
        .max_by_key(rank)
        .unwrap_or_default();
    remove_noun_episodes(storyline);
}

/// "A mouse with a huge voice" has no event, and so the story is about being unusual.
fn promote_peculiarity<'a>(
    storyline: &mut Storyline<'a>,
    index: &PromptIndex,
    content: &'a Content,
) {
    let lead_index = storyline.party[0];
    let is_peculiarity = |clause_index: &usize| {
        let clause = &index.prompt.clauses[*clause_index];
        let is_described = |object: &usize| !index.prompt.objects[*object].modifiers.is_empty();
        let is_unusual = clause.is_negated
            || match clause.action.as_str() {
                "be" => {
                    clause.complement.len() >= MIN_PECULIARITY_SEGMENT_COUNT
                        && !index.entities[lead_index].has_property("worker")
                }
                "have" => clause.object_indexes.iter().any(is_described),
                action => !["live", "love", "like"].contains(&action),
            };
        clause.is_well_formed
            && matches!(clause.kind, ClauseKind::State | ClauseKind::Lack)
            && clause.list_subject_indexes() == [lead_index]
            && !clause.is_subject_plural
            && is_unusual
    };
    if !storyline.events.is_empty() || index.entities[lead_index].has_property("named") {
        return;
    }
    let mut candidates = storyline
        .backstory
        .iter()
        .chain(&storyline.omissions)
        .copied();
    let Some(clause_index) = candidates.find(is_peculiarity) else {
        return;
    };
    storyline.backstory.retain(|other| *other != clause_index);
    storyline.omissions.retain(|other| *other != clause_index);
    let script = &content.scripts[&content.episode_rules.defaults.peculiarity];
    storyline.events.push(Episode {
        clause_indexes: vec![clause_index],
        doer_index: Some(lead_index),
        ..Episode::new(script, None)
    });
}

/// Removes each small event that brings in nothing new, when the story has a larger one.
fn remove_optional_episodes(episodes: &mut Vec<Episode>, index: &PromptIndex) {
    let list_mentions = |episode: &Episode| -> Vec<usize> {
        let clause = episode.get_clause(index).into_iter();
        clause
            .flat_map(|clause| index.list_mentions(clause))
            .collect()
    };
    let known_indexes: Vec<usize> = (episodes.iter().filter(|episode| episode.can_be_main()))
        .flat_map(list_mentions)
        .collect();
    let is_new = |mention: &usize| {
        !known_indexes.contains(mention) && !index.entities[*mention].has_property("named")
    };
    episodes.retain(|episode| {
        !episode.script.is_optional
            || known_indexes.is_empty()
            || list_mentions(episode).iter().any(is_new)
    });
}

/// A bare noun gets an episode only as the main one, since a second story would be glued on.
fn remove_noun_episodes(storyline: &mut Storyline) {
    let main_position = storyline.main_position;
    let is_kept = |position: usize, episode: &Episode| {
        position == main_position || !episode.clause_indexes.is_empty() || episode.script.is_journey
    };
    let episodes = std::mem::take(&mut storyline.episodes);
    for (position, episode) in episodes.into_iter().enumerate() {
        if position == main_position {
            storyline.main_position = storyline.episodes.len();
        }
        if is_kept(position, &episode) {
            storyline.episodes.push(episode);
        }
    }
}

/// Folds each event into the previous episode when that one's script tells it.
fn join_events<'a>(events: &[Episode<'a>], index: &PromptIndex) -> Vec<Episode<'a>> {
    let mut episodes: Vec<Episode> = Vec::new();
    for event in events {
        if !(episodes.last_mut()).is_some_and(|host| absorb_event(host, event, index)) {
            episodes.push(event.clone());
        }
    }
    episodes
}

/// Returns false, and leaves `host` as it is, when its script does not tell `event`.
fn absorb_event(host: &mut Episode, event: &Episode, index: &PromptIndex) -> bool {
    let (script, id) = (host.script, &event.script.id);
    let is_repeat = *id == script.id && event.goal_index == host.goal_index && !script.is_general;
    let is_continuation = script.continued_by.contains(id) && host.conclusion.is_empty();
    if !is_repeat && !is_continuation && !script.concluded_by.contains(id) {
        return false;
    }
    let goal = event
        .goal_index
        .filter(|_| event.goal_index != host.goal_index);
    match goal.map(|goal_index| index.entities[goal_index].has_property("character")) {
        Some(true) if host.stranger_index.is_none() => host.stranger_index = goal,
        Some(false) if host.goal_index.is_none() && script.task.contains(GOAL_PLACEHOLDER) => {
            host.goal_index = goal;
        }
        _ => {}
    }
    let Some(clause) = event.get_clause(index) else {
        return true;
    };
    let known_indexes: Vec<usize> = (host.get_clause(index).into_iter())
        .flat_map(|host_clause| index.list_mentions(host_clause))
        .chain(host.goal_index)
        .collect();
    let has_new_thing = index.list_mentions(clause).any(|mention| {
        !known_indexes.contains(&mention)
            && !index.entities[mention].has_any_property(&["character", "home"])
    });
    let is_needed = has_new_thing
        || host
            .stranger_index
            .is_some_and(|stranger| Some(stranger) == goal && event.script.is_general)
        || (event.script.is_general && !event.script.is_optional);
    if clause.is_well_formed && is_needed {
        match is_continuation {
            true => host.continuation.extend(&event.clause_indexes),
            false => host.conclusion.extend(&event.clause_indexes),
        }
    }
    true
}

/// The first page states a lasting fact or a wish that other events follow. A wish comes true last.
fn move_opening_to_backstory(storyline: &mut Storyline, index: &PromptIndex) {
    let [first, next, ..] = storyline.episodes.as_slice() else {
        return;
    };
    let Some(clause) = first.get_clause(index) else {
        return;
    };
    let is_wish = clause.kind == ClauseKind::Goal
        && WISH_VERBS.contains(&clause.verb.base.as_str())
        && !next.script.is_trouble();
    if next.script.is_minor() || !(is_wish || first.script.is_standing) {
        return;
    }
    let mut first = storyline.episodes.remove(0);
    storyline.backstory.extend(&first.clause_indexes);
    storyline.backstory.append(&mut first.continuation);
    let is_answered = |later: &Episode| later.script.id == first.script.id;
    if is_wish
        && !first.script.is_general
        && !first.script.is_standing
        && !storyline.episodes.iter().any(is_answered)
    {
        storyline.episodes.push(Episode {
            is_deferred: true,
            ..first
        });
    }
}

/// Gives an episode to each noun that no event uses. Weather and a place only set the scene,
/// unless the prompt has nothing else.
fn add_noun_episodes<'a>(storyline: &mut Storyline<'a>, index: &PromptIndex, content: &'a Content) {
    let clauses = &index.prompt.clauses;
    let stated_indexes = (storyline.backstory.iter()).filter(|_| !storyline.events.is_empty());
    let clause_indexes = (storyline.events.iter())
        .flat_map(|event| &event.clause_indexes)
        .chain(stated_indexes)
        .chain(&storyline.awakening_index);
    let used_indexes: Vec<usize> = clause_indexes
        .map(|clause_index| &clauses[*clause_index])
        .filter(|clause| clause.is_well_formed)
        .flat_map(|clause| index.list_mentions(clause))
        .chain(storyline.events.iter().filter_map(|event| event.goal_index))
        .chain(storyline.party.iter().copied())
        .collect();
    let create_episode = |entity_index: usize| {
        let entity = &index.entities[entity_index];
        let mut rules = content.episode_rules.nouns.iter();
        let rule = rules.find(|rule| entity.matches(&rule.goal, &rule.goal_words))?;
        let script = content.scripts.get(&rule.script)?;
        let is_scenery = index.list_setting_indexes().contains(&entity_index);
        (!is_scenery || storyline.events.is_empty())
            .then(|| Episode::new(script, Some(entity_index)))
    };
    let mut additions: Vec<Episode> = index
        .list_prompt_indexes()
        .filter(|entity_index| !used_indexes.contains(entity_index))
        .filter_map(create_episode)
        .collect();
    additions.sort_by_key(|episode| !episode.script.is_journey);
    let mut additions = join_events(&additions, index);
    additions.retain(|addition| {
        !(storyline.episodes.iter_mut()).any(|host| absorb_event(host, addition, index))
    });
    storyline.episodes.splice(0..0, additions);
}

fn mark_resolved_troubles(episodes: &mut [Episode], index: &PromptIndex) {
    for position in 1..episodes.len() {
        let (trouble, next) = (episodes[position - 1].script, &episodes[position]);
        let is_answer = next.get_clause(index).is_some_and(|clause| {
            matches!(clause.link, Some(ClauseLink::So | ClauseLink::But))
                && next.can_be_main()
                && !next.script.is_trouble()
                && !next.script.is_general
        });
        episodes[position - 1].is_resolved_later = !next.clause_indexes.is_empty()
            && trouble.is_trouble()
            && (is_answer || trouble.resolved_by.contains(&next.script.id));
    }
}

/// In "goes to the gallery and waves at a painting", going only leads up to the parent's point.
fn promote_sequel<'a>(episodes: &mut [Episode<'a>], index: &PromptIndex, content: &'a Content) {
    let defaults = &content.episode_rules.defaults;
    let [earlier @ .., last] = episodes else {
        return;
    };
    let is_lead_up = |episode: &Episode| defaults.preliminaries.contains(&episode.script.id);
    let is_point = last.script.id == defaults.shortened
        && last
            .get_clause(index)
            .is_some_and(|clause| !index.is_trivial(clause));
    if is_point && earlier.iter().all(is_lead_up) {
        last.script = &content.scripts[&defaults.promotions[&defaults.shortened]];
    }
}

fn promote_minor_episode<'a>(episodes: &mut Vec<Episode<'a>>, content: &'a Content) {
    let defaults = &content.episode_rules.defaults;
    let promotion = episodes.iter_mut().find_map(|episode| {
        let script_id = defaults.promotions.get(&episode.script.id)?;
        Some((episode, script_id))
    });
    match promotion {
        Some((episode, script_id)) => episode.script = &content.scripts[script_id],
        None => episodes.insert(0, Episode::new(&content.scripts[&defaults.empty], None)),
    }
}
