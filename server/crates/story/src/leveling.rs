//! Adjusts a book's sentences and words to its reading level.
//!
//! Short names lower a book's grade and long phrases raise it, so authored passages cannot be in
//! range for every prompt.

use crayonberry_types::{BookPage, DetailLevel};

use crate::{
    content::{Connectives, Vocabulary},
    readability::{TextCounts, get_reading_limits, list_sentence_lengths},
    speech::{add_adverb, calm_exclamations, front_speech_tags, join_sounds},
    splitting::{OPENERS, shorten_sentences, split_long_sentences},
    text::{count_words, replace_phrases, split_sentences},
};

/// Syllable counters disagree a little, so the grade is kept this far inside its range.
const GRADE_MARGIN: f64 = 0.1;
/// A joined sentence stays this many words below the level's maximum.
const JOIN_MARGIN: usize = 1;
const MIN_CLAUSE_WORD_COUNT: usize = 3;

const CONJUNCTIONS: [&str; 3] = ["But", "And", "So"];
const INTERJECTIONS: [&str; 10] = [
    "Oh", "Oops", "Whoops", "Phew", "Whew", "Look", "Aha", "Uh-oh", "Oh, no", "Oh, dear",
];
const FIRST_PERSON_WORDS: [&str; 4] = ["I", "I'll", "I'm", "I've"];

#[derive(Clone, Copy)]
enum Step {
    UseRicherWords,
    UseLongerWords,
    UsePlayfulWords,
    UsePlainerWords,
    /// `"Look!" said Mia.` becomes `"Look," said Mia.`
    CalmExclamations,
    /// `"Why?" asked Mia.` becomes `Mia asked, "Why?"`
    FrontSpeechTags,
    /// "Oops! They fell." becomes "Oops, they fell."
    JoinInterjections,
    /// "They tried a stick. Snap!" becomes "They tried a stick: snap!"
    JoinSounds,
    /// `said Mia.` becomes `said Mia cheerfully.`, in the mood of the picture.
    AddAdverb,
    /// Joins every sentence that starts with a conjunction to the previous one.
    JoinAtConjunctions,
    /// Joins one pair of statements on each page.
    JoinWith(&'static str),
    /// Splits the sentences that have more than this many words.
    SplitOver(usize),
}

// The steps that change the prose least come first.
const RAISING_STEPS: [Step; 15] = [
    Step::UseRicherWords,
    Step::JoinAtConjunctions,
    Step::CalmExclamations,
    Step::UseLongerWords,
    Step::FrontSpeechTags,
    Step::JoinInterjections,
    Step::JoinWith(", and"),
    Step::JoinSounds,
    Step::AddAdverb,
    Step::UsePlayfulWords,
    Step::JoinWith(", and"),
    Step::JoinWith(";"),
    Step::JoinWith(";"),
    Step::JoinWith(", and"),
    Step::JoinWith(";"),
];
const LOWERING_STEPS: [Step; 5] = [
    Step::UsePlainerWords,
    Step::SplitOver(14),
    Step::SplitOver(11),
    Step::SplitOver(8),
    Step::SplitOver(5),
];

pub struct Leveler<'a> {
    pub level: DetailLevel,
    pub vocabulary: &'a Vocabulary,
    pub connectives: &'a Connectives,
    /// Characters' names, which keep their capital in the middle of a sentence.
    pub names: Vec<&'a str>,
}

