//! Finds what the parent rules out ("no monsters"), as opposed to a plot fact ("has no friends").

use std::sync::LazyLock;

use crayonberry_types::Figure;
use serde::Deserialize;

use super::{
    asides::{measure_remark, names_subject_matter},
    excluded_terms::create_exclusion,
};
use crate::{
    ParsedPrompt, data,
    lexicon::LEXICON,
    text::{Pattern, PatternMatch, Token},
};

static RULES: LazyLock<ExclusionRules> = LazyLock::new(|| data::read_toml("exclusions.toml"));

const MAX_ITEM_LENGTH: usize = 4;

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct ExclusionRules {
    /// The captured words introduce a list of excluded things.
    cues: Vec<Pattern>,
    /// The captured words are removed, and every noun and sensitive word among them is excluded.
    remarks: Vec<Pattern>,
}

/// Removes each exclusion from `tokens`, and records it.
pub fn extract_exclusions(tokens: &mut Vec<Token>, parsed: &mut ParsedPrompt) {
    let mut words: Vec<String> = Vec::new();
    let mut index = 0;
    while index < tokens.len() {
        if let Some(found) = find_remark(tokens, index).or_else(|| find_list(tokens, index)) {
            let end = found.span.end + measure_tail(&tokens[found.span.end..]);
            let end = end + measure_reason(&tokens[end..]);
            tokens.splice(found.span.start..end, [Token::new(".")]);
            words.extend(found.words);
        }
        index += 1;
    }
    words.dedup();
    // The hero is asked for, whatever its species.
    let hero = &parsed.cast[0];
    let species = hero.species.iter().map(|noun| Token::new(&noun.singular));
    let requested_tokens: Vec<Token> = tokens.iter().cloned().chain(species).collect();
    for word in words {
        let mut exclusion = create_exclusion(&word, &requested_tokens);
        if let Figure::Asset { id } = &hero.figure {
            exclusion.asset_ids.retain(|own| own != id);
        }
        parsed.exclusions.push(exclusion);
    }
}

struct ExclusionMatch {
    span: PatternMatch,
    words: Vec<String>,
}

/// "we don't do elves or Santa".
fn find_remark(tokens: &[Token], index: usize) -> Option<ExclusionMatch> {
    let mut patterns = RULES.remarks.iter();
    let span = patterns.find_map(|pattern| pattern.match_at(tokens, index))?;
    let is_excluded = |token: &&Token| {
        token.has_any(&["@noun", "@sensitive"])
            && !token.has_any(&["@function", "@exclusion-filler", "@generic-noun"])
    };
    let excluded = tokens[span.clone()].iter().filter(is_excluded);
    let words = excluded.map(|token| token.word.clone()).collect();
    Some(ExclusionMatch { span, words })
}

/// A cue and the list after it: "no ghosts or witches".
fn find_list(tokens: &[Token], index: usize) -> Option<ExclusionMatch> {
    let cue = (RULES.cues.iter()).find_map(|cue| cue.match_at(tokens, index))?;
    let (items, end) = read_items(tokens, cue.end);
    // In "don't say it will hurt", "it" is the subject of a clause.
    if tokens
        .get(end)
        .is_some_and(|next| next.has_any(&["@auxiliary", "@modal"]))
        && tokens[end - 1].has("@pronoun")
    {
        return None;
    }
    let remaining_tokens = [&tokens[..cue.start], &tokens[end..]].concat();
    let words: Vec<String> = items
        .iter()
        .flat_map(|item| select_words(item, &tokens[..cue.start], &remaining_tokens))
        .collect();
    // "no other dogs" must not remove the hero.
    let has_other = items.iter().flatten().any(|token| token.has("other"));
    (!words.is_empty()).then(|| ExclusionMatch {
        span: cue.start..end,
        words: if has_other { Vec::new() } else { words },
    })
}

/// The number of tokens that only finish an exclusion: "in the story please", "being away".
fn measure_tail(tokens: &[Token]) -> usize {
    let remark = &tokens[..measure_remark(tokens)];
    let is_inside = |token: &&Token| !token.has_any(&["and", "but", "just", "@subordinator", "as"]);
    let length = remark.iter().take_while(is_inside).count();
    let is_dependent = remark.first().is_some_and(|first| {
        first.has_any(&["@preposition", "@verb", "@be", "@adverb", "@adjective"])
    });
    if is_dependent && !names_subject_matter(&remark[..length]) {
        length
    } else {
        0
    }
}

