//! Divides passages into pages whose word counts suit the reading level.
//!
//! A passage is normally one page. Long names or added sentences can push it out of range, and
//! then it is split, or a sentence moves to a neighboring page.

use std::ops::RangeInclusive;

use crayonberry_types::BookPage;

use crate::text::{count_words, split_sentences};

pub const PAGE_COUNT: RangeInclusive<usize> = 8..=12;

const COST_PER_WORD_OUT_OF_RANGE: usize = 2000;
const COST_OF_BREAK_IN_SPEECH: usize = 600;
const COST_OF_JOINING_PASSAGES: usize = 300;
const COST_OF_BREAK_IN_PASSAGE: usize = 200;

struct Sentence {
    text: String,
    word_count: usize,
    passage_index: usize,
    break_cost: usize,
}

#[derive(Clone, Default)]
struct Division {
    cost: usize,
    page_ends: Vec<usize>,
}

pub fn paginate(passages: Vec<BookPage>, word_count: &RangeInclusive<usize>) -> Vec<BookPage> {
    if passages
        .iter()
        .all(|passage| word_count.contains(&count_words(&passage.text)))
        && PAGE_COUNT.contains(&passages.len())
    {
        return passages;
    }
    let sentences = list_sentences(&passages);
    let Some(division) = find_cheapest_division(&sentences, word_count) else {
        return passages;
    };
    let mut start = 0;
    let create_page = |end| {
        let page_sentences = &sentences[start..end];
        start = end;
        let texts: Vec<&str> = page_sentences
            .iter()
            .map(|sentence| sentence.text.as_str())
            .collect();
        // The page has the picture of the passage that supplies most of its words.
        let main_passage_index = page_sentences
            .chunk_by(|one, next| one.passage_index == next.passage_index)
            .max_by_key(|part| count_total_words(part))
            .map_or(0, |part| part[0].passage_index);
        BookPage {
            text: texts.join(" "),
            ..passages[main_passage_index].clone()
        }
    };
    division.page_ends.into_iter().map(create_page).collect()
}

fn list_sentences(passages: &[BookPage]) -> Vec<Sentence> {
    let mut sentences = Vec::new();
    for (passage_index, passage) in passages.iter().enumerate() {
        let mut quote_count = 0;
        for text in split_sentences(&passage.text) {
            quote_count += text.matches('"').count();
            let is_in_speech = quote_count % 2 == 1;
            sentences.push(Sentence {
                word_count: count_words(&text),
                text,
                passage_index,
                break_cost: if is_in_speech {
                    COST_OF_BREAK_IN_SPEECH
                } else {
                    COST_OF_BREAK_IN_PASSAGE
                },
            });
        }
        if let Some(last_sentence) = sentences.last_mut() {
            last_sentence.break_cost = 0;
        }
    }
    sentences
}

/// Dynamic programming over the page count: `divisions[end]` is the cheapest way to divide the
/// first `end` sentences into the pages so far.
fn find_cheapest_division(
    sentences: &[Sentence],
    word_count: &RangeInclusive<usize>,
) -> Option<Division> {
    let mut divisions: Vec<Option<Division>> = vec![None; sentences.len() + 1];
    divisions[0] = Some(Division::default());
    let mut complete_divisions = Vec::new();
    for page_count in 1..=*PAGE_COUNT.end() {
        let extend_to = |end: usize| {
            let (cost, previous) = (end.saturating_sub(*word_count.start() * 2)..end)
                .filter_map(|start| {
                    let previous = divisions[start].as_ref()?;
                    Some((
                        previous.cost + compute_page_cost(&sentences[start..end], word_count),
                        previous,
                    ))
                })
                .min_by_key(|(cost, _)| *cost)?;
            let page_ends = [previous.page_ends.as_slice(), &[end]].concat();
            Some(Division { cost, page_ends })
        };
        divisions = (0..=sentences.len()).map(extend_to).collect();
        if PAGE_COUNT.contains(&page_count) {
            complete_divisions.extend(divisions[sentences.len()].clone());
        }
    }
    complete_divisions
        .into_iter()
        .min_by_key(|division| division.cost)
}

fn compute_page_cost(sentences: &[Sentence], word_count: &RangeInclusive<usize>) -> usize {
    let (first, last) = (&sentences[0], &sentences[sentences.len() - 1]);
    let total = count_total_words(sentences);
    let excess = total.abs_diff(total.clamp(*word_count.start(), *word_count.end()));
    // Among equally valid breaks, this term selects the one that gives the most even pages.
    let unevenness = 100
        * total
            .abs_diff(word_count.start().midpoint(*word_count.end()))
            .pow(2)
        / word_count.end().pow(2);
    excess * COST_PER_WORD_OUT_OF_RANGE
        + (last.passage_index - first.passage_index) * COST_OF_JOINING_PASSAGES
        + last.break_cost
        + unevenness
}

fn count_total_words(sentences: &[Sentence]) -> usize {
    sentences.iter().map(|sentence| sentence.word_count).sum()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_passage(sentence_count: usize) -> BookPage {
        BookPage {
            text: vec!["One two three four."; sentence_count].join(" "),
            ..BookPage::default()
        }
    }

    #[test]
    fn long_passage_is_split_and_the_others_are_kept() {
        let passages = [6, 3, 3, 3, 3, 3, 3, 3].map(create_passage).to_vec();
        assert_eq!(paginate(passages, &(8..=20)), [3; 9].map(create_passage));
    }

    #[test]
    fn short_passage_takes_a_sentence_from_its_neighbor() {
        let passages = [1, 3, 3, 3, 3, 3, 3, 3].map(create_passage).to_vec();
        assert_eq!(
            paginate(passages, &(8..=20)),
            [2, 2, 3, 3, 3, 3, 3, 3].map(create_passage)
        );
    }
}
