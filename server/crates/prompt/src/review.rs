//! The summary that the parent sees before spending a credit.

use crayonberry_types::{PictureApproximation, PromptReview, PromptTopic, TopicKind};

use crate::{
    CastMember, Clause, ClauseKind, Noun, NounClass, ParsedPrompt, Tone, conjugate_verb,
    lexicon::LEXICON,
};

impl ParsedPrompt {
    pub fn to_review(&self) -> PromptReview {
        PromptReview {
            status: self.get_status(),
            rejection: self.rejection,
            topics: self.list_topics(),
            exclusions: self
                .exclusions
                .iter()
                .map(|exclusion| exclusion.word.clone())
                .collect(),
            unknown_words: self.unknown_words.clone(),
            approximations: self.list_approximations(),
            unused_phrases: self.unused_phrases.clone(),
        }
    }

    fn list_topics(&self) -> Vec<PromptTopic> {
        let mut topics: Vec<PromptTopic> = Vec::new();
        let mut add_topic = |kind, label: String| {
            if topics.iter().all(|topic| topic.label != label) {
                topics.push(PromptTopic { kind, label });
            }
        };
        for member in &self.cast {
            let label = format_member(member, &self.cast);
            let role = member
                .role
                .as_ref()
                .filter(|role| !label.to_lowercase().contains(&role.singular.to_lowercase()));
            add_topic(TopicKind::Character, label);
            if let Some(role) = role {
                add_topic(
                    TopicKind::Activity,
                    format!("being {}", role.format_indefinite()),
                );
            }
        }
        if let Some(concern) = &self.concern {
            add_topic(TopicKind::Concern, concern.label.clone());
        }
        for label in self.clauses.iter().filter_map(format_action) {
            add_topic(TopicKind::Activity, label);
        }
        for object in &self.objects {
            add_topic(TopicKind::Object, object.format_indefinite());
        }
        for descriptor in &self.descriptors {
            add_topic(TopicKind::Object, descriptor.clone());
        }
        for setting in &self.settings {
            add_topic(TopicKind::Setting, setting.phrase.clone());
        }
        if let Some(tone) = self.tone {
            add_topic(TopicKind::Tone, format_tone(tone).to_owned());
        }
        if let Some(words) = &self.closing_words {
            add_topic(TopicKind::Tone, format!("ending with “{words}”"));
        }
        topics
    }

    fn list_approximations(&self) -> Vec<PictureApproximation> {
        let approximate = |noun: &Noun| {
            Some(PictureApproximation {
                word: noun.singular.clone(),
                drawn_as: noun.drawn_as.clone()?,
            })
        };
        let species = self
            .cast
            .iter()
            .filter_map(|member| member.species.as_ref());
        species
            .chain(&self.objects)
            .filter_map(approximate)
            .collect()
    }
}

/// "Mia", "Biscuit the dog", "Mia's little sister", "a friendly dragon".
fn format_member(member: &CastMember, cast: &[CastMember]) -> String {
    let Some(name) = &member.name else {
        let owner_name = member
            .owner_index
            .and_then(|index| cast[index].name.as_ref());
        return match (&member.species, owner_name) {
            (Some(species), Some(owner)) => format!("{owner}’s {}", species.format_bare()),
            (Some(species), None) if member.owner_index.is_none() => species.format_indefinite(),
            _ => member.format_reference(cast),
        };
    };
    let is_informative = |noun: &&Noun| {
        let is_synonym = |word| {
            LEXICON
                .nouns
                .find(word)
                .is_some_and(|entry| entry.noun.lemma == noun.lemma)
        };
        !name.to_lowercase().contains(&noun.singular.to_lowercase())
            && !name.split(' ').any(is_synonym)
    };
    match member
        .species
        .iter()
        .chain(&member.role)
        .find(is_informative)
    {
        Some(noun) if noun.class == NounClass::Relative => format!("{} {name}", noun.format_bare()),
        Some(noun) => format!("{name} the {}", noun.format_bare()),
        None => name.clone(),
    }
}

/// "baking", "waking up". Nothing for a verb that says little, such as "have".
fn format_action(clause: &Clause) -> Option<String> {
    let (verb, particle) = clause
        .action
        .split_once(' ')
        .unwrap_or((&clause.action, ""));
    if clause.kind == ClauseKind::Background
        || (LEXICON.is_in_set("@light-verb", verb) && particle != "for")
    {
        return None;
    }
    let gerund = conjugate_verb(verb).gerund;
    Some(match (gerund.as_str(), particle) {
        ("looking", "for") => "searching".to_owned(),
        (_, "" | "for") => gerund,
        _ => format!("{gerund} {particle}"),
    })
}

fn format_tone(tone: Tone) -> &'static str {
    match tone {
        Tone::Silly => "silly",
        Tone::Calm => "calm",
        Tone::Exciting => "exciting",
        Tone::Bedtime => "for bedtime",
        Tone::Mysterious => "mysterious",
    }
}
