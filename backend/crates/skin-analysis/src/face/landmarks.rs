use crate::imaging::geometry::Point;

/// Mesh indices. Left and right are the subject's own.
const RIGHT_EYE_CORNERS: [usize; 2] = [33, 133];
const LEFT_EYE_CORNERS: [usize; 2] = [263, 362];
const FACE_SIDES: [usize; 2] = [234, 454];
const FOREHEAD_AND_CHIN: [usize; 2] = [10, 152];

/// The 468 mesh points in the coordinates of the decoded photo.
pub struct FaceLandmarks {
    pub(crate) points: Vec<Point>,
    /// Distance behind the center of the head, in the unit of `points`.
    pub(super) depths: Vec<f32>,
}

impl FaceLandmarks {
    /// The vector from the center of the right eye to the center of the left eye.
    pub(crate) fn eye_axis(&self) -> Point {
        self.get_midpoint(LEFT_EYE_CORNERS) - self.get_midpoint(RIGHT_EYE_CORNERS)
    }

    pub(crate) fn eye_midpoint(&self) -> Point {
        self.get_midpoint(LEFT_EYE_CORNERS)
            .midpoint(self.get_midpoint(RIGHT_EYE_CORNERS))
    }

    /// The larger of the absolute yaw and the absolute pitch.
    pub(crate) fn head_angle_degrees(&self) -> f32 {
        let yaw = self.calculate_depth_angle(FACE_SIDES);
        let pitch = self.calculate_depth_angle(FOREHEAD_AND_CHIN);
        yaw.max(pitch).to_degrees()
    }

    fn get_midpoint(&self, [first, second]: [usize; 2]) -> Point {
        self.points[first].midpoint(self.points[second])
    }

    /// Returns the angle between the image plane and the line through two landmarks.
    fn calculate_depth_angle(&self, [first, second]: [usize; 2]) -> f32 {
        let depth = (self.depths[first] - self.depths[second]).abs();
        depth.atan2((self.points[first] - self.points[second]).length())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn head_angle_is_the_larger_of_yaw_and_pitch() {
        for (yaw, pitch) in [(30.0f32, 10.0f32), (-5.0, -30.0)] {
            let mut landmarks = FaceLandmarks {
                points: vec![Point::default(); 468],
                depths: vec![0.0; 468],
            };
            (
                landmarks.depths[FACE_SIDES[1]],
                landmarks.points[FACE_SIDES[1]].x,
            ) = yaw.to_radians().sin_cos();
            let chin = FOREHEAD_AND_CHIN[1];
            (landmarks.depths[chin], landmarks.points[chin].y) = pitch.to_radians().sin_cos();

            assert!((landmarks.head_angle_degrees() - 30.0).abs() < 0.01);
        }
    }
}
