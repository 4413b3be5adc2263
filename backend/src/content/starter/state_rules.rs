use anyhow::Context;
use sqlx::PgConnection;

use super::{StarterItem, files};
use crate::content::models::StateRequirement;

impl StarterItem for StateRequirement {
    const TABLE_NAME: &str = "state_requirements";

    fn load_all() -> anyhow::Result<Vec<(String, Self)>> {
        let rules: Vec<Self> = serde_json::from_str(files::read_text("state-rules.json")?)
            .context("Invalid JSON: path=state-rules.json")?;
        Ok(rules
            .into_iter()
            .map(|rule| (rule.state.clone(), rule))
            .collect())
    }

    async fn insert(&self, state: &str, connection: &mut PgConnection) -> sqlx::Result<()> {
        let rule_insert = sqlx::query!(
            "INSERT INTO state_requirements
                 (state, hours_required, period_months, board, citation, note, verification_note,
                  source_url, source_kind, source_year, is_published)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, true) ON CONFLICT (state) DO NOTHING",
            state,
            self.hours_required,
            self.period_months,
            self.board,
            self.citation,
            self.note,
            self.verification_note,
            self.source_url,
            &self.source_kind as _,
            self.source_year,
        )
        .execute(&mut *connection)
        .await?;
        if rule_insert.rows_affected() == 0 {
            return Ok(());
        }
        for (minimum, position) in self.category_mins.iter().zip(1_i32..) {
            sqlx::query!(
                "INSERT INTO state_category_minimums (state, category, hours, topics, position)
                 VALUES ($1, $2, $3, $4, $5)",
                state,
                minimum.category,
                minimum.hours,
                &minimum.topics as _,
                position,
            )
            .execute(&mut *connection)
            .await?;
        }
        Ok(())
    }
}
