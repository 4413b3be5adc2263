use serde_json::{Value, json};
use uuid::Uuid;

use super::account::SampleAccount;
use super::api_client::get_array;
use super::dates::get_date;

/// Returns a routine that was created at `day_offset`.
pub fn build_routine(owner_id: &str, name: &str, day_offset: i64, steps: &[Value]) -> Value {
    json!({
        "id": Uuid::new_v4(),
        "ownerId": owner_id,
        "name": name,
        "steps": steps,
        "generated": false,
        "notes": [],
        "botanicalOptions": [],
        "reminderTimes": { "am": null, "pm": null },
        "isPaused": false,
        "createdDate": get_date(day_offset),
    })
}

/// Adds the generator's draft for a client with `skin_profile`, as saved at `day_offset`.
pub async fn add_generated_routine(
    account: &mut SampleAccount,
    client_id: &str,
    skin_profile: Value,
    day_offset: i64,
) -> anyhow::Result<()> {
    let draft = account
        .api
        .post_json("/routines/generate", skin_profile)
        .await?;
    let steps = convert_steps(get_array(&draft, "steps")?, day_offset);
    let options = convert_steps(get_array(&draft, "botanicalOptions")?, day_offset);
    let mut routine = build_routine(client_id, "Home care", day_offset, &steps);
    routine["generated"] = json!(true);
    routine["notes"] = draft["notes"].clone();
    routine["botanicalOptions"] = json!(options);
    account.add_record("routines", routine);
    Ok(())
}

fn convert_steps(draft_steps: &[Value], day_offset: i64) -> Vec<Value> {
    let mut steps = draft_steps.to_vec();
    for step in &mut steps {
        let delay_days = step["startAfterDays"].as_i64().filter(|days| *days > 0);
        step["id"] = json!(Uuid::new_v4());
        step["startDate"] = json!(delay_days.map(|days| get_date(day_offset + days)));
        step["labelIngredients"] = json!([]);
    }
    steps
}
