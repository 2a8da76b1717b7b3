//! Windows, doors and clocks.

use kurbo::{Circle, Point, Rect};

use crate::curve::{build_ellipse, list_corners, round_corners};
use crate::marks::Mark;

/// The size of a window as shares of its cell, and the most that its height may exceed its width.
const WINDOW_SHARES: (f64, f64) = (0.5, 0.56);
const MAXIMUM_WINDOW_ASPECT_RATIO: f64 = 1.6;
/// In pixels: a narrower window has no room for panes.
const PANED_WIDTH: f64 = 15.0;

/// How the windows of one page are drawn.
#[derive(Debug, Clone, Copy)]
pub struct WindowStyle {
    /// In pixels.
    pub cell_side: f64,
    pub has_panes: bool,
    /// Whether a cornice divides the stories of a tower.
    pub has_cornices: bool,
}

/// Returns `bounds` with a round top.
pub fn build_arch(bounds: Rect) -> Vec<Point> {
    let taller = Rect::new(bounds.x0, bounds.y0, bounds.x1, bounds.y1 + bounds.height());
    let outline = round_corners(&list_corners(taller), bounds.width() / 2.0).into_iter();
    Vec::from_iter(outline.map(|point| Point::new(point.x, point.y.min(bounds.y1))))
}

/// Returns the bounds of the window in `cell`.
pub fn locate_window(cell: Rect) -> Rect {
    let width = (cell.width() * WINDOW_SHARES.0).min(cell.height() * WINDOW_SHARES.1);
    let height = (cell.height() * WINDOW_SHARES.1).min(width * MAXIMUM_WINDOW_ASPECT_RATIO);
    Rect::from_center_size(cell.center(), (width, height))
}

/// Returns a window in `cell`, whose horizontal lines have `slope`.
pub fn build_window(cell: Rect, slope: f64, style: WindowStyle) -> Vec<Mark> {
    let bounds = locate_window(cell);
    let shear = |point: Point| point + (0.0, (point.x - cell.center().x) * slope);
    let corners = list_corners(bounds).map(shear);
    let mut marks = vec![Mark::Patch(corners.to_vec())];
    if style.has_panes && bounds.width() > PANED_WIDTH {
        let middles = [0, 1, 2, 3].map(|index| corners[index].midpoint(corners[(index + 1) % 4]));
        marks.extend([0, 1].map(|index| Mark::Seam(vec![middles[index], middles[index + 2]])));
    }
    marks
}

/// Returns a door in `cell` that continues below it, where the ground covers it.
pub fn build_door(cell: Rect) -> Mark {
    let window = locate_window(cell).inflate(1.5, 0.0);
    let bounds = Rect::new(window.x0, window.y0, window.x1, cell.y1 + cell.height());
    Mark::Patch(build_arch(bounds))
}

pub fn build_clock(Circle { center, radius }: Circle) -> Vec<Mark> {
    let hands = [(0.0, -0.62), (0.0, 0.0), (0.42, 0.22)];
    vec![
        Mark::Patch(build_ellipse(center, radius, radius)),
        Mark::Seam((hands.map(|(x, y)| center + (x * radius, y * radius))).to_vec()),
    ]
}
