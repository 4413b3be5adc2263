//! Continuous image coordinates: the center of pixel (0, 0) is at (0.5, 0.5), and y points down.

use std::ops::{Add, Mul, Sub};

#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct Point {
    pub x: f32,
    pub y: f32,
}

impl Point {
    pub const fn new(x: f32, y: f32) -> Self {
        Self { x, y }
    }

    pub fn from_pixel(column: usize, row: usize) -> Self {
        Self::new(column as f32 + 0.5, row as f32 + 0.5)
    }

    /// Returns the unit vector at `angle` radians.
    pub fn from_angle(angle: f32) -> Self {
        Self::new(angle.cos(), angle.sin())
    }

    pub fn length(self) -> f32 {
        self.dot(self).sqrt()
    }

    pub fn angle(self) -> f32 {
        self.y.atan2(self.x)
    }

    pub fn dot(self, other: Self) -> f32 {
        self.x * other.x + self.y * other.y
    }

    pub fn midpoint(self, other: Self) -> Self {
        (self + other) * 0.5
    }
}

impl Add for Point {
    type Output = Self;

    fn add(self, other: Self) -> Self {
        Self::new(self.x + other.x, self.y + other.y)
    }
}

impl Sub for Point {
    type Output = Self;

    fn sub(self, other: Self) -> Self {
        Self::new(self.x - other.x, self.y - other.y)
    }
}

impl Mul<f32> for Point {
    type Output = Self;

    fn mul(self, factor: f32) -> Self {
        Self::new(self.x * factor, self.y * factor)
    }
}

/// A rotated and scaled window on a source image, with its own pixel grid.
#[derive(Clone, Copy, Debug)]
pub struct Crop {
    pub width: usize,
    pub height: usize,
    /// Center of the window in source coordinates.
    pub center: Point,
    /// Source displacement of one crop pixel along the crop's x axis.
    pub x_axis: Point,
}

impl Crop {
    /// Returns a crop of `size` by `size` pixels that spans `source_side` source pixels.
    pub fn square(size: usize, center: Point, source_side: f32, angle: f32) -> Self {
        let x_axis = Point::from_angle(angle) * (source_side / size as f32);
        Self {
            width: size,
            height: size,
            center,
            x_axis,
        }
    }

    /// Source pixels per crop pixel.
    pub fn scale(&self) -> f32 {
        self.x_axis.length()
    }

    pub fn map_to_source(&self, point: Point) -> Point {
        let offset = point - self.half_size();
        self.center + self.x_axis * offset.x + self.y_axis() * offset.y
    }

    pub fn map_from_source(&self, point: Point) -> Point {
        let offset = (point - self.center) * self.x_axis.dot(self.x_axis).recip();
        Point::new(offset.dot(self.x_axis), offset.dot(self.y_axis())) + self.half_size()
    }

    fn y_axis(&self) -> Point {
        Point::new(-self.x_axis.y, self.x_axis.x)
    }

    fn half_size(&self) -> Point {
        Point::new(self.width as f32, self.height as f32) * 0.5
    }
}

/// Returns the row-major indices of the pixels whose centers are inside `polygon`.
pub fn rasterize_polygon(polygon: &[Point], width: usize, height: usize) -> Vec<usize> {
    let mut indices = Vec::new();
    for row in 0..height {
        let y = row as f32 + 0.5;
        let mut crossings: Vec<usize> = polygon
            .iter()
            .zip(polygon.iter().cycle().skip(1))
            .filter(|(start, end)| (start.y <= y) != (end.y <= y))
            .map(|(start, end)| start.x + (y - start.y) / (end.y - start.y) * (end.x - start.x))
            .map(|x| row * width + (x.round() as usize).min(width))
            .collect();
        crossings.sort_unstable();
        indices.extend(crossings.chunks_exact(2).flat_map(|span| span[0]..span[1]));
    }
    indices
}
