use serde_json::json;

use super::{filter_items, get_list, list_items};

#[tokio::test]
async fn only_the_41_sourced_states_have_a_rule() {
    assert_eq!(list_items("stateRequirements").await.len(), 41);
}

#[tokio::test]
async fn texas_requires_four_hours_with_two_minimums() {
    let rule = filter_items("stateRequirements", "state", "TX").await[0];

    let expected_minimums = json!([
        {"category": "Sanitation", "hours": 1.0, "topics": ["sanitation"]},
        {"category": "Human trafficking awareness", "hours": 1.0, "topics": ["human_trafficking"]},
    ]);
    assert_eq!(rule["hoursRequired"], 4.0);
    assert_eq!(rule["categoryMins"], expected_minimums);
}

#[tokio::test]
async fn category_minimums_fit_within_the_required_hours() {
    for rule in list_items("stateRequirements").await {
        let minimums = get_list(rule, "categoryMins").iter();

        let total_hours: f64 = minimums
            .map(|minimum| minimum["hours"].as_f64().unwrap())
            .sum();

        assert!(
            total_hours <= rule["hoursRequired"].as_f64().unwrap(),
            "state={}",
            rule["state"]
        );
    }
}
