//! Patterns over tokens, in which the rules of the data files are written.
//!
//! | Element | Matches |
//! | --- | --- |
//! | `run` | the word or an inflection: "runs", "ran". "be", "do" and "have" have sets instead |
//! | `@animal` | a member of a word set or of a noun class |
//! | `cat\|guinea_pig` | any alternative; `_` joins the words of a phrase |
//! | `x?`, `x*`, `x+` | `x` at most once, any number of times, at least once |
//! | `~3`, `...` | up to 3 tokens of one sentence, any tokens |
//! | `^`, `$` | the start and the end of the text, or a position next to `.`, `,` or a bracket |
//! | `>x`, `<x` | a position that `x` follows, or precedes |
//! | `!x`, `<!x` | a position that `x` does not follow, or does not precede |
//! | `[`, `]` | the bounds of the part that a rule acts on; the whole match by default |

use std::{collections::HashMap, ops::Range};

use serde::Deserialize;

use super::Token;
use crate::lexicon::LEXICON;

/// Alternative phrases, each a sequence of labels.
type Alternatives = Vec<Vec<String>>;

#[derive(Debug)]
enum Element {
    Required(Alternatives),
    Optional(Alternatives),
    Repeated(Alternatives),
    Lookahead {
        phrases: Alternatives,
        is_negated: bool,
    },
    Lookbehind {
        phrases: Alternatives,
        is_negated: bool,
    },
    Gap {
        max_length: usize,
    },
    AnyTokens,
    Start,
    End,
    CaptureStart,
    CaptureEnd,
}

#[derive(Debug, Deserialize)]
#[serde(try_from = "String")]
pub struct Pattern {
    elements: Vec<Element>,
}

/// Token indexes of the captured part.
pub type PatternMatch = Range<usize>;

/// Tokens with the positions of each label, for applying hundreds of patterns to a whole book.
pub struct IndexedTokens<'a> {
    tokens: &'a [Token],
    indexes_by_label: HashMap<&'a str, Vec<usize>>,
}

impl<'a> IndexedTokens<'a> {
    pub fn new(tokens: &'a [Token]) -> Self {
        let mut indexes_by_label: HashMap<&str, Vec<usize>> = HashMap::new();
        for (index, token) in tokens.iter().enumerate() {
            for label in &token.labels {
                indexes_by_label.entry(label).or_default().push(index);
            }
        }
        Self {
            tokens,
            indexes_by_label,
        }
    }
}

impl TryFrom<String> for Pattern {
    type Error = String;

    fn try_from(source: String) -> Result<Self, String> {
        let mut elements = Vec::new();
        for part in source.split_whitespace() {
            if let Some(repeated) = part.strip_suffix('+') {
                elements.push(Element::Required(parse_alternatives(repeated)?));
                elements.push(Element::Repeated(parse_alternatives(repeated)?));
            } else {
                elements.push(parse_element(part)?);
            }
        }
        Ok(Self { elements })
    }
}

fn parse_element(part: &str) -> Result<Element, String> {
    Ok(match part {
        "^" => Element::Start,
        "$" => Element::End,
        "[" => Element::CaptureStart,
        "]" => Element::CaptureEnd,
        "..." => Element::AnyTokens,
        _ if let Some(length) = part.strip_prefix('~') => Element::Gap {
            max_length: length.parse().map_err(|_| format!("invalid gap {part}"))?,
        },
        _ if let Some(rest) = part.strip_prefix('<') => Element::Lookbehind {
            phrases: parse_alternatives(rest.trim_start_matches('!'))?,
            is_negated: rest.starts_with('!'),
        },
        _ if let Some(rest) = part.strip_prefix(['>', '!']) => Element::Lookahead {
            phrases: parse_alternatives(rest)?,
            is_negated: part.starts_with('!'),
        },
        _ if let Some(rest) = part.strip_suffix('?') => {
            Element::Optional(parse_alternatives(rest)?)
        }
        _ if let Some(rest) = part.strip_suffix('*') => {
            Element::Repeated(parse_alternatives(rest)?)
        }
        _ => Element::Required(parse_alternatives(part)?),
    })
}

fn parse_alternatives(source: &str) -> Result<Alternatives, String> {
    let parse_label = |label: &str| {
        if label.is_empty() || (label.starts_with('@') && !LEXICON.has_set(label)) {
            return Err(format!("empty word or undefined word set in {source}"));
        }
        Ok(label.to_owned())
    };
    source
        .split('|')
        .map(|phrase| phrase.split('_').map(parse_label).collect())
        .collect()
}

impl Pattern {
    /// The first match that starts at or after `start_index`.
    pub fn find_from(&self, tokens: &[Token], start_index: usize) -> Option<PatternMatch> {
        (start_index..tokens.len()).find_map(|index| self.match_at(tokens, index))
    }

