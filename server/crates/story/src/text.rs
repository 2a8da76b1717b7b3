//! English text helpers: sentences, words, capitals and typography.

const ABBREVIATIONS: [&str; 5] = ["Mr.", "Mrs.", "Ms.", "Dr.", "St."];
const MINOR_TITLE_WORDS: [&str; 14] = [
    "a", "an", "and", "at", "but", "by", "for", "in", "of", "on", "or", "the", "to", "with",
];

/// Splits after each `.`, `!` or `?` that a capital follows, so a speech tag stays with its speech.
pub fn split_sentences(text: &str) -> Vec<String> {
    let mut sentences = Vec::new();
    let mut sentence: Vec<&str> = Vec::new();
    let mut words = text.split_whitespace().peekable();
    while let Some(word) = words.next() {
        sentence.push(word);
        let is_next_lowercase = words
            .peek()
            .is_some_and(|next| next.starts_with(char::is_lowercase));
        if words.peek().is_none() || (is_sentence_end(word) && !is_next_lowercase) {
            sentences.push(sentence.join(" "));
            sentence.clear();
        }
    }
    sentences
}

pub fn is_sentence_end(word: &str) -> bool {
    let word = word.trim_matches(['"', '“', '”', '\'', '’']);
    word.ends_with(['.', '!', '?']) && !ABBREVIATIONS.contains(&word)
}

pub fn count_words(text: &str) -> usize {
    text.split_whitespace().count()
}

/// Returns the words in lower case, without punctuation. A possessive `s` is a word of its own.
pub fn list_words(text: &str) -> Vec<String> {
    text.split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .map(str::to_lowercase)
        .collect()
}

/// Returns the words in lower case, with a space on both sides of each.
pub fn pad_words(text: &str) -> String {
    format!(" {} ", list_words(text).join(" "))
}

/// Tells whether `padded_words`, a result of `pad_words`, has one of `phrases` as whole words.
pub fn contains_phrase(padded_words: &str, phrases: &[impl AsRef<str>]) -> bool {
    let is_whole = |(start, phrase): (usize, &str)| {
        padded_words[..start].ends_with(' ')
            && padded_words[start + phrase.len()..].starts_with(' ')
    };
    let mut phrases = phrases.iter().map(AsRef::as_ref);
    phrases.any(|phrase| {
        padded_words.contains(phrase) && padded_words.match_indices(phrase).any(is_whole)
    })
}

/// As `contains_phrase`, for one term that can also end in "s" or "es".
pub fn contains_inflected_term(padded_words: &str, term: &str) -> bool {
    padded_words.contains(term)
        && padded_words.match_indices(term).any(|(start, _)| {
            let rest = &padded_words[start + term.len()..];
            padded_words[..start].ends_with(' ')
                && [" ", "s ", "es "].iter().any(|end| rest.starts_with(end))
        })
}

/// Tells whether a word of `text` starts with `term`, ignoring case.
pub fn contains_term(text: &str, term: &str) -> bool {
    contains_lowercase_term(&text.to_lowercase(), &term.to_lowercase())
}

/// As `contains_term`, for a text and a term that are in lower case already.
pub fn contains_lowercase_term(text: &str, term: &str) -> bool {
    text.match_indices(term)
        .any(|(index, _)| !text[..index].ends_with(char::is_alphanumeric))
}

/// Applies each pair of a phrase and its replacement, in order.
pub fn replace_phrases(text: &str, pairs: &[(String, String)]) -> String {
    let mut text = text.to_owned();
    for (phrase, replacement) in pairs {
        for start in find_phrase_starts(&text, phrase).into_iter().rev() {
            text.replace_range(start..start + phrase.len(), replacement);
        }
    }
    text
}

/// Returns the byte index of each match that does not end inside a word: " held on" is not in
/// " held one".
pub fn find_phrase_starts(text: &str, phrase: &str) -> Vec<usize> {
    // `contains` is much faster than `match_indices`, and most phrases do not match.
    if !text.contains(phrase) {
        return Vec::new();
    }
    let is_whole = |start: &usize| {
        !phrase.ends_with(char::is_alphabetic)
            || !text[start + phrase.len()..].starts_with(char::is_alphabetic)
    };
    let starts = text.match_indices(phrase).map(|(start, _)| start);
    starts.filter(is_whole).collect()
}

pub fn capitalize(text: &str) -> String {
    let mut characters = text.chars();
    let initial = characters.next().into_iter().flat_map(char::to_uppercase);
    initial.chain(characters).collect()
}

pub fn format_title(text: &str) -> String {
    let words: Vec<&str> = text.split_whitespace().collect();
    let format_word = |(index, word): (usize, &&str)| {
        let is_inner =
            index > 0 && index + 1 < words.len() && !words[index - 1].ends_with([':', '!', '?']);
        if is_inner && MINOR_TITLE_WORDS.contains(word) {
            (*word).to_owned()
        } else {
            capitalize(word)
        }
    };
    let words: Vec<String> = words.iter().enumerate().map(format_word).collect();
    words.join(" ")
}

/// For the regular nouns of the packs.
pub fn pluralize(words: &str) -> String {
    let stem_before_y = words
        .strip_suffix('y')
        .filter(|stem| !stem.ends_with(['a', 'e', 'o']));
    if let Some(stem) = stem_before_y {
        format!("{stem}ies")
    } else if let Some(stem) = words.strip_suffix("af") {
        format!("{stem}aves")
    } else if ["s", "x", "ch", "sh"]
        .iter()
        .any(|suffix| words.ends_with(suffix))
    {
        format!("{words}es")
    } else {
        format!("{words}s")
    }
}

/// "a, b and c".
pub fn format_list(items: &[String]) -> String {
    match items {
        [] => String::new(),
        [item] => item.clone(),
        [leading @ .., last] => format!("{} and {last}", leading.join(", ")),
    }
}

/// Replaces straight quotes and apostrophes with typographic ones.
pub fn apply_typography(text: &str) -> String {
    let mut previous = ' ';
    let convert = |character| {
        let converted = match character {
            '"' if previous.is_whitespace() => '“',
            '"' => '”',
            '\'' if previous.is_whitespace() => '‘',
            '\'' => '’',
            other => other,
        };
        previous = character;
        converted
    };
    text.chars().map(convert).collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn phrase_that_ends_inside_a_word_is_not_replaced() {
        let pairs = [(" held on".to_owned(), " hung on".to_owned())];
        assert_eq!(
            replace_phrases("Bo held one and held on.", &pairs),
            "Bo held one and hung on."
        );
    }

    #[test]
    fn speech_tag_stays_with_its_speech() {
        let sentences = split_sentences(r#""Look!" said Mr. Fox. They looked."#);
        assert_eq!(sentences, [r#""Look!" said Mr. Fox."#, "They looked."]);
    }

    #[test]
    fn term_matches_only_at_the_start_of_a_word() {
        assert!(contains_term("Two Rats ran", "rat"));
        assert!(!contains_term("a pirate", "rat"));
    }

    #[test]
    fn title_keeps_inner_minor_words_in_lower_case() {
        assert_eq!(format_title("the case of the sock"), "The Case of the Sock");
    }
}
