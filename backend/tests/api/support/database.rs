use sqlx::migrate::MigrateDatabase;
use sqlx::postgres::PgPoolOptions;
use sqlx::{AssertSqlSafe, PgPool, Postgres};
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://localhost";

/// An empty database at the `DATABASE_URL` host, dropped with this value.
pub struct TestDatabase {
    pub url: Url,
    pub pool: PgPool,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let host_url = dotenvy::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.to_owned());
        let mut url = Url::parse(&host_url).unwrap();
        url.set_path(&format!("lamella_test_{}", Uuid::new_v4().simple()));
        Postgres::create_database(url.as_str())
            .await
            .expect("Cannot create a test database: start PostgreSQL or set DATABASE_URL");
        let pool = PgPoolOptions::new()
            .max_connections(3)
            .connect_lazy(url.as_str())
            .unwrap();
        Self { url, pool }
    }

    pub async fn try_execute(&self, sql: &str) -> sqlx::Result<()> {
        sqlx::raw_sql(AssertSqlSafe(sql))
            .execute(&self.pool)
            .await?;
        Ok(())
    }

    pub async fn execute(&self, sql: &str) {
        self.try_execute(sql).await.unwrap();
    }

    /// `from_clause` is a table name and an optional condition.
    pub async fn count_rows(&self, from_clause: &str) -> i64 {
        let sql = format!("SELECT count(*) FROM {from_clause}");
        sqlx::query_scalar(AssertSqlSafe(sql))
            .fetch_one(&self.pool)
            .await
            .unwrap()
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // `drop` cannot await, and the test's thread cannot start a second runtime.
        std::thread::scope(|scope| {
            scope.spawn(|| {
                let deletion = Postgres::force_drop_database(self.url.as_str());
                actix_web::rt::System::new().block_on(deletion).unwrap();
            });
        });
    }
}
