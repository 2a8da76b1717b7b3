//! Finds the statements of a text with the weighted grammar of `data/grammar.toml`.

mod chart;
mod compounds;
mod grammar;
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
    let parse_sentence = |sentence: &[Token]| {
        let readings = readings::list_sentence_readings(sentence, input);
        statement::list_statements(&chart::find_best_tree(sentence, &readings))
    };
    tokens
        .split(|token| token.word == ".")
        .filter(|sentence| !sentence.is_empty())
        .flat_map(parse_sentence)
        .map(transformations::simplify_statement)
        .collect()
}
