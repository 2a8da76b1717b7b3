//! Decides what a prompt is about, and so which plots can tell it.

use crayonberry_prompt::{
    CastKind, CastMember, Clause, ClauseKind, ConcernKind, Noun, NounClass, ParsedPrompt, Tone,
};

use crate::{
    content::{Content, PremiseKind},
    entity::list_pack_keys,
    prompt_index::PromptIndex,
};

// A plot's rank starts from the score of its premise.
const CONCERN_SCORE: i32 = 1000;
const EVENTS_SCORE: i32 = 125;
const URGENT_CLAUSE_SCORE: i32 = 115;
const CLAUSE_SCORE: i32 = 105;
const GENERAL_CLAUSE_SCORE: i32 = 92;
const STRONG_NOUN_SCORE: i32 = 85;
const NOUN_SCORE: i32 = 70;
const ALTERNATIVE_SCORE: i32 = 55;
const FALLBACK_SCORE: i32 = 35;

const MIN_EVENT_COUNT: usize = 3;

#[derive(Debug, Clone, Copy)]
pub struct Premise {
    pub kind: PremiseKind,
    pub score: i32,
    /// The clause that the plot tells. The other clauses are quoted around it.
    pub clause_index: Option<usize>,
    /// The cast member whose wish, fear or job it is.
    pub subject_index: usize,
    /// The entity that is sought, made, feared or met.
    pub goal_index: Option<usize>,
}

impl Premise {
    fn new(kind: PremiseKind, score: i32, goal_index: Option<usize>) -> Self {
        Self {
            kind,
            score,
            clause_index: None,
            subject_index: 0,
            goal_index,
        }
    }

    fn with_subject(self, subject_index: usize) -> Self {
        Self {
            subject_index,
            ..self
        }
    }
}

pub fn list_premises(index: &PromptIndex, content: &Content) -> Vec<Premise> {
    let prompt = index.prompt;
    let mut premises = vec![Premise::new(PremiseKind::Explore, FALLBACK_SCORE, None)];
    premises.extend(find_concern_premise(index));
    if list_story_clauses(prompt)
        .filter(|clause| clause.kind == ClauseKind::Event && !index.is_implicit(clause))
        .count()
        >= MIN_EVENT_COUNT
    {
        premises.push(Premise::new(PremiseKind::Events, EVENTS_SCORE, None));
    }
    for (clause_index, clause) in prompt.clauses.iter().enumerate() {
        let subject_index = clause.list_subject_indexes().first().copied().unwrap_or(0);
        premises.extend(
            classify_clause(clause, index, content)
                .into_iter()
                .map(|premise| Premise {
                    clause_index: Some(clause_index),
                    subject_index,
                    ..premise
                }),
        );
    }
    premises.extend(list_cast_premises(prompt));
    for entity_index in index.list_object_indexes() {
        let premises_of_noun = classify_noun(&index.entities[entity_index].noun, content);
        premises.extend(
            premises_of_noun
                .into_iter()
                .map(|(kind, score)| Premise::new(kind, score, Some(entity_index))),
        );
    }
    if !prompt.settings.is_empty() {
        premises.push(Premise::new(PremiseKind::Explore, NOUN_SCORE, None));
    }
    let main_character_index = usize::from(!prompt.cast[0].is_in_prompt && prompt.cast.len() > 1);
    match prompt.tone {
        Some(Tone::Bedtime) => premises.push(
            Premise::new(PremiseKind::Sleep, GENERAL_CLAUSE_SCORE + 5, None)
                .with_subject(main_character_index),
        ),
        Some(Tone::Mysterious) => premises.push(Premise::new(
            PremiseKind::Mystery,
            STRONG_NOUN_SCORE,
            index.find_object(is_portable),
        )),
        _ => {}
    }
    premises
}

pub fn list_story_clauses(prompt: &ParsedPrompt) -> impl Iterator<Item = &Clause> {
    prompt
        .clauses
        .iter()
        .filter(|clause| clause.kind != ClauseKind::Background)
}

pub fn is_portable(noun: &Noun) -> bool {
    use NounClass::{Clothing, Food, Instrument, Plant, Thing, Toy};
    matches!(
        noun.class,
        Clothing | Food | Instrument | Plant | Thing | Toy
    ) && !noun.is_unique
        && !noun.is_proper
}

/// Returns the job of an unnamed character such as "a pirate", which the hero can share.
pub fn get_job(member: &CastMember) -> Option<&Noun> {
    let is_unnamed_person = member.name.is_none() && member.kind == CastKind::Person;
    member.species.as_ref().filter(|noun| {
        is_unnamed_person && noun.class == NounClass::Person && noun.outfit.is_some()
    })
}

