//! Binds the slots of a thread.

use crayonberry_prompt::{Clause, Noun};

use super::{elements::Element, usage::Usage};
use crate::{
    bindings::{Bindings, Slots},
    content::ThreadKind,
    entity::{Entity, list_pack_keys},
    plan::Plan,
    planner::{
        Planner,
        nouns::create_singular,
        task::{bind_task, list_company_suffixes, strip_suffixes},
    },
    purpose::Purpose,
    text::contains_phrase,
};

/// The partner of a lead who is alone in the story.
const DEFAULT_PARTNER: &str = "a friend@person-child";
/// `pad_words` makes a word of a possessive "s".
const POSSESSIVE_WORDS: [&str; 4] = ["s", "his", "her", "their"];

impl Planner<'_> {
    /// Returns the thread's own slots, and adds their entities to the plan.
    pub(super) fn bind_thread(&self, element: &Element, plan: &mut Plan, usage: &Usage) -> Slots {
        let (party, partner_index) = (plan.list_party(), find_partner(element, plan, usage));
        let goal_index = plan.get_index("goal");
        let bindings = &mut plan.bindings;
        let book_slots = bindings.take_slots();
        bindings.bind_optional("focus", element.focus_index);
        match partner_index {
            Some(entity_index) => bindings.bind_index("partner", entity_index),
            None => bindings.bind_entity("partner", Entity::from_notation(DEFAULT_PARTNER)),
        }
        if let Some(clause_index) = element.clause_index {
            self.bind_thread_clause(&self.index.prompt.clauses[clause_index], &party, bindings);
        }
        match (element.kind, element.focus_index) {
            (ThreadKind::Recipient | ThreadKind::Occasion, _) => {
                if let Some(purpose) = self.purpose {
                    self.bind_purpose(purpose, goal_index, bindings);
                }
            }
            (ThreadKind::Trait | ThreadKind::Color, _) => {
                bindings.bind_phrase("quality", element.padded_words.trim());
            }
            (ThreadKind::Job, Some(cast_index)) => {
                if let Some(role) = &self.index.prompt.cast[cast_index].role {
                    bindings.bind_entity("role", create_singular(role));
                    let pack = self.content.roles.find_or_default(&list_pack_keys(role));
                    self.bind_pack(pack, bindings);
                }
            }
            (ThreadKind::Vehicle, Some(entity_index)) => {
                self.bind_vehicle(entity_index, bindings);
            }
            (ThreadKind::Destination, Some(entity_index)) => {
                let pack = self.bind_location(entity_index, false, bindings);
                self.bind_setting_pack(pack, bindings);
            }
            (ThreadKind::Interest, focus_index) => {
                let noun = focus_index.map(|index| bindings.entities[index].introduction.clone());
                let activity = bindings.get_phrase("tasking").map(String::from);
                bindings.bind_phrase("pastime", noun.or(activity).unwrap_or_default());
            }
            (ThreadKind::Thing, Some(entity_index)) => {
                let keys = bindings.entities[entity_index].list_pack_keys();
                self.bind_pack(self.content.occasions.find_or_default(&keys), bindings);
                let sample = (self.content.profiles).adapt_entity(&bindings.entities[entity_index]);
                bindings.bind_entity("sample", sample);
            }
            _ => {}
        }
        let slots = bindings.take_slots();
        bindings.add_slots(&book_slots);
        slots
    }

    /// Binds `doer`, `object`, `statement`, `complement` and the forms of `task`.
    fn bind_thread_clause(&self, clause: &Clause, party: &[usize], bindings: &mut Bindings) {
        let index = self.index;
        let company = list_company_suffixes(index, party, bindings);
        bindings.bind_optional("doer", clause.list_subject_indexes().first().copied());
        bindings.bind_optional("object", index.find_direct_object(clause));
        bindings.bind_phrase("statement", index.format_statement(clause));
        bindings.bind_phrase("complement", index.format_complement(clause));
        bind_task(
            &strip_suffixes(index.format_task(clause, None), &company),
            bindings,
        );
    }

    /// Binds `focus` to the recipient, `reason`, `occasion` with its pack, and `gift` to what the
    /// story prepares.
    fn bind_purpose(&self, purpose: &Purpose, goal_index: Option<usize>, bindings: &mut Bindings) {
        let clause = &self.index.prompt.clauses[purpose.clause_index];
        let gift_index = self.index.find_direct_object(clause).or(goal_index);
        for slot in ["gift", "occasion", "reason"] {
            bindings.unbind(slot);
        }
        bindings.bind_optional("gift", gift_index);
        if let Some(recipient) = &purpose.recipient {
            bindings.bind_entity("focus", recipient.clone());
        }
        if let Some(reason) = &purpose.reason {
            bindings.bind_phrase("reason", reason);
        }
        let keys = purpose.occasion.as_ref().map(list_pack_keys);
        let pack = (self.content.occasions).find_or_default(&keys.unwrap_or_default());
        self.bind_pack(pack, bindings);
        if let Some(occasion) = &purpose.occasion {
            bindings.bind_entity("occasion", create_occasion(occasion, purpose));
        }
    }
}

/// Returns the entity index of someone for the focus to talk to: the lead, or the lead's pal.
fn find_partner(element: &Element, plan: &Plan, usage: &Usage) -> Option<usize> {
    // A book of episodes always introduces its pal.
    let is_known = |member: &usize| {
        plan.premise_kind.is_none()
            || (usage.find_first_mention(&plan.bindings.entities[*member])).is_some()
    };
    let is_about_lead = match element.kind {
        ThreadKind::Companion | ThreadKind::Visitor | ThreadKind::Comforter => false,
        ThreadKind::Trait | ThreadKind::Job | ThreadKind::Habit => {
            element.focus_index == plan.get_index("lead")
        }
        _ => true,
    };
    let party = plan.list_party().into_iter();
    party.skip(usize::from(is_about_lead)).find(is_known)
}

/// An occasion is known to everyone from its first mention: "the big race", "Mum's birthday".
fn create_occasion(noun: &Noun, purpose: &Purpose) -> Entity {
    let mut occasion = Entity::from_noun(noun);
    let has_owner = contains_phrase(&purpose.padded_words, &POSSESSIVE_WORDS) && !noun.is_proper;
    if let Some(owner) = purpose.recipient.as_ref().filter(|_| has_owner) {
        occasion.introduction = format!("{}'s {}", owner.reference, noun.format_bare());
        occasion.reference.clone_from(&occasion.introduction);
    } else if noun.is_mass || noun.singular.ends_with(" day") {
        occasion.introduction = noun.format_bare();
        occasion.reference = noun.singular.clone();
    } else if !noun.is_proper {
        occasion.introduction = format!("the {}", noun.format_bare());
    }
    occasion
}
