//! Translates the ten TFLite operators that the two face models use into a tract graph.
//! `tract_tflite`'s own loader lacks `DEQUANTIZE` and `PRELU`.

use tract_core::internal::*;
use tract_core::ops::array::{Pad, PadMode, TypedConcat};
use tract_core::ops::binary::TypedBinOp;
use tract_core::ops::cnn::{Conv, KernelFormat, MaxPool, PaddingSpec, PoolSpec};
use tract_core::ops::nn::DataFormat;
use tract_core::ops::{cast, math};
use tract_tflite::tflite::{self, BuiltinOperator, Operator, Padding, SubGraph, TensorType};

const CHANNEL_AXIS: usize = 3;

pub fn translate_model(flatbuffer: &[u8]) -> TractResult<TypedModel> {
    let source = tflite::root_as_model(flatbuffer)?;
    let graph = source.subgraphs().context("model has no subgraphs")?.get(0);
    let mut translator = Translator {
        source,
        graph,
        target: TypedModel::default(),
        outlets: HashMap::new(),
    };

    let input_index = graph.inputs().context("graph has no inputs")?.get(0);
    let input_fact = f32::fact(translator.get_shape(input_index)?);
    let input = translator.target.add_source("input", input_fact)?;
    translator.outlets.insert(input_index, input);
    for operator in graph.operators().context("graph has no operators")? {
        translator.translate_operator(operator)?;
    }
    let outputs = translator.get_outlets(graph.outputs().context("graph has no outputs")?)?;
    translator.target.select_output_outlets(&outputs)?;
    Ok(translator.target)
}

struct Translator<'a> {
    source: tflite::Model<'a>,
    graph: SubGraph<'a>,
    target: TypedModel,
    /// The outlet of each computed tensor, by TFLite tensor index.
    outlets: HashMap<i32, OutletId>,
}

impl<'a> Translator<'a> {
    fn translate_operator(&mut self, operator: Operator) -> TractResult<()> {
        let inputs = self.get_outlets(operator.inputs().context("operator has no inputs")?)?;
        let output_index = operator
            .outputs()
            .context("operator has no outputs")?
            .get(0);
        let output_shape = self.get_shape(output_index)?;
        let input_shape = self.target.outlet_fact(inputs[0])?.shape.to_tvec();
        let build_pool_spec = |kernel_side: usize, stride: i32, padding: Padding| {
            TractResult::Ok(PoolSpec {
                data_format: DataFormat::NHWC,
                kernel_shape: tvec![kernel_side; 2],
                padding: match padding {
                    Padding::SAME => PaddingSpec::SameUpper,
                    _ => PaddingSpec::Valid,
                },
                strides: Some(tvec![stride as usize; 2]),
                dilations: None,
                input_channels: input_shape[CHANNEL_AXIS].to_usize()?,
                output_channels: output_shape[CHANNEL_AXIS],
            })
        };

        let codes = self
            .source
            .operator_codes()
            .context("model has no operator codes")?;
        let code = codes
            .get(operator.opcode_index() as usize)
            .deprecated_builtin_code();
        let output = match BuiltinOperator(code.into()) {
            BuiltinOperator::CONV_2D | BuiltinOperator::DEPTHWISE_CONV_2D => {
                let (stride, padding, group) = match operator.builtin_options_as_conv_2_doptions() {
                    Some(options) => (options.stride_h(), options.padding(), 1),
                    None => {
                        let options = operator
                            .builtin_options_as_depthwise_conv_2_doptions()
                            .context("convolution has no options")?;
                        (
                            options.stride_h(),
                            options.padding(),
                            output_shape[CHANNEL_AXIS],
                        )
                    }
                };
                let kernel_side = self.target.outlet_fact(inputs[1])?.shape[1].to_usize()?;
                let pool_spec = build_pool_spec(kernel_side, stride, padding)?;
                self.add_node(
                    Conv::new(pool_spec, KernelFormat::OHWI, group, None),
                    &inputs,
                )?
            }
            BuiltinOperator::MAX_POOL_2D => {
                let options = operator
                    .builtin_options_as_pool_2_doptions()
                    .context("MAX_POOL_2D has no options")?;
                let kernel_side = options.filter_height() as usize;
                let pool_spec =
                    build_pool_spec(kernel_side, options.stride_h(), options.padding())?;
                self.add_node(MaxPool::new(pool_spec, None), &inputs)?
            }
            BuiltinOperator::CONCATENATION => {
                let options = operator
                    .builtin_options_as_concatenation_options()
                    .context("CONCATENATION has no options")?;
                self.add_node(TypedConcat::new(options.axis().try_into()?), &inputs)?
            }
            BuiltinOperator::RESHAPE => {
                let new_shape = output_shape.iter().map(TDim::from).collect();
                self.add_node(AxisOp::Reshape(0, input_shape, new_shape), &inputs[..1])?
            }
            BuiltinOperator::PAD => self.add_padding(inputs[0], inputs[1])?,
            BuiltinOperator::ADD => self.add_node(math::add(), &inputs)?,
            BuiltinOperator::RELU => self.add_zero_bound(math::max(), inputs[0])?,
            BuiltinOperator::PRELU => self.add_prelu(inputs[0], inputs[1])?,
            BuiltinOperator::DEQUANTIZE => self.add_node(cast::cast(DatumType::F32), &inputs)?,
            unsupported => bail!("unsupported TFLite operator: {unsupported:?}"),
        };
        self.outlets.insert(output_index, output);
        Ok(())
    }

