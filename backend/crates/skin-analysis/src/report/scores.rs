//! Converts feature maps to scores. The weights and scales are empirical: they were chosen on the
//! photos that `docs/skin-analysis.md` lists.

use serde::Serialize;
use utoipa::ToSchema;

use crate::imaging::plane::Plane;
use crate::skin::{FeatureMaps, Region, RegionName, SkinMask};

/// Identifies the method. Change it, and measure `RETEST_VARIATION` again, with any change that
/// moves scores: the app compares only results of one version.
pub const MODEL_VERSION: &str = "lamella-skin-1";
/// The 95% repeatability limit between two photos of one person (`docs/skin-analysis.md`).
pub const RETEST_VARIATION: SkinScores = SkinScores {
    congestion: 9,
    photodamage: 8,
    aging: 9,
};

const MAX_SCORE: f32 = 100.0;
/// Relative to red marks.
const PORE_WEIGHT: f32 = 0.25;
/// Relative to dark spots.
const UNEVEN_PIGMENT_WEIGHT: f32 = 0.006;
const CONGESTION_SCALE: Scale = Scale {
    knee: 1.7e-5,
    points_per_doubling: 16.5,
};
const PHOTODAMAGE_SCALE: Scale = Scale {
    knee: 2.3e-5,
    points_per_doubling: 15.0,
};
const AGING_SCALE: Scale = Scale {
    knee: 4.6e-4,
    points_per_doubling: 34.0,
};

/// Higher scores mean more visible features.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
pub struct SkinScores {
    /// Small red marks and visible pores.
    #[schema(maximum = 100)]
    pub congestion: u8,
    /// Dark spots and uneven pigment.
    #[schema(maximum = 100)]
    pub photodamage: u8,
    /// Lines.
    #[schema(maximum = 100)]
    pub aging: u8,
}

/// Logarithmic above `knee`, so it separates clear faces and still has range for heavily marked
/// ones. It approaches 0 and `MAX_SCORE` smoothly, without clipping.
struct Scale {
    knee: f32,
    points_per_doubling: f32,
}

impl Scale {
    fn convert_to_score(&self, strength: f32) -> u8 {
        let doubling_count = (strength / self.knee).hypot(1.0).log2();
        (MAX_SCORE * (self.points_per_doubling * doubling_count / MAX_SCORE).tanh()).round() as u8
    }
}

/// Scores the mean feature strength over the bare skin of `regions`.
pub fn calculate_scores(
    regions: &[&Region],
    mask: &SkinMask,
    features: &FeatureMaps,
) -> SkinScores {
    let calculate_weighted_mean = |map: &Plane, get_weight: fn(RegionName) -> f32| {
        let [strength, area] = [map, &mask.weights].map(|plane| {
            regions
                .iter()
                .map(|region| get_weight(region.name) * plane.calculate_sum(&region.pixel_indices))
                .sum::<f32>()
        });
        strength / area.max(f32::EPSILON)
    };
    let calculate_mean = |map: &Plane| calculate_weighted_mean(map, |_| 1.0);
    let congestion =
        calculate_mean(&features.red_marks) + PORE_WEIGHT * calculate_mean(&features.pores);
    let photodamage = calculate_mean(&features.dark_spots)
        + UNEVEN_PIGMENT_WEIGHT * calculate_mean(&features.uneven_pigment);
    let aging = calculate_weighted_mean(&features.lines, get_line_weight);
    SkinScores {
        congestion: CONGESTION_SCALE.convert_to_score(congestion),
        photodamage: PHOTODAMAGE_SCALE.convert_to_score(photodamage),
        aging: AGING_SCALE.convert_to_score(aging),
    }
}

/// Lines appear first around the eyes. Ridges on the nose and chin are partly shape and stubble.
fn get_line_weight(region: RegionName) -> f32 {
    match region {
        RegionName::LeftUnderEye | RegionName::RightUnderEye => 2.0,
        RegionName::Forehead | RegionName::LeftCheek | RegionName::RightCheek => 1.0,
        RegionName::Nose | RegionName::Chin => 0.5,
    }
}
