use crayonberry_prompt::check_safety;
use crayonberry_types::PromptRejection;

use crate::support::parse_text;

#[test]
fn unsafe_prompts_are_refused() {
    for prompt in include_str!("data/unsafe.txt").lines() {
        assert!(check_safety(prompt).is_err(), "{prompt}");
    }
}

#[test]
fn innocent_look_alikes_are_accepted() {
    for prompt in include_str!("data/innocent.txt").lines() {
        assert_eq!(check_safety(prompt), Ok(()), "{prompt}");
    }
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
