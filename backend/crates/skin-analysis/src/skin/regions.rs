use serde::Serialize;
use utoipa::ToSchema;

use crate::imaging::geometry::{Point, rasterize_polygon};

/// Left and right are the subject's own, in a photo that is not mirrored.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RegionName {
    Forehead,
    LeftCheek,
    RightCheek,
    Nose,
    Chin,
    LeftUnderEye,
    RightUnderEye,
}

/// Mesh indices of each outline. They keep clear of brows, lashes, nostrils and lips.
#[rustfmt::skip]
const OUTLINES: [(RegionName, &[usize]); 7] = [
    (RegionName::Forehead, &[67, 109, 10, 338, 297, 333, 334, 296, 336, 8, 107, 66, 105, 104]),
    (RegionName::LeftCheek, &[346, 347, 330, 329, 371, 266, 426, 436, 432, 434, 416, 376, 352]),
    (RegionName::RightCheek, &[117, 118, 101, 100, 142, 36, 206, 216, 212, 214, 192, 147, 123]),
    (RegionName::Nose, &[168, 351, 412, 437, 420, 363, 275, 4, 45, 134, 198, 217, 188, 122]),
    (RegionName::Chin, &[200, 421, 418, 424, 431, 262, 396, 175, 171, 32, 211, 204, 194, 201]),
    (RegionName::LeftUnderEye, &[265, 261, 448, 449, 450, 451, 350, 329, 330, 347, 346, 340]),
    (RegionName::RightUnderEye, &[35, 31, 228, 229, 230, 231, 121, 100, 101, 118, 117, 111]),
];

pub struct Region {
    pub name: RegionName,
    pub outline: Vec<Point>,
    pub pixel_indices: Vec<usize>,
}

/// Returns the regions of a `width` by `height` face with the aligned `landmarks`.
pub fn locate_regions(landmarks: &[Point], width: usize, height: usize) -> Vec<Region> {
    OUTLINES
        .into_iter()
        .map(|(name, indices)| {
            let outline: Vec<Point> = indices.iter().map(|&index| landmarks[index]).collect();
            Region {
                name,
                pixel_indices: rasterize_polygon(&outline, width, height),
                outline,
            }
        })
        .collect()
}
