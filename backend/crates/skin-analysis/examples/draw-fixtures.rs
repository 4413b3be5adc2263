//! Writes the photos that the API tests, browser tests and benchmarks use.

#[expect(dead_code, reason = "the tests use the rest of this module")]
#[path = "../tests/analysis/drawing/mod.rs"]
mod drawing;

use std::path::Path;

use drawing::{CHEEK_POSITIONS, FaceDrawing, MEDIUM_SKIN};

fn main() -> std::io::Result<()> {
    let output_directory =
        Path::new(env!("CARGO_MANIFEST_DIR")).join("../../../mobile/e2e/fixtures");
    let one_face = FaceDrawing::new(MEDIUM_SKIN)
        .with_red_marks(&CHEEK_POSITIONS[..4])
        .with_red_marks(&[(402.0, 716.0)])
        .with_dark_spots(&[(512.0, 548.0), (496.0, 590.0), (290.0, 522.0)])
        .with_pores(&[
            (370.0, 540.0),
            (380.0, 528.0),
            (392.0, 536.0),
            (399.0, 524.0),
        ])
        .with_forehead_lines(&[338.0, 356.0])
        .into_image();
    std::fs::create_dir_all(&output_directory)?;
    for (file_name, image) in [
        ("one-face.jpg", one_face),
        ("two-faces.jpg", drawing::draw_two_faces()),
        ("no-face.jpg", drawing::draw_scene_without_face()),
    ] {
        std::fs::write(
            output_directory.join(file_name),
            drawing::encode_jpeg(&image),
        )?;
    }
    Ok(())
}
