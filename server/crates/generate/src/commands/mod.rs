//! One module per subcommand, each with its `Arguments` and a `run` function.

pub mod output;
pub mod photo;
