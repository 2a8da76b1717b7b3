//! Recognizes adjectives such as "three-eyed", with or without the hyphen.

use crate::{lexicon::LEXICON, text::Token};

const ENDING_SET: &str = "@adjective-ending";

/// Restores the hyphen of "three eyed" and "long necked".
pub fn join_compound_adjectives(tokens: &[Token]) -> Vec<Token> {
    let mut joined_tokens: Vec<Token> = Vec::new();
    for token in tokens {
        match joined_tokens.last_mut() {
            Some(previous)
                if token.has(ENDING_SET) && previous.has_any(&["@number", "@adjective"]) =>
            {
                *previous = Token::new(&format!("{}-{}", previous.word, token.word));
            }
            _ => joined_tokens.push(token.clone()),
        }
    }
    joined_tokens
}

pub fn is_compound_adjective(token: &Token) -> bool {
    token
        .word
        .rsplit_once('-')
        .is_some_and(|(_, ending)| LEXICON.is_in_set(ENDING_SET, ending))
}
