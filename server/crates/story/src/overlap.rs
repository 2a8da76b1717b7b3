//! Measures how much wording the books of a run share.

use std::{
    collections::HashMap,
    hash::{BuildHasher, BuildHasherDefault, DefaultHasher},
};

use crayonberry_types::Book;

const SEQUENCE_WORD_COUNT: usize = 4;

/// Returns the share of the books' distinct four-word sequences that occur in more than one book.
pub fn compute_shared_sequence_ratio<'a>(books: impl IntoIterator<Item = &'a Book>) -> f64 {
    let mut book_counts: HashMap<u64, usize> = HashMap::new();
    for book in books {
        for sequence in list_sequence_hashes(book) {
            *book_counts.entry(sequence).or_default() += 1;
        }
    }
    let shared_count = book_counts.values().filter(|count| **count > 1).count();
    shared_count as f64 / book_counts.len().max(1) as f64
}

fn list_sequence_hashes(book: &Book) -> Vec<u64> {
    let hasher = BuildHasherDefault::<DefaultHasher>::default();
    let hash_word = |word: &str| {
        let letters = word.chars().filter(|character| character.is_alphanumeric());
        hasher.hash_one(letters.flat_map(char::to_lowercase).collect::<String>())
    };
    let words = book
        .pages
        .iter()
        .flat_map(|page| page.text.split_whitespace());
    let word_hashes: Vec<u64> = words.map(hash_word).collect();
    let mut hashes: Vec<u64> = word_hashes
        .windows(SEQUENCE_WORD_COUNT)
        .map(|window| hasher.hash_one(window))
        .collect();
    hashes.sort_unstable();
    hashes.dedup();
    hashes
}
