use crayonberry_prompt::ClauseLink;

use crate::support::{parse_text, retell_prompt};

fn list_links(prompt: &str) -> Vec<Option<ClauseLink>> {
    let clauses = parse_text(prompt).clauses;
    clauses.iter().map(|clause| clause.link).collect()
}

#[test]
fn each_conjunction_links_its_clause_to_the_previous_one() {
    assert_eq!(
        list_links("Leo wants to race but his bike breaks, so he runs"),
        [None, Some(ClauseLink::But), Some(ClauseLink::So)]
    );
}

#[test]
fn a_new_sentence_has_no_link() {
    assert_eq!(
        list_links("Mia finds a key. She opens a door."),
        [None, None]
    );
}

#[test]
fn a_cause_that_comes_first_is_followed_by_its_result() {
    assert_eq!(
        list_links("Because the bridge is broken, the goats swim"),
        [None, Some(ClauseLink::So)]
    );
}

#[test]
fn a_condition_that_comes_first_moves_behind_its_main_clause() {
    assert_eq!(
        retell_prompt("If Mia eats the berry she turns invisible"),
        ["Mia turned invisible", "Mia ate the berry"]
    );
}

#[test]
fn the_purpose_of_a_journey_is_a_goal_of_its_own() {
    assert_eq!(
        retell_prompt("Mia flies to the moon to find cheese"),
        ["Mia flew to the moon", "Mia wanted to find cheese"]
    );
}
