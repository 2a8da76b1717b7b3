use std::sync::LazyLock;

use regex::Regex;
use unicode_normalization::UnicodeNormalization;

use super::emoji::{EMOJI_MARKER, replace_emoji};
use crate::lexicon::LEXICON;

/// A word with its inner apostrophes and hyphens, a number, or one punctuation mark.
static TOKEN_REGEX: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r#"\u{E000}?[\p{L}\p{N}]+(?:['-][\p{L}\p{N}]+|,[0-9]{3}|:[0-9]{2})*|[.!?;:\n,/&+()"|=>-]"#,
    )
    .expect("the token pattern is valid")
});

/// A number that is joined to its unit: "4yo", "5-year-old", "5am".
static QUANTITY_REGEX: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?i-u)^([0-9]+)-?(yo|yrs?|am|pm|(?:year|yr)-old)$")
        .expect("the quantity pattern is valid")
});

#[derive(Debug, Clone, PartialEq)]
pub struct Token {
    /// As the parent typed it.
    pub text: String,
    /// In lower case.
    pub word: String,
    /// What a pattern can match: the word, its base forms and its `@` word sets.
    pub(super) labels: Vec<String>,
}

impl Token {
    pub fn new(text: &str) -> Self {
        let word = text.to_lowercase();
        let mut token = Self {
            text: text.to_owned(),
            labels: LEXICON.list_labels(&word),
            word,
        };
        if token.is_capitalized() {
            token.labels.push("@capitalized".to_owned());
        }
        token
    }

    /// A personal name. It matches no word, so a dog named Biscuit is not food.
    pub fn new_name(name: &str) -> Self {
        Self {
            text: name.to_owned(),
            word: name.to_lowercase(),
            labels: vec!["@name".to_owned(), "@word".to_owned()],
        }
    }

    /// Whether `label` is the word, one of its base forms, or one of its `@` word sets.
    pub fn has(&self, label: &str) -> bool {
        self.labels.iter().any(|own| own == label)
    }

    pub fn has_any(&self, labels: &[&str]) -> bool {
        labels.iter().any(|label| self.has(label))
    }

    /// "Mia", but neither "mia" nor "MIA".
    pub fn is_capitalized(&self) -> bool {
        self.text.starts_with(char::is_uppercase) && self.text.contains(char::is_lowercase)
    }

    pub fn is_boundary(&self) -> bool {
        matches!(self.word.as_str(), "." | "," | "(" | ")")
    }
}

/// Applies NFKC, unifies quotation marks and dashes, and removes invisible characters.
pub fn normalize_text(text: &str) -> String {
    let normalize_character = |character| match character {
        '‘' | '’' | '`' | 'ʼ' => Some('\''),
        '“' | '”' | '„' | '«' | '»' => Some('"'),
        '–' | '—' => Some(';'),
        '‐' | '‑' => Some('-'),
        '\u{AD}' | '\u{200B}' | '\u{200C}' | '\u{2060}' | '\u{FEFF}' | EMOJI_MARKER => None,
        _ => Some(character),
    };
    text.nfkc().filter_map(normalize_character).collect()
}

/// Splits text into words and the marks `.` `,` `"` `(` `)` `'s`. Emoji become their nouns, and
/// contractions their full words.
pub fn tokenize(text: &str) -> Vec<Token> {
    let text = replace_emoji(&normalize_text(text));
    let mut tokens: Vec<Token> = Vec::new();
    for found in TOKEN_REGEX.find_iter(&text) {
        let follows_abbreviation = tokens.last().is_some_and(|last| last.has("@abbreviation"));
        match found.as_str() {
            "." if follows_abbreviation => {}
            "." | "!" | "?" | ";" | ":" | "\n" | "-" => tokens.push(Token::new(".")),
            "/" if follows_abbreviation => {}
            "," | "/" | "|" | "=" | ">" => tokens.push(Token::new(",")),
            "&" | "+" => tokens.push(Token::new("and")),
            word => tokens.extend(split_word(word)),
        }
    }
    // "trains trains TRAINS" says "trains" once, but "night night" is a phrase.
    tokens.dedup_by(|next, previous| {
        next.word == previous.word && next.has("@noun") && !next.has("night")
    });
    tokens
}

fn split_word(word: &str) -> Vec<Token> {
    if let Some(noun) = word.strip_prefix(EMOJI_MARKER) {
        let mut token = Token::new(&noun.replace('-', " "));
        token.labels.push("@emoji".to_owned());
        return vec![token];
    }
    if let Some(expansion) = LEXICON.get_expansion(&word.to_lowercase()) {
        return expansion.split(' ').map(Token::new).collect();
    }
    if let Some(captures) = QUANTITY_REGEX.captures(word) {
        let unit_words = captures[2].split('-');
        return [&captures[1]]
            .into_iter()
            .chain(unit_words)
            .map(Token::new)
            .collect();
    }
    if let Some(noun) = word.strip_suffix("-free") {
        return vec![Token::new(noun), Token::new("-free")];
    }
    match word.strip_suffix("'s").or(word.strip_suffix("'S")) {
        Some(stem) => vec![Token::new(stem), Token::new("'s")],
        None => vec![Token::new(word)],
    }
}

/// The tokens as a phrase to show to the parent.
pub fn join_tokens(tokens: &[Token]) -> String {
    let words: Vec<&str> = tokens
        .iter()
        .filter(|token| token.has_any(&["@word", "'s"]))
        .map(|token| token.text.as_str())
        .collect();
    words.join(" ").replace(" 's", "'s")
}
