use crate::support::{parse_text, retell_prompt};

#[test]
fn a_childs_pronunciation_is_corrected() {
    assert_eq!(
        retell_prompt("a crocadile brushes his teef"),
        ["the crocodile brushed his teeth"]
    );
}

#[test]
fn a_misspelled_singular_gets_its_irregular_plural() {
    assert_eq!(
        retell_prompt("Mia rakes the leefs"),
        ["Mia raked the leaves"]
    );
}

#[test]
fn a_homophone_of_a_verb_is_corrected() {
    assert_eq!(retell_prompt("Mia steels a cake"), ["Mia stole a cake"]);
}

#[test]
fn a_misspelled_profile_name_is_recognized() {
    assert_eq!(retell_prompt("bisciut digs a hole"), ["Biscuit dug a hole"]);
}

#[test]
fn a_real_word_is_corrected_only_beside_a_typo() {
    assert_eq!(retell_prompt("Mia pays the fare"), ["Mia paid the fare"]);
    assert_eq!(
        retell_prompt("Mia vists the fare"),
        ["Mia visited the fair"]
    );
}

#[test]
fn two_joined_words_are_separated() {
    assert!(
        parse_text("tellme a story about a frog")
            .unknown_words
            .is_empty()
    );
}

#[test]
fn an_invented_word_with_another_vowel_is_kept() {
    assert_eq!(parse_text("Mia meets a wibble").unknown_words, ["wibble"]);
}
