//! Draws faces with known marks, so that no test needs a photo of a person.

mod canvas;

use image::codecs::jpeg::JpegEncoder;
use image::{RgbImage, imageops};

use canvas::Canvas;
use canvas::Paint::{Solid, Tint};
pub use canvas::{Color, Position};

pub const WIDTH: u32 = 768;
pub const HEIGHT: u32 = 1024;
pub const MEDIUM_SKIN: Color = [208.0, 156.0, 122.0];
/// From light to deep.
pub const SKIN_TONES: [Color; 4] = [
    [236.0, 200.0, 180.0],
    MEDIUM_SKIN,
    [150.0, 102.0, 74.0],
    [84.0, 56.0, 44.0],
];
/// Three on each cheek.
pub const CHEEK_POSITIONS: [Position; 6] = [
    (268.0, 552.0),
    (294.0, 568.0),
    (258.0, 594.0),
    (478.0, 556.0),
    (508.0, 562.0),
    (506.0, 596.0),
];

const CENTER_X: f32 = WIDTH as f32 / 2.0;
const EYE_Y: f32 = 458.0;
const HAIR: Color = [48.0, 32.0, 28.0];
const SHADOW: Color = [0.9, 0.88, 0.88];
const HIGHLIGHT: Color = [1.04; 3];

pub struct FaceDrawing(Canvas);

impl FaceDrawing {
    /// Draws a portrait with clear skin.
    pub fn new(skin: Color) -> Self {
        let mut drawing = Self(draw_background());
        drawing.draw_head(skin);
        for side in [-1.0, 1.0] {
            drawing.draw_eye(side);
        }
        drawing.draw_nose();
        drawing.draw_lips();
        drawing
    }

    pub fn with_red_marks(self, positions: &[Position]) -> Self {
        self.with_marks(positions, [0.97, 0.84, 0.87])
    }

    pub fn with_dark_spots(self, positions: &[Position]) -> Self {
        self.with_marks(positions, [0.85, 0.82, 0.78])
    }

    pub fn with_pores(mut self, positions: &[Position]) -> Self {
        for &position in positions {
            self.0
                .fill_ellipse(position, (1.7, 1.7), 2.0, Tint([0.91; 3]));
        }
        self
    }

    /// Adds a line across the forehead whose ends are at each of `rows`.
    pub fn with_forehead_lines(mut self, rows: &[f32]) -> Self {
        for &y in rows {
            let controls = [
                (CENTER_X - 75.0, y),
                (CENTER_X, y - 10.0),
                (CENTER_X + 75.0, y),
            ];
            self.0.stroke_curve(controls, 1.4, 4.0, Tint([0.93; 3]));
        }
        self
    }

    pub fn with_beard(mut self) -> Self {
        self.0
            .fill_ellipse((CENTER_X, 735.0), (120.0, 58.0), 6.0, Solid(HAIR));
        self
    }

    pub fn into_image(self) -> RgbImage {
        self.0.into_image()
    }

    fn with_marks(mut self, positions: &[Position], tint: Color) -> Self {
        for &position in positions {
            self.0.fill_ellipse(position, (4.5, 4.5), 7.0, Tint(tint));
        }
        self
    }

    fn draw_head(&mut self, skin: Color) {
        let shaded_skin = Solid(skin.map(|sample| sample * 0.87));
        let canvas = &mut self.0;
        canvas.fill_ellipse((CENTER_X, 160.0), (88.0, 72.0), 2.0, Solid(HAIR));
        canvas.fill_ellipse((CENTER_X, 395.0), (218.0, 222.0), 2.0, Solid(HAIR));
        canvas.fill_ellipse(
            (CENTER_X, 1050.0),
            (360.0, 230.0),
            2.0,
            Solid([112.0, 140.0, 128.0]),
        );
        canvas.fill_ellipse((CENTER_X, 790.0), (88.0, 130.0), 2.0, shaded_skin);
        canvas.fill_lens((CENTER_X, 836.0), 132.0, (-34.0, 104.0), shaded_skin);
        canvas.fill_ellipse((CENTER_X, 745.0), (84.0, 50.0), 16.0, Tint(SHADOW));
        for side in [-1.0, 1.0] {
            canvas.fill_ellipse(
                (CENTER_X + side * 194.0, 500.0),
                (24.0, 50.0),
                2.0,
                shaded_skin,
            );
        }
        canvas.fill_ellipse((CENTER_X, 494.0), (194.0, 262.0), 2.0, shaded_skin);
        canvas.fill_ellipse((CENTER_X, 494.0), (178.0, 241.0), 32.0, Solid(skin));
        canvas.fill_ellipse((CENTER_X, 330.0), (80.0, 45.0), 70.0, Tint(HIGHLIGHT));
        for side in [-1.0, 1.0] {
            let blush = Tint([1.02, 0.97, 0.99]);
            canvas.fill_ellipse((CENTER_X + side * 108.0, 560.0), (44.0, 38.0), 70.0, blush);
        }
    }

