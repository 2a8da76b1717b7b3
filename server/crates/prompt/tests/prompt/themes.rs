use std::collections::HashSet;

use crayonberry_prompt::list_themes;

use crate::support::parse_text;

#[test]
fn there_are_at_least_52_themes_with_distinct_ids() {
    let ids: HashSet<&str> = list_themes()
        .iter()
        .map(|theme| theme.id.as_str())
        .collect();
    assert_eq!(ids.len(), list_themes().len());
    assert!(ids.len() >= 52);
}

#[test]
fn every_age_range_lies_between_2_and_12() {
    for theme in list_themes() {
        assert!(
            2 <= theme.age_min && theme.age_min <= theme.age_max && theme.age_max <= 12,
            "{}",
            theme.id
        );
    }
}

#[test]
fn every_seed_prompt_parses_completely() {
    for theme in list_themes() {
        let parsed = parse_text(&theme.seed_prompt);
        assert!(!parsed.clauses.is_empty(), "{} has no clause", theme.id);
        assert!(
            parsed.unknown_words.is_empty() && parsed.unused_phrases.is_empty(),
            "{}",
            theme.id
        );
    }
}

#[test]
fn no_seed_prompt_invents_a_name() {
    for theme in list_themes() {
        let parsed = parse_text(&theme.seed_prompt);
        assert!(
            parsed.cast[1..].iter().all(|member| member.name.is_none()),
            "{}",
            theme.id
        );
    }
}
