//! A grid of letters that hides words across and down.

use kurbo::{Line, Rect};
use rand::seq::IndexedRandom;
use rand_chacha::ChaCha8Rng;

use crate::Result;
use crate::content::{LETTERS, Word};
use crate::layout::{fit_centered, split_bottom, split_columns, split_left, split_rows};
use crate::letters::create_word_sprite;
use crate::worksheet::Worksheet;

const COLUMN_COUNT: usize = 11;
const ROW_COUNT: usize = 7;
const MAX_WORD_COUNT: usize = 5;
const CELL_SIZE: f64 = 56.0;
/// No vowels and few common consonants, so that the filler rarely spells anything.
const FILLER_LETTERS: &[u8] = b"BDHLMQRVWXYZ";

type LetterGrid = [[Option<char>; COLUMN_COUNT]; ROW_COUNT];

pub fn draw_word_search(sheet: &mut Worksheet, words: &[&Word], area: Rect) -> Result<()> {
    let (grid, hidden_words) = create_puzzle(words, &mut sheet.random);

    let (puzzle_area, list_area) = split_left(area, CELL_SIZE * COLUMN_COUNT as f64);
    let (instruction_area, grid_area) = split_bottom(puzzle_area, CELL_SIZE * ROW_COUNT as f64);
    sheet.add_text(
        "Find the words. Look across and down!",
        instruction_area.inset((0.0, -10.0, 0.0, -26.0)),
    );
    draw_grid(sheet, &grid, grid_area);

    let list_area = list_area.inset((-24.0, 0.0, 0.0, 0.0));
    for (word, row) in hidden_words
        .iter()
        .zip(split_rows(list_area, hidden_words.len(), 14.0))
    {
        let (icon_area, label_area) = split_left(row, 104.0);
        let sprite = create_word_sprite(sheet, word)?;
        sheet.add_sprite(&fit_centered(sprite, icon_area.inflate(-6.0, -2.0)));
        sheet.add_text(
            &word.name,
            Rect::from_center_size(label_area.center(), (label_area.width() - 24.0, 30.0)),
        );
    }
    Ok(())
}

/// Returns a full grid, and those of `words` that it hides.
fn create_puzzle<'a>(words: &[&'a Word], random: &mut ChaCha8Rng) -> (LetterGrid, Vec<&'a Word>) {
    loop {
        let mut grid = LetterGrid::default();
        let hidden_words: Vec<&Word> = (words.iter().copied())
            .filter(|word| insert_word(&mut grid, &word.name, random))
            .take(MAX_WORD_COUNT)
            .collect();
        for cell in grid
            .as_flattened_mut()
            .iter_mut()
            .filter(|cell| cell.is_none())
        {
            *cell = FILLER_LETTERS.choose(random).copied().map(char::from);
        }
        let names: Vec<String> = hidden_words
            .iter()
            .map(|word| normalize_word(&word.name))
            .collect();
        if !has_blocked_word(&read_lines(&grid), &names) {
            return (grid, hidden_words);
        }
    }
}

/// Whether `lines` spell a blocked word anywhere but inside one of `hidden_words`.
fn has_blocked_word(lines: &[String], hidden_words: &[String]) -> bool {
    LETTERS.blocked_words.iter().any(|blocked_word| {
        let count_matches = |texts: &[String]| {
            texts
                .iter()
                .map(|text| text.matches(blocked_word.as_str()).count())
                .sum::<usize>()
        };
        count_matches(lines) > count_matches(hidden_words)
    })
}

/// The rows and the columns of `grid`.
fn read_lines(grid: &LetterGrid) -> Vec<String> {
    let rows = grid
        .iter()
        .map(|row| row.iter().map(|cell| cell.unwrap_or(' ')).collect());
    let columns =
        (0..COLUMN_COUNT).map(|column| grid.iter().map(|row| row[column].unwrap_or(' ')).collect());
    rows.chain(columns).collect()
}

fn normalize_word(word: &str) -> String {
    word.to_ascii_uppercase().replace([' ', '-'], "")
}

