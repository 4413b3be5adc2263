//! Decodes the output of the BlazeFace short-range detector.

use std::f32::consts::{FRAC_PI_2, PI};

use image::RgbImage;
use tract_core::prelude::TractResult;

use super::network::Network;
use crate::imaging::geometry::{Crop, Point};

const INPUT_SIZE: usize = 128;
/// Cells per side and anchors per cell of each output grid.
const ANCHOR_GRIDS: [(usize, usize); 2] = [(16, 2), (8, 6)];
/// A box center, a box size and six keypoints, of which the first two are the eyes.
const VALUES_PER_ANCHOR: usize = 16;
const CENTER_OFFSET: usize = 0;
const SIZE_OFFSET: usize = 2;
const RIGHT_EYE_OFFSET: usize = 4;
const LEFT_EYE_OFFSET: usize = 6;
/// Boxes that overlap by more than this intersection over union show the same face.
const MERGE_IOU: f32 = 0.3;
/// Rotations in radians. The detector misplaces the eyes of a face that is not roughly upright,
/// such as that of a client on a treatment bed.
const SEARCH_ANGLES: [f32; 3] = [FRAC_PI_2, -FRAC_PI_2, PI];
/// Upright faces usually exceed this probability; sideways and inverted faces stay below it.
const UPRIGHT_PROBABILITY: f32 = 0.88;

/// A square around a face.
#[derive(Clone, Copy, Default)]
pub struct FaceBox {
    pub center: Point,
    pub side: f32,
    /// Points from the subject's right eye to the left eye.
    pub eye_axis: Point,
}

struct Candidate {
    face: FaceBox,
    probability: f32,
}

/// Returns the faces in `image`, or in a rotation of it when only that shows an upright face.
pub fn detect_faces(network: &Network, image: &RgbImage) -> TractResult<Vec<FaceBox>> {
    let is_upright = |candidate: &Candidate| candidate.probability > UPRIGHT_PROBABILITY;
    let candidates = find_candidates(network, image, 0.0)?;
    if !candidates.iter().any(is_upright) {
        for angle in SEARCH_ANGLES {
            let rotated_candidates = find_candidates(network, image, angle)?;
            if rotated_candidates.iter().any(is_upright) {
                return Ok(merge_candidates(rotated_candidates));
            }
        }
    }
    Ok(merge_candidates(candidates))
}

fn find_candidates(network: &Network, image: &RgbImage, angle: f32) -> TractResult<Vec<Candidate>> {
    let size = Point::new(image.width() as f32, image.height() as f32);
    let crop = Crop::square(INPUT_SIZE, size * 0.5, size.x.max(size.y), angle);
    let prediction = network.run_inference(image, &crop)?;
    let candidates = generate_anchors()
        .zip(prediction.coordinates.chunks_exact(VALUES_PER_ANCHOR))
        .zip(prediction.logits)
        .filter(|(_, logit)| *logit > 0.0)
        .map(|((anchor, values), logit)| {
            let read_point = |offset: usize| {
                crop.map_to_source(anchor + Point::new(values[offset], values[offset + 1]))
            };
            Candidate {
                face: FaceBox {
                    center: read_point(CENTER_OFFSET),
                    side: values[SIZE_OFFSET] * crop.scale(),
                    eye_axis: read_point(LEFT_EYE_OFFSET) - read_point(RIGHT_EYE_OFFSET),
                },
                probability: 1.0 / (1.0 + (-logit).exp()),
            }
        });
    Ok(candidates.collect())
}

fn generate_anchors() -> impl Iterator<Item = Point> {
    ANCHOR_GRIDS.into_iter().flat_map(|(side, anchor_count)| {
        (0..side * side).flat_map(move |cell| {
            let center = Point::from_pixel(cell % side, cell / side) * (INPUT_SIZE / side) as f32;
            std::iter::repeat_n(center, anchor_count)
        })
    })
}

/// Weighted non-maximum suppression.
fn merge_candidates(mut candidates: Vec<Candidate>) -> Vec<FaceBox> {
    candidates.sort_by(|first, second| first.probability.total_cmp(&second.probability));
    let mut faces = Vec::new();
    while let Some(best) = candidates.pop() {
        let mut cluster: Vec<Candidate> = candidates
            .extract_if(.., |other| calculate_iou(best.face, other.face) > MERGE_IOU)
            .collect();
        cluster.push(best);
        let total: f32 = cluster.iter().map(|candidate| candidate.probability).sum();
        faces.push(cluster.iter().fold(FaceBox::default(), |mean, candidate| {
            let weight = candidate.probability / total;
            FaceBox {
                center: mean.center + candidate.face.center * weight,
                side: mean.side + candidate.face.side * weight,
                eye_axis: mean.eye_axis + candidate.face.eye_axis * weight,
            }
        }));
    }
    faces
}

fn calculate_iou(first: FaceBox, second: FaceBox) -> f32 {
    let offset = first.center - second.center;
    let calculate_overlap = |distance: f32| {
        let overlap = (first.side + second.side) / 2.0 - distance.abs();
        overlap.min(first.side).min(second.side).max(0.0)
    };
    let intersection = calculate_overlap(offset.x) * calculate_overlap(offset.y);
    intersection / (first.side.powi(2) + second.side.powi(2) - intersection)
}
