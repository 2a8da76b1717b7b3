//! The template language of story text, which `docs/stories.md` describes.

use std::{iter::Peekable, str::Chars};

use crayonberry_types::DetailLevel;
use serde::Deserialize;

#[derive(Debug, Clone, Default, Deserialize)]
#[serde(try_from = "String")]
pub struct Template {
    pub nodes: Vec<Node>,
}

#[derive(Debug, Clone)]
pub enum Node {
    Text(String),
    /// `{slot}` or `{slot.form}`.
    Slot {
        name: String,
        form: Option<String>,
        letter_case: LetterCase,
    },
    /// `{slot:singular/plural}`.
    Agreement {
        name: String,
        singular: String,
        plural: String,
    },
    /// `[one|another]`.
    Choice(Vec<Template>),
    /// `[?slot when bound|when unbound]`.
    Condition {
        name: String,
        when_bound: Template,
        when_unbound: Template,
    },
}

/// The case of a slot's value, which follows the case of its name: `{pal}`, `{Pal}`, `{PAL}`.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum LetterCase {
    Unchanged,
    Capitalized,
    Upper,
}

impl Template {
    pub fn starts_with_slot(&self, slot: &str) -> bool {
        matches!(self.nodes.first(), Some(Node::Slot { name, .. }) if name == slot)
    }

    pub fn has_slot(&self, slot: &str) -> bool {
        self.has_mention(&|name, _| name == slot)
    }

    pub fn has_form(&self, expected_form: &str) -> bool {
        self.has_mention(&|_, form| form == Some(expected_form))
    }

    /// Tells whether `accepts` holds for the name and the form of any slot.
    fn has_mention(&self, accepts: &impl Fn(&str, Option<&str>) -> bool) -> bool {
        self.nodes.iter().any(|node| match node {
            Node::Slot { name, form, .. } => accepts(name, form.as_deref()),
            Node::Choice(branches) => branches.iter().any(|branch| branch.has_mention(accepts)),
            Node::Condition {
                when_bound,
                when_unbound,
                ..
            } => when_bound.has_mention(accepts) || when_unbound.has_mention(accepts),
            Node::Text(_) | Node::Agreement { .. } => false,
        })
    }
}

impl TryFrom<String> for Template {
    type Error = String;

    fn try_from(source: String) -> Result<Self, String> {
        let mut characters = source.chars().peekable();
        let template = parse_sequence(&mut characters)?;
        match characters.next() {
            None => Ok(template),
            Some(character) => Err(format!("unexpected `{character}` in template: {source}")),
        }
    }
}

/// The simple, medium and detailed versions of a text. In a layered source, words in `(...)` are
/// left out of the first, words in `<...>` out of the first two, and words in `~...~` out of the last.
#[derive(Debug, Clone, Deserialize)]
#[serde(try_from = "String")]
pub struct LeveledText(pub [Template; 3]);

impl LeveledText {
    pub fn get(&self, level: DetailLevel) -> &Template {
        let [simple, medium, detailed] = &self.0;
        match level {
            DetailLevel::Simple => simple,
            DetailLevel::Medium => medium,
            DetailLevel::Detailed => detailed,
        }
    }
}

impl TryFrom<String> for LeveledText {
    type Error = String;

    fn try_from(source: String) -> Result<Self, String> {
        parse_layers(&source).map(Self)
    }
}

/// Returns the medium version of a layered source with one sentence more: the first of a `<...>`
/// that is all narration.
pub fn parse_fuller_text(source: &str) -> Option<Template> {
    let find_sentence = |(start, _): (usize, &str)| {
        let span = source[start + 1..].split('>').next()?;
        let sentence = span.split_inclusive(". ").next()?.trim_end();
        let is_whole = source[..start].ends_with(['.', '!', '?', '"'])
            && source[..start].matches('"').count().is_multiple_of(2)
            && sentence.ends_with('.');
        (is_whole && !span.contains(['"', '['])).then_some((start, sentence))
    };
    let (start, sentence) = source.match_indices("< ").find_map(find_sentence)?;
    let rest = &source[start + 1 + sentence.len()..];
    let [_, medium, _] = parse_layers(&format!("{}({sentence})<{rest}", &source[..start])).ok()?;
    Some(medium)
}

fn parse_layers(source: &str) -> Result<[Template; 3], String> {
    let mut texts = [String::new(), String::new(), String::new()];
    // For each open delimiter: the one that closes it, and the first level that has its words.
    let mut layers: Vec<(char, usize)> = Vec::new();
    let mut level_count = texts.len();
    for character in source.chars() {
        let first_level = layers.last().map_or(0, |(_, level)| *level);
        match character {
            '(' => layers.push((')', first_level.max(1))),
            '<' => layers.push(('>', 2)),
            ')' | '>' if layers.pop_if(|(closer, _)| *closer == character).is_some() => {}
            ')' | '>' => return Err(format!("unexpected `{character}` in text: {source}")),
            '~' if level_count < texts.len() => level_count += 1,
            '~' => level_count -= 1,
            _ => (texts[first_level..level_count].iter_mut()).for_each(|text| text.push(character)),
        }
    }
    if let Some((closer, _)) = layers.last() {
        return Err(format!("missing `{closer}` in text: {source}"));
    }
    if level_count < texts.len() {
        return Err(format!("missing `~` in text: {source}"));
    }
    let [simple, medium, detailed] = texts.map(|text| Template::try_from(text.trim().to_owned()));
    Ok([simple?, medium?, detailed?])
}

