//! Runs the SQL in `docs/editing-content.md`.

use lamella_server::content::seed_starter_content;
use serde_json::{Value, json};

use crate::support::*;

const GUIDE: &str = include_str!("../../../docs/editing-content.md");
const COURSE_ID: &str = "sunscreen-basics";

/// Runs the guide's SQL, from its start to the end of the section `heading`, on a seeded database.
/// Returns the content that is then served.
async fn run_guide_sql_through_section(heading: &str) -> Value {
    let server = spawn_test_server().await;
    seed_starter_content(&server.database.pool).await.unwrap();
    for section in GUIDE.split("\n## ") {
        for block in section.split("```sql").skip(1) {
            server
                .database
                .execute(block.split_once("```").unwrap().0)
                .await;
        }
        if section.starts_with(heading) {
            return read_json(server.get("/content")).await;
        }
    }
    panic!("Section not found: heading={heading}");
}

fn find_item<'a>(list: &'a Value, field_name: &str, value: &str) -> Option<&'a Value> {
    list.as_array()
        .unwrap()
        .iter()
        .find(|item| item[field_name] == value)
}

#[tokio::test]
async fn a_written_course_is_a_draft() {
    let content = run_guide_sql_through_section("Write a course").await;

    assert_eq!(find_item(&content["courses"], "id", COURSE_ID), None);
}

#[tokio::test]
async fn a_published_course_is_served() {
    let content = run_guide_sql_through_section("Publish a course").await;

    let course = find_item(&content["courses"], "id", COURSE_ID).unwrap();
    assert_eq!(course["lessonIds"], json!(["sunscreen-basics-spf"]));
}

#[tokio::test]
async fn a_recorded_accreditation_is_served() {
    let content = run_guide_sql_through_section("Record an accreditation").await;

    let course = find_item(&content["courses"], "id", COURSE_ID).unwrap();
    assert_eq!(course["accreditationNo"], "EXAMPLE-0001");
    assert_eq!(course["accreditedStates"], json!(["TX", "OH"]));
}

#[tokio::test]
async fn a_changed_state_rule_is_served() {
    let content = run_guide_sql_through_section("Change a state rule").await;

    let rule = find_item(&content["stateRequirements"], "state", "TX").unwrap();
    assert_eq!(rule["hoursRequired"], 6.0);
    assert_eq!(rule["categoryMins"][2]["topics"], json!(["laws_and_rules"]));
}

#[tokio::test]
async fn a_withdrawn_course_is_not_served() {
    let content = run_guide_sql_through_section("Withdraw a course").await;

    assert_eq!(find_item(&content["lessons"], "courseId", COURSE_ID), None);
}
