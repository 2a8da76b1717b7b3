use crate::support::{list_topic_labels, parse_text, retell_prompt};

#[test]
fn keywords_are_nouns() {
    let parsed = parse_text("biscuit tank diver");
    assert!(parsed.clauses.is_empty());
    assert_eq!(list_topic_labels(&parsed)[2..], ["a diver", "a tank"]);
}

#[test]
fn a_noun_implies_its_activity() {
    assert_eq!(
        retell_prompt("mia kite windy beach"),
        ["Mia flew a kite at the windy beach"]
    );
}

#[test]
fn a_verb_among_keywords_belongs_to_the_first_character() {
    assert_eq!(
        retell_prompt("granny knitting cat wool"),
        ["Granny knitted"]
    );
}

#[test]
fn a_clause_without_articles_is_no_keyword_list() {
    assert_eq!(retell_prompt("Mia plants seeds"), ["Mia planted seeds"]);
}

#[test]
fn a_lost_thing_implies_no_activity() {
    assert!(parse_text("lost kite, park").clauses.is_empty());
}

#[test]
fn a_modifier_is_the_setting_only_without_another_place() {
    assert_eq!(parse_text("a space cat").settings[0].phrase, "space");
    assert_eq!(parse_text("a space cat at the zoo").settings.len(), 1);
}
