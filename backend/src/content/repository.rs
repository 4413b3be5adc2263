use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::enums::{ArticleCollection, Gland, Habit};
use super::models::{
    Article, Content, Course, Diagram, Lesson, PathologyEntry, QuizQuestion, Resource,
    StateRequirement,
};
use super::study_time::calculate_reading_minutes;

pub async fn load_revision(executor: impl PgExecutor<'_>) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!("SELECT revision FROM content_revision")
        .fetch_one(executor)
        .await
}

/// Reads the revision and the published content from one database snapshot.
pub async fn load_content(pool: &PgPool) -> sqlx::Result<(Uuid, Content)> {
    let mut transaction = pool
        .begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
        .await?;
    let revision = load_revision(&mut *transaction).await?;
    let content = Content {
        courses: load_courses(&mut transaction).await?,
        lessons: load_lessons(&mut transaction).await?,
        quiz_questions: load_quiz_questions(&mut transaction).await?,
        articles: load_articles(&mut transaction).await?,
        pathology_entries: load_pathology_entries(&mut transaction).await?,
        resources: load_resources(&mut transaction).await?,
        diagrams: load_diagrams(&mut transaction).await?,
        state_requirements: load_state_requirements(&mut transaction).await?,
    };
    transaction.commit().await?;
    Ok((revision, content))
}

async fn load_courses(connection: &mut PgConnection) -> sqlx::Result<Vec<Course>> {
    sqlx::query_as!(
        Course,
        r#"SELECT id, title, summary, stages AS "stage: _", ceu_hours, category AS "category: _",
                  accreditation_no, accredited_states, cover_svg,
                  ARRAY(SELECT id FROM lessons WHERE course_id = courses.id AND is_published
                        ORDER BY position) AS "lesson_ids!"
           FROM courses WHERE id IN (SELECT id FROM served_course_ids) ORDER BY position, id"#
    )
    .fetch_all(connection)
    .await
}

async fn load_lessons(connection: &mut PgConnection) -> sqlx::Result<Vec<Lesson>> {
    sqlx::query!(
        r#"SELECT id, course_id, title, body, video_url,
                  row_number() OVER (PARTITION BY course_id ORDER BY position) AS "order!"
           FROM lessons WHERE is_published AND course_id IN (SELECT id FROM served_course_ids)
           ORDER BY course_id, position"#
    )
    .map(|row| Lesson {
        reading_minutes: calculate_reading_minutes(&row.body),
        id: row.id,
        course_id: row.course_id,
        order: row.order,
        title: row.title,
        body: row.body,
        video_url: row.video_url,
    })
    .fetch_all(connection)
    .await
}

async fn load_quiz_questions(connection: &mut PgConnection) -> sqlx::Result<Vec<QuizQuestion>> {
    sqlx::query_as!(
        QuizQuestion,
        "SELECT id, course_id, prompt, options, correct_index, explanation FROM quiz_questions
         WHERE is_published AND course_id IN (SELECT id FROM served_course_ids)
         ORDER BY course_id, id"
    )
    .fetch_all(connection)
    .await
}

async fn load_articles(connection: &mut PgConnection) -> sqlx::Result<Vec<Article>> {
    sqlx::query!(
        r#"SELECT id, collection AS "collection: ArticleCollection", title, summary, body,
                  glands AS "glands: Vec<Gland>", habits AS "habits: Vec<Habit>", cover_svg
           FROM articles WHERE is_published ORDER BY collection, position, id"#
    )
    .map(|row| Article {
        reading_minutes: calculate_reading_minutes(&row.body),
        id: row.id,
        collection: row.collection,
        title: row.title,
        summary: row.summary,
        body: row.body,
        glands: row.glands,
        habits: row.habits,
        cover_svg: row.cover_svg,
    })
    .fetch_all(connection)
    .await
}

async fn load_pathology_entries(
    connection: &mut PgConnection,
) -> sqlx::Result<Vec<PathologyEntry>> {
    sqlx::query_as!(
        PathologyEntry,
        r#"SELECT id, category, name, aliases, summary, appearance_light, appearance_deep,
                  look_alikes, is_contagious, avoid, action AS "action: _", guidance,
                  lesion_types AS "lesion_types: _"
           FROM pathology_entries WHERE is_published ORDER BY position, category, name, id"#
    )
    .fetch_all(connection)
    .await
}

async fn load_resources(connection: &mut PgConnection) -> sqlx::Result<Vec<Resource>> {
    sqlx::query_as!(
        Resource,
        r#"SELECT id, kind AS "kind: _", title, summary, body
           FROM resources WHERE is_published ORDER BY position, id"#
    )
    .fetch_all(connection)
    .await
}

async fn load_diagrams(connection: &mut PgConnection) -> sqlx::Result<Vec<Diagram>> {
    sqlx::query_as!(
        Diagram,
        "SELECT id, svg FROM diagrams WHERE is_published ORDER BY id"
    )
    .fetch_all(connection)
    .await
}

async fn load_state_requirements(
    connection: &mut PgConnection,
) -> sqlx::Result<Vec<StateRequirement>> {
    sqlx::query_as!(
        StateRequirement,
        r#"SELECT state, hours_required, period_months, board, citation, note, verification_note,
                  source_url, source_kind AS "source_kind: _", source_year,
                  ARRAY(SELECT (category, hours, topics)::category_minimum
                        FROM state_category_minimums WHERE state = state_requirements.state
                        ORDER BY position, category) AS "category_mins!: _"
           FROM state_requirements WHERE is_published ORDER BY state"#
    )
    .fetch_all(connection)
    .await
}
