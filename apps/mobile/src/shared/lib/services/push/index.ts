import type { PushChannel } from './channel';
import { followLiveFeed } from './liveFeed';
import { notifier } from './notifier';

/** The local version: messages from our own server while the app is open, and the phone's own reminders. */
export const pushChannel: PushChannel = { ...notifier, onMessage: followLiveFeed };
