use std::io::Cursor;
use std::path::{Path, PathBuf};

use image::{ImageFormat, Rgb, RgbImage};
use reqwest::RequestBuilder;
use reqwest::multipart::{Form, Part};
use uuid::Uuid;

use super::{ApiClient, assert_status};

pub const MULTIPART_CONTENT_TYPE: &str = "multipart/form-data; boundary=boundary";

pub fn build_image(format: ImageFormat, side_length: u32) -> Vec<u8> {
    let image = RgbImage::from_fn(side_length, side_length, |x, y| {
        Rgb([x as u8, y as u8, 128])
    });
    let mut bytes = Vec::new();
    image
        .write_to(&mut Cursor::new(&mut bytes), format)
        .unwrap();
    bytes
}

/// Has a unique suffix, so that no two photos are equal.
pub fn build_jpeg() -> Vec<u8> {
    [build_image(ImageFormat::Jpeg, 16), Uuid::new_v4().into()].concat()
}

/// A valid JPEG, padded to `byte_count`.
pub fn build_jpeg_of_size(byte_count: usize) -> Vec<u8> {
    let mut bytes = build_jpeg();
    bytes.resize(byte_count, 0);
    bytes
}

pub fn build_photo_form(bytes: impl Into<Vec<u8>>) -> Form {
    Form::new().part("photo", Part::bytes(bytes.into()).file_name("photo.jpg"))
}

/// The bytes of a photo form, for a test that splits or corrupts them.
pub fn build_multipart_body(photo: &[u8]) -> Vec<u8> {
    let part_header = "--boundary\r\nContent-Disposition: form-data; name=\"photo\"\r\n\r\n";
    [part_header.as_bytes(), photo, b"\r\n--boundary--\r\n"].concat()
}

impl ApiClient {
    pub fn put_photo(&self, key: Uuid, bytes: &[u8]) -> RequestBuilder {
        self.put(&format!("/photos/{key}"))
            .multipart(build_photo_form(bytes))
    }

    pub fn get_photo(&self, key: Uuid) -> RequestBuilder {
        self.get(&format!("/photos/{key}"))
    }

    pub fn delete_photo(&self, key: Uuid) -> RequestBuilder {
        self.delete(&format!("/photos/{key}"))
    }

    /// Uploads `bytes` under a new key and returns the key.
    pub async fn upload_photo(&self, bytes: &[u8]) -> Uuid {
        let key = Uuid::new_v4();
        assert_status(self.put_photo(key, bytes), 204).await;
        key
    }

    pub async fn download_photo(&self, key: Uuid) -> Vec<u8> {
        assert_status(self.get_photo(key), 200)
            .await
            .bytes()
            .await
            .unwrap()
            .into()
    }
}

pub fn list_files_recursively(directory: &Path) -> Vec<PathBuf> {
    let paths = directory
        .read_dir()
        .unwrap()
        .map(|entry| entry.unwrap().path());
    paths
        .flat_map(|path| {
            if path.is_dir() {
                list_files_recursively(&path)
            } else {
                vec![path]
            }
        })
        .collect()
}
