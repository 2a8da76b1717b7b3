use std::sync::Mutex;

use async_trait::async_trait;
use crayonberry_server::mail::{Mail, Mailer};

/// A `Mailer` that keeps what it is given.
#[derive(Default)]
pub struct Mailbox(Mutex<Vec<(String, Mail)>>);

impl Mailbox {
    pub fn list_mails(&self, recipient: &str) -> Vec<Mail> {
        let mails = self.0.lock().unwrap();
        mails
            .iter()
            .filter(|(address, _)| address == recipient)
            .map(|(_, mail)| mail.clone())
            .collect()
    }

    pub fn find_latest_code(&self, recipient: &str) -> Option<String> {
        self.list_mails(recipient)
            .into_iter()
            .rev()
            .find_map(|mail| match mail {
                Mail::SignInCode { code } => Some(code),
                _ => None,
            })
    }
}

#[async_trait]
impl Mailer for Mailbox {
    async fn send(&self, recipient: &str, mail: Mail) -> anyhow::Result<()> {
        self.0.lock().unwrap().push((recipient.to_owned(), mail));
        Ok(())
    }
}
