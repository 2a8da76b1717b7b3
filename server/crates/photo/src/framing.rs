//! Places a subject on the page.

use kurbo::{Affine, Rect, Size};
use rand::{Rng, RngExt};

use crate::raster::Mask;

const PORTRAIT_SIZE: Size = Size::new(1000.0, 1400.0);
const LANDSCAPE_SIZE: Size = Size::new(1400.0, 1000.0);
/// A subject wider than this multiple of its height gets a landscape page.
const LANDSCAPE_ASPECT_RATIO: f64 = 1.05;
/// A side counts as cropped when the subject touches this share of its length.
const MINIMUM_CROPPED_SHARE: f64 = 0.07;
/// The frame covers this share of the subject's size on a cropped side, which hides the line
/// that closes the silhouette there.
const CROP_OVERLAP: f64 = 0.018;
/// The seed crops up to this share more. A scene has no free margin to vary, so it gets the second.
const MAXIMUM_EXTRA_CROP: f64 = 0.012;
const MAXIMUM_EXTRA_SCENE_CROP: f64 = 0.034;
/// The most empty space opposite a cropped side, as a share of the subject's size.
const MAXIMUM_ONE_SIDED_ROOM: f64 = 0.3;
/// A picture that is cropped on all sides loses at most this share of its length to fill the page.
const MAXIMUM_TRIM: f64 = 0.15;

/// The part of a subject's window that the page shows.
#[derive(Debug, Clone, Copy)]
pub struct Framing {
    /// In the pixels of the subject's window.
    pub bounds: Rect,
    pub cropped_sides: CroppedSides,
}

/// The sides where the subject runs out of the picture, and so must meet the frame.
#[derive(Debug, Default, Clone, Copy, PartialEq, Eq)]
pub struct CroppedSides {
    pub left: bool,
    pub top: bool,
    pub right: bool,
    pub bottom: bool,
}

impl CroppedSides {
    pub const ALL: Self = Self {
        left: true,
        top: true,
        right: true,
        bottom: true,
    };
}

/// The result of placing a subject. Rectangles are in page units.
#[derive(Debug, Clone, Copy)]
pub struct Layout {
    pub page_size: Size,
    pub frame: Rect,
    /// Maps the pixels of the subject's window to page units.
    pub to_page: Affine,
}

impl Framing {
    /// Frames a picture that runs out of `bounds` on every side.
    pub fn fill_page(bounds: Rect) -> Self {
        Self {
            bounds,
            cropped_sides: CroppedSides::ALL,
        }
    }

    /// Frames the set pixels of `mask`. A side is cropped where they touch the mask's edge.
    pub fn from_mask(mask: &Mask) -> Self {
        let bounds = mask.find_bounding_box().unwrap_or(mask.get_bounds());
        let minimum_count = (bounds.size().max_side() * MINIMUM_CROPPED_SHARE) as usize;
        let is_column_cropped =
            |x| (0..mask.height).filter(|&y| mask[(x, y)]).count() > minimum_count;
        let is_row_cropped = |y| (0..mask.width).filter(|&x| mask[(x, y)]).count() > minimum_count;
        let cropped_sides = CroppedSides {
            left: is_column_cropped(0),
            top: is_row_cropped(0),
            right: is_column_cropped(mask.width - 1),
            bottom: is_row_cropped(mask.height - 1),
        };
        Self {
            bounds,
            cropped_sides,
        }
    }

    /// Grows the bounds to contain `bounds`, except on the cropped sides.
    pub fn include(self, bounds: Rect) -> Self {
        self.extend_free_sides(self.bounds.union(bounds))
    }

    /// Moves the sides that are not cropped to those of `bounds`.
    pub fn extend_free_sides(self, bounds: Rect) -> Self {
        let (sides, own) = (self.cropped_sides, self.bounds);
        let select = |is_cropped, own, other| if is_cropped { own } else { other };
        let bounds = Rect::new(
            select(sides.left, own.x0, bounds.x0),
            select(sides.top, own.y0, bounds.y0),
            select(sides.right, own.x1, bounds.x1),
            select(sides.bottom, own.y1, bounds.y1),
        );
        Self { bounds, ..self }
    }

    /// Fits the subject into a frame at least `page_margin` units from the page's edge.
    /// `random` varies the zoom and the position.
    pub fn compute_layout(&self, page_margin: f64, random: &mut impl Rng) -> Layout {
        let sides = self.cropped_sides;
        let extent = self.bounds.size().max_side();
        let free_margin = extent * random.random_range(0.025..0.07);
        let maximum_extra_crop = match sides == CroppedSides::ALL {
            true => MAXIMUM_EXTRA_SCENE_CROP,
            false => MAXIMUM_EXTRA_CROP,
        };
        let mut get_margin = |is_cropped| match is_cropped {
            true => -extent * (CROP_OVERLAP + random.random_range(0.0..maximum_extra_crop)),
            false => free_margin,
        };
        let mut view = Rect::new(
            self.bounds.x0 - get_margin(sides.left),
            self.bounds.y0 - get_margin(sides.top),
            self.bounds.x1 + get_margin(sides.right),
            self.bounds.y1 + get_margin(sides.bottom),
        );
        let page_size = if view.width() > view.height() * LANDSCAPE_ASPECT_RATIO {
            LANDSCAPE_SIZE
        } else {
            PORTRAIT_SIZE
        };
        let available = page_size.to_rect().inset(-page_margin);
        if sides == CroppedSides::ALL {
            let filling_size = available.size()
                * (view.width() / available.width()).min(view.height() / available.height());
            view = Rect::from_center_size(
                view.center(),
                filling_size.max(view.size() * (1.0 - MAXIMUM_TRIM)),
            );
        }
        let scale = (available.width() / view.width()).min(available.height() / view.height());

        // Spare room goes to the sides that are not cropped.
        let mut distribute = |spare: f64, is_start_cropped, is_end_cropped| {
            let start_share = random.random_range(0.42..0.58);
            match (is_start_cropped, is_end_cropped) {
                (false, false) => (spare * start_share, spare * (1.0 - start_share)),
                (false, true) => (spare.min(extent * MAXIMUM_ONE_SIDED_ROOM), 0.0),
                (true, false) => (0.0, spare.min(extent * MAXIMUM_ONE_SIDED_ROOM)),
                (true, true) => (0.0, 0.0),
            }
        };
        let (left, right) = distribute(
            available.width() / scale - view.width(),
            sides.left,
            sides.right,
        );
        let (top, bottom) = distribute(
            available.height() / scale - view.height(),
            sides.top,
            sides.bottom,
        );
        view = Rect::new(
            view.x0 - left,
            view.y0 - top,
            view.x1 + right,
            view.y1 + bottom,
        );

        let frame = Rect::from_center_size(available.center(), view.size() * scale);
        let to_page = Affine::translate(frame.origin().to_vec2())
            * Affine::scale(scale)
            * Affine::translate(-view.origin().to_vec2());
        Layout {
            page_size,
            frame,
            to_page,
        }
    }
}
