use std::collections::HashSet;

use super::{filter_items, get_list, get_text, list_items};

#[tokio::test]
async fn each_guide_has_its_minimum_size() {
    assert!(
        filter_items("articles", "collection", "hormones")
            .await
            .len()
            >= 12
    );
    assert!(filter_items("articles", "collection", "habits").await.len() >= 8);
    assert!(list_items("pathologyEntries").await.len() >= 60);
    assert!(list_items("resources").await.len() >= 10);
}

#[tokio::test]
async fn every_hormone_article_is_illustrated_and_on_the_gland_map() {
    for article in filter_items("articles", "collection", "hormones").await {
        let id = &article["id"];

        assert!(
            get_text(article, "body").contains("](diagram:"),
            "article={id}"
        );
        assert!(!get_list(article, "glands").is_empty(), "article={id}");
    }
}

#[tokio::test]
async fn every_gland_and_habit_leads_to_an_article() {
    for (field_name, expected_count) in [("glands", 8), ("habits", 5)] {
        let articles = list_items("articles").await.iter();

        let values: HashSet<_> = articles
            .flat_map(|article| get_list(article, field_name))
            .collect();

        assert_eq!(values.len(), expected_count, "{field_name}={values:?}");
    }
}

#[tokio::test]
async fn no_contagious_condition_says_proceed() {
    for entry in filter_items("pathologyEntries", "action", "proceed").await {
        assert_eq!(entry["isContagious"], false, "entry={}", entry["id"]);
    }
}

#[tokio::test]
async fn every_condition_lists_look_alikes_and_what_to_avoid() {
    for entry in list_items("pathologyEntries").await {
        for field_name in ["lookAlikes", "avoid"] {
            assert!(
                !get_list(entry, field_name).is_empty(),
                "entry={} field={field_name}",
                entry["id"]
            );
        }
    }
}

#[tokio::test]
async fn every_lesion_type_has_a_drawing() {
    let entries = list_items("pathologyEntries").await.iter();
    for lesion_type in entries.flat_map(|entry| get_list(entry, "lesionTypes")) {
        let id = format!("lesion-{}", lesion_type.as_str().unwrap());

        assert_eq!(
            filter_items("diagrams", "id", &id).await.len(),
            1,
            "diagram={id}"
        );
    }
}
