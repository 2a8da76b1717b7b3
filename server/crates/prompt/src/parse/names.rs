//! Turns personal names into name tokens.

use crate::{
    lexicon::{LEXICON, VerbForm},
    text::{Token, capitalize_word, join_tokens, spelling},
};

const MAX_NAME_LENGTH: usize = 3;

/// "Grandpa Olaf" and "our cat Simba" are no trademarks.
pub fn mark_introduced_names(tokens: &mut [Token]) {
    for index in 1..tokens.len() {
        let (previous, token) = (&tokens[index - 1], &tokens[index]);
        let is_introduced =
            previous.has_any(&["@relative", "@naming", "@offspring", "@abbreviation"])
                || (previous.has("@animal") && !previous.has("@plural"));
        let has_age = match &tokens[index + 1..] {
            [mark, age, ..] => mark.has_any(&["(", "is"]) && age.has("@number"),
            _ => false,
        };
        if (is_introduced || has_age)
            && token.has_any(&["@franchise", "elsa"])
            && !token.has("@brand")
        {
            tokens[index] = Token::new_name(&format_name_word(token));
        }
    }
}

/// Marks every name outside the profile, from capitals, titles and position.
pub fn mark_names(tokens: Vec<Token>) -> Vec<Token> {
    let content_words: Vec<&Token> = tokens
        .iter()
        .filter(|token| {
            token.has_any(&["@noun", "@verb", "@adjective"]) && !token.has("@given-name")
        })
        .collect();
    let capitalized_count = content_words
        .iter()
        .filter(|token| token.is_capitalized())
        .count();
    let is_title_case = capitalized_count >= 2
        && capitalized_count == content_words.len()
        && content_words
            .iter()
            .any(|token| token.has("@verb") && !token.has("@noun"));

    let mut marked_tokens: Vec<Token> = Vec::new();
    let mut index = 0;
    while index < tokens.len() {
        if is_repeated_title(&tokens, index) {
            index += 1;
            continue;
        }
        if let Some(words) = find_possessive_holiday(&tokens[index..]) {
            marked_tokens.extend_from_slice(words);
            index += words.len();
            continue;
        }
        let follows_motion =
            matches!(&marked_tokens[..], [.., verb, to] if verb.has("@motion") && to.has("to"));
        let context = NameContext {
            previous: marked_tokens.last(),
            tokens: &tokens[index..],
            is_title_case,
            follows_motion,
        };
        match context.measure_name() {
            Some(length) if !(length == 1 && tokens[index].has("@name")) => {
                let words: Vec<String> = tokens[index..index + length]
                    .iter()
                    .map(format_name_word)
                    .collect();
                marked_tokens.push(Token::new_name(&words.join(" ")));
                index += length;
            }
            _ => {
                marked_tokens.push(tokens[index].clone());
                index += 1;
            }
        }
    }
    marked_tokens.retain(|token| token.word != "\"");
    marked_tokens
}

/// "granpa joe" has become "grandpa" and the saved "Grandpa Joe".
fn is_repeated_title(tokens: &[Token], index: usize) -> bool {
    let [title, name, ..] = &tokens[index..] else {
        return false;
    };
    let own_title = name.word.split_once(' ').map(|(first_word, _)| first_word);
    title.has_any(&["@address", "@title"])
        && !title.has("@person")
        && name.has("@name")
        && own_title.is_some_and(|word| LEXICON.is_in_set("@title", word))
        && !tokens[..index]
            .last()
            .is_some_and(|previous| previous.has("@possessive"))
}

/// The tokens of "Father's Day", if `tokens` starts with such a noun.
fn find_possessive_holiday(tokens: &[Token]) -> Option<&[Token]> {
    let words = tokens.get(..3).filter(|words| words[1].word == "'s")?;
    let entry = LEXICON.nouns.find(&join_tokens(words))?;
    entry.noun.is_proper.then_some(words)
}

fn format_name_word(token: &Token) -> String {
    if token.is_capitalized() || token.word.contains(|c: char| c.is_ascii_digit()) {
        return token.text.clone();
    }
    let parts: Vec<String> = token.word.split('-').map(capitalize_word).collect();
    parts.join("-")
}

struct NameContext<'a> {
    previous: Option<&'a Token>,
    /// The candidate and everything after it.
    tokens: &'a [Token],
    /// Every word is capitalized, so a capital says nothing.
    is_title_case: bool,
    /// After "moves to" or "trip to".
    follows_motion: bool,
}

