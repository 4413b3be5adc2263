use std::io::Read;

use flate2::read::GzDecoder;
use reqwest::header::HeaderValue;
use serde_json::json;

use crate::support::*;

const COURSE_FIXTURE: &str = r#"
    INSERT INTO courses (id, title, summary, stages, ceu_hours, cover_svg, is_published)
    VALUES ('peels', 'Peels', 'Summary', '{licensed}', 1.5, '<svg viewBox="0 0 1 1"/>', true);
    INSERT INTO lessons (id, course_id, position, title, body, is_published)
    VALUES ('aftercare', 'peels', 20, 'Aftercare', 'Text', true),
           ('basics', 'peels', 10, 'Basics', repeat('word ', 400), true);
    INSERT INTO quiz_questions (id, course_id, prompt, options, correct_index, explanation, is_published)
    SELECT 'question-' || number, 'peels', 'Prompt', '{A,B}', 1, 'Explanation', true
    FROM generate_series(1, 20) AS number;
"#;

async fn spawn_with_course() -> TestServer {
    let server = spawn_test_server().await;
    server.database.execute(COURSE_FIXTURE).await;
    server
}

async fn read_entity_tag(server: &TestServer) -> HeaderValue {
    assert_status(server.get("/content"), 200).await.headers()["ETag"].clone()
}

#[tokio::test]
async fn a_course_has_the_specified_fields() {
    let server = spawn_with_course().await;

    let content = read_json(server.get("/content")).await;

    let expected_course = json!({
        "id": "peels", "title": "Peels", "summary": "Summary", "stage": ["licensed"],
        "ceuHours": 1.5, "category": "general", "accreditationNo": null, "accreditedStates": [],
        "lessonIds": ["basics", "aftercare"], "coverSvg": r#"<svg viewBox="0 0 1 1"/>"#,
    });
    assert_eq!(content["courses"], json!([expected_course]));
}

#[tokio::test]
async fn reading_minutes_follow_the_length_of_a_lesson() {
    let server = spawn_with_course().await;

    let content = read_json(server.get("/content")).await;

    assert_eq!(content["lessons"][0]["readingMinutes"], 3);
    assert_eq!(content["lessons"][1]["readingMinutes"], 1);
}

#[tokio::test]
async fn a_draft_lesson_leaves_no_gap_in_the_order() {
    let server = spawn_with_course().await;

    server
        .database
        .execute("UPDATE lessons SET is_published = false WHERE id = 'basics'")
        .await;

    let content = read_json(server.get("/content")).await;
    assert_eq!(content["courses"][0]["lessonIds"], json!(["aftercare"]));
    assert_eq!(content["lessons"][0]["order"], 1);
}

#[tokio::test]
async fn a_draft_or_incomplete_course_is_not_served() {
    let server = spawn_test_server().await;
    for edit in [
        "UPDATE courses SET is_published = false",
        "DELETE FROM lessons",
        "UPDATE quiz_questions SET is_published = false WHERE id = 'question-20'",
    ] {
        server.database.execute("DELETE FROM courses").await;
        server.database.execute(COURSE_FIXTURE).await;

        server.database.execute(edit).await;

        let content = read_json(server.get("/content")).await;
        for list_name in ["courses", "lessons", "quizQuestions"] {
            assert_eq!(content[list_name], json!([]), "edit={edit}");
        }
    }
}

#[tokio::test]
async fn unchanged_content_answers_304() {
    let server = spawn_with_course().await;
    let entity_tag = read_entity_tag(&server).await;

    assert_status(
        server.get("/content").header("If-None-Match", entity_tag),
        304,
    )
    .await;
}

#[tokio::test]
async fn an_edit_shows_in_the_very_next_response() {
    let server = spawn_with_course().await;
    let entity_tag = read_entity_tag(&server).await;

    server
        .database
        .execute("UPDATE courses SET title = 'Edited'")
        .await;

    let content = read_json(server.get("/content").header("If-None-Match", entity_tag)).await;
    assert_eq!(content["courses"][0]["title"], "Edited");
}

#[tokio::test]
async fn a_new_row_is_a_draft_that_keeps_the_entity_tag() {
    let server = spawn_with_course().await;
    let entity_tag = read_entity_tag(&server).await;

    let insert = "INSERT INTO resources (id, kind, title, summary, body) VALUES ('draft', 'form', 'A', 'B', 'C')";
    server.database.execute(insert).await;

    assert_eq!(read_entity_tag(&server).await, entity_tag);
}

#[tokio::test]
async fn content_is_compressed_for_a_client_that_accepts_gzip() {
    let server = spawn_with_course().await;
    let plain_response = assert_status(server.get("/content"), 200).await;

    let response = assert_status(
        server.get("/content").header("Accept-Encoding", "br, gzip"),
        200,
    )
    .await;

    assert_eq!(response.headers()["Content-Encoding"], "gzip");
    let mut decoded = Vec::new();
    GzDecoder::new(&response.bytes().await.unwrap()[..])
        .read_to_end(&mut decoded)
        .unwrap();
    assert_eq!(decoded, plain_response.bytes().await.unwrap());
}

#[tokio::test]
async fn constraints_reject_broken_rows() {
    let server = spawn_with_course().await;
    for edit in [
        "UPDATE courses SET title = ' '",
        "UPDATE courses SET stages = '{}'",
        "UPDATE courses SET stages = '{licensed,NULL}'",
        "UPDATE courses SET ceu_hours = 'NaN'",
        "UPDATE courses SET cover_svg = '<svg viewBox=\"0 0 1 1\"><g></svg>'",
        "UPDATE courses SET accreditation_no = '123'",
        "UPDATE courses SET accredited_states = '{TX}'",
        "UPDATE courses SET accreditation_no = '123', accredited_states = '{Texas}'",
        "UPDATE lessons SET id = 'renamed' WHERE id = 'basics'",
        "UPDATE lessons SET position = 1",
        "UPDATE lessons SET video_url = 'video.mp4'",
        "UPDATE quiz_questions SET correct_index = 2",
        "UPDATE quiz_questions SET options = '{{A,B},{C,D}}'",
    ] {
        let error = server.database.try_execute(edit).await.expect_err(edit);

        let error = error.into_database_error().unwrap();
        assert!(
            error.is_check_violation() || error.is_unique_violation(),
            "edit={edit} error={error}"
        );
    }
}
