// The library's drawing API on CanvasKit, without its React parts. Assets are file paths.
import { readFile } from 'node:fs/promises';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';

export * from '@shopify/react-native-skia/lib/module/skia/types';

export const Skia = JsiSkApi(globalThis.CanvasKit);

export const loadData = async (file, decode) => decode(Skia.Data.fromBytes(new Uint8Array(await readFile(file))));