impl NameContext<'_> {
    /// The number of tokens of the name that starts here.
    fn measure_name(&self) -> Option<usize> {
        let token = &self.tokens[0];
        if !token.has("@word") || token.has("@number") || token.has("@emoji") {
            return None;
        }
        // In "Princess Mia", the title is a role of someone who is known already.
        if token.has("@person") && self.precedes(&["@name"]) {
            return None;
        }
        let is_titled = token.has("@title")
            && !self
                .tokens
                .get(1)
                .is_some_and(|next| next.text.contains(' '))
            && !self.follows(&["@article"])
            && self
                .tokens
                .get(1)
                .is_some_and(|next| self.can_follow_title(token, next));
        let first_length = if is_titled { 2 } else { 1 };
        if !is_titled && (self.continues_lexicon_phrase() || !self.is_name()) {
            return None;
        }
        let surname_count = self.tokens[first_length..]
            .iter()
            .take(MAX_NAME_LENGTH - first_length)
            .take_while(|next| {
                self.has_capital(next) && !next.has_any(&["@function", "@name", "@address"])
            })
            .take_while(|next| {
                !next.has("@given-name")
                    || !token.has("@name")
                    || LEXICON.is_in_set("@address", &token.word)
            })
            .count();
        Some(first_length + surname_count)
    }

    fn has_capital(&self, token: &Token) -> bool {
        token.is_capitalized() && !self.is_title_case
    }

    fn follows(&self, labels: &[&str]) -> bool {
        self.previous
            .is_some_and(|previous| previous.has_any(labels))
    }

    fn can_follow_title(&self, title: &Token, next: &Token) -> bool {
        let is_name_like = next.has_any(&["@unknown", "@given-name"])
            || self.has_capital(next)
            || (next.has("@name") && title.has("@relative"));
        next.has("@word")
            && (!next.has("@function")
                || (next.has("@indefinite-pronoun") && self.has_capital(next)))
            && (is_name_like || title.has("@abbreviation"))
    }

    fn is_name(&self) -> bool {
        let token = &self.tokens[0];
        if token.has("@name") {
            return true;
        }
        if self.follows(&["@naming"]) && !token.has_any(&["@function", "@address"]) {
            return true;
        }
        if self.starts_lexicon_phrase() || token.has_any(&["@address", "@calendar"]) {
            return false;
        }
        let is_sentence_start = self.previous.is_none_or(|previous| previous.word == ".");
        let is_described = self.follows(&["@article", "@possessive", "@adjective", "@number"]);
        if token.has("@function") {
            return token.has("@given-name")
                && self.has_capital(token)
                && self.precedes_predicate();
        }
        if is_described {
            // "little Mia" and "my Leo", but not "a Dragon" or "a snorgle".
            let is_name_word =
                token.has_any(&["@given-name", "@unknown"]) && self.has_capital(token);
            return is_name_word && !self.follows(&["@article", "@number"]);
        }
        if self.has_capital(token) && !is_sentence_start {
            return self.is_capitalized_name();
        }
        if token.has("@given-name") {
            let is_ordinary_word = token.has_any(&["@noun", "@verb", "@adjective"]);
            let is_compound_head = self.follows(&["@place", "@building"]) && token.has("@noun");
            return !is_ordinary_word
                || (self.precedes_predicate() && !is_compound_head)
                || self.follows(&["with", "and", "@relative"]);
        }
        if token.has("@unknown") {
            return self.is_unknown_word_a_name();
        }
        let precedes_companion =
            self.tokens.get(1).is_some_and(|next| next.has("@emoji")) && !token.has("@noun");
        // "Bear and Fox go fishing".
        let is_paired = self.precedes(&["and"])
            && self
                .tokens
                .get(2)
                .is_some_and(|other| other.has("@noun") && self.has_capital(other));
        self.has_capital(token)
            && (self.precedes_predicate() || precedes_companion)
            && (self.is_bare_count_noun() || (is_paired && !token.has_any(&["@plural", "@person"])))
    }

    /// A proper noun of the lexicon, or a noun of several words: "Mars", "Tooth Fairy".
    fn starts_lexicon_phrase(&self) -> bool {
        let is_proper = |entry: &crate::lexicon::NounEntry| {
            entry.noun.is_unique || entry.noun.singular.starts_with(char::is_uppercase)
        };
        let token = &self.tokens[0];
        let is_acting_name = token.has("@given-name") && !self.follows(&["in", "to", "at", "the"]);
        let pair = self
            .tokens
            .get(1)
            .map(|next| format!("{} {}", token.word, next.word));
        (LEXICON.nouns.find(&token.word).is_some_and(is_proper) && !is_acting_name)
            || pair
                .and_then(|pair| LEXICON.nouns.find(&pair))
                .is_some_and(|entry| entry.noun.singular.contains(' '))
    }

    /// "Pole" in "North Pole", but not "Biscuit" in "her dog Biscuit".
    fn continues_lexicon_phrase(&self) -> bool {
        let is_species = |previous: &Token| {
            previous.has("@animal")
                && !previous.is_capitalized()
                && self.has_capital(&self.tokens[0])
        };
        let previous =
            (self.previous).filter(|previous| !previous.has("@name") && !is_species(previous));
        let pair = previous.map(|previous| format!("{} {}", previous.word, self.tokens[0].word));
        pair.and_then(|pair| LEXICON.nouns.find(&pair))
            .is_some_and(|entry| entry.noun.singular.contains(' '))
    }

    /// A capitalized word inside a sentence is a name, unless it is a stressed noun or a place.
    fn is_capitalized_name(&self) -> bool {
        let token = &self.tokens[0];
        let is_introduced = self.follows(&["@animate", "@companion-toy", "\""])
            || (self.follows(&["and"])
                && self.precedes(&["@verb", "@auxiliary"])
                && !token.has("@plural"));
        let is_place = (self.follows(&["in", "at", "planet"]) || self.follows_motion)
            && !token.has("@given-name")
            && !self.precedes(&["'s"]);
        let is_stressed_noun =
            token.has_any(&["@plural", "@place", "@building", "@occasion", "@pastime"])
                && !token.has("@given-name");
        let is_nationality = LEXICON.get_parts_of_speech(&token.word).is_adjective
            && self.precedes(&["@noun"])
            && !self.precedes(&["@verb"]);
        is_introduced
            || !(is_place || is_stressed_noun || is_nationality || token.has("@nationality"))
    }

    fn is_unknown_word_a_name(&self) -> bool {
        let token = &self.tokens[0];
        let is_introduced = self.follows(&[
            "with",
            "and",
            "@animate",
            "@companion-toy",
            "meet",
            "help",
            "for",
        ]);
        let is_plural = token.word.ends_with('s') && !self.has_capital(token);
        let is_classified =
            LEXICON.describe_noun(&token.word).noun.class.is_animate() && !self.has_capital(token);
        // "a draught excluder" is one noun phrase.
        let ends_compound = !is_introduced
            && !self.has_capital(token)
            && self.previous.is_some_and(|previous| {
                !previous.has_any(&["@function", "@verb"])
                    && LEXICON.get_parts_of_speech(&previous.word).is_noun
            });
        spelling::is_pronounceable(&token.word)
            && !ends_compound
            && !is_classified
            && (self.precedes_predicate()
                || (self.previous.is_none() && self.precedes(&["."]) && self.tokens.len() > 2)
                || self.has_capital(token)
                || (is_introduced && !is_plural))
    }

    /// "River" in "River opens a hotel": a count noun cannot be a subject without an article.
    fn is_bare_count_noun(&self) -> bool {
        let token = &self.tokens[0];
        let noun = LEXICON.describe_noun(&token.word).noun;
        let is_coordinated_with_noun = self.precedes(&["and"])
            && self.tokens.get(2).is_some_and(|other| {
                !other.is_capitalized() && !other.has_any(&["@possessive", "@address"])
            });
        !noun.is_plural
            && !noun.is_mass
            && !token.has("@animate")
            && !is_coordinated_with_noun
            && !token.has_any(&[
                "@verb",
                "@generic-noun",
                "@abstract",
                "@vehicle",
                "@occasion",
                "@building",
                "@companion-toy",
            ])
            && !token.word.ends_with("ing")
    }

    fn precedes(&self, labels: &[&str]) -> bool {
        self.tokens.get(1).is_some_and(|next| next.has_any(labels))
    }

    fn precedes_predicate(&self) -> bool {
        let is_finite_verb = |next: &Token| {
            let form = LEXICON.find_verb(&next.word).map(|reading| reading.form);
            next.has("@verb") && matches!(form, Some(VerbForm::ThirdPerson | VerbForm::Past))
        };
        self.precedes(&["and", "'s", "@auxiliary", "@modal"])
            || self.tokens.get(1).is_some_and(is_finite_verb)
    }
}
