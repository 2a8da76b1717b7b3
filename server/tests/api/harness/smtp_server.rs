use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

use super::{Client, json};

/// A loopback SMTP server that keeps the messages it receives.
#[derive(Clone)]
pub struct SmtpServer {
    pub url: String,
    messages: Arc<Mutex<Vec<String>>>,
    is_down: Arc<Mutex<bool>>,
}

impl SmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let server = Self {
            url,
            messages: Arc::default(),
            is_down: Arc::default(),
        };
        let acceptor = server.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                if !*acceptor.is_down.lock().unwrap() {
                    tokio::spawn(acceptor.clone().run_session(stream));
                }
            }
        });
        server
    }

    /// While it is down, the server closes each connection at once.
    pub fn set_down(&self, is_down: bool) {
        *self.is_down.lock().unwrap() = is_down;
    }

    pub fn list_messages(&self) -> Vec<String> {
        self.messages.lock().unwrap().clone()
    }

    pub fn find_latest_code(&self) -> Option<String> {
        let messages = self.list_messages();
        let (_, rest) = messages
            .iter()
            .rev()
            .find_map(|message| message.split_once("sign-in code is "))?;
        Some(rest[..6].to_owned())
    }

    async fn run_session(self, stream: TcpStream) -> std::io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 localhost\r\n").await?;
        while let Some(command) = lines.next_line().await? {
            if command == "DATA" {
                writer.write_all(b"354 Continue\r\n").await?;
                let mut message = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    message += &format!("{line}\n");
                }
                self.messages.lock().unwrap().push(message);
            }
            writer
                .write_all(if command == "QUIT" {
                    b"221 Bye\r\n"
                } else {
                    b"250 OK\r\n"
                })
                .await?;
        }
        Ok(())
    }
}

pub async fn sign_in_by_smtp(client: &Client, smtp: &SmtpServer, email: &str) -> Client {
    client
        .post("/auth/request", json!({ "email": email }))
        .await
        .expect_success();
    let sign_in = client
        .post(
            "/auth/verify",
            json!({ "email": email, "code": smtp.find_latest_code() }),
        )
        .await;
    let mut client = client.clone();
    client.token = sign_in.expect_success()["token"].as_str().map(String::from);
    client
}
