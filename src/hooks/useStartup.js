import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { claimStorage } from '../services/startup/claimStorage';
import { loadAssetsAhead } from '../services/startup/loadAssetsAhead';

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

/** Waits for `loadStore()` and `fontFiles`. Gives `{ store }`, or `{ problem, retry }`, or neither yet. */
export function useStartup(loadStore, fontFiles) {
  const [state, setState] = useState({});

  useEffect(() => {
    start(loadStore, fontFiles, setState);
  }, [loadStore, fontFiles]);

  return { ...state, retry: () => start(loadStore, fontFiles, setState) };
}
