//! Lists the elements of a prompt that the main story neglects.

use crayonberry_prompt::{Clause, ClauseKind, ClauseLink, NounClass, conjugate_verb};

use super::{SHOWCASE_SLOT, usage::Usage};
use crate::{
    content::{PremiseKind, Thread, ThreadKind},
    entity::list_pack_keys,
    plan::Plan,
    planner::Planner,
    storyline::{Episode, Storyline},
    text::{contains_inflected_term, count_words, pad_words},
};

/// An element that fewer pages mention is only named, and has no part.
const MIN_PAGE_COUNT: usize = 2;
/// A longer verb phrase is a plot of its own, and not something to look forward to.
const MAX_SEQUEL_WORD_COUNT: usize = 7;

#[derive(Debug, Clone)]
pub struct Element {
    pub kind: ThreadKind,
    /// The entity index of the slot `focus`.
    pub focus_index: Option<usize>,
    /// The clause that the thread tells.
    pub clause_index: Option<usize>,
    /// The words that select a thread, as from `pad_words`.
    pub padded_words: String,
    /// The story names the element, so a book can do without its thread.
    pub is_mentioned: bool,
}

impl Element {
    fn new(kind: ThreadKind, focus_index: Option<usize>, words: &str) -> Self {
        Self {
            kind,
            focus_index,
            clause_index: None,
            padded_words: pad_words(words),
            is_mentioned: false,
        }
    }

    pub fn has_any_term(&self, terms: &[String]) -> bool {
        (terms.iter()).any(|term| contains_inflected_term(&self.padded_words, term))
    }
}

pub struct ElementFinder<'a, 'p> {
    pub planner: &'p Planner<'a>,
    pub storyline: &'p Storyline<'a>,
    pub plan: &'p Plan<'a>,
    pub usage: &'p Usage<'a>,
}

impl ElementFinder<'_, '_> {
    /// Returns the most important first.
    pub fn list_elements(&self) -> Vec<Element> {
        let index = self.planner.index;
        let cast_indexes = 0..index.prompt.cast.len();
        if self.plan.premise_kind.is_some_and(is_personal_matter) {
            return Vec::from_iter(cast_indexes.filter_map(|member| self.find_comforter(member)));
        }
        let mut elements = Vec::from_iter(self.find_purpose());
        elements.extend(self.find_sequel());
        let clause_indexes = 0..index.prompt.clauses.len();
        elements.extend(clause_indexes.clone().find_map(|i| self.find_habit(i)));
        elements.extend(clause_indexes.clone().find_map(|i| self.find_interest(i)));
        // An ensemble's plot is chosen for its tone.
        let is_ensemble = self.plan.premise_kind == Some(PremiseKind::Ensemble);
        elements.extend(self.list_tones().filter(|_| !is_ensemble));
        elements.extend(cast_indexes.clone().filter_map(|i| self.find_trait(i)));
        elements.extend(cast_indexes.filter_map(|i| self.find_job(i)));
        let has_thread = |entity_index: &usize| {
            elements.iter().any(|element| {
                element.focus_index == Some(*entity_index)
                    || (element.clause_index).is_some_and(|clause_index| {
                        let mut mentions = index.list_mentions(&index.prompt.clauses[clause_index]);
                        mentions.any(|mention| mention == *entity_index)
                    })
            })
        };
        let nouns: Vec<Element> = (index.list_prompt_indexes())
            .filter(|entity_index| !has_thread(entity_index))
            .filter_map(|entity_index| self.find_noun(entity_index))
            .collect();
        // One preface is enough.
        let mut has_preface = false;
        elements.extend(nouns.into_iter().filter(|element| {
            element.kind != ThreadKind::Preface || !std::mem::replace(&mut has_preface, true)
        }));
        let is_missing = |word: &&String| self.usage.count_pages(&[word]) == 0;
        let descriptors = index.prompt.descriptors.iter().filter(is_missing);
        elements.extend(descriptors.map(|word| self.create_color(word)));
        elements.sort_by_key(|element| element.kind);
        elements
    }

    fn find_purpose(&self) -> Option<Element> {
        let purpose = self.planner.purpose?;
        let kind = match purpose.recipient {
            Some(_) => ThreadKind::Recipient,
            // The story ends in a show or a match of its own, which takes the occasion's name.
            None if self.usage.has_slot(SHOWCASE_SLOT) => return None,
            None => ThreadKind::Occasion,
        };
        Some(Element::new(kind, None, &purpose.padded_words))
    }

