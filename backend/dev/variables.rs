use anyhow::Context;

const ENV_FILE_PATH: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/../.env");

const DEVELOPMENT_VALUES: [(&str, &str); 6] = [
    ("DATABASE_URL", "postgres://localhost/lamella_dev"),
    // Every interface, so that a phone on the same network can connect.
    ("BIND_ADDRESS", "0.0.0.0:8080"),
    ("AUTH_SECRET", "development-only-secret-0123456789"),
    ("RATE_LIMIT_PER_MINUTE", "60000"),
    (
        "PHOTO_DIRECTORY",
        concat!(env!("CARGO_MANIFEST_DIR"), "/.photos"),
    ),
    (
        "FACE_MODEL_PATH",
        concat!(
            env!("CARGO_MANIFEST_DIR"),
            "/../node_modules/@mediapipe/face_mesh/face_mesh_solution_packed_assets.data"
        ),
    ),
];

/// Returns, in increasing precedence, the development values, the root `.env` and the environment.
pub fn load_variables() -> anyhow::Result<Vec<(String, String)>> {
    let mut variables =
        Vec::from(DEVELOPMENT_VALUES.map(|(name, value)| (name.to_owned(), value.to_owned())));
    if std::fs::exists(ENV_FILE_PATH)? {
        for entry in dotenvy::from_path_iter(ENV_FILE_PATH)? {
            variables.push(entry.context("Cannot parse .env")?);
        }
    }
    variables.extend(std::env::vars());
    Ok(variables)
}
