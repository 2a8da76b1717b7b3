use chrono::{DateTime, Utc};

use crate::harness::*;

struct Canvas {
    app: TestApp,
    parent: Parent,
    path: String,
}

/// A state that is told apart from others by the one region that it fills.
fn build_state(region: u32) -> Value {
    json!({ "version": 1, "operations": [{ "kind": "fill", "region": region, "color": "#AA00ff" }] })
}

impl Canvas {
    async fn open() -> Self {
        let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
        let path = get_coloring_path(&parent.create_learn_page("ready").await);
        Self { app, parent, path }
    }

    fn get_time(&self, offset_minutes: i64) -> DateTime<Utc> {
        self.app.state.now() + TimeDelta::minutes(offset_minutes)
    }

    async fn put_state(
        &self,
        state: Value,
        updated_at: DateTime<Utc>,
        base: Option<DateTime<Utc>>,
    ) -> Response {
        let input = json!({ "pageRef": "page-1", "updatedAt": updated_at, "baseUpdatedAt": base, "state": state });
        self.parent.put(&self.path, input).await
    }

    async fn save_fill(
        &self,
        region: u32,
        updated_at: DateTime<Utc>,
        base: Option<DateTime<Utc>>,
    ) -> Value {
        self.put_state(build_state(region), updated_at, base)
            .await
            .expect_success()
    }

    /// Returns the current state and the replaced one.
    async fn load_states(&self) -> (Value, Value) {
        let coloring = &self.parent.get(&self.path).await.expect_success()[0];
        (
            coloring["state"].clone(),
            coloring["replaced"]["state"].clone(),
        )
    }
}

#[tokio::test]
async fn edit_of_the_stored_version_is_no_conflict() {
    let canvas = Canvas::open().await;
    canvas.save_fill(1, canvas.get_time(-2), None).await;

    canvas
        .save_fill(2, canvas.get_time(-1), Some(canvas.get_time(-2)))
        .await;

    assert_eq!(canvas.load_states().await, (build_state(2), Value::Null));
}

#[tokio::test]
async fn edit_of_the_stored_version_wins_on_a_slow_clock() {
    let canvas = Canvas::open().await;
    canvas.save_fill(1, canvas.get_time(0), None).await;

    let result = canvas
        .save_fill(2, canvas.get_time(-60), Some(canvas.get_time(0)))
        .await;

    assert_eq!(
        result["updatedAt"],
        json!(canvas.get_time(0) + TimeDelta::milliseconds(1))
    );
    assert_eq!(canvas.load_states().await.0, build_state(2));
}

#[tokio::test]
async fn later_conflicting_edit_wins_and_the_other_is_recoverable() {
    let canvas = Canvas::open().await;
    canvas.save_fill(1, canvas.get_time(-2), None).await;

    assert_eq!(
        canvas.save_fill(2, canvas.get_time(-1), None).await["isAccepted"],
        true
    );
    assert_eq!(canvas.load_states().await, (build_state(2), build_state(1)));
}

#[tokio::test]
async fn earlier_conflicting_edit_loses_and_is_recoverable() {
    let canvas = Canvas::open().await;
    canvas.save_fill(1, canvas.get_time(-1), None).await;

    assert_eq!(
        canvas.save_fill(2, canvas.get_time(-2), None).await["isAccepted"],
        false
    );
    assert_eq!(canvas.load_states().await, (build_state(1), build_state(2)));
}

#[tokio::test]
async fn replaced_version_stays_until_the_next_conflict() {
    let canvas = Canvas::open().await;
    canvas.save_fill(1, canvas.get_time(-4), None).await;
    canvas.save_fill(2, canvas.get_time(-3), None).await;

    canvas
        .save_fill(3, canvas.get_time(-2), Some(canvas.get_time(-3)))
        .await;
    assert_eq!(canvas.load_states().await, (build_state(3), build_state(1)));

    canvas.save_fill(4, canvas.get_time(-1), None).await;
    assert_eq!(canvas.load_states().await, (build_state(4), build_state(3)));
}

