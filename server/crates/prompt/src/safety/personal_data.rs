use std::sync::LazyLock;

use regex::{Regex, RegexSet};

/// E-mail addresses, links, handles and British or Canadian postal codes.
static CONTACT_PATTERNS: LazyLock<RegexSet> = LazyLock::new(|| {
    RegexSet::new([
        r"(?i-u)[a-z0-9._+-]+ ?@ ?[a-z0-9-]+ ?\.[a-z]{2,}",
        r"(?i-u)\bhttps?://|\bwww\.|[a-z0-9]\.(?:com|org|co\.uk)\b",
        r"(?i-u)(?:^|\s)@[a-z][a-z0-9_.]{3,}",
        r"(?i-u)\b[a-z]{1,2}[0-9][a-z0-9]? [0-9][abd-hjlnp-uw-z]{2}\b",
        r"(?-u)\b[A-Z][0-9][A-Z] ?[0-9][A-Z][0-9]\b",
    ])
    .expect("the contact patterns are valid")
});
static DIGIT_RUN_REGEX: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"[0-9](?:[ ().-]{0,2}[0-9])+").expect("the pattern is valid"));

/// The length of a local telephone number.
const MIN_IDENTIFIER_DIGIT_COUNT: usize = 7;

pub fn contains_contact_details(text: &str) -> bool {
    CONTACT_PATTERNS.is_match(text)
        || DIGIT_RUN_REGEX
            .find_iter(text)
            .any(|run| is_identifier(run.as_str()))
}

/// A telephone, card or identity number, unlike counting ("2 4 6 8 10") or a big number ("1000000").
fn is_identifier(run: &str) -> bool {
    let digits: Vec<char> = run.chars().filter(char::is_ascii_digit).collect();
    let numbers: Vec<i128> = run
        .split(|character: char| !character.is_ascii_digit())
        .filter_map(|number| number.parse().ok())
        .collect();
    let steps: Vec<i128> = numbers.windows(2).map(|pair| pair[1] - pair[0]).collect();
    let is_counting = steps.len() >= 2 && steps.iter().all(|step| *step == steps[0] && *step != 0);
    let is_round = digits[2..]
        .iter()
        .all(|digit| *digit == digits[digits.len() - 1]);
    let is_familiar = run.starts_with("3.14") || run == "1234567890";
    digits.len() >= MIN_IDENTIFIER_DIGIT_COUNT && !is_counting && !is_round && !is_familiar
}
