//! Ed25519 signatures over a media item's row and files. docs/integrity.md specifies the payloads.

use chrono::SecondsFormat;
use ed25519_dalek::{Signature, Signer};

use super::record::{MediaFile, MediaKind, MediaPhase, MediaRecord};
use crate::config::Config;

/// One value a line. Only the stamp text can hold a line break, so it comes last.
pub fn format_record_payload(record: &MediaRecord) -> String {
    let MediaRecord {
        id,
        job_id,
        taken_by,
        sha256,
        lat,
        lon,
        accuracy_m,
        stamp_text,
        ..
    } = record;
    let kind = match record.kind {
        MediaKind::Photo => "photo",
        MediaKind::Video => "video",
    };
    let phase = match record.phase {
        MediaPhase::Before => "before",
        MediaPhase::After => "after",
    };
    let captured_at = record
        .captured_at
        .to_rfc3339_opts(SecondsFormat::Micros, true);
    format!(
        "fieldseal-media-v1\n{id}\n{job_id}\n{taken_by}\n{kind}\n{phase}\n{sha256}\n\
         {captured_at}\n{lat}\n{lon}\n{accuracy_m}\n{stamp_text}"
    )
}

/// Binds a thumbnail or stamped video to the item and original that it was made from.
pub fn format_file_payload(record: &MediaRecord, file: MediaFile, file_sha256: &str) -> String {
    let MediaRecord { id, sha256, .. } = record;
    let file_name = file.get_name();
    format!("fieldseal-file-v1\n{id}\n{sha256}\n{file_name}\n{file_sha256}")
}

pub fn sign_payload(config: &Config, payload: &str) -> Vec<u8> {
    config
        .signing_key
        .sign(payload.as_bytes())
        .to_bytes()
        .to_vec()
}

/// Accepts the current key and each replaced one.
pub fn is_signature_valid(config: &Config, payload: &str, signature: Option<&[u8]>) -> bool {
    let Some(signature) = signature.and_then(|bytes| Signature::from_slice(bytes).ok()) else {
        return false;
    };
    std::iter::once(&config.signing_key.verifying_key())
        .chain(&config.previous_verifying_keys)
        .any(|key| key.verify_strict(payload.as_bytes(), &signature).is_ok())
}

pub fn is_record_signed(config: &Config, record: &MediaRecord) -> bool {
    let payload = format_record_payload(record);
    is_signature_valid(config, &payload, record.signature.as_deref())
}
