//! The parts of speech that each token can have, and what each costs the grammar.

use crayonberry_types::StoryInput;
use strum::EnumString;

use super::{Tag, Word, compounds::is_compound_adjective};
use crate::{
    NounClass,
    lexicon::{LEXICON, NounEntry, NounOrigin, PartsOfSpeech, VerbForm, VerbReading},
    text::{Token, capitalize_word},
};

// Costs of a reading, on the scale of the rules of `data/grammar.toml`.
const USUAL: u32 = 0;
const LIKELY: u32 = 1;
const POSSIBLE: u32 = 2;
const UNLIKELY: u32 = 3;
const RARE: u32 = 6;
const IMPLAUSIBLE: u32 = 12;

/// The terminal symbols of the grammar.
#[derive(Debug, Clone, Copy, PartialEq, EnumString)]
pub enum Category {
    Determiner,
    Possessive,
    Pronoun,
    Number,
    Adjective,
    Adverb,
    Name,
    Modal,
    Preposition,
    #[strum(serialize = "Noun.singular")]
    SingularNoun,
    #[strum(serialize = "Noun.plural")]
    PluralNoun,
    /// A singular noun without a determiner.
    #[strum(serialize = "Noun.bare")]
    BareNoun,
    /// A noun before another noun.
    #[strum(serialize = "Noun.modifier")]
    ModifierNoun,
    #[strum(serialize = "Verb.singular")]
    SingularVerb,
    #[strum(serialize = "Verb.plural")]
    PluralVerb,
    #[strum(serialize = "Verb.base")]
    BaseVerb,
    #[strum(serialize = "Verb.past")]
    PastVerb,
    #[strum(serialize = "Verb.participle")]
    Participle,
    #[strum(serialize = "Verb.gerund")]
    Gerund,
}

pub struct Reading {
    pub category: Category,
    pub cost: u32,
    pub word: Word,
}

pub fn list_sentence_readings(tokens: &[Token], input: &StoryInput) -> Vec<Vec<Reading>> {
    let first_article_index =
        (tokens.iter()).position(|token| token.has_any(&["@article", "@possessive"]));
    let list_readings = |(index, token): (usize, &Token)| {
        let mut lister = ReadingLister {
            token,
            previous: index.checked_sub(1).map(|index| &tokens[index]),
            next: tokens.get(index + 1),
            has_articles: first_article_index.is_some_and(|first_index| first_index < index),
            parts: LEXICON.get_parts_of_speech(&token.word),
            readings: Vec::new(),
        };
        lister.add_all_readings(input);
        lister.readings
    };
    tokens.iter().enumerate().map(list_readings).collect()
}

struct ReadingLister<'a> {
    token: &'a Token,
    previous: Option<&'a Token>,
    next: Option<&'a Token>,
    /// The sentence has had an article, so its writer does not leave them out.
    has_articles: bool,
    parts: PartsOfSpeech,
    readings: Vec<Reading>,
}

