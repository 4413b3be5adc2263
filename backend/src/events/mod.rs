//! Live updates: database triggers notify every instance, which forwards to its WebSockets.

mod hub;
mod listener;
mod messages;
mod socket;

use utoipa_actix_web::service_config::ServiceConfig;

pub use hub::EventHub;
pub use listener::NotificationListener;
pub use messages::{ClientMessage, ServerEvent};

pub fn configure(config: &mut ServiceConfig) {
    config.service(socket::open_event_socket);
}
