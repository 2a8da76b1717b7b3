//! The periodic privacy duties that `docs/privacy.md` describes.

use chrono::{DateTime, Months, TimeDelta, Utc};
use uuid::Uuid;

use crate::database::Transaction;
use crate::mail::Mail;
use crate::{ApiResult, AppState};

const INACTIVITY_LIMIT: Months = Months::new(24);
const DELETION_NOTICE_PERIOD: TimeDelta = TimeDelta::days(30);
/// An expired code is kept this long, so that entering it gives the right message.
const EXPIRED_CODE_LIFETIME: TimeDelta = TimeDelta::hours(1);
/// A confirmation that the SMTP server has refused for this long is given up.
const CONSENT_MAIL_RETRY_PERIOD: TimeDelta = TimeDelta::days(3);

/// Returns a transaction that holds the advisory lock `name`, so that workers run a task in turn.
async fn lock_task(state: &AppState, name: &str) -> sqlx::Result<Transaction> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!("SELECT FROM pg_advisory_xact_lock(hashtext($1))", name)
        .execute(&mut *transaction)
        .await?;
    Ok(transaction)
}

/// Returns whether the mail was sent. A failure must not hold up the mail of other accounts.
async fn try_send_mail(state: &AppState, account_id: Uuid, email: &str, mail: Mail) -> bool {
    let result = state.mailer.send(email, mail).await;
    result
        .inspect_err(|error| tracing::error!(%error, %account_id, "cannot send a mail"))
        .is_ok()
}

pub async fn send_consent_confirmations(state: &AppState) -> ApiResult<()> {
    let lock = lock_task(state, "consent-confirmations").await?;
    let accounts = sqlx::query!(
        "SELECT id, email FROM accounts WHERE is_consent_mail_pending AND consent_granted_at > $1",
        state.now() - CONSENT_MAIL_RETRY_PERIOD
    )
    .fetch_all(&state.pool)
    .await?;
    for account in accounts {
        let mail = Mail::ConsentConfirmation {
            support_email: state.settings.support_email.clone(),
        };
        if try_send_mail(state, account.id, &account.email, mail).await {
            sqlx::query!(
                "UPDATE accounts SET is_consent_mail_pending = false WHERE id = $1",
                account.id
            )
            .execute(&state.pool)
            .await?;
        }
    }
    Ok(lock.commit().await?)
}

pub async fn apply_retention_rules(state: &AppState) -> ApiResult<()> {
    let lock = lock_task(state, "retention").await?;
    let now = state.now();
    purge_expired_rows(state, now).await?;
    purge_inactive_accounts(state, now).await?;
    state.media.remove_queued_files(&state.pool).await?;
    Ok(lock.commit().await?)
}

async fn purge_expired_rows(state: &AppState, now: DateTime<Utc>) -> sqlx::Result<()> {
    let pool = &state.pool;
    sqlx::query!(
        "DELETE FROM photos p WHERE expires_at <= $1
             AND NOT EXISTS (SELECT FROM children WHERE avatar_photo_id = p.id)
             AND NOT EXISTS (SELECT FROM characters WHERE photo_id = p.id)",
        now
    )
    .execute(pool)
    .await?;
    sqlx::query!(
        "DELETE FROM sign_in_codes WHERE expires_at <= $1",
        now - EXPIRED_CODE_LIFETIME
    )
    .execute(pool)
    .await?;
    sqlx::query!("DELETE FROM sessions WHERE expires_at <= $1", now)
        .execute(pool)
        .await?;
    sqlx::query!("DELETE FROM rate_limit_windows WHERE ends_at <= $1", now)
        .execute(pool)
        .await?;
    sqlx::query!("DELETE FROM detached_periods WHERE ends_at <= $1", now)
        .execute(pool)
        .await?;
    // The queue stamps its rows with the database's clock.
    sqlx::query!("DELETE FROM apalis.jobs WHERE run_at < now() - interval '1 day'")
        .execute(pool)
        .await?;
    Ok(())
}

/// Warns each account with no plan, no extra credits and no recent use, and deletes it once the
/// notice period has passed. Any use clears the warning.
async fn purge_inactive_accounts(state: &AppState, now: DateTime<Utc>) -> sqlx::Result<()> {
    let accounts = sqlx::query!(
        "SELECT id, email, deletion_warned_at FROM accounts a
         WHERE last_active_at <= $2 AND page_extra = 0 AND story_extra = 0
             AND NOT EXISTS (SELECT FROM plan_periods WHERE account_id = a.id AND ends_at > $1)",
        now,
        now - INACTIVITY_LIMIT,
    )
    .fetch_all(&state.pool)
    .await?;
    for account in accounts {
        if account.deletion_warned_at.is_some() {
            sqlx::query!(
                "DELETE FROM accounts WHERE id = $1 AND deletion_warned_at <= $2",
                account.id,
                now - DELETION_NOTICE_PERIOD,
            )
            .execute(&state.pool)
            .await?;
            continue;
        }
        let mail = Mail::DeletionWarning {
            support_email: state.settings.support_email.clone(),
        };
        if try_send_mail(state, account.id, &account.email, mail).await {
            sqlx::query!(
                "UPDATE accounts SET deletion_warned_at = $2 WHERE id = $1 AND last_active_at < $2",
                account.id,
                now,
            )
            .execute(&state.pool)
            .await?;
        }
    }
    Ok(())
}
