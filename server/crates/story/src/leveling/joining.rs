//! Joins two sentences into one, which raises a text's reading grade.

use std::collections::HashSet;

use crayonberry_types::{BookPage, DetailLevel};

use super::{
    sounds::is_sound,
    speech::{MAX_TAG_WORD_COUNT, has_speech_verb},
    splitting::starts_clause,
};
use crate::{
    readability::get_reading_limits,
    text::{contains_phrase, count_words, is_sentence_end, pad_words, split_sentences},
};

/// A joined sentence stays this many words below the level's maximum.
const JOIN_MARGIN: usize = 1;
/// A shorter sentence is a sound or an interjection, and not a clause.
const MIN_CLAUSE_WORD_COUNT: usize = 3;

const CONJUNCTIONS: [&str; 3] = ["But", "And", "So"];
const INTERJECTIONS: [&str; 12] = [
    "Oh!",
    "Oops!",
    "Whoops!",
    "Phew!",
    "Whew!",
    "Look!",
    "Aha!",
    "Uh-oh!",
    "Oh, no!",
    "Oh, dear!",
    "Yes!",
    "No!",
];
/// "So did Bo" is no result of the sentence before it.
const AUXILIARIES: [&str; 6] = ["did", "do", "was", "were", "am", "will"];
const SUBJECT_PRONOUNS: [&str; 3] = ["He", "She", "They"];
/// Verbs that describe, and so do not follow an action after "and".
const STATIVE_VERBS: [&str; 8] = [
    "was", "were", "had", "could", "would", "did", "and", "still",
];
const RELATIVE_VERBS: [&str; 6] = ["was", "made", "meant", "left", "seemed", "helped"];
const FIRST_PERSON_WORDS: [&str; 5] = ["I", "I'll", "I'm", "I've", "I'd"];

#[derive(Clone, Copy, PartialEq)]
pub enum Joint {
    /// "Mia ran. But Bo won." becomes "Mia ran, but Bo won."
    OwnConjunction,
    /// "Mia sat down. She sighed." becomes "Mia sat down and sighed."
    SharedSubject,
    /// `"No," said Mia. Bo sighed.` becomes `"No," said Mia, and Bo sighed.`
    AfterSpeechTag,
    And,
    /// As `And`, for two sentences of one speech.
    AndInSpeech,
    /// "Bo ran off. That made Mia cross." becomes "Bo ran off, which made Mia cross."
    Relative,
    /// "Oops! They fell." becomes "Oops, they fell."
    Interjection,
    /// For the oldest readers only, and once on a page.
    Semicolon,
    /// "They tried a stick. Snap!" becomes "They tried a stick: snap!"
    Sound,
    /// `"I am cold," said Mia. "It is late."` becomes `"I am cold," said Mia, "and it is late."`
    AcrossSpeechTag,
    /// Any two sentences without a quotation mark between them.
    Any,
}

/// Two neighboring sentences.
struct Pair<'t> {
    previous: &'t str,
    next: &'t str,
    /// A speech that starts in `previous` or earlier continues in `next`.
    is_in_speech: bool,
}

pub struct Joiner<'a> {
    level: DetailLevel,
    names: &'a [&'a str],
    /// Words that keep their capital in the middle of a sentence.
    proper_words: HashSet<String>,
}

