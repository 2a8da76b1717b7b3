//! Separates whom or what an event is for from the event: "makes dumplings | for Mum's birthday".
//!
//! The main story is chosen and cast without the purpose, and a thread tells it.

mod phrase;
mod removal;

use crayonberry_prompt::{
    Clause, ClauseKind, ClauseLink, Noun, NounClass, ParsedPrompt, Segment, Tense, find_noun,
};
use crayonberry_types::StoryInput;

use self::{
    phrase::cut_purpose_phrase,
    removal::{remove_cast_member, remove_nouns},
};
use crate::{
    content::{Content, ThreadKind, ThreadRules},
    entity::Entity,
    text::{contains_inflected_term, list_words, pad_words},
};

#[derive(Debug, Clone)]
pub struct Purpose {
    /// The index of the clause that prepares for the purpose, in the remaining prompt.
    pub clause_index: usize,
    pub recipient: Option<Entity>,
    pub occasion: Option<Noun>,
    /// What the prompt says of the recipient: "Granny was poorly".
    pub reason: Option<String>,
    /// The words that were cut, as from `pad_words`.
    pub padded_words: String,
}

/// A prompt without its purpose.
pub struct Separation {
    pub input: StoryInput,
    pub prompt: ParsedPrompt,
    pub purpose: Option<Purpose>,
}

pub fn separate_purpose(input: &StoryInput, prompt: ParsedPrompt, content: &Content) -> Separation {
    let mut clause_indexes = (0..prompt.clauses.len()).filter(|_| prompt.concern.is_none());
    let separated = clause_indexes.find_map(|index| separate_clause(&prompt, index, content));
    match separated {
        Some((prompt, purpose)) => Separation {
            input: StoryInput {
                prompt: remove_words(&input.prompt, &purpose, &prompt),
                ..input.clone()
            },
            prompt,
            purpose: Some(purpose),
        },
        None => Separation {
            input: input.clone(),
            prompt,
            purpose: None,
        },
    }
}

/// Returns `None` when the clause has no purpose that a thread can tell.
fn separate_clause(
    prompt: &ParsedPrompt,
    clause_index: usize,
    content: &Content,
) -> Option<(ParsedPrompt, Purpose)> {
    let rules = &content.threads.rules;
    let (event, phrase) = cut_purpose_phrase(&prompt.clauses[clause_index], rules)?;
    let mut cut_clauses = vec![phrase];
    let mut rest = ParsedPrompt {
        clauses: Vec::new(),
        ..prompt.clone()
    };
    let mut event_index = 0;
    for (other_index, other) in prompt.clauses.iter().enumerate() {
        if other_index == clause_index {
            event_index = rest.clauses.len();
            rest.clauses.push(event.clone());
        } else if is_purpose_clause(other, prompt, rules) {
            cut_clauses.push(other.clone());
        } else {
            rest.clauses.push(other.clone());
        }
    }
    let recipient_index = find_recipient(&cut_clauses, &event);
    let is_about_recipient = |clause: &Clause| {
        clause.kind != ClauseKind::Event
            && recipient_index.is_some_and(|index| clause.list_subject_indexes() == [index])
    };
    event_index -= (rest.clauses[..event_index].iter())
        .filter(|clause| is_about_recipient(clause))
        .count();
    let reasons: Vec<Clause> = (rest.clauses.extract_if(.., |c| is_about_recipient(c))).collect();
    let reason = (reasons.iter().find(|clause| clause.is_well_formed))
        .map(|clause| format_clause(clause, prompt));
    cut_clauses.extend(reasons);
    let padded_words = format_padded_words(&cut_clauses, prompt);
    let cut_nouns = remove_nouns(&mut rest, &padded_words);
    let occasion = cut_nouns.iter().find_map(find_occasion);
    let recipient = match recipient_index {
        Some(cast_index) => Some(remove_cast_member(&mut rest, cast_index)?),
        None if has_occasion_thread(occasion.as_ref()?, content) => None,
        None => return None,
    };
    let purpose = Purpose {
        clause_index: event_index,
        recipient: recipient.map(|entity| entity.with_pack_properties(&content.creatures)),
        occasion,
        reason,
        padded_words,
    };
    Some((rest, purpose))
}

/// "To win a prize at the show" and "it is Dad's birthday" are clauses of their own.
fn is_purpose_clause(clause: &Clause, prompt: &ParsedPrompt, rules: &ThreadRules) -> bool {
    let is_occasion = |index: &usize| prompt.objects[*index].class == NounClass::Occasion;
    let states_occasion = clause.action == "be"
        && clause.list_subject_indexes().is_empty()
        && clause.object_indexes.iter().any(is_occasion);
    states_occasion
        || (clause.kind == ClauseKind::Goal
            && clause.link == Some(ClauseLink::Because)
            && rules.purpose_verbs.contains(&clause.action))
}

/// Returns the noun itself, or the occasion that modifies it: "birthday" of "birthday surprise".
fn find_occasion(noun: &Noun) -> Option<Noun> {
    let modifiers = noun.modifiers.iter().filter_map(|word| find_noun(word));
    let mut nouns = [noun].into_iter().chain(modifiers);
    nouns
        .find(|noun| noun.class == NounClass::Occasion)
        .cloned()
}

fn find_recipient(cut_clauses: &[Clause], event: &Clause) -> Option<usize> {
    let segments = cut_clauses.iter().flat_map(|clause| &clause.complement);
    let mut cast_indexes = segments.filter_map(|segment| match segment {
        Segment::Cast(index) | Segment::Possessive(index) => Some(*index),
        _ => None,
    });
    cast_indexes.find(|index| !event.list_subject_indexes().contains(index))
}

fn has_occasion_thread(occasion: &Noun, content: &Content) -> bool {
    let words = pad_words(&occasion.format_bare());
    let threads = &content.threads.get_table(ThreadKind::Occasion).threads;
    (threads.iter().flat_map(|thread| &thread.words))
        .any(|term| contains_inflected_term(&words, term))
}

fn format_clause(clause: &Clause, prompt: &ParsedPrompt) -> String {
    clause.realize(Tense::Past, &mut |index| {
        prompt.cast[index].format_reference(&prompt.cast)
    })
}

/// Returns the words of `clauses`, as from `pad_words`.
fn format_padded_words(clauses: &[Clause], prompt: &ParsedPrompt) -> String {
    let texts: Vec<String> = (clauses.iter())
        .map(|clause| format_clause(clause, prompt))
        .collect();
    pad_words(&texts.join(" "))
}

/// Returns `typed_text` without the words that only the purpose has, since words select topics.
fn remove_words(typed_text: &str, purpose: &Purpose, rest: &ParsedPrompt) -> String {
    let remaining_words = format_padded_words(&rest.clauses, rest);
    let is_cut = |word: &String| {
        contains_inflected_term(&purpose.padded_words, word)
            && !contains_inflected_term(&remaining_words, word)
    };
    let mut words = list_words(typed_text);
    words.retain(|word| !is_cut(word));
    words.join(" ")
}
