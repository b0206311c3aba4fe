import { Linking, Platform } from 'react-native';

/** Files that other apps open in this one. It listens for as long as the process lives, with or without a window. */
export function createOpenedFiles() {
  // A file that starts a window can be reported both as an event and as that window's launch.
  const waiting = new Set();
  let deliver = null;
  let hasLaunched = false;

  function receive(url) {
    if (!/^(file|content):/.test(url)) return;
    if (deliver) deliver(url);
    else waiting.add(url);
  }

  Linking.addEventListener('url', ({ url }) => receive(url));

  return {
    /** Call once for each window. `onFile(uri)` is called for each file, until `signal` aborts. */
    async watch(onFile, signal) {
      // Android tells what started this window, and iOS what started the process.
      if (Platform.OS === 'android' || !hasLaunched) receive(await Linking.getInitialURL());
      hasLaunched = true;
      if (signal.aborted) return;
      deliver = onFile;
      signal.addEventListener('abort', () => deliver === onFile && (deliver = null));
      for (const url of waiting) onFile(url);
      waiting.clear();
    },
  };
}
