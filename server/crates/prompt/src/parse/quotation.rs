//! Puts a noun phrase in the words that a clause quotes.

use crayonberry_types::Pronouns;

use super::discourse::{Discourse, Mention, Position, Referent};
use crate::{
    Noun, NounClass, Segment, lexicon::LEXICON, select_indefinite_article, syntax::NounPhrase,
};

impl Discourse<'_> {
    /// The phrase as a clause quotes it, with an article added where the parent left it out.
    pub fn format_phrase(
        &self,
        phrase: &NounPhrase,
        noun: &Noun,
        owner: Option<&Mention>,
        position: Position,
    ) -> Vec<Segment> {
        let bare = match &phrase.count {
            Some(count) => format!("{count} {}", noun.format_bare()),
            None => noun.format_bare(),
        };
        if let Some(owner) = owner {
            let quantifier = phrase.determiner.clone().map(Segment::Text);
            // "his" of "his sister's".
            let outer_owner = owner.segments.split_last().map(|(_, start)| start);
            let outer_owner = outer_owner
                .filter(|_| owner.referents.len() <= 1)
                .unwrap_or_default();
            let possessive = self.format_owner(phrase.get_owner_pronoun(), owner);
            let segments = quantifier.into_iter().chain(outer_owner.iter().cloned());
            return segments.chain([possessive, Segment::Text(bare)]).collect();
        }
        let text = match phrase.determiner.as_deref() {
            Some("a" | "an")
                if (noun.is_plural && phrase.count.is_none())
                    || (noun.is_proper && noun.modifiers.is_empty()) =>
            {
                bare
            }
            Some("a" | "an") => format!("{} {bare}", select_indefinite_article(&bare)),
            Some(determiner) => format!("{determiner} {bare}"),
            None if phrase.count.is_some() => bare,
            None => supply_article(noun, position),
        };
        vec![Segment::Text(text)]
    }

    /// An owner whom the clause has already named takes a pronoun, to avoid "Mia lost Mia's hat".
    fn format_owner(&self, pronoun: Option<&str>, owner: &Mention) -> Segment {
        let count_mentions = |referent: &Referent| {
            let referents = self.clause_referents.iter();
            referents.filter(|other| *other == referent).count()
        };
        let is_repeated = self.is_in_clause
            && owner
                .referents
                .iter()
                .all(|referent| count_mentions(referent) > 1);
        let text = match (&owner.referents[..], pronoun) {
            (_, Some("our")) | ([], Some("my")) => "the",
            ([Referent::Cast(index)], Some("my" | "your" | "his" | "her")) if is_repeated => {
                match self.parsed.cast[*index].pronouns {
                    Some(Pronouns::She) => "her",
                    Some(Pronouns::He) => "his",
                    Some(Pronouns::They) => "their",
                    None => "the",
                }
            }
            (_, Some(pronoun @ ("its" | "their"))) if is_repeated => pronoun,
            ([_, _, ..], _) => "their",
            _ => match owner.segments.last() {
                Some(Segment::Cast(index)) => return Segment::Possessive(*index),
                Some(Segment::Text(text)) if owner.is_plural && text.ends_with('s') => {
                    return Segment::Text(format!("{text}'"));
                }
                Some(Segment::Text(text)) => return Segment::Text(format!("{text}'s")),
                _ => "the",
            },
        };
        Segment::Text(text.to_owned())
    }
}

/// The noun of a phrase without a determiner: "goes to the zoo", "finds a map", "travels by bus".
fn supply_article(noun: &Noun, position: Position) -> String {
    let governor = position.get_governor();
    let is_bare_idiom = matches!(governor, Some("by" | "move" | "change"))
        || LEXICON.is_in_set("@bare-noun", &noun.singular)
        || (governor == Some("of") && !noun.is_unique)
        || (matches!(governor, Some("become" | "be" | "for"))
            && LEXICON.is_in_set("@office", &noun.singular));
    let is_definite = match noun.class {
        NounClass::Place | NounClass::Building => position.follows_set("@locative"),
        NounClass::Instrument => matches!(governor, Some("play" | "learn")),
        _ => false,
    };
    if is_bare_idiom || noun.is_plural || noun.is_mass || noun.is_proper {
        noun.format_bare()
    } else if is_definite {
        format!("the {}", noun.format_bare())
    } else {
        noun.format_indefinite()
    }
}