impl<'a> Joiner<'a> {
    pub fn new(level: DetailLevel, names: &'a [&'a str], pages: &[BookPage]) -> Self {
        let name_words = names.iter().flat_map(|name| name.split(' '));
        let mut proper_words: HashSet<String> =
            (name_words.chain(FIRST_PERSON_WORDS).map(String::from)).collect();
        for page in pages {
            let words: Vec<&str> = page.text.split(' ').collect();
            let inner_words = (words.windows(2))
                .filter(|pair| !is_sentence_end(pair[0]) && !pair[0].ends_with(':'))
                .filter(|pair| pair[1].starts_with(char::is_uppercase));
            proper_words.extend(inner_words.map(|pair| trim_word(pair[1]).to_owned()));
        }
        // A title or a sign can capitalize "A" or "It".
        proper_words
            .retain(|word| names.contains(&word.as_str()) || !starts_clause(&word.to_lowercase()));
        Self {
            level,
            names,
            proper_words,
        }
    }

    /// The shortest pair is the one that reads most abruptly.
    pub fn join_shortest_pair(&self, text: &str, joint: Joint) -> String {
        let max_word_count = get_reading_limits(self.level).max_sentence_word_count - JOIN_MARGIN;
        let mut sentences = split_sentences(text);
        if joint == Joint::Semicolon && text.contains(';') {
            return text.to_owned();
        }
        let mut quote_count = 0;
        let candidates = (1..sentences.len()).filter_map(|position| {
            quote_count += sentences[position - 1].matches('"').count();
            let pair = Pair {
                previous: &sentences[position - 1],
                next: &sentences[position],
                is_in_speech: quote_count % 2 == 1,
            };
            let joined = self.join_pair(&pair, joint)?;
            Some((count_words(&joined), position, joined))
        });
        match candidates
            .min()
            .filter(|(count, ..)| *count <= max_word_count)
        {
            Some((_, position, joined)) => {
                sentences.splice(position - 1..=position, [joined]);
                sentences.join(" ")
            }
            None => text.to_owned(),
        }
    }

    fn join_pair(&self, pair: &Pair, joint: Joint) -> Option<String> {
        let Pair { previous, next, .. } = *pair;
        let is_detailed = self.level == DetailLevel::Detailed;
        if previous.ends_with("...") {
            return None;
        }
        match joint {
            Joint::OwnConjunction => join_at_conjunction(pair),
            Joint::SharedSubject => self.join_predicates(pair),
            Joint::AfterSpeechTag => {
                let (_, tag) = previous.strip_suffix('.')?.rsplit_once("\" ")?;
                let is_tag = has_speech_verb(tag) && count_words(tag) <= MAX_TAG_WORD_COUNT;
                self.join_clauses(previous, next, ", and")
                    .filter(|_| is_tag && !pair.is_in_speech && self.starts_with_subject(next))
            }
            Joint::And => self
                .join_clauses(previous, next, ", and")
                .filter(|_| pair.is_narration() && self.starts_with_subject(next)),
            Joint::AndInSpeech => self.join_clauses(previous, next, ", and").filter(|_| {
                pair.is_in_speech && pair.has_one_voice() && self.starts_with_subject(next)
            }),
            Joint::Relative => {
                let predicate = next.strip_prefix("That ")?;
                let is_verb = RELATIVE_VERBS.contains(&get_first_word(predicate));
                self.join_clauses(previous, &format!("Which {predicate}"), ",")
                    .filter(|_| is_verb && pair.is_narration())
            }
            Joint::Semicolon => self
                .join_clauses(previous, next, ";")
                .filter(|_| is_detailed && pair.has_one_voice() && self.starts_with_subject(next)),
            Joint::Interjection => (INTERJECTIONS.contains(&previous) && pair.has_one_voice())
                .then(|| self.join_with(previous, next, ","))
                .flatten(),
            Joint::Sound => self
                .is_sound_of_action(pair)
                .then(|| self.join_with(previous, next, ":"))
                .flatten(),
            Joint::AcrossSpeechTag => {
                let speech = next
                    .strip_prefix('"')
                    .filter(|rest| !rest.contains("\" "))?;
                let (first_speech, _) = previous.split_once(",\" ")?;
                // "Not yet, and I have to go" would need another conjunction.
                let is_statement =
                    count_words(first_speech) >= MIN_CLAUSE_WORD_COUNT && !is_negated(first_speech);
                self.join_clauses(previous, speech, ", \"and")
                    .filter(|_| is_statement && self.starts_with_subject(speech))
            }
            Joint::Any => {
                let is_fragment = |sentence: &str| {
                    count_words(sentence) < MIN_CLAUSE_WORD_COUNT
                        && !self.starts_with_subject(sentence)
                };
                let link = match is_detailed {
                    _ if next.contains('?') => return None,
                    _ if self.is_sound_of_action(pair) => ":",
                    _ if is_sound(next, self.names) => return None,
                    _ if is_fragment(previous) || is_fragment(next) => ",",
                    _ if CONJUNCTIONS.contains(&get_first_word(next)) => ",",
                    true if !previous.contains(';') && !next.contains(';') => ";",
                    _ => ", and",
                };
                self.join_with(previous, next, link)
            }
        }
    }

    /// Tells whether `next` is only the sound of what `previous` says. "Then, crack!" is an event.
    fn is_sound_of_action(&self, pair: &Pair) -> bool {
        is_sound(pair.next, self.names)
            && pair.is_narration()
            && !is_sound(pair.previous, self.names)
            && !self.starts_with_subject(pair.next)
            && !CONJUNCTIONS.contains(&trim_word(get_first_word(pair.next)))
    }

    fn join_predicates(&self, pair: &Pair) -> Option<String> {
        let (subject, predicate) = self.find_subject(pair.previous)?;
        let (next_subject, next_predicate) = self.find_subject(pair.next)?;
        let is_same =
            next_subject == subject || (subject != "They" && ["He", "She"].contains(&next_subject));
        let is_simple_action = |predicate: &str| {
            !STATIVE_VERBS.contains(&get_first_word(predicate))
                && !predicate.contains([';', ':', '?', '!'])
                && !predicate.contains(" and ")
        };
        let comma = if predicate.contains(',') { "," } else { "" };
        let clause = pair.previous.strip_suffix('.')?;
        (is_same
            && pair.is_narration()
            && [predicate, next_predicate]
                .into_iter()
                .all(is_simple_action))
        .then(|| format!("{clause}{comma} and {next_predicate}"))
    }

    /// Joins two statements. A second `link` in one sentence would make it run on.
    fn join_clauses(&self, previous: &str, next: &str, link: &str) -> Option<String> {
        let is_clause = |sentence: &str| {
            count_words(sentence) >= MIN_CLAUSE_WORD_COUNT
                && sentence.trim_end_matches('"').ends_with('.')
                && !sentence.contains(link)
                && !is_sound(sentence, self.names)
        };
        (is_clause(previous) && is_clause(next) && !previous.starts_with("And "))
            .then(|| self.join_with(previous, next, link))
            .flatten()
    }

    fn join_with(&self, previous: &str, next: &str, link: &str) -> Option<String> {
        let clause = previous.strip_suffix(['.', '!'])?;
        let word = trim_word(get_first_word(next));
        let is_shout = word.len() > 1 && !word.contains(char::is_lowercase);
        let initial = next
            .chars()
            .next()
            .filter(|letter| letter.is_alphabetic())?;
        if link == ":" && clause.contains(':') {
            return None;
        }
        Some(match is_shout || self.proper_words.contains(word) {
            true => format!("{clause}{link} {next}"),
            false => {
                let rest = &next[initial.len_utf8()..];
                format!("{clause}{link} {}{rest}", initial.to_lowercase())
            }
        })
    }

    /// Returns the name or the pronoun that starts `sentence`, and the rest.
    fn find_subject<'t>(&self, sentence: &'t str) -> Option<(&'t str, &'t str)> {
        self.names
            .iter()
            .chain(&SUBJECT_PRONOUNS)
            .find_map(|subject| {
                let predicate = sentence.strip_prefix(subject)?.strip_prefix(' ')?;
                Some((&sentence[..subject.len()], predicate))
            })
    }

    fn starts_with_subject(&self, sentence: &str) -> bool {
        let word = trim_word(get_first_word(sentence));
        self.proper_words.contains(word) || starts_clause(&word.to_lowercase())
    }
}

