//! Corrects spelling in context, so that a lower-case name is not taken for a typo.

use crayonberry_types::StoryInput;
use strsim::osa_distance;

use super::{
    directives,
    possessives::{join_apostrophe_plurals, split_possessive},
};
use crate::{
    NounClass,
    lexicon::LEXICON,
    text::{
        Token, capitalize_word,
        spelling::{self, ExpectedWord},
    },
};

/// Short words are too close to too many names to be corrected where a name can stand. A word for
/// a relative needs one letter more: "Zadie" is not "Zaide".
const MIN_LENGTH_IN_NAME_POSITION: usize = 5;
/// A shorter word starts too many typos by chance.
const MIN_COMPOUND_START_LENGTH: usize = 5;

pub fn correct_spelling(tokens: &mut Vec<Token>, input: &StoryInput) {
    // Possessives are split twice: "everyones" is no typo, and "dads sliper" has one.
    apply_correction(tokens, input, split_possessive);
    let has_typo = apply_correction(tokens, input, correct_word);
    apply_correction(tokens, input, |tokens, index| {
        correct_real_word(tokens, index, has_typo)
    });
    apply_correction(tokens, input, split_possessive);
    join_apostrophe_plurals(tokens);
    directives::correct_homophones(tokens);
}

/// Corrects from left to right, so that each word has a corrected context. Returns whether any
/// token was replaced. A word that the parent has defined never is.
fn apply_correction(
    tokens: &mut Vec<Token>,
    input: &StoryInput,
    correct: impl Fn(&[Token], usize) -> Option<Vec<Token>>,
) -> bool {
    let mut is_changed = false;
    let mut index = 0;
    while let Some(token) = tokens.get(index) {
        let mut definitions = input.word_definitions.iter();
        let is_defined =
            definitions.any(|definition| definition.word.eq_ignore_ascii_case(&token.word));
        match correct(tokens, index).filter(|_| !is_defined) {
            Some(replacement) => {
                let length = replacement.len();
                tokens.splice(index..=index, replacement);
                is_changed = true;
                index += length;
            }
            None => index += 1,
        }
    }
    is_changed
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
    let expected = find_expected_word(tokens, index);
    let correction = LEXICON
        .find_irregular_form(&token.word)
        .or_else(|| correct_inflected_word(&token.word, expected));
    let split = spelling::split_joined_words(&token.word)
        .filter(|_| !is_name_position(tokens, index) && !is_described);
    // "tellme" is two words, although it is also close to one.
    let is_split_likelier = |(first, second): &(&str, &str)| {
        let is_distant =
            |word: &String| osa_distance(word, &token.word) > 1 || word == first || word == second;
        correction.as_ref().is_none_or(is_distant)
    };
    if let Some((first, second)) = split.filter(is_split_likelier) {
        return Some(vec![Token::new(first), Token::new(second)]);
    }
    let correction = correction?;
    // "a volcanoe" is one volcano, although it is closer to "volcanoes".
    let singular = (LEXICON.nouns.find(&correction)).filter(|entry| {
        entry.noun.is_plural && previous.is_some_and(|token| token.has_any(&["a", "an"]))
    });
    let correction = singular.map_or(correction, |entry| entry.noun.singular.clone());
    let corrected_token = match token.is_capitalized() {
        true => Token::new(&capitalize_word(&correction)),
        false => Token::new(&correction),
    };
    let is_plausible_character = corrected_token.has_any(&["@animate", "@plural", "@function"])
        && token.word.len()
            >= MIN_LENGTH_IN_NAME_POSITION + usize::from(corrected_token.has("@address"));
    let may_be_name = is_name_position(tokens, index) || (token.is_capitalized() && !is_described);
    (!may_be_name || is_plausible_character).then(|| vec![corrected_token])
}

