use std::future::pending;
use std::time::Duration;

use actix_web::http::StatusCode;
use actix_web::{HttpRequest, HttpResponse, ResponseError, get, web};
use actix_web_httpauth::extractors::bearer::BearerAuth;
use actix_ws::{CloseCode, CloseReason, Message, MessageStream, Session};
use sqlx::PgPool;
use tokio::sync::broadcast::Receiver;
use tokio::time::{Instant, Interval, interval_at, timeout, timeout_at};

use super::EventHub;
use super::messages::{ClientMessage, HubMessage, ServerEvent};
use crate::auth::authenticate_token;
use crate::error::ApiError;

const PING_INTERVAL: Duration = Duration::from_secs(30);
/// Lets a client miss one ping and answer the next one late.
const CLIENT_TIMEOUT: Duration = Duration::from_secs(75);
const CLOSE_TIMEOUT: Duration = Duration::from_secs(5);
const MAX_FRAME_BYTES: usize = 1024;
/// HTTP 401 in the private range of RFC 6455, section 7.4.2.
const SESSION_ENDED_CLOSE_CODE: CloseCode = CloseCode::Other(4401);

/// Subscribe to changes over a WebSocket
///
/// Frames are `ClientMessage` and `ServerEvent`. Account events start after an `authenticate`
/// message or a bearer header. The socket closes with 4401 when the session ends, and with 1012 when
/// the client must reconnect and catch up.
#[utoipa::path(tag = "events", responses((status = 101, description = "WebSocket opened")))]
#[get("/events")]
pub async fn open_event_socket(
    request: HttpRequest,
    payload: web::Payload,
    bearer: Option<BearerAuth>,
    pool: web::Data<PgPool>,
    hub: web::Data<EventHub>,
) -> Result<HttpResponse, ApiError> {
    let (response, session, frames) =
        actix_ws::handle(&request, payload).map_err(|_| ApiError::invalid_request())?;
    let socket = EventSocket {
        session,
        frames: frames.max_frame_size(MAX_FRAME_BYTES),
        public_messages: hub.subscribe_to_public(),
        account: None,
        ping_timer: interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL),
        last_frame_at: Instant::now(),
        pool,
        hub,
    };
    actix_web::rt::spawn(socket.run(bearer));
    Ok(response)
}

struct AccountSubscription {
    token: String,
    messages: Receiver<HubMessage>,
}

struct EventSocket {
    session: Session,
    frames: MessageStream,
    public_messages: Receiver<HubMessage>,
    account: Option<AccountSubscription>,
    ping_timer: Interval,
    last_frame_at: Instant,
    pool: web::Data<PgPool>,
    hub: web::Data<EventHub>,
}

/// An error closes the socket with that reason.
type SocketResult = Result<(), CloseReason>;

impl EventSocket {
    async fn run(mut self, bearer: Option<BearerAuth>) {
        let reason = self.handle_inputs(bearer).await.err();
        // The peer may be gone or may have stopped reading.
        let _ = timeout(CLOSE_TIMEOUT, self.session.close(reason)).await;
    }

    async fn handle_inputs(&mut self, bearer: Option<BearerAuth>) -> SocketResult {
        if let Some(bearer) = bearer {
            self.authenticate(bearer.token().to_owned()).await?;
        }
        loop {
            let deadline = self.last_frame_at + CLIENT_TIMEOUT;
            timeout_at(deadline, self.handle_next_input())
                .await
                .map_err(|_| CloseCode::Away)??;
        }
    }

    async fn handle_next_input(&mut self) -> SocketResult {
        let account_messages = self.account.as_mut().map(|account| &mut account.messages);
        tokio::select! {
            frame = self.frames.recv() => {
                let frame = frame.ok_or(CloseCode::Away)?.map_err(|_| CloseCode::Protocol)?;
                self.handle_frame(frame).await
            }
            message = receive_message(Some(&mut self.public_messages)) => {
                self.handle_hub_message(message).await
            }
            message = receive_message(account_messages) => self.handle_hub_message(message).await,
            _ = self.ping_timer.tick() => self.session.ping(b"").await.map_err(convert_closed),
        }
    }

    async fn handle_frame(&mut self, frame: Message) -> SocketResult {
        self.last_frame_at = Instant::now();
        match frame {
            Message::Text(text) => match serde_json::from_str(&text) {
                Ok(ClientMessage::Authenticate { token }) => self.authenticate(token).await,
                Err(_) => Err(CloseCode::Unsupported.into()),
            },
            Message::Ping(bytes) => self.session.pong(&bytes).await.map_err(convert_closed),
            Message::Pong(_) | Message::Nop => Ok(()),
            Message::Binary(_) | Message::Continuation(_) => Err(CloseCode::Unsupported.into()),
            Message::Close(_) => Err(CloseCode::Normal.into()),
        }
    }

    async fn handle_hub_message(&mut self, message: HubMessage) -> SocketResult {
        match message {
            HubMessage::Event(event) => self.send_event(event).await,
            HubMessage::SessionEnded => self.verify_session().await,
            HubMessage::Disconnect => Err(CloseCode::Restart.into()),
        }
    }

    async fn authenticate(&mut self, token: String) -> SocketResult {
        // Frames bypass the rate limit, so a socket queries for one token only.
        if self.account.is_some() {
            return Err(CloseCode::Policy.into());
        }
        let account = authenticate_token(&self.pool, &token).await?;
        let messages = self.hub.subscribe_to_account(account.id);
        self.account = Some(AccountSubscription { token, messages });
        // The session may have ended between the lookup and the subscription.
        self.verify_session().await?;
        self.send_event(ServerEvent::Authenticated).await
    }

    async fn verify_session(&self) -> SocketResult {
        if let Some(account) = &self.account {
            authenticate_token(&self.pool, &account.token).await?;
        }
        Ok(())
    }

    async fn send_event(&mut self, event: ServerEvent) -> SocketResult {
        let json = serde_json::to_string(&event).map_err(|_| CloseCode::Error)?;
        self.session.text(json).await.map_err(convert_closed)
    }
}

/// Never resolves without a receiver. A receiver that lagged yields `Disconnect`.
async fn receive_message(receiver: Option<&mut Receiver<HubMessage>>) -> HubMessage {
    match receiver {
        Some(receiver) => receiver.recv().await.unwrap_or(HubMessage::Disconnect),
        None => pending().await,
    }
}

fn convert_closed(_: actix_ws::Closed) -> CloseReason {
    CloseCode::Away.into()
}

impl From<ApiError> for CloseReason {
    fn from(error: ApiError) -> Self {
        let close_code = match error.status_code() {
            StatusCode::UNAUTHORIZED => SESSION_ENDED_CLOSE_CODE,
            _ => CloseCode::Again,
        };
        (close_code, error.code()).into()
    }
}
