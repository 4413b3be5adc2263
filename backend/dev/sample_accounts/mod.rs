//! Two test logins with sample data. Their records go through the HTTP API, as a phone's do.

mod account;
mod api_client;
mod courses;
mod dates;
mod individual;
mod journal;
mod professional;
mod routines;

use std::net::SocketAddr;

use lamella_server::config::DatabaseSettings;
use lamella_server::{database, entitlement};

use account::SampleAccount;
use api_client::ApiClient;
use dates::get_date;

const PROFESSIONAL_EMAIL: &str = "professional@example.com";
const INDIVIDUAL_EMAIL: &str = "individual@example.com";
const PREMIUM_DAY_COUNT: i64 = 365;

/// Seeds both accounts on the running server at `address`, and prints the outcome.
pub async fn seed_and_announce(address: SocketAddr, database_settings: DatabaseSettings) {
    match seed_accounts(address, &database_settings).await {
        Ok(()) => println!(
            "Test logins: {PROFESSIONAL_EMAIL} and {INDIVIDUAL_EMAIL}. \
             Request a code in the app, and it is printed here."
        ),
        Err(error) => eprintln!("Cannot seed the test logins: {error:#}"),
    }
}

async fn seed_accounts(
    address: SocketAddr,
    database_settings: &DatabaseSettings,
) -> anyhow::Result<()> {
    let pool = database::connect_and_migrate(database_settings).await?;
    for email in [PROFESSIONAL_EMAIL, INDIVIDUAL_EMAIL] {
        entitlement::grant_premium(&pool, &email.parse()?, get_date(PREMIUM_DAY_COUNT)).await?;
    }
    pool.close().await;

    let mut professional =
        SampleAccount::new(ApiClient::sign_in(address, PROFESSIONAL_EMAIL).await?);
    let mut individual = SampleAccount::new(ApiClient::sign_in(address, INDIVIDUAL_EMAIL).await?);

    if !professional.has_records().await? {
        professional::add_records(&mut professional).await?;
    }
    professional.push_and_sign_out().await?;

    if !individual.has_records().await? {
        individual::add_records(&mut individual).await?;
    }
    // At every start, so that the streak and the insights stay current.
    individual::add_recent_days(&mut individual);
    individual.push_and_sign_out().await
}
