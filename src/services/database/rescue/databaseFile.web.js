import { listPool } from '../filePool.web';

export async function readDatabaseFile(name) {
  const { content } = (await listPool()).find(({ path }) => path === `/${name}`);
  return new Uint8Array(await content.arrayBuffer());
}
