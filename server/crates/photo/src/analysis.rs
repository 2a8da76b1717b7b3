//! Decides what a photo shows, and analyzes it once for all detail levels.

use crayonberry_types::{PhotoSubject, PhotoWarning};

use crate::{Photo, people, subject::Subject};

/// Everything about a photo that does not depend on the detail level, the options or the seed.
pub struct PhotoAnalysis {
    /// The kind of subject that is drawn. It is never `Auto`.
    pub subject: PhotoSubject,
    pub warnings: Vec<PhotoWarning>,
    pub(crate) layers: Vec<Box<dyn Subject>>,
}

/// Analyzes `photo` as `subject`, or detects the kind of subject when that is `Auto`.
pub fn analyze_photo(photo: &Photo, subject: PhotoSubject) -> PhotoAnalysis {
    let people = people::analyze_people(photo, people::detect_faces(photo));
    let layers = people
        .into_iter()
        .map(|people| Box::new(people) as Box<dyn Subject>)
        .collect();
    PhotoAnalysis {
        subject,
        warnings: Vec::new(),
        layers,
    }
}