    /// Every match, in no particular order. Only positions of the first word are tried.
    pub fn find_all(&self, text: &IndexedTokens) -> Vec<PatternMatch> {
        let match_at = |index| self.match_at(text.tokens, index);
        let is_lookaround = |element: &&Element| {
            matches!(
                element,
                Element::Lookahead { .. } | Element::Lookbehind { .. }
            )
        };
        match self.elements.iter().find(|element| !is_lookaround(element)) {
            Some(Element::Required(phrases)) => phrases
                .iter()
                .filter_map(|phrase| text.indexes_by_label.get(phrase[0].as_str()))
                .flatten()
                .copied()
                .filter_map(match_at)
                .collect(),
            _ => (0..text.tokens.len()).filter_map(match_at).collect(),
        }
    }

    pub fn match_at(&self, tokens: &[Token], index: usize) -> Option<PatternMatch> {
        match_elements(&self.elements, tokens, index, index, None)
    }
}

fn match_elements(
    elements: &[Element],
    tokens: &[Token],
    index: usize,
    capture_start: usize,
    capture_end: Option<usize>,
) -> Option<PatternMatch> {
    let Some((element, rest)) = elements.split_first() else {
        return Some(capture_start..capture_end.unwrap_or(index));
    };
    let match_rest = |next| match_elements(rest, tokens, next, capture_start, capture_end);
    let match_rest_if = |condition: bool| condition.then(|| match_rest(index)).flatten();
    match element {
        Element::Required(phrases) => list_ends(phrases, tokens, index).find_map(match_rest),
        Element::Optional(phrases) => list_ends(phrases, tokens, index)
            .chain([index])
            .find_map(match_rest),
        // Only the first alternative that fits is repeated, which keeps matching linear.
        Element::Repeated(phrases) => list_ends(phrases, tokens, index)
            .next()
            .and_then(|next| match_elements(elements, tokens, next, capture_start, capture_end))
            .or_else(|| match_rest(index)),
        Element::Lookahead {
            phrases,
            is_negated,
        } => match_rest_if(list_ends(phrases, tokens, index).next().is_some() != *is_negated),
        Element::Lookbehind {
            phrases,
            is_negated,
        } => {
            let ends_here = |phrase: &Vec<String>| {
                let start = index.checked_sub(phrase.len());
                start.is_some_and(|start| is_phrase_at(phrase, tokens, start))
            };
            match_rest_if(phrases.iter().any(ends_here) != *is_negated)
        }
        Element::Gap { max_length } => {
            let sentence = tokens[index..].iter().take_while(|token| token.word != ".");
            (index..=index + sentence.take(*max_length).count()).find_map(match_rest)
        }
        Element::AnyTokens => (index..=tokens.len()).find_map(match_rest),
        Element::Start => match_rest_if(index == 0 || tokens[index - 1].is_boundary()),
        Element::End => match_rest_if(tokens.get(index).is_none_or(Token::is_boundary)),
        Element::CaptureStart => match_elements(rest, tokens, index, index, capture_end),
        Element::CaptureEnd => match_elements(rest, tokens, index, capture_start, Some(index)),
    }
}

/// The index after each alternative that occurs at `index`.
fn list_ends<'a>(
    phrases: &'a Alternatives,
    tokens: &'a [Token],
    index: usize,
) -> impl Iterator<Item = usize> + 'a {
    phrases
        .iter()
        .filter(move |phrase| is_phrase_at(phrase, tokens, index))
        .map(move |phrase| index + phrase.len())
}

fn is_phrase_at(phrase: &[String], tokens: &[Token], index: usize) -> bool {
    tokens.get(index..index + phrase.len()).is_some_and(|span| {
        span.iter()
            .zip(phrase)
            .all(|(token, label)| token.has(label))
    })
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::text::tokenize;

    fn find_match(source: &str, text: &str) -> Option<PatternMatch> {
        let pattern = Pattern::try_from(source.to_owned()).unwrap();
        pattern.find_from(&tokenize(text), 0)
    }

    #[test]
    fn a_word_matches_its_inflections() {
        assert_eq!(find_match("run", "she ran"), Some(1..2));
    }

    #[test]
    fn a_gap_stays_inside_one_sentence() {
        assert_eq!(find_match("cat ~3 dog", "a cat and a dog"), Some(1..5));
        assert_eq!(find_match("cat ~3 dog", "a cat. A dog"), None);
    }

    #[test]
    fn brackets_narrow_the_match() {
        assert_eq!(find_match("a [ @animal ] $", "a cat"), Some(1..2));
    }

    #[test]
    fn a_lookbehind_rejects_the_preceding_word() {
        assert_eq!(find_match("<!@have no", "she has no hat"), None);
    }

    #[test]
    fn an_undefined_word_set_is_an_error() {
        assert!(Pattern::try_from("@undefined".to_owned()).is_err());
    }
}
