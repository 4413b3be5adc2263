//! Simulated phones edit and sync over a network that drops, repeats and reorders requests.

use std::collections::BTreeMap;

use rand::rngs::StdRng;
use rand::seq::{IndexedMutRandom, IndexedRandom};
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};

use crate::support::*;

const SEED_COUNT: u64 = 4;
const STEP_COUNT: usize = 80;
/// The first record is never deleted, so every edit to it must survive.
const RECORD_IDS: [&str; 3] = ["permanent", "first", "second"];

#[derive(Default)]
struct LocalRecord {
    version: i64,
    data: Value,
    is_pending: bool,
}

#[derive(Default)]
struct Phone {
    cursor: i64,
    records: BTreeMap<String, LocalRecord>,
}

impl Phone {
    fn edit_record(&mut self, id: &str) -> &mut Value {
        let record = self.records.entry(id.to_owned()).or_default();
        record.is_pending = true;
        &mut record.data
    }

    fn list_pending_changes(&self) -> Vec<Value> {
        let pending = self.records.iter().filter(|(_, record)| record.is_pending);
        pending
            .map(|(id, record)| build_write(id, record.version, record.data.clone()))
            .collect()
    }

    async fn sync(&mut self, client: &ApiClient) {
        for result in client.push_changes(&self.list_pending_changes()).await {
            let record = self
                .records
                .get_mut(result["id"].as_str().unwrap())
                .unwrap();
            record.version = result["version"].as_i64().unwrap();
            record.is_pending = false;
            if let (Some(fields), Some(server_fields)) =
                (record.data.as_object_mut(), result["data"].as_object())
            {
                fields.extend(server_fields.clone());
                record.is_pending = true;
            } else if result["status"] == "conflict" {
                record.data = result["data"].clone();
            }
        }
        for change in client.pull_changes(&mut self.cursor).await {
            let record = self
                .records
                .entry(change["id"].as_str().unwrap().to_owned())
                .or_default();
            if !record.is_pending {
                record.version = change["version"].as_i64().unwrap();
                record.data = change["data"].clone();
            }
        }
    }
}

struct Simulation {
    phones: [Phone; 3],
    delivered_batches: Vec<Vec<Value>>,
    expected_permanent_data: Value,
}

async fn run_simulation(seed: u64, client: &ApiClient) -> Simulation {
    let mut random = StdRng::seed_from_u64(seed);
    let mut phones: [Phone; 3] = Default::default();
    let mut sent_batches = vec![Vec::new()];
    let mut delivered_batches = Vec::new();
    let mut expected_permanent_data = Value::Null;
    for step in 0..STEP_COUNT {
        let phone = phones.choose_mut(&mut random).unwrap();
        let deletable_id = RECORD_IDS[1..].choose(&mut random).unwrap();
        let field_name = step.to_string();
        match random.random_range(0..7) {
            0 => {
                phone.edit_record(RECORD_IDS[0])[&field_name] = json!(true);
                expected_permanent_data[&field_name] = json!(true);
            }
            1 => phone.edit_record(deletable_id)[&field_name] = json!(true),
            2 => *phone.edit_record(deletable_id) = Value::Null,
            // The request is dropped or delayed.
            3 => sent_batches.push(phone.list_pending_changes()),
            // An earlier request arrives, and no phone reads its response.
            4 => drop(
                client
                    .push_changes(sent_batches.choose(&mut random).unwrap())
                    .await,
            ),
            _ => {
                sent_batches.push(phone.list_pending_changes());
                delivered_batches.push(phone.list_pending_changes());
                phone.sync(client).await;
            }
        }
    }
    // Two syncs store a phone's merged changes, and the second round delivers the other phones'.
    for _ in 0..2 {
        for phone in &mut phones {
            phone.sync(client).await;
            phone.sync(client).await;
        }
    }
    Simulation {
        phones,
        delivered_batches,
        expected_permanent_data,
    }
}

#[tokio::test]
async fn phones_converge_and_lose_no_edit() {
    let server = spawn_test_server().await;
    for seed in 0..SEED_COUNT {
        let account = server.create_account().await;

        let simulation = run_simulation(seed, &account).await;

        let server_records = account.pull_records().await;
        assert_eq!(
            server_records[RECORD_IDS[0]], simulation.expected_permanent_data,
            "seed={seed}"
        );
        for phone in simulation.phones {
            let records: Value = phone
                .records
                .into_iter()
                .map(|(id, record)| (id, record.data))
                .collect();
            assert_eq!(records, server_records, "seed={seed}");
        }
    }
}

#[tokio::test]
async fn repeating_old_requests_after_convergence_changes_nothing() {
    let (_server, account) = spawn_with_account().await;
    let simulation = run_simulation(SEED_COUNT, &account).await;
    let converged_records = account.pull_records().await;

    for batch in simulation.delivered_batches.iter().rev() {
        account.push_changes(batch).await;
    }

    assert_eq!(account.pull_records().await, converged_records);
}
