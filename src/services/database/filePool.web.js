// In a browser, expo-sqlite keeps a pool of files with random names. Each starts with a block that holds its path.
const FOLDER = 'expo-sqlite';
const BLOCK_BYTES = 4096;

/** Resolves to each file's `{ path, content }`. */
export async function listPool() {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER, { create: true });
  const files = [];
  for await (const handle of folder.values()) {
    const file = await handle.getFile();
    const [path] = (await file.slice(0, BLOCK_BYTES).text()).split('\0', 1);
    files.push({ path, content: file.slice(BLOCK_BYTES) });
  }
  return files;
}

/** The library never completes a pool that it began when space was short. One that holds nothing can be begun again. */
export async function dropEmptyPool() {
  if ((await listPool()).some(({ content }) => content.size > 0)) return;
  await (await navigator.storage.getDirectory()).removeEntry(FOLDER, { recursive: true });
}
