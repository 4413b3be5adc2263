fn main() {
    // Both directories are embedded by macros, which cannot tell Cargo about new files.
    println!("cargo::rerun-if-changed=migrations");
    println!("cargo::rerun-if-changed=content");
}
