use anyhow::Context;
use serde_json::{Value, json};
use uuid::Uuid;

use super::account::SampleAccount;
use super::api_client::get_array;
use super::dates::{format_timestamp, get_date};

const MISSED_QUESTION_COUNT: usize = 2;

fn find_course<'a>(content: &'a Value, course_id: &str) -> anyhow::Result<&'a Value> {
    get_array(content, "courses")?
        .iter()
        .find(|course| course["id"] == course_id)
        .with_context(|| format!("Course is not published: course_id={course_id}"))
}

/// Completes at most `lesson_count` lessons, in order. `content` is the body of `GET /content`.
pub fn complete_lessons(
    account: &mut SampleAccount,
    content: &Value,
    course_id: &str,
    lesson_count: usize,
    day_offset: i64,
) -> anyhow::Result<()> {
    let lesson_ids = get_array(find_course(content, course_id)?, "lessonIds")?;
    let completed_at = format_timestamp(day_offset);
    for id in lesson_ids.iter().take(lesson_count) {
        let completion = json!({ "id": id, "courseId": course_id, "completedAt": completed_at });
        account.add_record("lessonCompletions", completion);
    }
    Ok(())
}

/// Completes every lesson, passes the quiz and records the course's hours.
pub fn pass_course(
    account: &mut SampleAccount,
    content: &Value,
    course_id: &str,
    day_offset: i64,
) -> anyhow::Result<()> {
    complete_lessons(account, content, course_id, usize::MAX, day_offset)?;
    add_quiz_result(account, content, course_id, day_offset)?;
    let course = find_course(content, course_id)?;
    let entry = json!({
        "id": format!("course-{course_id}"),
        "source": "app",
        "courseId": course_id,
        "title": course["title"],
        "provider": "Lamella",
        "hours": course["ceuHours"],
        "category": course["category"],
        "date": get_date(day_offset),
        "certificatePhotoUri": null,
        "certificateRemoteKey": null,
        "accreditationNo": course["accreditationNo"],
        "accreditedStates": course["accreditedStates"],
    });
    account.add_record("ceuEntries", entry);
    Ok(())
}

fn add_quiz_result(
    account: &mut SampleAccount,
    content: &Value,
    course_id: &str,
    day_offset: i64,
) -> anyhow::Result<()> {
    let mut questions = get_array(content, "quizQuestions")?.clone();
    questions.retain(|question| question["courseId"] == course_id);
    let (missed, correct) = questions
        .split_at_mut_checked(MISSED_QUESTION_COUNT)
        .with_context(|| format!("Quiz has too few questions: course_id={course_id}"))?;
    for question in missed {
        question["selectedIndex"] = json!(usize::from(question["correctIndex"] == 0));
        account.add_record("missedQuestions", json!({ "id": question["id"] }));
    }
    for question in correct {
        question["selectedIndex"] = question["correctIndex"].clone();
    }
    let result = json!({
        "id": Uuid::new_v4(),
        "courseId": course_id,
        "score": 100 - 100 * MISSED_QUESTION_COUNT / questions.len(),
        "passed": true,
        "takenAt": format_timestamp(day_offset),
        "hasEarnedHours": true,
        "questions": questions,
    });
    account.add_record("quizResults", result);
    Ok(())
}
