import { Skia } from '@shopify/react-native-skia';
import { createDesign } from '../../src/design/design';
import { loadArtwork } from '../../src/rendering/artwork';
import { createScene } from '../../src/rendering/editor/scene';
import { makeCpuSurface } from '../../src/rendering/surfaces/cpu';
import { gpuLosses } from '../../src/rendering/surfaces/gpu';
import { withImage } from '../../src/rendering/surfaces/offscreen';
import { closeDesign, findThumbnail, listDesigns, startDesign } from '../../src/store/library/libraryThunks';
import { prepareExport } from '../../src/store/sharing/exportThunks';
import { freshInstall, launch } from '../support/app';
import { settle } from '../support/painting';
import { storage } from '../support/phone/fileSystem';
import { decodePng, hueAt } from '../support/pixels';

const RED_QUARTER = { silhouetteId: 'runnerA', panels: [{ panelId: 'quarter', colorHex: '#FF0000' }] };
const images = Object.getPrototypeOf(makeCpuSurface(1, 1).makeImageSnapshot());
let app;

async function thumbnail() {
  const [summary] = await app.dispatch(listDesigns({ limit: 1 }));
  return app.dispatch(findThumbnail(summary, new AbortController().signal));
}

beforeEach(async () => {
  freshInstall();
  app = await launch();
  await app.dispatch(startDesign(RED_QUARTER));
});
afterEach(() => {
  jest.restoreAllMocks();
  return app.dispatch(closeDesign());
});

test.each([
  ['gives no surface', () => jest.spyOn(Skia.Surface, 'MakeOffscreen').mockReturnValue(null)],
  ['gives no pixels', () => jest.spyOn(images, 'readPixels').mockReturnValueOnce(null)],
  ['gives blank pixels', () => jest.spyOn(images, 'readPixels').mockReturnValueOnce(new Uint8Array(480 * 270 * 4))],
])('a thumbnail is whole when the GPU %s', async (_how, arrange) => {
  arrange();
  expect(hueAt(decodePng(storage.files.get(await thumbnail())), { x: 138, y: 131 })).toBe('red');
});

test('a picture that can be drawn nowhere is neither stored nor charged', async () => {
  jest.spyOn(images, 'readPixels').mockReturnValue(null);
  await expect(thumbnail()).rejects.toThrow('could not be drawn');
  expect(await app.dispatch(prepareExport('1080p', app.design()))).toEqual({});
  expect([storage.files.size, app.getState().exports.unpaid]).toEqual([0, {}]);
});

test('a texture that cannot be copied is reported, and the next scene does without the GPU', async () => {
  const size = { width: 320, height: 200 };
  const art = await loadArtwork('runnerA');
  function show() {
    const scene = createScene(art, { size, pixelRatio: 1, wholeScale: 0.2 });
    settle(scene, { ...createDesign(RED_QUARTER), transform: { x: 0, y: 0, scale: 0.2 } });
    return withImage(size, scene.paint, (image) => hueAt({ ...size, data: image.readPixels() }, { x: 92, y: 102 }));
  }
  jest.spyOn(images, 'makeNonTextureImage').mockReturnValueOnce(null);
  expect([await show(), gpuLosses.count()]).toEqual(['neutral', 1]);
  const onGpu = jest.spyOn(Skia.Surface, 'MakeOffscreen');
  expect(await show()).toBe('red');
  expect(onGpu).not.toHaveBeenCalled();
});
