use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;
use uuid::Uuid;

use super::{
    ApiClient, MULTIPART_CONTENT_TYPE, TestServer, build_jpeg_of_size, build_multipart_body,
    wait_until,
};

/// Sends the head of a multipart request with `content_length` and none of its body.
pub async fn send_upload_head(
    client: &ApiClient,
    method_and_path: &str,
    content_length: usize,
) -> TcpStream {
    let request_head = format!(
        "{method_and_path} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {}\r\n\
         Content-Type: {MULTIPART_CONTENT_TYPE}\r\nContent-Length: {content_length}\r\n\r\n",
        client.token.as_ref().unwrap(),
    );
    let mut stream = TcpStream::connect(client.address).await.unwrap();
    stream.write_all(request_head.as_bytes()).await.unwrap();
    stream
}

/// A `PUT /photos/{key}` that is paused halfway through its body.
pub struct PartialUpload {
    pub key: Uuid,
    pub photo: Vec<u8>,
    stream: TcpStream,
    remaining_bytes: Vec<u8>,
}

impl PartialUpload {
    /// Returns when the partial file is in the photo directory of `server`.
    pub async fn start(server: &TestServer, client: &ApiClient) -> Self {
        let (key, photo) = (Uuid::new_v4(), build_jpeg_of_size(100_000));
        let mut body = build_multipart_body(&photo);
        let content_length = body.len();
        let remaining_bytes = body.split_off(body.len() / 2);

        let initial_file_count = server.list_photo_files().len();
        let mut stream =
            send_upload_head(client, &format!("PUT /photos/{key}"), content_length).await;
        stream.write_all(&body).await.unwrap();
        wait_until(async || server.list_photo_files().len() > initial_file_count).await;
        Self {
            key,
            photo,
            stream,
            remaining_bytes,
        }
    }

    /// Sends the rest of the body and returns the response's status code.
    pub async fn finish(mut self) -> u16 {
        self.stream.write_all(&self.remaining_bytes).await.unwrap();
        let mut status_line = String::new();
        BufReader::new(self.stream)
            .read_line(&mut status_line)
            .await
            .unwrap();
        status_line.split(' ').nth(1).unwrap().parse().unwrap()
    }
}
