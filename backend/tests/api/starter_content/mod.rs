//! Checks the files in `content` as `GET /content` serves them after `seed`.

mod courses;
mod guides;
mod markup;
mod state_rules;

use lamella_server::content::seed_starter_content;
use serde_json::Value;
use tokio::sync::OnceCell;

use crate::support::*;

static CONTENT: OnceCell<Value> = OnceCell::const_new();

async fn list_items(list_name: &str) -> &'static [Value] {
    let load_content = async || {
        let server = spawn_test_server().await;
        seed_starter_content(&server.database.pool).await.unwrap();
        read_json(server.get("/content")).await
    };
    get_list(CONTENT.get_or_init(load_content).await, list_name)
}

async fn filter_items(list_name: &str, field_name: &str, value: &str) -> Vec<&'static Value> {
    let items = list_items(list_name).await.iter();
    items.filter(|item| item[field_name] == value).collect()
}

fn get_text<'a>(item: &'a Value, field_name: &str) -> &'a str {
    item[field_name].as_str().unwrap()
}

fn get_list<'a>(item: &'a Value, field_name: &str) -> &'a [Value] {
    item[field_name].as_array().unwrap()
}
