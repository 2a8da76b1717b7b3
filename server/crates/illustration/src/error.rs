/// Why a picture could not be drawn.
#[derive(Debug, Clone, PartialEq, Eq, thiserror::Error)]
pub enum IllustrationError {
    #[error("unknown asset id {0:?}")]
    UnknownAsset(String),
    #[error("unknown background id {0:?}")]
    UnknownBackground(String),
    #[error("the scene's actors and props do not fit in the frame")]
    Overcrowded,
}

pub type Result<T, E = IllustrationError> = std::result::Result<T, E>;
