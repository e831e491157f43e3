import type { Timestamp } from '../time';

export type Unsubscribe = () => void;

export interface Clock {
  getTime(): Timestamp;
  /** An IANA name such as `Europe/Berlin`. */
  getTimeZone(): string;
  /** Ticks every second while JavaScript timers run, which excludes a locked Android phone. */
  subscribeToTicks(listener: () => void | Promise<void>): Unsubscribe;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface Connectivity {
  /** Reports the current state soon after subscribing, then every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface BatteryStatus {
  /** Null when the phone does not report a level. */
  percent: number | null;
  isCharging: boolean;
}

export interface Battery {
  getStatus(): Promise<BatteryStatus>;
}

export interface LocaleSettings {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  /** Null when the phone leaves the choice to the locale. */
  uses24HourClock: boolean | null;
  /** ISO numbering: 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
}

export interface DeviceLocale {
  getSettings(): LocaleSettings;
}

export const PERMISSION_NAMES = ['microphone', 'motion', 'health', 'notifications'] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the system page on which a denied permission can be granted. */
  openSettings(name: PermissionName): Promise<void>;
}

export type HapticEffect = 'selection' | 'soft' | 'success';

export interface Haptics {
  play(effect: HapticEffect): Promise<void>;
}

export interface Logger {
  /** For a failure that has no caller to report it to. Nothing leaves the phone. */
  logError(message: string, error: unknown): void;
}
