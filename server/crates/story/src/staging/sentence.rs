//! A page's text as sentences of lower-case words, with the nouns in them.

use crayonberry_prompt::{Noun, find_noun};

use crate::{content::StagingRules, text::list_words};

/// The most words between a determiner and the end of its noun: "a big red fire truck".
const MAX_NOUN_PHRASE_LENGTH: usize = 4;
/// The most words of one noun: "ice cream truck".
const MAX_NOUN_LENGTH: usize = 3;
/// A denial this many words after the start of a discovery cancels it: "there was no".
const MAX_DENIAL_DISTANCE: usize = 2;

pub struct Sentence {
    pub words: Vec<String>,
    /// `words` joined by spaces, for searching.
    text: String,
    pub is_speech: bool,
    /// The number of words before the first phrase that makes the rest unreal or absent.
    real_length: usize,
    /// Whether the sentence says that something is lost or wished for.
    pub has_absence: bool,
    /// Whether it says that something is found.
    pub has_discovery: bool,
}

/// A noun of the lexicon after a determiner.
pub struct Mention {
    pub noun: &'static Noun,
    /// The index of the determiner.
    pub start: usize,
    /// The index after the last word of the noun.
    pub end: usize,
}

/// Separates speech from narration, and splits both at the end of each sentence and before "but".
pub fn parse_sentences(text: &str, rules: &StagingRules) -> Vec<Sentence> {
    (text.split(['"', '“', '”']).enumerate())
        .flat_map(|(index, part)| {
            (part.split(['.', '!', '?', ';']))
                .flat_map(|sentence| sentence.split(", but "))
                .map(move |clause| Sentence::new(clause, index % 2 == 1, rules))
        })
        .filter(|sentence| !sentence.words.is_empty())
        .collect()
}

/// Lists the words in lower case. A hyphenated word is one, so "well-earned" names no well.
pub fn split_words(text: &str) -> Vec<String> {
    list_words(&text.replace('-', ""))
}

impl Sentence {
    fn new(text: &str, is_speech: bool, rules: &StagingRules) -> Self {
        let words = split_words(text);
        let text = words.join(" ");
        let find_first = |phrases: &[String]| {
            (phrases.iter())
                .filter_map(|phrase| find_phrase(&text, phrase))
                .min()
        };
        // "as neatly as toast"
        let simile_start =
            (words.windows(3)).position(|words| words[0] == "as" && words[2] == "as");
        let unreal_start = (find_first(&rules.unreal_phrases).into_iter())
            .chain(simile_start)
            .min();
        let absent_start = find_first(&rules.absent_phrases);
        let has_discovery = find_first(&rules.present_phrases).is_some_and(|start| {
            unreal_start.is_none_or(|unreal_start| start + MAX_DENIAL_DISTANCE < unreal_start)
        });
        let absent_start = absent_start.filter(|_| !has_discovery);
        Self {
            real_length: (unreal_start.into_iter().chain(absent_start).min())
                .unwrap_or(words.len()),
            has_absence: absent_start.is_some(),
            has_discovery,
            is_speech,
            words,
            text,
        }
    }

    /// The index at which `phrase` begins.
    pub fn find(&self, phrase: &str) -> Option<usize> {
        find_phrase(&self.text, phrase)
    }

    /// The index at which the narrator begins one of `phrases`. A phrase may itself be what makes
    /// the rest of the sentence unreal, as "did not like" is.
    pub fn find_narrated(&self, phrases: &[String]) -> Option<usize> {
        (phrases.iter().filter_map(|phrase| self.find(phrase)))
            .filter(|&index| !self.is_speech && index <= self.real_length)
            .min()
    }

    /// The index at which `noun` begins, in the singular or the plural.
    pub fn find_noun(&self, noun: &Noun) -> Option<usize> {
        [&noun.singular, &noun.plural]
            .into_iter()
            .find_map(|term| self.find(&split_words(term).join(" ")))
    }

    /// Whether the narrator says that the word at `index` is so now.
    pub fn is_narrated_at(&self, index: usize) -> bool {
        !self.is_speech && index < self.real_length
    }

    pub fn has_phrase_before(&self, index: usize, phrase: &str) -> bool {
        let start = index.saturating_sub(phrase.split(' ').count());
        self.words[start..index].iter().eq(phrase.split(' '))
    }

    pub fn get_word_before(&self, index: usize) -> Option<&String> {
        self.words.get(index.checked_sub(1)?)
    }

    /// Lists the narrated nouns. Of "the garden gate", that is the gate.
    pub fn list_mentions(&self, rules: &StagingRules) -> Vec<Mention> {
        (0..self.words.len())
            .filter(|&start| {
                self.is_narrated_at(start) && rules.determiners.contains(&self.words[start])
            })
            .filter_map(|start| {
                let (noun, end) = self.find_head_noun(start + 1, rules)?;
                Some(Mention { noun, start, end })
            })
            .collect()
    }

    /// Returns the last noun of the phrase at `start`, and the index after it.
    fn find_head_noun(&self, start: usize, rules: &StagingRules) -> Option<(&'static Noun, usize)> {
        let words = &self.words[start..];
        let length = (words.iter().take(MAX_NOUN_PHRASE_LENGTH))
            .take_while(|word| {
                !rules.determiners.contains(*word) && !rules.phrase_ends.contains(*word)
            })
            .count();
        let find_ending_at = |end: usize| {
            (end.saturating_sub(MAX_NOUN_LENGTH)..end)
                .find_map(|start| find_noun(&words[start..end].join(" ")))
                .map(|noun| (noun, start + end))
        };
        (1..=length)
            .map(find_ending_at)
            .skip_while(Option::is_none)
            .map_while(|noun| noun)
            .last()
    }
}

/// The index of the word of `text` at which `phrase` begins, as whole words.
fn find_phrase(text: &str, phrase: &str) -> Option<usize> {
    // Most phrases are absent, which `contains` finds out several times faster than a searcher.
    if !text.contains(phrase) {
        return None;
    }
    let (start, _) = text.match_indices(phrase).find(|&(start, _)| {
        let rest = &text[start + phrase.len()..];
        (start == 0 || text[..start].ends_with(' ')) && (rest.is_empty() || rest.starts_with(' '))
    })?;
    Some(text[..start].matches(' ').count())
}
