import { FilterMode, ImageFormat, MipmapMode, Skia } from '@shopify/react-native-skia';
import { createDesign } from '../../src/design/design';
import { findExportKind, lineupOf } from '../../src/design/exportKinds';
import { writeCode } from '../../src/design/formats/colorwayCode';
import { createStroke } from '../../src/design/strokes';
import { loadArtwork } from '../../src/rendering/artwork';
import { drawProductShot, shotBox } from '../../src/rendering/exports/productShot';
import { drawStoryCard } from '../../src/rendering/exports/storyCard';
import { withImage } from '../../src/rendering/surfaces/offscreen';
import { readQr } from '../../src/services/incoming/readQr';
import { fitInto } from '../../src/utils/rects';
import { busyPanels, fullestPanels } from '../support/busyPanels';
import { decodePng, differenceBetween, hueAt, pixelAt, scanQr } from '../support/pixels';
import { asFile } from '../support/samples';

const CLEAN = { backdrop: 'light', watermark: false };

/** As a social app would pass a picture on: `width` wide, as a JPEG, at the top left of a picture of `size`. */
function recompress(bytes, width, size = { width, height: (width * 16) / 9 }) {
  const picture = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  const source = { x: 0, y: 0, width: picture.width(), height: picture.height() };
  const target = { x: 0, y: 0, width, height: (width * source.height) / source.width };
  const paint = (canvas) => {
    canvas.clear(Skia.Color('grey'));
    canvas.drawImageRectOptions(picture, source, target, FilterMode.Linear, MipmapMode.None);
  };
  return withImage(size, paint, (image) => image.encodeToBytes(ImageFormat.JPEG, 60));
}

test.each([
  ['runnerA', '1080p', 1920, 1080],
  ['runnerB', '1080p', 1920, 1080],
  ['highTop', '4k', 3840, 2160],
])('a shot of the %s in %s has its size, colours and strokes', async (silhouetteId, kind, width, height) => {
  const art = await loadArtwork(silhouetteId);
  const anchor = (id) => art.panels.find(({ panelId }) => panelId === id).anchor;
  const dot = createStroke({ panelId: 'midsole', tool: 'brush', colorHex: '#0000FF', width: 20 }, [
    { x: anchor('midsole')[0], y: anchor('midsole')[1] },
  ]);
  const panels = [
    { panelId: 'toe', colorHex: '#FF0000' },
    { panelId: 'heelCounter', colorHex: '#00AA00' },
  ];
  const png = decodePng(
    await drawProductShot(createDesign({ silhouetteId, panels, strokes: [dot] }), {
      ...CLEAN,
      size: findExportKind(kind).size,
    }),
  );

  const { x, y, scale } = fitInto(art.bounds, shotBox(png, art.bounds));
  const hues = ['toe', 'heelCounter', 'midsole', 'mudguard'].map((id) =>
    hueAt(png, { x: x + anchor(id)[0] * scale, y: y + anchor(id)[1] * scale }),
  );
  expect([png.width, png.height]).toEqual([width, height]);
  expect(hues).toEqual(['red', 'green', 'blue', 'neutral']);
});

test.each(['light', 'dark', 'tint'])(
  'on %s, the watermark is all that differs: bottom right, 8%% of the width',
  async (backdrop) => {
    const design = createDesign({ silhouetteId: 'runnerA', panels: busyPanels('runnerA') });
    const shot = async (watermark) =>
      decodePng(await drawProductShot(design, { size: findExportKind('1080p').size, backdrop, watermark }));
    const { left, right, top } = differenceBetween(await shot(true), await shot(false));
    expect(Math.abs(right - left - 1920 * 0.08)).toBeLessThan(2);
    expect([left > 1920 * 0.85, top > 1080 * 0.85]).toEqual([true, true]);
  },
);

describe.each([
  ['the shortest code', { silhouetteId: 'runnerA', name: 'A' }],
  ['the longest code and name', { silhouetteId: 'highTop', name: 'W'.repeat(40), panels: fullestPanels('highTop') }],
])('a story card with %s', (_what, fields) => {
  let bytes;
  let code;
  beforeAll(async () => {
    const design = createDesign(fields);
    [bytes, code] = [await drawStoryCard(design, { backdrop: 'dark', watermark: true }), await writeCode(design)];
  });

  test('is 1080×1920, clear at top and bottom, and scans with another decoder', () => {
    const png = decodePng(bytes);
    expect([png.width, png.height]).toEqual([1080, 1920]);
    for (const y of [0, 120, 249, 1670, 1800, 1919]) {
      const row = Array.from({ length: 1080 }, (_, x) => pixelAt(png, { x, y }));
      const isBeyondDither = (pixel) => pixel.some((level, channel) => Math.abs(level - row[0][channel]) > 1);
      expect(row.filter(isBeyondDither)).toEqual([]);
    }
    expect(scanQr(png)).toBe(code);
  });

  test.each([1080, 720, 540, 360])('is read back from a JPEG %i wide', async (width) => {
    expect(await readQr(asFile(await recompress(bytes, width)))).toBe(code);
  });

  test('is read from a 48-megapixel photo', async () => {
    expect(await readQr(asFile(await recompress(bytes, 3000, { width: 8000, height: 6000 })))).toBe(code);
  });
});

describe('a shot', () => {
  const inOneColor = (silhouetteId, colorHex) =>
    createDesign({
      silhouetteId,
      name: colorHex,
      panels: busyPanels(silhouetteId).map(({ panelId }) => ({ panelId, colorHex })),
    });

  /** The box round all that has this hue. */
  function boxOf(png, hue) {
    const points = Array.from({ length: png.width * png.height }, (_, at) => ({
      x: at % png.width,
      y: Math.floor(at / png.width),
    }));
    const found = points.filter((point) => hueAt(png, point) === hue);
    const across = found.map(({ x }) => x).sort((a, b) => a - b);
    return { left: across[0], right: across.at(-1), top: found[0].y, bottom: found.at(-1).y };
  }

  const SIZES = [
    { width: 480, height: 270 },
    { width: 480, height: 480 },
  ];

  test.each(['side', 'top', 'heel'])('from the %s holds the whole shoe, large, wide or square', async (view) => {
    for (const silhouetteId of ['runnerA', 'runnerB', 'highTop']) {
      for (const size of SIZES) {
        const png = decodePng(await drawProductShot(inOneColor(silhouetteId, '#FF0000'), { ...CLEAN, size, view }));
        const { left, right, top, bottom } = boxOf(png, 'red');
        expect(Math.min(left, top, size.width - right, size.height - bottom)).toBeGreaterThan(8);
        expect(Math.max((right - left) / size.width, (bottom - top) / size.height)).toBeGreaterThan(0.6);
      }
    }
  });

  test.each(SIZES)('of a lineup keeps its designs apart and in order, at $width×$height', async (size) => {
    const designs = [
      inOneColor('highTop', '#FF0000'),
      inOneColor('runnerA', '#00AA00'),
      inOneColor('runnerB', '#0000FF'),
    ];
    const png = decodePng(await drawProductShot(lineupOf(designs), { ...CLEAN, size }));
    const [first, second, third] = ['red', 'green', 'blue'].map((hue) => boxOf(png, hue));
    const follows = (next, last) => next.top > last.bottom || next.left > last.right;
    expect([follows(second, first), follows(third, second)]).toEqual([true, true]);
  });
});
