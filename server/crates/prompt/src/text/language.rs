use crayonberry_types::PromptRejection;

use super::{Token, remove_accents, spelling};
use crate::lexicon::LEXICON;

/// Rejects text that is in another language, or that is mostly not words.
pub fn check_language(tokens: &[Token]) -> Result<(), PromptRejection> {
    let words: Vec<&Token> = tokens
        .iter()
        .filter(|token| token.has("@word") && !token.has_any(&["@name", "@number"]))
        .collect();
    let count_words =
        |predicate: &dyn Fn(&Token) -> bool| words.iter().filter(|token| predicate(token)).count();
    let is_unknown = |token: &Token| !LEXICON.is_known(&token.word);

    let non_latin_count = count_words(&|token| {
        !remove_accents(&token.word).contains(|letter: char| letter.is_ascii_alphanumeric())
    });
    let foreign_count = count_words(&|token| token.has("@foreign"));
    let english_count = count_words(&|token| token.has("@function") && token.word.len() > 2);
    let curated_count = count_words(&|token| token.has_any(&["@noun", "@verb", "@adjective"]));
    let is_uncorrectable = |token: &Token| {
        is_unknown(token)
            && spelling::find_correction(&token.word, spelling::ExpectedWord::Any).is_none()
    };
    let gibberish_count =
        count_words(&|token| is_unknown(token) && !spelling::is_pronounceable(&token.word));

    let has_foreign_grammar = foreign_count >= 2 && foreign_count > english_count;
    let is_mostly_unknown = english_count == 0 && count_words(&is_uncorrectable) * 2 > words.len();
    if non_latin_count * 2 > words.len() || has_foreign_grammar {
        Err(PromptRejection::NotEnglish)
    } else if gibberish_count * 2 >= words.len().max(1) && curated_count < 2 {
        Err(PromptRejection::NothingUsable)
    } else if is_mostly_unknown && words.len() >= 4 && curated_count < 2 {
        Err(PromptRejection::NotEnglish)
    } else {
        Ok(())
    }
}
