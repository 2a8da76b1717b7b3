//! Groups tagged words into noun phrases.

use super::{
    apposition::read_apposition,
    tagger::{Tag, Word},
};
use crate::{
    NounClass,
    lexicon::{LEXICON, NounEntry, NounOrigin, VerbForm, VerbReading},
    text::Token,
};

#[derive(Debug, Clone)]
pub enum Chunk {
    Phrase(Box<NounPhrase>),
    Word(Word),
}

impl Chunk {
    pub fn get_word(&self) -> Option<&Word> {
        match self {
            Self::Word(word) => Some(word),
            Self::Phrase(_) => None,
        }
    }

    pub fn get_phrase(&self) -> Option<&NounPhrase> {
        match self {
            Self::Phrase(phrase) => Some(phrase),
            Self::Word(_) => None,
        }
    }

    pub fn get_verb(&self) -> Option<&VerbReading> {
        self.get_word()?.get_verb()
    }

    pub fn is(&self, tag: Tag) -> bool {
        self.get_word().is_some_and(|word| word.tag == tag)
    }

    pub fn has_any(&self, labels: &[&str]) -> bool {
        self.get_word()
            .is_some_and(|word| word.token.has_any(labels))
    }

    /// A modal, or a verb in the third person or the past.
    pub fn is_finite_verb(&self) -> bool {
        let is_finite =
            |verb: &VerbReading| matches!(verb.form, VerbForm::ThirdPerson | VerbForm::Past);
        self.is(Tag::Modal) || self.get_verb().is_some_and(is_finite)
    }
}

#[derive(Debug, Clone, Default)]
pub struct NounPhrase {
    pub determiner: Option<String>,
    /// A possessive pronoun, or the phrase before "'s".
    pub owner: Option<Box<NounPhrase>>,
    /// The number as it was written.
    pub count: Option<String>,
    /// Adjectives and nouns before the head.
    pub modifiers: Vec<Word>,
    pub head: Option<NounEntry>,
    pub name: Option<String>,
    pub pronoun: Option<String>,
    pub is_emoji: bool,
}

impl NounPhrase {
    pub fn from_pronoun(pronoun: &str) -> Self {
        Self {
            pronoun: Some(pronoun.to_owned()),
            ..Self::default()
        }
    }

    pub fn is_plural(&self) -> bool {
        matches!(self.pronoun.as_deref(), Some("they" | "we" | "i" | "you"))
            || self
                .head
                .as_ref()
                .is_some_and(|head| head.noun.is_plural && self.name.is_none())
    }

    pub fn is_animate(&self) -> bool {
        self.head
            .as_ref()
            .is_none_or(|head| self.name.is_some() || head.noun.class.is_animate())
    }

    pub fn list_modifier_nouns(&self) -> impl Iterator<Item = &NounEntry> {
        self.modifiers.iter().filter_map(|word| match &word.tag {
            Tag::Noun(entry) => Some(&**entry),
            _ => None,
        })
    }
}

/// Several bare nouns in a row are a list without its commas: "bedtime bunny moon".
fn separate_noun_lists(words: Vec<Word>) -> Vec<Word> {
    const MIN_LIST_LENGTH: usize = 3;
    let is_item = |word: &Word| {
        matches!(word.tag, Tag::Noun(_))
            && word.token.has("@noun")
            && !word.token.has_any(&["baby", "toy"])
    };
    let comma = Word {
        token: Token::new(","),
        tag: Tag::Conjunction,
    };
    let mut separated_words: Vec<Word> = Vec::new();
    for run in words.chunk_by(|first, second| is_item(first) && is_item(second)) {
        let has_determiner = separated_words
            .last()
            .is_some_and(|word| matches!(word.tag, Tag::Determiner | Tag::Possessive));
        for (index, word) in run.iter().enumerate() {
            if index > 0 && run.len() >= MIN_LIST_LENGTH && !has_determiner {
                separated_words.push(comma.clone());
            }
            separated_words.push(word.clone());
        }
    }
    separated_words
}

pub fn group_phrases(words: Vec<Word>) -> Vec<Chunk> {
    let words = separate_noun_lists(words);
    let mut chunks: Vec<Chunk> = Vec::new();
    let mut index = 0;
    while index < words.len() {
        // In "is worried kids will laugh", the kids are not worried.
        let is_predicative = words[index].tag == Tag::Adjective
            && words[index].token.has("@reporting")
            && chunks
                .last()
                .is_some_and(|previous| previous.has_any(&["@be", "@linking", "@degree"]));
        let Some((phrase, length)) = read_phrase(&words[index..], None).filter(|_| !is_predicative)
        else {
            chunks.push(Chunk::Word(words[index].clone()));
            index += 1;
            continue;
        };
        index += length;
        // In "cousins Milo, Juno and Tam", each name is a cousin.
        let group_head = phrase
            .head
            .clone()
            .filter(|head| head.noun.is_plural && phrase.name.is_some());
        let Some(mut head) = group_head else {
            chunks.push(Chunk::Phrase(Box::new(phrase)));
            continue;
        };
        head.noun.is_plural = false;
        let member = NounPhrase {
            head: Some(head),
            count: None,
            ..phrase
        };
        chunks.push(Chunk::Phrase(Box::new(member.clone())));
        while let [conjunction, name, ..] = &words[index..]
            && (&conjunction.tag, &name.tag) == (&Tag::Conjunction, &Tag::Name)
        {
            let name = Some(name.token.text.clone());
            chunks.push(Chunk::Word(conjunction.clone()));
            chunks.push(Chunk::Phrase(Box::new(NounPhrase {
                name,
                ..member.clone()
            })));
            index += 2;
        }
    }
    chunks
}

