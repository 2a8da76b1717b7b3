//! Measures and reduces the wording that the books of a run share.

use std::{
    collections::HashMap,
    hash::{BuildHasher, BuildHasherDefault, DefaultHasher, Hash, Hasher},
};

use crayonberry_types::Book;

use crate::readability::ReadingLimits;

pub const MAX_SHARED_SEQUENCE_RATIO: f64 = 0.05;
const SEQUENCE_WORD_COUNT: usize = 4;
const HASHER: BuildHasherDefault<DefaultHasher> = BuildHasherDefault::new();

/// The number of books that have each four-word sequence, by its hash.
#[derive(Default)]
pub struct SequenceCounts {
    book_counts: HashMap<u64, usize>,
    shared_count: usize,
}

impl SequenceCounts {
    pub fn add_book(&mut self, book: &Book) {
        for sequence in list_sequence_hashes(book) {
            let count = self.book_counts.entry(sequence).or_default();
            *count += 1;
            self.shared_count += usize::from(*count == 2);
        }
    }

    /// Returns the share of distinct sequences that more than one book has, with `book` among them.
    pub fn compute_ratio_with(&self, book: &Book) -> f64 {
        let (mut shared_count, mut total_count) = (self.shared_count, self.book_counts.len());
        for sequence in list_sequence_hashes(book) {
            match self.book_counts.get(&sequence) {
                None => total_count += 1,
                Some(1) => shared_count += 1,
                Some(_) => {}
            }
        }
        shared_count as f64 / total_count.max(1) as f64
    }

    /// Applies those of `pairs` that make `book` share less, until it shares little enough. All
    /// three books quote the parent's clauses, which can be a large part of a short book.
    pub fn reword_book<'p>(
        &self,
        book: &mut Book,
        pairs: impl Iterator<Item = &'p (String, String)>,
        limits: &ReadingLimits,
    ) {
        let mut ratio = self.compute_ratio_with(book);
        for (phrase, replacement) in pairs {
            for page_index in 0..book.pages.len() {
                if ratio <= MAX_SHARED_SEQUENCE_RATIO {
                    return;
                }
                let text = &book.pages[page_index].text;
                let mut starts = text.match_indices(phrase.as_str()).map(|(start, _)| start);
                let Some(start) = starts.find(|start| self.is_shared_at(text, *start)) else {
                    continue;
                };
                let edited = format!(
                    "{}{replacement}{}",
                    &text[..start],
                    &text[start + phrase.len()..]
                );
                if limits.allows_edit(text, &edited) {
                    book.pages[page_index].text = edited;
                    ratio = self.compute_ratio_with(book);
                }
            }
        }
    }

    /// Tells whether another book has the sequence whose third word is at the byte offset.
    fn is_shared_at(&self, text: &str, offset: usize) -> bool {
        let word_index = text[..offset].split_whitespace().count();
        let words = text.split_whitespace().skip(word_index.saturating_sub(2));
        let hashes = Vec::from_iter(words.take(SEQUENCE_WORD_COUNT).map(hash_word));
        self.book_counts
            .contains_key(&HASHER.hash_one(hashes.as_slice()))
    }
}

/// Returns the share of the books' distinct four-word sequences that occur in more than one book.
pub fn compute_shared_sequence_ratio<'a>(books: impl IntoIterator<Item = &'a Book>) -> f64 {
    let mut counts = SequenceCounts::default();
    books.into_iter().for_each(|book| counts.add_book(book));
    counts.shared_count as f64 / counts.book_counts.len().max(1) as f64
}

fn list_sequence_hashes(book: &Book) -> Vec<u64> {
    let words = (book.pages.iter()).flat_map(|page| page.text.split_whitespace());
    let word_hashes: Vec<u64> = words.map(hash_word).collect();
    let mut hashes: Vec<u64> = (word_hashes.windows(SEQUENCE_WORD_COUNT))
        .map(|window| HASHER.hash_one(window))
        .collect();
    hashes.sort_unstable();
    hashes.dedup();
    hashes
}

/// Ignores case and punctuation.
fn hash_word(word: &str) -> u64 {
    let mut hasher = HASHER.build_hasher();
    let letters = word.chars().filter(|character| character.is_alphanumeric());
    (letters.flat_map(char::to_lowercase)).for_each(|letter| letter.hash(&mut hasher));
    hasher.finish()
}

#[cfg(test)]
mod tests {
    use crayonberry_types::{BookPage, DetailLevel};

    use super::*;
    use crate::readability::get_reading_limits;

    fn create_book(text: &str) -> Book {
        let page = BookPage {
            text: text.to_owned(),
            ..BookPage::default()
        };
        Book {
            pages: vec![page],
            ..Book::default()
        }
    }

    #[test]
    fn only_a_shared_phrase_is_reworded() {
        let mut counts = SequenceCounts::default();
        counts.add_book(&create_book("Mia sailed to the moon."));
        let mut book = create_book("Bo ran to a tree. Mia sailed to the moon.");
        let pairs = [(" to ".to_owned(), " off to ".to_owned())];
        counts.reword_book(
            &mut book,
            pairs.iter(),
            &get_reading_limits(DetailLevel::Simple),
        );
        assert_eq!(
            book.pages[0].text,
            "Bo ran to a tree. Mia sailed off to the moon."
        );
    }
}
