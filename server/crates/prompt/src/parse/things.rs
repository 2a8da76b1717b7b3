//! Adds objects and settings.

use super::discourse::{Discourse, Position, Referent};
use crate::{
    Noun, NounClass, Setting,
    lexicon::{LEXICON, NounEntry},
    syntax::NounPhrase,
};

/// The background of a place that the lexicon does not know.
const DEFAULT_BACKGROUND_ID: &str = "meadow";
const UNDERWATER_BACKGROUND_ID: &str = "underwater";

impl Discourse<'_> {
    pub fn add_thing(
        &mut self,
        phrase: &NounPhrase,
        head: &NounEntry,
        mut noun: Noun,
        position: Position,
        owner_index: Option<usize>,
    ) -> Referent {
        noun.modifiers
            .retain(|word| word != "own" && word != "other");
        let is_locative = position.follows_set("@locative");
        let is_made = position.follows_set("@making");
        let is_place = matches!(noun.class, NounClass::Place | NounClass::Building);
        // "on the moon" and "on a pirate ship" are settings, although neither noun is only a place.
        let is_setting = (is_place && !is_made) || (is_locative && head.background_id.is_some());
        if !is_setting {
            let existing = self.parsed.objects.iter().position(|own| {
                own.singular == noun.singular
                    && (own.is_plural == noun.is_plural || !phrase.is_indefinite())
            });
            let index = existing.unwrap_or_else(|| {
                self.parsed.objects.push(noun);
                self.parsed.objects.len() - 1
            });
            return Referent::Object(index);
        }
        let existing = self
            .parsed
            .settings
            .iter()
            .position(|own| own.noun.singular == noun.singular);
        let index = existing.unwrap_or_else(|| {
            let owner_name = owner_index.and_then(|index| self.parsed.cast[index].name.clone());
            self.parsed
                .settings
                .push(create_setting(phrase, head, noun, owner_name, position));
            self.parsed.settings.len() - 1
        });
        if is_locative {
            self.main_setting_index.get_or_insert(index);
        }
        Referent::Setting(index)
    }
}

fn create_setting(
    phrase: &NounPhrase,
    head: &NounEntry,
    noun: Noun,
    owner_name: Option<String>,
    position: Position,
) -> Setting {
    let bare = noun.format_bare();
    let is_bare =
        noun.is_proper || (phrase.determiner.is_none() && LEXICON.is_in_set("@bare-noun", &bare));
    let is_explicitly_owned = phrase
        .owner
        .as_ref()
        .is_some_and(|owner| owner.pronoun.is_none());
    let text = match owner_name {
        Some(name) if is_explicitly_owned => format!("{name}'s {bare}"),
        _ if is_bare => bare,
        _ => format!("the {bare}"),
    };
    let is_sea = matches!(
        head.background_id.as_deref(),
        Some("ocean" | UNDERWATER_BACKGROUND_ID)
    );
    let is_submerged = is_sea && position.get_governor() == Some("under");
    // "planet Zog" is drawn as a planet.
    let pictured = [head]
        .into_iter()
        .chain(phrase.list_modifier_nouns())
        .find(|entry| entry.background_id.is_some())
        .unwrap_or(head);
    let background_id = match is_submerged || noun.modifiers.iter().any(|word| word == "underwater")
    {
        true => UNDERWATER_BACKGROUND_ID,
        false => pictured
            .background_id
            .as_deref()
            .unwrap_or(DEFAULT_BACKGROUND_ID),
    };
    let preposition = if is_submerged {
        "under"
    } else {
        pictured.preposition.as_deref().unwrap_or("in")
    };
    Setting {
        noun,
        preposition: preposition.to_owned(),
        phrase: text,
        background_id: background_id.to_owned(),
    }
}
