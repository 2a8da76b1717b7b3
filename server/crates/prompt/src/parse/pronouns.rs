//! Resolves a pronoun, and decides whether a clause keeps it or names its antecedent.

use crayonberry_types::Pronouns;

use super::discourse::{Discourse, GrammaticalRole, Mention, Position, Referent};
use crate::{CastKind, Segment, lexicon::LEXICON, syntax::NounPhrase};

/// How a book refers to the parent who wrote "me".
const PARENT_REFERENCE: &str = "a grown-up";

impl Discourse<'_> {
    pub fn resolve_pronoun(&mut self, pronoun: &str, position: Position) -> Mention {
        let referents = match pronoun {
            "i" | "me" | "my" if self.is_parent_speaking() => {
                self.mentions_parent |= self.has_concern_cue || pronoun == "i";
                return Mention::from_text(PARENT_REFERENCE, false);
            }
            "i" | "me" | "my" | "our" | "you" | "your" => vec![Referent::Cast(self.add_child())],
            "we" | "us" => {
                self.mentions_parent |=
                    self.has_concern_cue || (self.has_third_person_child && pronoun == "we");
                self.list_family()
            }
            "myself" | "ourselves" | "yourself" => return self.create_reflexive(),
            "he" | "him" | "his" => self.resolve_gendered(Pronouns::He, position),
            "she" | "her" => self.resolve_gendered(Pronouns::She, position),
            "they" | "them" if self.has_indefinite_person && self.is_in_clause => {
                return Mention::from_text(pronoun, true);
            }
            "they" | "them" | "their" => self.find_plural_antecedents(position),
            "it" | "its" => Vec::from_iter(self.find_neuter_antecedent(position)),
            _ => {
                self.has_indefinite_person |=
                    self.is_in_clause && (pronoun.ends_with("one") || pronoun.ends_with("body"));
                let is_plural = LEXICON.is_in_set("@plural-pronoun", pronoun);
                return Mention::from_text(&pronoun.replace('-', " "), is_plural);
            }
        };
        let mention = Mention {
            is_first_person: LEXICON.is_in_set("@first-person", pronoun),
            ..self.create_mention(referents)
        };
        // "our" says whose the dog is, and not that the child takes part.
        if !["my", "our"].contains(&pronoun) {
            for index in mention.list_cast_indexes() {
                self.parsed.cast[index].is_in_prompt = true;
            }
        }
        self.word_pronoun(pronoun, mention, position)
    }

    /// "his old one" repeats the latest noun: "his old shell".
    pub fn resolve_substitute(&mut self, phrase: &NounPhrase, position: Position) -> Mention {
        let get_noun = |referent: Referent| match referent {
            _ if self.subject.referents.contains(&referent) => None,
            Referent::Cast(index) => self.parsed.cast[index]
                .species
                .as_ref()
                .filter(|_| self.parsed.objects.is_empty()),
            Referent::Object(index) => self.parsed.objects.get(index),
            Referent::Setting(index) => Some(&self.parsed.settings[index].noun),
            Referent::Incidental(index) => self.incidental_nouns.get(index),
        };
        // A subject or an object is likelier than the noun after a preposition.
        let occurrences = self
            .history
            .iter()
            .filter(|occurrence| get_noun(occurrence.referent).is_some());
        let noun = occurrences
            .max_by_key(|occurrence| {
                (
                    occurrence.clause_number,
                    matches!(
                        occurrence.role,
                        GrammaticalRole::Subject | GrammaticalRole::Object
                    ),
                )
            })
            .and_then(|occurrence| get_noun(occurrence.referent));
        let Some(head) = noun.map(|noun| LEXICON.describe_noun(&noun.singular)) else {
            // "the only blue one" needs no noun.
            let modifiers = phrase.modifiers.iter().map(|word| word.token.word.as_str());
            let words: Vec<&str> = (phrase.determiner.as_deref().into_iter())
                .chain(modifiers)
                .chain(["one"])
                .collect();
            return Mention {
                is_vague: phrase.modifiers.is_empty() || phrase.owner.is_some(),
                ..Mention::from_text(&words.join(" "), false)
            };
        };
        let phrase = NounPhrase {
            head: Some(head),
            pronoun: None,
            ..phrase.clone()
        };
        self.resolve_noun_phrase(&phrase, position)
    }

    /// "makes pancakes and one rolls away" has "one of the pancakes".
    pub fn resolve_one(&mut self) -> Mention {
        let Some(referent) = self.find_plural_noun(Position::Fragment) else {
            return Mention {
                is_vague: true,
                ..Mention::from_text("one", false)
            };
        };
        let mut mention = self.create_mention(vec![referent]);
        mention
            .segments
            .insert(0, Segment::Text("one of".to_owned()));
        Mention {
            is_plural: false,
            ..mention
        }
    }

    /// A pronoun stays where its antecedent is in the same clause: "thinks she can fly".
    fn word_pronoun(&self, pronoun: &str, mention: Mention, position: Position) -> Mention {
        if mention.referents.is_empty() {
            return Mention {
                is_vague: true,
                ..Mention::from_text(pronoun, matches!(pronoun, "they" | "them"))
            };
        }
        let mut referents = mention.referents.iter();
        let is_repeated = referents.all(|referent| self.clause_referents.contains(referent));
        let is_kept = is_repeated && !mention.is_first_person && position != Position::Owner;
        match is_kept && self.is_in_clause {
            true => Mention {
                segments: vec![Segment::Text(pronoun.to_owned())],
                is_plural: matches!(pronoun, "they" | "them"),
                ..mention
            },
            false => mention,
        }
    }

    /// The child has been spoken of, so "I" is not the child.
    fn is_parent_speaking(&self) -> bool {
        self.has_third_person_child
            || self.parsed.cast.iter().any(|member| {
                let is_named_child = member.kind == CastKind::Person && member.species.is_none();
                self.has_concern_cue && member.is_in_prompt && is_named_child && !member.is_child
            })
    }

    fn create_reflexive(&self) -> Mention {
        let pronouns = match self.subject.list_cast_indexes()[..] {
            [index] => self.parsed.cast[index].pronouns,
            _ => None,
        };
        let text = match pronouns {
            Some(Pronouns::She) => "herself",
            Some(Pronouns::He) => "himself",
            _ => "themselves",
        };
        Mention::from_text(text, false)
    }

    fn resolve_gendered(&mut self, pronouns: Pronouns, position: Position) -> Vec<Referent> {
        let index = self.find_gendered_antecedent(pronouns, position);
        // In "Mia asks where he is", several candidates leave the antecedent too uncertain.
        let is_uncertain =
            matches!(position, Position::EmbeddedSubject(_)) && self.list_characters().len() > 1;
        if !is_uncertain {
            self.parsed.cast[index].pronouns.get_or_insert(pronouns);
        }
        self.has_third_person_child |= self.parsed.cast[index].is_child;
        vec![Referent::Cast(index)]
    }

    /// "we": the child, with whoever the child has just been acting with, or with the hero.
    fn list_family(&mut self) -> Vec<Referent> {
        let child = Referent::Cast(self.add_child());
        let is_character = |referent: &&Referent| matches!(referent, Referent::Cast(_));
        let mut group: Vec<Referent> = self
            .main_subject
            .referents
            .iter()
            .filter(is_character)
            .copied()
            .collect();
        if !self.previous_clause_referents.contains(&child) {
            group.retain(|referent| *referent == Referent::Cast(0) && !self.has_concern_cue);
        }
        if !group.contains(&child) {
            group.push(child);
        }
        group
    }
}
