//! Replaces a character's repeated name with a pronoun, where it can mean no one else.

use crayonberry_types::Pronouns;

use crate::{bindings::Bindings, entity::Entity, text::capitalize};

/// Words after which a name is the subject of a clause.
const SUBJECT_MARKERS: [&str; 11] = [
    "so", "then", "but", "now", "that", "because", "when", "until", "if", "as", "while",
];
const SPEECH_VERBS: [&str; 7] = [
    " said",
    " asked",
    " would ",
    " shouted",
    " called",
    " cried",
    " whispered",
];
/// The name returns after this many pronouns.
const MAX_PRONOUN_RUN: usize = 2;

/// "Mia sat. Mia shut Mia's eyes." becomes "Mia sat. She shut her eyes.", in narration only.
pub fn substitute_pronouns(text: &str, bindings: &Bindings) -> String {
    let characters: Vec<&Entity> = (bindings.list_entity_indexes().into_iter())
        .map(|entity_index| &bindings.entities[entity_index])
        .filter(|entity| entity.actor.is_some())
        .collect();
    let mut output = String::new();
    let mut position = 0;
    // The last character whom the narration named, and the number of pronouns since.
    let mut topic: Option<(&str, usize)> = None;
    let has_rival = |character: &Entity| {
        characters.iter().any(|other| {
            other.pronouns == character.pronouns
                && other.reference != character.reference
                && text.contains(&other.reference)
        })
    };
    for (start, character) in list_mentions(text, &characters) {
        if start < position {
            continue;
        }
        output.push_str(&text[position..start]);
        let name = character.reference.as_str();
        position = start + name.len();
        if text[..start].matches('"').count() % 2 == 1 {
            output.push_str(&text[start..position]);
            continue;
        }
        let run = topic
            .filter(|(other, _)| *other == name)
            .map(|(_, run)| run);
        let replacement = run
            .filter(|run| *run < MAX_PRONOUN_RUN)
            .and_then(|_| select_pronoun(character, &text[..start], &text[position..]));
        match replacement {
            Some((pronoun, suffix)) => {
                output.push_str(&pronoun);
                position += suffix.len();
                topic = Some((name, run.unwrap_or_default() + 1));
            }
            None => {
                output.push_str(&text[start..position]);
                // After "Mia saw Ava", "she" could be either.
                let is_clear = is_subject(&text[..start]) || !has_rival(character);
                topic = is_clear.then_some((name, 0));
            }
        }
    }
    output + &text[position..]
}

/// Returns the byte offset of each whole-word reference to one of `characters`, in order.
fn list_mentions<'e>(text: &str, characters: &[&'e Entity]) -> Vec<(usize, &'e Entity)> {
    let mut mentions = Vec::new();
    for character in characters {
        let name = &character.reference;
        for spelling in [name.clone(), capitalize(name)] {
            let is_whole = |start: &usize| {
                !text[..*start].ends_with(char::is_alphanumeric)
                    && !text[start + name.len()..].starts_with(char::is_alphanumeric)
            };
            let starts = text.match_indices(&spelling).map(|(start, _)| start);
            mentions.extend(starts.filter(is_whole).map(|start| (start, *character)));
        }
    }
    mentions.sort_by_key(|(start, character)| (*start, usize::MAX - character.reference.len()));
    mentions
}