    /// Returns the last of the prompt's later events that is pleasant and that no page tells.
    fn find_sequel(&self) -> Option<Element> {
        let (index, content) = (self.planner.index, self.planner.content);
        let is_sequel = |(clause_index, clause): &(usize, &Clause)| {
            let verb = clause.action.split(' ').next().unwrap_or_default();
            let is_trouble = (self.storyline.events.iter()).any(|event| {
                event.script.is_trouble() && event.clause_indexes.contains(clause_index)
            });
            let mut earlier = index.prompt.clauses[..*clause_index].iter();
            matches!(clause.link, None | Some(ClauseLink::And | ClauseLink::Then))
                && (clause.kind == ClauseKind::Event || clause.link == Some(ClauseLink::Then))
                && earlier.any(|other| matches!(other.kind, ClauseKind::Event | ClauseKind::Goal))
                && (index.is_harmless(clause) || content.threads.rules.sequel_verbs.contains(verb))
                && !is_trouble
                && !self.is_in_episode(*clause_index)
                && !clause.complement.is_empty()
                && count_words(&index.format_task(clause, None)) <= MAX_SEQUEL_WORD_COUNT
                && self.has_party_subject(clause)
                && self.is_untold(*clause_index)
        };
        let (clause_index, clause) = index.prompt.clauses.iter().enumerate().rfind(is_sequel)?;
        let is_outside_party = |mention: &usize| !self.plan.list_party().contains(mention);
        Some(Element {
            clause_index: Some(clause_index),
            ..Element::new(
                ThreadKind::Sequel,
                index.list_mentions(clause).find(is_outside_party),
                &index.format_clause_words(clause),
            )
        })
    }

    fn find_habit(&self, clause_index: usize) -> Option<Element> {
        let index = self.planner.index;
        let clause = &index.prompt.clauses[clause_index];
        let is_habit = clause.link == Some(ClauseLink::Relative)
            && clause.kind == ClauseKind::Event
            && index.is_activity(clause)
            && (index.is_harmless(clause)
                || (self.planner.content.threads.rules.preparing_verbs).contains(&clause.action))
            && self.is_untold(clause_index);
        let subject_index = *clause.list_subject_indexes().first().filter(|_| is_habit)?;
        let words = index.format_clause_words(clause);
        Some(Element {
            clause_index: Some(clause_index),
            ..Element::new(ThreadKind::Habit, Some(subject_index), &words)
        })
    }

    fn find_interest(&self, clause_index: usize) -> Option<Element> {
        let index = self.planner.index;
        let clause = &index.prompt.clauses[clause_index];
        if clause.kind != ClauseKind::Liking
            || clause.is_negated
            || !clause.is_well_formed
            || !self.has_party_subject(clause)
            || self.planner.premise.clause_index == Some(clause_index)
                && self.list_things(clause).count() < 2
        {
            return None;
        }
        let is_neglected = |entity_index: &usize| {
            self.usage
                .count_pages(&index.entities[*entity_index].list_terms())
                == 0
        };
        let is_location = |entity_index: &usize| {
            index.list_setting_indexes().contains(entity_index)
                && index
                    .find_direct_object(clause)
                    .is_some_and(|object| object != *entity_index)
        };
        let focus_index =
            (self.list_things(clause).filter(|thing| !is_location(thing))).find(is_neglected);
        let words = match focus_index {
            Some(entity_index) => self.format_noun_words(entity_index),
            None if index.is_activity(clause)
                && self.list_things(clause).count() == 0
                && self.is_untold(clause_index) =>
            {
                format!("{} {}", index.format_complement(clause), clause.action)
            }
            None => return None,
        };
        Some(Element {
            clause_index: Some(clause_index),
            is_mentioned: self.plan.backstory.contains(&clause_index),
            ..Element::new(ThreadKind::Interest, focus_index, &words)
        })
    }

    fn list_tones(&self) -> impl Iterator<Item = Element> {
        let (index, content) = (self.planner.index, self.planner.content);
        let is_neglected = move |thread: &&Thread| {
            let is_asked = index.has_phrase(&thread.words)
                || (index.prompt.tone).is_some_and(|tone| thread.tones.contains(&tone));
            is_asked && self.usage.count_pages(&thread.told_words) < MIN_PAGE_COUNT
        };
        let threads = content.threads.get_table(ThreadKind::Tone).threads.iter();
        let mut neglected: Vec<&Thread> = threads.filter(is_neglected).collect();
        // A spooky story is at night already.
        neglected.dedup_by(|one, other| !one.flags.is_empty() && one.flags == other.flags);
        (neglected.into_iter())
            .filter_map(|thread| Some(Element::new(ThreadKind::Tone, None, thread.words.first()?)))
    }

