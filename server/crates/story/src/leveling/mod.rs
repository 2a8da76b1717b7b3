//! Adjusts a book's sentences and words to its reading level.
//!
//! Short names lower a book's grade and long phrases raise it, so authored passages cannot be in
//! range for every prompt.

mod joining;
mod lengthening;
mod sounds;
mod speech;
mod splitting;

use std::collections::HashMap;

use crayonberry_types::{BookPage, DetailLevel};

pub use self::speech::SPEECH_VERBS;
use self::{
    joining::{Joiner, Joint},
    lengthening::lengthen_page,
    sounds::{echo_exclamation, remove_exclamations, remove_sound, split_sounds},
    speech::{calm_exclamations, front_speech_tags},
    splitting::{shorten_sentences, split_at_clauses, split_into_fragments, split_long_sentences},
};
use crate::{
    content::{Wording, is_thread_setup},
    readability::{TextCounts, get_reading_limits},
    text::{count_words, replace_phrases},
};

/// Syllable counters disagree a little, so the grade is kept this far inside its range.
const GRADE_MARGIN: f64 = 0.1;
/// A name that a page has this often is tiring to read aloud.
const REPEATED_NAME_COUNT: usize = 3;

#[derive(Clone, Copy)]
enum Step {
    UseRicherWords,
    UseLongerWords,
    /// For the oldest readers only.
    UseFormalWords,
    UsePlainerWords,
    /// `"Look!" said Mia.` becomes `"Look," said Mia.`
    CalmExclamations,
    /// `"Why?" asked Mia.` becomes `Mia asked, "Why?"`
    FrontSpeechTags,
    /// Joins the shortest pair of sentences on each page that the joint suits.
    Join(Joint),
    /// Splits the sentences that have more than this many words between their clauses.
    SplitOver(usize),
    /// As `SplitOver`, and also before a phrase.
    FragmentOver(usize),
    /// Removes the exclamations that older readers never get.
    RemoveExclamations,
    /// Removes the sound effect that follows a sentence on each page.
    RemoveSound,
    /// "Tap, tap, tap!" becomes "Tap! Tap! Tap!"
    SplitSounds,
    /// "Splash!" becomes "Splash! Splash!"
    EchoExclamation,
}

// The steps that change the prose least come first.
const RAISING_STEPS: [Step; 26] = [
    Step::Join(Joint::OwnConjunction),
    Step::CalmExclamations,
    Step::Join(Joint::SharedSubject),
    Step::UseRicherWords,
    Step::UseFormalWords,
    Step::RemoveExclamations,
    Step::Join(Joint::OwnConjunction),
    Step::Join(Joint::Relative),
    Step::Join(Joint::AfterSpeechTag),
    Step::FrontSpeechTags,
    Step::Join(Joint::And),
    Step::UseLongerWords,
    Step::Join(Joint::Interjection),
    Step::Join(Joint::SharedSubject),
    Step::Join(Joint::And),
    Step::RemoveSound,
    Step::Join(Joint::OwnConjunction),
    Step::Join(Joint::AndInSpeech),
    Step::Join(Joint::And),
    Step::Join(Joint::AcrossSpeechTag),
    Step::Join(Joint::AfterSpeechTag),
    Step::RemoveSound,
    Step::Join(Joint::Semicolon),
    Step::Join(Joint::Sound),
    Step::Join(Joint::AndInSpeech),
    Step::Join(Joint::AcrossSpeechTag),
];
/// These make the prose stiff, so they are kept only when they bring the grade into range.
const FINAL_RAISING_STEPS: [Step; 5] = [Step::Join(Joint::Any); 5];
const LOWERING_STEPS: [Step; 11] = [
    Step::UsePlainerWords,
    Step::SplitOver(14),
    Step::SplitOver(11),
    Step::SplitOver(8),
    Step::SplitOver(5),
    Step::SplitSounds,
    Step::EchoExclamation,
    Step::FragmentOver(8),
    Step::FragmentOver(6),
    Step::EchoExclamation,
    Step::EchoExclamation,
];

pub struct Leveler<'a> {
    pub level: DetailLevel,
    pub wording: &'a Wording,
    /// The named characters, as the pages refer to them.
    pub names: Vec<&'a str>,
    /// Selects among the wordings. It differs between the books of a run.
    pub variant: usize,
}

