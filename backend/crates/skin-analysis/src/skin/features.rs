//! Computes the per-pixel strength of each skin feature.
//!
//! Surface reflection has about twice the relative contrast on dark skin as on light skin, and
//! the gaps between its highlights resemble marks. Pigment, redness and lines only darken skin,
//! so detail that is brighter than its surroundings measures reflection alone. Every threshold
//! is a multiple of that bright detail; skin tone is not an input.

use super::alignment::AlignedFace;
use super::mask::SkinMask;
use crate::imaging::geometry::Point;
use crate::imaging::hessian::{Curvature, calculate_curvature};
use crate::imaging::plane::Plane;
use crate::imaging::ramp::Ramp;

/// Filter scale of pores and lines.
const FINE_SIGMA: f32 = 1.27;
/// Filter scale of red marks and dark spots.
const MARK_SIGMA: f32 = 2.2;
/// Ratio of the responses at those two scales for a blob about 1.5 mm wide.
const PORE_RESPONSE_RATIO: f32 = 1.3;
const BACKGROUND_SIGMA: f32 = 6.0;
/// Distance over which a line must keep its direction.
const COHERENCE_SIGMA: f32 = 2.0;
const HIGHLIGHT_SIGMA: f32 = 1.0;
const HIGHLIGHT_QUANTILE: f32 = 0.95;
/// Keeps noise from being amplified in a photo with flat light.
const HIGHLIGHT_CONTRAST_FLOOR: f32 = 0.032;
const TYPICAL_HIGHLIGHT_CONTRAST: f32 = 0.085;
/// Ridge strength, in 8-bit levels, that banding in a dark and smooth area can reach.
const MAX_BANDING_STRENGTH: f32 = 0.5;

const MARK_THRESHOLD: Threshold = Threshold::new(0.013, 3.0);
const PORE_THRESHOLD: Threshold = Threshold::new(0.008, 2.0);
const PIGMENT_THRESHOLD: Threshold = Threshold::new(0.01, 8.0);
const LINE_THRESHOLD: Threshold = Threshold::new(0.003, 2.0);
/// Upper limits, so that one hair or shadow cannot outweigh a whole region.
const MAX_PORE_STRENGTH: f32 = 0.02;
const MAX_PIGMENT_STRENGTH: f32 = 0.04;
const MAX_LINE_STRENGTH: f32 = 0.025;
/// Fraction of a mark's green contrast that is absent from the red channel. Melanin absorbs
/// both channels, whereas hemoglobin absorbs little red.
const HEMOGLOBIN_FRACTION: Ramp = Ramp::new(0.12, 0.7);

/// Contrast above the threshold, multiplied by the skin mask.
pub struct FeatureMaps {
    pub red_marks: Plane,
    pub pores: Plane,
    pub dark_spots: Plane,
    pub uneven_pigment: Plane,
    pub lines: Plane,
    /// The local mean of [`Curvature::doubled_normal`], weighted by ridge strength.
    pub line_normals: Plane<Point>,
    /// Whether a blob here responds more at the scale of a pore than at the scale of a mark.
    pub is_pore_sized: Plane<bool>,
    /// Whether a ridge here is faint enough to be an artifact of 8-bit quantization.
    pub is_banding: Plane<bool>,
}

impl FeatureMaps {
    pub fn new(face: &AlignedFace, mask: &SkinMask) -> Self {
        let fine_curvature = calculate_curvature(&face.darkness, FINE_SIGMA);
        let reflection = Reflection::new(face, mask, &fine_curvature);
        let quantization_step = face.calculate_quantization_step();
        let normalize = |contrast: Plane, threshold: Threshold, limit: f32| {
            contrast.map_indices(|index| {
                let excess = contrast[index] - reflection.get_threshold(threshold, index);
                (excess / reflection.global_contrast).clamp(0.0, limit) * mask.weights[index]
            })
        };
        let green = face.density.map(|[_, green, _]| green);
        let mark_curvature = calculate_curvature(&green, MARK_SIGMA);
        let (red_marks, dark_spots) = measure_marks(face, mask, &mark_curvature, &reflection);
        let (ridges, line_normals) = measure_coherent_ridges(&fine_curvature);
        let small_blobs = fine_curvature.map(Curvature::blob_strength);
        let pigment = measure_pigment_variation(face);
        Self {
            red_marks,
            dark_spots,
            pores: normalize(small_blobs, PORE_THRESHOLD, MAX_PORE_STRENGTH),
            uneven_pigment: normalize(pigment, PIGMENT_THRESHOLD, MAX_PIGMENT_STRENGTH),
            is_banding: ridges.map_indices(|index| {
                ridges[index] < MAX_BANDING_STRENGTH * quantization_step[index]
            }),
            lines: normalize(ridges, LINE_THRESHOLD, MAX_LINE_STRENGTH),
            line_normals,
            is_pore_sized: green.map_indices(|index| {
                fine_curvature[index].mean > PORE_RESPONSE_RATIO * mark_curvature[index].mean
            }),
        }
    }
}

