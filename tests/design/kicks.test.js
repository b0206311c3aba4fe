import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { KICKS_BYTES } from '../../src/constants/limits';
import { createDesign } from '../../src/design/design';
import { fileNameFor } from '../../src/design/formats/fileName';
import { ImportError } from '../../src/design/formats/importRules';
import { readKicks, writeKicks } from '../../src/design/formats/kicks';
import { anyDesign } from '../support/arbitraries';

const fixture = (name) => new Uint8Array(readFileSync(`tests/fixtures/kicks/${name}`));
const bytesOf = (text, encoding) => new Uint8Array(Buffer.from(text, encoding));
const CLEAN = Buffer.from(fixture('clean.kicks')).toString();

function altered(change) {
  const file = JSON.parse(CLEAN);
  change(file.design, file);
  return bytesOf(JSON.stringify(file));
}

test('a clean file imports whole', () => {
  const { name, silhouetteId, panels, strokes, createdAt } = JSON.parse(CLEAN).design;
  const { fields, notice } = readKicks(fixture('clean.kicks'));
  expect(fields).toEqual({ name, silhouetteId, strokes, createdAt, panels: expect.arrayContaining(panels) });
  expect(notice).toBeNull();
});

test.each(['bom-crlf-indented.kicks', 'renamed.kicks.json', 'extra-key.kicks', 'date-offset.kicks'])(
  '%s is the same design',
  (name) => {
    expect(readKicks(fixture(name))).toEqual(readKicks(fixture('clean.kicks')));
  },
);

test.each([
  ['a newer file', fixture('newer.kicks'), /^Update the app to open this file$/],
  ['a file cut short', fixture('cut-short.kicks'), /damaged or incomplete/],
  ['an empty file', fixture('empty.kicks'), /empty/],
  ['other JSON', fixture('other-json.kicks'), /isn't a \.kicks file/],
  ['a bad point', fixture('bad-point.kicks'), /stroke \d has no valid points/],
  ['UTF-16', bytesOf(`\uFEFF${CLEAN}`, 'utf16le'), /UTF-8/],
  ['Latin-1', bytesOf(CLEAN.replace('Fog', 'Café'), 'latin1'), /UTF-8/],
  ['one byte too many', bytesOf(CLEAN.padEnd(KICKS_BYTES + 1)), /5 MB/],
  ['an unknown shoe', altered((design) => (design.silhouetteId = 'sandal')), /no valid shoe/],
  ['a bad colour', altered((design) => (design.panels[2].colorHex = 'red')), /panel 3 has no valid colour/],
  ['a wide pencil', altered((design) => (design.strokes[1].width = 9)), /stroke 2 has no valid width/],
  ['a panel twice', altered((design) => design.panels.push(design.panels[0])), /no valid panels/],
  ...[49, 201, 99.5].map((scale) => [
    `a scale of ${scale}`,
    altered((design) => (design.panels[0].patternScale = scale)),
    /pattern scale/,
  ]),
  ['a point off the artboard', altered((design) => (design.strokes[0].points = [[-0.1, 0]])), /no valid points/],
  ['a stroke of no points', altered((design) => (design.strokes[0].points = [])), /no valid points/],
  ['a newer design', altered((design) => (design.formatVersion = 2)), /^Update the app/],
  ['no version', altered((_design, file) => delete file.version), /no valid version/],
  ['no design', altered((_design, file) => delete file.design), /no valid design/],
])('refuses %s, naming the cause', (_what, bytes, cause) => {
  expect(() => readKicks(bytes)).toThrow(cause);
});

test('a file of exactly 5 MB is read', () => {
  expect(readKicks(bytesOf(CLEAN.padEnd(KICKS_BYTES))).fields.name).toBe('Harbour Fog');
});

test('a file is refused if it could not be written again', () => {
  const short = Buffer.from(altered((design) => (design.strokes[0].points = Array(300_000).fill([1e-6, 1e-6]))))
    .toString()
    .replaceAll('0.000001', '1e-6');
  expect(short.length).toBeLessThan(KICKS_BYTES);
  expect(() => readKicks(bytesOf(short))).toThrow(/too large/);
});

test('a file holds the keys of the specification, and no others', () => {
  const file = JSON.parse(CLEAN);
  const design = {
    ...createDesign(readKicks(bytesOf(CLEAN)).fields),
    id: file.design.id,
    updatedAt: file.design.updatedAt,
  };
  file.design.panels = expect.arrayContaining(file.design.panels);
  expect(JSON.parse(Buffer.from(writeKicks(design)))).toEqual(file);
});

test('drops what it does not know, with a notice, and tidies the name', () => {
  const { fields, notice } = readKicks(
    altered((design) => {
      design.name = ` a\tb${'👟'.repeat(50)}`;
      design.panels[0].materialId = 'velvet';
      design.strokes[0].panelId = 'wing';
    }),
  );
  expect(fields.name).toBe(`a b${'👟'.repeat(37)}`);
  expect(fields.panels.find(({ panelId }) => panelId === 'lining').materialId).toBeNull();
  expect(fields.strokes).toHaveLength(2);
  expect(notice).toBe('Unknown materials and panels were dropped');
});

test('any design survives, under a new id', () =>
  fc.assert(
    fc.property(anyDesign, (design) => {
      const copy = createDesign(readKicks(writeKicks(design)).fields);
      expect(copy).toEqual({ ...design, id: expect.not.stringMatching(design.id), updatedAt: expect.any(String) });
    }),
  ));

test('a mangled file is read or refused, never a crash', () => {
  const spliced = fc
    .tuple(fc.nat(CLEAN.length), fc.nat(30), fc.string())
    .map(([at, cut, text]) => bytesOf(CLEAN.slice(0, at) + text + CLEAN.slice(at + cut)));
  const wrongValue = fc.tuple(fc.nat(3), fc.nat(), fc.jsonValue()).map(([level, key, value]) =>
    altered((design, file) => {
      const target = [file, design, design.panels[0], design.strokes[0]][level];
      target[Object.keys(target)[key % Object.keys(target).length]] = value;
    }),
  );
  fc.assert(
    fc.property(fc.oneof(spliced, wrongValue, fc.uint8Array()), (bytes) => {
      try {
        return createDesign(readKicks(bytes).fields).panels.length === 18;
      } catch (error) {
        return error instanceof ImportError;
      }
    }),
    { numRuns: 1500 },
  );
});

test.each([
  ['Harbour Fog', 'Harbour-Fog.kicks'],
  ['../a/b: <c>?#%', 'a-b-c.kicks'],
  ['Zoë’s 東京', 'Zoës-東京.kicks'],
  ['👟', 'Sneaker.kicks'],
  ['con', 'con-design.kicks'],
])('%s is saved as %s', (name, fileName) => {
  expect(fileNameFor(name, '.kicks')).toBe(fileName);
});
