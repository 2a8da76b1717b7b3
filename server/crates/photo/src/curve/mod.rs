//! Curves as dense lists of points. A closed curve does not repeat its first point.

mod construct;
mod measure;
mod ornament;
mod smooth;

pub use construct::*;
pub use measure::*;
pub use ornament::*;
pub use smooth::*;

/// Whether a curve's last point connects to its first.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Topology {
    Open,
    Closed,
}
