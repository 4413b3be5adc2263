//! Decodes untrusted JPEG and PNG files within known memory bounds.

use std::io::Cursor;

use image::codecs::png::PngDecoder;
use image::metadata::Orientation;
use image::{DynamicImage, ImageDecoder, ImageError, ImageFormat, Limits, RgbImage};
use zune_jpeg::errors::DecodeErrors;
use zune_jpeg::zune_core::bytestream::ZCursor;
use zune_jpeg::zune_core::options::DecoderOptions;
use zune_jpeg::{JpegDecoder, JpegScale};

use crate::error::UnusableReason;

/// Upper bound of [`EncodedPhoto::memory_bytes`].
pub const MAX_MEMORY_BYTES: u32 = 128 * 1024 * 1024;
const MAX_PIXEL_COUNT: u64 = 50_000_000;
/// Covers the reduced photo, the model activations and the feature maps.
const WORKING_MEMORY_BYTES: u64 = 32 * 1024 * 1024;
const MAX_PNG_METADATA_BYTES: u64 = 8 * 1024 * 1024;
/// Larger photos are reduced to this side length in pixels.
const MAX_SIDE: u32 = 2048;
const JPEG_END_MARKER: &[u8] = &[0xFF, 0xD9];
const PNG_END_MARKER: &[u8] = b"IEND";

/// A complete JPEG or PNG file whose header is within the limits.
pub struct EncodedPhoto {
    bytes: Vec<u8>,
    header: Header,
    memory_bytes: u32,
}

/// An upright, decoded photo.
pub struct Photo {
    /// At most `MAX_SIDE` pixels on each side.
    pub(crate) pixels: RgbImage,
    /// Upright dimensions before any reduction.
    pub(crate) width: u32,
    pub(crate) height: u32,
}

struct Header {
    format: ImageFormat,
    width: u32,
    height: u32,
    orientation: Orientation,
    decoder_memory_bytes: u64,
}

impl EncodedPhoto {
    /// Validates `bytes` without decoding any pixel.
    pub fn parse(bytes: Vec<u8>) -> Result<Self, UnusableReason> {
        let header = match image::guess_format(&bytes) {
            Ok(ImageFormat::Jpeg) => read_jpeg_header(&bytes)?,
            Ok(ImageFormat::Png) => read_png_header(&bytes)?,
            _ => return Err(UnusableReason::UnsupportedFormat),
        };
        let pixel_count = u64::from(header.width) * u64::from(header.height);
        let memory_bytes = header
            .decoder_memory_bytes
            .saturating_add(WORKING_MEMORY_BYTES);
        if pixel_count > MAX_PIXEL_COUNT || memory_bytes > u64::from(MAX_MEMORY_BYTES) {
            return Err(UnusableReason::TooManyPixels);
        }
        Ok(Self {
            bytes,
            header,
            memory_bytes: memory_bytes as u32,
        })
    }

    /// Estimated peak memory of decoding and analyzing this photo, excluding the file itself.
    pub fn memory_bytes(&self) -> u32 {
        self.memory_bytes
    }

    /// Decodes the pixels and applies the EXIF orientation.
    pub fn decode(&self) -> Result<Photo, UnusableReason> {
        let Header {
            format,
            width,
            height,
            orientation,
            ..
        } = self.header;
        let mut image = match format {
            ImageFormat::Jpeg => decode_jpeg(&self.bytes, width.max(height))?,
            _ => DynamicImage::from_decoder(create_png_decoder(&self.bytes)?)?,
        };
        if image.width().max(image.height()) > MAX_SIDE {
            image = image.thumbnail(MAX_SIDE, MAX_SIDE);
        }
        image.apply_orientation(orientation);
        let (width, height) = match orientation {
            Orientation::Rotate90
            | Orientation::Rotate270
            | Orientation::Rotate90FlipH
            | Orientation::Rotate270FlipH => (height, width),
            _ => (width, height),
        };
        Ok(Photo {
            pixels: image.into_rgb8(),
            width,
            height,
        })
    }
}

