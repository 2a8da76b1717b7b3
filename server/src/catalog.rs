//! Bundled content that is the same for every account. Its pictures need no session.

use axum::Json;
use axum::extract::{Path, Query, State};
use axum::response::Response;
use crayonberry_types::{Appearance, DetailLevel, HairStyle, LearnCategory, Theme};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::auth::Session;
use crate::children::get_typical_age;
use crate::generator::{Background, Picture};
use crate::http::responses::{BinaryFile, create_public_png_response};
use crate::{ApiResult, AppState, ErrorCode};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_themes))
        .routes(routes!(get_theme_picture))
        .routes(routes!(list_backgrounds))
        .routes(routes!(get_background_picture))
        .routes(routes!(get_learn_picture))
        .routes(routes!(get_portrait))
}

async fn respond_with_picture(state: &AppState, picture: Picture) -> ApiResult<Response> {
    Ok(create_public_png_response(
        state.generator.draw_picture(picture).await?,
    ))
}

/// Lists the story themes of all ages.
#[utoipa::path(get, path = "/themes", responses((status = OK, body = Vec<Theme>)))]
async fn list_themes(State(state): State<AppState>, _: Session) -> Json<Vec<Theme>> {
    Json(state.generator.list_themes().to_vec())
}

/// Returns a theme's picture, as square line art on white.
#[utoipa::path(
    get, path = "/themes/{id}/picture", security(()),
    responses((status = OK, content_type = "image/png", body = BinaryFile))
)]
async fn get_theme_picture(
    State(state): State<AppState>,
    Path(id): Path<String>,
) -> ApiResult<Response> {
    let theme = state.generator.find_theme(&id).ok_or(ErrorCode::NotFound)?;
    let id = theme.prop_id.clone();
    respond_with_picture(&state, Picture::Prop { id }).await
}

/// Lists the drawn backgrounds of photo pages.
#[utoipa::path(get, path = "/backgrounds", responses((status = OK, body = Vec<Background>)))]
async fn list_backgrounds(State(state): State<AppState>, _: Session) -> Json<Vec<Background>> {
    Json(state.generator.list_backgrounds().to_vec())
}

/// Returns a sample of a drawn background.
#[utoipa::path(
    get, path = "/backgrounds/{id}/picture", security(()),
    responses((status = OK, content_type = "image/png", body = BinaryFile))
)]
async fn get_background_picture(
    State(state): State<AppState>,
    Path(id): Path<String>,
) -> ApiResult<Response> {
    if !state.generator.has_background(&id) {
        return Err(ErrorCode::NotFound.into());
    }
    respond_with_picture(&state, Picture::Background { id }).await
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
struct LearnPictureQuery {
    /// `medium` when absent.
    detail_level: Option<DetailLevel>,
}

/// Returns a small sample page of a learning category.
#[utoipa::path(
    get, path = "/learn-categories/{category}/picture", security(()),
    params(("category" = LearnCategory, Path), LearnPictureQuery),
    responses((status = OK, content_type = "image/png", body = BinaryFile))
)]
async fn get_learn_picture(
    State(state): State<AppState>,
    Path(category): Path<LearnCategory>,
    Query(query): Query<LearnPictureQuery>,
) -> ApiResult<Response> {
    let age = get_typical_age(query.detail_level.unwrap_or(DetailLevel::Medium));
    respond_with_picture(&state, Picture::LearnSample { category, age }).await
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
struct PortraitQuery {
    hair_style: HairStyle,
    #[serde(default)]
    has_glasses: bool,
    #[serde(default)]
    uses_wheelchair: bool,
}

/// Returns how a child with this appearance is drawn in books.
#[utoipa::path(
    get, path = "/portraits", security(()), params(PortraitQuery),
    responses((status = OK, content_type = "image/png", body = BinaryFile))
)]
async fn get_portrait(
    State(state): State<AppState>,
    Query(query): Query<PortraitQuery>,
) -> ApiResult<Response> {
    let PortraitQuery {
        hair_style,
        has_glasses,
        uses_wheelchair,
    } = query;
    respond_with_picture(
        &state,
        Picture::Portrait(Appearance {
            hair_style,
            has_glasses,
            uses_wheelchair,
        }),
    )
    .await
}
