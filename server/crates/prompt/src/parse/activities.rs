//! Gives a prompt of bare nouns its obvious event: "kite, beach" is flying a kite at the beach.

use std::sync::LazyLock;

use serde::Deserialize;

use super::discourse::{Discourse, Referent};
use crate::{CastKind, Noun, NounClass, Tone, data, syntax::parse_statements, text::tokenize};

static RULES: LazyLock<ActivityRules> = LazyLock::new(|| data::read_toml("activities.toml"));

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct ActivityRules {
    /// In order of precedence.
    activities: Vec<Activity>,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct Activity {
    /// A gerund, with its preposition.
    verb: String,
    nouns: Vec<String>,
}

impl Discourse<'_> {
    pub fn add_implied_activity(&mut self) {
        if !self.parsed.clauses.is_empty()
            || self.parsed.concern.is_some()
            || self.parsed.tone == Some(Tone::Mysterious)
        {
            return;
        }
        let Some(mut predicate) = format_activity(&self.parsed.objects) else {
            return;
        };
        if let Some(setting) = self
            .parsed
            .settings
            .get(self.main_setting_index.unwrap_or(0))
            && !predicate.contains(&setting.noun.singular)
        {
            predicate = format!("{predicate} {} {}", setting.preposition, setting.phrase);
        }
        self.main_subject = self.create_mention(self.list_participants());
        self.follows_clause = false;
        self.parsed.is_activity_implied = true;
        self.read_statements(&parse_statements(&tokenize(&predicate), self.input));
    }

    /// The hero with the people of the prompt, or else its first character.
    fn list_participants(&self) -> Vec<Referent> {
        let cast = self.parsed.cast.iter().enumerate();
        let present: Vec<_> = cast.filter(|(_, member)| member.is_in_prompt).collect();
        let companions = present.iter().filter(|(index, member)| {
            *index > 0 && member.kind == CastKind::Person && member.name.is_some()
        });
        match present.first() {
            Some((index, member))
                if *index > 0 && member.name.is_none() && self.parsed.cast[0].is_child =>
            {
                vec![Referent::Cast(*index)]
            }
            _ => [0]
                .into_iter()
                .chain(companions.map(|(index, _)| *index))
                .map(Referent::Cast)
                .collect(),
        }
    }
}

/// "flying a kite". A thing that is lost, missing or dancing has a story of its own.
fn format_activity(objects: &[Noun]) -> Option<String> {
    RULES.activities.iter().find_map(|activity| {
        let noun = objects.iter().find(|noun| {
            activity.nouns.contains(&noun.lemma)
                && !noun
                    .modifiers
                    .iter()
                    .any(|word| word.ends_with("ing") || word == "lost")
        })?;
        let object = match noun.class {
            NounClass::Instrument => format!("the {}", noun.format_bare()),
            _ => noun.format_indefinite(),
        };
        Some(format!("{} {object}", activity.verb))
    })
}
