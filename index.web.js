import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { registerRootComponent } from 'expo';

// Skia's modules read CanvasKit as they load, so the app has to wait for it.
LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(() => registerRootComponent(require('./App').default));
