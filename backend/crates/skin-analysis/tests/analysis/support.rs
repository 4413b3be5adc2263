use std::io::Cursor;
use std::path::Path;
use std::sync::LazyLock;

use image::{DynamicImage, ImageFormat, RgbImage};
use skin_analysis::*;

use crate::drawing::{CHEEK_POSITIONS, FaceDrawing, MEDIUM_SKIN, Position, encode_jpeg};

pub const JPEG_QUALITY: u8 = 92;
const MODEL_PATH: &str = concat!(
    env!("CARGO_MANIFEST_DIR"),
    "/../../../node_modules/@mediapipe/face_mesh/face_mesh_solution_packed_assets.data"
);

static MODELS: LazyLock<FaceModels> =
    LazyLock::new(|| FaceModels::load(Path::new(MODEL_PATH)).unwrap());

pub fn analyze_bytes(bytes: Vec<u8>) -> Result<SkinAnalysis, AnalysisError> {
    analyze_photo(&MODELS, &EncodedPhoto::parse(bytes)?)
}

pub fn analyze_image(image: &RgbImage) -> Result<SkinAnalysis, AnalysisError> {
    analyze_bytes(encode_jpeg(image, JPEG_QUALITY))
}

pub fn analyze_drawing(drawing: FaceDrawing) -> SkinAnalysis {
    analyze_image(&drawing.into_image()).unwrap()
}

/// Draws a face with a red mark at each of `CHEEK_POSITIONS`.
pub fn draw_marked_face() -> RgbImage {
    FaceDrawing::new(MEDIUM_SKIN)
        .with_red_marks(&CHEEK_POSITIONS)
        .into_image()
}

pub fn encode_png(image: impl Into<DynamicImage>) -> Vec<u8> {
    let mut bytes = Cursor::new(Vec::new());
    image.into().write_to(&mut bytes, ImageFormat::Png).unwrap();
    bytes.into_inner()
}

/// Multiplies the linear light of each channel by its entry in `gains`.
pub fn apply_gains(mut image: RgbImage, gains: [f32; 3]) -> RgbImage {
    let factors = gains.map(|gain| gain.powf(1.0 / 2.2));
    for (sample, factor) in image.iter_mut().zip(factors.iter().cycle()) {
        *sample = (f32::from(*sample) * factor).round() as u8;
    }
    image
}

/// Asserts that the only detections are one of `kind` over each of `expected_positions`.
#[track_caller]
pub fn assert_detections(
    analysis: &SkinAnalysis,
    kind: DetectionKind,
    expected_positions: &[Position],
) {
    let detections = &analysis.detections;
    assert_eq!(
        detections.len(),
        expected_positions.len(),
        "detections={detections:?}"
    );
    for (x, y) in expected_positions {
        let is_detected = detections.iter().any(|detection| {
            let distance = (detection.center.x as f32 - x).hypot(detection.center.y as f32 - y);
            detection.kind == kind && distance <= detection.radius as f32
        });
        assert!(
            is_detected,
            "no {kind:?} at ({x}, {y}): detections={detections:?}"
        );
    }
}
