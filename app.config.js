const { version } = require('./package.json');

const APP_ID = 'app.sneakerdesign';
const KICKS_TYPE = `${APP_ID}.kicks`;
const KICKS_MIME_TYPE = 'application/x-kicks';
const PAGE = '#F8F9FA';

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
    ['expo-splash-screen', { image: './assets/app/splash.png', imageWidth: 220, backgroundColor: PAGE }],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission: 'Sneaker Design adds the pictures that you export to your photos.',
        granularPermissions: [],
      },
    ],
    ['expo-image-picker', { photosPermission: false, cameraPermission: false, microphonePermission: false }],
  ],
};
