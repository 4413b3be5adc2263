//! Measures skin on a face that is aligned to a fixed size. Lengths are in aligned pixels (about
//! 0.5 mm), and contrasts are in optical density, the negative natural logarithm of linear light.

mod alignment;
mod detections;
mod features;
mod mask;
mod regions;

pub use alignment::AlignedFace;
pub use detections::{Detection, DetectionKind, find_detections};
pub use features::FeatureMaps;
pub use mask::SkinMask;
pub use regions::{Region, RegionName};