/// The number of tokens of the reason that follows an exclusion: "he passed recently".
fn measure_reason(tokens: &[Token]) -> usize {
    let is_lead_in =
        |token: &&Token| token.has_any(&[",", ".", "(", "please", "because", "as", "since"]);
    let start = tokens.iter().take_while(is_lead_in).count();
    let remark = &tokens[start..start + measure_remark(&tokens[start..])];
    let has_any = |words: &[Token], labels: &[&str]| words.iter().any(|word| word.has_any(labels));
    let is_reason = match remark {
        _ if start == 1 && tokens[0].has("(") => !has_any(remark, &["no", "or"]),
        // "it upsets Mia".
        [_, verb, person] if verb.has("@reason-word") && person.has("@name") => true,
        [subject, rest @ ..] if subject.has_any(&["@pronoun", "@name"]) => {
            has_any(&tokens[..start], &["because", "as", "since"])
                || (!names_subject_matter(rest) && has_any(remark, &["@reason-word", "we", "i"]))
        }
        _ => false,
    };
    if is_reason { start + remark.len() } else { 0 }
}

/// Reads "ghosts, witches or anything scary". Returns the items and the index after the last.
fn read_items(tokens: &[Token], start_index: usize) -> (Vec<Vec<Token>>, usize) {
    let is_item_word = |token: &Token| {
        token.has("@word") && (!token.has("@function") || token.has("@exclusion-filler"))
    };
    let mut items = Vec::new();
    let mut end_index = start_index;
    let mut index = start_index;
    loop {
        let item: Vec<Token> = tokens[index..]
            .iter()
            .take_while(|token| is_item_word(token))
            .cloned()
            .collect();
        let rest = &tokens[index + item.len()..];
        let is_statement = item.iter().skip(1).any(is_finite_verb) || item.len() > MAX_ITEM_LENGTH;
        if items.is_empty() && is_statement {
            let first_noun = item
                .iter()
                .position(|token| token.has("@noun"))
                .unwrap_or(0);
            // "no adults care" is a plot fact.
            if item
                .get(first_noun + 1)
                .is_some_and(|next| is_finite_verb(next) && !next.word.ends_with("ed"))
            {
                return (Vec::new(), start_index);
            }
            return (vec![item[..=first_noun].to_vec()], index + first_noun + 1);
        }
        let follows_comma = index > start_index && tokens[index - 1].word == ",";
        let list_continues = rest
            .iter()
            .take_while(|token| token.word != ".")
            .any(|token| token.has_any(&["or", "nor"]));
        let is_predicate_next = rest
            .first()
            .is_some_and(|next| next.has_any(&["@auxiliary", "@modal"]));
        if item.is_empty() || (!items.is_empty() && (is_statement || is_predicate_next)) {
            break;
        }
        if follows_comma && !list_continues && (item.len() > 1 || !item[0].has("@plural")) {
            break;
        }
        // "anything that bites" names no word to exclude.
        if rest
            .first()
            .is_some_and(|next| next.has("@relative-pronoun"))
        {
            let clause_length = rest.iter().take_while(|token| !token.is_boundary()).count();
            items.extend(
                item.iter()
                    .any(|token| token.has("@noun"))
                    .then(|| item.clone()),
            );
            return (items, index + item.len() + clause_length);
        }
        end_index = index + item.len();
        items.push(item);
        let separator_count = rest
            .iter()
            .take_while(|token| token.has_any(&[",", "or", "and", "nor"]))
            .count();
        if separator_count == 0 {
            break;
        }
        index = end_index + separator_count;
    }
    (items, end_index)
}

fn is_finite_verb(token: &Token) -> bool {
    token.has("@verb") && !token.has("@noun") && !token.word.ends_with("ing")
}

/// The words of `item` to exclude. In "a friendly monster, no scary monsters" that is "scary".
fn select_words(
    item: &[Token],
    preceding_tokens: &[Token],
    remaining_tokens: &[Token],
) -> Vec<String> {
    if item
        .iter()
        .all(|token| token.has_any(&["them", "those", "any", "it"]))
    {
        let antecedent = preceding_tokens.iter().rfind(|token| token.has("@noun"));
        return antecedent
            .map(|token| token.word.clone())
            .into_iter()
            .collect();
    }
    let content: Vec<&Token> = item
        .iter()
        .filter(|token| !token.has("@exclusion-filler"))
        .collect();
    let words: Vec<&str> = content.iter().map(|token| token.word.as_str()).collect();
    let Some(head_start) =
        (0..words.len()).find(|start| LEXICON.nouns.find(&words[*start..].join(" ")).is_some())
    else {
        return words.iter().map(|word| (*word).to_owned()).collect();
    };
    let head = words[head_start..].join(" ");
    let singular = LEXICON.describe_noun(&head).noun.singular;
    let is_head_requested = remaining_tokens.iter().any(|token| token.has(&singular));
    let is_described_only = head_start > 0 && is_head_requested;
    let modifiers = content[..head_start]
        .iter()
        .filter(|token| is_described_only || token.has_any(&["@animate", "@sensitive"]))
        .map(|token| token.word.clone());
    modifiers
        .chain((!is_described_only).then_some(head))
        .collect()
}