/// An uncommon word where it makes no sense: "Mia climes", "the wolfs". Beside another typo,
/// so is an idea that sounds like a thing: "wins a prize at the fare".
fn correct_real_word(tokens: &[Token], index: usize, has_typo: bool) -> Option<Vec<Token>> {
    if let Some(verb) = correct_relative_verb(tokens, index) {
        return Some(vec![Token::new(verb)]);
    }
    let token = &tokens[index];
    if token.has_any(&[
        "@unknown",
        "@name",
        "@given-name",
        "@capitalized",
        "@informal",
    ]) || LEXICON.is_curated(&token.word)
    {
        return None;
    }
    let parts = LEXICON.get_parts_of_speech(&token.word);
    let expected = find_expected_word(tokens, index);
    let homophone = || spelling::find_homophone(&token.word, expected).map(String::from);
    let correction = match expected {
        ExpectedWord::Verb if token.word.ends_with('s') => homophone(),
        ExpectedWord::Noun if token.word.ends_with('s') => {
            let is_misplaced = !parts.is_noun && !parts.is_adjective;
            let singular = LEXICON.nouns.find(token.word.strip_suffix('s')?);
            let plural = singular.map(|entry| entry.noun.plural.clone());
            plural.or_else(|| homophone().filter(|_| is_misplaced))
        }
        ExpectedWord::Noun
            if has_typo && LEXICON.describe_noun(&token.word).noun.class == NounClass::Abstract =>
        {
            homophone()
        }
        _ => None,
    }?;
    Some(vec![Token::new(&correction)])
}

/// A noun where only a verb can stand: "a bear who hats mornings".
fn correct_relative_verb(tokens: &[Token], index: usize) -> Option<&'static str> {
    let [.., antecedent, pronoun, token] = &tokens[..=index] else {
        return None;
    };
    let is_misplaced = antecedent.has("@animate")
        && pronoun.has_any(&["who", "that"])
        && token.word.ends_with('s')
        && !token.has_any(&["@verb", "@function", "@name", "@animate", "@capitalized"])
        && (token.has("@noun") || LEXICON.find_verb(&token.word).is_none());
    let verb =
        is_misplaced.then(|| spelling::find_correction(&token.word, ExpectedWord::Verb))??;
    (Token::new(verb).has("@verb") && verb.ends_with('s') && osa_distance(verb, &token.word) == 1)
        .then_some(verb)
}

/// Corrects the word, or else the singular of a plural: "leefs" is "leaves".
fn correct_inflected_word(word: &str, expected: ExpectedWord) -> Option<String> {
    let correct_plural = || {
        let singular = spelling::find_correction(word.strip_suffix('s')?, ExpectedWord::Noun)?;
        Some(LEXICON.nouns.find(singular)?.noun.plural.clone())
    };
    let correction = spelling::find_correction(word, expected).map(String::from);
    // After "a baby", the word can be a noun too.
    let correct_any_word = || {
        spelling::find_correction(word, ExpectedWord::Any)
            .filter(|_| expected == ExpectedWord::Verb)
            .map(String::from)
    };
    correction.or_else(correct_plural).or_else(correct_any_word)
}

fn find_expected_word(tokens: &[Token], index: usize) -> ExpectedWord {
    let follows = |labels: &[&str]| index > 0 && tokens[index - 1].has_any(labels);
    let next = tokens.get(index + 1);
    let ends_phrase = next.is_none_or(|next| !next.has_any(&["@noun", "@unknown", "@adjective"]));
    if follows(&["@article", "@adjective", "@possessive", "@number", "'s"]) && ends_phrase {
        ExpectedWord::Noun
    } else if follows(&[
        "who",
        "@name",
        "@pronoun",
        "@indefinite-pronoun",
        "@modal",
        "@animate",
    ]) && !follows(&["@plural"])
    {
        ExpectedWord::Verb
    } else {
        ExpectedWord::Any
    }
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
        Some(previous)
            if previous.has_any(&[
                "@article",
                "@adjective",
                "@noun",
                "@verb",
                "@name",
                "@possessive",
                "'s",
                "@pronoun",
                "who",
            ]) =>
        {
            false
        }
        _ => precedes_predicate,
    }
}
