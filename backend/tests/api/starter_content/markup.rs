//! The Markdown and SVG stay within what the app renders.

use std::collections::HashSet;

use super::{filter_items, get_text, list_items};

const TOOL_IDS: &str = "skin-analyzer label-scanner ingredient-checker color-analyzer \
    skin-degradation hydration-need cell-turnover routines lifestyle-log journal ceu-tracker \
    pathology-guide hormone-map resources";
const CALLOUT_KINDS: &str = "OBJECTIVES TIP WARNING EVIDENCE CASE SUMMARY";
const SVG_ELEMENTS: &str = "svg g path rect circle ellipse line polyline polygon text tspan defs \
    linearGradient radialGradient stop clipPath";

/// Returns the id and the `field_name` text of every item in `list_names`.
async fn list_texts(list_names: &[&str], field_name: &str) -> Vec<(&'static str, &'static str)> {
    let mut texts = Vec::new();
    for list_name in list_names {
        let items = list_items(list_name).await.iter();
        texts.extend(items.map(|item| (get_text(item, "id"), get_text(item, field_name))));
    }
    texts
}

async fn list_bodies() -> Vec<(&'static str, &'static str)> {
    list_texts(&["lessons", "articles", "resources"], "body").await
}

/// Returns the text from each `prefix` up to the next of `terminators`.
fn find_tokens<'a>(
    text: &'a str,
    prefix: &'a str,
    terminators: &'a [char],
) -> impl Iterator<Item = &'a str> {
    text.split(prefix)
        .skip(1)
        .filter_map(move |rest| rest.split(terminators).next())
}

fn contains_word(words: &str, word: &str) -> bool {
    words.split(' ').any(|candidate| candidate == word)
}

#[tokio::test]
async fn every_link_and_diagram_resolves() {
    for (id, body) in list_bodies().await {
        for target in find_tokens(body, "](", &[')']) {
            let has_item =
                async |list_name, id| !filter_items(list_name, "id", id).await.is_empty();

            let is_resolved = match target.split_once(':') {
                Some(("tool", tool_id)) => contains_word(TOOL_IDS, tool_id),
                Some(("article", id)) => has_item("articles", id).await,
                Some(("diagram", id)) => has_item("diagrams", id).await,
                Some(("pathology", id)) => has_item("pathologyEntries", id).await,
                _ => false,
            };

            assert!(is_resolved, "id={id} target={target}");
        }
    }
}

#[tokio::test]
async fn every_callout_has_a_known_kind() {
    for (id, body) in list_bodies().await {
        for kind in find_tokens(body, "[!", &[']']) {
            assert!(contains_word(CALLOUT_KINDS, kind), "id={id} kind={kind}");
        }
    }
}

#[tokio::test]
async fn bodies_have_no_html_or_top_level_heading() {
    for (id, body) in list_bodies().await {
        for line in body.lines() {
            let has_html = ["</", "/>", "<br"].iter().any(|tag| line.contains(tag));

            assert!(!has_html && !line.starts_with("# "), "id={id} line={line}");
        }
    }
}

#[tokio::test]
async fn tables_read_on_a_phone_have_at_most_three_columns() {
    for (id, body) in list_texts(&["lessons", "articles"], "body").await {
        for row in body.lines().filter(|line| line.starts_with('|')) {
            assert!(row.matches('|').count() <= 4, "id={id} row={row}");
        }
    }
}

#[tokio::test]
async fn no_long_paragraph_is_repeated() {
    let mut paragraphs = HashSet::new();
    for (id, body) in list_texts(&["lessons", "articles"], "body").await {
        for paragraph in body.split("\n\n").filter(|paragraph| paragraph.len() > 200) {
            assert!(
                paragraphs.insert(paragraph),
                "id={id} paragraph={paragraph}"
            );
        }
    }
}

#[tokio::test]
async fn drawings_use_only_supported_svg() {
    let covers = list_texts(&["courses", "articles"], "coverSvg").await;
    for (id, svg) in [covers, list_texts(&["diagrams"], "svg").await].concat() {
        for tag in find_tokens(svg, "<", &[' ', '\n', '>']) {
            assert!(
                contains_word(SVG_ELEMENTS, tag.trim_matches('/')),
                "id={id} tag={tag}"
            );
        }
        assert!(
            !svg.contains(" style=") && !svg.contains(" class="),
            "id={id}"
        );
    }
}
