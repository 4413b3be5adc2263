//! Sign-in by emailed code, sessions and accounts.

pub(crate) mod accounts;
mod code;
mod email;
mod handlers;
mod limits;
mod sessions;
mod sign_in;

use sqlx::PgPool;
use utoipa_actix_web::service_config::ServiceConfig;

pub use code::SignInCode;
pub use email::{Email, InvalidEmail};
pub use limits::{SignInLimits, WindowLimit};
pub use sessions::AuthenticatedAccount;
pub(crate) use sessions::authenticate_token;
pub(crate) use sign_in::SignInService;

pub(crate) fn configure(config: &mut ServiceConfig) {
    config
        .service(handlers::request_sign_in_code)
        .service(handlers::verify_sign_in_code)
        .service(handlers::delete_session)
        .service(handlers::delete_account);
}

pub(crate) async fn delete_expired_credentials(pool: &PgPool) -> sqlx::Result<()> {
    code::delete_expired_codes(pool).await?;
    limits::delete_expired_events(pool).await?;
    sessions::delete_expired_sessions(pool).await
}
