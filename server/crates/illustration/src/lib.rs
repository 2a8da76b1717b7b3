//! Characters, backgrounds, props and the scene composer.
