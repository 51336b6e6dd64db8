//! The private S3 bucket. Every failure of the store is `Error::Unavailable`; a missing object is `None`.

use std::path::Path;
use std::time::Duration;

use aws_sdk_s3::config::timeout::TimeoutConfig;
use aws_sdk_s3::config::{
    Builder, Credentials, Region, RequestChecksumCalculation, ResponseChecksumValidation,
};
use aws_sdk_s3::error::ProvideErrorMetadata;
use aws_sdk_s3::primitives::ByteStream;
use axum::http::StatusCode;
use bytes::Bytes;
use sha2::{Digest, Sha256};
use tokio::io::{AsyncWrite, AsyncWriteExt};
use uuid::Uuid;

use crate::config::{parse_value, read_optional_setting, read_setting};
use crate::{Error, Result};

const CONNECT_TIMEOUT: Duration = Duration::from_secs(3);
const ATTEMPT_TIMEOUT: Duration = Duration::from_secs(120);

#[derive(Clone)]
pub struct Storage {
    client: aws_sdk_s3::Client,
    bucket: String,
}

pub struct OpenObject {
    pub content_length: Option<i64>,
    /// Set when `body` is a part of the object.
    pub content_range: Option<String>,
    pub body: ByteStream,
}

/// Every key of a business starts with this prefix, so a purge can list them.
pub fn format_business_prefix(business_id: Uuid) -> String {
    format!("businesses/{business_id}/")
}

impl Storage {
    /// `config` holds the region, credentials and endpoint.
    pub fn new(config: Builder, bucket: String) -> Self {
        let timeouts = TimeoutConfig::builder()
            .connect_timeout(CONNECT_TIMEOUT)
            .operation_attempt_timeout(ATTEMPT_TIMEOUT)
            .build();
        // Several S3-compatible stores reject the SDK's default checksums and chunked framing.
        let config = config
            .request_checksum_calculation(RequestChecksumCalculation::WhenRequired)
            .response_checksum_validation(ResponseChecksumValidation::WhenRequired)
            .timeout_config(timeouts)
            .build();
        Self {
            client: aws_sdk_s3::Client::from_conf(config),
            bucket,
        }
    }

    pub fn from_environment() -> anyhow::Result<Self> {
        let read_text = |name| read_setting(name, parse_value::<String>);
        let credentials = Credentials::new(
            read_text("FIELDSEAL_S3_ACCESS_KEY_ID")?,
            read_text("FIELDSEAL_S3_SECRET_ACCESS_KEY")?,
            None,
            None,
            "environment",
        );
        let mut config = Builder::new()
            .region(Region::new(read_text("FIELDSEAL_S3_REGION")?))
            .credentials_provider(credentials);
        if let Some(endpoint) =
            read_optional_setting("FIELDSEAL_S3_ENDPOINT", parse_value::<url::Url>)?
        {
            // The SDK drops the last segment of a path that lacks a trailing slash.
            let endpoint = format!("{}/", endpoint.as_str().trim_end_matches('/'));
            config = config.endpoint_url(endpoint).force_path_style(true);
        }
        Ok(Self::new(config, read_text("FIELDSEAL_S3_BUCKET")?))
    }

    pub async fn check_bucket(&self) -> Result<()> {
        self.client
            .head_bucket()
            .bucket(&self.bucket)
            .send()
            .await
            .map_err(to_unavailable)?;
        Ok(())
    }

    pub async fn put_bytes(&self, key: &str, bytes: impl Into<Bytes>) -> Result<()> {
        self.put_stream(key, ByteStream::from(bytes.into())).await
    }

    /// Streams the file from disk.
    pub async fn put_file(&self, key: &str, path: &Path) -> Result<()> {
        let body = ByteStream::from_path(path)
            .await
            .map_err(anyhow::Error::from)?;
        self.put_stream(key, body).await
    }

    async fn put_stream(&self, key: &str, body: ByteStream) -> Result<()> {
        let request = self
            .client
            .put_object()
            .bucket(&self.bucket)
            .key(key)
            .body(body);
        request.send().await.map_err(to_unavailable)?;
        Ok(())
    }

    /// `range` is the value of an HTTP `Range` header.
    pub async fn open_object(&self, key: &str, range: Option<&str>) -> Result<Option<OpenObject>> {
        let request = self
            .client
            .get_object()
            .bucket(&self.bucket)
            .key(key)
            .set_range(range.map(str::to_owned));
        match request.send().await {
            Ok(output) => Ok(Some(OpenObject {
                content_length: output.content_length,
                content_range: output.content_range,
                body: output.body,
            })),
            Err(error) => match error.code() {
                Some("NoSuchKey") => Ok(None),
                Some("InvalidRange") => Err(Error::refused(
                    StatusCode::RANGE_NOT_SATISFIABLE,
                    "range_not_satisfiable",
                    "Range starts beyond the end of the file",
                )),
                _ => Err(to_unavailable(error)),
            },
        }
    }

    /// Holds the whole object in memory.
    pub async fn read_object(&self, key: &str) -> Result<Option<Bytes>> {
        let Some(object) = self.open_object(key, None).await? else {
            return Ok(None);
        };
        let bytes = object.body.collect().await.map_err(to_unavailable)?;
        Ok(Some(bytes.into_bytes()))
    }

    /// Streams the stored bytes into a lower-case hexadecimal SHA-256.
    pub async fn hash_object(&self, key: &str) -> Result<Option<String>> {
        self.copy_object_to(key, &mut tokio::io::sink()).await
    }

    /// Streams the stored bytes to `writer` and returns their lower-case hexadecimal SHA-256.
    pub async fn copy_object_to(
        &self,
        key: &str,
        writer: &mut (impl AsyncWrite + Unpin),
    ) -> Result<Option<String>> {
        let Some(mut object) = self.open_object(key, None).await? else {
            return Ok(None);
        };
        let mut hasher = Sha256::new();
        while let Some(chunk) = object.body.try_next().await.map_err(to_unavailable)? {
            hasher.update(&chunk);
            writer.write_all(&chunk).await?;
        }
        writer.flush().await?;
        Ok(Some(hex::encode(hasher.finalize())))
    }

    pub async fn delete_object(&self, key: &str) -> Result<()> {
        let request = self.client.delete_object().bucket(&self.bucket).key(key);
        request.send().await.map_err(to_unavailable)?;
        Ok(())
    }

    pub async fn delete_prefix(&self, prefix: &str) -> Result<()> {
        let request = self
            .client
            .list_objects_v2()
            .bucket(&self.bucket)
            .prefix(prefix);
        let mut pages = request.into_paginator().send();
        while let Some(page) = pages.try_next().await.map_err(to_unavailable)? {
            for key in page.contents().iter().filter_map(|object| object.key()) {
                self.delete_object(key).await?;
            }
        }
        Ok(())
    }
}

fn to_unavailable(error: impl std::error::Error + Send + Sync + 'static) -> Error {
    Error::Unavailable(anyhow::Error::new(error).context("object storage request failed"))
}
