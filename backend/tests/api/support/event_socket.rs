use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::tungstenite::client::ClientRequestBuilder;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{ApiClient, TEST_TIMEOUT};

pub struct EventSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl EventSocket {
    pub fn build_request(client: &ApiClient) -> ClientRequestBuilder {
        ClientRequestBuilder::new(format!("ws://{}/events", client.address).parse().unwrap())
    }

    pub async fn open(request: ClientRequestBuilder) -> Self {
        Self(connect_async(request).await.unwrap().0)
    }

    /// Opens a socket and authenticates it if `client` has a token.
    pub async fn connect(client: &ApiClient) -> Self {
        let mut socket = Self::open(Self::build_request(client)).await;
        if let Some(token) = &client.token {
            socket
                .send_json(json!({"type": "authenticate", "token": token}))
                .await;
            assert_eq!(socket.receive_event().await["type"], "authenticated");
        }
        socket
    }

    pub async fn send_json(&mut self, message: Value) {
        self.0
            .send(Message::text(message.to_string()))
            .await
            .unwrap();
    }

    pub async fn receive_event(&mut self) -> Value {
        match self.receive_message().await {
            Message::Text(text) => serde_json::from_str(&text).unwrap(),
            message => panic!("Expected a text frame, received {message:?}"),
        }
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        match self.receive_message().await {
            Message::Close(Some(frame)) => frame.code.into(),
            message => panic!("Expected a close frame, received {message:?}"),
        }
    }

    async fn receive_message(&mut self) -> Message {
        let mut messages = (&mut self.0)
            .map(Result::unwrap)
            .filter(|message| std::future::ready(!message.is_ping()));
        tokio::time::timeout(TEST_TIMEOUT, messages.next())
            .await
            .unwrap()
            .unwrap()
    }
}
