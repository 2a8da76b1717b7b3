use kurbo::{Point, Rect};

use super::{Mask, Plane};

impl Mask {
    /// Returns the pixels whose centers lie inside the closed `polygon`.
    pub fn from_polygon(width: usize, height: usize, polygon: &[Point]) -> Self {
        let mut mask = Self::new(width, height, false);
        mask.fill_polygon(polygon);
        mask
    }

    /// Sets the pixels whose centers lie inside the closed `polygon`, by the even-odd rule.
    pub fn fill_polygon(&mut self, polygon: &[Point]) {
        let mut crossings = vec![Vec::new(); self.height];
        for (start, end) in polygon.iter().zip(polygon.iter().cycle().skip(1)) {
            let first_row = start.y.min(end.y).round() as usize;
            let end_row = start.y.max(end.y).round() as usize;
            for (y, row) in crossings
                .iter_mut()
                .enumerate()
                .take(end_row)
                .skip(first_row)
            {
                let x = start
                    .lerp(*end, (y as f64 + 0.5 - start.y) / (end.y - start.y))
                    .x;
                row.push((x.round() as usize).min(self.width));
            }
        }
        for (row, row_crossings) in self.values.chunks_exact_mut(self.width).zip(&mut crossings) {
            row_crossings.sort_unstable();
            for span in row_crossings.chunks_exact(2) {
                row[span[0]..span[1]].fill(true);
            }
        }
    }

    /// Sets the pixel under each of `points` that lies inside the mask's bounds.
    pub fn set_points(&mut self, points: &[Point]) {
        let bounds = self.get_bounds();
        for point in points.iter().filter(|point| bounds.contains(**point)) {
            self[(point.x as usize, point.y as usize)] = true;
        }
    }

    pub fn to_plane(&self) -> Plane {
        self.map(f32::from)
    }

    pub fn invert(&self) -> Self {
        self.map(|is_set| !is_set)
    }

    pub fn intersect(&self, other: &Self) -> Self {
        self.zip_map(other, |left, right| left & right)
    }

    pub fn union(&self, other: &Self) -> Self {
        self.zip_map(other, |left, right| left | right)
    }

    pub fn subtract(&self, other: &Self) -> Self {
        self.zip_map(other, |left, right| left & !right)
    }

    /// Returns the number of set pixels.
    pub fn measure_area(&self) -> usize {
        self.values.iter().filter(|&&is_set| is_set).count()
    }

    /// Returns the centers of the set pixels.
    pub fn list_points(&self) -> Vec<Point> {
        (0..self.values.len())
            .filter(|&index| self.values[index])
            .map(|index| self.get_pixel_center(index))
            .collect()
    }

    /// Returns the bounding box of the set pixels, or `None` when there are none.
    pub fn find_bounding_box(&self) -> Option<Rect> {
        let rows = self.values.chunks_exact(self.width).enumerate();
        rows.filter_map(|(y, row)| {
            let left = row.iter().position(|&is_set| is_set)?;
            let right = row.iter().rposition(|&is_set| is_set)?;
            Some(Rect::new(
                left as f64,
                y as f64,
                right as f64 + 1.0,
                y as f64 + 1.0,
            ))
        })
        .reduce(|bounds, row| bounds.union(row))
    }

    /// Returns each pixel's Euclidean distance to the nearest set pixel (Meijster, Roerdink and
    /// Hesselink, 2000). With no set pixel, every distance is at least `width + height`.
    pub fn compute_distance(&self) -> Plane {
        let infinity = (self.width + self.height) as f32;
        let mut distance = self.map(|is_set| if is_set { 0.0 } else { infinity });
        let (width, values) = (self.width, &mut distance.values);
        for index in width..values.len() {
            values[index] = values[index].min(values[index - width] + 1.0);
        }
        for index in (width..values.len()).rev() {
            values[index - width] = values[index - width].min(values[index] + 1.0);
        }
        let mut envelope = Vec::with_capacity(width);
        for row in values.chunks_exact_mut(width) {
            spread_row_distances(row, &mut envelope);
        }
        distance
    }

    /// Grows the mask by a disk of `radius` pixels.
    pub fn dilate(&self, radius: f32) -> Self {
        self.compute_distance().map(|distance| distance <= radius)
    }

    /// Shrinks the mask by a disk of `radius` pixels. The edge of the plane does not erode.
    pub fn erode(&self, radius: f32) -> Self {
        self.invert().compute_distance().threshold(radius)
    }

    /// Removes the parts that are narrower than `2 * radius` pixels.
    pub fn open(&self, radius: f32) -> Self {
        self.erode(radius).dilate(radius)
    }

    /// Fills the gaps that are narrower than `2 * radius` pixels.
    pub fn close(&self, radius: f32) -> Self {
        self.dilate(radius).erode(radius)
    }
}

/// The squared distance to one column's nearest set pixel, as a function of x.
struct Parabola {
    vertex_x: f32,
    vertex_height: f32,
    /// The x from which this parabola is the lowest.
    start_x: f32,
}

/// Replaces the vertical distances in `row` by Euclidean ones.
fn spread_row_distances(row: &mut [f32], envelope: &mut Vec<Parabola>) {
    envelope.clear();
    for (x, distance) in row.iter().enumerate() {
        let (vertex_x, vertex_height) = (x as f32, distance * distance);
        let mut start_x = f32::NEG_INFINITY;
        while let Some(last) = envelope.last() {
            start_x = ((vertex_height - last.vertex_height) / (vertex_x - last.vertex_x)
                + vertex_x
                + last.vertex_x)
                / 2.0;
            if start_x > last.start_x {
                break;
            }
            envelope.pop();
        }
        envelope.push(Parabola {
            vertex_x,
            vertex_height,
            start_x,
        });
    }
    let mut index = 0;
    for (x, distance) in row.iter_mut().enumerate() {
        while envelope
            .get(index + 1)
            .is_some_and(|next| next.start_x < x as f32)
        {
            index += 1;
        }
        *distance =
            ((x as f32 - envelope[index].vertex_x).powi(2) + envelope[index].vertex_height).sqrt();
    }
}
