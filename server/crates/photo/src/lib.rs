//! Turns a photo into line art.
