use emojis::{Emoji, Group};
use unicode_segmentation::UnicodeSegmentation;

use crate::lexicon::LEXICON;

/// A private-use character that precedes the noun of an emoji, so that its token records its origin.
pub const EMOJI_MARKER: char = '\u{E000}';
/// Some keyboards append this to an emoji that needs none.
const VARIATION_SELECTOR: char = '\u{FE0F}';

/// Replaces each emoji with the noun that it pictures. Decorative emoji, and those that repeat a
/// word of the text, are removed.
pub fn replace_emoji(text: &str) -> String {
    let lower_case_text = text.to_lowercase();
    let mut output = String::new();
    let mut seen_nouns: Vec<String> = Vec::new();
    let mut follows_emoji = false;
    for grapheme in text.graphemes(true) {
        let Some(emoji) = emojis::get(grapheme)
            .or_else(|| emojis::get(grapheme.trim_end_matches(VARIATION_SELECTOR)))
        else {
            follows_emoji &= grapheme.trim().is_empty();
            output.push_str(grapheme);
            continue;
        };
        output.push(' ');
        let Some(noun) = find_pictured_noun(emoji) else {
            continue;
        };
        if !seen_nouns.contains(&noun) && !is_named_in(&noun, &lower_case_text) {
            let separator = if follows_emoji { "," } else { "" };
            let joined_noun = noun.replace(' ', "-");
            output.push_str(&format!("{separator} {EMOJI_MARKER}{joined_noun} "));
            seen_nouns.push(noun);
            follows_emoji = true;
        }
    }
    output
}

/// Whether `text` has the noun, one of its words, or a noun with the same picture.
fn is_named_in(noun: &str, text: &str) -> bool {
    let find_noun = |word: &str| LEXICON.nouns.find(word).map(|entry| &entry.noun);
    let pictured = find_noun(noun);
    let is_synonym = |word: &str| {
        find_noun(word)
            .zip(pictured)
            .is_some_and(|(own, pictured)| {
                own.lemma == pictured.lemma
                    || (own.asset_id.is_some() && own.asset_id == pictured.asset_id)
            })
    };
    let mut words = text.split(|character: char| !character.is_alphabetic());
    (noun.contains(' ') && text.contains(noun))
        || words.any(|word| {
            is_synonym(word)
                || word.strip_suffix("ing") == Some(noun)
                || noun.ends_with(&format!(" {word}"))
        })
}

fn find_pictured_noun(emoji: &Emoji) -> Option<String> {
    // A skin tone follows the colon: "woman astronaut: medium skin tone".
    let name = emoji.name().split(':').next()?.to_lowercase();
    if let Some(noun) = LEXICON.get_emoji_noun(&name) {
        return (!noun.is_empty()).then(|| noun.to_owned());
    }
    let is_decorative = matches!(
        emoji.group(),
        Group::SmileysAndEmotion | Group::Symbols | Group::Flags
    );
    if is_decorative || name.contains("hand") {
        return None;
    }
    let words: Vec<&str> = name.split(' ').filter(|word| *word != "face").collect();
    let head_end = words
        .iter()
        .position(|word| LEXICON.is_in_set("@preposition", word))
        .unwrap_or(words.len());
    let suffixes = (0..head_end).map(|start| words[start..head_end].join(" "));
    let single_words = words.iter().rev().map(|word| (*word).to_owned());
    suffixes
        .chain(single_words)
        .find(|candidate| LEXICON.nouns.find(candidate).is_some())
}