/// Reads the noun phrase at the start of `words`. Returns it and its length.
fn read_phrase(words: &[Word], owner: Option<NounPhrase>) -> Option<(NounPhrase, usize)> {
    let (mut phrase, mut length) = match words.first()?.tag {
        Tag::Pronoun if owner.is_none() => (NounPhrase::from_pronoun(&words[0].token.word), 1),
        _ => read_simple_phrase(words)?,
    };
    phrase.owner = phrase.owner.or(owner.map(Box::new));
    length += read_apposition(&words[length..], &mut phrase);
    if words
        .get(length)
        .is_none_or(|word| word.tag != Tag::PossessiveMarker)
    {
        return Some((phrase, length));
    }
    length += 1;
    match read_phrase(&words[length..], Some(phrase.clone())) {
        Some((owned_phrase, owned_length)) => Some((owned_phrase, length + owned_length)),
        None => Some((phrase, length)),
    }
}

pub fn read_simple_phrase(words: &[Word]) -> Option<(NounPhrase, usize)> {
    let mut phrase = NounPhrase::default();
    let mut index = 0;
    while let Some(word) = words.get(index) {
        let text = word.token.word.clone();
        match word.tag {
            Tag::Determiner => {
                phrase.determiner = Some(match phrase.determiner {
                    Some(first) if first == "all" || first == "both" => format!("{first} {text}"),
                    _ => text,
                })
            }
            Tag::Possessive => phrase.owner = Some(Box::new(NounPhrase::from_pronoun(&text))),
            Tag::Number
                if words
                    .get(index + 1)
                    .is_none_or(|next| next.tag != Tag::Number) =>
            {
                phrase.count = Some(text)
            }
            _ => break,
        }
        index += 1;
    }
    let mut run = read_nominal_run(&words[index..], index > 0).to_vec();
    index += run.len();
    if let Some(name) = words.get(index).filter(|word| word.tag == Tag::Name)
        && can_introduce_name(&run, index > run.len())
    {
        phrase.name = Some(name.token.text.clone());
        index += 1;
    }
    while phrase.name.is_none()
        && run
            .last()
            .is_some_and(|word| !matches!(word.tag, Tag::Noun(_)))
    {
        run.pop();
        index -= 1;
    }
    if let Some(Word {
        tag: Tag::Noun(entry),
        token,
    }) = run.last().cloned()
    {
        (phrase.head, phrase.is_emoji) = (Some(*entry), token.is_emoji);
        run.pop();
    }
    run.retain(|word| word.token.word != ",");
    phrase.modifiers = run;
    (phrase.head.is_some() || phrase.name.is_some()).then_some((phrase, index))
}

/// The adjectives and nouns that belong to one head.
fn read_nominal_run(words: &[Word], has_determiner: bool) -> &[Word] {
    let is_noun = |word: &Word| matches!(word.tag, Tag::Noun(_));
    let mut length = 0;
    while let Some(word) = words.get(length) {
        let previous = length.checked_sub(1).map(|index| &words[index]);
        let follows_adjective = previous.is_some_and(|word| word.tag == Tag::Adjective);
        let precedes_adjective = words
            .get(length + 1)
            .is_some_and(|next| next.tag == Tag::Adjective);
        let follows_head = previous.is_some_and(|previous| {
            is_noun(previous) && is_complete_head(&previous.token, &word.token)
        });
        let continues_run = match word.tag {
            Tag::Noun(_) => !follows_head,
            Tag::Adjective => {
                previous.is_none_or(|previous| !is_noun(previous))
                    || word.token.word.ends_with("ing")
            }
            Tag::Conjunction => follows_adjective && precedes_adjective && has_determiner,
            Tag::Adverb => {
                precedes_adjective
                    && previous.is_none_or(|previous| !is_noun(previous))
                    && (has_determiner || length > 0)
            }
            _ => false,
        };
        if !continues_run {
            break;
        }
        length += 1;
    }
    &words[..length]
}

/// A plural, an emoji or a form of address does not modify the next noun: "gives Grandma flowers".
fn is_complete_head(token: &Token, next: &Token) -> bool {
    let is_plural = LEXICON.describe_noun(&token.word).noun.is_plural && !token.has("sports");
    is_plural || token.is_emoji || next.is_emoji || (token.has("@address") && !next.has("@animate"))
}

/// "her dog Biscuit" and "little Mia", but not "gives the cake Mia baked".
fn can_introduce_name(run: &[Word], has_determiner: bool) -> bool {
    match run.last().map(|word| (&word.tag, &word.token)) {
        Some((Tag::Noun(entry), token)) => {
            entry.noun.class.is_animate()
                || (entry.origin == NounOrigin::Unknown && has_determiner)
                || (has_determiner
                    && matches!(entry.noun.class, NounClass::Toy | NounClass::Vehicle))
                || token.has("@companion-toy")
        }
        _ => true,
    }
}
