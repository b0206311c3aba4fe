import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { KICKS_BYTES } from '../../src/constants/limits';
import {
  importOpenedFile,
  importPickedFiles,
  importPickedPicture,
  importTakenPhoto,
} from '../../src/store/library/importThunks';
import { closeDesign, startDesign } from '../../src/store/library/libraryThunks';
import { deliverExport, prepareExport, sendKicks, sendQr } from '../../src/store/sharing/exportThunks';
import { failWrites, freshInstall, grantPro, launch, mendDisk, sql } from '../support/app';
import { storage } from '../support/phone/fileSystem';
import { phone } from '../support/phone/modules';
import { decodePng, differenceBetween } from '../support/pixels';

const CLEAN = readFileSync('tests/fixtures/kicks/clean.kicks');
let app;
const prepare = async (kind) => (await app.dispatch(prepareExport(kind, app.design()))).file;
const used = () => app.getState().plan.quota.freeExportsUsed;

beforeEach(async () => {
  freshInstall();
  app = await launch();
  await app.dispatch(startDesign({ silhouetteId: 'runnerB', name: 'Night / Day?' }));
});
afterEach(() => {
  jest.restoreAllMocks();
  mendDisk();
  return app.dispatch(closeDesign());
});

test('a picture counts only once it has reached the photos', async () => {
  const prepared = await prepare('1080p');
  phone.permission = { granted: false, canAskAgain: true };
  expect(await app.dispatch(deliverExport(prepared, 'photos'))).toBe('retry');
  phone.permission.canAskAgain = false;
  expect(await app.dispatch(deliverExport(prepared, 'photos'))).toBe('settings');
  expect(used()).toBe(0);

  phone.permission.granted = true;
  expect(await app.dispatch(deliverExport(prepared, 'photos'))).toBe('delivered');
  expect([used(), decodePng(phone.photos[0]).width]).toEqual([1, 1920]);
});

test('a file counts once however often it is sent, and again when it is made anew', async () => {
  const file = await prepare('1080p');
  await Promise.all(['photos', 'share'].map((destination) => app.dispatch(deliverExport(file, destination))));
  await app.dispatch(deliverExport(file, 'share'));
  expect(used()).toBe(1);
  await app.dispatch(deliverExport(await prepare('1080p'), 'share'));
  expect(used()).toBe(2);
});

test('a story card costs nothing, and has a watermark unless the plan is Pro', async () => {
  await app.dispatch(deliverExport(await prepare('story'), 'photos'));
  expect(used()).toBe(0);
  await grantPro(app);
  await app.dispatch(deliverExport(await prepare('story'), 'photos'));
  const { left, right } = differenceBetween(...phone.photos.map(decodePng));
  expect(Math.abs(right - left - 1080 * 0.08)).toBeLessThan(2);
});

test('Save asks for a permission only where the phone needs one', async () => {
  const prepared = await prepare('story');
  expect(phone.prompts).toBe(0);
  const asked = [];
  for (const androidApi of [29, 30, 32, 33]) {
    Object.assign(phone, { androidApi, prompts: 0 });
    await app.dispatch(deliverExport(prepared, 'photos'));
    asked.push(phone.prompts);
  }
  expect([asked, phone.photos.length]).toEqual([Platform.select({ ios: [1, 1, 1, 1], android: [1, 0, 0, 0] }), 4]);
});

test('a full disk fails an export with a message, at no cost', async () => {
  storage.isFull = true;
  expect(await prepare('1080p')).toBeUndefined();
  expect([used(), app.told]).toEqual([0, [expect.stringContaining('free up space')]]);
});

test('the PDF is shared under the name of the design', async () => {
  await grantPro(app);
  await app.dispatch(deliverExport(await prepare('pdf'), 'share'));
  expect(phone.shared).toMatchObject([
    { uri: expect.stringMatching(/\/Night-Day-spec-sheet\.pdf$/), mimeType: 'application/pdf' },
  ]);
  expect(storage.files.size).toBe(1);
});

test('a design that could not be saved can still leave as a .kicks file', async () => {
  failWrites();
  app.restyle('toe', { colorHex: '#123456' });
  await app.dispatch(sendKicks(app.design()));
  expect(phone.shared[0].bytes.toString()).toContain('#123456');
});

test('shared files stay for late readers, and go after an hour', async () => {
  const start = Date.now();
  for (const minutes of [0, 40, 80]) {
    jest.spyOn(Date, 'now').mockReturnValue(start + minutes * 60_000);
    await app.dispatch(sendKicks(app.design()));
  }
  expect(phone.shared.map(({ uri }) => storage.files.has(uri))).toEqual([false, true, true]);
});

test('the last counted file stays past that hour, to be sent again for nothing', async () => {
  const file = await prepare('1080p');
  await app.dispatch(deliverExport(file, 'share'));
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 80 * 60_000);
  await app.dispatch(sendKicks(app.design()));
  expect(await app.dispatch(deliverExport(app.getState().exports.lastCounted, 'photos'))).toBe('delivered');
  expect([used(), phone.photos]).toEqual([1, [phone.shared[0].bytes]]);
});

test('a QR is sent on any plan at no cost, and imports from the camera once that is allowed', async () => {
  app.restyle('toe', { materialId: 'patent' });
  const { panels } = app.design();
  expect(await app.dispatch(sendQr(app.design(), 'share'))).toBe('delivered');
  expect([used(), phone.shared[0].uri]).toEqual([0, expect.stringMatching(/Night-Day-QR\.png$/)]);

  phone.picked = phone.shared[0].bytes;
  phone.permission = { granted: false, canAskAgain: true };
  expect(await app.dispatch(importTakenPhoto())).toEqual({ denial: 'retry' });
  phone.permission.canAskAgain = false;
  expect(await app.dispatch(importTakenPhoto())).toEqual({ denial: 'settings' });
  phone.permission.granted = true;
  expect((await app.dispatch(importTakenPhoto())).design.panels).toEqual(panels);
});

test('a picked file makes a new design each time, and its copy is removed', async () => {
  expect(await app.dispatch(importPickedFiles())).toEqual({});
  phone.picked = CLEAN;
  const [first, second] = [await app.dispatch(importPickedFiles()), await app.dispatch(importPickedFiles())];
  await app.dispatch(closeDesign());
  expect(first.design.id).not.toBe(second.design.id);
  expect([sql('SELECT count(*) FROM strokes'), storage.files.size]).toEqual([[[6]], 0]);
});

test('a story card imports from the photos, even as HEIC', async () => {
  phone.isPickedHeic = true;
  app.restyle('toe', { colorHex: '#123456' });
  const { panels } = app.design();
  phone.picked = storage.files.get((await prepare('story')).uri);
  expect((await app.dispatch(importPickedPicture())).design.panels).toEqual(panels);
});

test('a file from another app is read, whatever size it claims, and never deleted', async () => {
  storage.files.set('content://mail/1', CLEAN).set('content://mail/2', Buffer.alloc(KICKS_BYTES + 1));
  expect(await app.dispatch(importOpenedFile('content://mail/1'))).toMatchObject({ name: 'Harbour Fog' });
  await app.dispatch(importOpenedFile('content://mail/2'));
  await app.dispatch(importOpenedFile('content://mail/gone'));
  expect(app.told).toEqual([expect.stringContaining('5 MB'), "This file couldn't be read"]);
  expect(storage.files.size).toBe(2);
});
