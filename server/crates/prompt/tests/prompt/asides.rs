use crayonberry_prompt::{ClauseKind, Tone};

use crate::support::{parse_text, retell_prompt};

#[test]
fn a_remark_to_the_app_is_no_clause() {
    for remark in [
        "(dictated by my 4yo)",
        "That's what she said word for word",
        "Prove me wrong!",
        "They don't have to win",
        "Some real facts would be great",
        "With thanks, Margaret",
    ] {
        assert_eq!(
            retell_prompt(&format!("A crab rides a bike. {remark}")),
            ["the crab rode a bike"],
            "{remark}"
        );
    }
}

#[test]
fn a_request_that_is_not_followed_is_reported() {
    assert_eq!(
        parse_text("A crab rides a bike. Hopeful ending please").unused_phrases,
        ["Hopeful ending"]
    );
}

#[test]
fn real_life_before_the_request_is_background() {
    let parsed = parse_text("Mia has been reading about bees. Could she visit a hive?");
    let kinds: Vec<ClauseKind> = parsed.clauses.iter().map(|clause| clause.kind).collect();
    assert_eq!(kinds, [ClauseKind::Background, ClauseKind::Event]);
}

#[test]
fn an_event_before_a_suggestion_stays_in_the_story() {
    let parsed = parse_text("Mia finds an egg. Maybe it hatches at school?");
    assert_eq!(parsed.clauses[0].kind, ClauseKind::Event);
}

#[test]
fn the_requested_place_outranks_one_from_real_life() {
    let parsed = parse_text("We went to the zoo. Could Mia take a penguin to the South Pole?");
    assert_eq!(parsed.settings[0].phrase, "the South Pole");
}

#[test]
fn a_twist_asks_for_a_mystery() {
    let parsed = parse_text("Mia finds a radio. Bit of a twist at the end please");
    assert_eq!(parsed.tone, Some(Tone::Mysterious));
}

#[test]
fn each_way_of_asking_for_an_older_story_excludes_the_same_word() {
    for remark in [
        "Nothing babyish",
        "Don't dumb it down",
        "No talking animals",
    ] {
        let parsed = parse_text(&format!("Mia finds a radio. {remark}"));
        assert_eq!(parsed.to_review().exclusions, ["babyish"], "{remark}");
    }
}
