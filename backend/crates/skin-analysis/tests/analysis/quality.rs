use image::{DynamicImage, RgbImage, imageops};
use skin_analysis::{AnalysisError, QualityWarning, UnusableReason};

use crate::drawing::{FaceDrawing, HEIGHT, SKIN_TONES, WIDTH};
use crate::support::*;

fn get_warnings(image: &RgbImage) -> Vec<QualityWarning> {
    analyze_image(image).unwrap().quality_warnings
}

fn get_unusable_reason(image: &RgbImage) -> UnusableReason {
    match analyze_image(image) {
        Err(AnalysisError::UnusablePhoto(reason)) => reason,
        result => panic!("expected an unusable photo, received {result:?}"),
    }
}

fn draw_reduced_face(divisor: u32) -> RgbImage {
    imageops::thumbnail(&draw_marked_face(), WIDTH / divisor, HEIGHT / divisor)
}

fn draw_face_with_exposure(gain: f32) -> RgbImage {
    apply_gains(draw_marked_face(), [gain; 3])
}

#[test]
fn a_well_lit_face_has_no_warning_at_any_skin_tone() {
    for skin in SKIN_TONES {
        assert_eq!(
            get_warnings(&FaceDrawing::new(skin).into_image()),
            [],
            "skin={skin:?}"
        );
    }
}

#[test]
fn a_defocused_photo_is_blurry() {
    assert_eq!(
        get_warnings(&imageops::blur(&draw_marked_face(), 3.0)),
        [QualityWarning::Blurry]
    );
}

#[test]
fn a_dim_photo_is_underexposed() {
    assert_eq!(
        get_warnings(&draw_face_with_exposure(0.05)),
        [QualityWarning::Underexposed]
    );
}

#[test]
fn clipped_skin_is_overexposed() {
    assert_eq!(
        get_warnings(&draw_face_with_exposure(1.8)),
        [QualityWarning::Overexposed]
    );
}

#[test]
fn a_low_resolution_face_is_small() {
    assert_eq!(
        get_warnings(&draw_reduced_face(2)),
        [QualityWarning::SmallFace]
    );
}

#[test]
fn a_thumbnail_is_unusable() {
    assert_eq!(
        get_unusable_reason(&draw_reduced_face(8)),
        UnusableReason::FaceTooSmall
    );
}

#[test]
fn white_clipped_skin_is_unusable() {
    assert_eq!(
        get_unusable_reason(&draw_face_with_exposure(3.5)),
        UnusableReason::TooBright
    );
}

#[test]
fn a_grayscale_photo_is_unusable() {
    let image = DynamicImage::from(draw_marked_face())
        .grayscale()
        .into_rgb8();

    assert_eq!(get_unusable_reason(&image), UnusableReason::Monochrome);
}
