//! Local replacements for S3, SMTP and the clock, shared by the dev server and the API tests.

use std::num::NonZeroU32;
use std::path::Path;
use std::sync::{Arc, Mutex};

use aws_sdk_s3::config::{Builder, Credentials, Region};
use chrono::{DateTime, Utc};
use ed25519_dalek::SigningKey;
use fieldseal_server::clock::Clock;
use fieldseal_server::config::Config;
use fieldseal_server::mail::Mailer;
use fieldseal_server::storage::Storage;
use lettre::{AsyncFileTransport, Tokio1Executor};
use s3s::auth::SimpleAuth;
use s3s::service::S3ServiceBuilder;

const BUCKET: &str = "fieldseal";
const S3_CREDENTIAL: &str = "development";

/// Follows the system clock until a time is set.
#[derive(Default)]
pub struct AdjustableClock(Mutex<Option<DateTime<Utc>>>);

impl AdjustableClock {
    pub fn set_time(&self, time: Option<DateTime<Utc>>) {
        *self.0.lock().unwrap() = time;
    }
}

impl Clock for AdjustableClock {
    fn now(&self) -> DateTime<Utc> {
        self.0.lock().unwrap().unwrap_or_else(Utc::now)
    }
}

pub fn create_config(public_url: &str) -> anyhow::Result<Config> {
    Ok(Config {
        public_url: public_url.parse()?,
        token_secret: "development-token-secret-of-fieldseal".to_owned(),
        signing_key: SigningKey::from_bytes(&[7; 32]),
        previous_verifying_keys: Vec::new(),
        mail_from: "Fieldseal <no-reply@fieldseal.example>".parse()?,
        operator_email: "operator@fieldseal.example".parse()?,
        trusted_proxy_count: 0,
        auth_requests_per_minute: NonZeroU32::try_from(100_000)?,
    })
}

/// The real S3 client over an in-process S3 service. Objects are files in `storage/fieldseal/`.
pub fn create_local_storage(directory: &Path) -> anyhow::Result<Storage> {
    let root = directory.join("storage");
    std::fs::create_dir_all(root.join(BUCKET))?;
    let file_system =
        s3s_fs::FileSystem::new(root).map_err(|error| anyhow::anyhow!("{error:?}"))?;
    let mut service = S3ServiceBuilder::new(file_system);
    service.set_auth(SimpleAuth::from_single(S3_CREDENTIAL, S3_CREDENTIAL));

    let config = Builder::new()
        .region(Region::new("us-east-1"))
        .credentials_provider(Credentials::new(
            S3_CREDENTIAL,
            S3_CREDENTIAL,
            None,
            None,
            "development",
        ))
        .endpoint_url("http://localhost")
        .force_path_style(true)
        .http_client(s3s_aws::Client::from(service.build()));
    Ok(Storage::new(config, BUCKET.to_owned()))
}

/// Writes each message as an `.eml` file in `mail/`.
pub fn create_file_mailer(directory: &Path) -> anyhow::Result<Arc<dyn Mailer>> {
    let mail_directory = directory.join("mail");
    std::fs::create_dir_all(&mail_directory)?;
    Ok(Arc::new(AsyncFileTransport::<Tokio1Executor>::new(
        mail_directory,
    )))
}