impl Pair<'_> {
    fn is_narration(&self) -> bool {
        !self.is_in_speech && !self.previous.contains('"') && !self.next.contains('"')
    }

    /// Tells whether both sentences are narration, or both are in the same speech.
    fn has_one_voice(&self) -> bool {
        self.is_narration() || (self.is_in_speech && !self.previous.contains("\" "))
    }
}

fn join_at_conjunction(pair: &Pair) -> Option<String> {
    let clause = pair.previous.strip_suffix('.')?;
    let (quote, next) = (pair.next.strip_prefix('"')).map_or(("", pair.next), |rest| ("\"", rest));
    // After a speech tag, only the same speech can continue: `"No," said Mia, "but I can."`
    let is_joinable = match quote {
        "" => !clause.contains("\" "),
        _ => clause.contains(",\" ") && !next.contains("\" ") && !next.ends_with("!\""),
    };
    let (conjunction, rest) = next.split_once(' ')?;
    let link = format!(", {quote}{} ", conjunction.to_lowercase());
    let is_clause =
        |text: &str| count_words(text) >= MIN_CLAUSE_WORD_COUNT && !text.contains(&link);
    (is_joinable
        && CONJUNCTIONS.contains(&conjunction)
        && is_clause(clause)
        && is_clause(next)
        && !next.contains('?')
        && !AUXILIARIES.contains(&get_first_word(rest))
        && !clause.starts_with(conjunction))
    .then(|| format!("{clause}{link}{rest}"))
}

