/** A phone runs one copy of the app, so there is nothing to claim. See the web twin. */
export function claimStorage(): Promise<void> {
  return Promise.resolve();
}
