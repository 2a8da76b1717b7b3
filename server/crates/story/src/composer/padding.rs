//! Lengthens a page that is a few words under its level's minimum, in the mood of its picture.

use crayonberry_types::{BookPage, DetailLevel};

use super::Composer;
use crate::{
    bindings::Bindings,
    content::Passage,
    readability::get_reading_limits,
    realizer::Realizer,
    text::{count_words, split_sentences},
};

/// First words of a sentence that does not refer to the one before it.
const INDEPENDENT_OPENERS: [&str; 4] = ["They", "There", "Everybody", "Soon"];

impl Composer<'_> {
    /// `page_index` selects among the wordings, so that a book does not repeat one.
    pub(super) fn pad_page(
        &self,
        page: &mut BookPage,
        page_index: usize,
        passage: &Passage,
        bindings: &Bindings,
        realizer: &mut Realizer,
    ) {
        let min_word_count = *get_reading_limits(self.level).page_word_count.start();
        let is_short = |page: &BookPage| count_words(&page.text) < min_word_count;
        let actor = passage.scene.items.iter().find_map(|item| {
            let entity_index = bindings.get_index(&item.subject)?;
            let padding = self.content.connectives.padding.get(&item.expression?)?;
            (bindings.entities[entity_index].actor.is_some()).then_some((entity_index, padding))
        });
        let Some((actor_index, padding)) = actor.filter(|_| is_short(page)) else {
            return;
        };
        let choice = page_index + self.variant * 3;
        if self.level == DetailLevel::Simple {
            let exclamation = &padding.exclamations[choice % padding.exclamations.len()];
            page.text = format!("{} {exclamation}", page.text);
            return;
        }
        let name = &bindings.entities[actor_index].reference;
        let manner = &padding.manners[choice % padding.manners.len()];
        page.text = add_manner(&page.text, name, manner);
        if is_short(page) {
            let mut bindings = bindings.clone();
            bindings.bind_index("actor", actor_index);
            let reaction = &padding.reactions[choice % padding.reactions.len()];
            let reaction = realizer.realize(reaction.get(self.level), &bindings);
            page.text = insert_sentence(&page.text, &reaction, name);
        }
    }
}

/// `"Look," said Mia.` becomes `"Look," said Mia, with a grin.`
fn add_manner(text: &str, name: &str, manner: &str) -> String {
    let tags = ["said", "asked"].map(|verb| format!("\" {verb} {name}."));
    match tags.iter().find(|tag| text.contains(*tag)) {
        Some(tag) => text.replacen(tag, &format!("{}, {manner}.", tag.trim_end_matches('.')), 1),
        None => text.to_owned(),
    }
}

/// Puts `sentence` at the last break in the narration that nothing refers across, or else last.
fn insert_sentence(text: &str, sentence: &str, name: &str) -> String {
    let mut sentences = split_sentences(text);
    let is_break = |position: &usize| {
        let quote_count: usize = (sentences[..*position].iter())
            .map(|earlier| earlier.matches('"').count())
            .sum();
        let next = &sentences[*position];
        let first_word = next.split(' ').next().unwrap_or_default();
        quote_count.is_multiple_of(2)
            && !sentences[position - 1].ends_with(['?', '"'])
            && (INDEPENDENT_OPENERS.contains(&first_word) || next.starts_with(name))
    };
    let position = (2..sentences.len())
        .rfind(is_break)
        .or(Some(1).filter(|_| sentences.len() > 1).filter(is_break));
    sentences.insert(position.unwrap_or(sentences.len()), sentence.to_owned());
    sentences.join(" ")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn manner_follows_the_speech_tag_of_the_named_speaker() {
        assert_eq!(
            add_manner(r#""No," said Bo. "Yes," said Mia."#, "Mia", "smiling"),
            r#""No," said Bo. "Yes," said Mia, smiling."#
        );
    }

    #[test]
    fn sentence_is_not_inserted_before_a_pronoun_that_refers_back() {
        assert_eq!(
            insert_sentence("Oh! A box fell. It broke. They ran.", "Mia gulped.", "Mia"),
            "Oh! A box fell. It broke. Mia gulped. They ran."
        );
    }
}
