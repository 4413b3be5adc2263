use serde_json::json;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

use crate::support::*;

/// An instance that reaches PostgreSQL through a TCP proxy, and an account on it.
struct ProxiedServer {
    server: TestServer,
    account: TestAccount,
    is_reachable: watch::Sender<bool>,
}

impl ProxiedServer {
    async fn spawn() -> Self {
        let direct_server = spawn_test_server().await;
        let options = direct_server.database.pool.connect_options();
        let target = format!("{}:{}", options.get_host(), options.get_port());
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut proxy_url = direct_server.database.url.clone();
        proxy_url.set_host(Some("127.0.0.1")).unwrap();
        proxy_url
            .set_port(Some(listener.local_addr().unwrap().port()))
            .unwrap();
        let (is_reachable, receiver) = watch::channel(true);
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(forward_while_reachable(
                    stream,
                    target.clone(),
                    receiver.clone(),
                ));
            }
        });

        let builder = TestServer::builder().with_storage_of(&direct_server);
        let server = builder
            .with_variable("DATABASE_URL", proxy_url.as_str())
            .spawn()
            .await;
        Self {
            account: server.create_account().await,
            server,
            is_reachable,
        }
    }

    /// Closes every connection and refuses new ones.
    async fn start_outage(&self) {
        self.is_reachable.send_replace(false);
        wait_until(async || self.is_reachable.receiver_count() == 1).await;
    }

    async fn restart_database(&self) {
        self.start_outage().await;
        self.is_reachable.send_replace(true);
    }
}

async fn forward_while_reachable(
    mut inbound: TcpStream,
    target: String,
    mut is_reachable: watch::Receiver<bool>,
) {
    let forward = async {
        let mut outbound = TcpStream::connect(target).await?;
        tokio::io::copy_bidirectional(&mut inbound, &mut outbound).await
    };
    tokio::select! {
        biased;
        _ = is_reachable.wait_for(|is_reachable| !is_reachable) => {}
        _ = forward => {}
    }
}

#[tokio::test]
async fn an_outage_answers_503_rather_than_401() {
    let proxied = ProxiedServer::spawn().await;

    proxied.start_outage().await;

    for path in ["/health", "/sync"] {
        assert_error(proxied.account.get(path), 503, "service_unavailable").await;
    }
}

#[tokio::test]
async fn the_first_request_after_a_restart_succeeds() {
    let proxied = ProxiedServer::spawn().await;
    proxied
        .account
        .push_change(build_write("before", 0, json!({})))
        .await;

    proxied.restart_database().await;

    proxied
        .account
        .push_change(build_write("after", 0, json!({})))
        .await;
    assert_eq!(
        proxied.account.pull_records().await,
        json!({"before": {}, "after": {}})
    );
}

#[tokio::test]
async fn sockets_reconnect_after_a_restart_and_receive_events_again() {
    let proxied = ProxiedServer::spawn().await;
    let mut old_socket = EventSocket::connect(&proxied.account).await;

    proxied.restart_database().await;

    assert_eq!(old_socket.receive_close_code().await, 1012);
    let mut new_socket = EventSocket::connect(&proxied.account).await;
    proxied.server.database.execute("DELETE FROM courses").await;
    assert_eq!(new_socket.receive_event().await["type"], "content_changed");
}
