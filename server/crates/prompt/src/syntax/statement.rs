//! Statements, built from the named nodes of a tree. Other nodes contribute only their words.

use super::{NounPhrase, Tag, Word, chart::Tree};
use crate::{ClauseLink, lexicon::LEXICON};

/// A clause with its coordinated predicates, or a fragment.
#[derive(Debug, Default)]
pub struct Statement {
    pub link: Option<ClauseLink>,
    /// A subordinate clause before this one: "when it rains" in "when it rains, frogs sing".
    pub condition: Option<Box<Statement>>,
    /// The coordinated subjects, each a phrase and its modifiers. Empty when none was written.
    pub subjects: Vec<Vec<Part>>,
    /// Empty for a fragment.
    pub predicates: Vec<Predicate>,
    /// The previous clause is true of `subjects` too: "and so does Mia".
    pub is_echo: bool,
    /// Content words that fit no rule of the grammar.
    pub skipped_words: Vec<String>,
}

#[derive(Debug, Clone, Default)]
pub struct Predicate {
    /// The link to the previous predicate of the same subject.
    pub link: Option<ClauseLink>,
    pub parts: Vec<Part>,
    /// A rule of last resort was needed, or the predicate may continue in words that were skipped.
    pub is_doubtful: bool,
}

#[derive(Debug, Clone)]
pub enum Part {
    Word(Word),
    Phrase(Box<NounPhrase>),
    /// A relative clause that is told as a statement of its own.
    Relative {
        /// It starts with "who".
        is_personal: bool,
        predicates: Vec<Predicate>,
    },
}

impl Part {
    pub fn get_word(&self) -> Option<&Word> {
        match self {
            Self::Word(word) => Some(word),
            _ => None,
        }
    }

    pub fn get_phrase(&self) -> Option<&NounPhrase> {
        match self {
            Self::Phrase(phrase) => Some(phrase),
            _ => None,
        }
    }

    pub fn is_verb(&self) -> bool {
        self.get_word().and_then(Word::get_verb).is_some()
    }

    pub fn has_any(&self, labels: &[&str]) -> bool {
        self.get_word()
            .is_some_and(|word| word.token.has_any(labels))
    }
}

impl Statement {
    /// The noun phrases outside relative clauses, in order.
    pub fn list_phrases(&self) -> impl Iterator<Item = &NounPhrase> {
        let complements = self.predicates.iter().map(|predicate| &predicate.parts);
        let parts = self.subjects.iter().chain(complements).flatten();
        parts.filter_map(Part::get_phrase)
    }
}

impl Predicate {
    pub fn get_first_verb(&self) -> Option<&Word> {
        self.parts.iter().find(|part| part.is_verb())?.get_word()
    }
}

pub fn list_statements(trees: &[Tree]) -> Vec<Statement> {
    let mut builder = SentenceBuilder::default();
    builder.add_trees(trees);
    builder.statements
}

#[derive(Default)]
struct SentenceBuilder {
    statements: Vec<Statement>,
    link: Option<ClauseLink>,
    is_run_on: bool,
}

impl SentenceBuilder {
    fn add_trees(&mut self, trees: &[Tree]) {
        for tree in trees {
            match tree {
                Tree::Node("Link", _) => self.link = read_link(tree).or(self.link),
                Tree::Node("RunOn", _) => self.is_run_on = true,
                Tree::Node("Statement", children) => self.add_statement(children),
                Tree::Node(_, children) => self.add_trees(children),
                Tree::Leaf(_) => {}
            }
        }
    }

    fn add_statement(&mut self, trees: &[Tree]) {
        let mut statement = build_statement(trees);
        statement.link = self.link.take();
        let has_clear_subject =
            (statement.list_phrases().next()).is_some_and(|subject| subject.is_animate());
        let is_clause =
            !statement.subjects.is_empty() && !statement.predicates.is_empty() && has_clear_subject;
        if std::mem::take(&mut self.is_run_on)
            && let Some(previous) = self.statements.last_mut()
        {
            // Two statements without a word between them may be one that no rule covers.
            let mut is_doubtful = !previous.skipped_words.is_empty();
            if let Some(predicate) = previous.predicates.last_mut() {
                is_doubtful |= predicate.is_doubtful || !is_clause;
                predicate.is_doubtful |= !is_clause;
            }
            if let Some(predicate) = statement.predicates.first_mut() {
                predicate.is_doubtful |= is_doubtful;
            }
        }
        self.statements.push(statement);
    }
}

fn build_statement(trees: &[Tree]) -> Statement {
    let mut builder = StatementBuilder::default();
    builder.add_trees(trees);
    // "At night the toys dance" is told as "the toys dance at night".
    if let Some(predicate) = builder.statement.predicates.first_mut() {
        predicate.parts.extend(builder.opening);
    }
    builder.statement
}

#[derive(Default)]
struct StatementBuilder {
    statement: Statement,
    link: Option<ClauseLink>,
    opening: Vec<Part>,
}

