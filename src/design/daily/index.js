import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { SILHOUETTES } from '../../catalog/silhouettes';
import { bandOf, paletteFor } from './palette';

export { dailyPanels } from './panels';

/** The shoe, palette and name for a local date, given as YYYY-MM-DD. */
export async function dailyInspiration(date) {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, date);
  const bytes = digest.match(/../g).map((pair) => parseInt(pair, 16));
  const seed = parseInt(digest.slice(0, 8), 16);
  const palette = paletteFor(seed % 360, bytes.slice(5));
  const hueOf = (label) => palette.find(({ role }) => role === label).hue;
  return {
    date,
    seed,
    silhouetteId: SILHOUETTES[bytes[4] % SILHOUETTES.length].id,
    name: `${bandOf(hueOf('Anchor')).dark.name} ${bandOf(hueOf('Base')).pale.name}`,
    palette,
    firstLayout: bytes[20],
  };
}
