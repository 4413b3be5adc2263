use std::net::{Ipv4Addr, SocketAddr};

use anyhow::Context;
use reqwest::multipart::{Form, Part};
use reqwest::{Client, Method, RequestBuilder};
use serde_json::{Value, json};

/// A session on the development server.
pub struct ApiClient {
    client: Client,
    base_url: String,
    token: String,
}

impl ApiClient {
    pub async fn sign_in(mut address: SocketAddr, email: &str) -> anyhow::Result<Self> {
        if address.ip().is_unspecified() {
            address.set_ip(Ipv4Addr::LOCALHOST.into());
        }
        let mut api = Self {
            client: Client::builder().no_proxy().build()?,
            base_url: format!("http://{address}"),
            token: String::new(),
        };
        api.post_json("/auth/code", json!({ "email": email }))
            .await?;
        let mail = api
            .get_json(&format!("/dev/sign-in-code?email={email}"))
            .await?;
        let credentials = json!({ "email": email, "code": mail["code"] });
        let session = api.post_json("/auth/verify", credentials).await?;
        api.token = serde_json::from_value(session["token"].clone())?;
        Ok(api)
    }

    pub async fn sign_out(self) -> anyhow::Result<()> {
        send_request(self.build_request(Method::DELETE, "/auth/session")).await?;
        Ok(())
    }

    pub async fn get_json(&self, path: &str) -> anyhow::Result<Value> {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post_json(&self, path: &str, body: Value) -> anyhow::Result<Value> {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn send_photo(
        &self,
        method: Method,
        path: &str,
        jpeg: &[u8],
    ) -> anyhow::Result<Value> {
        let form = Form::new().part("photo", Part::bytes(jpeg.to_vec()).file_name("photo.jpg"));
        send_request(self.build_request(method, path).multipart(form)).await
    }

    fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client
            .request(method, format!("{}{path}", self.base_url))
            .bearer_auth(&self.token)
    }
}

/// Returns the JSON body, or null for an empty one.
async fn send_request(request: RequestBuilder) -> anyhow::Result<Value> {
    let body = request.send().await?.error_for_status()?.bytes().await?;
    if body.is_empty() {
        return Ok(Value::Null);
    }
    Ok(serde_json::from_slice(&body)?)
}

pub fn get_array<'a>(object: &'a Value, field: &str) -> anyhow::Result<&'a Vec<Value>> {
    object[field]
        .as_array()
        .with_context(|| format!("Expected an array: field={field}"))
}
