mod convergence;
mod deletions;
mod paging;
mod quota;
mod writes;

use serde_json::{Value, json};

/// Returns `[status, version, data]` of a push result.
fn summarize_result(result: &Value) -> Value {
    json!([result["status"], result["version"], result["data"]])
}

fn set_field(mut change: Value, name: &str, value: Value) -> Value {
    change[name] = value;
    change
}
