//! Closed sets. Each is a PostgreSQL enum and an OpenAPI enum.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "career_stage", rename_all = "snake_case")]
pub enum CareerStage {
    Student,
    Licensed,
    Master,
    Instructor,
    Consultant,
}

/// The topic of CEU hours. `general` counts toward a state's total only.
#[derive(Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "ceu_category", rename_all = "snake_case")]
pub enum CeuCategory {
    General,
    Chemistry,
    Environment,
    HarassmentPrevention,
    HivAids,
    HumanTrafficking,
    LawsAndRules,
    Practice,
    Safety,
    Sanitation,
    WorkersCompensation,
}

#[derive(Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "article_collection", rename_all = "snake_case")]
pub enum ArticleCollection {
    Hormones,
    Habits,
    Pathology,
}

#[derive(Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "gland", rename_all = "snake_case")]
pub enum Gland {
    Pineal,
    Pituitary,
    Thyroid,
    Adrenal,
    Pancreas,
    Ovaries,
    Testes,
    Skin,
}

#[derive(Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "habit", rename_all = "snake_case")]
pub enum Habit {
    Sleep,
    Water,
    Stress,
    Sun,
    Consistency,
}

#[derive(Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "pathology_action", rename_all = "snake_case")]
pub enum PathologyAction {
    Proceed,
    Modify,
    Refer,
}

#[derive(Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "lesion_type", rename_all = "snake_case")]
pub enum LesionType {
    Macule,
    Patch,
    Papule,
    Plaque,
    Nodule,
    Vesicle,
    Bulla,
    Pustule,
    Wheal,
    Cyst,
    Comedo,
}

#[derive(Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "resource_kind", rename_all = "snake_case")]
pub enum ResourceKind {
    LessonPlan,
    Rubric,
    Handout,
    Form,
    Checklist,
}

#[derive(Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "source_kind", rename_all = "snake_case")]
pub enum SourceKind {
    Official,
    Secondary,
}