fn find_concern_premise(index: &PromptIndex) -> Option<Premise> {
    let prompt = index.prompt;
    let concern = prompt.concern.as_ref()?;
    let is_candidate = |cast_index: &usize| {
        Some(*cast_index) != concern.cast_index && index.is_young_person(*cast_index)
    };
    let subject_index = (prompt.clauses.iter().flat_map(Clause::list_subject_indexes))
        .chain((0..prompt.cast.len()).filter(|cast_index| prompt.cast[*cast_index].is_in_prompt))
        .find(is_candidate)
        .unwrap_or(index.child_index);
    if concern.kind == ConcernKind::Fear {
        // The clause that names the fear gives the same premise, with its object as the goal.
        return None;
    }
    Some(
        Premise::new(
            PremiseKind::Concern(concern.kind),
            CONCERN_SCORE,
            concern.cast_index,
        )
        .with_subject(subject_index),
    )
}

fn classify_clause(clause: &Clause, index: &PromptIndex, content: &Content) -> Vec<Premise> {
    if clause.kind == ClauseKind::Background {
        return Vec::new();
    }
    let specific = find_specific_premise(clause, index, content);
    let general_score = if specific.is_some() {
        ALTERNATIVE_SCORE
    } else {
        GENERAL_CLAUSE_SCORE
    };
    let general =
        find_general_kind(clause, index).map(|kind| Premise::new(kind, general_score, None));
    let search = specific
        .filter(|premise| premise.kind == PremiseKind::Mystery && premise.goal_index.is_some())
        .map(|premise| Premise::new(PremiseKind::Seek, GENERAL_CLAUSE_SCORE, premise.goal_index));
    specific.into_iter().chain(general).chain(search).collect()
}

