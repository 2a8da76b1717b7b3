use crayonberry_dev_server::prepare_database;

#[tokio::test]
async fn unreachable_database_server_is_explained() {
    let empty_socket_directory = tempfile::tempdir().unwrap();
    let url = format!(
        "postgres:///crayonberry?host={}",
        empty_socket_directory.path().display()
    );

    let error = prepare_database(&url).await.unwrap_err();

    assert!(
        error
            .to_string()
            .starts_with("PostgreSQL is unreachable. Start it"),
        "{error}"
    );
}
