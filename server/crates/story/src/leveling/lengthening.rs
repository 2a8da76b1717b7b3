//! Lengthens a page that is a few words under its level's minimum, without adding a sentence.

use crayonberry_types::BookPage;

use crate::{
    content::Wording,
    readability::{ReadingLimits, list_sentence_lengths},
    text::count_words,
};

/// Uses fuller phrases, and then says how someone spoke. `choice` selects among the wordings.
pub fn lengthen_page(
    page: &BookPage,
    wording: &Wording,
    limits: &ReadingLimits,
    choice: usize,
) -> String {
    let manner_pairs = page.scene.actors.iter().filter_map(|actor| {
        let manners = wording.speech_manners.get(&actor.expression)?;
        find_manner_pair(
            &page.text,
            &actor.identity.name,
            &manners[choice % manners.len()],
        )
    });
    let manner_pairs = Vec::from_iter(manner_pairs.take(1));
    let mut text = page.text.clone();
    for (phrase, replacement) in wording.fuller_phrases.iter().chain(&manner_pairs) {
        if count_words(&text) >= *limits.page_word_count.start() {
            break;
        }
        let longer = text.replacen(phrase, replacement, 1);
        let mut lengths = list_sentence_lengths(&longer).into_iter();
        if lengths.all(|length| length <= limits.max_sentence_word_count) {
            text = longer;
        }
    }
    text
}

/// Returns a speech tag of `name` in `text`, and the same tag with `manner`: `said Mia, smiling.`
fn find_manner_pair(text: &str, name: &str, manner: &str) -> Option<(String, String)> {
    let tags =
        ["said", "asked"].map(|verb| [format!("\" {verb} {name}"), format!("\" {name} {verb}")]);
    let tag = (tags.iter().flatten()).find(|tag| text.contains(&format!("{tag}.")))?;
    Some((format!("{tag}."), format!("{tag}, {manner}.")))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn manner_follows_the_speech_tag_of_the_named_speaker() {
        let (tag, longer) =
            find_manner_pair(r#""No," said Bo. "Yes," said Mia."#, "Mia", "smiling").unwrap();
        assert_eq!([tag, longer], [r#"" said Mia."#, r#"" said Mia, smiling."#]);
    }
}
