//! HTTP tests. Each one has its own database, media directory and server on a loopback port.

#[path = "../support"]
mod support {
    pub mod client;
    pub mod database;
    pub mod fake_generator;
    pub mod fault_injector;
    pub mod mailbox;
    pub mod photo;
}
mod harness;

mod acceptance;
mod app_store;
mod auth;
mod children;
mod coloring;
mod creations;
mod deletion;
mod dev_entry;
mod faults;
mod generation;
mod google_play;
mod http;
mod ledger;
mod local_generator;
mod openapi;
mod privacy;
mod production;
mod retention;
mod stories;
mod sync;
