use anyhow::ensure;
use serde_json::{Value, json};
use uuid::Uuid;

use super::api_client::{ApiClient, get_array};
use super::dates::format_timestamp;

/// The id of the profile, and the owner of the user's own photos, notes and routines.
pub const ME_ID: &str = "me";

/// Collects an account's records and stores them in one request, so a failure leaves it empty.
pub struct SampleAccount {
    pub api: ApiClient,
    changes: Vec<Value>,
}

impl SampleAccount {
    pub fn new(api: ApiClient) -> Self {
        Self {
            api,
            changes: Vec::new(),
        }
    }

    pub async fn has_records(&self) -> anyhow::Result<bool> {
        let page = self.api.get_json("/sync?limit=1").await?;
        Ok(!get_array(&page, "changes")?.is_empty())
    }

    /// Base version 0 makes the server keep any existing record or tombstone with the same id.
    pub fn add_record(&mut self, collection: &str, data: Value) {
        self.changes.push(json!({
            "collection": collection,
            "id": data["id"],
            "baseVersion": 0,
            "parent": find_parent(&data),
            "photoKey": data["remoteKey"],
            "data": data,
        }));
    }

    pub fn add_bookmark(&mut self, article_id: &str) {
        let id = format!("article-{article_id}");
        self.add_record(
            "bookmarks",
            json!({ "id": id, "createdAt": format_timestamp(-4) }),
        );
    }

    pub async fn add_label_scan(
        &mut self,
        person_id: &str,
        product_name: &str,
        text: &str,
    ) -> anyhow::Result<()> {
        let label = self
            .api
            .post_json("/labels/parse", json!({ "text": text }))
            .await?;
        let scan = json!({
            "id": Uuid::new_v4(),
            "productName": product_name,
            "personId": person_id,
            "ingredients": label["ingredients"],
            "createdAt": format_timestamp(-3),
        });
        self.add_record("labelScans", scan);
        Ok(())
    }

    pub async fn push_and_sign_out(self) -> anyhow::Result<()> {
        let response = self
            .api
            .post_json("/sync", json!({ "changes": self.changes }))
            .await?;
        for result in get_array(&response, "results")? {
            ensure!(result["status"] != "rejected", "Record rejected: {result}");
        }
        self.api.sign_out().await
    }
}

/// Mirrors `getParent` of the app's collections.
fn find_parent(data: &Value) -> Option<Value> {
    [
        ("photoId", "photos"),
        ("clientId", "clients"),
        ("ownerId", "clients"),
    ]
    .into_iter()
    .find_map(|(field, collection)| {
        let id = data[field].as_str().filter(|id| *id != ME_ID)?;
        Some(json!({ "collection": collection, "id": id }))
    })
}
