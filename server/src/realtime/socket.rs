//! One client's WebSocket, from authentication to its close code.

use std::convert::Infallible;
use std::time::Duration;

use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::http::StatusCode;
use axum::response::Response;
use serde::Deserialize;
use tokio::sync::broadcast::Receiver;
use tokio::time::{Instant, interval_at, sleep, timeout};
use uuid::Uuid;

use super::events::LiveEvent;
use super::hub::receive_event;
use crate::http::Caller;
use crate::http::caller::verify_access_token;
use crate::tokens::VerifiedToken;
use crate::{AppState, Error, Result};

const MAX_MESSAGE_BYTES: usize = 4096;
const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(5);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Credentials {
    access_token: String,
}

/// A close code and its reason.
struct CloseCause(u16, &'static str);

/// The client refreshes its token after this code.
const UNAUTHORIZED_CODE: u16 = 4401;
const TOKEN_EXPIRED: CloseCause = CloseCause(UNAUTHORIZED_CODE, "unauthorized");
const DISCONNECTED: CloseCause = CloseCause(close_code::NORMAL, "");
const INVALID_MESSAGE: CloseCause = CloseCause(close_code::POLICY, "invalid_message");
const AUTHENTICATION_TIMED_OUT: CloseCause =
    CloseCause(close_code::POLICY, "authentication_timeout");
const TOO_MANY_SOCKETS: CloseCause = CloseCause(close_code::AGAIN, "too_many_sockets");
const SHUTTING_DOWN: CloseCause = CloseCause(close_code::RESTART, "shutting_down");

impl From<Error> for CloseCause {
    fn from(error: Error) -> Self {
        match error.get_status_and_code() {
            (StatusCode::UNAUTHORIZED, code) => Self(UNAUTHORIZED_CODE, code),
            (_, code) => Self(close_code::AGAIN, code),
        }
    }
}

/// Opens the WebSocket of live events. The client's first message is `{"accessToken": "…"}`.
#[utoipa::path(get, path = "/live", tag = "realtime", security(()),
    responses((status = SWITCHING_PROTOCOLS, description = "The protocol is described in docs/shifts.md")))]
pub async fn open_live_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> Result<Response> {
    let upgrade = upgrade.map_err(|rejection| {
        Error::refused(
            rejection.status(),
            "upgrade_required",
            rejection.body_text(),
        )
    })?;
    Ok(upgrade
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(|socket| serve_socket(state, socket)))
}

async fn serve_socket(state: AppState, mut socket: WebSocket) {
    let CloseCause(code, reason) = tokio::select! {
        Err(cause) = stream_events(&state, &mut socket) => cause,
        () = state.shutdown.cancelled() => SHUTTING_DOWN,
    };
    let frame = CloseFrame {
        code,
        reason: reason.into(),
    };
    send_message(&mut socket, Message::Close(Some(frame)))
        .await
        .ok();
}

async fn stream_events(state: &AppState, socket: &mut WebSocket) -> Result<Infallible, CloseCause> {
    let (token, mut receiver) = timeout(AUTHENTICATION_TIMEOUT, authenticate_socket(state, socket))
        .await
        .map_err(|_| AUTHENTICATION_TIMED_OUT)??;
    let expiry_timer = sleep(
        (token.expires_at - state.now())
            .to_std()
            .unwrap_or_default(),
    );
    tokio::pin!(expiry_timer);
    let mut heartbeat_timer = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);

    let mut event = LiveEvent::Ready;
    loop {
        if state.now() >= token.expires_at {
            return Err(TOKEN_EXPIRED);
        }
        if matches!(
            event,
            LiveEvent::StaffChanged { .. } | LiveEvent::Resync | LiveEvent::Heartbeat
        ) {
            // A sign-out publishes no event, so the heartbeat detects it.
            Caller::load(state, token.claims).await?;
        }
        let text = serde_json::to_string(&event).map_err(Error::from)?;
        send_message(socket, Message::text(text)).await?;

        event = tokio::select! {
            event = receive_event(&mut receiver) => event,
            _ = heartbeat_timer.tick() => LiveEvent::Heartbeat,
            () = &mut expiry_timer => return Err(TOKEN_EXPIRED),
            text = receive_text(socket) => return Err(text.err().unwrap_or(INVALID_MESSAGE)),
        };
    }
}

async fn authenticate_socket(
    state: &AppState,
    socket: &mut WebSocket,
) -> Result<(VerifiedToken<Uuid>, Receiver<LiveEvent>), CloseCause> {
    let text = receive_text(socket).await?;
    let credentials: Credentials = serde_json::from_str(&text).map_err(|_| INVALID_MESSAGE)?;
    let token = verify_access_token(state, &credentials.access_token)?;
    let caller = Caller::load(state, token.claims).await?;
    let receiver = state.hub.subscribe(&caller).await.ok_or(TOO_MANY_SOCKETS)?;
    Ok((token, receiver))
}

async fn receive_text(socket: &mut WebSocket) -> Result<String, CloseCause> {
    loop {
        match socket.recv().await {
            Some(Ok(Message::Text(text))) => return Ok(text.to_string()),
            Some(Ok(Message::Ping(_) | Message::Pong(_))) => {}
            Some(Ok(Message::Binary(_)) | Err(_)) => return Err(INVALID_MESSAGE),
            Some(Ok(Message::Close(_))) | None => return Err(DISCONNECTED),
        }
    }
}

async fn send_message(socket: &mut WebSocket, message: Message) -> Result<(), CloseCause> {
    match timeout(SEND_TIMEOUT, socket.send(message)).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(DISCONNECTED),
    }
}