fn find_specific_premise(
    clause: &Clause,
    index: &PromptIndex,
    content: &Content,
) -> Option<Premise> {
    use PremiseKind as Kind;
    let create = |kind, score, goal_index| Some(Premise::new(kind, score, goal_index));
    let direct_index = index.find_direct_object(clause);
    let direct = direct_index.map(|entity_index| &index.entities[entity_index]);
    let is_direct_character =
        direct.is_some_and(|entity| entity.actor.is_some()) && direct_index != Some(0);
    let direct_class = direct.map(|entity| entity.noun.class);
    let find_mentioned = |accepts: fn(&Noun) -> bool| {
        index
            .list_mentions(clause)
            .find(|entity_index| accepts(&index.entities[*entity_index].noun))
    };
    let complement = index.format_complement(clause);
    let has_word = |words: &[&str]| complement.split(' ').any(|word| words.contains(&word));
    let subject_index = clause.list_subject_indexes().first().copied();

    if clause.kind == ClauseKind::Fear {
        return create(Kind::Fear, URGENT_CLAUSE_SCORE, direct_index);
    }
    let seeks_friend = matches!(clause.kind, ClauseKind::Lack | ClauseKind::Goal)
        && has_word(&["friend", "friends"]);
    if seeks_friend || has_word(&["lonely"]) {
        return create(Kind::Friendship, CLAUSE_SCORE, None);
    }
    if has_word(&["lost", "stuck", "left", "missing", "trapped"])
        && direct.is_none()
        && subject_index.is_some_and(|subject| subject > 0)
    {
        return create(Kind::Rescue, URGENT_CLAUSE_SCORE, subject_index);
    }
    if ["be", "become"].contains(&clause.action.as_str()) {
        return subject_index
            .and_then(|subject| index.prompt.cast[subject].role.as_ref())
            .and_then(|role| create(get_role_kind(role), CLAUSE_SCORE, None));
    }
    let verb_kind = content
        .vocabulary
        .verbs
        .iter()
        .find(|group| group.lemmas.contains(&clause.action))
        .map(|group| group.premise);
    let is_learning = clause.kind == ClauseKind::Lack
        || clause.verb.base == "learn"
        || complement.starts_with("to learn");
    let skill_index =
        find_mentioned(|noun| matches!(noun.class, NounClass::Pastime | NounClass::Instrument));
    match verb_kind {
        Some(Kind::Sleep) => create(Kind::Sleep, URGENT_CLAUSE_SCORE, None),
        Some(Kind::Seek | Kind::Discover | Kind::Rescue)
            if is_direct_character
                && (verb_kind != Some(Kind::Discover)
                    || has_word(&["lost", "missing", "stuck"])
                    || direct.is_some_and(|entity| entity.introduction.contains("lost"))) =>
        {
            create(Kind::Rescue, URGENT_CLAUSE_SCORE, direct_index)
        }
        Some(Kind::Discover | Kind::Meet) if is_direct_character => {
            create(Kind::Meet, CLAUSE_SCORE, direct_index)
        }
        Some(Kind::Seek | Kind::Discover)
            if direct.is_some_and(|entity| {
                is_portable(&entity.noun)
                    || entity.noun.class == NounClass::Abstract
                    || entity.noun.class == NounClass::Vehicle
            }) =>
        {
            let is_sought = verb_kind == Some(Kind::Seek)
                || clause.kind != ClauseKind::Event
                || has_word(&["lost", "missing", "treasure"]);
            create(
                if is_sought {
                    Kind::Seek
                } else {
                    Kind::Discover
                },
                CLAUSE_SCORE + 3,
                direct_index,
            )
        }
        _ if is_learning && subject_index.is_some() && clause.action != "have" => {
            create(Kind::Learn, CLAUSE_SCORE + 3, skill_index.or(direct_index))
        }
        Some(Kind::Make)
            if direct.is_some()
                && direct_index != Some(0)
                && !has_word(&["friend", "friends"])
                && direct_class != Some(NounClass::Abstract) =>
        {
            create(Kind::Make, CLAUSE_SCORE + 2, direct_index)
        }
        Some(Kind::Business)
            if matches!(direct_class, Some(NounClass::Building | NounClass::Place)) =>
        {
            create(Kind::Business, CLAUSE_SCORE + 2, direct_index)
        }
        Some(Kind::Deliver) if direct.is_some() => create(
            Kind::Deliver,
            CLAUSE_SCORE,
            find_mentioned(|noun| is_portable(noun) || noun.class == NounClass::Abstract)
                .or(direct_index),
        )
        .filter(|premise| {
            premise
                .goal_index
                .is_some_and(|goal| index.entities[goal].actor.is_none())
        }),
        Some(Kind::Mystery) => create(
            Kind::Mystery,
            URGENT_CLAUSE_SCORE + 15,
            find_mentioned(is_portable).or(index.find_object(is_portable)),
        )
        .filter(|_| clause.action != "take" || subject_index.is_none()),
        Some(Kind::Ride) if find_mentioned(|noun| noun.class == NounClass::Vehicle).is_some() => {
            create(
                Kind::Ride,
                GENERAL_CLAUSE_SCORE + 5,
                find_mentioned(|noun| noun.class == NounClass::Vehicle),
            )
        }
        Some(kind @ (Kind::Perform | Kind::Sport))
            if skill_index.is_none() && subject_index.is_some() =>
        {
            create(kind, CLAUSE_SCORE, None)
        }
        _ if skill_index.is_some() => create(
            get_skill_kind(&index.entities[skill_index?].noun, content),
            CLAUSE_SCORE,
            skill_index,
        ),
        _ if clause.action == "play" && direct_class == Some(NounClass::Building) => {
            create(Kind::Business, CLAUSE_SCORE, direct_index)
        }
        _ if clause.kind == ClauseKind::Liking
            && direct.is_some_and(|entity| is_collectible(&entity.noun)) =>
        {
            create(Kind::Liking, GENERAL_CLAUSE_SCORE - 2, direct_index)
        }
        _ => None,
    }
}

/// Returns the kind of plot that can take any verb phrase as its task.
fn find_general_kind(clause: &Clause, index: &PromptIndex) -> Option<PremiseKind> {
    if index.is_implicit(clause)
        || [
            "be", "have", "become", "get", "want", "need", "wish", "see", "say", "feel", "love",
            "like", "hate", "know", "think", "keep", "meet", "lose",
        ]
        .contains(&clause.action.as_str())
    {
        return None;
    }
    let subject_indexes = clause.list_subject_indexes();
    let is_subject_person = subject_indexes.first().is_some_and(|subject| {
        *subject == 0 || index.prompt.cast[*subject].kind == CastKind::Person
    });
    let is_task = match clause.kind {
        ClauseKind::Goal => true,
        ClauseKind::Lack => subject_indexes.is_empty(),
        _ => subject_indexes.is_empty() && clause.is_ability,
    };
    match clause.kind {
        _ if is_task => Some(PremiseKind::Mission),
        _ if subject_indexes.is_empty() || clause.is_negated => None,
        ClauseKind::Event if is_subject_person => Some(PremiseKind::Mission),
        ClauseKind::Event | ClauseKind::State
            if !is_subject_person
                && clause.verb.base == clause.action
                && !clause.complement.is_empty() =>
        {
            Some(PremiseKind::Habit)
        }
        _ => None,
    }
}

