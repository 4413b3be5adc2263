use std::net::{Ipv4Addr, SocketAddr};
use std::process::{Child, Command, ExitStatus};

use tempfile::NamedTempFile;

use super::{SmtpListener, TestServer, wait_until};

const BINARY_PATH: &str = env!("CARGO_BIN_EXE_lamella-server");

/// Builds a `lamella-server` command that uses the database and photo directory of `server`.
pub fn build_command(server: &TestServer, arguments: &[&str]) -> Command {
    let mut command = Command::new(BINARY_PATH);
    command.args(arguments).envs(server.variables.clone());
    command
}

/// `lamella-server serve` as a child process, killed when this value is dropped.
pub struct ServerProcess {
    child: Child,
    log_file: NamedTempFile,
    pub smtp_listener: SmtpListener,
}

impl ServerProcess {
    /// Starts a production instance beside `server`.
    pub async fn spawn(server: &TestServer) -> Self {
        Self::spawn_command(build_command(server, &["serve"])).await
    }

    /// Writes fail once a file reaches about 100 KB, as they do on a full disk.
    pub async fn spawn_with_file_size_limit(server: &TestServer) -> Self {
        let mut command = Command::new("sh");
        command.args([
            "-c",
            r#"trap "" XFSZ; ulimit -f 200; exec "$0" serve"#,
            BINARY_PATH,
        ]);
        command.envs(server.variables.clone());
        Self::spawn_command(command).await
    }

    async fn spawn_command(mut command: Command) -> Self {
        let smtp_listener = SmtpListener::spawn().await;
        let log_file = NamedTempFile::new().unwrap();
        command
            .env(
                "RUST_LOG",
                "warn,lamella_server=debug,actix_server::worker=info",
            )
            .env("SMTP_URL", &smtp_listener.url)
            .env("WORKER_COUNT", "3")
            .stderr(log_file.reopen().unwrap());
        let mut process = Self {
            child: command.spawn().unwrap(),
            log_file,
            smtp_listener,
        };
        wait_until(async || {
            assert_eq!(
                process.child.try_wait().unwrap(),
                None,
                "log={}",
                process.read_log()
            );
            process.find_port().is_some()
        })
        .await;
        process
    }

    pub fn address(&self) -> SocketAddr {
        (Ipv4Addr::LOCALHOST, self.find_port().unwrap()).into()
    }

    pub fn read_log(&self) -> String {
        std::fs::read_to_string(&self.log_file).unwrap()
    }

    /// Sends SIGTERM and returns when the shutdown has begun.
    pub async fn request_shutdown(&self) {
        let script = format!("kill -TERM {}", self.child.id());
        Command::new("sh").args(["-c", &script]).status().unwrap();
        wait_until(async || self.read_log().contains("Shutting down")).await;
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        wait_until(async || self.child.try_wait().unwrap().is_some()).await;
        self.child.wait().unwrap()
    }

    fn find_port(&self) -> Option<u16> {
        let log = self.read_log();
        log.split_once("Listening port=")?
            .1
            .split_once('\n')?
            .0
            .parse()
            .ok()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}