impl ReadingLister<'_> {
    fn add_all_readings(&mut self, input: &StoryInput) {
        let token = self.token;
        if token.has("@name") {
            self.add_reading(Category::Name, USUAL, Tag::Name);
        } else if token.word == "'s" {
            self.readings.push(Reading {
                category: Category::SingularVerb,
                // "Mia's going" has a verb, and "Mia's first steps" an owner.
                cost: UNLIKELY
                    + u32::from(
                        self.next
                            .is_some_and(|next| next.has_any(&["first", "@noun"])),
                    ),
                word: Word::new_implied("is"),
            });
        } else if token.has("@function") || token.has("@number") {
            self.add_function_readings(input);
        } else if token.has("@calendar") && !token.has("@verb") {
            self.add_reading(Category::Adjective, LIKELY, Tag::Adjective);
        } else if token.has("@emoji") {
            self.add_noun_readings(USUAL, input);
        } else if token.has("@word") {
            if let Some(cost) = self.get_noun_cost() {
                self.add_noun_readings(cost, input);
            }
            if let Some(cost) = self.get_adjective_cost() {
                self.add_reading(Category::Adjective, cost, Tag::Adjective);
            }
            if self.parts.is_adverb && !token.has("@noun") {
                let cost = u32::from(!token.has("@manner-adverb"));
                self.add_reading(Category::Adverb, cost, Tag::Adverb);
            }
            self.add_verb_readings();
        }
    }

    fn add_reading(&mut self, category: Category, cost: u32, tag: Tag) {
        let token = self.token.clone();
        self.readings.push(Reading {
            category,
            cost,
            word: Word { token, tag },
        });
    }

    fn add_function_readings(&mut self, input: &StoryInput) {
        let pronoun_sets = [
            "@pronoun",
            "@object-pronoun",
            "@indefinite-pronoun",
            "@quantifier",
        ];
        let function_classes: [(&[&str], _, _); 7] = [
            (&["@determiner"], Category::Determiner, Tag::Determiner),
            (&["@possessive"], Category::Possessive, Tag::Possessive),
            (&pronoun_sets, Category::Pronoun, Tag::Pronoun),
            (&["@number"], Category::Number, Tag::Number),
            (&["@modal"], Category::Modal, Tag::Modal),
            (&["@preposition"], Category::Preposition, Tag::Preposition),
            (&["@adverb", "@particle"], Category::Adverb, Tag::Adverb),
        ];
        for (sets, category, tag) in function_classes {
            if self.token.has_any(sets) {
                self.add_reading(category, USUAL, tag);
            }
        }
        if self.token.has_any(&["@verb", "@auxiliary"]) {
            self.add_verb_readings();
        }
        if self.token.has("@function-adjective") {
            self.add_reading(Category::Adjective, LIKELY, Tag::Adjective);
        }
        if self.token.has("@function-noun") {
            self.add_noun_readings(UNLIKELY, input);
        }
    }

    fn get_noun_cost(&self) -> Option<u32> {
        let token = self.token;
        let is_gerund = self.has_verb_form(&[VerbForm::Gerund]);
        let follows_conjunction = self
            .previous
            .is_some_and(|previous| previous.has_any(&["and", "but", ",", "then"]));
        let has_no_part_of_speech = self.parts == PartsOfSpeech::default();
        Some(match token.has("@verb") {
            true if token.has_any(&["@abstract", "@generic-noun"]) => POSSIBLE,
            _ if token.has("@unknown") && self.next.is_some_and(|next| next.has("@noun")) => LIKELY,
            _ if token.has_any(&["@noun", "@unknown"]) => USUAL,
            _ if token.has("@nominal-adjective") => LIKELY,
            _ if is_comparative(&token.word) => return None,
            _ if token.has("@adjective") => self.parts.is_noun.then_some(RARE)?,
            _ if is_gerund => UNLIKELY,
            _ if has_no_part_of_speech => POSSIBLE,
            _ if !self.parts.is_noun => return None,
            true if token.has("@nominal-verb") => POSSIBLE,
            true if token.word.ends_with('s') && follows_conjunction => RARE + POSSIBLE,
            true => UNLIKELY + LIKELY,
            false if self.parts.is_adjective => POSSIBLE,
            false => LIKELY,
        })
    }

    fn add_noun_readings(&mut self, cost: u32, input: &StoryInput) {
        let token = self.token;
        let entry = describe_noun_in_context(token, self.previous, input);
        let noun = &entry.noun;
        let needs_no_determiner =
            noun.is_mass || noun.is_proper || token.has_any(&["@bare-noun", "@address", "@emoji"]);
        let bare_cost = match entry.origin {
            _ if needs_no_determiner => USUAL,
            NounOrigin::Curated if !noun.class.is_animate() && self.has_articles => {
                UNLIKELY + POSSIBLE
            }
            NounOrigin::Curated if !noun.class.is_animate() => UNLIKELY,
            _ => POSSIBLE,
        };
        let modifier_cost = match noun.class {
            _ if token.has("@emoji")
                && self
                    .next
                    .is_some_and(|next| next.has("@place") && !next.has("@emoji")) =>
            {
                LIKELY
            }
            _ if noun.is_plural || token.has_any(&["@address", "@emoji"]) => RARE,
            _ if token.has("@attributive-noun") => USUAL,
            class if class.is_animate() => POSSIBLE,
            _ => LIKELY,
        };
        let precedes_place_name = self
            .next
            .is_some_and(|next| next.is_capitalized() && next.has("@place"))
            && !token.has("@place");
        let is_invariant = noun.singular == noun.plural;
        let categories = [
            (Category::SingularNoun, USUAL, !noun.is_plural),
            (Category::BareNoun, bare_cost, !noun.is_plural),
            (Category::ModifierNoun, modifier_cost, !precedes_place_name),
            (Category::PluralNoun, USUAL, noun.is_plural),
            (Category::PluralNoun, LIKELY, is_invariant),
        ];
        for (category, category_cost, _) in categories.into_iter().filter(|row| row.2) {
            let mut entry = entry.clone();
            entry.noun.is_plural |= category == Category::PluralNoun;
            self.add_reading(category, cost + category_cost, Tag::Noun(Box::new(entry)));
        }
    }

    fn get_adjective_cost(&self) -> Option<u32> {
        let token = self.token;
        let participle_forms = [VerbForm::Gerund, VerbForm::Past, VerbForm::PastParticiple];
        let is_invented_adjective = token.has("@unknown")
            && ["y", "ish", "ier", "iest"]
                .iter()
                .any(|ending| token.word.ends_with(ending));
        if token.has_any(&["@adjective", "@nationality"])
            || is_compound_adjective(token)
            || (is_comparative(&token.word) && !token.has("@noun"))
        {
            Some(USUAL)
        } else if token.has("@noun") {
            None
        } else if self.has_verb_form(&participle_forms) {
            Some(match token.has("@intransitive") {
                true => LIKELY,
                false => POSSIBLE,
            })
        } else if self.parts.is_adjective && token.has("@verb") {
            Some(POSSIBLE)
        } else {
            (self.parts.is_adjective || is_invented_adjective || token.word.contains('-'))
                .then_some(LIKELY)
        }
    }

    fn has_verb_form(&self, forms: &[VerbForm]) -> bool {
        LEXICON
            .find_verb(&self.token.word)
            .is_some_and(|verb| forms.contains(&verb.form))
    }

    fn add_verb_readings(&mut self) {
        let token = self.token;
        let precedes_event = self
            .next
            .is_some_and(|next| next.has("@event-noun") && !next.has("@plural"));
        let is_other_part = token.has_any(&["@noun", "@generic-noun", "@adjective", "@verb"]);
        let has_complement = self.next.is_some_and(|next| {
            next.has_any(&[
                "@determiner",
                "@possessive",
                "@object-pronoun",
                "@name",
                "@preposition",
            ])
        }) || self
            .previous
            .is_some_and(|previous| previous.has_any(&["to", "@modal", "not", "who", "@pronoun"]));
        for verb in LEXICON.list_verb_readings(&token.word) {
            let is_present = matches!(verb.form, VerbForm::Base | VerbForm::ThirdPerson);
            let cost = match LEXICON.is_in_set("@verb", &verb.base) {
                _ if verb.form == VerbForm::Gerund && precedes_event => RARE,
                true if token.has("@adjective") => LIKELY,
                true if token.has("@noun") && verb.form == VerbForm::Gerund => LIKELY,
                true => USUAL,
                false if is_other_part && is_present && !has_complement => IMPLAUSIBLE,
                false if is_other_part => RARE,
                false if is_present && self.parts.is_noun => POSSIBLE,
                false => LIKELY,
            };
            for (category, form) in list_verb_categories(&verb, &token.word) {
                let base = verb.base.clone();
                self.add_reading(category, cost, Tag::Verb(VerbReading { base, form }));
            }
        }
    }
}

