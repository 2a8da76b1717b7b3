/// A row-major 2D array with a border of one cell on each side, so that every interior cell has
/// eight neighbors and no algorithm needs a bounds test of its own.
pub struct Grid<T> {
    /// The interior size, without the border.
    pub width: usize,
    pub height: usize,
    pub cells: Vec<T>,
}

impl<T: Copy> Grid<T> {
    /// Creates a grid whose interior and border cells all hold `value`.
    pub fn new(width: usize, height: usize, value: T) -> Self {
        Self {
            width,
            height,
            cells: vec![value; (width + 2) * (height + 2)],
        }
    }

    /// The index difference between a cell and the cell below it.
    pub fn get_stride(&self) -> usize {
        self.width + 2
    }

    /// The indices of the interior cells of row `y`.
    pub fn get_row_range(&self, y: usize) -> std::ops::Range<usize> {
        let start = (y + 1) * self.get_stride() + 1;
        start..start + self.width
    }

    pub fn get_row_mut(&mut self, y: usize) -> &mut [T] {
        let range = self.get_row_range(y);
        &mut self.cells[range]
    }

    /// The indices of the cells to the left of, to the right of, above and below an interior cell.
    pub fn get_neighbors(&self, index: usize) -> [usize; 4] {
        let stride = self.get_stride();
        [index - 1, index + 1, index - stride, index + stride]
    }

    /// The center of a cell, with the origin at the top left corner of the interior.
    pub fn get_center(&self, index: usize) -> kurbo::Point {
        let (index, stride) = (index as u32, self.get_stride() as u32);
        kurbo::Point::new(
            f64::from(index % stride) - 0.5,
            f64::from(index / stride) - 0.5,
        )
    }
}
