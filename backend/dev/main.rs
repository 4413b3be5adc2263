//! Development entry point: the production application with stand-ins for mail and billing.

mod console_mailer;
mod database;
mod device_storage;
mod fake_receipt_verifier;
mod sample_accounts;
mod variables;

use std::process::ExitCode;
use std::sync::Arc;

use actix_cors::Cors;
use actix_web::{App, web};
use lamella_server::auth::SignInLimits;
use lamella_server::config::{Settings, Variables};
use lamella_server::engines::Engines;
use lamella_server::startup::{self, Application, Dependencies};
use lamella_server::telemetry;

use console_mailer::ConsoleMailer;
use device_storage::DeviceStorage;
use fake_receipt_verifier::FakeReceiptVerifier;

#[actix_web::main]
async fn main() -> ExitCode {
    // Returning the error would append a backtrace whenever RUST_BACKTRACE is set.
    if let Err(error) = run_dev_server().await {
        eprintln!("Error: {error:#}");
        return ExitCode::FAILURE;
    }
    ExitCode::SUCCESS
}

async fn run_dev_server() -> anyhow::Result<()> {
    telemetry::init_tracing();
    let settings = Settings::parse(&Variables::new(variables::load_variables()?))?;
    database::prepare_database(&settings.database).await?;

    let mailer = web::Data::new(ConsoleMailer::default());
    let dependencies = Dependencies {
        mailer: mailer.clone().into_inner(),
        receipt_verifier: Arc::new(FakeReceiptVerifier),
        // Without send limits, several devices can sign in to one address in quick succession.
        sign_in_limits: SignInLimits {
            sends: Vec::new(),
            ..SignInLimits::default()
        },
        engines: Engines::load(&settings)?,
    };
    let device_storage = web::Data::new(DeviceStorage::default());
    let create_base_app = move || {
        App::new()
            // The browser preview has another origin, and reads the ETag and Retry-After headers.
            .wrap(Cors::permissive())
            .app_data(mailer.clone())
            .app_data(device_storage.clone())
            .service(console_mailer::get_sign_in_code)
            .service(device_storage::get_value)
            .service(device_storage::put_value)
    };
    let shutdown_signal = startup::listen_for_shutdown_signal()?;
    let database_settings = settings.database.clone();
    let application =
        Application::build_with_base_app(settings, dependencies, create_base_app).await?;
    println!("Lamella dev server: http://{}", application.address());
    actix_web::rt::spawn(sample_accounts::seed_and_announce(
        application.address(),
        database_settings,
    ));
    application.run_until(shutdown_signal).await
}