    /// `side` is -1 for the left of the image and 1 for the right.
    fn draw_eye(&mut self, side: f32) {
        let offset = |x: f32, y: f32| (CENTER_X + side * (84.0 + x), EYE_Y + y);
        let canvas = &mut self.0;
        canvas.fill_ellipse(offset(0.0, -14.0), (48.0, 24.0), 22.0, Tint(SHADOW));
        canvas.fill_lens(
            offset(0.0, 0.0),
            41.0,
            (-19.0, 15.0),
            Tint([0.7, 0.62, 0.62]),
        );
        canvas.fill_lens(
            offset(0.0, 0.0),
            38.0,
            (-18.0, 13.0),
            Solid([240.0, 236.0, 232.0]),
        );
        canvas.fill_ellipse(
            offset(0.0, -3.0),
            (16.0, 16.0),
            1.5,
            Solid([92.0, 60.0, 40.0]),
        );
        canvas.fill_ellipse(offset(0.0, -3.0), (7.0, 7.0), 1.5, Solid([16.0; 3]));
        canvas.fill_ellipse(offset(side * 5.0, -8.0), (3.0, 3.0), 1.5, Solid([250.0; 3]));
        let lashes = [offset(-39.0, 1.0), offset(-2.0, -37.0), offset(44.0, -1.0)];
        canvas.stroke_curve(lashes, 3.0, 1.5, Solid([24.0, 18.0, 16.0]));
        let brow = [
            offset(-44.0, -48.0),
            offset(12.0, -76.0),
            offset(56.0, -44.0),
        ];
        canvas.stroke_curve(brow, 6.5, 2.5, Solid(HAIR));
    }

    fn draw_nose(&mut self) {
        let canvas = &mut self.0;
        canvas.fill_ellipse((CENTER_X, 520.0), (14.0, 50.0), 24.0, Tint(HIGHLIGHT));
        let base = [
            (CENTER_X - 40.0, 566.0),
            (CENTER_X, 602.0),
            (CENTER_X + 40.0, 566.0),
        ];
        canvas.stroke_curve(base, 7.0, 12.0, Tint([0.84, 0.81, 0.8]));
        for side in [-1.0, 1.0] {
            canvas.fill_ellipse(
                (CENTER_X + side * 18.0, 577.0),
                (9.0, 4.5),
                3.0,
                Tint([0.6, 0.54, 0.54]),
            );
        }
    }

    fn draw_lips(&mut self) {
        let center = (CENTER_X, 640.0);
        self.0
            .fill_lens(center, 62.0, (-11.0, 33.0), Tint([0.9, 0.66, 0.78]));
        self.0.fill_lens(center, 62.0, (-11.0, 9.0), Tint(SHADOW));
        self.0
            .fill_lens(center, 64.0, (7.5, 11.0), Tint([0.55, 0.5, 0.5]));
    }
}

fn draw_background() -> Canvas {
    let mut canvas = Canvas::new(WIDTH, HEIGHT, [226.0, 218.0, 210.0]);
    canvas.fill_ellipse(
        (CENTER_X, 440.0),
        (340.0, 400.0),
        260.0,
        Solid([242.0, 236.0, 229.0]),
    );
    canvas
}

/// Draws a potted plant.
pub fn draw_scene_without_face() -> RgbImage {
    let mut canvas = draw_background();
    for (spread, top) in [
        (-220.0, 420.0),
        (-120.0, 260.0),
        (10.0, 190.0),
        (130.0, 280.0),
        (220.0, 440.0),
    ] {
        let leaf = [
            (CENTER_X, 720.0),
            (CENTER_X + spread * 0.2, top + 90.0),
            (CENTER_X + spread, top),
        ];
        canvas.stroke_curve(leaf, 26.0, 2.0, Solid([92.0, 134.0, 104.0]));
    }
    canvas.fill_lens(
        (CENTER_X, 700.0),
        170.0,
        (-12.0, 160.0),
        Solid([120.0, 138.0, 160.0]),
    );
    canvas.into_image()
}

/// Draws two portraits side by side, 1024 pixels wide.
pub fn draw_two_faces() -> RgbImage {
    let mut image = RgbImage::new(2 * WIDTH, HEIGHT);
    for (x, skin) in [(0, SKIN_TONES[0]), (WIDTH, SKIN_TONES[2])] {
        imageops::replace(
            &mut image,
            &FaceDrawing::new(skin).into_image(),
            x.into(),
            0,
        );
    }
    imageops::resize(&image, 1024, 683, imageops::Triangle)
}

pub fn encode_jpeg(image: &RgbImage, quality: u8) -> Vec<u8> {
    let mut bytes = Vec::new();
    JpegEncoder::new_with_quality(&mut bytes, quality)
        .encode_image(image)
        .expect("JPEG encoding failed");
    bytes
}
