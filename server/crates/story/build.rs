fn main() {
    // rust-embed tracks the files that it has embedded, but not a new one.
    println!("cargo:rerun-if-changed=content");
}