    fn add_padding(&mut self, input: OutletId, amounts: OutletId) -> TractResult<OutletId> {
        let amounts = self
            .target
            .outlet_fact(amounts)?
            .konst
            .clone()
            .context("PAD amounts are not constant")?;
        let pads = amounts
            .try_as_plain_ram()?
            .as_slice::<i32>()?
            .chunks_exact(2)
            .map(|pair| (pair[0] as usize, pair[1] as usize))
            .collect();
        self.add_node(Pad::new(pads, PadMode::Constant(rctensor0(0f32))), &[input])
    }

    /// Adds `max(input, 0) + slopes * min(input, 0)`.
    fn add_prelu(&mut self, input: OutletId, slopes: OutletId) -> TractResult<OutletId> {
        let positive = self.add_zero_bound(math::max(), input)?;
        let negative = self.add_zero_bound(math::min(), input)?;
        let slopes = self.add_node(AxisOp::Add(0), &[slopes])?;
        let scaled = self.add_node(math::mul(), &[negative, slopes])?;
        self.add_node(math::add(), &[positive, scaled])
    }

    fn add_zero_bound(&mut self, bound: TypedBinOp, input: OutletId) -> TractResult<OutletId> {
        let zero = self.add_constant(Tensor::zero::<f32>(&[1; 4])?)?;
        self.add_node(bound, &[input, zero])
    }

    fn add_node(&mut self, operation: impl TypedOp, inputs: &[OutletId]) -> TractResult<OutletId> {
        Ok(self
            .target
            .wire_node(self.create_node_name(), operation, inputs)?[0])
    }

    fn add_constant(&mut self, tensor: Tensor) -> TractResult<OutletId> {
        self.target.add_const(self.create_node_name(), tensor)
    }

    fn create_node_name(&self) -> String {
        format!("node_{}", self.target.nodes().len())
    }

    fn get_outlets(
        &mut self,
        tensor_indices: impl IntoIterator<Item = i32>,
    ) -> TractResult<Vec<OutletId>> {
        tensor_indices
            .into_iter()
            .map(|index| match self.outlets.get(&index) {
                Some(&outlet) => Ok(outlet),
                None => self.add_constant(self.read_constant(index)?),
            })
            .collect()
    }

    fn read_constant(&self, tensor_index: i32) -> TractResult<Tensor> {
        let (tensor, shape) = (
            self.get_tensor(tensor_index)?,
            self.get_shape(tensor_index)?,
        );
        let buffers = self.source.buffers().context("model has no buffers")?;
        let bytes = buffers
            .get(tensor.buffer() as usize)
            .data()
            .context("constant has no data")?
            .bytes();
        match tensor.type_() {
            TensorType::FLOAT16 => parse_tensor(&shape, bytes, f16::from_le_bytes),
            TensorType::INT32 => parse_tensor(&shape, bytes, i32::from_le_bytes),
            unsupported => bail!("unsupported TFLite constant type: {unsupported:?}"),
        }
    }

    fn get_shape(&self, tensor_index: i32) -> TractResult<Vec<usize>> {
        let shape = self
            .get_tensor(tensor_index)?
            .shape()
            .context("tensor has no shape")?;
        Ok(shape.iter().map(|length| length as usize).collect())
    }

    fn get_tensor(&self, tensor_index: i32) -> TractResult<tflite::Tensor<'a>> {
        let tensors = self.graph.tensors().context("graph has no tensors")?;
        Ok(tensors.get(tensor_index as usize))
    }
}

fn parse_tensor<T: Datum + Copy, const SIZE: usize>(
    shape: &[usize],
    bytes: &[u8],
    parse_value: fn([u8; SIZE]) -> T,
) -> TractResult<Tensor> {
    let values: Vec<T> = bytes
        .as_chunks()
        .0
        .iter()
        .copied()
        .map(parse_value)
        .collect();
    Tensor::from_shape(shape, &values)
}
