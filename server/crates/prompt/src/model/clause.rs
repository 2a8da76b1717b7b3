use serde::{Deserialize, Serialize};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub enum ClauseKind {
    /// Something that happens: "builds a robot".
    Event,
    /// Something sought: "wants to learn to fly", "looks for a lost crown".
    Goal,
    /// An inability or an absence: "can't sleep", "has no friends".
    Lack,
    /// "is scared of butterflies".
    Fear,
    /// "loves spaghetti".
    Liking,
    /// Any other standing fact: "is nice", "lives in a castle".
    State,
    /// A fact of the family's life, for a concern's arc to draw on and not to quote.
    Background,
}

/// How a clause relates to the clause before it in `ParsedPrompt::clauses`.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize)]
pub enum ClauseLink {
    And,
    Then,
    But,
    /// This clause is the cause of the previous one.
    Because,
    /// This clause is the result of the previous one.
    So,
    /// This clause is the purpose of the previous one: "so that they can cross".
    SoThat,
    When,
    Whenever,
    While,
    If,
    Unless,
    Until,
    Before,
    After,
    /// A relative clause, which describes its subject: "a dragon who cannot fly".
    Relative,
}

impl ClauseLink {
    /// The words that join the two clauses in one sentence. A relative clause has none.
    pub fn get_conjunction(self) -> Option<&'static str> {
        Some(match self {
            Self::And => "and",
            Self::Then => "and then",
            Self::But => "but",
            Self::Because => "because",
            Self::So => "so",
            Self::SoThat => "so that",
            Self::When => "when",
            Self::Whenever => "whenever",
            Self::While => "while",
            Self::Unless => "unless",
            Self::If => "if",
            Self::Until => "until",
            Self::Before => "before",
            Self::After => "after",
            Self::Relative => return None,
        })
    }

    /// The clause qualifies the previous one, and does not state a fact by itself.
    pub fn is_dependent(self) -> bool {
        use ClauseLink::*;
        matches!(
            self,
            SoThat | When | Whenever | While | If | Unless | Until | Before
        )
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Tense {
    Present,
    Past,
}

#[derive(Debug, Default, Clone, PartialEq, Serialize)]
pub struct VerbForms {
    pub base: String,
    pub third_person: String,
    pub past: String,
    pub past_participle: String,
    pub gerund: String,
}

/// A part of a subject or a complement. Parts are joined with spaces.
#[derive(Debug, Clone, PartialEq, Serialize)]
pub enum Segment {
    Text(String),
    /// Words that depend on the tense, such as the verb of a subordinate clause.
    Tensed {
        present: String,
        past: String,
    },
    /// A mention of the cast member with this index.
    Cast(usize),
    /// The possessive of the cast member with this index: "Mia's".
    Possessive(usize),
}

/// One statement of the prompt, in a form that can be realized in either tense.
#[derive(Debug, Clone, PartialEq, Serialize)]
pub struct Clause {
    pub kind: ClauseKind,
    /// Absent for the first clause of a sentence.
    pub link: Option<ClauseLink>,
    /// The grammar accounts for every word and each pronoun has an antecedent, so `realize` gives
    /// a grammatical sentence. Otherwise only the clause's nouns and `action` are dependable.
    pub is_well_formed: bool,
    pub subject: Vec<Segment>,
    pub is_subject_plural: bool,
    /// An adverb that stands before the verb: "secretly", "never".
    pub adverb: Option<String>,
    /// The verb follows "can" or "could".
    pub is_ability: bool,
    pub is_negated: bool,
    pub verb: VerbForms,
    /// The base form of the innermost verb, with its particle: "fly" of "wants to learn to fly",
    /// "look for", "blow away".
    pub action: String,
    /// Everything after the verb: "a robot out of cardboard".
    pub complement: Vec<Segment>,
    /// Indexes into `ParsedPrompt::cast` of everyone whom the clause mentions, subjects first.
    pub cast_indexes: Vec<usize>,
    /// Indexes into `ParsedPrompt::objects`.
    pub object_indexes: Vec<usize>,
    /// An index into `ParsedPrompt::settings`.
    pub setting_index: Option<usize>,
}

/// Returns the words for the cast member with the given index.
pub type MentionFormatter<'a> = &'a mut dyn FnMut(usize) -> String;

impl Clause {
    /// "the penguin could not fly", with no capital and no full stop.
    pub fn realize(&self, tense: Tense, format_mention: MentionFormatter) -> String {
        let subject = realize_segments(&self.subject, tense, format_mention);
        format!(
            "{subject} {}",
            self.realize_predicate(tense, format_mention)
        )
    }

    /// "could not fly".
    pub fn realize_predicate(&self, tense: Tense, format_mention: MentionFormatter) -> String {
        let complement = realize_segments(&self.complement, tense, format_mention);
        join_words([self.conjugate_verb(tense).as_str(), &complement])
    }

    /// The bare infinitive, without negation: "build a robot". For a goal, the part that is
    /// sought: "learn to fly" of "wants to learn to fly".
    pub fn realize_infinitive(&self, tense: Tense, format_mention: MentionFormatter) -> String {
        let complement = realize_segments(&self.complement, tense, format_mention);
        match complement.strip_prefix("to ") {
            Some(sought) if self.kind == ClauseKind::Goal => sought.to_owned(),
            _ => join_words([self.verb.base.as_str(), &complement]),
        }
    }

    /// Indexes into `ParsedPrompt::cast` of the subjects. Empty when the subject is no cast member.
    pub fn list_subject_indexes(&self) -> Vec<usize> {
        let get_index = |segment: &Segment| match segment {
            Segment::Cast(index) => Some(*index),
            _ => None,
        };
        self.subject.iter().filter_map(get_index).collect()
    }

    fn conjugate_verb(&self, tense: Tense) -> String {
        let adverb = self.adverb.as_deref().unwrap_or_default();
        let negation = if self.is_negated { "not" } else { "" };
        let select = |singular, plural, past| match (tense, self.is_subject_plural) {
            (Tense::Past, _) => past,
            (Tense::Present, true) => plural,
            (Tense::Present, false) => singular,
        };
        let verb = &self.verb;
        if self.is_ability {
            let modal = match self.is_negated {
                true => select("cannot", "cannot", "could not"),
                false => select("can", "can", "could"),
            };
            join_words([modal, adverb, &verb.base])
        } else if verb.base == "be" {
            let past = if self.is_subject_plural {
                "were"
            } else {
                "was"
            };
            join_words([select("is", "are", past), negation, adverb])
        } else if self.is_negated {
            join_words([select("does", "do", "did"), negation, adverb, &verb.base])
        } else {
            join_words([adverb, select(&verb.third_person, &verb.base, &verb.past)])
        }
    }
}

fn realize_segments(
    segments: &[Segment],
    tense: Tense,
    format_mention: MentionFormatter,
) -> String {
    let words: Vec<String> = segments
        .iter()
        .map(|segment| match segment {
            Segment::Text(text) => text.clone(),
            Segment::Tensed { present, .. } if tense == Tense::Present => present.clone(),
            Segment::Tensed { past, .. } => past.clone(),
            Segment::Cast(index) => format_mention(*index),
            Segment::Possessive(index) => format_possessive(&format_mention(*index)),
        })
        .collect();
    join_words(words.iter().map(String::as_str)).replace(" ,", ",")
}

fn format_possessive(mention: &str) -> String {
    let is_plural_noun = mention.starts_with("the ") && mention.ends_with('s');
    if is_plural_noun && !mention.ends_with("ss") && !mention.ends_with("us") {
        format!("{mention}'")
    } else {
        format!("{mention}'s")
    }
}

fn join_words<'a>(words: impl IntoIterator<Item = &'a str>) -> String {
    let words: Vec<&str> = words.into_iter().filter(|word| !word.is_empty()).collect();
    words.join(" ")
}
