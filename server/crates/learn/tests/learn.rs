use crayonberry_illustration::draw_asset;
use crayonberry_learn::{LearnError, LearnPage, Tally, draw_learn_page};
use crayonberry_page::{Drawing, Shape};
use crayonberry_types::{DetailLevel, LearnCategory, LearnOptions};
use kurbo::{BezPath, Rect, Shape as _};
use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use strum::VariantArray;

const AGES: std::ops::RangeInclusive<u8> = 2..=12;
/// One age for each detail level.
const LEVEL_AGES: [u8; 3] = [3, 6, 9];
const RENDER_WIDTH_PX: u32 = 500;

fn create_options(category: LearnCategory) -> LearnOptions {
    LearnOptions {
        category,
        letter: None,
        number: None,
    }
}

fn draw_page(category: LearnCategory, age: u8, seed: u64) -> LearnPage {
    draw_learn_page(&create_options(category), age, seed).unwrap()
}

fn generate_category() -> impl Strategy<Value = LearnCategory> {
    prop::sample::select(LearnCategory::VARIANTS)
}

/// Finds the copies of a tally's asset in its area, without help from the layout code. Moving,
/// scaling and mirroring leave the number of elements in each of an asset's paths as it is.
fn find_copies<'a>(page: &'a LearnPage, tally: &Tally, age: u8) -> Vec<&'a [Shape]> {
    let level = DetailLevel::from_age(age);
    let model = draw_asset(tally.asset_id, level).unwrap().to_shapes(level);
    let is_same_shape = |(shape, other): (&Shape, &Shape)| {
        shape.fill == other.fill && shape.path.elements().len() == other.path.elements().len()
    };
    (page.drawing.shapes.windows(model.len()))
        .filter(|shapes| shapes.iter().zip(&model).all(is_same_shape))
        .filter(|shapes| {
            shapes
                .iter()
                .all(|shape| tally.area.contains_rect(shape.path.bounding_box()))
        })
        .collect()
}

/// The part of the ink of `shapes` that is still ink on the finished page.
fn measure_visibility(shapes: &[Shape], page_image: &[u8], page: &LearnPage) -> f64 {
    let drawing = Drawing {
        width: page.drawing.width,
        height: page.drawing.height,
        shapes: shapes.to_vec(),
    };
    let image = drawing.render_grayscale(RENDER_WIDTH_PX);
    let page_values: Vec<u8> = image
        .iter()
        .zip(page_image)
        .filter(|(luma, _)| **luma < 64)
        .map(|(_, &luma)| luma)
        .collect();
    page_values.iter().filter(|&&luma| luma < 128).count() as f64 / page_values.len() as f64
}

