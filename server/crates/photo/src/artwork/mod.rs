//! Drawn parts that are deformed to a subject's measurements and assembled into a figure.
//! `artwork/README.md` describes their file format.

mod figure;
mod fur;
mod parse;
mod patches;
mod spline;
#[cfg(test)]
mod tests;

use std::collections::HashMap;
use std::sync::LazyLock;

use kurbo::Point;

pub use self::figure::Figure;
pub use self::fur::Coat;
pub use self::patches::CoatPatch;

const SOURCES: &[&str] = &[
    include_str!("../../artwork/accessories.txt"),
    include_str!("../../artwork/animals.txt"),
    include_str!("../../artwork/birds.txt"),
    include_str!("../../artwork/bodies.txt"),
    include_str!("../../artwork/cat-heads.txt"),
    include_str!("../../artwork/dog-heads.txt"),
    include_str!("../../artwork/face-markings.txt"),
    include_str!("../../artwork/plush-toys.txt"),
    include_str!("../../artwork/tails.txt"),
    include_str!("../../artwork/vehicles.txt"),
];

/// The files are part of the binary, so a syntax error is a defect of the build, and panics.
static PARTS: LazyLock<HashMap<&str, Part>> =
    LazyLock::new(|| parse::parse_parts(SOURCES).expect("the embedded artwork parses"));

/// Returns the part called `name`. An unknown name gives an empty part.
pub fn get_part(name: &str) -> &'static Part {
    static EMPTY_PART: Part = Part {
        elements: Vec::new(),
        guides: Vec::new(),
        area: Vec::new(),
    };
    PARTS.get(name).unwrap_or(&EMPTY_PART)
}

#[derive(Debug, Clone, Default)]
pub struct Part {
    /// In painting order.
    elements: Vec<Element>,
    /// Named pairs of points, which are not drawn.
    guides: Vec<(&'static str, [Point; 2])>,
    /// A polygon that the part stands for, which is not drawn.
    pub area: Vec<Point>,
}

impl Part {
    pub fn find_guide(&self, name: &str) -> Option<[Point; 2]> {
        let guide = self.guides.iter().find(|(other, _)| *other == name);
        guide.map(|&(_, points)| points)
    }

    #[cfg(test)]
    pub fn is_empty(&self) -> bool {
        self.elements.is_empty()
    }
}

/// One curve of a part.
#[derive(Debug, Clone)]
struct Element {
    role: Role,
    knots: Vec<Knot>,
    is_closed: bool,
    /// Whether this is the mirror image of the element before it.
    is_mirror_image: bool,
    /// Each tag, and whether the figure must have it or lack it.
    conditions: Vec<(&'static str, bool)>,
}

/// How a curve is painted.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
enum Role {
    /// A white part of the silhouette.
    Shape,
    /// A white area with an inner line around it.
    Patch,
    /// A line that is clipped to the last shape, or the last mirrored pair.
    Marking,
    /// The spine along which the figure's measured patches are painted as markings.
    Spine,
    /// A line that continues an outline from its first knot.
    Crease,
    /// A line of constant width.
    Seam,
    /// A fine line with tapered ends.
    Line,
    Ink,
    Highlight,
}

#[derive(Debug, Clone, Copy, PartialEq)]
struct Knot {
    position: Point,
    is_corner: bool,
    /// The fur on the span from this knot to the next.
    fur: FurZone,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
enum FurZone {
    Bare,
    /// Only the longest coats show here.
    Sparse,
    /// Every coat but a smooth one shows here.
    Dense,
    /// Even a smooth coat has tufts here.
    Tufted,
}
