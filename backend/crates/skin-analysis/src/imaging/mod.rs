//! Image primitives that know nothing about faces.

pub mod decoding;
pub mod geometry;
pub mod hessian;
pub mod plane;
pub mod ramp;
pub mod resampling;
