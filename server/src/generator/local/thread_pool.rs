use std::sync::Arc;

use anyhow::anyhow;
use tokio::sync::{Semaphore, oneshot};

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Priority {
    Normal,
    /// Below the threads that answer requests, so that reads stay fast while every core draws.
    Low,
}

/// Runs CPU-bound tasks on a bounded number of threads. Each task gets a new thread rather than one
/// of tokio's, because a thread cannot raise its priority again.
pub struct ThreadPool {
    permits: Arc<Semaphore>,
    priority: Priority,
}

impl ThreadPool {
    pub fn new(concurrency: usize, priority: Priority) -> Self {
        Self {
            permits: Arc::new(Semaphore::new(concurrency)),
            priority,
        }
    }

    /// The thread holds the permit, so a task whose caller timed out still counts until it ends.
    pub async fn run<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        let permit = self.permits.clone().acquire_owned().await?;
        let priority = self.priority;
        let (sender, receiver) = oneshot::channel();
        std::thread::Builder::new().spawn(move || {
            let _permit = permit;
            if priority == Priority::Low {
                lower_thread_priority();
            }
            // Sending fails only when the caller no longer waits.
            let _ = sender.send(task());
        })?;
        receiver
            .await
            .map_err(|_| anyhow!("the generator panicked"))
    }
}

/// Only Linux has a nice value per thread. Elsewhere this does nothing.
fn lower_thread_priority() {
    #[cfg(target_os = "linux")]
    {
        /// Gives a quarter of a contended core, so that generation still progresses under full load.
        const NICE_INCREMENT: i32 = 5;
        if let Err(error) = rustix::process::nice(NICE_INCREMENT) {
            tracing::warn!(%error, "cannot lower a generator thread's priority");
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn panic_is_an_error_and_frees_its_thread() {
        let pool = ThreadPool::new(1, Priority::Low);

        assert!(pool.run(|| panic!("injected panic")).await.is_err());
        assert_eq!(pool.run(|| 7).await.unwrap(), 7);
    }
}
