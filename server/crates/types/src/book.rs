use serde::{Deserialize, Serialize};

use crate::Scene;

/// A story with its text complete and its illustrations described but not drawn.
#[derive(Debug, Default, Clone, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Book {
    pub title: String,
    pub summary: String,
    pub cover: Scene,
    pub pages: Vec<BookPage>,
}

#[derive(Debug, Default, Clone, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct BookPage {
    pub text: String,
    pub scene: Scene,
    /// The authored passage of this page. Later books of the same child avoid recent passages.
    pub passage_id: String,
}
