//! Decides whether a photo can be measured, and what makes its scores less reliable.

use serde::Serialize;
use utoipa::ToSchema;

use crate::error::UnusableReason;
use crate::face::FaceLandmarks;
use crate::skin::{AlignedFace, SkinMask};

/// Mesh indices around both eyes and brows, which have sharp edges on every face.
const EYE_AREA: [usize; 8] = [70, 105, 334, 300, 261, 450, 230, 31];
const EYE_OPENINGS: [[usize; 8]; 2] = [
    [33, 160, 159, 158, 133, 153, 145, 144],
    [263, 387, 386, 385, 362, 380, 374, 373],
];
const CLIPPED_LEVEL: f32 = 250.0;
const HIGHLIGHT_QUANTILE: f32 = 0.9;
/// Bounds of the two frequency bands that `Measurements::sharpness` compares.
const SHARPNESS_SIGMAS: [f32; 3] = [0.7, 1.4, 2.8];

// Limits of a usable photo, in the units of `Measurements`.
const MIN_EYE_DISTANCE: f32 = 40.0;
const MAX_HEAD_ANGLE_DEGREES: f32 = 50.0;
const MIN_HIGHLIGHT_LEVEL: f32 = 25.0;
const MAX_WHITE_FRACTION: f32 = 0.6;
const MIN_VISIBLE_FRACTION: f32 = 0.15;
const MIN_CHROMA: f32 = 2.0;

// Thresholds of the warnings, in the same units.
const BLURRY_SHARPNESS: f32 = 0.5;
const UNDEREXPOSED_HIGHLIGHT_LEVEL: f32 = 75.0;
const OVEREXPOSED_CLIPPED_FRACTION: f32 = 0.4;
const SMALL_FACE_EYE_DISTANCE: f32 = 100.0;
const NON_FRONTAL_HEAD_ANGLE_DEGREES: f32 = 20.0;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum QualityWarning {
    Blurry,
    Underexposed,
    Overexposed,
    SmallFace,
    NonFrontalPose,
}

#[derive(Debug)]
struct Measurements {
    /// In pixels of the decoded photo.
    eye_distance: f32,
    head_angle_degrees: f32,
    /// Amplitude of fine detail relative to coarser detail around the eyes.
    sharpness: f32,
    /// Luma of the whites of the eyes or of the brightest skin, whichever is higher. The eyes
    /// keep well-lit dark skin from counting as underexposed.
    highlight_level: f32,
    /// Fraction of the skin that is clipped in the red channel, which clips first.
    clipped_fraction: f32,
    /// Fraction of the skin that is clipped in the green channel as well.
    white_fraction: f32,
    /// Mean difference between the highest and the lowest channel of the skin.
    chroma: f32,
    /// Fraction of the regions' area that is bare skin.
    visible_fraction: f32,
}

pub fn check_quality(
    landmarks: &FaceLandmarks,
    face: &AlignedFace,
    mask: &SkinMask,
) -> Result<Vec<QualityWarning>, UnusableReason> {
    let measurements = Measurements::new(landmarks, face, mask);
    match measurements.find_unusable_reason() {
        Some(reason) => Err(reason),
        None => Ok(measurements.list_warnings()),
    }
}

