import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { createLocalAds } from './commerce/AdService';
import { createLocalBilling } from './commerce/BillingService';
import { createConnectivity } from './commerce/connectivity';
import { readTestScripts } from './commerce/testScripts';
import { openDatabase } from './database';
import { haptics } from './feedback/haptics';
import { notices } from './feedback/notices';
import { createOpenedFiles } from './incoming/openedFiles';
import { picker } from './incoming/picker';
import { readPicture } from './incoming/pictures';
import { readQr } from './incoming/readQr';
import { makeExportFile } from './outgoing/exportFiles';
import { sender } from './outgoing/sender';
import { createThumbnails } from './thumbnails';
import { thumbnailFiles } from './thumbnails/thumbnailFiles';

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
    readPicture,
    readQr,
    makeExportFile,
    openedFiles: createOpenedFiles(),
    clipboard: { read: getStringAsync, write: setStringAsync },
    thumbnails: createThumbnails(database.designs, thumbnailFiles),
    billing: createLocalBilling({ settings: database.settings, connectivity }, scripts.billing),
    ads: createLocalAds(scripts.ads),
  };
}
