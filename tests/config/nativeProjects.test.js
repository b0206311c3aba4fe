import { execSync } from 'node:child_process';
import { KICKS_MIME_TYPE } from '../../src/design/formats/kicks';

const output = execSync('npx expo config --type introspect --json', { env: { ...process.env, EXPO_OFFLINE: '1' } });
const { ios, android } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;

test('iOS asks only to add photos, and owns the .kicks type', () => {
  const [type] = ios.infoPlist.UTExportedTypeDeclarations;
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryAddUsageDescription',
  ]);
  expect(type.UTTypeTagSpecification).toEqual({
    'public.filename-extension': ['kicks'],
    'public.mime-type': [KICKS_MIME_TYPE],
  });
  expect(ios.infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([type.UTTypeIdentifier]);
  expect(ios.infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
});

test('Android asks for nothing that the app does not use, and opens .kicks files', () => {
  const permissions = (isRemoved) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions(false).sort()).toEqual(['INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
  // Libraries' own manifests would add these.
  expect(permissions(true)).toEqual(
    expect.arrayContaining(['CAMERA', 'READ_EXTERNAL_STORAGE', 'READ_MEDIA_VISUAL_USER_SELECTED']),
  );

  const opens = manifest.application[0].activity[0]['intent-filter'].flatMap(({ data = [] }) => data);
  expect(opens.map(({ $ }) => `${$['android:scheme']} ${$['android:mimeType']}`)).toEqual([
    `content ${KICKS_MIME_TYPE}`,
    'content application/octet-stream',
  ]);
});
