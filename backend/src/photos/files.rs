//! The files in `PHOTO_DIRECTORY`. Their names are random ids that no client chooses or sees.

use std::io::{self, ErrorKind};
use std::path::{Path, PathBuf};

use actix_files::NamedFile;
use actix_web::http::StatusCode;
use anyhow::Context;
use image::{ImageError, ImageReader};
use tokio::fs::{self, File};
use tokio::io::BufWriter;
use uuid::Uuid;

use super::upload::{MAX_PHOTO_PIXEL_COUNT, PhotoUpload, build_too_large_error};
use crate::error::ApiError;

const OWNER_ONLY_MODE: u32 = 0o600;
const WRITE_BUFFER_BYTES: usize = 256 * 1024;

pub struct PhotoFile {
    pub file_id: Uuid,
    pub content_type: String,
    pub byte_count: i64,
}

pub struct PhotoDirectory(PathBuf);

impl PhotoDirectory {
    /// Creates the directory and checks that it is writable.
    pub fn create(path: PathBuf) -> anyhow::Result<Self> {
        std::fs::create_dir_all(&path)
            .and_then(|()| tempfile::tempfile_in(&path))
            .with_context(|| format!("PHOTO_DIRECTORY is not writable: path={}", path.display()))?;
        Ok(Self(path))
    }

    /// Writes the upload durably and checks that it is an image. The caller removes the file on error.
    pub async fn write_file(
        &self,
        file_id: Uuid,
        upload: PhotoUpload,
    ) -> Result<PhotoFile, ApiError> {
        let file = self.create_file(file_id).await.map_err(convert_io_error)?;
        let mut writer = BufWriter::with_capacity(WRITE_BUFFER_BYTES, file);
        let byte_count = upload.copy_to(&mut writer).await?;

        let path = self.resolve_file(file_id);
        let validation = tokio::task::spawn_blocking(move || validate_image(&path));
        let content_type = validation.await.context("Image validation panicked")??;
        self.sync_file(file_id, writer.get_ref())
            .await
            .map_err(convert_io_error)?;
        Ok(PhotoFile {
            file_id,
            content_type: content_type.to_owned(),
            byte_count: byte_count as i64,
        })
    }

    pub async fn open_file(&self, photo: &PhotoFile) -> Result<NamedFile, ApiError> {
        let path = self.resolve_file(photo.file_id);
        let file = File::open(&path)
            .await
            .map_err(|error| match error.kind() {
                ErrorKind::NotFound => ApiError::not_found().with_cause(error),
                _ => convert_io_error(error),
            })?;
        let content_type = photo
            .content_type
            .parse()
            .context("Invalid photos.content_type")?;
        let named_file =
            NamedFile::from_file(file.into_std().await, path).map_err(convert_io_error)?;
        Ok(named_file
            .set_content_type(content_type)
            .disable_content_disposition())
    }

    /// Succeeds if the file does not exist.
    pub async fn remove_file(&self, file_id: Uuid) -> io::Result<()> {
        match fs::remove_file(self.resolve_file(file_id)).await {
            Err(error) if error.kind() == ErrorKind::NotFound => Ok(()),
            result => result,
        }
    }

    async fn create_file(&self, file_id: Uuid) -> io::Result<File> {
        fs::create_dir_all(self.resolve_shard(file_id)).await?;
        File::options()
            .write(true)
            .create_new(true)
            .mode(OWNER_ONLY_MODE)
            .open(self.resolve_file(file_id))
            .await
    }

    /// Flushes the contents and the directory entry, so that a committed photo survives power loss.
    async fn sync_file(&self, file_id: Uuid, file: &File) -> io::Result<()> {
        file.sync_all().await?;
        File::open(self.resolve_shard(file_id))
            .await?
            .sync_all()
            .await
    }

    /// Spreads the files over 256 subdirectories, by the first byte of `file_id`.
    fn resolve_shard(&self, file_id: Uuid) -> PathBuf {
        self.0.join(hex::encode(&file_id.as_bytes()[..1]))
    }

    fn resolve_file(&self, file_id: Uuid) -> PathBuf {
        self.resolve_shard(file_id).join(file_id.to_string())
    }
}

/// Parses the image's headers, without decoding pixels, and returns its media type.
fn validate_image(path: &Path) -> Result<&'static str, ApiError> {
    let reader = ImageReader::open(path)
        .and_then(ImageReader::with_guessed_format)
        .map_err(convert_io_error)?;
    match (reader.format(), reader.into_dimensions()) {
        (Some(format), Ok((width, height)))
            if u64::from(width) * u64::from(height) <= MAX_PHOTO_PIXEL_COUNT =>
        {
            Ok(format.to_mime_type())
        }
        (_, Ok(_) | Err(ImageError::Limits(_))) => Err(build_too_large_error()),
        (_, Err(_)) => Err(ApiError::unprocessable(
            "invalid_photo",
            "That file isn't a JPEG or PNG photo.",
        )),
    }
}

pub fn convert_io_error(error: io::Error) -> ApiError {
    let kind = error.kind();
    let cause = anyhow::Error::from(error).context("PHOTO_DIRECTORY I/O failed");
    match kind {
        ErrorKind::StorageFull | ErrorKind::QuotaExceeded | ErrorKind::FileTooLarge => {
            let message = "We can't back up photos right now. This one is still on your phone.";
            ApiError::new(StatusCode::INSUFFICIENT_STORAGE, "storage_full", message)
                .with_cause(cause)
        }
        _ => cause.into(),
    }
}
