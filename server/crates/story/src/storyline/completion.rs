//! Adds to a prompt's events the episodes that make them a whole story.

use crayonberry_prompt::Clause;

use super::{Episode, Storyline};
use crate::{
    content::{Content, EpisodeKind as Kind, EpisodeRules},
    prompt_index::PromptIndex,
};

/// Episodes in which a stranger first meets or helps the lead.
const GUIDE_KINDS: [Kind; 4] = [Kind::Meet, Kind::Aid, Kind::Befriend, Kind::News];

const OCCASION_KINDS: [Kind; 5] = [
    Kind::Give,
    Kind::Perform,
    Kind::Compete,
    Kind::Feast,
    Kind::Celebrate,
];

/// `deferred` holds the wishes and fears of the backstory.
pub fn complete_storyline(
    storyline: &mut Storyline,
    deferred: Vec<Episode>,
    index: &PromptIndex,
    content: &Content,
) {
    let rules = &content.episode_rules;
    let mut episodes = storyline.events.clone();
    for episode in deferred {
        let get_action =
            |episode: &Episode| &index.prompt.clauses[episode.clause_indexes[0]].action;
        let is_answered = storyline.events.iter().any(|event| {
            get_action(event) == get_action(&episode)
                || [Kind::Triumph, Kind::Defeat, Kind::Courage].contains(&event.kind)
        });
        if !is_answered {
            episodes.push(match episode.kind {
                Kind::Fright => create_remedy(&episode, Kind::Courage),
                _ => episode,
            });
        }
    }
    storyline.guide_index = take_guide(&mut episodes, index);
    add_noun_episodes(&mut episodes, storyline, index, content);
    merge_fishing(&mut episodes);
    complete_searches(&mut episodes);
    add_troubles(&mut episodes);
    add_remedies(&mut episodes, rules);
    postpone_occasions(&mut episodes, rules);
    adjust_lengths(&mut episodes, index);
    // A stranger who has the last word ends up as a friend.
    let is_stranger = |goal: &usize| index.entities[*goal].has_property("creature");
    let last_news = episodes.last().filter(|last| {
        last.kind == Kind::News && last.goal_index.as_ref().is_some_and(is_stranger)
    });
    episodes.extend(last_news.map(|news| create_remedy(news, Kind::Befriend)));
    select_repairs(&mut episodes, index);
    // "Looks for the ball and finds it" is one episode.
    episodes.dedup_by(|later, earlier| {
        later.kind == earlier.kind
            && later.goal_index == earlier.goal_index
            && ![Kind::News, Kind::Deed, Kind::Play].contains(&later.kind)
    });
    storyline.episodes = episodes;
}

/// The episodes of a separation have a part for the stranger who helps, which replaces that
/// stranger's own episodes.
fn take_guide(episodes: &mut Vec<Episode>, index: &PromptIndex) -> Option<usize> {
    let start = episodes
        .iter()
        .position(|episode| episode.kind == Kind::Separate)?;
    let get_guide = |episode: &Episode| {
        let goal_index = episode
            .goal_index
            .filter(|_| GUIDE_KINDS.contains(&episode.kind))?;
        index.entities[goal_index]
            .has_property("character")
            .then_some(goal_index)
    };
    let guide_index = episodes[start..].iter().find_map(get_guide);
    let mut sequel = episodes.split_off(start);
    sequel.retain(|episode| guide_index.is_none() || get_guide(episode) != guide_index);
    for episode in sequel
        .iter_mut()
        .filter(|episode| [Kind::Homing, Kind::Return, Kind::Free].contains(&episode.kind))
    {
        episode.change_kind(Kind::Reunite);
    }
    episodes.extend(sequel);
    guide_index
}

