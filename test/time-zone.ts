declare const setProcessTimeZone: (timeZone: string) => void;

export const DEFAULT_TIME_ZONE = 'America/New_York';

/** Sets the IANA zone that `Date` uses until the current test ends. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
