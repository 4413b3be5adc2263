use actix_web::{post, web};
use skin_analysis::SkinAnalysis;

use super::AnalysisEngine;
use crate::entitlement::PremiumAccount;
use crate::error::{ApiError, ErrorBody};
use crate::photos::{PhotoForm, PhotoUpload};

/// Scores the skin of the one face in a photo. Neither the photo nor the result is stored.
#[utoipa::path(
    tag = "analysis",
    security(("session" = [])),
    request_body(content = PhotoForm, content_type = "multipart/form-data"),
    responses(
        (status = 200, description = "Scores from 0 to 100 and where they came from", body = SkinAnalysis),
        (status = 403, description = "`premium_required`", body = ErrorBody),
        (status = 413, description = "`photo_too_large`", body = ErrorBody),
        (status = 422, description = "`no_face`, `multiple_faces` or `unusable_photo`", body = ErrorBody),
        (status = 503, description = "`analyzer_busy`, with `Retry-After`", body = ErrorBody),
    ),
)]
#[post("/analysis")]
pub async fn analyze_skin(
    _account: PremiumAccount,
    engine: web::Data<AnalysisEngine>,
    upload: PhotoUpload,
) -> Result<web::Json<SkinAnalysis>, ApiError> {
    engine.analyze_upload(upload).await.map(web::Json)
}
