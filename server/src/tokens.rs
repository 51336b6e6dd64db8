//! Signed, expiring tokens. The audience keeps one kind of token from being used as another.

use chrono::{DateTime, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};

use crate::Result;

pub struct TokenSigner {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

pub struct VerifiedToken<T> {
    pub claims: T,
    pub expires_at: DateTime<Utc>,
}

#[derive(Serialize, Deserialize)]
struct Envelope<T> {
    aud: String,
    #[serde(with = "chrono::serde::ts_seconds")]
    exp: DateTime<Utc>,
    data: T,
}

impl TokenSigner {
    pub fn new(secret: &[u8]) -> anyhow::Result<Self> {
        // `verify_token` checks both: the library would use the system clock, with a leeway.
        let mut validation = Validation::new(Algorithm::HS256);
        validation.validate_exp = false;
        validation.validate_aud = false;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation,
        })
    }

    pub fn sign_token(
        &self,
        audience: &str,
        claims: &impl Serialize,
        expires_at: DateTime<Utc>,
    ) -> Result<String> {
        let envelope = Envelope {
            aud: audience.to_owned(),
            exp: expires_at,
            data: claims,
        };
        Ok(
            jsonwebtoken::encode(&Header::default(), &envelope, &self.encoding_key)
                .map_err(anyhow::Error::from)?,
        )
    }

    /// Returns `None` for a token that is malformed, forged, expired or for another audience.
    pub fn verify_token<T: DeserializeOwned>(
        &self,
        audience: &str,
        token: &str,
        now: DateTime<Utc>,
    ) -> Option<VerifiedToken<T>> {
        let envelope: Envelope<T> =
            jsonwebtoken::decode(token, &self.decoding_key, &self.validation)
                .ok()?
                .claims;
        (envelope.aud == audience && now < envelope.exp).then_some(VerifiedToken {
            claims: envelope.data,
            expires_at: envelope.exp,
        })
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn verify_at(audience: &str, time_s: i64) -> Option<u32> {
        let signer = TokenSigner::new(&[1; 32]).unwrap();
        let token = signer.sign_token("access", &7, DateTime::from_timestamp(100, 0).unwrap());
        let now = DateTime::from_timestamp(time_s, 0).unwrap();
        signer
            .verify_token(audience, &token.unwrap(), now)
            .map(|token| token.claims)
    }

    #[test]
    fn verify_token_returns_claims_before_expiry() {
        assert_eq!(verify_at("access", 99), Some(7));
    }

    #[test]
    fn verify_token_rejects_a_token_at_expiry() {
        assert_eq!(verify_at("access", 100), None);
    }

    #[test]
    fn verify_token_rejects_another_audience() {
        assert_eq!(verify_at("file", 99), None);
    }
}
