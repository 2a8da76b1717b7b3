use chrono::{DateTime, Months, SubsecRound, Utc};
use sqlx::PgPool;

use crate::ApiResult;
use crate::accounts::{normalize_email, upsert_account};
use crate::ledger::{
    Credits, Ledger, Plan, PlanPeriod, add_extra_credits, add_plan_period, load_ledger,
};

/// A plan or credits that an operator gives to an account.
#[derive(Debug, Default, clap::Args)]
#[group(skip)]
#[command(group = clap::ArgGroup::new("benefit").required(true).multiple(true))]
pub struct Grant {
    /// The account's e-mail address. The account is created if it does not exist.
    #[arg(long)]
    pub email: String,
    /// A plan that starts now, with full allowances.
    #[arg(long, group = "benefit")]
    pub plan: Option<Plan>,
    /// The number of monthly periods of the plan.
    #[arg(long, default_value_t = 1, requires = "plan", value_parser = clap::value_parser!(u32).range(1..=120))]
    pub months: u32,
    /// Extra page credits.
    #[arg(long, group = "benefit", default_value_t = 0)]
    pub pages: u16,
    /// Extra story credits.
    #[arg(long, group = "benefit", default_value_t = 0)]
    pub stories: u16,
}

impl Grant {
    /// Returns the ledger after the grant.
    pub async fn apply(&self, pool: &PgPool, now: DateTime<Utc>) -> ApiResult<Ledger> {
        let now = now.trunc_subsecs(3);
        let mut transaction = pool.begin().await?;
        // The upsert takes the account's row lock.
        let account_id =
            upsert_account(&mut transaction, &normalize_email(&self.email)?, now).await?;
        if let Some(plan) = self.plan {
            for index in 0..self.months {
                let period = PlanPeriod {
                    plan,
                    starts_at: now + Months::new(index),
                    ends_at: now + Months::new(index + 1),
                };
                add_plan_period(&mut transaction, account_id, None, &period).await?;
            }
        }
        let credits = Credits {
            pages: self.pages.into(),
            stories: self.stories.into(),
        };
        add_extra_credits(&mut transaction, account_id, credits).await?;
        let ledger = load_ledger(&mut transaction, account_id, now).await?;
        transaction.commit().await?;
        Ok(ledger)
    }
}
