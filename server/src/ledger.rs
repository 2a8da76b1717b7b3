//! Plans and credit balances. Every function that writes needs the account's row lock.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{ApiResult, ErrorCode};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type, clap::ValueEnum)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "plan", rename_all = "snake_case")]
pub enum Plan {
    #[value(skip)]
    None,
    Basic,
    Premium,
}

impl Plan {
    /// The monthly credits at the start of a period.
    pub const fn get_allowance(self) -> Credits {
        match self {
            Self::None => Credits {
                pages: 0,
                stories: 0,
            },
            Self::Basic => Credits {
                pages: 100,
                stories: 1,
            },
            Self::Premium => Credits {
                pages: 100,
                stories: 5,
            },
        }
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "credit_kind", rename_all = "snake_case")]
pub enum CreditKind {
    Page,
    Story,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
pub struct Credits {
    pub pages: i32,
    pub stories: i32,
}

impl Credits {
    fn from_kind(kind: CreditKind, count: i32) -> Self {
        match kind {
            CreditKind::Page => Self {
                pages: count,
                stories: 0,
            },
            CreditKind::Story => Self {
                pages: 0,
                stories: count,
            },
        }
    }

    pub fn multiply(self, factor: i32) -> Self {
        Self {
            pages: self.pages * factor,
            stories: self.stories * factor,
        }
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Balances {
    pub page_monthly: i32,
    pub story_monthly: i32,
    pub page_extra: i32,
    pub story_extra: i32,
}

#[derive(Debug)]
pub struct Ledger {
    pub plan: Plan,
    pub period_id: Option<Uuid>,
    pub period_end: Option<DateTime<Utc>>,
    pub balances: Balances,
}

impl Ledger {
    /// Returns whether the monthly balance pays for the next credit of `kind`, or else the extra one.
    pub fn select_balance(&self, kind: CreditKind) -> ApiResult<BalanceKind> {
        let balances = self.balances;
        let (monthly, extra, error_code) = match kind {
            CreditKind::Page => (
                balances.page_monthly,
                balances.page_extra,
                ErrorCode::NoPageCredits,
            ),
            CreditKind::Story => (
                balances.story_monthly,
                balances.story_extra,
                ErrorCode::NoStoryCredits,
            ),
        };
        match (monthly, extra) {
            (1.., _) => Ok(BalanceKind::Monthly),
            (_, 1..) => Ok(BalanceKind::Extra),
            _ => Err(error_code.into()),
        }
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum BalanceKind {
    Monthly,
    Extra,
}

pub struct PlanPeriod {
    pub plan: Plan,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
}

/// Of overlapping periods, the one with the highest plan and then the latest start is current.
pub async fn load_ledger(
    connection: &mut PgConnection,
    account_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Ledger> {
    let row = sqlx::query!(
        r#"SELECT a.page_extra, a.story_extra, p.id AS "period_id?", p.plan AS "plan?: Plan",
                  p.ends_at AS "ends_at?", p.page_monthly AS "page_monthly?",
                  p.story_monthly AS "story_monthly?"
           FROM accounts a
           LEFT JOIN plan_periods p ON p.account_id = a.id AND p.starts_at <= $2 AND p.ends_at > $2
           WHERE a.id = $1
           ORDER BY p.plan DESC, p.starts_at DESC, p.id DESC
           LIMIT 1"#,
        account_id,
        now,
    )
    .fetch_one(connection)
    .await?;
    Ok(Ledger {
        plan: row.plan.unwrap_or(Plan::None),
        period_id: row.period_id,
        period_end: row.ends_at,
        balances: Balances {
            page_monthly: row.page_monthly.unwrap_or(0),
            story_monthly: row.story_monthly.unwrap_or(0),
            page_extra: row.page_extra,
            story_extra: row.story_extra,
        },
    })
}

/// Deducts one credit and returns the id of the charge.
pub async fn charge_credit(
    connection: &mut PgConnection,
    account_id: Uuid,
    kind: CreditKind,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let ledger = load_ledger(connection, account_id, now).await?;
    let is_monthly = ledger.select_balance(kind)? == BalanceKind::Monthly;
    let change = Credits::from_kind(kind, -1);
    if is_monthly {
        add_monthly_credits(connection, &ledger, change).await?;
    } else {
        add_extra_credits(connection, account_id, change).await?;
    }
    let charge_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO charges (id, account_id, credit_kind, is_monthly, charged_at)
         VALUES ($1, $2, $3, $4, $5)",
        charge_id,
        account_id,
        kind as CreditKind,
        is_monthly,
        now,
    )
    .execute(connection)
    .await?;
    Ok(charge_id)
}

/// Returns the credit to the balance that paid. A second call for the same charge does nothing.
pub async fn refund_charge(
    connection: &mut PgConnection,
    charge_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let charge = sqlx::query!(
        r#"UPDATE charges SET refunded_at = $2 WHERE id = $1 AND refunded_at IS NULL
           RETURNING account_id, credit_kind AS "credit_kind: CreditKind", is_monthly"#,
        charge_id,
        now,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(charge) = charge else { return Ok(()) };
    let change = Credits::from_kind(charge.credit_kind, 1);
    if charge.is_monthly {
        let ledger = load_ledger(connection, charge.account_id, now).await?;
        add_monthly_credits(connection, &ledger, change).await
    } else {
        add_extra_credits(connection, charge.account_id, change).await
    }
}

/// Changes the current period's balances, never above its allowance.
async fn add_monthly_credits(
    connection: &mut PgConnection,
    ledger: &Ledger,
    change: Credits,
) -> sqlx::Result<()> {
    let allowance = ledger.plan.get_allowance();
    sqlx::query!(
        "UPDATE plan_periods
         SET page_monthly = LEAST(page_monthly + $2, $4), story_monthly = LEAST(story_monthly + $3, $5)
         WHERE id = $1",
        ledger.period_id,
        change.pages,
        change.stories,
        allowance.pages,
        allowance.stories,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Changes the extra balances, never below zero.
pub async fn add_extra_credits(
    connection: &mut PgConnection,
    account_id: Uuid,
    change: Credits,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE accounts
         SET page_extra = GREATEST(page_extra + $2, 0), story_extra = GREATEST(story_extra + $3, 0)
         WHERE id = $1",
        account_id,
        change.pages,
        change.stories,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Adds a period with full allowances. A lower plan's period ends when this one starts.
pub async fn add_plan_period(
    connection: &mut PgConnection,
    account_id: Uuid,
    purchase_id: Option<Uuid>,
    period: &PlanPeriod,
) -> sqlx::Result<()> {
    let allowance = period.plan.get_allowance();
    sqlx::query!(
        "WITH upgraded AS (
             UPDATE plan_periods SET ends_at = $5
             WHERE account_id = $2 AND plan < $4 AND starts_at <= $5 AND ends_at BETWEEN $5 AND $6
         )
         INSERT INTO plan_periods
             (id, account_id, purchase_id, plan, starts_at, ends_at, page_monthly, story_monthly)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        Uuid::now_v7(),
        account_id,
        purchase_id,
        period.plan as Plan,
        period.starts_at,
        period.ends_at,
        allowance.pages,
        allowance.stories,
    )
    .execute(connection)
    .await?;
    Ok(())
}
