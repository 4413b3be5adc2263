//! A person on the Personal path, eight weeks into a routine.

use chrono::{Datelike, Local, NaiveDate, Weekday};
use serde_json::{Value, json};

use super::account::{ME_ID, SampleAccount};
use super::courses::complete_lessons;
use super::dates::get_date;
use super::journal::{add_analyses, add_color_result, add_photo_series, add_visit_notes};
use super::routines::build_routine;

const FIRST_DAY_OFFSET: i64 = -57;
/// Days on which only the morning steps were done. The latest ends the streak.
const PARTIAL_DAY_OFFSETS: [i64; 4] = [-13, -20, -21, -38];

/// Time of day, action and product. A step's id is its time and action.
const DAILY_STEPS: [(&str, &str, &str); 5] = [
    ("am", "Cleanse", "Cream cleanser"),
    ("am", "Apply", "Niacinamide serum"),
    ("am", "Protect", "Mineral SPF 50"),
    ("pm", "Cleanse", "Cream cleanser"),
    ("pm", "Moisturize", "Ceramide cream"),
];

pub async fn add_records(account: &mut SampleAccount) -> anyhow::Result<()> {
    let profile = json!({
        "id": ME_ID,
        "path": "personal",
        "careerStage": null,
        "state": null,
        "name": "Sam Rivera",
        "licenseNumber": "",
        "licenseExpiry": null,
        "skinType": "combination",
        "concerns": ["breakouts", "dullness"],
        "sensitivities": ["fragrance"],
        "contraindications": [],
    });
    account.add_record("profile", profile);

    let steps = DAILY_STEPS.map(|(time, action, product)| build_step(time, action, product));
    account.add_record(
        "routines",
        build_routine(ME_ID, "My routine", FIRST_DAY_OFFSET, &steps),
    );

    let label = "Aqua, Glycerin, Propanediol, Panthenol, Sodium Hyaluronate, Allantoin, \
                 Lavandula Angustifolia Oil, Phenoxyethanol, Limonene";
    account
        .add_label_scan(ME_ID, "Lavender toner", label)
        .await?;

    let content = account.api.get_json("/content").await?;
    complete_lessons(account, &content, "skin-barrier", 2, -2)?;
    account.add_bookmark("how-long-results-take");
    add_journal(account).await
}

async fn add_journal(account: &mut SampleAccount) -> anyhow::Result<()> {
    let entries = [
        (FIRST_DAY_OFFSET, "Day one"),
        (-29, "Fewer marks on my chin"),
        (-1, "Eight weeks in"),
    ];
    let photos = add_photo_series(account, ME_ID, "medium", &entries).await?;
    add_analyses(account, &photos).await?;
    add_color_result(account, &photos[0]);

    let notes = "Scented toners sting. A short routine is the one I keep.";
    account.add_record("personalNotes", json!({ "id": ME_ID, "notes": notes }));
    let dated_notes = [
        (-43, "No stinging since I stopped the toner."),
        (-13, "Got home late and skipped the evening steps."),
    ];
    add_visit_notes(account, ME_ID, &dated_notes);
    Ok(())
}

/// Adds a log and a routine completion for each day until yesterday. Today is left to the user.
pub fn add_recent_days(account: &mut SampleAccount) {
    let utc_offset_minutes = Local::now().offset().local_minus_utc() / 60;
    for day_offset in FIRST_DAY_OFFSET..0 {
        let date = get_date(day_offset);
        let step_ids: Vec<_> = DAILY_STEPS
            .iter()
            .filter(|(time, ..)| *time == "am" || !PARTIAL_DAY_OFFSETS.contains(&day_offset))
            .map(|(time, action, _)| format_step_id(time, action))
            .collect();
        let completion =
            json!({ "id": date, "stepIds": step_ids, "utcOffsetMinutes": utc_offset_minutes });
        account.add_record("routineCompletions", completion);
        account.add_record("lifestyleLogs", build_log(date));
    }
}

fn format_step_id(time: &str, action: &str) -> String {
    format!("{time}-{action}")
}

fn build_step(time: &str, action: &str, product: &str) -> Value {
    json!({
        "id": format_step_id(time, action),
        "time": time,
        "product": product,
        "action": action,
        "weekdays": [0, 1, 2, 3, 4, 5, 6],
        "startDate": null,
        "actives": [],
        "labelIngredients": [],
        "instructions": "",
        "reason": "",
    })
}

/// Dullness follows the short nights of each week, which gives the insights a pattern to find.
fn build_log(date: NaiveDate) -> Value {
    let (sleep_hours, water_liters, stress, sun_minutes, concerns) = match date.weekday() {
        Weekday::Mon => (5.5, 1.5, 4, 10, vec!["dullness"]),
        Weekday::Tue => (6.0, 2.25, 3, 20, vec!["dullness", "breakouts"]),
        Weekday::Wed => (7.5, 2.0, 4, 15, vec![]),
        Weekday::Thu => (8.0, 1.5, 2, 10, vec![]),
        Weekday::Fri => (6.0, 2.0, 3, 25, vec!["dullness"]),
        Weekday::Sat => (8.5, 2.5, 1, 60, vec![]),
        Weekday::Sun => (8.0, 1.75, 2, 40, vec![]),
    };
    json!({
        "id": date,
        "date": date,
        "sleepH": sleep_hours,
        "waterL": water_liters,
        "stress": stress,
        "sunMin": sun_minutes,
        "concerns": concerns,
    })
}
