//! Describes a result in appearance words. A note never names a disease or a cause.

use super::SkinDetection;
use crate::skin::{DetectionKind, RegionName};

const MAX_COUNT_FOR_FEW: usize = 5;
const MAX_COUNT_FOR_SEVERAL: usize = 20;

/// Returns one note for each kind of detection, and one for any `hidden_regions`.
pub fn build_notes(detections: &[SkinDetection], hidden_regions: &[RegionName]) -> Vec<String> {
    let mut notes: Vec<String> = [
        (DetectionKind::RedMark, "small red mark"),
        (DetectionKind::Pore, "pore"),
        (DetectionKind::DarkSpot, "dark spot"),
        (DetectionKind::Line, "line"),
    ]
    .into_iter()
    .map(|(kind, noun)| {
        let locations: Vec<&str> = detections
            .iter()
            .filter(|detection| detection.kind == kind)
            .map(|detection| describe_location(detection.region))
            .collect();
        describe_detections(noun, &locations)
    })
    .collect();
    notes.extend(describe_hidden_regions(hidden_regions));
    notes
}

/// `locations` has one entry for each detection.
fn describe_detections(noun: &str, locations: &[&str]) -> String {
    let amount = match locations {
        [] => return format!("No {noun}s stand out."),
        [location] => return format!("One {noun} stands out {location}."),
        _ if locations.len() <= MAX_COUNT_FOR_FEW => "A few",
        _ if locations.len() <= MAX_COUNT_FOR_SEVERAL => "Several",
        _ => "Many",
    };
    let majority = locations.iter().find_map(|location| {
        let count = locations.iter().filter(|other| *other == location).count();
        (2 * count > locations.len()).then_some((location, count))
    });
    match majority {
        Some((location, count)) if count == locations.len() => {
            format!("{amount} {noun}s stand out {location}.")
        }
        Some((location, _)) => format!("{amount} {noun}s stand out, mostly {location}."),
        None => format!("{amount} {noun}s stand out across the face."),
    }
}

fn describe_hidden_regions(regions: &[RegionName]) -> Option<String> {
    let labels: Vec<&str> = regions.iter().copied().map(get_region_label).collect();
    let subject = match labels.split_last()? {
        (last, []) => format!("{last} was"),
        (last, others) => format!("{} and {last} were", others.join(", ")),
    };
    Some(format!(
        "The {subject} not measured, because too little bare skin is in view."
    ))
}

/// Omits the side, since a front camera may mirror the photo.
fn describe_location(region: RegionName) -> &'static str {
    match region {
        RegionName::Forehead => "on the forehead",
        RegionName::LeftCheek | RegionName::RightCheek => "on the cheeks",
        RegionName::Nose => "on the nose",
        RegionName::Chin => "on the chin",
        RegionName::LeftUnderEye | RegionName::RightUnderEye => "under the eyes",
    }
}

fn get_region_label(region: RegionName) -> &'static str {
    match region {
        RegionName::Forehead => "forehead",
        RegionName::LeftCheek => "left cheek",
        RegionName::RightCheek => "right cheek",
        RegionName::Nose => "nose",
        RegionName::Chin => "chin",
        RegionName::LeftUnderEye => "left under-eye area",
        RegionName::RightUnderEye => "right under-eye area",
    }
}
