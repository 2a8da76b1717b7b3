//! A parsed prompt as entities, and its clauses as phrases.

use std::{collections::HashSet, ops::Range};

use crayonberry_prompt::{
    Clause, ClauseKind, ClauseLink, Noun, NounClass, ParsedPrompt, Segment, Tense, conjugate_verb,
    create_child,
};
use crayonberry_types::{AgeGroup, DetailLevel, Pronouns, StoryInput};

use crate::{
    content::{Content, Trigger, Vocabulary},
    entity::Entity,
    text::{
        capitalize, contains_inflected_term, contains_phrase, contains_term, list_words, pad_words,
    },
};

pub const PREPOSITIONS: [&str; 9] = [
    "with", "in", "on", "at", "to", "from", "into", "under", "for",
];

/// Stands for a name, so that a dog called Biscuit does not match "biscuit".
const NAME_PLACEHOLDER: &str = "name";

pub struct PromptIndex<'a> {
    pub prompt: &'a ParsedPrompt,
    /// The cast, then the objects, then the settings, then the creatures that a cast member wants
    /// to be, then the child if the cast omits the child.
    pub entities: Vec<Entity>,
    pub child_index: usize,
    pub level: DetailLevel,
    /// The description of a saved character who is the hero.
    pub hero_note: &'a str,
    /// The lower-case words that the prompt and the hero's note can put into a book, without
    /// names and function words.
    pub parent_words: HashSet<String>,
    /// The flags of `cues.toml` whose words the prompt has.
    pub cue_flags: Vec<&'a str>,
    vocabulary: &'a Vocabulary,
    /// The words that the parent typed and their corrected nouns, as from `pad_words`.
    padded_words: String,
    /// As `padded_words` without names, and with the lemmas of the nouns and the clauses' actions.
    padded_subject_words: String,
}

impl<'a> PromptIndex<'a> {
    pub fn new(input: &'a StoryInput, prompt: &'a ParsedPrompt, content: &'a Content) -> Self {
        let cast = prompt.cast.iter().map(|member| {
            Entity::from_cast_member(member, &prompt.cast).with_pack_properties(&content.creatures)
        });
        let objects = prompt.objects.iter().map(Entity::from_noun);
        let settings = prompt
            .settings
            .iter()
            .map(|setting| Entity::from_noun(&setting.noun));
        let mut entities: Vec<Entity> = cast.chain(objects).chain(settings).collect();
        let is_shape = |role: &&Noun| matches!(role.class, NounClass::Animal | NounClass::Creature);
        let shapes = prompt
            .cast
            .iter()
            .filter_map(|member| member.role.as_ref())
            .filter(is_shape);
        entities.extend(shapes.map(|role| Entity::from_noun(role).into_character()));
        let child_index = prompt
            .cast
            .iter()
            .position(|member| member.is_child)
            .unwrap_or_else(|| {
                entities.push(Entity::from_cast_member(&create_child(input), &[]));
                entities.len() - 1
            });
        let nouns = entities.iter().map(|entity| entity.noun.format_definite());
        let texts: Vec<String> = [input.prompt.clone()]
            .into_iter()
            .chain(nouns.skip(prompt.cast.len()))
            .collect();
        let hero = input
            .characters
            .iter()
            .find(|character| input.hero_character_id.as_ref() == Some(&character.id));
        let mut index = Self {
            hero_note: hero.map_or("", |character| &character.description),
            cue_flags: Vec::new(),
            parent_words: HashSet::new(),
            padded_words: pad_words(&texts.join(" ")),
            padded_subject_words: String::new(),
            prompt,
            entities,
            child_index,
            level: DetailLevel::from_age(input.child_age),
            vocabulary: &content.vocabulary,
        };
        let has_term = |term: &String| {
            index.has_phrase(&["", "s", "es"].map(|suffix| format!("{term}{suffix}")))
        };
        let cues = content
            .cues
            .iter()
            .filter(|(_, terms)| terms.iter().any(has_term));
        index.cue_flags = cues.map(|(flag, _)| flag.as_str()).collect();
        index.padded_subject_words = index.format_subject_words();
        index.parent_words = index.list_parent_words();
        index
    }

    fn format_subject_words(&self) -> String {
        let mut words = self.padded_words.clone();
        let mentioned = self
            .list_prompt_indexes()
            .map(|index| &self.entities[index]);
        for entity in mentioned.filter(|entity| entity.has_property("named")) {
            if !entity.has_property("relative") {
                words = words.replace(&pad_words(&entity.name), " ");
            }
        }
        let nouns = (self.list_prompt_indexes().filter(|index| *index > 0))
            .map(|index| &self.entities[index].noun)
            .flat_map(|noun| [&noun.singular, &noun.lemma]);
        let actions = self.prompt.clauses.iter().map(|clause| &clause.action);
        let lemmas: Vec<String> = nouns.chain(actions).map(|text| pad_words(text)).collect();
        words + &lemmas.concat()
    }

