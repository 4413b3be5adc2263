use std::sync::Arc;

use chrono::NaiveDate;
use clap::Parser;
use lamella_server::auth::{Email, SignInLimits};
use lamella_server::config::{DatabaseSettings, MailSettings, Settings, Variables};
use lamella_server::engines::Engines;
use lamella_server::entitlement::{self, UnavailableReceiptVerifier};
use lamella_server::mail::SmtpMailer;
use lamella_server::startup::{self, Application, Dependencies};
use lamella_server::{content, database, routes, telemetry};

/// HTTP API for the Lamella app. Settings are read from environment variables.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Apply migrations, then serve the API
    Serve,
    /// Apply migrations, then insert the starter content that was never inserted before
    Seed,
    /// Grant premium to an address, replacing its previous grant
    GrantPremium {
        #[arg(long, value_name = "ADDRESS")]
        email: Email,
        /// Last day of the grant, in UTC
        #[arg(long, value_name = "YYYY-MM-DD")]
        until: NaiveDate,
    },
    /// Print the OpenAPI document
    PrintOpenapi,
}

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    telemetry::init_tracing();
    let variables = Variables::from_environment();
    match Command::parse() {
        Command::Serve => serve_api(&variables).await?,
        Command::Seed => {
            let pool = database::connect_and_migrate(&DatabaseSettings::parse(&variables)?).await?;
            let item_count = content::seed_starter_content(&pool).await?;
            println!("Inserted {item_count} starter items");
        }
        Command::GrantPremium { email, until } => {
            let pool = database::connect_and_migrate(&DatabaseSettings::parse(&variables)?).await?;
            let expires_at = entitlement::grant_premium(&pool, &email, until).await?;
            println!("Premium grant expires at {expires_at}");
        }
        Command::PrintOpenapi => println!("{}", routes::build_openapi().to_pretty_json()?),
    }
    Ok(())
}

async fn serve_api(variables: &Variables) -> anyhow::Result<()> {
    let settings = Settings::parse(variables)?;
    let dependencies = Dependencies {
        mailer: Arc::new(SmtpMailer::new(MailSettings::parse(variables)?)?),
        receipt_verifier: Arc::new(UnavailableReceiptVerifier),
        sign_in_limits: SignInLimits::default(),
        engines: Engines::load(&settings)?,
    };
    let shutdown_signal = startup::listen_for_shutdown_signal()?;
    let application = Application::build(settings, dependencies).await?;
    application.run_until(shutdown_signal).await
}
