//! Lengthens a page that is a few words under its level's minimum, by saying how someone spoke.

use crayonberry_types::{BookPage, DetailLevel};

use super::Composer;
use crate::{
    bindings::Bindings, content::Passage, readability::get_reading_limits, text::count_words,
};

impl Composer<'_> {
    /// `page_index` selects among the wordings, so that a book does not repeat one.
    pub(super) fn pad_page(
        &self,
        page: &mut BookPage,
        page_index: usize,
        passage: &Passage,
        bindings: &Bindings,
    ) {
        let min_word_count = *get_reading_limits(self.level).page_word_count.start();
        if self.level == DetailLevel::Simple || count_words(&page.text) >= min_word_count {
            return;
        }
        let padded = passage.scene.items.iter().find_map(|item| {
            let name = &bindings.get_entity(&item.subject)?.reference;
            let manners = &self
                .content
                .connectives
                .speech_styles
                .get(&item.expression?)?
                .manners;
            add_manner(
                &page.text,
                name,
                &manners[(page_index + self.variant) % manners.len()],
            )
        });
        if let Some(text) = padded {
            page.text = text;
        }
    }
}

/// `"Look," said Mia.` becomes `"Look," said Mia, with a grin.` Returns `None` when `name` has no such tag.
fn add_manner(text: &str, name: &str, manner: &str) -> Option<String> {
    let tags = ["said", "asked"].map(|verb| format!("\" {verb} {name}."));
    let tag = tags.iter().find(|tag| text.contains(*tag))?;
    Some(text.replacen(tag, &format!("{}, {manner}.", tag.trim_end_matches('.')), 1))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn manner_follows_the_speech_tag_of_the_named_speaker() {
        assert_eq!(
            add_manner(r#""No," said Bo. "Yes," said Mia."#, "Mia", "smiling").unwrap(),
            r#""No," said Bo. "Yes," said Mia, smiling."#
        );
    }
}
