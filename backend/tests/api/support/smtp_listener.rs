use std::io;
use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

#[derive(Clone, Copy, Default, PartialEq)]
pub enum SmtpBehavior {
    #[default]
    Accept,
    Disconnect,
    RejectRecipient,
    Stall,
}

#[derive(Default)]
struct SmtpState {
    behavior: SmtpBehavior,
    latest_message: String,
}

/// A minimal SMTP server on a free loopback port.
pub struct SmtpListener {
    pub url: String,
    state: Arc<Mutex<SmtpState>>,
}

impl SmtpListener {
    pub async fn spawn() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let state = Arc::<Mutex<SmtpState>>::default();
        let task_state = state.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, task_state.clone()));
            }
        });
        Self { url, state }
    }

    pub fn set_behavior(&self, behavior: SmtpBehavior) {
        self.state.lock().unwrap().behavior = behavior;
    }

    pub fn get_latest_message(&self) -> String {
        self.state.lock().unwrap().latest_message.clone()
    }

    /// Returns the six unbroken digits in the body of the latest message.
    pub fn get_latest_code(&self) -> String {
        let message = self.get_latest_message();
        let (_, body) = message.split_once("\r\n\r\n").unwrap();
        let mut numbers = body.split(|character: char| !character.is_ascii_digit());
        numbers.find(|digits| digits.len() == 6).unwrap().to_owned()
    }
}

async fn serve_connection(stream: TcpStream, state: Arc<Mutex<SmtpState>>) -> io::Result<()> {
    let behavior = state.lock().unwrap().behavior;
    let mut stream = BufReader::new(stream);
    match behavior {
        SmtpBehavior::Disconnect => return Ok(()),
        SmtpBehavior::Stall => std::future::pending().await,
        _ => stream.write_all(b"220 localhost\r\n").await?,
    }
    loop {
        let command = read_until(&mut stream, "\r\n").await?;
        let reply = match &command[..4] {
            "RCPT" if behavior == SmtpBehavior::RejectRecipient => format!("550 Unknown {command}"),
            "DATA" => {
                stream.write_all(b"354 Continue\r\n").await?;
                let message = read_until(&mut stream, "\r\n.\r\n").await?;
                state.lock().unwrap().latest_message = message;
                "250 Queued\r\n".to_owned()
            }
            _ => "250 OK\r\n".to_owned(),
        };
        stream.write_all(reply.as_bytes()).await?;
    }
}

async fn read_until(stream: &mut BufReader<TcpStream>, terminator: &str) -> io::Result<String> {
    let mut text = String::new();
    while !text.ends_with(terminator) {
        if stream.read_line(&mut text).await? == 0 {
            return Err(io::ErrorKind::UnexpectedEof.into());
        }
    }
    Ok(text)
}
