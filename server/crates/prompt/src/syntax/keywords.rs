//! Recognizes a sentence that is only keywords: "uncle ravi kite windy beach".

use crate::{
    lexicon::{LEXICON, VerbForm},
    text::Token,
};

/// Fewer phrases in a row are a compound noun or a short clause: "mermaid school".
const MIN_PHRASE_COUNT: usize = 3;

pub struct KeywordList {
    /// The noun phrases, with commas between them.
    pub nouns: Vec<Token>,
    /// The first word that can only be a verb: "knitting" in "granny knitting cat wool".
    pub verb: Option<Token>,
}

pub fn find_keyword_list(sentence: &[Token]) -> Option<KeywordList> {
    let is_keyword = |token: &Token| {
        token.has_any(&[",", "and"])
            || (token.has("@word") && !token.has("@function") && !is_finite_verb(token))
    };
    if !sentence.iter().all(is_keyword) {
        return None;
    }
    let runs = sentence.split(|token| token.has_any(&[",", "and"]));
    let has_list = runs.clone().any(is_list);
    let phrases: Vec<&[Token]> = runs.flat_map(|run| run.chunk_by(is_modifier_of)).collect();
    if !has_list || is_clause(&phrases, sentence) {
        return None;
    }
    let verb_index = phrases.iter().position(|phrase| is_only_verb(phrase));
    let nouns: Vec<&[Token]> = (phrases.iter().enumerate())
        .filter(|(index, _)| Some(*index) != verb_index)
        .map(|(_, phrase)| *phrase)
        .collect();
    Some(KeywordList {
        nouns: nouns.join(&Token::new(",")),
        verb: verb_index.map(|index| phrases[index][0].clone()),
    })
}

/// Whether words with no comma between them are several phrases, and not one compound noun.
fn is_list(words: &[Token]) -> bool {
    let phrases: Vec<&[Token]> = words.chunk_by(is_modifier_of).collect();
    match phrases[..] {
        // "spooky castle friendly bat".
        [[.., head], [modifier, _, ..]] => head.has("@noun") && modifier.has("@adjective"),
        // "muddy pig bath".
        [[_, .., head], [thing]] => {
            let is_thing = thing.has_any(&[
                "@thing",
                "@food",
                "@toy",
                "@vehicle",
                "@occasion",
                "@place",
                "@building",
            ]);
            head.has_any(&["@animal", "@creature"]) && is_thing && !thing.has("@verb")
        }
        _ => phrases.len() >= MIN_PHRASE_COUNT,
    }
}

fn is_modifier_of(word: &Token, next: &Token) -> bool {
    let is_adjective = word.has_any(&["@adjective", "@number"])
        || (!word.has_any(&["@noun", "@verb", "@name"])
            && LEXICON.get_parts_of_speech(&word.word).is_adjective);
    let is_role =
        word.has("@attributive-noun") && word.has_any(&["@animate", "toy"]) && next.has("@animate");
    let is_compound = next.has("@event-noun")
        && !next.has("@clothing")
        && !word.has_any(&["@food", "@name", "@address", "@plural"]);
    let is_named = word.has_any(&["@relative", "baby"]) && next.has("@name");
    ((is_adjective || is_role || is_compound) && !next.has("@emoji") && !word.has("@emoji"))
        || is_named
}

/// "finds" and "found", but not "trains" or "lost".
fn is_finite_verb(token: &Token) -> bool {
    let form = LEXICON.find_verb(&token.word).map(|verb| verb.form);
    token.has("@verb")
        && !token.has_any(&["@noun", "@adjective"])
        && matches!(form, Some(VerbForm::ThirdPerson | VerbForm::Past))
}

fn is_only_verb(phrase: &[Token]) -> bool {
    matches!(phrase, [word] if word.has("@verb") && !word.has_any(&["@noun", "@adjective"]))
}

/// A subject, a verb and its objects: "Mia plants seeds", "cats and dogs playing football".
fn is_clause(phrases: &[&[Token]], sentence: &[Token]) -> bool {
    let is_character = |phrase: &&&[Token]| {
        (phrase.last()).is_some_and(|head| {
            head.has_any(&["@name", "@animate", "@unknown", "@vehicle", "@toy"])
        })
    };
    let subject_count = phrases.iter().take_while(is_character).count();
    let has_and = sentence.iter().any(|token| token.has("and"));
    let Some(([verb], objects)) = phrases[subject_count..].split_first() else {
        return false;
    };
    let follows_comma = sentence
        .windows(2)
        .any(|pair| pair[0].has(",") && pair[1] == *verb);
    let is_inflected = verb.word.ends_with('s') || verb.word.ends_with("ing");
    let has_plural_subject = has_and
        || phrases[..subject_count]
            .iter()
            .flat_map(|phrase| phrase.iter())
            .any(|word| word.has("@plural"));
    verb.has("@verb")
        && !follows_comma
        && (subject_count <= 1 || has_and)
        && (!verb.has("@noun") || (subject_count > 0 && (is_inflected != has_plural_subject)))
        && (objects.len() <= 1 || has_and)
}
