use std::time::Duration;

use actix_web::http::StatusCode;
use skin_analysis::{AnalysisError, UnusableReason};

use crate::error::ApiError;

const RETRY_DELAY: Duration = Duration::from_secs(5);

pub fn build_busy_error() -> ApiError {
    let message = "The analyzer is busy. Try again in a moment.";
    ApiError::new(StatusCode::SERVICE_UNAVAILABLE, "analyzer_busy", message)
        .with_retry_after(RETRY_DELAY)
}

impl From<AnalysisError> for ApiError {
    fn from(error: AnalysisError) -> Self {
        match error {
            AnalysisError::NoFace => Self::unprocessable("no_face", "No face found"),
            AnalysisError::MultipleFaces => {
                Self::unprocessable("multiple_faces", "Use a photo with one face.")
            }
            AnalysisError::UnusablePhoto(reason) => reason.into(),
            AnalysisError::Inference(cause) => cause.into(),
        }
    }
}

impl From<UnusableReason> for ApiError {
    fn from(reason: UnusableReason) -> Self {
        use UnusableReason::*;
        let message = match reason {
            UnsupportedFormat => "That file isn't a JPEG or PNG photo. Choose another.",
            CorruptFile => "That photo is damaged or incomplete. Choose another.",
            TooManyPixels => "That photo is too large to analyze. Use a smaller one.",
            FaceTooSmall => "The face is too small to measure. Move closer and try again.",
            FaceTurnedAway => "The face is turned too far. Look straight at the camera.",
            FaceOccluded => "Too little skin is in view. Show the whole face, with hair back.",
            TooDark => "The photo is too dark to measure. Face a window or turn on a light.",
            TooBright => "The photo is too bright to measure. Move out of direct sun or flash.",
            Monochrome => "A black-and-white photo can't show redness. Use a color photo.",
        };
        Self::unprocessable("unusable_photo", message)
    }
}
