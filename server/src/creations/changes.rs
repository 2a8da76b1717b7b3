//! The change feed from which a device keeps its copies current.

use axum::Json;
use axum::extract::Query;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::model::{Creation, load_creations};
use crate::ApiResult;
use crate::auth::SessionConnection;

const MAX_CHANGE_COUNT: u16 = 200;

#[derive(Deserialize, IntoParams)]
pub struct ChangeQuery {
    /// The `cursor` of the previous response. Without it, the feed starts at the beginning.
    cursor: Option<i64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Changes {
    /// The creations that were added, changed status or were colored.
    creations: Vec<Creation>,
    deleted_creation_ids: Vec<Uuid>,
    cursor: i64,
    /// Whether a request with `cursor` may return more at once.
    has_more: bool,
}

/// Lists what happened to the account's creations after `cursor`.
#[utoipa::path(get, path = "/changes", params(ChangeQuery), responses((status = OK, body = Changes)))]
pub async fn list_changes(
    SessionConnection {
        account_id,
        mut connection,
    }: SessionConnection,
    Query(query): Query<ChangeQuery>,
) -> ApiResult<Json<Changes>> {
    let cursor = query.cursor.unwrap_or(0);
    let changes = sqlx::query!(
        r#"SELECT id AS "id!", change_number AS "change_number!", false AS "is_deleted!"
           FROM generations WHERE account_id = $1 AND change_number > $2 AND kind = 'creation'
           UNION ALL
           SELECT id, change_number, true
           FROM deleted_creations WHERE account_id = $1 AND change_number > $2
           ORDER BY 2 LIMIT $3"#,
        account_id,
        cursor,
        i64::from(MAX_CHANGE_COUNT),
    )
    .fetch_all(&mut *connection)
    .await?;
    let collect_ids = |is_deleted| -> Vec<Uuid> {
        changes
            .iter()
            .filter(|change| change.is_deleted == is_deleted)
            .map(|change| change.id)
            .collect()
    };
    Ok(Json(Changes {
        creations: load_creations(&mut connection, account_id, &collect_ids(false)).await?,
        deleted_creation_ids: collect_ids(true),
        cursor: changes.last().map_or(cursor, |change| change.change_number),
        has_more: changes.len() == usize::from(MAX_CHANGE_COUNT),
    }))
}
