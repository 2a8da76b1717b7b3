//! The elements of a prompt that the main story has no part for.

use std::collections::HashSet;

use crayonberry_types::Book;

use crate::{
    corpus::{AGES, create_input},
    join_pages, write,
};

fn write_at_each_age(prompt: &str) -> impl Iterator<Item = Book> {
    (AGES.into_iter()).flat_map(move |age| write(&create_input(prompt, age, 0), 1))
}

/// Returns the index of each page that has `term`.
fn list_pages_with(book: &Book, term: &str) -> Vec<usize> {
    let pages = book.pages.iter().enumerate();
    Vec::from_iter(pages.filter_map(|(index, page)| page.text.contains(term).then_some(index)))
}

fn assert_is_set_up_and_paid_off(book: &Book, term: &str) {
    let (indexes, page_count) = (list_pages_with(book, term), book.pages.len());
    let is_early = indexes.first().is_some_and(|index| *index < page_count / 3);
    let is_late = indexes
        .last()
        .is_some_and(|index| *index >= page_count * 2 / 3);
    assert!(is_early && is_late, "`{term}` in: {}", join_pages(book));
}

#[test]
fn recipient_is_set_up_and_paid_off() {
    for book in write_at_each_age("Mia knits a scarf for Granny's birthday") {
        assert_is_set_up_and_paid_off(&book, "Granny");
    }
}

#[test]
fn recipient_does_not_help_to_make_the_surprise() {
    for book in write_at_each_age("Mia knits a scarf for Granny's birthday") {
        let middle_pages = &book.pages[3..book.pages.len() - 3];
        let has_recipient = middle_pages.iter().any(|page| page.text.contains("Granny"));
        assert!(!has_recipient, "{}", join_pages(&book));
    }
}

#[test]
fn companion_after_an_occasion_is_not_its_recipient() {
    for book in write_at_each_age("Mia sews a costume for Halloween with Granny") {
        let has_recipient_page =
            (book.pages.iter()).any(|page| page.passage_id.starts_with("thread/recipient"));
        assert!(!has_recipient_page, "{}", join_pages(&book));
    }
}

#[test]
fn occasion_takes_place_after_the_preparation() {
    for book in write_at_each_age("Mia builds a raft for the regatta") {
        assert_is_set_up_and_paid_off(&book, "regatta");
    }
}

#[test]
fn trait_has_a_pay_off() {
    for book in write_at_each_age("Mia and a grumpy goat build a raft") {
        let mut ids = book.pages.iter().map(|page| &page.passage_id);
        let has_payoff =
            ids.any(|id| id.starts_with("thread/trait-grumpy") && id.ends_with("payoff"));
        assert!(has_payoff, "{}", join_pages(&book));
    }
}

#[test]
fn each_companion_has_a_part_after_the_opening() {
    for book in write_at_each_age("Mia, Priya and Jonas build a raft") {
        for name in ["Priya", "Jonas"] {
            assert!(
                list_pages_with(&book, name).last() >= Some(&2),
                "{}",
                join_pages(&book)
            );
        }
    }
}

#[test]
fn party_of_three_is_not_counted_as_two() {
    for book in write_at_each_age("Mia, Priya and Jonas build a raft") {
        let text = join_pages(&book).to_lowercase();
        let has_follower = list_pages_with(&book, "Jonas").first() < Some(&2);
        assert!(!has_follower || !text.contains("neither of them"), "{text}");
    }
}

#[test]
fn story_at_night_has_no_daylight_picture() {
    for book in write_at_each_age("Mia builds a raft at night") {
        assert!(
            book.pages.iter().all(|page| page.scene.is_night),
            "{}",
            book.title
        );
    }
}

#[test]
fn bedtime_story_ends_at_night() {
    for book in write_at_each_age("Mia loses her ball at the park. bedtime story") {
        assert!(book.pages.last().unwrap().scene.is_night, "{}", book.title);
    }
}

#[test]
fn two_companions_never_share_a_thread() {
    for book in write_at_each_age("Mia picks a pumpkin with Papa and Auntie Bea") {
        let ids: HashSet<&String> = book.pages.iter().map(|page| &page.passage_id).collect();
        assert_eq!(ids.len(), book.pages.len(), "{}", join_pages(&book));
    }
}

#[test]
fn denied_noun_gets_no_thread() {
    for book in write_at_each_age("a crocodile pizza party without any biting") {
        assert!(
            list_pages_with(&book, "biting").is_empty(),
            "{}",
            join_pages(&book)
        );
    }
}