impl StatementBuilder {
    fn add_trees(&mut self, trees: &[Tree]) {
        for tree in trees {
            let Tree::Node(name, children) = tree else {
                continue;
            };
            match *name {
                "Link" => self.link = read_link(tree).or(self.link),
                "Condition" => {
                    let mut condition = build_statement(children);
                    condition.link = condition.predicates[0].link.take();
                    self.statement.condition = Some(Box::new(condition));
                }
                "Echo" => self.statement.is_echo = true,
                "Opening" => self.opening.extend(list_parts(children)),
                "Conjunct" => self.statement.subjects.push(list_parts(children)),
                "NamedGroup" => {
                    let members = list_group_members(tree).into_iter();
                    self.statement
                        .subjects
                        .extend(members.map(|part| vec![part]));
                }
                "Predicate" => self.statement.predicates.push(Predicate {
                    link: self.link.take(),
                    parts: list_parts(children),
                    is_doubtful: has_doubt(tree),
                }),
                "Skipped" => {
                    let tokens = tree.list_words().into_iter().map(|word| &word.token);
                    let content =
                        tokens.filter(|token| token.has("@word") && !token.has("@function"));
                    self.statement
                        .skipped_words
                        .extend(content.map(|token| token.text.clone()));
                }
                _ => self.add_trees(children),
            }
        }
    }
}

fn has_doubt(tree: &Tree) -> bool {
    match tree {
        Tree::Node("Doubt", _) => true,
        Tree::Node(_, children) => children.iter().any(has_doubt),
        Tree::Leaf(word) => is_improbable_verb(word),
    }
}

/// A verb of the dictionary that is a curated adjective: "full" in "full of clocks".
fn is_improbable_verb(word: &Word) -> bool {
    word.get_verb().is_some()
        && word.token.has("@adjective")
        && !word.token.has_any(&["@verb", "@function"])
}

fn read_link(tree: &Tree) -> Option<ClauseLink> {
    let words = tree.list_words();
    let words: Vec<&str> = words.iter().map(|word| word.token.word.as_str()).collect();
    Some(match words[..] {
        ["," | "and" | "or"] => ClauseLink::And,
        ["then"] => ClauseLink::Then,
        ["but"] => ClauseLink::But,
        ["because"] => ClauseLink::Because,
        ["so"] => ClauseLink::So,
        ["so", "that"] => ClauseLink::SoThat,
        ["when"] => ClauseLink::When,
        ["whenever"] => ClauseLink::Whenever,
        ["while"] => ClauseLink::While,
        ["if"] => ClauseLink::If,
        ["unless"] => ClauseLink::Unless,
        ["until"] => ClauseLink::Until,
        ["before"] => ClauseLink::Before,
        ["after"] => ClauseLink::After,
        _ => return None,
    })
}

fn list_parts(trees: &[Tree]) -> Vec<Part> {
    let mut parts = Vec::new();
    add_parts(trees, &mut parts);
    parts
}

fn add_parts(trees: &[Tree], parts: &mut Vec<Part>) {
    for tree in trees {
        match tree {
            Tree::Leaf(word) => parts.push(Part::Word(word.clone())),
            Tree::Node("Phrase", _) => {
                let phrase = NounPhrase::from_words(&tree.list_words());
                parts.push(Part::Phrase(Box::new(phrase)));
            }
            Tree::Node("NamedGroup", _) => parts.extend(join_with_and(list_group_members(tree))),
            Tree::Node("Subject", children) => {
                let start_index = parts.len();
                add_parts(children, parts);
                if let Some(Part::Phrase(phrase)) = parts.get_mut(start_index) {
                    phrase.is_embedded_subject = true;
                }
            }
            Tree::Node("Relative", children) if has_real_antecedent(parts) => {
                let words = tree.list_words();
                parts.push(Part::Relative {
                    is_personal: words.first().is_some_and(|word| word.token.has("who")),
                    predicates: build_statement(children).predicates,
                });
            }
            Tree::Node(_, children) => add_parts(children, parts),
        }
    }
}

/// False for "someone who" and "wants a friend who": the relative clause then states no fact.
fn has_real_antecedent(preceding_parts: &[Part]) -> bool {
    let antecedent = preceding_parts.iter().rev().find_map(Part::get_phrase);
    let is_generic = |phrase: &NounPhrase| {
        let head = phrase.head.as_ref();
        phrase.pronoun.is_some()
            || head.is_some_and(|head| LEXICON.is_in_set("@generic-noun", &head.noun.singular))
    };
    let latest_verb = preceding_parts.iter().rfind(|part| part.is_verb());
    let is_desired = latest_verb.is_some_and(|verb| verb.has_any(&["@desiring"]))
        && antecedent.is_some_and(|phrase| phrase.name.is_none());
    !antecedent.is_some_and(is_generic) && !is_desired
}

/// In "cousins Milo, Juno and Tam", each name is a cousin.
fn list_group_members(tree: &Tree) -> Vec<Part> {
    // A name before the noun is its owner: "Mia's aunts Flo and Dot".
    let words = tree.list_words();
    let name_count = words
        .iter()
        .rev()
        .take_while(|word| word.tag == Tag::Name)
        .count();
    let (description, names) = words.split_at(words.len() - name_count);
    let mut member = NounPhrase::from_words(description);
    member.count = None;
    if let Some(head) = &mut member.head {
        head.noun.is_plural = false;
    }
    let create_member = |name: &Word| {
        Part::Phrase(Box::new(NounPhrase {
            name: Some(name.token.text.clone()),
            ..member.clone()
        }))
    };
    names.iter().copied().map(create_member).collect()
}

/// "Milo, Juno and Tam".
fn join_with_and(items: Vec<Part>) -> Vec<Part> {
    let count = items.len();
    let mut parts = Vec::new();
    for (index, item) in items.into_iter().enumerate() {
        if index > 0 {
            let separator = if index == count - 1 { "and" } else { "," };
            parts.push(Part::Word(Word::new_implied(separator)));
        }
        parts.push(item);
    }
    parts
}
