//! The conflict rules, applied in memory to the records that one request touches.

use std::collections::{HashMap, HashSet};

use uuid::Uuid;

use super::models::{PushResult, PushStatus, RecordData, RecordKey};

pub struct RecordContent {
    pub data: RecordData,
    pub parent: Option<RecordKey>,
    pub photo_key: Option<Uuid>,
}

pub struct Record {
    pub version: i64,
    /// The version of the latest tombstone, kept when the record is recreated; 0 if never deleted.
    pub deletion_version: i64,
    /// `None` for a tombstone.
    pub content: Option<RecordContent>,
}

impl Record {
    pub fn data(&self) -> Option<&RecordData> {
        self.content.as_ref().map(|content| &content.data)
    }

    pub fn parent(&self) -> Option<&RecordKey> {
        self.content.as_ref()?.parent.as_ref()
    }

    pub fn photo_key(&self) -> Option<Uuid> {
        self.content.as_ref()?.photo_key
    }
}

pub struct Change {
    pub key: RecordKey,
    pub base_version: i64,
    /// `None` for a deletion.
    pub content: Option<RecordContent>,
}

impl Change {
    /// The records that decide the outcome: the changed one and its parent.
    pub fn list_referenced_keys(&self) -> impl Iterator<Item = &RecordKey> {
        let parent = self
            .content
            .as_ref()
            .and_then(|content| content.parent.as_ref());
        std::iter::once(&self.key).chain(parent)
    }
}

pub struct Batch {
    records: HashMap<RecordKey, Record>,
    modified_keys: HashSet<RecordKey>,
    /// The account's version counter.
    pub last_version: i64,
    /// The photos of deleted records.
    pub released_photo_keys: Vec<Uuid>,
}

impl Batch {
    /// `records` holds every stored record that a change of the batch references.
    pub fn new(records: HashMap<RecordKey, Record>, last_version: i64) -> Self {
        Self {
            records,
            modified_keys: HashSet::new(),
            last_version,
            released_photo_keys: Vec::new(),
        }
    }

    pub fn apply_change(&mut self, change: Change) -> PushResult {
        let Change {
            key,
            base_version,
            content,
        } = change;
        let status = match content {
            Some(content) => self.apply_write(&key, base_version, content),
            None => self.apply_deletion(&key, base_version),
        };
        let record = &self.records[&key];
        PushResult {
            collection: key.collection,
            id: key.id,
            status,
            version: record.version,
            data: record
                .data()
                .filter(|_| status == PushStatus::Conflict)
                .cloned(),
            message: None,
        }
    }

    /// True for every change except the deletion of a stored record.
    pub fn needs_storage(&self, change: &Change) -> bool {
        change.content.is_some() || !self.records.contains_key(&change.key)
    }

    /// Each entry is a record's key and its photo key.
    pub fn delete_descendants(&mut self, descendants: Vec<(RecordKey, Option<Uuid>)>) {
        for (key, photo_key) in descendants {
            self.released_photo_keys.extend(photo_key);
            self.store_tombstone(&key);
        }
    }

    /// Returns the records that were modified since the previous call.
    pub fn take_modified_records(&mut self) -> Vec<(&RecordKey, &Record)> {
        let keys = std::mem::take(&mut self.modified_keys);
        self.records
            .iter()
            .filter(|(key, _)| keys.contains(key))
            .collect()
    }

    fn apply_write(
        &mut self,
        key: &RecordKey,
        base_version: i64,
        content: RecordContent,
    ) -> PushStatus {
        let has_deleted_parent = content
            .parent
            .as_ref()
            .is_some_and(|parent| self.is_tombstone(parent));
        if let Some(record) = self.records.get(key) {
            let is_stale = base_version != record.version;
            let has_same_links = record.parent() == content.parent.as_ref()
                && record.photo_key() == content.photo_key;
            let is_repeat = record.data() == Some(&content.data) && (is_stale || has_same_links);
            if is_repeat {
                return PushStatus::Stored;
            }
            if is_stale {
                // A deletion overrides a stale edit, whose photo may have been uploaded since. A
                // new record is sent again on top of the tombstone, so its photo stays.
                if record.content.is_none() && (base_version > 0 || has_deleted_parent) {
                    self.released_photo_keys.extend(content.photo_key);
                }
                return PushStatus::Conflict;
            }
        }
        if has_deleted_parent {
            self.released_photo_keys.extend(content.photo_key);
            self.store_tombstone(key);
            return PushStatus::Conflict;
        }
        let deletion_version = self
            .records
            .get(key)
            .map_or(0, |record| record.deletion_version);
        self.store_record(
            key,
            Record {
                version: self.last_version + 1,
                deletion_version,
                content: Some(content),
            },
        );
        PushStatus::Stored
    }

    fn apply_deletion(&mut self, key: &RecordKey, base_version: i64) -> PushStatus {
        match self.records.get(key) {
            // The version that the sender deleted is already gone. Any content was recreated since.
            Some(record) if base_version < record.deletion_version => match record.content {
                Some(_) => PushStatus::Conflict,
                None => PushStatus::Stored,
            },
            // An unknown or deleted record gets a tombstone too, which stops a write still in transit.
            _ => {
                self.store_tombstone(key);
                PushStatus::Stored
            }
        }
    }

    fn is_tombstone(&self, key: &RecordKey) -> bool {
        self.records
            .get(key)
            .is_some_and(|record| record.content.is_none())
    }

    fn store_tombstone(&mut self, key: &RecordKey) {
        let photo_key = self.records.get(key).and_then(Record::photo_key);
        self.released_photo_keys.extend(photo_key);
        let version = self.last_version + 1;
        self.store_record(
            key,
            Record {
                version,
                deletion_version: version,
                content: None,
            },
        );
    }

    fn store_record(&mut self, key: &RecordKey, record: Record) {
        self.last_version = record.version;
        self.modified_keys.insert(key.clone());
        self.records.insert(key.clone(), record);
    }
}
