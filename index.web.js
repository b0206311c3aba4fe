import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { registerRootComponent } from 'expo';

// Or a sideways swipe that just misses a slider would leave the app, as the browser's Back.
document.documentElement.style.overscrollBehavior = 'none';

// Skia's modules read CanvasKit as they load, so the app has to wait for it.
LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(() => registerRootComponent(require('./App').default));