    /// Tells whether the prompt is about `term`, outside its names and exclusions.
    pub fn has_subject_term(&self, term: &str) -> bool {
        let mut excluded_terms =
            (self.prompt.exclusions.iter()).flat_map(|excluded| &excluded.terms);
        contains_inflected_term(&self.padded_subject_words, term)
            && !excluded_terms.any(|excluded| term.ends_with(excluded))
    }

    /// Tells whether the clause has one of `terms`, in its words or as its action.
    pub fn has_clause_term<'t>(
        &self,
        clause: &Clause,
        terms: impl IntoIterator<Item = &'t String>,
    ) -> bool {
        let words = self.format_clause_words(clause);
        (terms.into_iter()).any(|term| contains_inflected_term(&words, term))
    }

    /// Returns the clause in the present tense, without names, and its action, as from `pad_words`.
    pub fn format_clause_words(&self, clause: &Clause) -> String {
        let text = clause.realize(Tense::Present, &mut |index| match self.entities[index]
            .has_property("named")
        {
            true => NAME_PLACEHOLDER.to_owned(),
            false => self.format_mention(index),
        });
        pad_words(&text) + &pad_words(&clause.action)
    }

    /// Returns the entity indexes of the cast, the objects and the settings.
    pub fn list_prompt_indexes(&self) -> Range<usize> {
        0..self.list_setting_indexes().end
    }

    fn list_parent_words(&self) -> HashSet<String> {
        let (named, unnamed): (Vec<&Entity>, Vec<&Entity>) = self
            .entities
            .iter()
            .partition(|entity| entity.has_property("named"));
        let statements = self
            .prompt
            .clauses
            .iter()
            .map(|clause| self.format_statement(clause));
        let texts = (unnamed.iter().flat_map(|entity| entity.list_terms()))
            .chain(statements)
            .chain([self.padded_words.clone(), self.hero_note.to_owned()]);
        let names: Vec<String> = named
            .iter()
            .flat_map(|entity| list_words(&entity.name))
            .collect();
        let words = texts.flat_map(|text| list_words(&text));
        words
            .filter(|word| !names.contains(word) && !self.vocabulary.function_words.contains(word))
            .collect()
    }

    pub fn list_object_indexes(&self) -> Range<usize> {
        self.prompt.cast.len()..self.prompt.cast.len() + self.prompt.objects.len()
    }

    pub fn list_setting_indexes(&self) -> Range<usize> {
        let start = self.list_object_indexes().end;
        start..start + self.prompt.settings.len()
    }

    pub fn find_object(&self, accepts: impl Fn(&Noun) -> bool) -> Option<usize> {
        self.list_object_indexes()
            .find(|index| accepts(&self.entities[*index].noun))
    }

    /// Tells whether the prompt has one of `phrases`, outside its exclusions.
    pub fn has_phrase(&self, phrases: &[impl AsRef<str>]) -> bool {
        let excluded_terms = || {
            self.prompt
                .exclusions
                .iter()
                .flat_map(|exclusion| &exclusion.terms)
        };
        phrases.iter().any(|phrase| {
            contains_phrase(&self.padded_words, &[phrase])
                && !excluded_terms().any(|term| phrase.as_ref().ends_with(term))
        })
    }

    pub fn has_clause_phrase(&self, clause: &Clause, phrases: &[impl AsRef<str>]) -> bool {
        self.has_tensed_phrase(clause, Tense::Present, phrases)
    }

    fn has_tensed_phrase(
        &self,
        clause: &Clause,
        tense: Tense,
        phrases: &[impl AsRef<str>],
    ) -> bool {
        let text = clause.realize(tense, &mut |index| self.format_mention(index));
        contains_phrase(&pad_words(&text), phrases)
    }

    pub fn has_trigger(&self, clause: &Clause, trigger: &Trigger) -> bool {
        [Tense::Present, Tense::Past]
            .into_iter()
            .any(|tense| self.has_tensed_phrase(clause, tense, &trigger.phrases))
    }

    /// Returns the object or setting whose words contain one of `phrases`.
    pub fn find_noun_with_phrase(&self, phrases: &[String]) -> Option<usize> {
        (self
            .list_object_indexes()
            .chain(self.list_setting_indexes()))
        .find(|index| contains_phrase(&pad_words(&self.entities[*index].introduction), phrases))
    }

    /// Returns the cast member of "Grandpa's birthday" or "a party for Biscuit".
    pub fn find_honoree(&self, occasion_index: usize) -> Option<usize> {
        let occasion = &self.entities[occasion_index].noun.singular;
        (0..self.prompt.cast.len()).find(|cast_index| {
            let name = list_words(&self.entities[*cast_index].name).join(" ");
            let phrases = [
                format!("{name} s {occasion}"),
                format!("{name} s birthday"),
                format!("{name}s birthday"),
                format!("for {name}"),
                format!("{name} turns"),
                format!("{name} is turning"),
            ];
            self.has_phrase(&phrases)
        })
    }

    pub fn is_young_person(&self, entity_index: usize) -> bool {
        self.entities[entity_index].get_age_group() == Some(AgeGroup::Child)
    }

    /// Returns the entity indexes of a clause's objects, cast and setting, in that order.
    pub fn list_mentions(&self, clause: &Clause) -> impl Iterator<Item = usize> + Clone {
        let objects = clause
            .object_indexes
            .iter()
            .map(|index| index + self.list_object_indexes().start);
        let setting = clause
            .setting_index
            .map(|index| index + self.list_setting_indexes().start);
        objects
            .chain(clause.cast_indexes.iter().copied())
            .chain(setting)
    }

    /// Returns the first cast member of the subject, or else the thing that it names.
    pub fn find_subject(&self, clause: &Clause) -> Option<usize> {
        if let Some(cast_index) = clause.list_subject_indexes().first() {
            return Some(*cast_index);
        }
        let (subject, predicate) = self.format_parts(clause, Tense::Past);
        let is_named_in = |text: &str, mention: &usize| {
            let terms = self.entities[*mention].list_terms();
            terms.iter().any(|term| contains_term(text, term))
        };
        let mut things = self
            .list_mentions(clause)
            .filter(|mention| self.entities[*mention].actor.is_none());
        // The referent of "it" is among the clause's mentions, although no word names it.
        things.find(|mention| is_named_in(&subject, mention) || !is_named_in(&predicate, mention))
    }

    /// Returns the first entity of the complement, unless a preposition of place or company
    /// stands between the verb and it.
    pub fn find_direct_object(&self, clause: &Clause) -> Option<usize> {
        let words = list_words(&self.format_complement(clause));
        let action_words = list_words(&clause.action);
        let verb_end = words
            .iter()
            .position(|word| action_words.contains(word))
            .map_or(0, |position| position + 1);
        let is_boundary =
            |word: &&String| PREPOSITIONS.contains(&word.as_str()) && !action_words.contains(word);
        let object_words: Vec<&String> = words[verb_end..]
            .iter()
            .take_while(|word| !is_boundary(word))
            .collect();
        let subject_indexes = clause.list_subject_indexes();
        let find_position = |entity_index: usize| {
            let entity = &self.entities[entity_index];
            let heads = [&entity.name, &entity.noun.singular, &entity.noun.plural]
                .map(|head| list_words(head).pop());
            let is_possessive = |position: usize| {
                object_words
                    .get(position + 1)
                    .is_some_and(|next| *next == "s")
            };
            let position = (0..object_words.len()).find(|position| {
                heads.contains(&Some(object_words[*position].clone())) && !is_possessive(*position)
            })?;
            Some((position, entity_index))
        };
        let candidates = self
            .list_mentions(clause)
            .filter(|index| !subject_indexes.contains(index));
        candidates
            .filter_map(find_position)
            .min()
            .map(|(_, entity_index)| entity_index)
    }

    /// Tells whether a plot conveys the clause just by having its nouns: "goes to the zoo".
    pub fn is_implicit(&self, clause: &Clause) -> bool {
        let is_plain =
            matches!(clause.kind, ClauseKind::Event | ClauseKind::Goal) && !clause.is_negated;
        let is_subject_person = clause
            .list_subject_indexes()
            .first()
            .is_some_and(|index| *index == 0 || self.entities[*index].get_age_group().is_some());
        is_plain && is_subject_person && self.vocabulary.implicit_verbs.contains(&clause.action)
    }

    pub fn is_activity(&self, clause: &Clause) -> bool {
        !self.vocabulary.stative_verbs.contains(&clause.action)
    }

    /// Returns the clauses as sentences without the last full stop. A dependent clause joins the previous one.
    pub fn format_sentences(&self, clauses: &[&Clause]) -> String {
        let mut text = String::new();
        for clause in clauses {
            let statement = self.format_statement(clause);
            text = match clause
                .link
                .filter(|link| link.is_dependent())
                .and_then(ClauseLink::get_conjunction)
            {
                _ if text.is_empty() => statement,
                Some(conjunction) => format!("{text} {conjunction} {statement}"),
                None => format!("{text}. {}", capitalize(&statement)),
            };
        }
        text
    }

    pub fn format_complement(&self, clause: &Clause) -> String {
        let mut clause = self.replace_own_possessives(clause, false);
        clause.kind = ClauseKind::Event;
        clause.verb.base.clear();
        clause.realize_infinitive(Tense::Past, &mut |index| self.format_mention(index))
    }

    /// "the dragon could not breathe fire".
    pub fn format_statement(&self, clause: &Clause) -> String {
        self.replace_own_possessives(clause, true)
            .realize(Tense::Past, &mut |index| self.format_mention(index))
    }

    /// Returns the subject and the predicate.
    pub fn format_parts(&self, clause: &Clause, tense: Tense) -> (String, String) {
        let clause = self.replace_own_possessives(clause, true);
        let mut format_mention = |index| self.format_mention(index);
        let predicate = clause.realize_predicate(tense, &mut format_mention);
        let statement = clause.realize(tense, &mut format_mention);
        (
            statement[..statement.len() - predicate.len()]
                .trim_end()
                .to_owned(),
            predicate,
        )
    }

    /// "lived in a castle".
    pub fn format_predicate(&self, clause: &Clause) -> String {
        self.replace_own_possessives(clause, true)
            .realize_predicate(Tense::Past, &mut |index| self.format_mention(index))
    }

    /// "fly" for "wants to learn to fly". It has no third-person possessive, so that a character can say it.
    pub fn format_task(&self, clause: &Clause, goal_index: Option<usize>) -> String {
        let mut format_mention = |index: usize| match goal_index {
            Some(goal_index) if goal_index == index => self.entities[index].reference.clone(),
            _ => self.format_mention(index),
        };
        let infinitive = self
            .replace_own_possessives(clause, false)
            .realize_infinitive(Tense::Past, &mut format_mention);
        let infinitive = [" his ", " her ", " its ", " their "]
            .iter()
            .fold(infinitive, |text, possessive| {
                text.replace(possessive, " the ")
            });
        remove_catenative(infinitive, clause)
    }

    /// As `format_task`, with the subject's own possessives: "follow his nose".
    pub fn format_narrated_task(&self, clause: &Clause) -> String {
        let infinitive = (self.replace_own_possessives(clause, true))
            .realize_infinitive(Tense::Past, &mut |index| self.format_mention(index));
        remove_catenative(infinitive, clause)
    }

    pub fn format_mention(&self, cast_index: usize) -> String {
        let member = &self.prompt.cast[cast_index];
        match &member.species {
            Some(species) if member.is_plural() => species.format_bare(),
            _ => self.entities[cast_index].reference.clone(),
        }
    }

    /// Turns "Mia rode Mia's bike" into "Mia rode her bike", or "the bike" without a pronoun.
    fn replace_own_possessives(&self, clause: &Clause, uses_pronouns: bool) -> Clause {
        let subject_indexes = clause.list_subject_indexes();
        let mut clause = clause.clone();
        for segment in &mut clause.complement {
            if let Segment::Possessive(index) = segment
                && subject_indexes.contains(index)
            {
                let determiner = match self.entities[*index].pronouns.filter(|_| uses_pronouns) {
                    Some(Pronouns::She) => "her",
                    Some(Pronouns::He) => "his",
                    Some(Pronouns::They) => "their",
                    None => "the",
                };
                *segment = Segment::Text(determiner.to_owned());
            }
        }
        clause
    }
}

/// Reduces "learn to fly" and "love flying" to "fly".
fn remove_catenative(infinitive: String, clause: &Clause) -> String {
    let prefixes = [
        "learn how to ",
        "learn to ",
        "try to ",
        "love to ",
        "like to ",
        "have to ",
        "need to ",
    ];
    if let Some(task) = prefixes
        .iter()
        .find_map(|prefix| infinitive.strip_prefix(prefix))
    {
        return task.to_owned();
    }
    // "loves dancing" and "keeps jumping" have the task as a gerund.
    let verb = clause.action.split(' ').next().unwrap_or_default();
    match infinitive.strip_prefix(&format!(
        "{} {}",
        clause.verb.base,
        conjugate_verb(verb).gerund
    )) {
        Some(rest) if clause.verb.base != "go" => format!("{verb}{rest}"),
        _ => infinitive,
    }
}