fn parse_sequence(characters: &mut Peekable<Chars>) -> Result<Template, String> {
    let mut nodes = Vec::new();
    while let Some(character) = characters.next_if(|next| !"|]}".contains(*next)) {
        match (character, nodes.last_mut()) {
            ('{', _) => nodes.push(parse_slot(&read_until(characters, '}')?)?),
            ('[', _) => nodes.push(parse_brackets(characters)?),
            ('.', Some(Node::Slot { name, .. }))
                if characters.peek().is_some_and(|next| next.is_alphabetic()) =>
            {
                return Err(format!(
                    "the form of slot `{name}` must be inside its braces"
                ));
            }
            (_, Some(Node::Text(text))) => text.push(character),
            _ => nodes.push(Node::Text(character.to_string())),
        }
    }
    Ok(Template { nodes })
}

fn read_until(characters: &mut Peekable<Chars>, delimiter: char) -> Result<String, String> {
    let mut text = String::new();
    for character in characters {
        if character == delimiter {
            return Ok(text);
        }
        text.push(character);
    }
    Err(format!("missing `{delimiter}` after `{text}`"))
}

fn parse_slot(source: &str) -> Result<Node, String> {
    if let Some((name, forms)) = source.split_once(':') {
        let (singular, plural) = forms
            .split_once('/')
            .ok_or_else(|| format!("agreement `{source}` must be `slot:singular/plural`"))?;
        return Ok(Node::Agreement {
            name: name.to_owned(),
            singular: singular.to_owned(),
            plural: plural.to_owned(),
        });
    }
    let (name, form) = match source.split_once('.') {
        Some((name, form)) => (name, Some(form.to_owned())),
        None => (source, None),
    };
    let letter_case = if !name.contains(char::is_lowercase) {
        LetterCase::Upper
    } else if name.starts_with(char::is_uppercase) {
        LetterCase::Capitalized
    } else {
        LetterCase::Unchanged
    };
    Ok(Node::Slot {
        name: name.to_lowercase(),
        form,
        letter_case,
    })
}

fn parse_brackets(characters: &mut Peekable<Chars>) -> Result<Node, String> {
    let condition_name = match characters.next_if_eq(&'?') {
        Some(_) => Some(read_until(characters, ' ')?),
        None => None,
    };
    let mut branches = vec![parse_sequence(characters)?];
    while characters.next_if_eq(&'|').is_some() {
        branches.push(parse_sequence(characters)?);
    }
    if characters.next() != Some(']') {
        return Err("missing `]` in template".to_owned());
    }
    let Some(name) = condition_name else {
        return Ok(Node::Choice(branches));
    };
    if branches.len() > 2 {
        return Err(format!("condition `{name}` has more than two branches"));
    }
    let mut branches = branches.into_iter();
    Ok(Node::Condition {
        name,
        when_bound: branches.next().unwrap_or_default(),
        when_unbound: branches.next().unwrap_or_default(),
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn each_level_adds_a_layer_of_the_text() {
        let templates = parse_layers("Mia ran( home< for tea>).").unwrap();
        let texts = templates.map(|template| match &template.nodes[..] {
            [Node::Text(text)] => text.clone(),
            nodes => panic!("expected one text node, found {nodes:?}"),
        });
        assert_eq!(
            texts,
            ["Mia ran.", "Mia ran home.", "Mia ran home for tea."]
        );
    }

    #[test]
    fn text_between_tildes_is_left_out_of_the_detailed_level() {
        let [_, medium, detailed] = parse_layers("Mia ran.~ Zoom!~").unwrap();
        assert!(matches!(&medium.nodes[..], [Node::Text(text)] if text == "Mia ran. Zoom!"));
        assert!(matches!(&detailed.nodes[..], [Node::Text(text)] if text == "Mia ran."));
    }

    #[test]
    fn fuller_text_has_the_first_sentence_of_the_detailed_layer() {
        let template =
            parse_fuller_text("Mia ran.( Fast.< It was far. It was hot.> Stop.)").unwrap();
        assert!(
            matches!(&template.nodes[..], [Node::Text(text)] if text == "Mia ran. Fast. It was far. Stop.")
        );
    }

    #[test]
    fn form_outside_its_braces_is_rejected() {
        assert!(Template::try_from("{Goal}.NAME".to_owned()).is_err());
    }

    #[test]
    fn unbalanced_delimiters_are_rejected() {
        for source in ["{lead", "[one|two", "one] two", "lead}"] {
            assert!(Template::try_from(source.to_owned()).is_err(), "{source}");
        }
    }
}
