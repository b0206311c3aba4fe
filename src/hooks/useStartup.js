import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { createServices } from '../services';
import { claimStorage } from '../services/claimStorage';
import { loadAssetsAhead } from '../services/loadAssetsAhead';
import { startStore } from '../store';

async function start(fontFiles, report) {
  const fontsLoaded = loadAsync(fontFiles).catch(console.error);
  loadAssetsAhead();
  const outcome = await claimStorage(() => report({ problem: 'otherTab' }))
    .then(createServices)
    .then(startStore)
    .then(
      (store) => ({ store }),
      (error) => ({ problem: error.problem ?? 'unavailable' }),
    );
  await fontsLoaded;
  report(outcome);
  await hideAsync();
}

/** Opens the database and loads `fontFiles`. Gives `{ store }`, or `{ problem, retry }`, or neither yet. */
export function useStartup(fontFiles) {
  const [state, setState] = useState({});

  useEffect(() => {
    start(fontFiles, setState);
  }, [fontFiles]);

  return { ...state, retry: () => start(fontFiles, setState) };
}
