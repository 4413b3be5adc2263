//! A licensed aesthetician in Texas, partway through a renewal period.

use serde_json::{Value, json};
use uuid::Uuid;

use super::account::{ME_ID, SampleAccount};
use super::courses::{complete_lessons, pass_course};
use super::dates::{format_timestamp, get_date};
use super::journal::{add_analyses, add_color_result, add_photo_series, add_visit_notes};
use super::routines::add_generated_routine;

#[derive(Default)]
struct SampleClient {
    id: &'static str,
    name: &'static str,
    first_visit_offset: i64,
    skin_type: &'static str,
    concerns: &'static [&'static str],
    sensitivities: Option<&'static [&'static str]>,
    contraindications: Option<&'static [&'static str]>,
    general_notes: &'static str,
    skin_tone: &'static str,
    /// Day offsets and notes. A client without photos has not consented to any.
    photos: &'static [(i64, &'static str)],
    visit_notes: &'static [(i64, &'static str)],
    has_routine: bool,
    has_analyses: bool,
}

fn list_clients() -> [SampleClient; 5] {
    [
        SampleClient {
            id: "maya",
            name: "Maya R.",
            first_visit_offset: -120,
            skin_type: "combination",
            concerns: &["congestion", "dark_spots"],
            sensitivities: Some(&["fragrance"]),
            contraindications: Some(&["aspirin_allergy"]),
            general_notes: "Getting married in four months. Prefers mornings and no steam.",
            skin_tone: "medium",
            photos: &[
                (-120, "First visit"),
                (-57, "After enzyme mask"),
                (-1, "Calmer along the jaw"),
            ],
            visit_notes: &[
                (
                    -120,
                    "Consultation. Scrubs daily, so we agreed to pause that.",
                ),
                (-57, "Enzyme mask and light extractions. No redness after."),
                (-1, "Hydrating facial. Keeping up with sunscreen."),
            ],
            has_routine: true,
            has_analyses: true,
        },
        SampleClient {
            id: "jordan",
            name: "Jordan T.",
            first_visit_offset: -86,
            skin_type: "oily",
            concerns: &["breakouts", "oiliness"],
            sensitivities: Some(&[]),
            contraindications: Some(&["prescription_retinoid"]),
            general_notes: "Sees a dermatologist. No waxing or peels.",
            skin_tone: "tan",
            photos: &[
                (-86, "First visit"),
                (-44, "Fewer marks on the forehead"),
                (-2, "Twelve weeks in"),
            ],
            visit_notes: &[(-2, "Clay mask on the T-zone only. No flaking this time.")],
            has_routine: true,
            ..SampleClient::default()
        },
        SampleClient {
            id: "amara",
            name: "Amara K.",
            first_visit_offset: -200,
            skin_type: "normal",
            concerns: &["dark_spots", "dullness"],
            sensitivities: Some(&["nuts"]),
            contraindications: Some(&["pregnant_or_nursing"]),
            general_notes: "Second trimester. Raise the backrest.",
            skin_tone: "deep",
            photos: &[
                (-200, "First visit"),
                (-95, "Started tinted sunscreen"),
                (-6, "More even on the cheeks"),
            ],
            visit_notes: &[(-6, "Reviewed her home products together.")],
            has_routine: true,
            ..SampleClient::default()
        },
        SampleClient {
            id: "lena",
            name: "Lena S.",
            first_visit_offset: -37,
            skin_type: "sensitive",
            concerns: &["redness", "dryness"],
            sensitivities: Some(&["fragrance", "lanolin"]),
            contraindications: Some(&[]),
            general_notes: "Flushes with heat. Use cool towels.",
            skin_tone: "light",
            photos: &[(-37, "First visit"), (-9, "Less tight after cleansing")],
            visit_notes: &[(-9, "Oat mask. Patch tested a ceramide cream.")],
            ..SampleClient::default()
        },
        SampleClient {
            id: "priya",
            name: "Priya N.",
            first_visit_offset: -12,
            skin_type: "dry",
            concerns: &["fine_lines"],
            general_notes: "Booked by phone. Finish the intake at her first visit.",
            ..SampleClient::default()
        },
    ]
}

pub async fn add_records(account: &mut SampleAccount) -> anyhow::Result<()> {
    let profile = json!({
        "id": ME_ID,
        "path": "professional",
        "careerStage": "licensed",
        "state": "TX",
        "name": "Dana Whitlock",
        "licenseNumber": "SAMPLE-1234567",
        "licenseExpiry": get_date(264),
        "skinType": "normal",
        "concerns": ["fine_lines"],
        "sensitivities": [],
        "contraindications": [],
    });
    account.add_record("profile", profile);
    for client in list_clients() {
        add_client(account, &client).await?;
    }
    let label = "Aqua, Glycerin, Caprylic/Capric Triglyceride, Isopropyl Myristate, \
                 Cetearyl Alcohol, Niacinamide, Cocos Nucifera Oil, Ceramide NP, Tocopherol, \
                 Xanthan Gum, Phenoxyethanol, Parfum, Linalool";
    account
        .add_label_scan("maya", "Daily barrier cream", label)
        .await?;
    add_education(account).await
}

async fn add_client(account: &mut SampleAccount, client: &SampleClient) -> anyhow::Result<()> {
    let skin_profile = json!({
        "skinType": client.skin_type,
        "concerns": client.concerns,
        "sensitivities": client.sensitivities,
        "contraindications": client.contraindications,
    });
    account.add_record("clients", build_client_record(client, skin_profile.clone()));
    add_visit_notes(account, client.id, client.visit_notes);

    let photos = add_photo_series(account, client.id, client.skin_tone, client.photos).await?;
    if client.has_analyses {
        add_analyses(account, &photos).await?;
        add_color_result(account, &photos[0]);
    }
    if client.has_routine {
        add_generated_routine(account, client.id, skin_profile, client.first_visit_offset).await?;
    }
    Ok(())
}

fn build_client_record(client: &SampleClient, skin_profile: Value) -> Value {
    let consent_date = (!client.photos.is_empty()).then(|| get_date(client.first_visit_offset));
    let mut record = skin_profile;
    record["id"] = json!(client.id);
    record["displayName"] = json!(client.name);
    record["notes"] = json!(client.general_notes);
    record["photoConsentDate"] = json!(consent_date);
    record["createdAt"] = json!(format_timestamp(client.first_visit_offset));
    record
}

async fn add_education(account: &mut SampleAccount) -> anyhow::Result<()> {
    let content = account.api.get_json("/content").await?;
    pass_course(account, &content, "sanitation", -5)?;
    complete_lessons(account, &content, "hormones-and-skin", 2, -1)?;
    account.add_bookmark("pregnancy-and-postpartum");
    let outside_entry = json!({
        "id": Uuid::new_v4(),
        "source": "external",
        "courseId": null,
        "title": "Peel workshop",
        "provider": "Hill Country Esthetics",
        "hours": 1.5,
        "category": "general",
        "date": get_date(-58),
        "certificatePhotoUri": null,
        "certificateRemoteKey": null,
        "accreditationNo": null,
        "accreditedStates": [],
    });
    account.add_record("ceuEntries", outside_entry);
    Ok(())
}
