//! Builds and runs the server from its settings and dependencies.

use std::io;
use std::net::{SocketAddr, TcpListener};
use std::sync::Arc;

use actix_web::body::MessageBody;
use actix_web::dev::{Server, ServiceFactory, ServiceRequest, ServiceResponse};
use actix_web::http::header;
use actix_web::middleware::{DefaultHeaders, from_fn};
use actix_web::{App, HttpServer, web};
use anyhow::Context;
use sqlx::PgPool;
use tokio::signal::unix::{SignalKind, signal};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::auth::{SignInLimits, SignInService};
use crate::config::{DatabaseSettings, Settings};
use crate::content::ContentCache;
use crate::engines::Engines;
use crate::entitlement::ReceiptVerifier;
use crate::events::{EventHub, NotificationListener};
use crate::mail::Mailer;
use crate::middleware::{ClientRateLimiter, enforce_rate_limit, log_request};
use crate::photos::PhotoStorage;
use crate::{database, jobs, routes};

/// Bounds the threads, and their memory, for file access, label parsing and image headers.
const BLOCKING_THREADS_PER_WORKER: usize = 8;

/// What an entry point chooses: production passes real services, development and tests stand-ins.
pub struct Dependencies {
    pub mailer: Arc<dyn Mailer>,
    pub receipt_verifier: Arc<dyn ReceiptVerifier>,
    pub sign_in_limits: SignInLimits,
    pub engines: Engines,
}

/// The state that all workers share.
#[derive(Clone)]
struct SharedState {
    database_settings: DatabaseSettings,
    content_cache: web::Data<ContentCache>,
    engines: Engines,
    event_hub: web::Data<EventHub>,
    photo_storage: web::Data<PhotoStorage>,
    rate_limiter: web::Data<ClientRateLimiter>,
    receipt_verifier: web::Data<dyn ReceiptVerifier>,
    sign_in_service: web::Data<SignInService>,
}

impl SharedState {
    fn build(settings: Settings, dependencies: Dependencies) -> anyhow::Result<Self> {
        let photo_storage =
            PhotoStorage::open(settings.photo_directory, settings.photo_quota_bytes)?;
        let rate_limiter =
            ClientRateLimiter::new(settings.rate_limit_per_minute, settings.trusted_proxies);
        let sign_in_service = SignInService::new(
            &settings.auth_secret,
            dependencies.mailer,
            dependencies.sign_in_limits,
        )?;
        Ok(Self {
            database_settings: settings.database,
            content_cache: web::Data::default(),
            engines: dependencies.engines,
            event_hub: web::Data::default(),
            photo_storage: web::Data::new(photo_storage),
            rate_limiter: web::Data::new(rate_limiter),
            receipt_verifier: dependencies.receipt_verifier.into(),
            sign_in_service: web::Data::new(sign_in_service),
        })
    }

    fn mount_api(self, config: &mut web::ServiceConfig) {
        let pool = database::create_worker_pool(self.database_settings);
        let default_headers = DefaultHeaders::new()
            .add((header::CACHE_CONTROL, "private, no-store"))
            .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"));
        let api = web::scope("")
            .configure(|config| routes::configure(&mut ServiceConfig::new(config)))
            .wrap(from_fn(enforce_rate_limit))
            .wrap(default_headers)
            .wrap(from_fn(log_request));
        config
            .app_data(web::Data::new(pool))
            .app_data(self.content_cache)
            .app_data(self.engines.analysis)
            .app_data(self.engines.labels)
            .app_data(self.engines.routines)
            .app_data(self.event_hub)
            .app_data(self.photo_storage)
            .app_data(self.rate_limiter)
            .app_data(self.receipt_verifier)
            .app_data(self.sign_in_service)
            .service(api);
    }
}

/// A server that is bound to its port and connected to a migrated database.
pub struct Application {
    address: SocketAddr,
    server: Server,
    state: SharedState,
    background_pool: PgPool,
    notification_listener: NotificationListener,
}

impl Application {
    pub async fn build(settings: Settings, dependencies: Dependencies) -> anyhow::Result<Self> {
        Self::build_with_base_app(settings, dependencies, App::new).await
    }

    /// Mounts the API on the result of `create_base_app`, which can add routes and middleware.
    pub async fn build_with_base_app<Service, Body>(
        settings: Settings,
        dependencies: Dependencies,
        create_base_app: impl Fn() -> App<Service> + Clone + Send + 'static,
    ) -> anyhow::Result<Self>
    where
        Service: ServiceFactory<
                ServiceRequest,
                Config = (),
                Response = ServiceResponse<Body>,
                Error = actix_web::Error,
                InitError = (),
            > + 'static,
        Body: MessageBody + 'static,
    {
        let Settings {
            bind_address,
            worker_count,
            ..
        } = settings;
        let background_pool = database::connect_and_migrate(&settings.database).await?;
        let state = SharedState::build(settings, dependencies)?;
        let notification_listener = NotificationListener::connect(background_pool.clone()).await?;
        let tcp_listener = TcpListener::bind(bind_address)
            .with_context(|| format!("Cannot listen on BIND_ADDRESS={bind_address}"))?;
        let address = tcp_listener.local_addr()?;

        let worker_state = state.clone();
        let create_app =
            move || create_base_app().configure(|config| worker_state.clone().mount_api(config));
        let server = HttpServer::new(create_app)
            .workers(worker_count.get())
            .worker_max_blocking_threads(BLOCKING_THREADS_PER_WORKER)
            .tcp_nodelay(true)
            .disable_signals()
            .listen(tcp_listener)?
            .run();
        Ok(Self {
            address,
            server,
            state,
            background_pool,
            notification_listener,
        })
    }

    pub fn address(&self) -> SocketAddr {
        self.address
    }

    /// Serves until `shutdown_signal` resolves, then closes the WebSockets and finishes the
    /// requests in progress.
    pub async fn run_until(self, shutdown_signal: impl Future<Output = ()>) -> anyhow::Result<()> {
        let SharedState {
            event_hub,
            photo_storage,
            rate_limiter,
            ..
        } = self.state;
        let mut scheduler = jobs::start_scheduler(
            self.background_pool,
            photo_storage,
            rate_limiter,
            event_hub.clone(),
        )
        .await?;
        tracing::info!(port = self.address.port(), "Listening");

        let server_handle = self.server.handle();
        let forward_events_until_shutdown = async {
            tokio::select! {
                () = self.notification_listener.forward_to(&event_hub) => {}
                () = shutdown_signal => {}
            }
            tracing::info!("Shutting down");
            server_handle.pause().await;
            event_hub.disconnect_all();
            server_handle.stop(true).await;
            Ok(())
        };
        tokio::try_join!(self.server, forward_events_until_shutdown)?;
        Ok(scheduler.shutdown().await?)
    }
}

/// Returns a future that resolves on SIGINT or SIGTERM.
pub fn listen_for_shutdown_signal() -> io::Result<impl Future<Output = ()>> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
    })
}
