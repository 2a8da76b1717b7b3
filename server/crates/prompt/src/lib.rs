//! Story prompt parser, safety check and themes.
