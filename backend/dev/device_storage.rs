//! In-memory values for the app's `FakeBilling`, whose store account must outlive a reinstall.

use std::collections::HashMap;

use actix_web::{HttpResponse, get, put, web};
use serde::{Deserialize, Serialize};
use tokio::sync::Mutex;

#[derive(Default)]
pub struct DeviceStorage(Mutex<HashMap<String, StoredValue>>);

#[derive(Clone, Default, Serialize, Deserialize)]
struct StoredValue {
    value: Option<String>,
}

#[get("/dev/storage/{key}")]
pub async fn get_value(
    storage: web::Data<DeviceStorage>,
    key: web::Path<String>,
) -> web::Json<StoredValue> {
    let values = storage.0.lock().await;
    web::Json(values.get(key.as_str()).cloned().unwrap_or_default())
}

#[put("/dev/storage/{key}")]
pub async fn put_value(
    storage: web::Data<DeviceStorage>,
    key: web::Path<String>,
    body: web::Json<StoredValue>,
) -> HttpResponse {
    let mut values = storage.0.lock().await;
    values.insert(key.into_inner(), body.into_inner());
    HttpResponse::NoContent().finish()
}
