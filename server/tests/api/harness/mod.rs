mod app;
pub mod app_store;
pub mod certificate_chain;
mod database_proxy;
mod parent;
mod play_api;
mod smtp_server;

pub use chrono::TimeDelta;
pub use crayonberry_server::ledger::Plan;
pub use serde_json::{Value, json};

pub use self::app::TestApp;
pub use self::database_proxy::DatabaseProxy;
pub use self::parent::{DEFAULT_PROMPT, Parent, get_coloring_path, get_creation_path};
pub use self::play_api::PlayApi;
pub use self::smtp_server::{SmtpServer, sign_in_by_smtp};
pub use crate::support::client::{Client, Response, get_id, read_events_until_ready, wait_until};
pub use crate::support::fault_injector::GeneratorMode;
