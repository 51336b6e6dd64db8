//! Serves a stored file after checking the viewer's access again.

use axum::extract::State;
use axum::http::HeaderMap;
use axum::response::Response;

use super::response::{create_missing_file_error, stream_object};
use super::urls::{StoredFile, verify_file_token};
use crate::http::{Caller, Path};
use crate::media::find_visible_media_record;
use crate::{AppState, Result};

/// Streams the file behind a signed URL. Accepts one `Range`.
#[utoipa::path(
    get, path = "/files/{token}", tag = "files", security(()),
    params(("token" = String, Path)),
    responses((status = 200, description = "The file"), (status = 206, description = "The requested range")),
)]
pub async fn get_file(
    State(state): State<AppState>,
    Path(token): Path<String>,
    headers: HeaderMap,
) -> Result<Response> {
    let (session_id, file) = verify_file_token(&state, &token)?;
    let caller = Caller::load(&state, session_id).await?;
    let key = find_file_key(&state, &caller, file)
        .await?
        .ok_or_else(create_missing_file_error)?;
    stream_object(&state, &key, &headers).await
}

async fn find_file_key(
    state: &AppState,
    caller: &Caller,
    file: StoredFile,
) -> Result<Option<String>> {
    Ok(match file {
        StoredFile::Media(media_id, file) => find_visible_media_record(state, caller, media_id)
            .await?
            .get_file_key(file),
        StoredFile::Logo(key) => {
            sqlx::query_scalar!(
                r#"SELECT logo_key AS "logo_key!" FROM businesses WHERE id = $1 AND logo_key = $2"#,
                caller.business_id,
                key,
            )
            .fetch_optional(&state.pool)
            .await?
        }
    })
}
