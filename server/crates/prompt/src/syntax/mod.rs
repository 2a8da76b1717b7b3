//! Finds the statements of a text with the weighted grammar of `data/grammar.toml`.

mod chart;
mod compounds;
mod grammar;
mod keywords;
mod noun_phrase;
mod readings;
mod statement;
mod transformations;
mod word;

use crayonberry_types::StoryInput;
pub use noun_phrase::NounPhrase;
pub use statement::{Part, Predicate, Statement};
pub use word::{Tag, Word};

use crate::text::Token;

pub fn parse_statements(tokens: &[Token], input: &StoryInput) -> Vec<Statement> {
    let tokens = compounds::join_compounds(tokens);
    tokens
        .split(|token| token.word == ".")
        .filter(|sentence| !sentence.is_empty())
        .flat_map(|sentence| parse_sentence(sentence, input))
        .map(transformations::simplify_statement)
        .collect()
}

fn parse_sentence(sentence: &[Token], input: &StoryInput) -> Vec<Statement> {
    let parse_tokens = |tokens: &[Token], allows_verbs: bool| {
        let mut readings = readings::list_sentence_readings(tokens, input);
        for token_readings in &mut readings {
            token_readings.retain(|reading| allows_verbs || reading.word.get_verb().is_none());
        }
        statement::list_statements(&chart::find_best_tree(tokens, &readings))
    };
    let Some(list) = keywords::find_keyword_list(sentence) else {
        return parse_tokens(sentence, true);
    };
    let mut statements = parse_tokens(&list.nouns, false);
    statements.extend(
        list.verb
            .into_iter()
            .flat_map(|verb| parse_tokens(&[verb], true)),
    );
    statements
}
