//! Writes the photos that the API tests, browser tests, sample accounts and benchmarks use.

#[expect(dead_code, reason = "the tests use the rest of this module")]
#[path = "../tests/analysis/drawing/mod.rs"]
mod drawing;

use std::path::Path;

use drawing::{FaceDrawing, MEDIUM_SKIN, Position, SKIN_TONES};
use image::RgbImage;

const SKIN_TONE_NAMES: [&str; 4] = ["light", "medium", "tan", "deep"];
/// Counts of red marks and of dark spots in each photo of a progress series.
const PROGRESS_STAGES: [(usize, usize); 3] = [(16, 4), (8, 2), (2, 1)];
#[rustfmt::skip]
const RED_MARK_POSITIONS: [Position; 16] = [
    (268.0, 552.0), (402.0, 716.0), (508.0, 566.0), (294.0, 568.0),
    (478.0, 556.0), (352.0, 328.0), (258.0, 594.0), (424.0, 346.0),
    (522.0, 602.0), (244.0, 562.0), (366.0, 724.0), (392.0, 318.0),
    (276.0, 612.0), (316.0, 344.0), (502.0, 622.0), (456.0, 326.0),
];
const DARK_SPOT_POSITIONS: [Position; 4] = [
    (514.0, 540.0),
    (496.0, 590.0),
    (290.0, 522.0),
    (474.0, 520.0),
];
const PORE_POSITIONS: [Position; 4] = [
    (370.0, 540.0),
    (380.0, 528.0),
    (392.0, 536.0),
    (399.0, 524.0),
];

fn main() -> std::io::Result<()> {
    let one_face = FaceDrawing::new(MEDIUM_SKIN)
        .with_red_marks(&RED_MARK_POSITIONS[..5])
        .with_dark_spots(&DARK_SPOT_POSITIONS[..3])
        .with_pores(&PORE_POSITIONS)
        .with_forehead_lines(&[332.0, 352.0]);
    write_fixture("one-face.jpg", &one_face.into_image(), 92)?;
    write_fixture("two-faces.jpg", &drawing::draw_two_faces(), 80)?;
    write_fixture("no-face.jpg", &drawing::draw_scene_without_face(), 80)?;

    for (tone_name, skin) in SKIN_TONE_NAMES.into_iter().zip(SKIN_TONES) {
        for (stage, (red_mark_count, dark_spot_count)) in (1..).zip(PROGRESS_STAGES) {
            // Each red mark is drawn twice, so that it shows in a thumbnail.
            let face = FaceDrawing::new(skin)
                .with_red_marks(&RED_MARK_POSITIONS[..red_mark_count].repeat(2))
                .with_dark_spots(&DARK_SPOT_POSITIONS[..dark_spot_count]);
            write_fixture(
                &format!("progress/{tone_name}-{stage}.jpg"),
                &face.into_image(),
                80,
            )?;
        }
    }
    Ok(())
}

fn write_fixture(relative_path: &str, image: &RgbImage, quality: u8) -> std::io::Result<()> {
    let output_directory =
        Path::new(env!("CARGO_MANIFEST_DIR")).join("../../../mobile/e2e/fixtures");
    std::fs::write(
        output_directory.join(relative_path),
        drawing::encode_jpeg(image, quality),
    )
}
