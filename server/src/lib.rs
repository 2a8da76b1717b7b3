//! The Crayonberry HTTP API and its generation worker.
//!
//! An entry point builds an [`AppState`] from [`Services`] and [`Settings`], and then runs
//! [`http::serve`], [`worker::run`] or both.

pub mod accounts;
mod auth;
pub mod billing;
mod catalog;
mod characters;
mod children;
pub mod clock;
mod coloring;
pub mod config;
mod consent;
mod creations;
pub mod database;
mod error;
mod events;
pub mod generations;
pub mod generator;
mod hash;
mod health;
pub mod http;
pub mod ledger;
pub mod mail;
pub mod media;
mod photos;
pub mod rate_limit;
pub mod retention;
mod state;
mod stories;
mod text;
pub mod worker;

pub use error::{ApiError, ApiResult, ErrorCode};
pub use state::{AppState, Services, Settings};