fn is_negated(clause: &str) -> bool {
    contains_phrase(&pad_words(clause), &["no", "not", "never"]) || clause.contains("n't")
}

fn get_first_word(sentence: &str) -> &str {
    sentence.split(' ').next().unwrap_or_default()
}

/// Removes the punctuation and a possessive ending.
fn trim_word(word: &str) -> &str {
    let word = word.trim_matches(|character: char| !character.is_alphanumeric());
    word.strip_suffix("'s").unwrap_or(word)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn join(text: &str, joint: Joint) -> String {
        Joiner::new(DetailLevel::Detailed, &["Mia", "Bo"], &[]).join_shortest_pair(text, joint)
    }

    #[test]
    fn sentence_that_starts_with_a_conjunction_joins_the_previous_one() {
        assert_eq!(
            join("Mia ran fast. But Bo won.", Joint::OwnConjunction),
            "Mia ran fast, but Bo won."
        );
    }

    #[test]
    fn name_keeps_its_capital_in_a_joined_sentence() {
        assert_eq!(
            join("Mia ran fast. Bo ran after her.", Joint::And),
            "Mia ran fast, and Bo ran after her."
        );
    }

    #[test]
    fn conjunction_does_not_join_narration_to_a_speech_tag() {
        let text = r#""Run," said Mia. But Bo sat."#;
        assert_eq!(join(text, Joint::OwnConjunction), text);
    }

    #[test]
    fn speech_continues_after_its_tag() {
        assert_eq!(
            join(r#""No," said Mia. "But I can.""#, Joint::OwnConjunction),
            r#""No," said Mia, "but I can.""#
        );
    }

    #[test]
    fn two_actions_share_their_subject() {
        assert_eq!(
            join("Mia sat down. She sighed.", Joint::SharedSubject),
            "Mia sat down and sighed."
        );
    }

    #[test]
    fn sound_joins_the_narration_before_it() {
        assert_eq!(
            join("They tried a stick. Snap! Bo sat.", Joint::Sound),
            "They tried a stick: snap! Bo sat."
        );
    }

    #[test]
    fn refusal_is_not_joined_to_its_reason() {
        let text = r#""It is not fun," said Mia. "It is hard work.""#;
        assert_eq!(join(text, Joint::AcrossSpeechTag), text);
    }

    #[test]
    fn speeches_of_two_speakers_stay_apart() {
        let text = r#""I am here." "So am I.""#;
        assert_eq!(join(text, Joint::Any), text);
    }
}
