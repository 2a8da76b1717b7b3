//! Projects the solids of a vehicle model to outlines, in perspective. The vehicle faces left.

use crayonberry_types::DetailLevel;
use kurbo::{Point, Rect};

use super::model::{Element, Form};
use crate::curve::{
    Topology, build_ellipse, compute_convex_hull, list_corners, resample_curve, round_corners,
    scallop_curve,
};
use crate::marks::Mark;

// The camera, in model units.
const CAMERA_DISTANCE: f64 = 1350.0;
const CAMERA_HEIGHT: f64 = 290.0;
/// The camera looks this far to the right of the middle of the front.
const CAMERA_OFFSET: f64 = 150.0;
const TIRE_WIDTH: f64 = 44.0;
/// The radii of a rim and of a hub, as shares of the wheel's.
const RIM_SHARE: f64 = 0.58;
const HUB_SHARE: f64 = 0.22;
/// The ground starts this far before the vehicle.
const GROUND_LEAD: f64 = 90.0;
const RAIL_OFFSET: f64 = 108.0;
const SLEEPER_SPACING: f64 = 190.0;
/// The body hides a far wheel that lies behind this.
const VISIBLE_FAR_WHEEL_X: f64 = 130.0;

struct Projector {
    /// In radians: 0 shows only the side, and a quarter turn only the front.
    yaw: f64,
    level: DetailLevel,
    /// A train has no tires.
    is_on_rails: bool,
    /// The side outline and the half width of the last solid.
    profile: Vec<Point>,
    half_width: f64,
    marks: Vec<Mark>,
}

/// Returns the marks of `model`, turned by `yaw` radians from its side toward its front.
pub fn project_model(model: &[Element], yaw: f64, level: DetailLevel) -> Vec<Mark> {
    let mut projector = Projector {
        yaw,
        level,
        is_on_rails: model.iter().any(|element| element.form == Form::Rails),
        profile: Vec::new(),
        half_width: 0.0,
        marks: Vec::new(),
    };
    let elements = (model.iter()).filter(|element| element.minimum_level as u8 <= level as u8);
    elements.for_each(|element| projector.add_element(element));
    for axle in model.iter().filter(|element| element.form == Form::Axle) {
        projector.add_wheel_faces(axle);
    }
    projector.marks
}

/// Returns the corners of the outline of `element`, starting with its left edge.
fn list_outline_corners(element: &Element) -> Vec<Point> {
    match element.points[..] {
        [first, second] if !element.is_open => {
            let [start, right, opposite, left] = list_corners(Rect::from_points(first, second));
            vec![start, left, opposite, right]
        }
        _ => element.points.clone(),
    }
}

impl Projector {
    /// `position` is in side coordinates, and `offset` is its distance toward the near side.
    fn project(&self, position: Point, offset: f64) -> Point {
        let (sine, cosine) = self.yaw.sin_cos();
        let scale = CAMERA_DISTANCE / (CAMERA_DISTANCE + position.x * sine - offset * cosine);
        let x = position.x * cosine + offset * sine - CAMERA_OFFSET;
        Point::new(x * scale, (CAMERA_HEIGHT - position.y) * scale)
    }

    fn project_outline(&self, outline: &[Point], offset: f64) -> Vec<Point> {
        Vec::from_iter(outline.iter().map(|&point| self.project(point, offset)))
    }

    /// Returns the least and the greatest x of the last solid at `height`.
    fn find_extent(&self, height: f64) -> (f64, f64) {
        let edges = self.profile.iter().zip(self.profile.iter().cycle().skip(1));
        let crossings = edges
            .filter(|(start, end)| (start.y <= height) != (end.y <= height))
            .map(|(start, end)| start.lerp(*end, (height - start.y) / (end.y - start.y)).x);
        crossings.fold((f64::MAX, f64::MIN), |(least, greatest), x| {
            (least.min(x), greatest.max(x))
        })
    }

    fn project_front(&self, point: Point) -> Point {
        self.project(Point::new(self.find_extent(point.y).0, point.y), point.x)
    }

    fn add_hull(&mut self, first: &[Point], second: &[Point]) {
        let hull = compute_convex_hull(&[first, second].concat());
        self.marks.push(Mark::Shape(hull));
    }

    fn add_element(&mut self, element: &Element) {
        let (start, radius) = (element.points[0], element.radius);
        let end = element.points[element.points.len() - 1];
        match element.form {
            Form::Prism => {
                self.profile = round_corners(&list_outline_corners(element), radius);
                self.half_width = element.half_width;
                let [near, far] = [self.half_width, -self.half_width]
                    .map(|offset| self.project_outline(&self.profile, offset));
                self.add_hull(&near, &far);
                self.marks.push(Mark::Patch(near));
            }
            Form::Barrel => {
                let bounds = Rect::from_points(start, end).inflate(0.0, radius);
                self.profile = list_corners(bounds).to_vec();
                let circle = build_ellipse((0.0, start.y), radius, radius);
                let [rear, front] = [start.x, end.x].map(|x| {
                    let points = circle.iter();
                    Vec::from_iter(points.map(|point| self.project((x, point.y).into(), point.x)))
                });
                self.add_hull(&rear, &front);
                self.marks.push(Mark::Patch(front));
            }
            Form::Column => {
                let [base, top] = [start, end]
                    .map(|center| build_ellipse(self.project(center, 0.0), radius, radius * 0.25));
                self.add_hull(&base, &top);
            }
            Form::Side => {
                self.add_decal(element, |this, point| this.project(point, this.half_width))
            }
            Form::Front => {
                self.add_decal(element, Self::project_front);
                if element.is_mirrored {
                    self.add_decal(element, |this, point| {
                        this.project_front(Point::new(-point.x, point.y))
                    });
                }
            }
            Form::Edge | Form::Band => {
                let corners = [-self.half_width, self.half_width]
                    .map(|offset| self.project_front(Point::new(offset, start.y)));
                let rear = Point::new(self.find_extent(start.y).1, start.y);
                let rear =
                    (element.form == Form::Band).then(|| self.project(rear, self.half_width));
                (self.marks).push(Mark::Seam(corners.into_iter().chain(rear).collect()));
            }
            Form::Axle if self.is_on_rails => {}
            Form::Axle => self.add_tires(element),
            Form::Road => self.add_road(start.x),
            Form::Rails => self.add_rails(start.x),
            Form::Smoke => {
                for (offset, radius) in [((40.0, -26.0), 44.0), ((190.0, -70.0), 70.0)] {
                    let puff =
                        build_ellipse(self.project(start, 0.0) + offset, radius, radius * 0.55);
                    (self.marks).push(Mark::Shape(scallop_curve(&puff, radius * 0.7)));
                }
            }
        }
    }

