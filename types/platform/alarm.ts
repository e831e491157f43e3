import type { AlarmAction, AlarmProblem, AlarmToneId } from '../alarm';
import type { Timestamp } from '../time';
import type { Unsubscribe } from './system';

/** The tone and localized text of a ringing alarm. */
export interface AlarmPresentation {
  toneId: AlarmToneId;
  title: string;
  body: string;
  /** Null when no snooze is left. */
  snoozeLabel: string | null;
  dismissLabel: string;
}

/** Lets the system snooze the alarm while JavaScript cannot run. */
export interface SnoozePolicy {
  snoozeDurationMs: number;
  remainingSnoozeCount: number;
  /** A ring snoozes itself after this time. AlarmKit, which has no timeout, ignores it. */
  unansweredTimeoutMs: number;
}

export interface AlarmOptions extends AlarmPresentation {
  snoozePolicy: SnoozePolicy;
}

export interface AlarmRequest extends AlarmOptions {
  at: Timestamp;
}

export interface AlarmActionEvent {
  action: AlarmAction;
  /** The time of the press or timeout, which can be long before the event is delivered. */
  at: Timestamp;
}

/** The operating system's alarm, which rings even if the app is killed or the phone restarts. */
export interface AlarmClock {
  /** Replaces the scheduled alarm, and silences it if it is ringing. */
  schedule(request: AlarmRequest): Promise<void>;
  /** Removes the scheduled alarm, and silences it if it is ringing. */
  cancel(): Promise<void>;
  /** Rings now, with rising volume and vibration. Does nothing if already ringing. */
  ring(options: AlarmOptions): Promise<void>;
  getProblems(): Promise<AlarmProblem[]>;
  /** Asks for the missing authorization, or opens the system page that resolves `problem`. */
  fixProblem(problem: AlarmProblem): Promise<void>;
  /** Delivers the system alarm's presses and timeouts, including those from before subscribing. */
  subscribeToActions(listener: (event: AlarmActionEvent) => Promise<void>): Unsubscribe;
}

export interface Notifier {
  requestPermission(): Promise<boolean>;
  /** Shows a silent notification at `at`. Returns its identifier, or null without permission. */
  schedule(at: Timestamp, body: string): Promise<string | null>;
  cancel(id: string): Promise<void>;
  /** Removes every scheduled and delivered notification. */
  cancelAll(): Promise<void>;
}
