//! Runs the 468-point face mesh on a detected face.

use image::RgbImage;
use tract_core::prelude::TractResult;

use super::detector::FaceBox;
use super::landmarks::FaceLandmarks;
use super::network::Network;
use crate::imaging::geometry::{Crop, Point};

const INPUT_SIZE: usize = 192;
/// The mesh was trained on crops of this multiple of the face box.
const CROP_SCALE: f32 = 1.5;
/// Real faces exceed 10, whereas some face-like patterns slightly exceed 0.
const MIN_PRESENCE_LOGIT: f32 = 3.0;

/// Returns `None` when the mesh finds no face in `face`.
pub fn fit_landmarks(
    network: &Network,
    image: &RgbImage,
    face: FaceBox,
) -> TractResult<Option<FaceLandmarks>> {
    let crop = Crop::square(
        INPUT_SIZE,
        face.center,
        face.side * CROP_SCALE,
        face.eye_axis.angle(),
    );
    let prediction = network.run_inference(image, &crop)?;
    let (points, depths) = prediction
        .coordinates
        .as_chunks()
        .0
        .iter()
        .map(|&[x, y, z]| (crop.map_to_source(Point::new(x, y)), z * crop.scale()))
        .unzip();
    Ok((prediction.logits[0] > MIN_PRESENCE_LOGIT).then_some(FaceLandmarks { points, depths }))
}
