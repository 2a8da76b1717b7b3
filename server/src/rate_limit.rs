//! Fixed-window rate limits, counted in the database so that they hold across processes.

use std::fmt::Display;

use chrono::TimeDelta;

use crate::hash::compute_sha256;
use crate::{ApiResult, AppState, ErrorCode};

#[derive(Clone, Copy)]
pub struct RateLimit {
    name: &'static str,
    window: TimeDelta,
    pub max_request_count: i32,
}

#[derive(Clone)]
pub struct RateLimits {
    pub code_requests_per_email: RateLimit,
    pub daily_code_requests_per_email: RateLimit,
    pub code_requests_per_client: RateLimit,
    pub code_attempts_per_client: RateLimit,
    pub uploads_per_account: RateLimit,
    pub previews_per_account: RateLimit,
    pub prompt_checks_per_account: RateLimit,
    pub purchases_per_account: RateLimit,
}

impl Default for RateLimits {
    fn default() -> Self {
        let create_limit = |name, max_request_count, window_minutes| RateLimit {
            name,
            window: TimeDelta::minutes(window_minutes),
            max_request_count,
        };
        Self {
            code_requests_per_email: create_limit("email", 5, 15),
            daily_code_requests_per_email: create_limit("email-daily", 20, 24 * 60),
            code_requests_per_client: create_limit("client-request", 30, 15),
            code_attempts_per_client: create_limit("client-attempt", 60, 15),
            uploads_per_account: create_limit("upload", 60, 10),
            previews_per_account: create_limit("preview", 120, 10),
            prompt_checks_per_account: create_limit("prompt-check", 300, 10),
            purchases_per_account: create_limit("purchase", 120, 10),
        }
    }
}

impl RateLimit {
    /// Counts one request of `subject`, and fails if it exceeds the limit.
    pub(crate) async fn count_request(
        self,
        state: &AppState,
        subject: impl Display,
    ) -> ApiResult<()> {
        let now = state.now();
        let request_count = sqlx::query_scalar!(
            "INSERT INTO rate_limit_windows AS w (key_hash, request_count, ends_at) VALUES ($1, 1, $3)
             ON CONFLICT (key_hash) DO UPDATE SET
                 request_count = CASE WHEN w.ends_at > $2 THEN w.request_count + 1 ELSE 1 END,
                 ends_at = CASE WHEN w.ends_at > $2 THEN w.ends_at ELSE $3 END
             RETURNING request_count",
            compute_sha256(format!("{}:{subject}", self.name)),
            now,
            now + self.window,
        )
        .fetch_one(&state.pool)
        .await?;
        if request_count > self.max_request_count {
            return Err(ErrorCode::RateLimited.into());
        }
        Ok(())
    }
}
