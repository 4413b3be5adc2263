use std::net::SocketAddr;

use reqwest::{Method, RequestBuilder, Response};
use serde_json::{Value, json};

use super::TEST_TIMEOUT;

/// Builds requests to one server, with an account's token or without.
#[derive(Clone)]
pub struct ApiClient {
    pub address: SocketAddr,
    pub token: Option<String>,
    http_client: reqwest::Client,
}

impl ApiClient {
    pub fn new(address: SocketAddr, token: Option<String>) -> Self {
        let builder = reqwest::Client::builder()
            .no_proxy()
            .pool_max_idle_per_host(0)
            .timeout(TEST_TIMEOUT);
        Self {
            address,
            token,
            http_client: builder.build().unwrap(),
        }
    }

    /// The same session on another instance.
    pub fn with_address(&self, address: SocketAddr) -> Self {
        Self {
            address,
            ..self.clone()
        }
    }

    pub fn request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http_client
            .request(method, format!("http://{}{path}", self.address));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub fn get(&self, path: &str) -> RequestBuilder {
        self.request(Method::GET, path)
    }

    pub fn post(&self, path: &str) -> RequestBuilder {
        self.request(Method::POST, path)
    }

    pub fn put(&self, path: &str) -> RequestBuilder {
        self.request(Method::PUT, path)
    }

    pub fn delete(&self, path: &str) -> RequestBuilder {
        self.request(Method::DELETE, path)
    }

    pub fn request_code(&self, email: &str) -> RequestBuilder {
        self.post("/auth/code").json(&json!({"email": email}))
    }

    pub fn verify_code(&self, email: &str, code: &str) -> RequestBuilder {
        self.post("/auth/verify")
            .json(&json!({"email": email, "code": code}))
    }
}

pub async fn assert_status(request: RequestBuilder, expected_status: u16) -> Response {
    let response = request.send().await.unwrap();
    let status = response.status();
    assert_eq!(
        status,
        expected_status,
        "body={}",
        response.text().await.unwrap()
    );
    response
}

/// Sends the request and returns the body of its 200 response.
pub async fn read_json(request: RequestBuilder) -> Value {
    assert_status(request, 200).await.json().await.unwrap()
}

/// Returns the error's message.
pub async fn assert_error(
    request: RequestBuilder,
    expected_status: u16,
    expected_code: &str,
) -> String {
    let body: Value = assert_status(request, expected_status)
        .await
        .json()
        .await
        .unwrap();
    assert_eq!(body["code"], expected_code);
    body["message"].as_str().unwrap().to_owned()
}

/// Sends the requests concurrently and returns their status codes in ascending order.
pub async fn send_concurrently(requests: impl Iterator<Item = RequestBuilder>) -> Vec<u16> {
    let responses = futures_util::future::try_join_all(requests.map(RequestBuilder::send))
        .await
        .unwrap();
    let mut statuses: Vec<_> = responses
        .iter()
        .map(|response| response.status().as_u16())
        .collect();
    statuses.sort_unstable();
    statuses
}
