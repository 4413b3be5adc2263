use actix_web::{post, web};

use super::RoutineEngine;
use super::models::{GenerateRoutineRequest, MAX_SCORE, RoutineDraft};
use crate::entitlement::PremiumAccount;
use crate::error::{ApiError, ErrorBody};
use crate::json::DeferredJson;

const MAX_SENSITIVITY_COUNT: usize = 100;
const MAX_SENSITIVITY_LENGTH: usize = 300;

/// Drafts a morning and evening routine for a skin profile. Nothing is stored.
#[utoipa::path(
    tag = "routines",
    security(("session" = [])),
    request_body = GenerateRoutineRequest,
    responses(
        (status = 200, description = "The draft", body = RoutineDraft),
        (status = 403, description = "`premium_required`", body = ErrorBody),
        (status = 422, description = "`too_many_sensitivities`, `sensitivity_too_long`, `invalid_score`", body = ErrorBody),
    )
)]
#[post("/routines/generate")]
pub async fn generate_routine(
    _account: PremiumAccount,
    engine: web::Data<RoutineEngine>,
    body: DeferredJson<GenerateRoutineRequest>,
) -> Result<web::Json<RoutineDraft>, ApiError> {
    let request = body.read_value().await?;
    validate_request(&request)?;
    Ok(web::Json(engine.generate_draft(&request)))
}

fn validate_request(request: &GenerateRoutineRequest) -> Result<(), ApiError> {
    if request.sensitivities.len() > MAX_SENSITIVITY_COUNT {
        let message = format!("Keep the list to {MAX_SENSITIVITY_COUNT} sensitivities or fewer.");
        return Err(ApiError::unprocessable("too_many_sensitivities", message));
    }
    let is_too_long = |text: &String| text.chars().count() > MAX_SENSITIVITY_LENGTH;
    if request.sensitivities.iter().any(is_too_long) {
        let message =
            format!("Keep each sensitivity to {MAX_SENSITIVITY_LENGTH} characters or fewer.");
        return Err(ApiError::unprocessable("sensitivity_too_long", message));
    }
    if let Some(scores) = request.analysis
        && scores.congestion.max(scores.photodamage).max(scores.aging) > MAX_SCORE
    {
        let message = format!("Analysis scores run from 0 to {MAX_SCORE}.");
        return Err(ApiError::unprocessable("invalid_score", message));
    }
    Ok(())
}
