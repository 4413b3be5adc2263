use std::ops::{Index, IndexMut, Sub};

use super::geometry::Point;

/// Pixels that a filter computes together, sized to stay in SIMD registers.
const BLOCK_WIDTH: usize = 32;

/// A row-major grid with one value for each pixel.
#[derive(Clone, Debug)]
pub struct Plane<T = f32> {
    width: usize,
    values: Vec<T>,
}

impl<T: Copy> Plane<T> {
    pub fn new(width: usize, values: Vec<T>) -> Self {
        Self { width, values }
    }

    pub fn width(&self) -> usize {
        self.width
    }

    pub fn height(&self) -> usize {
        self.values.len() / self.width
    }

    pub fn values(&self) -> &[T] {
        &self.values
    }

    /// Returns the center of the pixel at `index`.
    pub fn get_position(&self, index: usize) -> Point {
        Point::from_pixel(index % self.width, index / self.width)
    }

    /// Returns the index of the pixel that contains `point`, or `None` outside the plane.
    pub fn get_index(&self, point: Point) -> Option<usize> {
        let is_inside = (0.0..self.width as f32).contains(&point.x)
            && (0.0..self.height() as f32).contains(&point.y);
        is_inside.then(|| point.y as usize * self.width + point.x as usize)
    }

    pub fn map<U: Copy>(&self, transform: impl Fn(T) -> U) -> Plane<U> {
        Plane::new(
            self.width,
            self.values.iter().copied().map(transform).collect(),
        )
    }

    /// Returns a plane of the same size with `get_value(index)` at each index.
    pub fn map_indices<U: Copy>(&self, get_value: impl Fn(usize) -> U) -> Plane<U> {
        Plane::new(self.width, (0..self.values.len()).map(get_value).collect())
    }
}

impl Plane {
    /// Applies a Gaussian filter with a standard deviation of `sigma` pixels.
    pub fn blur(&self, sigma: f32) -> Self {
        let radius = (3.0 * sigma).ceil() as usize;
        let kernel: Vec<f32> = (0..=2 * radius)
            .map(|tap| (-0.5 * ((tap as f32 - radius as f32) / sigma).powi(2)).exp())
            .collect();
        let total: f32 = kernel.iter().sum();
        let kernel: Vec<f32> = kernel.iter().map(|weight| weight / total).collect();
        self.filter_separably(&kernel, |sum, value| sum + value)
    }

    /// Replaces each non-negative value with the maximum within `radius` pixels on each axis.
    pub fn dilate(&self, radius: usize) -> Self {
        // Unlike `f32::max`, a plain comparison compiles to one SIMD instruction.
        self.filter_separably(&vec![1.0; 2 * radius + 1], |maximum, value| {
            if value > maximum { value } else { maximum }
        })
    }

    /// Folds the weighted neighbors along columns, then along rows, replicating the border.
    /// The plane must be at least `BLOCK_WIDTH` pixels wide.
    fn filter_separably(&self, kernel: &[f32], combine: impl Fn(f32, f32) -> f32) -> Self {
        let (width, radius, last_row) = (self.width, kernel.len() / 2, self.height() - 1);
        let column_offsets: Vec<usize> = (0..kernel.len()).collect();
        let mut row_offsets = vec![0; kernel.len()];
        let filter_row = |output: &mut [f32], source: &[f32], tap_offsets: &[usize]| {
            // The last block overlaps its neighbor unless `width` is a multiple of `BLOCK_WIDTH`.
            for start in (0..width).step_by(BLOCK_WIDTH) {
                let start = start.min(width - BLOCK_WIDTH);
                let mut block = [0.0; BLOCK_WIDTH];
                for (offset, weight) in tap_offsets.iter().zip(kernel) {
                    let taps = &source[offset + start..][..BLOCK_WIDTH];
                    for (result, value) in block.iter_mut().zip(taps) {
                        *result = combine(*result, value * weight);
                    }
                }
                output[start..][..BLOCK_WIDTH].copy_from_slice(&block);
            }
        };
        let mut values = vec![0.0; self.values.len()];
        let mut padded_row = vec![0.0; width + 2 * radius];
        for (row, output_row) in values.chunks_exact_mut(width).enumerate() {
            for (tap, offset) in row_offsets.iter_mut().enumerate() {
                *offset = (row + tap).saturating_sub(radius).min(last_row) * width;
            }
            filter_row(&mut padded_row[radius..], &self.values, &row_offsets);
            let (first, last) = (padded_row[radius], padded_row[radius + width - 1]);
            padded_row[..radius].fill(first);
            padded_row[radius + width..].fill(last);
            filter_row(output_row, &padded_row, &column_offsets);
        }
        Self::new(width, values)
    }

    /// Returns the `fraction` quantile of the values at `indices`, or 0 when there are none.
    pub fn calculate_quantile(&self, indices: &[usize], fraction: f32) -> f32 {
        let mut samples: Vec<f32> = indices.iter().map(|&index| self[index]).collect();
        let Some(last_rank) = samples.len().checked_sub(1) else {
            return 0.0;
        };
        let rank = (last_rank as f32 * fraction) as usize;
        *samples.select_nth_unstable_by(rank, f32::total_cmp).1
    }

    pub fn calculate_median(&self, indices: &[usize]) -> f32 {
        self.calculate_quantile(indices, 0.5)
    }

    pub fn calculate_sum(&self, indices: &[usize]) -> f32 {
        indices.iter().map(|&index| self[index]).sum()
    }

    /// Returns the mean of the values at `indices`, or 0 when there are none.
    pub fn calculate_mean(&self, indices: &[usize]) -> f32 {
        self.calculate_sum(indices) / indices.len().max(1) as f32
    }
}

impl<T> Index<usize> for Plane<T> {
    type Output = T;

    fn index(&self, index: usize) -> &T {
        &self.values[index]
    }
}

impl<T> IndexMut<usize> for Plane<T> {
    fn index_mut(&mut self, index: usize) -> &mut T {
        &mut self.values[index]
    }
}

impl Sub for &Plane {
    type Output = Plane;

    fn sub(self, other: Self) -> Plane {
        self.map_indices(|index| self[index] - other[index])
    }
}