fn create_jpeg_decoder(bytes: &[u8], scale: Option<JpegScale>) -> JpegDecoder<ZCursor<&[u8]>> {
    // `EncodedPhoto::parse` limits the pixel count, so the decoder's side limits are lifted.
    let options = DecoderOptions::default()
        .set_max_width(usize::MAX)
        .set_max_height(usize::MAX)
        .jpeg_set_scale(scale);
    JpegDecoder::new_with_options(ZCursor::new(bytes), options)
}

fn read_jpeg_header(bytes: &[u8]) -> Result<Header, UnusableReason> {
    let mut decoder = create_jpeg_decoder(bytes, None);
    decoder.decode_headers()?;
    let info = decoder.info().ok_or(UnusableReason::CorruptFile)?;
    // The search starts after the headers because an EXIF thumbnail has its own end marker.
    let scan_offset = decoder
        .inner_reader()
        .position()
        .map_err(DecodeErrors::from)?;
    require_end_marker(
        bytes.get(scan_offset as usize..).unwrap_or_default(),
        JPEG_END_MARKER,
    )?;

    // A progressive file keeps a 16-bit coefficient for each sample of each component.
    let pixel_count = u64::from(info.width) * u64::from(info.height);
    let coefficient_count = match (decoder.buffers_all_coefficients(), info.components) {
        (Some(false), _) => 0,
        (_, 3) => pixel_count + 2 * pixel_count / info.sample_ratio.sample() as u64,
        (_, component_count) => pixel_count * u64::from(component_count),
    };
    Ok(Header {
        format: ImageFormat::Jpeg,
        width: info.width.into(),
        height: info.height.into(),
        orientation: decoder
            .exif()
            .and_then(|exif| Orientation::from_exif_chunk(exif))
            .unwrap_or(Orientation::NoTransforms),
        decoder_memory_bytes: 2 * coefficient_count,
    })
}

/// Reduces a large photo in the inverse DCT, so its full-size pixels never exist in memory.
fn decode_jpeg(bytes: &[u8], long_side: u32) -> Result<DynamicImage, UnusableReason> {
    let scale = match long_side.div_ceil(MAX_SIDE) {
        0..=1 => None,
        2 => Some(JpegScale::Half),
        3..=4 => Some(JpegScale::Quarter),
        _ => Some(JpegScale::Eighth),
    };
    let mut decoder = create_jpeg_decoder(bytes, scale);
    let samples = decoder.decode()?;
    decoder
        .output_dimensions()
        .and_then(|(width, height)| RgbImage::from_raw(width as u32, height as u32, samples))
        .map(DynamicImage::ImageRgb8)
        .ok_or(UnusableReason::CorruptFile)
}

fn create_png_decoder(bytes: &[u8]) -> Result<PngDecoder<Cursor<&[u8]>>, ImageError> {
    // This limit applies to the decoder's own buffers, such as a compressed color profile.
    let mut limits = Limits::default();
    limits.max_alloc = Some(MAX_PNG_METADATA_BYTES);
    PngDecoder::with_limits(Cursor::new(bytes), limits)
}

fn read_png_header(bytes: &[u8]) -> Result<Header, UnusableReason> {
    let mut decoder = create_png_decoder(bytes)?;
    require_end_marker(bytes, PNG_END_MARKER)?;
    let (width, height) = decoder.dimensions();
    Ok(Header {
        format: ImageFormat::Png,
        width,
        height,
        orientation: decoder.orientation()?,
        decoder_memory_bytes: decoder.total_bytes(),
    })
}

/// Accepts data after `marker`, where phones append motion clips and depth maps.
fn require_end_marker(bytes: &[u8], marker: &[u8]) -> Result<(), UnusableReason> {
    let has_marker = bytes
        .windows(marker.len())
        .rev()
        .any(|window| window == marker);
    has_marker.then_some(()).ok_or(UnusableReason::CorruptFile)
}

impl From<DecodeErrors> for UnusableReason {
    fn from(_: DecodeErrors) -> Self {
        Self::CorruptFile
    }
}

impl From<ImageError> for UnusableReason {
    fn from(error: ImageError) -> Self {
        match error {
            ImageError::Limits(_) => Self::TooManyPixels,
            _ => Self::CorruptFile,
        }
    }
}
