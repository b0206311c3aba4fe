import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { createLocalAds } from './AdService';
import { createLocalBilling } from './BillingService';
import { createConnectivity } from './connectivity';
import { openDatabase } from './database';
import { haptics } from './haptics';
import { inbox } from './inbox';
import { notices } from './notices';
import { createOpenedFiles } from './openedFiles';
import { outbox } from './outbox';
import { readTestScripts } from './testScripts';
import { thumbnailFiles } from './thumbnailFiles';
import { createThumbnails } from './thumbnails';

/** What thunks receive as their third argument. */
export async function createServices() {
  const database = await openDatabase();
  const connectivity = createConnectivity();
  const scripts = readTestScripts();
  return {
    database,
    connectivity,
    haptics,
    notices,
    inbox,
    outbox,
    openedFiles: createOpenedFiles(),
    clipboard: { read: getStringAsync, write: setStringAsync },
    thumbnails: createThumbnails(database.designs, thumbnailFiles),
    billing: createLocalBilling({ settings: database.settings, connectivity }, scripts.billing),
    ads: createLocalAds(scripts.ads),
  };
}
