//! Checks a finished book. The writer prefers books without faults, and the tests require them.

use crayonberry_prompt::select_indefinite_article;
use crayonberry_types::{Book, BookPage, DetailLevel};

use crate::{
    content::THREAD_ID_PREFIX,
    pagination::PAGE_COUNT,
    readability::{compute_reading_grade, get_reading_limits, list_sentence_lengths},
    text::{contains_term, count_words, is_sentence_end, list_words},
};

/// The number of pages, at each end of a book, in which its motif must appear. It is a third of
/// the longest book.
const MOTIF_PAGE_COUNT: usize = 4;

const DETERMINERS: [&str; 3] = ["a", "an", "the"];
const PLURAL_SUBJECTS: [&str; 2] = ["they", "we"];
const SINGULAR_SUBJECTS: [&str; 2] = ["he", "she"];
const SINGULAR_VERBS: [&str; 4] = ["was", "is", "has", "does"];
const PLURAL_VERBS: [&str; 2] = ["were", "are"];

#[derive(Debug, Clone, PartialEq, strum::IntoStaticStr)]
pub enum Fault {
    UnfilledSlot(String),
    WrongArticle(String),
    WrongAgreement(String),
    /// "He" or "she" in a book whose characters have no such pronoun.
    WrongPronoun(String),
    WrongCapital(String),
    UnbalancedQuotes(String),
    UnusedSetUp(String),
    ExcludedWord,
    /// The share of four-word sequences that the run's books would have in common.
    SharedWording(f64),
    EmptyScene(String),
    PageCount(usize),
    PageLength(String, usize),
    SentenceLength(String, usize),
    ReadingGrade(f64),
}

impl Fault {
    /// Tells whether the fault is in the book's fit to its reading level, not in its correctness.
    pub fn is_readability(&self) -> bool {
        matches!(
            self,
            Self::PageLength(..) | Self::SentenceLength(..) | Self::ReadingGrade(_)
        )
    }
}

/// `pronouns` lists the gendered pronouns that the book may use.
pub fn list_faults(book: &Book, level: DetailLevel, motif: &str, pronouns: &[&str]) -> Vec<Fault> {
    let limits = get_reading_limits(level);
    let mut faults = list_grammar_faults(&book.summary, pronouns);
    if book.title.contains('{') {
        faults.push(Fault::UnfilledSlot(book.title.clone()));
    }
    for page in &book.pages {
        faults.extend(list_grammar_faults(&page.text, pronouns));
        let word_count = count_words(&page.text);
        if !limits.page_word_count.contains(&word_count) {
            faults.push(Fault::PageLength(page.passage_id.clone(), word_count));
        }
        let sentence_length = list_sentence_lengths(&page.text)
            .into_iter()
            .max()
            .unwrap_or(0);
        if sentence_length > limits.max_sentence_word_count {
            faults.push(Fault::SentenceLength(
                page.passage_id.clone(),
                sentence_length,
            ));
        }
        if page.scene.actors.is_empty() {
            faults.push(Fault::EmptyScene(page.passage_id.clone()));
        }
    }
    let text = join_pages(book);
    let grade = compute_reading_grade(&text);
    let has_motif = |pages: &mut dyn Iterator<Item = &BookPage>| {
        // The pages of threads do not count toward the distance from an end of the book.
        let mut story_page_count = 0;
        let is_near = |page: &&BookPage| {
            story_page_count += usize::from(!page.passage_id.starts_with(THREAD_ID_PREFIX));
            story_page_count <= MOTIF_PAGE_COUNT
        };
        (pages.take_while(is_near)).any(|page| contains_term(&page.text, motif))
    };
    let checks = [
        (
            text.matches('"').count().is_multiple_of(2),
            Fault::UnbalancedQuotes(book.title.clone()),
        ),
        (
            PAGE_COUNT.contains(&book.pages.len()),
            Fault::PageCount(book.pages.len()),
        ),
        (limits.grade.contains(&grade), Fault::ReadingGrade(grade)),
        (
            has_motif(&mut book.pages.iter()) && has_motif(&mut book.pages.iter().rev()),
            Fault::UnusedSetUp(motif.to_owned()),
        ),
    ];
    faults.extend(
        checks
            .into_iter()
            .filter(|(is_valid, _)| !is_valid)
            .map(|(_, fault)| fault),
    );
    faults
}

