//! Segments that have a present and a past form.

use crate::{
    Segment, conjugate_verb,
    lexicon::{VerbForm, VerbReading},
};

pub fn create_tensed_verb(verb: &VerbReading, text: &str, is_singular: bool) -> Segment {
    let forms = conjugate_verb(&verb.base);
    let (present, past) = match (text, verb.form) {
        ("are", _) if !is_singular => (text.to_owned(), "were".to_owned()),
        (_, VerbForm::ThirdPerson) => (text.to_owned(), forms.past),
        _ if is_singular => (forms.third_person, forms.past),
        _ => (text.to_owned(), forms.past),
    };
    Segment::Tensed { present, past }
}

pub fn create_tensed_modal(modal: &str) -> Segment {
    let past = match modal {
        "can" => "could",
        "will" => "would",
        "may" => "might",
        other => other,
    };
    Segment::Tensed {
        present: modal.to_owned(),
        past: past.to_owned(),
    }
}
