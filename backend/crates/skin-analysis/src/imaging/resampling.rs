use image::RgbImage;

use super::geometry::{Crop, Point};

/// Returns the row-major RGB pixels of `crop` in 0..=255; pixels outside `image` are black.
/// Both sides of `image` must fit in a `u16`.
///
/// The triangle filter widens with the reduction, so the result has the same sharpness and no
/// aliasing at any source resolution.
pub fn resample_crop(image: &RgbImage, crop: &Crop) -> Vec<[f32; 3]> {
    let (source_pixels, _) = image.as_raw().as_chunks::<3>();
    let (source_width, source_height) = (image.width() as u16, image.height() as u16);
    let radius = crop.scale().max(1.0);
    let (mut column_weights, mut row_weights) = (Vec::new(), Vec::new());
    let mut pixels = Vec::with_capacity(crop.width * crop.height);

    for row in 0..crop.height {
        for column in 0..crop.width {
            let center = crop.map_to_source(Point::from_pixel(column, row));
            let first_column = fill_weights(&mut column_weights, center.x, radius, source_width);
            let first_row = fill_weights(&mut row_weights, center.y, radius, source_height);
            let mut sums = [0.0; 4];
            for (source_row, row_weight) in (first_row..).zip(&row_weights) {
                let row_pixels =
                    &source_pixels[source_row * usize::from(source_width) + first_column..];
                for (&[red, green, blue], column_weight) in row_pixels.iter().zip(&column_weights) {
                    for (sum, sample) in sums.iter_mut().zip([red, green, blue, 1]) {
                        *sum += row_weight * column_weight * f32::from(sample);
                    }
                }
            }
            let [red, green, blue, total_weight] = sums;
            pixels.push([red, green, blue].map(|sum| sum / total_weight.max(f32::EPSILON)));
        }
    }
    pixels
}

/// Replaces `weights` with the filter taps inside `0..length` and returns the first tap's index.
fn fill_weights(weights: &mut Vec<f32>, center: f32, radius: f32, length: u16) -> usize {
    let start = ((center - radius + 0.5) as u16).min(length);
    let end = ((center + radius + 0.5) as u16).min(length);
    weights.clear();
    weights.extend(
        (start..end).map(|index| (radius - (f32::from(index) + 0.5 - center).abs()).max(0.0)),
    );
    start.into()
}
