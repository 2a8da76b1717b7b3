//! English inflection. Analysis proposes stems and keeps those that generate the word, so that the
//! spelling rules are written once.

use std::collections::HashMap;

use serde::Deserialize;

use crate::{VerbForms, data, text::is_vowel};

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum VerbForm {
    Base,
    ThirdPerson,
    /// "they bake". Only the grammar tells it from the base form.
    PluralPresent,
    Past,
    /// Outside the grammar, only where it differs from the past: "eaten".
    PastParticiple,
    Gerund,
}

#[derive(Debug, Clone, PartialEq)]
pub struct VerbReading {
    pub base: String,
    pub form: VerbForm,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct VerbFile {
    /// Verbs of several syllables that double their final consonant.
    doubling: Vec<String>,
    /// The past and the past participle, by base form.
    irregular: HashMap<String, (String, String)>,
}

pub struct Conjugator {
    verbs: VerbFile,
    bases_by_irregular_form: HashMap<String, String>,
}

impl Conjugator {
    pub fn load() -> Self {
        let verbs: VerbFile = data::read_toml("verb-forms.toml");
        let mut bases_by_irregular_form = HashMap::new();
        for (base, (past, participle)) in &verbs.irregular {
            bases_by_irregular_form.insert(past.clone(), base.clone());
            bases_by_irregular_form.insert(participle.clone(), base.clone());
        }
        Self {
            verbs,
            bases_by_irregular_form,
        }
    }

    pub fn conjugate(&self, base: &str) -> VerbForms {
        let stem = self.double_final_consonant(base);
        let regular_past = match base.strip_suffix('y') {
            Some(start) if !start.ends_with(is_vowel) => format!("{start}ied"),
            _ if base.ends_with('e') => format!("{base}d"),
            _ => format!("{stem}ed"),
        };
        let (past, past_participle) = match self.verbs.irregular.get(base) {
            Some(forms) => forms.clone(),
            None => (regular_past.clone(), regular_past),
        };
        let third_person = match base {
            "be" => "is".to_owned(),
            "have" => "has".to_owned(),
            "go" | "do" | "echo" | "undo" => format!("{base}es"),
            _ => pluralize_noun(base),
        };
        let keeps_final_e =
            base == "be" || ["ee", "oe", "ye"].iter().any(|end| base.ends_with(end));
        let gerund = match (base.strip_suffix("ie"), base.strip_suffix('e')) {
            (Some(start), _) => format!("{start}ying"),
            (_, Some(start)) if !keeps_final_e => format!("{start}ing"),
            _ => format!("{stem}ing"),
        };
        VerbForms {
            base: base.to_owned(),
            third_person,
            past,
            past_participle,
            gerund,
        }
    }

    /// Every verb that `word` could be a form of, whether or not that verb exists. Inflected
    /// readings come first, so "found" is the past of "find".
    pub fn analyze(&self, word: &str) -> Vec<VerbReading> {
        let create_reading = |base: &str, form| VerbReading {
            base: base.to_owned(),
            form,
        };
        match word {
            "am" | "is" | "are" => return vec![create_reading("be", VerbForm::ThirdPerson)],
            "were" => return vec![create_reading("be", VerbForm::Past)],
            "has" => return vec![create_reading("have", VerbForm::ThirdPerson)],
            _ => {}
        }
        let irregular_base = self.bases_by_irregular_form.get(word).cloned();
        let read_form = |base: String| {
            let forms = self.conjugate(&base);
            // British spelling doubles a final "l": "travelled".
            let is_form = |form: &str| form == word || form == word.replacen("ll", "l", 1);
            [
                (forms.third_person, VerbForm::ThirdPerson),
                (forms.past, VerbForm::Past),
                (forms.past_participle, VerbForm::PastParticiple),
                (forms.gerund, VerbForm::Gerund),
            ]
            .into_iter()
            .find(|(text, _)| base != word && is_form(text))
            .map(|(_, form)| create_reading(&base, form))
        };
        let inflected = irregular_base
            .into_iter()
            .chain(list_stems(word))
            .filter_map(read_form);
        inflected
            .chain([create_reading(word, VerbForm::Base)])
            .collect()
    }

    fn double_final_consonant(&self, base: &str) -> String {
        let letters: Vec<char> = base.replace("qu", "q").chars().collect();
        let vowel_count = letters.iter().filter(|letter| is_vowel(**letter)).count();
        let is_stressed = vowel_count == 1 || self.verbs.doubling.iter().any(|verb| verb == base);
        match letters[..] {
            [.., 'i', 'c'] => format!("{base}k"),
            [.., vowel, last] if is_stressed && is_vowel(vowel) && !"aeiouwxy".contains(last) => {
                format!("{base}{last}")
            }
            _ => base.to_owned(),
        }
    }
}

/// The regular plural.
pub fn pluralize_noun(singular: &str) -> String {
    let is_sibilant = ["s", "x", "z", "ch", "sh"]
        .iter()
        .any(|end| singular.ends_with(end));
    match singular.strip_suffix('y') {
        Some(start) if !start.ends_with(is_vowel) => format!("{start}ies"),
        _ if is_sibilant => format!("{singular}es"),
        _ => format!("{singular}s"),
    }
}

/// What `word` could be with a regular ending removed.
pub fn list_stems(word: &str) -> Vec<String> {
    const MIN_STEM_LENGTH: usize = 2;
    const ENDINGS: [(&str, &str); 11] = [
        ("icked", "ic"),
        ("icking", "ic"),
        ("s", ""),
        ("es", ""),
        ("ies", "y"),
        ("ied", "y"),
        ("ed", "e"),
        ("ed", ""),
        ("ying", "ie"),
        ("ing", ""),
        ("ing", "e"),
    ];
    let mut stems = Vec::new();
    for (ending, replacement) in ENDINGS {
        let Some(start) = word.strip_suffix(ending) else {
            continue;
        };
        stems.push(format!("{start}{replacement}"));
        let mut letters = start.chars();
        if letters
            .next_back()
            .is_some_and(|last| letters.as_str().ends_with(last))
        {
            stems.push(letters.as_str().to_owned());
        }
    }
    stems.retain(|stem| stem.len() >= MIN_STEM_LENGTH);
    stems
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::lexicon::LEXICON;

    #[test]
    fn a_short_verb_doubles_its_final_consonant() {
        assert_eq!(LEXICON.conjugator.conjugate("hop").past, "hopped");
        assert_eq!(LEXICON.conjugator.conjugate("visit").past, "visited");
    }

    #[test]
    fn a_final_e_is_dropped_before_ing() {
        assert_eq!(LEXICON.conjugator.conjugate("bake").gerund, "baking");
        assert_eq!(LEXICON.conjugator.conjugate("see").gerund, "seeing");
    }

    #[test]
    fn an_irregular_past_is_traced_to_its_base() {
        let reading = LEXICON.find_verb("flew").unwrap();
        assert_eq!(
            (reading.base.as_str(), reading.form),
            ("fly", VerbForm::Past)
        );
    }
}
