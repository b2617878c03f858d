/** The device's own log is the only place that faults go: the app sends nothing. */
export function logError(error: unknown): void {
  console.error(error);
}
