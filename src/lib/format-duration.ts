function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats seconds as 2:05, or as 1:02:05 from one hour. */
export function formatDuration(durationSeconds: number): string {
  const seconds = Math.floor(durationSeconds) % 60;
  const minutes = Math.floor(durationSeconds / 60) % 60;
  const hours = Math.floor(durationSeconds / 3600);
  return `${hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes}:${padTwoDigits(seconds)}`;
}