impl Leveler<'_> {
    /// `fuller_texts` has an authored, longer text for some pages, by page index.
    pub fn fit_pages(&self, pages: &mut [BookPage], fuller_texts: &HashMap<usize, String>) {
        let limits = get_reading_limits(self.level);
        let min_word_count = *limits.page_word_count.start();
        self.use_fuller_texts(pages, fuller_texts);
        for (page_index, page) in pages.iter_mut().enumerate() {
            page.text = shorten_sentences(&page.text, limits.max_sentence_word_count, self.level);
            if self.level == DetailLevel::Detailed {
                page.text = self.remove_exclamations(&page.text);
            }
            // A thread's set-up is meant to share a page.
            if count_words(&page.text) < min_word_count && !is_thread_setup(&page.passage_id) {
                let choice = page_index + self.variant;
                page.text = lengthen_page(page, self.wording, &limits, choice);
            }
        }
        self.reduce_repeated_names(pages);
        self.raise_grade(pages);
        self.apply_until(pages, &LOWERING_STEPS, |grade| {
            grade <= limits.grade.end() - GRADE_MARGIN
        });
    }

    fn raise_grade(&self, pages: &mut [BookPage]) {
        let min_grade = *get_reading_limits(self.level).grade.start();
        self.apply_until(pages, &RAISING_STEPS, |grade| {
            grade >= min_grade + GRADE_MARGIN
        });
        let mut joined_pages = pages.to_vec();
        if self.apply_until(&mut joined_pages, &FINAL_RAISING_STEPS, |grade| {
            grade >= min_grade
        }) {
            pages.clone_from_slice(&joined_pages);
        }
    }

    /// Gives its fuller text to each short page, and to others while the grade is too low. An
    /// authored sentence reads better than two that are joined.
    fn use_fuller_texts(&self, pages: &mut [BookPage], fuller_texts: &HashMap<usize, String>) {
        if fuller_texts.is_empty() {
            return;
        }
        let limits = get_reading_limits(self.level);
        let mut counts = Vec::from_iter(pages.iter().map(|page| TextCounts::new(&page.text)));
        for (page_index, page) in pages.iter_mut().enumerate() {
            let is_needed = count_words(&page.text) < *limits.page_word_count.start()
                || TextCounts::sum(&counts).compute_grade() < limits.grade.start() + GRADE_MARGIN;
            if let Some(text) = fuller_texts.get(&page_index).filter(|_| is_needed) {
                let text = split_long_sentences(text, limits.max_sentence_word_count);
                if limits.allows_edit(&page.text, &text) {
                    counts[page_index] = TextCounts::new(&text);
                    page.text = text;
                }
            }
        }
    }

    /// A character without pronouns is named in every sentence, so two of them share one subject.
    fn reduce_repeated_names(&self, pages: &mut [BookPage]) {
        let joiner = Joiner::new(self.level, &self.names, &[]);
        for page in pages
            .iter_mut()
            .filter(|_| self.level != DetailLevel::Simple)
        {
            let is_repeated = |name: &&str| page.text.matches(name).count() >= REPEATED_NAME_COUNT;
            if self.names.iter().any(is_repeated) {
                page.text = joiner.join_shortest_pair(&page.text, Joint::SharedSubject);
            }
        }
    }

    fn remove_exclamations(&self, text: &str) -> String {
        let min_word_count = *get_reading_limits(self.level).page_word_count.start();
        remove_exclamations(text, &self.wording.childish_exclamations, min_word_count)
    }

    /// Returns whether the grade ends in range.
    fn apply_until(
        &self,
        pages: &mut [BookPage],
        steps: &[Step],
        is_in_range: impl Fn(f64) -> bool,
    ) -> bool {
        let mut counts: Vec<TextCounts> = (pages.iter())
            .map(|page| TextCounts::new(&page.text))
            .collect();
        if is_in_range(TextCounts::sum(&counts).compute_grade()) {
            return true;
        }
        let limits = get_reading_limits(self.level);
        let joiner = Joiner::new(self.level, &self.names, pages);
        for step in steps {
            // The sentences that introduce the characters are unrelated to their neighbors.
            let is_linking = matches!(step, Step::Join(Joint::And | Joint::Semicolon | Joint::Any));
            for (page_index, page) in pages.iter_mut().enumerate().skip(usize::from(is_linking)) {
                let text = self.apply_step(*step, &page.text, &joiner);
                if text == page.text || !limits.allows_edit(&page.text, &text) {
                    continue;
                }
                counts[page_index] = TextCounts::new(&text);
                page.text = text;
                if is_in_range(TextCounts::sum(&counts).compute_grade()) {
                    return true;
                }
            }
        }
        false
    }

    fn apply_step(&self, step: Step, text: &str, joiner: &Joiner) -> String {
        match step {
            Step::UseRicherWords => replace_phrases(text, &self.wording.richer_words),
            Step::UseFormalWords if self.level != DetailLevel::Detailed => text.to_owned(),
            Step::UseFormalWords => replace_phrases(text, &self.wording.formal_words),
            Step::UseLongerWords => replace_phrases(text, &self.wording.longer_words),
            Step::UsePlainerWords => replace_phrases(text, &self.wording.plainer_words),
            Step::CalmExclamations => calm_exclamations(text),
            Step::FrontSpeechTags => front_speech_tags(text),
            Step::Join(joint) => joiner.join_shortest_pair(text, joint),
            Step::SplitOver(word_count) => split_at_clauses(text, word_count),
            Step::FragmentOver(word_count) if self.level == DetailLevel::Simple => {
                split_into_fragments(text, word_count)
            }
            Step::FragmentOver(_) => text.to_owned(),
            Step::RemoveExclamations => self.remove_exclamations(text),
            Step::RemoveSound => remove_sound(text, &self.names),
            Step::SplitSounds => split_sounds(text, &self.names),
            Step::EchoExclamation => echo_exclamation(text),
        }
    }
}
