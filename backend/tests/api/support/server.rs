use std::ops::Deref;
use std::path::PathBuf;
use std::sync::{Arc, OnceLock};

use chrono::{Days, Utc};
use lamella_server::auth::SignInLimits;
use lamella_server::config::{MailSettings, Settings, Variables};
use lamella_server::engines::Engines;
use lamella_server::mail::{Mailer, SmtpMailer};
use lamella_server::photos::PhotoStorage;
use lamella_server::startup::{Application, Dependencies};
use lamella_server::{entitlement, jobs};
use tempfile::TempDir;
use tokio::sync::oneshot;
use uuid::Uuid;

use super::fake_receipt_verifier::FakeReceiptVerifier;
use super::mailer::RecordingMailer;
use super::{
    ApiClient, TEST_TIMEOUT, TestDatabase, assert_status, list_files_recursively, read_json,
};

const FACE_MODEL_PATH: &str = concat!(
    env!("CARGO_MANIFEST_DIR"),
    "/../node_modules/@mediapipe/face_mesh/face_mesh_solution_packed_assets.data"
);

static SHARED_ENGINES: OnceLock<Engines> = OnceLock::new();

/// The application on a free loopback port. It dereferences to a client without a token.
pub struct TestServer {
    client: ApiClient,
    /// Dropping the sender stops the server.
    _shutdown_sender: oneshot::Sender<()>,
    pub variables: Vec<(String, String)>,
    pub mailer: Arc<RecordingMailer>,
    pub database: Arc<TestDatabase>,
    pub photo_directory: Arc<TempDir>,
}

/// A signed-in account. It dereferences to a client that sends its token.
pub struct TestAccount {
    client: ApiClient,
    pub id: String,
    pub email: String,
}

#[derive(Default)]
pub struct TestServerBuilder {
    variables: Vec<(String, String)>,
    has_own_engines: bool,
    storage: Option<(Arc<TestDatabase>, Arc<TempDir>)>,
}

pub async fn spawn_test_server() -> TestServer {
    TestServer::builder().spawn().await
}

/// Returns a new server and an account on it.
pub async fn spawn_with_account() -> (TestServer, TestAccount) {
    let server = spawn_test_server().await;
    let account = server.create_account().await;
    (server, account)
}

/// Returns a new server and a premium account on it.
pub async fn spawn_with_premium_account() -> (TestServer, TestAccount) {
    let server = spawn_test_server().await;
    let account = server.create_premium_account().await;
    (server, account)
}

impl TestServerBuilder {
    /// Setting `SMTP_URL` selects the production mailer.
    pub fn with_variable(mut self, name: &str, value: &str) -> Self {
        self.variables.push((name.to_owned(), value.to_owned()));
        self
    }

    /// For a test that exhausts an engine's capacity, which would fail the tests that share it.
    pub fn with_own_engines(mut self) -> Self {
        self.has_own_engines = true;
        self
    }

    /// Makes a second instance on the database and photo directory of `server`.
    pub fn with_storage_of(mut self, server: &TestServer) -> Self {
        self.storage = Some((server.database.clone(), server.photo_directory.clone()));
        self
    }