fn add_noun_episodes(
    episodes: &mut Vec<Episode>,
    storyline: &Storyline,
    index: &PromptIndex,
    content: &Content,
) {
    let rules = &content.episode_rules;
    let clauses = &index.prompt.clauses;
    let clause_indexes = (storyline
        .events
        .iter()
        .flat_map(|event| &event.clause_indexes))
    .chain(&storyline.backstory)
    .chain(&storyline.awakening_index);
    let printed = clause_indexes
        .map(|clause_index| &clauses[*clause_index])
        .filter(|clause| clause.is_well_formed);
    let mut used: Vec<usize> = printed
        .flat_map(|clause: &Clause| index.list_mentions(clause))
        .collect();
    used.extend(episodes.iter().filter_map(|episode| episode.goal_index));
    used.extend(storyline.party.iter().chain(&storyline.guide_index));
    let create_episode = |entity_index: usize| {
        let entity = &index.entities[entity_index];
        let is_place = index.list_setting_indexes().contains(&entity_index)
            || (entity.noun.is_unique && content.settings.find(&[&entity.noun.singular]).is_some());
        let kind = match is_place {
            true => (!entity.has_property("home")).then_some(Kind::Travel)?,
            false => {
                rules
                    .nouns
                    .iter()
                    .find(|(property, _)| entity.has_property(property))?
                    .1
            }
        };
        // "Camping" is an occasion without a party.
        let has_no_customs =
            kind == Kind::Celebrate && content.occasions.find(&entity.list_pack_keys()).is_none();
        Some(Episode::new(
            if has_no_customs { Kind::Explore } else { kind },
            Some(entity_index),
        ))
    };
    let unused =
        (0..index.list_setting_indexes().end).filter(|entity_index| !used.contains(entity_index));
    let mut additions: Vec<Episode> = unused.filter_map(create_episode).collect();
    additions.sort_by_key(|episode| episode.kind);
    // Events happen in a place that the prompt only names, with no journey there.
    additions.retain(|episode| episode.kind != Kind::Travel || episodes.is_empty());
    // The journey uses the vehicle.
    if additions
        .iter()
        .chain(episodes.iter())
        .any(|episode| episode.kind == Kind::Travel)
    {
        additions.retain(|episode| episode.kind != Kind::Ride);
    }
    // A party is what the events lead up to, unless they start by spoiling it.
    let starts_with_trouble = episodes
        .first()
        .is_some_and(|episode| rules.get_role(episode.kind).remedy.is_some());
    let (finales, openers): (Vec<Episode>, Vec<Episode>) = additions
        .into_iter()
        .partition(|episode| episode.kind >= Kind::Feast && !starts_with_trouble);
    episodes.splice(0..0, openers);
    episodes.extend(finales);
}

/// Links each remedy that the prompt states to its trouble, and adds the trouble when the prompt
/// has none: whoever is rescued was stuck first.
fn add_troubles(episodes: &mut Vec<Episode>) {
    let mut position = 0;
    while position < episodes.len() {
        let (earlier, episode) = (&episodes[..position], &episodes[position]);
        let find_trouble =
            |kinds: &[Kind]| earlier.iter().rfind(|other| kinds.contains(&other.kind));
        let has_same_goal = |other: &&Episode| other.goal_index == episode.goal_index;
        let (kind, missing_trouble) = match episode.kind {
            Kind::Discover | Kind::Meet
                if find_trouble(&[Kind::Lose, Kind::Seek])
                    .filter(has_same_goal)
                    .is_some() =>
            {
                (Kind::Seek, None)
            }
            Kind::Chase | Kind::Seek
                if find_trouble(&[Kind::Escape])
                    .filter(has_same_goal)
                    .is_some() =>
            {
                (Kind::Catch, None)
            }
            Kind::Chase | Kind::Catch | Kind::Confront | Kind::Seek | Kind::Trail
                if find_trouble(&[Kind::Theft]).is_some() =>
            {
                (Kind::Bargain, None)
            }
            Kind::Return if find_trouble(&[Kind::Stray]).is_some() => (Kind::Homing, None),
            Kind::Give if find_trouble(&[Kind::Steal]).is_some() => (Kind::Amends, None),
            Kind::Free if find_trouble(&[Kind::Stuck]).is_none() => (Kind::Free, Some(Kind::Stuck)),
            Kind::Homing if find_trouble(&[Kind::Stray]).is_none() => {
                (Kind::Homing, Some(Kind::Stray))
            }
            Kind::Reunite if find_trouble(&[Kind::Separate]).is_none() => {
                (Kind::Reunite, Some(Kind::Separate))
            }
            kind => (kind, None),
        };
        let theft = find_trouble(&[Kind::Theft]).filter(|_| kind == Kind::Bargain);
        let trouble = missing_trouble.map(|trouble_kind| create_remedy(episode, trouble_kind));
        episodes[position] = theft.map_or_else(
            || Episode {
                kind,
                full_kind: kind,
                ..episode.clone()
            },
            |theft| create_remedy(theft, kind),
        );
        episodes.splice(position..position, trouble);
        position += 1;
    }
}

/// A search without an object is for the last thing that the story named.
fn complete_searches(episodes: &mut [Episode]) {
    let mut goal_index = None;
    for episode in episodes {
        goal_index = episode.goal_index.or(goal_index);
        match goal_index {
            _ if episode.kind != Kind::Seek => {}
            Some(_) => episode.goal_index = goal_index,
            None => episode.change_kind(Kind::Explore),
        }
    }
}

