//! Separates skin from hair, stubble, glasses and background. Every test compares a pixel with
//! the subject's own cheeks, so none depends on skin tone.

use super::alignment::AlignedFace;
use super::regions::{Region, RegionName};
use crate::imaging::hessian::calculate_curvature;
use crate::imaging::plane::Plane;
use crate::imaging::ramp::Ramp;

const FACE_OUTLINE: [usize; 36] = [
    10, 338, 297, 332, 284, 251, 389, 356, 454, 323, 361, 288, 397, 365, 379, 378, 400, 377, 152,
    148, 176, 149, 150, 136, 172, 58, 132, 93, 234, 127, 162, 21, 54, 103, 67, 109,
];
const RIDGE_SIGMA: f32 = 2.0;
const AREA_SIGMA: f32 = 3.0;
const TEXTURE_SIGMA: f32 = 6.0;
const BACKGROUND_SIGMA: f32 = 6.0;
/// Density above the cheeks: dark hair and deep shadow.
const DARK_AREA: Ramp = Ramp::new(1.0, 1.4);
/// Ridge strength beyond that of a deep line: frames of glasses and strands of hair.
const DARK_RIDGE: Ramp = Ramp::new(0.18, 0.26);
/// Texture as a multiple of the cheeks': stubble and light hair, unless the area is a highlight.
const COARSE_TEXTURE: Ramp = Ramp::new(1.9, 2.5);
const OUTSIDE_HIGHLIGHT: Ramp = Ramp::new(-0.25, 0.0);
/// Redness below the cheeks: gray or blond hair, if the area is also darker than the cheeks.
const LOW_REDNESS: Ramp = Ramp::new(0.08, 0.16);
const DARKER_THAN_CHEEKS: Ramp = Ramp::new(0.0, 0.25);
/// Texture of 8-bit quantization, which bounds the ratio on smoothed photos.
const TEXTURE_FLOOR: f32 = 0.003;
/// Limits one pixel's texture ratio, so that a single strong mark does not count as hair.
const MAX_TEXTURE_RATIO: f32 = 4.0;
/// Distance from an occlusion within which it disturbs the feature filters.
const MARGIN: usize = 4;
const MARGIN_SIGMA: f32 = 2.0;
const MIN_VISIBLE_REGION_FRACTION: f32 = 0.15;

pub struct SkinMask {
    /// From 1 on the bare skin of a visible region to 0 elsewhere.
    pub weights: Plane,
    /// Indices of the pixels with a weight above 0.5.
    pub skin_indices: Vec<usize>,
    /// Like `weights`, but over the whole face.
    visibility: Plane,
}

impl SkinMask {
    pub fn new(face: &AlignedFace) -> Self {
        let visibility = detect_occlusion(face)
            .dilate(MARGIN)
            .blur(MARGIN_SIGMA)
            .map(|occlusion| (1.0 - occlusion).max(0.0));
        let mut weights = visibility.map(|_| 0.0);
        for region in &face.regions {
            if visibility.calculate_mean(&region.pixel_indices) >= MIN_VISIBLE_REGION_FRACTION {
                for &index in &region.pixel_indices {
                    weights[index] = visibility[index];
                }
            }
        }
        let skin_indices = (0..weights.values().len())
            .filter(|&index| weights[index] > 0.5)
            .collect();
        Self {
            weights,
            skin_indices,
            visibility,
        }
    }

    /// Blurs `plane` without mixing hair or background into the skin beside them.
    pub fn blur_skin(&self, plane: &Plane, sigma: f32) -> Plane {
        let sum = plane
            .map_indices(|index| plane[index] * self.visibility[index])
            .blur(sigma);
        let weight = self.visibility.blur(sigma);
        sum.map_indices(|index| sum[index] / weight[index].max(f32::EPSILON))
    }

    /// Whether `region` shows enough bare skin to be measured.
    pub fn is_visible(&self, region: &Region) -> bool {
        self.weights.calculate_mean(&region.pixel_indices) >= MIN_VISIBLE_REGION_FRACTION
    }
}

/// Returns 0 on skin and 1 on anything else.
fn detect_occlusion(face: &AlignedFace) -> Plane {
    let cheek_indices: Vec<usize> = face
        .regions
        .iter()
        .filter(|region| matches!(region.name, RegionName::LeftCheek | RegionName::RightCheek))
        .flat_map(|region| region.pixel_indices.iter().copied())
        .collect();

    let background = face.darkness.blur(BACKGROUND_SIGMA);
    let redness = face.redness.blur(AREA_SIGMA);
    let darkness = face.darkness.blur(AREA_SIGMA);
    let curvature = calculate_curvature(&face.darkness, RIDGE_SIGMA);
    let texture = measure_texture(&face.darkness);

    let cheek_darkness = darkness.calculate_median(&cheek_indices);
    let cheek_redness = redness.calculate_median(&cheek_indices);
    let cheek_texture = texture.calculate_median(&cheek_indices) + TEXTURE_FLOOR;
    let texture_ratio = texture
        .map(|value| (value / cheek_texture).min(MAX_TEXTURE_RATIO))
        .blur(TEXTURE_SIGMA);

    let mut occlusion = darkness.map(|_| 1.0);
    for index in face.rasterize_landmarks(&FACE_OUTLINE) {
        let shade = background[index] - cheek_darkness;
        occlusion[index] = DARK_AREA
            .apply(darkness[index] - cheek_darkness)
            .max(DARK_RIDGE.apply(curvature[index].ridge_strength()))
            .max(COARSE_TEXTURE.apply(texture_ratio[index]) * OUTSIDE_HIGHLIGHT.apply(shade))
            .max(
                LOW_REDNESS.apply(cheek_redness - redness[index]) * DARKER_THAN_CHEEKS.apply(shade),
            );
    }
    occlusion
}

/// Returns the high-pass magnitude along rows. Stubble and a fringe raise it; the lines of the
/// forehead and under the eyes run along rows, so they stay in the mask.
fn measure_texture(darkness: &Plane) -> Plane {
    let mut texture = darkness.map(|_| 0.0);
    for (index, [left, center, right]) in (1..).zip(darkness.values().array_windows()) {
        texture[index] = (2.0 * center - left - right).abs() / 2.0;
    }
    texture
}
