//! The result of an analysis, in the coordinates of the upright photo.

mod notes;
mod scores;

use serde::Serialize;
use utoipa::ToSchema;

use crate::imaging::decoding::Photo;
use crate::imaging::geometry::{Crop, Point};
use crate::quality::QualityWarning;
use crate::skin::{
    AlignedFace, Detection, DetectionKind, FeatureMaps, Region, RegionName, SkinMask,
    find_detections,
};
pub use scores::SkinScores;
use scores::{MODEL_VERSION, RETEST_VARIATION, calculate_scores};

#[derive(Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SkinAnalysis {
    #[serde(flatten)]
    pub scores: SkinScores,
    pub notes: Vec<String>,
    /// Version of the method. Scores of different versions are not comparable.
    pub model: &'static str,
    pub quality_warnings: Vec<QualityWarning>,
    pub image_width: u32,
    pub image_height: u32,
    /// The measured regions. A region that is covered or outside the photo is omitted.
    pub regions: Vec<SkinRegion>,
    /// The strongest features of each kind.
    pub detections: Vec<SkinDetection>,
    /// Photo-to-photo variation in score points. Only a larger change counts as real.
    pub retest_variation: SkinScores,
}

#[derive(Debug, PartialEq, Serialize, ToSchema)]
pub struct SkinRegion {
    pub name: RegionName,
    pub outline: Vec<PhotoPoint>,
    #[serde(flatten)]
    pub scores: SkinScores,
}

#[derive(Debug, PartialEq, Serialize, ToSchema)]
pub struct SkinDetection {
    pub kind: DetectionKind,
    pub region: RegionName,
    #[serde(flatten)]
    pub center: PhotoPoint,
    /// In pixels; half the width of a line.
    pub radius: u32,
    /// The points of a line; empty for other kinds.
    pub path: Vec<PhotoPoint>,
}

/// A pixel of the upright photo, counted from its top left corner.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
pub struct PhotoPoint {
    pub x: u32,
    pub y: u32,
}

pub fn build_report(
    photo: &Photo,
    face: &AlignedFace,
    mask: &SkinMask,
    features: &FeatureMaps,
    quality_warnings: Vec<QualityWarning>,
) -> SkinAnalysis {
    let projection = Projection {
        photo,
        crop: face.crop,
    };
    let (visible_regions, hidden_regions): (Vec<&Region>, Vec<&Region>) = face
        .regions
        .iter()
        .partition(|region| mask.is_visible(region));
    let hidden_names: Vec<RegionName> = hidden_regions.iter().map(|region| region.name).collect();
    let detections: Vec<SkinDetection> = find_detections(&visible_regions, features)
        .iter()
        .map(|detection| projection.project_detection(detection))
        .collect();
    SkinAnalysis {
        scores: calculate_scores(&visible_regions, mask, features),
        notes: notes::build_notes(&detections, &hidden_names),
        model: MODEL_VERSION,
        quality_warnings,
        image_width: photo.width,
        image_height: photo.height,
        regions: visible_regions
            .iter()
            .map(|region| SkinRegion {
                name: region.name,
                outline: projection.project_path(&region.outline),
                scores: calculate_scores(&[region], mask, features),
            })
            .collect(),
        detections,
        retest_variation: RETEST_VARIATION,
    }
}

/// Maps aligned coordinates to the upright photo at its original size.
struct Projection<'a> {
    photo: &'a Photo,
    crop: Crop,
}

impl Projection<'_> {
    fn project_detection(&self, detection: &Detection) -> SkinDetection {
        let radius = detection.radius * self.crop.scale() * self.reduction_factor();
        SkinDetection {
            kind: detection.kind,
            region: detection.region,
            center: self.project_point(detection.center),
            radius: (radius.round() as u32).max(1),
            path: self.project_path(&detection.path),
        }
    }

    fn project_path(&self, path: &[Point]) -> Vec<PhotoPoint> {
        path.iter()
            .map(|&point| self.project_point(point))
            .collect()
    }

    /// Clamps the result to the photo; the casts saturate at 0.
    fn project_point(&self, point: Point) -> PhotoPoint {
        let Point { x, y } = self.crop.map_to_source(point) * self.reduction_factor();
        PhotoPoint {
            x: (x as u32).min(self.photo.width - 1),
            y: (y as u32).min(self.photo.height - 1),
        }
    }

    fn reduction_factor(&self) -> f32 {
        self.photo.width as f32 / self.photo.pixels.width() as f32
    }
}
