use std::ops::Range;
use std::sync::OnceLock;

use image::RgbImage;
use tract_core::internal::format_err;
use tract_core::prelude::*;

use super::tflite::translate_model;
use crate::imaging::geometry::Crop;
use crate::imaging::resampling::resample_crop;

/// A TFLite model that maps an RGB crop to coordinates and their confidence logits.
pub struct Network {
    flatbuffer: Vec<u8>,
    /// Input values for black and for white.
    input_range: Range<f32>,
    /// Compiled on first use: compiling takes seconds in a debug build and would delay startup.
    plan: OnceLock<TractResult<Arc<TypedRunnableModel>>>,
}

pub struct Prediction {
    pub coordinates: Vec<f32>,
    pub logits: Vec<f32>,
}

impl Network {
    pub fn new(flatbuffer: &[u8], input_range: Range<f32>) -> Self {
        Self {
            flatbuffer: flatbuffer.to_vec(),
            input_range,
            plan: OnceLock::new(),
        }
    }

    pub fn run_inference(&self, image: &RgbImage, crop: &Crop) -> TractResult<Prediction> {
        let plan = self
            .plan
            .get_or_init(|| {
                translate_model(&self.flatbuffer)?
                    .into_optimized()?
                    .into_runnable()
            })
            .as_ref()
            .map_err(|error| format_err!("model compilation failed: {error:#}"))?;

        let Range { start, end } = self.input_range;
        let mut samples = resample_crop(image, crop).into_flattened();
        for sample in &mut samples {
            *sample = start + *sample / 255.0 * (end - start);
        }
        let input = Tensor::from_shape(&[1, crop.height, crop.width, 3], &samples)?;
        let outputs = plan.run(tvec![input.into_tvalue()])?;
        let read_output = |index: usize| -> TractResult<Vec<f32>> {
            Ok(outputs[index].try_as_plain_ram()?.as_slice()?.to_vec())
        };
        Ok(Prediction {
            coordinates: read_output(0)?,
            logits: read_output(1)?,
        })
    }
}
