import type { Instant } from '@/domain/time/local-date';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Instant;
}

export interface Random {
  createId(): string;
  /** Cryptographically secure. */
  createBytes(byteCount: number): Uint8Array;
}

export type Locale = Readonly<{
  languageTag: string;
  regionCode: string | null;
  /** Null leaves the choice to `languageTag`. */
  uses24HourClock: boolean | null;
}>;

/** `inactive` is iOS only: the app switcher or a system prompt covers the app. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface SystemLinks {
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}