impl Measurements {
    fn new(landmarks: &FaceLandmarks, face: &AlignedFace, mask: &SkinMask) -> Self {
        let luma = face.calculate_luma();
        let region_indices: Vec<usize> = face
            .regions
            .iter()
            .flat_map(|region| region.pixel_indices.iter().copied())
            .collect();
        let eye_indices = EYE_OPENINGS
            .map(|outline| face.rasterize_landmarks(&outline))
            .concat();
        let eye_area_indices = face.rasterize_landmarks(&EYE_AREA);
        let [fine, medium, coarse] = SHARPNESS_SIGMAS.map(|sigma| luma.blur(sigma));
        let [fine_energy, coarse_energy] = [&fine - &medium, &medium - &coarse].map(|band| {
            band.map(|value| value * value)
                .calculate_mean(&eye_area_indices)
        });
        let average_pixels = |get_value: fn([f32; 3]) -> f32| {
            face.pixels.map(get_value).calculate_mean(&region_indices)
        };
        Self {
            eye_distance: landmarks.eye_axis().length(),
            head_angle_degrees: landmarks.head_angle_degrees(),
            sharpness: (fine_energy / coarse_energy.max(f32::EPSILON)).sqrt(),
            highlight_level: f32::max(
                luma.calculate_quantile(&eye_indices, HIGHLIGHT_QUANTILE),
                luma.calculate_quantile(&region_indices, HIGHLIGHT_QUANTILE),
            ),
            clipped_fraction: average_pixels(|[red, _, _]| f32::from(red > CLIPPED_LEVEL)),
            white_fraction: average_pixels(|[_, green, _]| f32::from(green > CLIPPED_LEVEL)),
            chroma: average_pixels(|[red, green, blue]| {
                red.max(green).max(blue) - red.min(green).min(blue)
            }),
            visible_fraction: mask.weights.calculate_mean(&region_indices),
        }
    }

    fn find_unusable_reason(&self) -> Option<UnusableReason> {
        if self.eye_distance < MIN_EYE_DISTANCE {
            Some(UnusableReason::FaceTooSmall)
        } else if self.head_angle_degrees > MAX_HEAD_ANGLE_DEGREES {
            Some(UnusableReason::FaceTurnedAway)
        } else if self.highlight_level < MIN_HIGHLIGHT_LEVEL {
            Some(UnusableReason::TooDark)
        } else if self.white_fraction > MAX_WHITE_FRACTION {
            Some(UnusableReason::TooBright)
        } else if self.chroma < MIN_CHROMA {
            Some(UnusableReason::Monochrome)
        } else if self.visible_fraction < MIN_VISIBLE_FRACTION {
            Some(UnusableReason::FaceOccluded)
        } else {
            None
        }
    }

    fn list_warnings(&self) -> Vec<QualityWarning> {
        use QualityWarning::*;
        [
            (self.sharpness < BLURRY_SHARPNESS).then_some(Blurry),
            (self.highlight_level < UNDEREXPOSED_HIGHLIGHT_LEVEL).then_some(Underexposed),
            (self.clipped_fraction > OVEREXPOSED_CLIPPED_FRACTION).then_some(Overexposed),
            (self.eye_distance < SMALL_FACE_EYE_DISTANCE).then_some(SmallFace),
            (self.head_angle_degrees > NON_FRONTAL_HEAD_ANGLE_DEGREES).then_some(NonFrontalPose),
        ]
        .into_iter()
        .flatten()
        .collect()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const GOOD_PHOTO: Measurements = Measurements {
        eye_distance: 150.0,
        head_angle_degrees: 4.0,
        sharpness: 0.7,
        highlight_level: 170.0,
        clipped_fraction: 0.0,
        white_fraction: 0.0,
        chroma: 45.0,
        visible_fraction: 0.9,
    };

    #[test]
    fn a_turned_head_is_measured_with_a_warning() {
        let photo = Measurements {
            head_angle_degrees: 30.0,
            ..GOOD_PHOTO
        };

        assert_eq!(photo.find_unusable_reason(), None);
        assert_eq!(photo.list_warnings(), [QualityWarning::NonFrontalPose]);
    }

    #[test]
    fn a_profile_is_unusable() {
        let photo = Measurements {
            head_angle_degrees: 70.0,
            ..GOOD_PHOTO
        };

        assert_eq!(
            photo.find_unusable_reason(),
            Some(UnusableReason::FaceTurnedAway)
        );
    }

    #[test]
    fn a_nearly_black_photo_is_too_dark_rather_than_monochrome() {
        let photo = Measurements {
            highlight_level: 8.0,
            chroma: 1.0,
            ..GOOD_PHOTO
        };

        assert_eq!(photo.find_unusable_reason(), Some(UnusableReason::TooDark));
    }
}
