use futures_util::future::join_all;
use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn pages_follow_the_cursor_until_nothing_is_left() {
    let (_server, account) = spawn_with_account().await;
    account
        .push_changes(&["a", "b", "c"].map(|id| build_write(id, 0, json!({}))))
        .await;

    for (cursor, expected_count, expected_cursor, has_more) in
        [(0, 2, 2, true), (2, 1, 3, false), (3, 0, 3, false)]
    {
        let page = read_json(account.get(&format!("/sync?cursor={cursor}&limit=2"))).await;

        assert_eq!(page["changes"].as_array().unwrap().len(), expected_count);
        assert_eq!(page["cursor"], expected_cursor);
        assert_eq!(page["hasMore"], has_more);
    }
}

#[tokio::test]
async fn an_edited_record_is_listed_once_at_its_latest_version() {
    let (_server, account) = spawn_with_account().await;
    account
        .push_change(build_write("maya", 0, json!({"note": "first"})))
        .await;
    account
        .push_change(build_write("maya", 1, json!({"note": "second"})))
        .await;

    let changes = account.pull_changes(&mut 0).await;

    let expected_change =
        json!({"collection": "items", "id": "maya", "version": 2, "data": {"note": "second"}});
    assert_eq!(changes, [expected_change]);
}

#[tokio::test]
async fn large_records_are_split_over_several_pages() {
    let (_server, account) = spawn_with_account().await;
    for index in 0..20 {
        account
            .push_change(build_write(
                &index.to_string(),
                0,
                json!({"note": "a".repeat(250_000)}),
            ))
            .await;
    }

    let first_page = read_json(account.get("/sync")).await;

    assert_eq!(first_page["hasMore"], true);
    assert_eq!(account.pull_changes(&mut 0).await.len(), 20);
}

#[tokio::test]
async fn a_cursor_misses_no_record_of_concurrent_writers() {
    const WRITER_COUNT: usize = 4;
    const WRITES_PER_WRITER: usize = 25;
    let (_server, account) = spawn_with_account().await;
    let write_records = async |writer_index| {
        for index in 0..WRITES_PER_WRITER {
            account
                .push_change(build_write(
                    &format!("{writer_index}-{index}"),
                    0,
                    json!({}),
                ))
                .await;
        }
    };
    let (mut cursor, mut pulled_count) = (0, 0);
    let reader = wait_until(async || {
        pulled_count += account.pull_changes(&mut cursor).await.len();
        cursor as usize == WRITER_COUNT * WRITES_PER_WRITER
    });

    tokio::join!(join_all((0..WRITER_COUNT).map(&write_records)), reader);

    assert_eq!(pulled_count, WRITER_COUNT * WRITES_PER_WRITER);
}
