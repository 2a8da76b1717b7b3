use futures_util::future::join_all;
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};

use crate::harness::*;

#[tokio::test]
async fn account_without_credits_cannot_generate() {
    let (_app, parent) = TestApp::start_with_parent(Plan::None).await;

    parent
        .post("/creations", parent.build_learn_input())
        .await
        .expect_error(402, "noPageCredits");
}

#[tokio::test]
async fn monthly_credits_are_spent_before_extra_ones() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    parent
        .send_receipt("stories_5", "dev:1")
        .await
        .expect_success();

    for expected in [(0, 5), (0, 4)] {
        parent.request_default_story("ready").await;
        assert_eq!(
            (
                parent.get_balance("storyMonthly").await,
                parent.get_balance("storyExtra").await
            ),
            expected
        );
    }
}

#[tokio::test]
async fn extra_credits_stay_usable_after_the_plan_ends() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    parent
        .send_receipt("pages_25", "dev:1")
        .await
        .expect_success();
    app.clock.advance(TimeDelta::days(31));

    parent.create_learn_page("ready").await;

    let account = parent.get_account().await;
    assert_eq!(account["plan"], "none");
    assert_eq!(
        account["balances"],
        json!({ "pageMonthly": 0, "storyMonthly": 0, "pageExtra": 24, "storyExtra": 0 })
    );
}

#[tokio::test]
async fn refund_after_a_rollover_does_not_exceed_the_allowance() {
    let (app, parent) = TestApp::start_with_parent(Plan::None).await;
    app.grant_plan(&parent, Plan::Basic, 2).await;
    app.set_generator_mode(&parent, GeneratorMode::Stall);
    let creation = parent.create_learn_page("generating").await;

    app.clock.advance(TimeDelta::days(31));
    parent
        .wait_for_status(&get_creation_path(&creation), "failed")
        .await;

    assert_eq!(parent.get_balance("pageMonthly").await, 100);
}

#[tokio::test]
async fn fifty_concurrent_requests_for_the_last_credit_create_one_page() {
    let (app, parent) = TestApp::start_with_parent(Plan::None).await;
    app.grant_credits(&parent, 1, 0).await;

    let responses =
        join_all((0..50).map(|_| parent.post("/creations", parent.build_learn_input()))).await;

    let count_responses = |status| {
        responses
            .iter()
            .filter(|response| response.status == status)
            .count()
    };
    assert_eq!((count_responses(202), count_responses(402)), (1, 49));
    assert_eq!(app.query_count("SELECT count(*) FROM creations").await, 1);
}

#[tokio::test]
async fn receipt_counts_for_one_account() {
    let app = TestApp::start().await;
    let (buyer, other_parent) = (
        app.create_parent(Plan::Basic).await,
        app.create_parent(Plan::Basic).await,
    );
    buyer
        .send_receipt("pages_25", "dev:1")
        .await
        .expect_success();

    other_parent
        .send_receipt("pages_25", "dev:1")
        .await
        .expect_error(409, "receiptAlreadyUsed");
}

#[tokio::test]
async fn each_product_gives_what_the_list_says() {
    let app = TestApp::start().await;
    let products = app
        .create_parent(Plan::None)
        .await
        .get("/products")
        .await
        .expect_success();
    assert_eq!(products.as_array().unwrap().len(), 6);

    for product in products.as_array().unwrap() {
        let parent = app.create_parent(Plan::None).await;
        let account = parent
            .send_receipt(get_id(product), &format!("dev:{}", get_id(product)))
            .await
            .expect_success();

        let suffix = if product["kind"] == "subscription" {
            "Monthly"
        } else {
            "Extra"
        };
        assert_eq!(account["plan"], product["plan"]);
        assert_eq!(
            account["balances"][format!("page{suffix}")],
            product["credits"]["pages"]
        );
        assert_eq!(
            account["balances"][format!("story{suffix}")],
            product["credits"]["stories"]
        );
    }
}

/// The story balances that the specification's rules give. Story credits are few, so a short
/// random run reaches an empty balance often.
#[derive(Default)]
struct LedgerModel {
    monthly: i64,
    extra: i64,
    charge_count: i64,
    refund_count: i64,
}

impl LedgerModel {
    /// Returns false if no credit is left.
    fn charge_credit(&mut self, is_refunded: bool) -> bool {
        let balance = if self.monthly > 0 {
            &mut self.monthly
        } else {
            &mut self.extra
        };
        if *balance == 0 {
            return false;
        }
        *balance -= i64::from(!is_refunded);
        self.charge_count += 1;
        self.refund_count += i64::from(is_refunded);
        true
    }
}

async fn run_random_operations(seed: u64) {
    let (app, parent) = TestApp::start_with_parent(Plan::None).await;
    let mut random = StdRng::seed_from_u64(seed);
    let mut model = LedgerModel::default();
    // Each failed request, with whether its free retry is left.
    let mut failed_requests: Vec<(String, bool)> = Vec::new();

    for step in 0..60 {
        let fails = random.random_bool(0.5);
        let status = if fails { "failed" } else { "ready" };
        app.set_generator_mode(
            &parent,
            if fails {
                GeneratorMode::Fail
            } else {
                GeneratorMode::Normal
            },
        );
        match random.random_range(0..10) {
            0 => {
                parent
                    .send_receipt("stories_1", &format!("dev:{step}"))
                    .await
                    .expect_success();
                model.extra += 1;
            }
            1 => {
                app.clock.advance(TimeDelta::days(31));
                let periods = [
                    (None, 0),
                    (Some("basic_monthly"), 1),
                    (Some("premium_monthly"), 5),
                ];
                let (product_id, allowance) = periods[random.random_range(0..periods.len())];
                if let Some(product_id) = product_id {
                    parent
                        .send_receipt(product_id, &format!("dev:{step}"))
                        .await
                        .expect_success();
                }
                model.monthly = allowance;
            }
            2..5 if !failed_requests.is_empty() => {
                let (path, is_free) =
                    failed_requests.swap_remove(random.random_range(0..failed_requests.len()));
                let response = parent.post(&format!("{path}/retry"), Value::Null).await;
                let is_started = is_free || model.charge_credit(fails);
                assert_eq!(
                    response.status,
                    if is_started { 202 } else { 402 },
                    "seed {seed}, step {step}"
                );
                if parent
                    .wait_for_status(&path, if is_started { status } else { "failed" })
                    .await["status"]
                    == "failed"
                {
                    failed_requests.push((path, false));
                }
            }
            _ => {
                let input = parent.build_story_input(DEFAULT_PROMPT);
                if model.charge_credit(fails) {
                    let request = parent.request_story(input, status).await;
                    failed_requests
                        .extend(fails.then(|| (format!("/stories/{}", get_id(&request)), true)));
                } else {
                    parent
                        .post("/stories", input)
                        .await
                        .expect_error(402, "noStoryCredits");
                }
            }
        }
        let balances = (
            parent.get_balance("storyMonthly").await,
            parent.get_balance("storyExtra").await,
        );
        assert_eq!(
            balances,
            (model.monthly, model.extra),
            "seed {seed}, step {step}"
        );
    }

    assert!(model.refund_count > 0, "seed {seed} exercises no refund");
    assert_eq!(
        app.query_count("SELECT count(*) FROM charges").await,
        model.charge_count
    );
    assert_eq!(
        app.query_count("SELECT count(refunded_at) FROM charges")
            .await,
        model.refund_count
    );
}

#[tokio::test]
async fn random_operations_keep_the_balances_and_refunds_exact() {
    for seed in 0..3 {
        run_random_operations(seed).await;
    }
}
