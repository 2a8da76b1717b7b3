use axum::Json;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ErrorCode {
    InvalidRequest,
    InvalidEmail,
    InvalidCode,
    CodeExpired,
    Unauthorized,
    NoPageCredits,
    NoStoryCredits,
    ConsentRequired,
    NotFound,
    PhotoNotFound,
    MethodNotAllowed,
    RequestTimeout,
    InvalidState,
    LimitReached,
    IdempotencyKeyReused,
    StoryAlreadyChosen,
    ReceiptAlreadyUsed,
    PurchasePending,
    SourcePhotoPurged,
    RequestTooLarge,
    PhotoTooLarge,
    PhotoTooSmall,
    PhotoFormatUnsupported,
    PhotoUnreadable,
    PromptRefused,
    PromptNeedsClarification,
    InvalidReceipt,
    RateLimited,
    Internal,
    MailUnavailable,
    StoreUnavailable,
    Unavailable,
}

impl ErrorCode {
    /// The HTTP status and the default message, which the app shows to the parent.
    #[rustfmt::skip] // One row per code.
    fn describe(self) -> (u16, &'static str) {
        match self {
            Self::InvalidRequest => (400, "Something in that request wasn't right."),
            Self::InvalidEmail => (400, "That doesn't look like an e-mail address."),
            Self::InvalidCode => (401, "That code isn't right. Check it and try again."),
            Self::CodeExpired => (401, "That code has expired. Ask for a new one."),
            Self::Unauthorized => (401, "Please sign in again."),
            Self::NoPageCredits => (402, "You have no page credits left."),
            Self::NoStoryCredits => (402, "You have no story credits left."),
            Self::ConsentRequired => (403, "We need a parent's consent first."),
            Self::NotFound => (404, "We couldn't find that. It may have been deleted."),
            Self::PhotoNotFound => (404, "We no longer have that photo. Please pick it again."),
            Self::MethodNotAllowed => (405, "That action isn't available."),
            Self::RequestTimeout => (408, "That took too long. Please try again."),
            Self::InvalidState => (409, "That can't be done right now."),
            Self::LimitReached => (409, "There's no room for another one."),
            Self::IdempotencyKeyReused => (409, "That request was already sent with other details."),
            Self::StoryAlreadyChosen => (409, "A different adventure was already chosen."),
            Self::ReceiptAlreadyUsed => (409, "That purchase belongs to another Crayonberry account."),
            Self::PurchasePending => (409, "The store hasn't finished that purchase yet."),
            Self::SourcePhotoPurged => (410, "We delete photos after 30 days. Please pick it again."),
            Self::RequestTooLarge => (413, "That is too large to send."),
            Self::PhotoTooLarge => (413, "That photo is too large. The limit is 20 MB and 100 megapixels."),
            Self::PhotoTooSmall => (422, "That photo is too small. Each side needs at least 256 pixels."),
            Self::PhotoFormatUnsupported => (415, "That file isn't a JPEG, PNG or WebP photo."),
            Self::PhotoUnreadable => (422, "That photo is damaged, so we couldn't open it."),
            Self::PromptRefused => (422, "Let's try a different idea"),
            Self::PromptNeedsClarification => (422, "Tell us a little more about the story."),
            Self::InvalidReceipt => (422, "The store couldn't confirm that purchase."),
            Self::RateLimited => (429, "That was a lot of tries. Please wait a few minutes."),
            Self::Internal => (500, "Something went wrong on our side. Please try again."),
            Self::MailUnavailable => (503, "We couldn't send the e-mail. Please try again shortly."),
            Self::StoreUnavailable => (503, "We couldn't reach the store. Please try again shortly."),
            Self::Unavailable => (503, "Crayonberry is busy right now. Please try again shortly."),
        }
    }
}

/// The body of every error response.
#[derive(Debug, Serialize, ToSchema, thiserror::Error)]
#[error("{code:?}: {message}")]
pub struct ApiError {
    pub code: ErrorCode,
    pub message: String,
    /// The request field that caused the error.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(value_type = Option<String>, nullable = false)]
    pub field: Option<&'static str>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
            field: None,
        }
    }

    pub fn invalid_field(field: &'static str, message: impl Into<String>) -> Self {
        Self::new(ErrorCode::InvalidRequest, message).with_field(field)
    }

    pub fn with_field(self, field: &'static str) -> Self {
        Self {
            field: Some(field),
            ..self
        }
    }

    /// Logs the cause, which the client never sees.
    pub fn from_cause(code: ErrorCode, cause: impl std::fmt::Display) -> Self {
        tracing::error!(cause = format!("{cause:#}"), ?code, "operation failed");
        code.into()
    }
}

impl From<ErrorCode> for ApiError {
    fn from(code: ErrorCode) -> Self {
        Self::new(code, code.describe().1)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let code = match &error {
            sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut => ErrorCode::Unavailable,
            // SQLSTATE class 57P: the server is shutting down or starting up.
            sqlx::Error::Database(cause)
                if cause.code().is_some_and(|code| code.starts_with("57P")) =>
            {
                ErrorCode::Unavailable
            }
            _ => ErrorCode::Internal,
        };
        Self::from_cause(code, error)
    }
}

impl From<std::io::Error> for ApiError {
    fn from(error: std::io::Error) -> Self {
        Self::from_cause(ErrorCode::Unavailable, error)
    }
}

impl From<serde_json::Error> for ApiError {
    fn from(error: serde_json::Error) -> Self {
        Self::from_cause(ErrorCode::Internal, error)
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        Self::from_cause(ErrorCode::Internal, error)
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let status = StatusCode::from_u16(self.code.describe().0)
            .unwrap_or(StatusCode::INTERNAL_SERVER_ERROR);
        (status, Json(self)).into_response()
    }
}
