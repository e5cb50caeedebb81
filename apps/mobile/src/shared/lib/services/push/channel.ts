import type { InboxAlert } from '@edloan/domain/contract';

export interface PushMessage {
  /** A loan, a request or an alert is not as it was at the last message. */
  changed: boolean;
  unreadCount: number;
  alerts: InboxAlert[];
}

export interface LocalReminder {
  at: Date;
  title: string;
  body: string;
  loanId: string;
}

type Stop = () => void;

/** All that the app knows of push. A hosted service would be another implementation of it. */
export interface PushChannel {
  /** Without this call, a reminder that falls due while the app is in front is dropped. */
  showWhileOpen(): void;
  /** The token for `POST /devices`, or null where notifications are refused. */
  register(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => void): Stop;
  schedule(reminder: LocalReminder): Promise<void>;
  /** Cancels the reminders still to come. */
  unscheduleAll(): Promise<void>;
  /** Takes those already shown out of the phone's tray. */
  dismissAll(): Promise<void>;
  onReminderOpened(listener: (loanId: string) => void): Stop;
}

export type Notifier = Omit<PushChannel, 'onMessage'>;
