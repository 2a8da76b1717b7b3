//! The prompts in `data/` are model-written and model-labelled.

mod cast;
mod clauses;
mod concerns;
mod exclusions;
mod links;
mod pronouns;
mod properties;
mod review;
mod safety;
mod support;
mod themes;
