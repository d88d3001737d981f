const LOCALE = 'en-GB';
const BYTES_PER_MEGABYTE = 1_000_000;

/** Formats whole seconds as m:ss, rounding down. */
export function formatClock(durationS: number): string {
  const totalSeconds = Math.floor(durationS);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/** Rounds down, so that a limit such as 100% is never shown before it is reached. */
export function formatPercent(percent: number): string {
  return `${Math.floor(percent)}%`;
}

/** Formats as "64 MB", with one decimal below 10 MB and never less than 0.1 MB. */
export function formatMegabytes(byteCount: number): string {
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  return `${megabytes < 10 ? Math.max(megabytes, 0.1).toFixed(1) : Math.round(megabytes)} MB`;
}

/** Formats a YYYY-MM-DD date as "4 July 2027", unshifted by the phone's time zone. */
export function formatCalendarDate(isoDate: string): string {
  return new Date(`${isoDate}T00:00:00Z`).toLocaleDateString(LOCALE, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
}

/** Formats a timestamp's local day as "Today", "4 Jan" or, in another year, "4 Jan 2026". */
export function formatDay(timestamp: string, now: Date): string {
  const date = new Date(timestamp);
  if (date.toDateString() === now.toDateString()) {
    return 'Today';
  }
  return date.toLocaleDateString(LOCALE, {
    day: 'numeric',
    month: 'short',
    year: date.getFullYear() === now.getFullYear() ? undefined : 'numeric',
  });
}