    pub async fn spawn(self) -> TestServer {
        let (database, photo_directory) = match self.storage {
            Some(storage) => storage,
            None => (
                Arc::new(TestDatabase::create().await),
                Arc::new(TempDir::new().unwrap()),
            ),
        };
        let timeout_seconds = TEST_TIMEOUT.as_secs().to_string();
        let default_variables = [
            ("AUTH_SECRET", "test-secret-0123456789-0123456789"),
            ("BIND_ADDRESS", "127.0.0.1:0"),
            ("DATABASE_URL", database.url.as_str()),
            ("FACE_MODEL_PATH", FACE_MODEL_PATH),
            ("MAIL_FROM", "Lamella <sign-in@example.com>"),
            ("PHOTO_DIRECTORY", photo_directory.path().to_str().unwrap()),
            ("RATE_LIMIT_PER_MINUTE", "1000000"),
            ("SMTP_TIMEOUT_SECONDS", timeout_seconds.as_str()),
            ("WORKER_COUNT", "1"),
        ];
        let mut variables =
            Vec::from(default_variables.map(|(name, value)| (name.into(), value.into())));
        variables.extend(self.variables);

        let mailer = Arc::new(RecordingMailer::default());
        let parsed_variables = Variables::new(variables.clone());
        let settings = Settings::parse(&parsed_variables).unwrap();
        let load_engines = || Engines::load(&settings).unwrap();
        let dependencies = Dependencies {
            mailer: match MailSettings::parse(&parsed_variables) {
                Ok(mail_settings) => {
                    Arc::new(SmtpMailer::new(mail_settings).unwrap()) as Arc<dyn Mailer>
                }
                Err(_) => mailer.clone(),
            },
            receipt_verifier: Arc::new(FakeReceiptVerifier),
            sign_in_limits: SignInLimits::default(),
            engines: if self.has_own_engines {
                load_engines()
            } else {
                SHARED_ENGINES.get_or_init(load_engines).clone()
            },
        };
        let (client, _shutdown_sender) = run_on_new_thread(settings, dependencies).await;
        TestServer {
            client,
            _shutdown_sender,
            variables,
            mailer,
            database,
            photo_directory,
        }
    }
}

/// The application gets its own runtime, so that it can shut down after the test's has ended.
async fn run_on_new_thread(
    settings: Settings,
    dependencies: Dependencies,
) -> (ApiClient, oneshot::Sender<()>) {
    let (address_sender, address_receiver) = oneshot::channel();
    let (shutdown_sender, shutdown_receiver) = oneshot::channel();
    std::thread::spawn(|| {
        actix_web::rt::System::new().block_on(async {
            let application = Application::build(settings, dependencies).await.unwrap();
            address_sender.send(application.address()).unwrap();
            let shutdown_signal = async { shutdown_receiver.await.unwrap_or_default() };
            application.run_until(shutdown_signal).await.unwrap();
        });
    });
    (
        ApiClient::new(address_receiver.await.unwrap(), None),
        shutdown_sender,
    )
}

impl TestServer {
    pub fn builder() -> TestServerBuilder {
        TestServerBuilder::default()
    }

    pub async fn receive_code(&self, email: &str) -> String {
        assert_status(self.request_code(email), 204).await;
        self.mailer.get_latest_code(email)
    }

    /// Starts a new session, regardless of the send limits.
    pub async fn sign_in(&self, email: &str) -> TestAccount {
        self.database.execute("DELETE FROM sign_in_events").await;
        let code = self.receive_code(email).await;
        let session = read_json(self.verify_code(email, &code)).await;
        TestAccount {
            client: ApiClient::new(self.address, session["token"].as_str().map(str::to_owned)),
            id: session["accountId"].as_str().unwrap().to_owned(),
            email: email.to_owned(),
        }
    }

    pub async fn create_account(&self) -> TestAccount {
        self.sign_in(&format!("{}@example.com", Uuid::new_v4()))
            .await
    }

    pub async fn create_premium_account(&self) -> TestAccount {
        let account = self.create_account().await;
        let last_day = Utc::now().date_naive() + Days::new(30);
        entitlement::grant_premium(
            &self.database.pool,
            &account.email.parse().unwrap(),
            last_day,
        )
        .await
        .unwrap();
        account
    }

    pub fn list_photo_files(&self) -> Vec<PathBuf> {
        list_files_recursively(self.photo_directory.path())
    }

    /// Runs the scheduled cleanup job once.
    pub async fn run_cleanup(&self) {
        let pool = &self.database.pool;
        let storage = PhotoStorage::open(self.photo_directory.path().into(), i64::MAX).unwrap();
        jobs::run_cleanup(pool, &storage).await.unwrap();
    }
}

impl Deref for TestServer {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

impl Deref for TestAccount {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}
