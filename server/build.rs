fn main() {
    // `sqlx::migrate!` embeds this directory, and Cargo does not track added files by itself.
    println!("cargo:rerun-if-changed=migrations");
}
