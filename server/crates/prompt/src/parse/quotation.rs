//! Puts a noun phrase in the words that a clause quotes.

use crayonberry_types::Pronouns;

use super::{
    discourse::{Discourse, Mention, Position, Referent},
    phrases::NounPhrase,
};
use crate::{Noun, NounClass, Segment, lexicon::LEXICON, select_indefinite_article};

impl Discourse<'_> {
    /// The phrase as a clause quotes it, with an article added where the parent left it out.
    pub fn format_phrase(
        &self,
        phrase: &NounPhrase,
        noun: &Noun,
        owner: Option<&Mention>,
        position: Position,
    ) -> Vec<Segment> {
        let bare: Vec<String> = phrase
            .count
            .iter()
            .cloned()
            .chain([noun.format_bare()])
            .collect();
        let bare = bare.join(" ");

        let is_bare_idiom = matches!(position, Position::After("by" | "move"))
            || LEXICON.is_in_set("@bare-noun", &noun.singular);
        let needs_article =
            !noun.is_plural && !noun.is_mass && !noun.is_proper && phrase.count.is_none();
        let text = match phrase.determiner.as_deref() {
            _ if let Some(owner) = owner => {
                return [self.format_owner(phrase, owner), vec![Segment::Text(bare)]].concat();
            }
            Some("a" | "an") if !noun.is_plural => {
                format!("{} {bare}", select_indefinite_article(&bare))
            }
            Some("a" | "an") => bare,
            Some(determiner) => format!("{determiner} {bare}"),
            None if needs_article && !is_bare_idiom => match noun.class {
                NounClass::Place if matches!(position, Position::After(word) if LEXICON.is_in_set("@locative", word)) =>
                {
                    format!("the {bare}")
                }
                _ => noun.format_indefinite(),
            },
            None => bare,
        };
        vec![Segment::Text(text)]
    }

    /// A subject's own things take a pronoun, to avoid "Mia lost Mia's hat".
    fn format_owner(&self, phrase: &NounPhrase, owner: &Mention) -> Vec<Segment> {
        let pronoun = phrase
            .owner
            .as_ref()
            .and_then(|owner| owner.pronoun.as_deref());
        let is_subject = !owner.referents.is_empty() && owner.referents == self.subject.referents;
        let text = match (&owner.referents[..], pronoun) {
            (_, Some("our")) => "the".to_owned(),
            (_, Some(pronoun @ ("its" | "their"))) => pronoun.to_owned(),
            ([Referent::Cast(index)], Some(pronoun @ ("his" | "her")))
                if !is_subject
                    && self
                        .clause_referents
                        .iter()
                        .filter(|referent| **referent == Referent::Cast(*index))
                        .count()
                        > 1 =>
            {
                pronoun.to_owned()
            }
            ([Referent::Cast(index)], Some(_)) if is_subject => {
                match self.parsed.cast[*index].pronouns {
                    Some(Pronouns::She) => "her".to_owned(),
                    Some(Pronouns::He) => "his".to_owned(),
                    Some(Pronouns::They) => "their".to_owned(),
                    None => "the".to_owned(),
                }
            }
            ([Referent::Cast(index)], _) => return vec![Segment::Possessive(*index)],
            _ => match owner.segments.last() {
                Some(Segment::Text(owner_text)) => format!("{owner_text}'s"),
                _ => "the".to_owned(),
            },
        };
        vec![Segment::Text(text)]
    }
}
