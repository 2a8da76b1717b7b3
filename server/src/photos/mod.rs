//! Uploaded photos and their free previews.

mod preview;

use axum::Json;
use axum::body::Bytes;
use axum::extract::multipart::MultipartError;
use axum::extract::{DefaultBodyLimit, Multipart, Path, State};
use axum::http::StatusCode;
use axum::response::Response;
use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use self::preview::validate_photo_options;
use crate::accounts::lock_account;
use crate::auth::Session;
use crate::consent::require_consent;
use crate::generator::SourcePhoto;
use crate::http::responses::BinaryFile;
use crate::media::get_photo_path;
use crate::{ApiError, ApiResult, AppState, ErrorCode};

const MAX_PHOTO_BYTES: usize = 20 * 1024 * 1024;
const MULTIPART_OVERHEAD_BYTES: usize = 4096;
const UNUSED_PHOTO_LIFETIME: TimeDelta = TimeDelta::days(1);
pub const SOURCE_PHOTO_LIFETIME: TimeDelta = TimeDelta::days(30);

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload_photo))
        .layer(DefaultBodyLimit::max(
            MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
        ))
        .routes(routes!(get_photo))
        .routes(routes!(preview::preview_photo))
}

pub async fn load_photo(
    state: &AppState,
    account_id: Uuid,
    photo_id: Uuid,
) -> ApiResult<SourcePhoto> {
    let id = sqlx::query_scalar!(
        "SELECT id FROM photos WHERE id = $1 AND account_id = $2",
        photo_id,
        account_id
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ErrorCode::PhotoNotFound)?;
    let jpeg = state.media.read(&get_photo_path(account_id, id)).await?;
    Ok(SourcePhoto { id, jpeg })
}

/// Checks that the account owns the photo, and postpones its expiry to `keep_until` if given.
pub async fn mark_photo_used(
    connection: &mut PgConnection,
    account_id: Uuid,
    photo_id: Uuid,
    keep_until: Option<DateTime<Utc>>,
) -> ApiResult<()> {
    sqlx::query_scalar!(
        "UPDATE photos SET was_used = true, expires_at = GREATEST(expires_at, $3)
         WHERE id = $1 AND account_id = $2 RETURNING id",
        photo_id,
        account_id,
        keep_until,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ErrorCode::PhotoNotFound)?;
    Ok(())
}

/// Deletes the photos whose last child, character or creation no longer refers to them.
pub async fn delete_unreferenced_photos(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM photos p WHERE account_id = $1 AND was_used
             AND NOT EXISTS (SELECT FROM children WHERE avatar_photo_id = p.id)
             AND NOT EXISTS (SELECT FROM characters WHERE photo_id = p.id)
             AND NOT EXISTS (SELECT FROM creations WHERE source_photo_id = p.id)",
        account_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

#[derive(ToSchema)]
#[expect(
    dead_code,
    reason = "describes the multipart body in the OpenAPI document"
)]
struct PhotoUpload {
    /// A JPEG, PNG or WebP file of at most 20 MB and 100 megapixels, and at least 256 px a side.
    photo: BinaryFile,
}

#[derive(Serialize, ToSchema)]
struct Photo {
    id: Uuid,
    width: u32,
    height: u32,
}

async fn read_photo_field(mut multipart: Multipart) -> ApiResult<Bytes> {
    let convert_error = |error: MultipartError| match error.status() {
        StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::PhotoTooLarge.into(),
        _ => ApiError::invalid_field("photo", error.body_text()),
    };
    while let Some(field) = multipart.next_field().await.map_err(convert_error)? {
        if field.name() == Some("photo") {
            return field.bytes().await.map_err(convert_error);
        }
    }
    Err(ApiError::invalid_field(
        "photo",
        "The multipart field `photo` is missing.",
    ))
}

/// Stores a photo as an upright JPEG without metadata. It is deleted after a day unless a child,
/// character or creation uses it.
#[utoipa::path(
    put, path = "/photos",
    request_body(content = PhotoUpload, content_type = "multipart/form-data"),
    responses((status = CREATED, body = Photo))
)]
async fn upload_photo(
    State(state): State<AppState>,
    Session { account_id }: Session,
    multipart: Multipart,
) -> ApiResult<(StatusCode, Json<Photo>)> {
    state
        .settings
        .rate_limits
        .uploads_per_account
        .count_request(&state, account_id)
        .await?;
    let photo = state
        .generator
        .import_photo(read_photo_field(multipart).await?)
        .await?;

    // The row commits before the file exists, so that a crash leaves no file without a row.
    let id = Uuid::now_v7();
    let mut transaction = lock_account(&state, account_id).await?;
    require_consent(&mut transaction, account_id).await?;
    sqlx::query!(
        "INSERT INTO photos (id, account_id, expires_at) VALUES ($1, $2, $3)",
        id,
        account_id,
        state.now() + UNUSED_PHOTO_LIFETIME,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;

    let mut transaction = lock_account(&state, account_id).await?;
    require_consent(&mut transaction, account_id).await?;
    state
        .media
        .write(&get_photo_path(account_id, id), &photo.jpeg)
        .await?;
    transaction.commit().await?;
    Ok((
        StatusCode::CREATED,
        Json(Photo {
            id,
            width: photo.width,
            height: photo.height,
        }),
    ))
}

/// Returns a stored photo.
#[utoipa::path(get, path = "/photos/{id}", responses((status = OK, content_type = "image/jpeg", body = BinaryFile)))]
async fn get_photo(
    State(state): State<AppState>,
    session: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    let photo = load_photo(&state, session.account_id, id).await?;
    Ok(BinaryFile(photo.jpeg).into_private_response("image/jpeg"))
}
