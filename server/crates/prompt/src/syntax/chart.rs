//! A memoized top-down parser that finds the tree with the lowest total cost.

use std::{ops::Range, rc::Rc};

use super::{
    Tag, Word,
    grammar::{Element, GRAMMAR, Repetition, Rule},
    readings::Reading,
};
use crate::text::Token;

pub enum Tree {
    Node(&'static str, Vec<Tree>),
    Leaf(Word),
}

impl Tree {
    pub fn list_words(&self) -> Vec<&Word> {
        match self {
            Self::Node(_, children) => children.iter().flat_map(Self::list_words).collect(),
            Self::Leaf(word) => vec![word],
        }
    }
}

/// The best tree of the sentence. `readings` has the readings of each token.
pub fn find_best_tree(tokens: &[Token], readings: &[Vec<Reading>]) -> Vec<Tree> {
    let mut chart = Chart {
        tokens,
        readings,
        derivations: vec![Derivation::Empty],
        spans_by_symbol_and_start: vec![None; GRAMMAR.symbols.len() * (tokens.len() + 1)],
    };
    // The grammar can skip any token, so the longest span is the whole sentence.
    let spans = chart.match_symbol(GRAMMAR.start_index, 0);
    let mut trees = Vec::new();
    if let Some(span) = spans.last() {
        chart.build_trees(span.derivation_index, &mut trees);
    }
    trees
}

/// The cheapest derivation of the tokens from a known start to `end`.
#[derive(Clone, Copy)]
struct Span {
    end: usize,
    cost: u32,
    derivation_index: usize,
}

/// What happens when a span costs the same as an earlier one with its end. Prefixes are extended
/// from the shortest and repetitions are added last, so a modifier attaches to the nearest phrase.
#[derive(Clone, Copy, PartialEq)]
enum Tie {
    Keep,
    Replace,
}

fn insert_span(spans: &mut Vec<Span>, span: Span, tie: Tie) {
    match spans.binary_search_by_key(&span.end, |other| other.end) {
        Ok(index) if span.cost < spans[index].cost => spans[index] = span,
        Ok(index) if span.cost == spans[index].cost && tie == Tie::Replace => spans[index] = span,
        Ok(_) => {}
        Err(index) => spans.insert(index, span),
    }
}

const EMPTY_DERIVATION_INDEX: usize = 0;

enum Derivation<'a> {
    Empty,
    /// Two indexes into `Chart::derivations`.
    Sequence(usize, usize),
    Node(&'static str, usize),
    Word(&'a Word),
    Literal(Range<usize>),
    ImpliedWord(&'static str),
}

struct Chart<'a> {
    tokens: &'a [Token],
    readings: &'a [Vec<Reading>],
    derivations: Vec<Derivation<'a>>,
    /// Each list is sorted by `Span::end`.
    spans_by_symbol_and_start: Vec<Option<Rc<[Span]>>>,
}

impl<'a> Chart<'a> {
    fn match_symbol(&mut self, symbol_index: usize, start: usize) -> Rc<[Span]> {
        let memo_index = symbol_index * (self.tokens.len() + 1) + start;
        if let Some(spans) = &self.spans_by_symbol_and_start[memo_index] {
            return spans.clone();
        }
        let symbol = &GRAMMAR.symbols[symbol_index];
        let mut spans: Vec<Span> = Vec::new();
        for rule in &symbol.rules {
            for span in self.match_rule(rule, start) {
                let node = Derivation::Node(&symbol.node_name, span.derivation_index);
                let derivation_index = self.add_derivation(node);
                insert_span(
                    &mut spans,
                    Span {
                        derivation_index,
                        ..span
                    },
                    Tie::Keep,
                );
            }
        }
        self.spans_by_symbol_and_start[memo_index]
            .insert(spans.into())
            .clone()
    }

    fn match_rule(&mut self, rule: &'static Rule, start: usize) -> Vec<Span> {
        let mut spans = vec![Span {
            end: start,
            cost: rule.cost,
            derivation_index: EMPTY_DERIVATION_INDEX,
        }];
        for (element, repetition) in &rule.elements {
            if *repetition == Repetition::AnyNumber {
                self.repeat_element(element, &mut spans);
                continue;
            }
            let mut extended_spans = Vec::new();
            for prefix in spans {
                if *repetition == Repetition::AtMostOnce {
                    insert_span(&mut extended_spans, prefix, Tie::Replace);
                }
                self.extend_span(prefix, element, &mut extended_spans, Tie::Replace);
            }
            spans = extended_spans;
            if spans.is_empty() {
                break;
            }
        }
        spans
    }

    fn repeat_element(&mut self, element: &'static Element, spans: &mut Vec<Span>) {
        let mut index = 0;
        while let Some(prefix) = spans.get(index).copied() {
            self.extend_span(prefix, element, spans, Tie::Keep);
            index += 1;
        }
    }

    /// Offers to `spans` every way of following `prefix` with `element`.
    fn extend_span(
        &mut self,
        prefix: Span,
        element: &'static Element,
        spans: &mut Vec<Span>,
        tie: Tie,
    ) {
        let start = prefix.end;
        let mut append = |chart: &mut Self, end, cost, derivation_index| {
            let sequence = Derivation::Sequence(prefix.derivation_index, derivation_index);
            let span = Span {
                end,
                cost: prefix.cost + cost,
                derivation_index: chart.add_derivation(sequence),
            };
            insert_span(spans, span, tie);
        };
        match element {
            Element::Symbol(index) => {
                for span in self.match_symbol(*index, start).iter() {
                    append(self, span.end, span.cost, span.derivation_index);
                }
            }
            Element::Category(category) => {
                let readings = self.readings.get(start).into_iter().flatten();
                for reading in readings.filter(|reading| reading.category == *category) {
                    let index = self.add_derivation(Derivation::Word(&reading.word));
                    append(self, start + 1, reading.cost, index);
                }
            }
            Element::Words(pattern) => {
                if let Some(range) = pattern.match_at(self.tokens, start) {
                    let index = self.add_derivation(Derivation::Literal(range.clone()));
                    append(self, range.end, 0, index);
                }
            }
            Element::DroppedWords(pattern) => {
                if let Some(range) = pattern.match_at(self.tokens, start) {
                    append(self, range.end, 0, EMPTY_DERIVATION_INDEX);
                }
            }
            Element::ImpliedWord(text) => {
                let index = self.add_derivation(Derivation::ImpliedWord(text));
                append(self, start, 0, index);
            }
        }
    }

    fn add_derivation(&mut self, derivation: Derivation<'a>) -> usize {
        self.derivations.push(derivation);
        self.derivations.len() - 1
    }

    fn build_trees(&self, derivation_index: usize, trees: &mut Vec<Tree>) {
        match &self.derivations[derivation_index] {
            Derivation::Empty => {}
            Derivation::Sequence(first_index, second_index) => {
                self.build_trees(*first_index, trees);
                self.build_trees(*second_index, trees);
            }
            Derivation::Node(name, child_index) => {
                let mut children = Vec::new();
                self.build_trees(*child_index, &mut children);
                trees.push(Tree::Node(name, children));
            }
            Derivation::Word(word) => trees.push(Tree::Leaf((*word).clone())),
            Derivation::Literal(range) => {
                trees.extend(self.tokens[range.clone()].iter().map(|token| {
                    Tree::Leaf(Word {
                        token: token.clone(),
                        tag: Tag::Literal,
                    })
                }));
            }
            Derivation::ImpliedWord(text) => trees.push(Tree::Leaf(Word::new_implied(text))),
        }
    }
}
