//! The generators as one library and as a command.
