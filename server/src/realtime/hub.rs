//! Routes events to this instance's sockets.

use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};

use tokio::sync::{broadcast, watch};
use uuid::Uuid;

use super::events::{LiveEvent, Notification};
use crate::http::Caller;

/// A socket that falls further behind receives `resync`.
const CHANNEL_CAPACITY: usize = 64;
const MAX_SOCKETS_PER_USER: usize = 20;

#[derive(PartialEq, Eq, Hash)]
struct Recipient {
    business_id: Uuid,
    /// `None` for the owner.
    staff_id: Option<Uuid>,
}

#[derive(Default)]
pub struct Hub {
    channels: Mutex<HashMap<Recipient, broadcast::Sender<LiveEvent>>>,
    is_listening: watch::Sender<bool>,
}

impl Hub {
    /// Waits for the database listener's first connection. Returns `None` at the user's socket limit.
    pub(super) async fn subscribe(
        &self,
        caller: &Caller,
    ) -> Option<broadcast::Receiver<LiveEvent>> {
        self.is_listening
            .subscribe()
            .wait_for(|is_listening| *is_listening)
            .await
            .ok()?;
        let recipient = Recipient {
            business_id: caller.business_id,
            staff_id: caller.get_staff_id(),
        };
        let mut channels = self.lock_channels();
        let sender = channels
            .entry(recipient)
            .or_insert_with(|| broadcast::Sender::new(CHANNEL_CAPACITY));
        (sender.receiver_count() < MAX_SOCKETS_PER_USER).then(|| sender.subscribe())
    }

    pub(super) fn dispatch_notification(&self, notification: Notification) {
        let Notification {
            business_id,
            staff_id,
            event,
        } = notification;
        // The affected member's sockets must check their access again, whoever else is addressed.
        let staff_id = match event {
            LiveEvent::StaffChanged { user_id } => Some(user_id),
            _ => staff_id,
        };
        let channels = self.lock_channels();
        for staff_id in [None].into_iter().chain(staff_id.map(Some)) {
            if let Some(sender) = channels.get(&Recipient {
                business_id,
                staff_id,
            }) {
                // Fails only when the recipient's last socket has closed.
                sender.send(event.clone()).ok();
            }
        }
    }

    /// Sockets that are already open missed the events published while the listener was away.
    pub(super) fn announce_listener(&self) {
        self.lock_channels()
            .retain(|_, sender| sender.send(LiveEvent::Resync).is_ok());
        self.is_listening.send_replace(true);
    }

    pub(super) fn remove_unused_channels(&self) {
        self.lock_channels()
            .retain(|_, sender| sender.receiver_count() > 0);
    }

    fn lock_channels(&self) -> MutexGuard<'_, HashMap<Recipient, broadcast::Sender<LiveEvent>>> {
        self.channels.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

/// Replaces the events that a lagging socket missed with one `resync`.
pub(super) async fn receive_event(receiver: &mut broadcast::Receiver<LiveEvent>) -> LiveEvent {
    receiver.recv().await.unwrap_or_else(|_| {
        *receiver = receiver.resubscribe();
        LiveEvent::Resync
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn receive_event_replaces_an_overflowed_backlog_with_resync() {
        let (sender, mut receiver) = broadcast::channel(CHANNEL_CAPACITY);
        for _ in 0..=CHANNEL_CAPACITY {
            sender.send(LiveEvent::Heartbeat).ok();
        }

        let event = receive_event(&mut receiver).await;

        assert!(matches!(event, LiveEvent::Resync));
        assert!(receiver.is_empty());
    }
}
