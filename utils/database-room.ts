/** A phone takes any number of database files. See the web twin. */
export function makeRoomBeside(_setAside: number): Promise<void> {
  return Promise.resolve();
}