#[tokio::test]
async fn superseded_states_leave_no_files() {
    let canvas = Canvas::open().await;
    let page_file_count = canvas.app.list_media_files().len();

    canvas.save_fill(1, canvas.get_time(-4), None).await;
    canvas
        .save_fill(2, canvas.get_time(-3), Some(canvas.get_time(-4)))
        .await;
    canvas.save_fill(3, canvas.get_time(-2), None).await;
    canvas.save_fill(4, canvas.get_time(-1), None).await;

    assert_eq!(canvas.app.list_media_files().len(), page_file_count + 2);
}

#[tokio::test]
async fn clock_that_is_a_day_ahead_does_not_beat_later_edits() {
    let canvas = Canvas::open().await;
    canvas.save_fill(1, canvas.get_time(24 * 60), None).await;
    canvas.app.clock.advance(TimeDelta::minutes(1));

    canvas.save_fill(2, canvas.get_time(0), None).await;

    assert_eq!(canvas.load_states().await.0, build_state(2));
}

#[tokio::test]
async fn repeated_save_is_no_conflict() {
    let canvas = Canvas::open().await;
    let first_result = canvas.save_fill(1, canvas.get_time(-1), None).await;

    assert_eq!(
        canvas.save_fill(1, canvas.get_time(-1), None).await,
        first_result
    );
}

#[tokio::test]
async fn pages_of_one_book_are_colored_independently() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let path = get_coloring_path(&parent.create_default_book().await);

    for (page_ref, region) in [("page-1", 1), ("page-2", 2)] {
        let input = json!({ "pageRef": page_ref, "updatedAt": app.state.now(), "state": build_state(region) });
        assert_eq!(
            parent.put(&path, input).await.expect_success()["hasReplacedVersion"],
            false
        );
    }

    let colorings = parent
        .get(&format!("{path}?pageRef=page-2"))
        .await
        .expect_success();
    assert_eq!(colorings.as_array().unwrap().len(), 1);
    assert_eq!(colorings[0]["state"], build_state(2));
}

#[tokio::test]
async fn invalid_state_is_refused_and_the_stored_one_stays() {
    let canvas = Canvas::open().await;
    canvas.save_fill(1, canvas.get_time(-1), None).await;

    for operation in [
        json!({ "kind": "fill", "region": 1, "color": "red\"/><script>" }),
        json!({ "kind": "fill", "region": -1, "color": "#000000" }),
        json!({ "kind": "brush", "color": "#000000", "width": 0, "points": [1, 2] }),
        json!({ "kind": "erase", "width": 10, "points": [1, 2, 3] }),
        json!({ "kind": "erase", "width": 10, "points": [1, 1e30] }),
        json!({ "kind": "sticker" }),
    ] {
        let state = json!({ "version": 1, "operations": [operation] });
        canvas
            .put_state(state, canvas.get_time(0), None)
            .await
            .expect_error(400, "invalidRequest");
    }
    assert_eq!(canvas.load_states().await.0, build_state(1));
}

#[tokio::test]
async fn unknown_page_is_refused() {
    let canvas = Canvas::open().await;

    let input =
        json!({ "pageRef": "page-2", "updatedAt": canvas.get_time(0), "state": build_state(1) });

    assert_eq!(
        canvas
            .parent
            .put(&canvas.path, input)
            .await
            .expect_error(400, "invalidRequest")["field"],
        "pageRef"
    );
}

#[tokio::test]
async fn state_of_over_3_megabytes_round_trips() {
    let canvas = Canvas::open().await;
    let stroke = json!({ "kind": "brush", "color": "#123456", "width": 24.5, "points": vec![123.4; 2000], "clipRegion": 2 });
    let state = json!({ "version": 1, "operations": vec![stroke; 270] });

    canvas
        .put_state(state.clone(), canvas.get_time(0), None)
        .await
        .expect_success();

    assert!(canvas.load_states().await.0 == state);
}