impl Leveler<'_> {
    pub fn fit_pages(&self, pages: &mut [BookPage]) {
        let limits = get_reading_limits(self.level);
        for page in pages.iter_mut() {
            page.text = shorten_sentences(
                &page.text,
                limits.max_sentence_word_count,
                self.level == DetailLevel::Simple,
            );
        }
        self.apply_until(pages, &RAISING_STEPS, |grade| {
            grade >= limits.grade.start() + GRADE_MARGIN
        });
        self.apply_until(pages, &LOWERING_STEPS, |grade| {
            grade <= limits.grade.end() - GRADE_MARGIN
        });
    }

    fn apply_until(
        &self,
        pages: &mut [BookPage],
        steps: &[Step],
        is_in_range: impl Fn(f64) -> bool,
    ) {
        let limits = get_reading_limits(self.level);
        let mut counts: Vec<TextCounts> = (pages.iter())
            .map(|page| TextCounts::new(&page.text))
            .collect();
        for step in steps {
            // The first page has the prompt's own sentences, which are unrelated to their neighbors.
            let skipped_count = usize::from(matches!(step, Step::JoinWith(_)));
            for (page_index, page) in pages.iter_mut().enumerate().skip(skipped_count) {
                if is_in_range(TextCounts::sum(&counts).compute_grade()) {
                    return;
                }
                let text = self.apply_step(*step, page);
                if text == page.text {
                    continue;
                }
                let get_longest =
                    |text: &str| list_sentence_lengths(text).into_iter().max().unwrap_or(0);
                let is_too_long = get_longest(&text)
                    > get_longest(&page.text).max(limits.max_sentence_word_count);
                let is_too_short = count_words(&text)
                    < count_words(&page.text).min(*limits.page_word_count.start());
                if !is_too_long && !is_too_short {
                    counts[page_index] = TextCounts::new(&text);
                    page.text = text;
                }
            }
        }
    }

    fn apply_step(&self, step: Step, page: &BookPage) -> String {
        let text = page.text.as_str();
        let replace_all = |pairs| replace_phrases(text, pairs);
        match step {
            Step::UseRicherWords => replace_all(&self.vocabulary.richer_words),
            Step::UseLongerWords => replace_all(&self.connectives.longer_words),
            Step::UsePlayfulWords if self.level == DetailLevel::Medium => {
                replace_all(&self.vocabulary.playful_words)
            }
            Step::UsePlayfulWords => text.to_owned(),
            Step::UsePlainerWords => replace_all(&self.vocabulary.plainer_words),
            Step::CalmExclamations => calm_exclamations(text),
            Step::FrontSpeechTags => front_speech_tags(text),
            Step::JoinInterjections => self.join_interjections(text),
            Step::AddAdverb => {
                let mood = page.scene.actors.first().map(|actor| actor.expression);
                match mood.and_then(|mood| self.connectives.speech_styles.get(&mood)) {
                    Some(style) => add_adverb(text, &self.names, &style.adverb),
                    None => text.to_owned(),
                }
            }
            Step::JoinSounds => join_sounds(text, &self.names),
            Step::JoinAtConjunctions => self.join_sentences(text, None, usize::MAX),
            // Semicolons are for the oldest readers.
            Step::JoinWith(";") if self.level != DetailLevel::Detailed => {
                self.join_sentences(text, Some(", and"), 1)
            }
            Step::JoinWith(joint) => self.join_sentences(text, Some(joint), 1),
            Step::SplitOver(word_count) => split_long_sentences(text, word_count),
        }
    }

    fn join_interjections(&self, text: &str) -> String {
        let mut sentences: Vec<String> = Vec::new();
        for sentence in split_sentences(text) {
            let is_interjection = |previous: &&mut String| {
                (previous.strip_suffix('!')).is_some_and(|word| INTERJECTIONS.contains(&word))
            };
            let continuation = sentence
                .split_once(' ')
                .and_then(|(word, rest)| Some(format!("{} {rest}", self.format_inner_word(word)?)));
            match sentences
                .last_mut()
                .filter(is_interjection)
                .zip(continuation)
            {
                Some((previous, continuation)) => {
                    *previous = format!("{}, {continuation}", previous.trim_end_matches('!'))
                }
                None => sentences.push(sentence),
            }
        }
        sentences.join(" ")
    }

    fn join_sentences(
        &self,
        text: &str,
        joint: Option<&str>,
        mut remaining_count: usize,
    ) -> String {
        let max_word_count = get_reading_limits(self.level).max_sentence_word_count - JOIN_MARGIN;
        let mut sentences: Vec<String> = Vec::new();
        let mut quote_count = 0;
        for sentence in split_sentences(text) {
            // Speech is only joined at its own conjunctions, because an added "and" sounds false in it.
            let is_speech = quote_count % 2 == 1 || sentence.starts_with('"');
            quote_count += sentence.matches('"').count();
            let is_allowed = remaining_count > 0 && !(is_speech && joint == Some(", and"));
            let previous = sentences.last_mut().filter(|_| is_allowed);
            let joined = previous
                .as_ref()
                .and_then(|previous| self.join_pair(previous, &sentence, joint));
            match previous.zip(joined.filter(|joined| count_words(joined) <= max_word_count)) {
                Some((previous, joined)) => {
                    *previous = joined;
                    remaining_count -= 1;
                }
                None => sentences.push(sentence),
            }
        }
        sentences.join(" ")
    }

    /// Joins two statements with `joint`, or with the second one's own conjunction.
    fn join_pair(&self, previous: &str, next: &str, joint: Option<&str>) -> Option<String> {
        let clause = previous
            .strip_suffix('.')
            .filter(|clause| !clause.ends_with('.'))?;
        // After a speech tag, only the same speech can continue: `"No," said Mia, "but I can."`
        let has_speech_tag = clause.contains("\" ");
        let (quote, next) = next
            .strip_prefix('"')
            .map_or(("", next), |rest| ("\"", rest));
        let is_same_speech =
            clause.contains(",\" ") && !next.contains("\" ") && !next.ends_with("!\"");
        let is_joinable = if quote.is_empty() {
            !has_speech_tag
        } else {
            is_same_speech && joint != Some(";")
        };
        let is_sound = clause.contains(", ") && count_words(clause) <= MIN_CLAUSE_WORD_COUNT;
        if !is_joinable
            || is_sound
            || next.contains('?')
            || count_words(clause) < MIN_CLAUSE_WORD_COUNT
        {
            return None;
        }
        let (first_word, rest) = next.split_once(' ')?;
        let (punctuation, link) = match joint {
            None if CONJUNCTIONS.contains(&first_word)
                && count_words(next) >= MIN_CLAUSE_WORD_COUNT =>
            {
                (",", first_word.to_lowercase())
            }
            None => return None,
            Some(joint) => {
                let word = self
                    .format_inner_word(first_word)
                    .filter(|_| !next.ends_with('!'))?;
                let (punctuation, conjunction) = joint.split_at(1);
                (
                    punctuation,
                    format!("{conjunction} {word}").trim_start().to_owned(),
                )
            }
        };
        // A second "and" or a second semicolon would make a run-on sentence.
        let repeated = if punctuation == ";" {
            ";".to_owned()
        } else {
            format!(", {} ", link.split(' ').next()?)
        };
        (!clause.contains(&repeated) && !rest.contains(&repeated) && !clause.starts_with("And "))
            .then(|| format!("{clause}{punctuation} {quote}{link} {rest}"))
    }

    fn format_inner_word(&self, word: &str) -> Option<String> {
        if OPENERS.contains(&word) {
            return Some(word.to_lowercase());
        }
        (FIRST_PERSON_WORDS.contains(&word) || self.names.contains(&word)).then(|| word.to_owned())
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::content::get_content;

    fn apply_step(step: Step, text: &str) -> String {
        let leveler = Leveler {
            level: DetailLevel::Medium,
            vocabulary: &get_content().unwrap().vocabulary,
            connectives: &get_content().unwrap().connectives,
            names: vec!["Bo"],
        };
        let page = BookPage {
            text: text.to_owned(),
            ..BookPage::default()
        };
        leveler.apply_step(step, &page)
    }

    #[test]
    fn sentence_that_starts_with_a_conjunction_joins_the_previous_one() {
        assert_eq!(
            apply_step(Step::JoinAtConjunctions, "Mia ran fast. But Bo won."),
            "Mia ran fast, but Bo won."
        );
    }

    #[test]
    fn name_keeps_its_capital_in_a_joined_sentence() {
        assert_eq!(
            apply_step(Step::JoinWith(", and"), "Mia ran fast. Bo ran, too."),
            "Mia ran fast, and Bo ran, too."
        );
    }

    #[test]
    fn narration_is_not_joined_to_a_speech_tag() {
        let text = r#""Run," said Mia. But Bo sat."#;
        assert_eq!(apply_step(Step::JoinAtConjunctions, text), text);
    }

    #[test]
    fn speech_continues_after_its_tag() {
        let joined = apply_step(Step::JoinAtConjunctions, r#""No," said Mia. "But I can.""#);
        assert_eq!(joined, r#""No," said Mia, "but I can.""#);
    }

    #[test]
    fn long_sentence_is_split_at_its_conjunction() {
        assert_eq!(
            apply_step(Step::SplitOver(4), "Mia ran fast, but Bo won."),
            "Mia ran fast. But Bo won."
        );
    }
}
