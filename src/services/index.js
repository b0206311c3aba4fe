import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { createLocalAds } from './commerce/AdService';
import { createLocalBilling } from './commerce/BillingService';
import { createConnectivity } from './commerce/connectivity';
import { openDatabase } from './database';
import { haptics } from './feedback/haptics';
import { picker } from './incoming/picker';
import { notices } from './feedback/notices';
import { createOpenedFiles } from './incoming/openedFiles';
import { readQr } from './incoming/readQr';
import { makeExportFile } from './outgoing/exportFiles';
import { sender } from './outgoing/sender';
import { readTestScripts } from './commerce/testScripts';
import { thumbnailFiles } from './thumbnails/thumbnailFiles';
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
    picker,
    sender,
    readQr,
    makeExportFile,
    openedFiles: createOpenedFiles(),
    clipboard: { read: getStringAsync, write: setStringAsync },
    thumbnails: createThumbnails(database.designs, thumbnailFiles),
    billing: createLocalBilling({ settings: database.settings, connectivity }, scripts.billing),
    ads: createLocalAds(scripts.ads),
  };
}
