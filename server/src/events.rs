//! Status events. They cross processes by LISTEN/NOTIFY and reach the app as server-sent events.

use std::time::Duration;

use axum::extract::State;
use axum::response::sse::{Event, KeepAlive, Sse};
use futures_util::{Stream, StreamExt};
use serde::{Deserialize, Serialize};
use sqlx::postgres::PgListener;
use tokio_stream::wrappers::BroadcastStream;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::AppState;
use crate::auth::Session;
use crate::generations::{GenerationKind, GenerationStatus};

/// The channel that the `record_generation_change` trigger notifies.
const CHANNEL: &str = "generation_changes";
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
/// A stream ends after this time, so that the client's session is checked again.
const MAX_STREAM_DURATION: Duration = Duration::from_secs(10 * 60);

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(stream_events))
}

/// A creation or story request was added, changed, colored or deleted.
#[derive(Clone, Serialize, Deserialize, ToSchema)]
pub struct ChangeEvent {
    pub kind: GenerationKind,
    pub id: Uuid,
    /// Null after a deletion.
    #[schema(required)]
    pub status: Option<GenerationStatus>,
}

#[derive(Clone, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct AccountEvent {
    pub account_id: Uuid,
    pub event: ChangeEvent,
}

pub async fn subscribe_to_notifications(state: &AppState) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(&state.pool).await?;
    listener.listen(CHANNEL).await?;
    Ok(listener)
}

/// Broadcasts the database's notifications within this process until shutdown.
pub async fn forward_notifications(state: AppState, mut listener: PgListener) {
    while let Some(result) = state.shutdown.run_until_cancelled(listener.recv()).await {
        match result.map(|notification| serde_json::from_str(notification.payload())) {
            // Sending fails only when no stream is open.
            Ok(Ok(event)) => drop(state.events.send(event)),
            Ok(Err(error)) => tracing::error!(%error, "cannot parse a notification"),
            Err(error) => {
                tracing::warn!(%error, "the notification listener is disconnected");
                tokio::time::sleep(RECONNECT_DELAY).await;
            }
        }
    }
}

/// Streams the account's changes, one JSON `ChangeEvent` per message. Events can be missed between
/// connections, so a client polls as well.
#[utoipa::path(
    get, path = "/events",
    responses((status = OK, content_type = "text/event-stream", body = ChangeEvent))
)]
async fn stream_events(
    State(state): State<AppState>,
    session: Session,
) -> Sse<impl Stream<Item = Result<Event, axum::Error>>> {
    let changes = BroadcastStream::new(state.events.subscribe())
        .filter_map(move |received| async move {
            let change = received
                .ok()
                .filter(|change| change.account_id == session.account_id)?;
            Some(Event::default().json_data(change.event))
        })
        .take_until(tokio::time::timeout(
            MAX_STREAM_DURATION,
            state.shutdown.cancelled_owned(),
        ));
    // The comment makes proxies and clients report the stream as open at once.
    let greeting = futures_util::stream::iter([Ok(Event::default().comment("connected"))]);
    Sse::new(greeting.chain(changes)).keep_alive(KeepAlive::default())
}