pub fn join_pages(book: &Book) -> String {
    book.pages
        .iter()
        .map(|page| page.text.as_str())
        .collect::<Vec<_>>()
        .join(" ")
}

fn list_grammar_faults(text: &str, pronouns: &[&str]) -> Vec<Fault> {
    let mut faults = Vec::new();
    let tokens: Vec<&str> = text.split_whitespace().collect();
    if text.trim_start_matches('"').starts_with(char::is_lowercase) {
        faults.push(Fault::WrongCapital(text.to_owned()));
    }
    for pair in tokens.windows(2) {
        let context = || pair.join(" ");
        let word = pair[0].trim_start_matches('"').to_lowercase();
        let next = list_words(pair[1]).into_iter().next().unwrap_or_default();
        let (word, next) = (word.as_str(), next.as_str());
        let has_wrong_sound = ["a", "an"].contains(&word)
            && next.starts_with(char::is_alphabetic)
            && select_indefinite_article(pair[1].trim_start_matches('"')) != word;
        if has_wrong_sound || (DETERMINERS.contains(&word) && DETERMINERS.contains(&next)) {
            faults.push(Fault::WrongArticle(context()));
        }
        let is_bare_verb = pair[1].ends_with(char::is_alphabetic);
        if is_bare_verb
            && ((PLURAL_SUBJECTS.contains(&word) && SINGULAR_VERBS.contains(&next))
                || (SINGULAR_SUBJECTS.contains(&word) && PLURAL_VERBS.contains(&next)))
        {
            faults.push(Fault::WrongAgreement(context()));
        }
        let is_speech_end = pair[0].ends_with("!\"") || pair[0].ends_with("?\"");
        if is_sentence_end(pair[0])
            && !is_speech_end
            && !pair[0].contains("...")
            && pair[1]
                .trim_start_matches('"')
                .starts_with(char::is_lowercase)
        {
            faults.push(Fault::WrongCapital(context()));
        }
    }
    faults.extend(
        tokens
            .iter()
            .filter(|token| token.contains('{'))
            .map(|token| Fault::UnfilledSlot((*token).to_owned())),
    );
    let is_unlicensed = |word: &String| {
        [
            "he", "him", "his", "himself", "she", "her", "hers", "herself",
        ]
        .contains(&word.as_str())
            && !pronouns.contains(&word.as_str())
    };
    faults.extend(
        list_words(text)
            .into_iter()
            .filter(is_unlicensed)
            .map(Fault::WrongPronoun),
    );
    faults
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn article_that_does_not_match_the_next_sound_is_a_fault() {
        assert_eq!(
            list_grammar_faults("It was a owl.", &[]),
            [Fault::WrongArticle("a owl.".to_owned())]
        );
    }

    #[test]
    fn singular_verb_after_they_is_a_fault() {
        assert_eq!(
            list_grammar_faults("They was here.", &[]),
            [Fault::WrongAgreement("They was".to_owned())]
        );
    }

    #[test]
    fn gendered_pronoun_needs_a_character_who_has_it() {
        assert_eq!(
            list_grammar_faults("Then she ran.", &["he"]),
            [Fault::WrongPronoun("she".to_owned())]
        );
    }

    #[test]
    fn unbound_slot_is_a_fault() {
        assert_eq!(
            list_grammar_faults("Here is {goal}", &[]),
            [Fault::UnfilledSlot("{goal}".to_owned())]
        );
    }
}
