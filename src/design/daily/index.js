import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { colorwayName } from './name';
import { choosePalette } from './palette';
import { dailyPanels } from './panels';

export { dailyPanels };

// Fixed, so that adding a shoe changes no date's.
const DAILY_SHOES = ['runnerA', 'runnerB', 'highTop'];

/** The shoe, palette and name for a local date, given as YYYY-MM-DD. */
export async function dailyInspiration(date) {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, date);
  const seed = parseInt(digest.slice(0, 8), 16);
  const laterBytes = digest.slice(8).match(/../g);
  const nextByte = () => parseInt(laterBytes.shift(), 16);
  const silhouetteId = DAILY_SHOES[nextByte() % DAILY_SHOES.length];
  const { palette, scene } = choosePalette(seed % 360, nextByte);
  const shoe = { date, seed, silhouetteId, palette, firstLayout: nextByte() };
  return { ...shoe, name: colorwayName(palette, scene, dailyPanels(shoe)) };
}
