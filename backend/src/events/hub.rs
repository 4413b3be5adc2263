use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};

use tokio::sync::broadcast::{Receiver, Sender};
use uuid::Uuid;

use super::messages::HubMessage;

/// A socket that falls further behind is disconnected.
const CHANNEL_CAPACITY: usize = 64;

/// Distributes messages to this instance's sockets.
pub struct EventHub {
    public_channel: Sender<HubMessage>,
    account_channels: Mutex<HashMap<Uuid, Sender<HubMessage>>>,
}

impl Default for EventHub {
    fn default() -> Self {
        Self {
            public_channel: Sender::new(CHANNEL_CAPACITY),
            account_channels: Mutex::default(),
        }
    }
}

impl EventHub {
    pub fn subscribe_to_public(&self) -> Receiver<HubMessage> {
        self.public_channel.subscribe()
    }

    pub fn subscribe_to_account(&self, account_id: Uuid) -> Receiver<HubMessage> {
        self.lock_account_channels()
            .entry(account_id)
            .or_insert_with(|| Sender::new(CHANNEL_CAPACITY))
            .subscribe()
    }

    /// Sends to the sockets of `account_id`, or to every socket if it is `None`.
    pub fn publish(&self, account_id: Option<Uuid>, message: HubMessage) {
        let account_channels = self.lock_account_channels();
        let channel = match account_id {
            Some(account_id) => account_channels.get(&account_id),
            None => Some(&self.public_channel),
        };
        if let Some(channel) = channel {
            // `send` fails only when no socket is subscribed.
            let _ = channel.send(message);
        }
    }

    pub fn disconnect_all(&self) {
        self.publish(None, HubMessage::Disconnect);
    }

    pub fn evict_unused_channels(&self) {
        self.lock_account_channels()
            .retain(|_, channel| channel.receiver_count() > 0);
    }

    fn lock_account_channels(&self) -> MutexGuard<'_, HashMap<Uuid, Sender<HubMessage>>> {
        self.account_channels
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
    }
}
