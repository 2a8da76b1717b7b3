//! Learning pages: letters, numbers, foods and find-and-seek.
