//! Generates requests from the OpenAPI document's schemas, with random faults.

use image::ImageFormat;
use lamella_server::routes::build_openapi;
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};
use reqwest::{Method, RequestBuilder};
use serde_json::{Map, Value, json};
use url::form_urlencoded::byte_serialize;
use uuid::Uuid;

use crate::support::{ApiClient, MULTIPART_CONTENT_TYPE, build_image, build_multipart_body};

const FAULT_PROBABILITY: f64 = 0.12;

pub struct Operation {
    pub method: Method,
    pub path: String,
    description: Value,
}

impl Operation {
    pub fn requires_session(&self) -> bool {
        self.description["security"].is_array()
    }

    pub fn has_input(&self) -> bool {
        self.description["parameters"].is_array() || self.description["requestBody"].is_object()
    }
}

pub struct RequestGenerator {
    document: Value,
    random: StdRng,
    fault_probability: f64,
}

impl RequestGenerator {
    pub fn new(seed: u64) -> Self {
        Self {
            document: serde_json::to_value(build_openapi()).unwrap(),
            random: StdRng::seed_from_u64(seed),
            fault_probability: 0.0,
        }
    }

    pub fn list_operations(&self) -> Vec<Operation> {
        let mut operations = Vec::new();
        for (path, descriptions) in self.document["paths"].as_object().unwrap() {
            for (method, description) in descriptions.as_object().unwrap() {
                operations.push(Operation {
                    method: method.to_uppercase().parse().unwrap(),
                    path: path.clone(),
                    description: description.clone(),
                });
            }
        }
        operations
    }

    pub fn build_valid_request(
        &mut self,
        client: &ApiClient,
        operation: &Operation,
    ) -> RequestBuilder {
        self.fault_probability = 0.0;
        self.build_request(client, operation)
    }

    pub fn build_malformed_request(
        &mut self,
        client: &ApiClient,
        operation: &Operation,
    ) -> RequestBuilder {
        self.fault_probability = FAULT_PROBABILITY;
        self.build_request(client, operation)
    }

    fn build_request(&mut self, client: &ApiClient, operation: &Operation) -> RequestBuilder {
        let mut url = format!("{}?", operation.path);
        let mut headers = Vec::new();
        for parameter in operation.description["parameters"]
            .as_array()
            .into_iter()
            .flatten()
        {
            let name = parameter["name"].as_str().unwrap();
            let value = encode_parameter(self.generate_value(&parameter["schema"]));
            match parameter["in"].as_str().unwrap() {
                "path" => url = url.replace(&format!("{{{name}}}"), &value),
                "query" => url += &format!("{name}={value}&"),
                _ => headers.push((name, value)),
            }
        }
        let mut request = client.request(operation.method.clone(), &url);
        for (name, value) in headers {
            request = request.header(name, value);
        }

        let Some(content) = operation.description["requestBody"]["content"].as_object() else {
            return request;
        };
        let (content_type, body) = match content.get("application/json") {
            Some(media) => (
                "application/json",
                self.generate_value(&media["schema"])
                    .to_string()
                    .into_bytes(),
            ),
            None => (
                MULTIPART_CONTENT_TYPE,
                build_multipart_body(&self.generate_photo()),
            ),
        };
        let other_types = [
            "application/json",
            "multipart/form-data",
            "text/plain; charset=utf-16",
            "",
        ];
        let content_type = if self.should_inject_fault() {
            self.choose_item(&other_types)
        } else {
            content_type
        };
        request
            .header("Content-Type", content_type)
            .body(self.corrupt_bytes(body))
    }

    fn generate_value(&mut self, schema: &Value) -> Value {
        if let Some(reference) = schema["$ref"].as_str() {
            let target = self.document.pointer(&reference[1..]).unwrap().clone();
            return self.generate_value(&target);
        }
        if let Some(variants) = schema["oneOf"].as_array() {
            let variant = self.choose_item(variants);
            return self.generate_value(&variant);
        }
        let type_name = schema["type"]
            .as_str()
            .or(schema["type"][0].as_str())
            .unwrap();
        if self.should_inject_fault() {
            return self.generate_faulty_value(type_name);
        }
        if let Some(example) = schema.get("example") {
            return example.clone();
        }
        if let Some(options) = schema["enum"].as_array() {
            return self.choose_item(options);
        }
        match type_name {
            "object" => {
                let properties = schema["properties"].as_object().into_iter().flatten();
                Map::from_iter(
                    properties.map(|(name, schema)| (name.clone(), self.generate_value(schema))),
                )
                .into()
            }
            "array" => (0..self.random.random_range(1..3))
                .map(|_| self.generate_value(&schema["items"]))
                .collect(),
            "string" if schema["format"] == "uuid" => json!(Uuid::from_u128(self.random.random())),
            "string" => json!(self.choose_item(&["Aqua, Glycerin", "fragrance"])),
            "boolean" => json!(self.random.random::<bool>()),
            "null" => Value::Null,
            _ => json!(self.random.random_range(0..3)),
        }
    }

    /// Returns an extreme value of the type `type_name`, or sometimes a value of another type.
    fn generate_faulty_value(&mut self, type_name: &str) -> Value {
        let keeps_type = self.random.random_bool(0.75);
        let candidates = match type_name {
            "string" if keeps_type => {
                json!([
                    "",
                    " ",
                    "\0",
                    "a\0@example.com",
                    "fake:\0:1",
                    "'\"\\%",
                    "İß\u{301}🧴,(",
                    "é".repeat(3000)
                ])
            }
            "integer" if keeps_type => json!([-1, u32::MAX, i64::MIN, i64::MAX, u64::MAX]),
            _ => json!([null, true, 0.5, 1e308, "text", [], [null], {}]),
        };
        self.choose_item(candidates.as_array().unwrap())
    }

    fn generate_photo(&mut self) -> Vec<u8> {
        let mut photo = build_image(self.choose_item(&[ImageFormat::Jpeg, ImageFormat::Png]), 2);
        for _ in 0..10 {
            photo = self.corrupt_bytes(photo);
        }
        photo
    }

    fn corrupt_bytes(&mut self, mut bytes: Vec<u8>) -> Vec<u8> {
        if !bytes.is_empty() && self.should_inject_fault() {
            let index = self.random.random_range(0..bytes.len());
            if self.random.random_bool(0.25) {
                bytes.truncate(index);
            } else {
                bytes[index] = self.random.random();
            }
        }
        bytes
    }

    fn should_inject_fault(&mut self) -> bool {
        self.random.random_bool(self.fault_probability)
    }

    fn choose_item<T: Clone>(&mut self, items: &[T]) -> T {
        items.choose(&mut self.random).unwrap().clone()
    }
}

fn encode_parameter(value: Value) -> String {
    let text = value
        .as_str()
        .map_or_else(|| value.to_string(), str::to_owned);
    byte_serialize(text.as_bytes()).collect()
}
