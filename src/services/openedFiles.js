import { Linking } from 'react-native';

// A launch can report its file both ways, moments apart.
const ECHO = 3000;

let launchUrl = null;

/** Calls `onFile(uri)` once for each file that is opened in the app, cold or running. Returns a function that stops. */
export function watchOpenedFiles(onFile) {
  let last = {};

  function receive(url) {
    if (!/^(file|content):/.test(url) || (url === last.url && Date.now() - last.at < ECHO)) return;
    last = { url, at: Date.now() };
    onFile(url);
  }

  Linking.getInitialURL().then((url) => {
    // Android keeps giving the same answer for as long as the app runs.
    if (url !== launchUrl) receive(url);
    launchUrl = url;
  });
  const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
  return () => subscription.remove();
}
