//! Joins a name and its description into one noun phrase.

use super::{
    phrases::{NounPhrase, read_simple_phrase},
    tagger::{Tag, Word},
};

/// Reads "the dog" after "Biscuit", and "named Biscuit" after "a dog". Returns its length.
pub fn read_apposition(words: &[Word], phrase: &mut NounPhrase) -> usize {
    let comma_count = usize::from(words.first().is_some_and(|word| word.token.word == ","));
    let rest = &words[comma_count..];
    let is_closed = |length: usize| {
        words
            .get(length)
            .is_none_or(|word| word.token.is_boundary())
    };
    if phrase.name.is_none() && phrase.head.is_some() {
        let naming_count = usize::from(rest.first().is_some_and(|word| word.token.has("@naming")));
        let length = comma_count + naming_count + 1;
        let is_set_off =
            comma_count == 1 && phrase.owner.is_some() && phrase.is_animate() && is_closed(length);
        if let Some(name) = rest.get(naming_count).filter(|word| word.tag == Tag::Name)
            && (naming_count == 1 || is_set_off)
        {
            phrase.name = Some(name.token.text.clone());
            return length + usize::from(is_set_off && length < words.len());
        }
    } else if phrase.head.is_none()
        && phrase.name.is_some()
        && comma_count == 0
        && rest
            .first()
            .is_some_and(|word| word.token.has_any(&["the", "our", "my"]))
        && let Some((description, length)) = read_simple_phrase(rest)
        && description.name.is_none()
        && description.head.as_ref().is_some_and(|head| {
            !head.noun.is_plural
                && (head.noun.class.is_animate()
                    || rest
                        .get(length)
                        .is_some_and(|next| next.get_verb().is_some()))
        })
    {
        *phrase = NounPhrase {
            name: phrase.name.take(),
            determiner: None,
            ..description
        };
        return length;
    }
    0
}
