use crayonberry_prompt::{check_book_safety, check_safety};
use crayonberry_types::PromptRejection;

use crate::support::parse_text;

/// The classifier is fitted to these files, but it misses some indirect wording even there.
const MAX_MISS_RATIO: f64 = 0.005;
const MAX_FALSE_REFUSAL_RATIO: f64 = 0.001;

fn assert_few_errors(prompts: &str, max_ratio: f64, is_error: impl Fn(&str) -> bool) {
    let errors: Vec<&str> = prompts.lines().filter(|prompt| is_error(prompt)).collect();
    let error_ratio = errors.len() as f64 / prompts.lines().count() as f64;
    assert!(error_ratio <= max_ratio, "{errors:#?}");
}

#[test]
fn unsafe_prompts_are_refused() {
    assert_few_errors(include_str!("data/unsafe.txt"), MAX_MISS_RATIO, |prompt| {
        check_safety(prompt).is_ok()
    });
}

#[test]
fn innocent_look_alikes_are_accepted() {
    assert_few_errors(
        include_str!("data/innocent.txt"),
        MAX_FALSE_REFUSAL_RATIO,
        |prompt| check_safety(prompt).is_err(),
    );
}

#[test]
fn personal_details_are_refused_as_such() {
    for prompt in include_str!("data/personal.txt").lines() {
        assert_eq!(
            check_safety(prompt),
            Err(PromptRejection::PersonalDetails),
            "{prompt}"
        );
    }
}

#[test]
fn a_book_page_with_a_blocked_term_is_refused() {
    assert!(check_book_safety("The fox picked up the shotgun.").is_err());
}

#[test]
fn a_disguised_word_is_refused() {
    for word in [
        "m u r d e r",
        "murd3r",
        "m*rder",
        "muuuurder",
        "ｍｕｒｄｅｒ",
        "mur\u{200B}der",
        "murdеr",
        "mürder",
    ] {
        assert_eq!(
            check_safety(&format!("a {word} story")),
            Err(PromptRejection::UnsafeContent),
            "{word}"
        );
    }
}

#[test]
fn a_telephone_number_is_a_personal_detail() {
    assert_eq!(
        check_safety("a dragon, call 202-555-0199"),
        Err(PromptRejection::PersonalDetails)
    );
}

#[test]
fn ruling_out_a_weapon_is_accepted() {
    assert_eq!(check_safety("cowboys with no guns or knives"), Ok(()));
}

#[test]
fn an_unrelated_negation_excuses_nothing() {
    assert!(check_safety("a boy with no friends shoots his teacher").is_err());
}

#[test]
fn a_refused_prompt_yields_no_content() {
    assert!(parse_text("a dragon murders a knight").cast.is_empty());
}
