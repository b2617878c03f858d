/** expo-sqlite keeps its databases and their journals in a pool of files, which it makes at this size. */
const POOL_FOLDER = 'expo-sqlite';
const POOL_SIZE = 6;

/**
 * Adds a file to the pool for each database that was set aside. The library never grows the pool, but takes in
 * whatever lies in the folder when it starts.
 */
export async function makeRoomBeside(setAside: number): Promise<void> {
  if (setAside === 0) return;
  const pool = await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle(POOL_FOLDER, { create: true });
  for (let size = (await Array.fromAsync(pool.keys())).length; size < POOL_SIZE + setAside; size++) {
    await pool.getFileHandle(`spare-${size}`, { create: true });
  }
}
