//! Marks the names of the child and the saved characters, before any other rule sees them.

use crayonberry_types::StoryInput;
use strsim::osa_distance;

use crate::text::{Token, tokenize};

/// A shorter name is one letter away from too many other names.
const MIN_MISSPELLED_NAME_LENGTH: usize = 6;

pub fn mark_profile_names(mut tokens: Vec<Token>, input: &StoryInput) -> Vec<Token> {
    let saved_names = input.characters.iter().map(|character| &character.name);
    let mut names: Vec<&String> = saved_names.chain([&input.child_name]).collect();
    names.sort_by_key(|name| std::cmp::Reverse(name.len()));
    for name in &names {
        mark_name(&mut tokens, &tokenize(name), name);
    }
    // "Whiskers" is Mr Whiskers.
    for name in names {
        if let [title, short_name @ ..] = &tokenize(name)[..]
            && title.has_any(&["@title", "@relative", "baby"])
        {
            mark_name(&mut tokens, short_name, name);
        }
    }
    tokens
}

fn mark_name(tokens: &mut Vec<Token>, name_tokens: &[Token], name: &str) {
    let Some((last_word, first_words)) = name_tokens.split_last() else {
        return;
    };
    let mut index = 0;
    while let Some([start @ .., last]) = tokens.get(index..index + name_tokens.len()) {
        let end = index + name_tokens.len();
        let is_candidate = !last.has("@name")
            && start
                .iter()
                .zip(first_words)
                .all(|(typed, own)| typed.word == own.word)
            && !is_common_word_use(tokens, index, name_tokens.len());
        if is_candidate && is_possessive(last, last_word, tokens.get(end)) {
            tokens.splice(index..end, [Token::new_name(name), Token::new("'s")]);
        } else if is_candidate && (last.word == last_word.word || is_misspelling(last, last_word)) {
            tokens.splice(index..end, [Token::new_name(name)]);
        }
        index += 1;
    }
}

/// "mias" and "Biscuits bone", without the apostrophe.
fn is_possessive(token: &Token, name: &Token, next: Option<&Token>) -> bool {
    let precedes_noun = next.is_some_and(|next| next.has_any(&["@noun", "@adjective", "first"]));
    token.word.strip_suffix('s') == Some(&name.word) && (token.has("@unknown") || precedes_noun)
}

fn is_misspelling(token: &Token, name: &Token) -> bool {
    token.has("@unknown")
        && !token.has("@given-name")
        && name.word.len() >= MIN_MISSPELLED_NAME_LENGTH
        && osa_distance(&token.word, &name.word) == 1
}

/// "a biscuit" is food even if the dog is called Biscuit, and "will" is a verb even for Will.
fn is_common_word_use(tokens: &[Token], index: usize, length: usize) -> bool {
    let token = &tokens[index];
    let previous = index.checked_sub(1).map(|index| &tokens[index]);
    let follows = |labels: &[&str]| previous.is_some_and(|previous| previous.has_any(labels));
    let is_grammatical = token.has("@function") && previous.is_some() && length == 1;
    // "Bubbles blows bubbles".
    let is_repeated_plural = tokens[..index]
        .iter()
        .any(|other| other.has("@name") && other.word == token.word)
        && token.has("@plural");
    let is_described = follows(&["@article"])
        || (follows(&["his", "her", "its", "some"])
            && token.has("@noun")
            && !token.has_any(&["@animate", "@companion-toy"]));
    !token.is_capitalized() && (is_described || is_grammatical || is_repeated_plural)
}
