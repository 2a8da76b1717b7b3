//! Compact SVG path data: an absolute `M`, then relative `l` and `c` commands and `z`.

use kurbo::{BezPath, PathEl, Point};

/// A position in tenths of a page unit. Offsets between rounded positions accumulate no error.
type Tenths = [i64; 2];

pub fn format_path_data(path: &BezPath) -> String {
    let mut data = String::new();
    let mut current = [0, 0];
    for element in path.elements() {
        let (command, origin, points): (char, Tenths, &[Point]) = match *element {
            PathEl::MoveTo(end) => ('M', [0, 0], &[end]),
            PathEl::LineTo(end) => ('l', current, &[end]),
            PathEl::QuadTo(control, end) => ('q', current, &[control, end]),
            PathEl::CurveTo(first, second, end) => ('c', current, &[first, second, end]),
            PathEl::ClosePath => ('z', current, &[]),
        };
        data.push(command);
        for point in points {
            current = [point.x, point.y].map(|value| (value * 10.0).round() as i64);
            append_number(&mut data, current[0] - origin[0]);
            append_number(&mut data, current[1] - origin[1]);
        }
    }
    data
}

fn append_number(data: &mut String, tenths: i64) {
    if tenths < 0 {
        data.push('-');
    } else if data.ends_with(|character: char| character.is_ascii_digit()) {
        data.push(' ');
    }
    append_digits(data, tenths.abs() / 10);
    if tenths % 10 != 0 {
        data.push('.');
        append_digits(data, tenths.abs() % 10);
    }
}

/// Appends a non-negative `value` without the allocation of `to_string`.
fn append_digits(data: &mut String, value: i64) {
    if value >= 10 {
        append_digits(data, value / 10);
    }
    data.push(char::from(b'0' + (value % 10) as u8));
}
