use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageEncoder, Rgb, RgbImage, imageops};
use proptest::prelude::*;
use proptest::sample::Index;
use proptest::test_runner::RngSeed;
use skin_analysis::DetectionKind::RedMark;
use skin_analysis::{EncodedPhoto, MAX_MEMORY_BYTES, UnusableReason};

use crate::drawing::{CHEEK_POSITIONS, HEIGHT, WIDTH, encode_jpeg};
use crate::support::*;

/// A big-endian TIFF header with one entry: orientation 6, "rotate 90 degrees clockwise".
const ROTATE_90_EXIF: &[u8] = b"MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";
const JPEG_FRAME_MARKER: [u8; 2] = [0xFF, 0xC0];

fn draw_pattern() -> RgbImage {
    RgbImage::from_fn(48, 48, |x, y| {
        Rgb([(x * y) as u8, (x * 5) as u8, (y * 5) as u8])
    })
}

fn generate_file() -> impl Strategy<Value = Vec<u8>> {
    prop_oneof![
        Just(encode_jpeg(&draw_pattern(), JPEG_QUALITY)),
        Just(encode_png(draw_pattern()))
    ]
}

#[test]
fn coordinates_follow_the_exif_orientation() {
    let mut bytes = Vec::new();
    let mut encoder = JpegEncoder::new_with_quality(&mut bytes, JPEG_QUALITY);
    encoder.set_exif_metadata(ROTATE_90_EXIF.to_vec()).unwrap();
    encoder
        .encode_image(&imageops::rotate270(&draw_marked_face()))
        .unwrap();

    let analysis = analyze_bytes(bytes).unwrap();

    assert_eq!(
        (analysis.image_width, analysis.image_height),
        (WIDTH, HEIGHT)
    );
    assert_detections(&analysis, RedMark, &CHEEK_POSITIONS);
}

#[test]
fn coordinates_of_a_reduced_photo_refer_to_its_original_size() {
    let image = imageops::resize(
        &draw_marked_face(),
        3 * WIDTH,
        3 * HEIGHT,
        imageops::Nearest,
    );

    let analysis = analyze_image(&image).unwrap();

    assert_eq!(
        (analysis.image_width, analysis.image_height),
        image.dimensions()
    );
    assert_detections(
        &analysis,
        RedMark,
        &CHEEK_POSITIONS.map(|(x, y)| (3.0 * x, 3.0 * y)),
    );
}

#[test]
fn a_16_bit_png_with_alpha_is_analyzed() {
    let bytes = encode_png(DynamicImage::from(draw_marked_face()).into_rgba16());

    assert_detections(&analyze_bytes(bytes).unwrap(), RedMark, &CHEEK_POSITIONS);
}

#[test]
fn data_after_the_end_of_a_jpeg_is_ignored() {
    let bytes = [
        encode_jpeg(&draw_pattern(), JPEG_QUALITY),
        b"motion clip".to_vec(),
    ]
    .concat();

    assert!(EncodedPhoto::parse(bytes).unwrap().decode().is_ok());
}

#[test]
fn huge_dimensions_are_refused_from_the_header() {
    let mut bytes = encode_jpeg(&draw_pattern(), JPEG_QUALITY);
    let frame_offset = bytes
        .windows(2)
        .position(|pair| pair == JPEG_FRAME_MARKER)
        .unwrap();
    let dimensions = [8000u16.to_be_bytes(); 2].concat();
    bytes[frame_offset + 5..][..4].copy_from_slice(&dimensions);

    assert_eq!(
        EncodedPhoto::parse(bytes).err(),
        Some(UnusableReason::TooManyPixels)
    );
}

#[test]
fn other_formats_are_refused() {
    for bytes in ["", "GIF89a", "<svg/>"] {
        assert_eq!(
            EncodedPhoto::parse(bytes.into()).err(),
            Some(UnusableReason::UnsupportedFormat)
        );
    }
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn a_truncated_file_is_refused_before_decoding(mut bytes in generate_file(), length: Index) {
        // The last 4 bytes of a PNG are only the checksum of its end marker.
        bytes.truncate(length.index(bytes.len() - 4));

        prop_assert!(EncodedPhoto::parse(bytes).is_err());
    }

    #[test]
    fn a_corrupted_file_decodes_or_is_refused(mut bytes in generate_file(), offset: Index, value: u8) {
        *offset.get_mut(&mut bytes) = value;

        if let Ok(photo) = EncodedPhoto::parse(bytes) {
            prop_assert!(photo.memory_bytes() <= MAX_MEMORY_BYTES);
            prop_assert!(matches!(photo.decode(), Ok(_) | Err(UnusableReason::CorruptFile)));
        }
    }
}
