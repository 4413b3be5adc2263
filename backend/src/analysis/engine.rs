//! Runs analyses within fixed bounds of queue length, memory and threads.

use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use skin_analysis::{EncodedPhoto, FaceModels, MAX_MEMORY_BYTES, SkinAnalysis, analyze_photo};
use tokio::sync::{OwnedSemaphorePermit, Semaphore};
use tokio::task::spawn_blocking;

use super::errors::build_busy_error;
use crate::config::Settings;
use crate::error::ApiError;
use crate::photos::PhotoUpload;

/// Maximum number of requests that upload, wait or run at one time.
pub const QUEUE_CAPACITY: usize = 64;
/// Maximum total size of the uploaded files in memory.
const UPLOAD_BUDGET_BYTES: usize = 64 * 1024 * 1024;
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
    workers: Arc<Semaphore>,
}

impl AnalysisEngine {
    pub fn load(settings: &Settings) -> anyhow::Result<Self> {
        let models =
            FaceModels::load(&settings.face_model_path).context("Invalid FACE_MODEL_PATH")?;
        let worker_count = std::thread::available_parallelism()?
            .get()
            .min(MAX_WORKER_COUNT);
        Ok(Self {
            models: Arc::new(models),
            queue_slots: Semaphore::new(QUEUE_CAPACITY),
            upload_budget: Arc::new(Semaphore::new(UPLOAD_BUDGET_BYTES)),
            analysis_budget: Arc::new(Semaphore::new(MAX_MEMORY_BYTES as usize)),
            workers: Arc::new(Semaphore::new(worker_count)),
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
        let photo = spawn_blocking(|| EncodedPhoto::parse(bytes))
            .await
            .context("Photo parsing task failed")??;
        let memory_permit = acquire_permits(&self.analysis_budget, photo.memory_bytes()).await?;
        let worker_permit = acquire_permits(&self.workers, 1).await?;

        let models = Arc::clone(&self.models);
        let task = spawn_blocking(move || {
            // The task owns the permits because it keeps running after the client disconnects.
            let _permits = (upload_permit, memory_permit, worker_permit);
            analyze_photo(&models, &photo)
        });
        Ok(task.await.context("Analysis task failed")??)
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