    fn find_trait(&self, cast_index: usize) -> Option<Element> {
        let (index, content) = (self.planner.index, self.planner.content);
        let member = &index.prompt.cast[cast_index];
        // A saved hero's species comes from its note, which has a page of its own.
        let nouns = (member.species.iter().chain(&member.role))
            .filter(|_| member.character_id.is_none() && !member.is_plural());
        let modifiers = nouns.flat_map(|noun| &noun.modifiers);
        let threads = &content.threads.get_table(ThreadKind::Trait).threads;
        let is_neglected = |word: &&String| {
            let is_topic = self.planner.is_covered_by_topic(word);
            threads.iter().any(|thread| thread.words.contains(word))
                && self.usage.count_pages(&[word]) < MIN_PAGE_COUNT
                && !is_topic
        };
        let word = member.traits.iter().chain(modifiers).find(is_neglected)?;
        self.planner.is_entity_allowed(cast_index).then(|| Element {
            is_mentioned: self.usage.count_pages(&[word]) > 0
                || self.usage.has_backstory_term(word),
            ..Element::new(ThreadKind::Trait, Some(cast_index), word)
        })
    }

    fn find_job(&self, cast_index: usize) -> Option<Element> {
        let member = &self.planner.index.prompt.cast[cast_index];
        let role = (member.role.as_ref()).filter(|role| role.class == NounClass::Person)?;
        let word = role.singular.to_lowercase();
        // A set-up would say that the character has the job before the story gives it.
        let is_new =
            (self.planner.index.prompt.clauses.iter()).any(|clause| clause.action == "become");
        let is_told = self.plan.premise_kind == Some(PremiseKind::Role)
            || self.planner.is_covered_by_topic(&word);
        let page_count = self.usage.count_pages(&[&word]);
        // A character with neither a name nor a species is called by the job on every page.
        let is_neglected = !is_new
            && (member.species.is_some() || member.name.is_some())
            && page_count < if is_told { 1 } else { MIN_PAGE_COUNT }
            && self
                .planner
                .content
                .roles
                .find(&list_pack_keys(role))
                .is_some();
        is_neglected.then(|| Element {
            is_mentioned: page_count > 0 || self.usage.has_backstory_term(&word),
            ..Element::new(ThreadKind::Job, Some(cast_index), &word)
        })
    }

    /// The thread replaces a clause that only says that the lead loves the color.
    fn create_color(&self, word: &str) -> Element {
        let (index, backstory) = (self.planner.index, &self.plan.backstory);
        let get_complement =
            |clause_index: usize| index.format_complement(&index.prompt.clauses[clause_index]);
        Element {
            clause_index: backstory
                .iter()
                .copied()
                .find(|one| get_complement(*one) == word),
            is_mentioned: self.usage.has_backstory_term(word),
            ..Element::new(ThreadKind::Color, None, word)
        }
    }

    fn find_comforter(&self, cast_index: usize) -> Option<Element> {
        let entity = &self.plan.bindings.entities[cast_index];
        let is_missing = entity.has_any_property(&["named", "relative"])
            && !self.planner.index.prompt.cast[cast_index].is_plural()
            && self.usage.count_mentions(entity) == 0
            && self.plan.bindings.get_index("goal") != Some(cast_index);
        is_missing.then(|| Element::new(ThreadKind::Comforter, Some(cast_index), ""))
    }

