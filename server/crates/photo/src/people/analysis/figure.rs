//! What is known of one person, and the body geometry that follows from it.

use kurbo::{Line, ParamCurveNearest, Point, Vec2};

use crate::curve::{build_ellipse, compute_convex_hull, transform_points};
use crate::people::landmarks::FaceLandmarks;
use crate::people::models::attributes::FaceAttributes;
use crate::people::models::pose::{Joint, Skeleton};
use crate::photo::Window;
use crate::raster::Mask;

/// Positions are in the pixels of the photo, or of a window after `to_window`.
#[derive(Debug, Clone)]
pub struct Figure {
    pub face: FaceLandmarks,
    pub attributes: FaceAttributes,
    pub skeleton: Option<Skeleton>,
}

impl Figure {
    pub fn to_window(&self, window: &Window) -> Self {
        let transform = window.to_photo.inverse();
        Self {
            face: self.face.apply_transform(transform),
            attributes: self.attributes,
            skeleton: self
                .skeleton
                .as_ref()
                .map(|skeleton| skeleton.apply_transform(transform)),
        }
    }

    /// Returns the face size in pixels, which is the unit of all body measures.
    pub fn get_size(&self) -> f64 {
        self.face.get_size()
    }

    pub fn locate_head(&self) -> Point {
        self.face.to_image * self.face.get_head_center()
    }

    /// Returns an ellipse around the skull. Radii are in face sizes.
    pub fn build_head_ellipse(&self, radius_x: f64, radius_y: f64) -> Vec<Point> {
        transform_points(
            self.face.to_image,
            &build_ellipse(self.face.get_head_center(), radius_x, radius_y),
        )
    }

    /// Returns the convex outline of the trunk, without the arms.
    pub fn build_torso(&self) -> Vec<Point> {
        let size = self.get_size();
        let corners: Vec<Point> = match &self.skeleton {
            Some(skeleton) => [Joint::Shoulder, Joint::Hip]
                .into_iter()
                .flat_map(|joint| [skeleton.locate(joint, 0), skeleton.locate(joint, 1)])
                .collect(),
            None => [(-0.45, 1.25), (0.45, 1.25), (-0.35, 2.6), (0.35, 2.6)]
                .map(|offset| self.locate_head() + Vec2::from(offset) * size)
                .to_vec(),
        };
        let rounded: Vec<Point> = corners
            .into_iter()
            .flat_map(|corner| build_ellipse(corner, 0.12 * size, 0.08 * size))
            .collect();
        compute_convex_hull(&rounded)
    }

    /// Returns the pixels around the visible ankles, in a mask of `width` x `height`.
    pub fn find_feet(&self, width: usize, height: usize) -> Mask {
        let mut feet = Mask::new(width, height, false);
        let radius = 0.4 * self.get_size();
        for ankle in
            (0..2).filter_map(|side| self.skeleton.as_ref()?.find_visible(Joint::Ankle, side))
        {
            feet.fill_polygon(&build_ellipse(ankle, radius, radius));
        }
        feet
    }

    /// Returns the visible bones of the arm on `side`, from the shoulder on.
    pub fn list_arm_bones(&self, side: usize) -> Vec<Line> {
        let Some(skeleton) = &self.skeleton else {
            return Vec::new();
        };
        let joints: Vec<Point> = [Joint::Shoulder, Joint::Elbow, Joint::Wrist]
            .into_iter()
            .map_while(|joint| skeleton.find_visible(joint, side))
            .collect();
        joints
            .windows(2)
            .map(|pair| Line::new(pair[0], pair[1]))
            .collect()
    }
}

/// Returns the distance from `point` to the nearest of `lines`, or infinity when there are none.
pub fn measure_line_distance(lines: &[Line], point: Point) -> f64 {
    lines
        .iter()
        .map(|line| line.nearest(point, 0.0).distance_sq)
        .fold(f64::INFINITY, f64::min)
        .sqrt()
}
