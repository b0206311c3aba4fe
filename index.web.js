import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { loadBrowserSkia } from './src/rendering/browserSkia';

// Skia's modules read CanvasKit as they load, so the app has to wait for it.
loadBrowserSkia().then(() => registerRootComponent(require('./App').default));
