import type { Alarm } from '../alarm';
import type { Timestamp } from '../time';
import type { AlarmActionEvent } from './alarm';
import type { Unsubscribe } from './system';

// targets/watch/Messages.swift declares the same messages for the watch.

/** `sessionId` and `snoozeCount` together identify one ring of an alarm. */
type RingId = Pick<Alarm, 'sessionId' | 'snoozeCount'>;

export interface WatchAlarm extends RingId, Pick<Alarm, 'windowStart' | 'ringAt' | 'ringingSince'> {
  /** With `snoozeDurationMs`, lets the watch snooze while the phone is out of reach. */
  remainingSnoozeCount: number;
  snoozeDurationMs: number;
}

/** From the phone to the watch, which stores it unencrypted: it carries no sleep measurements. */
export interface WatchState {
  /** Lets the watch discard a state that arrives after a newer one. */
  sentAt: Timestamp;
  isTracking: boolean;
  alarm: WatchAlarm | null;
}

/** From the watch to the phone. It can arrive twice, out of order or hours late. */
export interface WatchMessage extends RingId, AlarmActionEvent {}

export interface WatchLink {
  /** Replaces any undelivered state. Resolves without waiting for a watch, or if there is none. */
  sendState(state: WatchState): Promise<void>;
  /** Delivers unvalidated messages, including those sent before subscribing. */
  subscribeToMessages(listener: (message: unknown) => Promise<void>): Unsubscribe;
}
