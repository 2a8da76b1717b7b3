//! The prompts in `data/` are model-written and model-labelled.

mod asides;
mod cast;
mod clauses;
mod concerns;
mod exclusions;
mod keywords;
mod links;
mod pronouns;
mod properties;
mod review;
mod safety;
mod spelling;
mod support;
mod themes;
