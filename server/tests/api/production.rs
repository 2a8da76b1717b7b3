//! Runs the production binary as an operator would.

use std::io::{BufRead, BufReader, Read};
use std::process::{Child, ChildStdout, Command, Stdio};

use tempfile::TempDir;

use crate::harness::*;
use crate::support::database::TemporaryDatabase;

const EMAIL: &str = "parent@example.com";

struct Deployment {
    database: TemporaryDatabase,
    media_directory: TempDir,
    smtp: SmtpServer,
}

impl Deployment {
    async fn create() -> Self {
        Self {
            database: TemporaryDatabase::create().await,
            media_directory: tempfile::tempdir().unwrap(),
            smtp: SmtpServer::start().await,
        }
    }

    fn build_command(&self, arguments: &[&str]) -> Command {
        let mut command = Command::new(env!("CARGO_BIN_EXE_crayonberry-server"));
        command
            .args(arguments)
            .env_clear()
            .env("MEDIA_DIRECTORY", self.media_directory.path())
            .envs([
                ("DATABASE_URL", self.database.url.as_str()),
                ("LISTEN_ADDRESS", "127.0.0.1:0"),
                ("SMTP_URL", &self.smtp.url),
                ("MAIL_FROM", "Crayonberry <hello@example.com>"),
                ("SUPPORT_EMAIL", "support@example.com"),
            ]);
        command
    }

    fn start_process(&self, subcommand: &str) -> Process {
        let mut child = self
            .build_command(&[subcommand])
            .stdout(Stdio::piped())
            .spawn()
            .unwrap();
        Process {
            log: BufReader::new(child.stdout.take().unwrap()),
            child,
        }
    }
}

struct Process {
    child: Child,
    log: BufReader<ChildStdout>,
}

impl Process {
    fn wait_until_listening(&mut self) -> Client {
        let mut entries = (&mut self.log)
            .lines()
            .map(|line| serde_json::from_str::<Value>(&line.unwrap()).unwrap());
        let entry = entries
            .find(|entry| entry["fields"]["message"] == "listening")
            .unwrap();
        Client::new(format!(
            "http://{}",
            entry["fields"]["address"].as_str().unwrap()
        ))
    }

    /// Sends SIGTERM, asserts a clean exit, and returns the rest of the log.
    fn terminate(mut self) -> String {
        Command::new("sh")
            .args(["-c", &format!("kill -TERM {}", self.child.id())])
            .status()
            .unwrap();
        let mut log = String::new();
        self.log.read_to_string(&mut log).unwrap();
        assert!(self.child.wait().unwrap().success(), "{log}");
        log
    }
}

impl Drop for Process {
    fn drop(&mut self) {
        // Both calls are harmless for a process that has already exited.
        let _ = self.child.kill();
        let _ = self.child.wait();
    }
}

#[track_caller]
fn assert_refuses_to_start(command: &mut Command, variable: &str) {
    let output = command.output().unwrap();
    let message = String::from_utf8_lossy(&output.stderr);
    assert!(
        !output.status.success() && message.contains(variable),
        "{variable}: {message}"
    );
}

#[tokio::test]
async fn missing_variable_is_named() {
    let deployment = Deployment::create().await;

    for variable in [
        "DATABASE_URL",
        "MEDIA_DIRECTORY",
        "SMTP_URL",
        "MAIL_FROM",
        "SUPPORT_EMAIL",
    ] {
        assert_refuses_to_start(
            deployment.build_command(&["serve"]).env_remove(variable),
            variable,
        );
    }
}

#[tokio::test]
async fn invalid_variable_is_named() {
    let deployment = Deployment::create().await;

    for variable in [
        "DATABASE_URL",
        "LISTEN_ADDRESS",
        "SMTP_URL",
        "MAIL_FROM",
        "JOB_CONCURRENCY",
        "APP_STORE_ENVIRONMENTS",
    ] {
        assert_refuses_to_start(
            deployment
                .build_command(&["serve"])
                .env(variable, "not valid"),
            variable,
        );
    }
}

#[tokio::test]
async fn incomplete_store_configuration_is_named() {
    let deployment = Deployment::create().await;

    let mut command = deployment.build_command(&["serve"]);

    assert_refuses_to_start(
        command.env("APP_STORE_BUNDLE_ID", "com.example.app"),
        "APP_STORE_ROOT_CERTIFICATE_FILE",
    );
}

#[tokio::test(flavor = "multi_thread", worker_threads = 1)]
async fn dev_receipt_grants_nothing() {
    let deployment = Deployment::create().await;
    let mut server = deployment.start_process("serve");
    let client = sign_in_by_smtp(&server.wait_until_listening(), &deployment.smtp, EMAIL).await;

    let response = client
        .post(
            "/purchases",
            json!({ "productId": "pages_25", "receiptRef": "dev:1" }),
        )
        .await;

    response.expect_error(503, "storeUnavailable");
}

#[tokio::test(flavor = "multi_thread", worker_threads = 1)]
async fn separate_api_and_worker_make_a_page_and_log_nothing_private() {
    let deployment = Deployment::create().await;
    let grant = deployment
        .build_command(&["grant", "--email", EMAIL, "--plan", "basic", "--pages", "7"])
        .output()
        .unwrap();
    assert!(grant.status.success());
    let (mut api, worker) = (
        deployment.start_process("api"),
        deployment.start_process("worker"),
    );

    let client = sign_in_by_smtp(&api.wait_until_listening(), &deployment.smtp, EMAIL).await;
    client
        .put("/consent", json!({ "version": 1 }))
        .await
        .expect_success();
    let birth_year = chrono::Datelike::year(&chrono::Utc::now()) - 5;
    let child = client
        .post(
            "/children",
            json!({ "name": "Marigold", "birthYear": birth_year }),
        )
        .await
        .expect_success();
    let idea =
        json!({ "childId": child["id"], "heroRef": "child", "prompt": "a picnic with a walrus" });
    client.post("/stories/check", idea).await.expect_success();
    let input =
        json!({ "type": "learnPage", "childId": child["id"], "options": { "category": "foods" } });
    let creation = client.post("/creations", input).await.expect_success();
    client
        .wait_for_status(&get_creation_path(&creation), "ready")
        .await;

    let balances = client.get("/account").await.expect_success()["balances"].clone();
    assert_eq!(
        balances,
        json!({ "pageMonthly": 99, "storyMonthly": 1, "pageExtra": 7, "storyExtra": 0 })
    );
    let log = api.terminate() + &worker.terminate();
    assert!(log.contains("\"request_id\""));
    for private_value in [EMAIL, "Marigold", "walrus", client.token.as_ref().unwrap()] {
        assert!(
            !log.contains(private_value),
            "the log holds {private_value}"
        );
    }
}
