use crayonberry_page::{Drawing, Fill, Page, Shape, UNITS_PER_MILLIMETER};
use image::GrayImage;
use kurbo::{BezPath, Circle, Line, Point, Rect, Shape as _, Vec2};
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

const PAGE_SIZE: f64 = 200.0;
const CENTER: Point = Point::new(100.0, 100.0);
const STROKE_WIDTH: f64 = 4.0;
const ZOOMED_WIDTH_PX: u32 = 800;

fn create_drawing(shapes: Vec<Shape>) -> Drawing {
    Drawing {
        width: PAGE_SIZE,
        height: PAGE_SIZE,
        shapes,
    }
}

fn create_circle(center: Point, radius: f64, fill: Fill, stroke_width: f64) -> Shape {
    Shape::new(
        Circle::new(center, radius).to_path(0.01),
        fill,
        stroke_width,
    )
}

fn create_line(start: Point, end: Point) -> Shape {
    Shape::new(
        Line::new(start, end).to_path(0.01),
        Fill::None,
        STROKE_WIDTH,
    )
}

/// A line across the page at `angle`, with `gap_millimeters` of paper between its two halves.
fn create_divided_page(angle: f64, gap_millimeters: f64) -> Page {
    let direction = Vec2::from_angle(angle);
    let offset = direction * (gap_millimeters * UNITS_PER_MILLIMETER + STROKE_WIDTH) / 2.0;
    create_drawing(vec![
        create_line(CENTER + offset, CENTER + direction * PAGE_SIZE),
        create_line(CENTER - offset, CENTER - direction * PAGE_SIZE),
    ])
    .to_page()
}

fn find_region(page: &Page, point: Point) -> Option<usize> {
    page.regions
        .iter()
        .position(|region| BezPath::from_svg(&region.path).unwrap().winding(point) % 2 != 0)
}

fn render_region(page: &Page, index: usize) -> GrayImage {
    let line_art = page.regions[index].path.clone();
    Page {
        line_art,
        ..page.clone()
    }
    .render_grayscale(ZOOMED_WIDTH_PX)
    .unwrap()
}

/// Counts the pixels that stay light when every region is filled black. The outermost page unit is
/// excluded, because no line covers a region's boundary there.
fn count_light_pixels(page: &Page) -> usize {
    let mut layers = vec![page.render_grayscale(ZOOMED_WIDTH_PX).unwrap()];
    layers.extend((0..page.regions.len()).map(|index| render_region(page, index)));
    let range = 4..ZOOMED_WIDTH_PX - 4;
    range
        .clone()
        .flat_map(|y| range.clone().map(move |x| (x, y)))
        .filter(|&(x, y)| layers.iter().all(|layer| layer.get_pixel(x, y).0[0] > 128))
        .count()
}

fn generate_circles() -> impl Strategy<Value = Vec<Shape>> {
    let circle =
        (0.0..PAGE_SIZE, 0.0..PAGE_SIZE, 8.0..70.0, 2.0..9.0).prop_map(|(x, y, radius, width)| {
            create_circle(Point::new(x, y), radius, Fill::White, width)
        });
    prop::collection::vec(circle, 1..6)
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 16,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn a_gap_under_one_millimeter_does_not_leak(angle in 0.0..3.2, gap in 0.0..1.0) {
        let page = create_divided_page(angle, gap);
        let normal = Vec2::from_angle(angle).turn_90() * 10.0;
        prop_assert_ne!(find_region(&page, CENTER + normal), find_region(&page, CENTER - normal));
    }

    #[test]
    fn a_gap_of_two_millimeters_joins_both_sides(angle in 0.0..3.2) {
        prop_assert_eq!(create_divided_page(angle, 2.0).regions.len(), 1);
    }

    #[test]
    fn a_dark_fill_leaves_no_light_fringe(radius in 10.0..90.0, stroke_width in 2.0..9.0) {
        let page = create_drawing(vec![create_circle(CENTER, radius, Fill::White, stroke_width)]).to_page();
        prop_assert_eq!(count_light_pixels(&page), 0);
    }

    #[test]
    fn a_fill_does_not_cross_its_outline(radius in 10.0..90.0, stroke_width in 2.0..9.0) {
        let page = create_drawing(vec![create_circle(CENTER, radius, Fill::White, stroke_width)]).to_page();
        let region = &page.regions[find_region(&page, CENTER).unwrap()];
        let path = BezPath::from_svg(&region.path).unwrap();
        for degrees in 0..360 {
            let offset = Vec2::from_angle(f64::from(degrees).to_radians()) * (radius + stroke_width / 2.0);
            prop_assert_eq!(path.winding(CENTER + offset), 0);
        }
    }

    #[test]
    fn traced_line_art_matches_the_drawing(shapes in generate_circles()) {
        let drawing = create_drawing(shapes);
        let expected = drawing.render_grayscale(ZOOMED_WIDTH_PX);
        let actual = drawing.to_page().render_grayscale(ZOOMED_WIDTH_PX).unwrap();
        let ink_count = expected.iter().filter(|&&luma| luma < 128).count();
        let mismatch_count = expected.iter().zip(actual.iter()).filter(|(a, b)| a.abs_diff(**b) > 192).count();
        prop_assert!(mismatch_count * 100 <= ink_count, "{mismatch_count} of {ink_count}");
    }

    #[test]
    fn every_region_subpath_is_closed(shapes in generate_circles()) {
        for region in create_drawing(shapes).to_page().regions {
            prop_assert!(region.path.ends_with('z'));
            prop_assert_eq!(region.path.matches('M').count(), region.path.matches('z').count());
        }
    }
}

