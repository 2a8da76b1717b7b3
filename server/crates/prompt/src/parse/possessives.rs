//! Restores the apostrophe of "dads house", and removes that of "all the banana's".

use crate::{lexicon::LEXICON, text::Token};

/// Joins each "'s" that makes a plural to its noun.
pub fn join_apostrophe_plurals(tokens: &mut Vec<Token>) {
    for index in (1..tokens.len()).rev() {
        if let Some(plural) = find_apostrophe_plural(tokens, index) {
            tokens.splice(index - 1..=index, [Token::new(plural)]);
        }
    }
}

fn find_apostrophe_plural(tokens: &[Token], index: usize) -> Option<&'static str> {
    let [preceding @ .., noun, mark] = &tokens[..=index] else {
        return None;
    };
    let follows = |labels: &[&str]| preceding.last().is_some_and(|word| word.has_any(labels));
    let ends_phrase = (tokens.get(index + 1))
        .is_none_or(|next| next.is_boundary() || next.has_any(&["and", "with", "for", "from"]));
    // "goes to the baker's" names a shop, and "swaps it with a dog's" leaves out a noun.
    let is_plural = mark.word == "'s"
        && ends_phrase
        && !noun.has_any(&["@name", "@person", "@relative", "@address"])
        && !follows(&["a", "an"]);
    let entry = LEXICON.nouns.find(&noun.word).filter(|_| is_plural)?;
    Some(&entry.noun.plural)
}

/// The owner and its "'s", if the token at `index` is a possessive.
pub fn split_possessive(tokens: &[Token], index: usize) -> Option<Vec<Token>> {
    let token = &tokens[index];
    let owner = Token::new(token.text.strip_suffix(['s', 'S'])?);
    let (preceding, next) = (&tokens[..index], tokens.get(index + 1));
    let ends_phrase = next.is_none_or(|next| next.has("@function") || next.is_boundary());
    if owner.has("@address") && ends_phrase && is_destination(preceding) {
        return Some(vec![owner, Token::new("'s"), Token::new("house")]);
    }
    let next = next?;
    let follows = |labels: &[&str]| preceding.last().is_some_and(|word| word.has_any(labels));
    let follows_determiner = follows(&["@article", "@possessive"]);
    let is_name = owner.has("@given-name") && !token.has_any(&["@given-name", "@noun"]);
    // In "gives the dogs bones" the dogs own nothing.
    let is_recipient = preceding
        .iter()
        .nth_back(1)
        .is_some_and(|verb| verb.has("@ditransitive") && !verb.has_any(&["find", "get", "paint"]));
    // "a dragons" cannot be a plural.
    let needs_owner = follows(&["a", "an"]) || (next.has("@noun") && !next.has("@bare-noun"));
    let is_owning_noun = owner.has("@animate")
        && token.has("@plural")
        && follows_determiner
        && !is_recipient
        && needs_owner;
    let can_own = is_name || is_owning_noun || owner.has_any(&["@address", "@indefinite-pronoun"]);
    let may_be_verb = next.has("@verb") && !is_name && (next.has("@plural") || follows_determiner);
    let precedes_noun = next.has("@adjective") || (next.has("@noun") && !may_be_verb);
    (can_own && precedes_noun && !follows(&["@number"])).then(|| vec![owner, Token::new("'s")])
}

/// "goes to her nanas" and "tea at grandmas" mean the house, unlike "waves to her dads".
fn is_destination(preceding: &[Token]) -> bool {
    let mut words = preceding
        .iter()
        .rev()
        .skip_while(|word| word.has("@possessive"));
    let (Some(preposition), Some(governor)) = (words.next(), words.next()) else {
        return false;
    };
    match preposition.word.as_str() {
        "to" => governor.has_any(&["@motion", "ride", "walk", "back", "over"]),
        "at" => governor.has_any(&["@noun", "@time-noun", "stay", "sleep", "play"]),
        _ => false,
    }
}