fn draw_grid(sheet: &mut Worksheet, grid: &LetterGrid, area: Rect) {
    let rows = split_rows(area, ROW_COUNT, 0.0);
    for (letters, &row) in read_lines(grid).iter().zip(&rows) {
        for (letter, cell) in letters.chars().zip(split_columns(row, COLUMN_COUNT, 0.0)) {
            sheet.add_text(&letter.to_string(), cell.inflate(-6.0, -15.0));
        }
    }
    for row in &rows[1..] {
        sheet.add_line(
            Line::new((row.x0, row.y0), (row.x1, row.y0)),
            sheet.strokes.background,
        );
    }
    for column in &split_columns(area, COLUMN_COUNT, 0.0)[1..] {
        sheet.add_line(
            Line::new((column.x0, column.y0), (column.x0, column.y1)),
            sheet.strokes.background,
        );
    }
    sheet.add_line(area.to_rounded_rect(14.0), sheet.strokes.outline);
}

/// Writes the letters of `word` into free or matching cells. Returns false if it fits nowhere.
fn insert_word(grid: &mut LetterGrid, word: &str, random: &mut ChaCha8Rng) -> bool {
    let letters: Vec<char> = normalize_word(word).chars().collect();
    let placements: Vec<Vec<(usize, usize)>> = (0..ROW_COUNT)
        .flat_map(|row| (0..COLUMN_COUNT).map(move |column| (row, column)))
        .flat_map(|(row, column)| {
            let across = (0..letters.len())
                .map(|offset| (row, column + offset))
                .collect();
            let down = (0..letters.len())
                .map(|offset| (row + offset, column))
                .collect();
            [across, down]
        })
        .filter(|cells: &Vec<(usize, usize)>| {
            cells.iter().zip(&letters).all(|(&(row, column), &letter)| {
                row < ROW_COUNT
                    && column < COLUMN_COUNT
                    && grid[row][column].is_none_or(|other| other == letter)
            })
        })
        .collect();
    let Some(cells) = placements.choose(random) else {
        return false;
    };
    for (&(row, column), &letter) in cells.iter().zip(&letters) {
        grid[row][column] = Some(letter);
    }
    true
}

#[cfg(test)]
mod tests {
    use rand::SeedableRng;

    use super::*;

    use crate::content::list_words;

    #[test]
    fn a_blocked_word_in_the_filler_is_detected() {
        assert!(has_blocked_word(
            &["BEEHELLQ".to_owned()],
            &["BEE".to_owned()]
        ));
    }

    #[test]
    fn a_blocked_word_inside_a_hidden_word_is_allowed() {
        assert!(!has_blocked_word(
            &["QGLASSESQ".to_owned()],
            &["GLASSES".to_owned()]
        ));
    }

    #[test]
    fn every_letter_has_a_puzzle_with_at_least_three_words() {
        for (letter, seed) in ('A'..='Z').zip(0..) {
            let (_, words) =
                create_puzzle(&list_words(letter), &mut ChaCha8Rng::seed_from_u64(seed));
            assert!(words.len() >= 3, "{letter}");
        }
    }

    #[test]
    fn later_words_leave_earlier_words_readable() {
        for seed in 0..50 {
            let (mut grid, mut random) = (LetterGrid::default(), ChaCha8Rng::seed_from_u64(seed));
            let mut words = vec!["STRAWBERRY", "SNAIL", "SUN", "SNOWMAN", "SHEEP"];
            words.retain(|word| insert_word(&mut grid, word, &mut random));
            for word in words {
                assert!(
                    read_lines(&grid).iter().any(|line| line.contains(word)),
                    "{word}, seed {seed}"
                );
            }
        }
    }

    #[test]
    fn a_word_longer_than_the_grid_is_rejected() {
        let mut random = ChaCha8Rng::seed_from_u64(0);
        assert!(!insert_word(
            &mut LetterGrid::default(),
            "hippopotamus",
            &mut random
        ));
    }
}
