//! Stores coloring states in files, and resolves conflicts between them.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::ApiResult;
use crate::hash::compute_sha256;
use crate::media::{MediaStore, get_generation_file_path, queue_removal};

pub struct Edit {
    pub account_id: Uuid,
    pub creation_id: Uuid,
    pub page_ref: String,
    pub updated_at: DateTime<Utc>,
    pub base_updated_at: Option<DateTime<Utc>>,
    pub state_json: Vec<u8>,
}

pub struct ColoringRow {
    pub page_ref: String,
    pub file_name: String,
    pub state_hash: Vec<u8>,
    pub updated_at: DateTime<Utc>,
    pub replaced_file_name: Option<String>,
    pub replaced_updated_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ColoringSaveResult)]
pub struct SaveResult {
    /// False if a later version stays current. The sent one is then the replaced version.
    is_accepted: bool,
    /// The `updatedAt` of the current version, and the `baseUpdatedAt` of the next edit to it.
    updated_at: DateTime<Utc>,
    has_replaced_version: bool,
}

impl ColoringRow {
    fn to_save_result(&self, is_accepted: bool) -> SaveResult {
        SaveResult {
            is_accepted,
            updated_at: self.updated_at,
            has_replaced_version: self.replaced_file_name.is_some(),
        }
    }
}

pub async fn load_rows(
    connection: &mut PgConnection,
    creation_id: Uuid,
) -> sqlx::Result<Vec<ColoringRow>> {
    sqlx::query_as!(
        ColoringRow,
        "SELECT page_ref, file_name, state_hash, updated_at, replaced_file_name, replaced_updated_at
         FROM colorings WHERE creation_id = $1 ORDER BY page_ref",
        creation_id
    )
    .fetch_all(connection)
    .await
}

/// Needs the account's row lock.
pub async fn save_edit(
    media: &MediaStore,
    connection: &mut PgConnection,
    edit: &Edit,
) -> ApiResult<SaveResult> {
    let rows = load_rows(connection, edit.creation_id).await?;
    let stored = rows.into_iter().find(|row| row.page_ref == edit.page_ref);
    let state_hash = compute_sha256(&edit.state_json);
    if let Some(stored) = stored
        .as_ref()
        .filter(|stored| stored.state_hash == state_hash)
    {
        return Ok(stored.to_save_result(true));
    }

    let get_path =
        |file_name: &str| get_generation_file_path(edit.account_id, edit.creation_id, file_name);
    let file_name = format!("coloring-{}.json", Uuid::now_v7());
    media.write(&get_path(&file_name), &edit.state_json).await?;
    let incoming = ColoringRow {
        page_ref: edit.page_ref.clone(),
        file_name: file_name.clone(),
        state_hash,
        updated_at: edit.updated_at,
        replaced_file_name: None,
        replaced_updated_at: None,
    };
    let (row, obsolete_file_name) = match stored {
        Some(stored) => merge_rows(stored, incoming, edit.base_updated_at),
        None => (incoming, None),
    };
    if let Some(obsolete_file_name) = obsolete_file_name {
        queue_removal(connection, &get_path(&obsolete_file_name)).await?;
    }
    upsert_row(connection, edit.creation_id, &row).await?;
    Ok(row.to_save_result(row.file_name == file_name))
}

/// Returns the row to store, and the file that no version uses any more.
fn merge_rows(
    stored: ColoringRow,
    incoming: ColoringRow,
    base_updated_at: Option<DateTime<Utc>>,
) -> (ColoringRow, Option<String>) {
    if base_updated_at == Some(stored.updated_at) {
        // An edit of the stored version is later than it, whatever the device's clock says.
        let row = ColoringRow {
            updated_at: incoming
                .updated_at
                .max(stored.updated_at + TimeDelta::milliseconds(1)),
            replaced_file_name: stored.replaced_file_name,
            replaced_updated_at: stored.replaced_updated_at,
            ..incoming
        };
        return (row, Some(stored.file_name));
    }
    let obsolete_file_name = stored.replaced_file_name.clone();
    let (winner, loser) = if incoming.updated_at > stored.updated_at {
        (incoming, stored)
    } else {
        (stored, incoming)
    };
    let row = ColoringRow {
        replaced_file_name: Some(loser.file_name),
        replaced_updated_at: Some(loser.updated_at),
        ..winner
    };
    (row, obsolete_file_name)
}

/// Also touches the generation, whose trigger tells the other devices.
async fn upsert_row(
    connection: &mut PgConnection,
    creation_id: Uuid,
    row: &ColoringRow,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH touched AS (UPDATE generations SET change_number = DEFAULT WHERE id = $1)
         INSERT INTO colorings (creation_id, page_ref, file_name, state_hash, updated_at,
                                replaced_file_name, replaced_updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (creation_id, page_ref) DO UPDATE SET file_name = $3, state_hash = $4,
             updated_at = $5, replaced_file_name = $6, replaced_updated_at = $7",
        creation_id,
        row.page_ref,
        row.file_name,
        row.state_hash,
        row.updated_at,
        row.replaced_file_name,
        row.replaced_updated_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}
