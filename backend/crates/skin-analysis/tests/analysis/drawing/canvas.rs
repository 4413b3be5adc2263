use image::{Rgb, RgbImage};

pub type Position = (f32, f32);
pub type Color = [f32; 3];

#[derive(Clone, Copy)]
pub enum Paint {
    /// Replaces the color below.
    Solid(Color),
    /// Multiplies each channel of the color below, as pigment and shadow do.
    Tint(Color),
}

/// A gamma-encoded RGB image with unrounded samples in 0..=255.
pub struct Canvas(image::Rgb32FImage);

impl Canvas {
    pub fn new(width: u32, height: u32, background: Color) -> Self {
        Self(image::Rgb32FImage::from_pixel(
            width,
            height,
            Rgb(background),
        ))
    }

    /// `feather` is the width of the soft edge in pixels.
    pub fn fill_ellipse(&mut self, center: Position, radii: Position, feather: f32, paint: Paint) {
        self.fill_shape(&[center], radii.0.max(radii.1), feather, paint, |(x, y)| {
            let distance = ((x - center.0) / radii.0).hypot((y - center.1) / radii.1);
            (distance - 1.0) * radii.0.min(radii.1)
        });
    }

    /// Fills the area between two parabolas that meet `half_width` pixels beside `center`.
    /// `bulges` are the vertical offsets of the upper and the lower one.
    pub fn fill_lens(&mut self, center: Position, half_width: f32, bulges: Position, paint: Paint) {
        self.fill_shape(&[center], half_width, 1.5, paint, |(x, y)| {
            let profile = 1.0 - ((x - center.0) / half_width).powi(2);
            (center.1 + bulges.0 * profile - y).max(y - center.1 - bulges.1 * profile)
        });
    }

    /// Strokes a quadratic Bézier curve whose radius tapers toward both ends.
    pub fn stroke_curve(
        &mut self,
        controls: [Position; 3],
        radius: f32,
        feather: f32,
        paint: Paint,
    ) {
        const STEP_COUNT: usize = 160;
        let [start, control, end] = controls;
        let discs: Vec<(Position, f32)> = (0..=STEP_COUNT)
            .map(|step| {
                let t = step as f32 / STEP_COUNT as f32;
                let interpolate =
                    |a, b, c| (1.0 - t).powi(2) * a + 2.0 * t * (1.0 - t) * b + t * t * c;
                let center = (
                    interpolate(start.0, control.0, end.0),
                    interpolate(start.1, control.1, end.1),
                );
                (center, radius * (0.3 + 2.8 * t * (1.0 - t)))
            })
            .collect();
        self.fill_shape(&controls, radius, feather, paint, |(x, y)| {
            discs
                .iter()
                .map(|(center, radius)| {
                    ((x - center.0).powi(2) + (y - center.1).powi(2)).sqrt() - radius
                })
                .fold(f32::MAX, f32::min)
        });
    }

    pub fn into_image(self) -> RgbImage {
        RgbImage::from_fn(self.0.width(), self.0.height(), |x, y| {
            Rgb(self.0[(x, y)].0.map(|sample| sample.round() as u8))
        })
    }

    /// Paints where the signed distance is negative, within `extent` of the bounds of `points`.
    fn fill_shape(
        &mut self,
        points: &[Position],
        extent: f32,
        feather: f32,
        paint: Paint,
        get_distance: impl Fn(Position) -> f32,
    ) {
        let get_range = |get_coordinate: fn(&Position) -> f32, length: u32| {
            let coordinates = points.iter().map(get_coordinate);
            let start = coordinates.clone().fold(f32::MAX, f32::min) - extent - feather;
            let end = coordinates.fold(f32::MIN, f32::max) + extent + feather;
            start as u32..(end.ceil() as u32).min(length)
        };
        for y in get_range(|point| point.1, self.0.height()) {
            for x in get_range(|point| point.0, self.0.width()) {
                let depth = (0.5 - get_distance((x as f32, y as f32)) / feather).clamp(0.0, 1.0);
                let coverage = depth * depth * (3.0 - 2.0 * depth);
                for (channel, sample) in self.0[(x, y)].0.iter_mut().enumerate() {
                    let target = match paint {
                        Paint::Solid(color) => color[channel],
                        Paint::Tint(factors) => *sample * factors[channel],
                    };
                    *sample += (target - *sample) * coverage;
                }
            }
        }
    }
}
