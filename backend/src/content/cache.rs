use std::io::Write;
use std::sync::Arc;

use actix_web::http::header::EntityTag;
use actix_web::web::Bytes;
use anyhow::Context;
use flate2::Compression;
use flate2::write::GzEncoder;
use sha2::{Digest, Sha256};
use sqlx::PgPool;
use tokio::sync::RwLock;
use uuid::Uuid;

use super::models::Content;
use super::repository;
use crate::error::ApiError;

const ENTITY_TAG_BYTES: usize = 16;

/// The response bodies for one revision of the content.
pub struct EncodedContent {
    revision: Uuid,
    /// A hash of `json`, so an edit to a draft makes no phone download again.
    pub entity_tag: EntityTag,
    pub json: Bytes,
    pub gzipped_json: Bytes,
}

#[derive(Default)]
pub struct ContentCache(RwLock<Option<Arc<EncodedContent>>>);

impl ContentCache {
    /// Checks the database's revision on every call, so the result includes every committed edit.
    pub async fn get_current(&self, pool: &PgPool) -> Result<Arc<EncodedContent>, ApiError> {
        let revision = repository::load_revision(pool).await?;
        let is_current = |cached: &Arc<EncodedContent>| cached.revision == revision;
        if let Some(cached) = self.0.read().await.clone().filter(is_current) {
            return Ok(cached);
        }

        // Concurrent requests wait here and reuse the result of the first.
        let mut entry = self.0.write().await;
        if let Some(cached) = entry.clone().filter(is_current) {
            return Ok(cached);
        }
        let (revision, content) = repository::load_content(pool).await?;
        let encoding = tokio::task::spawn_blocking(move || encode_content(revision, &content));
        let encoded = Arc::new(encoding.await.context("Content encoding panicked")??);
        *entry = Some(Arc::clone(&encoded));
        Ok(encoded)
    }
}

fn encode_content(revision: Uuid, content: &Content) -> anyhow::Result<EncodedContent> {
    let json = serde_json::to_vec(content)?;
    let mut encoder = GzEncoder::new(Vec::new(), Compression::default());
    encoder.write_all(&json)?;
    Ok(EncodedContent {
        revision,
        entity_tag: EntityTag::new_weak(hex::encode(&Sha256::digest(&json)[..ENTITY_TAG_BYTES])),
        json: json.into(),
        gzipped_json: encoder.finish()?.into(),
    })
}
