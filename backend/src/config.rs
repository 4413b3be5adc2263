//! Settings, parsed and validated at startup.

use std::collections::HashMap;
use std::fmt::Display;
use std::net::{IpAddr, SocketAddr};
use std::num::{NonZeroU32, NonZeroU64, NonZeroUsize};
use std::path::PathBuf;
use std::str::FromStr;
use std::time::Duration;

use anyhow::{Context, anyhow, ensure};
use ipnet::IpNet;
use lettre::message::Mailbox;
use secrecy::SecretString;
use sqlx::postgres::PgConnectOptions;
use url::Url;

const MIN_AUTH_SECRET_LENGTH: usize = 32;
/// Keeps the default connection count well below PostgreSQL's default limit of 100.
const MAX_DEFAULT_WORKER_COUNT: NonZeroUsize = NonZeroUsize::new(8).unwrap();

const DEFAULT_VALUES: [(&str, &str); 5] = [
    ("BIND_ADDRESS", "127.0.0.1:8080"),
    ("DATABASE_CONNECTIONS_PER_WORKER", "4"),
    ("PHOTO_QUOTA_MEGABYTES", "10000"),
    ("RATE_LIMIT_PER_MINUTE", "1200"),
    ("SMTP_TIMEOUT_SECONDS", "10"),
];

/// Unparsed settings by name. A later value replaces an earlier one, and a blank value is unset.
pub struct Variables(HashMap<String, String>);

impl Variables {
    pub fn new(values: impl IntoIterator<Item = (String, String)>) -> Self {
        let defaults = DEFAULT_VALUES.map(|(name, value)| (name.to_owned(), value.to_owned()));
        let values = defaults.into_iter().chain(values);
        Self(
            values
                .filter(|(_, value)| !value.trim().is_empty())
                .collect(),
        )
    }

    pub fn from_environment() -> Self {
        Self::new(std::env::vars())
    }

    /// The error omits the value, which can hold a password.
    fn parse_optional<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<Option<T>> {
        let parsed = self.0.get(name).map(|value| value.trim().parse());
        parsed
            .transpose()
            .map_err(|error| anyhow!("{name} is invalid: {error}"))
    }

    fn parse_required<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<T> {
        self.parse_optional(name)?
            .with_context(|| format!("{name} is not set"))
    }
}

pub struct Settings {
    pub database: DatabaseSettings,
    pub bind_address: SocketAddr,
    pub worker_count: NonZeroUsize,
    pub auth_secret: SecretString,
    pub photo_directory: PathBuf,
    pub photo_quota_bytes: i64,
    pub face_model_path: PathBuf,
    pub rate_limit_per_minute: NonZeroU32,
    pub trusted_proxies: Vec<IpNet>,
}

impl Settings {
    pub fn parse(variables: &Variables) -> anyhow::Result<Self> {
        let photo_quota_megabytes: u32 = variables.parse_required("PHOTO_QUOTA_MEGABYTES")?;
        let core_count = std::thread::available_parallelism()?;
        Ok(Self {
            database: DatabaseSettings::parse(variables)?,
            bind_address: variables.parse_required("BIND_ADDRESS")?,
            worker_count: variables
                .parse_optional("WORKER_COUNT")?
                .unwrap_or(core_count.min(MAX_DEFAULT_WORKER_COUNT)),
            auth_secret: parse_auth_secret(variables)?,
            photo_directory: variables.parse_required("PHOTO_DIRECTORY")?,
            photo_quota_bytes: i64::from(photo_quota_megabytes) * 1_000_000,
            face_model_path: variables.parse_required("FACE_MODEL_PATH")?,
            rate_limit_per_minute: variables.parse_required("RATE_LIMIT_PER_MINUTE")?,
            trusted_proxies: parse_trusted_proxies(variables)?,
        })
    }
}

fn parse_auth_secret(variables: &Variables) -> anyhow::Result<SecretString> {
    let secret: String = variables.parse_required("AUTH_SECRET")?;
    let length = secret.chars().count();
    ensure!(
        length >= MIN_AUTH_SECRET_LENGTH,
        "AUTH_SECRET is too short: expected >= {MIN_AUTH_SECRET_LENGTH} characters, received {length}"
    );
    Ok(secret.into())
}

fn parse_trusted_proxies(variables: &Variables) -> anyhow::Result<Vec<IpNet>> {
    let list: String = variables
        .parse_optional("TRUSTED_PROXIES")?
        .unwrap_or_default();
    list.split([',', ' '])
        .filter(|entry| !entry.is_empty())
        .map(|entry| {
            let network = entry
                .parse()
                .or_else(|_| entry.parse::<IpAddr>().map(IpNet::from));
            network.with_context(|| format!("TRUSTED_PROXIES is invalid: entry={entry}"))
        })
        .collect()
}

#[derive(Clone)]
pub struct DatabaseSettings {
    pub connect_options: PgConnectOptions,
    pub connections_per_worker: NonZeroU32,
}

impl DatabaseSettings {
    pub fn parse(variables: &Variables) -> anyhow::Result<Self> {
        Ok(Self {
            connect_options: variables.parse_required("DATABASE_URL")?,
            connections_per_worker: variables.parse_required("DATABASE_CONNECTIONS_PER_WORKER")?,
        })
    }
}

pub struct MailSettings {
    pub smtp_url: Url,
    pub sender: Mailbox,
    pub timeout: Duration,
}

impl MailSettings {
    pub fn parse(variables: &Variables) -> anyhow::Result<Self> {
        let smtp_url: Url = variables.parse_required("SMTP_URL")?;
        let host = smtp_url.host_str().context("SMTP_URL has no host")?;
        let requires_tls = smtp_url.scheme() == "smtps" || smtp_url.query() == Some("tls=required");
        ensure!(
            requires_tls || is_loopback_host(host),
            "SMTP_URL must use smtps:// or ?tls=required except on loopback: host={host}"
        );
        let timeout_seconds: NonZeroU64 = variables.parse_required("SMTP_TIMEOUT_SECONDS")?;
        Ok(Self {
            smtp_url,
            sender: variables.parse_required("MAIL_FROM")?,
            timeout: Duration::from_secs(timeout_seconds.get()),
        })
    }
}

fn is_loopback_host(host: &str) -> bool {
    let address = host.trim_matches(['[', ']']).parse::<IpAddr>();
    host.eq_ignore_ascii_case("localhost") || address.is_ok_and(|address| address.is_loopback())
}
