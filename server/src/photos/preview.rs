//! The free preview of a photo page, and the options that it shares with the page.

use axum::Json;
use axum::extract::{Path, State};
use base64::prelude::{BASE64_STANDARD, Engine};
use crayonberry_types::{DetailLevel, PhotoBackground, PhotoOptions, PhotoSubject, PhotoWarning};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::load_photo;
use crate::auth::Session;
use crate::generator::PhotoPageInput;
use crate::ledger::{CreditKind, load_ledger};
use crate::{ApiError, ApiResult, AppState};

pub fn validate_photo_options(state: &AppState, options: &PhotoOptions) -> ApiResult<()> {
    if let PhotoBackground::Drawn { id } = &options.background
        && !state.generator.has_background(id)
    {
        return Err(ApiError::invalid_field(
            "options",
            "background.id is not a known background.",
        ));
    }
    let are_points_inside = options
        .pet_face
        .iter()
        .flat_map(|face| [face.first_eye, face.second_eye, face.nose])
        .all(|point| (0.0..=1.0).contains(&point.x) && (0.0..=1.0).contains(&point.y));
    if !are_points_inside {
        return Err(ApiError::invalid_field(
            "options",
            "petFace coordinates must be between 0 and 1.",
        ));
    }
    Ok(())
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PreviewInput {
    detail_level: DetailLevel,
    options: Option<PhotoOptions>,
    /// An unsigned 32-bit integer. Random when absent.
    seed: Option<u32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PhotoPreview {
    /// A watermarked PNG, as a data URI.
    image_uri: String,
    width: u32,
    height: u32,
    /// Creating a page with this seed and the same level and options delivers the previewed page.
    seed: u32,
    detected_subject: PhotoSubject,
    warnings: Vec<PhotoWarning>,
}

/// Draws a free preview. It is rate-limited, and needs a page credit in the balance.
#[utoipa::path(post, path = "/photos/{id}/preview", responses((status = OK, body = PhotoPreview)))]
pub async fn preview_photo(
    State(state): State<AppState>,
    Session { account_id }: Session,
    Path(id): Path<Uuid>,
    Json(input): Json<PreviewInput>,
) -> ApiResult<Json<PhotoPreview>> {
    let options = input.options.unwrap_or_default();
    validate_photo_options(&state, &options)?;
    let photo = load_photo(&state, account_id, id).await?;
    let ledger = load_ledger(&mut *state.pool.acquire().await?, account_id, state.now()).await?;
    ledger.select_balance(CreditKind::Page)?;
    state
        .settings
        .rate_limits
        .previews_per_account
        .count_request(&state, account_id)
        .await?;

    let seed = input.seed.unwrap_or_else(rand::random);
    let input = PhotoPageInput {
        photo,
        level: input.detail_level,
        options,
        seed: seed.into(),
    };
    let preview = state.generator.preview_photo(input).await?;
    Ok(Json(PhotoPreview {
        image_uri: format!(
            "data:image/png;base64,{}",
            BASE64_STANDARD.encode(preview.png)
        ),
        width: preview.width,
        height: preview.height,
        seed,
        detected_subject: preview.subject,
        warnings: preview.warnings,
    }))
}
