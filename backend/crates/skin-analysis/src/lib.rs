//! Measures the appearance of facial skin in a photo. `docs/skin-analysis.md` describes the method.

mod error;
mod face;
mod imaging;
mod quality;
mod report;
mod skin;

pub use error::{AnalysisError, ModelFileError, UnusableReason};
pub use face::{FaceLandmarks, FaceModels};
pub use imaging::decoding::{EncodedPhoto, MAX_MEMORY_BYTES, Photo};
pub use quality::QualityWarning;
pub use report::{PhotoPoint, SkinAnalysis, SkinDetection, SkinRegion, SkinScores};
pub use skin::{DetectionKind, RegionName};

use skin::{AlignedFace, FeatureMaps, SkinMask};

/// Analyzes the only face in `encoded_photo`. CPU-bound: call it outside an async executor.
pub fn analyze_photo(
    models: &FaceModels,
    encoded_photo: &EncodedPhoto,
) -> Result<SkinAnalysis, AnalysisError> {
    let photo = encoded_photo.decode()?;
    let landmarks = models.locate_face(&photo)?;
    let face = AlignedFace::new(&photo, &landmarks);
    let mask = SkinMask::new(&face);
    let quality_warnings = quality::check_quality(&landmarks, &face, &mask)?;
    let features = FeatureMaps::new(&face, &mask);
    Ok(report::build_report(
        &photo,
        &face,
        &mask,
        &features,
        quality_warnings,
    ))
}
