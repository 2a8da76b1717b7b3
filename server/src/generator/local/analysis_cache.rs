use std::sync::Arc;
use std::time::Duration;

use crayonberry_photo::{PhotoAnalysis, analyze_photo, decode_photo};
use crayonberry_types::PhotoSubject;
use moka::policy::EvictionPolicy;
use moka::sync::Cache;
use uuid::Uuid;

use crate::generator::SourcePhoto;

/// An analysis takes about 15 MB.
const CAPACITY: u64 = 16;
/// An analysis holds face landmarks, so it stays in memory only while a parent is likely to need it.
const ENTRY_LIFETIME: Duration = Duration::from_secs(10 * 60);
const EVICTION_INTERVAL: Duration = Duration::from_secs(30);

/// Keeps the slow part of a photo page, so that another level, background or seed is quick.
#[derive(Clone)]
pub struct AnalysisCache(Cache<(Uuid, PhotoSubject), Arc<PhotoAnalysis>>);

impl AnalysisCache {
    /// Also starts a task that frees expired entries, which an unused cache would keep.
    pub fn start() -> Self {
        let cache = Cache::builder()
            .max_capacity(CAPACITY)
            .eviction_policy(EvictionPolicy::lru())
            .time_to_live(ENTRY_LIFETIME)
            .build();
        let evicted_cache = cache.clone();
        tokio::spawn(async move {
            loop {
                tokio::time::sleep(EVICTION_INTERVAL).await;
                evicted_cache.run_pending_tasks();
            }
        });
        Self(cache)
    }

    pub fn get_or_analyze(
        &self,
        photo: &SourcePhoto,
        subject: PhotoSubject,
    ) -> anyhow::Result<Arc<PhotoAnalysis>> {
        let analyze =
            || decode_photo(&photo.jpeg).map(|photo| Arc::new(analyze_photo(&photo, subject)));
        Ok(self.0.try_get_with((photo.id, subject), analyze)?)
    }
}
