use std::path::Path;

use anyhow::Context;
use serde::Deserialize;
use sqlx::PgConnection;

use super::StarterItem;
use super::files::{self, Document};
use crate::content::enums::{CareerStage, CeuCategory};
use crate::content::study_time::{calculate_course_hours, count_words};

pub struct StarterCourse {
    manifest: CourseManifest,
    cover_svg: &'static str,
    lessons: Vec<StarterLesson>,
    quiz: Quiz,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct CourseManifest {
    title: String,
    summary: String,
    stages: Vec<CareerStage>,
    category: CeuCategory,
    position: i32,
}

struct StarterLesson {
    slug: String,
    position: i32,
    document: Document<LessonFrontMatter>,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct LessonFrontMatter {
    title: String,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct Quiz {
    questions: Vec<StarterQuestion>,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct StarterQuestion {
    id: String,
    prompt: String,
    options: Vec<String>,
    correct_index: i32,
    explanation: String,
}

impl StarterItem for StarterCourse {
    const TABLE_NAME: &str = "courses";

    fn load_all() -> anyhow::Result<Vec<(String, Self)>> {
        files::list_subdirectories("courses")
            .into_iter()
            .map(|directory| Ok((files::get_file_stem(directory), load_course(directory)?)))
            .collect()
    }

    async fn insert(&self, id: &str, connection: &mut PgConnection) -> sqlx::Result<()> {
        let word_count = self
            .lessons
            .iter()
            .map(|lesson| count_words(lesson.document.body))
            .sum();
        let course_insert = sqlx::query!(
            "INSERT INTO courses
                 (id, title, summary, stages, category, ceu_hours, cover_svg, position, is_published)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, true) ON CONFLICT (id) DO NOTHING",
            id,
            self.manifest.title,
            self.manifest.summary,
            &self.manifest.stages as _,
            &self.manifest.category as _,
            calculate_course_hours(word_count),
            self.cover_svg,
            self.manifest.position,
        )
        .execute(&mut *connection)
        .await?;
        if course_insert.rows_affected() == 0 {
            return Ok(());
        }
        for lesson in &self.lessons {
            insert_lesson(connection, id, lesson).await?;
        }
        for question in &self.quiz.questions {
            insert_question(connection, id, question).await?;
        }
        Ok(())
    }
}

fn load_course(directory: &Path) -> anyhow::Result<StarterCourse> {
    let lesson_paths = files::list_files(directory.join("lessons"), "md");
    Ok(StarterCourse {
        manifest: files::read_toml(&directory.join("course.toml"))?,
        cover_svg: files::read_text(directory.join("cover.svg"))?,
        lessons: lesson_paths
            .into_iter()
            .map(load_lesson)
            .collect::<anyhow::Result<_>>()?,
        quiz: files::read_toml(&directory.join("quiz.toml"))?,
    })
}

fn load_lesson(path: &Path) -> anyhow::Result<StarterLesson> {
    let (position, slug) = files::get_file_stem(path)
        .split_once('-')
        .and_then(|(number, slug)| Some((number.parse().ok()?, slug.to_owned())))
        .with_context(|| {
            format!(
                "Expected a lesson named NN-slug.md: path={}",
                path.display()
            )
        })?;
    Ok(StarterLesson {
        slug,
        position,
        document: files::read_document(path)?,
    })
}

async fn insert_lesson(
    connection: &mut PgConnection,
    course_id: &str,
    lesson: &StarterLesson,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO lessons (id, course_id, position, title, body, is_published)
         VALUES ($1, $2, $3, $4, $5, true)",
        format!("{course_id}-{}", lesson.slug),
        course_id,
        lesson.position,
        lesson.document.front_matter.title,
        lesson.document.body,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn insert_question(
    connection: &mut PgConnection,
    course_id: &str,
    question: &StarterQuestion,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO quiz_questions
             (id, course_id, prompt, options, correct_index, explanation, is_published)
         VALUES ($1, $2, $3, $4, $5, $6, true)",
        format!("{course_id}-{}", question.id),
        course_id,
        question.prompt,
        &question.options,
        question.correct_index,
        question.explanation,
    )
    .execute(connection)
    .await?;
    Ok(())
}