#[test]
fn a_blank_page_is_one_region() {
    let page = create_drawing(vec![]).to_page();
    assert_eq!((page.line_art.as_str(), page.regions.len()), ("", 1));
}

#[test]
fn a_white_fill_hides_the_lines_behind_it() {
    let page = create_drawing(vec![
        create_line(Point::new(80.0, 100.0), Point::new(120.0, 100.0)),
        create_circle(CENTER, 50.0, Fill::White, 0.0),
    ])
    .to_page();
    assert_eq!(page.line_art, "");
}

#[test]
fn the_highlight_of_an_eye_is_not_filled_with_the_face() {
    let page = create_drawing(vec![
        create_circle(CENTER, 10.0, Fill::Black, 0.0),
        create_circle(CENTER, 2.5, Fill::White, 0.0),
    ])
    .to_page();
    assert_ne!(
        find_region(&page, CENTER),
        find_region(&page, Point::new(20.0, 20.0))
    );
}

#[test]
fn a_sliver_between_two_lines_is_not_a_region() {
    let sliver = Rect::new(50.0, 100.0, 150.0, 105.5).to_path(0.01);
    let page = create_drawing(vec![Shape::new(sliver, Fill::White, STROKE_WIDTH)]).to_page();
    assert_eq!(page.regions.len(), 1);
}

#[test]
fn a_sliver_between_two_regions_goes_whole_to_one_of_them() {
    let page = create_drawing(vec![
        create_line(Point::new(0.0, 100.0), Point::new(PAGE_SIZE, 100.0)),
        Shape::new(
            Rect::new(50.0, 97.0, 150.0, 103.0).to_path(0.01),
            Fill::White,
            STROKE_WIDTH,
        ),
    ])
    .to_page();
    let [upper, lower] = [99.2, 100.8].map(|y| find_region(&page, Point::new(100.0, y)).unwrap());
    assert_eq!((page.regions.len(), upper), (2, lower));
}

#[test]
fn a_circle_is_traced_with_few_curves() {
    let page = create_drawing(vec![create_circle(CENTER, 80.0, Fill::Black, 0.0)]).to_page();
    assert!(
        page.line_art.matches(['c', 'l']).count() <= 12,
        "{}",
        page.line_art
    );
}

#[test]
fn json_has_the_documented_fields() {
    let json = serde_json::to_value(create_drawing(vec![]).to_page()).unwrap();
    let path = &json["regions"][0]["path"].as_str().unwrap();
    let expected = serde_json::json!({
        "version": 1, "width": 200, "height": 200, "lineArt": "", "regions": [{ "path": path }]
    });
    assert_eq!(json, expected);
}

#[test]
fn a_landscape_page_is_rotated_within_the_a4_margins() {
    let bounds = Rect::new(0.0, 0.0, 280.0, 200.0);
    let shapes = vec![Shape::new(bounds.to_path(0.01), Fill::Black, 0.0)];
    let page = Drawing {
        width: 280.0,
        height: 200.0,
        shapes,
    }
    .to_page();

    let sheet = image::load_from_memory(&page.render_a4_png().unwrap())
        .unwrap()
        .into_luma8();

    let is_ink = |x, y| sheet.get_pixel(x, y).0[0] < 128;
    assert_eq!(sheet.dimensions(), (1654, 2339));
    assert_eq!((is_ink(76, 1170), is_ink(82, 1170)), (false, true));
    assert_eq!((is_ink(827, 118), is_ink(827, 126)), (false, true));
}
