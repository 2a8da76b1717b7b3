//! Joins the words of a compound into one token: "fire truck", "three-eyed".

use crate::{lexicon::LEXICON, text::Token};

const MAX_COMPOUND_WORD_COUNT: usize = 4;
const ADJECTIVE_ENDING_SET: &str = "@adjective-ending";

pub fn join_compounds(tokens: &[Token]) -> Vec<Token> {
    let mut joined_tokens = Vec::new();
    let mut rest = tokens;
    while let Some(first) = rest.first() {
        let compound = (2..=MAX_COMPOUND_WORD_COUNT).rev().find_map(|length| {
            let (span, following) = rest.split_at_checked(length)?;
            let token = join_noun(span, following.first()).or_else(|| join_adjective(span))?;
            Some((token, length))
        });
        let (token, length) = compound.unwrap_or_else(|| (first.clone(), 1));
        joined_tokens.push(token);
        rest = &rest[length..];
    }
    joined_tokens
}

pub fn is_compound_adjective(token: &Token) -> bool {
    token
        .word
        .rsplit_once('-')
        .is_some_and(|(_, ending)| LEXICON.is_in_set(ADJECTIVE_ENDING_SET, ending))
}

fn join_adjective(span: &[Token]) -> Option<Token> {
    let [first, ending] = span else { return None };
    (first.has_any(&["@number", "@adjective"]) && ending.has(ADJECTIVE_ENDING_SET))
        .then(|| Token::new(&format!("{}-{}", first.word, ending.word)))
}

fn join_noun(span: &[Token], next: Option<&Token>) -> Option<Token> {
    let is_joinable = |token: &Token| token.has_any(&["@word", "'s"]) && !token.has("@name");
    // A final "'s" makes an owner, and not a plural: "the lighthouse keeper's cat".
    if !span.iter().all(is_joinable) || span.last()?.word == "'s" {
        return None;
    }
    let words: Vec<&str> = span.iter().map(|token| token.word.as_str()).collect();
    let head = LEXICON.nouns.find(&words.join(" "))?.noun.get_head();
    let (first, last) = (span.first()?, span.last()?);
    // "sand castle" is a sandcastle, but "a dragon flies" has no dragonflies.
    let is_respelling = !head.contains([' ', '-']);
    let has_function_word = span.iter().any(|token| token.has_any(&["@function", "'s"]));
    let is_subject_and_verb = first.has("@animate") && last.has("@verb") && !last.has("fish");
    // "the queen bears the crown" has a verb, whatever the lexicon lists.
    let has_object = last.has("@verb")
        && last.word.ends_with('s')
        && next.is_some_and(|next| next.has_any(&["@article", "@possessive"]));
    let is_clause = has_object || (is_respelling && (has_function_word || is_subject_and_verb));
    (!is_clause).then(|| Token::new(head))
}