/// "longer", "larger", "hotter", "sillier", "longest".
fn is_comparative(word: &str) -> bool {
    let Some(start) = word.strip_suffix("er").or(word.strip_suffix("est")) else {
        return false;
    };
    let mut letters = start.chars();
    let shortened = match letters.next_back() {
        Some('i') => format!("{}y", letters.as_str()),
        Some(last) if letters.as_str().ends_with(last) => letters.as_str().to_owned(),
        _ => format!("{start}e"),
    };
    [start, &shortened]
        .iter()
        .any(|stem| LEXICON.is_in_set("@adjective", stem))
}

/// The categories of a verb form, each with the form that it then has.
fn list_verb_categories(verb: &VerbReading, word: &str) -> Vec<(Category, VerbForm)> {
    let forms = LEXICON.conjugator.conjugate(&verb.base);
    let is_base = verb.form == VerbForm::Base;
    let is_regular_past = verb.form == VerbForm::Past && forms.past == forms.past_participle;
    let is_plural_be = ["am", "are"].contains(&word);
    let is_singular = verb.form == VerbForm::ThirdPerson && !is_plural_be;
    let is_plural = is_plural_be || (is_base && word != "be");
    let is_past = verb.form == VerbForm::Past || forms.past == word;
    let is_participle = is_regular_past || forms.past_participle == word;
    let is_gerund = verb.form == VerbForm::Gerund;
    [
        (is_singular, Category::SingularVerb, VerbForm::ThirdPerson),
        (is_plural, Category::PluralVerb, VerbForm::PluralPresent),
        (is_base, Category::BaseVerb, VerbForm::Base),
        (is_past, Category::PastVerb, VerbForm::Past),
        (
            is_participle,
            Category::Participle,
            VerbForm::PastParticiple,
        ),
        (is_gerund, Category::Gerund, VerbForm::Gerund),
    ]
    .into_iter()
    .filter_map(|(applies, category, form)| applies.then_some((category, form)))
    .collect()
}

/// Classifies a noun outside the lexicon by the parent's answer, or else by its position.
fn describe_noun_in_context(
    token: &Token,
    previous: Option<&Token>,
    input: &StoryInput,
) -> NounEntry {
    let mut entry = LEXICON.describe_noun(&token.word);
    if entry.origin == NounOrigin::Curated {
        return entry;
    }
    let follows_locative =
        previous.is_some_and(|previous| previous.has_any(&["in", "at", "to", "on", "planet"]));
    let is_name_like = token.is_capitalized() || (token.has("@unknown") && !entry.noun.is_plural);
    let mut definitions = input.word_definitions.iter();
    if follows_locative && is_name_like {
        let name = capitalize_word(&token.word);
        entry = NounEntry {
            background_id: entry.background_id,
            ..NounEntry::new(&name, NounClass::Place, NounOrigin::Inferred)
        };
        entry.noun.is_proper = true;
    } else if let Some(definition) =
        definitions.find(|definition| definition.word.eq_ignore_ascii_case(&entry.noun.singular))
    {
        entry.define_as(definition.category);
    }
    entry
}
