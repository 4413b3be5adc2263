use std::collections::BTreeSet;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SkinType {
    Dry,
    Oily,
    Combination,
    Normal,
    Sensitive,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Concern {
    Breakouts,
    Congestion,
    Redness,
    Dryness,
    Dehydration,
    Oiliness,
    Dullness,
    DarkSpots,
    UnevenTexture,
    FineLines,
    LossOfFirmness,
    Sensitivity,
}

impl Concern {
    pub fn label(self) -> &'static str {
        match self {
            Self::Breakouts => "breakouts",
            Self::Congestion => "congestion",
            Self::Redness => "redness",
            Self::Dryness => "dryness",
            Self::Dehydration => "dehydration",
            Self::Oiliness => "oiliness",
            Self::Dullness => "dullness",
            Self::DarkSpots => "dark spots",
            Self::UnevenTexture => "uneven texture",
            Self::FineLines => "fine lines",
            Self::LossOfFirmness => "loss of firmness",
            Self::Sensitivity => "sensitivity",
        }
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Contraindication {
    PregnantOrNursing,
    RecentIsotretinoin,
    PrescriptionRetinoid,
    RecentProcedure,
    AspirinAllergy,
}

impl Contraindication {
    pub const ALL: [Self; 5] = [
        Self::PregnantOrNursing,
        Self::RecentIsotretinoin,
        Self::PrescriptionRetinoid,
        Self::RecentProcedure,
        Self::AspirinAllergy,
    ];
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TimeOfDay {
    Am,
    Pm,
}

pub const MAX_SCORE: u8 = 100;

/// Scores from `POST /analysis`.
#[derive(Debug, Clone, Copy, Deserialize, ToSchema)]
pub struct LatestScores {
    #[schema(maximum = 100)]
    pub congestion: u8,
    #[schema(maximum = 100)]
    pub photodamage: u8,
    #[schema(maximum = 100)]
    pub aging: u8,
}

/// `sensitivities` and `contraindications` are required, so that a missing answer never means none.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GenerateRoutineRequest {
    pub skin_type: SkinType,
    pub concerns: BTreeSet<Concern>,
    /// Free text: at most 100 entries of 300 characters.
    pub sensitivities: Vec<String>,
    pub contraindications: BTreeSet<Contraindication>,
    pub analysis: Option<LatestScores>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DraftStep {
    /// Counts from 1 within `time`.
    pub order: usize,
    pub time: TimeOfDay,
    pub product: String,
    pub action: String,
    /// `weekdays` as text.
    pub frequency: String,
    /// 0 is Sunday.
    pub weekdays: Vec<usize>,
    /// Days from the start of the routine to the first use of this step.
    pub start_after_days: usize,
    /// INCI names.
    pub actives: Vec<String>,
    pub reason: String,
    pub instructions: String,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RoutineDraft {
    /// Morning steps, then evening steps.
    pub steps: Vec<DraftStep>,
    /// Optional additions that pass the same rules. Their `order` is their rank.
    pub botanical_options: Vec<DraftStep>,
    pub notes: Vec<String>,
}
