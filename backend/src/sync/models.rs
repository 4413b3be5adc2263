use serde::{Deserialize, Serialize};
use serde_json::Value;
use serde_json::value::RawValue;
use utoipa::{IntoParams, ToSchema};

/// A record's fields, returned exactly as the app sent them.
#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[schema(value_type = HashMap<String, Value>)]
pub struct RecordData(Box<RawValue>);

impl RecordData {
    pub fn from_json(json: String) -> serde_json::Result<Self> {
        RawValue::from_string(json).map(Self)
    }

    pub fn as_json(&self) -> &str {
        self.0.get()
    }
}

/// Ignores key order and white space.
impl PartialEq for RecordData {
    fn eq(&self, other: &Self) -> bool {
        let parse_value = |data: &Self| serde_json::from_str::<Value>(data.as_json()).ok();
        self.as_json() == other.as_json()
            || parse_value(self).is_some_and(|value| Some(value) == parse_value(other))
    }
}

#[derive(Clone, PartialEq, Eq, Hash, Deserialize, ToSchema)]
pub struct RecordKey {
    pub collection: String,
    pub id: String,
}

#[derive(Deserialize, IntoParams)]
pub struct PullQuery {
    /// The `cursor` of the previous page, or 0 for everything.
    #[serde(default)]
    pub cursor: i64,
    /// Page size: 500 by default, at most 2,000.
    pub limit: Option<u32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PullResponse {
    /// The current state of each changed record, in version order.
    pub changes: Vec<PulledChange>,
    pub cursor: i64,
    pub has_more: bool,
}

#[derive(Serialize, ToSchema)]
pub struct PulledChange {
    pub collection: String,
    pub id: String,
    pub version: i64,
    /// Null for a deleted record.
    #[schema(required)]
    pub data: Option<RecordData>,
}

#[derive(Deserialize, ToSchema)]
pub struct PushRequest {
    /// Applied in order, so a parent comes before its children.
    pub changes: Vec<PushedChange>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushedChange {
    pub collection: String,
    pub id: String,
    /// The version that the change was made to, or 0 for a new record.
    pub base_version: i64,
    /// Null deletes the record.
    // `deserialize_with` makes the field mandatory, so that omitting it is not a deletion.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    pub data: Option<RecordData>,
    /// The record whose deletion also deletes this one.
    pub parent: Option<RecordKey>,
    /// The photo that is deleted with this record.
    #[schema(format = Uuid)]
    pub photo_key: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct PushResponse {
    /// One result for each change, in the same order.
    pub results: Vec<PushResult>,
}

#[derive(Serialize, ToSchema)]
pub struct PushResult {
    pub collection: String,
    pub id: String,
    pub status: PushStatus,
    /// The record's version on the server, or 0 if the change was rejected.
    pub version: i64,
    /// On a conflict, the server's data, which is null for a deleted record.
    #[schema(required)]
    pub data: Option<RecordData>,
    /// Why the change was rejected.
    #[schema(required)]
    pub message: Option<&'static str>,
}

impl PushResult {
    pub fn rejected(key: RecordKey, message: &'static str) -> Self {
        Self {
            collection: key.collection,
            id: key.id,
            status: PushStatus::Rejected,
            version: 0,
            data: None,
            message: Some(message),
        }
    }
}

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PushStatus {
    Stored,
    Conflict,
    Rejected,
}
