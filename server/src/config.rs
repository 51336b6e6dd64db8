//! Settings of the `serve` command, read from the environment.

use std::num::NonZeroU32;

use anyhow::{Context, bail, ensure};
use ed25519_dalek::{SigningKey, VerifyingKey};
use lettre::message::Mailbox;
use url::Url;

const MIN_TOKEN_SECRET_LENGTH: usize = 32;

pub struct Config {
    /// The address at which customers reach this server.
    pub public_url: Url,
    /// Signs access tokens and file URLs.
    pub token_secret: String,
    /// Signs media records.
    pub signing_key: SigningKey,
    /// Public halves of replaced signing keys.
    pub previous_verifying_keys: Vec<VerifyingKey>,
    pub mail_from: Mailbox,
    /// Receives upgrade requests.
    pub operator_email: Mailbox,
    /// How many proxies in front of the server append to `X-Forwarded-For`.
    pub trusted_proxy_count: usize,
    /// Per client address, over all account routes that need no token.
    pub auth_requests_per_minute: NonZeroU32,
}

impl Config {
    pub fn from_environment() -> anyhow::Result<Self> {
        Ok(Self {
            public_url: read_setting("FIELDSEAL_PUBLIC_URL", parse_public_url)?,
            token_secret: read_setting("FIELDSEAL_TOKEN_SECRET", parse_token_secret)?,
            signing_key: read_setting("FIELDSEAL_SIGNING_KEY", |text| {
                Ok(SigningKey::from_bytes(&decode_key(text)?))
            })?,
            previous_verifying_keys: read_optional_setting(
                "FIELDSEAL_PREVIOUS_PUBLIC_KEYS",
                parse_verifying_keys,
            )?
            .unwrap_or_default(),
            mail_from: read_setting("FIELDSEAL_MAIL_FROM", parse_value)?,
            operator_email: read_setting("FIELDSEAL_OPERATOR_EMAIL", parse_value)?,
            trusted_proxy_count: read_optional_setting(
                "FIELDSEAL_TRUSTED_PROXY_COUNT",
                parse_value,
            )?
            .unwrap_or(0),
            auth_requests_per_minute: read_optional_setting(
                "FIELDSEAL_AUTH_REQUESTS_PER_MINUTE",
                parse_value,
            )?
            .unwrap_or(const { NonZeroU32::new(30).unwrap() }),
        })
    }
}

/// Names every missing variable in one error.
pub fn require_settings(names: &[&str]) -> anyhow::Result<()> {
    let missing_names: Vec<_> = names
        .iter()
        .copied()
        .filter(|name| read_variable(name).is_none())
        .collect();
    ensure!(
        missing_names.is_empty(),
        "missing settings: {}",
        missing_names.join(", ")
    );
    Ok(())
}

/// Errors name the variable and never repeat its value, which can be a secret.
pub fn read_setting<T>(name: &str, parse: fn(&str) -> anyhow::Result<T>) -> anyhow::Result<T> {
    read_optional_setting(name, parse)?.with_context(|| format!("{name} is not set"))
}

pub fn read_optional_setting<T>(
    name: &str,
    parse: fn(&str) -> anyhow::Result<T>,
) -> anyhow::Result<Option<T>> {
    read_variable(name)
        .map(|text| parse(text.trim()).with_context(|| format!("{name} is invalid")))
        .transpose()
}

/// A blank value counts as not set.
fn read_variable(name: &str) -> Option<String> {
    std::env::var(name)
        .ok()
        .filter(|text| !text.trim().is_empty())
}

pub fn parse_value<T>(text: &str) -> anyhow::Result<T>
where
    T: std::str::FromStr<Err: std::error::Error + Send + Sync + 'static>,
{
    Ok(text.parse()?)
}

pub fn is_loopback(url: &Url) -> bool {
    matches!(url.host_str(), Some("localhost" | "127.0.0.1" | "[::1]"))
}

fn parse_public_url(text: &str) -> anyhow::Result<Url> {
    let url = Url::parse(text)?;
    ensure!(
        url.scheme() == "https" || is_loopback(&url),
        "the scheme must be https, received {}",
        url.scheme()
    );
    ensure!(
        url.path() == "/",
        "the path must be empty, received {}",
        url.path()
    );
    Ok(url)
}

fn parse_token_secret(text: &str) -> anyhow::Result<String> {
    ensure!(
        text.len() >= MIN_TOKEN_SECRET_LENGTH,
        "the secret must have at least {MIN_TOKEN_SECRET_LENGTH} characters, received {}",
        text.len()
    );
    Ok(text.to_owned())
}

fn parse_verifying_keys(text: &str) -> anyhow::Result<Vec<VerifyingKey>> {
    text.split(',')
        .map(|key| Ok(VerifyingKey::from_bytes(&decode_key(key.trim())?)?))
        .collect()
}

fn decode_key(text: &str) -> anyhow::Result<[u8; 32]> {
    let mut key = [0; 32];
    if hex::decode_to_slice(text, &mut key).is_err() {
        bail!(
            "a key must be 64 hexadecimal characters, received {} characters",
            text.len()
        );
    }
    Ok(key)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn read_setting_names_a_missing_variable() {
        let error = read_setting("FIELDSEAL_ABSENT", parse_value::<String>).unwrap_err();

        assert_eq!(error.to_string(), "FIELDSEAL_ABSENT is not set");
    }

    #[test]
    fn parse_public_url_rejects_http_outside_loopback() {
        let error = parse_public_url("http://proof.example.com").unwrap_err();

        assert_eq!(error.to_string(), "the scheme must be https, received http");
    }

    #[test]
    fn parse_token_secret_rejects_a_short_secret() {
        let error = parse_token_secret("secret").unwrap_err();

        assert_eq!(
            error.to_string(),
            "the secret must have at least 32 characters, received 6"
        );
    }
}
