//! Corrects spelling in context, so that a lower-case name is not taken for a typo.

use crayonberry_types::StoryInput;

use super::directives;
use crate::{
    lexicon::LEXICON,
    text::{Token, capitalize_word, spelling},
};

/// Short words are too close to too many names to be corrected where a name can stand.
const MIN_LENGTH_IN_NAME_POSITION: usize = 5;
/// A shorter word starts too many typos by chance.
const MIN_COMPOUND_START_LENGTH: usize = 5;

pub fn correct_spelling(tokens: Vec<Token>, input: &StoryInput) -> Vec<Token> {
    let is_defined = |token: &Token| {
        let mut definitions = input.word_definitions.iter();
        definitions.any(|definition| definition.word.eq_ignore_ascii_case(&token.word))
    };
    let mut corrected_tokens = Vec::new();
    for (index, token) in tokens.iter().enumerate() {
        let replacement = split_possessive(&tokens, index)
            .or_else(|| correct_word(&tokens, index))
            .filter(|_| !is_defined(token));
        corrected_tokens.extend(replacement.unwrap_or_else(|| vec![token.clone()]));
    }
    directives::correct_homophones(&mut corrected_tokens);
    corrected_tokens
}

/// Restores the apostrophe of "dads house" and "leos teddy".
fn split_possessive(tokens: &[Token], index: usize) -> Option<Vec<Token>> {
    let token = &tokens[index];
    let owner = Token::new(token.text.strip_suffix(['s', 'S'])?);
    let is_name = owner.has("@given-name") && !token.has_any(&["@given-name", "@noun"]);
    let follows_determiner = index > 0 && tokens[index - 1].has_any(&["@article", "@possessive"]);
    // In "gives the dogs bones" the dogs own nothing.
    let is_recipient = index > 1
        && tokens[index - 2].has("@ditransitive")
        && !tokens[index - 2].has_any(&["find", "get", "paint"]);
    let is_owning_noun = owner.has("@animate")
        && token.has("@plural")
        && follows_determiner
        && !is_recipient
        && tokens
            .get(index + 1)
            .is_some_and(|next| next.has("@noun") && !next.has("@bare-noun"));
    let can_own = is_name || is_owning_noun || owner.has_any(&["@address", "@indefinite-pronoun"]);
    let is_counted = index > 0 && tokens[index - 1].has("@number");
    let next = tokens.get(index + 1)?;
    let precedes_noun = next.has_any(&["@noun", "@adjective"]) && (is_name || !next.has("@verb"));
    (can_own && precedes_noun && !is_counted).then(|| vec![owner, Token::new("'s")])
}

fn correct_word(tokens: &[Token], index: usize) -> Option<Vec<Token>> {
    let token = &tokens[index];
    let previous = index.checked_sub(1).map(|index| &tokens[index]);
    let follows_naming_word = previous.is_some_and(|token| token.has_any(&["@naming", "@title"]));
    if !token.has("@unknown")
        || token.has_any(&["@given-name", "@franchise"])
        || follows_naming_word
        || is_invented_compound(&token.word)
    {
        return None;
    }
    let is_sentence_start = previous.is_none_or(|previous| previous.word == ".");
    let is_described = previous.is_some_and(|token| token.has_any(&["@article", "@adjective"]));
    if token.is_capitalized() && !is_sentence_start && !is_described {
        return None;
    }
    let ends_phrase = tokens
        .get(index + 1)
        .is_none_or(|next| !next.has_any(&["@noun", "@unknown"]));
    let find_correction = match is_described && ends_phrase {
        true => spelling::find_noun_correction,
        false => spelling::find_correction,
    };
    let correction = LEXICON
        .find_irregular_form(&token.word)
        .or_else(|| find_correction(&token.word).map(String::from));
    let Some(correction) = correction else {
        let (first, second) = spelling::split_joined_words(&token.word)?;
        let is_split_safe = !is_name_position(tokens, index) && !is_described;
        return is_split_safe.then(|| vec![Token::new(first), Token::new(second)]);
    };
    let corrected_token = match token.is_capitalized() {
        true => Token::new(&capitalize_word(&correction)),
        false => Token::new(&correction),
    };
    let is_plausible_character = corrected_token.has_any(&["@animate", "@plural", "@function"])
        && token.word.len() >= MIN_LENGTH_IN_NAME_POSITION;
    let may_be_name = is_name_position(tokens, index) || (token.is_capitalized() && !is_described);
    (!may_be_name || is_plausible_character).then(|| vec![corrected_token])
}

/// A long word and a character: "grumblebug".
fn is_invented_compound(word: &str) -> bool {
    let mut splits =
        (MIN_COMPOUND_START_LENGTH..word.len()).filter_map(|index| word.split_at_checked(index));
    splits.any(|(start, head)| {
        LEXICON.is_curated(start)
            && LEXICON
                .nouns
                .find(head)
                .is_some_and(|entry| entry.noun.class.is_animate())
    })
}

/// After a word that introduces someone, or as the subject of a verb.
fn is_name_position(tokens: &[Token], index: usize) -> bool {
    let previous = index.checked_sub(1).map(|index| &tokens[index]);
    let next = tokens.get(index + 1);
    let is_finite_verb = |token: &Token| {
        token.has("@verb")
            && !LEXICON.is_in_set("@verb", &token.word)
            && !token.word.ends_with("ing")
    };
    let precedes_predicate = next.is_some_and(|next| {
        is_finite_verb(next) || next.has_any(&["and", "'s", "is", "has", "@modal"])
    });
    match previous {
        Some(previous) if previous.has("@relative") => {
            !previous.has("@plural") && precedes_predicate
        }
        Some(previous) if previous.has_any(&["@article", "@adjective", "@noun", "@verb"]) => false,
        _ => precedes_predicate,
    }
}