    /// Returns the element of a character, a thing or a place.
    fn find_noun(&self, entity_index: usize) -> Option<Element> {
        let (index, entity) = (
            self.planner.index,
            &self.plan.bindings.entities[entity_index],
        );
        let is_member = self.plan.list_party().contains(&entity_index);
        let kind = match entity.noun.class {
            _ if is_member => ThreadKind::Companion,
            _ if entity.actor.is_some() => ThreadKind::Visitor,
            _ if self.plan.get_index("setting") == Some(entity_index) => ThreadKind::Setting,
            _ if index.list_setting_indexes().contains(&entity_index) => ThreadKind::Destination,
            NounClass::Place | NounClass::Building => ThreadKind::Destination,
            NounClass::Vehicle => ThreadKind::Vehicle,
            _ => ThreadKind::Thing,
        };
        let mention_count = self.usage.count_mentions(entity);
        let is_allowed = !entity.has_property("home")
            && self.plan.get_index("lead") != Some(entity_index)
            && (is_member || self.planner.is_entity_allowed(entity_index));
        let is_reader = ["hero", "child"]
            .iter()
            .any(|slot| self.plan.get_index(slot) == Some(entity_index));
        // The reader's own character needs no subplot, once the story has it.
        let has_part = match is_reader {
            true => mention_count > 0,
            false => {
                mention_count >= MIN_PAGE_COUNT
                    && (!is_member || self.usage.is_mentioned_after_opening(entity))
            }
        };
        if !is_allowed || has_part {
            return None;
        }
        // A noun of a clause has its part there, and a subplot would give it another.
        let clause_index = self.planner.find_clause_of(entity_index);
        let has_own_thread = match kind {
            ThreadKind::Companion | ThreadKind::Setting => true,
            ThreadKind::Vehicle => clause_index.is_none_or(|clause_index| {
                let clause = &index.prompt.clauses[clause_index];
                let is_ridden = self.plan.get_index("vehicle") == Some(entity_index);
                index.find_direct_object(clause) != Some(entity_index)
                    || (is_ridden && mention_count == 0)
            }),
            _ => clause_index.is_none(),
        };
        if !has_own_thread {
            let clause_index = clause_index.filter(|one| index.prompt.clauses[*one].is_well_formed);
            return (mention_count == 0 && clause_index.is_some()).then(|| Element {
                clause_index,
                ..Element::new(ThreadKind::Preface, Some(entity_index), "")
            });
        }
        let needs_one_mention =
            kind == ThreadKind::Setting || self.plan.premise_kind == Some(PremiseKind::Ensemble);
        (mention_count == 0 || !needs_one_mention).then(|| Element {
            is_mentioned: mention_count > 0,
            ..Element::new(
                kind,
                Some(entity_index),
                &self.format_noun_words(entity_index),
            )
        })
    }

    /// Tells whether the pages lack the clause's things, or its verb when it has none.
    fn is_untold(&self, clause_index: usize) -> bool {
        let index = self.planner.index;
        let clause = &index.prompt.clauses[clause_index];
        let is_missing = |entity_index: usize| {
            self.usage
                .count_pages(&index.entities[entity_index].list_terms())
                == 0
        };
        let forms = conjugate_verb(clause.action.split(' ').next().unwrap_or_default());
        let has_verb = self
            .usage
            .count_pages(&[forms.base, forms.past, forms.gerund])
            > 0;
        let is_missing = match self.list_things(clause).next() {
            Some(entity_index) => is_missing(entity_index),
            None => !has_verb,
        };
        is_missing
            && clause.is_well_formed
            && !clause.is_negated
            && self.planner.premise.clause_index != Some(clause_index)
    }

    /// Returns the entity indexes of everything that the clause mentions beside the party.
    fn list_things(&self, clause: &Clause) -> impl Iterator<Item = usize> {
        let mut excluded = self.plan.list_party();
        // The groups that a child loves supply members of the party.
        excluded.retain(|member| {
            let member = self.planner.index.prompt.cast.get(*member);
            member.is_none_or(|member| !member.is_plural())
        });
        excluded.extend(clause.list_subject_indexes());
        (self.planner.index.list_mentions(clause)).filter(move |index| !excluded.contains(index))
    }

    fn is_in_episode(&self, clause_index: usize) -> bool {
        let has_clause = |episode: &Episode| episode.clause_indexes.contains(&clause_index);
        self.plan.premise_kind.is_none() && self.storyline.episodes.iter().any(has_clause)
    }

    fn has_party_subject(&self, clause: &Clause) -> bool {
        let party = self.plan.list_party();
        (clause.list_subject_indexes().iter()).any(|subject| party.contains(subject))
    }

    fn format_noun_words(&self, entity_index: usize) -> String {
        let noun = &self.planner.index.entities[entity_index].noun;
        format!("{} {}", noun.singular, noun.lemma)
    }
}

/// A cheerful subplot would jar in the story of a worry or a parting.
fn is_personal_matter(kind: PremiseKind) -> bool {
    kind.is_concern() || kind == PremiseKind::Farewell
}
