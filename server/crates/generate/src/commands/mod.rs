//! One module per subcommand, each with its `Arguments` and a `run` function.

pub mod learn;
pub mod output;
pub mod photo;
pub mod story;
