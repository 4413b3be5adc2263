//! Articles, pathology entries, instructor resources and diagrams.

use std::path::Path;

use serde::Deserialize;
use sqlx::PgConnection;

use super::StarterItem;
use super::files::{self, Document};
use crate::content::enums::{
    ArticleCollection, Gland, Habit, LesionType, PathologyAction, ResourceKind,
};

pub struct StarterArticle {
    document: Document<ArticleFrontMatter>,
    cover_svg: &'static str,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct ArticleFrontMatter {
    title: String,
    summary: String,
    collection: ArticleCollection,
    position: i32,
    #[serde(default)]
    glands: Vec<Gland>,
    #[serde(default)]
    habits: Vec<Habit>,
}

impl StarterItem for StarterArticle {
    const TABLE_NAME: &str = "articles";

    fn load_all() -> anyhow::Result<Vec<(String, Self)>> {
        ["articles", "pathology/primers"]
            .into_iter()
            .flat_map(|directory| files::list_files(directory, "md"))
            .map(|path| {
                let id = files::get_file_stem(path);
                let document = files::read_document(path)?;
                let cover_svg = files::read_text(format!("articles/covers/{id}.svg"))?;
                Ok((
                    id,
                    Self {
                        document,
                        cover_svg,
                    },
                ))
            })
            .collect()
    }

    async fn insert(&self, id: &str, connection: &mut PgConnection) -> sqlx::Result<()> {
        let Document { front_matter, body } = &self.document;
        sqlx::query!(
            "INSERT INTO articles (id, collection, title, summary, body, glands, habits, cover_svg,
                                   position, is_published)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, true) ON CONFLICT (id) DO NOTHING",
            id,
            &front_matter.collection as _,
            front_matter.title,
            front_matter.summary,
            body,
            &front_matter.glands as _,
            &front_matter.habits as _,
            self.cover_svg,
            front_matter.position,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

pub struct StarterPathologyEntry {
    category: String,
    position: i32,
    fields: PathologyFields,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct PathologyFile {
    category: String,
    position: i32,
    entries: Vec<PathologyFields>,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct PathologyFields {
    id: String,
    name: String,
    aliases: Vec<String>,
    summary: String,
    appearance_light: String,
    appearance_deep: String,
    look_alikes: Vec<String>,
    is_contagious: bool,
    avoid: Vec<String>,
    action: PathologyAction,
    guidance: String,
    lesion_types: Vec<LesionType>,
}

impl StarterItem for StarterPathologyEntry {
    const TABLE_NAME: &str = "pathology_entries";

    fn load_all() -> anyhow::Result<Vec<(String, Self)>> {
        let mut items = Vec::new();
        for path in files::list_files("pathology", "toml") {
            let file: PathologyFile = files::read_toml(path)?;
            for fields in file.entries {
                let entry = Self {
                    category: file.category.clone(),
                    position: file.position,
                    fields,
                };
                items.push((entry.fields.id.clone(), entry));
            }
        }
        Ok(items)
    }

    async fn insert(&self, id: &str, connection: &mut PgConnection) -> sqlx::Result<()> {
        let fields = &self.fields;
        sqlx::query!(
            "INSERT INTO pathology_entries
                 (id, category, name, aliases, summary, appearance_light, appearance_deep,
                  look_alikes, is_contagious, avoid, action, guidance, lesion_types, position,
                  is_published)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, true)
             ON CONFLICT (id) DO NOTHING",
            id,
            self.category,
            fields.name,
            &fields.aliases,
            fields.summary,
            fields.appearance_light,
            fields.appearance_deep,
            &fields.look_alikes,
            fields.is_contagious,
            &fields.avoid,
            &fields.action as _,
            fields.guidance,
            &fields.lesion_types as _,
            self.position,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

pub struct StarterResource(Document<ResourceFrontMatter>);

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct ResourceFrontMatter {
    title: String,
    summary: String,
    kind: ResourceKind,
    position: i32,
}

impl StarterItem for StarterResource {
    const TABLE_NAME: &str = "resources";

    fn load_all() -> anyhow::Result<Vec<(String, Self)>> {
        files::list_files("resources", "md")
            .into_iter()
            .map(|path| {
                Ok((
                    files::get_file_stem(path),
                    Self(files::read_document(path)?),
                ))
            })
            .collect()
    }

    async fn insert(&self, id: &str, connection: &mut PgConnection) -> sqlx::Result<()> {
        let Document { front_matter, body } = &self.0;
        sqlx::query!(
            "INSERT INTO resources (id, kind, title, summary, body, position, is_published)
             VALUES ($1, $2, $3, $4, $5, $6, true) ON CONFLICT (id) DO NOTHING",
            id,
            &front_matter.kind as _,
            front_matter.title,
            front_matter.summary,
            body,
            front_matter.position,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

pub struct StarterDiagram(&'static str);

impl StarterItem for StarterDiagram {
    const TABLE_NAME: &str = "diagrams";

    fn load_all() -> anyhow::Result<Vec<(String, Self)>> {
        files::list_subdirectories("courses")
            .into_iter()
            .chain(["articles", "pathology"].map(Path::new))
            .flat_map(|directory| files::list_files(directory.join("diagrams"), "svg"))
            .map(|path| Ok((files::get_file_stem(path), Self(files::read_text(path)?))))
            .collect()
    }

    async fn insert(&self, id: &str, connection: &mut PgConnection) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO diagrams (id, svg, is_published) VALUES ($1, $2, true)
             ON CONFLICT (id) DO NOTHING",
            id,
            self.0,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}
