use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::enums::{
    ArticleCollection, CareerStage, CeuCategory, Gland, Habit, LesionType, PathologyAction,
    ResourceKind, SourceKind,
};

/// Everything that is published. Each list is in display order.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Content {
    pub courses: Vec<Course>,
    pub lessons: Vec<Lesson>,
    pub quiz_questions: Vec<QuizQuestion>,
    pub articles: Vec<Article>,
    pub pathology_entries: Vec<PathologyEntry>,
    pub resources: Vec<Resource>,
    pub diagrams: Vec<Diagram>,
    pub state_requirements: Vec<StateRequirement>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Course {
    pub id: String,
    pub title: String,
    pub summary: String,
    pub stage: Vec<CareerStage>,
    pub ceu_hours: f64,
    pub category: CeuCategory,
    #[schema(required)]
    pub accreditation_no: Option<String>,
    /// Two-letter codes of the states in which a pass earns CEU hours.
    pub accredited_states: Vec<String>,
    pub lesson_ids: Vec<String>,
    pub cover_svg: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Lesson {
    pub id: String,
    pub course_id: String,
    /// One-based position among the course's published lessons.
    pub order: i64,
    pub title: String,
    /// Markdown.
    pub body: String,
    #[schema(required)]
    pub video_url: Option<String>,
    pub reading_minutes: usize,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuizQuestion {
    pub id: String,
    pub course_id: String,
    pub prompt: String,
    pub options: Vec<String>,
    /// Zero-based index into `options`.
    pub correct_index: i32,
    pub explanation: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Article {
    pub id: String,
    pub collection: ArticleCollection,
    pub title: String,
    pub summary: String,
    /// Markdown.
    pub body: String,
    /// The glands on the hormone map that lead to this article.
    pub glands: Vec<Gland>,
    /// The habits whose insights link to this article.
    pub habits: Vec<Habit>,
    pub cover_svg: String,
    pub reading_minutes: usize,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PathologyEntry {
    pub id: String,
    /// Display name of the entry's group.
    pub category: String,
    pub name: String,
    pub aliases: Vec<String>,
    pub summary: String,
    pub appearance_light: String,
    pub appearance_deep: String,
    /// Names of similar conditions, which need not have an entry.
    pub look_alikes: Vec<String>,
    pub is_contagious: bool,
    pub avoid: Vec<String>,
    pub action: PathologyAction,
    pub guidance: String,
    pub lesion_types: Vec<LesionType>,
}

/// A printable item for instructors and schools.
#[derive(Serialize, ToSchema)]
pub struct Resource {
    pub id: String,
    pub kind: ResourceKind,
    pub title: String,
    pub summary: String,
    /// Markdown.
    pub body: String,
}

/// A drawing that Markdown embeds as `![caption](diagram:id)`.
#[derive(Serialize, ToSchema)]
pub struct Diagram {
    pub id: String,
    pub svg: String,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StateRequirement {
    /// Two-letter code.
    pub state: String,
    pub hours_required: f64,
    pub period_months: i32,
    pub category_mins: Vec<CategoryMinimum>,
    pub board: String,
    #[schema(required)]
    pub citation: Option<String>,
    #[schema(required)]
    pub note: Option<String>,
    #[schema(required)]
    pub verification_note: Option<String>,
    pub source_url: String,
    pub source_kind: SourceKind,
    #[schema(required)]
    pub source_year: Option<i32>,
}

#[derive(Serialize, Deserialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "category_minimum")]
pub struct CategoryMinimum {
    /// The board's name for the category.
    pub category: String,
    pub hours: f64,
    /// The topics whose hours count toward this minimum.
    pub topics: Vec<CeuCategory>,
}
