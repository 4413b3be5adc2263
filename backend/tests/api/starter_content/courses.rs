use std::collections::HashSet;

use lamella_server::content::count_words;
use serde_json::{Value, json};

use super::{filter_items, get_list, get_text, list_items};

/// Guessing at random scores 0.25, and passing takes 0.8.
const MAX_GUESSING_SCORE: f64 = 0.4;

async fn list_children(list_name: &str, course: &Value) -> Vec<&'static Value> {
    filter_items(list_name, "courseId", get_text(course, "id")).await
}

async fn join_lesson_bodies(course: &Value) -> String {
    let lessons = list_children("lessons", course).await;
    Vec::from_iter(lessons.iter().map(|lesson| get_text(lesson, "body"))).join("\n")
}

/// Asserts that no quiz rewards a strategy that picks an index from the options' lengths alone.
async fn assert_strategy_fails(
    strategy_name: &str,
    choose_index: impl Fn(&[usize]) -> Option<usize>,
) {
    for course in list_items("courses").await {
        let questions = list_children("quizQuestions", course).await;
        let correct_answers = questions.iter().filter(|question| {
            let lengths = get_list(question, "options")
                .iter()
                .map(|option| option.as_str().unwrap().len());
            question["correctIndex"] == json!(choose_index(&Vec::from_iter(lengths)))
        });

        let score = correct_answers.count() as f64 / questions.len() as f64;

        assert!(
            score <= MAX_GUESSING_SCORE,
            "course={} strategy={strategy_name} score={score}",
            course["id"]
        );
    }
}

#[tokio::test]
async fn there_are_at_least_ten_courses() {
    assert!(list_items("courses").await.len() >= 10);
}

#[tokio::test]
async fn every_course_has_its_own_cover() {
    let courses = list_items("courses").await;

    let covers: HashSet<_> = courses.iter().map(|course| &course["coverSvg"]).collect();

    assert_eq!(covers.len(), courses.len());
}

#[tokio::test]
async fn every_course_has_the_minimum_depth() {
    for course in list_items("courses").await {
        let text = join_lesson_bodies(course).await;
        for (name, count, minimum) in [
            ("lessons", get_list(course, "lessonIds").len(), 5),
            ("words", count_words(&text), 4000),
            ("diagrams", text.matches("](diagram:").count(), 2),
            (
                "questions",
                list_children("quizQuestions", course).await.len(),
                25,
            ),
        ] {
            assert!(count >= minimum, "course={} {name}={count}", course["id"]);
        }
    }
}

#[tokio::test]
async fn hours_follow_the_nasba_formula() {
    for course in list_items("courses").await {
        let word_count = count_words(&join_lesson_bodies(course).await) as f64;

        let exact_hours = (word_count / 180.0 + 1.85 * 20.0) / 50.0;

        assert_eq!(
            course["ceuHours"],
            exact_hours - exact_hours % 0.25,
            "course={}",
            course["id"]
        );
    }
}

#[tokio::test]
async fn no_course_claims_an_accreditation() {
    for course in list_items("courses").await {
        assert_eq!(course["accreditationNo"], Value::Null);
    }
}

#[tokio::test]
async fn every_stage_has_its_own_list_of_three_or_more_courses() {
    let mut lists = HashSet::new();
    for stage in ["student", "licensed", "master", "instructor", "consultant"] {
        let courses = list_items("courses").await.iter();
        let list = Vec::from_iter(
            courses.filter(|course| get_list(course, "stage").contains(&json!(stage))),
        );

        assert!(list.len() >= 3, "stage={stage}");
        assert!(lists.insert(list), "stage={stage}");
    }
}

#[tokio::test]
async fn every_lesson_has_objectives_a_case_key_points_and_a_tool_link() {
    for lesson in list_items("lessons").await {
        for marker in ["> [!OBJECTIVES]", "> [!CASE]", "> [!SUMMARY]", "](tool:"] {
            assert!(
                get_text(lesson, "body").contains(marker),
                "lesson={} marker={marker}",
                lesson["id"]
            );
        }
    }
}

#[tokio::test]
async fn every_question_has_four_distinct_options() {
    for question in list_items("quizQuestions").await {
        let options: HashSet<_> = get_list(question, "options").iter().collect();
        assert_eq!(options.len(), 4, "question={}", question["id"]);
    }
}

#[tokio::test]
async fn every_question_has_a_unique_prompt() {
    let mut prompts = HashSet::new();
    for question in list_items("quizQuestions").await {
        assert!(
            prompts.insert(&question["prompt"]),
            "question={}",
            question["id"]
        );
    }
}

#[tokio::test]
async fn length_does_not_predict_the_correct_option() {
    assert_strategy_fails("longest", |lengths| {
        (0..4).max_by_key(|&index| lengths[index])
    })
    .await;
    assert_strategy_fails("shortest", |lengths| {
        (0..4).min_by_key(|&index| lengths[index])
    })
    .await;
}

#[tokio::test]
async fn position_does_not_predict_the_correct_option() {
    for index in 0..4 {
        assert_strategy_fails(&format!("index {index}"), |_| Some(index)).await;
    }
}
