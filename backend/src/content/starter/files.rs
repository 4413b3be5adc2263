//! Reads the embedded files. Paths are relative to the `content` directory.

use std::path::Path;

use anyhow::Context;
use include_dir::{Dir, DirEntry, include_dir};
use serde::de::DeserializeOwned;

static CONTENT_DIRECTORY: Dir = include_dir!("$CARGO_MANIFEST_DIR/content");

/// A Markdown file that starts with TOML between `+++` lines.
pub struct Document<FrontMatter> {
    pub front_matter: FrontMatter,
    pub body: &'static str,
}

pub fn list_subdirectories(directory: &str) -> Vec<&'static Path> {
    let parent = CONTENT_DIRECTORY.get_dir(directory);
    parent
        .into_iter()
        .flat_map(Dir::dirs)
        .map(Dir::path)
        .collect()
}

pub fn list_files(directory: impl AsRef<Path>, extension: &str) -> Vec<&'static Path> {
    let entries = CONTENT_DIRECTORY
        .get_dir(directory)
        .into_iter()
        .flat_map(Dir::entries);
    entries
        .map(DirEntry::path)
        .filter(|path| path.extension() == Some(extension.as_ref()))
        .collect()
}

pub fn get_file_stem(path: &Path) -> String {
    path.file_stem()
        .unwrap_or_default()
        .to_string_lossy()
        .into_owned()
}

pub fn read_text(path: impl AsRef<Path>) -> anyhow::Result<&'static str> {
    let path = path.as_ref();
    let text = CONTENT_DIRECTORY
        .get_file(path)
        .and_then(|file| file.contents_utf8());
    text.with_context(|| {
        format!(
            "Content file is missing or not UTF-8: path={}",
            path.display()
        )
    })
}

pub fn read_toml<T: DeserializeOwned>(path: &Path) -> anyhow::Result<T> {
    parse_toml(read_text(path)?, path)
}

pub fn read_document<T: DeserializeOwned>(path: &Path) -> anyhow::Result<Document<T>> {
    let (front_matter, body) = read_text(path)?
        .strip_prefix("+++")
        .and_then(|text| text.split_once("\n+++"))
        .with_context(|| format!("Front matter is missing: path={}", path.display()))?;
    Ok(Document {
        front_matter: parse_toml(front_matter.trim(), path)?,
        body: body.trim(),
    })
}

fn parse_toml<T: DeserializeOwned>(text: &str, path: &Path) -> anyhow::Result<T> {
    toml::from_str(text).with_context(|| format!("Invalid TOML: path={}", path.display()))
}