fn list_cast_premises(prompt: &ParsedPrompt) -> Vec<Premise> {
    let mut premises = Vec::new();
    for (cast_index, member) in prompt.cast.iter().enumerate() {
        if let Some(role) = &member.role {
            premises.push(
                Premise::new(get_role_kind(role), STRONG_NOUN_SCORE, None).with_subject(cast_index),
            );
        } else if let Some(job) = get_job(member) {
            premises.push(Premise::new(
                get_role_kind(job),
                STRONG_NOUN_SCORE - 5,
                None,
            ));
        }
        let has_adjective = |adjectives: &[&str]| {
            let modifiers = member.species.iter().flat_map(|species| &species.modifiers);
            modifiers
                .chain(&member.traits)
                .any(|adjective| adjectives.contains(&adjective.as_str()))
        };
        if has_adjective(&["sleepy", "tired"]) {
            premises.push(
                Premise::new(PremiseKind::Sleep, GENERAL_CLAUSE_SCORE, None)
                    .with_subject(cast_index),
            );
        } else if has_adjective(&["lonely", "shy", "grumpy"]) && cast_index > 0 {
            premises.push(
                Premise::new(PremiseKind::Friendship, STRONG_NOUN_SCORE, None)
                    .with_subject(cast_index),
            );
        } else if has_adjective(&["lost", "stuck"]) && cast_index > 0 {
            premises.push(Premise::new(
                PremiseKind::Rescue,
                GENERAL_CLAUSE_SCORE,
                Some(cast_index),
            ));
        }
        let is_stranger = cast_index > 0
            && member.name.is_none()
            && member.owner_index.is_none()
            && member.kind != CastKind::Person;
        if is_stranger
            && prompt.cast[..cast_index]
                .iter()
                .skip(1)
                .all(|earlier| earlier.name.is_some())
        {
            premises.push(Premise::new(
                PremiseKind::Meet,
                NOUN_SCORE + 2,
                Some(cast_index),
            ));
        }
    }
    premises
}

fn classify_noun(noun: &Noun, content: &Content) -> Vec<(PremiseKind, i32)> {
    let has_modifier = |modifiers: &[&str]| {
        noun.modifiers
            .iter()
            .any(|modifier| modifiers.contains(&modifier.as_str()))
    };
    match noun.class {
        NounClass::Vehicle => vec![(PremiseKind::Ride, STRONG_NOUN_SCORE)],
        NounClass::Occasion => vec![(PremiseKind::Celebrate, STRONG_NOUN_SCORE + 1)],
        NounClass::Pastime | NounClass::Instrument => {
            vec![(get_skill_kind(noun, content), STRONG_NOUN_SCORE)]
        }
        _ if noun.lemma == "treasure" || has_modifier(&["lost", "missing", "hidden", "buried"]) => {
            vec![(PremiseKind::Seek, STRONG_NOUN_SCORE + 2)]
        }
        _ if is_portable(noun)
            && has_modifier(&["magic", "magical", "enchanted", "mysterious"]) =>
        {
            vec![(PremiseKind::Discover, GENERAL_CLAUSE_SCORE + 2)]
        }
        _ if content.crafts.find(&[&noun.lemma]).is_some() => vec![
            (PremiseKind::Make, NOUN_SCORE + 6),
            (PremiseKind::Liking, NOUN_SCORE - 5),
        ],
        _ if is_portable(noun) => vec![
            (PremiseKind::Liking, NOUN_SCORE + 3),
            (PremiseKind::Seek, NOUN_SCORE),
        ],
        _ => Vec::new(),
    }
}

fn is_collectible(noun: &Noun) -> bool {
    is_portable(noun) || matches!(noun.class, NounClass::Vehicle | NounClass::Material)
}

fn get_role_kind(role: &Noun) -> PremiseKind {
    if ["detective", "spy"].contains(&role.lemma.as_str()) {
        PremiseKind::Mystery
    } else {
        PremiseKind::Role
    }
}

fn get_skill_kind(noun: &Noun, content: &Content) -> PremiseKind {
    let pack = content.skills.find_or_default(&list_pack_keys(noun));
    if pack
        .properties
        .iter()
        .any(|property| property == "performance")
    {
        PremiseKind::Perform
    } else {
        PremiseKind::Sport
    }
}
