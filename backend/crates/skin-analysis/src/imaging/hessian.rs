use super::geometry::Point;
use super::plane::Plane;

/// Fraction of the eigenvalue difference that is subtracted from a blob, to reject creases.
const ELONGATION_PENALTY: f32 = 0.3;
/// Fraction of the gradient that is subtracted from a ridge, to reject the edges of shadows.
const EDGE_PENALTY: f32 = 0.3;

/// The negated, scale-normalized Hessian at one pixel. Its eigenvalues are `mean ± deviation`,
/// and both are positive on a local maximum.
#[derive(Clone, Copy, Default)]
pub struct Curvature {
    pub mean: f32,
    deviation: f32,
    /// Has the length `deviation` and twice the angle of the first eigenvector.
    anisotropy: Point,
    gradient: f32,
}

impl Curvature {
    /// Positive on a round local maximum.
    pub fn blob_strength(self) -> f32 {
        self.mean - self.deviation - ELONGATION_PENALTY * 2.0 * self.deviation
    }

    /// Positive on a round local minimum, otherwise 0.
    pub fn minimum_strength(self) -> f32 {
        (-self.mean - self.deviation).max(0.0)
    }

    /// Positive on an elongated local maximum, otherwise 0.
    pub fn ridge_strength(self) -> f32 {
        (2.0 * self.mean.min(self.deviation) - EDGE_PENALTY * self.gradient).max(0.0)
    }

    /// The unit vector at twice the angle of the ridge normal. Doubling the angle makes opposite
    /// normals equal, so these vectors can be averaged.
    pub fn doubled_normal(self) -> Point {
        self.anisotropy * self.deviation.max(f32::EPSILON).recip()
    }
}

/// Returns the curvature of `plane` at the scale `sigma`; border pixels have none.
pub fn calculate_curvature(plane: &Plane, sigma: f32) -> Plane<Curvature> {
    let smooth = plane.blur(sigma);
    let (width, variance) = (plane.width(), sigma * sigma);
    let mut curvature = plane.map(|_| Curvature::default());
    for row in 1..plane.height() - 1 {
        for index in row * width + 1..(row + 1) * width - 1 {
            let (above, below) = (index - width, index + width);
            let xx = 2.0 * smooth[index] - smooth[index - 1] - smooth[index + 1];
            let yy = 2.0 * smooth[index] - smooth[above] - smooth[below];
            let xy = smooth[above + 1] + smooth[below - 1] - smooth[above - 1] - smooth[below + 1];
            let slope = Point::new(
                smooth[index + 1] - smooth[index - 1],
                smooth[below] - smooth[above],
            );
            let anisotropy = Point::new((xx - yy) / 2.0, xy / 4.0) * variance;
            curvature[index] = Curvature {
                mean: (xx + yy) / 2.0 * variance,
                deviation: anisotropy.length(),
                anisotropy,
                gradient: slope.length() / 2.0 * sigma,
            };
        }
    }
    curvature
}
