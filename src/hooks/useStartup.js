import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { rescueDatabase } from '../services/database/rescue';
import { claimStorage, startAgain } from '../services/startup/claimStorage';
import { loadAssetsAhead } from '../services/startup/loadAssetsAhead';
import { rescueReport } from '../store/library/rescueThunks';
import { taskEnded } from '../store/library/taskSlice';

async function start(loadStore, fontFiles, report) {
  const fontsLoaded = loadAsync(fontFiles).catch(console.error);
  loadAssetsAhead();
  const outcome = await claimStorage(() => report({ problem: 'otherTab' }))
    .then(loadStore)
    .then(
      (store) => ({ store }),
      (error) => ({ problem: error.problem ?? 'unavailable' }),
    );
  await fontsLoaded;
  report(outcome);
  await hideAsync();
}

async function rescueAnd(loadStore) {
  const outcome = await rescueDatabase().catch((cause) => Promise.reject({ problem: 'rescueFailed', cause }));
  const store = await loadStore();
  store.dispatch(taskEnded(rescueReport(outcome)));
  return store;
}

/** Waits for `loadStore()` and `fontFiles`. Gives `{ store }`, or `{ problem, retry, rescue }`, or neither yet. */
export function useStartup(loadStore, fontFiles) {
  const [state, setState] = useState({});

  useEffect(() => {
    start(loadStore, fontFiles, setState);
  }, [loadStore, fontFiles]);

  return {
    ...state,
    retry: () => startAgain(() => start(loadStore, fontFiles, setState)),
    rescue: () => start(() => rescueAnd(loadStore), fontFiles, setState),
  };
}
