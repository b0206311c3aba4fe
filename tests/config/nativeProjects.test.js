// Generates the iOS and Android projects, which takes neither SDK, and reads them.
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { KICKS_MIME_TYPE } from '../../src/design/formats/kicks';

const root = mkdtempSync(path.join(tmpdir(), 'sneaker-design-'));
const read = (file) => readFileSync(path.join(root, file), 'utf8');
const expo = (command) =>
  execSync(`npx expo ${command}`, { cwd: root, stdio: 'pipe', env: { ...process.env, EXPO_OFFLINE: '1' } });
let plist;
let manifest;

beforeAll(() => {
  for (const name of ['package.json', 'app.config.js']) cpSync(name, path.join(root, name));
  for (const name of ['node_modules', 'assets', 'plugins'])
    symlinkSync(path.resolve(name), path.join(root, name), 'junction');
  expo('prebuild --no-install --template ./node_modules/expo/template.tgz');
  // Expo parses the files that it has just written.
  const { ios, android } = JSON.parse(expo('config --type introspect --json'))._internal.modResults;
  [plist, manifest] = [ios.infoPlist, android.manifest.manifest];
});
afterAll(() => rmSync(root, { recursive: true }));

test('iOS starts from a scene', () => {
  expect(read('ios/SneakerDesign/Info.plist')).toMatch(
    /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
  );
  const delegate = read('ios/SneakerDesign/AppDelegate.swift');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('startReactNative');
});

test('iOS has a purpose of our own for each linked API', () => {
  const purposes = Object.entries(plist).filter(([key]) => key.endsWith('UsageDescription'));
  const ours = expect.stringMatching(/^Sneaker Design /);
  expect(Object.fromEntries(purposes)).toEqual({
    NSCameraUsageDescription: ours,
    NSPhotoLibraryAddUsageDescription: ours,
    NSPhotoLibraryUsageDescription: ours,
  });
});

test('iOS owns the .kicks type', () => {
  const [type] = plist.UTExportedTypeDeclarations;
  expect(type.UTTypeTagSpecification).toEqual({
    'public.filename-extension': ['kicks'],
    'public.mime-type': [KICKS_MIME_TYPE],
  });
  expect(plist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([type.UTTypeIdentifier]);
  expect(plist.LSSupportsOpeningDocumentsInPlace).toBe(false);
});

test('Android asks for nothing that the app does not use, and opens .kicks files', () => {
  const permissions = (isRemoved) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions(false).sort()).toEqual(['INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
  // Libraries' own manifests would add these.
  expect(permissions(true)).toEqual(
    expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'READ_MEDIA_VISUAL_USER_SELECTED']),
  );
  expect(permissions(true)).not.toContain('CAMERA');

  const opens = manifest.application[0].activity[0]['intent-filter'].flatMap(({ data = [] }) => data);
  expect(opens.map(({ $ }) => `${$['android:scheme']} ${$['android:mimeType']}`)).toEqual([
    `content ${KICKS_MIME_TYPE}`,
    'content application/octet-stream',
  ]);
});

test('a restored Android activity forgets its file before React starts, and keeps a new one', () => {
  const activity = read('android/app/src/main/java/app/sneakerdesign/MainActivity.kt');
  expect(activity).toMatch(
    /fun onCreate[^}]+FROM_HISTORY[^}]+savedInstanceState != null[^}]+intent\.data = null[^}]+super\.onCreate/,
  );
  expect(activity).toMatch(/fun onNewIntent[^}]+super\.onNewIntent\(intent\)\s+setIntent\(intent\)/);
  expect(manifest.application[0].activity[0].$['android:launchMode']).toBe('singleTask');
});

test('Android stays light, and is in the phone’s backup', () => {
  expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
    /expo_system_ui_user_interface_style[^>]*>light</,
  );
  expect(manifest.application[0].$['android:allowBackup']).toBe('true');
});