/// Returns the pronoun for a name between `before` and `after`, and the suffix that it also replaces.
fn select_pronoun(character: &Entity, before: &str, after: &str) -> Option<(String, &'static str)> {
    let starts_sentence = is_sentence_start(before);
    let is_speech_tag =
        before.ends_with("\" ") && SPEECH_VERBS.iter().any(|verb| after.starts_with(verb));
    let is_unnamed_creature =
        character.has_property("creature") && !character.has_property("named");
    let (subject, possessive) = match character.pronouns {
        Some(Pronouns::She) => ("she", "her"),
        Some(Pronouns::He) => ("he", "his"),
        // "It" could mean any thing of the page, unless the previous sentence starts with the name.
        None if is_unnamed_creature && starts_sentence && has_same_subject(character, before) => {
            ("it", "its")
        }
        // "They" could mean the whole party, unless the sentence itself starts with the name.
        _ if !is_unnamed_creature && !starts_sentence && starts_with_subject(character, before) => {
            ("they", "their")
        }
        _ => return None,
    };
    let has_predicate = after.starts_with(' ')
        && !is_speech_tag
        && !after.starts_with(" and ")
        && !after.starts_with(" the ");
    let (pronoun, suffix) = match after.strip_prefix("'s ") {
        // "Mia's wobbled" and "Mia's was" have no noun for "her" to go with.
        Some(rest) if !is_verb(rest.split(' ').next().unwrap_or_default()) => (possessive, "'s"),
        None if subject == "they" && after.starts_with(" was ") && is_subject(before) => {
            ("they were", " was")
        }
        None if subject == "they" && !is_past_verb(after) => return None,
        None if has_predicate && is_subject(before) => (subject, ""),
        _ => return None,
    };
    let pronoun = match starts_sentence {
        true => capitalize(pronoun),
        false => pronoun.to_owned(),
    };
    Some((pronoun, suffix))
}

fn is_sentence_start(before: &str) -> bool {
    let before = before.trim_end_matches([' ', '"']);
    before.is_empty() || before.ends_with(['.', '!', '?'])
}

/// Tells whether the words after `before` start a clause.
fn is_subject(before: &str) -> bool {
    let mut words = before.trim_end().rsplit(' ');
    let word = words.next().unwrap_or_default().to_lowercase();
    is_sentence_start(before)
        || SUBJECT_MARKERS.contains(&word.as_str())
        || (word == "and" && words.next().is_some_and(|earlier| earlier.ends_with(',')))
}

/// Tells whether the sentence that `before` ends in starts with the character, and has no speech.
fn starts_with_subject(character: &Entity, before: &str) -> bool {
    let sentence = before.rsplit(['.', '!', '?']).next().unwrap_or_default();
    let rest = (sentence.trim_start()).strip_prefix(&capitalize(&character.reference));
    rest.is_some_and(|rest| {
        rest.starts_with(' ') && !rest.starts_with(" and ") && !rest.contains('"')
    })
}

fn has_same_subject(character: &Entity, before: &str) -> bool {
    starts_with_subject(
        character,
        before.trim_end().trim_end_matches(['.', '!', '?']),
    )
}

/// Tells whether `text` starts with a verb that is the same after "they" as after a name.
fn is_past_verb(text: &str) -> bool {
    let word = text.split([' ', ',', '.']).nth(1).unwrap_or_default();
    word.ends_with("ed")
        || ["had", "could", "would", "might", "did", "knew", "felt"].contains(&word)
}

fn is_verb(word: &str) -> bool {
    word.ends_with("ed") || ["was", "went", "had", "did", "and"].contains(&word)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn substitute(text: &str) -> String {
        let mut bindings = Bindings::default();
        for (slot, name) in [("lead", "Mia"), ("pal", "Ava")] {
            let friend = Entity {
                pronouns: Some(Pronouns::She),
                ..Entity::create_friend(name)
            };
            bindings.bind_entity(slot, friend);
        }
        substitute_pronouns(text, &bindings)
    }

    #[test]
    fn repeated_subject_and_possessive_become_pronouns() {
        assert_eq!(
            substitute("Mia sat. Mia shut Mia's eyes."),
            "Mia sat. She shut her eyes."
        );
    }

    #[test]
    fn name_stays_after_another_character() {
        let text = "Mia saw Ava. Mia waved.";
        assert_eq!(substitute(text), text);
    }

    #[test]
    fn character_without_pronouns_is_they_only_within_one_sentence() {
        let mut bindings = Bindings::default();
        bindings.bind_entity("lead", Entity::create_friend("Kai"));
        assert_eq!(
            substitute_pronouns(
                "Kai shut Kai's eyes, because Kai was tired. Kai slept.",
                &bindings
            ),
            "Kai shut their eyes, because they were tired. Kai slept."
        );
    }

    #[test]
    fn name_stays_in_speech() {
        let text = r#"Mia sat. "Mia is here," said Ava."#;
        assert_eq!(substitute(text), text);
    }
}
