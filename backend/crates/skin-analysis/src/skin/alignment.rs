use std::sync::LazyLock;

use super::regions::{Region, locate_regions};
use crate::face::FaceLandmarks;
use crate::imaging::decoding::Photo;
use crate::imaging::geometry::{Crop, Point, rasterize_polygon};
use crate::imaging::plane::Plane;
use crate::imaging::resampling::resample_crop;

const EYE_DISTANCE: f32 = 128.0;
const WIDTH: usize = 304;
const HEIGHT: usize = 400;
const EYE_ROW: f32 = 136.0;
/// The top edges of the mesh and of the brows. `FOREHEAD_OFFSET` moves them up, because the mesh
/// ends at mid-forehead and the forehead region must keep clear of the brows.
const FOREHEAD_EDGES: [usize; 11] = [67, 109, 10, 338, 297, 334, 296, 336, 107, 66, 105];
const FOREHEAD_OFFSET: Point = Point::new(0.0, -12.0);
const GAMMA: f32 = 2.2;
/// Linear light added before the logarithm, which would otherwise amplify noise near black.
const BLACK_OFFSET: f32 = 0.002;
const TABLE_ENTRIES_PER_LEVEL: f32 = 16.0;

static DENSITY_TABLE: LazyLock<Vec<f32>> = LazyLock::new(|| {
    let last_index = 255.0 * TABLE_ENTRIES_PER_LEVEL;
    (0..=last_index as u16)
        .map(|index| -((f32::from(index) / last_index).powf(GAMMA) + BLACK_OFFSET).ln())
        .collect()
});

/// A face with level eyes `EYE_DISTANCE` pixels apart.
pub struct AlignedFace {
    pub crop: Crop,
    pub regions: Vec<Region>,
    /// Gamma-encoded RGB in 0..=255.
    pub pixels: Plane<[f32; 3]>,
    /// Optical density of each channel. Exposure and white balance only add a constant to it.
    pub density: Plane<[f32; 3]>,
    /// Luma-weighted density.
    pub darkness: Plane,
    /// Green minus red density, which hemoglobin raises and shading does not.
    pub redness: Plane,
    landmarks: Vec<Point>,
}

impl AlignedFace {
    pub fn new(photo: &Photo, landmarks: &FaceLandmarks) -> Self {
        let mut crop = Crop {
            width: WIDTH,
            height: HEIGHT,
            center: landmarks.eye_midpoint(),
            x_axis: landmarks.eye_axis() * EYE_DISTANCE.recip(),
        };
        crop.center = crop.map_to_source(Point::new(WIDTH as f32 / 2.0, HEIGHT as f32 - EYE_ROW));
        let mut landmarks: Vec<Point> = landmarks
            .points
            .iter()
            .map(|&point| crop.map_from_source(point))
            .collect();
        for index in FOREHEAD_EDGES {
            landmarks[index] = landmarks[index] + FOREHEAD_OFFSET;
        }
        let pixels = Plane::new(WIDTH, resample_crop(&photo.pixels, &crop));
        let density = pixels.map(|pixel| pixel.map(convert_to_density));
        Self {
            crop,
            regions: locate_regions(&landmarks, WIDTH, HEIGHT),
            darkness: density.map(calculate_luma),
            redness: density.map(|[red, green, _]| green - red),
            pixels,
            density,
            landmarks,
        }
    }

    /// Returns the gamma-encoded luma in 0..=255.
    pub fn calculate_luma(&self) -> Plane {
        self.pixels.map(calculate_luma)
    }

    /// Returns the density difference between adjacent 8-bit levels.
    pub fn calculate_quantization_step(&self) -> Plane {
        self.pixels
            .map(|pixel| GAMMA / calculate_luma(pixel).max(1.0))
    }

    /// Returns the indices of the pixels inside the polygon through `landmark_indices`.
    pub fn rasterize_landmarks(&self, landmark_indices: &[usize]) -> Vec<usize> {
        let polygon: Vec<Point> = landmark_indices
            .iter()
            .map(|&index| self.landmarks[index])
            .collect();
        rasterize_polygon(&polygon, WIDTH, HEIGHT)
    }
}

fn convert_to_density(sample: f32) -> f32 {
    DENSITY_TABLE[usize::from((sample * TABLE_ENTRIES_PER_LEVEL + 0.5) as u16)]
}

/// Applies the ITU-R BT.601 weights, which select the channel that JPEG compresses least.
fn calculate_luma([red, green, blue]: [f32; 3]) -> f32 {
    0.299 * red + 0.587 * green + 0.114 * blue
}
