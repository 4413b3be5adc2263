//! Face detection and landmarks with MediaPipe's BlazeFace and face mesh models.

mod detector;
mod landmarks;
mod mesh;
mod network;
mod tflite;

use std::ops::Range;
use std::path::Path;

use sha2::{Digest, Sha256};

use crate::error::{AnalysisError, ModelFileError};
use crate::imaging::decoding::Photo;
pub use landmarks::FaceLandmarks;
use network::Network;

/// SHA-256 of `face_mesh_solution_packed_assets.data` in `@mediapipe/face_mesh` 0.4.1657299874.
const MODEL_FILE_SHA256: &str = "dbe5905c582c0462cdaea17e7e6ecea92edaa8cccc515c5e2e7291f2cbb5fb99";
/// Byte ranges of the two TFLite models, as listed in that package's loader script.
const MESH_BYTE_RANGE: Range<usize> = 2_495_952..3_737_848;
const DETECTOR_BYTE_RANGE: Range<usize> = 3_757_224..3_986_256;

pub struct FaceModels {
    detector: Network,
    mesh: Network,
}

impl FaceModels {
    /// Reads the model file at `path` and verifies its checksum. Each network compiles on first use.
    pub fn load(path: &Path) -> Result<Self, ModelFileError> {
        let bytes = std::fs::read(path).map_err(|source| ModelFileError::Unreadable {
            path: path.to_owned(),
            source,
        })?;
        let checksum = hex::encode(Sha256::digest(&bytes));
        if checksum != MODEL_FILE_SHA256 {
            return Err(ModelFileError::ChecksumMismatch {
                path: path.to_owned(),
                expected: MODEL_FILE_SHA256,
                actual: checksum,
            });
        }
        Ok(Self {
            detector: Network::new(&bytes[DETECTOR_BYTE_RANGE], -1.0..1.0),
            mesh: Network::new(&bytes[MESH_BYTE_RANGE], 0.0..1.0),
        })
    }

    /// Returns the landmarks of the only face in `photo`. A face counts when both models accept it.
    pub fn locate_face(&self, photo: &Photo) -> Result<FaceLandmarks, AnalysisError> {
        let mut faces = detector::detect_faces(&self.detector, &photo.pixels)?
            .into_iter()
            .filter_map(|face| mesh::fit_landmarks(&self.mesh, &photo.pixels, face).transpose());
        let landmarks = faces.next().transpose()?.ok_or(AnalysisError::NoFace)?;
        match faces.next().transpose()? {
            None => Ok(landmarks),
            Some(_) => Err(AnalysisError::MultipleFaces),
        }
    }
}