/// Shortens the episodes that later ones contradict, and lengthens one when all are short.
fn adjust_lengths(episodes: &mut [Episode], index: &PromptIndex) {
    for position in 0..episodes.len() {
        let sequel = &episodes[position + 1..];
        let is_premature = match episodes[position].kind {
            Kind::Rest => !sequel.is_empty(),
            // The mangoes are bought for the smoothies, and not eaten.
            Kind::Feast => {
                episodes[position].goal_index.is_some()
                    && sequel.iter().any(|later| later.kind == Kind::Make)
            }
            _ => false,
        };
        if is_premature {
            episodes[position].kind = Kind::Brief;
        }
    }
    let has_no_long_episode = episodes.iter().all(|episode| {
        [Kind::Brief, Kind::News, Kind::Wonder, Kind::Insight].contains(&episode.kind)
    });
    let is_effort = |episode: &&mut Episode| {
        let clause = episode
            .clause_indexes
            .first()
            .map(|clause_index| &index.prompt.clauses[*clause_index]);
        episode.full_kind == Kind::Brief
            && clause.is_some_and(|clause| index.list_mentions(clause).count() > 1)
    };
    if let Some(episode) = episodes
        .iter_mut()
        .rfind(is_effort)
        .filter(|_| has_no_long_episode)
    {
        episode.change_kind(Kind::Deed);
    }
    if let Some(episode) = episodes
        .iter_mut()
        .find(|episode| has_no_long_episode && episode.kind == Kind::News)
    {
        episode.change_kind(Kind::Wonder);
    }
}

/// A machine that goes wrong is fixed. Food, and anything else homemade, is made again.
fn select_repairs(episodes: &mut [Episode], index: &PromptIndex) {
    for position in 0..episodes.len() {
        let Some(goal_index) = episodes[position].goal_index else {
            continue;
        };
        let goal = &index.entities[goal_index];
        let is_homemade = episodes[..position]
            .iter()
            .any(|earlier| earlier.kind == Kind::Make && earlier.goal_index == Some(goal_index));
        let is_machine = goal.has_any_property(&["vehicle", "character"])
            || goal.noun.singular.ends_with("machine");
        match episodes[position].kind {
            Kind::Recover if is_machine && goal.actor.is_none() => {
                episodes[position].change_kind(Kind::Fix)
            }
            Kind::Fix | Kind::Recover
                if !is_machine && (is_homemade || goal.has_property("food")) =>
            {
                episodes[position].change_kind(Kind::Remake)
            }
            _ => {}
        }
    }
}

/// What is caught or found next is the catch of a fishing trip.
fn merge_fishing(episodes: &mut Vec<Episode>) {
    let Some(position) = episodes
        .iter()
        .position(|episode| episode.kind == Kind::Fishing)
    else {
        return;
    };
    let is_catch = |next: &Episode| {
        [Kind::Catch, Kind::Discover, Kind::Deed].contains(&next.kind) && next.goal_index.is_some()
    };
    if episodes.get(position + 1).is_some_and(is_catch) {
        episodes[position].goal_index = episodes.remove(position + 1).goal_index;
    }
}

/// A contest or a picnic that a trouble interrupts takes place after the remedy.
fn postpone_occasions(episodes: &mut Vec<Episode>, rules: &EpisodeRules) {
    let is_interrupted = |pair: &[Episode]| {
        OCCASION_KINDS.contains(&pair[0].kind) && rules.get_role(pair[1].kind).remedy.is_some()
    };
    let Some(position) = episodes.windows(2).position(is_interrupted) else {
        return;
    };
    let occasion = episodes[position].clone();
    episodes[position].kind = Kind::Prepare;
    let later = &episodes[position + 1..];
    if !later.iter().any(|episode| episode.kind == occasion.kind) {
        let ending_count = later
            .iter()
            .rev()
            .take_while(|episode| episode.kind >= Kind::Triumph && episode.kind <= Kind::Rest)
            .count();
        episodes.insert(
            episodes.len() - ending_count,
            Episode {
                is_remedy: true,
                ..occasion
            },
        );
    }
}

fn add_remedies(episodes: &mut Vec<Episode>, rules: &EpisodeRules) {
    for position in (0..episodes.len()).rev() {
        let role = rules.get_role(episodes[position].kind);
        let Some(remedy_kind) = role.remedy else {
            continue;
        };
        let sequel = &episodes[position + 1..];
        if sequel
            .iter()
            .any(|later| later.kind == remedy_kind || role.resolved_by.contains(&later.kind))
        {
            continue;
        }
        // Whoever is lost has the later adventures on the way home.
        let is_lost = [Kind::Homing, Kind::Reunite].contains(&remedy_kind);
        let precedes_remedy = |later: &&Episode| match later.kind {
            Kind::Rest | Kind::Insight | Kind::Celebrate => false,
            kind => is_lost || kind == Kind::News,
        };
        let remedy_position = position + 1 + sequel.iter().take_while(precedes_remedy).count();
        episodes.insert(
            remedy_position,
            create_remedy(&episodes[position], remedy_kind),
        );
    }
}

fn create_remedy(trouble: &Episode, kind: Kind) -> Episode {
    Episode {
        doer_index: trouble.doer_index,
        is_remedy: true,
        ..Episode::new(kind, trouble.goal_index)
    }
}
