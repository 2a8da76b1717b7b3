use serde::{Deserialize, Serialize};
use strum::{Display, EnumString, VariantArray};
use utoipa::ToSchema;

use crate::ledger::{Credits, Plan};

/// The id of a product in both stores.
#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    Serialize,
    Deserialize,
    ToSchema,
    Display,
    EnumString,
    VariantArray,
)]
pub enum ProductId {
    #[serde(rename = "basic_monthly")]
    #[strum(serialize = "basic_monthly")]
    BasicMonthly,
    #[serde(rename = "premium_monthly")]
    #[strum(serialize = "premium_monthly")]
    PremiumMonthly,
    #[serde(rename = "pages_25")]
    #[strum(serialize = "pages_25")]
    Pages25,
    #[serde(rename = "pages_100")]
    #[strum(serialize = "pages_100")]
    Pages100,
    #[serde(rename = "stories_1")]
    #[strum(serialize = "stories_1")]
    Stories1,
    #[serde(rename = "stories_5")]
    #[strum(serialize = "stories_5")]
    Stories5,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ProductKind {
    Subscription,
    PageCredits,
    StoryCredits,
}

/// What a product gives. Its price comes from the store.
#[derive(Serialize, ToSchema)]
pub struct Product {
    pub id: ProductId,
    pub kind: ProductKind,
    /// `none` for a credit pack.
    pub plan: Plan,
    /// A subscription's allowance per period, or a pack's extra credits.
    pub credits: Credits,
}

impl ProductId {
    pub fn get_product(self) -> Product {
        let create_subscription = |plan: Plan| Product {
            id: self,
            kind: ProductKind::Subscription,
            plan,
            credits: plan.get_allowance(),
        };
        let create_pack = |kind, pages, stories| Product {
            id: self,
            kind,
            plan: Plan::None,
            credits: Credits { pages, stories },
        };
        match self {
            Self::BasicMonthly => create_subscription(Plan::Basic),
            Self::PremiumMonthly => create_subscription(Plan::Premium),
            Self::Pages25 => create_pack(ProductKind::PageCredits, 25, 0),
            Self::Pages100 => create_pack(ProductKind::PageCredits, 100, 0),
            Self::Stories1 => create_pack(ProductKind::StoryCredits, 0, 1),
            Self::Stories5 => create_pack(ProductKind::StoryCredits, 0, 5),
        }
    }

    pub fn is_subscription(self) -> bool {
        self.get_product().kind == ProductKind::Subscription
    }
}
