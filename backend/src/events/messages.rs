use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// A text frame that the app sends on `GET /events`.
#[derive(Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ClientMessage {
    Authenticate { token: String },
}

/// A text frame that the server sends on `GET /events`.
#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ServerEvent {
    Authenticated,
    ContentChanged,
    RecordsChanged { version: i64 },
    EntitlementChanged,
}

/// What the hub delivers to a socket's task.
#[derive(Clone, Copy, Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum HubMessage {
    /// One of the account's sessions ended, so each socket checks its own.
    SessionEnded,
    /// Events may be lost, so the client must reconnect and catch up.
    Disconnect,
    #[serde(untagged)]
    Event(ServerEvent),
}
