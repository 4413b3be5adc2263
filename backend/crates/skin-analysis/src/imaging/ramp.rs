/// A soft threshold: 0 up to `start`, 1 from `end`, and linear between them. Unlike a hard
/// threshold, it keeps a small change in the photo from causing a jump in a score.
#[derive(Clone, Copy)]
pub struct Ramp {
    pub start: f32,
    pub end: f32,
}

impl Ramp {
    pub const fn new(start: f32, end: f32) -> Self {
        Self { start, end }
    }

    pub fn apply(self, value: f32) -> f32 {
        ((value - self.start) / (self.end - self.start)).clamp(0.0, 1.0)
    }
}
