//! The Crayonberry HTTP API and its generation worker.
