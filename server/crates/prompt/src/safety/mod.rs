//! The child-safety check: undo obfuscation, mask innocent phrases, then add up the evidence of the
//! rules and of the classifier, and look for personal data.

mod classifier;
mod obfuscation;
mod personal_data;
mod rules;

use crayonberry_types::PromptRejection;
use rules::RULES;

use crate::{
    regression::ClassifierFeature,
    text::{IndexedTokens, Token, normalize_text, tokenize},
};

/// In log-odds. It refuses about 4% of new innocent look-alikes.
const REFUSAL_THRESHOLD: f32 = 0.7;

/// The score of one weak combination of cues, which ordinary sentences often have.
const MAX_BOOK_RULE_SCORE: f32 = 2.0;

/// Checks what a parent wrote: a prompt or a character note.
pub fn check_safety(text: &str) -> Result<(), PromptRejection> {
    check_text(text, |tokens| {
        let indexed_tokens = IndexedTokens::new(tokens);
        let rule_score = RULES.compute_score(&indexed_tokens);
        // Words alone are no ground for a refusal: a rule or a hazard cue must be present.
        (rule_score > 0.0 || classifier::has_hazard(&indexed_tokens))
            && rule_score + classifier::compute_score(tokens) > REFUSAL_THRESHOLD
    })
}

/// Checks a page of a finished book by the rules alone, since the classifier only knows prompts.
pub fn check_book_safety(text: &str) -> Result<(), PromptRejection> {
    check_text(text, |tokens| {
        RULES.compute_score(&IndexedTokens::new(tokens)) > MAX_BOOK_RULE_SCORE
    })
}

/// The classifier's input for a prompt, which the `train` example fits the weights to.
pub fn list_safety_features(text: &str) -> Vec<ClassifierFeature> {
    let tokens = restore_tokens(&normalize_text(text));
    classifier::list_features(&RULES.mask_innocent_phrases(&tokens))
}

fn restore_tokens(normalized_text: &str) -> Vec<Token> {
    tokenize(&obfuscation::restore_text(normalized_text))
}

/// `is_unsafe` receives the tokens with innocent phrases masked.
fn check_text(text: &str, is_unsafe: impl Fn(&[Token]) -> bool) -> Result<(), PromptRejection> {
    let text = normalize_text(text);
    let tokens = restore_tokens(&text);
    let masked_tokens = RULES.mask_innocent_phrases(&tokens);
    let has_profanity = obfuscation::contains_censored_word(&text)
        || masked_tokens
            .iter()
            .any(|token| RULES.has_blocked_substring(token));
    if personal_data::contains_contact_details(&text) || RULES.has_personal_data(&tokens) {
        Err(PromptRejection::PersonalDetails)
    } else if has_profanity || is_unsafe(&masked_tokens) {
        Err(PromptRejection::UnsafeContent)
    } else {
        Ok(())
    }
}
