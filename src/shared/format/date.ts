import dayjs from 'dayjs';

// Every parameter is Unix milliseconds, and every result is in the device's time zone.

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** Returns "24 Jul 2023". */
export function formatDate(timeMs: number): string {
  return dayjs(timeMs).format('D MMM YYYY');
}

/** Returns "24 Jul". */
export function formatDayAndMonth(timeMs: number): string {
  return dayjs(timeMs).format('D MMM');
}

/** Returns "24 Jul", with the year when it is not the current one. */
function formatShortDate(timeMs: number, nowMs: number): string {
  return dayjs(timeMs).isSame(nowMs, 'year') ? formatDayAndMonth(timeMs) : formatDate(timeMs);
}

/** Returns "24 Jul 2023, 04:31". */
export function formatDateTime(timeMs: number): string {
  return dayjs(timeMs).format('D MMM YYYY, HH:mm');
}

/** Returns "July 2023". */
export function formatMonth(timeMs: number): string {
  return dayjs(timeMs).format('MMMM YYYY');
}

/** Returns "just now", "4 min ago", "09:41" earlier today, or else the short date. */
export function formatRelativeTime(timeMs: number, nowMs: number): string {
  const elapsedMs = nowMs - timeMs;
  // A block's timestamp may be up to two hours ahead of the device's clock.
  if (elapsedMs < MINUTE_MS && elapsedMs >= -2 * HOUR_MS) {
    return 'just now';
  }
  if (elapsedMs > 0 && elapsedMs < HOUR_MS) {
    return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  }
  const time = dayjs(timeMs);
  return time.isSame(nowMs, 'day') ? time.format('HH:mm') : formatShortDate(timeMs, nowMs);
}

/** Returns "09:41 today", "09:41 yesterday" or "09:41 on 24 Jul". */
export function formatTimeAndDay(timeMs: number, nowMs: number): string {
  const time = dayjs(timeMs);
  const clockTime = time.format('HH:mm');
  if (time.isSame(nowMs, 'day')) {
    return `${clockTime} today`;
  }
  if (time.add(1, 'day').isSame(nowMs, 'day')) {
    return `${clockTime} yesterday`;
  }
  return `${clockTime} on ${formatShortDate(timeMs, nowMs)}`;
}