/// Factors of the two contrasts in [`Reflection`].
#[derive(Clone, Copy)]
struct Threshold {
    global_factor: f32,
    local_factor: f32,
}

impl Threshold {
    const fn new(global_factor: f32, local_factor: f32) -> Self {
        Self {
            global_factor,
            local_factor,
        }
    }
}

struct Reflection {
    /// Contrast of the face's highlights; 1 in a typical studio photo.
    global_contrast: f32,
    /// Mean strength of the small highlights around each pixel.
    local_contrast: Plane,
}

impl Reflection {
    fn new(face: &AlignedFace, mask: &SkinMask, fine_curvature: &Plane<Curvature>) -> Self {
        let brightness = &mask.blur_skin(&face.darkness, BACKGROUND_SIGMA)
            - &face.darkness.blur(HIGHLIGHT_SIGMA);
        let contrast = brightness.calculate_quantile(&mask.skin_indices, HIGHLIGHT_QUANTILE);
        Self {
            global_contrast: contrast.hypot(HIGHLIGHT_CONTRAST_FLOOR) / TYPICAL_HIGHLIGHT_CONTRAST,
            local_contrast: fine_curvature
                .map(Curvature::minimum_strength)
                .blur(BACKGROUND_SIGMA),
        }
    }

    fn get_threshold(&self, threshold: Threshold, index: usize) -> f32 {
        let global = threshold.global_factor * self.global_contrast;
        let local = threshold.local_factor * self.local_contrast[index];
        global + local
    }
}

/// Returns the red marks and the dark spots. The green channel gives a mark's strength, and color
/// only divides it between the two, because JPEG compression distorts the color of small marks.
fn measure_marks(
    face: &AlignedFace,
    mask: &SkinMask,
    green: &Plane<Curvature>,
    reflection: &Reflection,
) -> (Plane, Plane) {
    let redness = calculate_curvature(&face.redness, MARK_SIGMA);
    let marks = green.map_indices(|index| {
        let excess = green[index].blob_strength() - reflection.get_threshold(MARK_THRESHOLD, index);
        excess.max(0.0) * mask.weights[index]
    });
    let red_marks = marks.map_indices(|index| {
        let fraction = redness[index].mean / green[index].mean.max(f32::EPSILON);
        marks[index] * HEMOGLOBIN_FRACTION.apply(fraction)
    });
    let dark_spots = &marks - &red_marks;
    (red_marks, dark_spots)
}

/// Returns the band-passed blue minus red density, which melanin raises and shading does not.
fn measure_pigment_variation(face: &AlignedFace) -> Plane {
    let pigment = face.density.map(|[red, _, blue]| blue - red);
    (&pigment.blur(MARK_SIGMA) - &pigment.blur(BACKGROUND_SIGMA)).map(f32::abs)
}

/// Returns the ridge strength, reduced where neighboring ridges differ in direction, and the
/// mean doubled normal of those ridges.
fn measure_coherent_ridges(curvature: &Plane<Curvature>) -> (Plane, Plane<Point>) {
    let strength = curvature.map(Curvature::ridge_strength);
    let normals =
        curvature.map_indices(|index| curvature[index].doubled_normal() * strength[index]);
    let mean_x = normals.map(|normal| normal.x).blur(COHERENCE_SIGMA);
    let mean_y = normals.map(|normal| normal.y).blur(COHERENCE_SIGMA);
    let mean_normals = normals.map_indices(|index| Point::new(mean_x[index], mean_y[index]));
    let mean_strength = strength.blur(COHERENCE_SIGMA);
    let ridges = strength.map_indices(|index| {
        let coherence = mean_normals[index].length() / mean_strength[index].max(f32::EPSILON);
        strength[index] * coherence
    });
    (ridges, mean_normals)
}
