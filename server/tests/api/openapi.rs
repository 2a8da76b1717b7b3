use crayonberry_server::http::create_openapi_document;

#[test]
fn committed_document_matches_the_routes() {
    let path = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");
    let expected = create_openapi_document().to_pretty_json().unwrap() + "\n";
    if std::env::var_os("UPDATE_OPENAPI").is_some() {
        std::fs::write(path, &expected).unwrap();
    }
    assert!(
        std::fs::read_to_string(path).unwrap() == expected,
        "openapi.json is out of date; run the tests with UPDATE_OPENAPI=1"
    );
}
