const { version } = require('./package.json');

const APP_ID = 'app.sneakerdesign';
const KICKS_TYPE = `${APP_ID}.kicks`;
const KICKS_MIME_TYPE = 'application/x-kicks';
const PAGE = '#F8F9FA';
// The App Store wants a purpose for every API that is linked, even the photo library, which the app never asks to read.
const photosPermission = 'Sneaker Design reads only the pictures that you choose, to make a design from them.';
const cameraPermission = 'Sneaker Design uses the camera only when you take a photo to make a design from.';

module.exports = {
  name: 'Sneaker Design',
  slug: 'sneaker-design',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/app/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // iOS then hands over a copy, which the app may read with no further permission.
      LSSupportsOpeningDocumentsInPlace: false,
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: KICKS_TYPE,
          UTTypeDescription: 'Sneaker design',
          UTTypeConformsTo: ['public.data', 'public.content'],
          UTTypeTagSpecification: { 'public.filename-extension': ['kicks'], 'public.mime-type': [KICKS_MIME_TYPE] },
        },
      ],
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Sneaker design',
          CFBundleTypeRole: 'Editor',
          LSHandlerRank: 'Owner',
          LSItemContentTypes: [KICKS_TYPE],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/app/adaptive-icon.png', backgroundColor: '#C0392B' },
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'READ_MEDIA_VISUAL_USER_SELECTED', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        // Most apps call a type that they don't know octet-stream.
        data: [KICKS_MIME_TYPE, 'application/octet-stream'].map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  web: { favicon: './assets/app/favicon.png', output: 'single' },
  plugins: [
    // iOS 27 stops an app that has no scene.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withFreshIntents',
    ['expo-splash-screen', { image: './assets/app/splash.png', imageWidth: 220, backgroundColor: PAGE }],
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission: 'Sneaker Design adds the pictures that you export to your photos.',
        granularPermissions: [],
      },
    ],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission: false }],
  ],
};
