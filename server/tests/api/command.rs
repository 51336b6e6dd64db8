//! The `fieldseal-server` binary's handling of its settings.

use std::process::Command;

#[test]
fn serve_names_every_missing_setting() {
    let output = Command::new(env!("CARGO_BIN_EXE_fieldseal-server"))
        .arg("serve")
        .env_clear()
        .env("FIELDSEAL_S3_BUCKET", "fieldseal")
        .env("FIELDSEAL_S3_REGION", " ")
        .output()
        .unwrap();

    assert_eq!(output.status.code(), Some(1));
    assert_eq!(
        String::from_utf8(output.stderr).unwrap(),
        "error: missing settings: DATABASE_URL, FIELDSEAL_PUBLIC_URL, FIELDSEAL_TOKEN_SECRET, \
         FIELDSEAL_SIGNING_KEY, FIELDSEAL_S3_REGION, FIELDSEAL_S3_ACCESS_KEY_ID, \
         FIELDSEAL_S3_SECRET_ACCESS_KEY, FIELDSEAL_SMTP_URL, FIELDSEAL_MAIL_FROM, \
         FIELDSEAL_OPERATOR_EMAIL\n"
    );
}
