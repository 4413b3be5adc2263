//! Validates each change separately, so that one bad record does not block its batch.

use uuid::Uuid;

use super::batch::{Change, RecordContent};
use super::models::{PushResult, PushedChange, RecordData, RecordKey};

const MAX_COLLECTION_BYTES: usize = 64;
const MAX_ID_BYTES: usize = 200;
const MAX_DATA_BYTES: usize = 256 * 1024;

const MALFORMED_MESSAGE: &str = "This item is in a form that can't be backed up.";
const TOO_LARGE_MESSAGE: &str = "This item is too large to back up. Shorten its text.";

pub fn validate_change(change: PushedChange) -> Result<Change, PushResult> {
    let key = RecordKey {
        collection: change.collection,
        id: change.id,
    };
    let content = validate_key(&key).and_then(|()| {
        change
            .data
            .map(|data| validate_content(data, change.parent, change.photo_key))
            .transpose()
    });
    match content {
        Ok(content) => Ok(Change {
            key,
            base_version: change.base_version,
            content,
        }),
        Err(message) => Err(PushResult::rejected(key, message)),
    }
}

fn validate_content(
    data: RecordData,
    parent: Option<RecordKey>,
    photo_key: Option<String>,
) -> Result<RecordContent, &'static str> {
    if data.as_json().len() > MAX_DATA_BYTES {
        return Err(TOO_LARGE_MESSAGE);
    }
    if !data.as_json().starts_with('{') {
        return Err(MALFORMED_MESSAGE);
    }
    if let Some(parent) = &parent {
        validate_key(parent)?;
    }
    let photo_key = photo_key
        .as_deref()
        .map(Uuid::parse_str)
        .transpose()
        .map_err(|_| MALFORMED_MESSAGE)?;
    Ok(RecordContent {
        data,
        parent,
        photo_key,
    })
}

fn validate_key(key: &RecordKey) -> Result<(), &'static str> {
    let is_valid =
        |text: &str, max_bytes| (1..=max_bytes).contains(&text.len()) && !text.contains('\0');
    if is_valid(&key.collection, MAX_COLLECTION_BYTES) && is_valid(&key.id, MAX_ID_BYTES) {
        Ok(())
    } else {
        Err(MALFORMED_MESSAGE)
    }
}
