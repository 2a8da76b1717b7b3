use std::time::Duration;

use async_trait::async_trait;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use uuid::Uuid;

const SMTP_TIMEOUT: Duration = Duration::from_secs(15);

#[derive(Debug, Clone, PartialEq)]
pub enum Mail {
    SignInCode { code: String },
    ConsentConfirmation { support_email: String },
    DeletionWarning { support_email: String },
}

impl Mail {
    pub fn get_subject(&self) -> String {
        match self {
            Self::SignInCode { code } => format!("{code} is your Crayonberry code"),
            Self::ConsentConfirmation { .. } => "Your consent for Crayonberry".into(),
            Self::DeletionWarning { .. } => {
                "Your Crayonberry account will be deleted in 30 days".into()
            }
        }
    }

    pub fn get_text(&self) -> String {
        match self {
            Self::SignInCode { code } => format!(
                "Your Crayonberry sign-in code is {code}\n\n\
                 It works once, for the next 10 minutes. If you didn't ask for it, you can ignore \
                 this e-mail.\n"
            ),
            Self::ConsentConfirmation { support_email } => format!(
                "You just gave Crayonberry your consent, as a parent or guardian, to store your \
                 child's name, birth year, the photos and notes you add, and the pages and stories \
                 you make.\n\n\
                 We use them only to make your pages and stories. We show no ads and share them \
                 with nobody. A photo is deleted 30 days after its page is made, unless you save \
                 it to a profile or a character.\n\n\
                 To withdraw your consent at any time, open Settings in the app and choose \
                 \"Withdraw consent\". That erases everything about your children, and keeps your \
                 account and credits.\n\n\
                 If this wasn't you, or you have a question, write to {support_email}.\n"
            ),
            Self::DeletionWarning { support_email } => format!(
                "You haven't used Crayonberry for two years. To protect your family's privacy, we \
                 will delete your account, with all of its profiles, pages and stories, in 30 \
                 days.\n\n\
                 To keep it, just open the app and sign in before then.\n\n\
                 If you have a question, write to {support_email}.\n"
            ),
        }
    }
}

#[async_trait]
pub trait Mailer: Send + Sync {
    /// The error is logged, so it must not contain `recipient`.
    async fn send(&self, recipient: &str, mail: Mail) -> anyhow::Result<()>;
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(smtp_url: &str, sender: Mailbox) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)?.build();
        Ok(Self { transport, sender })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send(&self, recipient: &str, mail: Mail) -> anyhow::Result<()> {
        // Gmail rejects a message without a Message-ID, and lettre adds none by default.
        let message_id = format!("<{}@{}>", Uuid::new_v4(), self.sender.email.domain());
        let message = Message::builder()
            .message_id(Some(message_id))
            .from(self.sender.clone())
            .to(Mailbox::new(None, recipient.parse()?))
            .subject(mail.get_subject())
            .header(ContentType::TEXT_PLAIN)
            .body(mail.get_text())?;
        match tokio::time::timeout(SMTP_TIMEOUT, self.transport.send(message)).await? {
            Ok(_) => Ok(()),
            // The text of an SMTP reply often quotes the recipient.
            Err(error) => match error.status() {
                Some(status) => anyhow::bail!("the SMTP server replied with status {status}"),
                None => Err(error.into()),
            },
        }
    }
}
