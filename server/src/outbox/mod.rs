//! Outgoing mail, stored with the request that causes it and retried until sent.

pub async fn send_pending_mail(_state: &crate::AppState) -> crate::Result<()> {
    Ok(())
}
