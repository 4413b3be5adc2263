use anyhow::Context;
use reqwest::Method;
use serde_json::json;
use uuid::Uuid;

use super::account::SampleAccount;
use super::dates::{format_timestamp, get_date};

/// Drawn faces named `<skin tone>-<stage>.jpg`, whose marks fade from stage 1 to stage 3.
const FACE_DIRECTORY: &str = concat!(
    env!("CARGO_MANIFEST_DIR"),
    "/../mobile/e2e/fixtures/progress"
);

pub struct SamplePhoto {
    id: Uuid,
    jpeg: Vec<u8>,
    taken_at: String,
}

/// Adds one photo of `skin_tone` for each day offset and note.
pub async fn add_photo_series(
    account: &mut SampleAccount,
    person_id: &str,
    skin_tone: &str,
    entries: &[(i64, &str)],
) -> anyhow::Result<Vec<SamplePhoto>> {
    let mut photos = Vec::new();
    for (stage, &(day_offset, note)) in (1..).zip(entries) {
        let path = format!("{FACE_DIRECTORY}/{skin_tone}-{stage}.jpg");
        let jpeg = tokio::fs::read(&path)
            .await
            .with_context(|| format!("Cannot read a drawn face: path={path}"))?;
        let (id, taken_at) = (Uuid::new_v4(), format_timestamp(day_offset));
        account
            .api
            .send_photo(Method::PUT, &format!("/photos/{id}"), &jpeg)
            .await?;
        let record = json!({
            "id": id,
            "clientId": person_id,
            "uri": format!("photos/{id}.jpg"),
            "remoteKey": id,
            "takenAt": taken_at,
            "note": note,
        });
        account.add_record("photos", record);
        photos.push(SamplePhoto { id, jpeg, taken_at });
    }
    Ok(photos)
}

/// Adds the analyzer's result for each of `photos`.
pub async fn add_analyses(
    account: &mut SampleAccount,
    photos: &[SamplePhoto],
) -> anyhow::Result<()> {
    for photo in photos {
        let mut analysis = account
            .api
            .send_photo(Method::POST, "/analysis", &photo.jpeg)
            .await?;
        analysis["id"] = json!(Uuid::new_v4());
        analysis["photoId"] = json!(photo.id);
        analysis["createdAt"] = json!(photo.taken_at);
        account.add_record("analyses", analysis);
    }
    Ok(())
}

/// `photo` must be of the `medium` skin tone, whose jaw has this color.
pub fn add_color_result(account: &mut SampleAccount, photo: &SamplePhoto) {
    let jaw = json!({ "x": 290, "y": 660, "color": { "lightness": 68.6, "a": 15.4, "b": 25.5 } });
    let result = json!({
        "id": Uuid::new_v4(),
        "photoId": photo.id,
        "createdAt": photo.taken_at,
        "hex": "#D19C7A",
        "undertone": "neutral",
        "corrective": "none",
        "imageWidth": 768,
        "imageHeight": 1024,
        "samples": { "jaw": jaw },
    });
    account.add_record("colorResults", result);
}

/// Adds one note for each day offset and text.
pub fn add_visit_notes(account: &mut SampleAccount, person_id: &str, entries: &[(i64, &str)]) {
    for &(day_offset, text) in entries {
        let note = json!({
            "id": Uuid::new_v4(),
            "clientId": person_id,
            "date": get_date(day_offset),
            "text": text,
            "createdAt": format_timestamp(day_offset),
        });
        account.add_record("visitNotes", note);
    }
}