    fn add_decal(&mut self, element: &Element, project: impl Fn(&Self, Point) -> Point) {
        let corners = list_outline_corners(element);
        let map = |points: &[Point]| Vec::from_iter(points.iter().map(|&at| project(self, at)));
        let mut marks = vec![match element.is_open {
            true => Mark::Seam(map(&corners)),
            false => Mark::Patch(map(&round_corners(&corners, element.radius))),
        }];
        let mut add_dividers = |count: u32, [first, second]: [[usize; 2]; 2]| {
            for share in (1..count).map(|index| f64::from(index) / f64::from(count)) {
                let ends = [first, second].map(|[from, to]| corners[from].lerp(corners[to], share));
                marks.push(Mark::Seam(map(&resample_curve(
                    &ends,
                    Topology::Open,
                    20.0,
                ))));
            }
        };
        let (column_count, row_count) = match self.level {
            DetailLevel::Simple => (element.column_count.div_ceil(2), 1),
            _ => (element.column_count, element.row_count),
        };
        add_dividers(column_count, [[0, 3], [1, 2]]);
        add_dividers(row_count, [[0, 1], [3, 2]]);
        self.marks.extend(marks);
    }

    fn project_wheel(&self, axle: &Element, x: f64, radius_share: f64, offset: f64) -> Vec<Point> {
        let radius = axle.radius * radius_share;
        self.project_outline(&build_ellipse((x, axle.radius), radius, radius), offset)
    }

    /// The body hides most of the treads, and all of the far wheels but the first.
    fn add_tires(&mut self, axle: &Element) {
        let first_x = axle.points[0].x;
        let far_tire =
            (first_x < VISIBLE_FAR_WHEEL_X).then_some((first_x, TIRE_WIDTH - axle.half_width));
        let near_tires = (axle.points.iter().rev()).map(|point| (point.x, axle.half_width));
        for (x, offset) in far_tire.into_iter().chain(near_tires) {
            let [outer, inner] = [offset, offset - TIRE_WIDTH]
                .map(|offset| self.project_wheel(axle, x, 1.0, offset));
            self.add_hull(&outer, &inner);
        }
    }

    fn add_wheel_faces(&mut self, axle: &Element) {
        for point in axle.points.iter().rev() {
            let [tire, rim, hub] = [1.0, RIM_SHARE, HUB_SHARE]
                .map(|share| self.project_wheel(axle, point.x, share, axle.half_width));
            let has_rim = axle.radius > TIRE_WIDTH && self.level != DetailLevel::Simple;
            self.marks.push(Mark::Shape(tire));
            self.marks.extend(has_rim.then_some(Mark::Patch(rim)));
            self.marks.push(Mark::Ink(hub));
        }
    }

    /// `area` has the model's x, and the offset toward the near side as its y.
    fn project_ground(&self, area: Rect, radius: f64) -> Vec<Point> {
        let outline = round_corners(&list_corners(area), radius).into_iter();
        Vec::from_iter(outline.map(|point| self.project((point.x, 0.0).into(), point.y)))
    }

    fn add_road(&mut self, length: f64) {
        let area = Rect::new(-GROUND_LEAD, -160.0, length + GROUND_LEAD, 240.0);
        (self.marks).push(Mark::Shape(self.project_ground(area, 110.0)));
    }

    /// The undercarriage hides the far rail and the middle of the sleepers behind the front.
    fn add_rails(&mut self, length: f64) {
        if self.level != DetailLevel::Simple {
            let positions = (0..).map(|index| f64::from(index) * SLEEPER_SPACING - GROUND_LEAD);
            for x in positions.take_while(|&x| x < length * 0.5) {
                let far_end = if x < 0.0 { -170.0 } else { RAIL_OFFSET };
                let sleeper = Rect::new(x - 40.0, far_end, x + 50.0, 270.0);
                (self.marks).push(Mark::Patch(self.project_ground(sleeper, 0.0)));
            }
        }
        for (offset, end) in [(-RAIL_OFFSET, 0.0), (RAIL_OFFSET, length)] {
            let rail = list_corners(Rect::new(-GROUND_LEAD * 2.0, -18.0, end, 4.0));
            (self.marks).push(Mark::Shape(self.project_outline(&rail, offset)));
        }
        let undercarriage = list_corners(Rect::new(0.0, 4.0, length - 50.0, 90.0));
        let [near, far] =
            [RAIL_OFFSET, -RAIL_OFFSET].map(|offset| self.project_outline(&undercarriage, offset));
        self.add_hull(&near, &far);
    }
}
