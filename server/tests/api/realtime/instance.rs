//! A server instance on a loopback port, and a client of its WebSocket.

use std::sync::Arc;
use std::time::Duration;

use fieldseal_server::realtime::forward_events;
use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::{TcpListener, TcpStream};
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};
use tokio_util::sync::CancellationToken;

use crate::support::{TestApp, TestUser};

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(20);

/// Shares only the database and the clock with the app that it was started from.
pub struct Instance {
    url: String,
    pub shutdown: CancellationToken,
}

pub struct Socket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl Instance {
    pub async fn start(app: &TestApp) -> Self {
        let app = app.replace_state(|state| {
            state.hub = Arc::default();
            state.shutdown = CancellationToken::new();
        });
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("ws://{}/live", listener.local_addr().unwrap());
        tokio::spawn(forward_events(app.state.clone()));
        tokio::spawn(axum::serve(listener, app.router).into_future());
        Self {
            url,
            shutdown: app.state.shutdown,
        }
    }

    pub async fn open_socket(&self) -> Socket {
        Socket(connect_async(&self.url).await.unwrap().0)
    }

    pub async fn send_credentials(&self, user: &TestUser) -> Socket {
        let mut socket = self.open_socket().await;
        socket
            .send_json(json!({"accessToken": user.create_access_token()}))
            .await;
        socket
    }

    pub async fn connect_user(&self, user: &TestUser) -> Socket {
        let mut socket = self.send_credentials(user).await;
        assert_eq!(socket.receive_event().await, json!({"type": "ready"}));
        socket
    }
}

impl Drop for Instance {
    fn drop(&mut self) {
        self.shutdown.cancel();
    }
}

impl Socket {
    pub async fn send_json(&mut self, value: Value) {
        self.0.send(Message::text(value.to_string())).await.unwrap();
    }

    /// A close frame becomes `{"close": [code, reason]}`.
    pub async fn receive_event(&mut self) -> Value {
        match timeout(RECEIVE_TIMEOUT, self.0.next())
            .await
            .unwrap()
            .unwrap()
            .unwrap()
        {
            Message::Close(Some(frame)) => {
                json!({"close": [u16::from(frame.code), frame.reason.as_str()]})
            }
            message => serde_json::from_str(message.to_text().unwrap()).unwrap(),
        }
    }
}
