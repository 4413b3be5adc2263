use serde_json::{Map, Value, json};

use super::{ApiClient, read_json};

const COLLECTION: &str = "items";

pub fn build_write(id: &str, base_version: i64, data: Value) -> Value {
    json!({
        "collection": COLLECTION,
        "id": id,
        "baseVersion": base_version,
        "data": data,
        "parent": null,
        "photoKey": null,
    })
}

pub fn build_deletion(id: &str, base_version: i64) -> Value {
    build_write(id, base_version, Value::Null)
}

/// A new, empty record under `parent_id`.
pub fn build_child(id: &str, parent_id: &str) -> Value {
    let mut change = build_write(id, 0, json!({}));
    change["parent"] = json!({"collection": COLLECTION, "id": parent_id});
    change
}

impl ApiClient {
    pub async fn push_changes(&self, changes: &[Value]) -> Vec<Value> {
        let response = read_json(self.post("/sync").json(&json!({"changes": changes}))).await;
        response["results"].as_array().unwrap().clone()
    }

    pub async fn push_change(&self, change: Value) -> Value {
        self.push_changes(&[change]).await.remove(0)
    }

    /// Reads every page after `cursor` and advances it.
    pub async fn pull_changes(&self, cursor: &mut i64) -> Vec<Value> {
        let mut changes = Vec::new();
        loop {
            let page = read_json(self.get(&format!("/sync?cursor={cursor}"))).await;
            changes.extend_from_slice(page["changes"].as_array().unwrap());
            *cursor = page["cursor"].as_i64().unwrap();
            if page["hasMore"] == false {
                return changes;
            }
        }
    }

    /// Returns an object that maps each record's id to its data.
    pub async fn pull_records(&self) -> Value {
        let changes = self.pull_changes(&mut 0).await;
        let entries = changes.iter().map(|change| {
            (
                change["id"].as_str().unwrap().to_owned(),
                change["data"].clone(),
            )
        });
        Map::from_iter(entries).into()
    }
}
