use std::path::PathBuf;

use tract_core::prelude::TractError;

#[derive(Debug, thiserror::Error)]
pub enum AnalysisError {
    #[error("expected 1 face, detected 0")]
    NoFace,
    #[error("expected 1 face, detected 2 or more")]
    MultipleFaces,
    #[error(transparent)]
    UnusablePhoto(#[from] UnusableReason),
    #[error("face model inference failed: {0:#}")]
    Inference(#[from] TractError),
}

/// Why a photo cannot be measured.
#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum UnusableReason {
    #[error("file signature is neither JPEG nor PNG")]
    UnsupportedFormat,
    #[error("image data is truncated or corrupt")]
    CorruptFile,
    #[error("image dimensions exceed the pixel or memory limit")]
    TooManyPixels,
    #[error("eye distance is below the minimum")]
    FaceTooSmall,
    #[error("head angle exceeds the maximum")]
    FaceTurnedAway,
    #[error("visible skin fraction is below the minimum")]
    FaceOccluded,
    #[error("highlight level is below the minimum")]
    TooDark,
    #[error("clipped skin fraction exceeds the maximum")]
    TooBright,
    #[error("image has no chroma")]
    Monochrome,
}

#[derive(Debug, thiserror::Error)]
pub enum ModelFileError {
    #[error("face model file is not readable: path={path}")]
    Unreadable {
        path: PathBuf,
        source: std::io::Error,
    },
    #[error(
        "face model checksum mismatch: path={path}, expected SHA-256 {expected}, received {actual}"
    )]
    ChecksumMismatch {
        path: PathBuf,
        expected: &'static str,
        actual: String,
    },
}