fn measure_min_visibility(page: &LearnPage, age: u8) -> f64 {
    let page_image = page.drawing.render_grayscale(RENDER_WIDTH_PX);
    (page
        .tallies
        .iter()
        .flat_map(|tally| find_copies(page, tally, age)))
    .map(|shapes| measure_visibility(shapes, &page_image, page))
    .fold(1.0, f64::min)
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 24,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn a_seed_reproduces_its_page(category in generate_category(), age in AGES, seed: u64) {
        prop_assert!(draw_page(category, age, seed) == draw_page(category, age, seed));
    }

    #[test]
    fn another_seed_gives_another_page_for_the_same_options(category in generate_category(), age in AGES, seed: u64) {
        let options = LearnOptions { category, letter: Some('X'), number: Some(1) };
        let [first, second] = [seed, seed.wrapping_add(1)].map(|seed| draw_learn_page(&options, age, seed).unwrap());
        prop_assert!(first.drawing != second.drawing);
    }

    #[test]
    fn a_number_page_shows_that_many_things(number in 1..=20u8, age in AGES, seed: u64) {
        let options = LearnOptions { number: Some(number), ..create_options(LearnCategory::Numbers) };
        let page = draw_learn_page(&options, age, seed).unwrap();
        prop_assert_eq!(find_copies(&page, &page.tallies[0], age).len(), usize::from(number));
    }

    #[test]
    fn nothing_covers_a_thing_to_count(age in AGES, seed: u64) {
        let visibility = measure_min_visibility(&draw_page(LearnCategory::Numbers, age, seed), age);
        prop_assert!(visibility > 0.99, "{visibility}");
    }

    #[test]
    fn the_surprise_number_suits_the_age(age in AGES, seed: u64) {
        let max_number = match age { ..=4 => 5, 5..=7 => 10, _ => 20 };
        prop_assert!(draw_page(LearnCategory::Numbers, age, seed).tallies[0].count <= max_number);
    }

    #[test]
    fn the_legend_counts_what_the_scene_shows(age in AGES, seed: u64) {
        let page = draw_page(LearnCategory::FindAndSeek, age, seed);
        for tally in &page.tallies {
            prop_assert_eq!(find_copies(&page, tally, age).len(), tally.count, "{}", tally.asset_id);
        }
    }

    #[test]
    fn the_legend_has_every_kind_for_the_age(age in AGES, seed: u64) {
        let kind_count = match age { ..=4 => 3, 5..=7 => 4, _ => 6 };
        prop_assert_eq!(draw_page(LearnCategory::FindAndSeek, age, seed).tallies.len(), kind_count);
    }

    #[test]
    fn most_of_every_hidden_thing_is_visible(age in AGES, seed: u64) {
        let visibility = measure_min_visibility(&draw_page(LearnCategory::FindAndSeek, age, seed), age);
        prop_assert!(visibility > 0.5, "{visibility}");
    }

    #[test]
    fn no_ink_touches_the_edge_of_the_page(category in generate_category(), age in AGES, seed: u64) {
        let image = draw_page(category, age, seed).drawing.render_grayscale(RENDER_WIDTH_PX);
        let (last_x, last_y) = (image.width() - 1, image.height() - 1);
        let mut edge_pixels = image.enumerate_pixels().filter(|&(x, y, _)| x % last_x == 0 || y % last_y == 0);
        prop_assert_eq!(edge_pixels.find(|(_, _, pixel)| pixel.0[0] < 128), None);
    }

    #[test]
    fn every_region_is_closed_and_on_the_page(category in generate_category(), age in AGES, seed: u64) {
        let page = draw_page(category, age, seed).drawing.to_page();
        let page_bounds = Rect::new(0.0, 0.0, page.width.into(), page.height.into()).inflate(1.0, 1.0);
        for region in &page.regions {
            prop_assert_eq!(region.path.matches('M').count(), region.path.matches('z').count());
            prop_assert!(page_bounds.contains_rect(BezPath::from_svg(&region.path).unwrap().bounding_box()));
        }
    }
}

#[test]
fn every_letter_has_a_page_at_every_level() {
    for (letter, age) in ('A'..='Z').flat_map(|letter| LEVEL_AGES.map(|age| (letter, age))) {
        let options = LearnOptions {
            letter: Some(letter),
            ..create_options(LearnCategory::Letters)
        };
        assert!(
            draw_learn_page(&options, age, 0).is_ok(),
            "{letter}, age {age}"
        );
    }
}

#[test]
fn a_small_letter_gives_the_page_of_its_capital() {
    let [small, capital] = ['d', 'D'].map(|letter| {
        let options = LearnOptions {
            letter: Some(letter),
            ..create_options(LearnCategory::Letters)
        };
        draw_learn_page(&options, 5, 0).unwrap()
    });
    assert!(small == capital);
}

#[test]
fn a_letter_outside_the_alphabet_is_rejected() {
    let options = LearnOptions {
        letter: Some('é'),
        ..create_options(LearnCategory::Letters)
    };
    assert!(matches!(
        draw_learn_page(&options, 5, 0),
        Err(LearnError::InvalidLetter('é'))
    ));
}

#[test]
fn a_number_outside_1_to_20_is_rejected() {
    for number in [0, 21] {
        let options = LearnOptions {
            number: Some(number),
            ..create_options(LearnCategory::Numbers)
        };
        assert!(matches!(
            draw_learn_page(&options, 5, 0),
            Err(LearnError::InvalidNumber(_))
        ));
    }
}
