mod rate_limit;
mod request_log;

pub use rate_limit::{ClientRateLimiter, enforce_rate_limit};
pub use request_log::log_request;
