//! Locates the strongest individual features in the maps that the scores are computed from.

use serde::Serialize;
use utoipa::ToSchema;

use super::features::FeatureMaps;
use super::regions::{Region, RegionName};
use crate::imaging::geometry::Point;
use crate::imaging::plane::Plane;

const MAX_DETECTIONS_PER_KIND: usize = 48;
/// Weaker peaks add to a score but are too faint to point out in the photo.
const MIN_MARK_STRENGTH: f32 = 0.01;
const MIN_PORE_STRENGTH: f32 = 0.01;
const MIN_LINE_STRENGTH: f32 = 0.012;
/// Peaks of one map within this distance belong to one feature.
const MIN_SEPARATION: f32 = 4.0;
const MAX_RADIUS: usize = 10;
const LINE_RADIUS: f32 = 1.0;
/// A traced line ends where its strength falls below this value.
const LINE_END_STRENGTH: f32 = 0.001;
const LINE_STEP: f32 = 2.0;
const MIN_LINE_POINT_COUNT: usize = 7;
const MAX_LINE_STEP_COUNT: usize = 100;
/// Cosine of the sharpest turn between two steps of a line.
const MIN_TURN_COSINE: f32 = 0.85;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DetectionKind {
    RedMark,
    Pore,
    DarkSpot,
    Line,
}

/// One feature in aligned coordinates.
pub struct Detection {
    pub kind: DetectionKind,
    pub region: RegionName,
    pub center: Point,
    pub radius: f32,
    pub path: Vec<Point>,
}

impl Detection {
    fn is_near(&self, point: Point) -> bool {
        let distance = self.radius.max(MIN_SEPARATION);
        self.path
            .iter()
            .chain([&self.center])
            .any(|&own| (own - point).length() <= distance)
    }
}

/// Returns the detections, with those of each kind in order of decreasing strength.
pub fn find_detections(regions: &[&Region], features: &FeatureMaps) -> Vec<Detection> {
    let mut detections = find_blobs(regions, features);
    detections.extend(find_lines(regions, features, &detections));
    detections
}

fn find_blobs(regions: &[&Region], features: &FeatureMaps) -> Vec<Detection> {
    let FeatureMaps {
        red_marks,
        dark_spots,
        pores,
        is_pore_sized,
        ..
    } = features;
    let marks = red_marks.map_indices(|index| red_marks[index] + dark_spots[index]);
    let mut blobs: Vec<Detection> = Vec::new();
    let mut add_blob = |kind: DetectionKind, region: RegionName, map: &Plane, index: usize| {
        let center = map.get_position(index);
        let kind_count = blobs.iter().filter(|blob| blob.kind == kind).count();
        if kind_count < MAX_DETECTIONS_PER_KIND && !blobs.iter().any(|blob| blob.is_near(center)) {
            let radius = measure_radius(map, center);
            blobs.push(Detection {
                kind,
                region,
                center,
                radius,
                path: Vec::new(),
            });
        }
    };
    for (region, index) in find_peaks(regions, &marks, MIN_MARK_STRENGTH) {
        let kind = if red_marks[index] > dark_spots[index] {
            DetectionKind::RedMark
        } else {
            DetectionKind::DarkSpot
        };
        if !is_pore_sized[index] {
            add_blob(kind, region, &marks, index);
        }
    }
    for (region, index) in find_peaks(regions, pores, MIN_PORE_STRENGTH) {
        if is_pore_sized[index] {
            add_blob(DetectionKind::Pore, region, pores, index);
        }
    }
    blobs
}

/// A line ends at any mark in `blobs`, because a row of marks also forms a ridge.
fn find_lines(regions: &[&Region], features: &FeatureMaps, blobs: &[Detection]) -> Vec<Detection> {
    let marks = blobs.iter().filter(|blob| blob.kind != DetectionKind::Pore);
    let mut lines: Vec<Detection> = Vec::new();
    for (region, index) in find_peaks(regions, &features.lines, MIN_LINE_STRENGTH) {
        let center = features.lines.get_position(index);
        let is_untraced = |point: &Point| {
            let is_near = |detection: &Detection| detection.is_near(*point);
            !lines.iter().any(is_near) && !marks.clone().any(is_near)
        };
        let tangent = get_tangent(features, index);
        // A vertical ridge on the nose is the shadow beside its bridge.
        let is_shadow = region == RegionName::Nose && tangent.y.abs() > tangent.x.abs();
        if is_shadow || features.is_banding[index] || !is_untraced(&center) {
            continue;
        }
        let mut path: Vec<Point> = trace_line(features, center, tangent * -1.0)
            .take_while(is_untraced)
            .collect();
        path.reverse();
        path.push(center);
        path.extend(trace_line(features, center, tangent).take_while(is_untraced));
        if path.len() >= MIN_LINE_POINT_COUNT {
            lines.push(Detection {
                kind: DetectionKind::Line,
                region,
                center,
                radius: LINE_RADIUS,
                path,
            });
        }
        if lines.len() == MAX_DETECTIONS_PER_KIND {
            break;
        }
    }
    lines
}

/// Returns the region and pixel index of each local maximum of `map`, strongest first.
fn find_peaks(regions: &[&Region], map: &Plane, min_strength: f32) -> Vec<(RegionName, usize)> {
    let local_maximum = map.dilate(1);
    let mut peaks: Vec<(RegionName, usize)> = regions
        .iter()
        .flat_map(|region| {
            region
                .pixel_indices
                .iter()
                .map(|&index| (region.name, index))
        })
        .filter(|&(_, index)| map[index] >= min_strength.max(local_maximum[index]))
        .collect();
    peaks.sort_by(|&(_, first), &(_, second)| map[second].total_cmp(&map[first]));
    peaks
}

/// Returns the mean distance along the four axis directions at which `map` falls to 0.
fn measure_radius(map: &Plane, center: Point) -> f32 {
    let distances = [(1.0, 0.0), (-1.0, 0.0), (0.0, 1.0), (0.0, -1.0)].map(|(x, y)| {
        (1..MAX_RADIUS)
            .find(|&distance| {
                let point = center + Point::new(x, y) * distance as f32;
                map.get_index(point).is_none_or(|index| map[index] <= 0.0)
            })
            .unwrap_or(MAX_RADIUS)
    });
    distances.iter().sum::<usize>() as f32 / distances.len() as f32
}

/// Yields the points of the ridge that continues from `position` along `direction`.
fn trace_line(
    features: &FeatureMaps,
    mut position: Point,
    mut direction: Point,
) -> impl Iterator<Item = Point> {
    let lines = &features.lines;
    std::iter::from_fn(move || {
        let normal = Point::new(-direction.y, direction.x);
        let index = [-1.0, 1.0, 0.0]
            .into_iter()
            .filter_map(|offset| {
                lines.get_index(position + direction * LINE_STEP + normal * offset)
            })
            .max_by(|&first, &second| lines[first].total_cmp(&lines[second]))?;
        let tangent = get_tangent(features, index);
        let turn_cosine = tangent.dot(direction);
        position = lines.get_position(index);
        direction = tangent * turn_cosine.signum();
        (lines[index] >= LINE_END_STRENGTH && turn_cosine.abs() >= MIN_TURN_COSINE)
            .then_some(position)
    })
    .take(MAX_LINE_STEP_COUNT)
}

fn get_tangent(features: &FeatureMaps, index: usize) -> Point {
    Point::from_angle(features.line_normals[index].angle() / 2.0 + std::f32::consts::FRAC_PI_2)
}
