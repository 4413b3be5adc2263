use std::path::Path;

use image::{Rgb, RgbImage, imageops};
use skin_analysis::DetectionKind::RedMark;
use skin_analysis::{AnalysisError, FaceModels, ModelFileError};

use crate::drawing::{
    CHEEK_POSITIONS, HEIGHT, Position, WIDTH, draw_scene_without_face, draw_two_faces,
};
use crate::support::*;

fn rotate_position((x, y): Position, degrees: f32) -> Position {
    let (sine, cosine) = degrees.to_radians().sin_cos();
    let (center_x, center_y) = (WIDTH as f32 / 2.0, HEIGHT as f32 / 2.0);
    let (x, y) = (x - center_x, y - center_y);
    (
        center_x + x * cosine - y * sine,
        center_y + x * sine + y * cosine,
    )
}

fn rotate_image(image: &RgbImage, degrees: f32) -> RgbImage {
    RgbImage::from_fn(WIDTH, HEIGHT, |x, y| {
        let (x, y) = rotate_position((x as f32, y as f32), -degrees);
        imageops::interpolate_bilinear(image, x, y).unwrap_or(image[(0, 0)])
    })
}

#[test]
fn a_scene_has_no_face() {
    let result = analyze_image(&draw_scene_without_face());

    assert!(
        matches!(result, Err(AnalysisError::NoFace)),
        "result={result:?}"
    );
}

#[test]
fn images_one_pixel_thick_have_no_face() {
    for (width, height) in [(1, 1), (5000, 1)] {
        let result = analyze_bytes(encode_png(RgbImage::new(width, height)));

        assert!(
            matches!(result, Err(AnalysisError::NoFace)),
            "result={result:?}"
        );
    }
}

#[test]
fn two_portraits_are_multiple_faces() {
    let result = analyze_image(&draw_two_faces());

    assert!(
        matches!(result, Err(AnalysisError::MultipleFaces)),
        "result={result:?}"
    );
}

#[test]
fn marks_are_located_on_a_rotated_face() {
    for degrees in [-25.0, 90.0, 180.0] {
        let analysis = analyze_image(&rotate_image(&draw_marked_face(), degrees)).unwrap();

        assert_detections(
            &analysis,
            RedMark,
            &CHEEK_POSITIONS.map(|position| rotate_position(position, degrees)),
        );
    }
}

#[test]
fn marks_are_located_on_an_off_center_face() {
    let mut image = RgbImage::from_pixel(1400, 900, Rgb([226, 218, 210]));
    imageops::replace(&mut image, &draw_marked_face(), 760, -140);

    let analysis = analyze_image(&image).unwrap();

    assert_detections(
        &analysis,
        RedMark,
        &CHEEK_POSITIONS.map(|(x, y)| (x + 760.0, y - 140.0)),
    );
}

#[test]
fn marks_are_located_in_a_close_up() {
    let image = imageops::crop_imm(&draw_marked_face(), 194, 280, 380, 480).to_image();

    let analysis = analyze_image(&image).unwrap();

    assert_detections(
        &analysis,
        RedMark,
        &CHEEK_POSITIONS.map(|(x, y)| (x - 194.0, y - 280.0)),
    );
}

#[test]
fn outlines_stay_inside_a_photo_that_cuts_the_face() {
    let image = imageops::crop_imm(&draw_marked_face(), 0, 0, 520, 730).to_image();

    let analysis = analyze_image(&image).unwrap();

    let mut points = analysis.regions.iter().flat_map(|region| &region.outline);
    assert!(points.all(|point| point.x < 520 && point.y < 730));
}

#[test]
fn a_model_file_with_another_checksum_is_refused() {
    let result = FaceModels::load(&Path::new(env!("CARGO_MANIFEST_DIR")).join("Cargo.toml"));

    assert!(matches!(
        result,
        Err(ModelFileError::ChecksumMismatch { .. })
    ));
}
