//! Runs analyses within fixed bounds of queue length, memory and threads.

use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use rayon::{ThreadPool, ThreadPoolBuilder};
use skin_analysis::{EncodedPhoto, FaceModels, MAX_MEMORY_BYTES, SkinAnalysis, analyze_photo};
use tokio::sync::{OwnedSemaphorePermit, Semaphore, oneshot};

use super::errors::build_busy_error;
use crate::config::Settings;
use crate::error::ApiError;
use crate::photos::PhotoUpload;

/// Maximum number of requests that upload, wait or run at one time.
pub const QUEUE_CAPACITY: usize = 64;
/// Maximum total size of the uploaded files in memory.
const UPLOAD_BUDGET_BYTES: usize = 48 * 1024 * 1024;
const MAX_WORKER_COUNT: usize = 4;
/// Below the app's request timeout of 20 s.
const PERMIT_TIMEOUT: Duration = Duration::from_secs(15);

pub struct AnalysisEngine {
    models: Arc<FaceModels>,
    queue_slots: Semaphore,
    /// One permit for each byte.
    upload_budget: Arc<Semaphore>,
    /// One permit for each byte. The largest acceptable photo takes all of them and runs alone.
    analysis_budget: Arc<Semaphore>,
    /// Long-lived threads, because the allocator caches freed memory for each thread.
    workers: ThreadPool,
}

impl AnalysisEngine {
    pub fn load(settings: &Settings) -> anyhow::Result<Self> {
        let models =
            FaceModels::load(&settings.face_model_path).context("Invalid FACE_MODEL_PATH")?;
        let worker_count = std::thread::available_parallelism()?
            .get()
            .min(MAX_WORKER_COUNT);
        let workers = ThreadPoolBuilder::new()
            .num_threads(worker_count)
            .thread_name(|index| format!("analysis-{index}"))
            // Without a handler, a panic aborts the process. `run_on_worker` reports it instead.
            .panic_handler(drop)
            .build()?;
        Ok(Self {
            models: Arc::new(models),
            queue_slots: Semaphore::new(QUEUE_CAPACITY),
            upload_budget: Arc::new(Semaphore::new(UPLOAD_BUDGET_BYTES)),
            analysis_budget: Arc::new(Semaphore::new(MAX_MEMORY_BYTES as usize)),
            workers,
        })
    }

    pub async fn analyze_upload(&self, upload: PhotoUpload) -> Result<SkinAnalysis, ApiError> {
        let _queue_slot = self
            .queue_slots
            .try_acquire()
            .map_err(|_| build_busy_error())?;
        let upload_permit =
            acquire_permits(&self.upload_budget, upload.max_byte_count() as u32).await?;
        let bytes = upload.read_to_end().await?;
        let photo = self.run_on_worker(|| EncodedPhoto::parse(bytes)).await??;
        let memory_permit = acquire_permits(&self.analysis_budget, photo.memory_bytes()).await?;

        let models = Arc::clone(&self.models);
        let analysis = self.run_on_worker(move || {
            // The task owns the permits because it keeps running after the client disconnects.
            let _permits = (upload_permit, memory_permit);
            analyze_photo(&models, &photo)
        });
        Ok(analysis.await??)
    }

    async fn run_on_worker<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        let (sender, receiver) = oneshot::channel();
        // The send fails only when the client has disconnected.
        self.workers.spawn(|| drop(sender.send(task())));
        receiver.await.context("Analysis task panicked")
    }
}

async fn acquire_permits(
    semaphore: &Arc<Semaphore>,
    count: u32,
) -> Result<OwnedSemaphorePermit, ApiError> {
    match tokio::time::timeout(
        PERMIT_TIMEOUT,
        Arc::clone(semaphore).acquire_many_owned(count),
    )
    .await
    {
        Ok(Ok(permit)) => Ok(permit),
        _ => Err(build_busy_error()),
    }
}
